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

/** Returns the number of `items` that satisfy `predicate`. */
export function countMatches<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let matchCount = 0;
  for (let index = 0; index < items.length; index++) if (predicate(items[index] as Item)) matchCount++;
  return matchCount;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for an empty list. */
export function getRatio<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : countMatches(items, predicate) / items.length;
}

/** Returns the lower median of `values`, or 0 for an empty list. */
export function getLowerMedian(values: readonly number[]): number {
  return (values.length > 1 ? new Float64Array(values).sort()[(values.length - 1) >> 1] : values[0]) ?? 0;
}

/** Equals `lists.flat()`, which is several times slower. `MAX_TEXT_LENGTH` bounds the argument count. */
export function flattenLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}
