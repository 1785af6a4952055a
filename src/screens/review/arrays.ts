/** Returns `items` without `item` if it is present, else with `item` appended. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns the value that every item of `values` has, or `undefined` when they differ. */
export function findSharedValue<Value>(values: Value[]): Value | undefined {
  return values.every((value) => value === values[0]) ? values[0] : undefined;
}
