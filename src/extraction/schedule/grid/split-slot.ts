import { isSameRow } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { type Cell, hasText, hasTime } from '../cells/cell';
import { namesVenue } from '../text/venue-likelihood';

/** A blank line separates two events. Multiple of the text height. */
const MIN_EVENT_GAP = 0.6;

function startsWithTime(cell: Cell | undefined): boolean {
  return (
    cell !== undefined &&
    hasTime(cell) &&
    (cell.timeSpans[0]?.startIndex ?? 0) < (cell.phrases[0]?.startIndex ?? Infinity)
  );
}

/** Divides the lines of one slot of a grid among its events, each of which starts or ends with its time. */
export function splitSlot(cells: readonly Cell[]): Cell[][] {
  const isTimeFirst = startsWithTime(cells[0]);
  let remainingTimeCount = cells.filter(hasTime).length;
  const groups: Cell[][] = [];
  let group: Cell[] = [];
  let isTimed = false;
  for (const cell of cells) {
    const previous = group[group.length - 1];
    const followsTime =
      isTimed &&
      !isSameRow(previous ?? cell, cell) &&
      (isTimeFirst ? hasTime(cell) : remainingTimeCount > 0 && hasText(cell));
    const isTitledTime = startsWithTime(cell) && hasText(cell) && !namesVenue(cell);
    if (!previous || followsTime || isTitledTime || (hasText(cell) && getLineGap(previous, cell) > MIN_EVENT_GAP)) {
      groups.push((group = []));
      isTimed = false;
    }
    group.push(cell);
    if (!hasTime(cell)) continue;
    isTimed = true;
    remainingTimeCount--;
  }
  return groups;
}
