import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import { groupColumns, isSameRow } from '../../layout/grouping';
import type { Cell } from '../cells/cell';
import { groupBy } from '../collections';
import { isOneColumn } from './assign-rows';

/** Bounds the columns of headings that a cell is compared with. */
const MAX_OPEN_HEADING_COUNT = 8;
/** Cost of a pixel of horizontal distance from a heading, relative to one of vertical distance. */
const HORIZONTAL_WEIGHT = 2;

function getHeadingDistance(heading: Cell, cell: Cell): number {
  return cell.top - heading.top + HORIZONTAL_WEIGHT * Math.max(0, getHorizontalGap(heading, cell));
}

/** A cell above the first heading of its column continues the last section of the previous column. */
function findContinuedHeading(columns: readonly Cell[][], cell: Cell): Cell | undefined {
  for (let index = 1; index < columns.length; index++) {
    const { top, left, textHeight } = columns[index]?.[0] as Cell;
    if (cell.bottom < top - textHeight && Math.abs(cell.left - left) < textHeight)
      return columns[index - 1]?.slice(-1)[0];
  }
  return undefined;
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
  const columns = isOneColumn(headings) ? [] : groupColumns(headings).slice(0, MAX_OPEN_HEADING_COUNT);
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
      openHeadings = [heading].concat(otherColumns);
      if (otherColumns.length > MAX_OPEN_HEADING_COUNT) openHeadings.pop();
    }
    let nearest: Cell | undefined;
    let minDistance = Infinity;
    for (const heading of openHeadings) {
      const distance = getHeadingDistance(heading, cell);
      if (distance >= minDistance) continue;
      minDistance = distance;
      nearest = heading;
    }
    return nearest && (findContinuedHeading(columns, cell) ?? nearest);
  });
}
