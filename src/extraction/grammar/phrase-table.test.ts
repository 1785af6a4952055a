import { definePhraseTable } from './phrase-table';
import { tokenizeLine } from './tokenize-line';

const TABLE = definePhraseTable({ event: ['open house|mic', 'fair'], venue: ['house', 'fair|hall'], status: ['open'] });

test.each([
  ['Open House', { kind: 'event', endIndex: 2 }],
  ['now open daily', { kind: 'status', endIndex: 2 }],
  ['fair', { kind: 'event', endIndex: 1 }],
  ['closed', null],
])('findFirstMatch returns the longest phrase and its first kind in %j', (text, expected) => {
  expect(TABLE.findFirstMatch(tokenizeLine(text))).toEqual(expected);
});

test('listWordBits combines the kinds of the longest phrase and ignores phrases inside it', () => {
  const tokens = tokenizeLine('open house at the fair');
  expect(TABLE.listWordBits(tokens, { event: 1, venue: 2, status: 4 })).toEqual([1, 1, 0, 0, 3]);
});
