import type { LocalDateTime } from '../domain/time';

/** An image outside the app's storage: a temporary file of the picker, or an item shared by another app. */
export interface IncomingImage {
  uri: string;
  byteCount: number | null;
  /** Capture time from the image's metadata. */
  capturedAt: LocalDateTime | null;
}

export type PickResult =
  | { status: 'picked'; images: IncomingImage[] }
  | { status: 'cancelled' }
  | { status: 'permission-denied' }
  | { status: 'failed' };

/** No function rejects. */
export interface ImagePicker {
  capturePhoto: () => Promise<PickResult>;
  /**
   * Resolves, at most once, to the photo of a `capturePhoto` call during which the system ended the app, else to
   * `cancelled`. It must precede `deleteTemporaryFiles`.
   */
  recoverPhoto: () => Promise<PickResult>;
  /** Not every system picker enforces `maxImageCount`, so the result can exceed it. */
  pickImages: (maxImageCount: number) => Promise<PickResult>;
  /** The result is a new temporary file with the `capturedAt` of `image`. */
  cropImage: (image: IncomingImage) => Promise<PickResult>;
  /** Deletes every file that the picker has created, in earlier launches too. */
  deleteTemporaryFiles: () => Promise<void>;
}
