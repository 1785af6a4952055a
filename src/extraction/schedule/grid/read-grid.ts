import { joinHeaderRows, parseDayHeaders } from './day-headers';
import { readDayColumns } from './read-day-columns';
import { readDayRows } from './read-day-rows';
import { readVenueColumns } from './read-venue-columns';
import { readVenueRows } from './read-venue-rows';
import { parseWeekdayInitials } from './weekday-initials';
import type { Page } from '../../layout/page';
import type { Cell } from '../cells/cell';
import type { Schedule } from '../schedule-entry';

/** Reads a grid with days or venues along one axis, and times, people or activities along the other. */
export function readGrid(page: Page, rows: Cell[][]): Schedule | null {
  return (
    readDayColumns(page, joinHeaderRows(rows), (row) => parseDayHeaders(page, row)) ??
    readDayRows(page, rows) ??
    (rows.some(parseWeekdayInitials) ? readDayColumns(page, rows, parseWeekdayInitials) : null) ??
    readVenueColumns(page, rows) ??
    readVenueRows(page, rows)
  );
}
