import { expect, type Locator } from '@playwright/test';

import { test } from './support/fixtures';
import { THREE_EVENTS } from './support/test-inputs';

const TAP_INTERVAL_MILLISECONDS = 200;

/** The page times the second tap, so the latency of the test runner cannot lengthen the interval. */
async function performDoubleTap(target: Locator): Promise<void> {
  await target.hover();
  await target.evaluate(async (element: HTMLElement, interval) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const timeout = new Promise((resolve) => setTimeout(resolve, interval));
    element.click();
    await timeout;
    (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
  }, TAP_INTERVAL_MILLISECONDS);
}

test('a double tap does not press the control that replaces its target', async ({ app, page }) => {
  await performDoubleTap(app.getButton('Type or paste'));
  await app.getField('Event text').fill(THREE_EVENTS);
  await performDoubleTap(app.getButton('Continue'));
  await performDoubleTap(app.getButton('Remove Swim lesson'));
  await performDoubleTap(app.getButton('Save All'));
  await performDoubleTap(page.getByRole('radio', { name: 'Personal' }));
  await expect(app.getEventRows()).toHaveCount(2);
  await performDoubleTap(app.getButton('Done'));
  await expect(app.getScanRows()).toHaveCount(1);
  expect(await app.listEntryTitles()).toEqual(['Book club', 'Piano recital']);
});

test('haptic feedback marks the start and end of a recording and a save', async ({ app }) => {
  await app.dictateEvent('Dentist tomorrow at 3 pm');
  await app.saveToCalendar();
  expect((await app.getDeviceState()).haptics.events).toEqual(['recording-started', 'recording-stopped', 'saved']);
});
