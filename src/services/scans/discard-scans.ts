import { deleteScanRow, getScan } from '../../storage/scan-repository';
import type { ServiceContext } from '../service-context';

/** Deletes the members of `scanIds` that have status `processing`, with their images. Never rejects. */
export async function discardUnprocessedScans(
  { adapters, connection }: ServiceContext,
  scanIds: string[],
): Promise<void> {
  try {
    const deletedScanIds: string[] = [];
    await connection.runTransaction(async (transaction) => {
      for (const scanId of scanIds) {
        if ((await getScan(transaction, scanId))?.status !== 'processing') continue;
        await deleteScanRow(transaction, scanId);
        deletedScanIds.push(scanId);
      }
    });
    for (const scanId of deletedScanIds) await adapters.imageStore.deleteImage(scanId);
  } catch {
    // Reconciliation resumes a remaining row and deletes a remaining image.
  }
}
