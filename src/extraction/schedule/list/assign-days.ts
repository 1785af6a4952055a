import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import type { Cell } from '../cells/cell';
import { groupUnderHeadings } from '../cells/group-under-headings';
import { groupBy } from '../collections';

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
  const centeredGroups = hasCenteredLabels && groupBesideCenteredLabels(timeCells, days);
  return centeredGroups && centeredGroups.size === days.length ? centeredGroups : groupUnderHeadings(timeCells, days);
}
