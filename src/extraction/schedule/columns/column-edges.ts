import { type Box, getCenterX } from '../../layout/geometry';
import type { Cell } from '../cells/cell';

/** Multiple of the text height. */
const MAX_ALIGNMENT_OFFSET = 0.4;
/** Bounds the cost of finding a cell's column. A month of days with labels and totals fits. */
export const MAX_COLUMN_COUNT = 40;

/** Returns the edge of `headers` with which most of `cells` align. */
function findAlignment(headers: readonly Cell[], cells: readonly Cell[]): 'left' | 'right' | 'center' {
  const counts = { left: 0, right: 0, center: 0 };
  for (const { left, right, textHeight } of cells) {
    const maxOffset = MAX_ALIGNMENT_OFFSET * textHeight;
    for (const header of headers) {
      if (header.right < left) continue;
      if (header.left > right) break;
      if (Math.abs(header.left - left) <= maxOffset) counts.left++;
      if (Math.abs(header.right - right) <= maxOffset) counts.right++;
      if (Math.abs(header.left - left + header.right - right) <= 2 * maxOffset) counts.center++;
    }
  }
  if (Math.max(counts.left, counts.right) <= Math.max(counts.center, cells.length / 3)) return 'center';
  return counts.left >= counts.right ? 'left' : 'right';
}

/**
 * Returns the x coordinates of the `headers.length + 1` edges of the columns. Borders are invisible to OCR, so the
 * edges follow from whether `cells` align with the left edges, the right edges or the centers of `headers`.
 */
export function findColumnEdges(headers: readonly Cell[], cells: readonly Cell[]): number[] {
  const only = headers.length === 1 ? headers[0] : undefined;
  if (only) return [only.left - only.textHeight, Infinity];
  const alignment = findAlignment(headers, cells);
  if (alignment === 'left')
    return extrapolateEnds(headers.map(({ left, textHeight }) => left - textHeight / 4)).slice(1);
  if (alignment === 'right')
    return extrapolateEnds(headers.map(({ right, textHeight }) => right + textHeight / 4)).slice(0, -1);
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
