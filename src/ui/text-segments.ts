import { listDocumentLines, type SourceSpan } from '../domain/source-document';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

function listLineOffsets(text: string): number[] {
  let nextOffset = 0;
  return listDocumentLines({ source: 'text', text }).map((line) => {
    const offset = nextOffset;
    const lineEnd = offset + line.text.length;
    nextOffset = lineEnd + (text.startsWith('\r\n', lineEnd) ? 2 : 1);
    return offset;
  });
}

/**
 * Partitions `text` into non-empty segments. `spans` may overlap and be in any order.
 * A single space between two spans is highlighted with them.
 */
export function splitTextBySpans(text: string, spans: SourceSpan[]): TextSegment[] {
  const lineOffsets = listLineOffsets(text);
  const ranges = spans
    .map(({ lineIndex, start, end }) => {
      const lineOffset = lineOffsets[lineIndex] ?? text.length;
      return { start: lineOffset + start, end: lineOffset + end };
    })
    .sort((first, second) => first.start - second.start);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    const gap = text.slice(offset, start);
    segments.push(
      { text: gap, isHighlighted: offset > 0 && gap === ' ' },
      { text: text.slice(Math.max(offset, start), end), isHighlighted: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}
