import { type Box, getCenterX } from '../../layout/geometry';
import type { Cell } from '../cells/cell';

/** Multiple of the text height. */
const MAX_ALIGNMENT_OFFSET = 0.4;
/** Bounds the cost of finding a cell's column. A month of days with labels and totals fits. */
export const MAX_COLUMN_COUNT = 40;

function countAlignedCells(headers: readonly Cell[], cells: readonly Cell[], getX: (box: Box) => number): number {
  const positions = headers.map(getX);
  let alignedCount = 0;
  for (const cell of cells) {
    const cellX = getX(cell);
    const maxOffset = MAX_ALIGNMENT_OFFSET * cell.textHeight;
    for (const headerX of positions) if (headerX - cellX <= maxOffset && cellX - headerX <= maxOffset) alignedCount++;
  }
  return alignedCount;
}

/**
 * Returns the x coordinates of the `headers.length + 1` edges of the columns. Borders are invisible to OCR, so the
 * edges follow from whether `cells` align with the left edges, the right edges or the centers of `headers`.
 */
export function findColumnEdges(headers: readonly Cell[], cells: readonly Cell[]): number[] {
  const only = headers.length === 1 ? headers[0] : undefined;
  if (only) return [only.left - only.textHeight, Infinity];
  const leftCount = countAlignedCells(headers, cells, (box) => box.left);
  const rightCount = countAlignedCells(headers, cells, (box) => box.right);
  const minEdgeCount = Math.max(countAlignedCells(headers, cells, getCenterX), cells.length / 3);
  if (leftCount > minEdgeCount && leftCount >= rightCount) {
    return extrapolateEnds(headers.map((header) => header.left - header.textHeight / 4)).slice(1);
  }
  if (rightCount > minEdgeCount) {
    return extrapolateEnds(headers.map((header) => header.right + header.textHeight / 4)).slice(0, -1);
  }
  const centers = extrapolateEnds(headers.map(getCenterX));
  return centers.slice(1).map((center, index) => (center + (centers[index] ?? center)) / 2);
}

/** Adds one position before and one after `positions`, repeating the spacing at each end. */
function extrapolateEnds(positions: readonly number[]): number[] {
  const [first = 0, second = first] = positions;
  const [penultimate = 0, last = penultimate] = positions.slice(-2);
  return [2 * first - second, ...positions, 2 * last - penultimate];
}

/** Returns the column that contains the center of `box`: -1 left of all columns, their count right of them. */
export function findColumnIndex(edges: readonly number[], box: Box): number {
  const centerX = getCenterX(box);
  let edgeIndex = 0;
  while (edgeIndex < edges.length && (edges[edgeIndex] ?? 0) <= centerX) edgeIndex++;
  return edgeIndex - 1;
}
