import { createFragment, endsWithCode, type Fragment, getFontSize, hasOpenMark, isAffiliation } from './fragment';
import { WORD_CLASSES } from './word-classes';
import { CUES } from '../../../annotation/cues';
import {
  getLastText,
  hasOpenEnding,
  isContinuation,
  isLowercaseWord,
  isUppercase,
} from '../../../annotation/line-text';
import { hasRoom } from '../../../annotation/rooms';
import { getTokenText } from '../../../grammar/token';
import { getCenterY, getHeight, getHorizontalGap, getWidth } from '../../../layout/geometry';
import { getLineGap } from '../../../layout/line-metrics';
import { ARTICLES } from '../../../locales/en/annotation/connective-words';
import { POSSESSIVE } from '../../../locales/en/schedule/segment-words';
import type { Cell } from '../../cells/cell';

/** Log-odds that the text of one line continues on the next. */
const WEIGHTS = {
  bias: 1.7,
  /** Per multiple of the error of the estimated font sizes. */
  smallerFont: -2.6,
  largerFont: -1.7,
  /** Per doubling of the smaller line's height over that of the entry's date. Large titles are stacked in mixed sizes. */
  displayType: 8,
  caseDifference: -2.6,
  /** Per font size by which the distance of the lines exceeds `TYPICAL_LINE_PITCH`. */
  linePitch: -3.7,
  inNamedColumn: 1.1,
  widerLowerLine: -1.9,
  afterLongLine: 1.5,

  openEnding: 8,
  afterPossessive: 1.7,
  trailingSeparator: 0.7,
  openMark: 5,
  closedEnding: -2.5,
  continuation: 3.7,
  startsLowercase: 2.4,
  startsWithArticle: -2.2,
  startsWithMark: -3.5,
  startsWithNumber: -1.9,
  startsDetail: -3.1,
  startsRemark: -1.7,
  startsSentence: -2.1,
  capitalAfterSentence: -2.8,
  startsPerson: -3.6,
  startsVenue: -2.5,
  /** A room, a code or an online venue. */
  startsRoom: -3.5,
  singleWord: 1.9,
  manyWords: -1,
  singleNumber: 1.5,
  singleVenueNoun: 0.6,
  endsWithEventNoun: 1.1,
  singleEventNoun: 2,
  besideLocality: -1.6,
  afterPerson: -2.7,
  afterAffiliation: -2.1,
  afterVenue: -1.7,
  afterCode: -3.7,
  afterEventNoun: -1.3,
  afterSingleWord: 0.9,
  /** "Annual". */
  afterEdition: 4,
};

/** Multiple of the text height. */
const MAX_WRAPPED_GAP = 0.9;
/** Multiple of the font size. */
const TYPICAL_LINE_PITCH = 1.3;
/** The relative error of an estimated font size is `base`, plus `characterCount` over the length of the line. */
const FONT_SIZE_ERROR = { base: 0.05, characterCount: 0.6 };
const MAX_FONT_ERROR_COUNT = 3;
/** If the fonts alone score lower, only a connective can join the lines. */
const MIN_FONT_SCORE = -5;
const MIN_DISPLAY_SIZE_RATIO = 1.1;
const MAX_WIDTH_RATIO = 1.5;
const MIN_LONG_LINE_LENGTH = 50;
const MIN_LONG_LINE_WORD_COUNT = 3;
/** Multiple of the text height. A taller cell was joined from several lines, and its width gives no font size. */
const MAX_LINE_HEIGHT = 1.7;
const TRAILING_SEPARATORS = [',', ':', '-'];

/** Returns whether text ends `upper` and starts `lower`, directly below. */
export function canWrap(upper: Cell, lower: Cell): boolean {
  const opening = lower.phrases[0];
  if (!opening || upper.isProse !== lower.isProse || upper.role !== lower.role) return false;
  const endIndex = upper.phrases[upper.phrases.length - 1]?.endIndex ?? 0;
  return (
    getHorizontalGap(upper, lower) < 0 &&
    getLineGap(upper, lower) <= MAX_WRAPPED_GAP &&
    (lower.fieldSpans[0]?.startIndex ?? Infinity) > opening.startIndex &&
    (endIndex === upper.tokens.length || !upper.fieldSpans.some((span) => span.startIndex >= endIndex))
  );
}

function scoreFont(ending: Fragment, opening: Fragment): number {
  const upper = ending.cell;
  const lower = opening.cell;
  const fontSize = getFontSize(ending);
  const error = FONT_SIZE_ERROR.base + FONT_SIZE_ERROR.characterCount / Math.min(upper.text.length, lower.text.length);
  const growth = Math.log(getFontSize(opening) / fontSize) / error;
  let score =
    (growth < 0 ? WEIGHTS.smallerFont : WEIGHTS.largerFont) * Math.min(Math.abs(growth), MAX_FONT_ERROR_COUNT);
  const pitch = (getCenterY(lower) - getCenterY(upper)) / fontSize;
  if (pitch > TYPICAL_LINE_PITCH) score += WEIGHTS.linePitch * (pitch - TYPICAL_LINE_PITCH);
  return score;
}

function scoreStyle(upper: Cell, lower: Cell): number {
  let score = 0;
  if (isUppercase(upper) !== isUppercase(lower)) score += WEIGHTS.caseDifference;
  if (getWidth(lower) > MAX_WIDTH_RATIO * getWidth(upper)) score += WEIGHTS.widerLowerLine;
  if (upper.text.length >= MIN_LONG_LINE_LENGTH) score += WEIGHTS.afterLongLine;
  if (upper.role !== null) score += WEIGHTS.inNamedColumn;
  return score;
}

