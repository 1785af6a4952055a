import { delMany, entries, setMany } from 'idb-keyval';

import { decodeImage, drawImage } from './canvas';
import { selectBackgroundLevel, type JpegOptions } from '../../src/adapters/images/background-level';
import { getStoredImageSize, getThumbnailSize, JPEG_QUALITY } from '../../src/adapters/images/image-format';
import type { ImageSize } from '../../src/domain/scan';
import type { ImageStore } from '../../src/ports/image-store';

function getImagePaths(scanId: string): [imagePath: string, thumbnailPath: string] {
  return [`${scanId}/image.jpg`, `${scanId}/thumbnail.jpg`];
}

function encodeJpeg(bitmap: ImageBitmap, size: ImageSize, { quality, backgroundLevel }: JpegOptions): Promise<Blob> {
  return drawImage(bitmap, size, backgroundLevel).canvas.convertToBlob({ type: 'image/jpeg', quality });
}

/** Keeps images in IndexedDB, with an object URL for each. */
export async function createBrowserImageStore(): Promise<ImageStore> {
  const urisByPath = new Map<string, string>();

  function registerFiles(files: [string, Blob][]): void {
    for (const [path, blob] of files) urisByPath.set(path, URL.createObjectURL(blob));
  }

  registerFiles(await entries<string, Blob>());
  return {
    saveImage: async (scanId, sourceUri) => {
      const bitmap = await decodeImage(sourceUri).catch(() => null);
      if (bitmap === null) return { status: 'undecodable' };
      const imageSize = getStoredImageSize(bitmap);
      const [imagePath, thumbnailPath] = getImagePaths(scanId);
      const thumbnailSize = getThumbnailSize(bitmap);
      const thumbnail = drawImage(bitmap, thumbnailSize).canvas.transferToImageBitmap();
      const backgroundLevel = await selectBackgroundLevel(
        async (options) => (await encodeJpeg(thumbnail, thumbnailSize, options)).size,
      );
      const jpegOptions = { quality: JPEG_QUALITY, backgroundLevel };
      const files: [string, Blob][] = [
        [imagePath, await encodeJpeg(bitmap, imageSize, jpegOptions)],
        [thumbnailPath, await encodeJpeg(thumbnail, thumbnailSize, jpegOptions)],
      ];
      await setMany(files);
      registerFiles(files);
      return { status: 'saved', image: { imagePath, thumbnailPath, imageSize } };
    },
    resolveImageUri: (path) => urisByPath.get(path) ?? `/${path}`,
    deleteImage: async (scanId) => {
      const paths = getImagePaths(scanId);
      await delMany(paths);
      for (const path of paths) urisByPath.delete(path);
    },
  };
}
