import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import ICAL from 'ical.js';

import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { THREE_EVENTS } from './support/test-inputs';

/** Presses a share button and parses the file that the browser downloads. */
async function downloadCalendar(app: AppDriver, buttonName: string) {
  const download = app.page.waitForEvent('download');
  await app.getButton(buttonName).click();
  return ICAL.Component.fromString(await readFile(await (await download).path(), 'utf8'));
}

for (const platform of ['ios', 'android'] as const) {
  test(`a dictated weekly class is saved, edited and deleted as a series on ${platform}`, async ({ app, page }) => {
    await page.evaluate((value) => (window.device.state.calendar.platform = value), platform);
    await app.launchApp();
    await app.dictateEvent('Yoga every Tuesday and Thursday at 6 pm until September 10');
    await expect(app.getButton(/^Repeat/)).toContainText(/Every week on Tue\w* and Thu\w*, until/);
    await app.saveToCalendar();
    expect(await app.listOccurrenceDays()).toEqual(['09-02', '09-07', '09-09']);

    await app.getEventRows().click();
    await app.getButton('Edit').click();
    await app.getButton(/^Repeat/).click();
    await page.getByRole('checkbox', { name: 'Tue' }).click();
    await app.getButton('Done').click();
    await app.getButton(/^Save Yoga/).click();
    await app.getButton('Delete').click();
    expect(await app.listOccurrenceDays()).toEqual(['09-02', '09-09']);

    await app.getDialogButton('Delete').click();
    await expect.poll(() => app.listOccurrenceDays()).toEqual([]);
  });
}

test('a stated time zone is shown beside the local time', async ({ app }) => {
  await app.shareText('Webinar Sep 14 at 9 am Pacific time');
  await expect(app.getButton(/^Start time/)).toHaveText('12:00 PM');
  await expect(app.getText(/^Listed as 9:00/)).toBeVisible();
});

test('an event is saved to the calendar selected on its card', async ({ app }) => {
  await app.shareText('Dentist tomorrow at 3 pm');
  await app.getButton(/^Calendar/).click();
  await app.selectChoice('Work');
  await expect(app.getButton(/^Calendar/)).toContainText('sam@example.com');
  await app.getButton(/^Save /).click();
  await app.getEventRows().waitFor();
  expect((await app.getDeviceState()).calendar.entries).toMatchObject([{ calendarId: 'work' }]);
});

test('a chat screenshot that is shared twice is marked as a duplicate', async ({ app }) => {
  await app.shareSample('chat-screenshot');
  await app.saveToCalendar();
  await app.shareSample('chat-screenshot');
  await expect(app.getText('Already in your calendar')).toBeVisible();
  expect((await app.getDeviceState()).calendar.entries).toMatchObject([
    { start: '2027-09-03T23:00:00.000Z', location: 'Saffron Kitchen' },
  ]);
});

test('Save All skips a duplicate and saves an overlapping event', async ({ app, page }) => {
  await page.evaluate(() => {
    const { addExternalEntry } = window.device.calendar;
    addExternalEntry({ title: 'Swim lesson', start: '2027-09-14T20:00:00.000Z', end: '2027-09-14T21:00:00.000Z' });
    addExternalEntry({ title: 'Choir', start: '2027-09-15T22:30:00.000Z', end: '2027-09-15T23:30:00.000Z' });
  });
  await app.setPermission('calendar', 'granted');
  await app.shareText(THREE_EVENTS);
  await expect(app.getText('Overlaps “Choir”')).toBeVisible();
  await app.getButton('Save All').click();
  await app.selectChoice('Personal');
  await expect(app.getText(/1 skipped: already in your calendar/)).toBeVisible();
  expect(await app.listEntryTitles()).toEqual(['Swim lesson', 'Choir', 'Book club', 'Piano recital']);
});

test('Update existing replaces the event of an earlier scan', async ({ app }) => {
  await app.shareText('Dentist tomorrow at 3 pm');
  await app.saveToCalendar();
  await app.shareText('Dentist tomorrow at 5 pm');
  await app.getButton(/^Update existing/).click();
  await expect(app.getEventRows()).toContainText('5:00');
  const { calendar, notifications } = await app.getDeviceState();
  expect(calendar.entries).toMatchObject([{ start: '2027-09-02T21:00:00.000Z' }]);
  expect(notifications.pending).toHaveLength(1);
});

test('a denied calendar permission blocks saving until it is granted in Settings', async ({ app }) => {
  await app.setPermission('calendar', 'denied');
  await app.shareText('Dentist tomorrow at 3 pm');
  await expect(app.getText(/^Calendar access is off/)).toBeVisible();
  await app.setPermission('calendar', 'granted');
  await expect(app.getText(/^Calendar access is off/)).toBeHidden();
  await app.saveToCalendar();
  expect(await app.listEntryTitles()).toEqual(['Dentist']);
});

test('an edit and a removal in the calendar app appear in Event Detail', async ({ app, page }) => {
  await app.shareText('Dentist tomorrow at 3 pm');
  await app.saveToCalendar();
  await app.getEventRows().click();
  await app.getButton('Device panel').click();
  page.once('dialog', (dialog) => void dialog.accept('Orthodontist'));
  await app.getButton('Rename').click();
  await expect(page.getByRole('heading', { name: 'Orthodontist' })).toBeVisible();
  await app.getButton('Erase').click();
  await expect(app.getText('Removed from calendar').first()).toBeVisible();
  expect((await app.getDeviceState()).notifications.pending).toEqual([]);
});

test('a shared scan is an iCalendar file with each event', async ({ app }) => {
  await app.shareText(THREE_EVENTS);
  await app.saveToCalendar('Save All');
  const calendar = await downloadCalendar(app, 'Share 3 events');
  const events = calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  expect(events.map(({ summary, startDate }) => [summary, startDate.toJSDate().toISOString()])).toEqual([
    ['Swim lesson', '2027-09-14T20:00:00.000Z'],
    ['Book club', '2027-09-15T23:00:00.000Z'],
    ['Piano recital', '2027-09-18T18:00:00.000Z'],
  ]);
});

test('a shared series keeps its zone, its rule and its escaped text', async ({ app }) => {
  const title = 'Yoga; mats, blocks \\ straps 🧘';
  await app.shareText('Yoga every Tuesday at 6 pm');
  await app.getField('Title').fill(title);
  await app.saveToCalendar();
  await app.getEventRows().click();
  const calendar = await downloadCalendar(app, 'Share event');
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent')!);
  expect(event.summary).toBe(title);
  expect(event.startDate.zone.tzid).toBe('America/New_York');
  expect(event.startDate.toJSDate().toISOString()).toBe('2027-09-07T22:00:00.000Z');
  expect(event.component.getFirstPropertyValue('rrule')).toMatchObject({ freq: 'WEEKLY', parts: { BYDAY: ['TU'] } });
});
