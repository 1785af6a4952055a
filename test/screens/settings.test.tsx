import { screen } from '@testing-library/react-native';

import { createDeviceCalendar } from '../fakes/fake-calendar';
import { getButton, pressButton, selectChoice, submitText } from '../support/app-actions';
import { renderApp } from '../support/render-app';

async function openSettings() {
  const device = await renderApp();
  await pressButton('Settings');
  return device;
}

test('the default calendar, duration and reminder apply to the next saved event', async () => {
  const { calendar, notificationScheduler } = (await openSettings()).adapters;
  calendar.state.calendars.push(createDeviceCalendar({ id: 'work', title: 'Work' }));

  await pressButton(/^Default calendar/);
  await selectChoice(/^Work/);
  await pressButton('Default duration, 1 hour');
  await selectChoice('90 minutes');
  await pressButton('Default reminder, 30 minutes before');
  await selectChoice('No reminder');
  await pressButton('Back');
  await submitText('Dentist tomorrow at 3 pm');
  await pressButton('Save Dentist');

  expect(calendar.state.entries).toMatchObject([
    { calendarId: 'work', end: '2027-03-04T21:30:00.000Z', alarmMinutes: [] },
  ]);
  expect(notificationScheduler.state.pending).toEqual([]);
});

test('a denied calendar permission offers Open Settings', async () => {
  const { calendar } = (await openSettings()).adapters;
  calendar.state.promptAnswer = 'denied';

  await pressButton(/^Default calendar/);

  expect(getButton('Open Settings')).toBeVisible();
});

test('a phone without a writable calendar gets an explanation', async () => {
  const { calendar } = (await openSettings()).adapters;
  calendar.state.calendars = [];

  await pressButton(/^Default calendar/);

  expect(screen.getByText(/^This phone has no calendar yet/)).toBeOnTheScreen();
});

test('a failed write is reported and keeps the stored value', async () => {
  const { database } = (await openSettings()).adapters;
  jest.spyOn(database, 'executeSql').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton(/^Default duration/);
  await selectChoice('2 hours');

  expect(screen.getByText(/^That didn't work/)).toBeOnTheScreen();
  expect(getButton('Default duration, 1 hour')).toBeVisible();
});
