import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { createIncomingImage } from '../fakes/fake-image-picker';
import { createTextBlocks } from '../fakes/fake-text-recognizer';
import {
  changeText,
  chooseImages,
  getButton,
  importSavedScan,
  listHistoryLabels,
  pressButton,
  selectChoice,
  submitText,
} from '../support/app-actions';
import { createPageRequest, importScan } from '../support/create-test-services';
import { advanceTimers, createTestDevice, renderApp } from '../support/render-app';

// The fake clock reads Wednesday 3 March 2027, 10:00 in New York (UTC-5).
const FLYER_BLOCKS = createTextBlocks(['Harbor Lights Concert', 'Saturday, March 6', '8 PM', '42 Wharf Street']);

afterEach(() => onlineManager.setOnline(true));

test('1. a fresh install shows the empty history with Snap and Speak', async () => {
  await renderApp();

  expect(screen.getByText('No scans yet')).toBeVisible();
  expect(getButton('Snap')).toBeEnabled();
  expect(getButton('Speak')).toBeEnabled();
});

test('2. a denied camera permission shows an explanation and Open Settings', async () => {
  const { adapters } = await renderApp();
  adapters.imagePicker.state.camera.permission = 'denied';

  await pressButton('Snap');
  await pressButton('Take photo');

  expect(screen.getByText(/^Camera access is off/)).toBeVisible();
  await pressButton('Open Settings');
  expect(adapters.appLauncher.state.settingsOpenCount).toBe(1);
});

test('3. a flyer produces one card with its title, date, time, address and a one-hour duration', async () => {
  await chooseImages(await renderApp(), [FLYER_BLOCKS]);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbor Lights Concert');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('42 Wharf Street');
  expect(getButton('Start date, Sat, Mar 6')).toBeVisible();
  expect(getButton('Start time, 8:00 PM')).toBeVisible();
  expect(getButton('End date, Sat, Mar 6')).toBeVisible();
  expect(getButton('End time, 9:00 PM')).toBeVisible();
});

test('4. speaking "Dentist tomorrow at 3 pm" produces Dentist, tomorrow, 15:00 to 16:00', async () => {
  const { adapters } = await renderApp(await createTestDevice({ locale: { uses24HourClock: true } }));
  adapters.speechRecognizer.speakUtterance('Dentist tomorrow at 3 pm');

  await pressButton('Speak');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dentist');
  expect(getButton('Start date, Thu, Mar 4')).toBeOnTheScreen();
  expect(getButton('Start time, 15:00')).toBeOnTheScreen();
  expect(getButton('End time, 16:00')).toBeOnTheScreen();
});

test('5. clearing the title disables Save and shows an inline error', async () => {
  await chooseImages(await renderApp(), [FLYER_BLOCKS]);

  await changeText('Title', '');

  expect(getButton('Save Untitled event')).toBeDisabled();
  expect(screen.getByText('Enter a title')).toBeVisible();
});

test('6. Save All writes three calendar entries and sets the scan status to saved', async () => {
  const { adapters, services } = await renderApp();
  await submitText('Pottery March 8 at 6 pm\nChoir March 9 at 7 pm\nSwimming March 10 at 5 pm');

  await pressButton('Save All');

  expect(adapters.calendar.state.entries.map(({ title }) => title)).toEqual(['Pottery', 'Choir', 'Swimming']);
  const { scans } = await services.scans.listScans(createPageRequest());
  expect(scans).toMatchObject([{ status: 'saved' }]);
  await pressButton('Back');
  expect(listHistoryLabels()).toEqual(['Pottery, 3 events · Today, Saved']);
});

test('7. a 15-minute reminder schedules a notification at the start minus 15 minutes', async () => {
  const { adapters } = await renderApp();
  await submitText('Dentist tomorrow at 3 pm');

  await pressButton(/30 minutes before/);
  await selectChoice('15 minutes before');
  await pressButton('Save Dentist');

  expect(adapters.calendar.state.entries).toMatchObject([{ start: '2027-03-04T20:00:00.000Z' }]);
  expect(adapters.notificationScheduler.state.pending).toMatchObject([
    { title: 'Dentist', triggerTime: '2027-03-04T19:45:00.000Z' },
  ]);
});

