import { isInProse, listMentions, type Mention } from './mention';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { getStartClock, isClockSpan } from '../../annotation/field-spans';
import { isFunctionWord } from '../../annotation/phrase';
import type { Span } from '../../grammar/span';
import { getTokenText, hasCategory } from '../../grammar/token';
import { getRelativeDistance, getRelativeSize } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { DEADLINE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { addFeature, insertRanked, type Score } from '../../scoring';

const TIME_WEIGHTS = {
  range: 1.5,
  meridiem: 1,
  size: 0.7,
  labelled: 1,
  prose: -0.5,
  /** A bare "7-9" or "7.30". */
  latent: -2,
  /** "Noon Concert". */
  partOfName: -4,
  preliminaryActivity: -4,
  laterActivity: -2.5,
  /** "Refreshments at 3:30". */
  attraction: -2,
  /** "Free before 11pm". */
  deadline: -2.5,
  /** "John 3:16". */
  irregularMinute: -1.5,
  openingHours: -8,

  onDateLine: 1.6,
  onOtherDateLine: -6,
  distanceFromDate: -4,
  /** Per doubling of the times before it: an agenda lists the start first. */
  afterOtherTimes: -0.5,
};

/** A time below this score is not the event's, even when the page has no other. */
const MIN_TIME_SCORE = -5;
const MINUTE_STEP = 5;
/** Fraction of the page. */
const MAX_LATENT_DISTANCE = 0.06;

export interface TimeCandidate extends Mention, Score<keyof typeof TIME_WEIGHTS> {}

function isPossibleTime(span: Span, { tokens }: AnnotatedLine): boolean {
  if (!isClockSpan(span)) return false;
  return !span.isLatent || span.kind === 'timeRange' || hasCategory(tokens[span.startIndex], 'decimal');
}

/** Position confirms a latent time: it has a label, or stands next to the date and counts nothing. */
function isConfirmed(mention: Mention, distance: number | undefined): boolean {
  const { line, span } = mention;
  if (!span.isLatent || hasCue(mention, CUES.timingLabel)) return true;
  if (distance === undefined || distance > MAX_LATENT_DISTANCE) return false;
  return (
    span.startIndex === 0 &&
    (span.endIndex === line.tokens.length || (span.kind === 'timeRange' && isFunctionWord(line.tokens[span.endIndex])))
  );
}

function scoreTime({ line, span, cues }: Mention, page: Page): TimeCandidate {
  const candidate: TimeCandidate = { weights: TIME_WEIGHTS, score: 0, features: [], line, span, cues };
  const isRange = span.kind === 'timeRange';
  if (isRange) addFeature(candidate, 'range');
  const clock = getStartClock(span);
  if (clock?.meridiem || (isRange && span.value.end?.meridiem)) addFeature(candidate, 'meridiem');
  else if ((clock?.minute ?? 0) % MINUTE_STEP !== 0) addFeature(candidate, 'irregularMinute');
  addFeature(candidate, 'size', getRelativeSize(page, line));
  if (cues & CUES.timingLabel) addFeature(candidate, 'labelled');
  if (isInProse(candidate)) addFeature(candidate, 'prose');
  if (span.isLatent) addFeature(candidate, 'latent');
  else if (line.fieldSpans.length === 0) addFeature(candidate, 'partOfName');
  if (span.kind === 'doorsTime' || cues & CUES.preliminaryActivity) addFeature(candidate, 'preliminaryActivity');
  if (cues & (CUES.laterActivity | CUES.ending)) addFeature(candidate, 'laterActivity');
  if (cues & CUES.attraction) addFeature(candidate, 'attraction');
  if (DEADLINE_PREPOSITIONS.has(getTokenText(line.tokens, span.startIndex - 1))) addFeature(candidate, 'deadline');
  if (cues & CUES.openingHours) addFeature(candidate, 'openingHours');
  return candidate;
}

/** Returns the times that can belong to the event on `dateLine`, most likely start first. */
export function rankTimes(
  lines: readonly AnnotatedLine[],
  page: Page,
  dateLine: AnnotatedLine | undefined,
  otherDateLines: readonly AnnotatedLine[],
): TimeCandidate[] {
  const candidates: TimeCandidate[] = [];
  for (const mention of listMentions(lines, isPossibleTime)) {
    const { line } = mention;
    const distance = dateLine && getRelativeDistance(page, line, dateLine);
    if (!isConfirmed(mention, distance)) continue;
    const candidate = scoreTime(mention, page);
    if (line === dateLine) addFeature(candidate, 'onDateLine');
    else if (otherDateLines.includes(line)) addFeature(candidate, 'onOtherDateLine');
    if (distance) addFeature(candidate, 'distanceFromDate', distance);
    if (candidates.length > 0) addFeature(candidate, 'afterOtherTimes', Math.log2(1 + candidates.length));
    if (candidate.score >= MIN_TIME_SCORE) insertRanked(candidates, candidate);
  }
  return candidates;
}
