import { createSearchClauses, SEARCHABLE_TEXT } from './search/search-query';
import { createSnippet } from './search/search-snippet';
import { parseSearchQuery, type SearchTerm } from './search/search-text';
import type { SqlReader } from './sql';
import { SCAN_PAGE_SIZE, type ScanPage, type ScanPageRequest, type ScanSummary } from '../domain/scan-summary';

interface SummaryRow extends Omit<ScanSummary, 'snippet'> {
  sequence: number;
  searchableText?: string;
}

const SUMMARY_COLUMNS = `
  sequence, id, source, status, created_at AS createdAt, thumbnail_path AS thumbnailPath,
  event_count AS eventCount, saved_count AS savedCount,
  (SELECT title FROM drafts WHERE scan_id = scans.id AND status != 'deleted' ORDER BY sequence) AS firstEventTitle`;

/** Identical to the condition of the partial index `scans_unsaved`, which SQLite uses only on an exact match. */
const IS_UNSAVED = "status IN ('processing', 'review', 'partial')";

/** Reads one row more than a page, which shows whether another page follows. */
function querySummaryRows(reader: SqlReader, request: ScanPageRequest, terms: SearchTerm[]): Promise<SummaryRow[]> {
  const condition = request.isUnsavedOnly ? IS_UNSAVED : null;
  const cursor = request.cursor ?? Number.MAX_SAFE_INTEGER;
  const limit = `LIMIT ${SCAN_PAGE_SIZE + 1}`;
  if (terms.length === 0) {
    const clauses = `FROM scans WHERE sequence < ? AND ${condition ?? 'TRUE'} ORDER BY sequence DESC`;
    return reader.queryRows(`SELECT ${SUMMARY_COLUMNS} ${clauses} ${limit}`, [cursor]);
  }
  const { sql, parameters } = createSearchClauses(terms, cursor, condition);
  return reader.queryRows(
    `SELECT ${SUMMARY_COLUMNS}, ${SEARCHABLE_TEXT} AS searchableText ${sql} ${limit}`,
    parameters,
  );
}

/** Reads one page of the history, or of the scans that match `request.query`. */
export async function listScans(reader: SqlReader, request: ScanPageRequest): Promise<ScanPage> {
  const terms = parseSearchQuery(request.query);
  const rows = await querySummaryRows(reader, request, terms);
  const pageRows = rows.slice(0, SCAN_PAGE_SIZE);
  return {
    scans: pageRows.map(({ sequence: _sequence, searchableText, ...summary }) => ({
      ...summary,
      snippet: searchableText === undefined ? null : createSnippet(searchableText, terms),
    })),
    nextCursor: rows.length > SCAN_PAGE_SIZE ? (pageRows.at(-1)?.sequence ?? null) : null,
  };
}

export async function hasUnsavedScans(reader: SqlReader): Promise<boolean> {
  const rows = await reader.queryRows(`SELECT 1 FROM scans WHERE ${IS_UNSAVED} LIMIT 1`);
  return rows.length > 0;
}
