import { randomUUID } from 'node:crypto';

import type { AppStateStatus } from 'react-native';

import { createAppLauncherAdapter } from '../../src/adapters/system/app-launcher-adapter';
import { createAppLifecycleAdapter } from '../../src/adapters/system/app-lifecycle-adapter';
import { createClipboardAdapter } from '../../src/adapters/system/clipboard-adapter';
import { createHapticsAdapter, type HapticsLibrary } from '../../src/adapters/system/haptics-adapter';
import { createIdGeneratorAdapter } from '../../src/adapters/system/id-generator-adapter';
import {
  createClockAdapter,
  createLocalizationAdapter,
  type LocalizationLibrary,
} from '../../src/adapters/system/localization-adapters';
import type { PhonePlatform } from '../../src/ports/system';
import { createAppLauncherState, createFakeAppLauncher } from '../fakes/fake-app-launcher';
import { createFakeAppLifecycle } from '../fakes/fake-app-lifecycle';
import { createFakeClipboard } from '../fakes/fake-clipboard';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeHaptics } from '../fakes/fake-haptics';
import { createFakeIdGenerator } from '../fakes/fake-id-generator';
import { createFakeLocalization, createLocalizationState } from '../fakes/fake-localization';
import { createListenerSet } from '../fakes/listener-set';

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

/** Runs the adapter over a model of `Linking` whose maps app parses the platform's URL. */
function createLauncherSubject(platform: PhonePlatform) {
  const state = createAppLauncherState();
  const [baseUrl, parameterName] = platform === 'ios' ? ['https://maps.apple.com/?', 'daddr'] : ['geo:0,0?', 'q'];
  const linking = {
    async openURL(url: string) {
      if (!state.hasMapsApp || !url.startsWith(baseUrl)) throw new Error(`Could not open URL '${url}'`);
      state.mapDestinations.push(new URL(url).searchParams.get(parameterName) ?? '');
    },
    openSettings: async () => void (state.settingsOpenCount += 1),
  };
  return { ...createAppLauncherAdapter(linking, platform), state };
}

function createLifecycleSubject() {
  const statusListeners = createListenerSet<AppStateStatus>();
  const statuses: AppStateStatus[] = ['inactive', 'background', 'active'];
  return {
    ...createAppLifecycleAdapter({
      addEventListener: (_type, listener) => ({ remove: statusListeners.addListener(listener) }),
    }),
    enterForeground: () => statuses.forEach(statusListeners.callListeners),
  };
}

function createLocalizationModel(settings: object) {
  return { getLocales: () => [settings], getCalendars: () => [settings] } as LocalizationLibrary;
}

function createClockSubject() {
  const state = { timeZone: 'America/New_York' };
  return { ...createClockAdapter(createLocalizationModel(state)), state };
}

function createLocalizationSubject() {
  const state = createLocalizationState();
  const library = {
    getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: state.languageTag.slice(-2) }],
    getCalendars: () => [{ uses24hourClock: state.uses24HourClock, firstWeekday: (state.firstWeekday % 7) + 1 }],
  } as LocalizationLibrary;
  return { ...createLocalizationAdapter(library), state };
}

function createHapticsSubject(result = Promise.resolve()) {
  const state = { events: [] as string[] };
  function playEffect(effect: string) {
    state.events.push(effect);
    return result;
  }
  const library = {
    ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
    NotificationFeedbackType: { Success: 'success' },
    impactAsync: playEffect,
    notificationAsync: playEffect,
  } as unknown as HapticsLibrary;
  return { ...createHapticsAdapter(library), state };
}

function createClipboardSubject() {
  const state = { text: '' };
  const adapter = createClipboardAdapter({
    getStringAsync: async (options) => (options?.preferredFormat === 'html' ? `<p>${state.text}</p>` : state.text),
  });
  return { ...adapter, state };
}

describe.each([
  { name: 'fake', createLauncher: () => createFakeAppLauncher() },
  { name: 'iOS adapter', createLauncher: () => createLauncherSubject('ios') },
  { name: 'Android adapter', createLauncher: () => createLauncherSubject('android') },
])('AppLauncher contract: $name', ({ createLauncher }) => {
  test.each(['12 Elm Street, Springfield', `Barnes & Co #4, 100% "Q+A"?z=1 (rear)`, 'רחוב הרצל 5 🎉'])(
    'openMaps passes %s to the maps app unchanged',
    async (destination) => {
      const launcher = createLauncher();
      expect(await launcher.openMaps(destination)).toBe('opened');
      expect(launcher.state.mapDestinations).toEqual([destination]);
    },
  );

  test('openMaps accepts a destination with a lone surrogate', async () => {
    expect(await createLauncher().openMaps('Hall \uD83C')).toBe('opened');
  });

  test('openMaps resolves to unavailable without a maps app', async () => {
    const launcher = createLauncher();
    launcher.state.hasMapsApp = false;
    expect(await launcher.openMaps('Town Hall')).toBe('unavailable');
  });

  test('openSettings opens the system settings', async () => {
    const launcher = createLauncher();
    await launcher.openSettings();
    expect(launcher.state.settingsOpenCount).toBe(1);
  });
});

