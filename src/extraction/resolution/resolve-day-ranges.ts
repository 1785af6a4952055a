import { addMonths, getEpochDay, getWeekday, getWeekdayOnOrAfter, getWeekStart } from './calendar-math';
import type { Reference } from './reference';
import { createResolvedDay, type ResolvedDay } from './resolve-calendar-date';
import { addDuration, resolveDate } from './resolve-date';
import type { TimingParts } from './timing-parts';
import type { DateExpression, Period, WeekdaySet } from '../grammar/values';

/** The days of one event. `epochDay` is the first. */
export interface DayRange extends ResolvedDay {
  /** `null` when the text states no last day. */
  lastDay: number | null;
}

interface DayBounds {
  firstDay: number;
  lastDay: number;
}

/** A longer yearless range more probably has its dates reversed. */
const MAX_ONGOING_DAY_COUNT = 330;

export function createDayRange(
  { epochDay, reason, alternatives }: ResolvedDay,
  lastDay: number | null = null,
): DayRange {
  return { epochDay, lastDay, reason, alternatives };
}

export function resolvePeriod({ unit, offset, month, year, monthCount = 1 }: Period, reference: Reference): DayBounds {
  if (unit === 'week' || unit === 'weekend') {
    const monday = getWeekStart(reference.today) + offset * 7;
    return { firstDay: unit === 'week' ? monday : monday + 5, lastDay: monday + 6 };
  }
  if (unit === 'year') {
    const statedYear = year ?? reference.year + offset;
    return { firstDay: getEpochDay(statedYear, 1, 1), lastDay: getEpochDay(statedYear, 12, 31) };
  }
  const statedMonth = month ?? reference.month + offset;
  const statedYear = year ?? reference.year + (statedMonth < reference.month ? 1 : 0);
  return {
    firstDay: getEpochDay(statedYear, statedMonth, 1),
    lastDay: getEpochDay(statedYear, statedMonth + monthCount, 0),
  };
}

function resolveDateInPeriod(date: DateExpression, period: Period | undefined, reference: Reference): ResolvedDay {
  if (period === undefined) return resolveDate(date, reference);
  const { firstDay } = resolvePeriod(period, reference);
  if (date.type !== 'weekday') return resolveDate(date, reference, firstDay);
  return createResolvedDay(
    getWeekdayOnOrAfter(period.unit === 'week' ? firstDay : Math.max(firstDay, reference.today), date.weekday),
  );
}

/** Gives `date` the month and year that only the `later` date of its range or list states. */
function inheritComponents(date: DateExpression, later: DateExpression | undefined): DateExpression {
  if (date.type !== 'calendar' || later?.type !== 'calendar' || date.year !== null) return date;
  const inheritedMonth = later.month === null || date.day <= later.day ? later.month : ((later.month + 10) % 12) + 1;
  const month = date.month ?? inheritedMonth;
  const isInPreviousYear = month !== null && later.month !== null && month > later.month && !date.isOrderAmbiguous;
  return { ...date, month, year: later.year !== null && isInPreviousYear ? later.year - 1 : later.year };
}

/** Returns the first day on or after `firstDay` that `date` can denote. */
function resolveLastDay(date: DateExpression, firstDay: number, reference: Reference): ResolvedDay {
  if (date.type === 'offset' && date.isAnaphoric) return createResolvedDay(addDuration(firstDay, date.offset));
  return resolveDate(date, reference, date.type === 'weekday' ? firstDay + 1 : firstDay);
}

function lacksOnlyYear(date: DateExpression): boolean {
  return date.type === 'calendar' && date.month !== null && date.year === null;
}

/** A yearless range that has started and not ended is the current one, not next year's. */
function resolveRangeStart(first: DateExpression, last: DateExpression, reference: Reference): ResolvedDay {
  const earliestDay = reference.options.earliestDay ?? reference.today;
  const previousStart = resolveDate(first, reference, addMonths(earliestDay, -12));
  const lastDay = resolveLastDay(last, previousStart.epochDay, reference).epochDay;
  const isOngoing =
    lastDay >= earliestDay &&
    lastDay - previousStart.epochDay < MAX_ONGOING_DAY_COUNT &&
    previousStart.reason?.code !== 'weekday-mismatch';
  return isOngoing ? previousStart : resolveDate(first, reference);
}

