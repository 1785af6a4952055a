import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { renderImage } from './support/test-inputs';

test('a poster title and time are corrected without the keyboard', async ({ app, page }) => {
  await app.shareSample('concert-poster');
  await app.getButton('Pick from photo: Title').click();
  await page.getByRole('checkbox', { name: 'The Paper Kestrels' }).click();
  await app.getButton('Use as title').click();
  await app.getButton(/^Use 7:00/).click();
  await app.saveToCalendar();
  expect((await app.getDeviceState()).calendar.entries).toMatchObject([
    { title: 'The Paper Kestrels', start: '2027-11-21T00:00:00.000Z' },
  ]);
});

test('focusing a field highlights its source text', async ({ app }) => {
  await app.shareText('Pottery class Sep 14 at 4 pm at 48 Canal Road');
  await app.getField('Address').focus();
  await expect(app.getHighlights()).toHaveText([/48 Canal Road/]);
  await app.getField('Title').focus();
  await expect(app.getHighlights()).toHaveText(['Pottery class']);
});

test('focusing a field brings its lines of the photo into view', async ({ app }) => {
  await app.shareSample('flyer');
  await app.getField('Title').focus();
  await expect(app.getHighlights()).toHaveCount(2);
  await app.getField('Address').focus();
  await expect(app.getHighlights()).toHaveCount(1);
  await expect(app.getHighlights()).toBeInViewport();
});

test('Pick from photo fills a blank event when extraction finds none', async ({ app, page }) => {
  await app.chooseImages(await renderImage(page, '<h1>Garden Volunteers</h1><p>Ask at the front desk</p>'));
  await app.getButton('Create blank event').click();
  await app.getButton('Pick from photo: Title').click();
  await app.getButton('Show as list').click();
  await page.getByRole('checkbox', { name: 'Garden Volunteers' }).click();
  await app.getButton('Use as title').click();
  await expect(app.getField('Title')).toHaveValue('Garden Volunteers');
});

test('the alternatives of a confident title share one line, and one tap applies one', async ({ app }) => {
  await app.shareSample('concert-poster');
  await app.getButton('Use “The Paper Kestrels”').click();
  await expect(app.getField('Title')).toHaveValue('The Paper Kestrels');
  const chipTops = await app
    .getButton(/^Use “/)
    .evaluateAll((chips) => chips.map((chip) => chip.getBoundingClientRect().top));
  expect(chipTops).toEqual([chipTops[0], chipTops[0]]);
});

test('a start with a year and a time fits on the line of its label', async ({ app }) => {
  await app.shareText('Craft fair May 28, 2025 at 10 am');
  const timeBox = (await app.getButton(/^Start time/).boundingBox())!;
  const labelBox = (await app.getText('Starts').boundingBox())!;
  expect(timeBox.y).toBeLessThanOrEqual(labelBox.y);
  await expect(app.getButton(/^Start date/)).toHaveText('May 28, 2025');
});
