import type { Axis } from './axis';
import type { Weekday } from '../../../domain/time';
import { getTokenValue } from '../../grammar/token';
import type { DateExpression } from '../../grammar/values';
import { getMedian } from '../../layout/geometry';
import { WEEKDAY_INITIALS } from '../../locales/en/schedule/column-headers';
import { type Cell, createLineSpan } from '../cells/cell';
import { getHeaderRole } from '../columns/table-headers';
import { DAYS_PER_WEEK, findFirstDate } from '../timing/day-spans';

export const RESTORED_DAY_RULE_ID = 'column-position';

const MIN_DAY_COUNT = 3;
const MIN_MONTH_LENGTH = 28;
/** Fraction of the distance between two days. */
const MAX_SPACING_ERROR = 0.25;

/** Counts from Monday. Returns `NaN` if `cell` names no weekday. */
function findWeekdayIndex({ tokens }: Cell): number {
  for (const token of tokens) {
    const weekday = getTokenValue(token, 'weekday');
    if (weekday !== undefined) return weekday - 1;
  }
  return NaN;
}

function wrapWeekdayIndex(index: number): number {
  return (index + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns `cell` as the header of the day `dayOffset` days after its own, whose weekday has `weekdayIndex`. */
export function createDayHeader(cell: Cell, weekdayIndex: number, dayOffset: number): Cell {
  const weekday = (wrapWeekdayIndex(weekdayIndex + dayOffset) + 1) as Weekday;
  const date = findFirstDate(cell.daySpans);
  const day = date && !date.isOrderAmbiguous ? date.day + dayOffset : 0;
  const value: DateExpression =
    date && day >= 1 && day <= MIN_MONTH_LENGTH
      ? { ...date, day, weekday }
      : { type: 'weekday', weekday, modifier: null };
  return { ...cell, daySpans: [createLineSpan(cell, value, RESTORED_DAY_RULE_ID)], phrases: [] };
}

/**
 * Adds the weekdays that OCR has missed or misread: between `days` where their spacing leaves room, and at either end
 * where one of `otherCells` stands in line and has the right initial.
 */
export function restoreDays(days: Cell[], otherCells: readonly Cell[], { getCenter, moveCell }: Axis): Cell[] {
  if (days.length < MIN_DAY_COUNT) return days;
  const steps = days.slice(1).map((day, index) => {
    const previous = days[index] as Cell;
    const dayCount = wrapWeekdayIndex(findWeekdayIndex(day) - findWeekdayIndex(previous));
    return { dayCount, spacing: (getCenter(day) - getCenter(previous)) / dayCount };
  });
  const spacing = getMedian(steps.filter((step) => step.dayCount === 1).map((step) => step.spacing));
  const isUsualSpacing = (distance: number): boolean => Math.abs(distance - spacing) <= MAX_SPACING_ERROR * spacing;
  const countMisreadDays = (day: Cell, direction: number): number => {
    const cell = otherCells.find((other) => isUsualSpacing(direction * (getCenter(other) - getCenter(day))));
    const initial = WEEKDAY_INITIALS[wrapWeekdayIndex(findWeekdayIndex(day) + direction)];
    const isMisread = cell && cell.text[0]?.toLowerCase() === initial && getHeaderRole(cell) === null;
    return isMisread ? 1 : 0;
  };
  return days.flatMap((day, index) => {
    const step = steps[index];
    const precedingCount = index === 0 ? countMisreadDays(day, -1) : 0;
    const gapCount = step && isUsualSpacing(step.spacing) ? step.dayCount - 1 : 0;
    const length = precedingCount + 1 + (step ? gapCount : countMisreadDays(day, 1));
    if (length === 1) return day;
    return Array.from({ length }, (_, position) => {
      const offset = position - precedingCount;
      return offset === 0 ? day : createDayHeader(moveCell(day, offset * spacing), findWeekdayIndex(day), offset);
    });
  });
}
