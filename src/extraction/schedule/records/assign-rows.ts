import {
  type Box,
  getAlignmentOffset,
  getBoundingBox,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
} from '../../layout/geometry';
import { groupParagraphs, isParagraphContinuation } from '../../layout/grouping';
import { getLineGap, getSizeDifference } from '../../layout/line-metrics';
import type { Cell } from '../cells/cell';
import { getRatio } from '../collections';

/** Fraction of the height of a cell, or of a lower row. */
const MIN_ROW_OVERLAP = 0.3;
/** Multiples of the text height. */
const MAX_WRAPPED_GAP = 0.9;
const MAX_CENTER_OFFSET = 0.4;
const MAX_INDENT = 2;
/** A line between two rows joins the lower one only when it is this much nearer to it, in text heights. */
const UPPER_ROW_PREFERENCE = 0.15;
/** Bounds the rows that a cell is compared with. */
const MAX_VISITED_ROW_COUNT = 7;
const MAX_LEADING_LINE_COUNT = 3;
const MAX_TRAILING_LINE_COUNT = 4;
/** In doublings of the text height. */
const MAX_COLUMN_SIZE_DIFFERENCE = 0.4;
const MIN_ARTICLE_PROSE_RATIO = 0.7;

type RowSide = 'left' | 'right';

/** Prefers a row on `rowSide` of `cell`, then the nearer column, then the larger overlap. */
function isBetterRow(row: Box, best: Box, cell: Cell, rowSide: RowSide): boolean {
  if (getHorizontalGap(row, best) < 0) return getVerticalGap(row, cell) < getVerticalGap(best, cell);
  const isOnLeft = row.left < cell.left;
  if (isOnLeft !== best.left < cell.left) return isOnLeft === (rowSide === 'left');
  return getHorizontalGap(row, cell) < getHorizontalGap(best, cell);
}

/** Returns whether one of `rows` lies in a column between `left` and `right`. */
function hasRowBetween(rows: readonly Box[], left: Box, right: Box): boolean {
  for (const row of rows) if (row.left > left.right && row.right < right.left) return true;
  return false;
}

function assignOverlappingCells<Row extends Box>(
  rows: readonly Row[],
  cells: readonly Cell[],
  rowSide: RowSide,
): Map<Cell, Row> {
  const sortedRows = [...rows].sort((first, second) => first.top - second.top);
  const rowsByCell = new Map<Cell, Row>();
  let endIndex = 0;
  let nearRows: Row[] = [];
  for (const cell of cells) {
    while ((sortedRows[endIndex]?.top ?? Infinity) < cell.bottom) {
      endIndex++;
      nearRows = sortedRows.slice(Math.max(0, endIndex - MAX_VISITED_ROW_COUNT), endIndex + 1);
    }
    let best: Row | undefined;
    for (const row of nearRows) {
      if (row.bottom <= cell.top || row.top >= cell.bottom) continue;
      const isOverlapping = -getVerticalGap(row, cell) >= MIN_ROW_OVERLAP * Math.min(getHeight(cell), getHeight(row));
      if (isOverlapping && (!best || isBetterRow(row, best, cell, rowSide))) best = row;
    }
    if (best && !hasRowBetween(nearRows, best, cell)) rowsByCell.set(cell, best);
  }
  return rowsByCell;
}

function isAdjacentLine(upper: Cell, lower: Cell): boolean {
  return upper.left < lower.right && lower.left < upper.right && getLineGap(upper, lower) <= MAX_WRAPPED_GAP;
}

/**
 * Returns the index of the first line of the text that reaches `row` at `column[index]`. The text starts higher where
 * it wraps, or where the row's label is centered beside it.
 */
function findFirstLine<Row extends Box>(
  column: readonly Cell[],
  index: number,
  row: Row,
  rowsByCell: Map<Cell, Row>,
): number {
  const cell = column[index] as Cell;
  let lastIndex = index;
  while (lastIndex + 1 < column.length && (rowsByCell.get(column[lastIndex + 1] as Cell) ?? row) === row) lastIndex++;
  const { bottom } = column[lastIndex] as Cell;
  const maxOffset = MAX_CENTER_OFFSET * cell.textHeight;
  for (let firstIndex = Math.max(0, index - MAX_LEADING_LINE_COUNT); firstIndex < index; firstIndex++) {
    if (Math.abs(((column[firstIndex] as Cell).top + bottom) / 2 - getCenterY(row)) <= maxOffset) return firstIndex;
  }
  const upper = column[index - 1] as Cell;
  return isParagraphContinuation(upper, cell) && getLineGap(upper, cell) <= MAX_WRAPPED_GAP / 2 ? index - 1 : index;
}

