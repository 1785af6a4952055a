import { formatEpochDay, formatEpochMinute, formatTimeSuffix, MINUTES_PER_DAY } from './calendar-math';
import type { Reference } from './reference';
import { addDuration } from './resolve-date';
import type { MinuteRange } from './resolve-time-of-day';
import { addElapsedMinutes, convertTimeZone, skipDaylightSavingGap } from './time-zones';
import type { TimingParts } from './timing-parts';
import type { LocalTiming } from '../../domain/time';

/** Epoch days when `allDay` is set, else epoch minutes in the device's zone. */
export interface Interval {
  allDay: boolean;
  start: number;
  end: number;
}

/** Prefers the device's own zone among those that the stated name can denote. */
export function selectStatedZone({ timeZone: zones }: TimingParts, { context }: Reference): string | null {
  if (zones === undefined) return null;
  return zones.includes(context.timeZone) ? context.timeZone : (zones[0] ?? null);
}

function getDefaultLastDay(firstDay: number, { duration }: TimingParts): number {
  if (duration === undefined) return firstDay;
  return addDuration(firstDay, duration) - (duration.unit === 'night' ? 0 : 1);
}

function getDefaultEnd(start: number, { duration }: TimingParts, { context }: Reference): number {
  if (duration?.unit === 'minute') return Math.max(start, addElapsedMinutes(start, duration.amount, context.timeZone));
  return start + context.defaultDurationMinutes;
}

/** Combines days with a time of day, and applies the duration and the stated zone. */
export function createInterval(
  firstDay: number,
  statedLastDay: number | null,
  time: MinuteRange | null,
  parts: TimingParts,
  reference: Reference,
): Interval {
  const lastDay = statedLastDay ?? getDefaultLastDay(firstDay, parts);
  if (time === null) return { allDay: true, start: firstDay, end: lastDay };

  const { timeZone } = reference.context;
  const statedZone = selectStatedZone(parts, reference) ?? timeZone;
  const statedStart = firstDay * MINUTES_PER_DAY + time.startMinute;
  const start =
    statedZone === timeZone
      ? skipDaylightSavingGap(statedStart, timeZone)
      : convertTimeZone(statedStart, statedZone, timeZone);
  if (time.endMinute === null) {
    const extraDayCount = parts.duration?.unit === 'minute' ? 0 : lastDay - firstDay;
    return { allDay: false, start, end: getDefaultEnd(start, parts, reference) + extraDayCount * MINUTES_PER_DAY };
  }
  const statedEnd = lastDay * MINUTES_PER_DAY + time.endMinute;
  const end = statedZone === timeZone ? statedEnd : convertTimeZone(statedEnd, statedZone, timeZone);
  return { allDay: false, start, end: Math.max(start, end) };
}

export function formatInterval({ allDay, start, end }: Interval): LocalTiming {
  const startDay = allDay ? start : Math.floor(start / MINUTES_PER_DAY);
  const startDate = formatEpochDay(startDay);
  if (allDay) return { allDay, start: startDate, end: end === start ? startDate : formatEpochDay(end) };
  const midnight = startDay * MINUTES_PER_DAY;
  const endsOnStartDay = Math.floor(end / MINUTES_PER_DAY) === startDay;
  return {
    allDay,
    start: startDate + formatTimeSuffix(start - midnight),
    end: endsOnStartDay ? startDate + formatTimeSuffix(end - midnight) : formatEpochMinute(end),
  };
}
