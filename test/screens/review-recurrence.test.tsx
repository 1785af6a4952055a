import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openReview, selectDate, toggleCheckbox } from './review-fixture';
import { createRecurrence } from '../../src/domain/recurrence';
import { getButton, pressButton } from '../support/app-actions';
import { createEvidence, createTiming } from '../support/event-factories';

const WEDNESDAY_RULE = createRecurrence('weekly', { weekdays: [3] });
const TIMETABLE = [
  { title: 'Math', recurrence: WEDNESDAY_RULE },
  { title: 'Art', recurrence: createRecurrence('weekly', { weekdays: [3, 5] }) },
  { title: 'Lab', recurrence: { ...WEDNESDAY_RULE, count: 4 } },
  { title: 'Exam' },
].map((draft) => ({ ...draft, ...createEvidence({ recurrence: {} }) }));

test('a weekly rule gets an interval, weekdays and a last day', async () => {
  const { listDrafts } = await openReview();

  await pressButton('Repeat, Does not repeat');
  await toggleCheckbox('Weekly');
  await pressButton('Repeat less often');
  await toggleCheckbox('Fri');
  await toggleCheckbox('Until a date');
  await selectDate('2027-03-25');
  expect(screen.getByText('Mar 10 · Mar 12 · Mar 24')).toBeOnTheScreen();
  await pressButton('Done');

  expect(getButton('Repeat, Every 2 weeks on Wednesday and Friday, until Mar 25')).toBeVisible();
  expect(await listDrafts()).toMatchObject([{ recurrence: { interval: 2, weekdays: [3, 5], until: '2027-03-25' } }]);
});

test('the start follows the weekdays of the rule and returns when its own weekday is selected again', async () => {
  const { listDrafts } = await openReview([{ recurrence: WEDNESDAY_RULE }]);

  await pressButton(/^Repeat/);
  await toggleCheckbox('Mon');
  await toggleCheckbox('Wed');
  expect(await listDrafts()).toMatchObject([createTiming('2027-03-15T15:00', '2027-03-15T16:00')]);

  await toggleCheckbox('Wed');
  expect(await listDrafts()).toMatchObject([createTiming('2027-03-10T15:00', '2027-03-10T16:00')]);
});

test('a new start date moves the weekday of the rule', async () => {
  await openReview([{ recurrence: WEDNESDAY_RULE }]);

  await pressButton(/^Start date/);
  await selectDate('2027-03-11');

  expect(getButton('Repeat, Every week on Thursday')).toBeVisible();
});

test('a monthly rule gets a weekday ordinal and a count, and can be cleared', async () => {
  const { listDrafts } = await openReview();

  await pressButton(/^Repeat/);
  for (const name of ['Monthly', 'Weekday', 'Number of times']) await toggleCheckbox(name);
  await pressButton('Fewer times');
  expect(screen.getByText('Every month on the 2nd Wednesday, 9 times')).toBeOnTheScreen();

  await toggleCheckbox('Never');
  expect(await listDrafts()).toMatchObject([{ recurrence: null }]);
});

test('the card describes the rule that the calendar of the platform will hold', async () => {
  await openReview([{ recurrence: createRecurrence('monthly', { weekdays: [3], weekOrdinals: [2] }) }]);

  const expectedBound = Platform.OS === 'android' ? ', until Feb 13, 2030' : '';
  expect(screen.getByText(`Every month on the 2nd Wednesday${expectedBound}`)).toBeVisible();
});

test('a timetable asks once for the last day of its unbounded series', async () => {
  const { listDrafts } = await openReview(TIMETABLE);

  await pressButton('Set last day');
  await selectDate('2027-03-31');

  expect(screen.queryByText('When does this timetable end?')).toBeNull();
  expect((await listDrafts()).map(({ recurrence }) => recurrence)).toMatchObject([
    { weekdays: [3], until: '2027-03-31' },
    { weekdays: [3, 5], until: '2027-03-31' },
    { count: 4, until: null },
    null,
  ]);
});

test('a declined last day is not asked for again, and can still be set for all series', async () => {
  await openReview(TIMETABLE);

  for (const name of ['Keep repeating', 'Back', /^Review/]) await pressButton(name);
  expect(screen.queryByText('When does this timetable end?')).toBeNull();
  await pressButton('Last day for all, Mixed last days');
  await selectDate('2027-03-24');

  expect(getButton('Last day for all, Until Mar 24')).toBeVisible();
});
