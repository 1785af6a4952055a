import { RECOGNITION_TIMEOUT_MILLISECONDS } from './recognize-scan';
import { createIncomingImage } from '../../../test/fakes/fake-image-picker';
import { createTextBlocks } from '../../../test/fakes/fake-text-recognizer';
import {
  createImportOptions,
  createTestServices,
  importScan,
  listAllScans,
} from '../../../test/support/create-test-services';
import { createPhotoInput, flushPromises, FLYER_BLOCKS } from '../../../test/support/scan-inputs';
import { MAX_IMAGE_BYTES, MAX_IMAGES_PER_IMPORT, MAX_TEXT_LENGTH } from '../../domain/limits';

let adapters;
let services;

beforeEach(async () => {
  ({ adapters, services } = await createTestServices());
  adapters.textRecognizer.state.defaultResult = FLYER_BLOCKS;
});

afterEach(() => jest.useRealTimers());

function importInputs(inputs, options = {}) {
  return services.scans.importScans(inputs, createImportOptions(options));
}

function listStatuses({ items }) {
  return items.map((item) => item.result.status);
}

async function expectStoredScanIds(expectedScanIds) {
  expect((await listAllScans(services)).map((scan) => scan.id).reverse()).toEqual(expectedScanIds);
  expect(await adapters.imageStore.listScanIds()).toEqual(expectedScanIds);
}

test('a photo becomes a scan with its image, text and draft', async () => {
  const { scan, drafts } = await importScan(services, createPhotoInput('flyer'));
  expect(scan).toMatchObject({
    status: 'review',
    blocks: FLYER_BLOCKS,
    rawText: 'Jazz Night\nMarch 13 at 8 PM',
    transcript: null,
  });
  expect(adapters.textRecognizer.state.requestedUris).toEqual([services.scans.resolveImageUri(scan.imagePath)]);
  expect(drafts).toMatchObject([{ title: 'Jazz Night', start: '2027-03-14T01:00:00.000Z', status: 'draft' }]);
  expect(await listAllScans(services, 'march')).toMatchObject([{ id: scan.id, thumbnailPath: scan.thumbnailPath }]);
});

test('the row is committed before the image is written', async () => {
  const { saveImage } = adapters.imageStore;
  let detailDuringWrite;
  adapters.imageStore.saveImage = async (scanId, uri) => {
    detailDuringWrite = await services.scans.getScanDetail(scanId);
    return saveImage(scanId, uri);
  };
  await importScan(services, createPhotoInput('flyer'));
  expect(detailDuringWrite.scan).toMatchObject({ status: 'processing', imagePath: null });
});

test('a failed input does not stop the others', async () => {
  const inputs = ['corrupt', 'unrecognized', 'blank', 'flyer'].map(createPhotoInput);
  adapters.imageStore.state.undecodableUris = [inputs[0].image.uri];
  adapters.textRecognizer.state.results = ['failure', []];
  const onProgress = jest.fn();
  const { items } = await importInputs(inputs, { onProgress });

  expect(items.map((item) => item.result)).toEqual([
    { status: 'image-undecodable' },
    { status: 'recognition-failed' },
    { status: 'processed', draftCount: 0 },
    { status: 'processed', draftCount: 1 },
  ]);
  expect(onProgress.mock.calls).toEqual([0, 1, 2, 3, 4].map((completedCount) => [completedCount, 4]));
  expect((await listAllScans(services)).map((scan) => scan.status)).toEqual(['review', 'empty', 'processing']);
  await expectStoredScanIds(items.slice(1).map((item) => item.scanId));
});

test('a recognizer that never settles times out, and concurrent retries share one run', async () => {
  jest.useFakeTimers();
  adapters.textRecognizer.state.results = ['pending'];
  const result = importInputs([createPhotoInput('flyer')]);
  await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MILLISECONDS);
  expect(listStatuses(await result)).toEqual(['recognition-failed']);

  const [{ scanId }] = (await result).items;
  await Promise.all([services.scans.processScan(scanId), services.scans.processScan(scanId)]);
  expect(await services.scans.processScan(scanId)).toEqual({ status: 'processed', draftCount: 1 });
  expect(adapters.textRecognizer.state.requestedUris).toHaveLength(2);
  expect(jest.getTimerCount()).toBe(0);
});

describe('cancellation', () => {
  test('during recognition resolves at once, keeps the completed scans and ignores the late result', async () => {
    const controller = new AbortController();
    adapters.textRecognizer.state.results = [FLYER_BLOCKS, 'pending'];
    const result = importInputs(['first', 'second', 'third'].map(createPhotoInput), { signal: controller.signal });
    await flushPromises();
    controller.abort();
    expect(await result).toMatchObject({ status: 'cancelled', items: [{ result: { draftCount: 1 } }] });

    adapters.textRecognizer.resolvePending(FLYER_BLOCKS);
    await flushPromises();
    await expectStoredScanIds([(await result).items[0].scanId]);
  });

  test('during an image write resolves at once, and the late image is deleted', async () => {
    const controller = new AbortController();
    const { promise: writeGate, resolve: permitWrite } = Promise.withResolvers();
    const { saveImage } = adapters.imageStore;
    adapters.imageStore.saveImage = (scanId, uri) => writeGate.then(() => saveImage(scanId, uri));
    const result = importInputs(['first', 'second'].map(createPhotoInput), { signal: controller.signal });
    await flushPromises();
    controller.abort();
    expect(await result).toEqual({ status: 'cancelled', items: [] });

    permitWrite();
    await flushPromises();
    await expectStoredScanIds([]);
  });
});

describe('limits', () => {
  test('MAX_IMAGES_PER_IMPORT images are imported, and one more rejects the import', async () => {
    const inputs = Array.from({ length: MAX_IMAGES_PER_IMPORT + 1 }, (_, index) => createPhotoInput(`flyer-${index}`));
    expect(await importInputs(inputs)).toEqual({ status: 'too-many-images', imageCount: 21 });
    await expectStoredScanIds([]);
    expect(listStatuses(await importInputs(inputs.slice(1)))).toEqual(Array(20).fill('processed'));
  });

  test('an image above MAX_IMAGE_BYTES is rejected', async () => {
    const images = [MAX_IMAGE_BYTES + 1, MAX_IMAGE_BYTES].map((byteCount) => createIncomingImage({ byteCount }));
    const result = await importInputs(images.map((image) => ({ source: 'photo', image })));
    expect(listStatuses(result)).toEqual(['image-too-large', 'processed']);
    await expectStoredScanIds([result.items[1].scanId]);
  });

  test('text above MAX_TEXT_LENGTH is rejected', async () => {
    const text = 'Dentist tomorrow at 3 pm'.padEnd(MAX_TEXT_LENGTH);
    const { items } = await importInputs([
      { source: 'text', text: `${text}.` },
      { source: 'text', text },
    ]);
    expect(items).toMatchObject([
      { scanId: null, result: { status: 'text-too-long', textLength: 50_001 } },
      { result: { status: 'processed', draftCount: 1 } },
    ]);
  });

  test('a photo with text above MAX_TEXT_LENGTH keeps its text and has no drafts', async () => {
    adapters.textRecognizer.state.results = [createTextBlocks(['a'.repeat(MAX_TEXT_LENGTH + 1)])];
    const [{ scanId, result }] = (await importInputs([createPhotoInput('book')])).items;
    expect(result).toEqual({ status: 'text-too-long', textLength: 50_001 });
    const { scan } = await services.scans.getScanDetail(scanId);
    expect([scan.status, scan.rawText.length]).toEqual(['empty', 50_001]);
  });
});
