import { type CueMask, VENUE_NOUN_CUES } from './cues';
import type { ParsedLine } from '../grammar/parse-line';
import type { Span } from '../grammar/span';
import { getTokenText, hasCategory, type Token } from '../grammar/token';

/** Returns the index after the venue noun that follows the street name at `startIndex`, or -1 without one. */
function findVenueEnd(tokens: readonly Token[], tokenCues: readonly CueMask[], startIndex: number): number {
  let endIndex = -1;
  let followsSuffix = false;
  for (let index = startIndex; hasCategory(tokens[index], 'name'); index++) {
    if (followsSuffix && (tokenCues[index] ?? 0) & VENUE_NOUN_CUES) endIndex = index + 1;
    followsSuffix ||= index > startIndex && hasCategory(tokens[index], 'streetSuffix');
  }
  return endIndex;
}

/** Returns `spans` without the text of any venue that is named after its street: "Canal Street Plaza". */
export function trimAddresses({ tokens, spans }: ParsedLine, tokenCues: readonly CueMask[]): Span[] {
  if (!spans.some(({ kind }) => kind === 'address')) return spans;
  return spans.flatMap((span): Span | Span[] => {
    if (span.kind !== 'address') return span;
    const venueEndIndex = findVenueEnd(tokens, tokenCues, span.startIndex);
    if (venueEndIndex < 0) return span;
    const startIndex = getTokenText(tokens, venueEndIndex) === ',' ? venueEndIndex + 1 : venueEndIndex;
    const first = startIndex < span.endIndex ? tokens[startIndex] : undefined;
    return first ? { ...span, startIndex, start: first.start, value: { ...span.value, hasStreet: false } } : [];
  });
}
