import { getMedian } from '../layout/geometry';

/** Groups `items` by key, keeping the order of first occurrence. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for an empty list. */
export function getRatio<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let matchCount = 0;
  for (const item of items) if (predicate(item)) matchCount++;
  return matchCount === 0 ? 0 : matchCount / items.length;
}

/** Returns the lower median of `values`, or 0 for an empty list. */
export function getLowerMedian(values: readonly number[]): number {
  return 0 - getMedian(values.map((value) => -value));
}

/** Equals `lists.flat()`, which is several times slower on V8. */
export function flattenLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const items: Item[] = [];
  for (const list of lists) for (const item of list) items.push(item);
  return items;
}