/** Returns the index in `(startIndex, endIndex]` of the line of `column` with the widest gap above it. */
export function findWidestGap(column: readonly Cell[], startIndex: number, endIndex: number): number {
  let widestIndex = endIndex;
  let widestGap = -Infinity;
  for (let index = endIndex; index > startIndex; index--) {
    const gap =
      getLineGap(column[index - 1] as Cell, column[index] as Cell) + (index === endIndex ? UPPER_ROW_PREFERENCE : 0);
    if (gap <= widestGap) continue;
    widestGap = gap;
    widestIndex = index;
  }
  return widestIndex;
}

/** Adds the lines of `column` that overlap no row to the row of the line that they continue or precede. */
function assignWrappedLines<Row extends Box>(column: readonly Cell[], rowsByCell: Map<Cell, Row>): void {
  const assignLines = (startIndex: number, endIndex: number, row: Row | undefined): void => {
    for (const line of column.slice(startIndex, endIndex))
      if (row && getHorizontalGap(row, line) > 0) rowsByCell.set(line, row);
  };
  let previousRow: Row | undefined;
  let previousIndex = -1;
  column.forEach((cell, index) => {
    const row = rowsByCell.get(cell);
    if (!row) return;
    if (previousRow && index > previousIndex + 1) {
      const boundaryIndex = findWidestGap(column, previousIndex, index);
      assignLines(previousIndex + 1, boundaryIndex, previousRow);
      assignLines(boundaryIndex, index, row);
    } else if (!previousRow && index > 0) {
      assignLines(findFirstLine(column, index, row, rowsByCell), index, row);
    }
    previousRow = row;
    previousIndex = index;
  });
  const lastLine = column[previousIndex] as Cell;
  const trailingLines = column.slice(previousIndex + 1, previousIndex + 1 + MAX_TRAILING_LINE_COUNT);
  const footerIndex = trailingLines.findIndex(
    (line) => getAlignmentOffset(line, lastLine) > MAX_INDENT * line.textHeight,
  );
  assignLines(
    previousIndex + 1,
    previousIndex + 1 + (footerIndex < 0 ? trailingLines.length : footerIndex),
    previousRow,
  );
}

/** Returns whether one of `cells` has no row and is near those that have one. */
function hasAdjacentLine(cells: readonly Cell[], rowsByCell: ReadonlyMap<Cell, Box>): boolean {
  const bounds = getBoundingBox([...rowsByCell.keys()]);
  return cells.some(
    (cell) => !rowsByCell.has(cell) && getVerticalGap(cell, bounds) <= MAX_WRAPPED_GAP * cell.textHeight,
  );
}

/**
 * Maps each of `cells` to the row that it is printed beside. A cell beside no row is absent from the result, and so is
 * a column of text that starts well above the rows and merely runs past them. A cell between two rows belongs to the
 * one on its `rowSide`.
 */
export function assignRows<Row extends Box>(
  rows: readonly Row[],
  cells: readonly Cell[],
  rowSide: RowSide = 'left',
): Map<Cell, Row> {
  const rowsByCell = assignOverlappingCells(rows, cells, rowSide);
  if (rowsByCell.size === 0 || !hasAdjacentLine(cells, rowsByCell)) return rowsByCell;
  for (const column of groupParagraphs(cells, isAdjacentLine)) {
    const firstIndex = column.findIndex((cell) => rowsByCell.has(cell));
    const firstCell = column[firstIndex];
    if (!firstCell) continue;
    const firstRow = rowsByCell.get(firstCell);
    const leadingLines = column
      .slice(0, firstIndex)
      .filter((cell) => getSizeDifference(cell, firstCell) < MAX_COLUMN_SIZE_DIFFERENCE);
    const isArticle =
      getRatio(column, (cell) => cell.isProse) > MIN_ARTICLE_PROSE_RATIO &&
      column.some((cell) => (rowsByCell.get(cell) ?? firstRow) !== firstRow);
    if (leadingLines.length <= MAX_LEADING_LINE_COUNT && !isArticle) assignWrappedLines(column, rowsByCell);
    else for (const cell of column) rowsByCell.delete(cell);
  }
  return rowsByCell;
}
