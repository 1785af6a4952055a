import type { SharePayload } from 'expo-sharing';

import type { FileSystemModel } from './file-system-model';
import { createCodedError } from './native-responses';
import type { ShareInboxLibraries } from '../../src/adapters/sharing/share-inbox-adapter';
import type { ShareSheetLibrary } from '../../src/adapters/sharing/share-sheet-adapter';
import type { PhonePlatform } from '../../src/ports/system';
import { createShareSheetState, type ShareSheetState } from '../fakes/fake-share-sheet';
import { createListenerSet } from '../fakes/listener-set';

interface SharingModel extends Pick<ShareInboxLibraries, 'linking'> {
  sharing: ShareInboxLibraries['sharing'] & ShareSheetLibrary;
  state: ShareSheetState;
  /** Replaces the payloads with `texts` and with one image file for each of `imageContents`, then opens the app. */
  receiveShare: (texts: string[], imageContents?: string[]) => void;
  openLink: (url: string) => void;
}

/** A model of expo-sharing. iOS copies a shared image to the App Group; Android keeps the sender's URI. */
export function createSharingModel(platform: PhonePlatform, fileSystem: FileSystemModel): SharingModel {
  const state = createShareSheetState();
  const linkListeners = createListenerSet<{ url: string }>();
  const imageDirectoryUri = platform === 'ios' ? 'file:///app-group/expo-sharing' : 'content://sender/images';
  let payloads: SharePayload[] = [];

  function createImagePayload(content: string, index: number): SharePayload {
    const uri = `${imageDirectoryUri}/${index}`;
    fileSystem.addFile(uri, content);
    return { value: uri, shareType: 'image', mimeType: 'image/jpeg' };
  }

  function createTextPayload(value: string): SharePayload {
    return { value, shareType: /^https?:\S+$/.test(value) ? 'url' : 'text', mimeType: 'text/plain' };
  }

  return {
    state,
    linking: { addEventListener: (_type, listener) => ({ remove: linkListeners.addListener(listener) }) },
    sharing: {
      getSharedPayloads: () => payloads,
      clearSharedPayloads() {
        payloads = [];
      },
      async shareAsync(uri, { mimeType = '*/*' } = {}) {
        const content = fileSystem.state.files.get(uri);
        if (content === undefined || !state.isAvailable) throw createCodedError('ERR_SHARING_FAILED');
        state.sharedFiles.push({ fileName: uri.slice(uri.lastIndexOf('/') + 1), mimeType, content });
      },
    },
    receiveShare(texts, imageContents = []) {
      payloads = [...imageContents.map(createImagePayload), ...texts.map(createTextPayload)];
      linkListeners.callListeners({ url: 'photocalendar://expo-sharing' });
    },
    openLink: (url) => linkListeners.callListeners({ url }),
  };
}
