import type { Frequency, RecurrenceRule } from 'expo-calendar/legacy';

import { convertToInstant, convertToLocalDate } from '../../domain/event-timing';
import type { Recurrence, RecurrenceFrequency } from '../../domain/recurrence';
import type { Instant, LocalDate, Weekday } from '../../domain/time';

/** The last second of a day in any zone from UTC-10 to UTC+13 falls on the same date in this zone. */
const UNTIL_REFERENCE_ZONE = 'UTC-10:30';

function getLastSecond(date: LocalDate, timeZone: string): Instant {
  return convertToInstant(`${date}T23:59:59`, timeZone);
}

/** `timeZone` can differ from the zone in which `endDate` was written, because iOS does not report an event's zone. */
function readUntil(endDate: Instant, timeZone: string): LocalDate {
  const localDate = convertToLocalDate(endDate, timeZone);
  const endsDayInOtherZone = endDate.endsWith(':59.000Z') && endDate !== getLastSecond(localDate, timeZone);
  return endsDayInOtherZone ? convertToLocalDate(endDate, UNTIL_REFERENCE_ZONE) : localDate;
}

function listUniqueValues<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

export function convertToNativeRule(recurrence: Recurrence, timeZone: string): RecurrenceRule {
  const { frequency, interval, weekdays, weekOrdinals, monthDays, until, count } = recurrence;
  const rule: RecurrenceRule = { frequency: frequency as Frequency, interval };
  if (until !== null) rule.endDate = getLastSecond(until, timeZone);
  if (count !== null) rule.occurrence = count;
  if (monthDays.length > 0) rule.daysOfTheMonth = monthDays;
  if (weekdays.length > 0) {
    // EventKit numbers the days from Sunday, and its week number 0 selects every week.
    rule.daysOfTheWeek = (weekOrdinals.length > 0 ? weekOrdinals : [0]).flatMap((weekNumber) =>
      weekdays.map((weekday) => ({ dayOfTheWeek: (weekday % 7) + 1, weekNumber })),
    );
  }
  return rule;
}

export function convertFromNativeRule(rule: RecurrenceRule, timeZone: string): Recurrence {
  const days = rule.daysOfTheWeek ?? [];
  return {
    // Android lowercases the frequency in the device's locale, which gives a dotless i in Turkish.
    frequency: rule.frequency.toUpperCase().toLowerCase() as RecurrenceFrequency,
    interval: rule.interval ?? 1,
    weekdays: listUniqueValues(days.map(({ dayOfTheWeek }) => (dayOfTheWeek - 1 || 7) as Weekday)),
    weekOrdinals: rule.setPositions ?? listUniqueValues(days.flatMap(({ weekNumber }) => weekNumber || [])),
    monthDays: rule.daysOfTheMonth ?? [],
    until: rule.endDate ? readUntil(new Date(rule.endDate).toISOString(), timeZone) : null,
    // EventKit reports the count 0 for a rule that ends on a date.
    count: rule.occurrence || null,
  };
}
