import type { ScanContext } from './scan-context';
import { discardUnprocessedScans, storeScanImage } from './store-scan';
import {
  clearResumableFlag,
  listMissingScanIds,
  listProcessingScans,
  type ProcessingScan,
} from '../../storage/scan-repository';

/** The attempt is recorded first, so an input that crashes the app does not do so at every launch. */
async function resumeScan(context: ScanContext, { id: scanId, sourceImageUri }: ProcessingScan): Promise<void> {
  const isFirstAttempt = await context.connection.runTransaction((transaction) =>
    clearResumableFlag(transaction, scanId),
  );
  if (!isFirstAttempt) {
    // Without a stored image, Retry has nothing to recognize.
    if (sourceImageUri !== null) await discardUnprocessedScans(context, [scanId]);
    return;
  }
  if (sourceImageUri !== null) await storeScanImage(context, scanId, sourceImageUri);
  await context.processScan(scanId);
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
