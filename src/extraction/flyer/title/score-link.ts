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
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { isDayName } from '../../annotation/field-spans';
import { getFirstText, getLastText, hasOpenEnding, isContinuation, isUppercase } from '../../annotation/line-text';
import { hasCalendarWord, type Phrase } from '../../annotation/phrase';
import { getAlignmentOffset, getHorizontalGap, getWidth } from '../../layout/geometry';
import { getLineGap, getSizeDifference } from '../../layout/line-metrics';
import { ARTICLES, OPEN_ENDINGS } from '../../locales/en/annotation/connective-words';

/** Differences of size are counted in doublings, and gaps in text heights. */
const STYLE_WEIGHTS = {
  adjacent: 2.4,
  heightDifference: -1.2,
  characterWidthDifference: -1.2,
  /** From the added line to the heading's largest line. */
  seedDifference: -0.4,
  excessGap: -3,
  misaligned: -1,
  caseChange: -0.6,
  /** Equal size and close spacing, as when one text wraps. The weights below apply only without it. */
  sameStyle: 1.2,
  /** Lines of different sizes that are set to one width. */
  justified: 0.8,
  /** The added line has the style of the line beyond it. */
  otherParagraph: -1,
  /** The lines barely overlap horizontally, as when one is a logo in a corner. */
  offset: -1.5,
  excessWord: -0.4,
  sentenceBesideName: -1.5,
};

const WORDING_WEIGHTS = {
  openEnding: 3,
  continuation: 1.5,
  /** The added line is only "of the" or "&", which designers set small. */
  connective: 2.5,
  /** "12th Annual" above the rest. */
  edition: 3,
  /** The lower line supplies the event noun that the upper one lacks. */
  completingNoun: 1.3,
  /** One word seldom stands alone. */
  singleWord: 1.2,
  afterEventNoun: -1.7,
  afterSentenceEnd: -1,
  beforeArticle: -1.5,
  beforeParenthesis: -3,
  /** A logo or a subtitle that repeats the heading. */
  repeatedWord: -3,
};

/** The added line has another role on the page. */
const ROLE_WEIGHTS = {
  organization: -1.5,
  venue: -2,
  person: -2,
  /** "Ages 6-12". */
  detail: -2,
  boilerplate: -4,
  list: -2.5,
  /** Other words precede the upper line's part of the heading, or follow it. */
  partOfLine: -3.5,
  /** Digits without a word, other than a year or an ordinal. */
  number: -3,
  calendarWord: -1.5,
  /** A weekday, or a field that follows the last words of the heading. */
  titleBesideField: -1.5,
  field: -5,
};

/** In one style, a word such as "club" or "registration" is more often part of a wrapped name. */
const SAME_STYLE_ROLE_FACTOR = 0.5;
const TYPICAL_WORD_COUNT = 7;
const MAX_COMPLETING_WORD_COUNT = 3;
const TYPICAL_LINE_GAP = 0.35;
const MAX_SAME_STYLE_GAP = 0.7;
const MAX_SAME_STYLE_DIFFERENCE = 0.5;
const MAX_JUSTIFIED_DIFFERENCE = 0.12;
/** Fraction of the narrower line. */
const MIN_STACKED_OVERLAP = 0.7;
const EDITION_NUMBER = /^(?:(?:19|20)\d\d|\d+[a-z]{2})$/;

function countDoublings(first: number, second: number): number {
  return Math.log2(first > second ? first / second : second / first);
}

function isSameStyle(upper: AnnotatedLine | undefined, lower: AnnotatedLine | undefined): boolean {
  if (!upper || !lower || getLineGap(upper, lower) > MAX_SAME_STYLE_GAP) return false;
  const widthDifference = countDoublings(getCharacterWidth(upper), getCharacterWidth(lower));
  return getSizeDifference(upper, lower) + widthDifference <= MAX_SAME_STYLE_DIFFERENCE;
}

function scoreStyle(upper: Phrase, lower: Phrase, added: Phrase, seed: Phrase, wordCount: number): number {
  const weights = STYLE_WEIGHTS;
  const kept = added === upper ? lower : upper;
  const reference = isConnective(kept) ? seed.line : kept.line;
  let score =
    weights.adjacent +
    weights.heightDifference * getSizeDifference(reference, added.line) +
    weights.characterWidthDifference * countDoublings(getCharacterWidth(reference), getCharacterWidth(added.line)) +
    weights.seedDifference * getSizeDifference(seed.line, added.line) +
    weights.excessGap * Math.max(0, getLineGap(upper.line, lower.line) - TYPICAL_LINE_GAP);
  if (getAlignmentOffset(upper.line, lower.line) > kept.line.textHeight) score += weights.misaligned;
  if (added.wordCount > 0 && isUppercase(upper.line) !== isUppercase(lower.line)) score += weights.caseChange;
  if (isSameStyle(upper.line, lower.line)) return score + weights.sameStyle;

  if (countDoublings(getWidth(upper.line), getWidth(lower.line)) <= MAX_JUSTIFIED_DIFFERENCE)
    score += weights.justified;
  const { line } = added;
  const overlap = -getHorizontalGap(upper.line, lower.line) / Math.min(getWidth(upper.line), getWidth(lower.line));
  if (overlap < MIN_STACKED_OVERLAP && !endsWithEventNoun(added)) score += weights.offset;
  if (added === upper ? isSameStyle(line.above, line) : isSameStyle(line, line.below)) score += weights.otherParagraph;
  if (isSentence(upper) !== isSentence(lower)) score += weights.sentenceBesideName;
  return score + weights.excessWord * Math.max(0, wordCount + added.wordCount - TYPICAL_WORD_COUNT);
}

