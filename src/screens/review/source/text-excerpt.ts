import type { SourceSpan, TextLine } from '../../../domain/source-document';

interface TextExcerpt {
  text: string;
  /** Relative to `text`. */
  spans: SourceSpan[];
}

/** A span within this many characters and lines of the beginning is visible without an omission. */
const VISIBLE_CHARACTER_COUNT = 120;
const VISIBLE_LINE_COUNT = 4;
const CONTEXT_CHARACTER_COUNT = 40;
const ELLIPSIS = '…';

/** Returns the text of `lines`, without its beginning where that would push the first of `spans` out of view. */
export function createTextExcerpt(lines: TextLine[], spans: SourceSpan[]): TextExcerpt {
  const texts = lines.map((line) => line.text);
  const [firstSpan] = [...spans].sort((left, right) => left.lineIndex - right.lineIndex || left.start - right.start);
  const { lineIndex, start } = firstSpan ?? { lineIndex: 0, start: 0 };
  const precedingLength = texts.slice(0, lineIndex).join('').length + start;
  if (lineIndex < VISIBLE_LINE_COUNT && precedingLength < VISIBLE_CHARACTER_COUNT) {
    return { text: texts.join('\n'), spans };
  }

  const text = texts.slice(lineIndex).join('\n');
  const wordStart = start > CONTEXT_CHARACTER_COUNT ? text.lastIndexOf(' ', start - CONTEXT_CHARACTER_COUNT) + 1 : 0;
  return {
    text: ELLIPSIS + text.slice(wordStart),
    spans: spans.map((span) => {
      const offset = span.lineIndex === lineIndex ? ELLIPSIS.length - wordStart : 0;
      return { lineIndex: span.lineIndex - lineIndex, start: span.start + offset, end: span.end + offset };
    }),
  };
}
