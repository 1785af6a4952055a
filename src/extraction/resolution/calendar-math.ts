import type { LocalDate, LocalDateTime, Weekday } from '../../domain/time';

// Dates are integers here: an epoch day counts days since 1970-01-01, and an epoch minute counts wall-clock minutes.

export const MINUTES_PER_DAY = 1440;
const DAYS_PER_YEAR = 365.2425;
/** Days from 0000-03-01 to 1970-01-01. */
const EPOCH_OFFSET = 719_468;

interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** Years start in March here, so the leap day comes last. No year is negative, so `| 0` rounds down. */
function getMarchFirst(year: number): number {
  const centuryCount = (year / 100) | 0;
  return year * 365 + (year >> 2) - centuryCount + (centuryCount >> 2) - EPOCH_OFFSET;
}

/** Returns the length of the first `monthCount` months from March on, which follows one linear formula. */
function countDaysFromMarch(monthCount: number): number {
  return ((153 * monthCount + 2) / 5) | 0;
}

/** `month` and `day` may overflow: month 13 is January of the next year. */
export function getEpochDay(year: number, month: number, day: number): number {
  const monthCount = year * 12 + month - 3;
  const yearCount = (monthCount / 12) | 0;
  return getMarchFirst(yearCount) + countDaysFromMarch(monthCount - yearCount * 12) + day - 1;
}

export function getDateParts(epochDay: number): DateParts {
  let marchYear = ((epochDay + EPOCH_OFFSET + 2) / DAYS_PER_YEAR) | 0;
  let dayOfYear = epochDay - getMarchFirst(marchYear);
  if (dayOfYear < 0) dayOfYear = epochDay - getMarchFirst(--marchYear);
  const monthIndex = ((5 * dayOfYear + 2) / 153) | 0;
  return {
    year: monthIndex < 10 ? marchYear : marchYear + 1,
    month: monthIndex < 10 ? monthIndex + 3 : monthIndex - 9,
    day: dayOfYear - countDaysFromMarch(monthIndex) + 1,
  };
}

export function getMonthLength(year: number, month: number): number {
  return getEpochDay(year, month + 1, 1) - getEpochDay(year, month, 1);
}

export function getWeekday(epochDay: number): Weekday {
  return (((((epochDay + 3) % 7) + 7) % 7) + 1) as Weekday;
}

export function getWeekdayOnOrAfter(epochDay: number, weekday: Weekday): number {
  return epochDay + ((weekday - getWeekday(epochDay) + 7) % 7);
}

export function getNearestWeekday(epochDay: number, weekday: Weekday): number {
  return getWeekdayOnOrAfter(epochDay - 3, weekday);
}

/** Weeks start on Monday. */
export function getWeekStart(epochDay: number): number {
  return epochDay - getWeekday(epochDay) + 1;
}

/** `ordinal` -1 selects the last `weekday` of the month. */
export function getOrdinalWeekday(year: number, month: number, ordinal: number, weekday: Weekday): number {
  const firstCandidate = ordinal < 0 ? getEpochDay(year, month + 1, 1) - 7 : getEpochDay(year, month, ordinal * 7 - 6);
  return getWeekdayOnOrAfter(firstCandidate, weekday);
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(epochDay: number, monthCount: number): number {
  const { year, month, day } = getDateParts(epochDay);
  return getEpochDay(year, month + monthCount, Math.min(day, getMonthLength(year, month + monthCount)));
}

/** Returns Western Easter: the first Sunday after the ecclesiastical full moon, found from the year's epact. */
export function getEasterDay(year: number): number {
  const century = Math.floor(year / 100) + 1;
  const lunarCycleYear = year % 19;
  const epact = (44 + 11 * lunarCycleYear - Math.floor((3 * century) / 4) + Math.floor((5 + 8 * century) / 25)) % 30;
  const adjustedEpact = epact === 0 || (epact === 1 && lunarCycleYear > 10) ? epact + 1 : epact;
  return getWeekdayOnOrAfter(getEpochDay(year, 4, 20) - adjustedEpact, 7);
}

// Filled on demand. They reduce a formatted time from seven concatenations to two.
const dateSuffixes = new Array<string | undefined>(13 * 32).fill(undefined);
const timeSuffixes = new Array<string | undefined>(MINUTES_PER_DAY).fill(undefined);

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatEpochDay(epochDay: number): LocalDate {
  const { year, month, day } = getDateParts(epochDay);
  return year + (dateSuffixes[month * 32 + day] ??= `-${formatTwoDigits(month)}-${formatTwoDigits(day)}`);
}

/** Returns the part of a `LocalDateTime` that follows its date. */
export function formatTimeSuffix(minuteOfDay: number): string {
  return (timeSuffixes[minuteOfDay] ??=
    `T${formatTwoDigits(Math.floor(minuteOfDay / 60))}:${formatTwoDigits(minuteOfDay % 60)}`);
}

export function formatEpochMinute(epochMinute: number): LocalDateTime {
  const epochDay = Math.floor(epochMinute / MINUTES_PER_DAY);
  return formatEpochDay(epochDay) + formatTimeSuffix(epochMinute - epochDay * MINUTES_PER_DAY);
}

function parseTwoDigits(text: string, offset: number): number {
  return (text.charCodeAt(offset) - 0x30) * 10 + text.charCodeAt(offset + 1) - 0x30;
}

export function parseEpochDay(date: LocalDate): number {
  return getEpochDay(
    parseTwoDigits(date, 0) * 100 + parseTwoDigits(date, 2),
    parseTwoDigits(date, 5),
    parseTwoDigits(date, 8),
  );
}

export function parseEpochMinute(dateTime: LocalDateTime): number {
  return parseEpochDay(dateTime) * MINUTES_PER_DAY + parseTwoDigits(dateTime, 11) * 60 + parseTwoDigits(dateTime, 14);
}
