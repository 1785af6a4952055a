import { DateTime } from 'luxon';

import type { EventTiming, Instant, LocalDate, LocalDateTime, LocalTiming, Weekday } from './time';

const LOCAL_DATE_LENGTH = 'YYYY-MM-DD'.length;
const LOCAL_DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const MILLISECONDS_PER_DAY = 86_400_000;

/** A `localDateTime` inside a daylight-saving gap moves forward by the length of the gap. */
export function convertToInstant(localDateTime: LocalDateTime, timeZone: string): Instant {
  return DateTime.fromISO(localDateTime, { zone: timeZone }).toJSDate().toISOString();
}

export function convertToLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return DateTime.fromISO(instant, { zone: timeZone })
    .setZone('utc', { keepLocalTime: true })
    .toJSDate()
    .toISOString()
    .slice(0, LOCAL_DATE_TIME_LENGTH);
}

export function convertToEventTiming({ allDay, start, end }: LocalTiming, timeZone: string): EventTiming {
  if (allDay) return { allDay, start, end };
  return { allDay, start: convertToInstant(start, timeZone), end: convertToInstant(end, timeZone) };
}

export function convertToLocalTiming({ allDay, start, end }: EventTiming, timeZone: string): LocalTiming {
  if (allDay) return { allDay, start, end };
  return { allDay, start: convertToLocalDateTime(start, timeZone), end: convertToLocalDateTime(end, timeZone) };
}

/** Returns the date part of `value`. For an `Instant`, that is its date in UTC. */
export function getDatePart(value: string): LocalDate {
  return value.slice(0, LOCAL_DATE_LENGTH);
}

export function getWeekday(date: LocalDate): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDatePart(new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString());
}

export function getDurationMilliseconds({ start, end }: EventTiming): number {
  return Date.parse(end) - Date.parse(start);
}

export function getStartDate({ allDay, start }: EventTiming, timeZone: string): LocalDate {
  return allDay ? start : getDatePart(convertToLocalDateTime(start, timeZone));
}

/** Returns `timing` starting on `date`, with the same duration and the same wall-clock start in `timeZone`. */
export function moveTimingToDate({ allDay, start, end }: EventTiming, date: LocalDate, timeZone: string): EventTiming {
  const duration = getDurationMilliseconds({ allDay, start, end });
  if (allDay) return { allDay, start: date, end: addDays(date, duration / MILLISECONDS_PER_DAY) };

  const localStart = convertToLocalDateTime(start, timeZone);
  // Converting back would select the first instance of a wall-clock time that daylight saving repeats.
  if (getDatePart(localStart) === date) return { allDay, start, end };
  const movedStart = convertToInstant(date + localStart.slice(LOCAL_DATE_LENGTH), timeZone);
  return { allDay, start: movedStart, end: new Date(Date.parse(movedStart) + duration).toISOString() };
}
