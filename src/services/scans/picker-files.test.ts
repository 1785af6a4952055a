import {
  createImportOptions,
  createTestServices,
  importScan,
  launchServices,
} from '../../../test/support/create-test-services';
import { createPhotoInput, flushPromises } from '../../../test/support/scan-inputs';

const INPUT = createPhotoInput('flyer');

let adapters;
let services;

beforeEach(async () => {
  ({ adapters, services } = await createTestServices());
  adapters.imagePicker.queueImages([INPUT.image]);
});

function getTemporaryUris() {
  return adapters.imagePicker.state.temporaryUris;
}

test('a foreground event during a pick, a crop or an image write deletes no file', async () => {
  const { saveImage } = adapters.imageStore;
  let urisDuringWrite;
  adapters.imageStore.saveImage = async (scanId, uri) => {
    await services.lifecycle.reconcileState();
    urisDuringWrite = getTemporaryUris();
    return saveImage(scanId, uri);
  };
  const { capturePhoto } = adapters.imagePicker;
  adapters.imagePicker.capturePhoto = () => capturePhoto().finally(services.lifecycle.reconcileState);

  await services.device.imagePicker.capturePhoto();
  await services.lifecycle.reconcileState();
  const [image] = (await services.device.imagePicker.cropImage(INPUT.image)).images;
  await services.lifecycle.reconcileState();
  await importScan(services, { source: 'photo', image });

  expect(urisDuringWrite).toEqual([INPUT.image.uri, image.uri]);
  expect(getTemporaryUris()).toEqual([]);
  expect(adapters.textRecognizer.state.requestedUris).toHaveLength(1);
});

test('another import leaves an unimported pick in place', async () => {
  await services.device.imagePicker.pickImages(20);
  await importScan(services, createPhotoInput('shared'));
  expect(getTemporaryUris()).toEqual([INPUT.image.uri]);
});

test('files are kept after storage-failed and deleted after the retry', async () => {
  await services.device.imagePicker.capturePhoto();
  adapters.imageStore.state.isDiskFull = true;
  const { items } = await services.scans.importScans([INPUT], createImportOptions());
  await services.lifecycle.reconcileState();
  expect(items).toEqual([{ scanId: null, result: { status: 'storage-failed' } }]);
  expect(getTemporaryUris()).toEqual([INPUT.image.uri]);

  adapters.imageStore.state.isDiskFull = false;
  await importScan(services, INPUT);
  expect(getTemporaryUris()).toEqual([]);
});

test('a pick waits for a running deletion', async () => {
  const { promise: deletionGate, resolve: permitDeletion } = Promise.withResolvers();
  const { deleteTemporaryFiles } = adapters.imagePicker;
  adapters.imagePicker.deleteTemporaryFiles = () => deletionGate.then(deleteTemporaryFiles);
  const reconciliation = services.lifecycle.reconcileState();
  await flushPromises();
  const pick = services.device.imagePicker.capturePhoto();
  await flushPromises();
  permitDeletion();
  await Promise.all([reconciliation, pick]);
  expect(getTemporaryUris()).toEqual([INPUT.image.uri]);
});

test('the next launch deletes an abandoned pick', async () => {
  await services.device.imagePicker.capturePhoto();
  await (await launchServices(adapters)).lifecycle.reconcileState();
  expect(getTemporaryUris()).toEqual([]);
});
