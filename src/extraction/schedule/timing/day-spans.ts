import type { Weekday } from '../../../domain/time';
import { findSpan, type Span } from '../../grammar/span';
import { type CalendarDate, createCalendarDate, type DateExpression } from '../../grammar/values';
import { getDateParts } from '../../resolution/calendar-math';

export const DAYS_PER_WEEK = 7;

function listDates(span: Span): DateExpression[] {
  if (span.kind === 'endDate') return [span.value];
  if (span.kind === 'dateRange') return [span.value.first, span.value.last];
  return span.kind === 'dateList' ? span.value : [];
}

export function listCalendarDates(span: Span): CalendarDate[] {
  if (span.kind === 'date') return span.value.type === 'calendar' ? [span.value] : [];
  return listDates(span).filter((date) => date.type === 'calendar');
}

/** Returns whether `span` names a date or a holiday, rather than only a weekday. */
export function hasCalendarDate(span: Span): boolean {
  if (span.kind === 'date') return span.value.type === 'calendar' || span.value.type === 'holiday';
  return listCalendarDates(span).length > 0;
}

/** Returns the weekdays of a span that names no date. */
export function listWeekdays(span: Span): Weekday[] {
  if (span.kind === 'weekdays' || span.kind === 'recurrence') return span.value.weekdays;
  return span.kind === 'date' && span.value.type === 'weekday' ? [span.value.weekday] : [];
}

/** Returns a copy of `span` with `transform` applied to each of its calendar dates. */
export function mapCalendarDates(span: Span, transform: (date: CalendarDate) => CalendarDate): Span {
  const mapDate = (date: DateExpression): DateExpression => (date.type === 'calendar' ? transform(date) : date);
  if (span.kind === 'date' || span.kind === 'endDate') return { ...span, value: mapDate(span.value) };
  if (span.kind === 'dateList') return { ...span, value: span.value.map(mapDate) };
  if (span.kind !== 'dateRange') return span;
  return { ...span, value: { ...span.value, first: mapDate(span.value.first), last: mapDate(span.value.last) } };
}

/** Returns a number that orders dates within a year. */
export function getDayKey({ month, day }: CalendarDate): number {
  return (month ?? 0) * 31 + day;
}

function restatesDate(date: CalendarDate, items: readonly { daySpans: Span[] }[]): boolean {
  const dayFirstKey = getDayKey(resolveDateOrder(date, true));
  return items.some(({ daySpans }) =>
    daySpans.flatMap(listCalendarDates).some((other) => !other.isOrderAmbiguous && getDayKey(other) === dayFirstKey),
  );
}

/** Returns the number of different days that the first dates of `items` name. */
export function countDistinctDates(items: readonly { daySpans: Span[] }[]): number {
  const keys = items.flatMap<number | Span>(({ daySpans }) => {
    const span = daySpans.find(hasCalendarDate) ?? daySpans.find(isOffsetDate);
    const date = span && listCalendarDates(span)[0];
    if (!date) return span ?? [];
    // "03/08" can restate "3 August".
    return date.isOrderAmbiguous && items.length === 2 && restatesDate(date, items) ? [] : getDayKey(date);
  });
  return new Set<number | Span>(keys).size;
}

export function isLoneWeekday(span: Span): boolean {
  return span.kind === 'date' && span.value.type === 'weekday';
}

/** Reads a lone weekday as that weekday of every week. */
export function convertToWeekly(span: Span): Span {
  if (span.kind !== 'date' || span.value.type !== 'weekday') return span;
  return { ...span, kind: 'weekdays', value: { weekdays: [span.value.weekday], isRange: false, isRecurring: true } };
}

export function resolveDateOrder(date: CalendarDate, isDayFirst: boolean): CalendarDate {
  if (!date.isOrderAmbiguous) return date;
  const { month, day } = date;
  return isDayFirst
    ? { ...date, isOrderAmbiguous: false, month: day, day: month ?? day }
    : { ...date, isOrderAmbiguous: false };
}

export function isOffsetDate(span: Span): boolean {
  return span.kind === 'date' && span.value.type === 'offset';
}

export function convertToDate(epochDay: number): CalendarDate {
  const { year, month, day } = getDateParts(epochDay);
  return createCalendarDate(month, day, year);
}

/** In "Sat/Sun, May 1-2" the weekdays restate the dates and start no series. */
export function removeRestatedWeekdays(daySpans: Span[]): Span[] {
  const weekdays = daySpans.length > 1 ? findSpan(daySpans, 'weekdays') : undefined;
  if (!weekdays) return daySpans;
  const [first, last] = daySpans.flatMap(listCalendarDates);
  const isShortRange = first && last && last.day - first.day === weekdays.value.weekdays.length - 1;
  return isShortRange && (first.month ?? last.month) === (last.month ?? first.month)
    ? daySpans.filter((span) => span !== weekdays)
    : daySpans;
}

export function findFirstDate(daySpans: readonly Span[]): CalendarDate | undefined {
  for (const span of daySpans) {
    const date = listCalendarDates(span)[0];
    if (date) return date;
  }
  return undefined;
}

export function getFirstDayKey({ daySpans }: { daySpans: Span[] }): number | undefined {
  const date = findFirstDate(daySpans);
  return date && getDayKey(date);
}

/** Returns a key that the entries under one day heading share. A restored heading has the line of its neighbor. */
export function getDayHeadingKey({ daySpans }: { daySpans: Span[] }): number | undefined {
  const span = daySpans[0];
  const weekday = span?.kind === 'date' && 'weekday' in span.value ? (span.value.weekday ?? 0) : 0;
  return span && span.lineIndex * (DAYS_PER_WEEK + 1) + weekday;
}
