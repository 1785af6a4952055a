import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { renderRoster, renderTable, THREE_EVENTS } from './support/test-inputs';

test('a twelve-game season is saved with one reminder in four taps', async ({ app }) => {
  await app.shareSample('season-schedule');
  await app.getButton(/^Reminder for all/).click();
  await app.selectChoice('1 hour before');
  await app.getButton('Save All').click();
  await app.selectChoice('Personal');
  await expect(app.getText(/^12 saved, 0 failed/)).toBeVisible();
  const { calendar, notifications } = await app.getDeviceState();
  expect(calendar.entries[0]).toMatchObject({
    title: 'Hawks vs Otters',
    start: '2027-09-04T13:00:00.000Z',
    location: 'Field 2',
  });
  expect(notifications.pending.map(({ triggerTime }) => Date.parse(triggerTime))).toEqual(
    calendar.entries.map(({ start }) => Date.parse(start) - 3_600_000),
  );
});

test('Undo restores a removed draft', async ({ app }) => {
  await app.shareText(THREE_EVENTS);
  await app.getButton(/^Remove Book club/).click();
  await expect(app.getText('Review 2 events')).toBeVisible();
  await app.getButton('Undo').click();
  await expect(app.getButton(/^Save Book club/)).toBeVisible();
});

test('bulk actions apply to the selected drafts only', async ({ app, page }) => {
  await app.shareText(THREE_EVENTS);
  await app.getButton('Select').click();
  await page.getByRole('checkbox', { name: 'Swim lesson' }).click();
  await page.getByRole('checkbox', { name: 'Piano recital' }).click();
  await app.getButton('Calendar for selected events').click();
  await app.selectChoice('Work');
  await app.getButton('Save selected').click();
  await expect(app.getButton(/^Save Book club/)).toBeEnabled();
  expect((await app.getDeviceState()).calendar.entries).toMatchObject([
    { title: 'Swim lesson', calendarId: 'work' },
    { title: 'Piano recital', calendarId: 'work' },
  ]);
});

test('one last day bounds every series of a timetable', async ({ app, page }) => {
  await app.chooseImages(
    await renderTable(page, 'Class Timetable', [
      ['Time', 'Monday', 'Tuesday', 'Thursday'],
      ['9:00-10:00 AM', 'Biology', 'History', 'French'],
      ['1:00-2:00 PM', 'Music', 'Physics', 'Drama'],
    ]),
  );
  await app.getButton('Set last day').click();
  await app.getDayButton('2027-09-30').click();
  await expect(app.getText('When does this timetable end?')).toBeHidden();
  await app.saveToCalendar('Save All');
  const occurrenceDays = await app.listOccurrenceDays();
  expect(occurrenceDays).toHaveLength(26);
  expect(occurrenceDays.at(-1)).toBe('09-30');
});

test('a roster asks for the person once', async ({ app, page }) => {
  const roster = await renderRoster(page);
  await app.chooseImages(roster);
  await expect(app.getText('Which one is you?')).toBeVisible();
  await app.getButton('Maya').click();
  await expect(app.getText('Review 2 events')).toBeVisible();
  await app.getButton('Back').click();
  await app.chooseImages(roster);
  await expect(app.getText('Review 2 events')).toBeVisible();
});

test('Save All shows its progress, counts a failure and retries it', async ({ app, page }) => {
  const pendingWrite = await page.evaluateHandle(() => {
    const { calendar } = window.device;
    const { createEvent } = calendar;
    const write = Promise.withResolvers<never>();
    calendar.createEvent = () => {
      calendar.createEvent = createEvent;
      return write.promise;
    };
    return write;
  });
  await app.shareText(THREE_EVENTS);
  await app.getButton('Save All').click();
  await app.selectChoice('Personal');
  await expect(app.getText('Saving 1 of 3…')).toBeVisible();
  await pendingWrite.evaluate(async ({ promise, reject }) => {
    reject(new Error('Injected calendar failure'));
    await Promise.allSettled([promise]);
  });
  await expect(app.getText('2 saved, 1 failed')).toBeVisible();
  await app.getButton('Retry').click();
  await expect.poll(() => app.listEntryTitles()).toEqual(['Book club', 'Piano recital', 'Swim lesson']);
});

test('Save All can leave a past date in review', async ({ app }) => {
  await app.shareText(`${THREE_EVENTS}\nPicnic August 14, 2027 at 1 pm`);
  await app.getButton('Save All').click();
  await app.getButton('Save 3, check 1').click();
  await app.selectChoice('Personal');
  await expect(app.getField('Title')).toHaveValue('Picnic');
  expect(await app.listEntryTitles()).toHaveLength(3);
});

test('a collapsed card expands to its form and highlights its source line', async ({ app, page }) => {
  await app.shareText(THREE_EVENTS);
  await page.getByRole('button', { name: /Book club/, expanded: false }).click();
  await expect(app.getField('Title')).toHaveValue('Book club');
  await expect(app.getHighlights().first()).toHaveText('Book club');
});

test('a wrong year and a missing venue are each corrected once for the whole schedule', async ({ app, page }) => {
  await app.shareText(THREE_EVENTS);
  await page.getByRole('button', { name: /Swim lesson/, expanded: false }).click();
  await app.getButton(/^Start date/).click();
  await app.getButton('Sep 2027').click();
  await app.getButton('2028').click();
  await app.getDayButton('2028-09-14').click();
  await app.getButton('Use 2028 for 2 other events').click();
  await app.getField('Location name').fill('Town Hall');
  await app.getButton('Do the same for 2 other events').click();
  await app.saveToCalendar('Save All');
  expect((await app.getDeviceState()).calendar.entries).toMatchObject(
    ['14T20', '15T23', '18T18'].map((start) => ({ start: `2028-09-${start}:00:00.000Z`, location: 'Town Hall' })),
  );
  expect(await app.getEventRows().first().boundingBox()).toMatchObject({ x: 16, width: 358 });
});

test('Select all stays in view in a scrolled list', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await app.shareText(THREE_EVENTS);
  await app.getButton('Select').click();
  await page.getByRole('checkbox', { name: 'Piano recital' }).click();
  await expect(app.getButton('Select all')).toBeInViewport({ ratio: 1 });
});
