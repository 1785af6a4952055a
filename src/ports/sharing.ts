import type { IncomingImage } from './image-picker';
import type { Unsubscribe } from './system';

export interface SharedContent {
  images: IncomingImage[];
  /** A shared URL is plain text; it is never fetched. */
  texts: string[];
}

/** Content that other apps share into this one. */
export interface ShareInbox {
  /** Returns the same content until `clearSharedContent` is called. */
  getSharedContent: () => Promise<SharedContent>;
  /** Also deletes the cached copies of shared images. */
  clearSharedContent: () => Promise<void>;
  /** Calls `listener` when content may have arrived while the app is running. */
  subscribeToShares: (listener: () => void) => Unsubscribe;
}

export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface ShareSheet {
  shareFile: (file: OutgoingFile) => Promise<void>;
}
