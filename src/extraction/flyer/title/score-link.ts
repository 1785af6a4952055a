import {
  endsWithEventNoun,
  getCharacterWidth,
  isBoilerplate,
  isConnective,
  isList,
  isOrganization,
  isSentence,
  isVenue,
} from './title-phrases';
import { ARTICLES, CONTINUATIONS, OPEN_ENDINGS } from '../../locales/en/flyer/connective-words';
import { CUES, hasCue } from '../cue-kinds';
import { type FlyerLine, getLineGap, getSizeDifference } from '../flyer';
import { getFirstText, getLastText, hasCalendarWord, type Phrase } from '../phrase';
import { isDayName } from '../field-spans';
import { sumWeights } from '../scoring';
import { getAlignmentOffset, getWidth } from '../../layout/geometry';

const LINK_WEIGHTS = {
  stacked: 2.2,
  heightDifference: -1.3,
  characterWidthDifference: -0.9,
  /** Doublings from the added line to the heading's largest line. */
  shrinkage: -0.4,
  /** Equal size and close spacing, as when one text wraps. */
  sameStyle: 1.2,
  /** Lines of different sizes that are set to one width. */
  justified: 0.8,
  /** The added line resembles the line beyond it more than it resembles the heading. */
  otherParagraph: -1,
  beforeArticle: -1.5,
  gap: -3,
  misaligned: -1,
  caseChange: -0.6,
  excessWord: -0.4,
  openEnding: 3,
  continuation: 1.5,
  /** The added line is only "of the" or "&", which designers set small. */
  connective: 2.5,
  /** "12th Annual" above the rest. */
  edition: 2.5,
  /** The lower line supplies the event noun that the upper one lacks. */
  completingNoun: 1.3,
  /** The heading so far is one word, which seldom stands alone. */
  singleWord: 1.2,
  afterEventNoun: -1.7,
  afterSentenceEnd: -1,
  addsSentence: -1.5,
  addsOrganization: -1.5,
  addsVenue: -2.5,
  addsPerson: -2.5,
  addsList: -2.5,
  addsParenthesis: -2.5,
  addsCalendarWord: -1.5,
  /** Digits without a word, other than a year or an ordinal. */
  addsNumber: -3,
  addsBoilerplate: -4,
  addsDayName: -1.5,
  addsField: -5,
};

const TYPICAL_WORD_COUNT = 7;
const MAX_COMPLETING_WORD_COUNT = 3;
/** Multiples of the text height of the larger line. */
const TYPICAL_LINE_GAP = 0.35;
const MAX_ALIGNMENT_OFFSET = 1;
/** Doublings. */
const MAX_SAME_SIZE_DIFFERENCE = 0.25;
const MAX_SAME_WIDTH_DIFFERENCE = 0.12;
const EDITION_NUMBER = /^(?:(?:19|20)\d\d|\d+[a-z]{2})$/;

function isUppercase({ text }: FlyerLine): boolean {
  return text === text.toUpperCase();
}

function getWidthDifference(first: FlyerLine, second: FlyerLine): number {
  return Math.abs(Math.log2(getCharacterWidth(first) / getCharacterWidth(second)));
}

function isSameStyle(upper: FlyerLine | undefined, lower: FlyerLine | undefined): boolean {
  if (!upper || !lower || getLineGap(upper, lower) > 2 * TYPICAL_LINE_GAP) return false;
  return getSizeDifference(upper, lower) + getWidthDifference(upper, lower) <= 2 * MAX_SAME_SIZE_DIFFERENCE;
}

/**
 * Returns a positive score when `added`, which is `upper` or `lower`, belongs to the heading that has the other line,
 * `wordCount` words and the largest line `seed`.
 */
export function scoreLink(upper: Phrase, lower: Phrase, added: Phrase, seed: Phrase, wordCount: number): number {
  const lastText = getLastText(upper.line);
  const kept = added === upper ? lower : upper;
  const sameStyle = isSameStyle(upper.line, lower.line);
  const reference = isConnective(kept) ? seed.line : kept.line;
  const addsField =
    getFirstText(added.line) === '@' || added.line.fieldSpans.length > 0 || kept.line.fieldSpans.length > 0;
  const addsDayName = addsField && upper.line.fieldSpans.every(isDayName) && lower.line.fieldSpans.every(isDayName);
  return sumWeights(LINK_WEIGHTS, {
    stacked: true,
    heightDifference: getSizeDifference(reference, added.line),
    characterWidthDifference: getWidthDifference(reference, added.line),
    shrinkage: getSizeDifference(seed.line, added.line),
    sameStyle,
    justified:
      !sameStyle && Math.abs(Math.log2(getWidth(upper.line) / getWidth(lower.line))) <= MAX_SAME_WIDTH_DIFFERENCE,
    otherParagraph:
      !sameStyle &&
      (added === upper ? isSameStyle(upper.line.above, upper.line) : isSameStyle(lower.line, lower.line.below)),
    beforeArticle: ARTICLES.has(getFirstText(lower.line)) && !(added === lower && isConnective(lower)),
    gap: Math.max(0, getLineGap(upper.line, lower.line) - TYPICAL_LINE_GAP),
    misaligned: getAlignmentOffset(upper.line, lower.line) > MAX_ALIGNMENT_OFFSET * kept.line.textHeight,
    caseChange: added.wordCount > 0 && isUppercase(upper.line) !== isUppercase(lower.line),
    excessWord: sameStyle ? 0 : Math.max(0, wordCount + added.wordCount - TYPICAL_WORD_COUNT),
    openEnding: OPEN_ENDINGS.has(lastText) || lastText === ':',
    continuation: CONTINUATIONS.has(getFirstText(lower.line)),
    connective: added === lower && isConnective(added),
    edition: (upper.lastWordCues & CUES.edition) !== 0,
    completingNoun:
      endsWithEventNoun(lower) && lower.wordCount <= MAX_COMPLETING_WORD_COUNT && !endsWithEventNoun(upper),
    singleWord: wordCount === 1 || added.wordCount === 1,
    afterEventNoun: endsWithEventNoun(upper) && lower.wordCount > 0 && !endsWithEventNoun(lower),
    afterSentenceEnd: lastText === '!' || lastText === '?' || lastText === '.',
    addsSentence: !sameStyle && isSentence(added) !== isSentence(kept),
    addsOrganization: isOrganization(added),
    addsVenue: isVenue(added) || (isVenue(kept) && !endsWithEventNoun(lower)),
    addsPerson: hasCue(added, CUES.person),
    addsList: isList(added),
    addsParenthesis: getFirstText(lower.line) === '[',
    addsCalendarWord: added.endIndex > 1 && hasCalendarWord(added),
    addsNumber: added.wordCount === 0 && !EDITION_NUMBER.test(getFirstText(added.line)),
    addsBoilerplate:
      isBoilerplate(added) !== isBoilerplate(kept) || hasCue(added, CUES.credit) || hasCue(upper.line, CUES.credit),
    addsDayName,
    addsField: addsField && !addsDayName,
  });
}
