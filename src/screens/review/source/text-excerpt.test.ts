import { createTextExcerpt } from './text-excerpt';

const CAPACITY = { rowCount: 4, columnCount: 40 };

test('a span near the beginning leaves the text unchanged', () => {
  const spans = [{ lineIndex: 1, start: 0, end: 6 }];
  expect(createTextExcerpt([{ text: 'Lunch' }, { text: 'Friday' }], spans, CAPACITY)).toEqual({
    text: 'Lunch\nFriday',
    spans,
  });
});

test('the text before a distant span is omitted at a word boundary, and the spans keep their text', () => {
  const lines = ['Greeting', `${'word '.repeat(40)}Friday`, 'at noon'].map((text) => ({ text }));
  const { text, spans } = createTextExcerpt(
    lines,
    [
      { lineIndex: 2, start: 3, end: 7 },
      { lineIndex: 1, start: 200, end: 206 },
    ],
    CAPACITY,
  );
  expect(text).toBe(`…${'word '.repeat(8)}Friday\nat noon`);
  expect(spans.map(({ lineIndex, start, end }) => text.split('\n')[lineIndex]?.slice(start, end))).toEqual([
    'noon',
    'Friday',
  ]);
});
