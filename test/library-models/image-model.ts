import { CACHE_URI, type FileSystemModel } from './file-system-model';
import type { ImageLibrary } from '../../src/adapters/images/image-store-adapter';
import type { ImageSize } from '../../src/domain/scan';
import type { PhonePlatform } from '../../src/ports/system';

/** The models store an image file as this object in JSON. */
export interface ImageFile extends ImageSize {
  exif?: Record<string, string | number>;
  /** The gray level of each line of text on a transparent background. */
  textLevels?: number[];
  /** The gray level of each line of text that differs from the opaque background. */
  visibleTextLevels?: number[];
}

interface ImageModel {
  library: ImageLibrary;
  /** Every URI that was passed to an image loader. */
  loadedUris: string[];
  /** Native contexts and bitmaps that have not been released. */
  retainedObjects: Set<object>;
}

const EXIF_ROTATE_90 = 6;

function getUprightSize({ width, height, exif }: ImageFile): ImageSize {
  return exif?.Orientation === EXIF_ROTATE_90 ? { width: height, height: width } : { width, height };
}

/** Throws unless `uri` names an image file. */
export function readImageFile(fileSystem: FileSystemModel, uri: string): ImageFile {
  return JSON.parse(fileSystem.state.files.get(uri) ?? '') as ImageFile;
}

/** A model of expo-image-manipulator with its patch, and of React Native's `Image.getSize`. */
export function createImageModel(platform: PhonePlatform, fileSystem: FileSystemModel): ImageModel {
  const loadedUris: string[] = [];
  const retainedObjects = new Set<object>();
  let savedFileCount = 0;

  function createSharedObject(members: object): object {
    const sharedObject: object = { ...members, release: () => retainedObjects.delete(sharedObject) };
    retainedObjects.add(sharedObject);
    return sharedObject;
  }

  function loadImage(uri: string): ImageFile {
    loadedUris.push(uri);
    return readImageFile(fileSystem, uri);
  }

  function renderImage(source: string | ImageFile, { maxWidth = Infinity, maxHeight = Infinity }): object {
    const image = typeof source === 'string' ? loadImage(source) : source;
    const { textLevels } = image;
    const { width, height } = getUprightSize(image);
    const scale = Math.min(maxWidth / width, maxHeight / height, 1);
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    return createSharedObject({
      ...size,
      textLevels,
      async saveAsync({ backgroundLevel = 255 }) {
        const visibleTextLevels = textLevels?.filter((level) => level !== backgroundLevel);
        const uri = `${CACHE_URI}/ImageManipulator/${++savedFileCount}.jpg`;
        fileSystem.addFile(uri, JSON.stringify({ ...size, visibleTextLevels }));
        return { uri, ...size };
      },
    });
  }

  const library = {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: (source: string | ImageSize, bounds = {}) =>
        createSharedObject({ renderAsync: async () => renderImage(source, bounds) }),
    },
    getImageSize: async (uri: string) => (platform === 'ios' ? getUprightSize(loadImage(uri)) : loadImage(uri)),
  };
  return { library: library as unknown as ImageLibrary, loadedUris, retainedObjects };
}
