/** An item further than this from its sorted index ends the insertion sort, whose time would become quadratic. */
const MAX_DISPLACEMENT = 24;

/**
 * Sorts the range `[startIndex, endIndex)` of `items` stably, in place, by ascending key. Takes linear time on nearly
 * sorted input, such as OCR output.
 */
export function sortByKey<Item>(
  items: Item[],
  getKey: (item: Item) => number,
  startIndex = 0,
  endIndex = items.length,
): Item[] {
  let maxKey = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    const item = items[index] as Item;
    const key = getKey(item);
    if (key >= maxKey) {
      maxKey = key;
      continue;
    }
    let targetIndex = index;
    for (; targetIndex > startIndex; targetIndex--) {
      const previous = items[targetIndex - 1] as Item;
      if (getKey(previous) <= key) break;
      items[targetIndex] = previous;
    }
    items[targetIndex] = item;
    if (index - targetIndex <= MAX_DISPLACEMENT) continue;
    const sortedItems = items.slice(startIndex, endIndex).sort((first, second) => getKey(first) - getKey(second));
    sortedItems.forEach((sortedItem, offset) => (items[startIndex + offset] = sortedItem));
    break;
  }
  return items;
}