describe.each([
  { name: 'fake', createLifecycle: createFakeAppLifecycle },
  { name: 'adapter', createLifecycle: createLifecycleSubject },
])('AppLifecycle contract: $name', ({ createLifecycle }) => {
  test('the listener is called once for each return to the foreground until it unsubscribes', () => {
    const lifecycle = createLifecycle();
    const listener = jest.fn();
    const unsubscribe = lifecycle.subscribeToForeground(listener);
    lifecycle.enterForeground();
    unsubscribe();
    lifecycle.enterForeground();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  { name: 'fake', createClock: () => createFakeClock() },
  { name: 'adapter', createClock: createClockSubject },
])('Clock contract: $name', ({ createClock }) => {
  test('getCurrentTime has the format of toISOString, and getTimeZone follows the device', () => {
    const clock = createClock();
    const currentTime = clock.getCurrentTime();
    expect(new Date(currentTime).toISOString()).toBe(currentTime);
    expect(clock.getTimeZone()).toBe('America/New_York');
    clock.state.timeZone = 'Asia/Tokyo';
    expect(clock.getTimeZone()).toBe('Asia/Tokyo');
  });
});

describe.each([
  { name: 'fake', createLocalization: () => createFakeLocalization() },
  { name: 'adapter', createLocalization: createLocalizationSubject },
])('Localization contract: $name', ({ createLocalization }) => {
  test.each([1, 6, 7] as const)('a new result has changed settings with first weekday %i', (firstWeekday) => {
    const localization = createLocalization();
    const earlierPreferences = localization.getLocalePreferences();
    const settings = { languageTag: 'en-GB', uses24HourClock: true, firstWeekday };
    Object.assign(localization.state, settings);
    expect(localization.getLocalePreferences()).toEqual(settings);
    expect(earlierPreferences).toEqual({ languageTag: 'en-US', uses24HourClock: false, firstWeekday: 7 });
  });
});

describe('localization adapter', () => {
  test.each([
    [{ regionCode: 'GB', uses24hourClock: true, firstWeekday: 2 }, ['en-GB', true, 1]],
    [{ regionCode: 'EG', uses24hourClock: false, firstWeekday: 7 }, ['en-EG', false, 6]],
    [{ regionCode: null, uses24hourClock: null, firstWeekday: null }, ['en-US', false, 7]],
  ])(
    'the language en-US with the device settings %j gives %j',
    (settings, [languageTag, uses24HourClock, firstWeekday]) => {
      const library = createLocalizationModel({ languageTag: 'en-US', languageCode: 'en', ...settings });
      const preferences = createLocalizationAdapter(library).getLocalePreferences();
      expect(preferences).toEqual({ languageTag, uses24HourClock, firstWeekday });
    },
  );
});

describe.each([
  { name: 'fake', createHaptics: () => createFakeHaptics() },
  { name: 'adapter', createHaptics: () => createHapticsSubject() },
])('Haptics contract: $name', ({ createHaptics }) => {
  test('each event plays one effect of its own, synchronously', () => {
    const haptics = createHaptics();
    for (const event of ['saved', 'recording-started', 'recording-stopped', 'saved'] as const) {
      expect(haptics.playFeedback(event)).toBeUndefined();
    }
    const events: string[] = haptics.state.events;
    expect(events.map((event) => events.indexOf(event))).toEqual([0, 1, 2, 0]);
  });
});

test('the haptics adapter handles a rejection of its library', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  createHapticsSubject(rejection).playFeedback('saved');
  return expect(catchSpy.mock.results[0]?.value).resolves.toBeUndefined();
});

describe.each([
  { name: 'fake', createClipboard: () => createFakeClipboard() },
  { name: 'adapter', createClipboard: createClipboardSubject },
])('Clipboard contract: $name', ({ createClipboard }) => {
  test('readText resolves to an empty string, then to the copied plain text on every call', async () => {
    const clipboard = createClipboard();
    expect(await clipboard.readText()).toBe('');
    const copiedText = (clipboard.state.text = ' Q&A <Friday>\r\n7 pm 🎉 ');
    expect([await clipboard.readText(), await clipboard.readText()]).toEqual([copiedText, copiedText]);
  });
});

describe.each([
  { name: 'fake', createGenerator: createFakeIdGenerator },
  { name: 'adapter', createGenerator: () => createIdGeneratorAdapter({ randomUUID }) },
])('IdGenerator contract: $name', ({ createGenerator }) => {
  test('createId returns distinct version 4 UUIDs that do not sort in creation order', () => {
    const ids = Array.from({ length: 1000 }, createGenerator().createId);
    expect(ids.filter((id) => !UUID_V4.test(id))).toEqual([]);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.toSorted()).not.toEqual(ids);
  });
});
