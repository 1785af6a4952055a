import { screen } from '@testing-library/react-native';

import { createGames, getHeading, openReview, toggleCheckbox } from './review-fixture';
import { createTextBlocks } from '../fakes/fake-text-recognizer';
import { changeText, chooseImages, getButton, openOnlyScan, pressButton } from '../support/app-actions';
import { createTestDevice, emitDeviceEvent, renderApp } from '../support/render-app';
import { storeScan } from '../support/store-scan';

async function openSavedScan() {
  const device = await createTestDevice();
  const { scanId, draftIds } = await storeScan(device, [{}]);
  await device.services.sync.saveEvent(draftIds[0]!);
  await openOnlyScan(device);
  return { ...device, listDrafts: async () => (await device.services.scans.getScanDetail(scanId))!.drafts };
}

describe('editing a saved event', () => {
  async function editTitle() {
    const device = await openSavedScan();
    await pressButton(/Dentist/);
    await pressButton('Edit');
    await changeText('Title', 'Check-up');
    return device;
  }

  test('Save updates the entry and returns to Event Detail', async () => {
    const { adapters } = await editTitle();
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();

    await pressButton('Save Check-up');

    expect(adapters.calendar.state.entries).toMatchObject([{ title: 'Check-up' }]);
    expect(getHeading('Check-up')).toBeVisible();
  });

  test('Back keeps the edit and leaves the entry unchanged', async () => {
    const { adapters } = await editTitle();

    await pressButton('Back');
    await pressButton('Edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Check-up');
    expect(adapters.calendar.state.entries).toMatchObject([{ title: 'Dentist' }]);
  });

  test('Discard changes also drops an edit whose write failed', async () => {
    const { listDrafts, services } = await editTitle();
    const error = new Error('SQLITE_FULL');
    const updateSpy = jest.spyOn(services.drafts, 'updateDrafts').mockRejectedValue(error);
    const { discardUnsavedEdits } = services.drafts;
    jest.spyOn(services.drafts, 'discardUnsavedEdits').mockImplementation((draftId) => {
      updateSpy.mockRestore();
      return discardUnsavedEdits(draftId);
    });
    await changeText('Notes', 'Bring the referral');

    await pressButton('Discard changes');

    expect(getHeading('Dentist')).toBeVisible();
    expect(await listDrafts()).toMatchObject([{ unsavedEdits: null }]);
  });

  test('Discard changes restores the saved values', async () => {
    const { listDrafts } = await editTitle();

    await pressButton('Discard changes');

    expect(getHeading('Dentist')).toBeVisible();
    expect(await listDrafts()).toMatchObject([{ title: 'Dentist', unsavedEdits: null }]);
  });
});

describe('a blank event', () => {
  test('is removed when the user leaves without an edit', async () => {
    const { listDrafts } = await openSavedScan();

    await pressButton('Add event');
    expect(getButton('Save Untitled event')).toBeDisabled();
    await pressButton('Back');

    expect(await listDrafts()).toHaveLength(1);
  });

  test.each([
    ['Back', 'draft'],
    ['Save Lunch', 'saved'],
  ])('is kept after an edit and "%s"', async (buttonName, expectedStatus) => {
    const { listDrafts } = await openSavedScan();

    await pressButton('Add event');
    await changeText('Title', 'Lunch');
    await pressButton(buttonName);

    expect(getButton('Delete scan')).toBeOnTheScreen();
    expect((await listDrafts())[1]).toMatchObject({ title: 'Lunch', status: expectedStatus });
  });

  test('takes its title from a photo in which no event was found', async () => {
    const device = await renderApp();
    await chooseImages(device, [createTextBlocks(['Pottery Open House', 'Everyone welcome'])]);

    await pressButton('Create blank event');
    await pressButton('Pick from photo: Title');
    await toggleCheckbox('Pottery Open House');
    await pressButton('Use as title');
    await pressButton('Save Pottery Open House');

    expect(device.adapters.calendar.state.entries).toMatchObject([{ title: 'Pottery Open House' }]);
  });
});

test('a finished scan continues to the next queued scan', async () => {
  const images = ['Jazz Night', 'Book Fair'].map((title) => createTextBlocks([title, 'March 13 at 8 PM']));
  await chooseImages(await renderApp(), images);
  expect(screen.getByText('1 more scan after this one')).toBeVisible();

  await pressButton('Save Jazz Night');

  expect(await screen.findByDisplayValue('Book Fair')).toBeVisible();
});

test('Skip opens the next queued scan and keeps the skipped scan unsaved', async () => {
  const images = ['Jazz Night', 'Book Fair'].map((title) => createTextBlocks([title, 'March 13 at 8 PM']));
  await chooseImages(await renderApp(), images);

  await pressButton('Skip');
  expect(await screen.findByDisplayValue('Book Fair')).toBeVisible();

  await pressButton('Back');
  expect(getButton('Jazz Night, 1 event · Today, Unsaved')).toBeVisible();
});

test('removing the last card opens Scan Detail, and Undo reopens Review', async () => {
  await openReview();

  await pressButton('Remove Dentist');
  expect(getButton('Delete scan')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(getButton('Save Dentist')).toBeEnabled();
});

test('Scan Detail shows an edit whose write finishes after Back', async () => {
  const { drafts } = (await openReview()).services;
  const { updateDrafts } = drafts;
  const storageDelay = Promise.withResolvers<void>();
  jest
    .spyOn(drafts, 'updateDrafts')
    .mockImplementation((...parameters) => storageDelay.promise.then(() => updateDrafts(...parameters)));

  await changeText('Title', 'Check-up');
  await pressButton('Back');
  await emitDeviceEvent(storageDelay.resolve);

  expect(getButton(/Check-up/)).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function failTitleEdit() {
    const review = await openReview(createGames(1));
    const updateDrafts = jest.spyOn(review.services.drafts, 'updateDrafts').mockRejectedValue(new Error('SQLITE_FULL'));
    await changeText('Title', 'Final');
    expect(screen.getByText(/^Couldn't store your latest changes/)).toBeVisible();
    return { ...review, restoreStorage: () => updateDrafts.mockRestore() };
  }

  test('keeps the typed text and blocks a save of outdated values', async () => {
    const { listEntryTitles, restoreStorage } = await failTitleEdit();

    await pressButton('Save Final');
    expect(listEntryTitles()).toEqual([]);

    restoreStorage();
    await pressButton('Save Final');
    expect(listEntryTitles()).toEqual(['Final']);
  });

  test.each(['Retry', 'Back'])('is repeated by "%s"', async (buttonName) => {
    const { listDrafts, restoreStorage } = await failTitleEdit();
    await changeText('Notes', 'Away kit');

    restoreStorage();
    await pressButton(buttonName);

    expect(screen.queryByText(/^Couldn't store/)).toBeNull();
    expect(await listDrafts()).toMatchObject([{ title: 'Final', notes: 'Away kit' }]);
  });

  test('makes Back require confirmation while the failure persists', async () => {
    await failTitleEdit();

    await pressButton('Back');
    await pressButton('Stay');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Final');

    await pressButton('Back');
    await pressButton('Leave');
    expect(getButton('Delete scan')).toBeOnTheScreen();
  });
});
