import { isConnective } from './phrase-roles';
import type { Segment } from './segment';
import type { Boundary } from './split-title-text';
import { FEATURES } from './title-features';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES } from '../../annotation/cues';
import { getFirstText, getLastText, isContinuation } from '../../annotation/line-text';
import { getLineGap, getRelativeSize, getSizeDifference } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { ARTICLES } from '../../locales/en/annotation/connective-words';

const BOUNDARY_WEIGHTS: Record<Boundary, number> = {
  introduction: -1.6,
  punctuation: 1.8,
  preposition: 1.6,
  topic: 2,
  venue: -0.6,
  remark: -0.9,
  noise: 2.3,
};

/** Differences of size are counted in doublings. */
const STYLE_WEIGHTS = {
  adjacent: 1.6,
  /** Size of the smaller line above the page's median. A title is the text that is most often stacked in large type. */
  displayType: 1,
  heightDifference: -1,
  fontDifference: -1.25,
  /** Per doubling of the distance between the lines, beyond that of a typical heading. */
  excessGap: -2.6,
  /** One of the lines is much closer to its other neighbor. */
  widerGap: -0.7,
  caseChange: -0.8,
  /** Equal size and close spacing, as when one text wraps. */
  sameStyle: 1.2,
  /** The smaller line has the style of its other neighbor instead. */
  otherParagraph: -0.6,
};

const WORDING_WEIGHTS = {
  openEnding: 1.1,
  continuation: 1.2,
  /** One line is only "of the" or "&", which designers set small. */
  connective: 1.7,
  /** "12th Annual" above the rest. */
  afterEdition: 3,
  /** One word seldom stands alone. */
  singleUpperWord: 0.4,
  singleLowerWord: 0.7,
  afterEventNoun: -1.1,
  afterSentenceEnd: -1.1,
  afterColon: 0.7,
  beforeArticle: -0.8,
  beforeParenthesis: -2,
  beforeYear: 0.8,
  /** A logo or a subtitle that repeats the heading. */
  repeatedWord: -2.5,
};

/** Only one of the two lines has the role. */
const ROLE_WEIGHTS = {
  name: -0.7,
  boilerplate: -0.9,
  noise: -1,
  introduction: -2.9,
  /** Other text of their lines stands between the two segments. */
  interrupted: -3.4,
};

const NAME_FEATURES = FEATURES.organization | FEATURES.venue | FEATURES.person;
const MIN_REPEATED_WORD_LENGTH = 4;
/** Multiples of the text height. */
const TYPICAL_LINE_GAP = 0.3;
const MAX_SAME_STYLE_GAP = 0.7;
const MIN_WIDER_GAP_EXCESS = 0.4;
/** Doublings. */
const MAX_PARAGRAPH_DIFFERENCE = 0.26;
const MAX_DISPLAY_SIZE = 1.5;
const MAX_SAME_STYLE_DIFFERENCE = 0.45;

function isParagraph(upper: AnnotatedLine | undefined, lower: AnnotatedLine | undefined): boolean {
  if (!upper || !lower || getSizeDifference(upper, lower) > MAX_PARAGRAPH_DIFFERENCE) return false;
  return getLineGap(upper, lower) <= MAX_SAME_STYLE_GAP;
}

function isWiderGap(upper: AnnotatedLine, lower: AnnotatedLine): boolean {
  const maxGap = lower.top - upper.bottom - MIN_WIDER_GAP_EXCESS * Math.min(upper.textHeight, lower.textHeight);
  const gapAbove = upper.top - (upper.above?.bottom ?? -Infinity);
  return Math.min(gapAbove, (lower.below?.top ?? Infinity) - lower.bottom) < maxGap;
}

