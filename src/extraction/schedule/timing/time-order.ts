import { getStartClock } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import type { ClockTime } from '../../grammar/values';
import { MINUTES_PER_DAY } from '../../resolution/calendar-math';

/** An earlier hour without AM or PM is taken to be in the afternoon. */
const FIRST_MORNING_HOUR = 7;

/** Returns the minute of the day at which `span` probably starts, which suffices to order the sessions of a day. */
export function estimateStartMinute(span: Span | undefined): number {
  const clock = getStartClock(span);
  if (!clock) return NaN;
  const { hour, minute } = clock;
  const end = span?.kind === 'timeRange' ? span.value.end : null;
  const meridiem = clock.meridiem ?? (end && hour % 12 <= end.hour % 12 ? end.meridiem : null);
  const isAfternoon = meridiem ? meridiem === 'pm' : hour >= 12 || (hour < FIRST_MORNING_HOUR && !clock.hasLeadingZero);
  return ((hour % 12) + (isAfternoon ? 12 : 0)) * 60 + minute;
}

function subtractClocks(end: ClockTime, start: ClockTime): number {
  return ((end.hour - start.hour + 24) * 60 + end.minute - start.minute) % (MINUTES_PER_DAY / 2);
}

/** Returns the length of a range of under twelve hours, or `NaN` for any other span. */
export function getRangeMinutes(span: Span | undefined): number {
  return span?.kind === 'timeRange' && span.value.end ? subtractClocks(span.value.end, span.value.start) : NaN;
}

/** Returns the minutes, modulo twelve hours, from the start of `earlier` to that of `later`, or `NaN` without both. */
export function getMinutesBetween(earlier: Span | undefined, later: Span | undefined): number {
  const start = getStartClock(earlier);
  const end = getStartClock(later);
  return start && end ? subtractClocks(end, start) : NaN;
}

/** A time inside the hours of an event is an item of its program. */
export function isWithinHours(span: Span | undefined, range: Span | undefined): boolean {
  const duration = getRangeMinutes(range);
  return (
    duration > 0 &&
    (estimateStartMinute(span) - estimateStartMinute(range) + MINUTES_PER_DAY) % MINUTES_PER_DAY < duration
  );
}

export function convertToClock(minuteOfDay: number): ClockTime {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / 60);
  const meridiem = hour < 12 ? 'am' : 'pm';
  return { hour: hour % 12 || 12, minute: minuteOfDay % 60, meridiem, hasLeadingZero: false, isBare: false };
}
