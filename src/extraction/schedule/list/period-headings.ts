import type { CalendarDate } from '../../grammar/values';
import { isSameRow } from '../../layout/grouping';
import { type Cell, hasDate, hasTime } from '../cells/cell';
import { getRatio } from '../collections';
import { hasColumnPeer, isPeer } from '../records/peers';
import { getDayKey, listCalendarDates, resolveDateOrder } from '../timing/day-spans';

const MIN_CONTAINED_RATIO = 0.6;
/** Counted from either end of the dates. A range among the others is an entry. */
const MAX_PERIOD_INDEX = 1;

/** Returns whether `cell` states the period that most of `dateCells` lie in: "March 1 - 7" above its days. */
function containsDates(cell: Cell, dateCells: readonly Cell[]): boolean {
  const range = cell.daySpans.find((span) => span.kind === 'dateRange' || span.kind === 'dateList');
  // "March 4-6 at 7pm" above "March 6 at 2pm" is a run of showings.
  const isRun =
    hasTime(cell) &&
    (range?.kind === 'dateList' || cell !== dateCells[0] || hasColumnPeer(cell, dateCells.filter(hasTime)));
  if (!range || cell.role !== null || isRun) return false;
  const dates = listCalendarDates(range);
  const first = dates[0];
  const last = dates[dates.length - 1];
  if (!first || !last) return true;
  const firstKey = getDayKey({ ...first, month: first.month ?? last.month });
  const lastKey = getDayKey({ ...last, month: last.month ?? first.month });
  const otherDates = dateCells
    .filter((other) => other !== cell)
    .flatMap((other) => other.daySpans.flatMap(listCalendarDates));
  const isContained = (date: CalendarDate): boolean => {
    const key = getDayKey(date);
    return firstKey <= lastKey ? key >= firstKey && key <= lastKey : key >= firstKey || key <= lastKey;
  };
  const containedRatio = getRatio(
    otherDates,
    (date) =>
      date.month === null ||
      (first.isOrderAmbiguous && !date.isOrderAmbiguous) ||
      isContained(date) ||
      (!first.isOrderAmbiguous && isContained(resolveDateOrder(date, true))),
  );
  return containedRatio > MIN_CONTAINED_RATIO;
}

/** A range summarizes the list at either end of it, or heads a week of it from another column. */
export function isPeriodHeading(cell: Cell, index: number, dateCells: readonly Cell[]): boolean {
  if (cell.daySpans.length === 1 && cell.daySpans[0]?.kind === 'date') return false;
  if (Math.min(index, dateCells.length - 1 - index) <= MAX_PERIOD_INDEX && containsDates(cell, dateCells)) return true;
  const [next, afterNext] = dateCells.slice(index + 1, index + 3);
  return (
    next !== undefined &&
    afterNext !== undefined &&
    isPeer(next, afterNext) &&
    !isPeer(cell, next) &&
    containsDates(cell, [next])
  );
}

/** Returns the only date range of a list of weekdays if it stands alone below `anchors`, and so bounds them all. */
export function listTermFooters(anchors: readonly Cell[], dayCells: readonly Cell[]): Cell[] {
  const footer = dayCells[dayCells.length - 1];
  const lastAnchor = anchors[anchors.length - 1];
  if (!footer || !lastAnchor || footer.daySpans[0]?.kind !== 'dateRange' || hasTime(footer)) return [];
  return !isSameRow(lastAnchor, footer) && dayCells.every((cell) => cell === footer || !hasDate(cell)) ? [footer] : [];
}
