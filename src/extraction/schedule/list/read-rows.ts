import { CUES, hasCue } from '../../annotation/cues';
import { type Cell, excludeCells, findEntryTimes, hasText, hasTime, isSessionTime } from '../cells/cell';
import { flattenLists } from '../collections';
import { type CellRecord, groupRecords, listDaySpans } from '../records/group-records';
import type { ScheduleEntry } from '../schedule-entry';
import { isBreak } from '../text/non-events';
import { isWithinHours } from '../timing/time-order';

/** Below an anchor with its own time and title, each further line with a time and a title is another event that day. */
function createEntries(record: CellRecord): ScheduleEntry[] {
  const { anchor } = record;
  const daySpans = listDaySpans(anchor, record.cells);
  const timeCells = record.cells.filter(hasTime);
  if (timeCells.length < 2) return [{ anchor, cells: record.cells, daySpans, timeSpans: findEntryTimes(record.cells) }];
  const isSession = (cell: Cell): boolean =>
    isSessionTime(cell) && hasText(cell) && !hasCue(cell, CUES.preliminaryActivity);
  const sessionCells = isSession(anchor)
    ? timeCells.filter(
        (cell) => cell !== anchor && isSession(cell) && !isWithinHours(cell.timeSpans[0], anchor.timeSpans[0]),
      )
    : [];
  // The hours of a meal break lie inside the shift above them.
  const cells = excludeCells(record.cells, sessionCells.concat(timeCells.slice(1).filter(isBreak)));
  return [
    { anchor, cells, daySpans, timeSpans: findEntryTimes(cells) },
    ...sessionCells.map((cell) => ({ anchor: cell, cells: [cell], daySpans, timeSpans: cell.timeSpans })),
  ];
}

/** Reads one row or card per anchor. No entry extends across one of `barriers`. */
export function readRows(cells: readonly Cell[], anchors: Cell[], barriers: readonly Cell[]): ScheduleEntry[] {
  return flattenLists(groupRecords(cells, anchors, barriers).map(createEntries));
}
