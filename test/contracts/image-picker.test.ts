import { createImagePickerAdapter } from '../../src/adapters/images/image-picker-adapter';
import { MAX_IMAGES_PER_IMPORT } from '../../src/domain/limits';
import type { PickResult } from '../../src/ports/image-picker';
import type { PhonePlatform } from '../../src/ports/system';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeImagePicker, createIncomingImage } from '../fakes/fake-image-picker';
import { CACHE_URI, createFileSystemModel } from '../library-models/file-system-model';
import { createImageModel, readImageFile } from '../library-models/image-model';
import { createPickerModel, type LibraryPhoto } from '../library-models/picker-model';

const CAPTURE_TIME = '2027-02-01T21:30';
const INTERRUPTED_PHOTO_URI = `${CACHE_URI}/react-native-image-crop-picker/image-interrupted.jpg`;
const PHOTO: LibraryPhoto = {
  width: 1170,
  height: 2532,
  creationTime: '2027-02-02T02:30:10.000Z',
  exif: { DateTime: '2027:02:01 21:30:10' },
};

function getImages(result: PickResult) {
  if (result.status !== 'picked') throw new Error(`Expected the status picked, received ${result.status}`);
  return result.images;
}

function createFakeSubject() {
  const picker = createFakeImagePicker();
  const createImage = (index: number) => createIncomingImage({ uri: `file:///${index}.jpg`, capturedAt: CAPTURE_TIME });
  return {
    picker,
    selectPhotos: (length: number) => picker.queueImages(Array.from({ length }, (_value, index) => createImage(index))),
    cancelPicker: () => picker.state.cropResults.push({ status: 'cancelled' }),
    denyPermissions: () => (picker.state.camera.permission = picker.state.library.permission = 'denied'),
    countTemporaryFiles: () => picker.state.temporaryUris.length,
    async interruptCapture(hasPhoto: boolean) {
      if (hasPhoto) picker.state.interruptedPhoto = createIncomingImage({ uri: INTERRUPTED_PHOTO_URI });
      return picker;
    },
  };
}

function createAdapterSubject(platform: PhonePlatform) {
  const fileSystem = createFileSystemModel(platform);
  const { getImageSize } = createImageModel(platform, fileSystem).library;
  const { picker, state } = createPickerModel(platform, fileSystem);
  const libraries = { picker, getImageSize, fileSystem: fileSystem.library };
  const createAdapter = () => createImagePickerAdapter(libraries, platform, createFakeClock());
  const adapter = createAdapter();
  return {
    picker: adapter,
    state,
    fileSystem,
    selectPhotos: (length: number) => (state.selection = Array(length).fill(PHOTO)),
    cancelPicker: () => (state.errorCode = 'E_PICKER_CANCELLED'),
    denyPermissions: () => (state.errorCode = 'E_NO_LIBRARY_PERMISSION'),
    countTemporaryFiles: () => fileSystem.state.files.size,
    /** Opens a camera whose result never arrives, and resolves to the picker of the next launch. */
    async interruptCapture(hasPhoto: boolean) {
      await new Promise<void>((resolve) => {
        jest.spyOn(picker, 'openCamera').mockImplementationOnce(() => {
          resolve(fileSystem.addFile(INTERRUPTED_PHOTO_URI, hasPhoto ? JSON.stringify(PHOTO) : ''));
          return new Promise(() => undefined);
        });
        void adapter.capturePhoto();
      });
      return createAdapter();
    },
  };
}