test('8. deleting an event removes its calendar entry, its notification and its row', async () => {
  const device = await createTestDevice();
  await importSavedScan(device, 'Dentist tomorrow at 3 pm');
  const { calendar, notificationScheduler } = (await renderApp(device)).adapters;
  await pressButton(/^Dentist, 1 event/);
  await pressButton(/^Mar 4 Dentist/);

  await pressButton('Delete');
  expect(calendar.state.entries).toHaveLength(1);
  expect(notificationScheduler.state.pending).toHaveLength(1);
  await pressButton('Delete');

  expect(calendar.state.entries).toEqual([]);
  expect(notificationScheduler.state.pending).toEqual([]);
  expect(screen.getByText('No events')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Dentist/ })).toBeNull();
});

test('9. deleting a scan removes both calendar entries and its history row', async () => {
  const device = await createTestDevice();
  await importSavedScan(device, 'Pottery March 8 at 6 pm\nChoir March 9 at 7 pm');
  const { calendar } = (await renderApp(device)).adapters;
  await pressButton(/^Pottery, 2 events/);

  await pressButton('Delete scan');
  expect(screen.getByText(/removes 2 calendar entries/)).toBeVisible();
  expect(calendar.state.entries).toHaveLength(2);
  await pressButton('Delete');

  expect(calendar.state.entries).toEqual([]);
  expect(screen.getByText('No scans yet')).toBeVisible();
});

test('10. a typed and a spoken search for "dentist" list only the matching scans', async () => {
  const device = await createTestDevice();
  await importScan(device.services, 'Dentist tomorrow at 3 pm');
  await importScan(device.services, 'Choir March 9 at 7 pm');
  const { adapters } = await renderApp(device);
  const expectedLabels = ['Dentist, 1 event · Today, Unsaved, Dentist tomorrow at 3 pm'];

  await changeText('Search scans', 'dentist');
  expect(listHistoryLabels()).toEqual(expectedLabels);

  await pressButton('Clear search');
  expect(listHistoryLabels()).toHaveLength(2);

  adapters.speechRecognizer.speakUtterance('dentist');
  await pressButton('Search by voice');
  await advanceTimers(2500);
  expect(screen.getByLabelText('Search scans')).toHaveDisplayValue('dentist');
  expect(listHistoryLabels()).toEqual(expectedLabels);
});

test('11. Navigate opens the address in the maps app, and is disabled without a location', async () => {
  const device = await createTestDevice();
  const { drafts } = await importScan(device.services, 'Pottery March 8 at 6 pm\nChoir March 9 at 7 pm');
  await device.services.drafts.updateDrafts([drafts[0]!.id], { locationName: 'Clay Studio', address: '9 Kiln Road' });
  const { adapters } = await renderApp(device);
  await pressButton(/^Pottery, 2 events/);

  await pressButton(/^Mar 8 Pottery/);
  await pressButton('Navigate');
  expect(adapters.appLauncher.state.mapDestinations).toEqual(['9 Kiln Road']);

  await pressButton('Back');
  await pressButton(/^Mar 9 Choir/);
  expect(getButton('Navigate')).toBeDisabled();
});

test('12. the photo-to-save flow succeeds offline without a network call', async () => {
  onlineManager.setOnline(false);
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const { adapters } = await renderApp();
  adapters.imagePicker.queueImages([createIncomingImage()]);
  adapters.textRecognizer.state.results.push(FLYER_BLOCKS);

  await pressButton('Snap');
  await pressButton('Take photo');
  await pressButton('Save Harbor Lights Concert');

  expect(getButton(/Harbor Lights Concert .* Saved$/)).toBeVisible();
  expect(adapters.calendar.state.entries).toMatchObject([{ title: 'Harbor Lights Concert' }]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
