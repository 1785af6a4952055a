import {
  createImportOptions,
  createTestServices,
  importScan,
  launchServices,
} from '../../../test/support/create-test-services';
import { createPhotoInput, flushPromises } from '../../../test/support/scan-inputs';

const INPUT = createPhotoInput('flyer');
const INJECTED_ERROR = new Error('Injected failure');

test('reconciliation repeats a failed image deletion until it succeeds, and touches no other image', async () => {
  const { adapters, services } = await createTestServices();
  const [kept, deleted] = [await importScan(services, INPUT), await importScan(services, INPUT)];
  const deleteImage = jest.spyOn(adapters.imageStore, 'deleteImage');
  deleteImage.mockRejectedValueOnce(INJECTED_ERROR).mockRejectedValueOnce(INJECTED_ERROR);
  await services.sync.deleteScan(deleted.scan.id);
  for (let index = 0; index < 3; index += 1) await services.lifecycle.reconcileState();

  expect(await adapters.imageStore.listScanIds()).toEqual([kept.scan.id]);
  expect(deleteImage.mock.calls).toEqual(Array(3).fill([deleted.scan.id]));
});

test('an image that is written after its import was cancelled is deleted after a crash', async () => {
  const { adapters, services } = await createTestServices();
  const { saveImage } = adapters.imageStore;
  const suspendedWrite = jest.spyOn(adapters.imageStore, 'saveImage').mockReturnValueOnce(new Promise(() => {}));
  const controller = new AbortController();
  const result = services.scans.importScans([INPUT], createImportOptions({ signal: controller.signal }));
  await flushPromises();
  controller.abort();
  await result;
  await services.lifecycle.reconcileState();
  await saveImage(...suspendedWrite.mock.calls[0]);

  await (await launchServices(adapters)).lifecycle.reconcileState();
  expect(await adapters.imageStore.listScanIds()).toEqual([]);
});
