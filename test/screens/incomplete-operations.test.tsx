import { screen } from '@testing-library/react-native';

import { createGames, openReview } from './review-fixture';
import { changeText, importSavedScan, openOnlyScan, pressButton, pressElement } from '../support/app-actions';
import type { TestServices } from '../support/create-test-services';
import { createTestDevice } from '../support/render-app';

/** Rejects every commit after the next one. */
function simulateFullDisk({ adapters: { database } }: TestServices) {
  const { executeSql } = database;
  let commitCount = 0;
  database.executeSql = (sql, parameters) =>
    sql === 'COMMIT' && ++commitCount > 1
      ? Promise.reject(new Error('database or disk is full'))
      : executeSql(sql, parameters);
}

async function openSavedScan() {
  const device = await createTestDevice();
  await importSavedScan(device, 'Dentist tomorrow at 3 pm');
  return openOnlyScan(device);
}

async function deleteEvent() {
  await pressElement(screen.getByTestId('event-row'));
  await pressButton('Delete');
  await pressButton('Delete');
}

async function deleteScan() {
  await pressButton('Delete scan');
  await pressButton('Delete');
}

test.each([
  ['Save Game 1', /^Your phone's storage is full\. Saving will finish/],
  ['Save All', /^0 saved, 1 failed\. Your phone's storage is full\. 1 more will be saved/],
])('%s on a disk that fills says that it will finish later', async (buttonName, expectedMessage) => {
  simulateFullDisk(await openReview(createGames(2)));

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText('Already in your calendar')).toBeNull();
});

test('an edit of an event in a read-only calendar names the cause and offers no retry', async () => {
  const { adapters } = await openSavedScan();
  adapters.calendar.state.calendars[0]!.isWritable = false;
  await pressElement(screen.getByTestId('event-row'));
  await pressButton('Edit');
  await changeText('Title', 'Orthodontist');

  await pressButton('Save Orthodontist');

  expect(screen.getByText(/^This event is in a calendar that you can no longer edit/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

describe.each([
  ['Event', deleteEvent],
  ['Scan', deleteScan],
])('%s Detail', (itemName, deleteItem) => {
  test('a deletion on a disk that fills says that it will finish later', async () => {
    simulateFullDisk(await openSavedScan());

    await deleteItem();

    expect(screen.getByText(/^Your phone's storage is full\. Deleting will finish/)).toBeOnTheScreen();
  });

  test('a deletion says that an entry remains in a read-only calendar', async () => {
    const { adapters } = await openSavedScan();
    adapters.calendar.state.calendars[0]!.isWritable = false;

    await deleteItem();

    expect(screen.getByText(new RegExp(`^${itemName} deleted\\..* you can no longer edit`))).toBeOnTheScreen();
  });
});
