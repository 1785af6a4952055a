import type { SourceSpan, TextLine } from '../../../domain/source-document';
import { ELLIPSIS, truncateText } from '../../../domain/truncate-text';

interface TextExcerpt {
  text: string;
  /** Relative to `text`. */
  spans: SourceSpan[];
}

/** The estimated size of a viewport, in characters. */
interface TextCapacity {
  rowCount: number;
  columnCount: number;
}

/** Bounds the cost of laying out the excerpt, which recurs with each change of focus. */
const MAX_EXCERPT_LENGTH = 1500;

function isSpanVisible(
  texts: string[],
  { lineIndex, end }: SourceSpan,
  { rowCount, columnCount }: TextCapacity,
): boolean {
  const lengths = [...texts.slice(0, lineIndex).map((text) => text.length), end];
  return lengths.reduce((total, length) => total + Math.max(1, Math.ceil(length / columnCount)), 0) <= rowCount;
}

/** Returns an excerpt of `lines`, without their beginning where that would push the first of `spans` out of view. */
export function createTextExcerpt(lines: TextLine[], spans: SourceSpan[], capacity: TextCapacity): TextExcerpt {
  const texts = lines.map((line) => line.text);
  const [firstSpan] = [...spans].sort((left, right) => left.lineIndex - right.lineIndex || left.start - right.start);
  if (firstSpan === undefined || isSpanVisible(texts, firstSpan, capacity))
    return { text: truncateText(texts.join('\n'), MAX_EXCERPT_LENGTH), spans };

  const { lineIndex, start } = firstSpan;
  const text = texts.slice(lineIndex).join('\n');
  const contextStart = start > capacity.columnCount ? text.lastIndexOf(' ', start - capacity.columnCount) + 1 : 0;
  const prefix = lineIndex + contextStart > 0 ? ELLIPSIS : '';
  return {
    text: prefix + truncateText(text.slice(contextStart), MAX_EXCERPT_LENGTH),
    spans: spans.map((span) => {
      const offset = span.lineIndex === lineIndex ? prefix.length - contextStart : 0;
      return { lineIndex: span.lineIndex - lineIndex, start: span.start + offset, end: span.end + offset };
    }),
  };
}
