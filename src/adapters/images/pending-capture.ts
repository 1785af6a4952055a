import type { Directory, File } from 'expo-file-system';

import { deleteIfExists, type FileSystemLibrary } from '../file-system';

/**
 * Android can end this app while the camera app is open. The picker library then discards the result, but the camera
 * app still writes the photo to the empty file that the library created for it.
 */
interface PendingCapture {
  /** Records on disk that `capturePhoto` is in progress. A failure to record it does not prevent the call. */
  trackCapture: <Result>(capturePhoto: () => Promise<Result>) => Promise<Result>;
  /** Returns, at most once, the photo of a capture that an earlier process did not finish. */
  takeInterruptedPhoto: () => File | null;
}

/** Holds the URIs of the files that preceded the capture. */
const MARKER_FILE_NAME = 'pending-capture.json';

/** `directory` is where the picker library creates its files. */
export function createPendingCapture(fileSystem: FileSystemLibrary, directory: Directory): PendingCapture {
  const markerFile = new fileSystem.File(directory, MARKER_FILE_NAME);
  let hasStartedCapture = false;

  async function writeMarker(): Promise<void> {
    directory.create({ idempotent: true });
    await markerFile.write(JSON.stringify(directory.list().map(({ uri }) => uri)));
  }

  return {
    async trackCapture(capturePhoto) {
      hasStartedCapture = true;
      await writeMarker().catch(() => undefined);
      return capturePhoto().finally(() => deleteIfExists(markerFile));
    },
    takeInterruptedPhoto() {
      if (hasStartedCapture || !markerFile.exists) return null;
      const markerText = markerFile.textSync();
      markerFile.delete();
      const earlierUris = JSON.parse(markerText) as string[];
      const files = directory.list().filter((entry) => entry instanceof fileSystem.File);
      return files.find(({ uri, size }) => size > 0 && !earlierUris.includes(uri)) ?? null;
    },
  };
}
