import { writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createIncomingImage } from '../fakes/fake-image-picker';
import {
  changeText,
  chooseImages,
  getButton,
  importSavedScan,
  listHistoryLabels,
  pressButton,
  submitText,
} from '../support/app-actions';
import { importScan, launchServices } from '../support/create-test-services';
import { createDatabaseFile } from '../support/database-files';
import { advanceTimers, createFreshInstall, createTestDevice, emitDeviceEvent, renderApp } from '../support/render-app';
import { CONCERT_BLOCKS, createPhotoInput } from '../support/scan-inputs';

const SHARED_TEXT = { images: [], texts: ['Choir March 9 at 7 pm'] };

describe('recovery', () => {
  test('a photo that was taken while the system ended the app opens in Review, once', async () => {
    const device = createFreshInstall();
    const { appLifecycle, imagePicker, textRecognizer } = device.adapters;
    imagePicker.state.interruptedPhoto = createIncomingImage();
    textRecognizer.state.results.push(CONCERT_BLOCKS);

    await renderApp(device);
    expect(await screen.findByRole('button', { name: /^Save / })).toBeVisible();
    await emitDeviceEvent(appLifecycle.enterForeground);
    await pressButton('Back');

    expect(listHistoryLabels()).toHaveLength(1);
    expect(imagePicker.state.temporaryUris).toEqual([]);
  });

  test('a corrupt database is explained and left unchanged', async () => {
    const file = createDatabaseFile();
    const content = 'not a database'.repeat(100);
    writeFileSync(file.path, content);

    await renderApp(createFreshInstall({ databasePath: file.path }));

    expect(screen.getByText("Your scans can't be read")).toBeVisible();
    expect(file.readAllBytes().toString()).toBe(content);
    file.deleteFiles();
  });

  test('a database from a newer release asks for an update', async () => {
    const device = createFreshInstall();
    await device.adapters.database.executeScript('PRAGMA user_version = 999');

    await renderApp(device);

    expect(screen.getByText('Update Photo Calendar')).toBeVisible();
  });

  test('a database that failed to open can be retried', async () => {
    const device = createFreshInstall();
    jest.spyOn(device.adapters.database, 'queryRows').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(device);
    expect(screen.getByText("Couldn't open your scans")).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByText('No scans yet')).toBeVisible();
  });

  test('a render error shows the recovery screen, and Retry restarts at Home', async () => {
    const device = await createTestDevice();
    await importSavedScan(device, 'Dentist tomorrow at 3 pm');
    jest.mocked(console.error).mockImplementation(() => undefined);
    const localeSpy = jest.spyOn(device.adapters.localization, 'getLocalePreferences').mockImplementation(() => {
      throw new Error('Locale preferences are unavailable');
    });
    await renderApp(device);
    expect(screen.getByText('Something went wrong')).toBeVisible();

    localeSpy.mockRestore();
    await pressButton('Retry');

    expect(listHistoryLabels()).toEqual(['Dentist, 1 event · Today, Saved']);
  });
});

describe('reconciliation', () => {
  test('does not block the first render of Home', async () => {
    const device = createFreshInstall();
    const reconcileSpy = jest.spyOn(device.services.lifecycle, 'reconcileState').mockReturnValue(new Promise(() => {}));

    await renderApp(device);

    expect(reconcileSpy).toHaveBeenCalledTimes(1);
    expect(screen.getByText('No scans yet')).toBeVisible();
  });

  test('is followed by a compaction, which blocks neither Home nor the next foreground', async () => {
    const device = createFreshInstall();
    const compactSpy = jest.spyOn(device.services.lifecycle, 'compactStorage').mockReturnValue(new Promise(() => {}));

    await renderApp(device);
    await emitDeviceEvent(device.adapters.appLifecycle.enterForeground);

    expect(compactSpy).toHaveBeenCalledTimes(2);
    expect(screen.getByText('No scans yet')).toBeVisible();
  });

  test('a photo whose interrupted write cannot be repeated is reported', async () => {
    const { adapters, services } = await createTestDevice();
    const input = createPhotoInput('flyer');
    jest.spyOn(adapters.imageStore, 'saveImage').mockReturnValueOnce(new Promise(() => {}));
    void importScan(services, input);
    await advanceTimers();
    adapters.imageStore.state.undecodableUris = [input.image.uri];

    await renderApp({ adapters, services: await launchServices(adapters) });

    expect(screen.getByText('The app closed before it could store a photo. Please scan it again.')).toBeVisible();
  });

  test('a changed time zone and clock format apply on foreground', async () => {
    const device = await createTestDevice();
    await importSavedScan(device, 'Dentist tomorrow at 3 pm');
    const { clock, localization, appLifecycle } = (await renderApp(device)).adapters;
    await pressButton(/^Dentist/);

    clock.state.timeZone = 'Europe/London';
    localization.state.uses24HourClock = true;
    await emitDeviceEvent(appLifecycle.enterForeground);

    expect(screen.getByText('Thu · 20:00 – 21:00')).toBeVisible();
  });
});

