import { screen, within } from '@testing-library/react-native';

import { enterTime, openReview } from './review-fixture';
import { getButton, pressButton } from '../support/app-actions';
import { createTiming } from '../support/event-factories';
import { createTestDevice } from '../support/render-app';

/** Lists the day numbers in the row of the date picker that holds 10 March 2027. */
function listWeekDays() {
  let element = screen.getByTestId('react-native-paper-dates-day-2027-2-10');
  while (within(element).getAllByText(/^\d+$/).length === 1) element = element.parent!;
  return within(element)
    .getAllByText(/^\d+$/)
    .map((text) => Number(text.children[0]));
}

test.each([
  [1, 'MTWTFSS', 8],
  [6, 'SSMTWTF', 6],
  [7, 'SMTWTFS', 7],
] as const)(
  'with first weekday %i, the date picker has the columns %s',
  async (firstWeekday, expectedInitials, expectedFirstDay) => {
    await openReview([{}], { device: await createTestDevice({ locale: { firstWeekday } }) });

    await pressButton(/^Start date/);

    const initials = screen.getAllByText(/^[MTWFS]$/);
    expect(initials.flatMap((text) => text.children).join('')).toBe(expectedInitials);
    expect(listWeekDays()).toEqual(Array.from({ length: 7 }, (_value, index) => expectedFirstDay + index));
  },
);

test.each([
  ['09:00', '12', '00:30'],
  ['15:00', '12', '12:30'],
  ['15:00', '7', '19:30'],
])('at %s on a 12-hour clock, the typed hour %s stays in the same half of the day', async (time, hours, expected) => {
  const { listDrafts } = await openReview([createTiming(`2027-03-10T${time}`, `2027-03-10T${time}`)]);

  await pressButton(/^Start time/);
  await enterTime(hours, '30');

  expect(await listDrafts()).toMatchObject([createTiming(`2027-03-10T${expected}`, `2027-03-10T${expected}`)]);
});

test('the time picker follows a 24-hour clock', async () => {
  await openReview([{}], {
    device: await createTestDevice({ locale: { languageTag: 'en-GB', uses24HourClock: true } }),
  });

  await pressButton('Start time, 15:00');
  expect(screen.queryByRole('button', { name: 'AM' })).toBeNull();
  await enterTime('10', '05');

  expect(getButton('End time, 11:05')).toBeVisible();
});
