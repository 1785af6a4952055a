import { deleteCachedFiles } from '../../src/adapters/file-system';
import { createImageStoreAdapter } from '../../src/adapters/images/image-store-adapter';
import type { PhonePlatform } from '../../src/ports/system';
import { createFakeImageStore, createImageStoreState } from '../fakes/fake-image-store';
import { CACHE_URI, createFileSystemModel, DOCUMENT_URI } from '../library-models/file-system-model';
import { createImageModel, readImageFile } from '../library-models/image-model';

const PHOTO_URI = 'file:///incoming/photo.jpg';
const CORRUPT_URI = 'file:///incoming/corrupt.jpg';

function createFakeSubject() {
  const store = createFakeImageStore(createImageStoreState({ undecodableUris: [CORRUPT_URI] }));
  return { store, state: store.state, listScanIds: store.listScanIds };
}

function createAdapterSubject(platform: PhonePlatform) {
  const fileSystem = createFileSystemModel(platform);
  const images = createImageModel(platform, fileSystem);
  fileSystem.addFile(
    PHOTO_URI,
    JSON.stringify({ width: 4032, height: 3024, exif: { Orientation: 6, Latitude: 51.5 } }),
  );
  fileSystem.addFile(CORRUPT_URI, 'not an image');
  return {
    store: createImageStoreAdapter(images.library, fileSystem.library),
    state: fileSystem.state,
    fileSystem,
    images,
    listScanIds: async () => [...new Set(fileSystem.listFileUris(DOCUMENT_URI).map((uri) => /scan-\d+/.exec(uri)![0]))],
  };
}

describe.each([
  { name: 'fake', createSubject: createFakeSubject },
  { name: 'iOS adapter', createSubject: () => createAdapterSubject('ios') },
  { name: 'Android adapter', createSubject: () => createAdapterSubject('android') },
])('ImageStore contract: $name', ({ createSubject }) => {
  test('saveImage returns relative paths and can be repeated', async () => {
    const { store, listScanIds } = createSubject();
    await store.saveImage('scan-1', PHOTO_URI);
    expect(await store.saveImage('scan-1', PHOTO_URI)).toMatchObject({
      status: 'saved',
      image: { imagePath: 'images/scan-1.jpg', thumbnailPath: 'images/scan-1.thumbnail.jpg' },
    });
    expect(store.resolveImageUri('images/scan-1.jpg')).toMatch(/^file:.+\/images\/scan-1\.jpg$/);
    expect(await listScanIds()).toEqual(['scan-1']);
  });

  test('deleteImage removes the files of one scan and ignores missing files', async () => {
    const { store, listScanIds } = createSubject();
    await store.deleteImage('scan-1');
    expect(await listScanIds()).toEqual([]);
    await store.saveImage('scan-1', PHOTO_URI);
    await store.saveImage('scan-2', PHOTO_URI);
    await store.deleteImage('scan-1');
    expect(await listScanIds()).toEqual(['scan-2']);
  });

  test('an undecodable source stores no file', async () => {
    const { store, listScanIds } = createSubject();
    expect(await store.saveImage('scan-1', CORRUPT_URI)).toEqual({ status: 'undecodable' });
    expect(await listScanIds()).toEqual([]);
  });

  test('saveImage rejects when the disk is full', async () => {
    const { store, state } = createSubject();
    state.isDiskFull = true;
    await expect(store.saveImage('scan-1', PHOTO_URI)).rejects.toThrow('ENOSPC');
  });
});

describe.each(['ios', 'android'] as const)('image store adapter on %s', (platform) => {
  test('a rotated 12-megapixel photo is stored upright and downscaled, without metadata or a cached copy', async () => {
    const { store, fileSystem } = createAdapterSubject(platform);
    const imageSize = { width: 1732, height: 2309 };
    expect(await store.saveImage('scan-1', PHOTO_URI)).toMatchObject({ image: { imageSize } });
    const storedFiles = fileSystem.listFileUris(DOCUMENT_URI).map((uri) => readImageFile(fileSystem, uri));
    expect(storedFiles).toEqual([imageSize, { width: 192, height: 256 }]);
    expect(fileSystem.listFileUris(CACHE_URI)).toEqual([]);
  });

  test.each([[[0]], [[255]], [[0, 128]], [[0, 255]]])(
    'text in the gray levels %j on transparency stays visible',
    async (textLevels) => {
      const { store, fileSystem } = createAdapterSubject(platform);
      fileSystem.addFile(PHOTO_URI, JSON.stringify({ width: 800, height: 600, textLevels }));
      await store.saveImage('scan-1', PHOTO_URI);
      const storedFiles = fileSystem.listFileUris(DOCUMENT_URI).map((uri) => readImageFile(fileSystem, uri));
      expect(storedFiles).toMatchObject(Array(2).fill({ visibleTextLevels: textLevels }));
    },
  );

  test.each([false, true])('every native object is released when isDiskFull is %s', async (isDiskFull) => {
    const { store, state, images } = createAdapterSubject(platform);
    state.isDiskFull = isDiskFull;
    await Promise.allSettled([store.saveImage('scan-1', PHOTO_URI)]);
    expect(images.retainedObjects.size).toBe(0);
  });

  test.each(['https://example.com/flyer.jpg', ''])('the source URI "%s" never reaches an image loader', async (uri) => {
    const { store, images } = createAdapterSubject(platform);
    expect(await store.saveImage('scan-1', uri)).toEqual({ status: 'undecodable' });
    expect(images.loadedUris).toEqual([]);
  });

  test('deleteCachedFiles deletes an encoded image that was never moved', async () => {
    const { store, fileSystem } = createAdapterSubject(platform);
    fileSystem.library.File.prototype.move = () => Promise.reject(new Error('Process terminated'));
    await expect(store.saveImage('scan-1', PHOTO_URI)).rejects.toThrow('Process terminated');
    expect(fileSystem.listFileUris(CACHE_URI)).toHaveLength(1);
    deleteCachedFiles(fileSystem.library);
    expect(fileSystem.listFileUris(CACHE_URI)).toEqual([]);
  });
});

test('the iOS image directory is excluded from backups', async () => {
  const { store, fileSystem } = createAdapterSubject('ios');
  await store.saveImage('scan-1', PHOTO_URI);
  expect([...fileSystem.state.backupExcludedUris]).toEqual([`${DOCUMENT_URI}/images`]);
});
