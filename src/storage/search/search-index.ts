import { listIndexPhrases } from './search-text';
import { hashTrigrams } from './trigram-hashes';
import { PAGE_BYTE_COUNT } from '../row-padding';
import type { Transaction } from '../sql';

type SearchTable = 'source_search' | 'draft_search';

/** SQL expression over `drafts`. */
export const DRAFT_SEARCH_FIELDS = 'concat_ws(char(10), title, location_name, address, notes)';

async function queryText(transaction: Transaction, sql: string, scanSequence: number): Promise<string> {
  const [row] = await transaction.queryRows<{ text: string | null }>(sql, [scanSequence]);
  return row?.text ?? '';
}

function getIndexText(transaction: Transaction, table: SearchTable, scanSequence: number): Promise<string> {
  return queryText(transaction, `SELECT text FROM ${table} WHERE rowid = -CAST(? AS INTEGER)`, scanSequence);
}

function writeIndexText(
  transaction: Transaction,
  table: SearchTable,
  scanSequence: number,
  text: string,
): Promise<void> {
  const sql = `REPLACE INTO ${table} (rowid, padding, text, hashes) VALUES (-CAST(? AS INTEGER), zeroblob(?), ?, ?)`;
  return transaction.executeSql(sql, [scanSequence, PAGE_BYTE_COUNT, text, hashTrigrams(text)]);
}

/** Resolves to the index text of the scan's raw text. A trigger deletes that row when the raw text changes. */
async function refreshSourceRow(transaction: Transaction, scanSequence: number): Promise<string> {
  const storedText = await getIndexText(transaction, 'source_search', scanSequence);
  if (storedText !== '') return storedText;
  const rawText = await queryText(transaction, 'SELECT raw_text AS text FROM scans WHERE sequence = ?', scanSequence);
  const text = listIndexPhrases(rawText).join('');
  if (text !== '') await writeIndexText(transaction, 'source_search', scanSequence, text);
  return text;
}

/** Indexes only the phrases that `sourceText` lacks, because FTS5 erases a replaced row one trigram at a time. */
async function refreshDraftRow(transaction: Transaction, scanSequence: number, sourceText: string): Promise<void> {
  const fromDrafts = "FROM drafts WHERE scan_id = (SELECT id FROM scans WHERE sequence = ?) AND status != 'deleted'";
  const staleDrafts = await transaction.queryRows<{ id: string; text: string }>(
    `SELECT id, ${DRAFT_SEARCH_FIELDS} AS text ${fromDrafts} AND index_text IS NULL`,
    [scanSequence],
  );
  for (const draft of staleDrafts) {
    const addedPhrases = listIndexPhrases(draft.text).filter((phrase) => !sourceText.includes(phrase));
    await transaction.executeSql('UPDATE drafts SET index_text = ? WHERE id = ?', [addedPhrases.join(''), draft.id]);
  }
  const text = await queryText(transaction, `SELECT group_concat(index_text, '') AS text ${fromDrafts}`, scanSequence);
  const storedText = await getIndexText(transaction, 'draft_search', scanSequence);
  if (text !== storedText) await writeIndexText(transaction, 'draft_search', scanSequence, text);
}

export async function refreshSearchRows(transaction: Transaction, scanSequence: number): Promise<void> {
  await refreshDraftRow(transaction, scanSequence, await refreshSourceRow(transaction, scanSequence));
}
