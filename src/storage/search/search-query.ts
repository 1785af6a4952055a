import { DRAFT_SEARCH_FIELDS } from './search-index';
import { listSpellings, type SearchTerm } from './search-text';
import { addPartitionPrefix, hashTrigrams, PARTITION_SCAN_COUNT } from './trigram-hashes';
import type { SqlValue } from '../../ports/database';

/** SQL expression over `scans`: the raw text, then the searchable fields of each draft that is not deleted. */
export const SEARCHABLE_TEXT = `
  concat_ws(char(10), raw_text, (
    SELECT group_concat(${DRAFT_SEARCH_FIELDS}, char(10)) FROM drafts WHERE scan_id = scans.id AND status != 'deleted'
  ))`;

// Each hash costs one seek in every partition, and further hashes exclude few candidates.
const MAX_INDEXED_TERM_COUNT = 4;
const MAX_SPELLING_HASH_COUNT = 10;

/** The bound FTS5 expression, repeated for each partition. */
const ARCHIVE_EXPRESSION = `(
  WITH RECURSIVE partitions (first_sequence) AS (
    SELECT 0 UNION ALL
    SELECT first_sequence + ${PARTITION_SCAN_COUNT} AS next_sequence FROM partitions
    WHERE next_sequence <= (SELECT max(sequence) FROM scans)
  )
  SELECT group_concat(${addPartitionPrefix('?', 'first_sequence')}, ' OR ') FROM partitions)`;

// FTS5 seeks to a rowid bound only if it is an integer, and some drivers bind every number as a real.
const IS_BELOW_CURSOR = 'rowid > -CAST(? AS INTEGER)';

// LIMIT -1 keeps the subquery's ORDER BY, so SQLite merges the ordered lists lazily and stops after one page.
const FROM_CANDIDATES = `
  FROM (
    SELECT rowid AS search_rowid FROM recent_search(?) WHERE ${IS_BELOW_CURSOR}
    UNION SELECT rowid FROM archive_search(${ARCHIVE_EXPRESSION}) WHERE ${IS_BELOW_CURSOR}
    UNION SELECT rowid FROM draft_search(?) WHERE ${IS_BELOW_CURSOR}
    ORDER BY 1 LIMIT -1
  )
  LEFT JOIN source_texts ON source_texts.scan_sequence = -search_rowid
  LEFT JOIN draft_texts ON draft_texts.scan_sequence = -search_rowid
  CROSS JOIN scans ON sequence = -search_rowid`;

const CONTAINS_SPELLING = 'instr(concat(source_texts.text, draft_texts.text), ?)';

/** Returns an FTS5 expression for each of the longest `terms`. It matches at least the rows that contain the term. */
function createMatchExpressions(terms: SearchTerm[]): string[] {
  return [...terms]
    .sort((left, right) => right.join('').length - left.join('').length)
    .slice(0, MAX_INDEXED_TERM_COUNT)
    .map((term) => listSpellings(term).map((text) => hashTrigrams(text).slice(-MAX_SPELLING_HASH_COUNT).join(' ')))
    .map((alternatives) => `(${alternatives.join(' OR ')})`);
}

/**
 * Returns the FROM, WHERE and ORDER BY clauses that select the scans with a sequence below `cursor` that contain
 * every term and satisfy `scanCondition`, newest first. Hashes select candidates, and the index text confirms them.
 */
export function createSearchClauses(
  terms: SearchTerm[],
  cursor: number,
  scanCondition: string | null,
): { sql: string; parameters: SqlValue[] } {
  const termSpellings = terms.map(listSpellings);
  const conditions = termSpellings.map((spellings) => `(${spellings.map(() => CONTAINS_SPELLING).join(' OR ')})`);
  // As a subquery, the condition is evaluated before a candidate's text is read.
  if (scanCondition !== null)
    conditions.push(`(SELECT TRUE FROM scans WHERE sequence = -search_rowid AND ${scanCondition})`);
  // A matching scan has every term in its source text, or at least one term in its draft text.
  const expressions = createMatchExpressions(terms);
  const sourceParameters = [expressions.join(' AND '), cursor];
  const draftParameters = [expressions.join(' OR '), cursor];
  return {
    sql: `${FROM_CANDIDATES} WHERE ${conditions.join(' AND ')} ORDER BY search_rowid`,
    parameters: [...sourceParameters, ...sourceParameters, ...draftParameters, ...termSpellings.flat()],
  };
}
