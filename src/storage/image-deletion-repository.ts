import { queryIds, type SqlReader, type Transaction } from './sql';

/** Lists the ids of the deleted scans whose images may still exist. A trigger adds each with its scan's deletion. */
export function listPendingImageDeletions(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, 'SELECT scan_id AS id FROM pending_image_deletions');
}

export function clearPendingImageDeletions(transaction: Transaction, scanIds: string[]): Promise<void> {
  const sql = 'DELETE FROM pending_image_deletions WHERE scan_id IN (SELECT value FROM json_each(?))';
  return transaction.executeSql(sql, [JSON.stringify(scanIds)]);
}
