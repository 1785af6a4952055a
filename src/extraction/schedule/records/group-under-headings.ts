import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import type { Cell } from '../cells/cell';
import { groupBy } from '../collections';

/** Bounds the columns of headings that a cell is compared with. */
const MAX_OPEN_HEADING_COUNT = 8;
/** Cost of a pixel of horizontal distance from a heading, relative to one of vertical distance. */
const HORIZONTAL_WEIGHT = 2;

function getHeadingDistance(heading: Cell, cell: Cell): number {
  return cell.top - heading.top + HORIZONTAL_WEIGHT * Math.max(0, getHorizontalGap(heading, cell));
}

/**
 * Groups `cells` by the nearest of `headings` above or beside them. Both lists are in reading order.
 * `headingOffset` is the distance by which each heading is printed lower than its first cell.
 */
export function groupUnderHeadings(
  cells: readonly Cell[],
  headings: readonly Cell[],
  headingOffset = 0,
): Map<Cell | undefined, Cell[]> {
  let openHeadings: Cell[] = [];
  let nextIndex = 0;
  return groupBy(cells, (cell) => {
    for (
      let next = headings[nextIndex];
      next && next.top - headingOffset < getCenterY(cell);
      next = headings[++nextIndex]
    ) {
      const heading = next;
      const otherColumns = openHeadings.filter(
        (other) => getHorizontalGap(other, heading) > 0 || isSameRow(other, heading),
      );
      openHeadings = [heading].concat(otherColumns.slice(0, MAX_OPEN_HEADING_COUNT));
    }
    let nearest = openHeadings[0];
    for (const heading of openHeadings) {
      if (nearest && getHeadingDistance(heading, cell) < getHeadingDistance(nearest, cell)) nearest = heading;
    }
    return nearest;
  });
}
