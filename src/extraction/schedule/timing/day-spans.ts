import type { Weekday } from '../../../domain/time';
import type { SpanKind, SpanValues } from '../../grammar/categories';
import { findSpan, type Span } from '../../grammar/span';
import { type CalendarDate, createCalendarDate, type DateExpression } from '../../grammar/values';
import { getDateParts } from '../../resolution/calendar-math';

export const DAYS_PER_WEEK = 7;

function isCalendarDate(date: DateExpression): date is CalendarDate {
  return date.type === 'calendar';
}

export function listCalendarDates(span: Span): CalendarDate[] {
  if (span.kind === 'date' || span.kind === 'endDate') return isCalendarDate(span.value) ? [span.value] : [];
  if (span.kind === 'dateRange') return [span.value.first, span.value.last].filter(isCalendarDate);
  return span.kind === 'dateList' ? span.value.filter(isCalendarDate) : [];
}

/** Returns the first calendar date of `span`. */
export function findCalendarDate(span: Span): CalendarDate | undefined {
  if (span.kind === 'date') return span.value.type === 'calendar' ? span.value : undefined;
  if (span.kind === 'dateRange' && isCalendarDate(span.value.first)) return span.value.first;
  return listCalendarDates(span)[0];
}

/** Returns whether `span` names a date or a holiday, rather than only a weekday. */
export function hasCalendarDate(span: Span): boolean {
  if (span.kind === 'date') return span.value.type === 'calendar' || span.value.type === 'holiday';
  return findCalendarDate(span) !== undefined;
}

/** Returns the weekdays of a span that names no date. */
export function listWeekdays(span: Span): Weekday[] {
  if (span.kind === 'weekdays' || span.kind === 'recurrence') return span.value.weekdays;
  return span.kind === 'date' && span.value.type === 'weekday' ? [span.value.weekday] : [];
}

/** Returns a span with another meaning for the text of `span`. */
export function deriveSpan<Kind extends SpanKind>(span: Span, kind: Kind, value: SpanValues[Kind]): Span {
  const { lineIndex, start, end, startIndex, endIndex, isLatent, ruleId, dayPart } = span;
  const derivedSpan = { kind, value, lineIndex, start, end, startIndex, endIndex, isLatent, ruleId } as Span;
  if (dayPart) derivedSpan.dayPart = dayPart;
  return derivedSpan;
}

/** Returns `span` with `transform` applied to each of its calendar dates. */
export function mapCalendarDates(span: Span, transform: (date: CalendarDate, span: Span) => CalendarDate): Span {
  const mapDate = (date: DateExpression): DateExpression => (isCalendarDate(date) ? transform(date, span) : date);
  if (span.kind === 'dateList') return deriveSpan(span, span.kind, span.value.map(mapDate));
  if (span.kind === 'dateRange')
    return deriveSpan(span, span.kind, {
      ...span.value,
      first: mapDate(span.value.first),
      last: mapDate(span.value.last),
    });
  if (span.kind !== 'date' && span.kind !== 'endDate') return span;
  const date = mapDate(span.value);
  return date === span.value ? span : deriveSpan(span, span.kind, date);
}

/** Returns a number that orders dates within a year. */
export function getDayKey({ month, day }: Pick<CalendarDate, 'month' | 'day'>): number {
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
  const keys = new Set<number | Span>();
  for (const { daySpans } of items) {
    const span = daySpans.find(hasCalendarDate) ?? daySpans.find(isOffsetDate);
    const date = span && findCalendarDate(span);
    // "03/08" can restate "3 August".
    if (span && !(date?.isOrderAmbiguous && items.length === 2 && restatesDate(date, items)))
      keys.add(date ? getDayKey(date) : span);
  }
  return keys.size;
}

export function isLoneWeekday(span: Span): boolean {
  return span.kind === 'date' && span.value.type === 'weekday';
}

/** Reads a lone weekday as that weekday of every week. */
export function convertToWeekly(span: Span): Span {
  if (span.kind !== 'date' || span.value.type !== 'weekday') return span;
  return deriveSpan(span, 'weekdays', { weekdays: [span.value.weekday], isRange: false, isRecurring: true });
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
    const date = findCalendarDate(span);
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
  return span && span.lineIndex * (DAYS_PER_WEEK + 1) + getPrintedWeekday(span);
}

/** Returns 0 unless `span` is one day with a weekday. */
function getPrintedWeekday(span: Span | undefined): number {
  return span?.kind === 'date' && 'weekday' in span.value ? (span.value.weekday ?? 0) : 0;
}

/** Returns whether each of `items` shares the day heading of the previous one or prints the next weekday. */
export function areConsecutiveDays(items: readonly { daySpans: Span[] }[]): boolean {
  return items.slice(1).every(({ daySpans: [span] }, index) => {
    const previous = items[index]?.daySpans[0];
    const weekday = getPrintedWeekday(previous);
    const isNextDay = getPrintedWeekday(span) === (weekday % DAYS_PER_WEEK) + 1;
    return weekday > 0 && (isNextDay || span?.lineIndex === previous?.lineIndex);
  });
}
