import { MAX_ALTERNATIVE_COUNT } from '../extracted-field';
import type { SpanValues } from '../grammar/categories';
import { isDaySpan, type Span } from '../grammar/span';
import type { ClockTime, DateExpression } from '../grammar/values';

/** The first value of each span kind, and the dates and times that compete with it. */
export interface TimingParts extends Partial<SpanValues> {
  otherDates: DateExpression[];
  otherTimes: ClockTime[];
}

export function isPartialDate(date: DateExpression): boolean {
  return date.type === 'weekday' || (date.type === 'calendar' && date.month === null);
}

/** Beside a partial date, "two weeks from now" selects a week rather than a day. */
function convertOffsetToPeriod(parts: TimingParts, date: DateExpression): boolean {
  if (date.type !== 'offset' || date.base !== null) return false;
  const { amount, unit } = date.offset;
  if (unit !== 'week' && unit !== 'month') return false;
  parts.period = { unit, offset: amount, month: null, year: null };
  return true;
}

/** Stores `specific` as the date and returns `true` when `general` describes the same day less precisely. */
function mergeDates(parts: TimingParts, specific: DateExpression, general: DateExpression): boolean {
  if (specific.type === 'calendar' && specific.weekday === null && general.type === 'weekday') {
    parts.date = { ...specific, weekday: general.weekday };
    return true;
  }
  if (!isPartialDate(specific) || !convertOffsetToPeriod(parts, general)) return false;
  parts.date = specific;
  return true;
}

function addDate(parts: TimingParts, date: DateExpression): void {
  const previousDate = parts.date;
  if (previousDate === undefined) {
    parts.date = date;
  } else if (!mergeDates(parts, date, previousDate) && !mergeDates(parts, previousDate, date)) {
    const isMorePrecise = isPartialDate(previousDate) && !isPartialDate(date);
    if (isMorePrecise) parts.date = date;
    parts.otherDates.push(isMorePrecise ? previousDate : date);
  }
}

function addSpan(parts: TimingParts, span: Span): void {
  if (span.dayPart !== undefined && isDaySpan(span)) parts.dayPart ??= span.dayPart;
  if (span.kind === 'date') {
    addDate(parts, span.value);
  } else if (span.kind === 'time') {
    if (parts.time === undefined) parts.time = span.value;
    // A time after a zone restates the first one in another zone: "2pm ET / 11am PT".
    else if (parts.timeZone === undefined && parts.otherTimes.length < MAX_ALTERNATIVE_COUNT)
      parts.otherTimes.push(span.value);
  } else if (span.kind === 'recurrence' && parts.recurrence) {
    // "Biweekly, every Monday": the more specific rule supplies the days, and either supplies the interval.
    const isMoreSpecific = span.value.weekdays.length + span.value.monthDays.length > 0;
    parts.recurrence = {
      ...(isMoreSpecific ? span.value : parts.recurrence),
      interval: Math.max(span.value.interval, parts.recurrence.interval),
    };
  } else {
    (parts[span.kind] as unknown) ??= span.value;
  }
}

export function collectTimingParts(spans: readonly Span[]): TimingParts {
  // Listing every property gives all results one object shape, which keeps property reads monomorphic.
  const parts: TimingParts = {
    date: undefined,
    dateRange: undefined,
    dateList: undefined,
    endDate: undefined,
    period: undefined,
    weekdays: undefined,
    recurrence: undefined,
    excludedWeekdays: undefined,
    occurrenceCount: undefined,
    time: undefined,
    timeRange: undefined,
    endTime: undefined,
    doorsTime: undefined,
    relativeTime: undefined,
    dayPart: undefined,
    duration: undefined,
    timeZone: undefined,
    otherDates: [],
    otherTimes: [],
  };
  for (const span of spans) addSpan(parts, span);
  if (parts.duration?.startsNow && !parts.recurrence) parts.relativeTime ??= 0;
  if (parts.date && (parts.dateList ?? parts.dateRange ?? parts.weekdays) && convertOffsetToPeriod(parts, parts.date))
    parts.date = undefined;
  return parts;
}
