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

interface Link {
  cell: Cell;
  lower: Link | undefined;
  lowerCost: number;
  startsColumn: boolean;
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

function listColumnCells(first: Link): Cell[] {
  const cells: Cell[] = [];
  for (let link: Link | undefined = first; link; link = link.lower) cells.push(link.cell);
  return cells;
}

/**
 * Chains `cells`, which are in reading order, into columns. Each cell continues the nearest aligned cell above it, and
 * displaces a last line that continues that cell less well, such as the text of a logo.
 */
export function linkColumns(cells: readonly Cell[]): Cell[][] {
  const links: Link[] = [];
  for (const cell of cells) {
    const { left, right } = cell;
    let best: Link | undefined;
    let minCost = Infinity;
    const minIndex = Math.max(0, links.length - MAX_LINK_DISTANCE);
    for (let index = links.length - 1; index >= minIndex && minCost > MAX_DECISIVE_COST; index--) {
      const upper = links[index] as Link;
      // The remaining lines are at least two lines further up than the best one.
      if (best && upper.lower?.lower === best) break;
      if (upper.lower?.lower || upper.cell.left >= right || left >= upper.cell.right) continue;
      const cost = getLinkCost(upper.cell, cell, upper.lowerCost < minCost ? upper.lowerCost : minCost);
      if (cost === Infinity) continue;
      minCost = cost;
      best = upper;
    }
    const link = { cell, lower: undefined, lowerCost: Infinity, startsColumn: !best };
    links.push(link);
    if (!best) continue;
    if (best.lower) best.lower.startsColumn = true;
    best.lower = link;
    best.lowerCost = minCost;
  }
  return links.filter((link) => link.startsColumn).map(listColumnCells);
}
