import type { OutgoingFile, ShareSheet } from '../../src/ports/sharing';

export interface ShareSheetState {
  sharedFiles: OutgoingFile[];
  /** When `false`, `shareFile` rejects. */
  isAvailable: boolean;
}

export interface FakeShareSheet extends ShareSheet {
  state: ShareSheetState;
}

export function createShareSheetState(): ShareSheetState {
  return { sharedFiles: [], isAvailable: true };
}

export function createFakeShareSheet(state = createShareSheetState()): FakeShareSheet {
  return {
    state,
    async shareFile(file) {
      if (!state.isAvailable) throw new Error(`Cannot share ${file.fileName}: the share sheet is unavailable`);
      state.sharedFiles.push({ ...file });
    },
  };
}
