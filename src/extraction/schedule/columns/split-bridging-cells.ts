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
 * Splits each line that crosses the gutter between two cards, where the lines above and below it do not. For a line
 * with two times or two addresses, the lines on one side suffice.
 */
export function splitBridgingCells(page: Page, cells: readonly Cell[]): Cell[] {
  return cells.flatMap((cell, index) => {
    if (cell.role !== null || getWidth(cell) < MIN_BRIDGING_WIDTH * cell.textHeight) return cell;
    const isRepetitive = repeatsField(cell);
    const above = findNeighborPair(cells, index, -1);
    if (!above && !isRepetitive) return cell;
    const below = findNeighborPair(cells, index, 1);
    const upper = above ?? below;
    const lower = isRepetitive ? (below ?? above) : below;
    if (!upper || !lower) return cell;
    const gutterLeft = Math.max(upper[0].right, lower[0].right);
    const gutterRight = Math.min(upper[1].left, lower[1].left);
    const isLeftAligned = Math.abs(upper[0].left - cell.left) < cell.textHeight / 2;
    return gutterLeft < gutterRight
      ? splitCell(page, cell, [isLeftAligned ? gutterRight : (gutterLeft + gutterRight) / 2])
      : cell;
  });
}
