import { createFragment, endsWithCode, type Fragment, hasNameShape, isAffiliation } from './fragment';
import { getWordClasses, WORD_CLASSES } from './word-classes';
import { CUES } from '../../annotation/cues';
import { createPhrase, isFunctionWord, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText, isAttached, type Token } from '../../grammar/token';
import { LIST_CONNECTIVES, SEPARATOR_WORDS } from '../../locales/en/schedule/segment-words';
import { addFeature, type Score } from '../../scoring';
import { type Cell, hasWord } from '../cells/cell';

/** Log-odds that a separator lies inside one field, before any other evidence. */
const SEPARATOR_BIASES = {
  dash: 2,
  /** A dash or slash without spaces. */
  hyphen: 4.4,
  comma: 2.5,
  period: 0.9,
  colon: 4.4,
  slash: -1,
  bracket: 1.6,
  quotationMark: -0.9,
  misreadBar: 1.7,
  atSign: -1,
  at: 2.5,
  in: 4.5,
  credit: 2.7,
};

const SEPARATOR_WEIGHTS = {
  ...SEPARATOR_BIASES,
  /** Per fraction of the other entries that have the same separator. */
  inOtherEntries: -3.5,
  inNamedColumn: 1.7,
  inFirstPhrase: -0.6,
  inList: 1.7,
  beforeRoom: 2.4,
  afterFunctionWord: 1.5,
  prepositionAfterEventNoun: -1.7,
  beforeDetail: -2.8,
  onTimingLine: -1,
  beforeLongText: 0.5,
  beforeNameShape: 1,
  beforePossessive: -1.7,
  insideMarks: 4.2,
  beforeVenue: -1.5,
  prepositionBeforeVenueName: -3,
  prepositionBeforeVenueNoun: 0.2,
  afterVenue: -1,
  betweenLocalities: 2.4,
  beforeSite: -2.1,
  beforeCode: -1.3,
  beforePerson: -2.2,
  beforeRemark: -2.4,
  beforeEventNoun: 1.3,
  beforeNumber: 1.9,
  insideSentence: 2.2,
  afterLowercase: -2.1,
  beforeLowercase: -0.6,
  beforeFunctionWord: 0.4,
  besideLocality: -2.4,
  betweenVenues: 4.7,
  afterPerson: -1.7,
  personAndAffiliation: 4.3,
  afterEventNoun: 0.1,
  afterCourse: 2,
  afterOneWord: 1.4,
};

const MAX_ABBREVIATION_LENGTH = 3;
const MIN_LONG_TEXT_WORD_COUNT = 4;
const MAX_SEPARATOR_LENGTH = Math.max(...Array.from(SEPARATOR_WORDS.keys(), (word) => word.length));

export type Separator = keyof typeof SEPARATOR_BIASES;

const SEPARATOR_MARKS = new Map<string, Separator>([
  ['-', 'dash'],
  [',', 'comma'],
  [';', 'comma'],
  [':', 'colon'],
  ['.', 'period'],
  ['!', 'period'],
  ['/', 'slash'],
  ['*', 'slash'],
  ['>', 'slash'],
  ['[', 'bracket'],
  [']', 'bracket'],
  ['"', 'quotationMark'],
  ['@', 'atSign'],
]);

/** A separator between two fragments of one line. */
export interface Boundary {
  left: Fragment;
  right: Fragment;
  separator: Separator;
  /** It lies inside brackets or quotation marks. */
  isEnclosed: boolean;
  /** No phrase of the entry precedes the one that it divides. */
  isInFirstPhrase: boolean;
}

function isAbbreviation(token: Token): boolean {
  return token.text.length <= MAX_ABBREVIATION_LENGTH || (getWordClasses(token) & WORD_CLASSES.honorific) !== 0;
}

function findSeparator(tokens: readonly Token[], index: number): Separator | undefined {
  const { kind, text } = tokens[index] as Token;
  if (kind !== 'symbol') return text.length <= MAX_SEPARATOR_LENGTH ? SEPARATOR_WORDS.get(text) : undefined;
  const separator = SEPARATOR_MARKS.get(text);
  if (text === '.' && isAbbreviation(tokens[index - 1] as Token)) return undefined;
  if (text === '/' && SEPARATOR_WORDS.has(getTokenText(tokens, index - 1))) return undefined;
  const isInsideWord =
    (separator === 'dash' || separator === 'slash') &&
    isAttached(tokens, index) &&
    isAttached(tokens, index + 1) &&
    tokens[index + 1]?.kind !== 'symbol';
  return isInsideWord ? 'hyphen' : separator;
}

/** Divides `phrase` at every possible separator, and appends the results to `fragments` and `boundaries`. */
export function splitPhrase(cell: Cell, phrase: Phrase, fragments: Fragment[], boundaries: Boundary[]): void {
  const { tokens } = cell;
  const { endIndex } = phrase;
  let { startIndex } = phrase;
  const isInFirstPhrase = fragments.length === 0;
  let left: Fragment | undefined;
  let separator: Separator | undefined;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const nextSeparator = index < endIndex - 1 ? findSeparator(tokens, index) : undefined;
    if (!nextSeparator && index < endIndex) continue;
    const part = !left && !nextSeparator ? phrase : createPhrase(cell, startIndex, index);
    if (!part) {
      separator = nextSeparator;
      continue;
    }
    const right = createFragment(cell, part);
    fragments.push(right);
    if (left && (separator === 'comma' || separator === 'bracket') && isAffiliation(right))
      left.isPerson ||= hasNameShape(left);
    if (left && separator)
      boundaries.push({ left, right, separator, isEnclosed: isEnclosed(left.phrase, part), isInFirstPhrase });
    left = right;
    separator = nextSeparator;
    startIndex = separator === 'misreadBar' ? index + 1 : index;
  }
}

