import { CUES, hasCue } from './cue-kinds';
import { isDayName } from './field-spans';
import { type Flyer, type FlyerLine, getRelativeDistance } from './flyer';
import { joinTimingLines } from './join-timing-lines';
import type { ScoredMention } from './mention';
import { getFirstDate, isDeadline, rankDates } from './rank-dates';
import { getStartClock, rankTimes } from './rank-times';
import { confirmSpan, type Span } from '../grammar/span';
import type { Page } from '../layout/page';
import type { Reference } from '../resolution/reference';
import { resolveDate } from '../resolution/resolve-date';

/** The spans that state when the event takes place. */
export interface TimingSelection {
  daySpans: Span[];
  timeSpans: Span[];
  /** Another day or time that ranks almost as high. */
  competingDay: Span | undefined;
  competingTime: Span | undefined;
  /** The lines of the selected date and time. */
  lines: FlyerLine[];
}

const MIN_DATE_SCORE = -2;
const COMPETING_DATE_MARGIN = 1.5;
const COMPETING_TIME_MARGIN = 1;
/** Fraction of the page within which a weekday or a recurrence qualifies a date. */
const MAX_QUALIFIER_DISTANCE = 0.12;

function resolveFirstDay({ span }: ScoredMention, reference: Reference): number | undefined {
  const date = getFirstDate(span);
  return date && resolveDate(date, reference).epochDay;
}

/** Returns whether `other` adds to `date`: its weekday, its recurrence or its last day. */
function isQualifier(other: ScoredMention, date: ScoredMention, page: Page): boolean {
  const { span, line, features } = other;
  if (features.deadline || features.openingHours) return false;
  if (getRelativeDistance(page, line, date.line) > MAX_QUALIFIER_DISTANCE) return false;
  if (span.kind === 'recurrence') return !features.partOfName || span.value.weekdays.length > 0;
  if (span.kind === 'weekdays') return span.value.isRecurring || date.span.kind === 'dateRange';
  if (span.kind === 'date') return span.value.type === 'weekday' && !features.partOfName && !date.features.statedWeekday;
  return span.kind === 'endDate';
}

function isSameStart(first: Span, second: Span): boolean {
  const firstClock = getStartClock(first);
  const secondClock = getStartClock(second);
  return firstClock?.hour === secondClock?.hour && firstClock?.minute === secondClock?.minute;
}

/** Returns the best time with its end and zone, and the time at which doors open. */
function listTimeSpans(times: readonly ScoredMention[]): Span[] {
  const best = times[0];
  if (!best) return [];
  const { line, span } = times.find((time) => time.features.range && isSameStart(time.span, best.span)) ?? best;
  const spans = line.fieldSpans.filter(
    ({ kind, startIndex }) => (kind === 'timeZone' || kind === 'endTime') && startIndex >= span.endIndex,
  );
  spans.unshift(span.isLatent ? confirmSpan(span) : span);
  const doors = best.features.preliminaryActivity ? undefined : times.find((time) => time.features.preliminaryActivity);
  const doorsClock = doors && getStartClock(doors.span);
  if (doorsClock) spans.push({ ...doors.span, kind: 'doorsTime', value: doorsClock });
  return spans;
}

/** Returns `null` when `flyer` announces no event. */
export function selectTiming(flyer: Flyer, reference: Reference): TimingSelection | null {
  const { page } = flyer;
  const lines = joinTimingLines(flyer);
  const dates = rankDates(lines, page);
  const date = dates.find(({ score }) => score >= MIN_DATE_SCORE);
  const otherDates = dates.filter((other) => other !== date && !isDayName(other.span));
  const day = date && otherDates.length > 0 ? resolveFirstDay(date, reference) : undefined;
  const otherDays = otherDates.filter((other) => resolveFirstDay(other, reference) !== day);
  const times = rankTimes(lines, page, date?.line, new Set(otherDays.map((other) => other.line)));
  const time = times[0];

  const isDated = date !== undefined && (!isDayName(date.span) || time !== undefined);
  if (!isDated && !((date ?? time?.features.meridiem) && hasCue(flyer, CUES.eventNoun))) return null;

  const dayMentions = date ? dates.filter((other) => other === date || isQualifier(other, date, page)) : [];
  return {
    daySpans: dayMentions.map(({ span }) => span),
    timeSpans: listTimeSpans(times),
    competingDay: otherDays.find(
      (other) =>
        date && other.score > date.score - COMPETING_DATE_MARGIN && !isDeadline(other) && !dayMentions.includes(other),
    )?.span,
    competingTime: times.find(
      (other) => time && other.score > time.score - COMPETING_TIME_MARGIN && !isSameStart(other.span, time.span),
    )?.span,
    lines: [date?.line, time?.line].filter((line) => line !== undefined),
  };
}
