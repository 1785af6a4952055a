import { createFakeAppLauncher, type FakeAppLauncher } from './fake-app-launcher';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createCalendarState, createFakeCalendar, type FakeCalendar } from './fake-calendar';
import { createFakeClipboard, type FakeClipboard } from './fake-clipboard';
import { createClockState, createFakeClock, type ClockState, type FakeClock } from './fake-clock';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { createFakeIdGenerator } from './fake-id-generator';
import { createFakeImagePicker, createImagePickerState, type FakeImagePicker } from './fake-image-picker';
import { createFakeImageStore, type FakeImageStore } from './fake-image-store';
import { createFakeLocalization, createLocalizationState, type FakeLocalization } from './fake-localization';
import {
  createFakeNotificationScheduler,
  createNotificationSchedulerState,
  type FakeNotificationScheduler,
} from './fake-notification-scheduler';
import { createPermissionGateState } from './fake-permission-gate';
import { createFakeShareInbox, type FakeShareInbox } from './fake-share-inbox';
import { createFakeShareSheet, type FakeShareSheet } from './fake-share-sheet';
import {
  createFakeSpeechRecognizer,
  createSpeechRecognizerState,
  type FakeSpeechRecognizer,
} from './fake-speech-recognizer';
import { createFakeTextRecognizer, type FakeTextRecognizer } from './fake-text-recognizer';
import { createNodeDatabase, type NodeDatabase } from './node-database';
import type { Adapters } from '../../src/ports/adapters';
import type { PermissionState } from '../../src/ports/permission';
import type { LocalePreferences, PhonePlatform } from '../../src/ports/system';

export interface FakeAdapters extends Adapters {
  appLauncher: FakeAppLauncher;
  appLifecycle: FakeAppLifecycle;
  calendar: FakeCalendar;
  clipboard: FakeClipboard;
  clock: FakeClock;
  database: NodeDatabase;
  haptics: FakeHaptics;
  imagePicker: FakeImagePicker;
  imageStore: FakeImageStore;
  localization: FakeLocalization;
  notificationScheduler: FakeNotificationScheduler;
  shareInbox: FakeShareInbox;
  shareSheet: FakeShareSheet;
  speechRecognizer: FakeSpeechRecognizer;
  textRecognizer: FakeTextRecognizer;
}

export interface FakeAdapterOptions extends Partial<ClockState> {
  platform?: PhonePlatform;
  /** Initial state of every permission. */
  permission?: PermissionState;
  /** Defaults to a database in memory. */
  databasePath?: string;
  locale?: Partial<LocalePreferences>;
}

/** Defaults to a fresh install on iOS whose user grants every permission prompt. */
export function createFakeAdapters(options: FakeAdapterOptions = {}): FakeAdapters {
  const { platform = 'ios', permission = 'undetermined' } = options;
  const clock = createFakeClock(createClockState(options));
  return {
    appLauncher: createFakeAppLauncher(),
    appLifecycle: createFakeAppLifecycle(),
    calendar: createFakeCalendar(createCalendarState({ platform, permission }), clock.getTimeZone),
    clipboard: createFakeClipboard(),
    clock,
    database: createNodeDatabase(options.databasePath),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    imagePicker: createFakeImagePicker(
      createImagePickerState({
        camera: { ...createPermissionGateState(), permission },
        library: { ...createPermissionGateState(), permission },
      }),
    ),
    imageStore: createFakeImageStore(),
    localization: createFakeLocalization(createLocalizationState(options.locale)),
    notificationScheduler: createFakeNotificationScheduler(
      createNotificationSchedulerState({ platform, permission }),
      clock.getCurrentTime,
    ),
    shareInbox: createFakeShareInbox(),
    shareSheet: createFakeShareSheet(),
    speechRecognizer: createFakeSpeechRecognizer(createSpeechRecognizerState({ permission })),
    textRecognizer: createFakeTextRecognizer(),
  };
}
