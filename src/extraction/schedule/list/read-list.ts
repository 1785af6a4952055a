import { CUES, hasCue } from '../../flyer/cue-kinds';
import { type Cell, excludeCells, hasText, listTimeSpans } from '../cells/cell';
import { getRatio } from '../collections';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { type CellRecord, groupRecords, listDaySpans } from './group-records';
import { isEventList, isSecondaryDate, isTitled } from './is-event-list';
import { isSessionTime, readDaySections } from './read-day-sections';
import { selectDayAnchors } from './select-anchors';
import { applySubheadings } from './subheadings';

/** Below an anchor with its own time and title, each further line with a time and a title is another event that day. */
function createEntries(record: CellRecord): ScheduleEntry[] {
  const { anchor } = record;
  const daySpans = listDaySpans(anchor, record.cells);
  const isSession = (cell: Cell): boolean =>
    isSessionTime(cell) && hasText(cell) && !hasCue(cell, CUES.preliminaryActivity);
  const sessionCells = isSession(anchor) ? record.cells.filter((cell) => cell !== anchor && isSession(cell)) : [];
  const cells = sessionCells.length > 0 ? excludeCells(record.cells, sessionCells) : record.cells;
  return [
    { anchor, cells, daySpans, timeSpans: anchor.isProse ? anchor.timeSpans : listTimeSpans(cells) },
    ...sessionCells.map((cell) => ({ anchor: cell, cells: [cell], daySpans, timeSpans: cell.timeSpans })),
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
  const anchors = selectDayAnchors(cells);
  const primaryAnchors = anchors.filter((anchor) => !isSecondaryDate({ anchor, cells: [] }));
  if (anchors.length < 2 || (primaryAnchors.length === 1 && anchors.length < 4)) return null;
  const listSharedCells = (entries: readonly ScheduleEntry[], headings: readonly Cell[]): Cell[] =>
    excludeCells(cells, entries.flatMap((entry) => entry.cells).concat(headings));
  const sessions = readDaySections(cells, anchors);
  const rows = sessions ?? removeSecondaryDates(groupRecords(cells, anchors, []).flatMap(createEntries));
  const otherCells = listSharedCells(rows, sessions ? anchors : []);
  const entries = sessions ?? applySubheadings(rows, otherCells);
  const sharedCells = entries === rows ? otherCells : listSharedCells(entries, []);
  return isEventList(entries, sharedCells) ? { layout: 'list', entries, sharedCells } : null;
}
