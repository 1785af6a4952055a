import { discardUnprocessedScans } from './discard-scans';
import type { ScanContext } from './scan-context';
import type { CreateScanResult } from './scan-service';
import { clearPendingImageDeletions, listPendingImageDeletions } from '../../storage/image-deletion-repository';
import { getScan, setSourceImageUri, updateScan } from '../../storage/scan-repository';

async function attachImage(
  { adapters, connection }: ScanContext,
  scanId: string,
  uri: string,
): Promise<CreateScanResult> {
  const result = await adapters.imageStore.saveImage(scanId, uri);
  if (result.status === 'undecodable') return { status: 'image-undecodable' };
  const scan = await connection.runTransaction(async (transaction) => {
    await updateScan(transaction, scanId, result.image);
    await setSourceImageUri(transaction, scanId, null);
    return getScan(transaction, scanId);
  });
  if (scan !== null) return { status: 'created', scanId };
  // The scan was deleted while its image was being written.
  await adapters.imageStore.deleteImage(scanId);
  return { status: 'storage-failed' };
}

/** Stores the image of a committed scan, or deletes the scan when that fails. Never rejects. */
export async function storeScanImage(context: ScanContext, scanId: string, uri: string): Promise<CreateScanResult> {
  context.imageWriteScanIds.add(scanId);
  const result = await attachImage(context, scanId, uri).catch(() => ({ status: 'storage-failed' as const }));
  context.imageWriteScanIds.delete(scanId);
  if (result.status !== 'created') await discardUnprocessedScans(context, [scanId]);
  return result;
}

/** Deletes the images that deleted scans may have left. A failed deletion stays pending. */
export async function deleteOrphanedImages({ adapters, connection, imageWriteScanIds }: ScanContext): Promise<void> {
  const scanIds = (await listPendingImageDeletions(connection)).filter((scanId) => !imageWriteScanIds.has(scanId));
  const results = await Promise.allSettled(scanIds.map((scanId) => adapters.imageStore.deleteImage(scanId)));
  const completedIds = scanIds.filter((_scanId, index) => results[index]?.status === 'fulfilled');
  if (completedIds.length === 0) return;
  await connection.runTransaction((transaction) => clearPendingImageDeletions(transaction, completedIds));
}
