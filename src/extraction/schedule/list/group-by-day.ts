import { getCenterY, getHorizontalGap } from '../../layout/geometry';
import type { Cell } from '../cells/cell';
import { groupBy } from '../collections';
import { groupUnderHeadings } from '../records/group-under-headings';
import { estimateStartMinute } from '../timing/time-order';

type TimesByDay = Map<Cell | undefined, Cell[]>;

/** Costs of a grouping. */
const GROUPING_WEIGHTS = {
  /** A time is earlier than the one before it on its day. */
  descent: 1,
  timeWithoutDay: 0.7,
  dayWithoutTime: 0.6,
  /** All times of a day are well above its label. */
  timesAboveDay: 1,
};
const MIN_BESIDE_RATIO = 0.7;

/** A label centered on its rows is as far above the last of them as it is below the first. */
function groupAroundLabels(timeCells: readonly Cell[], days: readonly Cell[]): TimesByDay {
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

function groupByNearestLabel(timeCells: readonly Cell[], days: readonly Cell[]): TimesByDay {
  const centers = days.map(getCenterY);
  let dayIndex = 0;
  return groupBy(timeCells, (cell) => {
    while ((centers[dayIndex] ?? 0) + (centers[dayIndex + 1] ?? Infinity) < 2 * getCenterY(cell)) dayIndex++;
    return days[dayIndex];
  });
}

function getGroupingCost(timesByDay: TimesByDay, days: readonly Cell[]): number {
  let cost = GROUPING_WEIGHTS.timeWithoutDay * (timesByDay.get(undefined)?.length ?? 0);
  for (const day of days) {
    const times = timesByDay.get(day) ?? [];
    const minutes = times.map((cell) => estimateStartMinute(cell.timeSpans[0]));
    if (minutes.length === 0) cost += GROUPING_WEIGHTS.dayWithoutTime;
    else if (times.every((time) => time.bottom + time.textHeight < day.top)) cost += GROUPING_WEIGHTS.timesAboveDay;
    cost +=
      GROUPING_WEIGHTS.descent * minutes.filter((minute, index) => minute > (minutes[index + 1] ?? minute)).length;
  }
  return cost;
}

/**
 * Groups `timeCells` by the day that is printed above or beside them. Times above every day have no key. A label
 * beside its times can be level with any of them, so the grouping that keeps each day in order applies.
 */
export function groupByDay(timeCells: readonly Cell[], days: readonly Cell[]): TimesByDay {
  let best = groupUnderHeadings(timeCells, days);
  const firstDay = days[0];
  const sideTimes = timeCells.filter((cell) => firstDay && cell.left > firstDay.right);
  const firstTime = sideTimes[0];
  if (!firstDay || !firstTime || sideTimes.length < MIN_BESIDE_RATIO * timeCells.length) return best;
  if (days.some((day) => getHorizontalGap(day, firstDay) > 0)) return best;
  let minCost = getGroupingCost(best, days);
  if (minCost === 0) return best;
  for (const timesByDay of [
    groupUnderHeadings(timeCells, days, Math.max(0, getCenterY(firstDay) - getCenterY(firstTime))),
    groupAroundLabels(timeCells, days),
    groupByNearestLabel(timeCells, days),
  ]) {
    const cost = getGroupingCost(timesByDay, days);
    if (cost >= minCost) continue;
    minCost = cost;
    best = timesByDay;
  }
  return best;
}
