import { DateTime, Info } from 'luxon';

import {
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  type EventTiming,
  type Instant,
  type LocalDate,
  type LocalDateTime,
  type LocalTiming,
  type Weekday,
} from './time';

const LOCAL_DATE_LENGTH = 'YYYY-MM-DD'.length;
const LOCAL_DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** A `localDateTime` inside a daylight-saving gap moves forward by the length of the gap. */
export function convertToInstant(localDateTime: LocalDateTime, timeZone: string): Instant {
  return DateTime.fromISO(localDateTime, { zone: timeZone }).toJSDate().toISOString();
}

export function convertToLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const offsetMinutes = Info.normalizeZone(timeZone).offset(Date.parse(instant));
  return addMilliseconds(instant, Math.round(offsetMinutes * MILLISECONDS_PER_MINUTE)).slice(0, LOCAL_DATE_TIME_LENGTH);
}

export function convertToLocalDate(instant: Instant, timeZone: string): LocalDate {
  return getDatePart(convertToLocalDateTime(instant, timeZone));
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

export function getMonthDay(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

/** A `LocalDate` counts as its UTC midnight. */
export function addMilliseconds(dateOrInstant: string, milliseconds: number): Instant {
  return new Date(Date.parse(dateOrInstant) + milliseconds).toISOString();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDatePart(addMilliseconds(date, dayCount * MILLISECONDS_PER_DAY));
}

export function getDurationMilliseconds({ start, end }: EventTiming): number {
  return Date.parse(end) - Date.parse(start);
}

export function getStartDate({ allDay, start }: EventTiming, timeZone: string): LocalDate {
  return allDay ? start : convertToLocalDate(start, timeZone);
}

/** Returns `timing` starting on `date`, with the same duration and the same wall-clock start in `timeZone`. */
export function moveTimingToDate({ allDay, start, end }: EventTiming, date: LocalDate, timeZone: string): EventTiming {
  const duration = getDurationMilliseconds({ allDay, start, end });
  if (allDay) return { allDay, start: date, end: addDays(date, duration / MILLISECONDS_PER_DAY) };

  const localStart = convertToLocalDateTime(start, timeZone);
  // Converting back would select the first instance of a wall-clock time that daylight saving repeats.
  if (getDatePart(localStart) === date) return { allDay, start, end };
  const movedStart = convertToInstant(date + localStart.slice(LOCAL_DATE_LENGTH), timeZone);
  return { allDay, start: movedStart, end: addMilliseconds(movedStart, duration) };
}
