import { discardUnprocessedScans } from './discard-scans';
import type { ScanContext } from './scan-context';
import type { CreateScanResult, ImportItemResult, ImportOptions, ImportResult, ScanInput } from './scan-service';
import { storeScan } from './store-scan';
import { MAX_IMAGES_PER_IMPORT } from '../../domain/limits';
import type { IncomingImage } from '../../ports/image-picker';

/** Maps `items` sequentially. When `signal` aborts, resolves at once to the results that are complete. */
async function mapUntilAborted<Item, Result extends object>(
  items: Item[],
  signal: AbortSignal,
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const abortEvent = new Promise<null>((resolve) => signal.addEventListener('abort', () => resolve(null)));
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const result = signal.aborted ? null : await Promise.race([mapItem(item, index), abortEvent]);
    if (result === null) break;
    results.push(result);
  }
  return results;
}

function listImages(inputs: ScanInput[]): IncomingImage[] {
  return inputs.flatMap((input) => (input.source === 'photo' ? [input.image] : []));
}

/** Deletes the temporary copies of `inputs`, except that a retry after `storage-failed` still needs them. */
async function releaseTemporaryCopies(
  context: ScanContext,
  inputs: ScanInput[],
  results: CreateScanResult[],
): Promise<void> {
  const failedInputs = inputs.filter((_input, index) => results[index]?.status === 'storage-failed');
  const consumedInputs = inputs.filter((input) => !failedInputs.includes(input));
  await context.sharedInputs.releaseInputs(consumedInputs, failedInputs);
  if (failedInputs.length > 0) return;
  context.pickerFiles.releasePick(listImages(inputs));
  await context.pickerFiles.deleteUnusedFiles();
}

async function processItem(context: ScanContext, result: CreateScanResult): Promise<ImportItemResult> {
  if (result.status !== 'created') return { scanId: null, result };
  return { scanId: result.scanId, result: await context.ensureScanProcessed(result.scanId) };
}

/** Stores every input before it processes the first, so a crash during recognition loses none of them. */
export async function importScans(
  context: ScanContext,
  inputs: ScanInput[],
  { onProgress, signal }: ImportOptions,
): Promise<ImportResult> {
  const { adapters, importingScanIds, pickerFiles } = context;
  const imageCount = listImages(inputs).length;
  if (imageCount > MAX_IMAGES_PER_IMPORT) {
    await releaseTemporaryCopies(context, inputs, []);
    return { status: 'too-many-images', imageCount };
  }

  const tasks = inputs.map((input) => ({ input, scanId: adapters.idGenerator.createId() }));
  const scanIds = tasks.map(({ scanId }) => scanId);
  for (const scanId of scanIds) importingScanIds.add(scanId);
  try {
    const storeResults = await pickerFiles.retainFiles(() =>
      mapUntilAborted(tasks, signal, ({ input, scanId }) => storeScan(context, scanId, input)),
    );
    await releaseTemporaryCopies(context, inputs, storeResults);
    const items = await mapUntilAborted(storeResults, signal, (result, index) => {
      onProgress(index, inputs.length);
      return processItem(context, result);
    });
    if (items.length < inputs.length) {
      await discardUnprocessedScans(context, scanIds.slice(items.length));
      return { status: 'cancelled', items };
    }
    onProgress(inputs.length, inputs.length);
    return { status: 'completed', items };
  } finally {
    for (const scanId of scanIds) importingScanIds.delete(scanId);
  }
}
