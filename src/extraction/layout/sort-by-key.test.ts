import { sortByKey } from './sort-by-key';

test.each([
  ['nearly sorted', (index: number) => (index ^ 5) >> 1],
  ['reversed', (index: number) => -(index >> 1)],
  ['interleaved', (index: number) => index % 1000],
])('%s items are sorted stably without quadratic work', (_name, createKey) => {
  const items = Array.from({ length: 4000 }, (_, index) => ({ index, key: createKey(index) }));
  const expected = [...items].sort((first, second) => first.key - second.key);
  let callCount = 0;
  sortByKey(items, ({ key }) => {
    callCount++;
    return key;
  });
  expect(items).toEqual(expected);
  expect(callCount).toBeLessThan(40 * items.length);
});
