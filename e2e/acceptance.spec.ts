import { expect } from '@playwright/test';

import { getSamplePath } from './support/app-driver';
import { test } from './support/fixtures';
import { THREE_EVENTS } from './support/test-inputs';

const DENTIST_TEXT = 'Dentist tomorrow at 3 pm';

test('1. a fresh install shows the empty history with Snap and Speak', async ({ app }) => {
  await expect(app.getText('No scans yet')).toBeVisible();
  await expect(app.getButton('Snap')).toBeVisible();
  await expect(app.getButton('Speak')).toBeVisible();
});

test('2. a denied camera permission shows an explanation and Open Settings', async ({ app }) => {
  await app.setPermission('camera', 'denied');
  await app.getButton('Snap').click();
  await app.getButton('Take photo').click();
  await expect(app.getText(/^Camera access is off/)).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});

test('3. OCR of a flyer yields one card with its title, date, time and address', async ({ app, page }) => {
  await app.chooseImages(getSamplePath('flyer'));
  await expect(app.getField('Title')).toHaveValue('Autumn Jazz Night');
  await expect(page.getByTestId('event-card')).toHaveCount(1);
  await expect(app.getButton(/^Start date/)).toHaveText('Sat, Oct 16');
  await expect(app.getButton(/^Start time/)).toHaveText('8:00 PM');
  await expect(app.getButton(/^End time/)).toHaveText('9:00 PM');
  await expect(app.getField('Address')).toHaveValue('214 Mill Street');
});

test('4. a dictated sentence reaches Review after the silence timeout', async ({ app }) => {
  await app.queueUtterance(DENTIST_TEXT);
  await app.getButton('Speak').click();
  await expect(app.getField('Title')).toHaveValue('Dentist');
  await expect(app.getButton(/^Start date/)).toHaveText('Thu, Sep 2');
  await expect(app.getButton(/^Start time/)).toHaveText('3:00 PM');
  await expect(app.getButton(/^End time/)).toHaveText('4:00 PM');
});

test('5. an empty title disables Save and shows an inline error', async ({ app }) => {
  await app.shareText(DENTIST_TEXT);
  await app.getField('Title').clear();
  await expect(app.getText('Enter a title')).toBeVisible();
  await expect(app.getButton(/^Save /)).toBeDisabled();
});

test('6. Save All creates three entries and sets the scan status to saved', async ({ app }) => {
  await app.shareText(THREE_EVENTS);
  await app.saveToCalendar('Save All');
  expect(await app.listEntryTitles()).toEqual(['Swim lesson', 'Book club', 'Piano recital']);
  await app.getButton('Back').click();
  await expect(app.getScanRows()).toHaveAccessibleName(/3 events.*, Saved$/);
});

test('7. a 15-minute reminder schedules a notification 15 minutes before the start', async ({ app }) => {
  await app.shareText(DENTIST_TEXT);
  await app.getButton(/^Reminder/).click();
  await app.selectChoice('15 minutes before');
  await app.saveToCalendar();
  const { calendar, notifications } = await app.getDeviceState();
  expect(calendar.entries).toMatchObject([{ start: '2027-09-02T19:00:00.000Z', alarmMinutes: [] }]);
  expect(notifications.pending).toMatchObject([{ title: 'Dentist', triggerTime: '2027-09-02T18:45:00.000Z' }]);
});

test('8. deleting an event removes its entry, its notification and its row', async ({ app }) => {
  await app.shareText(THREE_EVENTS);
  await app.saveToCalendar('Save All');
  await app.getEventRows().filter({ hasText: 'Book club' }).click();
  await app.getButton('Delete').click();
  await app.getDialogButton('Delete').click();
  await expect(app.getEventRows()).toHaveCount(2);
  const { notifications } = await app.getDeviceState();
  expect(await app.listEntryTitles()).toEqual(['Swim lesson', 'Piano recital']);
  expect(notifications.pending.map(({ title }) => title).sort()).toEqual(['Piano recital', 'Swim lesson']);
});

test('9. deleting a scan removes both entries and the history row', async ({ app }) => {
  await app.shareText('Swim lesson Sep 14 at 4 pm\nBook club Sep 15 at 7 pm');
  await app.saveToCalendar('Save All');
  expect(await app.listEntryTitles()).toHaveLength(2);
  await app.getButton('Delete scan').click();
  await app.getDialogButton(/^Delete/).click();
  await expect(app.getText('No scans yet')).toBeVisible();
  expect(await app.listEntryTitles()).toEqual([]);
});

test('10. a typed query and a spoken query list only matching scans', async ({ app, page }) => {
  for (const text of [DENTIST_TEXT, 'Book club Sep 15 at 7 pm']) {
    await app.shareText(text);
    await app.getField('Title').waitFor();
    await app.getButton('Back').click();
  }
  await page.getByRole('searchbox').fill('dentist');
  await expect(app.getScanRows()).toHaveText([/Dentist/]);
  await app.getButton('Clear search').click();
  await expect(app.getScanRows()).toHaveCount(2);

  await app.queueUtterance('dentist');
  await app.getButton('Search by voice').click();
  await expect(page.getByRole('searchbox')).toHaveValue('dentist');
  await expect(app.getScanRows()).toHaveText([/Dentist/]);
});

test('11. Navigate opens the address, and is disabled without a location', async ({ app }) => {
  await app.shareText('Pottery class Sep 14 at 4 pm at 48 Canal Road\nBook club Sep 15 at 7 pm');
  await app.saveToCalendar('Save All');
  await app.getEventRows().filter({ hasText: 'Pottery class' }).click();
  await app.getButton('Navigate').click();
  expect((await app.getDeviceState()).appLauncher.mapDestinations).toEqual(['48 Canal Road']);
  await app.getButton('Back').click();
  await app.getEventRows().filter({ hasText: 'Book club' }).click();
  await expect(app.getButton('Navigate')).toBeDisabled();
});

test('12. the photo-to-save flow succeeds offline', async ({ app, context }) => {
  // A phone has its OCR model installed. The browser loads its model from localhost during the first scan.
  await app.chooseImages(getSamplePath('concert-poster'));
  await app.getField('Title').waitFor();
  await app.getButton('Back').click();

  await context.setOffline(true);
  await app.chooseImages(getSamplePath('flyer'));
  await app.saveToCalendar();
  expect(await app.listEntryTitles()).toEqual(['Autumn Jazz Night']);
});
