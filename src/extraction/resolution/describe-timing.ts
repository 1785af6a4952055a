import { assessStart } from './assess-start';
import { formatEpochDay, MINUTES_PER_DAY, parseEpochDay } from './calendar-math';
import { createInterval, formatInterval, selectStatedZone, type Interval } from './interval';
import type { Reference } from './reference';
import { MINUTES_PER_HALF_DAY } from './resolve-meridiem';
import type { Series } from './resolve-series';
import type { TimeOfDay } from './resolve-time-of-day';
import type { TimingParts } from './timing-parts';
import type { Reason } from '../../domain/field-evidence';
import type { Recurrence } from '../../domain/recurrence';
import type { SourceSpan } from '../../domain/source-document';
import type { LocalTiming, Weekday } from '../../domain/time';
import { createField, INFERRED_FIELD } from '../extracted-field';
import { getSourceSpan, type Span } from '../grammar/span';
import type { ExtractedField, ExtractedFields } from '../types';

export interface ResolvedTiming extends LocalTiming {
  recurrence: Recurrence | null;
  statedTimeZone: string | null;
  fields: Pick<ExtractedFields, 'start' | 'end' | 'recurrence'>;
}

/** A longer overnight range usually has a mistaken AM or PM: "10am-12am". */
const MAX_OVERNIGHT_MINUTES = 13 * 60;

function statesStart({ kind }: Span): boolean {
  return kind !== 'endDate' && kind !== 'endTime' && kind !== 'duration' && kind !== 'occurrenceCount';
}

function statesEnd({ kind }: Span): boolean {
  return (
    kind === 'dateRange' || kind === 'endDate' || kind === 'timeRange' || kind === 'endTime' || kind === 'duration'
  );
}

function statesRecurrence({ kind }: Span): boolean {
  return (
    kind === 'recurrence' ||
    kind === 'weekdays' ||
    kind === 'occurrenceCount' ||
    kind === 'dateRange' ||
    kind === 'endDate'
  );
}

/** Returns a field whose sources are the `spans` that `isSource` selects. */
function createSpanField<Alternative>(
  spans: readonly Span[],
  isSource: (span: Span) => boolean,
  reason: Reason | null,
  alternatives: Alternative[],
): ExtractedField<Alternative> {
  const sources: SourceSpan[] = [];
  const trace: string[] = [];
  for (const span of spans) {
    if (!isSource(span)) continue;
    sources[sources.length] = getSourceSpan(span);
    trace[trace.length] = span.ruleId;
  }
  return createField({ reason, spans: sources, alternatives, trace });
}

function createEndField(
  interval: Interval,
  time: TimeOfDay | null,
  spans: readonly Span[],
  { dateRange, endDate, timeRange, endTime, duration }: TimingParts,
): ExtractedFields['end'] {
  if (!(dateRange ?? endDate ?? timeRange ?? endTime ?? duration)) return INFERRED_FIELD;
  const length = interval.end - interval.start;
  const isSuspect = time !== null && (time.endMinute ?? 0) >= MINUTES_PER_DAY && length > MAX_OVERNIGHT_MINUTES;
  const isEstimated = time?.endMinute === null && length >= MINUTES_PER_DAY && duration?.unit !== 'minute';
  const alternatives = isSuspect ? [formatInterval({ ...interval, end: interval.end - MINUTES_PER_HALF_DAY })] : [];
  return createSpanField(spans, statesEnd, isSuspect || isEstimated ? { code: 'end-ambiguous' } : null, alternatives);
}

/** Moves the days of `recurrence` with a start that a zone conversion or a midnight has put on another day. */
function shiftRecurrence(recurrence: Recurrence | null, dayCount: number): Recurrence | null {
  if (recurrence === null || dayCount === 0) return recurrence;
  return {
    ...recurrence,
    weekdays: recurrence.weekdays.map((weekday) => (((weekday + 13 + dayCount) % 7) + 1) as Weekday),
    monthDays: recurrence.monthDays.map((day) => (Math.max(day, 0) + Math.sign(dayCount)) % 31 || -1),
    until: recurrence.until && formatEpochDay(parseEpochDay(recurrence.until) + dayCount),
  };
}

/** A shifted monthly rule is flagged, because the day after a first Friday is not always a first Saturday. */
function createRecurrenceField(
  { recurrence, otherRecurrences }: Series,
  dayShift: number,
  spans: readonly Span[],
): ExtractedFields['recurrence'] {
  if (recurrence === null) return INFERRED_FIELD;
  const isAmbiguous = otherRecurrences.length > 0 || (dayShift !== 0 && recurrence.frequency === 'monthly');
  const alternatives = otherRecurrences.map((other) => shiftRecurrence(other, dayShift));
  return createSpanField(spans, statesRecurrence, isAmbiguous ? { code: 'recurrence-ambiguous' } : null, alternatives);
}

/** Formats one event's days and time, and attaches the confidence, reason and alternatives of each field. */
export function describeTiming(
  series: Series,
  time: TimeOfDay | null,
  spans: readonly Span[],
  parts: TimingParts,
  reference: Reference,
): ResolvedTiming {
  const { epochDay, lastDay } = series.days;
  const interval = createInterval(epochDay, lastDay, time, parts, reference);
  const { allDay, start, end } = formatInterval(interval);
  const { reason, alternatives } = assessStart(interval, series, time, parts, reference);
  const dayShift = allDay ? 0 : Math.floor(interval.start / MINUTES_PER_DAY) - epochDay;
  return {
    allDay,
    start,
    end,
    recurrence: shiftRecurrence(series.recurrence, dayShift),
    statedTimeZone: allDay ? null : selectStatedZone(parts, reference),
    fields: {
      start: createSpanField(spans, statesStart, reason, alternatives),
      end: createEndField(interval, time, spans, parts),
      recurrence: createRecurrenceField(series, dayShift, spans),
    },
  };
}
