import { hasFeature } from '../scoring';
import { getStartClock, type TimeCandidate } from './rank-times';
import { confirmSpan, findSpan, type Span } from '../../grammar/span';
import { CUES } from '../cue-kinds';
import { isSameBlock } from '../flyer';

const COMPETING_TIME_MARGIN = 1;
const MAX_COMPETING_TIME_COUNT = 6;

export interface TimeSelection {
  /** The start with its end and zone, and the time at which doors open. */
  timeSpans: Span[];
  /** Other times that rank almost as high. */
  competingTimes: Span[];
}

function isSameStart(first: Span, second: Span): boolean {
  const firstClock = getStartClock(first);
  const secondClock = getStartClock(second);
  return firstClock?.hour === secondClock?.hour && firstClock?.minute === secondClock?.minute;
}

/** Two times with nothing between them are a range whose dash is drawn, or lost to OCR. */
function isRangeEnd(start: TimeCandidate, end: TimeCandidate): boolean {
  if (start.span.kind !== 'time' || end.span.kind !== 'time' || end.span.ruleId !== start.span.ruleId) return false;
  if (end.span.endIndex < end.line.tokens.length) return false;
  if (start.line === end.line) return start.span.endIndex === end.span.startIndex;
  const isStacked = start.line.below === end.line && isSameBlock(start.line, end.line);
  return isStacked && start.span.endIndex === start.line.tokens.length && end.span.startIndex === 0;
}

/** "Registration ends" names the end of something else. */
function isEnding({ span, cues }: TimeCandidate): boolean {
  return span.kind === 'time' && (cues & (CUES.ending | CUES.preliminaryActivity | CUES.promotion)) === CUES.ending;
}

function convertSpan({ span }: TimeCandidate, kind: 'endTime' | 'doorsTime'): Span | undefined {
  const value = getStartClock(span);
  return value && { ...span, kind, value, isLatent: false };
}

/** `times` is ranked, best first. */
export function selectTimes(times: readonly TimeCandidate[]): TimeSelection {
  const best = times[0];
  if (!best) return { timeSpans: [], competingTimes: [] };
  const isPair = times.length === 2;
  const start =
    times.find(
      (time) => (hasFeature(time, 'range') && isSameStart(time.span, best.span)) || (isPair && isRangeEnd(time, best)),
    ) ?? best;
  const end = times.find((time) => time !== start && (isEnding(time) || (isPair && isRangeEnd(start, time))));
  const doors = hasFeature(start, 'preliminaryActivity')
    ? undefined
    : times.find((time) => hasFeature(time, 'preliminaryActivity'));
  const nearbySpans = start.line.fieldSpans.concat(
    start.line.below?.fieldSpans.filter((span) => span.startIndex === 0) ?? [],
  );
  const zone = findSpan(nearbySpans, 'timeZone');
  const timeSpans = [
    start.span.isLatent ? confirmSpan(start.span) : start.span,
    end ? convertSpan(end, 'endTime') : findSpan(nearbySpans, 'endTime'),
    zone,
    doors && convertSpan(doors, 'doorsTime'),
  ];
  const hasOtherZone = (time: TimeCandidate): boolean => time.line === start.line && zone !== undefined;
  return {
    timeSpans: timeSpans.filter((span) => span !== undefined),
    competingTimes: times
      .filter(
        (time) =>
          time.score > best.score - COMPETING_TIME_MARGIN &&
          time !== end &&
          !hasOtherZone(time) &&
          !isSameStart(time.span, start.span),
      )
      .slice(0, MAX_COMPETING_TIME_COUNT)
      .map(({ span }) => span),
  };
}
