import { groupRecords } from './group-records';
import { isSessionTime } from './read-day-sections';
import { isDocumentDate, selectParallelCells } from './select-anchors';
import { CUES, hasCue } from '../../flyer/cue-kinds';
import { SCHEDULE_NOUNS } from '../../locales/en/schedule/schedule-words';
import { type Cell, excludeCells, hasDay, hasWord, listTimeSpans } from '../cells/cell';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { hasCalendarDate } from '../timing/day-spans';

/** The sessions that make a page an agenda, and the fraction of its lines that they must fill. */
const AGENDA_THRESHOLDS = {
  withScheduleHeading: { sessionCount: 4, lineRatio: 0.6 },
  withOtherHeading: { sessionCount: 6, lineRatio: 0.7 },
};
const MIN_SHOWING_COUNT = 3;

export function isAgendaDay(cell: Cell): boolean {
  return hasDay(cell) && !isDocumentDate(cell) && !hasCue(cell, CUES.deadline);
}

function isAgenda(entries: readonly ScheduleEntry[], sharedCells: readonly Cell[], cellCount: number): boolean {
  const hasHeading = sharedCells.some((cell) => !cell.isProse && hasWord(cell, SCHEDULE_NOUNS));
  const { sessionCount, lineRatio } = AGENDA_THRESHOLDS[hasHeading ? 'withScheduleHeading' : 'withOtherHeading'];
  return entries.length >= sessionCount && 1 - sharedCells.length / cellCount >= lineRatio;
}

/** A showing is a range of hours with no title, at most a remark in parentheses. */
function isShowing({ timeSpans, phrases, tokens }: Cell): boolean {
  const [span] = timeSpans;
  return (
    span?.kind === 'timeRange' && span.startIndex === 0 && (phrases.length === 0 || tokens[span.endIndex]?.text === '[')
  );
}

/** Reads the sessions of one day. A flyer whose running order is a small part of it is not an agenda. */
export function readAgenda(cells: readonly Cell[]): Schedule | null {
  const timeCells = cells.filter(isSessionTime);
  if (timeCells.length < MIN_SHOWING_COUNT) return null;
  const dayCells = cells.filter(isAgendaDay);
  const day = dayCells.find((cell) => cell.daySpans.some(hasCalendarDate)) ?? dayCells[0];
  const daySpans = day?.daySpans ?? [];
  const barriers = day ? [day] : [];
  const anchors = selectParallelCells(excludeCells(timeCells, barriers));

  const hasShowings = day !== undefined && anchors.length === timeCells.length && anchors.every(isShowing);
  const records = hasShowings
    ? anchors.map((anchor) => ({ anchor, cells: [anchor] }))
    : groupRecords(cells, anchors, barriers);
  const entries = records.map((record): ScheduleEntry => ({
    anchor: record.anchor,
    cells: record.cells,
    daySpans,
    timeSpans: listTimeSpans(record.cells),
  }));
  const sharedCells = excludeCells(
    cells,
    entries.flatMap((entry) => entry.cells),
  );
  return hasShowings || isAgenda(entries, sharedCells, cells.length)
    ? { layout: 'agenda', entries, sharedCells }
    : null;
}
