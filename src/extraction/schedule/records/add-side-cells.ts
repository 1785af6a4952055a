import { assignRows, isOneColumn, type RowSide } from './assign-rows';
import type { CellRecord } from './group-records';
import { type Box, getBoundingBox } from '../../layout/geometry';
import { groupColumns, isSameRow } from '../../layout/grouping';
import { type Cell, getMaxTextHeight, hasText } from '../cells/cell';
import { flattenLists, getLowerMedian } from '../collections';

/** The box of the anchor's own column of `record`, with the cells on each side of it. */
interface Row extends Box {
  record: CellRecord;
  leftCells: Cell[];
  rightCells: Cell[];
}

/** Multiple of the text height. */
const MIN_SIDEBAR_GAP = 6;
/** Relative to the anchor, and to the largest text beside a typical record. */
const MAX_HEIGHT_RATIO = { anchor: 2.6, peers: 1.6 };
/** The fraction of records that must have text on a side for that side to be part of the layout. */
const MIN_SIDE_SUPPORT = { left: 0.7, right: 0.4 };
const MIN_TIMELINE_LENGTH = 4;

/** A heading, a logo or a sidebar menu can stand beside a list. A card of several lines needs no text from its left. */
function isOutsideList(cell: Cell, { anchor, cells }: CellRecord, gap: number): boolean {
  if (cell.textHeight > MAX_HEIGHT_RATIO.anchor * anchor.textHeight) return true;
  if (cell.role !== null || gap <= MIN_SIDEBAR_GAP * anchor.textHeight) return false;
  const firstLine = cells.find(hasText);
  return firstLine !== undefined && cells.some((line) => hasText(line) && !isSameRow(line, firstLine));
}

function createRow(record: CellRecord): Row {
  const { left, top, right, bottom } = getBoundingBox(record.cells);
  return { left, top, right, bottom, record, leftCells: [], rightCells: [] };
}

/**
 * In lists side by side, the text is on the left of its date if the first list has some there and the last has none.
 */
function hasTextOnLeft(rows: readonly Row[], rowsByCell: Map<Cell, Row>): boolean {
  if (isOneColumn(rows)) return false;
  const leftRows = new Set<Row>();
  const rightRows = new Set<Row>();
  rowsByCell.forEach((row, cell) => (cell.left < row.left ? leftRows : rightRows).add(row));
  const bareCount = rows.filter(
    (row) => !leftRows.has(row) && !rightRows.has(row) && !row.record.cells.some(hasText),
  ).length;
  return bareCount * 3 >= rows.length && leftRows.size >= bareCount;
}

/** A vertical timeline prints its entries alternately left and right of their dates. */
function hasAlternatingSides(rows: readonly Row[]): boolean {
  const sides = rows.map(({ leftCells, rightCells }) => Math.sign(leftCells.length) - Math.sign(rightCells.length));
  return rows.length >= MIN_TIMELINE_LENGTH && sides.every((side, index) => side !== 0 && side !== sides[index + 1]);
}

/** Adds the cells on `side` of `allRows` to their records, except those that are oversized. */
function addSide(allRows: readonly Row[], side: RowSide): void {
  const getCells = (row: Row): Cell[] => (side === 'left' ? row.leftCells : row.rightCells);
  const rows = allRows.filter((row) => getCells(row).length > 0);
  const isSupported = rows.length > 1 && rows.length >= MIN_SIDE_SUPPORT[side] * allRows.length;
  if (!isSupported && !hasAlternatingSides(allRows)) return;
  const maxHeight = MAX_HEIGHT_RATIO.peers * getLowerMedian(rows.map((row) => getMaxTextHeight(getCells(row))));
  for (const row of rows) {
    let cells = getCells(row);
    if (getMaxTextHeight(cells) > maxHeight)
      cells = cells.filter((cell) => cell.textHeight <= maxHeight || cell.role !== null);
    cells = sortByColumn(cells);
    row.record.cells = side === 'left' ? cells.concat(row.record.cells) : row.record.cells.concat(cells);
  }
}

/** Returns `cells` column by column. Those of one line are already in that order. */
function sortByColumn(cells: Cell[]): Cell[] {
  let previousRight = -Infinity;
  for (const { left, right } of cells) {
    if (left <= previousRight) return flattenLists(groupColumns(cells));
    previousRight = right;
  }
  return cells;
}

/** Adds to each of `records` the members of `cells` that are printed beside it. */
export function addSideCells(records: readonly CellRecord[], cells: readonly Cell[]): void {
  if (cells.length < 2) return;
  const rows = records.map(createRow);
  let rowsByCell = assignRows(rows, cells);
  if (rowsByCell.size < 2) return;
  if (hasTextOnLeft(rows, rowsByCell)) rowsByCell = assignRows(rows, cells, 'right');
  let hasLeftCells = false;
  for (const cell of cells) {
    const row = rowsByCell.get(cell);
    if (!row || isOutsideList(cell, row.record, row.left - cell.right)) continue;
    const isOnLeft = cell.left < row.record.anchor.left;
    (isOnLeft ? row.leftCells : row.rightCells).push(cell);
    hasLeftCells ||= isOnLeft;
  }
  addSide(rows, 'right');
  if (hasLeftCells) addSide(rows, 'left');
}
