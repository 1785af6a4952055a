import { hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import type { Cell } from '../cells/cell';
import { getRatio } from '../collections';
import { findColumnEdges, findColumnIndex, MAX_COLUMN_COUNT } from '../columns/column-edges';
import type { Section } from '../columns/sections';
import { getHeaderRole } from '../columns/table-headers';
import { namesVenue } from '../text/venue-likelihood';

const MIN_VENUE_COUNT = 2;
/** Among this many headers, one such as "Main Stage" suggests that "The Copse" is a venue too. */
const MIN_UNFAMILIAR_VENUE_COUNT = 3;

export function namesVenues(headers: readonly Cell[]): boolean {
  return getRatio(headers, namesVenue) > 0.5;
}

/** Returns the cells of `row` that each head a venue's column. Unfamiliar names count only if `isFirst`. */
export function parseVenueHeaders(row: Cell[], isFirst: boolean): Cell[] | null {
  if (row.length < MIN_VENUE_COUNT || row.length > MAX_COLUMN_COUNT) return null;
  for (const cell of row) if (cell.fieldSpans.length > 0) return null;
  if (!row.some((cell) => hasCue(cell, VENUE_NOUN_CUES))) return null;
  const headers = row.filter((cell) => getHeaderRole(cell) !== 'timing');
  const isHeaderRow = namesVenues(headers)
    ? headers.length >= MIN_VENUE_COUNT
    : isFirst && headers.length >= MIN_UNFAMILIAR_VENUE_COUNT;
  return isHeaderRow ? headers.map((cell) => ({ ...cell, role: 'location' })) : null;
}

/** Divides each day of `section` among the rooms that the next row prints under it. */
export function applyVenueSubheaders(section: Section<Cell[]>): Section<Cell[]> {
  const { header: days, headerRow, rows } = section;
  const venues = parseVenueHeaders(rows[0] ?? [], false);
  if (!venues || venues.length <= days.length + 1) return section;
  const edges = findColumnEdges(days, venues);
  const header = venues.map((venue) => ({ ...venue, daySpans: days[findColumnIndex(edges, venue)]?.daySpans ?? [] }));
  return { header, headerRow, rows: rows.slice(1) };
}