function scoreWording(upper: Phrase, lower: Phrase, added: Phrase, wordCount: number): number {
  const weights = WORDING_WEIGHTS;
  const lastText = getLastText(upper.line);
  const firstText = getFirstText(lower.line);
  let score = 0;
  if (hasOpenEnding(upper.line)) score += weights.openEnding;
  if (lastText === '!' || lastText === '?' || lastText === '.') score += weights.afterSentenceEnd;
  if (isContinuation(lower.line) || (wordCount === 1 && OPEN_ENDINGS.has(firstText))) score += weights.continuation;
  if (firstText === '[') score += weights.beforeParenthesis;
  if (added === lower && isConnective(lower)) score += weights.connective;
  else if (ARTICLES.has(firstText)) score += weights.beforeArticle;
  if (lastText.length > 3 && lower.line.tokens.some(({ text }) => text === lastText)) score += weights.repeatedWord;
  if (upper.lastWordCues & CUES.edition) score += weights.edition;
  const isLargeWord = added.wordCount === 1 && (added === lower || getSizeDifference(upper.line, lower.line) <= 1);
  if (wordCount === 1 || isLargeWord || isConnective(added)) score += weights.singleWord;
  if (endsWithEventNoun(upper)) {
    if (lower.wordCount > 0 && !endsWithEventNoun(lower) && (wordCount > 1 || added === upper))
      score += weights.afterEventNoun;
  } else if (endsWithEventNoun(lower) && lower.wordCount <= MAX_COMPLETING_WORD_COUNT && lower.lowercaseCount <= 1) {
    score += weights.completingNoun;
  }
  return score;
}

/** One word such as "Registration" can be a line of a stacked title. */
function isBoilerplateLine(phrase: Phrase): boolean {
  return isBoilerplate(phrase) && !(phrase.line.tokens.length === 1 && hasCue(phrase, CUES.topicWord));
}

function scoreRole(upper: Phrase, lower: Phrase, added: Phrase): number {
  const weights = ROLE_WEIGHTS;
  let score = 0;
  if (upper.line.cues !== 0 || lower.line.cues !== 0) {
    if (isOrganization(added) || upper.lastWordCues & CUES.organization) score += weights.organization;
    if (isVenue(added) || (!endsWithEventNoun(lower) && (isVenue(upper) || isVenue(lower)))) score += weights.venue;
    if (hasCue(added, CUES.person)) score += weights.person;
    if (hasCue(added, CUES.detail) && !hasCue(added, CUES.eventNoun | CUES.promotion)) score += weights.detail;
    const isCredit = ((added.cues | upper.line.cues) & CUES.credit) !== 0;
    if (isCredit || isBoilerplateLine(upper) !== isBoilerplateLine(lower)) score += weights.boilerplate;
    if (score < 0 && isSameStyle(upper.line, lower.line)) score *= SAME_STYLE_ROLE_FACTOR;
  }
  if ((added === upper && upper.startIndex > 2) || upper.endIndex < upper.line.tokens.length - 3)
    score += weights.partOfLine;
  if (isList(added)) score += weights.list;
  const firstText = getFirstText(added.line);
  if (added.wordCount === 0 && !EDITION_NUMBER.test(firstText)) score += weights.number;
  if (added.line.spans.length > 0 && added.endIndex > 1 && hasCalendarWord(added)) score += weights.calendarWord;
  if (added.line.text.includes('@')) return score + weights.field;
  if (upper.line.fieldSpans.length === 0 && lower.line.fieldSpans.length === 0) return score;
  const isFieldBetween = !upper.line.fieldSpans.every(isDayName) || lower.startIndex > 0;
  return (
    score +
    (isFieldBetween || (added === lower && !lower.line.fieldSpans.every(isDayName) && !endsWithEventNoun(lower))
      ? weights.field
      : weights.titleBesideField)
  );
}

/**
 * Returns a positive score when `added`, which is `upper` or `lower`, belongs to the heading that has the other line,
 * `wordCount` words and the largest line `seed`.
 */
export function scoreLink(upper: Phrase, lower: Phrase, added: Phrase, seed: Phrase, wordCount: number): number {
  return (
    scoreStyle(upper, lower, added, seed, wordCount) +
    scoreWording(upper, lower, added, wordCount) +
    scoreRole(upper, lower, added)
  );
}
