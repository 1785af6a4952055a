import { getBoundingBox, getCenterX, getCenterY, getHorizontalGap, getWidth } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { isLegendLine } from '../cells/shift-legend';
import { splitCell } from '../cells/split-cell';
import { flattenLists, groupBy } from '../collections';
import { findColumnEdges, findColumnIndex } from '../columns/column-edges';
import { assignRows } from '../records/assign-rows';

/** The text at the crossing of a labelled row and a labelled column. */
interface Slot {
  rowLabel: Cell;
  columnHeader: Cell;
  cells: Cell[];
  /** The next row label or column header, when the text lies between it and the slot's own, as in a merged cell. */
  mergedLabel: Cell | undefined;
}

export interface Matrix {
  rowLabels: Cell[];
  slots: Slot[];
  /** The cells below the last row. */
  footerCells: Cell[];
  /** The fraction of the times under the headers that lie beside a row label. */
  labelledTimeRatio: number;
  /** Several slots have text that starts well to the right of their header. */
  hasUnlabelledColumn: boolean;
}

/** A line alone in its row that crosses this many column edges is a note below the grid. */
const MIN_FOOTER_EDGE_COUNT = 2;
/** Fraction of the width of a column, or of wider text. */
const MAX_MERGED_CENTER_OFFSET = 0.15;
/** Multiple of the text height. */
const MAX_HEADER_GAP = 1.5;

function isFooterRow(row: readonly Cell[], edges: readonly number[]): boolean {
  const [first] = row;
  if (!first) return false;
  const margin = first.textHeight;
  const crossedCount = edges.filter((edge) => edge > first.left + margin && edge < first.right - margin).length;
  return (
    (row.length === 1 && crossedCount >= MIN_FOOTER_EDGE_COUNT) ||
    isLegendLine(first) ||
    (first.text.length <= 2 && hasText(first) && row.length <= 3 && row.some(hasTime))
  );
}

/** Assigns each cell between two labels to the upper one. Returns the lower label of each such cell. */
function assignMergedCells(
  labels: readonly Cell[],
  cells: readonly Cell[],
  labelsByCell: Map<Cell, Cell>,
): Map<Cell, Cell> {
  const lowerLabels = new Map<Cell, Cell>();
  let nextIndex = 0;
  for (const cell of cells) {
    while ((labels[nextIndex]?.top ?? Infinity) < cell.top) nextIndex++;
    if (labelsByCell.has(cell)) continue;
    const upperLabel = labels[nextIndex - 1];
    const lowerLabel = labels[nextIndex];
    if (!upperLabel || !lowerLabel) continue;
    labelsByCell.set(cell, upperLabel);
    lowerLabels.set(cell, lowerLabel);
  }
  return lowerLabels;
}

/** Returns the column of `cell`. Text centered on the edge between two columns is at the index halfway between them. */
function findColumnPosition(edges: readonly number[], cell: Cell): number {
  const centerX = getCenterX(cell);
  const margin = cell.textHeight / 4;
  const edgeIndex = edges.findIndex((edge) => edge > cell.left + margin && edge < cell.right - margin);
  if (edgeIndex <= 0 || edgeIndex === edges.length - 1) return findColumnIndex(edges, cell);
  const edge = edges[edgeIndex] ?? 0;
  const maxOffset = MAX_MERGED_CENTER_OFFSET * Math.max(getWidth(cell), edge - (edges[edgeIndex - 1] ?? 0));
  return Math.abs(edge - centerX) <= maxOffset ? edgeIndex - 0.5 : findColumnIndex(edges, cell);
}

/** A line that reaches under two headers, or from the labels to the first header, is the text of two cells. */
function spansColumns(cell: Cell, headers: readonly Cell[], firstEdge: number): boolean {
  const headerCount = headers.filter((header) => getHorizontalGap(header, cell) < -getWidth(header) / 2).length;
  return headerCount > (cell.left < firstEdge ? 0 : 1);
}

function hasOutlyingText({ cells, columnHeader, mergedLabel }: Slot): boolean {
  return !mergedLabel && cells.some((cell) => cell.left - columnHeader.right > MAX_HEADER_GAP * cell.textHeight);
}

/**
 * Divides `rows` into slots under `headers`. `selectLabels` picks one label per row among the cells left of the first
 * column. Slots are ordered by row, then by column.
 */
export function createMatrix(
  page: Page,
  headers: Cell[],
  rows: Cell[][],
  selectLabels: (cells: Cell[]) => Cell[],
): Matrix {
  const rowCells = flattenLists(rows);
  const edges = findColumnEdges(headers, rowCells);
  const footerIndex = rows.findIndex((row) => isFooterRow(row, edges));
  const bodyRows = footerIndex < 0 ? rows : rows.slice(0, footerIndex);
  const cells = bodyRows.flatMap((row) =>
    row.length > headers.length
      ? row
      : row.flatMap((cell) => (spansColumns(cell, headers, edges[0] ?? 0) ? splitCell(page, cell, edges) : cell)),
  );
  const columns = groupBy(cells, (cell) => Math.floor(findColumnPosition(edges, cell)));
  const rowLabels = selectLabels(columns.get(-1) ?? []);

  const slots: Slot[] = [];
  let timeCount = 0;
  let labelledTimeCount = 0;
  headers.forEach((columnHeader, columnIndex) => {
    const columnCells = columns.get(columnIndex) ?? [];
    const labelsByCell = assignRows(rowLabels, columnCells);
    const timeCells = columnCells.filter((cell) => hasTime(cell) && !hasDay(cell));
    timeCount += timeCells.length;
    labelledTimeCount += timeCells.filter((cell) => labelsByCell.has(cell)).length;
    const lowerLabels = assignMergedCells(rowLabels, columnCells, labelsByCell);
    groupBy(columnCells, (cell) => labelsByCell.get(cell)).forEach((slotCells, rowLabel) => {
      const firstCell = slotCells[0];
      if (!rowLabel || !firstCell) return;
      const mergedLabel =
        findColumnPosition(edges, firstCell) > columnIndex ? headers[columnIndex + 1] : lowerLabels.get(firstCell);
      slots.push({ rowLabel, columnHeader, cells: slotCells, mergedLabel });
    });
  });
  const slotsByLabel = groupBy(slots, (slot) => slot.rowLabel);
  const { bottom } = getBoundingBox(slots.flatMap((slot) => slot.cells).concat(rowLabels));
  return {
    rowLabels,
    slots: rowLabels.flatMap((label) => slotsByLabel.get(label) ?? []),
    labelledTimeRatio: timeCount === 0 ? 1 : labelledTimeCount / timeCount,
    hasUnlabelledColumn: slots.filter(hasOutlyingText).length > 1,
    footerCells: rowCells.filter((cell) => getCenterY(cell) > bottom),
  };
}
