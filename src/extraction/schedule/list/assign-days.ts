import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import type { Cell } from '../cells/cell';
import { groupBy } from '../collections';

/** Bounds the day headings that a time is compared with. */
const MAX_OPEN_HEADING_COUNT = 8;
/** Cost of a pixel of horizontal distance from a heading, relative to one of vertical distance. */
const DISTANCE_WEIGHTS = { rightOfHeading: 2, leftOfHeading: 3 };

function getHeadingDistance(heading: Cell, cell: Cell): number {
  const weight = cell.left < heading.left ? DISTANCE_WEIGHTS.leftOfHeading : DISTANCE_WEIGHTS.rightOfHeading;
  return cell.top - heading.top + weight * Math.max(0, getHorizontalGap(heading, cell));
}

function groupUnderHeadings(timeCells: readonly Cell[], days: readonly Cell[]): Map<Cell | undefined, Cell[]> {
  let openHeadings: Cell[] = [];
  let nextIndex = 0;
  return groupBy(timeCells, (cell) => {
    for (let next = days[nextIndex]; next && next.top < getCenterY(cell); next = days[++nextIndex]) {
      const heading = next;
      const otherColumns = openHeadings.filter((other) => getHorizontalGap(other, heading) > 0);
      openHeadings = [heading, ...otherColumns.slice(0, MAX_OPEN_HEADING_COUNT)];
    }
    let nearest = openHeadings[0];
    for (const heading of openHeadings) {
      if (nearest && getHeadingDistance(heading, cell) < getHeadingDistance(nearest, cell)) nearest = heading;
    }
    return nearest;
  });
}

/** A label centered on its rows is as far above the last of them as it is below the first. */
function groupBesideCenteredLabels(timeCells: readonly Cell[], days: readonly Cell[]): Map<Cell | undefined, Cell[]> {
  let dayIndex = -1;
  let lastCenterY = -Infinity;
  return groupBy(timeCells, (cell) => {
    const next = days[dayIndex + 1];
    if (next && cell.top > lastCenterY) {
      lastCenterY = 2 * getCenterY(next) - getCenterY(cell);
      dayIndex++;
    }
    return days[dayIndex];
  });
}

/** Groups `timeCells` by the day that is printed above or beside them. Times above every day have no key. */
export function groupByDay(timeCells: readonly Cell[], days: readonly Cell[]): Map<Cell | undefined, Cell[]> {
  const [firstTime, secondTime] = timeCells;
  const [firstDay] = days;
  const hasCenteredLabels =
    firstDay &&
    firstTime &&
    secondTime &&
    getCenterY(firstTime) < firstDay.top &&
    getHorizontalGap(firstTime, secondTime) < 0 &&
    days.every((day) => day.right < firstTime.left);
  return hasCenteredLabels ? groupBesideCenteredLabels(timeCells, days) : groupUnderHeadings(timeCells, days);
}
