import { divideStacks } from './divide-stacks';
import { createStacks } from './stacks';
import { trimStacks } from './trim-stacks';
import type { Span } from '../../grammar/span';
import { type Box, getBoundingBox, getMedian } from '../../layout/geometry';
import { groupColumns, isSameRow } from '../../layout/grouping';
import { assignRows } from '../cells/assign-rows';
import { type Cell, excludeCells, hasDay, hasText } from '../cells/cell';
import { flattenLists, groupBy } from '../collections';
import { convertToWeekly, hasCalendarDate } from '../timing/day-spans';

/** The cells of one row or card. The box is that of the anchor's own column. */
export interface CellRecord extends Box {
  anchor: Cell;
  cells: Cell[];
}

/** Multiple of the text height. */
const MIN_SIDEBAR_GAP = 6;
const MAX_SIDE_HEIGHT_RATIO = 2;
const MAX_COLUMN_HEIGHT_RATIO = 1.6;
/** The fraction of records that must have text on a side for that side to be part of the layout. */
const MIN_SIDE_SUPPORT = { left: 0.7, right: 0.4 };

/** A heading, a logo or a sidebar menu can stand beside a list. A card of several lines needs no text from its left. */
function isOutsideList(cell: Cell, { anchor, cells, left }: CellRecord): boolean {
  if (cell.textHeight > MAX_SIDE_HEIGHT_RATIO * anchor.textHeight) return true;
  if (cell.role !== null || left - cell.right <= MIN_SIDEBAR_GAP * anchor.textHeight) return false;
  const firstLine = cells.find(hasText);
  return firstLine !== undefined && cells.some((line) => hasText(line) && !isSameRow(line, firstLine));
}

/** Removes the cells beside too few records, and those whose size differs from their peers'. */
function selectRegularCells(cells: Cell[], recordsByCell: Map<Cell, CellRecord>, minRecordCount: number): Cell[] {
  if (cells.length === 0) return cells;
  const maxHeight = MAX_COLUMN_HEIGHT_RATIO * getMedian(cells.map((cell) => cell.textHeight));
  const regularCells = cells.filter((cell) => cell.textHeight <= maxHeight || cell.role !== null);
  const recordCount = new Set(regularCells.map((cell) => recordsByCell.get(cell))).size;
  return recordCount >= Math.max(2, minRecordCount) ? regularCells : [];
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
  const remainingCells = excludeCells(cells, records.flatMap((record) => record.cells).concat(barriers));
  const recordsByCell = assignRows(records, remainingCells);
  if (recordsByCell.size === 0) return records;
  for (const side of ['right', 'left'] as const) {
    const candidates = remainingCells.filter((cell) => {
      const record = recordsByCell.get(cell);
      return record && cell.left < record.anchor.left === (side === 'left') && !isOutsideList(cell, record);
    });
    const sideCells = selectRegularCells(candidates, recordsByCell, MIN_SIDE_SUPPORT[side] * records.length);
    groupBy(sideCells, (cell) => recordsByCell.get(cell)).forEach((recordCells, record) => {
      if (!record) return;
      const orderedCells = recordCells.length > 1 ? flattenLists(groupColumns(recordCells)) : recordCells;
      record.cells = side === 'left' ? orderedCells.concat(record.cells) : record.cells.concat(orderedCells);
    });
  }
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
  return (isTerm ? anchor.daySpans.map(convertToWeekly) : anchor.daySpans).concat(otherSpans);
}
