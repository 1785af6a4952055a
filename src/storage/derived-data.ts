import { refreshSearchRows } from './search/search-index';
import type { Transaction } from './sql';
import { deriveScanStatus, type ScanStatus } from '../domain/scan';

interface StaleScan {
  sequence: number;
  /** `null` when the scan has been deleted. */
  status: ScanStatus | null;
  isTextChanged: 0 | 1;
  eventCount: number;
  savedCount: number;
}

const SELECT_STALE_SCANS = `
  SELECT stale_scans.sequence, scans.status, is_text_changed AS isTextChanged,
    count(drafts.id) AS eventCount,
    count(drafts.id) FILTER (WHERE drafts.status = 'saved') AS savedCount
  FROM stale_scans
  LEFT JOIN scans USING (sequence)
  LEFT JOIN drafts ON drafts.scan_id = scans.id AND drafts.status != 'deleted'
  GROUP BY stale_scans.sequence`;

async function refreshScan(transaction: Transaction, scan: StaleScan): Promise<void> {
  const { sequence, eventCount, savedCount } = scan;
  if (scan.status === null) return;
  const isProcessing = scan.status === 'processing' && eventCount === 0;
  const status = isProcessing ? scan.status : deriveScanStatus(eventCount, savedCount);
  await transaction.executeSql('UPDATE scans SET status = ?, event_count = ?, saved_count = ? WHERE sequence = ?', [
    status,
    eventCount,
    savedCount,
    sequence,
  ]);
  if (scan.isTextChanged === 1) await refreshSearchRows(transaction, sequence);
}

/** Recomputes the status, counts and search rows of each scan that a trigger has marked as stale. */
export async function refreshStaleScans(transaction: Transaction): Promise<{ hasDeletedScan: boolean }> {
  const staleScans = await transaction.queryRows<StaleScan>(SELECT_STALE_SCANS);
  for (const scan of staleScans) await refreshScan(transaction, scan);
  if (staleScans.length > 0) await transaction.executeSql('DELETE FROM stale_scans');
  return { hasDeletedScan: staleScans.some((scan) => scan.status === null) };
}
