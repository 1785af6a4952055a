import { getVenueLikelihood } from './venue-likelihood';
import { createPhrase, type Phrase } from '../../annotation/phrase';
import { getTokenText, isAttached } from '../../grammar/token';
import { VENUE_SEPARATORS } from '../../locales/en/schedule/entry-words';

export interface VenueSplit {
  title: Phrase;
  venue: Phrase;
  separator: string;
  /** The words after the separator suggest a venue. */
  isConfident: boolean;
}

/** Bounds the search for a venue at the end of a long line. */
const MAX_VENUE_TOKEN_COUNT = 10;

function isVenueSeparator({ line: { tokens } }: Phrase, index: number): boolean {
  const text = getTokenText(tokens, index);
  return VENUE_SEPARATORS.has(text) && !(text === '-' && isAttached(tokens, index) && isAttached(tokens, index + 1));
}

/** Divides "Quiz Night - Main Hall, Room 2" before the parts that name a venue, else before its last part. */
export function splitVenue(phrase: Phrase): VenueSplit | null {
  const { line, startIndex, endIndex } = phrase;
  let split: VenueSplit | null = null;
  let partEndIndex = endIndex;
  for (let index = endIndex - 2; index > Math.max(startIndex, endIndex - MAX_VENUE_TOKEN_COUNT); index--) {
    if (!isVenueSeparator(phrase, index)) continue;
    const separator = getTokenText(line.tokens, index);
    const part = createPhrase(line, index + 1, partEndIndex);
    const title = createPhrase(line, startIndex, index);
    const venue = createPhrase(line, index + 1, endIndex);
    partEndIndex = index;
    if (!part || !title || !venue) continue;
    const isConfident = separator === '@' || getVenueLikelihood(part) > 0;
    if (isConfident || !split) split = { title, venue, separator, isConfident };
  }
  return split && getVenueLikelihood(split.title) < 1 ? split : null;
}
