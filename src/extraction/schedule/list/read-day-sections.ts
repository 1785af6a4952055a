import { groupByDay } from './group-by-day';
import { addDayNotes, groupUntimedItems } from './untimed-items';
import { isHolidaySpan } from '../../grammar/span';
import { getLineGap } from '../../layout/line-metrics';
import { findLineAbove, findLineBelow, findLineRight } from '../../layout/neighbors';
import {
  type Cell,
  excludeCells,
  hasDate,
  hasDay,
  hasText,
  hasTime,
  isStatusBarClock,
  isTitleCell,
  listTimeSpans,
} from '../cells/cell';
import { getRatio, groupBy } from '../collections';
import { isOneColumn } from '../records/assign-rows';
import { type CellRecord, groupRecords, listDaySpans } from '../records/group-records';
import { isPeer, removeRemarks } from '../records/peers';
import { splitTracks } from '../records/split-tracks';
import { isTitled, listSharedCells, type ScheduleEntry } from '../schedule-entry';
import { isBreak } from '../text/non-events';
import { getFirstDayKey } from '../timing/day-spans';

const MIN_TITLED_RATIO = 0.7;
const MAX_RUNNING_ORDER_LENGTH = 3;
/** Multiple of the text height. */
const MAX_TITLE_GAP = 0.6;

/** A title directly above each day makes that day one event, and its times a running order. */
function hasTitlesAboveDays(cells: readonly Cell[], days: readonly Cell[], records: readonly CellRecord[]): boolean {
  if (records.length > MAX_RUNNING_ORDER_LENGTH * days.length) return false;
  const titles: Cell[] = [];
  let dayIndex = 0;
  for (const day of days) {
    dayIndex = cells.indexOf(day, dayIndex);
    const above = findLineAbove(cells, dayIndex);
    if (!above || !hasText(above) || above.spans.some(isHolidaySpan) || getLineGap(above, day) > MAX_TITLE_GAP)
      return false;
    titles.push(above);
  }
  return new Set(listSharedCells(titles, records)).size === days.length;
}

/** Returns the title beside or directly below `cells[index]`, a day with no timed session, or else that day. */
function findUntimedTitle(cells: readonly Cell[], index: number): Cell {
  const day = cells[index] as Cell;
  const cell = hasText(day) ? undefined : (findLineRight(cells, index) ?? findLineBelow(cells, index));
  return cell?.fieldSpans.length === 0 && isTitleCell(cell) && getLineGap(day, cell) <= MAX_TITLE_GAP ? cell : day;
}

/**
 * Reads days that each head several sessions, as a heading above them or a label beside them. Returns `null` when
 * the days have one session each, or when the times have no text of their own and so are showings of one event.
 */
export function readDaySections(
  cells: readonly Cell[],
  dayAnchors: readonly Cell[],
  sessionTimes: readonly Cell[],
): ScheduleEntry[] | null {
  const hasClock = sessionTimes[0] === cells[0] && isStatusBarClock(cells[0] as Cell, 0);
  const timeCells = removeRemarks(hasClock ? sessionTimes.slice(1) : sessionTimes);
  if (timeCells.length < 2 || timeCells.every(hasDay)) return null;
  // A day with hours and no title is the timing line of a row or a card, not a heading.
  if (getRatio(dayAnchors, (day) => hasTime(day) && day.daySpans[0]?.kind === 'weekdays') > 0.5) return null;
  const otherDayCells = excludeCells(timeCells.filter(hasDate), dayAnchors);
  const timesByDay = groupByDay(excludeCells(timeCells, otherDayCells), dayAnchors);
  const undatedTime = timesByDay.get(undefined)?.pop();
  const hasSeveralSessions = (times: readonly Cell[] = []): boolean =>
    times.length > 1 && times.filter((time) => !isBreak(time)).length > 1;
  if (!dayAnchors.some((day) => hasSeveralSessions(timesByDay.get(day)))) return null;

  // Several dates above one running order share it.
  const isBareDate = (day: Cell): boolean => hasDate(day) && !hasText(day) && !timesByDay.has(day);
  if (dayAnchors.slice(0, -1).every(isBareDate)) return null;

  const daysByAnchor = new Map<Cell, Cell>();
  const isStacked = isOneColumn(dayAnchors);
  const itemsByDay = groupUntimedItems(cells, dayAnchors, timeCells);
  let dayIndex = 0;
  for (const day of dayAnchors) {
    const items = itemsByDay.get(day)?.concat(timesByDay.get(day) ?? []) ?? timesByDay.get(day);
    if (!items) dayIndex = cells.indexOf(day, dayIndex);
    for (const anchor of items ?? [isStacked ? findUntimedTitle(cells, dayIndex) : day]) daysByAnchor.set(anchor, day);
  }
  const anchors = cells.filter((cell) => daysByAnchor.has(cell));
  // A weekday with neither a time nor a title heads an empty column, and a headline can repeat the date of a section.
  const isHeadline = (cell: Cell): boolean =>
    cell === dayAnchors[0] && hasDate(cell) && dayAnchors.slice(1).map(getFirstDayKey).includes(getFirstDayKey(cell));
  const records = groupRecords(cells, anchors, excludeCells(dayAnchors, anchors)).filter(
    (record) => hasTime(record.anchor) || (isTitled(record) && !isHeadline(record.anchor)),
  );
  if (getRatio(records, isTitled) < MIN_TITLED_RATIO || hasTitlesAboveDays(cells, dayAnchors, records)) return null;

  // A session above the first day, in the column of the others, suggests that the days label other rows than assumed.
  const isAmbiguous =
    undatedTime !== undefined &&
    anchors.filter((anchor) => isPeer(undatedTime, anchor)).length > 1 &&
    dayAnchors.every((day) => day.right < undatedTime.left);
  const recordsByDay = groupBy(records.flatMap(splitTracks), (record) => daysByAnchor.get(record.anchor));
  addDayNotes(listSharedCells(cells, records), dayAnchors, recordsByDay);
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
