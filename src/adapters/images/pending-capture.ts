import type { Directory, File } from 'expo-file-system';

import { deleteIfExists, type FileSystemLibrary } from '../file-system';

/**
 * Android can end this app while the camera app is open. The picker library then discards the result, but the camera
 * app still writes the photo to the empty file that the library created for it.
 */
export interface PendingCapture {
  /** Records on disk that `capturePhoto` is in progress. A failure to record it does not prevent the call. */
  trackCapture: <Result>(capturePhoto: () => Promise<Result>) => Promise<Result>;
  /** Resolves, at most once, to the photo of a capture that an earlier process did not finish. */
  takeInterruptedPhoto: () => Promise<File | null>;
}

/** Holds the names of the files that preceded the capture. */
const MARKER_FILE_NAME = 'pending-capture.json';

/** `directory` is where the picker library creates its files. */
export function createPendingCapture(fileSystem: FileSystemLibrary, directory: Directory): PendingCapture {
  const markerFile = new fileSystem.File(directory, MARKER_FILE_NAME);
  let hasStartedCapture = false;

  async function writeMarker(): Promise<void> {
    directory.create({ idempotent: true });
    await markerFile.write(JSON.stringify(await fileSystem.readDirectoryAsync(directory.uri)));
  }

  return {
    async trackCapture(capturePhoto) {
      hasStartedCapture = true;
      await writeMarker().catch(() => undefined);
      return capturePhoto().finally(() => deleteIfExists(markerFile));
    },
    async takeInterruptedPhoto() {
      if (hasStartedCapture || !markerFile.exists) return null;
      const markerText = markerFile.textSync();
      markerFile.delete();
      const earlierNames = JSON.parse(markerText) as string[];
      const newFiles = (await fileSystem.readDirectoryAsync(directory.uri))
        .filter((name) => !earlierNames.includes(name))
        .map((name) => new fileSystem.File(directory, name));
      return newFiles.find(({ size }) => size > 0) ?? null;
    },
  };
}
