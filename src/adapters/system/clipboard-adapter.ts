import type * as ExpoClipboard from 'expo-clipboard';

import type { Clipboard } from '../../ports/system';

export function createClipboardAdapter(library: Pick<typeof ExpoClipboard, 'getStringAsync'>): Clipboard {
  return { readText: () => library.getStringAsync() };
}
