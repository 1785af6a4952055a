import { getTokenValue } from '../../grammar/token';
import { getCenterY, getMedian } from '../../layout/geometry';
import type { Cell } from '../cells/cell';
import { groupBy } from '../collections';
import { findColumnIndex } from '../columns/column-edges';
import { startsWithDayNumber } from '../completion/month-headings';

/** The positions of the days of a month. The slot in week `w` and column `c` is day `7 * w + c + firstSlotDay`. */
interface MonthLattice {
  columnEdges: number[];
  /** The y coordinates of the top of each week, and of the bottom of the last. */
  weekEdges: number[];
  /** From -5 to 1. */
  firstSlotDay: number;
}

const DAYS_PER_WEEK = 7;
const MIN_DAY_NUMBER_COUNT = 8;
export const MIN_WEEK_COUNT = 3;

/**
 * Fits a lattice to the day numbers among `cells`. OCR misses many one-digit numbers, and a grid shows days of the
 * adjacent months, so the majority of the numbers determines all slots.
 */
export function fitMonthLattice(cells: readonly Cell[], columnEdges: number[]): MonthLattice | null {
  const dayNumbers = cells.filter(startsWithDayNumber).map((cell) => {
    const weekStartDay = (getTokenValue(cell.tokens[0], 'day') ?? 0) - findColumnIndex(columnEdges, cell);
    const weekIndex = Math.ceil((weekStartDay - 1) / DAYS_PER_WEEK);
    return { top: cell.top, weekIndex, firstSlotDay: weekStartDay - DAYS_PER_WEEK * weekIndex };
  });
  const fits = [...groupBy(dayNumbers, (number) => number.firstSlotDay)];
  const [firstSlotDay = 0, inliers = []] = fits.sort((first, second) => second[1].length - first[1].length)[0] ?? [];
  const weeks = [...groupBy(inliers, (number) => number.weekIndex)]
    .map(([weekIndex, numbers]) => ({ weekIndex, top: getMedian(numbers.map((number) => number.top)) }))
    .sort((first, second) => first.weekIndex - second.weekIndex);
  const firstWeek = weeks[0];
  const lastWeek = weeks[weeks.length - 1];
  if (!firstWeek || !lastWeek || weeks.length < MIN_WEEK_COUNT) return null;
  if (inliers.length < Math.max(MIN_DAY_NUMBER_COUNT, dayNumbers.length / 2)) return null;

  const weekHeight = (lastWeek.top - firstWeek.top) / (lastWeek.weekIndex - firstWeek.weekIndex);
  const weekEdges = Array.from({ length: lastWeek.weekIndex + 2 }, (_, weekIndex) => {
    const nearestWeek = weeks.find((week) => week.weekIndex >= weekIndex) ?? lastWeek;
    return nearestWeek.top + (weekIndex - nearestWeek.weekIndex) * weekHeight;
  });
  return { columnEdges, weekEdges, firstSlotDay };
}

/** Returns the day whose slot contains `cell`, or `null` outside the grid. Days of adjacent months are out of range. */
export function findSlotDay({ columnEdges, weekEdges, firstSlotDay }: MonthLattice, cell: Cell): number | null {
  const columnIndex = findColumnIndex(columnEdges, cell);
  const weekIndex = weekEdges.findIndex((edge) => edge > getCenterY(cell)) - 1;
  const isInside = weekIndex >= 0 && columnIndex >= 0 && columnIndex < columnEdges.length - 1;
  return isInside ? DAYS_PER_WEEK * weekIndex + columnIndex + firstSlotDay : null;
}
