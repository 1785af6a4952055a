import { type Cell, excludeCells, hasTime, listTimeSpans } from '../cells/cell';
import { getRatio, groupBy } from '../collections';
import type { ScheduleEntry } from '../schedule-entry';
import { groupByDay } from './assign-days';
import { groupRecords, listDaySpans } from './group-records';
import { isTitled } from './is-event-list';
import { hasCalendarDate } from '../timing/day-spans';

/** The fraction of days that must have several sessions. */
const MIN_MULTIPLE_SESSION_RATIO = 0.25;
const MIN_TITLED_RATIO = 0.7;

export function isSessionTime(cell: Cell): boolean {
  return (
    hasTime(cell) &&
    !cell.isProse &&
    cell.role !== 'other' &&
    cell.timeSpans.some((span) => span.kind === 'time' || span.kind === 'timeRange')
  );
}

/**
 * Reads days that each head several sessions, as a heading above them or a label beside them. Returns `null` when
 * the days have one session each, or when the times have no text of their own and so are showings of one event.
 */
export function readDaySections(cells: readonly Cell[], dayAnchors: readonly Cell[]): ScheduleEntry[] | null {
  const otherDayCells = excludeCells(
    cells.filter((cell) => cell.daySpans.some(hasCalendarDate)),
    dayAnchors,
  );
  const timesByDay = groupByDay(excludeCells(cells.filter(isSessionTime), otherDayCells), dayAnchors);
  timesByDay.delete(undefined);
  if (getRatio([...timesByDay.values()], (times) => times.length > 1) < MIN_MULTIPLE_SESSION_RATIO) return null;

  const daysByAnchor = new Map<Cell, Cell>();
  for (const day of dayAnchors) for (const anchor of timesByDay.get(day) ?? [day]) daysByAnchor.set(anchor, day);
  const anchors = cells.filter((cell) => daysByAnchor.has(cell));
  const records = groupRecords(cells, anchors, excludeCells(dayAnchors, anchors));
  if (getRatio(records, isTitled) < MIN_TITLED_RATIO) return null;

  const recordsByDay = groupBy(records, (record) => daysByAnchor.get(record.anchor));
  return dayAnchors.flatMap((day) =>
    (recordsByDay.get(day) ?? []).map((record) => ({
      anchor: record.anchor,
      cells: record.cells,
      daySpans: day.role === null ? day.daySpans : listDaySpans(day, record.cells),
      timeSpans: listTimeSpans(record.cells),
    })),
  );
}
