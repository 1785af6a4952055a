import type { ParsedLine } from '../grammar/parse-line';
import type { Span } from '../grammar/span';
import { getToken, getTokenValue, hasCategory } from '../grammar/token';

/** Reads "5.12" as a latent date when it starts `line` or follows its weekday. The grammar prefers a time or a price. */
export function findDottedDate({ tokens, lineIndex }: ParsedLine): Span | null {
  const startIndex = tokens.findIndex((token) => token.kind !== 'symbol' && !hasCategory(token, 'weekday'));
  const endIndex = startIndex + 1;
  const token = getToken(tokens, startIndex);
  const value = getTokenValue(token, 'dottedDate');
  if (!token || !value || hasCategory(tokens[endIndex], 'meridiem')) return null;
  const { start, end } = token;
  return { kind: 'date', value, lineIndex, start, end, startIndex, endIndex, isLatent: true, ruleId: 'dotted-date' };
}

/** Returns `spans` with `span` replacing those that it overlaps. */
export function replaceOverlaps(spans: readonly Span[], span: Span): Span[] {
  return [...spans.filter(({ end }) => end <= span.start), span, ...spans.filter(({ start }) => start >= span.end)];
}
