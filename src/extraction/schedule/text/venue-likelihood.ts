import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText } from '../../grammar/token';
import { EXCEPTION_WORDS } from '../../locales/en/schedule/timing-words';

const VENUE_LIKELIHOODS = {
  endsWithVenueNoun: 1,
  online: 1,
  /** A course has the same form: "BIO 210". */
  roomCode: 0.7,
  streetName: 0.7,
  containsVenueNoun: 0.6,
  endsWithWeakVenueNoun: 0.4,
};

const VENUE_CUES = VENUE_NOUN_CUES | CUES.onlineVenue;

function hasStreetName({ line, startIndex, endIndex }: Phrase): boolean {
  return line.spans.some(
    (span) => span.kind === 'address' && span.startIndex >= startIndex && span.startIndex < endIndex,
  );
}

/** Returns how much the words of `phrase` suggest a venue, from 0 to 1. */
export function getVenueLikelihood(phrase: Phrase): number {
  const { lastWordCues } = phrase;
  const hasOnlyWords = phrase.endIndex - phrase.startIndex === phrase.wordCount && phrase.line.spans.length === 0;
  if (hasOnlyWords && !(phrase.cues & VENUE_CUES)) return 0;
  if (EXCEPTION_WORDS.has(getTokenText(phrase.line.tokens, phrase.startIndex))) return 0;
  if (lastWordCues & CUES.venueNoun) return VENUE_LIKELIHOODS.endsWithVenueNoun;
  if (lastWordCues & CUES.onlineVenue) return VENUE_LIKELIHOODS.online;
  if (hasRoom(phrase)) return VENUE_LIKELIHOODS.roomCode;
  if (lastWordCues & CUES.eventNoun) return 0;
  if (hasStreetName(phrase)) return VENUE_LIKELIHOODS.streetName;
  if (hasCue(phrase, CUES.venueNoun)) return VENUE_LIKELIHOODS.containsVenueNoun;
  return lastWordCues & CUES.weakVenueNoun ? VENUE_LIKELIHOODS.endsWithWeakVenueNoun : 0;
}

export function namesVenue({ phrases }: { phrases: readonly Phrase[] }): boolean {
  return phrases.some((phrase) => getVenueLikelihood(phrase) > 0);
}
