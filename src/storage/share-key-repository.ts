import type { SqlReader, Transaction } from './sql';

/** A scan whose input may still be in the share inbox. */
interface SharedScan {
  shareKey: string;
  /** Set while the image of a photo is not stored yet. */
  sourceImageUri: string | null;
}

export function listSharedScans(reader: SqlReader): Promise<SharedScan[]> {
  return reader.queryRows(
    `SELECT share_key AS shareKey, source_image_uri AS sourceImageUri
     FROM scans INDEXED BY scans_shared WHERE share_key IS NOT NULL`,
  );
}

/** Records the item of the share inbox from which `scanId` was created. */
export function setShareKey(transaction: Transaction, scanId: string, shareKey: string): Promise<void> {
  return transaction.executeSql('UPDATE scans SET share_key = ? WHERE id = ?', [shareKey, scanId]);
}

export function clearShareKey(transaction: Transaction, shareKey: string): Promise<void> {
  return transaction.executeSql('UPDATE scans INDEXED BY scans_shared SET share_key = NULL WHERE share_key = ?', [
    shareKey,
  ]);
}
