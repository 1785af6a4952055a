import type { ScanContext } from './scan-context';
import type { ScanInput } from './scan-service';
import { discardUnprocessedScans, storeScanImage } from './store-scan';
import {
  clearResumableFlag,
  listMissingScanIds,
  listProcessingScans,
  type ProcessingScan,
} from '../../storage/scan-repository';

/** Repeats an interrupted image write. After a second interruption it deletes the scan, which Retry cannot process. */
async function recoverImage(context: ScanContext, scanId: string, uri: string, isFirstAttempt: boolean): Promise<void> {
  const { releaseInputs } = context.sharedInputs;
  const inputs: ScanInput[] = [{ source: 'photo', image: { uri, byteCount: null, capturedAt: null } }];
  if (!isFirstAttempt) {
    await releaseInputs(inputs, []);
    return discardUnprocessedScans(context, [scanId]);
  }
  const { status } = await storeScanImage(context, scanId, uri);
  return status === 'created' ? releaseInputs(inputs, []) : releaseInputs([], inputs);
}

/** The attempt is recorded first, so an input that crashes the app does not do so at every launch. */
async function resumeScan(context: ScanContext, { id: scanId, sourceImageUri }: ProcessingScan): Promise<void> {
  const isFirstAttempt = await context.connection.runTransaction((transaction) =>
    clearResumableFlag(transaction, scanId),
  );
  if (sourceImageUri !== null) await recoverImage(context, scanId, sourceImageUri, isFirstAttempt);
  if (isFirstAttempt) await context.processScan(scanId);
}

/** Resumes each interrupted scan once, then deletes the temporary files. Calls must not overlap. */
export async function resumeInterruptedScans(context: ScanContext): Promise<void> {
  const { connection, importingScanIds, pickerFiles } = context;
  await pickerFiles.retainFiles(async () => {
    const interruptedScans = (await listProcessingScans(connection)).filter(({ id }) => !importingScanIds.has(id));
    for (const scan of interruptedScans) await resumeScan(context, scan);
  });
  await pickerFiles.deleteUnusedFiles();
}

export async function deleteOrphanedImages({ adapters: { imageStore }, connection }: ScanContext): Promise<void> {
  const orphanedScanIds = await listMissingScanIds(connection, await imageStore.listScanIds());
  await Promise.allSettled(orphanedScanIds.map((scanId) => imageStore.deleteImage(scanId)));
}
