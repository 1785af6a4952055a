import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import type { Cell } from '../cells/cell';
import { groupUnderHeadings } from '../cells/group-under-headings';
import { groupBy } from '../collections';

/** A label is lower than a time whose center lies within this top fraction of the label's text height. */
const MAX_LOWERED_LABEL_OVERLAP = 0.2;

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

/** Returns whether every day is printed `offset` lower than its first time. */
function hasConstantOffset(groups: Map<Cell | undefined, Cell[]>, offset: number): boolean {
  return [...groups].every(
    ([day, [time]]) => !day || !time || Math.abs(getCenterY(day) - getCenterY(time) - offset) < time.textHeight / 2,
  );
}

/** Groups `timeCells` by the day that is printed above or beside them. Times above every day have no key. */
export function groupByDay(timeCells: readonly Cell[], days: readonly Cell[]): Map<Cell | undefined, Cell[]> {
  const firstDay = days[0];
  const firstTime = timeCells.find((cell) => firstDay && cell.left > firstDay.right);
  const hasLoweredLabels =
    firstDay &&
    firstTime &&
    getCenterY(firstTime) < firstDay.top + MAX_LOWERED_LABEL_OVERLAP * firstDay.textHeight &&
    days.every((day) => day.right < firstTime.left);
  if (!hasLoweredLabels) return groupUnderHeadings(timeCells, days);
  const offset = getCenterY(firstDay) - getCenterY(firstTime);
  const offsetGroups = groupUnderHeadings(timeCells, days, offset);
  if (hasConstantOffset(offsetGroups, offset)) return offsetGroups;
  const centeredGroups = groupBesideCenteredLabels(timeCells, days);
  const isCentered =
    centeredGroups.size === days.length && timeCells.every((cell) => getHorizontalGap(cell, firstTime) < 0);
  return isCentered ? centeredGroups : groupUnderHeadings(timeCells, days);
}
