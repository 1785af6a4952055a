import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { getLastText, hasOpenEnding, isContinuation } from '../../annotation/line-text';
import { hasCalendarWord, type Phrase } from '../../annotation/phrase';
import { findTitlePhrase } from '../../flyer/title/split-title-text';
import { getAlignmentOffset, getCenterY, getHorizontalGap, getMedian, getWidth } from '../../layout/geometry';
import { getLineGap, getRelativeDistance } from '../../layout/line-metrics';
import type { Page, PageLine } from '../../layout/page';
import { addFeature, insertRanked, type Score } from '../../scoring';
import { isTitlePrefix, type RoleKind } from '../screen/line-roles';
import { getRole, type Screen } from '../screen/screen';
import { isHeading, measureFont } from '../screen/type-size';

/** An app prints the title in bold above the date, and the venue in body type below it. */
const HEADING_WEIGHTS = {
  /** Per doubling of the body's font size. */
  size: 5,
  aboveDate: 2,
  otherColumn: -1,
  /** Per page length. */
  distanceFromDate: -4,
  /** The line above is "You're invited to". */
  introduced: 3,
  eventNoun: 1.5,
  venueNoun: -1,
  inHeader: -4.5,
  singleWord: -1.5,
  sentence: -2.5,
  promotion: -2,
  /** "212 going". */
  count: -1.5,
  sharesLine: -1.5,
  /** Per line of a wrapped heading. */
  extraLine: 0.3,
};

export interface Heading extends Score<keyof typeof HEADING_WEIGHTS> {
  /** One per line, in reading order. */
  phrases: Phrase[];
}

const HEADER_ROLES: (RoleKind | undefined)[] = ['confirmation', 'courtesy', 'navigation'];
const MIN_HEADING_SCORE = -3;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_SAME_SIZE_RATIO = 1.15;
const MAX_DISPLAY_SIZE_RATIO = 1.2;
const MIN_SENTENCE_WORD_COUNT = 7;
/** Multiples of the text height. */
const MAX_WRAPPED_LINE_GAP = 0.45;
const MAX_DISPLAY_LINE_GAP = 0.7;
const MAX_WRAPPED_LINE_OFFSET = 0.6;
/** Fraction of the page's width. */
const MIN_WRAPPED_WIDTH = 0.5;

function isWrapped(upper: AnnotatedLine, lower: AnnotatedLine, page: Page): boolean {
  const isDisplayType = isHeading(upper, page) && isHeading(lower, page);
  if (
    lower.fieldSpans.length + upper.fieldSpans.length > 0 ||
    lower.tokens[0]?.text === '[' ||
    getLineGap(upper, lower) > (isDisplayType ? MAX_DISPLAY_LINE_GAP : MAX_WRAPPED_LINE_GAP) ||
    getAlignmentOffset(upper, lower) > MAX_WRAPPED_LINE_OFFSET * upper.textHeight
  )
    return false;
  if (hasOpenEnding(upper)) return true;
  const sizeRatio = measureFont(upper) / measureFont(lower);
  if (Math.max(sizeRatio, 1 / sizeRatio) > (isDisplayType ? MAX_DISPLAY_SIZE_RATIO : MAX_SAME_SIZE_RATIO)) return false;
  const wordWidth = (getWidth(lower) * (lower.tokens[0]?.end ?? 0)) / lower.text.length;
  const isFull =
    getWidth(upper) + wordWidth >= Math.max(getWidth(lower), MIN_WRAPPED_WIDTH * (page.bounds.right - upper.left));
  return isFull || isDisplayType || isContinuation(lower);
}