function resolveRange(
  first: DateExpression,
  last: DateExpression,
  period: Period | undefined,
  reference: Reference,
): DayRange {
  const firstDate = inheritComponents(first, last);
  const firstDay =
    period === undefined && lacksOnlyYear(firstDate)
      ? resolveRangeStart(firstDate, last, reference)
      : resolveDateInPeriod(firstDate, period, reference);
  if (last.type === 'offset' && last.base === first)
    return createDayRange(firstDay, addDuration(firstDay.epochDay, last.offset));
  const lastDay = resolveLastDay(last, firstDay.epochDay, reference);
  if (lastDay.epochDay < firstDay.epochDay)
    return createDayRange({ ...firstDay, reason: { code: 'multiple-dates' }, alternatives: [lastDay.epochDay] });
  return createDayRange({ ...firstDay, reason: firstDay.reason ?? lastDay.reason }, lastDay.epochDay);
}

function resolveList(dates: DateExpression[], period: Period | undefined, reference: Reference): DayRange[] {
  const completeDates = dates.reduceRight<DateExpression[]>(
    (laterDates, date) => [inheritComponents(date, laterDates[0]), ...laterDates],
    [],
  );
  const days: DayRange[] = [];
  for (const date of completeDates) {
    const previousDay = days[days.length - 1];
    const followsPreviousDay = previousDay !== undefined && date.type === 'calendar' && date.month === null;
    days.push(
      createDayRange(
        followsPreviousDay
          ? resolveDate(date, reference, previousDay.epochDay)
          : resolveDateInPeriod(date, period, reference),
      ),
    );
  }
  return days.filter((day, index) => index === 0 || day.epochDay !== days[index - 1]?.epochDay);
}

function resolveWeekdaySet(
  { weekdays, isRange }: WeekdaySet,
  period: Period | undefined,
  reference: Reference,
): DayRange[] {
  const dates = weekdays.map((weekday): DateExpression => ({ type: 'weekday', weekday, modifier: null }));
  const [firstDay] = resolveList(dates.slice(0, 1), period, reference);
  if (firstDay === undefined) return [];
  if (isRange) return [createDayRange(firstDay, firstDay.epochDay + weekdays.length - 1)];
  return weekdays.map((weekday) => {
    const offset = (weekday - getWeekday(firstDay.epochDay) + 7) % 7;
    return createDayRange(
      createResolvedDay(
        firstDay.epochDay + offset,
        // The list may describe a weekly routine, or lie in another week.
        period ? firstDay.reason : { code: 'week-ambiguous' },
        firstDay.alternatives.map((epochDay) => epochDay + offset),
      ),
    );
  });
}

function resolveApproximateDay(period: Period, hasTime: boolean, reference: Reference): DayRange {
  const { firstDay, lastDay } = resolvePeriod(period, reference);
  const epochDay = Math.max(firstDay, reference.today);
  if (period.unit !== 'weekend') return createDayRange(createResolvedDay(epochDay, { code: 'date-approximate' }));
  if (hasTime) return createDayRange(createResolvedDay(epochDay, { code: 'date-approximate' }, [lastDay]));
  const isAmbiguous = period.offset === 1 && epochDay - 7 > reference.today;
  return createDayRange(
    isAmbiguous ? createResolvedDay(epochDay, { code: 'week-ambiguous' }, [epochDay - 7]) : createResolvedDay(epochDay),
    lastDay,
  );
}

/** Consecutive days ("May 5 & 6") are one event. With a time they stay separate, which in a sentence is flagged. */
function mergeConsecutiveDays(days: DayRange[], hasTime: boolean, { options }: Reference): DayRange[] {
  const [first] = days;
  if ((hasTime && options.isPhoto) || first === undefined || days.length === 1) return days;
  const isConsecutive = days.every(({ epochDay }, index) => epochDay === first.epochDay + index);
  if (!isConsecutive) return days;
  return hasTime
    ? days.map((day) => ({ ...day, reason: day.reason ?? { code: 'multiple-dates' } }))
    : [createDayRange(first, first.epochDay + days.length - 1)];
}

/** Returns one range per event, or none when `parts` states no day. */
export function resolveDayRanges(parts: TimingParts, hasTime: boolean, reference: Reference): DayRange[] {
  const { date, dateRange, dateList, endDate, weekdays, period } = parts;
  if (dateRange) return [resolveRange(dateRange.first, dateRange.last, period, reference)];
  if (dateList) return mergeConsecutiveDays(resolveList(dateList, period, reference), hasTime, reference);
  if (date && endDate) return [resolveRange(date, endDate, period, reference)];
  if (date) return [createDayRange(resolveDateInPeriod(date, period, reference))];
  if (weekdays) return mergeConsecutiveDays(resolveWeekdaySet(weekdays, period, reference), hasTime, reference);
  if (endDate) {
    const lastDay = resolveDateInPeriod(endDate, period, reference).epochDay;
    return [
      createDayRange(createResolvedDay(Math.min(reference.today, lastDay), { code: 'date-approximate' }), lastDay),
    ];
  }
  return period ? [resolveApproximateDay(period, hasTime, reference)] : [];
}
