import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getSamplePath, type SampleName } from './support/app-driver';
import { test } from './support/fixtures';
import { CORRUPT_IMAGE, renderImage } from './support/test-inputs';

function readSample(sampleName: SampleName) {
  return { name: `${sampleName}.jpg`, mimeType: 'image/jpeg', buffer: readFileSync(getSamplePath(sampleName)) };
}

test('typed text is highlighted and previewed before it is scanned', async ({ app, page }) => {
  await app.getButton('Type or paste').click();
  await app.getField('Event text').pressSequentially('Haircut on Friday at noon');
  await expect(page.getByTestId('event-preview')).toContainText(/Haircut.*12:00/);
  await expect(app.getHighlights().last()).toContainText('noon');
  await app.getButton('Continue').click();
  await expect(app.getField('Title')).toHaveValue('Haircut');
});

test('Paste inserts the clipboard text', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('Haircut on Friday at noon'));
  await app.getButton('Type or paste').click();
  await app.getButton('Paste').click();
  await expect(app.getField('Event text')).toHaveValue('Haircut on Friday at noon');
});

test('Keep talking appends to the transcript after the silence timeout', async ({ app, page }) => {
  await app.queueUtterance('Dentist tomorrow');
  await app.queueUtterance('at 3 pm');
  await app.getButton('Speak').click();
  await expect(app.getHighlights()).toHaveText('tomorrow');
  await app.getButton('Keep talking').click();
  await expect(page.getByTestId('event-preview')).toContainText(/Dentist.*3:00/);
  await expect(app.getButton(/^Start time/)).toHaveText('3:00 PM');
});

test('a recording without speech offers Retry', async ({ app }) => {
  await app.queueUtterance('');
  await app.queueUtterance('Dentist tomorrow at 3 pm');
  await app.getButton('Speak').click();
  await expect(app.getText("Didn't catch that")).toBeVisible();
  await app.getButton('Retry').click();
  await expect(app.getField('Title')).toHaveValue('Dentist');
});

test('text that is shared before launch is imported once', async ({ app, page }) => {
  await page.evaluate(() => window.device.state.shareInbox.texts.push('Haircut on Friday at noon'));
  await page.reload();
  await expect(app.getField('Title')).toHaveValue('Haircut');
  await app.launchApp();
  await expect(app.getScanRows()).toHaveCount(1);
});

test('a batch reports its corrupt image and reviews the others in sequence', async ({ app }) => {
  await app.chooseImages([readSample('flyer'), CORRUPT_IMAGE, readSample('concert-poster')]);
  await expect(app.getText('2 of 3 imported')).toBeVisible();
  await app.getButton('Continue').click();
  await app.getButton('Save Autumn Jazz Night').click();
  await app.selectChoice('Personal');
  await expect(app.getField('Address')).toHaveValue('48 Canal Road');
});

test('Cancel stops a batch and keeps its completed scans', async ({ app }) => {
  await app.chooseImages(Array.from({ length: 20 }, () => readSample('flyer')));
  await app.getText(/^Reading [2-9] of 20/).waitFor();
  await app.getButton('Cancel').click();
  const message = await app.getText(/^Cancelled\. \d+ finished/).innerText();
  await expect(app.getScanRows()).toHaveCount(Number(/\d+/.exec(message)?.[0]));
});

test('a selection of 21 images is refused', async ({ app }) => {
  await app.chooseImages(Array.from({ length: 21 }, () => CORRUPT_IMAGE));
  await expect(app.getText('Too many photos')).toBeVisible();
});

test('a corrupt file shows a message and leaves no scan', async ({ app }) => {
  await app.chooseImages(CORRUPT_IMAGE);
  await expect(app.getText("Couldn't open the image")).toBeVisible();
  await app.launchApp();
  await expect(app.getText('No scans yet')).toBeVisible();
});

test('an image without text can be viewed before it is discarded', async ({ app, page }) => {
  await app.chooseImages(await renderImage(page, ''));
  await app.getButton('View full photo').click();
  await expect(page.getByTestId('image-viewport')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('Create blank event')).toBeVisible();
  await app.getButton('Discard').click();
  await expect(app.getText('No scans yet')).toBeVisible();
});

test('Retry recovers from a recognizer failure', async ({ app, page }) => {
  await page.evaluate(() => {
    const { textRecognizer } = window.device;
    const { recognizeText } = textRecognizer;
    textRecognizer.recognizeText = () => {
      textRecognizer.recognizeText = recognizeText;
      return Promise.reject(new Error('Injected recognition failure'));
    };
  });
  await app.chooseImages(getSamplePath('flyer'));
  await app.getButton('Retry').click();
  await expect(app.getField('Title')).toHaveValue('Autumn Jazz Night');
});

test('a crop excludes the text outside it', async ({ app, page }) => {
  await app.getButton('Snap').click();
  await page.getByRole('switch', { name: 'Crop before scanning' }).click();
  page.once('filechooser', (chooser) => void chooser.setFiles(getSamplePath('flyer')));
  await app.getButton('Take photo').click();
  const image = page.getByRole('dialog', { name: 'Crop photo' }).locator('img');
  await page.getByLabel(/south east/).hover();
  const { x, y, width, height } = (await image.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width, y + height * 0.64, { steps: 4 });
  await page.mouse.up();
  await app.getButton('Use photo').click();
  await expect(app.getField('Title')).toHaveValue('Autumn Jazz Night');
  await expect(app.getField('Address')).toHaveValue('');
});

test('text at the bottom of a tall screenshot stays legible after downscaling', async ({ app, page }) => {
  const html = '<h1 style="margin-top: 7000px">Seed Swap</h1><p>October 9 at 11 AM</p><p>62 Orchard Lane</p>';
  await app.chooseImages(await renderImage(page, html));
  await expect(app.getField('Address')).toHaveValue('62 Orchard Lane');
});

for (const [titleColor, dateColor] of [
  ['white', 'white'],
  ['black', 'gray'],
  ['white', 'black'],
]) {
  test(`a ${titleColor} title and a ${dateColor} date on a transparent image are recognized`, async ({ app, page }) => {
    const html = `<h1 style="color: ${titleColor}">Harvest Dance</h1><p style="color: ${dateColor}">October 9 at 7 PM</p>`;
    await app.chooseImages(await renderImage(page, html, { omitBackground: true }));
    await expect(app.getField('Title')).toHaveValue('Harvest Dance');
    await expect(app.getButton(/^Start date/)).toHaveText('Sat, Oct 9');
  });
}
