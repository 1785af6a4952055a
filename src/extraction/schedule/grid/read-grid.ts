import { canHoldSeveralHeaders, joinHeaderRows, parseDayHeaders } from './day-headers';
import { readDayColumns } from './read-day-columns';
import { readDayRows } from './read-day-rows';
import { readVenueColumns } from './read-venue-columns';
import { readVenueRows } from './read-venue-rows';
import { parseWeekdayInitials } from './weekday-initials';
import type { Page } from '../../layout/page';
import type { Cell } from '../cells/cell';
import type { Schedule } from '../schedule-entry';
import { completeNumberAxis } from './number-axis';

/** A label and two slots, or a corner and two headers. */
const MIN_LABELLED_ROW_LENGTH = 3;

/** Reads a grid with days or venues along one axis, and times, people or activities along the other. */
export function readGrid(page: Page, rows: Cell[][]): Schedule | null {
  const schedule = rows.some(canHoldSeveralHeaders)
    ? readDayColumns(page, joinHeaderRows(completeNumberAxis(rows)), (row) => parseDayHeaders(page, row))
    : null;
  if (schedule) return schedule;
  const wideRows = rows.filter((row) => row.length >= MIN_LABELLED_ROW_LENGTH);
  if (wideRows.length === 0) return readVenueColumns(page, rows);
  return (
    readDayRows(page, rows) ??
    (wideRows.some(parseWeekdayInitials)
      ? readDayColumns(page, completeNumberAxis(rows), parseWeekdayInitials)
      : null) ??
    readVenueColumns(page, rows) ??
    readVenueRows(page, rows)
  );
}
