import { screen } from '@testing-library/react-native';

import { enterTime, openReview } from './review-fixture';
import { changeText, getButton, pressButton, selectChoice } from '../support/app-actions';
import { createTiming } from '../support/event-factories';
import { createTestDevice } from '../support/render-app';

test.each([
  [1, 'MTWTFSS'],
  [6, 'SSMTWTF'],
] as const)('with first weekday %i, the date picker has the columns %s', async (firstWeekday, expectedInitials) => {
  await openReview([{}], { device: await createTestDevice({ locale: { firstWeekday } }) });

  await pressButton(/^Start date/);

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.flatMap((text) => text.children).join('')).toBe(expectedInitials);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Wednesday, March 10');
});

test('the heading of the date picker selects another year and month', async () => {
  const { listDrafts } = await openReview();

  await pressButton(/^Start date/);
  await pressButton(/^March 2027/);
  await pressButton('Next year');
  await selectChoice('March 2028');
  await pressButton('Previous month');
  await selectChoice('Tuesday, February 29, 2028');

  expect(await listDrafts()).toMatchObject([createTiming('2028-02-29T15:00', '2028-02-29T16:00')]);
});

test('a time is selected without the keyboard', async () => {
  const { listDrafts } = await openReview();

  await pressButton(/^Start time/);
  for (const name of ['Hour, 12', 'Minute, 45', 'AM']) await selectChoice(name);
  expect(screen.getByLabelText('Minute')).toHaveDisplayValue('45');
  await pressButton('Done');

  expect(await listDrafts()).toMatchObject([createTiming('2027-03-10T00:45', '2027-03-10T01:45')]);
});

test('a typed time outside the clock shows the range and disables Done', async () => {
  await openReview();

  await pressButton(/^Start time/);
  await changeText('Minute', '75');
  expect(screen.getByText('Enter a time from 1:00 to 12:59')).toBeOnTheScreen();
  expect(getButton('Done')).toBeDisabled();

  await enterTime('7', '8');
  expect(getButton('Start time, 7:08 PM')).toBeVisible();
});

test('the time picker follows a 24-hour clock', async () => {
  await openReview([{}], { device: await createTestDevice({ locale: { uses24HourClock: true } }) });

  await pressButton('Start time, 15:00');
  expect(screen.queryByRole('radio', { name: 'AM' })).toBeNull();
  await selectChoice('Hour, 22');
  await pressButton('Done');

  expect(getButton('End time, 23:00')).toBeVisible();
});
