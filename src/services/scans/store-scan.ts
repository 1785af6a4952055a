import type { ScanContext } from './scan-context';
import { storeScanImage } from './scan-images';
import type { CreateScanResult, ScanInput } from './scan-service';
import { convertToLocalDateTime } from '../../domain/event-timing';
import { MAX_IMAGE_BYTES, MAX_TEXT_LENGTH } from '../../domain/limits';
import { selectReferenceTime, type Scan } from '../../domain/scan';
import type { Clock } from '../../ports/system';
import { insertScan, setSourceImageUri } from '../../storage/scan-repository';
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

/** Commits the row before it writes the image, so every image has a scan or a pending deletion. Never rejects. */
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
