import { hasDayColumns } from './day-headers';
import { readGridBody } from './grid-body';
import { createMatrix, listFooterCells, transposeMatrix } from './matrix';
import { selectNameLabels } from './name-labels';
import { readPeriods } from './read-periods';
import { convertToEntry } from './session';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { countMatches, flattenLists, getRatio } from '../collections';
import { MAX_COLUMN_COUNT } from '../columns/column-edges';
import type { Schedule } from '../schedule-entry';
import { isAgendaDay } from '../single-date/read-agenda';

const MIN_TIME_COUNT = 4;
const MIN_VENUE_COUNT = 2;

function isTimeLabel(cell: Cell): boolean {
  return hasTime(cell) && !hasText(cell) && !hasDay(cell);
}

function isTimeRow(row: readonly Cell[]): boolean {
  if (row.length < MIN_TIME_COUNT || row.length > MAX_COLUMN_COUNT) return false;
  return countMatches(row, isTimeLabel) >= Math.max(MIN_TIME_COUNT, row.length - 1);
}

/** Reads the program of one day with a row per room and a column per hour. */
export function readVenueRows(page: Page, rows: Cell[][]): Schedule | null {
  const timeRowIndex = rows.findIndex(isTimeRow);
  if (timeRowIndex < 0) return null;
  const leadingCells = flattenLists(rows.slice(0, timeRowIndex));
  const day = leadingCells.findLast(isAgendaDay);
  if (!day || hasDayColumns(rows)) return null;
  const bodyRows = rows.slice(timeRowIndex + 1);
  const body = readGridBody(page, rows[timeRowIndex]?.filter(isTimeLabel) ?? [], bodyRows);
  const venues = selectNameLabels(body.labelCells).map((cell): Cell => ({
    ...cell,
    role: 'location',
    daySpans: day.daySpans,
  }));
  if (venues.length < MIN_VENUE_COUNT || bodyRows.some(isTimeRow)) return null;
  const matrix = transposeMatrix(createMatrix(body, venues));
  // Rows of times are the showings of films.
  if (getRatio(matrix.slots, (slot) => slot.cells.some(hasText)) <= 0.5) return null;
  const sharedCells = leadingCells.concat(listFooterCells(matrix, bodyRows));
  return { layout: 'agenda', entries: readPeriods(matrix).map(convertToEntry), sharedCells };
}
