import { addDays, getDatePart, getMonthDay, getWeekday } from '../../../domain/event-timing';
import type { LocalDate, Weekday } from '../../../domain/time';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_value, index) => (((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1) as Weekday,
  );
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return getDatePart(monthStart.toISOString());
}

/** Lists the first day of each month in the year of `date`. */
export function listMonthStarts(date: LocalDate): LocalDate[] {
  const monthIndex = new Date(date).getUTCMonth();
  return Array.from({ length: MONTHS_PER_YEAR }, (_value, index) => getMonthStart(date, index - monthIndex));
}

/** Lists the days of a month, after one `null` for each earlier day of its first week. */
export function listGridDates(monthStart: LocalDate, firstWeekday: Weekday): (LocalDate | null)[] {
  const offset = listWeekdays(firstWeekday).indexOf(getWeekday(monthStart));
  const dayCount = getMonthDay(addDays(getMonthStart(monthStart, 1), -1));
  return Array.from({ length: offset + dayCount }, (_value, index) =>
    index < offset ? null : addDays(monthStart, index - offset),
  );
}
