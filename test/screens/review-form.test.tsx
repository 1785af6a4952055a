import { fireEvent, screen } from '@testing-library/react-native';

import { enterTime, openReview, selectDate } from './review-fixture';
import { changeText, getButton, pressButton, selectChoice } from '../support/app-actions';
import { createTiming } from '../support/event-factories';
import { advanceTimers, createTestDevice } from '../support/render-app';

async function setAllDay(allDay: boolean) {
  await fireEvent(screen.getByLabelText('All day'), 'valueChange', allDay);
  await advanceTimers();
}

test('every text field persists without Save and survives Back', async () => {
  const { listDrafts } = await openReview();

  await changeText('Title', 'Check-up');
  await changeText('Location name', 'Elm Clinic');
  await changeText('Address', '9 Elm Road');
  await changeText('Notes', 'Bring\nthe card');
  await pressButton('Back');

  expect(await listDrafts()).toMatchObject([
    { status: 'draft', title: 'Check-up', locationName: 'Elm Clinic', address: '9 Elm Road', notes: 'Bring\nthe card' },
  ]);
  await pressButton(/^Review/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Check-up');
});

test.each([
  ['Title', 'Enter a title', '  '],
  ['Title', 'Shorten the title to 200 characters or fewer', 'x'.repeat(201)],
  ['Notes', 'Shorten the notes to 2000 characters or fewer', 'x'.repeat(2001)],
])('an invalid %s shows "%s", keeps its text and disables Save', async (label, expectedError, text) => {
  await openReview();

  await changeText(label, text);

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect(getButton(/^Save /)).toBeDisabled();

  await changeText(label, 'valid');
  expect(screen.queryByText(expectedError)).toBeNull();
  expect(getButton(/^Save /)).toBeEnabled();
});

test('a new start date and time keep the duration', async () => {
  const { listDrafts } = await openReview([createTiming('2027-03-10T15:00', '2027-03-10T16:30')]);

  await pressButton('Start date, Wed, Mar 10');
  await selectDate('2027-03-20');
  await pressButton(/^Start time/);
  await enterTime('9', '15', 'AM');

  expect(getButton('End date, Sat, Mar 20')).toBeVisible();
  expect(await listDrafts()).toMatchObject([createTiming('2027-03-20T09:15', '2027-03-20T10:45')]);
});

test('an end before the start disables Save and offers the next day', async () => {
  const { listDrafts } = await openReview();

  await pressButton(/^End time/);
  await enterTime('1', '00', 'AM');

  expect(screen.getByText('The end must not be before the start')).toBeVisible();
  expect(getButton('Save Dentist')).toBeDisabled();

  await pressButton('End the next day');
  expect(getButton('Save Dentist')).toBeEnabled();
  expect(await listDrafts()).toMatchObject([createTiming('2027-03-10T15:00', '2027-03-11T01:00')]);
});

test('the all-day switch hides the times, shows the reminder time, and restores the times', async () => {
  const { listDrafts } = await openReview();

  await setAllDay(true);
  expect(screen.queryByRole('button', { name: /^Start time/ })).toBeNull();
  expect(screen.getByText('Wed, Mar 10, 8:30 AM')).toBeVisible();
  expect(await listDrafts()).toMatchObject([createTiming('2027-03-10', '2027-03-10')]);

  await setAllDay(false);
  expect(await listDrafts()).toMatchObject([createTiming('2027-03-10T15:00', '2027-03-10T16:00')]);
});

test('an extracted all-day event becomes timed with the default duration', async () => {
  const device = await createTestDevice();
  await device.services.settings.updateSettings({ defaultDurationMinutes: 90 });
  const { listDrafts } = await openReview([createTiming('2027-03-10', '2027-03-10')], { device });

  await setAllDay(false);

  expect(await listDrafts()).toMatchObject([createTiming('2027-03-10T09:00', '2027-03-10T10:30')]);
});

test('a reminder time in the past shows a note on the card and after saving', async () => {
  const { adapters } = await openReview([createTiming('2027-03-03T12:00', '2027-03-03T13:00')]);
  expect(screen.queryByText(/The reminder time has passed/)).toBeNull();

  await pressButton('Reminder, 30 minutes before');
  expect(screen.getAllByRole('radio')).toHaveLength(7);
  await selectChoice('1 day before');
  expect(screen.getByText(/^The reminder time has passed/)).toBeVisible();

  await pressButton('Save Dentist');
  expect(screen.getByText(/^Saved “Dentist”.* The reminder time has passed/)).toBeOnTheScreen();
  expect(adapters.notificationScheduler.state.pending).toEqual([]);
});

test('a stated time zone is shown beside the local time', async () => {
  await openReview([{ statedTimeZone: 'America/Los_Angeles' }]);

  expect(getButton('Start time, 3:00 PM')).toBeVisible();
  expect(screen.getByText(/Listed as 12:00 PM PST/)).toBeVisible();
});
