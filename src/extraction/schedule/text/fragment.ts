import { getVenueLikelihood } from './venue-likelihood';
import { getWordClasses, WORD_CLASSES, type WordClassMask } from './word-classes';
import { CUES, VENUE_NOUN_CUES } from '../../annotation/cues';
import { getPhraseText, type Phrase } from '../../annotation/phrase';
import { getTokenText, hasCategory, type Token } from '../../grammar/token';
import { estimateFontSize } from '../../layout/font-size';
import { LARGE_CITIES } from '../../locales/en/lexicon/address-words';
import { NUMBERED_LABELS } from '../../locales/en/schedule/entry-words';
import { PLACE_NAME_PREFIXES } from '../../locales/en/schedule/place-names';
import { CREDIT_PREPOSITIONS, DETAIL_PHRASES } from '../../locales/en/schedule/segment-words';
import type { Cell } from '../cells/cell';

/** The text of one line between two possible separators, with what its words suggest. */
export interface Fragment {
  cell: Cell;
  phrase: Phrase;
  classes: WordClassMask;
  lastWordClasses: WordClassMask;
  /** The number of words of the classes `remark` and `qualifier`. */
  remarkCount: number;
  venueLikelihood: number;
  isPerson: boolean;
  /** Names only a street, a city, a state or a country. */
  isLocality: boolean;
  /** Starts with a credit, a label or a condition of entry. */
  isDetail: boolean;
  /** The font size of the line, or 0 until `getFontSize` estimates it. */
  fontSize: number;
  /** Log-odds that the fragment continues the previous fragment of its entry. */
  joinScore: number;
}

/** Initials and an honorific are not counted. */
const MAX_NAME_WORD_COUNT = 3;
const NON_NAME_CUES = CUES.eventNoun | VENUE_NOUN_CUES | CUES.organization;
const REMARK_CLASSES = WORD_CLASSES.remark | WORD_CLASSES.qualifier;
const MAX_CODE_TOKEN_COUNT = 6;
const COUNTRY_CODE = /^[A-Z]{2}$/;
const MAX_LOCALITY_TOKEN_COUNT = 3;

function isInitial(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return token?.text.length === 1 && (token.end - token.start === 2 || getTokenText(tokens, index + 1) === '.');
}

/** Accepts "Ana Ruiz", "A. Ruiz" and "with Dr. Ruiz". */
function isPersonName({ line: { tokens }, startIndex, endIndex, cues }: Phrase): boolean {
  const nameIndex = startIndex + (CREDIT_PREPOSITIONS.has(getTokenText(tokens, startIndex)) ? 1 : 0);
  const firstClasses = getWordClasses(tokens[nameIndex]);
  const hasHonorific = (firstClasses & WORD_CLASSES.honorific) !== 0;
  if (cues & (hasHonorific || nameIndex > startIndex ? CUES.eventNoun : NON_NAME_CUES) || endIndex - nameIndex < 2)
    return false;
  if (!hasHonorific && !(firstClasses & WORD_CLASSES.givenName) && !isInitial(tokens, nameIndex)) return false;
  let nameWordCount = hasHonorific ? -1 : 0;
  for (const { text, isCapitalized } of tokens.slice(nameIndex, endIndex)) {
    if (!isCapitalized && text !== '.' && text !== '-') return false;
    if (text.length > 1) nameWordCount++;
  }
  return nameWordCount > 0 && nameWordCount <= MAX_NAME_WORD_COUNT;
}

/** Returns a fragment whose words are not analyzed, for a secondary column or the rest of a paragraph. */
export function createNoteFragment(cell: Cell, phrase: Phrase, joinScore: number): Fragment {
  return {
    cell,
    phrase,
    classes: 0,
    lastWordClasses: 0,
    remarkCount: 0,
    venueLikelihood: 0,
    isPerson: false,
    isLocality: false,
    isDetail: true,
    fontSize: 0,
    joinScore,
  };
}

export function createFragment(cell: Cell, phrase: Phrase): Fragment {
  const { tokens } = cell;
  const { startIndex, endIndex } = phrase;
  let classes = 0;
  let lastWordClasses = 0;
  let remarkCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const token = tokens[index];
    if (token?.kind !== 'word' || token.senses.length === 0) continue;
    lastWordClasses = getWordClasses(token);
    classes |= lastWordClasses;
    if (lastWordClasses & REMARK_CLASSES) remarkCount++;
  }
  const mayBePerson = classes & (WORD_CLASSES.honorific | WORD_CLASSES.givenName) || isInitial(tokens, startIndex);
  return {
    cell,
    phrase,
    classes,
    lastWordClasses,
    remarkCount,
    venueLikelihood: getVenueLikelihood(phrase),
    isPerson: mayBePerson ? isPersonName(phrase) : false,
    isLocality: namesLocality(phrase, lastWordClasses),
    isDetail: DETAIL_PHRASES.startsAt(tokens, startIndex),
    fontSize: 0,
    joinScore: -Infinity,
  };
}

export function getFontSize(fragment: Fragment): number {
  return (fragment.fontSize ||= estimateFontSize(fragment.cell));
}

/** Returns whether `fragment` is a short name that ends with a number, as rooms and courses do: "Trent B46". */
export function endsWithCode({ cell: { tokens }, phrase, remarkCount }: Fragment): boolean {
  const { startIndex, endIndex } = phrase;
  const last = tokens[endIndex - 1];
  return (
    last?.kind === 'number' &&
    remarkCount < phrase.wordCount &&
    endIndex - startIndex <= MAX_CODE_TOKEN_COUNT &&
    !(last.text.length === 4 && hasCategory(last, 'year')) &&
    !NUMBERED_LABELS.has(getTokenText(tokens, endIndex - 2))
  );
}

function namesLocality(phrase: Phrase, lastWordClasses: WordClassMask): boolean {
  const {
    line: { tokens, spans },
    startIndex,
    endIndex,
  } = phrase;
  if (endIndex - startIndex > MAX_LOCALITY_TOKEN_COUNT || phrase.lastWordCues !== 0) return false;
  if (lastWordClasses & WORD_CLASSES.placeName || LARGE_CITIES.has(getTokenText(tokens, endIndex - 1)))
    return endIndex - startIndex === 1 || PLACE_NAME_PREFIXES.has(getTokenText(tokens, startIndex));
  if (endIndex - startIndex === 1 && getTokenText(tokens, startIndex - 1) === ',')
    return hasCategory(tokens[startIndex], 'region') || COUNTRY_CODE.test(getPhraseText(phrase));
  return (
    spans.length > 0 &&
    spans.some((span) => span.kind === 'address' && span.startIndex === startIndex && span.endIndex >= endIndex)
  );
}

/** Returns whether `fragment` is two capitalized words that can be the name of a person who is in no lexicon. */
export function hasNameShape({ phrase, classes }: Fragment): boolean {
  if (phrase.wordCount !== 2 || phrase.endIndex - phrase.startIndex !== 2) return false;
  if (phrase.lowercaseCount + phrase.functionWordCount > 0) return false;
  return classes === WORD_CLASSES.givenName || (classes | phrase.cues) === 0;
}

/** Returns whether `fragment` names an employer or an occupation. */
export function isAffiliation({ phrase, classes, isPerson }: Fragment): boolean {
  return !isPerson && ((phrase.cues & (CUES.organization | CUES.person)) | (classes & WORD_CLASSES.occupation)) !== 0;
}
