import type { AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../../ports/system';

interface AppStateLibrary {
  addEventListener: (type: 'change', listener: (status: AppStateStatus) => void) => { remove: () => void };
}

export function createAppLifecycleAdapter(appState: AppStateLibrary): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = appState.addEventListener('change', (status) => {
        if (status === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
