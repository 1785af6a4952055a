import * as fc from 'fast-check';

import { createWordTable, findWordValue, hashWord } from './word-table';

test('a word table agrees with a Map', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'z', 'é', '7'), minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(fc.array(word, { maxLength: 200, size: 'max' }), fc.array(word), (keys, otherWords) => {
      const valuesByWord = new Map(keys.map((key, index) => [key, index]));
      const table = createWordTable(valuesByWord);
      for (const text of [...keys, ...otherWords])
        expect(findWordValue(table, text, hashWord(text))).toBe(valuesByWord.get(text) ?? null);
    }),
    { seed: 1 },
  );
});

test('a word is not found by the hash of another', () => {
  expect(findWordValue(createWordTable(new Map([['march', 3]])), 'marsh', hashWord('march'))).toBeNull();
});

test('a hash continues from that of a prefix', () => {
  expect(hashWord('ch', hashWord('mar'))).toBe(hashWord('march'));
});
