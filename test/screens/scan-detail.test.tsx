import { screen } from '@testing-library/react-native';

import { MAX_DRAFTS_PER_SCAN } from '../../src/domain/limits';
import { changeText, getButton, importSavedScan, openOnlyScan, pressButton } from '../support/app-actions';
import { importScan } from '../support/create-test-services';
import { createTestDevice } from '../support/render-app';
import { importPhoto } from '../support/scan-inputs';

async function openTextScan(text: string) {
  const device = await createTestDevice();
  await importScan(device.services, text);
  return openOnlyScan(device);
}

test('a photo scan shows its recognized text and opens a zoomable image', async () => {
  const device = await createTestDevice();
  await importPhoto(device, ['Harbor Concert', 'March 6 at 8 PM']);
  await openOnlyScan(device);
  expect(screen.getByText('Harbor Concert March 6 at 8 PM')).toBeVisible();

  await pressButton('View full photo');

  expect(screen.getByLabelText('Scanned photo')).toBeVisible();
  expect(getButton('Zoom in')).toBeEnabled();
});

test('long text is truncated until it is expanded', async () => {
  await openTextScan(`Dentist tomorrow at 3 pm\n${'Bring the insurance card.\n'.repeat(200)}Final line`);
  expect(screen.queryByText(/Final line$/)).toBeNull();

  await pressButton('Show all');

  expect(screen.getByText(/Final line$/)).toBeVisible();
});

test('unsaved events resume in Review, which returns with their new status', async () => {
  await openTextScan('Dentist tomorrow at 3 pm');

  await pressButton('Review 1 unsaved event');
  await pressButton('Save Dentist');
  expect(getButton('Mar 4 Dentist Thu · 3:00 – 4:00 PM Saved')).toBeVisible();

  await pressButton('Done');
  expect(getButton('Snap')).toBeVisible();
});

test('Add event opens a blank card and lists the saved event', async () => {
  await openTextScan('Dentist tomorrow at 3 pm');

  await pressButton('Add event');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  await changeText('Title', 'Pharmacy');
  await pressButton('Save Pharmacy');

  expect(getButton(/Pharmacy .* Saved$/)).toBeVisible();
});

test('a scan at the draft limit mounts a subset of its rows, and Add event states the limit', async () => {
  const device = await createTestDevice();
  const { scan } = await importScan(device.services, 'Dentist tomorrow at 3 pm');
  for (let count = 1; count < MAX_DRAFTS_PER_SCAN; count += 1) await device.services.drafts.createBlankDraft(scan.id);
  await openOnlyScan(device);
  expect(screen.getAllByText('Untitled event').length).toBeLessThan(40);

  await pressButton('Add event');

  expect(screen.getByText('A scan holds up to 200 events.')).toBeOnTheScreen();
});

test('a failed share can be retried, and exports every event in one file', async () => {
  const { shareSheet } = (await openTextScan('Pottery March 8 at 6 pm\nChoir March 9 at 7 pm')).adapters;
  shareSheet.state.isAvailable = false;
  await pressButton('Share 2 events');

  shareSheet.state.isAvailable = true;
  await pressButton('Retry');

  expect(shareSheet.state.sharedFiles).toMatchObject([
    { content: expect.stringMatching(/SUMMARY:Pottery.*SUMMARY:Choir/s) },
  ]);
});

test('a revoked calendar permission blocks deleting a scan with saved events', async () => {
  const device = await createTestDevice();
  await importSavedScan(device, 'Dentist tomorrow at 3 pm');
  device.adapters.calendar.state.permission = 'denied';
  await openOnlyScan(device);

  expect(screen.getByText(/^Calendar access is off/)).toBeVisible();
  expect(getButton('Delete scan')).toBeDisabled();
});

test('a scan without saved events is deleted without calendar permission, after confirmation', async () => {
  const device = await createTestDevice({ permission: 'denied' });
  await importScan(device.services, 'Dentist tomorrow at 3 pm');
  await openOnlyScan(device);

  await pressButton('Delete scan');
  await pressButton('Cancel');
  await pressButton('Delete scan');
  expect(screen.getByText(/^Nothing from it is in your calendar/)).toBeVisible();
  await pressButton('Delete');

  expect(screen.getByText('No scans yet')).toBeVisible();
});
