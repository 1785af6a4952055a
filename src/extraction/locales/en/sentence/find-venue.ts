import { getTermText, isNameTerm, isSymbolTerm, type Term } from '../../../grammar/terms';
import { hasCategory } from '../../../grammar/token';
import { LARGE_CITIES } from '../lexicon/address-words';
import { isEventNoun } from '../lexicon/event-nouns';
import { LOCATION_LABELS } from './vocabulary/clause-phrases';
import { CALENDAR_DESTINATIONS, DETERMINERS } from './vocabulary/command-phrases';
import {
  CALL_SERVICES,
  NON_PLACE_WORDS,
  OUTDOOR_PLACE_WORDS,
  PARTICLE_VERBS,
  PLACE_CONNECTORS,
  PLACE_NOUNS,
  PLACE_TERMINATORS,
  PLACEMENT_PHRASES,
} from './vocabulary/location-words';

/** A place's name from `nameIndex` up to `endIndex`, after a preposition or label at `startIndex`. */
export interface VenuePhrase {
  startIndex: number;
  nameIndex: number;
  endIndex: number;
  /** The evidence that the phrase names a place. */
  feature: 'label' | 'at' | 'venue-noun' | 'proper-name' | 'online' | 'room' | 'before-address' | 'unknown-name';
}

const MAX_NAME_LENGTH = 12;
const MAX_PLACEMENT_LENGTH = 5;
const NAME_SYMBOLS = ["'s", "'", '&', '/', '+', '.'];

function isProperName(term: Term | undefined): boolean {
  return isNameTerm(term) && term?.token.isCapitalized === true;
}

function isSeparator(term: Term | undefined): boolean {
  return term !== undefined && isSymbolTerm(term) && !NAME_SYMBOLS.includes(term.text);
}

export function isPlaceTerm({ text, token, span }: Term): boolean {
  if (span) return span.kind === 'room';
  return (
    PLACE_NOUNS.has(text) ||
    LARGE_CITIES.has(text) ||
    (text.length > 3 && (hasCategory(token, 'streetSuffix') || hasCategory(token, 'region')))
  );
}

function continuesName(terms: readonly Term[], index: number, term: Term): boolean {
  if (term.span) return term.span.kind === 'room' || term.span.kind === 'quantity';
  if (term.text === 'for')
    return (
      isProperName(terms[index + 1]) &&
      /^(?:center|centre|institute|school)$/.test(getTermText(terms, index - 1)) &&
      isProperName(terms[index - 1])
    );
  if (term.text === 'and') {
    if (isProperName(terms[index - 1])) return isProperName(terms[index + 1]);
    return (
      isNameTerm(terms[index + 1]) &&
      !isEventNoun(getTermText(terms, index + 1)) &&
      ['', 'on', "'s"].includes(getTermText(terms, index + 2))
    );
  }
  if (term.text === ',')
    return (
      terms[index + 1]?.span?.kind === 'room' ||
      (isProperName(terms[index + 1]) && (isProperName(terms[index + 2]) || !isNameTerm(terms[index + 2])))
    );
  if (term.text === '-') return term.start === terms[index - 1]?.end;
  if (isSymbolTerm(term)) return !isSeparator(term);
  return !PLACE_TERMINATORS.has(term.text) && !CALENDAR_DESTINATIONS.startsAt(terms, index);
}

function findNameEnd(terms: readonly Term[], nameIndex: number): number {
  let endIndex = nameIndex;
  for (
    let term = terms[endIndex];
    term && endIndex < nameIndex + MAX_NAME_LENGTH && continuesName(terms, endIndex, term);
  )
    term = terms[++endIndex];
  while (
    endIndex > nameIndex &&
    (PLACE_CONNECTORS.has(getTermText(terms, endIndex - 1)) || getTermText(terms, endIndex - 1) === '.')
  )
    endIndex--;
  return endIndex;
}

function classifyObjectOfIn(name: readonly Term[], head: Term): VenuePhrase['feature'] | null {
  if (name.some(isPlaceTerm)) return 'venue-noun';
  if (isEventNoun(getTermText(name, name.length - 1))) return null;
  if (isProperName(head)) return 'proper-name';
  return name.length <= 2 && name.every(isNameTerm) ? 'unknown-name' : null;
}

