import type * as ExpoSharing from 'expo-sharing';

import type { IncomingImage } from '../../ports/image-picker';
import type { ShareInbox } from '../../ports/sharing';
import type { AppLifecycle } from '../../ports/system';
import type { FileSystemLibrary } from '../file-system';
import { findCaptureTime, METADATA_BYTE_COUNT } from '../images/capture-time';

export interface ShareInboxLibraries {
  /** Excludes the library's functions that resolve payloads, because they fetch shared URLs. */
  sharing: Pick<typeof ExpoSharing, 'clearSharedPayloads' | 'getSharedPayloads'>;
  linking: { addEventListener: (type: 'url', listener: (event: { url: string }) => void) => { remove: () => void } };
  fileSystem: FileSystemLibrary;
}

const SHARE_URL_SUFFIX = '://expo-sharing';

/** The library reports neither a size nor a date, so both come from the file. */
async function readIncomingImage(uri: string, { File, FileMode }: FileSystemLibrary): Promise<IncomingImage> {
  try {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    const header = await handle.readBytes(METADATA_BYTE_COUNT).finally(() => handle.close());
    return { uri, byteCount: file.size || null, capturedAt: findCaptureTime(new TextDecoder().decode(header)) };
  } catch {
    // Some Android content providers refuse a file handle although the image can be decoded.
    return { uri, byteCount: null, capturedAt: null };
  }
}

export function createShareInboxAdapter(
  { sharing, linking, fileSystem }: ShareInboxLibraries,
  appLifecycle: AppLifecycle,
): ShareInbox {
  return {
    async getSharedContent() {
      const payloads = sharing.getSharedPayloads();
      const listValues = (...shareTypes: ExpoSharing.ShareType[]): string[] =>
        payloads.filter(({ shareType }) => shareTypes.includes(shareType)).map(({ value }) => value);
      return {
        images: await Promise.all(listValues('image').map((uri) => readIncomingImage(uri, fileSystem))),
        texts: listValues('text', 'url'),
      };
    },
    // eslint-disable-next-line @typescript-eslint/require-await -- A synchronous failure must reject.
    clearSharedContent: async () => sharing.clearSharedPayloads(),
    subscribeToShares(listener) {
      const linkSubscription = linking.addEventListener('url', ({ url }) => {
        if (url.endsWith(SHARE_URL_SUFFIX)) listener();
      });
      // The iOS extension stores its content even when it fails to open the link.
      const unsubscribeFromForeground = appLifecycle.subscribeToForeground(listener);
      return () => {
        linkSubscription.remove();
        unsubscribeFromForeground();
      };
    },
  };
}
