import { createFragment, endsWithCode, type Fragment, isAffiliation } from './fragment';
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
  dash: 1.7,
  /** A dash or slash without spaces. */
  hyphen: 4,
  comma: 1.6,
  period: 1.1,
  colon: 3.3,
  slash: 1.1,
  bracket: 1.4,
  quotationMark: -1.2,
  misreadBar: 1.5,
  atSign: -1.5,
  at: 2.3,
  in: 4,
  credit: 2.8,
};

const SEPARATOR_WEIGHTS = {
  ...SEPARATOR_BIASES,
  /** Per fraction of the other entries that have the same separator. */
  inOtherEntries: -2.1,
  inNamedColumn: 1.5,
  inFirstPhrase: -1.2,
  inList: 2.7,
  beforeRoom: 2.5,
  afterFunctionWord: 0.1,
  prepositionAfterEventNoun: -1.8,
  beforeDetail: -1.9,
  insideMarks: 3.4,
  beforeVenue: -2.2,
  beforeSite: -2.4,
  beforeCode: -1.7,
  beforePerson: -0.9,
  beforeRemark: -2.5,
  beforeEventNoun: 1.9,
  beforeNumber: 1.7,
  insideSentence: 2.3,
  afterLowercase: -0.1,
  beforeLowercase: -0.8,
  beforeFunctionWord: 1,
  besideLocality: -2.1,
  betweenVenues: 4.5,
  afterPerson: -1.6,
  personAndAffiliation: 4.2,
  afterEventNoun: 0.6,
  afterCourse: 1.1,
  afterOneWord: 1.5,
};

const MAX_ABBREVIATION_LENGTH = 3;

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

function isAbbreviation(word: string): boolean {
  return word.length <= MAX_ABBREVIATION_LENGTH || (getWordClasses(word) & WORD_CLASSES.honorific) !== 0;
}

function findSeparator(tokens: readonly Token[], index: number): Separator | undefined {
  const { kind, text } = tokens[index] as Token;
  if (kind === 'word') return SEPARATOR_WORDS.get(text);
  const separator = SEPARATOR_MARKS.get(text);
  if (text === '.' && isAbbreviation(getTokenText(tokens, index - 1))) return undefined;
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
    if (!part) continue;
    const right = createFragment(cell, part);
    fragments.push(right);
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
  if (boundary.isEnclosed) addFeature(link, 'insideMarks');
  if (boundary.isInFirstPhrase) addFeature(link, 'inFirstPhrase');
  else if (separator === 'comma' && hasRoom(right.phrase)) addFeature(link, 'beforeRoom');
  if (separator === 'comma' && hasWord(left.cell, LIST_CONNECTIVES)) addFeature(link, 'inList');
  if (right.venueLikelihood > 0) addFeature(link, 'beforeVenue', right.venueLikelihood);
  else if (right.lastWordClasses & WORD_CLASSES.site) addFeature(link, 'beforeSite');
  else if (endsWithCode(right)) addFeature(link, 'beforeCode');
  if (right.isPerson) addFeature(link, 'beforePerson');
  if (right.remarkCount > 0) addFeature(link, 'beforeRemark', right.remarkCount / wordCount);
  if (lastWordCues & CUES.eventNoun) addFeature(link, 'beforeEventNoun');
  if (wordCount === 0) addFeature(link, 'beforeNumber');
  if (lowercaseCount > 0) addFeature(link, left.phrase.lowercaseCount > 0 ? 'insideSentence' : 'beforeLowercase');
  else if (left.phrase.lowercaseCount > 0) addFeature(link, 'afterLowercase');
  if (functionWordCount > (right.phrase.startIndex === left.phrase.endIndex ? 1 : 0))
    addFeature(link, 'beforeFunctionWord');
  if (left.isLocality || right.isLocality) addFeature(link, 'besideLocality');
  if (left.classes & WORD_CLASSES.courseSubject && endsWithCode(left)) addFeature(link, 'afterCourse');
  else if (left.venueLikelihood > 0 && right.venueLikelihood > 0)
    addFeature(link, 'betweenVenues', left.venueLikelihood);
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