/** Returns the title phrase of `line`, followed by those of the `lines` over which it wraps. */
function collectPhrases(line: AnnotatedLine, lines: readonly AnnotatedLine[], page: Page): Phrase[] {
  const phrases: Phrase[] = [];
  for (let part: AnnotatedLine | undefined = line; part && phrases.length < MAX_HEADING_LINE_COUNT;) {
    const phrase = findTitlePhrase(part);
    if (!phrase || phrase.wordCount <= phrase.functionWordCount + Number(hasCalendarWord(phrase))) break;
    phrases.push(phrase);
    const below: AnnotatedLine | undefined = part.below;
    part = below && isWrapped(part, below, page) && lines.includes(below) ? below : undefined;
  }
  return phrases;
}

function scoreWording(heading: Heading): void {
  const { phrases } = heading;
  const first = phrases[0] as Phrase;
  const last = phrases[phrases.length - 1] as Phrase;
  const cues = first.cues | last.cues;
  const isProse =
    first.lowercaseCount > 1 && (first.wordCount >= MIN_SENTENCE_WORD_COUNT || hasCue(first, CUES.sentenceWord));
  if (isProse || (last.lowercaseCount > 0 && '.!?'.includes(getLastText(last.line)))) addFeature(heading, 'sentence');
  else if (cues & CUES.eventNoun) addFeature(heading, 'eventNoun');
  if (last.lastWordCues & VENUE_NOUN_CUES) addFeature(heading, 'venueNoun');
  if (cues & CUES.promotion && !(cues & CUES.topicWord)) addFeature(heading, 'promotion');
  const { tokens, spans, above } = first.line;
  const startsWithLength = spans.length > 0 && spans[0]?.kind === 'duration';
  if (tokens[first.startIndex]?.kind === 'number' && !startsWithLength && !(cues & CUES.eventNoun))
    addFeature(heading, 'count');
  if (above && isTitlePrefix(above)) addFeature(heading, 'introduced');
  if (first.line.fieldSpans.length > 0) addFeature(heading, 'sharesLine');
  if (phrases.length > 1) addFeature(heading, 'extraLine', phrases.length - 1);
  else if (first.wordCount === 1) addFeature(heading, 'singleWord');
}

/** A logo or a site's name is in the navigation bar, or above a breadcrumb, a greeting or a confirmation. */
function findHeaderBottom(screen: Screen, dateLine: PageLine): number {
  let bottom = -Infinity;
  for (const line of screen.page.lines) {
    if (line.bottom > dateLine.top) break;
    const isInSidebar = line.right < dateLine.left && getRole(screen, line) === 'navigation';
    if (HEADER_ROLES.includes(getRole(screen, line)) && !isInSidebar) bottom = getCenterY(line);
  }
  return bottom;
}

/** Returns the headings among `lines` that can be the title of the event on `dateLine`, best first. */
export function rankHeadings(screen: Screen, lines: readonly AnnotatedLine[], dateLine: PageLine): Heading[] {
  const { page } = screen;
  const fontSizes = lines.map(measureFont);
  const bodySize = getMedian(fontSizes);
  const headerBottom = findHeaderBottom(screen, dateLine);
  const headings: Heading[] = [];
  let previousPhrases: Phrase[] = [];
  lines.forEach((line, index) => {
    const phrases =
      isTitlePrefix(line) || previousPhrases.some((phrase) => phrase.line === line)
        ? []
        : collectPhrases(line, lines, page);
    const lastLine = phrases[Math.max(0, phrases.length - 1)]?.line;
    if (!lastLine) return;
    if (phrases.length > 1) previousPhrases = phrases;
    const heading: Heading = { weights: HEADING_WEIGHTS, score: 0, features: [], phrases };
    addFeature(heading, 'size', Math.log2((fontSizes[index] ?? bodySize) / bodySize));
    addFeature(heading, 'distanceFromDate', getRelativeDistance(page, lastLine, dateLine));
    if (line.top <= dateLine.top) addFeature(heading, 'aboveDate');
    if (getHorizontalGap(line, dateLine) > 0) addFeature(heading, 'otherColumn');
    if (line.top < headerBottom) addFeature(heading, 'inHeader');
    scoreWording(heading);
    if (heading.score >= MIN_HEADING_SCORE) insertRanked(headings, heading);
  });
  return headings;
}
