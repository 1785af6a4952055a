import { CUES } from './line-cues';
import { findNameEnd, isPlaceTerm, isSeparator } from './place-names';
import { LOCATION_LABELS } from './vocabulary/clause-phrases';
import { CALENDAR_DESTINATIONS, DETERMINERS } from './vocabulary/command-phrases';
import {
  CALL_SERVICES,
  CONTAINER_NOUNS,
  NON_PLACE_WORDS,
  OUTDOOR_PLACE_WORDS,
  PARTICLE_VERBS,
  PLACE_PREPOSITIONS,
  PLACEMENT_PHRASES,
  ROOM_BOOKINGS,
  ROOM_PURPOSES,
} from './vocabulary/location-words';
import type { SpanKind } from '../../../grammar/categories';
import { definePhrases } from '../../../grammar/phrase-set';
import {
  getPreviousWord,
  getTermText,
  isFunctionWord,
  isNameTerm,
  isProperName,
  isSymbolTerm,
  type Term,
} from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';

/** The evidence that a phrase names a place. */
type VenueFeature =
  'label' | 'at' | 'venue-noun' | 'proper-name' | 'online' | 'room' | 'before-address' | 'unknown-name';

/** A place's name from `nameIndex` up to `endIndex`, after a preposition or label at `startIndex`. */
export interface VenuePhrase {
  startIndex: number;
  nameIndex: number;
  endIndex: number;
  feature: VenueFeature;
}

const PLACE_INTRODUCERS = definePhrases(...PLACE_PREPOSITIONS.patterns, ...LOCATION_LABELS.patterns);
const TAB = 0x09;
const MAX_PLACEMENT_LENGTH = 5;
const MAX_UNKNOWN_NAME_LENGTH = 2;
const MAX_LOWERCASE_NAME_LENGTH = 3;

/** The "in" of "hand in the form" and "to put the rice in the cooker" introduces no venue. */
function classifyObjectOfIn(
  terms: readonly Term[],
  index: number,
  name: readonly Term[],
  head: Term,
): VenueFeature | null {
  const previousWord = getPreviousWord(terms, index);
  const isParticle = PARTICLE_VERBS.in.has(previousWord);
  if (PLACEMENT_PHRASES.occursIn(terms.slice(Math.max(0, index - MAX_PLACEMENT_LENGTH), index))) return null;
  if (name.some(isPlaceTerm)) return isParticle && !isEventNoun(previousWord) ? null : 'venue-noun';
  const lastWord = getTermText(name, name.length - 1);
  if (isParticle || isEventNoun(lastWord) || CONTAINER_NOUNS.has(lastWord)) return null;
  if (isProperName(head)) return 'proper-name';
  return name.length <= MAX_UNKNOWN_NAME_LENGTH && name.every(isNameTerm) ? 'unknown-name' : null;
}

/** Classifies `name`, the object of the preposition at `index`. */
function classifyObject(terms: readonly Term[], index: number, name: readonly Term[]): VenueFeature | null {
  const preposition = getTermText(terms, index);
  const head = name[DETERMINERS.has(getTermText(name, 0)) ? 1 : 0];
  if (
    head === undefined ||
    (NON_PLACE_WORDS.has(head.text) && !name.some(isPlaceTerm) && !(isProperName(head) && isProperName(name[1])))
  )
    return null;
  if (preposition === 'at' || preposition === '@')
    return PARTICLE_VERBS.at.has(getPreviousWord(terms, index)) ? null : 'at';
  if (preposition === 'outside') return name.some(isPlaceTerm) ? 'venue-noun' : null;
  if (preposition === 'in') return classifyObjectOfIn(terms, index, name, head);
  if (name.length <= MAX_UNKNOWN_NAME_LENGTH && CALL_SERVICES.has(getTermText(name, name.length - 1))) return 'online';
  const isOutdoors = name.some((term) => OUTDOOR_PLACE_WORDS.has(term.text) || term.span?.kind === 'room');
  // "On a field trip".
  return preposition === 'on' && isOutdoors && getTermText(name, 0) !== 'a' ? 'venue-noun' : null;
}

function findIntroducedVenue(terms: readonly Term[], startIndex: number): VenuePhrase | null {
  const labelEnd = LOCATION_LABELS.findEnd(terms, startIndex);
  const nameIndex = Math.max(labelEnd, startIndex + 1);
  if (nameIndex === terms.length || (terms[nameIndex] as Term).isTiming) return null;
  if (PLACE_PREPOSITIONS.startsAt(terms, nameIndex) || CALENDAR_DESTINATIONS.startsAt(terms, startIndex)) return null;
  const endIndex = findNameEnd(terms, nameIndex);
  if (endIndex === nameIndex) return null;
  const feature = labelEnd > startIndex ? 'label' : classifyObject(terms, startIndex, terms.slice(nameIndex, endIndex));
  return feature && { startIndex, nameIndex, endIndex, feature };
}

