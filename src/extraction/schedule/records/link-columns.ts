import { getAlignmentOffset } from '../../layout/geometry';
import type { Cell } from '../cells/cell';

/** Multiple of the larger text height. A picture fits in it. */
const MAX_GAP = 12;
/** Cost of an alignment offset, relative to a gap of the same length. */
const OFFSET_WEIGHT = 0.5;
/** No line further up can beat a link of this cost, since a line lies between. */
const MAX_DECISIVE_COST = 0.4;
/** Lines in reading order. The bound keeps linking linear. */
const MAX_LINK_DISTANCE = 18;

/** A cell with its neighbors in its column. */
export interface Link {
  cell: Cell;
  upper: Link | undefined;
  lower: Link | undefined;
  lowerCost: number;
}

/** Returns `Infinity` unless `lower` continues `upper` at less than `maxCost`. */
function getLinkCost(upper: Cell, lower: Cell, maxCost: number): number {
  if (lower.top + lower.bottom <= 2 * upper.bottom - upper.textHeight / 2) return Infinity;
  const textHeight = upper.textHeight > lower.textHeight ? upper.textHeight : lower.textHeight;
  const gap = (lower.top - upper.bottom) / textHeight;
  if (gap >= maxCost || gap > MAX_GAP) return Infinity;
  const cost = gap + (OFFSET_WEIGHT * getAlignmentOffset(upper, lower)) / textHeight;
  return cost < maxCost ? cost : Infinity;
}

/** Links `links[linkIndex]` to the nearest aligned cell above it, displacing a worse last line such as a logo's. */
function linkToUpperCell(links: readonly Link[], linkIndex: number): void {
  const link = links[linkIndex] as Link;
  const { left, right } = link.cell;
  let best: Link | undefined;
  let minCost = Infinity;
  const minIndex = linkIndex - MAX_LINK_DISTANCE;
  for (let index = linkIndex - 1; index >= 0 && index >= minIndex; index--) {
    const upper = links[index] as Link;
    const { cell, lower } = upper;
    if (lower?.lower) {
      // The remaining lines are at least two lines further up than the best one.
      if (lower.lower === best) break;
    } else if (cell.left < right && left < cell.right) {
      const cost = getLinkCost(cell, link.cell, upper.lowerCost < minCost ? upper.lowerCost : minCost);
      if (cost >= minCost) continue;
      minCost = cost;
      best = upper;
      if (cost <= MAX_DECISIVE_COST) break;
    }
  }
  if (!best) return;
  if (best.lower) best.lower.upper = undefined;
  link.upper = best;
  best.lower = link;
  best.lowerCost = minCost;
}

/** Returns one link for each of `cells`, which are in reading order. */
export function linkCells(cells: readonly Cell[]): Link[] {
  const links = cells.map((cell): Link => ({ cell, upper: undefined, lower: undefined, lowerCost: Infinity }));
  for (let index = 1; index < links.length; index++) linkToUpperCell(links, index);
  return links;
}

function listColumnCells(first: Link): Cell[] {
  const cells = [first.cell];
  for (let link = first.lower; link; link = link.lower) cells.push(link.cell);
  return cells;
}

/** Chains `cells`, which are in reading order, into columns. */
export function linkColumns(cells: readonly Cell[]): Cell[][] {
  return linkCells(cells)
    .filter((link) => !link.upper)
    .map(listColumnCells);
}
