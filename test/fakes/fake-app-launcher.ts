import type { AppLauncher } from '../../src/ports/system';

export interface AppLauncherState {
  hasMapsApp: boolean;
  mapDestinations: string[];
  settingsOpenCount: number;
}

export interface FakeAppLauncher extends AppLauncher {
  state: AppLauncherState;
}

export function createAppLauncherState(): AppLauncherState {
  return { hasMapsApp: true, mapDestinations: [], settingsOpenCount: 0 };
}

export function createFakeAppLauncher(state = createAppLauncherState()): FakeAppLauncher {
  return {
    state,
    async openMaps(destination) {
      if (!state.hasMapsApp) return 'unavailable';
      state.mapDestinations.push(destination);
      return 'opened';
    },
    async openSettings() {
      state.settingsOpenCount += 1;
    },
  };
}
