import { WORD_CLASSES, type WordClassMask } from './segments/word-classes';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { getPhraseText, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText, hasCategory } from '../../grammar/token';
import { LARGE_CITIES } from '../../locales/en/lexicon/address-words';
import { PLACE_NAME_PREFIXES } from '../../locales/en/schedule/place-names';
import { EXCEPTION_WORDS } from '../../locales/en/schedule/timing-words';

const VENUE_LIKELIHOODS = {
  endsWithVenueNoun: 1,
  /** A course has the same form: "BIO 210". */
  roomCode: 0.7,
  containsVenueNoun: 0.6,
  endsWithWeakVenueNoun: 0.4,
};

const VENUE_CUES = VENUE_NOUN_CUES | CUES.onlineVenue;
const MAX_LOCALITY_TOKEN_COUNT = 3;
const COUNTRY_CODE = /^[A-Z]{2}$/;

/** Returns how much the words of `phrase` suggest a venue, from 0 to 1. */
export function getVenueLikelihood(phrase: Phrase): number {
  const { lastWordCues } = phrase;
  const namesRoom = hasRoom(phrase);
  if (!namesRoom && !(phrase.cues & VENUE_CUES)) return 0;
  if (EXCEPTION_WORDS.has(getTokenText(phrase.line.tokens, phrase.startIndex))) return 0;
  if (lastWordCues & (CUES.venueNoun | CUES.onlineVenue)) return VENUE_LIKELIHOODS.endsWithVenueNoun;
  if (namesRoom) return VENUE_LIKELIHOODS.roomCode;
  if (lastWordCues & CUES.eventNoun) return 0;
  if (hasCue(phrase, CUES.venueNoun)) return VENUE_LIKELIHOODS.containsVenueNoun;
  return lastWordCues & CUES.weakVenueNoun ? VENUE_LIKELIHOODS.endsWithWeakVenueNoun : 0;
}

export function namesVenue({ phrases }: { phrases: readonly Phrase[] }): boolean {
  return phrases.some((phrase) => getVenueLikelihood(phrase) > 0);
}

/** Returns whether `phrase` names only a street, a city, a state or a country. */
export function namesLocality(phrase: Phrase, lastWordClasses: WordClassMask): boolean {
  const { startIndex, endIndex } = phrase;
  const { tokens, spans } = phrase.line;
  if (endIndex - startIndex > MAX_LOCALITY_TOKEN_COUNT || phrase.lastWordCues !== 0) return false;
  if (lastWordClasses & WORD_CLASSES.placeName || LARGE_CITIES.has(getTokenText(tokens, endIndex - 1)))
    return endIndex - startIndex === 1 || PLACE_NAME_PREFIXES.has(getTokenText(tokens, startIndex));
  if (endIndex - startIndex === 1 && getTokenText(tokens, startIndex - 1) === ',')
    return hasCategory(tokens[startIndex], 'region') || COUNTRY_CODE.test(getPhraseText(phrase));
  return spans.length > 0 && spans.some((span) => span.kind === 'address' && span.startIndex === startIndex);
}
