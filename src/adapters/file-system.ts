import type * as ExpoFileSystem from 'expo-file-system';

export interface FileSystemLibrary extends Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'> {
  /** `null` on Android, where the manifest disables backups for the whole app. */
  excludeFromBackup: ((uri: string) => void) | null;
}

/** Cache directories that hold user data only while an operation runs. */
export const CACHE_DIRECTORY_NAMES = { encodedImages: 'ImageManipulator', outgoingFiles: 'outgoing-files' };

export function deleteIfExists(entry: ExpoFileSystem.Directory | ExpoFileSystem.File): void {
  if (entry.exists) entry.delete();
}

/** Creates `name` in the document directory if it is missing. Throws unless it is excluded from backups. */
export function preparePrivateDirectory(fileSystem: FileSystemLibrary, name: string): ExpoFileSystem.Directory {
  const directory = new fileSystem.Directory(fileSystem.Paths.document, name);
  directory.create({ idempotent: true });
  fileSystem.excludeFromBackup?.(directory.uri);
  return directory;
}

/** Deletes the files that an earlier launch left in the cache. */
export function deleteCachedFiles({ Directory, Paths }: FileSystemLibrary): void {
  for (const name of Object.values(CACHE_DIRECTORY_NAMES)) {
    try {
      deleteIfExists(new Directory(Paths.cache, name));
    } catch {
      // A failure must not prevent the launch. The next launch repeats the deletion.
    }
  }
}
