import { RRule } from 'rrule';

import { getDatePart, getStartDate, moveTimingToDate } from './event-timing';
import { formatRecurrenceRule, type EventSchedule, type Recurrence } from './recurrence';
import type { EventTiming, LocalDate } from './time';

/** Lists the first `maxCount` dates on or after `startDate` that `recurrence` selects. */
export function listOccurrenceDates(startDate: LocalDate, recurrence: Recurrence, maxCount: number): LocalDate[] {
  // Dates are expanded as UTC midnights, so the result does not depend on any time zone.
  const rule = new RRule({ ...RRule.parseString(formatRecurrenceRule(recurrence)), dtstart: new Date(startDate) });
  return rule.all((_date, index) => index < maxCount).map((date) => getDatePart(date.toISOString()));
}

/** Lists the first `maxCount` occurrences of `schedule`. An event without a rule has one. */
export function listOccurrences(schedule: EventSchedule, maxCount: number): EventTiming[] {
  const { timeZone, recurrence } = schedule;
  const startDate = getStartDate(schedule, timeZone);
  const dates = recurrence === null ? [startDate] : listOccurrenceDates(startDate, recurrence, maxCount);
  return dates.map((date) => moveTimingToDate(schedule, date, timeZone));
}

/** Returns an upper bound of the UTC date on which the last occurrence ends, or `null` for an unbounded rule. */
export function getLastEndDate(schedule: EventSchedule): LocalDate | null {
  const { timeZone, recurrence } = schedule;
  if (recurrence === null) return getDatePart(schedule.end);
  const lastStartDate =
    recurrence.count === null
      ? recurrence.until
      : listOccurrenceDates(getStartDate(schedule, timeZone), recurrence, recurrence.count).pop();
  return lastStartDate ? getDatePart(moveTimingToDate(schedule, lastStartDate, timeZone).end) : null;
}
