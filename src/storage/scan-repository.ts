import type { SqlReader, Transaction } from './sql';
import { defineTable } from './table';
import type { Scan } from '../domain/scan';

export interface ProcessingScan {
  id: string;
  /** The temporary file of a photo whose image is not stored yet. */
  sourceImageUri: string | null;
}

const scanTable = defineTable<Scan>('scans', {
  id: { name: 'id' },
  source: { name: 'source' },
  status: { name: 'status' },
  createdAt: { name: 'created_at' },
  timeZone: { name: 'time_zone' },
  referenceTime: { name: 'reference_time' },
  imagePath: { name: 'image_path' },
  thumbnailPath: { name: 'thumbnail_path' },
  imageSize: { name: 'image_size', encoding: 'json' },
  rawText: { name: 'raw_text' },
  transcript: { name: 'transcript' },
  blocks: { name: 'blocks', encoding: 'json' },
});

export async function getScan(reader: SqlReader, scanId: string): Promise<Scan | null> {
  const [scan] = await scanTable.selectRecords(reader, 'WHERE id = ?', [scanId]);
  return scan ?? null;
}

export function listProcessingScans(reader: SqlReader): Promise<ProcessingScan[]> {
  return reader.queryRows(
    "SELECT id, source_image_uri AS sourceImageUri FROM scans WHERE status = 'processing' ORDER BY sequence",
  );
}

export function insertScan(transaction: Transaction, scan: Scan): Promise<void> {
  return scanTable.insertRecords(transaction, [scan]);
}

/** On commit, any `changes.status` except `processing` is replaced by the status that the drafts determine. */
export function updateScan(transaction: Transaction, scanId: string, changes: Partial<Scan>): Promise<void> {
  return scanTable.updateRecord(transaction, scanId, changes);
}

export function setSourceImageUri(transaction: Transaction, scanId: string, uri: string | null): Promise<void> {
  return transaction.executeSql('UPDATE scans SET source_image_uri = ? WHERE id = ?', [uri, scanId]);
}

/** Resolves to `true` if `scanId` was still eligible for its one automatic resumption. */
export async function clearResumableFlag(transaction: Transaction, scanId: string): Promise<boolean> {
  const updatedRows = await transaction.queryRows(
    'UPDATE scans SET is_resumable = 0 WHERE id = ? AND is_resumable RETURNING id',
    [scanId],
  );
  return updatedRows.length > 0;
}

/** Cascades to the drafts. On commit, the scan's text is erased from the search index, the file and the WAL. */
export function deleteScanRow(transaction: Transaction, scanId: string): Promise<void> {
  return transaction.executeSql('DELETE FROM scans WHERE id = ?', [scanId]);
}
