import { delMany, entries, setMany } from 'idb-keyval';

import { decodeImage, drawImage } from './canvas';
import { getStoredImageSize, getThumbnailSize, JPEG_QUALITY } from '../../src/adapters/images/image-format';
import type { ImageSize } from '../../src/domain/scan';
import type { ImageStore } from '../../src/ports/image-store';

function getImagePaths(scanId: string): [imagePath: string, thumbnailPath: string] {
  return [`${scanId}/image.jpg`, `${scanId}/thumbnail.jpg`];
}

function encodeJpeg(bitmap: ImageBitmap, size: ImageSize): Promise<Blob> {
  return drawImage(bitmap, size).canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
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
      const files: [string, Blob][] = [
        [imagePath, await encodeJpeg(bitmap, imageSize)],
        [thumbnailPath, await encodeJpeg(bitmap, getThumbnailSize(bitmap))],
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
    listScanIds: () => Promise.resolve([...new Set([...urisByPath.keys()].map((path) => path.replace(/\/.*/, '')))]),
  };
}
