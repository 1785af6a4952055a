import { getStartDate, moveTimingToDate } from './event-timing';
import { createRecurrence, type EventSchedule, type Recurrence, type RecurrenceFrequency } from './recurrence';
import { alignStartToRecurrence } from './recurrence-alignment';
import { listOccurrenceDates, listOccurrences } from './recurrence-occurrences';

/** Occurrence limit of a rule that needs one calendar entry for each occurrence. */
const MAX_SEPARATE_OCCURRENCES = 36;

/** Occurrence limit of a series that the calendar accepts only with a count. */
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

/** Returns one series without day rules for each weekday or day of the month, in order of their starts. */
function planPlainSeries(schedule: EventSchedule, recurrence: Recurrence): EventSchedule[] {
  const { allDay, timeZone } = schedule;
  const { frequency, interval, until } = recurrence;
  const startDate = getStartDate(schedule, timeZone);
  const maxCount = recurrence.count ?? MAX_COUNTED_OCCURRENCES[frequency];
  const dates = allDay || recurrence.count !== null ? listOccurrenceDates(startDate, recurrence, maxCount + 1) : null;
  const lastDate = dates !== null && dates.length <= maxCount ? dates.pop() : undefined;

  return splitRuleByDay({ ...recurrence, until: lastDate ?? until, count: null })
    .flatMap((dayRule) => {
      const dayDates = listOccurrenceDates(startDate, dayRule, lastDate ? maxCount : 1);
      if (dayDates[0] === undefined) return [];
      const bound = lastDate ? { count: dayDates.length } : { until };
      const timing = moveTimingToDate(schedule, dayDates[0], timeZone);
      return [{ ...timing, timeZone, recurrence: createRecurrence(frequency, { interval, ...bound }) }];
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
  if (recurrence === null || (supportsDayRules && !dependsOnWeekStart(recurrence))) {
    return [{ allDay, start, end, timeZone, recurrence }];
  }
  if (!needsSeparateEntries(recurrence)) return planPlainSeries(schedule, recurrence);
  const occurrences = listOccurrences(schedule, MAX_SEPARATE_OCCURRENCES);
  return occurrences.map((timing) => ({ ...timing, timeZone, recurrence: null }));
}
