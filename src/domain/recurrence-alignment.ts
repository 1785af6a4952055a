import { addDays, getMonthDay, getStartDate, getWeekday, moveTimingToDate } from './event-timing';
import { LAST_ORDINAL, type EventSchedule, type Recurrence } from './recurrence';
import { listOccurrenceDates } from './recurrence-occurrences';
import { DAYS_PER_WEEK, type LocalDate } from './time';

const MAX_WEEK_ORDINAL = 4;

/** The interval counts from the start of a series, so it is ignored here, as are the bounds. */
function findMatchingDate(recurrence: Recurrence, earliestDate: LocalDate): LocalDate | undefined {
  return listOccurrenceDates(earliestDate, { ...recurrence, interval: 1, until: null, count: null }, 1)[0];
}

/** Returns the ordinal of `date` among the same weekdays of its month. A fifth weekday is the last (-1). */
export function getWeekOrdinal(date: LocalDate): number {
  const ordinal = Math.ceil(getMonthDay(date) / DAYS_PER_WEEK);
  return ordinal > MAX_WEEK_ORDINAL ? LAST_ORDINAL : ordinal;
}

/** An empty list stays empty. Where `values` lacks `previousValue`, `LAST_ORDINAL` selected the previous date. */
function replaceValue<Value extends number>(values: Value[], previousValue: Value, nextValue: Value): Value[] {
  if (values.length === 0 || values.includes(nextValue)) return values;
  const replacedValue = values.includes(previousValue) ? previousValue : LAST_ORDINAL;
  return [...values.filter((value) => value !== replacedValue), nextValue].sort((left, right) => left - right);
}

/** Moves the timing of `schedule` forward to the first date that its rule selects. Call it after the rule changes. */
export function alignStartToRecurrence<Schedule extends EventSchedule>(schedule: Schedule): Schedule {
  const { recurrence, timeZone } = schedule;
  const firstDate = recurrence && findMatchingDate(recurrence, getStartDate(schedule, timeZone));
  return firstDate ? { ...schedule, ...moveTimingToDate(schedule, firstDate, timeZone) } : schedule;
}

/**
 * Returns a rule that selects `nextDate`, for a series whose start moves there from `previousDate`.
 * A rule that already selects it is returned as is. Otherwise the day of `nextDate` replaces that of `previousDate`.
 */
export function moveRecurrence(recurrence: Recurrence, previousDate: LocalDate, nextDate: LocalDate): Recurrence {
  if (findMatchingDate(recurrence, nextDate) === nextDate) return recurrence;
  const { weekdays, weekOrdinals, monthDays } = recurrence;
  const isInLastWeek = getMonthDay(addDays(nextDate, DAYS_PER_WEEK)) <= DAYS_PER_WEEK;
  const nextOrdinal = isInLastWeek && weekOrdinals.includes(LAST_ORDINAL) ? LAST_ORDINAL : getWeekOrdinal(nextDate);
  return {
    ...recurrence,
    weekdays: replaceValue(weekdays, getWeekday(previousDate), getWeekday(nextDate)),
    weekOrdinals: replaceValue(weekOrdinals, getWeekOrdinal(previousDate), nextOrdinal),
    monthDays: replaceValue(monthDays, getMonthDay(previousDate), getMonthDay(nextDate)),
  };
}
