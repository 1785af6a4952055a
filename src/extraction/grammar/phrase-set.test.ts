import { definePhrases } from './phrase-set';
import { tokenizeLine } from './tokenize-line';

const phrases = definePhrases('open house|day', 'the? open air concert', 'gala');

test.each([
  ['open house', 0, 2],
  ['at the open air concert', 1, 5],
  ['open open day', 1, 3],
  ['open air gala', 2, 3],
])('the first phrase of "%s" covers tokens %i to %i', (text, expectedStart, expectedEnd) => {
  const tokens = tokenizeLine(text);
  expect([phrases.findStart(tokens), phrases.findEnd(tokens, expectedStart)]).toEqual([expectedStart, expectedEnd]);
});

test.each(['', 'open', 'the open air', 'house open'])('"%s" has no phrase', (text) => {
  expect(phrases.findStart(tokenizeLine(text))).toBe(-1);
});
