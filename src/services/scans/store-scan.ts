import type { CreateScanResult, ScanInput } from './scan-service';
import { convertToLocalDateTime } from '../../domain/event-timing';
import { MAX_IMAGE_BYTES, MAX_TEXT_LENGTH } from '../../domain/limits';
import { selectReferenceTime, type Scan } from '../../domain/scan';
import type { Clock } from '../../ports/system';
import { deleteScanRow, getScan, insertScan, setSourceImageUri, updateScan } from '../../storage/scan-repository';
import type { ServiceContext } from '../service-context';
import type { ScanContext } from './scan-context';
import { setShareKey } from '../../storage/share-key-repository';

function createProcessingScan(id: string, input: ScanInput, clock: Clock): Scan {
  const createdAt = clock.getCurrentTime();
  const timeZone = clock.getTimeZone();
  const transcript = input.source === 'photo' ? null : input.text;
  const capturedAt = input.source === 'photo' ? input.image.capturedAt : null;
  return {
    id,
    source: input.source,
    status: 'processing',
    createdAt,
    timeZone,
    referenceTime: selectReferenceTime(convertToLocalDateTime(createdAt, timeZone), capturedAt),
    imagePath: null,
    thumbnailPath: null,
    imageSize: null,
    blocks: [],
    transcript,
    rawText: transcript ?? '',
  };
}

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

async function attachImage(
  { adapters, connection }: ServiceContext,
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
export async function storeScanImage(context: ServiceContext, scanId: string, uri: string): Promise<CreateScanResult> {
  const result = await attachImage(context, scanId, uri).catch(() => ({ status: 'storage-failed' as const }));
  if (result.status !== 'created') await discardUnprocessedScans(context, [scanId]);
  return result;
}

/** Commits the row before it writes the image, so an image without a row is always an orphan. Never rejects. */
export async function storeScan(context: ScanContext, scanId: string, input: ScanInput): Promise<CreateScanResult> {
  const image = input.source === 'photo' ? input.image : null;
  const scan = createProcessingScan(scanId, input, context.adapters.clock);
  if (scan.rawText.length > MAX_TEXT_LENGTH) return { status: 'text-too-long', textLength: scan.rawText.length };
  if ((image?.byteCount ?? 0) > MAX_IMAGE_BYTES) return { status: 'image-too-large' };
  const shareKey = context.sharedInputs.findShareKey(input);
  try {
    await context.connection.runTransaction(async (transaction) => {
      await insertScan(transaction, scan);
      if (image !== null) await setSourceImageUri(transaction, scanId, image.uri);
      if (shareKey !== null) await setShareKey(transaction, scanId, shareKey);
    });
  } catch {
    return { status: 'storage-failed' };
  }
  return image === null ? { status: 'created', scanId } : storeScanImage(context, scanId, image.uri);
}
