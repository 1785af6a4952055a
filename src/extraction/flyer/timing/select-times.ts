import type { TimeCandidate } from './rank-times';
import type { ReasonCode } from '../../../domain/field-evidence';
import { CUES } from '../../annotation/cues';
import { getStartClock, isSameTime } from '../../annotation/field-spans';
import { findStatedDuration } from '../../annotation/stated-duration';
import { confirmSpan, type Span } from '../../grammar/span';
import { isSameBlock } from '../../layout/line-metrics';
import { DOOR_WORDS } from '../../locales/en/lexicon/activity-words';
import { hasFeature } from '../../scoring';

const COMPETING_TIME_MARGIN = 1;
/** The second item of an agenda trails the first by its position alone. */
const AGENDA_ITEM_MARGIN = 2;
const REGISTRATION_CUES = CUES.preliminaryActivity | CUES.deadline;
const MAX_COMPETING_TIME_COUNT = 6;

export interface TimeSelection {
  /** The start with its end and zone, and the time at which doors open. */
  timeSpans: Span[];
  timeReason: ReasonCode | null;
  /** Other times that rank almost as high. */
  competingTimes: Span[];
}

/** Two times with nothing between them are a range whose dash is drawn, or lost to OCR. */
function isRangeEnd(start: TimeCandidate, end: TimeCandidate): boolean {
  if (start.span.kind !== 'time' || end.span.kind !== 'time' || end.span.ruleId !== start.span.ruleId) return false;
  if (start.line === end.line) return start.span.endIndex === end.span.startIndex;
  if (end.span.endIndex < end.line.tokens.length) return false;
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

/** Doors imply an evening, and a registration or a check-in does not: "Registration 8:00, talks 9:00". */
function convertToDoors(time: TimeCandidate, start: Span): Span | undefined {
  const lacksMeridiem = !getStartClock(time.span)?.meridiem && !getStartClock(start)?.meridiem;
  const isDoors =
    time.span.kind === 'doorsTime' ||
    [time.line, time.line.above].some((line) => line && DOOR_WORDS.occursIn(line.tokens));
  return lacksMeridiem && !isDoors ? undefined : convertSpan(time, 'doorsTime');
}

/** "Registration: 9-11am". Doors, in contrast, can be open for the whole event. */
function isRegistration({ line, span }: TimeCandidate): boolean {
  return ((line.tokenCues[0] ?? 0) & REGISTRATION_CUES) === REGISTRATION_CUES && span.startIndex <= 2;
}

/** The event outlasts its registration. "1 AM - 4 PM" is "11 AM - 4 PM" with a glyph lost to OCR. */
function interpretStart(time: TimeCandidate): { span: Span; reason: ReasonCode | null } {
  const span = time.span.isLatent ? confirmSpan(time.span) : time.span;
  if (span.kind !== 'timeRange') return { span, reason: null };
  const { start, end } = span.value;
  if (isRegistration(time)) {
    const meridiem = start.meridiem ?? (end && start.hour % 12 <= end.hour % 12 ? end.meridiem : null);
    return { span: { ...span, value: { start: { ...start, meridiem }, end: null } }, reason: 'time-approximate' };
  }
  if (start.hour === 1 && start.meridiem === 'am' && end?.meridiem === 'pm') {
    return { span: { ...span, value: { start: { ...start, hour: 11 }, end } }, reason: 'text-repaired' };
  }
  return { span, reason: null };
}

/** Returns the span of `kind` on the line of `start`, or at the start of the line below it. */
function findNearbySpan({ line }: TimeCandidate, kind: 'endTime' | 'timeZone'): Span | undefined {
  for (const span of line.fieldSpans) if (span.kind === kind) return span;
  const next = line.below?.fieldSpans[0];
  return next?.kind === kind && next.startIndex === 0 ? next : undefined;
}

function describeStart(
  start: TimeCandidate,
  end: TimeCandidate | undefined,
  doors: TimeCandidate | undefined,
): TimeSelection {
  const { span, reason } = interpretStart(start);
  const timeSpans = [span];
  const endTime = end ? convertSpan(end, 'endTime') : findNearbySpan(start, 'endTime');
  const { line } = start;
  const duration =
    span.kind === 'time' ? (findStatedDuration(line) ?? (line.below && findStatedDuration(line.below))) : undefined;
  for (const other of [endTime ?? duration, findNearbySpan(start, 'timeZone'), doors && convertToDoors(doors, span)])
    if (other) timeSpans.push(other);
  return { timeSpans, timeReason: reason, competingTimes: [] };
}

/** `times` is ranked, best first. */
export function selectTimes(times: readonly TimeCandidate[]): TimeSelection {
  const best = times.find((time) => !isEnding(time)) ?? times[0];
  if (!best) return { timeSpans: [], timeReason: null, competingTimes: [] };
  if (times.length === 1) return describeStart(best, undefined, undefined);
  const isPair = times.length === 2;
  const start =
    times.find(
      (time) => (hasFeature(time, 'range') && isSameTime(time.span, best.span)) || (isPair && isRangeEnd(time, best)),
    ) ?? best;
  const end = times.find((time) => time !== start && (isEnding(time) || (isPair && isRangeEnd(start, time))));
  const doors = hasFeature(start, 'preliminaryActivity')
    ? undefined
    : times.find((time) => hasFeature(time, 'preliminaryActivity'));
  const hasZone = findNearbySpan(start, 'timeZone') !== undefined;
  const selection = describeStart(start, end, doors);
  selection.competingTimes = times
    .filter(
      (time) =>
        time.score > best.score - (time.line === start.line.below ? AGENDA_ITEM_MARGIN : COMPETING_TIME_MARGIN) &&
        time !== end &&
        !(hasFeature(time, 'attraction') && hasFeature(time, 'range')) &&
        !(hasZone && time.line === start.line) &&
        !isSameTime(time.span, start.span),
    )
    .slice(0, MAX_COMPETING_TIME_COUNT)
    .map((time) => time.span);
  return selection;
}
