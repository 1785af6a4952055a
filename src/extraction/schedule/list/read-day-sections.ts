import { groupByDay } from './group-by-day';
import { getLineGap } from '../../layout/line-metrics';
import { findLineAbove } from '../../layout/neighbors';
import {
  type Cell,
  excludeCells,
  hasDate,
  hasDay,
  hasText,
  hasTime,
  isSessionTime,
  isStatusBarClock,
  listTimeSpans,
} from '../cells/cell';
import { getRatio, groupBy } from '../collections';
import { type CellRecord, groupRecords, listDaySpans } from '../records/group-records';
import { isPeer, removeRemarks } from '../records/peers';
import { splitTracks } from '../records/split-tracks';
import { isTitled, type ScheduleEntry } from '../schedule-entry';
import { isBreak } from '../text/non-events';

const MIN_TITLED_RATIO = 0.7;
const MAX_RUNNING_ORDER_LENGTH = 3;
/** Multiple of the text height. */
const MAX_TITLE_GAP = 0.6;

/** A title directly above each day makes that day one event, and its times a running order. */
function hasTitlesAboveDays(cells: readonly Cell[], days: readonly Cell[], records: readonly CellRecord[]): boolean {
  if (records.length > MAX_RUNNING_ORDER_LENGTH * days.length) return false;
  const daySet = new Set(days);
  const sessionCells = new Set(records.flatMap((record) => record.cells));
  const titles = new Set<Cell>();
  cells.forEach((cell, index) => {
    const above = daySet.has(cell) && findLineAbove(cells, index);
    if (above && hasText(above) && !sessionCells.has(above) && getLineGap(above, cell) <= MAX_TITLE_GAP)
      titles.add(above);
  });
  return titles.size === days.length;
}

/**
 * Reads days that each head several sessions, as a heading above them or a label beside them. Returns `null` when
 * the days have one session each, or when the times have no text of their own and so are showings of one event.
 */
export function readDaySections(cells: readonly Cell[], dayAnchors: readonly Cell[]): ScheduleEntry[] | null {
  const timeCells = removeRemarks(cells.filter((cell, index) => isSessionTime(cell) && !isStatusBarClock(cell, index)));
  if (timeCells.length < 2 || timeCells.every(hasDay)) return null;
  // A day with hours and no title is the timing line of a row or a card, not a heading.
  if (getRatio(dayAnchors, (day) => hasTime(day) && day.daySpans[0]?.kind === 'weekdays') > 0.5) return null;
  const otherDayCells = excludeCells(cells.filter(hasDate), dayAnchors);
  const timesByDay = groupByDay(excludeCells(timeCells, otherDayCells), dayAnchors);
  const undatedTime = timesByDay.get(undefined)?.pop();
  timesByDay.delete(undefined);
  if (![...timesByDay.values()].some((times) => times.filter((time) => !isBreak(time)).length > 1)) return null;

  const daysByAnchor = new Map<Cell, Cell>();
  for (const day of dayAnchors) for (const anchor of timesByDay.get(day) ?? [day]) daysByAnchor.set(anchor, day);
  const anchors = cells.filter((cell) => daysByAnchor.has(cell));
  // A weekday with neither a time nor a title heads an empty column.
  const records = groupRecords(cells, anchors, excludeCells(dayAnchors, anchors)).filter(
    (record) => hasTime(record.anchor) || isTitled(record),
  );
  if (getRatio(records, isTitled) < MIN_TITLED_RATIO || hasTitlesAboveDays(cells, dayAnchors, records)) return null;

  // A session above the first day, in the column of the others, suggests that the days label other rows than assumed.
  const isAmbiguous =
    undatedTime !== undefined &&
    anchors.filter((anchor) => isPeer(undatedTime, anchor)).length > 1 &&
    dayAnchors.every((day) => day.right < undatedTime.left);
  const recordsByDay = groupBy(records.flatMap(splitTracks), (record) => daysByAnchor.get(record.anchor));
  return dayAnchors.flatMap((day) =>
    (recordsByDay.get(day) ?? []).map((record) => ({
      anchor: record.anchor,
      cells: record.cells,
      daySpans: day.role === null ? day.daySpans : listDaySpans(day, record.cells),
      timeSpans: listTimeSpans(record.cells),
      isAmbiguous,
    })),
  );
}
