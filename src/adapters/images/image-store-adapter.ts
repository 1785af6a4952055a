import type { File as ExpoFile } from 'expo-file-system';
import type * as ExpoImageManipulator from 'expo-image-manipulator';

import { selectBackgroundLevel, type JpegOptions } from './background-level';
import { getStoredImageSize, getThumbnailSize, JPEG_QUALITY } from './image-format';
import type { ImageSize } from '../../domain/scan';
import type { ImageStore, StoredImage } from '../../ports/image-store';
import { deleteIfExists, preparePrivateDirectory, type FileSystemLibrary } from '../file-system';

type ImageRef = ExpoImageManipulator.ImageRef;

export interface ImageLibrary extends Pick<typeof ExpoImageManipulator, 'SaveFormat'> {
  ImageManipulator: Pick<typeof ExpoImageManipulator.ImageManipulator, 'manipulate'>;
  /** The result may ignore the EXIF orientation. */
  getImageSize: (uri: string) => Promise<ImageSize>;
}

const IMAGE_DIRECTORY_NAME = 'images';
/** Both image loaders would download any other URI, and a sharing app chooses the URI. */
const LOCAL_URI = /^(?:file|content):\/\//;

function getImagePaths(scanId: string): Omit<StoredImage, 'imageSize'> {
  return {
    imagePath: `${IMAGE_DIRECTORY_NAME}/${scanId}.jpg`,
    thumbnailPath: `${IMAGE_DIRECTORY_NAME}/${scanId}.thumbnail.jpg`,
  };
}

export function createImageStoreAdapter(library: ImageLibrary, fileSystem: FileSystemLibrary): ImageStore {
  const { File, Paths } = fileSystem;

  /** Downscales while decoding. Square bounds give the same result in either orientation. */
  async function renderImage(source: string | ImageRef, { width, height }: ImageSize): Promise<ImageRef> {
    const longSide = Math.max(width, height);
    const context = library.ImageManipulator.manipulate(source, { maxWidth: longSide, maxHeight: longSide });
    try {
      return await context.renderAsync();
    } finally {
      context.release();
    }
  }

  async function decodeImage(sourceUri: string): Promise<ImageRef | null> {
    if (!LOCAL_URI.test(sourceUri)) return null;
    try {
      return await renderImage(sourceUri, getStoredImageSize(await library.getImageSize(sourceUri)));
    } catch {
      return null;
    }
  }

  /** Encodes pixels only, so the file has none of the source's metadata. The file is in the cache directory. */
  async function encodeJpeg(image: ImageRef, { quality, backgroundLevel }: JpegOptions): Promise<ExpoFile> {
    // The library's patch adds `backgroundLevel`.
    const saveOptions = { format: library.SaveFormat.JPEG, compress: quality, backgroundLevel };
    return new File((await image.saveAsync(saveOptions)).uri);
  }

  async function countJpegBytes(image: ImageRef, options: JpegOptions): Promise<number> {
    const file = await encodeJpeg(image, options);
    const { size } = file;
    file.delete();
    return size;
  }

  async function writeImage(image: ImageRef, path: string, backgroundLevel: number): Promise<void> {
    const file = await encodeJpeg(image, { quality: JPEG_QUALITY, backgroundLevel });
    await file.move(new File(Paths.document, path), { overwrite: true });
  }

  async function writeImageFiles(scanId: string, image: ImageRef): Promise<StoredImage> {
    const paths = getImagePaths(scanId);
    const imageSize = { width: image.width, height: image.height };
    const thumbnail = await renderImage(image, getThumbnailSize(imageSize));
    try {
      const backgroundLevel = await selectBackgroundLevel((options) => countJpegBytes(thumbnail, options));
      await writeImage(image, paths.imagePath, backgroundLevel);
      await writeImage(thumbnail, paths.thumbnailPath, backgroundLevel);
      return { ...paths, imageSize };
    } finally {
      thumbnail.release();
    }
  }

  return {
    async saveImage(scanId, sourceUri) {
      preparePrivateDirectory(fileSystem, IMAGE_DIRECTORY_NAME);
      const image = await decodeImage(sourceUri);
      if (image === null) return { status: 'undecodable' };
      return { status: 'saved', image: await writeImageFiles(scanId, image).finally(() => image.release()) };
    },
    // The path of the iOS document directory can change with an app update.
    resolveImageUri: (path) => Paths.join(Paths.document, path),
    // eslint-disable-next-line @typescript-eslint/require-await -- A synchronous failure must reject.
    async deleteImage(scanId) {
      for (const path of Object.values(getImagePaths(scanId))) deleteIfExists(new File(Paths.document, path));
    },
  };
}
