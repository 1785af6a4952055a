import type { Axis } from './axis';
import type { Weekday } from '../../../domain/time';
import { getTokenValue } from '../../grammar/token';
import type { DateExpression } from '../../grammar/values';
import { getMedian } from '../../layout/geometry';
import { WEEKDAY_INITIALS } from '../../locales/en/schedule/column-headers';
import { type Cell, createLineSpan } from '../cells/cell';
import { countMatches } from '../collections';
import { getHeaderRole } from '../columns/table-headers';
import { DAYS_PER_WEEK, findFirstDate } from '../timing/day-spans';

export const RESTORED_DAY_RULE_ID = 'column-position';

const MIN_DAY_COUNT = 3;
const MIN_SLOT_COUNT = 2;
const MIN_MONTH_LENGTH = 28;
/** Fraction of the distance between two days. */
const MAX_SPACING_ERROR = 0.25;

/** Counts from Monday. Returns `NaN` if `cell` names no weekday. */
function findWeekdayIndex({ tokens, daySpans }: Cell): number {
  const span = daySpans[0];
  if (span?.kind === 'date' && 'weekday' in span.value && span.value.weekday) return span.value.weekday - 1;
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
 * where one of `otherCells` stands in line and has the right initial, or where several `slotCells` have no header.
 */
export function restoreDays(
  days: Cell[],
  otherCells: readonly Cell[],
  { getCenter, getGap, moveCell }: Axis,
  slotCells: readonly Cell[] = [],
): Cell[] {
  if (days.length < MIN_DAY_COUNT || days.length === DAYS_PER_WEEK) return days;
  const dayOffset = findWeekdayIndex(days[days.length - 1] as Cell) - findWeekdayIndex(days[0] as Cell);
  if (dayOffset === days.length - 1 && otherCells.length <= days.length && slotCells.length === 0) return days;
  const steps = days.slice(1).map((day, index) => {
    const previous = days[index] as Cell;
    const dayCount = wrapWeekdayIndex(findWeekdayIndex(day) - findWeekdayIndex(previous));
    return { dayCount, spacing: (getCenter(day) - getCenter(previous)) / dayCount };
  });
  const spacing = getMedian(steps.filter((step) => step.dayCount === 1).map((step) => step.spacing));
  const isUsualSpacing = (distance: number): boolean => Math.abs(distance - spacing) <= MAX_SPACING_ERROR * spacing;
  const hasMissedDay = (day: Cell, direction: number): boolean => {
    const cell = otherCells.find((other) => isUsualSpacing(direction * (getCenter(other) - getCenter(day))));
    const weekdayIndex = findWeekdayIndex(day) + direction;
    if (cell)
      return (
        cell.text[0]?.toLowerCase() === WEEKDAY_INITIALS[wrapWeekdayIndex(weekdayIndex)] && getHeaderRole(cell) === null
      );
    if (slotCells.length < MIN_SLOT_COUNT || !(weekdayIndex >= 0 && weekdayIndex < DAYS_PER_WEEK)) return false;
    const header = moveCell(day, direction * spacing);
    return countMatches(slotCells, (slot) => getGap(slot, header) < 0 && getGap(slot, day) > 0) >= MIN_SLOT_COUNT;
  };
  return days.flatMap((day, index) => {
    const step = steps[index];
    const precedingCount = Number(index === 0 && hasMissedDay(day, -1));
    const gapCount = step && isUsualSpacing(step.spacing) ? step.dayCount - 1 : 0;
    const length = precedingCount + 1 + (step ? gapCount : Number(hasMissedDay(day, 1)));
    if (length === 1) return day;
    return Array.from({ length }, (_, position) => {
      const offset = position - precedingCount;
      return offset === 0 ? day : createDayHeader(moveCell(day, offset * spacing), findWeekdayIndex(day), offset);
    });
  });
}
