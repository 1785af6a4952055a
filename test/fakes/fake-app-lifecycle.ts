import { createListenerSet } from './listener-set';
import type { AppLifecycle } from '../../src/ports/system';

export interface FakeAppLifecycle extends AppLifecycle {
  enterForeground: () => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundListeners = createListenerSet();
  return { subscribeToForeground: foregroundListeners.addListener, enterForeground: foregroundListeners.callListeners };
}
