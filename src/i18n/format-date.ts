import { DateTime } from 'luxon';

import type { FormatContext } from './format-context';
import { getString } from './get-string';
import { convertToLocalDateTime } from '../domain/event-timing';
import type { Instant, LocalDate, LocalDateTime, Weekday } from '../domain/time';

/** A wall-clock value. Functions that format a date ignore its time. */
type LocalValue = LocalDate;

const DATE_STYLES = {
  /** "Oct 16" */
  short: { month: 'short', day: 'numeric' },
  /** "Sat, Oct 16" */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Saturday, October 16" */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
} as const;

function parseLocalValue(value: LocalValue, { languageTag }: FormatContext): DateTime {
  return DateTime.fromISO(value, { zone: 'utc', locale: languageTag, outputCalendar: 'gregory' });
}

export function isCurrentYear(date: LocalValue, context: FormatContext): boolean {
  return date.startsWith(context.today.slice(0, 'YYYY'.length));
}

/** Includes the year unless it is the current one. */
export function formatDate(
  date: LocalValue,
  context: FormatContext,
  style: keyof typeof DATE_STYLES = 'medium',
): string {
  const yearOptions = isCurrentYear(date, context) ? {} : ({ year: 'numeric' } as const);
  return parseLocalValue(date, context).toLocaleString({ ...DATE_STYLES[style], ...yearOptions });
}

export function formatTime(dateTime: LocalDateTime, context: FormatContext): string {
  const hourOptions = context.uses24HourClock
    ? ({ hour: '2-digit', hourCycle: 'h23' } as const)
    : ({ hour: 'numeric', hourCycle: 'h12' } as const);
  return parseLocalValue(dateTime, context).toLocaleString({ ...hourOptions, minute: '2-digit' });
}

export function formatDateTime(dateTime: LocalDateTime, context: FormatContext): string {
  return getString('time.dateAndTime', { date: formatDate(dateTime, context), time: formatTime(dateTime, context) });
}

export function formatMonthAndDay(date: LocalValue, context: FormatContext): { month: string; day: string } {
  const dateTime = parseLocalValue(date, context);
  return { month: dateTime.toLocaleString({ month: 'short' }), day: String(dateTime.day) };
}

export function formatWeekday(weekday: Weekday, context: FormatContext, width: 'short' | 'long'): string {
  return parseLocalValue(context.today, context).set({ weekday }).toLocaleString({ weekday: width });
}

export function formatWeekdayOfDate(date: LocalValue, context: FormatContext): string {
  return parseLocalValue(date, context).toLocaleString({ weekday: 'short' });
}

function countDaysFromToday(date: LocalValue, context: FormatContext): number {
  return Math.floor(parseLocalValue(date, context).diff(parseLocalValue(context.today, context)).as('days'));
}

/** "Today", "Tomorrow", "Yesterday", "in 6 days" or "6 days ago". */
export function formatRelativeDay(date: LocalValue, context: FormatContext): string {
  const dayCount = countDaysFromToday(date, context);
  if (dayCount === 0) return getString('time.today');
  if (dayCount === 1) return getString('time.tomorrow');
  if (dayCount === -1) return getString('time.yesterday');
  return getString(dayCount > 0 ? 'time.inDays' : 'time.daysAgo', { count: Math.abs(dayCount) });
}

/** "Today", "Yesterday" or "Oct 2". */
export function formatScanDate(createdAt: Instant, context: FormatContext): string {
  const date = convertToLocalDateTime(createdAt, context.timeZone);
  const isRecent = Math.abs(countDaysFromToday(date, context)) <= 1;
  return isRecent ? formatRelativeDay(date, context) : formatDate(date, context, 'short');
}
