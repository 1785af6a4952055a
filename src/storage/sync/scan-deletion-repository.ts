import type { SqlReader, Transaction } from '../sql';

/** Does nothing when `scanId` is missing. The row is deleted together with its scan. */
export function storeScanDeletion(transaction: Transaction, scanId: string): Promise<void> {
  return transaction.executeSql('REPLACE INTO pending_scan_deletions SELECT id FROM scans WHERE id = ?', [scanId]);
}

export function cancelScanDeletion(transaction: Transaction, scanId: string): Promise<void> {
  return transaction.executeSql('DELETE FROM pending_scan_deletions WHERE scan_id = ?', [scanId]);
}

export async function listScanIdsPendingDeletion(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ scan_id: string }>('SELECT scan_id FROM pending_scan_deletions');
  return rows.map((row) => row.scan_id);
}
