import {
  createImportOptions,
  createTestServices,
  importScan,
  launchServices,
  listAllScans,
} from '../../../test/support/create-test-services';
import { createPhotoInput, flushPromises } from '../../../test/support/scan-inputs';

const PHOTO_INPUT = createPhotoInput('screenshot');
const TEXT_INPUT = { source: 'text', text: 'Dentist tomorrow at 3 pm' };
const CONTENT = { images: [PHOTO_INPUT.image], texts: [TEXT_INPUT.text] };
const EMPTY_CONTENT = { images: [], texts: [] };

let adapters;
let services;

beforeEach(async () => {
  ({ adapters, services } = await createTestServices());
  adapters.shareInbox.receiveShare(CONTENT);
});

async function importSharedInputs() {
  return services.scans.importScans(await services.scans.takeSharedInputs(), createImportOptions());
}

test('concurrent calls return each item once', async () => {
  const results = await Promise.all([services.scans.takeSharedInputs(), services.scans.takeSharedInputs()]);
  expect(results).toEqual([[PHOTO_INPUT, TEXT_INPUT], []]);
});

test('content that is not stored yet survives other imports and a restart', async () => {
  await services.scans.takeSharedInputs();
  await importScan(services, 'Lunch on Friday');
  await services.lifecycle.reconcileState();
  expect(await (await launchServices(adapters)).scans.takeSharedInputs()).toEqual([PHOTO_INPUT, TEXT_INPUT]);
});

test('an import clears the inbox, and the same content can be shared again', async () => {
  await importSharedInputs();
  expect(adapters.shareInbox.state).toEqual(EMPTY_CONTENT);
  adapters.shareInbox.receiveShare(CONTENT);
  expect(await services.scans.takeSharedInputs()).toEqual([PHOTO_INPUT, TEXT_INPUT]);
});

test('an import does not clear content that arrived after its own', async () => {
  const inputs = await services.scans.takeSharedInputs();
  adapters.shareInbox.receiveShare({ texts: ['Lunch on Friday'] });
  await services.scans.importScans(inputs, createImportOptions());
  expect(await services.scans.takeSharedInputs()).toEqual([{ source: 'text', text: 'Lunch on Friday' }]);
});

test('only an item that could not be stored is returned again', async () => {
  adapters.imageStore.state.isDiskFull = true;
  await importSharedInputs();
  expect(await services.scans.takeSharedInputs()).toEqual([PHOTO_INPUT]);

  adapters.imageStore.state.isDiskFull = false;
  await importScan(services, PHOTO_INPUT);
  expect(adapters.shareInbox.state).toEqual(EMPTY_CONTENT);
});

test('content above a limit is cleared once it has been reported', async () => {
  const images = Array.from({ length: 21 }, (_, index) => createPhotoInput(`photo-${index}`).image);
  adapters.shareInbox.receiveShare({ images });
  expect(await importSharedInputs()).toMatchObject({ status: 'too-many-images' });
  expect(adapters.shareInbox.state).toEqual(EMPTY_CONTENT);
});

describe('after a restart, a stored item is not returned again', () => {
  test('when the app ended before it cleared the inbox', async () => {
    jest.spyOn(adapters.shareInbox, 'clearSharedContent').mockReturnValueOnce(new Promise(() => {}));
    void importSharedInputs();
    await flushPromises();
    services = await launchServices(adapters);
    await services.lifecycle.reconcileState();

    expect(await services.scans.takeSharedInputs()).toEqual([]);
    expect(adapters.shareInbox.state).toEqual(EMPTY_CONTENT);
    expect(await listAllScans(services)).toHaveLength(2);
    adapters.shareInbox.receiveShare(CONTENT);
    expect(await services.scans.takeSharedInputs()).toEqual([PHOTO_INPUT, TEXT_INPUT]);
  });

  test('when another item of its share could not be stored', async () => {
    adapters.imageStore.state.isDiskFull = true;
    await importSharedInputs();
    expect(await (await launchServices(adapters)).scans.takeSharedInputs()).toEqual([PHOTO_INPUT]);
  });
});

test('a stored item can be shared again after another share has replaced it', async () => {
  adapters.imageStore.state.isDiskFull = true;
  await importSharedInputs();
  adapters.shareInbox.receiveShare({ texts: ['Lunch on Friday'] });
  await services.scans.takeSharedInputs();
  adapters.shareInbox.receiveShare(CONTENT);
  expect(await services.scans.takeSharedInputs()).toEqual([PHOTO_INPUT, TEXT_INPUT]);
});
