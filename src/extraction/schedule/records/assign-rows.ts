import { type Box, getAlignmentOffset, getCenterY, getHorizontalGap, getVerticalGap } from '../../layout/geometry';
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

export type RowSide = 'left' | 'right';

/** Prefers a row on `rowSide` of `cell`, then the nearer column, then the larger overlap. */
function isBetterRow(row: Box, best: Box, cell: Cell, rowSide: RowSide): boolean {
  if (getHorizontalGap(row, best) < 0) return getVerticalGap(row, cell) < getVerticalGap(best, cell);
  const isOnLeft = row.left < cell.left;
  if (isOnLeft !== best.left < cell.left) return isOnLeft === (rowSide === 'left');
  return getHorizontalGap(row, cell) < getHorizontalGap(best, cell);
}

/** Returns whether none of `boxes` lies wholly to the right of another. */
export function isOneColumn(boxes: readonly Box[]): boolean {
  let maxLeft = -Infinity;
  let minRight = Infinity;
  for (const { left, right } of boxes) {
    if (left > maxLeft) maxLeft = left;
    if (right < minRight) minRight = right;
  }
  return maxLeft <= minRight;
}

function sortByTop<Row extends Box>(rows: readonly Row[]): readonly Row[] {
  let previousTop = -Infinity;
  for (const { top } of rows) {
    if (top < previousTop) return rows.slice().sort((first, second) => first.top - second.top);
    previousTop = top;
  }
  return rows;
}

function assignOverlappingCells<Row extends Box>(
  rows: readonly Row[],
  cells: readonly Cell[],
  rowSide: RowSide,
): Map<Cell, Row> {
  const sortedRows = sortByTop(rows);
  const hasColumns = !isOneColumn(rows);
  const rowsByCell = new Map<Cell, Row>();
  let startIndex = 0;
  let endIndex = 0;
  for (const cell of cells) {
    while (endIndex < rows.length && (sortedRows[endIndex] as Row).top < cell.bottom) {
      if (++endIndex - startIndex > MAX_VISITED_ROW_COUNT) startIndex++;
    }
    const { top, bottom, textHeight } = cell;
    while (startIndex < endIndex && (sortedRows[startIndex] as Row).bottom < top - textHeight) startIndex++;
    let best: Row | undefined;
    for (let index = startIndex; index < endIndex; index++) {
      const row = sortedRows[index] as Row;
      if (row.bottom <= top) continue;
      const minOverlap = MIN_ROW_OVERLAP * Math.min(bottom - top, row.bottom - row.top);
      const isOverlapping = row.bottom - top >= minOverlap && bottom - row.top >= minOverlap;
      if (isOverlapping && (!best || isBetterRow(row, best, cell, rowSide))) best = row;
    }
    // A cell does not reach across the column of another row.
    for (let index = startIndex; hasColumns && best && index <= endIndex; index++) {
      const row = sortedRows[index];
      if (row && row.left > best.right && row.right < cell.left) best = undefined;
    }
    if (best) rowsByCell.set(cell, best);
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
    for (let index = startIndex; row && index < endIndex; index++) {
      const line = column[index] as Cell;
      if (getHorizontalGap(row, line) > 0) rowsByCell.set(line, row);
    }
  };
  let previousRow: Row | undefined;
  let previousIndex = -1;
  for (let index = 0; index < column.length; index++) {
    const row = rowsByCell.get(column[index] as Cell);
    if (!row) continue;
    if (previousRow && index > previousIndex + 1) {
      const boundaryIndex = findWidestGap(column, previousIndex, index);
      assignLines(previousIndex + 1, boundaryIndex, previousRow);
      assignLines(boundaryIndex, index, row);
    } else if (!previousRow && index > 0) {
      assignLines(findFirstLine(column, index, row, rowsByCell), index, row);
    }
    previousRow = row;
    previousIndex = index;
  }
  const lastLine = column[previousIndex] as Cell;
  for (
    let index = previousIndex + 1;
    index < column.length && index <= previousIndex + MAX_TRAILING_LINE_COUNT;
    index++
  ) {
    const line = column[index] as Cell;
    if (getAlignmentOffset(line, lastLine) > MAX_INDENT * line.textHeight) break;
    assignLines(index, index + 1, previousRow);
  }
}

/** Returns whether one of `cells` has no row and is among or near those that have one. */
function hasAdjacentLine(cells: readonly Cell[], rowsByCell: ReadonlyMap<Cell, Box>): boolean {
  const firstIndex = cells.findIndex((cell) => rowsByCell.has(cell));
  const lastIndex = cells.findLastIndex((cell) => rowsByCell.has(cell));
  if (lastIndex - firstIndex >= rowsByCell.size) return true;
  const isNear = (cell: Cell | undefined, index: number): boolean =>
    cell !== undefined && getVerticalGap(cell, cells[index] as Cell) <= MAX_WRAPPED_GAP * cell.textHeight;
  return (firstIndex > 0 && isNear(cells[firstIndex - 1], firstIndex)) || isNear(cells[lastIndex + 1], lastIndex);
}

/** Returns whether `column`, whose first line beside a row is at `firstIndex`, merely runs past the rows. */
function isUnrelatedColumn(column: readonly Cell[], firstIndex: number, rowsByCell: ReadonlyMap<Cell, Box>): boolean {
  const firstCell = column[firstIndex] as Cell;
  const isLeadingLine = (cell: Cell, index: number): boolean =>
    index < firstIndex && getSizeDifference(cell, firstCell) < MAX_COLUMN_SIZE_DIFFERENCE;
  if (firstIndex > 0 && column.filter(isLeadingLine).length > MAX_LEADING_LINE_COUNT) return true;
  return (
    getRatio(column, (cell) => cell.isProse) > MIN_ARTICLE_PROSE_RATIO &&
    column.some((cell) => rowsByCell.has(cell) && rowsByCell.get(cell) !== rowsByCell.get(firstCell))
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
    const firstIndex = column.length > 1 ? column.findIndex((cell) => rowsByCell.has(cell)) : -1;
    if (firstIndex < 0) continue;
    if (isUnrelatedColumn(column, firstIndex, rowsByCell)) for (const cell of column) rowsByCell.delete(cell);
    else assignWrappedLines(column, rowsByCell);
  }
  return rowsByCell;
}
