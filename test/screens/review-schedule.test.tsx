import { screen, userEvent } from '@testing-library/react-native';

import { addWorkCalendar, createGames, getHeading, openReview, toggleCheckbox } from './review-fixture';
import { changeText, getButton, pressButton, selectChoice } from '../support/app-actions';
import { createEvidence, createTiming } from '../support/event-factories';
import { createTestDevice, emitDeviceEvent } from '../support/render-app';

const UNCERTAIN_SCHEDULE = [
  ...createGames(2),
  { title: 'Flagged', ...createEvidence({ start: { reason: { code: 'meridiem-ambiguous' } } }) },
  { title: 'Past', ...createTiming('2027-03-01', '2027-03-01') },
];

test('two cards are expanded, and Save All disappears with the second-to-last card', async () => {
  const { listEntryTitles } = await openReview(createGames(2));
  expect(screen.getAllByLabelText('Title')).toHaveLength(2);
  expect(getButton('Save All')).toBeVisible();

  await pressButton('Save Game 1');

  expect(listEntryTitles()).toEqual(['Game 1']);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Game 2');
  expect(screen.queryByRole('button', { name: 'Save All' })).toBeNull();
});

test('three cards are collapsed except the invalid one, and one press opens the source', async () => {
  await openReview([...createGames(2), { title: '' }], { scan: { rawText: 'Spring season' } });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');

  await pressButton(/^Apr.*Game 1/);
  expect(screen.getAllByLabelText('Title')).toHaveLength(2);

  await pressButton('View original text');
  expect(screen.getByText('Spring season')).toBeOnTheScreen();
});

test('twelve games are saved with one reminder in four presses, including the first calendar choice', async () => {
  const device = await createTestDevice();
  addWorkCalendar(device);
  const { adapters, listDrafts } = await openReview(createGames(12), { device });

  await pressButton('Reminder for all, 30 minutes before');
  await selectChoice('1 hour before');
  await pressButton('Save All');
  await selectChoice(/^Work/);

  expect(screen.getByText('12 saved, 0 failed')).toBeOnTheScreen();
  expect(getButton('Delete scan')).toBeOnTheScreen();
  expect(await listDrafts()).toMatchObject(
    Array(12).fill({ status: 'saved', reminderMinutes: 60, calendarId: 'work' }),
  );
  expect(adapters.haptics.state.events).toEqual(['saved']);
});

test('Save All shows its progress', async () => {
  const { adapters, listEntryTitles } = await openReview(createGames(3));
  const { createEvent } = adapters.calendar;
  const secondCall = Promise.withResolvers<void>();
  jest
    .spyOn(adapters.calendar, 'createEvent')
    .mockImplementationOnce(createEvent)
    .mockImplementationOnce((...parameters) => secondCall.promise.then(() => createEvent(...parameters)));

  await pressButton('Save All');
  expect(getButton('Saving 2 of 3…')).toBeBusy();
  expect(getButton('Remove Game 3')).toBeDisabled();

  await emitDeviceEvent(secondCall.resolve);
  expect(listEntryTitles()).toHaveLength(3);
});

test('Save All reports failed and invalid cards, keeps them, and retries', async () => {
  const { adapters, listEntryTitles } = await openReview([...createGames(3), { title: '' }]);
  jest.spyOn(adapters.calendar, 'createEvent').mockRejectedValueOnce(new Error('createEvent failed'));

  await pressButton('Save All');
  expect(screen.getByText('2 saved, 1 failed. 1 needs a fix first')).toBeVisible();
  expect(getHeading('Review 2 events')).toBeVisible();

  await pressButton('Retry');
  expect(listEntryTitles()).toEqual(['Game 2', 'Game 3', 'Game 1']);
  expect(screen.getByText('Enter a title')).toBeVisible();
});

test('Save All can leave past and flagged dates for checking, and asks only once', async () => {
  const { listEntryTitles } = await openReview(UNCERTAIN_SCHEDULE);

  await pressButton('Save All');
  await pressButton('Save 2, check 2');
  expect(listEntryTitles()).toEqual(['Game 1', 'Game 2']);
  expect(screen.getByText('Check AM or PM')).toBeVisible();
  expect(screen.getByText('This date has passed')).toBeVisible();

  await pressButton('Save All');
  expect(listEntryTitles()).toHaveLength(4);
});

test('Save All can include past and flagged dates', async () => {
  await openReview(UNCERTAIN_SCHEDULE);

  await pressButton('Save All');
  await pressButton('Save all 4');

  expect(screen.getByText(/^4 saved, 0 failed. 1 reminder time has passed/)).toBeOnTheScreen();
});

test('Undo restores a removed card with its edits', async () => {
  const { listDrafts } = await openReview(createGames(3));
  await pressButton(/^Apr.*Game 2/);
  await changeText('Title', 'Final');

  await pressButton('Remove Final');
  expect(await listDrafts()).toHaveLength(2);
  await pressButton('Undo');

  expect(getHeading('Review 3 events')).toBeVisible();
  expect((await listDrafts()).map(({ title }) => title)).toEqual(['Game 1', 'Final', 'Game 3']);
});

describe('selection', () => {
  async function selectFirstTwoGames() {
    const device = await createTestDevice();
    addWorkCalendar(device);
    const review = await openReview(createGames(4), { device });
    await pressButton('Select');
    await toggleCheckbox(/Game 1/);
    await toggleCheckbox(/Game 2/);
    return review;
  }

  test('title, location, reminder and calendar apply to the selected cards only', async () => {
    const { listDrafts } = await selectFirstTwoGames();

    await pressButton('Title for selected events');
    await changeText('Title', ' ');
    expect(getButton('Apply to 2 events')).toBeDisabled();
    await changeText('Title', 'Home game');
    await pressButton('Apply to 2 events');
    await pressButton('Location for selected events');
    await changeText('Location name', 'Field 2');
    await pressButton('Apply to 2 events');
    await pressButton('Reminder for selected events');
    await selectChoice('No reminder');
    await pressButton('Calendar for selected events');
    await selectChoice(/^Work/);
    await pressButton('Done');

    const changed = { title: 'Home game', locationName: 'Field 2', reminderMinutes: null, calendarId: 'work' };
    const unchanged = { locationName: null, reminderMinutes: 30, calendarId: null };
    expect(await listDrafts()).toMatchObject([changed, changed, unchanged, unchanged]);
    expect(getButton('Reminder for all, Mixed reminders')).toBeVisible();
  });

  test('the selected cards are saved together', async () => {
    const { listEntryTitles } = await selectFirstTwoGames();

    await pressButton('Save selected');
    await selectChoice(/^Work/);

    expect(listEntryTitles()).toEqual(['Game 1', 'Game 2']);
    expect(getHeading('Review 2 events')).toBeVisible();
  });

  test('the selected cards are removed and restored together', async () => {
    const { listDrafts } = await selectFirstTwoGames();

    await pressButton('Remove selected');
    expect(await listDrafts()).toMatchObject([{ title: 'Game 3' }, { title: 'Game 4' }]);

    await pressButton('Undo');
    expect(getHeading('Review 4 events')).toBeVisible();
  });

  test('a long press selects one card, and Select all selects the rest', async () => {
    await openReview(createGames(4));

    await userEvent.longPress(getButton(/^Apr.*Game 3/));
    expect(getHeading('1 selected')).toBeVisible();
    await pressButton('Select all');
    expect(getHeading('4 selected')).toBeVisible();
    await pressButton('Select none');

    expect(getButton('Save selected')).toBeDisabled();
  });
});
