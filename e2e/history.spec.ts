import { expect } from '@playwright/test';

import { getSamplePath } from './support/app-driver';
import { test } from './support/fixtures';

test('a saved flyer, its image and its search index persist across a reload', async ({ app, page }) => {
  await app.chooseImages(getSamplePath('flyer'));
  await app.saveToCalendar();
  await app.launchApp();
  await page.getByRole('searchbox').fill('millbrook');
  await expect(page.getByTestId('search-match')).toHaveText('Millbrook');
  await app.getScanRows().click();
  await app.getButton('View full photo').click();
  await expect(page.getByTestId('image-viewport').locator('img')).toHaveJSProperty('naturalWidth', 850);
  expect((await app.getDeviceState()).notifications.pending).toMatchObject([{ title: 'Autumn Jazz Night' }]);
});

test('an unsaved edit persists, and its scan resumes from the unsaved filter', async ({ app }) => {
  await app.shareText('Book club Sep 15 at 7 pm');
  await app.saveToCalendar();
  await app.shareText('Dentist tomorrow at 3 pm');
  await app.getField('Title').fill('Orthodontist');
  await app.getButton('Back').click();
  await app.launchApp();
  await app.getText('Unsaved only').click();
  await expect(app.getScanRows()).toHaveText([/Orthodontist/]);
  await app.getScanRows().click();
  await app.getButton('Review 1 unsaved event').click();
  await expect(app.getField('Title')).toHaveValue('Orthodontist');
});

test('a wide window shows the app in a frame beside the device panel', async ({ app: { page } }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/', { waitUntil: 'commit' });
  const frame = page.frameLocator('iframe');
  await frame.getByRole('button', { name: 'Speak' }).click();
  await page.getByLabel('What you say').fill('Dentist tomorrow at 3 pm');
  await page.getByRole('button', { name: 'Say it' }).click();
  await frame.getByRole('button', { name: 'Save Dentist' }).click();
  await frame.getByRole('radio', { name: 'Personal' }).click();
  await expect(page.getByRole('region', { name: 'Calendar entries' })).toContainText('Dentist');
  await page.getByRole('region', { name: 'Pending notifications' }).getByRole('button').click();
  await expect(frame.getByRole('heading', { name: 'Dentist' })).toBeVisible();
});

test('deleting the last event of a scan leaves no gap where its row was', async ({ app }) => {
  await app.shareText('Dentist tomorrow at 3 pm');
  await app.saveToCalendar();
  const rowBox = (await app.getEventRows().boundingBox())!;

  await app.getEventRows().click();
  await app.getButton('Delete').click();
  await app.getDialogButton('Delete').click();

  await app.getText('No events').waitFor();
  expect((await app.getButton('Delete scan').boundingBox())!.y).toBeLessThan(rowBox.y + rowBox.height / 2);
});
