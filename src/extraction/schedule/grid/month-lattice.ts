import { getTokenValue } from '../../grammar/token';
import { type Box, getCenterX, getCenterY, getMedian } from '../../layout/geometry';
import { getTextBox } from '../../layout/page';
import type { Cell } from '../cells/cell';
import { groupBy } from '../collections';
import { findColumnIndex } from '../columns/column-edges';
import { startsWithDayNumber } from '../completion/month-headings';
import { DAYS_PER_WEEK } from '../timing/day-spans';

/** The positions of the days of a month. The slot in week `w` and column `c` is day `7 * w + c + firstSlotDay`. */
export interface MonthLattice {
  columnEdges: number[];
  /** Per column, the y coordinates of the top of each week and of the bottom of the last. */
  weekEdges: number[][];
  /** From -5 to 1. */
  firstSlotDay: number;
}

const MIN_DAY_NUMBER_COUNT = 8;
export const MIN_WEEK_COUNT = 3;

/** Day numbers stand in a corner, where perspective carries some over the edge, so their usual offset is removed. */
function findNumberColumns(cells: readonly Cell[], edges: readonly number[]): number[] {
  const boxes = cells.map((cell) => getTextBox(cell, 0, cell.tokens[0]?.end ?? 0));
  const offset = getMedian(
    boxes.map((box) => {
      const index = findColumnIndex(edges, box);
      return getCenterX(box) - ((edges[index] ?? box.left) + (edges[index + 1] ?? box.right)) / 2;
    }),
  );
  const numberEdges = edges.map((edge) => edge + offset);
  return boxes.map((box) => findColumnIndex(numberEdges, box));
}

/** Returns the top of a week in its first column, and its change per column, which perspective causes. */
function fitWeekTop(numbers: readonly { top: number; columnIndex: number }[]): { top: number; slope: number } {
  const slopes: number[] = [];
  for (const left of numbers.slice(0, DAYS_PER_WEEK)) {
    for (const { top, columnIndex } of numbers)
      if (columnIndex > left.columnIndex) slopes.push((top - left.top) / (columnIndex - left.columnIndex));
  }
  const slope = numbers.length > 2 ? getMedian(slopes) : 0;
  return { top: getMedian(numbers.map(({ top, columnIndex }) => top - columnIndex * slope)), slope };
}

/**
 * Fits a lattice to the day numbers among `cells`. OCR misses many one-digit numbers, and a grid shows days of the
 * adjacent months, so the majority of the numbers determines all slots.
 */
export function fitMonthLattice(cells: readonly Cell[], columnEdges: number[]): MonthLattice | null {
  const numberCells = cells.filter(startsWithDayNumber);
  const columnIndexes = findNumberColumns(numberCells, columnEdges);
  const dayNumbers = numberCells.map((cell, index) => {
    const columnIndex = columnIndexes[index] ?? 0;
    const weekStartDay = (getTokenValue(cell.tokens[0], 'day') ?? 0) - columnIndex;
    const weekIndex = Math.ceil((weekStartDay - 1) / DAYS_PER_WEEK);
    return { top: cell.top, columnIndex, weekIndex, firstSlotDay: weekStartDay - DAYS_PER_WEEK * weekIndex };
  });
  const fits = [...groupBy(dayNumbers, (number) => number.firstSlotDay)];
  const [firstSlotDay = 0, inliers = []] = fits.sort((first, second) => second[1].length - first[1].length)[0] ?? [];
  const candidates = [...groupBy(inliers, (number) => number.weekIndex)]
    .map(([weekIndex, numbers]) => ({ weekIndex, numberCount: numbers.length, ...fitWeekTop(numbers) }))
    .sort((first, second) => first.weekIndex - second.weekIndex);
  // A number in the text of an event can fit its column, but not the order of the weeks.
  const weeks = candidates.filter((week) =>
    candidates.every(
      (other) => other.numberCount <= week.numberCount || other.top < week.top === other.weekIndex < week.weekIndex,
    ),
  );
  const firstWeek = weeks[0];
  const lastWeek = weeks[weeks.length - 1];
  if (!firstWeek || !lastWeek || weeks.length < MIN_WEEK_COUNT) return null;
  if (inliers.length < Math.max(MIN_DAY_NUMBER_COUNT, dayNumbers.length / 2)) return null;

  const weekHeight = (lastWeek.top - firstWeek.top) / (lastWeek.weekIndex - firstWeek.weekIndex);
  const weekTops = Array.from({ length: lastWeek.weekIndex + 2 }, (_, weekIndex) => {
    const nearestWeek = weeks.find((week) => week.weekIndex >= weekIndex) ?? lastWeek;
    return { top: nearestWeek.top + (weekIndex - nearestWeek.weekIndex) * weekHeight, slope: nearestWeek.slope };
  });
  const weekEdges = columnEdges.slice(1).map((_edge, index) => weekTops.map(({ top, slope }) => top + index * slope));
  return { columnEdges, weekEdges, firstSlotDay };
}

/** Returns the day whose slot contains `box`, or `null` outside the grid. Days of adjacent months are out of range. */
export function findSlotDay({ columnEdges, weekEdges, firstSlotDay }: MonthLattice, box: Box): number | null {
  const columnIndex = findColumnIndex(columnEdges, box);
  const centerY = getCenterY(box);
  const weekIndex = (weekEdges[columnIndex] ?? []).findIndex((edge) => edge > centerY) - 1;
  return weekIndex >= 0 ? DAYS_PER_WEEK * weekIndex + columnIndex + firstSlotDay : null;
}
