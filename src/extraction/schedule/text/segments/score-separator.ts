import { endsWithCode, type Fragment, hasOpenMark, isAffiliation } from './fragment';
import { WORD_CLASSES } from './word-classes';
import { CUES } from '../../../annotation/cues';
import { isFunctionWord } from '../../../annotation/phrase';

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

const WEIGHTS = {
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

function scoreLine({ left, right, isInFirstPhrase }: Boundary): number {
  const { role, tokens, fieldSpans } = left.cell;
  let score = 0;
  if (role !== null && role !== 'timing') score += WEIGHTS.inNamedColumn;
  if (fieldSpans.length > 0) score += WEIGHTS.onTimingLine;
  if (hasOpenMark(tokens, left.phrase.endIndex) && hasOpenMark(tokens, right.phrase.startIndex))
    score += WEIGHTS.insideMarks;
  if (isInFirstPhrase) score += WEIGHTS.inFirstPhrase;
  return score;
}

function scoreRight({ right, separator }: Boundary): number {
  const { phrase, venueLikelihood, remarkCount } = right;
  let score = 0;
  if (venueLikelihood > 0) score += WEIGHTS.beforeVenue * venueLikelihood;
  else if (right.lastWordClasses & WORD_CLASSES.site) score += WEIGHTS.beforeSite;
  else if (endsWithCode(right)) score += WEIGHTS.beforeCode;
  if (venueLikelihood === 1 && isPreposition(separator) && phrase.wordCount - phrase.functionWordCount > 1)
    score += WEIGHTS.prepositionBeforeVenueName;
  if (right.isPerson) score += WEIGHTS.beforePerson;
  if (right.isDetail && separator !== 'credit') score += WEIGHTS.beforeDetail;
  if (remarkCount > 0) score += (WEIGHTS.beforeRemark * remarkCount) / phrase.wordCount;
  if (phrase.wordCount === 0) score += WEIGHTS.beforeNumber;
  return score;
}

function scorePair({ left, right, separator }: Boundary): number {
  const { phrase, venueLikelihood } = left;
  let score = 0;
  if (right.phrase.lowercaseCount > 0)
    score += phrase.lowercaseCount > 0 ? WEIGHTS.insideSentence : WEIGHTS.beforeLowercase;
  else if (phrase.lowercaseCount > 0) score += WEIGHTS.afterLowercase;
  if (left.isLocality || right.isLocality)
    score += left.isLocality === right.isLocality ? WEIGHTS.betweenLocalities : WEIGHTS.besideLocality;
  if (venueLikelihood > 0 && (right.venueLikelihood > 0 || right.phrase.wordCount === 0))
    score += WEIGHTS.betweenVenues * venueLikelihood;
  else if (right.phrase.wordCount > 0 && endsWithCode(left) && endsWithCode(right)) score += WEIGHTS.betweenCodes;
  if (left.isPerson) {
    const isCredential = separator === 'comma' || separator === 'bracket' || isAffiliation(right);
    score += isCredential ? WEIGHTS.personAndAffiliation : WEIGHTS.afterPerson;
  }
  if (phrase.lastWordCues & CUES.eventNoun && isPreposition(separator)) score += WEIGHTS.prepositionAfterEventNoun;
  if (isFunctionWord(left.cell.tokens[phrase.endIndex - 1])) score += WEIGHTS.afterFunctionWord;
  if (phrase.wordCount <= 1) score += WEIGHTS.afterOneWord;
  return score;
}

/** Scores whether one field spans `boundary`. `peerRatio` is the fraction of the other entries with its separator. */
export function scoreSeparator(boundary: Boundary, peerRatio: number): number {
  const priorScore = SEPARATOR_BIASES[boundary.separator] + WEIGHTS.inOtherEntries * peerRatio;
  return priorScore + scoreLine(boundary) + scoreRight(boundary) + scorePair(boundary);
}
