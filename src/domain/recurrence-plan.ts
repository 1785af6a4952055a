import { getStartDate, moveTimingToDate } from './event-timing';
import type { EventSchedule, Recurrence, RecurrenceFrequency } from './recurrence';
import { alignStartToRecurrence } from './recurrence-alignment';
import { listOccurrenceDates, listOccurrences } from './recurrence-occurrences';
import type { LocalDate } from './time';

/** Occurrence limit of a rule that needs one calendar entry for each occurrence. */
const MAX_SEPARATE_OCCURRENCES = 36;

/** Occurrence limit of a series whose end is converted to a count. Android accepts an all-day series only with one. */
const MAX_COUNTED_OCCURRENCES: Record<RecurrenceFrequency, number> = {
  daily: 730,
  weekly: 520,
  monthly: 120,
  yearly: 50,
};

/** A plain frequency cannot express "the second Tuesday" or "the last day of the month". */
function needsSeparateEntries({ weekOrdinals, monthDays }: Recurrence): boolean {
  return weekOrdinals.length > 0 || monthDays.some((monthDay) => monthDay < 0);
}

/** iOS does not let an app set the first day of a rule's week, and the occurrences of such a rule depend on it. */
function dependsOnWeekStart({ frequency, interval, weekdays }: Recurrence): boolean {
  return frequency === 'weekly' && interval > 1 && weekdays.length > 1;
}

function splitRuleByDay(recurrence: Recurrence): Recurrence[] {
  const { weekdays, monthDays } = recurrence;
  if (weekdays.length > 0) return weekdays.map((weekday) => ({ ...recurrence, weekdays: [weekday] }));
  if (monthDays.length > 0) return monthDays.map((monthDay) => ({ ...recurrence, monthDays: [monthDay] }));
  return [recurrence];
}

/** Returns the date of the last occurrence, or `null` for an unbounded rule or an `until` beyond the limit. */
function findLastDate(startDate: LocalDate, recurrence: Recurrence): LocalDate | null {
  if (recurrence.until === null && recurrence.count === null) return null;
  const maxCount = recurrence.count ?? MAX_COUNTED_OCCURRENCES[recurrence.frequency];
  const dates = listOccurrenceDates(startDate, recurrence, maxCount + 1);
  return dates.length > maxCount ? null : (dates.pop() ?? null);
}

/**
 * Returns one series, or with `isSplitByDay` one without day rules for each day, in order of their starts.
 * A series ends by count, because the calendars store an end date as an instant, whose date depends on the zone.
 */
function planSeries(schedule: EventSchedule, recurrence: Recurrence, isSplitByDay: boolean): EventSchedule[] {
  const { timeZone } = schedule;
  const startDate = getStartDate(schedule, timeZone);
  const lastDate = findLastDate(startDate, recurrence);
  const datedRule = { ...recurrence, until: lastDate ?? recurrence.until, count: null };

  return (isSplitByDay ? splitRuleByDay(datedRule) : [datedRule])
    .flatMap((rule) => {
      const dates = listOccurrenceDates(startDate, rule, lastDate === null ? 1 : Infinity);
      if (dates[0] === undefined) return [];
      const days = isSplitByDay ? { weekdays: [], monthDays: [] } : {};
      const bound = lastDate === null ? {} : { until: null, count: dates.length };
      const timing = moveTimingToDate(schedule, dates[0], timeZone);
      return [{ ...timing, timeZone, recurrence: { ...rule, ...days, ...bound } }];
    })
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
}

/**
 * Returns the rule that a calendar will hold for `schedule`, which is the rule that a card must describe.
 * Without day rules, a rule that exceeds its occurrence limit gets the date of the last occurrence as `until`.
 */
export function limitRecurrence(schedule: EventSchedule, supportsDayRules: boolean): Recurrence | null {
  const { allDay, timeZone, recurrence } = schedule;
  if (recurrence === null || supportsDayRules) return recurrence;
  const isSeparate = needsSeparateEntries(recurrence);
  if (!isSeparate && !allDay) return recurrence;

  const maxCount = isSeparate ? MAX_SEPARATE_OCCURRENCES : MAX_COUNTED_OCCURRENCES[recurrence.frequency];
  const startDate = getStartDate(alignStartToRecurrence(schedule), timeZone);
  const [lastDate, excessDate] = listOccurrenceDates(startDate, recurrence, maxCount + 1).slice(maxCount - 1);
  return lastDate && excessDate ? { ...recurrence, until: lastDate, count: null } : recurrence;
}

/**
 * Returns the schedules of the calendar entries that together hold exactly the occurrences of `schedule`.
 * `schedule` must be aligned, and its rule must come from `limitRecurrence`.
 */
export function planEntrySchedules(schedule: EventSchedule, supportsDayRules: boolean): EventSchedule[] {
  const { allDay, start, end, timeZone, recurrence } = schedule;
  if (recurrence === null) return [{ allDay, start, end, timeZone, recurrence }];
  if (supportsDayRules) return planSeries(schedule, recurrence, dependsOnWeekStart(recurrence));
  if (!needsSeparateEntries(recurrence)) return planSeries(schedule, recurrence, true);
  const occurrences = listOccurrences(schedule, MAX_SEPARATE_OCCURRENCES);
  return occurrences.map((timing) => ({ ...timing, timeZone, recurrence: null }));
}
