import type { AppStateStatus } from 'react-native';

import { createAppLauncherAdapter } from '../../src/adapters/system/app-launcher-adapter';
import { createAppLifecycleAdapter } from '../../src/adapters/system/app-lifecycle-adapter';
import { createHapticsAdapter, type HapticsLibrary } from '../../src/adapters/system/haptics-adapter';
import {
  createClockAdapter,
  createLocalizationAdapter,
  type LocalizationLibrary,
} from '../../src/adapters/system/localization-adapters';
import type { PhonePlatform } from '../../src/ports/system';
import { createAppLauncherState, createFakeAppLauncher } from '../fakes/fake-app-launcher';
import { createFakeAppLifecycle } from '../fakes/fake-app-lifecycle';
import { createFakeClock } from '../fakes/fake-clock';
import { createListenerSet } from '../fakes/listener-set';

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

describe('haptics adapter', () => {
  test('each event plays its own effect, and a rejection is not propagated', () => {
    const playEffect = jest.fn().mockRejectedValue(new Error('No vibrator'));
    const haptics = createHapticsAdapter({
      ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
      NotificationFeedbackType: { Success: 'success' },
      impactAsync: playEffect,
      notificationAsync: playEffect,
    } as unknown as HapticsLibrary);
    for (const event of ['saved', 'recording-started', 'recording-stopped'] as const) haptics.playFeedback(event);
    expect(playEffect.mock.calls.flat()).toEqual(['success', 'medium', 'light']);
  });
});
