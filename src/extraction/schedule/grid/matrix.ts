import type { GridBody } from './grid-body';
import { type Box, getBoundingBox, getCenterX, getCenterY, getWidth } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import { type Cell, hasTime } from '../cells/cell';
import { flattenLists, groupBy } from '../collections';
import { assignRows } from '../records/assign-rows';

/** The text at the crossing of a row and a column. */
export interface Slot {
  /** A day or a venue. */
  header: Cell;
  /** A time, a person or an activity. */
  label: Cell;
  cells: Cell[];
  /** The text is centered between its own header, or label, and the next or previous one. */
  isBetweenHeaders: boolean;
  isBetweenLabels: boolean;
}

export interface Matrix {
  headers: Cell[];
  labels: Cell[];
  /** Ordered by row, then by column. */
  slots: Slot[];
  /** The cells of each header, including those beyond the first and last label. */
  tracks: Cell[][];
  /** The headers start the rows, and the labels head the columns. */
  isTransposed: boolean;
  isLeftAligned: boolean;
  /** The fraction of the times in the columns that lie beside the start of a row. */
  alignedTimeRatio: number;
}

/** Fraction of the width of a column, or of wider text. */
const MAX_EDGE_OFFSET = 0.15;
/** Fraction of the height of a row. */
const MAX_OUTER_OFFSET = 0.4;

function isBetweenColumns(cell: Cell, { edges, headers }: GridBody, columnIndex: number): boolean {
  const left = edges[columnIndex] ?? 0;
  const right = edges[columnIndex + 1] ?? 0;
  const maxOffset = Math.min(MAX_EDGE_OFFSET * Math.max(getWidth(cell), right - left), getWidth(cell) / 3);
  return (
    (columnIndex > 0 && getCenterX(cell) - left <= maxOffset) ||
    (columnIndex < headers.length - 1 && right - getCenterX(cell) <= maxOffset)
  );
}

/** Returns the number of `labels`, which run from top to bottom, whose center is above `y`. */
export function countLabelsAbove(labels: readonly Cell[], y: number): number {
  let low = 0;
  let high = labels.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getCenterY(labels[middle] as Cell) < y) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the label nearest to `box`, unless `box` lies beyond the first or last row. */
function findNearestLabel(labels: readonly Cell[], box: Box): Cell | undefined {
  const centerY = getCenterY(box);
  const lowerIndex = Math.max(1, Math.min(labels.length - 1, countLabelsAbove(labels, centerY)));
  const upper = labels[lowerIndex - 1];
  const lower = labels[lowerIndex];
  if (!upper || !lower) return undefined;
  const position = (centerY - getCenterY(upper)) / (getCenterY(lower) - getCenterY(upper));
  if (position < -MAX_OUTER_OFFSET || position > 1 + MAX_OUTER_OFFSET) return undefined;
  return position <= 0.5 ? upper : lower;
}

/** Divides the columns of `body` into one slot per label. */
export function createMatrix(body: GridBody, labels: Cell[]): Matrix {
  const { headers, columns, isLeftAligned } = body;
  const slotsByLabel = new Map<Cell, Slot[]>();
  for (const label of labels) slotsByLabel.set(label, []);
  let timeCount = 0;
  let unalignedTimeCount = 0;
  headers.forEach((header, columnIndex) => {
    const column = columns[columnIndex] ?? [];
    const labelsByCell = assignRows(labels, column);
    const unalignedCells = labelsByCell.size < column.length ? column.filter((cell) => !labelsByCell.has(cell)) : [];
    for (const cell of column) if (hasTime(cell)) timeCount++;
    for (const cell of unalignedCells) if (hasTime(cell)) unalignedTimeCount++;
    const nearestLabels = new Map<Cell, Cell>();
    for (const lines of groupParagraphs(unalignedCells)) {
      const label = findNearestLabel(labels, getBoundingBox(lines));
      if (label) for (const line of lines) nearestLabels.set(line, label);
    }
    groupBy(column, (cell) => labelsByCell.get(cell) ?? nearestLabels.get(cell)).forEach((cells, label) => {
      const firstCell = cells[0];
      if (!label || !firstCell) return;
      const isBetweenHeaders = isBetweenColumns(firstCell, body, columnIndex);
      const isBetweenLabels = nearestLabels.has(firstCell);
      slotsByLabel.get(label)?.push({ header, label, cells, isBetweenHeaders, isBetweenLabels });
    });
  });
  const alignedTimeRatio = timeCount === 0 ? 1 : (timeCount - unalignedTimeCount) / timeCount;
  return {
    headers,
    labels,
    slots: flattenLists(labels.map((label) => slotsByLabel.get(label) ?? [])),
    tracks: columns,
    isTransposed: false,
    isLeftAligned,
    alignedTimeRatio,
  };
}

export function transposeMatrix(matrix: Matrix): Matrix {
  const slots = matrix.slots.map((slot): Slot => ({
    header: slot.label,
    label: slot.header,
    cells: slot.cells,
    isBetweenHeaders: slot.isBetweenLabels,
    isBetweenLabels: slot.isBetweenHeaders,
  }));
  const slotsByHeader = groupBy(slots, (slot) => slot.header);
  const tracks = matrix.labels.map((header) => slotsByHeader.get(header)?.flatMap((slot) => slot.cells) ?? []);
  return { ...matrix, headers: matrix.labels, labels: matrix.headers, slots, tracks, isTransposed: true };
}

/** Returns the cells of `rows` below the last slot of `matrix`. */
export function listFooterCells({ slots, headers, labels }: Matrix, rows: readonly Cell[][]): Cell[] {
  const { bottom } = getBoundingBox(flattenLists(slots.map((slot) => slot.cells)).concat(headers, labels));
  return flattenLists(rows).filter((cell) => getCenterY(cell) > bottom);
}
