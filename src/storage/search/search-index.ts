import { createIndexText } from './search-text';
import type { Transaction } from '../sql';

/** SQL expression over `scans`: the raw text, then the searchable fields of each draft that is not deleted. */
export const SEARCHABLE_TEXT = `
  concat_ws(char(10), scans.raw_text, (
    SELECT group_concat(concat_ws(char(10), title, location_name, address, notes), char(10))
    FROM drafts WHERE scan_id = scans.id AND status != 'deleted'
  ))`;

export async function writeSearchRow(transaction: Transaction, scanSequence: number): Promise<void> {
  const [row] = await transaction.queryRows<{ text: string }>(
    `SELECT ${SEARCHABLE_TEXT} AS text FROM scans WHERE sequence = ?`,
    [scanSequence],
  );
  await transaction.executeSql(
    `INSERT OR REPLACE INTO search_index (rowid, text)
     SELECT ?1, ?2 WHERE ?2 IS NOT (SELECT text FROM search_index WHERE rowid = ?1)`,
    [scanSequence, createIndexText(row?.text ?? '')],
  );
}

export function deleteSearchRow(transaction: Transaction, scanSequence: number): Promise<void> {
  return transaction.executeSql('DELETE FROM search_index WHERE rowid = ?', [scanSequence]);
}
