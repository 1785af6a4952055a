import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import * as expoCrypto from 'expo-crypto';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { createNativeSqliteModel } from '../library-models/sqlite-model';
import { pressButton, submitText } from '../support/app-actions';
import { advanceTimers } from '../support/render-app';

const excludeFromBackup = jest.fn();

// Completes jest-expo's mocks of the native modules, below the JavaScript of their libraries.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoSharing: { getSharedPayloads: () => [] },
  ExpoSpeechRecognition: {},
  ExpoSQLite: createNativeSqliteModel(),
  ...(Platform.OS === 'ios' && { PhotoCalendarNative: { excludeFromBackup } }),
});
NativeModules.RNCImageCropPicker = { clean: jest.fn() };
// In a development build, expo-sqlite would open a socket to Metro.
Object.assign(globalThis, { __DEV__: false, WebSocket: jest.fn() });

test('index.ts launches the app on the device adapters, and a typed event is stored', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(expoCrypto, 'randomUUID').mockImplementation(randomUUID);
  // jest-expo imitates Expo Go, about which expo-notifications warns on Android.
  if (Platform.OS === 'android') jest.mocked(console.warn).mockImplementationOnce(() => undefined);
  jest.requireActual('../../index');
  const RootComponent = registerComponent.mock.lastCall![1]();

  await render(<RootComponent />);
  await advanceTimers();
  await submitText('Dentist tomorrow at 3 pm');
  await pressButton('Back');

  expect(screen.getByText('Dentist')).toBeVisible();
  expect(WebSocket).not.toHaveBeenCalled();
  const directoryNames = new Set(excludeFromBackup.mock.calls.map(([uri]) => uri.match(/\w+/g).pop()));
  expect([...directoryNames]).toEqual(Platform.OS === 'ios' ? ['SQLite'] : []);
});
