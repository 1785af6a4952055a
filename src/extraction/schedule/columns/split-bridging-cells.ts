import { getCenterY, getHorizontalGap, getWidth } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { getLineGap, getSizeDifference } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { type Cell, hasText } from '../cells/cell';
import { splitCell } from '../cells/split-cell';

/** Multiples of the text height. */
const MIN_BRIDGING_WIDTH = 10;
const MAX_NEIGHBOR_GAP = { plain: 0.35, repetitive: 1 };
/** Bounds the cells, on each side in reading order, that a cell is compared with. */
const MAX_NEIGHBOR_DISTANCE = 6;
/** In doublings of the text height. */
const MAX_PEER_SIZE_DIFFERENCE = 0.4;

/** Returns the two lines of `cells` that touch `cell` side by side, from left to right. */
function findNeighborPair(cells: readonly Cell[], cell: Cell, maxGap: number): [Cell, Cell] | null {
  const neighbors = cells.filter((other) => {
    const gap = getCenterY(other) < getCenterY(cell) ? getLineGap(other, cell) : getLineGap(cell, other);
    return gap <= maxGap && getHorizontalGap(other, cell) < -cell.textHeight;
  });
  if (neighbors.length !== 2) return null;
  const [left, right] = neighbors.sort((first, second) => first.left - second.left);
  return left && right && left.right < right.left ? [left, right] : null;
}

function repeatsField({ fieldSpans }: Cell): boolean {
  return fieldSpans.length > 1 && fieldSpans.some((span, index) => index > 0 && span.kind === fieldSpans[0]?.kind);
}

/** A heading above two cards is alone in its row. The merged lines of two cards stand beside that of a third. */
function hasRowPeer(cells: readonly Cell[], index: number): boolean {
  const cell = cells[index] as Cell;
  const isRowPeer = (other: Cell | undefined): boolean =>
    other !== undefined &&
    isSameRow(cell, other) &&
    hasText(other) &&
    getSizeDifference(cell, other) <= MAX_PEER_SIZE_DIFFERENCE;
  return (
    cell.role === null &&
    cell.fieldSpans.length === 0 &&
    (isRowPeer(cells[index + 1]) || (index > 0 && isRowPeer(cells[index - 1])))
  );
}

/**
 * Splits each line that crosses the gutter between two cards, where the lines above and below it do not. For a line
 * with two times or two addresses, the lines on one side suffice.
 */
export function splitBridgingCells(page: Page, cells: readonly Cell[]): Cell[] {
  return cells.flatMap((cell, index) => {
    if (getWidth(cell) < MIN_BRIDGING_WIDTH * cell.textHeight) return cell;
    const isRepetitive = repeatsField(cell) || hasRowPeer(cells, index);
    const maxGap = MAX_NEIGHBOR_GAP[isRepetitive ? 'repetitive' : 'plain'];
    const above = findNeighborPair(cells.slice(Math.max(0, index - MAX_NEIGHBOR_DISTANCE), index), cell, maxGap);
    if (!above && !isRepetitive) return cell;
    const below = findNeighborPair(cells.slice(index + 1, index + 1 + MAX_NEIGHBOR_DISTANCE), cell, maxGap);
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
