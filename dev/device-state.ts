import { proxy, subscribe } from 'valtio';

import type { SharedContent } from '../src/ports/sharing';
import { createAppLauncherState, type AppLauncherState } from '../test/fakes/fake-app-launcher';
import { createCalendarState, createDeviceCalendar, type CalendarState } from '../test/fakes/fake-calendar';
import { createHapticsState, type HapticsState } from '../test/fakes/fake-haptics';
import {
  createNotificationSchedulerState,
  type NotificationSchedulerState,
} from '../test/fakes/fake-notification-scheduler';
import { createPermissionGateState, type PermissionGateState } from '../test/fakes/fake-permission-gate';
import { createShareInboxState } from '../test/fakes/fake-share-inbox';
import { createSpeechRecognizerState, type SpeechRecognizerState } from '../test/fakes/fake-speech-recognizer';

const STORAGE_KEY = 'device-state';
const WRITE_INTERVAL_MILLISECONDS = 500;
const WORD_INTERVAL_MILLISECONDS = 200;

/** The state of every fake. */
export interface DeviceState {
  appLauncher: AppLauncherState;
  calendar: CalendarState;
  camera: PermissionGateState;
  haptics: HapticsState;
  notifications: NotificationSchedulerState;
  photoLibrary: PermissionGateState;
  shareInbox: SharedContent;
  speech: SpeechRecognizerState;
}

function createInitialState(): DeviceState {
  return {
    appLauncher: createAppLauncherState(),
    calendar: createCalendarState({
      calendars: [
        createDeviceCalendar({ isDefault: true }),
        createDeviceCalendar({ id: 'work', title: 'Work', color: '#D9730D', accountName: 'sam@example.com' }),
      ],
    }),
    camera: createPermissionGateState(),
    haptics: createHapticsState(),
    notifications: createNotificationSchedulerState(),
    photoLibrary: createPermissionGateState(),
    shareInbox: createShareInboxState(),
    speech: createSpeechRecognizerState({ wordIntervalMilliseconds: WORD_INTERVAL_MILLISECONDS }),
  };
}

/** Returns an observable state that is written to `localStorage` shortly after a mutation, or on unload. */
export function loadDeviceState(): DeviceState {
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceState>;
  const state = proxy({ ...createInitialState(), ...storedState });
  let writeTimer: number | null = null;

  function flushState(): void {
    if (writeTimer === null) return;
    writeTimer = null;
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  subscribe(state, () => (writeTimer ??= window.setTimeout(flushState, WRITE_INTERVAL_MILLISECONDS)));
  window.addEventListener('pagehide', flushState);
  return state;
}
