import { createMatrix } from './matrix';
import { CUES, hasCue } from '../../annotation/cues';
import type { Page } from '../../layout/page';
import { type Cell, hasText, hasTime, listTimeSpans } from '../cells/cell';
import { flattenLists, getRatio } from '../collections';
import { MAX_COLUMN_COUNT } from '../columns/column-edges';
import { splitSections } from '../columns/sections';
import { getHeaderRole } from '../columns/table-headers';
import type { Schedule } from '../schedule-entry';
import { isAgendaDay } from '../single-date/read-agenda';
import { namesVenue } from '../text/venue-likelihood';

const MIN_VENUE_COUNT = 2;

function parseVenueHeaders(row: Cell[]): Cell[] | null {
  if (row.length < MIN_VENUE_COUNT || row.length > MAX_COLUMN_COUNT || row.some((cell) => cell.fieldSpans.length > 0))
    return null;
  if (!row.some((cell) => hasCue(cell, CUES.venueNoun | CUES.weakVenueNoun))) return null;
  const headers = row.filter((cell) => getHeaderRole(cell) !== 'timing');
  const venueRatio = getRatio(headers, (cell) => namesVenue(cell));
  return headers.length >= MIN_VENUE_COUNT && venueRatio > 0.5
    ? headers.map((cell) => ({ ...cell, role: 'location' }))
    : null;
}

/** Reads the program of a festival or conference: a row per time and a column per stage or room, under a day. */
export function readVenueGrid(page: Page, rows: Cell[][]): Schedule | null {
  const { leadingRows, sections } = splitSections(rows, parseVenueHeaders);
  if (sections.length === 0) return null;
  const schedule: Schedule = { layout: 'agenda', entries: [], sharedCells: flattenLists(leadingRows) };
  let precedingCells = schedule.sharedCells;
  for (const section of sections) {
    const daySpans = precedingCells.filter(isAgendaDay).pop()?.daySpans ?? [];
    const nextDayIndex = section.rows.findIndex((row) => row.some(isAgendaDay));
    const gridRows = nextDayIndex < 0 ? section.rows : section.rows.slice(0, nextDayIndex);
    const { slots, rowLabels } = createMatrix(page, section.header, gridRows, (cells) => cells.filter(hasTime));
    if (rowLabels.length < 2) return null;
    for (const { rowLabel, columnHeader, cells, mergedLabel } of slots) {
      const anchor = cells.find(hasText);
      const timeSpans = listTimeSpans(cells.some(hasTime) ? cells : [rowLabel]);
      if (anchor)
        schedule.entries.push({
          anchor,
          cells: [...cells, columnHeader],
          daySpans,
          timeSpans,
          isAmbiguous: mergedLabel !== undefined && hasTime(mergedLabel),
        });
    }
    precedingCells = flattenLists(section.rows);
  }
  return schedule;
}
