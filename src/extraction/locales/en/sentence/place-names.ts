import { CALENDAR_DESTINATIONS } from './vocabulary/command-phrases';
import {
  INSTITUTION_NOUNS,
  PLACE_CONNECTORS,
  PLACE_NOUNS,
  PLACE_TERMINATORS,
  ROUTE_PHRASES,
} from './vocabulary/location-words';
import { getTermText, isNameTerm, isProperName, isSymbolTerm, type Term } from '../../../grammar/terms';
import { hasCategory } from '../../../grammar/token';
import { LARGE_CITIES } from '../lexicon/address-words';
import { isEventNoun } from '../lexicon/event-nouns';

const MAX_NAME_LENGTH = 12;
/** Shorter street suffixes and region codes have other meanings: "Dr", "OR". */
const MIN_UNAMBIGUOUS_WORD_LENGTH = 4;
const NAME_SYMBOLS = ["'s", "'", '&', '/', '+', '.'];

/** Returns whether `term` is punctuation that cannot occur inside a place's name. */
export function isSeparator(term: Term): boolean {
  return isSymbolTerm(term) && !NAME_SYMBOLS.includes(term.text);
}

export function isPlaceTerm({ text, token, span }: Term): boolean {
  if (span) return span.kind === 'room';
  if (PLACE_NOUNS.has(text) || LARGE_CITIES.has(text)) return true;
  return (
    text.length >= MIN_UNAMBIGUOUS_WORD_LENGTH && (hasCategory(token, 'streetSuffix') || hasCategory(token, 'region'))
  );
}

/** "Salt and Straw" is one name. Without capitals, only one word may follow "and". */
function joinsNameParts(terms: readonly Term[], index: number): boolean {
  if (isProperName(terms[index - 1])) return isProperName(terms[index + 1]);
  const endsAfterNextWord = ['', 'on', "'s"].includes(getTermText(terms, index + 2));
  return endsAfterNextWord && isNameTerm(terms[index + 1]) && !isEventNoun(getTermText(terms, index + 1));
}

/** After a comma, a room or a town continues the name: "The Mill, Oxford". */
function precedesLocality(terms: readonly Term[], index: number): boolean {
  if (terms[index + 1]?.span?.kind === 'room') return true;
  return isProperName(terms[index + 1]) && (isProperName(terms[index + 2]) || !isNameTerm(terms[index + 2]));
}

function continuesName(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  if (term === undefined) return false;
  if (term.span) return term.span.kind === 'room' || term.span.kind === 'quantity';
  switch (term.text) {
    case 'and':
      return joinsNameParts(terms, index);
    case ',':
      return precedesLocality(terms, index);
    case 'on':
      return !ROUTE_PHRASES.startsAt(terms, index) && !CALENDAR_DESTINATIONS.startsAt(terms, index);
    case '-':
      return term.start === terms[index - 1]?.end;
    case 'for':
      return (
        INSTITUTION_NOUNS.has(getTermText(terms, index - 1)) &&
        isProperName(terms[index - 1]) &&
        isProperName(terms[index + 1])
      );
    default:
      return !isSeparator(term) && !PLACE_TERMINATORS.has(term.text) && !CALENDAR_DESTINATIONS.startsAt(terms, index);
  }
}

/** Returns the index after the place's name that starts at `nameIndex`. */
export function findNameEnd(terms: readonly Term[], nameIndex: number): number {
  let endIndex = nameIndex;
  while (endIndex < nameIndex + MAX_NAME_LENGTH && continuesName(terms, endIndex)) endIndex++;
  while (endIndex > nameIndex && PLACE_CONNECTORS.has(getTermText(terms, endIndex - 1))) endIndex--;
  return endIndex;
}