describe.each([
  { name: 'fake', createSubject: createFakeSubject },
  { name: 'iOS adapter', createSubject: () => createAdapterSubject('ios') },
  { name: 'Android adapter', createSubject: () => createAdapterSubject('android') },
])('ImagePicker contract: $name', ({ createSubject }) => {
  test('pickImages returns 20 distinct file URIs with their sizes and local capture times', async () => {
    const { picker, selectPhotos } = createSubject();
    selectPhotos(MAX_IMAGES_PER_IMPORT);
    const images = getImages(await picker.pickImages(MAX_IMAGES_PER_IMPORT));
    const expectedImage = {
      uri: expect.stringMatching(/^file:\/{3}/),
      byteCount: expect.any(Number),
      capturedAt: CAPTURE_TIME,
    };
    expect(images).toEqual(Array(20).fill(expectedImage));
    expect(new Set(images.map(({ uri }) => uri)).size).toBe(20);
  });

  test('cropImage returns a new file with the capture time of its source', async () => {
    const { picker, selectPhotos } = createSubject();
    selectPhotos(1);
    const [image] = getImages(await picker.pickImages(1));
    const [croppedImage] = getImages(await picker.cropImage(image!));
    expect(croppedImage?.uri).not.toBe(image?.uri);
    expect(croppedImage?.capturedAt).toBe(CAPTURE_TIME);
  });

  test('cancelling the camera, library or cropper resolves to cancelled', async () => {
    const { picker, selectPhotos, cancelPicker } = createSubject();
    selectPhotos(1);
    const [image] = getImages(await picker.capturePhoto());
    cancelPicker();
    const results = [await picker.capturePhoto(), await picker.pickImages(1), await picker.cropImage(image!)];
    expect(results).toEqual(Array(3).fill({ status: 'cancelled' }));
  });

  test('a missing permission resolves to permission-denied', async () => {
    const { picker, denyPermissions } = createSubject();
    denyPermissions();
    expect(await picker.capturePhoto()).toEqual({ status: 'permission-denied' });
    expect(await picker.pickImages(1)).toEqual({ status: 'permission-denied' });
  });

  test('deleteTemporaryFiles deletes photos and crops, and resolves when there are none', async () => {
    const { picker, selectPhotos, countTemporaryFiles } = createSubject();
    await picker.deleteTemporaryFiles();
    selectPhotos(1);
    await picker.cropImage(getImages(await picker.capturePhoto())[0]!);
    expect(countTemporaryFiles()).toBe(2);
    await picker.deleteTemporaryFiles();
    expect(countTemporaryFiles()).toBe(0);
  });
});

describe.each([
  { name: 'fake', createSubject: createFakeSubject },
  { name: 'Android adapter', createSubject: () => createAdapterSubject('android') },
])('ImagePicker contract after the system ended the app: $name', ({ createSubject }) => {
  test('recoverPhoto returns the photo of the interrupted capture once, and not an earlier photo', async () => {
    const subject = createSubject();
    subject.selectPhotos(1);
    await subject.picker.capturePhoto();
    const picker = await subject.interruptCapture(true);
    expect(await Promise.all([picker.recoverPhoto(), picker.recoverPhoto()])).toMatchObject([
      { status: 'picked', images: [{ uri: INTERRUPTED_PHOTO_URI }] },
      { status: 'cancelled' },
    ]);
  });

  test('recoverPhoto resolves to cancelled when the camera wrote no photo', async () => {
    const picker = await createSubject().interruptCapture(false);
    expect(await picker.recoverPhoto()).toEqual({ status: 'cancelled' });
  });
});

describe('image picker adapter with the Android camera', () => {
  test('recoverPhoto ignores a capture that its own process still awaits', async () => {
    const { picker, interruptCapture } = createAdapterSubject('android');
    await interruptCapture(true);
    expect(await picker.recoverPhoto()).toEqual({ status: 'cancelled' });
  });

  test('the camera opens when the capture cannot be recorded', async () => {
    const { picker, fileSystem } = createAdapterSubject('android');
    jest.spyOn(fileSystem.library.File.prototype, 'write').mockRejectedValue(new Error('ENOSPC'));
    expect(getImages(await picker.capturePhoto())).toHaveLength(1);
  });
});

describe.each(['ios', 'android'] as const)('image picker adapter on %s', (platform) => {
  test.each([
    ['E_NO_CAMERA_PERMISSION', 'permission-denied'],
    ['E_NO_IMAGE_DATA_FOUND', 'failed'],
    ['E_CANNOT_SAVE_IMAGE', 'failed'],
    ['E_CAMERA_IS_NOT_AVAILABLE', 'failed'],
    ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'failed'],
  ])('the error code %s resolves to %s', async (errorCode, status) => {
    const { picker, state } = createAdapterSubject(platform);
    state.errorCode = errorCode;
    expect(await picker.capturePhoto()).toEqual({ status });
  });

  test('an unreadable item has an empty URI and leaves the other items intact', async () => {
    const { picker, state, fileSystem } = createAdapterSubject(platform);
    state.selection = [null, PHOTO];
    const uris = getImages(await picker.pickImages(2)).map(({ uri }) => uri);
    expect(uris).toEqual(['', ...fileSystem.state.files.keys()]);
  });

  test('a crop keeps the drawn aspect ratio and at least its resolution', async () => {
    const { picker, state, fileSystem } = createAdapterSubject(platform);
    state.cropSize = { width: 1200, height: 600 };
    const [croppedImage] = getImages(await picker.cropImage(getImages(await picker.capturePhoto())[0]!));
    const { width, height } = readImageFile(fileSystem, croppedImage!.uri);
    expect(width / height).toBeCloseTo(2);
    expect(width).toBeGreaterThanOrEqual(1200);
  });
});
