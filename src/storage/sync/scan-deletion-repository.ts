import { queryIds, type SqlReader, type Transaction } from '../sql';

/** Does nothing when `scanId` is missing. The row is deleted together with its scan. */
export function storeScanDeletion(transaction: Transaction, scanId: string): Promise<void> {
  return transaction.executeSql('REPLACE INTO pending_scan_deletions SELECT id FROM scans WHERE id = ?', [scanId]);
}

export function cancelScanDeletion(transaction: Transaction, scanId: string): Promise<void> {
  return transaction.executeSql('DELETE FROM pending_scan_deletions WHERE scan_id = ?', [scanId]);
}

export function listScanIdsPendingDeletion(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, 'SELECT scan_id AS id FROM pending_scan_deletions');
}
