import { hasDayColumns } from './day-headers';
import { readGridBody } from './grid-body';
import { createMatrix } from './matrix';
import { readSessions } from './read-sessions';
import { convertToEntry, readSelfTimedSessions, type Session } from './session';
import { selectTimeLabels } from './time-labels';
import { namesVenues, parseVenueHeaders } from './venue-headers';
import { isSameRow } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { flattenLists, getRatio } from '../collections';
import { type Section, splitSections } from '../columns/sections';
import { isTitled, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { isAgendaDay } from '../single-date/read-agenda';
import { hasCalendarDate } from '../timing/day-spans';
import { estimateStartMinute } from '../timing/time-order';

const MIN_SESSIONS_PER_VENUE = 2;

/** Returns the bottom of each day's last label, after which the times start again. */
function listDayBottoms(labels: readonly Cell[]): number[] {
  const minutes = labels.map((label) => estimateStartMinute(label.timeSpans[0]));
  return labels
    .filter((_label, index) => (minutes[index + 1] ?? 0) <= (minutes[index] ?? 0))
    .map((label) => label.bottom);
}

/** Columns without a time axis, or under unfamiliar names, are stages only if each lists several timed acts. */
function isLineup(headers: readonly Cell[], sessions: readonly Session[]): boolean {
  const acts = sessions.filter(({ cells }) => isTitled({ cells }) && cells.some(hasTime));
  return (
    headers.every((header) => acts.filter((act) => act.header === header).length >= MIN_SESSIONS_PER_VENUE) &&
    getRatio(acts, ({ cells }) => cells.some(hasDay)) < 0.5
  );
}

/** `dayCells` holds the days above the section, and receives those between or beside its rows. */
function readSection(page: Page, { header, rows }: Section<Cell[]>, dayCells: Cell[]): ScheduleEntry[] | null {
  const gridRows = rows.map((row) => {
    const [first] = row;
    if (!first || !isAgendaDay(first) || hasTime(first) || (hasText(first) && !first.daySpans.some(hasCalendarDate)))
      return row;
    dayCells.push(first);
    return row.slice(1);
  });
  const body = readGridBody(page, header, gridRows);
  const labels = selectTimeLabels(body.labelCells);
  const sessions = labels ? readSessions(createMatrix(body, labels)) : readSelfTimedSessions(header, body.columns);
  if (!(labels && namesVenues(header)) && !isLineup(header, sessions)) return null;
  // A day heads its rows if the first one does. Otherwise it stands anywhere beside them.
  const hasDayHeadings = dayCells.some(
    (cell) => cell.daySpans[0]?.kind === 'date' && cell.top < (labels?.[0]?.bottom ?? 0),
  );
  const dayBottoms = labels && !hasDayHeadings ? listDayBottoms(labels) : [];
  return sessions
    .map((session): ScheduleEntry => {
      const entry = convertToEntry(session);
      const dayBottom = dayBottoms.find((bottom) => bottom > entry.anchor.top) ?? entry.anchor.bottom;
      const daySpans = dayCells.findLast((cell) => cell.top < dayBottom)?.daySpans ?? [];
      return { ...entry, daySpans };
    })
    .sort(({ anchor: first }, { anchor: second }) =>
      isSameRow(first, second) ? first.left - second.left : first.top - second.top,
    );
}

/** Reads the program of a festival or conference: a column per stage or room, under a day. */
export function readVenueColumns(page: Page, rows: Cell[][]): Schedule | null {
  if (!rows.some((row) => row.length > 1 && parseVenueHeaders(row, true))) return null;
  let isFirst = true;
  const { leadingRows, sections } = splitSections(rows, (row) => {
    const headers = parseVenueHeaders(row, isFirst);
    isFirst &&= headers === null;
    return headers;
  });
  // Columns under days have rooms side by side too.
  if (sections.length === 0 || hasDayColumns(rows)) return null;
  const schedule: Schedule = { layout: 'agenda', entries: [], sharedCells: flattenLists(leadingRows) };
  const dayCells = schedule.sharedCells.filter(isAgendaDay);
  for (const section of sections) {
    const entries = readSection(page, section, dayCells);
    if (!entries) return null;
    schedule.entries.push(...entries);
  }
  return schedule;
}
