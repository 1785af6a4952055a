import { getVerticalGap, getWidth } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import type { Cell } from '../cells/cell';
import { splitCell } from '../cells/split-cell';

/** Multiples of the text height. */
const MIN_BRIDGING_WIDTH = 10;
const MAX_NEIGHBOR_GAP = 0.6;
/** Bounds the cells, on each side in reading order, that a cell is compared with. */
const MAX_NEIGHBOR_DISTANCE = 6;

/** Returns the two lines that touch `cells[index]` side by side, from left to right. `step` is -1 for those above it. */
function findNeighborPair(cells: readonly Cell[], index: number, step: 1 | -1): [Cell, Cell] | null {
  const cell = cells[index] as Cell;
  const { left, right, textHeight } = cell;
  let neighbor: Cell | undefined;
  for (let distance = 1; distance <= MAX_NEIGHBOR_DISTANCE && index + step * distance >= 0; distance++) {
    const other = cells[index + step * distance];
    if (!other || other.right - left <= textHeight || right - other.left <= textHeight) continue;
    if (getVerticalGap(cell, other) > MAX_NEIGHBOR_GAP * Math.max(textHeight, other.textHeight)) return null;
    if (neighbor) return neighbor.left < other.left ? [neighbor, other] : [other, neighbor];
    neighbor = other;
  }
  return null;
}

function repeatsField({ fieldSpans }: Cell): boolean {
  return fieldSpans.length > 1 && fieldSpans.some((span, index) => index > 0 && span.kind === fieldSpans[0]?.kind);
}

/**
 * Returns the x coordinate of the gutter that `cells[index]` crosses and the lines above and below it do not. For a
 * line with two times or two addresses, the lines on one side suffice.
 */
function findCrossedGutter(cells: readonly Cell[], index: number): number | null {
  const cell = cells[index] as Cell;
  const isRepetitive = repeatsField(cell);
  const above = findNeighborPair(cells, index, -1);
  if (!above && !isRepetitive) return null;
  const below = findNeighborPair(cells, index, 1);
  const upper = above ?? below;
  const lower = isRepetitive ? (below ?? above) : below;
  if (!upper || !lower) return null;
  const gutterLeft = Math.max(upper[0].right, lower[0].right);
  const gutterRight = Math.min(upper[1].left, lower[1].left);
  if (gutterLeft >= gutterRight) return null;
  const isLeftAligned = Math.abs(upper[0].left - cell.left) < cell.textHeight / 2;
  return isLeftAligned ? gutterRight : (gutterLeft + gutterRight) / 2;
}

/** Splits each line that crosses the gutter between two cards. */
export function splitBridgingCells(page: Page, cells: Cell[]): Cell[] {
  const partsByCell = new Map<Cell, Cell[]>();
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as Cell;
    if (cell.tokens.length < 2 || cell.role !== null || getWidth(cell) < MIN_BRIDGING_WIDTH * cell.textHeight) continue;
    const gutterX = findCrossedGutter(cells, index);
    if (gutterX !== null) partsByCell.set(cell, splitCell(page, cell, [gutterX]));
  }
  return partsByCell.size === 0 ? cells : cells.flatMap((cell) => partsByCell.get(cell) ?? cell);
}
