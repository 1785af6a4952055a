import { CUES, hasCue } from '../cue-kinds';
import { isClockSpan } from '../field-spans';
import { type FlyerLine, getRelativeDistance, getRelativeSize } from '../flyer';
import { isInProse, listMentions, type Mention, type ScoredMention } from './mention';
import { rankCandidates, sumWeights } from '../scoring';
import type { Span } from '../../grammar/span';
import { hasCategory } from '../../grammar/token';
import type { ClockTime } from '../../grammar/values';
import type { Page } from '../../layout/page';

const TIME_WEIGHTS = {
  range: 1.5,
  meridiem: 1,
  size: 0.7,
  labelled: 1,
  onDateLine: 1,
  distanceFromDate: -4,
  prose: -0.5,
  /** A bare range such as "7-9" that fills its line. */
  latent: -3,
  partOfName: -4,
  preliminaryActivity: -3,
  laterActivity: -2.5,
  /** An agenda lists the start first. */
  afterOtherTime: -0.5,
  onOtherDateLine: -4,
  openingHours: -6,
};

/** A time below this score is not the event's, even when the page has no other. */
const MIN_TIME_SCORE = -4;
const MAX_LATENT_DISTANCE = 0.06;

export function getStartClock(span: Span): ClockTime | undefined {
  if (span.kind === 'timeRange') return span.value.start;
  return span.kind === 'time' || span.kind === 'doorsTime' ? span.value : undefined;
}

function isTimeCandidate(span: Span): boolean {
  return isClockSpan(span) && (!span.isLatent || span.kind === 'timeRange' || span.end - span.start >= '7.30'.length);
}

/** Position confirms a bare "7-9" or "7.30": it has a label, or a line of its own next to the date. */
function isConfirmed(mention: Mention, dateLine: FlyerLine | undefined, page: Page): boolean {
  const { line, span } = mention;
  if (!span.isLatent || hasCue(mention, CUES.timingLabel)) return true;
  const fillsLine =
    span.endIndex - span.startIndex === line.tokens.length &&
    !(span.kind === 'time' && hasCategory(line.tokens[0], 'number'));
  return fillsLine && dateLine !== undefined && getRelativeDistance(page, line, dateLine) <= MAX_LATENT_DISTANCE;
}

/** Returns the times that can belong to the event on `dateLine`, most likely start first. */
export function rankTimes(
  lines: readonly FlyerLine[],
  page: Page,
  dateLine: FlyerLine | undefined,
  otherDateLines: readonly FlyerLine[],
): ScoredMention[] {
  const times = listMentions(lines, isTimeCandidate)
    .filter((mention) => isConfirmed(mention, dateLine, page))
    .map((mention, index): ScoredMention => {
      const { line, span, cues } = mention;
      const features = {
        range: span.kind === 'timeRange',
        meridiem: Boolean(getStartClock(span)?.meridiem ?? (span.kind === 'timeRange' && span.value.end?.meridiem)),
        size: getRelativeSize(page, line),
        labelled: hasCue(mention, CUES.timingLabel),
        onDateLine: line === dateLine,
        distanceFromDate: dateLine ? getRelativeDistance(page, line, dateLine) : 0,
        prose: isInProse(mention),
        latent: span.isLatent,
        partOfName: !span.isLatent && line.fieldSpans.length === 0,
        preliminaryActivity: span.kind === 'doorsTime' || hasCue(mention, CUES.preliminaryActivity),
        laterActivity: hasCue(mention, CUES.laterActivity),
        afterOtherTime: Math.log2(1 + index),
        onOtherDateLine: line !== dateLine && otherDateLines.includes(line),
        openingHours: hasCue(mention, CUES.openingHours),
      };
      return { line, span, cues, features, score: sumWeights(TIME_WEIGHTS, features) };
    });
  return rankCandidates(times.filter((time) => time.score >= MIN_TIME_SCORE));
}
