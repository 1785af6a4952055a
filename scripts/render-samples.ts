// Renders each HTML file in dev/samples to the image that the device panel offers.
import { globSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from './browser/chromium';
import { renderDocument } from './browser/render-document';

async function renderSamples(): Promise<void> {
  const browser = await launchChromium();
  for (const htmlPath of globSync('dev/samples/*.html')) {
    await renderDocument(browser, htmlPath, `dev/public/samples/${path.basename(htmlPath, '.html')}.jpg`);
  }
  await browser.close();
}

void renderSamples();
