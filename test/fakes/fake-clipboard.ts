import type { Clipboard } from '../../src/ports/system';

interface ClipboardState {
  text: string;
}

export interface FakeClipboard extends Clipboard {
  state: ClipboardState;
}

export function createFakeClipboard(state: ClipboardState = { text: '' }): FakeClipboard {
  return { state, readText: async () => state.text };
}