/** Returns whether a bracket or a quotation that opens before `endIndex` is still open there. */
export function hasOpenMark(tokens: readonly Token[], endIndex: number): boolean {
  let isOpen = false;
  for (let index = 0; index < endIndex; index++) {
    const { text } = tokens[index] as Token;
    if (text === '[' || text === ']') isOpen = text === '[';
    else if (text === '"') isOpen = !isOpen && isAttached(tokens, index + 1);
  }
  return isOpen;
}

function isEnclosed(left: Phrase, right: Phrase): boolean {
  return hasOpenMark(left.line.tokens, left.endIndex) && hasOpenMark(left.line.tokens, right.startIndex);
}

/** Scores whether one field continues over `boundary`. `peerRatio` is the fraction of other entries with its separator. */
export function scoreSeparator(boundary: Boundary, peerRatio: number): Score<keyof typeof SEPARATOR_WEIGHTS> {
  const { left, right, separator } = boundary;
  const link: Score<keyof typeof SEPARATOR_WEIGHTS> = { weights: SEPARATOR_WEIGHTS, score: 0, features: [] };
  const { role } = left.cell;
  const { wordCount, lowercaseCount, functionWordCount, lastWordCues } = right.phrase;
  addFeature(link, separator);
  if (peerRatio > 0) addFeature(link, 'inOtherEntries', peerRatio);
  if (role !== null && role !== 'timing') addFeature(link, 'inNamedColumn');
  if (left.cell.fieldSpans.length > 0) addFeature(link, 'onTimingLine');
  if (wordCount >= MIN_LONG_TEXT_WORD_COUNT) addFeature(link, 'beforeLongText');
  if (hasNameShape(right)) addFeature(link, 'beforeNameShape');
  if (getTokenText(right.cell.tokens, right.phrase.endIndex - 1) === "'s") addFeature(link, 'beforePossessive');
  if (boundary.isEnclosed) addFeature(link, 'insideMarks');
  if (boundary.isInFirstPhrase) addFeature(link, 'inFirstPhrase');
  else if (separator === 'comma' && hasRoom(right.phrase)) addFeature(link, 'beforeRoom');
  if (separator === 'comma' && hasWord(left.cell, LIST_CONNECTIVES)) addFeature(link, 'inList');
  if (right.venueLikelihood > 0) addFeature(link, 'beforeVenue', right.venueLikelihood);
  else if (right.lastWordClasses & WORD_CLASSES.site) addFeature(link, 'beforeSite');
  else if (endsWithCode(right)) addFeature(link, 'beforeCode');
  if (right.venueLikelihood === 1 && (separator === 'at' || separator === 'in'))
    addFeature(link, wordCount - functionWordCount > 1 ? 'prepositionBeforeVenueName' : 'prepositionBeforeVenueNoun');
  if (right.isPerson) addFeature(link, 'beforePerson');
  if (right.remarkCount > 0) addFeature(link, 'beforeRemark', right.remarkCount / wordCount);
  if (lastWordCues & CUES.eventNoun) addFeature(link, 'beforeEventNoun');
  if (wordCount === 0) addFeature(link, 'beforeNumber');
  if (lowercaseCount > 0) addFeature(link, left.phrase.lowercaseCount > 0 ? 'insideSentence' : 'beforeLowercase');
  else if (left.phrase.lowercaseCount > 0) addFeature(link, 'afterLowercase');
  if (functionWordCount > (right.phrase.startIndex === left.phrase.endIndex ? 1 : 0))
    addFeature(link, 'beforeFunctionWord');
  if (left.isLocality || right.isLocality)
    addFeature(link, left.isLocality === right.isLocality ? 'betweenLocalities' : 'besideLocality');
  if (left.classes & WORD_CLASSES.courseSubject && endsWithCode(left)) addFeature(link, 'afterCourse');
  else if (left.venueLikelihood > 0 && right.venueLikelihood > 0)
    addFeature(link, 'betweenVenues', left.venueLikelihood);
  else if (left.venueLikelihood > 0 && separator === 'comma') addFeature(link, 'afterVenue', left.venueLikelihood);
  if (left.isPerson) {
    const isCredential = separator === 'comma' || separator === 'bracket' || isAffiliation(right);
    addFeature(link, isCredential ? 'personAndAffiliation' : 'afterPerson');
  }
  if (left.phrase.lastWordCues & CUES.eventNoun)
    addFeature(link, separator === 'at' || separator === 'in' ? 'prepositionAfterEventNoun' : 'afterEventNoun');
  if (right.isDetail && separator !== 'credit') addFeature(link, 'beforeDetail');
  if (isFunctionWord(left.cell.tokens[left.phrase.endIndex - 1])) addFeature(link, 'afterFunctionWord');
  if (left.phrase.wordCount <= 1) addFeature(link, 'afterOneWord');
  return link;
}
