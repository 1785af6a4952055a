import { parseTokens } from '../../grammar/parse-line';
import type { Span } from '../../grammar/span';
import type { PageLine } from '../../layout/page';

/** Returns `null` when a span crosses a bound or touches the removed end, because it can read differently alone. */
function sliceSpans(line: PageLine, startIndex: number, endIndex: number): Span[] | null {
  const spans: Span[] = [];
  for (const span of line.spans) {
    if (span.endIndex <= startIndex || span.startIndex >= endIndex) continue;
    if (span.startIndex < startIndex || (span.endIndex >= endIndex && endIndex < line.tokens.length)) return null;
    spans.push(
      startIndex === 0
        ? span
        : { ...span, startIndex: span.startIndex - startIndex, endIndex: span.endIndex - startIndex },
    );
  }
  return spans;
}

/** Returns `line` with only its tokens `[startIndex, endIndex)`. They keep their offsets, so `text` keeps its start. */
export function sliceTokens(line: PageLine, startIndex: number, endIndex = line.tokens.length): PageLine {
  const { left, top, right, bottom, textHeight, isRotated, lineIndex } = line;
  const tokens = line.tokens.slice(startIndex, endIndex);
  const text = line.text.slice(0, line.tokens[endIndex - 1]?.end);
  const spans = sliceSpans(line, startIndex, endIndex) ?? parseTokens(tokens, lineIndex);
  return { left, top, right, bottom, textHeight, isRotated, lineIndex, text, tokens, spans };
}
