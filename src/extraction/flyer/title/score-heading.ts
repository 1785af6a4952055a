import type { Heading } from './group-heading';
import {
  endsOpen,
  findIntroductionEnd,
  getCharacterWidth,
  isBoilerplate,
  isList,
  isOrganization,
  isSentence,
  isVenue,
  hasEventHeadNoun,
  startsOpen,
} from './title-phrases';
import { type AnnotatedLine, endsWithCue } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { getLastText, isLowercaseWord } from '../../annotation/line-text';
import { hasCalendarWord, type Phrase } from '../../annotation/phrase';
import { isDaySpan } from '../../grammar/span';
import { getCenterX, getWidth } from '../../layout/geometry';
import { getLineGap, getRelativeSize, getRelativeTop } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { addFeature, type Score } from '../../scoring';

/** Sizes are counted in doublings, and distances as fractions of the page. */
const PROMINENCE_WEIGHTS = {
  height: 1.5,
  characterWidth: 1.4,
  width: 1.1,
  /** Up to `FULL_TITLE_LENGTH` characters. Logos and OCR noise are short. */
  length: 1.2,
  distanceFromTop: -2.2,
  distanceFromCenter: -0.5,
};

const TITLE_WEIGHTS = {
  eventNoun: 2,
  edition: 0.7,
  /** "Free Webinar" says less than the topic does. */
  formatOnly: -1.8,
  organization: -2,
  venue: -2,
  person: -1.5,
  calendarWord: -1,
  /** Per fraction of the heading's lines. */
  boilerplate: -5,
  sentence: -1,
  question: -2,
  list: -1.5,
  lowercaseStart: -1.2,
  /** The heading starts or ends in the middle of a phrase. */
  incomplete: -2,
  excessWord: -0.3,
  tooShort: -4,

  labelled: 4.5,
  introduced: 1.8,
  /** The heading opens the page and the date follows it. */
  headsDate: 1.5,
  presenter: -3,
  credited: -2,
  aboveAddress: -1,
  /** Part of a line of running text. */
  embedded: -1.5,
  sharesLineWithField: -1.5,
  rotated: -2,
  footer: -1.5,
};

const MIN_TITLE_LENGTH = 3;
const FULL_TITLE_LENGTH = 14;
const MAX_TYPICAL_WORD_COUNT = 10;
const MAX_INTRODUCTION_TAIL_COUNT = 3;
const FOOTER_TOP = 0.85;
/** Multiple of the text height. */
const MAX_CREDIT_GAP = 0.8;

export interface TitleCandidate extends Heading, Score<keyof typeof TITLE_WEIGHTS> {}

function getLength({ line: { tokens }, startIndex, endIndex }: Phrase): number {
  return (tokens[endIndex - 1]?.end ?? 0) - (tokens[startIndex]?.start ?? 0);
}

/** Scores the size and position of `length` characters that are `width` pixels wide and have the style of `line`. */
export function scoreProminence(line: AnnotatedLine, page: Page, width: number, length = FULL_TITLE_LENGTH): number {
  const weights = PROMINENCE_WEIGHTS;
  const pageWidth = getWidth(page.bounds);
  return (
    weights.height * getRelativeSize(page, line) +
    weights.characterWidth * Math.log2(getCharacterWidth(line) / page.medianTextHeight) +
    weights.width * Math.log2(width / pageWidth) +
    (length < FULL_TITLE_LENGTH ? weights.length * Math.log2(length / FULL_TITLE_LENGTH) : 0) +
    weights.distanceFromTop * getRelativeTop(page, line) +
    (weights.distanceFromCenter * Math.abs(getCenterX(line) - getCenterX(page.bounds))) / pageWidth
  );
}

function isIntroduced({ line, startIndex }: Phrase): boolean {
  if (startIndex > 0 && hasCue(line, CUES.invitation)) return true;
  const { above } = line;
  if (!above || !hasCue(above, CUES.invitation | CUES.invitedAction | CUES.titleLabel)) return false;
  return findIntroductionEnd(above) >= Math.max(1, above.tokens.length - MAX_INTRODUCTION_TAIL_COUNT);
}

/** The couple that invites to a wedding also names it. */
function isPresenter({ line: { below } }: Phrase): boolean {
  return ((below?.tokenCues[0] ?? 0) & CUES.presenting) !== 0 && !hasCue(below, CUES.wedding);
}

