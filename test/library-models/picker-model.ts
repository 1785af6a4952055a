import type { Image, Options } from 'react-native-image-crop-picker';

import { CACHE_URI, type FileSystemModel } from './file-system-model';
import { readImageFile, type ImageFile } from './image-model';
import { createCodedError } from './native-responses';
import type { PickerLibraries } from '../../src/adapters/images/image-picker-adapter';
import type { ImageSize } from '../../src/domain/scan';
import type { Instant } from '../../src/domain/time';
import type { PhonePlatform } from '../../src/ports/system';

export interface LibraryPhoto extends ImageFile {
  /** The date in the iOS photo library. */
  creationTime?: Instant;
}

interface PickerModelState {
  /** When set, every call that opens a screen rejects with this code. */
  errorCode: string | null;
  /** What the user selects. `null` is an item that cannot be read. */
  selection: (LibraryPhoto | null)[];
  /** The size of the rectangle that the user draws in the cropper. */
  cropSize: ImageSize;
}

interface PickerModel {
  picker: PickerLibraries['picker'];
  state: PickerModelState;
}

const DEFAULT_MAX_FILES = 5;
const IOS_DEFAULT_CROP_SIDE = 200;

/** A model of react-native-image-crop-picker with its patch, on iOS or on Android 10. */
export function createPickerModel(platform: PhonePlatform, fileSystem: FileSystemModel): PickerModel {
  const state: PickerModelState = { errorCode: null, selection: [], cropSize: { width: 1200, height: 600 } };
  const directoryUri = `${platform === 'ios' ? 'file:///app/tmp' : CACHE_URI}/react-native-image-crop-picker`;
  let fileCount = 0;

  function throwConfiguredError(): void {
    if (state.errorCode !== null) throw createCodedError(state.errorCode);
  }

  /** The path is unescaped, and has a scheme only on Android. */
  function writeTemporaryFile({ creationTime, ...image }: LibraryPhoto, includeExif = false): Partial<Image> {
    const uri = `${directoryUri}/image%20%23${++fileCount}.jpg`;
    const content = JSON.stringify(image);
    fileSystem.addFile(uri, content);
    return {
      path: decodeURIComponent(platform === 'ios' ? uri.slice('file://'.length) : uri),
      size: content.length,
      exif: includeExif ? image.exif : null,
      creationDate: platform === 'ios' && creationTime ? String(Date.parse(creationTime) / 1000) : undefined,
    };
  }

  function getCropOutputSize({ width, height }: Partial<ImageSize>): ImageSize {
    const { cropSize } = state;
    if (platform === 'android') return width && height ? { width, height } : cropSize;
    const scale = Math.min(
      (width ?? IOS_DEFAULT_CROP_SIDE) / cropSize.width,
      (height ?? IOS_DEFAULT_CROP_SIDE) / cropSize.height,
    );
    return { width: Math.round(cropSize.width * scale), height: Math.round(cropSize.height * scale) };
  }

  const picker = {
    async openCamera() {
      throwConfiguredError();
      return writeTemporaryFile({ width: 3024, height: 4032 });
    },
    async openPicker({
      multiple,
      maxFiles = DEFAULT_MAX_FILES,
      includeExif,
    }: Extract<Options, { mediaType: 'photo' }>) {
      throwConfiguredError();
      const unreadableItem = platform === 'ios' ? null : {};
      const items = state.selection
        .slice(0, maxFiles)
        .map((photo) => (photo ? writeTemporaryFile(photo, includeExif) : unreadableItem));
      return multiple ? items : items[0];
    },
    async openCropper({ path, ...outputSize }: { path: string } & Partial<ImageSize>) {
      throwConfiguredError();
      readImageFile(fileSystem, path);
      return writeTemporaryFile(getCropOutputSize(outputSize));
    },
    async clean() {
      if (platform === 'android') throw createCodedError('E_NO_LIBRARY_PERMISSION');
      for (const uri of fileSystem.listFileUris(directoryUri)) fileSystem.state.files.delete(uri);
    },
  };
  return { picker: picker as PickerModel['picker'], state };
}
