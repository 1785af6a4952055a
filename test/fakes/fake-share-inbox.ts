import { createListenerSet } from './listener-set';
import type { SharedContent, ShareInbox } from '../../src/ports/sharing';

export interface FakeShareInbox extends ShareInbox {
  state: SharedContent;
  /** Replaces the inbox's content and notifies the subscribers. Without one, the share launches the app. */
  receiveShare: (content: Partial<SharedContent>) => void;
}

export function createShareInboxState(): SharedContent {
  return { images: [], texts: [] };
}

export function createFakeShareInbox(state = createShareInboxState()): FakeShareInbox {
  const shareListeners = createListenerSet();
  return {
    state,
    getSharedContent: async () => ({ images: state.images.map((image) => ({ ...image })), texts: [...state.texts] }),
    clearSharedContent: async () => void Object.assign(state, createShareInboxState()),
    subscribeToShares: shareListeners.addListener,
    receiveShare(content) {
      Object.assign(state, createShareInboxState(), content);
      shareListeners.callListeners();
    },
  };
}
