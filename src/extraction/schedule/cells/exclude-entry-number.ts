import { type ParsedLine, parseTokens } from '../../grammar/parse-line';
import type { Span } from '../../grammar/span';
import { getTokenText, hasCategory } from '../../grammar/token';
import { NUMBERED_LABELS } from '../../locales/en/schedule/entry-words';

/** Returns whether `span` pairs the number of an entry with a month that its own day follows. */
function startsWithEntryNumber({ startIndex, endIndex }: Span, { tokens, spans }: ParsedLine): boolean {
  const day = tokens[endIndex];
  if (day?.kind !== 'number' || tokens[startIndex]?.kind !== 'number') return false;
  if (!hasCategory(day, 'day') || !hasCategory(tokens[endIndex - 1], 'month')) return false;
  if (spans.some((span) => span.startIndex === endIndex && !span.isLatent)) return false;
  const label = getTokenText(tokens, startIndex - 1);
  return label === '#' || NUMBERED_LABELS.has(label) || getTokenText(tokens, startIndex + 1) === '.';
}

/** Returns the spans that `line` has without its tokens before `startIndex`. */
export function parseTokensFrom({ tokens, lineIndex }: ParsedLine, startIndex: number): Span[] {
  return parseTokens(tokens.slice(startIndex), lineIndex).map((span) => ({
    ...span,
    startIndex: span.startIndex + startIndex,
    endIndex: span.endIndex + startIndex,
  }));
}

/** Returns the spans of `line`, corrected so that "Week 1 Jan 19" and "1. May 4" are not on the first of a month. */
export function excludeEntryNumber(line: ParsedLine): Span[] {
  const { spans } = line;
  for (const date of spans) {
    if (date.kind === 'date' && date.endIndex < line.tokens.length && startsWithEntryNumber(date, line))
      return spans.slice(0, spans.indexOf(date)).concat(parseTokensFrom(line, date.endIndex - 1));
  }
  return spans;
}
