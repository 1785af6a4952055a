import type { ImageSize } from '../domain/scan';

/** Paths are relative to the document directory. */
export interface StoredImage {
  imagePath: string;
  thumbnailPath: string;
  imageSize: ImageSize;
}

type SaveImageResult = { status: 'saved'; image: StoredImage } | { status: 'undecodable' };

export interface ImageStore {
  /**
   * Stores an upright, downscaled copy of `sourceUri` without metadata, and a thumbnail. A background that contrasts
   * with the content replaces transparency. Rejects on a write failure.
   */
  saveImage: (scanId: string, sourceUri: string) => Promise<SaveImageResult>;
  resolveImageUri: (path: string) => string;
  /** Deletes the image and thumbnail of `scanId`. Resolves when they are already missing. */
  deleteImage: (scanId: string) => Promise<void>;
}
