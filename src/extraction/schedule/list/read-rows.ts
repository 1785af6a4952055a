import { CUES, hasCue } from '../../annotation/cues';
import { type Cell, excludeCells, findEntryTimes, hasText, hasTime, isSessionTime } from '../cells/cell';
import { type CellRecord, completeRecords, groupRecords, listDaySpans } from '../records/group-records';
import type { ScheduleEntry } from '../schedule-entry';
import { splitMeetings } from './split-meetings';
import { isBreak } from '../text/non-events';
import { isWithinHours } from '../timing/time-order';

function isSession(cell: Cell): boolean {
  return isSessionTime(cell) && hasText(cell) && !hasCue(cell, CUES.preliminaryActivity);
}

function createEntry({ anchor, cells }: CellRecord): ScheduleEntry {
  return { anchor, cells, daySpans: listDaySpans(anchor, cells), timeSpans: findEntryTimes(cells) };
}

/** Below an anchor with its own time and title, each further line with a time and a title is another event that day. */
function splitSessions({ anchor, cells: rowCells, daySpans }: ScheduleEntry): ScheduleEntry[] {
  const timeCells = rowCells.filter(hasTime);
  const sessionCells = isSession(anchor)
    ? timeCells.filter(
        (cell) => cell !== anchor && isSession(cell) && !isWithinHours(cell.timeSpans[0], anchor.timeSpans[0]),
      )
    : [];
  // The hours of a meal break lie inside the shift above them.
  const cells = excludeCells(rowCells, sessionCells.concat(timeCells.slice(1).filter(isBreak)));
  return [
    { anchor, cells, daySpans, timeSpans: findEntryTimes(cells) },
    ...sessionCells.map((cell) => ({ anchor: cell, cells: [cell], daySpans, timeSpans: cell.timeSpans })),
  ];
}

/** Reads a timeline whose dates alternate between two columns, so that the text below a date is the next entry's. */
export function readTimeline(cells: readonly Cell[], anchors: readonly Cell[]): ScheduleEntry[] {
  return completeRecords(
    anchors.map((anchor) => ({ anchor, cells: [anchor] })),
    cells,
    [],
  ).map(createEntry);
}

/** Reads one row or card per anchor. No entry extends across one of `barriers`. */
export function readRows(cells: readonly Cell[], anchors: Cell[], barriers: readonly Cell[]): ScheduleEntry[] {
  const entries = groupRecords(cells, anchors, barriers).map(createEntry);
  return entries.some((entry) => entry.timeSpans.length > 1)
    ? entries.flatMap(splitSessions).flatMap(splitMeetings)
    : entries;
}