function scoreEnding(ending: Fragment): number {
  const { cell, phrase } = ending;
  const lastText = getLastText(cell);
  let score = 0;
  if (hasOpenMark(cell.tokens, cell.tokens.length)) return WEIGHTS.openMark;
  if (lastText === POSSESSIVE) return WEIGHTS.afterPossessive;
  if (TRAILING_SEPARATORS.includes(lastText)) score += WEIGHTS.trailingSeparator;
  else if (hasOpenEnding(cell) && !hasRoom(phrase) && getTokenText(cell.tokens, cell.tokens.length - 2) !== '-')
    return WEIGHTS.openEnding;
  else if (phrase.endIndex < cell.tokens.length) score += WEIGHTS.closedEnding;
  if (ending.isPerson) score += WEIGHTS.afterPerson;
  else if (isAffiliation(ending)) score += WEIGHTS.afterAffiliation;
  if (endsWithCode(ending) || phrase.wordCount === 0) score += WEIGHTS.afterCode;
  else if (ending.venueLikelihood > 0) score += WEIGHTS.afterVenue * ending.venueLikelihood;
  if (phrase.lastWordCues & CUES.eventNoun) score += WEIGHTS.afterEventNoun;
  else if (phrase.lastWordCues & CUES.edition) score += WEIGHTS.afterEdition;
  if (phrase.endIndex - phrase.startIndex === 1) score += WEIGHTS.afterSingleWord;
  return score;
}

function scoreOpening(opening: Fragment, followsSentence: boolean): number {
  const { cell, phrase, venueLikelihood } = opening;
  const first = cell.tokens[0];
  const isSite = (opening.lastWordClasses & WORD_CLASSES.site) !== 0;
  let score = 0;
  if (isContinuation(cell) && (!first?.isCapitalized || isUppercase(cell))) score += WEIGHTS.continuation;
  else if (phrase.startIndex > 0) score += WEIGHTS.startsWithMark;
  else if (isLowercaseWord(first)) score += WEIGHTS.startsLowercase;
  else if (first?.kind === 'number') score += phrase.wordCount > 0 ? WEIGHTS.startsWithNumber : WEIGHTS.singleNumber;
  else if (phrase.lowercaseCount > 0) score += WEIGHTS.startsSentence;
  else if (followsSentence) score += WEIGHTS.capitalAfterSentence;
  else if (ARTICLES.has(first?.text ?? '') && !isUppercase(cell)) score += WEIGHTS.startsWithArticle;
  if (opening.isDetail) score += WEIGHTS.startsDetail;
  if (opening.isPerson || opening.lastWordClasses & WORD_CLASSES.givenName) score += WEIGHTS.startsPerson;
  if (phrase.lastWordCues & CUES.eventNoun || opening.lastWordClasses & WORD_CLASSES.activity)
    score += phrase.wordCount === 1 ? WEIGHTS.singleEventNoun : WEIGHTS.endsWithEventNoun;
  if (phrase.wordCount >= MIN_LONG_LINE_WORD_COUNT) score += WEIGHTS.manyWords;
  if (opening.classes & WORD_CLASSES.remark) score += WEIGHTS.startsRemark;
  else if (phrase.lastWordCues & CUES.onlineVenue || endsWithCode(opening) || hasRoom(phrase))
    score += WEIGHTS.startsRoom;
  else if (phrase.endIndex === 1) score += venueLikelihood > 0 || isSite ? WEIGHTS.singleVenueNoun : WEIGHTS.singleWord;
  else if (venueLikelihood > 0 || isSite) score += WEIGHTS.startsVenue;
  return score;
}

/** Scores whether `ending`, the last fragment of a line, continues with `opening`, the first of the next line. */
export function scoreLineBreak(ending: Fragment, opening: Fragment, anchorHeight = Infinity): number {
  const upper = ending.cell;
  const sizeRatio = Math.min(upper.textHeight, opening.cell.textHeight) / (MIN_DISPLAY_SIZE_RATIO * anchorHeight);
  let score = WEIGHTS.bias + (sizeRatio > 1 ? WEIGHTS.displayType * Math.log2(sizeRatio) : 0);
  if (getHeight(upper) < MAX_LINE_HEIGHT * upper.textHeight) score += scoreFont(ending, opening);
  if (score < MIN_FONT_SCORE && !hasOpenEnding(upper) && !isContinuation(opening.cell)) return score;
  score +=
    scoreStyle(upper, opening.cell) + scoreEnding(ending) + scoreOpening(opening, ending.phrase.lowercaseCount > 0);
  return ending.isLocality || opening.isLocality ? score + WEIGHTS.besideLocality : score;
}

/** Returns whether the first word of `lower` would have fitted after `upper` in a column of `columnWidth` pixels. */
export function hasUnusedWidth(upper: Cell, lower: Cell, columnWidth: number): boolean {
  const wordWidth = (getWidth(lower) * ((lower.tokens[0]?.end ?? 0) + 2)) / lower.text.length;
  return getWidth(upper) + wordWidth < columnWidth;
}

/** Returns whether the text that ends `upper` continues at the start of `lower`, judging by these two lines alone. */
export function isWrappedLine(upper: Cell, lower: Cell): boolean {
  const ending = canWrap(upper, lower) && upper.phrases[upper.phrases.length - 1];
  const opening = lower.phrases[0];
  if (!ending || !opening) return false;
  return scoreLineBreak(createFragment(upper, ending), createFragment(lower, opening)) > 0;
}