/** Returns the index of the first term of the field that ends at `endIndex`. A timing, a separator or a tab precedes it. */
function findFieldStart(lineText: string, terms: readonly Term[], endIndex: number): number {
  for (let index = endIndex - 1; index > 0; index--) {
    const term = terms[index - 1] as Term;
    if (term.isTiming || (term.token.kind === 'symbol' && isSeparator(term)) || lineText.charCodeAt(term.end) === TAB)
      return index;
  }
  return 0;
}

function isFieldSuffix(term: Term | undefined): boolean {
  return term !== undefined && (term.isTiming || (isSymbolTerm(term) && term.text !== "'s"));
}

/** Returns the unintroduced place in the last field of the line, or in the one before the address: "7pm, Town Hall". */
function findBareVenue(lineText: string, terms: readonly Term[], addressIndex: number): VenuePhrase | null {
  let endIndex = addressIndex < 0 ? terms.length : addressIndex;
  while (endIndex > 0 && isFieldSuffix(terms[endIndex - 1])) endIndex--;
  const nameIndex = findFieldStart(lineText, terms, endIndex);
  if (nameIndex === 0 || findNameEnd(terms, nameIndex) < endIndex || !terms.slice(0, nameIndex).some(isNameTerm))
    return null;
  if (addressIndex >= 0) return { startIndex: nameIndex, nameIndex, endIndex, feature: 'before-address' };

  const name = terms.slice(nameIndex, endIndex);
  const maxUnseparatedLength = isPlaceTerm(terms[endIndex - 1] as Term) ? MAX_UNKNOWN_NAME_LENGTH : 1;
  const maxLowercaseLength = terms[nameIndex - 1]?.isTiming ? maxUnseparatedLength : MAX_LOWERCASE_NAME_LENGTH;
  const isName =
    (name.length <= maxLowercaseLength && !name.slice(1).some(isFunctionWord)) || name[0]?.token.isCapitalized === true;
  const isPlace =
    isName &&
    !name.some((term) => isEventNoun(term.text) && !isPlaceTerm(term) && !CALL_SERVICES.has(term.text)) &&
    name.some((term) => isPlaceTerm(term) || CALL_SERVICES.has(term.text));
  return isPlace ? { startIndex: nameIndex, nameIndex, endIndex, feature: 'venue-noun' } : null;
}

/** "Book the Maple room for a demo". */
function findBookedRoom(terms: readonly Term[]): VenuePhrase | null {
  const startIndex = terms.findIndex((_term, index) => ROOM_BOOKINGS.startsAt(terms, index)) + 1;
  const endIndex = findNameEnd(terms, startIndex);
  const isRoom = startIndex > 0 && ROOM_PURPOSES.startsAt(terms, endIndex - 1) && terms[endIndex + 1]?.span === null;
  return isRoom ? { startIndex, nameIndex: startIndex, endIndex, feature: 'label' } : null;
}

function findSpanIndex(terms: readonly Term[], kind: SpanKind, cues: number): number {
  return cues & CUES.otherSpan ? terms.findIndex(({ span }) => span?.kind === kind) : -1;
}

/** Returns the first phrase that names a place. One without a known place word yields to a later one. */
export function findVenue(lineText: string, terms: readonly Term[], cues: number): VenuePhrase | null {
  const roomIndex = findSpanIndex(terms, 'room', cues);
  let uncertainVenue: VenuePhrase | null = null;
  for (
    let index = PLACE_INTRODUCERS.findStart(terms);
    index >= 0;
    index = PLACE_INTRODUCERS.findStart(terms, index + 1)
  ) {
    if (roomIndex >= 0 && index > roomIndex) break;
    const venue = findIntroducedVenue(terms, index);
    if (venue && venue.feature !== 'unknown-name' && venue.feature !== 'proper-name') return venue;
    uncertainVenue = venue ?? uncertainVenue;
  }
  if (roomIndex >= 0) return { startIndex: roomIndex, nameIndex: roomIndex, endIndex: roomIndex + 1, feature: 'room' };
  return (
    uncertainVenue ??
    (cues & CUES.roomBooking ? findBookedRoom(terms) : null) ??
    findBareVenue(lineText, terms, findSpanIndex(terms, 'address', cues))
  );
}