function classifyObject(
  preposition: string,
  previousWord: string,
  name: readonly Term[],
): VenuePhrase['feature'] | null {
  const head = name[DETERMINERS.has(getTermText(name, 0)) ? 1 : 0];
  if (head === undefined || (NON_PLACE_WORDS.has(head.text) && !name.some(isPlaceTerm))) return null;
  if (preposition === 'at' || preposition === '@') return PARTICLE_VERBS.at.has(previousWord) ? null : 'at';
  if (preposition === 'in') {
    return PARTICLE_VERBS.in.has(previousWord) && !(isEventNoun(previousWord) && name.some(isPlaceTerm))
      ? null
      : classifyObjectOfIn(name, head);
  }
  if (name.length <= 2 && CALL_SERVICES.has(getTermText(name, name.length - 1))) return 'online';
  const isOutdoors = name.some((term) => OUTDOOR_PLACE_WORDS.has(term.text) || term.span?.kind === 'room');
  return preposition === 'on' && isOutdoors ? 'venue-noun' : null;
}

/** In "to put the rice in the cooker", the object of "in" is no venue. */
function followsPlacement(terms: readonly Term[], index: number): boolean {
  return PLACEMENT_PHRASES.occursIn(terms.slice(Math.max(0, index - MAX_PLACEMENT_LENGTH), index));
}

function findVenueAt(terms: readonly Term[], startIndex: number, { text, span }: Term): VenuePhrase | null {
  if (span?.kind === 'room') return { startIndex, nameIndex: startIndex, endIndex: startIndex + 1, feature: 'room' };
  const isPreposition =
    text === 'at' || text === 'in' || text === '@' || text === 'on' || text === 'via' || text === 'over';
  const nameIndex = isPreposition ? startIndex + 1 : LOCATION_LABELS.findEnd(terms, startIndex);
  if (nameIndex === startIndex || ['at', 'in', 'on'].includes(getTermText(terms, nameIndex))) return null;
  const endIndex = findNameEnd(terms, nameIndex);
  if (endIndex === nameIndex || CALENDAR_DESTINATIONS.startsAt(terms, startIndex)) return null;
  if (text === 'in' && followsPlacement(terms, startIndex)) return null;
  const feature = isPreposition
    ? classifyObject(
        text,
        getTermText(terms, startIndex - (getTermText(terms, startIndex - 1) === '-' ? 2 : 1)),
        terms.slice(nameIndex, endIndex),
      )
    : 'label';
  return feature && { startIndex, nameIndex, endIndex, feature };
}

/** Returns the unintroduced place that fills a gap between the timing and an address or the end: "7pm, Town Hall". */
function findBareVenue(lineText: string, terms: readonly Term[]): VenuePhrase | null {
  const addressIndex = terms.findIndex((term) => term.span?.kind === 'address');
  let endIndex = addressIndex < 0 ? terms.length : addressIndex;
  while (endIndex > 0 && isSymbolTerm(terms[endIndex - 1]) && getTermText(terms, endIndex - 1) !== "'s") endIndex--;
  let nameIndex = endIndex;
  while (nameIndex > 0 && !terms[nameIndex - 1]?.isTiming && !isSeparator(terms[nameIndex - 1])) {
    nameIndex--;
    if (lineText[(terms[nameIndex]?.start ?? 1) - 1] === '\t') break;
  }
  if (nameIndex === endIndex || findNameEnd(terms, nameIndex) < endIndex) return null;
  const name = terms.slice(nameIndex, endIndex);
  const hasTitle = terms.slice(0, nameIndex).some(isNameTerm);
  const isPlace =
    addressIndex >= 0 ||
    (name.some((term) => isPlaceTerm(term) || CALL_SERVICES.has(term.text)) &&
      (name.length <= 3 || name[0]?.token.isCapitalized === true));
  return hasTitle && isPlace
    ? { startIndex: nameIndex, nameIndex, endIndex, feature: addressIndex < 0 ? 'venue-noun' : 'before-address' }
    : null;
}

/** Returns the first phrase that names a place. One whose name is unknown yields to a later, better one. */
export function findVenue(lineText: string, terms: readonly Term[]): VenuePhrase | null {
  let uncertainVenue: VenuePhrase | null = null;
  for (let index = 0, term = terms[0]; term; term = terms[++index]) {
    const venue = findVenueAt(terms, index, term);
    if (venue && venue.feature !== 'unknown-name' && venue.feature !== 'proper-name') return venue;
    uncertainVenue = venue ?? uncertainVenue;
  }
  return uncertainVenue ?? findBareVenue(lineText, terms);
}
