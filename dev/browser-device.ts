import { createBrowserDatabase } from './adapters/database';
import { createBrowserImagePicker } from './adapters/image-picker';
import { createBrowserImageStore } from './adapters/image-store';
import { createPanelSpeechRecognizer } from './adapters/speech-recognizer';
import {
  browserClipboard,
  browserClock,
  browserIdGenerator,
  browserLocalization,
  browserShareSheet,
} from './adapters/system';
import { createBrowserTextRecognizer } from './adapters/text-recognizer';
import { loadDeviceState, type DeviceState } from './device-state';
import { PERMISSIONS_ID, showPanelControl } from './panel/panel-container';
import type { BrowserDatabase } from './workers/sqlite.worker';
import type { Adapters } from '../src/ports/adapters';
import { createFakeAppLauncher } from '../test/fakes/fake-app-launcher';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '../test/fakes/fake-app-lifecycle';
import { createFakeCalendar, type FakeCalendar } from '../test/fakes/fake-calendar';
import { createFakeHaptics } from '../test/fakes/fake-haptics';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '../test/fakes/fake-notification-scheduler';
import { createFakeShareInbox, type FakeShareInbox } from '../test/fakes/fake-share-inbox';
import type { FakeSpeechRecognizer } from '../test/fakes/fake-speech-recognizer';

/** The adapters of the dev entry, with the controls that the device panel and the end-to-end tests use. */
export interface BrowserDevice extends Adapters {
  state: DeviceState;
  appLifecycle: FakeAppLifecycle;
  calendar: FakeCalendar;
  database: BrowserDatabase;
  notificationScheduler: FakeNotificationScheduler;
  shareInbox: FakeShareInbox;
  speechRecognizer: FakeSpeechRecognizer;
}

declare global {
  interface Window {
    device: BrowserDevice;
  }
}

export async function createBrowserDevice(): Promise<BrowserDevice> {
  const state = loadDeviceState();
  return {
    state,
    appLauncher: {
      ...createFakeAppLauncher(state.appLauncher),
      openSettings: () => Promise.resolve(showPanelControl(PERMISSIONS_ID)),
    },
    appLifecycle: createFakeAppLifecycle(),
    calendar: createFakeCalendar(state.calendar, browserClock.getTimeZone),
    clipboard: browserClipboard,
    clock: browserClock,
    database: createBrowserDatabase(),
    haptics: createFakeHaptics(state.haptics),
    idGenerator: browserIdGenerator,
    imagePicker: createBrowserImagePicker(state),
    imageStore: await createBrowserImageStore(),
    localization: browserLocalization,
    notificationScheduler: createFakeNotificationScheduler(state.notifications),
    shareInbox: createFakeShareInbox(state.shareInbox),
    shareSheet: browserShareSheet,
    speechRecognizer: createPanelSpeechRecognizer(state.speech),
    textRecognizer: createBrowserTextRecognizer(),
  };
}
