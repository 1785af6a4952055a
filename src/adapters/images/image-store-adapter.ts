import type * as ExpoImageManipulator from 'expo-image-manipulator';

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

  /** Encodes pixels only, so the file has none of the source's metadata. */
  async function writeImage(image: ImageRef, path: string): Promise<void> {
    const { uri } = await image.saveAsync({ format: library.SaveFormat.JPEG, compress: JPEG_QUALITY });
    await new File(uri).move(new File(Paths.document, path), { overwrite: true });
  }

  return {
    async saveImage(scanId, sourceUri) {
      preparePrivateDirectory(fileSystem, IMAGE_DIRECTORY_NAME);
      const image = await decodeImage(sourceUri);
      if (image === null) return { status: 'undecodable' };
      try {
        const paths = getImagePaths(scanId);
        const imageSize = { width: image.width, height: image.height };
        await writeImage(image, paths.imagePath);
        const thumbnail = await renderImage(image, getThumbnailSize(imageSize));
        await writeImage(thumbnail, paths.thumbnailPath).finally(() => thumbnail.release());
        return { status: 'saved', image: { ...paths, imageSize } };
      } finally {
        image.release();
      }
    },
    // The path of the iOS document directory can change with an app update.
    resolveImageUri: (path) => Paths.join(Paths.document, path),
    // eslint-disable-next-line @typescript-eslint/require-await -- A synchronous failure must reject.
    async deleteImage(scanId) {
      for (const path of Object.values(getImagePaths(scanId))) deleteIfExists(new File(Paths.document, path));
    },
    async listScanIds() {
      const fileNames = await fileSystem.readDirectoryAsync(
        preparePrivateDirectory(fileSystem, IMAGE_DIRECTORY_NAME).uri,
      );
      return [...new Set(fileNames.map((fileName) => fileName.slice(0, fileName.indexOf('.'))))];
    },
  };
}
