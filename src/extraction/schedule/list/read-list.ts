import { type CellRecord, groupRecords, listDaySpans } from './group-records';
import { isEventList, isSecondaryDate, isTitled } from './is-event-list';
import { isSessionTime, readDaySections } from './read-day-sections';
import { selectDayAnchors } from './select-anchors';
import { applySubheadings } from './subheadings';
import { CUES, hasCue } from '../../annotation/cues';
import { getFirstText } from '../../annotation/line-text';
import type { Span } from '../../grammar/span';
import { getHorizontalGap } from '../../layout/geometry';
import { DATE_PLACEHOLDERS } from '../../locales/en/schedule/timing-words';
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
  const otherCells = sessionCells.concat(record.cells.filter(hasTime).slice(1).filter(isBreak));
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

/** A row whose date is "TBA" yields no event, but its text must not join the row above. */
function addUndatedRows(anchors: Cell[], cells: readonly Cell[]): Cell[] {
  const firstAnchor = anchors[0];
  const isUndated = (cell: Cell): boolean =>
    cell.tokens.length === 1 &&
    DATE_PLACEHOLDERS.has(getFirstText(cell)) &&
    firstAnchor !== undefined &&
    cell.role === 'timing' &&
    getHorizontalGap(cell, firstAnchor) < 0;
  if (!cells.some(isUndated)) return anchors;
  const anchorSet = new Set(anchors);
  return cells.filter((cell) => anchorSet.has(cell) || isUndated(cell));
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
  const sessions = readDaySections(cells, anchors);
  const rows =
    sessions ?? removeSecondaryDates(groupRecords(cells, addUndatedRows(anchors, cells), []).flatMap(createEntries));
  const otherCells = listSharedCells(sessions ? excludeCells(cells, anchors) : cells, rows);
  const entries = sessions ?? applySubheadings(rows, otherCells);
  const sharedCells = entries === rows ? otherCells : listSharedCells(otherCells, entries);
  return isEventList(entries, sharedCells) ? { layout: 'list', entries, sharedCells } : null;
}
