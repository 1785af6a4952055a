import { pathToFileURL } from 'node:url';

import type { Browser } from '@playwright/test';

const VIEWPORT = { width: 1000, height: 1000 };
const JPEG_QUALITY = 85;

/** Renders the `body` element of the HTML file at `htmlPath` to a JPEG file at `imagePath`. */
export async function renderDocument(browser: Browser, htmlPath: string, imagePath: string): Promise<Buffer> {
  const page = await browser.newPage({ viewport: VIEWPORT });
  await page.goto(pathToFileURL(htmlPath).href);
  const image = await page.locator('body').screenshot({ path: imagePath, type: 'jpeg', quality: JPEG_QUALITY });
  await page.close();
  return image;
}
