import { addSideCells } from './add-side-cells';
import { divideStacks } from './divide-stacks';
import { createStacks } from './stacks';
import { trimStacks } from './trim-stacks';
import type { Span } from '../../grammar/span';
import { type Box, getBoundingBox } from '../../layout/geometry';
import { type Cell, excludeCells, hasDay } from '../cells/cell';
import { flattenLists } from '../collections';
import { convertToWeekly, hasCalendarDate, removeRestatedWeekdays } from '../timing/day-spans';

/** The cells of one row or card. The box is that of the anchor's own column. */
export interface CellRecord extends Box {
  anchor: Cell;
  cells: Cell[];
}

/**
 * Groups `cells` into one record per anchor: first the lines in the anchor's column, then the cells beside those.
 * `barriers` belong to no record, and no record extends across one.
 */
export function groupRecords(
  cells: readonly Cell[],
  anchors: readonly Cell[],
  barriers: readonly Cell[],
): CellRecord[] {
  const stacks = createStacks(cells, anchors, barriers);
  divideStacks(stacks);
  trimStacks(stacks);
  const records = stacks.map(({ anchor, above, below }): CellRecord => {
    const stackCells = above.reverse().concat(anchor, below);
    const { left, top, right, bottom } = getBoundingBox(stackCells);
    return { left, top, right, bottom, anchor, cells: stackCells };
  });
  addSideCells(records, excludeCells(cells, flattenLists(records.map((record) => record.cells)).concat(barriers)));
  return records;
}

/** A weekday or an end date in another cell completes the anchor's date. */
export function listDaySpans(anchor: Cell, cells: readonly Cell[]): Span[] {
  const otherDayCells = cells.filter((cell) => cell !== anchor && !cell.isProse && hasDay(cell));
  if (otherDayCells.length === 0) return anchor.daySpans;
  const otherSpans = otherDayCells
    .flatMap((cell) => cell.daySpans)
    .filter((span) => span.kind === 'endDate' || hasCalendarDate(span) !== anchor.daySpans.some(hasCalendarDate));
  const isTerm = otherSpans.some((span) => span.kind === 'endDate' || span.kind === 'dateRange');
  return removeRestatedWeekdays((isTerm ? anchor.daySpans.map(convertToWeekly) : anchor.daySpans).concat(otherSpans));
}
