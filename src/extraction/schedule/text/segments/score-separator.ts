import { endsWithCode, type Fragment, hasOpenMark, isAffiliation } from './fragment';
import { WORD_CLASSES } from './word-classes';
import { CUES } from '../../../annotation/cues';
import { isFunctionWord } from '../../../annotation/phrase';
import { addFeature, type Score } from '../../../scoring';

/** Log-odds that a separator lies inside one field, before any other evidence. */
const SEPARATOR_BIASES = {
  dash: 2.1,
  /** A dash or slash without spaces. */
  hyphen: 4.3,
  comma: 2.4,
  period: 0.9,
  colon: 4.6,
  slash: -0.9,
  bracket: 1.6,
  quotationMark: -0.8,
  misreadBar: 1.7,
  atSign: -0.8,
  at: 2.5,
  in: 4.6,
  credit: 2.8,
  /** Only the words suggest a boundary. */
  space: 1.5,
};

const SEPARATOR_WEIGHTS = {
  ...SEPARATOR_BIASES,
  /** Per fraction of the other entries that have the same separator. */
  inOtherEntries: -3.5,
  inNamedColumn: 1.7,
  onTimingLine: -0.9,
  insideMarks: 4.3,
  inFirstPhrase: -0.5,

  beforeVenue: -1.5,
  prepositionBeforeVenueName: -2.9,
  beforeSite: -2.2,
  beforeCode: -1.3,
  beforePerson: -2,
  beforeDetail: -2.7,
  beforeRemark: -2.4,
  beforeNumber: 1.7,

  insideSentence: 2.3,
  beforeLowercase: -0.6,
  afterLowercase: -2.1,
  betweenLocalities: 2.3,
  besideLocality: -2.4,
  betweenVenues: 4.6,
  personAndAffiliation: 4.4,
  /** A course and its room. */
  betweenCodes: -5.5,
  afterPerson: -1.6,
  prepositionAfterEventNoun: -1.6,
  afterFunctionWord: 1.5,
  afterOneWord: 1.6,
};

export type Separator = keyof typeof SEPARATOR_BIASES;

type Join = Score<keyof typeof SEPARATOR_WEIGHTS>;

/** A separator between two fragments of one line. */
export interface Boundary {
  left: Fragment;
  right: Fragment;
  separator: Separator;
  /** No phrase of the entry precedes the one that it divides. */
  isInFirstPhrase: boolean;
}

function isPreposition(separator: Separator): boolean {
  return separator === 'at' || separator === 'in';
}

function addLineFeatures(join: Join, { left, right, separator, isInFirstPhrase }: Boundary): void {
  const { role, tokens, fieldSpans } = left.cell;
  if (role !== null && role !== 'timing') addFeature(join, 'inNamedColumn');
  if (fieldSpans.length > 0) addFeature(join, 'onTimingLine');
  if (hasOpenMark(tokens, left.phrase.endIndex) && hasOpenMark(tokens, right.phrase.startIndex))
    addFeature(join, 'insideMarks');
  if (isInFirstPhrase) addFeature(join, 'inFirstPhrase');
}

function addRightFeatures(join: Join, { right, separator }: Boundary): void {
  const { phrase, venueLikelihood, remarkCount } = right;
  if (venueLikelihood > 0) addFeature(join, 'beforeVenue', venueLikelihood);
  else if (right.lastWordClasses & WORD_CLASSES.site) addFeature(join, 'beforeSite');
  else if (endsWithCode(right)) addFeature(join, 'beforeCode');
  if (venueLikelihood === 1 && isPreposition(separator) && phrase.wordCount - phrase.functionWordCount > 1)
    addFeature(join, 'prepositionBeforeVenueName');
  if (right.isPerson) addFeature(join, 'beforePerson');
  if (right.isDetail && separator !== 'credit') addFeature(join, 'beforeDetail');
  if (remarkCount > 0) addFeature(join, 'beforeRemark', remarkCount / phrase.wordCount);
  if (phrase.wordCount === 0) addFeature(join, 'beforeNumber');
}

function addPairFeatures(join: Join, { left, right, separator }: Boundary): void {
  const { phrase, venueLikelihood } = left;
  if (right.phrase.lowercaseCount > 0)
    addFeature(join, phrase.lowercaseCount > 0 ? 'insideSentence' : 'beforeLowercase');
  else if (phrase.lowercaseCount > 0) addFeature(join, 'afterLowercase');
  if (left.isLocality || right.isLocality)
    addFeature(join, left.isLocality === right.isLocality ? 'betweenLocalities' : 'besideLocality');
  if (venueLikelihood > 0 && (right.venueLikelihood > 0 || right.phrase.wordCount === 0))
    addFeature(join, 'betweenVenues', venueLikelihood);
  else if (right.phrase.wordCount > 0 && endsWithCode(left) && endsWithCode(right)) addFeature(join, 'betweenCodes');
  if (left.isPerson) {
    const isCredential = separator === 'comma' || separator === 'bracket' || isAffiliation(right);
    addFeature(join, isCredential ? 'personAndAffiliation' : 'afterPerson');
  }
  if (phrase.lastWordCues & CUES.eventNoun && isPreposition(separator)) addFeature(join, 'prepositionAfterEventNoun');
  if (isFunctionWord(left.cell.tokens[phrase.endIndex - 1])) addFeature(join, 'afterFunctionWord');
  if (phrase.wordCount <= 1) addFeature(join, 'afterOneWord');
}

/** Scores whether one field spans `boundary`. `peerRatio` is the fraction of the other entries with its separator. */
export function scoreSeparator(boundary: Boundary, peerRatio: number): Join {
  const join: Join = { weights: SEPARATOR_WEIGHTS, score: 0, features: [] };
  addFeature(join, boundary.separator);
  if (peerRatio > 0) addFeature(join, 'inOtherEntries', peerRatio);
  addLineFeatures(join, boundary);
  addRightFeatures(join, boundary);
  addPairFeatures(join, boundary);
  return join;
}