describe.each([
  ['a cold start', true],
  ['a running app', false],
])('%s', (_, isColdStart) => {
  async function launchWithEvent(device: Parameters<typeof renderApp>[0], emitEvent: () => void) {
    if (isColdStart) emitEvent();
    await renderApp(device);
    if (!isColdStart) await emitDeviceEvent(emitEvent);
  }

  test('a tapped notification opens its event above Home', async () => {
    const device = await createTestDevice();
    const { clock, notificationScheduler } = device.adapters;
    await importSavedScan(device, 'Dentist tomorrow at 3 pm');
    const { identifier, triggerTime } = notificationScheduler.state.pending[0]!;
    clock.state.currentTime = triggerTime;
    notificationScheduler.deliverDueNotifications();

    await launchWithEvent(device, () => notificationScheduler.tapNotification(identifier));

    expect(screen.getByRole('heading', { name: 'Dentist' })).toBeVisible();
    expect(screen.queryByText(/won't be reminded/)).toBeNull();
    await pressButton('Back');
    expect(getButton('Snap')).toBeVisible();
  });

  test.each([
    ['text', SHARED_TEXT, 'Choir'],
    ['image', { images: [createIncomingImage()], texts: [] }, 'Harbor Concert'],
  ])('a shared %s opens Review and is imported once', async (_, content, expectedTitle) => {
    const device = createFreshInstall();
    device.adapters.textRecognizer.state.defaultResult = CONCERT_BLOCKS;

    await launchWithEvent(device, () => device.adapters.shareInbox.receiveShare(content));
    await emitDeviceEvent(device.adapters.appLifecycle.enterForeground);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle);
    await pressButton('Back');
    expect(listHistoryLabels()).toHaveLength(1);
  });
});

describe('a share that interrupts another screen', () => {
  test('typed text is kept', async () => {
    const { adapters } = await renderApp();
    await pressButton('Type or paste');
    await changeText('Event text', 'Dentist');

    await emitDeviceEvent(() => adapters.shareInbox.receiveShare(SHARED_TEXT));
    await pressButton('Back');

    expect(screen.getByLabelText('Event text')).toHaveDisplayValue('Dentist');
  });

  test('typed text that could not be stored is kept', async () => {
    const { adapters, services } = await renderApp();
    jest.spyOn(services.scans, 'importScans').mockRejectedValueOnce(new Error('database or disk is full'));
    await submitText('Dentist tomorrow');

    await emitDeviceEvent(() => adapters.shareInbox.receiveShare(SHARED_TEXT));
    await screen.findByDisplayValue('Choir');
    await pressButton('Back');
    await pressButton('Edit text');

    expect(screen.getByLabelText('Event text')).toHaveDisplayValue('Dentist tomorrow');
  });

  test('a running import completes in the background, and Back skips Processing', async () => {
    const device = await renderApp();
    await chooseImages(device, ['pending']);

    await emitDeviceEvent(() => device.adapters.shareInbox.receiveShare(SHARED_TEXT));
    await emitDeviceEvent(() => device.adapters.textRecognizer.resolvePending(CONCERT_BLOCKS));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Choir');

    await pressButton('Back');
    expect(listHistoryLabels()).toEqual([
      'Choir, 1 event · Today, Unsaved',
      'Harbor Concert, 1 event · Today, Unsaved',
    ]);
  });
});
