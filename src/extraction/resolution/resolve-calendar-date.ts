import { getDateParts, getEpochDay, getMonthLength, getNearestWeekday, getWeekday } from './calendar-math';
import { getRegion, type Reference } from './reference';
import type { Reason } from '../../domain/field-evidence';
import type { CalendarDate } from '../grammar/values';

export interface ResolvedDay {
  epochDay: number;
  reason: Reason | null;
  /** Other epoch days that the text can mean, best first. */
  alternatives: number[];
}

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'FM', 'MH'];
/** Both orders are in common use. */
const MIXED_ORDER_REGIONS = ['CA', 'PH'];
/** Long enough to reach the next leap day, or the next Friday the 31st. */
const MAX_SEARCH_STEP_COUNT = 24;
const YEAR_OFFSETS_BY_LIKELIHOOD = [-1, 1, -2, -3, -4, -5, -6];
const DISTANT_DAY_COUNT = 183;

export function createResolvedDay(
  epochDay: number,
  reason: Reason | null = null,
  alternatives: number[] = [],
): ResolvedDay {
  return { epochDay, reason, alternatives };
}

/** Returns `null` when the month has no such `day`. */
function findExistingDay(year: number, month: number, day: number): number | null {
  if (day < 0) return getEpochDay(year, month + 1, 0);
  return day <= 28 || day <= getMonthLength(year, month) ? getEpochDay(year, month, day) : null;
}

function findOccurrence({ year, month, day, weekday }: CalendarDate, earliestDay: number): ResolvedDay {
  const earliest = getDateParts(earliestDay);
  for (let step = 0; step < MAX_SEARCH_STEP_COUNT; step++) {
    if (month === null) {
      const epochDay = findExistingDay(earliest.year, earliest.month + step, day);
      const isMatch =
        epochDay !== null && epochDay >= earliestDay && (weekday === null || getWeekday(epochDay) === weekday);
      if (isMatch) return createResolvedDay(epochDay);
    } else {
      const epochDay = findExistingDay(year ?? earliest.year + step, month, day);
      if (epochDay !== null && (year !== null || epochDay >= earliestDay)) return createResolvedDay(epochDay);
    }
  }
  const statedMonth = month ?? earliest.month;
  const lastDay = getEpochDay(year ?? earliest.year + (statedMonth < earliest.month ? 1 : 0), statedMonth + 1, 0);
  return createResolvedDay(lastDay, { code: 'date-invalid' }, [lastDay + 1]);
}

function resolveDayMonthOrder(date: CalendarDate, reference: Reference, earliestDay: number): ResolvedDay {
  const region = getRegion(reference);
  const monthFirstDay = findOccurrence(date, earliestDay).epochDay;
  const dayFirstDay = findOccurrence({ ...date, month: date.day, day: date.month ?? date.day }, earliestDay).epochDay;
  const { isDayFirst } = reference.options;
  const isMonthFirst = isDayFirst === undefined ? MONTH_FIRST_REGIONS.includes(region) : !isDayFirst;
  const regionalDay = isMonthFirst ? monthFirstDay : dayFirstDay;
  const transposedDay = isMonthFirst ? dayFirstDay : monthFirstDay;
  if (getWeekday(regionalDay) === date.weekday) return createResolvedDay(regionalDay);
  if (getWeekday(transposedDay) === date.weekday) return createResolvedDay(transposedDay, null, [regionalDay]);

  if (isDayFirst !== undefined) return createResolvedDay(regionalDay);
  const isNear = (epochDay: number): boolean =>
    epochDay >= reference.today && epochDay < reference.today + DISTANT_DAY_COUNT;
  const isAmbiguous = MIXED_ORDER_REGIONS.includes(region) || (isNear(transposedDay) && !isNear(regionalDay));
  return createResolvedDay(regionalDay, isAmbiguous ? { code: 'date-order-ambiguous' } : null, [transposedDay]);
}

/** Flags a stated weekday that contradicts the date, and offers the dates on which it holds. */
function checkWeekday(date: CalendarDate, resolvedDay: ResolvedDay, earliestDay: number): ResolvedDay {
  const { weekday } = date;
  const { epochDay } = resolvedDay;
  if (weekday === null || resolvedDay.reason?.code === 'date-invalid') return resolvedDay;
  if (date.month === null) {
    const nextDay = findOccurrence({ ...date, weekday: null }, earliestDay).epochDay;
    return epochDay - nextDay > 31 ? createResolvedDay(epochDay, { code: 'date-approximate' }, [nextDay]) : resolvedDay;
  }
  if (getWeekday(epochDay) === weekday) return resolvedDay;
  const { year, month, day } = getDateParts(epochDay);
  const daysInOtherYears = YEAR_OFFSETS_BY_LIKELIHOOD.map((offset) => getEpochDay(year + offset, month, day));
  const matchingDays = daysInOtherYears.filter((candidate) => getWeekday(candidate) === weekday).slice(0, 1);
  return createResolvedDay(epochDay, { code: 'weekday-mismatch', statedWeekday: weekday }, [
    ...matchingDays,
    getNearestWeekday(epochDay, weekday),
  ]);
}

/** Missing components take the first occurrence on or after `earliestDay`. */
export function resolveCalendarDate(date: CalendarDate, reference: Reference, earliestDay: number): ResolvedDay {
  const resolvedDay = date.isOrderAmbiguous
    ? resolveDayMonthOrder(date, reference, earliestDay)
    : findOccurrence(date, earliestDay);
  return checkWeekday(date, resolvedDay, earliestDay);
}
