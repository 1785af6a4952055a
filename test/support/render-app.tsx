import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices, type TestServices } from './create-test-services';
import { App } from '../../src/app';
import { createServices } from '../../src/services/create-services';
import { createFakeAdapters, type FakeAdapterOptions } from '../fakes/create-fake-adapters';

const TIMER_STEP_MILLISECONDS = 20;
const SETTLE_MILLISECONDS = 200;

function addPlatform(options: FakeAdapterOptions): FakeAdapterOptions {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', ...options };
}

/** Returns a fresh install on the platform of the Jest preset. Its database has not been opened. */
export function createFreshInstall(options: FakeAdapterOptions = {}): TestServices {
  const adapters = createFakeAdapters(addPlatform(options));
  return { adapters, services: createServices(adapters) };
}

/** Like `createFreshInstall` with an open database, so a test can store scans before `renderApp`. */
export function createTestDevice(options: FakeAdapterOptions = {}): Promise<TestServices> {
  return createTestServices(addPlatform(options));
}

/** Advances the fake timers in steps, so that each render can schedule the next query or layout event. */
export async function advanceTimers(milliseconds = SETTLE_MILLISECONDS) {
  for (let elapsed = 0; elapsed < milliseconds; elapsed += TIMER_STEP_MILLISECONDS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MILLISECONDS));
  }
}

/** Runs `emitEvent`, which makes a fake call the app's listeners, and waits for the resulting renders. */
export async function emitDeviceEvent(emitEvent: () => unknown) {
  await act(async () => void (await emitEvent()));
  await advanceTimers();
}

/** Launches the whole app on real services and real SQLite. */
export async function renderApp(device: TestServices = createFreshInstall()): Promise<TestServices> {
  await render(<App services={device.services} />);
  await advanceTimers();
  return device;
}
