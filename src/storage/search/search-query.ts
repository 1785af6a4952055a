import { DRAFT_SEARCH_FIELDS } from './search-index';
import { listSpellings, type SearchTerm } from './search-text';
import { hashTrigrams } from './trigram-hashes';
import type { SqlValue } from '../../ports/database';

/** SQL expression over `scans`: the raw text, then the searchable fields of each draft that is not deleted. */
export const SEARCHABLE_TEXT = `
  concat_ws(char(10), raw_text, (
    SELECT group_concat(${DRAFT_SEARCH_FIELDS}, char(10)) FROM drafts WHERE scan_id = scans.id AND status != 'deleted'
  ))`;

// LIMIT -1 keeps the subquery's ORDER BY, so SQLite merges both ordered lists lazily and stops after one page.
// FTS5 seeks to a rowid bound only if it is an integer, and some drivers bind every number as a real.
const FROM_CANDIDATES = `
  FROM (
    SELECT rowid AS search_rowid FROM source_search(?) WHERE rowid > -CAST(? AS INTEGER)
    UNION SELECT rowid FROM draft_search(?) WHERE rowid > -CAST(? AS INTEGER)
    ORDER BY 1 LIMIT -1
  )
  CROSS JOIN scans ON sequence = -search_rowid
  LEFT JOIN source_search ON source_search.rowid = search_rowid
  LEFT JOIN draft_search ON draft_search.rowid = search_rowid`;

const CONTAINS_SPELLING = 'instr(concat(source_search.text, draft_search.text), ?)';

/**
 * Returns the FROM, WHERE and ORDER BY clauses that select the scans with a sequence below `cursor` that contain
 * every term and satisfy `scanCondition`, newest first. Hashes select candidates, and the index text confirms them.
 */
export function createSearchClauses(
  terms: SearchTerm[],
  cursor: number,
  scanCondition: string,
): { sql: string; parameters: SqlValue[] } {
  const termSpellings = terms.map(listSpellings);
  const expressions = termSpellings.map((spellings) => `(${spellings.map(hashTrigrams).join(' OR ')})`);
  const conditions = termSpellings.map((spellings) => `(${spellings.map(() => CONTAINS_SPELLING).join(' OR ')})`);
  return {
    sql: `${FROM_CANDIDATES} WHERE ${[scanCondition, ...conditions].join(' AND ')} ORDER BY search_rowid`,
    // A matching scan has every term in its source row, or at least one term in its draft row.
    parameters: [expressions.join(' AND '), cursor, expressions.join(' OR '), cursor, ...termSpellings.flat()],
  };
}
