// Usage: npm run fixtures -- NAME...
// Renders test/fixtures/documents/NAME.html and writes the dev entry's OCR output to NAME.ocr.json.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { launchChromium } from './browser/chromium';
import { renderDocument } from './browser/render-document';
import { serveDirectory } from './browser/static-server';
import type * as textRecognizerModule from '../dev/adapters/text-recognizer';
import type { TextBlock } from '../src/domain/source-document';

const FIXTURE_DIRECTORY = 'test/fixtures/documents';
const IMAGE_DIRECTORY = '.cache/fixtures';
const RECOGNIZER_PATH = '/vendor/text-recognizer.js';

function recognizeImage(page: Page, image: Buffer): Promise<TextBlock[]> {
  return page.evaluate(
    async ({ modulePath, uri }) => {
      const { createBrowserTextRecognizer } = (await import(modulePath)) as typeof textRecognizerModule;
      return (await createBrowserTextRecognizer().recognizeText(uri)).blocks;
    },
    { modulePath: RECOGNIZER_PATH, uri: `data:image/jpeg;base64,${image.toString('base64')}` },
  );
}

async function recognizeFixtures(fixtureNames: string[]): Promise<void> {
  if (fixtureNames.length === 0) throw new Error(`Expected the name of at least one HTML file in ${FIXTURE_DIRECTORY}`);
  const [browser, baseUrl] = await Promise.all([launchChromium(), serveDirectory('dev/public')]);
  const page = await browser.newPage();
  for (const fixtureName of fixtureNames) {
    const imagePath = `${IMAGE_DIRECTORY}/${fixtureName}.jpg`;
    const image = await renderDocument(browser, `${FIXTURE_DIRECTORY}/${fixtureName}.html`, imagePath);
    await page.goto(baseUrl + RECOGNIZER_PATH);
    const blocks = await recognizeImage(page, image);
    const rows = blocks.map((block) => JSON.stringify(block));
    await writeFile(`${FIXTURE_DIRECTORY}/${fixtureName}.ocr.json`, `[\n${rows.join(',\n')}\n]\n`);
    console.log(`${imagePath}: ${blocks.length} lines`);
  }
  await browser.close();
}

void recognizeFixtures(process.argv.slice(2).map((argument) => path.basename(argument, '.html')));
