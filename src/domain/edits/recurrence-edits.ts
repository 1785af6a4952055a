import type { EventDraft } from '../event-draft';
import { getMonthDay, getWeekday } from '../event-timing';
import { createRecurrence, type Recurrence, type RecurrenceFrequency } from '../recurrence';
import { getWeekOrdinal } from '../recurrence-alignment';
import type { LocalDate } from '../time';

/** A monthly rule selects days of the month ("the 16th") or weekdays by ordinal ("the third Saturday"). */
export type MonthlyMode = 'month-days' | 'week-ordinals';

const MIN_TIMETABLE_SERIES_COUNT = 2;

/** Returns `true` for an unbounded weekly series whose rule the user has neither edited nor confirmed. */
export function needsLastDay({ recurrence, confidence }: EventDraft): boolean {
  const isUnbounded = recurrence?.frequency === 'weekly' && recurrence.until === null && recurrence.count === null;
  return isUnbounded && confidence.recurrence < 1;
}

/** Returns `true` for the drafts of a timetable that states no last day. */
export function isUnboundedTimetable(drafts: EventDraft[]): boolean {
  return drafts.filter(needsLastDay).length >= MIN_TIMETABLE_SERIES_COUNT;
}

export function getMonthlyMode({ weekOrdinals }: Recurrence): MonthlyMode {
  return weekOrdinals.length > 0 ? 'week-ordinals' : 'month-days';
}

/** Returns an equivalent rule that lists the day which `recurrence` takes from `startDate` implicitly. */
export function resolveImplicitDays(recurrence: Recurrence, startDate: LocalDate): Recurrence {
  const { frequency, weekdays, monthDays } = recurrence;
  if (weekdays.length > 0 || monthDays.length > 0) return recurrence;
  if (frequency === 'weekly') return { ...recurrence, weekdays: [getWeekday(startDate)] };
  return frequency === 'monthly' ? changeMonthlyMode(recurrence, 'month-days', startDate) : recurrence;
}

/** Returns a rule that selects `startDate` and keeps only the bound of `recurrence`. */
export function changeFrequency(
  recurrence: Recurrence | null,
  frequency: RecurrenceFrequency,
  startDate: LocalDate,
): Recurrence {
  const bound = { until: recurrence?.until ?? null, count: recurrence?.count ?? null };
  return resolveImplicitDays(createRecurrence(frequency, bound), startDate);
}

export function changeMonthlyMode(recurrence: Recurrence, mode: MonthlyMode, startDate: LocalDate): Recurrence {
  return mode === 'month-days'
    ? { ...recurrence, weekdays: [], weekOrdinals: [], monthDays: [getMonthDay(startDate)] }
    : { ...recurrence, weekdays: [getWeekday(startDate)], weekOrdinals: [getWeekOrdinal(startDate)], monthDays: [] };
}

export function changeLastDay(recurrence: Recurrence, until: LocalDate): Recurrence {
  return { ...recurrence, until, count: null };
}

/** Adds or removes `value` in a day list of a rule. The list never becomes empty, and -1 (the last) sorts last. */
export function toggleRuleValue<Value extends number>(values: Value[], value: Value): Value[] {
  if (values.includes(value)) return values.length > 1 ? values.filter((other) => other !== value) : values;
  return [...values, value].sort((left, right) => Number(left < 0) - Number(right < 0) || left - right);
}
