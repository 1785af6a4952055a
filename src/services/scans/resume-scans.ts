import { discardUnprocessedScans } from './discard-scans';
import type { ScanContext } from './scan-context';
import { storeScanImage } from './scan-images';
import type { ScanInput } from './scan-service';
import { clearResumableFlag, listProcessingScans, type ProcessingScan } from '../../storage/scan-repository';

/**
 * Repeats an interrupted image write. After a failure or a second interruption it deletes the scan, which Retry cannot
 * process, and resolves to `false`.
 */
async function recoverImage(
  context: ScanContext,
  scanId: string,
  uri: string,
  isFirstAttempt: boolean,
): Promise<boolean> {
  const { releaseInputs } = context.sharedInputs;
  const inputs: ScanInput[] = [{ source: 'photo', image: { uri, byteCount: null, capturedAt: null } }];
  if (!isFirstAttempt) {
    await releaseInputs(inputs, []);
    await discardUnprocessedScans(context, [scanId]);
    return false;
  }
  const isStored = (await storeScanImage(context, scanId, uri)).status === 'created';
  await (isStored ? releaseInputs(inputs, []) : releaseInputs([], inputs));
  return isStored;
}

/**
 * Resolves to `false` when the scan was deleted. The attempt is recorded first, so an input that crashes the app does
 * not do so at every launch.
 */
async function resumeScan(context: ScanContext, { id: scanId, sourceImageUri }: ProcessingScan): Promise<boolean> {
  const isFirstAttempt = await context.connection.runTransaction((transaction) =>
    clearResumableFlag(transaction, scanId),
  );
  if (sourceImageUri !== null && !(await recoverImage(context, scanId, sourceImageUri, isFirstAttempt))) return false;
  if (isFirstAttempt) await context.ensureScanProcessed(scanId);
  return true;
}

/**
 * Resumes each interrupted scan once, then deletes the temporary files. Resolves to the number of deleted scans.
 * Calls must not overlap.
 */
export async function resumeInterruptedScans(context: ScanContext): Promise<number> {
  const { connection, importingScanIds, pickerFiles } = context;
  let discardedScanCount = 0;
  await pickerFiles.retainFiles(async () => {
    const interruptedScans = (await listProcessingScans(connection)).filter(({ id }) => !importingScanIds.has(id));
    for (const scan of interruptedScans) if (!(await resumeScan(context, scan))) discardedScanCount += 1;
  });
  await pickerFiles.deleteUnusedFiles();
  return discardedScanCount;
}