function scoreStyle(upperSegment: Segment, lowerSegment: Segment, page: Page): number {
  const weights = STYLE_WEIGHTS;
  const upper = upperSegment.phrase.line;
  const lower = lowerSegment.phrase.line;
  const heightDifference = getSizeDifference(upper, lower);
  const fontRatio = upperSegment.fontSize / lowerSegment.fontSize;
  const fontDifference = Math.abs(Math.log2(fontRatio));
  const gap = getLineGap(upper, lower);
  const smallerSize = getRelativeSize(page, upper.textHeight < lower.textHeight ? upper : lower);
  let score = weights.adjacent + weights.displayType * Math.min(MAX_DISPLAY_SIZE, smallerSize);
  score += weights.heightDifference * heightDifference + weights.fontDifference * fontDifference;
  if (gap > TYPICAL_LINE_GAP) score += weights.excessGap * Math.log2(1 + gap - TYPICAL_LINE_GAP);
  if (isWiderGap(upper, lower)) score += weights.widerGap;
  if (lowerSegment.phrase.wordCount > 0 && upperSegment.isUppercase !== lowerSegment.isUppercase)
    score += weights.caseChange;
  if (gap <= MAX_SAME_STYLE_GAP && heightDifference + fontDifference <= MAX_SAME_STYLE_DIFFERENCE)
    score += weights.sameStyle;
  else if (fontRatio < 1 ? isParagraph(upper.above, upper) : isParagraph(lower, lower.below))
    score += weights.otherParagraph;
  return score;
}

function scoreWording(
  { phrase: upper, features }: Segment,
  { phrase: lower, features: lowerFeatures }: Segment,
): number {
  const weights = WORDING_WEIGHTS;
  const lastText = getLastText(upper.line);
  const firstText = getFirstText(lower.line);
  let score = 0;
  if (features & FEATURES.openEnd && !(features & FEATURES.introduction)) score += weights.openEnding;
  if (lastText === '!' || lastText === '?' || lastText === '.') score += weights.afterSentenceEnd;
  if (lastText === ':' || lastText === '-') score += weights.afterColon;
  if (isContinuation(lower.line)) score += weights.continuation;
  if (firstText === '[') score += weights.beforeParenthesis;
  if (isConnective(upper) || isConnective(lower)) score += weights.connective;
  else if (ARTICLES.has(firstText)) score += weights.beforeArticle;
  if (lastText.length >= MIN_REPEATED_WORD_LENGTH && lower.line.tokens.some(({ text }) => text === lastText))
    score += weights.repeatedWord;
  if (upper.lastWordCues & CUES.edition) score += weights.afterEdition;
  if (upper.line.tokens.length === 1) score += weights.singleUpperWord;
  if (lower.wordCount === 1 && lower.endIndex >= lower.line.tokens.length - 1) score += weights.singleLowerWord;
  if (lower.wordCount === 0) {
    if (!(lowerFeatures & FEATURES.noise)) score += weights.beforeYear;
  } else if (features & ~lowerFeatures & FEATURES.finalEventNoun) {
    score += weights.afterEventNoun;
  }
  return score;
}

function scoreRoles(upper: Segment, lower: Segment): number {
  const weights = ROLE_WEIGHTS;
  const difference = upper.features ^ lower.features;
  let score = 0;
  if (difference & NAME_FEATURES) score += weights.name;
  if (difference & (FEATURES.boilerplate | FEATURES.credit)) score += weights.boilerplate;
  if (difference & FEATURES.noise) score += weights.noise;
  if (difference & FEATURES.introduction) score += weights.introduction;
  const { line, endIndex } = upper.phrase;
  const hasTrailingText =
    endIndex < line.tokens.length && line.tokens.some(({ kind }, index) => index >= endIndex && kind !== 'symbol');
  if (hasTrailingText || lower.phrase.startIndex > 1) score += weights.interrupted;
  return score;
}

/** Returns the log odds that `lower` continues the text of `upper`, which is read directly before it. */
export function scoreLink(upper: Segment, lower: Segment, page: Page): number {
  if (lower.boundary) return BOUNDARY_WEIGHTS[lower.boundary];
  return scoreStyle(upper, lower, page) + scoreWording(upper, lower) + scoreRoles(upper, lower);
}
