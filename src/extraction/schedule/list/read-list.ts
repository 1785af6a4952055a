import { addUndatedRows } from './add-undated-rows';
import { type CellRecord, groupRecords, listDaySpans } from './group-records';
import { isEventList, isSecondaryDate, isTitled } from './is-event-list';
import { isSessionTime, readDaySections } from './read-day-sections';
import { selectDayAnchors } from './select-anchors';
import { applySubheadings } from './subheadings';
import { CUES, hasCue } from '../../annotation/cues';
import type { Span } from '../../grammar/span';
import { type Cell, excludeCells, hasDay, hasText, hasTime, listTimeSpans } from '../cells/cell';
import { getRatio } from '../collections';
import { listSharedCells, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { isBreak } from '../text/non-events';

/** A description supplies the time only when no other line does. */
function findEntryTimes(cells: readonly Cell[]): Span[] {
  const timeSpans = listTimeSpans(cells);
  if (timeSpans.length > 0) return timeSpans;
  return (
    cells.find((cell) => cell.isProse && hasTime(cell) && !hasCue(cell, CUES.openingHours | CUES.deadline))
      ?.timeSpans ?? []
  );
}

/** Below an anchor with its own time and title, each further line with a time and a title is another event that day. */
function createEntries(record: CellRecord): ScheduleEntry[] {
  const { anchor } = record;
  const daySpans = listDaySpans(anchor, record.cells);
  const isSession = (cell: Cell): boolean =>
    isSessionTime(cell) && hasText(cell) && !hasCue(cell, CUES.preliminaryActivity);
  const sessionCells = isSession(anchor) ? record.cells.filter((cell) => cell !== anchor && isSession(cell)) : [];
  // The hours of a meal break lie inside the shift above them.
  const timeCells = record.cells.filter(hasTime);
  const otherCells = timeCells.length > 1 ? sessionCells.concat(timeCells.slice(1).filter(isBreak)) : sessionCells;
  const cells = otherCells.length > 0 ? excludeCells(record.cells, otherCells) : record.cells;
  return [
    { anchor, cells, daySpans, timeSpans: findEntryTimes(cells) },
    ...sessionCells.map((cell) => ({
      anchor: cell,
      cells: [cell],
      daySpans: hasDay(cell) ? cell.daySpans : daySpans,
      timeSpans: cell.timeSpans,
    })),
  ];
}

/** A deadline is an event where it is set like titled events. Otherwise it is a note on the others. */
function removeSecondaryDates(entries: ScheduleEntry[]): ScheduleEntry[] {
  const events = entries.filter((entry) => !isSecondaryDate(entry));
  if (events.length === 0 || events.length === entries.length) return entries;
  if (getRatio(events, isTitled) < 0.5) return events;
  const hasInlineTitles = getRatio(events, (entry) => hasText(entry.anchor)) >= 0.5;
  return entries.filter((entry) => hasText(entry.anchor) === hasInlineTitles || !isSecondaryDate(entry));
}

/** Reads lists, tables and cards: layouts in which each event, or each group of events, has a day of its own. */
export function readList(cells: readonly Cell[]): Schedule | null {
  const dayCells = selectDayAnchors(cells);
  const primaryDays = dayCells.filter((anchor) => !isSecondaryDate({ anchor, cells: [] }));
  if (dayCells.length < 2 || (primaryDays.length === 1 && dayCells.length < 4)) return null;
  // A deadline on one line is neither a card nor a heading, and must not influence how their lines are grouped.
  const anchors = primaryDays.length > 1 && !primaryDays.some(hasText) ? primaryDays : dayCells;
  const barriers = anchors.length < dayCells.length ? excludeCells(dayCells, anchors) : [];
  const sessions = readDaySections(cells, anchors);
  const rows =
    sessions ??
    removeSecondaryDates(groupRecords(cells, addUndatedRows(anchors, cells), barriers).flatMap(createEntries));
  const otherCells = listSharedCells(sessions ? excludeCells(cells, anchors) : cells, rows);
  const entries = sessions ?? applySubheadings(rows, otherCells);
  const sharedCells = entries === rows ? otherCells : listSharedCells(otherCells, entries);
  return isEventList(entries, sharedCells) ? { layout: 'list', entries, sharedCells } : null;
}
