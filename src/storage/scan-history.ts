import { SEARCHABLE_TEXT } from './search/search-index';
import { createSnippet } from './search/search-snippet';
import { createMatchExpression, parseSearchQuery, type SearchTerm } from './search/search-text';
import type { SqlReader } from './sql';
import type { ScanPage, ScanPageRequest, ScanSummary } from '../domain/scan-summary';

export const PAGE_SIZE = 20;

interface SummaryRow extends Omit<ScanSummary, 'snippet'> {
  sequence: number;
  searchableText?: string;
}

const SUMMARY_COLUMNS = `
  sequence, id, source, status, created_at AS createdAt, thumbnail_path AS thumbnailPath,
  first_event_title AS firstEventTitle, event_count AS eventCount, saved_count AS savedCount`;

/** Identical to the condition of the partial index `scans_unsaved`, which SQLite uses only on an exact match. */
const IS_UNSAVED = "status IN ('processing', 'review', 'partial')";

/** Reads one row more than a page, which shows whether another page follows. */
function querySummaryRows(reader: SqlReader, request: ScanPageRequest, terms: SearchTerm[]): Promise<SummaryRow[]> {
  const statusFilter = request.isUnsavedOnly ? `AND ${IS_UNSAVED}` : '';
  const cursor = request.cursor ?? Number.MAX_SAFE_INTEGER;
  if (terms.length === 0) {
    return reader.queryRows(
      `SELECT ${SUMMARY_COLUMNS} FROM scans WHERE sequence < ? ${statusFilter} ORDER BY sequence DESC LIMIT ?`,
      [cursor, PAGE_SIZE + 1],
    );
  }
  // FTS5 seeks to a rowid bound only if it is an integer, and some drivers bind every number as a real.
  return reader.queryRows(
    `SELECT ${SUMMARY_COLUMNS}, ${SEARCHABLE_TEXT} AS searchableText
     FROM search_index CROSS JOIN scans ON sequence = search_index.rowid
     WHERE search_index MATCH ? AND search_index.rowid < CAST(? AS INTEGER) ${statusFilter}
     ORDER BY search_index.rowid DESC LIMIT ?`,
    [createMatchExpression(terms), cursor, PAGE_SIZE + 1],
  );
}

export async function listScans(reader: SqlReader, request: ScanPageRequest): Promise<ScanPage> {
  const terms = parseSearchQuery(request.query);
  const rows = await querySummaryRows(reader, request, terms);
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    scans: pageRows.map(({ sequence: _sequence, searchableText, ...summary }) => ({
      ...summary,
      snippet: searchableText === undefined ? null : createSnippet(searchableText, terms),
    })),
    nextCursor: rows.length > PAGE_SIZE ? (pageRows.at(-1)?.sequence ?? null) : null,
  };
}

export async function hasUnsavedScans(reader: SqlReader): Promise<boolean> {
  const rows = await reader.queryRows(`SELECT 1 FROM scans WHERE ${IS_UNSAVED} LIMIT 1`);
  return rows.length > 0;
}
