import { addMonths, formatEpochDay, MINUTES_PER_DAY, parseEpochDay } from './calendar-math';
import { createInterval, formatInterval, type Interval, selectStatedZone } from './interval';
import type { Reference } from './reference';
import { MINUTES_PER_HALF_DAY } from './resolve-meridiem';
import type { Series } from './resolve-series';
import type { TimeOfDay } from './resolve-time-of-day';
import type { TimingParts } from './timing-parts';
import type { Reason } from '../../domain/field-evidence';
import type { Recurrence } from '../../domain/recurrence';
import type { LocalTiming, Weekday } from '../../domain/time';
import { createField, MAX_ALTERNATIVE_COUNT } from '../extracted-field';
import type { SpanKind } from '../grammar/categories';
import { getSourceSpan, type Span } from '../grammar/span';
import type { ExtractedField, ExtractedFields } from '../types';

export interface ResolvedTiming extends LocalTiming {
  recurrence: Recurrence | null;
  statedTimeZone: string | null;
  fields: Pick<ExtractedFields, 'start' | 'end' | 'recurrence'>;
}

const DISTANT_MONTH_COUNT = 9;
const END_KINDS: SpanKind[] = ['dateRange', 'endDate', 'timeRange', 'endTime', 'duration'];
const END_ONLY_KINDS: SpanKind[] = ['endDate', 'endTime', 'duration', 'occurrenceCount'];
const RECURRENCE_KINDS: SpanKind[] = ['recurrence', 'weekdays', 'occurrenceCount', 'dateRange', 'endDate'];

function createSpanField<Alternative>(
  spans: Span[],
  reason: Reason | null,
  alternatives: Alternative[],
): ExtractedField<Alternative> {
  return createField({
    reason,
    alternatives,
    spans: spans.map(getSourceSpan),
    trace: spans.map((span) => span.ruleId),
  });
}

function isYearless({ date, dateRange, dateList }: TimingParts): boolean {
  const lastDate = dateRange?.last ?? dateList?.[dateList.length - 1] ?? date;
  return lastDate?.type === 'calendar' && lastDate.year === null;
}

function isPast({ allDay, end }: Interval, recurrence: Recurrence | null, { now, today }: Reference): boolean {
  if (recurrence) return recurrence.until !== null && parseEpochDay(recurrence.until) < today;
  return end < (allDay ? today : now);
}

/** Moves the days of `recurrence` with a start that a zone conversion or a midnight has put on another day. */
function shiftRecurrence(recurrence: Recurrence, dayCount: number): Recurrence {
  return {
    ...recurrence,
    weekdays: recurrence.weekdays.map((weekday) => (((weekday + 13 + dayCount) % 7) + 1) as Weekday),
    monthDays: recurrence.monthDays.map((day) => (day < 0 ? Math.sign(dayCount) : ((day + dayCount + 30) % 31) + 1)),
    until: recurrence.until && formatEpochDay(parseEpochDay(recurrence.until) + dayCount),
  };
}

function describeStart(
  interval: Interval,
  { days, recurrence }: Series,
  time: TimeOfDay | null,
  parts: TimingParts,
  reference: Reference,
): { reason: Reason | null; alternatives: Interval[] } {
  const { epochDay, lastDay } = days;
  let reason = days.reason ?? time?.reason ?? null;
  let otherDays = days.alternatives;
  if (
    reference.options.isPhoto &&
    days.reason === null &&
    epochDay > reference.today + 270 &&
    isYearless(parts) &&
    epochDay > addMonths(reference.today, DISTANT_MONTH_COUNT)
  ) {
    reason = { code: 'date-distant' };
    otherDays = [addMonths(epochDay, -12), ...otherDays];
  }
  if (days.reason === null && isPast(interval, recurrence, reference)) reason = { code: 'date-past' };
  if (time && parts.timeZone === undefined && interval.start !== epochDay * MINUTES_PER_DAY + time.startMinute)
    reason ??= { code: 'time-nonexistent' };
  if (time && parts.timeZone && parts.timeZone.length > 1 && !parts.timeZone.includes(reference.context.timeZone)) {
    const otherZones = parts.timeZone
      .slice(1)
      .map((zone) => createInterval(epochDay, lastDay, time, { ...parts, timeZone: [zone] }, reference));
    const alternatives = otherZones.filter(({ start }) => start !== interval.start);
    if (reason === null && alternatives.length > 0) return { reason: { code: 'time-zone-ambiguous' }, alternatives };
  }
  const dayAlternatives = otherDays
    .filter((otherDay) => otherDay !== epochDay)
    .map((otherDay) => createInterval(otherDay, lastDay && lastDay - epochDay + otherDay, time, parts, reference));
  const timeAlternatives = time?.alternatives
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map((otherTime) => createInterval(epochDay, lastDay, otherTime, parts, reference));
  return { reason, alternatives: timeAlternatives ? dayAlternatives.concat(timeAlternatives) : dayAlternatives };
}

/** Formats one event's days and time, and attaches the confidence, reason and alternatives of each field. */
export function describeTiming(
  series: Series,
  time: TimeOfDay | null,
  spans: Span[],
  parts: TimingParts,
  reference: Reference,
): ResolvedTiming {
  const { epochDay, lastDay } = series.days;
  const interval = createInterval(epochDay, lastDay, time, parts, reference);
  const { allDay, start, end } = formatInterval(interval);
  const { reason, alternatives } = describeStart(interval, series, time, parts, reference);

  // An overnight range of more than 12 hours usually has a mistaken AM or PM: "10am-12am".
  const isEndAmbiguous =
    time?.endMinute !== null &&
    time !== null &&
    time.endMinute >= MINUTES_PER_DAY &&
    time.endMinute - time.startMinute > MINUTES_PER_HALF_DAY + 60;
  const endAlternatives = isEndAmbiguous
    ? [formatInterval({ ...interval, end: interval.end - MINUTES_PER_HALF_DAY })]
    : [];
  const isEndEstimated =
    time?.endMinute === null && interval.end - interval.start >= MINUTES_PER_DAY && parts.duration?.unit !== 'minute';

  const dayShift = allDay ? 0 : Math.floor(interval.start / MINUTES_PER_DAY) - epochDay;
  const recurrence =
    series.recurrence && dayShift !== 0 ? shiftRecurrence(series.recurrence, dayShift) : series.recurrence;
  const recurrenceReason =
    dayShift !== 0 && recurrence?.frequency === 'monthly'
      ? ({ code: 'recurrence-ambiguous' } as const)
      : series.recurrenceReason;
  return {
    allDay,
    start,
    end,
    recurrence,
    statedTimeZone: allDay ? null : selectStatedZone(parts, reference),
    fields: {
      start: createSpanField(
        spans.filter((span) => !END_ONLY_KINDS.includes(span.kind)),
        reason,
        alternatives.map(formatInterval),
      ),
      end: createSpanField(
        spans.filter((span) => END_KINDS.includes(span.kind)),
        isEndAmbiguous || isEndEstimated ? { code: 'end-ambiguous' } : null,
        endAlternatives,
      ),
      recurrence: recurrence
        ? createSpanField(
            spans.filter((span) => RECURRENCE_KINDS.includes(span.kind)),
            recurrenceReason,
            recurrenceReason ? [null] : [],
          )
        : createField(),
    },
  };
}
