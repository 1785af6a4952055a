import type { FileSystemLibrary } from '../../src/adapters/file-system';
import type { PhonePlatform } from '../../src/ports/system';

interface FileSystemModelState {
  /** Maps the URI of each file to its content. */
  files: Map<string, string>;
  directoryUris: Set<string>;
  backupExcludedUris: Set<string>;
  isDiskFull: boolean;
}

export interface FileSystemModel {
  library: FileSystemLibrary;
  state: FileSystemModelState;
  /** Writes a file as another native module does, creating its directory. */
  addFile: (uri: string, content: string) => void;
  listFileUris: (directoryUri: string) => string[];
}

export const DOCUMENT_URI = 'file:///app/documents';
export const CACHE_URI = 'file:///app/cache';

function joinUri(...segments: (string | { uri: string })[]): string {
  return segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** A model of expo-file-system. It throws for a missing entry or parent directory, and for an existing destination. */
export function createFileSystemModel(platform: PhonePlatform): FileSystemModel {
  const files = new Map<string, string>();
  const directoryUris = new Set([DOCUMENT_URI, CACHE_URI]);
  const state: FileSystemModelState = { files, directoryUris, backupExcludedUris: new Set(), isDiskFull: false };

  function listFileUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  function assertExists(uri: string): void {
    if (!files.has(uri) && !directoryUris.has(uri)) throw new Error(`${uri} does not exist`);
  }

  function writeFile(uri: string, content: string): void {
    assertExists(getParentUri(uri));
    if (state.isDiskFull) throw new Error(`ENOSPC: cannot write ${uri}`);
    files.set(uri, content);
  }

  class FileSystemEntry {
    uri: string;

    constructor(...segments: (string | { uri: string })[]) {
      this.uri = joinUri(...segments);
    }

    get exists(): boolean {
      return files.has(this.uri) || directoryUris.has(this.uri);
    }

    delete(): void {
      assertExists(this.uri);
      directoryUris.delete(this.uri);
      for (const uri of [this.uri, ...listFileUris(this.uri)]) files.delete(uri);
    }
  }

  class Directory extends FileSystemEntry {
    create({ idempotent = false } = {}): void {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      directoryUris.add(this.uri);
    }

    list(): File[] {
      assertExists(this.uri);
      return listFileUris(this.uri).map((uri) => new File(uri));
    }
  }

  class File extends FileSystemEntry {
    get size(): number {
      return files.get(this.uri)?.length ?? 0;
    }

    textSync(): string {
      assertExists(this.uri);
      return files.get(this.uri) ?? '';
    }

    async write(content: string): Promise<void> {
      writeFile(this.uri, content);
    }

    async move(destination: File, { overwrite = false } = {}): Promise<void> {
      assertExists(this.uri);
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
      writeFile(destination.uri, files.get(this.uri) ?? '');
      files.delete(this.uri);
    }

    open(): { readBytes: (length: number) => Promise<Uint8Array>; close: () => void } {
      assertExists(this.uri);
      const bytes = Buffer.from(files.get(this.uri) ?? '', 'latin1');
      return { readBytes: async (length) => bytes.subarray(0, length), close: () => undefined };
    }
  }

  const library = {
    Directory,
    File,
    FileMode: { ReadOnly: 'r' },
    Paths: { document: new Directory(DOCUMENT_URI), cache: new Directory(CACHE_URI), join: joinUri },
    excludeFromBackup: platform === 'ios' ? excludeFromBackup : null,
  };

  function excludeFromBackup(uri: string): void {
    assertExists(uri);
    state.backupExcludedUris.add(uri);
  }

  return {
    library: library as unknown as FileSystemLibrary,
    state,
    listFileUris,
    addFile(uri, content) {
      directoryUris.add(getParentUri(uri));
      writeFile(uri, content);
    },
  };
}
