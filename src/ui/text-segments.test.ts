import { splitTextBySpans } from './text-segments';

function createSpan(lineIndex: number, start: number, end: number) {
  return { lineIndex, start, end };
}

test.each([
  ['no spans', 'abc', [], 'abc'],
  ['unordered spans', 'ab, cd', [createSpan(0, 4, 6), createSpan(0, 0, 2)], '[ab], [cd]'],
  [
    'overlapping and nested spans',
    'abcdef',
    [createSpan(0, 0, 3), createSpan(0, 1, 2), createSpan(0, 2, 5)],
    '[abcde]f',
  ],
  ['spans separated by one space', ' ab cd', [createSpan(0, 1, 3), createSpan(0, 4, 6)], ' [ab cd]'],
  ['mixed line breaks', 'a\r\n\nb\u2028cd', [createSpan(2, 0, 1), createSpan(3, 1, 2)], 'a\r\n\n[b]\u2028c[d]'],
  ['spans beyond the text', 'ab', [createSpan(0, 1, 9), createSpan(4, 0, 2)], 'a[b]'],
])('splitTextBySpans preserves the text with %s', (_, text, spans, expectedMarkup) => {
  const parts = splitTextBySpans(text, spans).map((segment) =>
    segment.isHighlighted ? `[${segment.text}]` : segment.text,
  );

  expect(parts.join('').replaceAll('][', '')).toBe(expectedMarkup);
});
