import { screen } from '@testing-library/react-native';

import { addWorkCalendar, createGames, openReview, selectDate } from './review-fixture';
import { getButton, pressButton, selectChoice } from '../support/app-actions';
import { createTiming, DEFAULT_TIMING } from '../support/event-factories';
import { advanceTimers, createTestDevice, emitDeviceEvent } from '../support/render-app';
import { storeScan } from '../support/store-scan';

async function createDeviceWithEntry(title: string) {
  const device = await createTestDevice({ permission: 'granted' });
  device.adapters.calendar.addExternalEntry({ title, ...DEFAULT_TIMING });
  return device;
}

async function createDeviceWithMorningEvent() {
  const device = await createTestDevice({ permission: 'granted' });
  const { draftIds } = await storeScan(device, [createTiming('2027-03-10T09:00', '2027-03-10T10:00')]);
  await device.services.sync.saveEvent(draftIds[0]!);
  return device;
}

test('the first save asks for access, plays haptic feedback and opens Scan Detail', async () => {
  const { adapters, listEntryTitles } = await openReview();
  expect(adapters.calendar.state.promptCount).toBe(0);

  await pressButton('Save Dentist');

  expect(adapters.calendar.state.promptCount).toBe(1);
  expect(listEntryTitles()).toEqual(['Dentist']);
  expect(adapters.haptics.state.events).toEqual(['saved']);
  expect(getButton('Delete scan')).toBeOnTheScreen();
});

test('denied access blocks saving with a banner until it is granted in Settings', async () => {
  const { adapters, listEntryTitles } = await openReview();
  adapters.calendar.state.promptAnswer = 'denied';

  await pressButton('Save Dentist');
  await pressButton('Open Settings');
  expect(listEntryTitles()).toEqual([]);
  expect(adapters.haptics.state.events).toEqual([]);
  expect(adapters.appLauncher.state.settingsOpenCount).toBe(1);

  adapters.calendar.state.permission = 'granted';
  await emitDeviceEvent(adapters.appLifecycle.enterForeground);
  expect(screen.queryByText(/^Calendar access is off/)).toBeNull();
  await pressButton('Save Dentist');
  expect(listEntryTitles()).toEqual(['Dentist']);
});

test('the default calendar is asked for until it is chosen, and not again', async () => {
  const device = await createTestDevice();
  addWorkCalendar(device);
  const { adapters } = await openReview(createGames(3), { device });

  await pressButton('Save Game 1');
  await pressButton('Cancel');
  expect(adapters.calendar.state.entries).toEqual([]);
  await pressButton('Save Game 1');
  await selectChoice('Work, Office');
  await pressButton('Save Game 2');

  expect(adapters.calendar.state.entries).toMatchObject([{ calendarId: 'work' }, { calendarId: 'work' }]);
});

test('a calendar chosen on the card receives the event', async () => {
  const device = await createTestDevice();
  addWorkCalendar(device);
  const { adapters } = await openReview([{}], { device });

  await pressButton('Calendar, Default calendar');
  await selectChoice('Work, Office');
  expect(getButton('Calendar, Work, Office')).toBeVisible();
  await pressButton('Save Dentist');

  expect(adapters.calendar.state.entries).toMatchObject([{ calendarId: 'work' }]);
});

test('a failed save keeps the card and offers Retry', async () => {
  const { adapters, listEntryTitles } = await openReview();
  jest.spyOn(adapters.calendar, 'createEvent').mockRejectedValueOnce(new Error('createEvent failed'));

  await pressButton('Save Dentist');
  expect(screen.getByText(/^Couldn't save/)).toBeVisible();
  await pressButton('Retry');

  expect(listEntryTitles()).toEqual(['Dentist']);
});

test('Save All skips and reports a duplicate, which can still be saved on its own', async () => {
  const { listEntryTitles } = await openReview([{}, ...createGames(2)], {
    device: await createDeviceWithEntry('Dentist'),
  });
  expect(screen.getByText('Already in your calendar')).toBeVisible();

  await pressButton('Save All');
  expect(screen.getByText('2 saved, 0 failed. 1 skipped: already in your calendar')).toBeOnTheScreen();
  await pressButton('Save anyway Dentist');

  expect(listEntryTitles()).toEqual(['Dentist', 'Game 1', 'Game 2', 'Dentist']);
});

test('several duplicates are removed with one press, and their entries stay', async () => {
  const device = await createDeviceWithEntry('Dentist');
  device.adapters.calendar.addExternalEntry({ title: 'Call', ...DEFAULT_TIMING });
  const { listDrafts, listEntryTitles } = await openReview([{}, { title: 'Call' }, ...createGames(1)], { device });

  await pressButton('Remove 2 duplicates');

  expect(await listDrafts()).toMatchObject([{ title: 'Game 1' }]);
  expect(listEntryTitles()).toEqual(['Dentist', 'Call']);
});

test('an overlap does not block saving and follows edits', async () => {
  await openReview([{}], { device: await createDeviceWithEntry('Swim lesson') });
  expect(screen.getByText('Overlaps “Swim lesson”')).toBeVisible();
  expect(getButton('Save Dentist')).toBeEnabled();

  await pressButton(/^Start date/);
  await selectDate('2027-03-11');
  await advanceTimers(600);

  expect(screen.queryByText(/^Overlaps/)).toBeNull();
});

test('Update existing moves the event of an earlier scan', async () => {
  const { adapters } = await openReview([{}], { device: await createDeviceWithMorningEvent() });
  expect(screen.getByText('Already saved at another time: 9:00 – 10:00 AM')).toBeVisible();

  await pressButton('Update existing Dentist');

  expect(adapters.calendar.state.entries).toMatchObject([{ title: 'Dentist', ...DEFAULT_TIMING }]);
});

test('Save All asks before it saves a rescheduled event a second time', async () => {
  const { listEntryTitles } = await openReview([{}, ...createGames(2)], {
    device: await createDeviceWithMorningEvent(),
  });

  await pressButton('Save All');
  await pressButton('Save 2, check 1');

  expect(listEntryTitles()).toEqual(['Dentist', 'Game 1', 'Game 2']);
  expect(getButton('Update existing Dentist')).toBeVisible();
});
