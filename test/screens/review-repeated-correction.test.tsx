import { screen } from '@testing-library/react-native';

import { createGames, enterTime, openReview } from './review-fixture';
import { changeText, getButton, pressButton } from '../support/app-actions';
import { createEvidence, createTiming } from '../support/event-factories';

async function openFirstGame(drafts = createGames(4)) {
  const review = await openReview(drafts);
  await pressButton(/^Apr.*Game 1/);
  return review;
}

test('an edited location is applied to the cards that shared it, again after a second edit, and undone', async () => {
  const games = createGames(4).map((game, index) => ({ ...game, locationName: index < 3 ? 'Sponsor' : 'Away' }));
  const { listDrafts } = await openFirstGame(games);
  const listLocations = async () => (await listDrafts()).map(({ locationName }) => locationName);
  expect(screen.queryByRole('button', { name: /other event/ })).toBeNull();

  for (const locationName of ['Field', 'Field 2']) {
    await changeText('Location name', locationName);
    await pressButton('Do the same for 2 other events');
    expect(await listLocations()).toEqual([locationName, locationName, locationName, 'Away']);
    expect(screen.queryByRole('button', { name: /other event/ })).toBeNull();
  }

  await pressButton('Undo');
  expect(await listLocations()).toEqual(['Field 2', 'Field', 'Field', 'Away']);
  expect(getButton('Do the same for 2 other events')).toBeOnTheScreen();
});

test('a corrected year reaches the calendar entry of every card', async () => {
  const alternatives = [createTiming('2028-04-01T09:00', '2028-04-01T10:00')];
  const evidence = createEvidence({ start: { reason: { code: 'weekday-mismatch', statedWeekday: 6 }, alternatives } });
  const { adapters } = await openFirstGame(createGames(4).map((game) => ({ ...game, ...evidence })));

  await pressButton('Use Sat, Apr 1, 2028');
  await pressButton('Use 2028 for 3 other events');
  await pressButton('Save All');

  expect(adapters.calendar.state.entries.map(({ start }) => start)).toEqual(
    [1, 2, 3, 4].map((day) => `2028-04-0${day}T13:00:00.000Z`),
  );
});

test('a change to PM is offered for the same time and for every morning', async () => {
  const earlyGame = { title: 'Final', ...createTiming('2027-05-01T06:30', '2027-05-01T08:00') };
  const { listDrafts } = await openFirstGame([...createGames(2), earlyGame]);

  await pressButton(/^Start time/);
  await enterTime('9', '00', 'PM');
  expect(getButton(/^Use 9:00\sPM for 1 other event$/)).toBeOnTheScreen();
  await pressButton('Use PM for 2 other events');

  expect((await listDrafts()).slice(1)).toMatchObject([
    createTiming('2027-04-02T21:00', '2027-04-02T22:00'),
    createTiming('2027-05-01T18:30', '2027-05-01T20:00'),
  ]);
});

test('Undo restores the flags that a correction cleared, on the cards and in storage', async () => {
  const evidence = createEvidence({ start: { reason: { code: 'meridiem-ambiguous' } } });
  const { listDrafts } = await openFirstGame(createGames(4).map((game) => ({ ...game, ...evidence })));
  const otherDrafts = (await listDrafts()).slice(1);
  await pressButton(/^Start time/);
  await enterTime('9', '00', 'PM');
  await pressButton(/for 3 other events$/);
  expect(screen.queryByText('Check AM or PM')).toBeNull();

  await pressButton('Undo');

  expect(screen.getAllByText('Check AM or PM')).toHaveLength(3);
  expect((await listDrafts()).slice(1)).toEqual(otherDrafts);
  await pressButton('Save All');
  expect(getButton('Save 1, check 3')).toBeOnTheScreen();
});

test('an invalid value is not offered to other cards', async () => {
  await openFirstGame();

  await pressButton(/^End time/);
  await enterTime('8', '00');

  expect(screen.queryByRole('button', { name: /other event/ })).toBeNull();
});

test('Undo of a correction ends with the screen', async () => {
  await openFirstGame();
  await changeText('Notes', 'Bring water');
  await pressButton('Do the same for 3 other events');
  expect(getButton('Undo')).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
