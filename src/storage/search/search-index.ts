import { listIndexPhrases } from './search-text';
import { hashTrigrams } from './trigram-hashes';
import type { Transaction } from '../sql';

type TextTable = 'source_texts' | 'draft_texts';

/** SQL expression over `drafts`. */
export const DRAFT_SEARCH_FIELDS = 'concat_ws(char(10), title, location_name, address, notes)';

async function queryText(transaction: Transaction, sql: string, scanSequence: number): Promise<string> {
  const [row] = await transaction.queryRows<{ text: string | null }>(sql, [scanSequence]);
  return row?.text ?? '';
}

function getIndexText(transaction: Transaction, table: TextTable, scanSequence: number): Promise<string> {
  return queryText(transaction, `SELECT text FROM ${table} WHERE scan_sequence = ?`, scanSequence);
}

async function writeIndexText(
  transaction: Transaction,
  table: TextTable,
  scanSequence: number,
  text: string,
): Promise<void> {
  // REPLACE would not fire the delete trigger, which erases the previous hashes.
  await transaction.executeSql(`DELETE FROM ${table} WHERE scan_sequence = ?`, [scanSequence]);
  if (text === '') return;
  const sql = `INSERT INTO ${table} (scan_sequence, text, hashes) VALUES (?, ?, ?)`;
  await transaction.executeSql(sql, [scanSequence, text, hashTrigrams(text).join(' ')]);
}

/** Resolves to the index text of the scan's raw text. A trigger deletes that row when the raw text changes. */
async function refreshSourceRow(transaction: Transaction, scanSequence: number): Promise<string> {
  const storedText = await getIndexText(transaction, 'source_texts', scanSequence);
  if (storedText !== '') return storedText;
  const rawText = await queryText(transaction, 'SELECT raw_text AS text FROM scans WHERE sequence = ?', scanSequence);
  const text = listIndexPhrases(rawText).join('');
  if (text !== '') await writeIndexText(transaction, 'source_texts', scanSequence, text);
  return text;
}

/** Indexes only the phrases that `sourceText` lacks, because FTS5 erases a replaced row one trigram at a time. */
async function refreshDraftRow(transaction: Transaction, scanSequence: number, sourceText: string): Promise<void> {
  const fromDrafts = "FROM drafts WHERE scan_id = (SELECT id FROM scans WHERE sequence = ?) AND status != 'deleted'";
  const staleDrafts = await transaction.queryRows<{ id: string; text: string }>(
    `SELECT id, ${DRAFT_SEARCH_FIELDS} AS text ${fromDrafts} AND index_text IS NULL`,
    [scanSequence],
  );
  const indexTexts = staleDrafts.map((draft) => {
    const addedPhrases = listIndexPhrases(draft.text).filter((phrase) => !sourceText.includes(phrase));
    return [draft.id, addedPhrases.join('')] as const;
  });
  await transaction.executeSql('UPDATE drafts SET index_text = value FROM json_each(?) WHERE drafts.id = key', [
    JSON.stringify(Object.fromEntries(indexTexts)),
  ]);
  const text = await queryText(transaction, `SELECT group_concat(index_text, '') AS text ${fromDrafts}`, scanSequence);
  const storedText = await getIndexText(transaction, 'draft_texts', scanSequence);
  if (text !== storedText) await writeIndexText(transaction, 'draft_texts', scanSequence, text);
}

export async function refreshSearchRows(transaction: Transaction, scanSequence: number): Promise<void> {
  await refreshDraftRow(transaction, scanSequence, await refreshSourceRow(transaction, scanSequence));
}
