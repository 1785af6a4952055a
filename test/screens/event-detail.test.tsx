import { screen } from '@testing-library/react-native';

import type { EventContent } from '../../src/domain/event-draft';
import { createRecurrence } from '../../src/domain/recurrence';
import { changeText, getButton, openOnlyScan, pressButton } from '../support/app-actions';
import { importScan } from '../support/create-test-services';
import { createTestDevice, emitDeviceEvent } from '../support/render-app';

interface EventOptions {
  text?: string;
  changes?: Partial<EventContent>;
  isSaved?: boolean;
}

async function openEvent({ text = 'Dentist March 9 at 3 pm', changes = {}, isSaved = true }: EventOptions = {}) {
  const device = await createTestDevice();
  const draftId = (await importScan(device.services, text)).drafts[0]!.id;
  await device.services.drafts.updateDrafts([draftId], changes);
  if (isSaved) await device.services.sync.saveEvent(draftId);
  await openOnlyScan(device);
  await pressButton(/Dentist/);
  return device;
}

test('every field and the calendar status are shown', async () => {
  await openEvent({ changes: { locationName: 'Elm Clinic', address: '9 Elm Road', notes: 'Bring the card' } });

  const expectedTexts = [
    'Dentist',
    'Tuesday, March 9',
    '3:00 – 4:00 PM · in 6 days',
    'Elm Clinic',
    '9 Elm Road',
    'In your Personal calendar',
    '30 minutes before',
    'Tue, Mar 9, 2:30 PM',
    'Bring the card',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
});

test('a stated time zone is shown beside the local time', async () => {
  await openEvent({ text: 'Dentist March 9 at 3 pm Pacific time' });

  expect(screen.getByText(/^6:00 – 7:00 PM/)).toBeVisible();
  expect(screen.getByText('Listed as 3:00 PM PST')).toBeVisible();
});

test('a reminder time in the past shows a note', async () => {
  await openEvent({ text: 'Dentist today at 10:15 am' });

  expect(screen.getByText(/^The reminder time has passed/)).toBeVisible();
});

test('a repeating event shows its rule, and its deletion names the series', async () => {
  await openEvent({ changes: { recurrence: createRecurrence('weekly', { weekdays: [2], count: 4 }) } });
  expect(screen.getByText('Every week on Tuesday, 4 times')).toBeVisible();

  await pressButton('Delete');

  expect(screen.getByText(/removes the whole series/)).toBeVisible();
});

test('an unsaved event is saved through Review', async () => {
  await openEvent({ isSaved: false });
  expect(screen.getByText('Not in your calendar yet')).toBeVisible();

  await pressButton('Review and save');
  await pressButton('Save Dentist');

  expect(screen.getByText('In your Personal calendar')).toBeVisible();
});

test('an edit that was left unsaved is reported, and saving it updates the calendar', async () => {
  const { adapters } = await openEvent();
  await pressButton('Edit');
  await changeText('Title', 'Orthodontist');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Dentist' })).toBeVisible();

  await pressButton('Review changes');
  await pressButton('Save Orthodontist');

  expect(screen.getByRole('heading', { name: 'Orthodontist' })).toBeVisible();
  expect(adapters.calendar.state.entries).toMatchObject([{ title: 'Orthodontist' }]);
});

test('an edit and a removal in the calendar app appear on foreground', async () => {
  const { calendar, appLifecycle } = (await openEvent()).adapters;
  const entryId = calendar.state.entries[0]!.id;

  calendar.editEntry(entryId, { title: 'Hygienist' });
  await emitDeviceEvent(appLifecycle.enterForeground);
  expect(screen.getByRole('heading', { name: 'Hygienist' })).toBeVisible();

  calendar.removeEntry(entryId);
  await emitDeviceEvent(appLifecycle.enterForeground);
  expect(screen.getByText('Removed from calendar')).toBeVisible();

  await pressButton('Add to calendar again');
  await pressButton('Save Hygienist');
  expect(calendar.state.entries).toMatchObject([{ title: 'Hygienist' }]);
});

test('a revoked calendar permission blocks Edit and Delete until it is granted again', async () => {
  const { calendar, appLifecycle } = (await openEvent()).adapters;

  calendar.state.permission = 'denied';
  await emitDeviceEvent(appLifecycle.enterForeground);
  expect(getButton('Edit')).toBeDisabled();
  expect(getButton('Delete')).toBeDisabled();

  await pressButton('Open Settings');
  calendar.state.permission = 'granted';
  await emitDeviceEvent(appLifecycle.enterForeground);
  expect(screen.queryByText(/^Calendar access is off/)).toBeNull();
  expect(getButton('Delete')).toBeEnabled();
});

test('a failed deletion keeps the event and offers Retry', async () => {
  const { calendar } = (await openEvent()).adapters;
  jest.spyOn(calendar, 'deleteEvent').mockRejectedValueOnce(new Error('The calendar provider is unavailable'));

  await pressButton('Delete');
  await pressButton('Delete');
  expect(calendar.state.entries).toHaveLength(1);

  await pressButton('Retry');
  expect(calendar.state.entries).toEqual([]);
  expect(screen.getByText('Event deleted')).toBeOnTheScreen();
});

test('Navigate falls back to the location name, and reports a missing maps app', async () => {
  const { appLauncher } = (await openEvent({ changes: { locationName: 'Elm Clinic' } })).adapters;
  await pressButton('Navigate');
  expect(appLauncher.state.mapDestinations).toEqual(['Elm Clinic']);

  appLauncher.state.hasMapsApp = false;
  await pressButton('Navigate');
  expect(screen.getByText(/^No maps app could be opened/)).toBeOnTheScreen();
});

test('Share event exports an .ics file', async () => {
  const { shareSheet } = (await openEvent()).adapters;

  await pressButton('Share event');

  expect(shareSheet.state.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/\.ics$/), content: expect.stringContaining('SUMMARY:Dentist') },
  ]);
});

test('View original scan returns to the open Scan Detail instead of stacking another', async () => {
  await openEvent();

  await pressButton('View original scan');
  await pressButton('Back');

  expect(getButton('Snap')).toBeVisible();
});
