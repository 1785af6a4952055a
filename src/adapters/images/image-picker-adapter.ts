import type { Image as PickedImage, ImageCropPicker } from 'react-native-image-crop-picker';

import { findCaptureTime } from './capture-time';
import { getStoredImageSize } from './image-format';
import type { ImageLibrary } from './image-store-adapter';
import { createPendingCapture } from './pending-capture';
import { convertToLocalDateTime } from '../../domain/event-timing';
import { MILLISECONDS_PER_SECOND } from '../../domain/time';
import { getString } from '../../i18n/get-string';
import type { ImagePicker, IncomingImage, PickResult } from '../../ports/image-picker';
import type { Clock, PhonePlatform } from '../../ports/system';
import { getErrorCode } from '../error-code';
import { deleteIfExists, type FileSystemLibrary } from '../file-system';

export interface PickerLibraries extends Pick<ImageLibrary, 'getImageSize'> {
  picker: Omit<ImageCropPicker, 'cleanSingle'>;
  fileSystem: FileSystemLibrary;
}

/** With the library's patch, an unreadable item of a selection is `null` on iOS and has no fields on Android. */
type SelectionItem = Partial<PickedImage> | null;

const PERMISSION_ERROR_CODES = ['E_NO_CAMERA_PERMISSION', 'E_NO_LIBRARY_PERMISSION'];
/** With the library's patch, this cache directory holds every file that the picker creates on Android. */
const ANDROID_DIRECTORY_NAME = 'react-native-image-crop-picker';

/** `path` is unescaped on both platforms, and has a scheme only on Android. */
function convertToFileUri(path: string): string {
  const segments = path.replace(/^file:\/\//, '').split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

async function runPicker(pickImages: () => IncomingImage[] | Promise<IncomingImage[]>): Promise<PickResult> {
  try {
    const images = await pickImages();
    return images.length > 0 ? { status: 'picked', images } : { status: 'cancelled' };
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'E_PICKER_CANCELLED') return { status: 'cancelled' };
    return { status: PERMISSION_ERROR_CODES.includes(errorCode) ? 'permission-denied' : 'failed' };
  }
}

export function createImagePickerAdapter(
  { picker, fileSystem, getImageSize }: PickerLibraries,
  platform: PhonePlatform,
  clock: Clock,
): ImagePicker {
  const androidDirectory = new fileSystem.Directory(fileSystem.Paths.cache, ANDROID_DIRECTORY_NAME);
  const pendingCapture = createPendingCapture(fileSystem, androidDirectory);

  function convertToIncomingImage(item: SelectionItem): IncomingImage {
    // The image store reports an empty URI as undecodable, which leaves the other items unaffected.
    if (!item?.path) return { uri: '', byteCount: null, capturedAt: null };
    // iOS reports the photo library's date, in seconds. Android reports only EXIF tags.
    const creationTime = item.creationDate ? new Date(Number(item.creationDate) * MILLISECONDS_PER_SECOND) : null;
    return {
      uri: convertToFileUri(item.path),
      byteCount: item.size ?? null,
      capturedAt: creationTime
        ? convertToLocalDateTime(creationTime.toISOString(), clock.getTimeZone())
        : findCaptureTime(JSON.stringify(item.exif ?? {})),
    };
  }

  /** Cropping is a separate call: on iOS, cancelling the cropper of `openCamera` never settles its promise. */
  async function openCamera(): Promise<IncomingImage[]> {
    return [convertToIncomingImage(await picker.openCamera({ mediaType: 'photo' }))];
  }

  return {
    // On iOS, the camera runs in this app's process.
    capturePhoto: () => runPicker(() => (platform === 'ios' ? openCamera() : pendingCapture.trackCapture(openCamera))),
    recoverPhoto: () =>
      runPicker(() => {
        const file = pendingCapture.takeInterruptedPhoto();
        return file === null ? [] : [{ uri: file.uri, byteCount: file.size, capturedAt: null }];
      }),
    pickImages: (maxFiles) =>
      runPicker(async () => {
        const includeExif = platform === 'android';
        const items = await picker.openPicker({ mediaType: 'photo', multiple: true, maxFiles, includeExif });
        return items.map(convertToIncomingImage);
      }),
    cropImage: ({ uri, capturedAt }) =>
      runPicker(async () => {
        const croppedImage = await picker.openCropper({
          path: uri,
          mediaType: 'photo',
          freeStyleCropEnabled: true,
          // iOS scales the result to fit these dimensions, 200 by 200 by default. Android would stretch it to them.
          ...(platform === 'ios' ? getStoredImageSize(await getImageSize(uri)) : {}),
          cropperToolbarTitle: getString('device.cropTitle'),
          cropperChooseText: getString('device.cropConfirm'),
          cropperCancelText: getString('common.cancel'),
        });
        return [{ ...convertToIncomingImage(croppedImage), capturedAt }];
      }),
    async deleteTemporaryFiles() {
      // Through Android 10, `clean` prompts for the storage permission.
      if (platform === 'ios') await picker.clean();
      else deleteIfExists(androidDirectory);
    },
  };
}
