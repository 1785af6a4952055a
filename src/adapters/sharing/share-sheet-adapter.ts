import type * as ExpoSharing from 'expo-sharing';

import type { ShareSheet } from '../../ports/sharing';
import { CACHE_DIRECTORY_NAMES, deleteIfExists, type FileSystemLibrary } from '../file-system';

export type ShareSheetLibrary = Pick<typeof ExpoSharing, 'shareAsync'>;

/** Characters that select another directory or have a meaning in a file URI. */
const RESERVED_CHARACTERS = /[/\\%#?]/g;

export function createShareSheetAdapter(
  library: ShareSheetLibrary,
  { Directory, File, Paths }: FileSystemLibrary,
): ShareSheet {
  return {
    // The receiving app can read the file after `shareAsync` resolves, so it stays until the next share or launch.
    async shareFile({ fileName, mimeType, content }) {
      const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAMES.outgoingFiles);
      deleteIfExists(directory);
      directory.create();
      const file = new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
      await file.write(content);
      await library.shareAsync(file.uri, { mimeType });
    },
  };
}
