import { Mutex } from 'async-mutex';

import type { ImagePicker, IncomingImage, PickResult } from '../../ports/image-picker';

/** Decides when the picker's temporary files, which can only be deleted all at once, are no longer in use. */
export interface PickerFiles {
  /** The picker for screens. Its latest pick is in use until it is released or another pick replaces it. */
  imagePicker: Omit<ImagePicker, 'deleteTemporaryFiles'>;
  /** Prevents deletion while `operation` runs. */
  retainFiles: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** Ends the use of the latest pick, with its crops, if one of `images` belongs to it. */
  releasePick: (images: IncomingImage[]) => void;
  /** Does nothing while a file is in use. Never rejects: the next call repeats a failed deletion. */
  deleteUnusedFiles: () => Promise<void>;
}

export function createPickerFiles(imagePicker: ImagePicker): PickerFiles {
  const deletionMutex = new Mutex();
  let retainCount = 0;
  let latestPickUris: string[] = [];

  async function retainFiles<Result>(operation: () => Promise<Result>): Promise<Result> {
    retainCount += 1;
    try {
      if (deletionMutex.isLocked()) await deletionMutex.waitForUnlock();
      return await operation();
    } finally {
      retainCount -= 1;
    }
  }

  function trackPick(openPicker: () => Promise<PickResult>, relatedUris: string[] = []): Promise<PickResult> {
    return retainFiles(async () => {
      const result = await openPicker();
      if (result.status === 'picked') latestPickUris = [...relatedUris, ...result.images.map(({ uri }) => uri)];
      return result;
    });
  }

  return {
    imagePicker: {
      capturePhoto: () => trackPick(imagePicker.capturePhoto),
      recoverPhoto: () => trackPick(imagePicker.recoverPhoto),
      pickImages: (maxImageCount) => trackPick(() => imagePicker.pickImages(maxImageCount)),
      cropImage: (image) => trackPick(() => imagePicker.cropImage(image), latestPickUris),
    },
    retainFiles,
    releasePick(images) {
      if (images.some(({ uri }) => latestPickUris.includes(uri))) latestPickUris = [];
    },
    async deleteUnusedFiles() {
      if (retainCount > 0 || latestPickUris.length > 0) return;
      await deletionMutex.runExclusive(() => imagePicker.deleteTemporaryFiles()).catch(() => undefined);
    },
  };
}
