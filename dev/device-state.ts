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

/** Returns an observable state whose every mutation is written to `localStorage`. */
export function loadDeviceState(): DeviceState {
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceState>;
  const state = proxy({ ...createInitialState(), ...storedState });
  subscribe(state, () => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return state;
}
