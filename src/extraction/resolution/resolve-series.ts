import { formatEpochDay, getDateParts, getMonthLength, getWeekday, MINUTES_PER_DAY } from './calendar-math';
import type { Reference } from './reference';
import { createResolvedDay } from './resolve-calendar-date';
import { addDuration, resolveDate } from './resolve-date';
import { createDayRange, type DayRange, resolveDayRanges, resolvePeriod } from './resolve-day-ranges';
import type { TimingParts } from './timing-parts';
import type { Recurrence } from '../../domain/recurrence';
import type { RecurrencePattern } from '../grammar/values';

export interface Series {
  /** The first occurrence. */
  days: DayRange;
  recurrence: Recurrence | null;
  /** Other rules that the text can mean. `null` is a single event. */
  otherRecurrences: (Recurrence | null)[];
}

/** The longest gap between occurrences of a supported rule, that of a fifth weekday, is shorter. */
const MAX_OCCURRENCE_GAP_DAYS = 124;
const WORKDAY_COUNT = 5;

function isOccurrence({ weekdays, weekOrdinals, monthDays }: Recurrence, epochDay: number): boolean {
  if (weekdays.length > 0 && !weekdays.includes(getWeekday(epochDay))) return false;
  if (weekOrdinals.length + monthDays.length === 0) return true;
  const { year, month, day } = getDateParts(epochDay);
  const remainingDayCount = getMonthLength(year, month) - day;
  if (monthDays.length > 0) return monthDays.includes(day) || (remainingDayCount === 0 && monthDays.includes(-1));
  return weekOrdinals.includes(Math.ceil(day / 7)) || (remainingDayCount < 7 && weekOrdinals.includes(-1));
}

function findFirstOccurrence(recurrence: Recurrence, earliestDay: number): number {
  let epochDay = earliestDay;
  while (epochDay < earliestDay + MAX_OCCURRENCE_GAP_DAYS && !isOccurrence(recurrence, epochDay)) epochDay++;
  return epochDay;
}

/** Like a lone weekday, a weekly rule with one weekday starts after today. Other rules start today if still ahead. */
function getDefaultFirstDay(
  { frequency, weekdays }: Recurrence,
  startMinute: number | null,
  { now, today }: Reference,
): number {
  if (startMinute === null) return frequency === 'weekly' && weekdays.length === 1 ? today + 1 : today;
  return today * MINUTES_PER_DAY + startMinute > now && !(frequency === 'weekly' && weekdays.length === 1)
    ? today
    : today + 1;
}

function findLastDay(
  firstDay: number,
  { endDate, duration, period, date }: TimingParts,
  reference: Reference,
): number | null {
  if (endDate) return resolveDate(endDate, reference, firstDay).epochDay;
  if (duration && addDuration(firstDay, duration) > firstDay + 1) return addDuration(firstDay, duration) - 1;
  return period && !period.isStart && !date ? resolvePeriod(period, reference).lastDay : null;
}

/** "Mondays for 6 weeks" has 6 occurrences. */
function countWeeks({ frequency, interval, weekdays }: Recurrence, { duration, endDate }: TimingParts): number | null {
  const isOncePerWeek = frequency === 'weekly' && interval === 1 && weekdays.length <= 1;
  return isOncePerWeek && duration?.unit === 'week' && endDate === undefined ? duration.amount : null;
}

function resolveFirstOccurrence(
  rule: Recurrence,
  parts: TimingParts,
  startMinute: number | null,
  reference: Reference,
): DayRange {
  const statedDays =
    parts.date || parts.dateRange ? resolveDayRanges({ ...parts, endDate: undefined }, true, reference)[0] : undefined;
  if (statedDays) {
    const alternatives = statedDays.alternatives.filter((epochDay) => isOccurrence(rule, epochDay));
    return { ...statedDays, epochDay: findFirstOccurrence(rule, statedDays.epochDay), alternatives };
  }
  const periodStart = parts.period ? resolvePeriod(parts.period, reference).firstDay : 0;
  const firstDay = findFirstOccurrence(rule, Math.max(getDefaultFirstDay(rule, startMinute, reference), periodStart));
  const namesDays = rule.frequency === 'daily' || rule.weekdays.length + rule.monthDays.length > 0;
  if (!namesDays) return createDayRange(createResolvedDay(firstDay, { code: 'date-missing' }));
  const { today, now } = reference;
  const canStartToday =
    rule.frequency === 'weekly' &&
    periodStart <= today &&
    isOccurrence(rule, today) &&
    today * MINUTES_PER_DAY + (startMinute ?? MINUTES_PER_DAY) > now;
  if (!canStartToday) return createDayRange(createResolvedDay(firstDay));
  const otherDay = firstDay === today ? findFirstOccurrence(rule, today + 1) : today;
  return createDayRange(createResolvedDay(firstDay, { code: 'week-ambiguous' }, [otherDay]));
}

/** Returns the first occurrence of `rule`, and `rule` with the end that `parts` states. */
export function resolveSeries(
  rule: RecurrencePattern,
  parts: TimingParts,
  startMinute: number | null,
  reference: Reference,
): Series {
  const days = resolveFirstOccurrence(rule, parts, startMinute, reference);
  const lastDay = days.lastDay ?? findLastDay(days.epochDay, parts, reference);
  const count = parts.occurrenceCount ?? rule.count ?? (days.lastDay === null ? countWeeks(rule, parts) : null);
  const until = count === null && lastDay !== null ? formatEpochDay(Math.max(days.epochDay, lastDay)) : null;
  const addEnd = ({ frequency, interval, weekdays, weekOrdinals, monthDays }: Recurrence): Recurrence => ({
    frequency,
    interval,
    weekdays,
    weekOrdinals,
    monthDays,
    until,
    count,
  });

  const { isWeekly, isRecurring } = reference.options;
  // "Friday to Sunday, at 9 each day" may describe one weekend.
  const isShortRun =
    parts.recurrence?.frequency === 'daily' && parts.weekdays?.isRange && rule.weekdays.length < WORKDAY_COUNT;
  const isStated =
    (parts.recurrence !== undefined && !isShortRun) || parts.weekdays?.isRecurring || isWeekly || isRecurring;
  const otherRecurrences = isStated || lastDay !== null ? [] : [null];
  return {
    days: createDayRange(days, days.epochDay),
    recurrence: addEnd(rule),
    otherRecurrences: rule.alternative ? [addEnd(rule.alternative)] : otherRecurrences,
  };
}
