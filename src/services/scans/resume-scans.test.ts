import { createTextBlocks } from '../../../test/fakes/fake-text-recognizer';
import {
  createImportOptions,
  createTestServices,
  launchServices,
  listAllScans,
} from '../../../test/support/create-test-services';
import { createPhotoInput, flushPromises } from '../../../test/support/scan-inputs';

const INPUT = createPhotoInput('flyer');

let adapters;
let services;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  ({ adapters, services } = await createTestServices());
  adapters.textRecognizer.state.defaultResult = createTextBlocks(['Bake Sale', 'Tomorrow at 3 PM']);
});

afterEach(() => jest.useRealTimers());

/** Runs `operation` until it waits for a fake that never settles, then replaces the services. */
async function crashDuringOperation(operation) {
  void operation();
  await flushPromises();
  services = await launchServices(adapters);
}

function importInput() {
  return services.scans.importScans([INPUT], createImportOptions());
}

function suspendImageWrite() {
  jest.spyOn(adapters.imageStore, 'saveImage').mockReturnValueOnce(new Promise(() => {}));
}

test('an interrupted scan is resumed with its own time and zone', async () => {
  adapters.textRecognizer.state.results = ['pending'];
  await crashDuringOperation(importInput);
  Object.assign(adapters.clock.state, { currentTime: '2027-03-20T00:00:00.000Z', timeZone: 'Asia/Tokyo' });
  await services.lifecycle.reconcileState();

  const [{ id }] = await listAllScans(services);
  expect((await services.scans.getScanDetail(id)).drafts).toMatchObject([
    { start: '2027-03-04T20:00:00.000Z', timeZone: 'America/New_York' },
  ]);
});

test('a scan is resumed once, then left for Retry', async () => {
  adapters.textRecognizer.state.results = ['pending', 'pending'];
  await crashDuringOperation(importInput);
  await crashDuringOperation(services.lifecycle.reconcileState);
  await services.lifecycle.reconcileState();

  const [{ id, status }] = await listAllScans(services);
  expect([status, adapters.textRecognizer.state.requestedUris.length]).toEqual(['processing', 2]);
  expect(await services.scans.processScan(id)).toEqual({ status: 'processed', draftCount: 1 });
});

test('an interrupted image write is repeated before the temporary files are deleted', async () => {
  suspendImageWrite();
  await crashDuringOperation(importInput);
  const storedUrisAtDeletion = [];
  adapters.imagePicker.deleteTemporaryFiles = async () =>
    void storedUrisAtDeletion.push(Object.values(adapters.imageStore.state.sourceUris));
  await services.lifecycle.reconcileState();

  expect(await listAllScans(services)).toMatchObject([{ status: 'review', firstEventTitle: 'Bake Sale' }]);
  expect(storedUrisAtDeletion).toEqual([[INPUT.image.uri]]);
});

test('a scan whose source image is missing is deleted and counted', async () => {
  suspendImageWrite();
  await crashDuringOperation(importInput);
  adapters.imageStore.state.undecodableUris = [INPUT.image.uri];
  expect(await services.lifecycle.reconcileState()).toEqual({ discardedScanCount: 1 });
  expect(await listAllScans(services)).toEqual([]);
});

test('a scan whose image write crashes twice is deleted and counted', async () => {
  suspendImageWrite();
  await crashDuringOperation(importInput);
  suspendImageWrite();
  await crashDuringOperation(services.lifecycle.reconcileState);
  expect(await services.lifecycle.reconcileState()).toEqual({ discardedScanCount: 1 });
  expect(await listAllScans(services)).toEqual([]);
});

test.each([
  [0, 1],
  [1, 0],
])('a shared image is not imported again after a crash and %i crashed resumptions', async (crashCount, scanCount) => {
  adapters.shareInbox.receiveShare({ images: [INPUT.image] });
  await services.scans.takeSharedInputs();
  suspendImageWrite();
  await crashDuringOperation(importInput);
  for (let index = 0; index < crashCount; index += 1) {
    suspendImageWrite();
    await crashDuringOperation(services.lifecycle.reconcileState);
  }
  expect(await services.scans.takeSharedInputs()).toEqual([]);
  await services.lifecycle.reconcileState();
  expect(adapters.shareInbox.state.images).toEqual([]);
  expect(await listAllScans(services)).toHaveLength(scanCount);
});