function isCredited(phrase: Phrase): boolean {
  const { above } = phrase.line;
  if (hasCue(phrase, CUES.credit)) return true;
  return above !== undefined && endsWithCue(above, CUES.credit) && getLineGap(above, phrase.line) <= MAX_CREDIT_GAP;
}

function addWordingFeatures(candidate: TitleCandidate, seed: Phrase, first: Phrase, last: Phrase): void {
  let cues = 0;
  let wordCount = 0;
  for (const phrase of candidate.phrases) {
    cues |= phrase.cues;
    wordCount += phrase.wordCount;
  }
  if (candidate.phrases.some(hasEventHeadNoun)) {
    addFeature(candidate, 'eventNoun');
    if (wordCount <= 2 && last.lastWordCues & CUES.format) addFeature(candidate, 'formatOnly');
  } else {
    if (candidate.phrases.some(isOrganization)) addFeature(candidate, 'organization');
    if (isVenue(last) || last.line.text.includes('@')) addFeature(candidate, 'venue');
    if (hasCalendarWord(seed)) addFeature(candidate, 'calendarWord');
    if (last.line.below?.fieldSpans[0]?.kind === 'address') addFeature(candidate, 'aboveAddress');
  }
  if (cues & CUES.edition) addFeature(candidate, 'edition');
  if (cues & CUES.person) addFeature(candidate, 'person');
  const boilerplateRatio = candidate.phrases.filter(isBoilerplate).length / candidate.phrases.length;
  if (boilerplateRatio > 0) addFeature(candidate, 'boilerplate', boilerplateRatio);
  if (isSentence(seed)) addFeature(candidate, 'sentence');
  if (getLastText(last.line) === '?') addFeature(candidate, 'question');
  if (isList(seed)) addFeature(candidate, 'list');
  if (isLowercaseWord(first.line.tokens[first.startIndex])) addFeature(candidate, 'lowercaseStart');
  if (startsOpen(first) || endsOpen(last)) addFeature(candidate, 'incomplete');
  if (wordCount > MAX_TYPICAL_WORD_COUNT) addFeature(candidate, 'excessWord', wordCount - MAX_TYPICAL_WORD_COUNT);
}

function addContextFeatures(candidate: TitleCandidate, seed: Phrase, first: Phrase, last: Phrase, page: Page): void {
  const hasIntroduction = hasCue(first.line, CUES.invitation | CUES.titleLabel);
  if (hasCue(first.line, CUES.titleLabel)) addFeature(candidate, 'labelled');
  if (isIntroduced(first)) addFeature(candidate, 'introduced');
  if (isPresenter(last)) addFeature(candidate, 'presenter');
  const isFirstHeading = first.line.lineIndex === page.lines[0]?.lineIndex;
  if (isFirstHeading && last.line.below?.fieldSpans.some(isDaySpan)) addFeature(candidate, 'headsDate');
  if (isCredited(first)) addFeature(candidate, 'credited');
  if (first.startIndex > 1 && (first.lowercaseCount > 0 || !hasIntroduction)) addFeature(candidate, 'embedded');
  if (seed.line.fieldSpans.length > 0) addFeature(candidate, 'sharesLineWithField');
  if (seed.line.isRotated) addFeature(candidate, 'rotated');
  if (getRelativeTop(page, first.line) > FOOTER_TOP) addFeature(candidate, 'footer');
}

/** Scores a heading as the event's title. `seed` is its largest line. */
export function scoreHeading({ phrases, links }: Heading, seed: Phrase, page: Page): TitleCandidate {
  let length = 0;
  let width = 0;
  for (const phrase of phrases) {
    length += getLength(phrase);
    width = Math.max(width, getLength(phrase) * getCharacterWidth(phrase.line));
  }
  const score = scoreProminence(seed.line, page, width, length);
  const candidate: TitleCandidate = { weights: TITLE_WEIGHTS, score, features: [], phrases, links };
  const first = phrases[0] ?? seed;
  const last = phrases[phrases.length - 1] ?? seed;
  if (length < MIN_TITLE_LENGTH) addFeature(candidate, 'tooShort');
  addWordingFeatures(candidate, seed, first, last);
  addContextFeatures(candidate, seed, first, last, page);
  return candidate;
}
