import { isLegendLine } from '../cells/shift-legend';
import { getBoundingBox, getCenterY } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import { assignRows } from '../cells/assign-rows';
import type { Cell } from '../cells/cell';
import { findColumnEdges, findColumnIndex } from '../cells/columns';
import { splitCell } from '../cells/split-cell';
import { groupBy } from '../collections';

/** The text at the crossing of a labelled row and a labelled column. */
export interface Slot {
  rowLabel: Cell;
  columnHeader: Cell;
  cells: Cell[];
  /** The text lies between two rows, as in a merged cell. */
  isAmbiguous: boolean;
}

export interface Matrix {
  rowLabels: Cell[];
  slots: Slot[];
  /** The cells below the last row. */
  footerCells: Cell[];
}

/** A line alone in its row that crosses this many column edges is a note below the grid. */
const MIN_FOOTER_EDGE_COUNT = 2;

function isFooterRow(row: readonly Cell[], edges: readonly number[]): boolean {
  const [first] = row;
  if (!first) return false;
  const margin = first.textHeight;
  const crossedCount = edges.filter((edge) => edge > first.left + margin && edge < first.right - margin).length;
  return (row.length === 1 && crossedCount >= MIN_FOOTER_EDGE_COUNT) || isLegendLine(first);
}

/** Assigns each cell that is beside no label to the label above it, provided that another label follows. */
function assignMergedCells(labels: readonly Cell[], cells: readonly Cell[], labelsByCell: Map<Cell, Cell>): Set<Cell> {
  const mergedCells = new Set<Cell>();
  let nextIndex = 0;
  for (const cell of cells) {
    while ((labels[nextIndex]?.top ?? Infinity) < cell.top) nextIndex++;
    const label = labels[nextIndex - 1];
    if (!label || nextIndex === labels.length || labelsByCell.has(cell)) continue;
    labelsByCell.set(cell, label);
    mergedCells.add(cell);
  }
  return mergedCells;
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
  const edges = findColumnEdges(headers, rows.flat());
  const footerIndex = rows.findIndex((row) => isFooterRow(row, edges));
  const bodyRows = footerIndex < 0 ? rows : rows.slice(0, footerIndex);
  const cells = bodyRows.flatMap((row) =>
    row.length > headers.length ? row : row.flatMap((cell) => splitCell(page, cell, edges)),
  );
  const columns = groupBy(cells, (cell) => findColumnIndex(edges, cell));
  const rowLabels = selectLabels(columns.get(-1) ?? []);

  const slots: Slot[] = [];
  headers.forEach((columnHeader, columnIndex) => {
    const columnCells = columns.get(columnIndex) ?? [];
    const labelsByCell = assignRows(rowLabels, columnCells);
    const mergedCells = assignMergedCells(rowLabels, columnCells, labelsByCell);
    groupBy(columnCells, (cell) => labelsByCell.get(cell)).forEach((slotCells, rowLabel) => {
      if (!rowLabel) return;
      slots.push({
        rowLabel,
        columnHeader,
        cells: slotCells,
        isAmbiguous: slotCells.some((cell) => mergedCells.has(cell)),
      });
    });
  });
  const slotsByLabel = groupBy(slots, (slot) => slot.rowLabel);
  const { bottom } = getBoundingBox(slots.flatMap((slot) => slot.cells).concat(rowLabels));
  return {
    rowLabels,
    slots: rowLabels.flatMap((label) => slotsByLabel.get(label) ?? []),
    footerCells: rows.flat().filter((cell) => getCenterY(cell) > bottom),
  };
}
