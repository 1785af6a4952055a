import {
  addMonths,
  getDateParts,
  getNearestWeekday,
  getOrdinalWeekday,
  getWeekday,
  getWeekdayOnOrAfter,
  getWeekStart,
  MINUTES_PER_DAY,
} from './calendar-math';
import { getRegion, type Reference } from './reference';
import { createResolvedDay, resolveCalendarDate, type ResolvedDay } from './resolve-calendar-date';
import type {
  AdjacentWeekdayDate,
  DateExpression,
  Duration,
  HolidayDate,
  OffsetDate,
  OrdinalWeekdayDate,
  WeekdayDate,
} from '../grammar/values';

export function addDuration(epochDay: number, { amount, unit }: Duration): number {
  switch (unit) {
    case 'minute':
      return epochDay + Math.ceil(amount / MINUTES_PER_DAY);
    case 'day':
    case 'night':
      return epochDay + amount;
    case 'week':
      return epochDay + amount * 7;
    case 'month':
      return addMonths(epochDay, amount);
    case 'year':
      return addMonths(epochDay, amount * 12);
  }
}

/** The next occurrence after today. It is flagged where many people mean another week. */
function resolveWeekday({ weekday, modifier }: WeekdayDate, { today }: Reference, earliestDay: number): ResolvedDay {
  if (modifier === 'last') return createResolvedDay(getWeekdayOnOrAfter(today - 7, weekday));
  const epochDay = getWeekdayOnOrAfter(Math.max(today + 1, earliestDay), weekday);
  if (earliestDay > today) return createResolvedDay(epochDay);
  if (getWeekday(today) === weekday && modifier !== 'next')
    return createResolvedDay(epochDay, { code: 'week-ambiguous' }, [today]);
  if (modifier === 'next' && getWeekStart(epochDay) === getWeekStart(today)) {
    return createResolvedDay(epochDay, { code: 'week-ambiguous' }, [epochDay + 7]);
  }
  return createResolvedDay(epochDay);
}

function resolveOrdinalWeekday(
  { ordinal, weekday, month, year }: OrdinalWeekdayDate,
  earliestDay: number,
): ResolvedDay {
  const earliest = getDateParts(earliestDay);
  let epochDay = getOrdinalWeekday(year ?? earliest.year, month ?? earliest.month, ordinal, weekday);
  if (epochDay < earliestDay && year === null)
    epochDay = getOrdinalWeekday(earliest.year, month === null ? earliest.month + 1 : month + 12, ordinal, weekday);
  const hasOverflowed = ordinal === 5 && getDateParts(epochDay).day < 29;
  return hasOverflowed
    ? createResolvedDay(epochDay - 7, { code: 'date-invalid' }, [epochDay])
    : createResolvedDay(epochDay);
}

function resolveHoliday({ getEpochDay, year }: HolidayDate, reference: Reference, earliestDay: number): ResolvedDay {
  const earliestYear = getDateParts(earliestDay).year;
  const epochDay = getEpochDay(year ?? earliestYear, getRegion(reference));
  return createResolvedDay(
    epochDay < earliestDay && year === null ? getEpochDay(earliestYear + 1, getRegion(reference)) : epochDay,
  );
}

function applyRelation(date: OffsetDate | AdjacentWeekdayDate, baseDay: number): number {
  if (date.type === 'offset') return addDuration(baseDay, date.offset);
  if (date.direction === 'nearest') return getNearestWeekday(baseDay, date.weekday);
  return getWeekdayOnOrAfter(date.direction === 'after' ? baseDay + 1 : baseDay - 7, date.weekday);
}

/** Returns the day that `date` denotes. An incomplete date takes its first occurrence on or after `earliestDay`. */
export function resolveDate(
  date: DateExpression,
  reference: Reference,
  earliestDay = reference.options.earliestDay ?? reference.today,
): ResolvedDay {
  switch (date.type) {
    case 'calendar':
      return resolveCalendarDate(date, reference, earliestDay);
    case 'weekday':
      return resolveWeekday(date, reference, earliestDay);
    case 'ordinal-weekday':
      return resolveOrdinalWeekday(date, earliestDay);
    case 'holiday':
      return resolveHoliday(date, reference, earliestDay);
    case 'offset':
    case 'adjacent-weekday': {
      if (date.base === null) return createResolvedDay(applyRelation(date, reference.today));
      const { epochDay, reason, alternatives } = resolveDate(date.base, reference, earliestDay);
      return createResolvedDay(
        applyRelation(date, epochDay),
        reason,
        alternatives.map((baseDay) => applyRelation(date, baseDay)),
      );
    }
  }
}
