// Regenerates docs/images from a production build of the dev entry.
import { launchChromium } from './browser/chromium';
import { serveDirectory } from './browser/static-server';
import { AppDriver, PHONE_CONTEXT, START_TIME } from '../e2e/support/app-driver';
import { waitForTransitions } from '../e2e/support/layout-checks';
import { traverseScreens } from '../e2e/support/screen-traversal';

const COLOR_SCHEMES_BY_SCREEN: Record<string, 'light' | 'dark'> = {
  home: 'light',
  voice: 'dark',
  review: 'light',
  'pick-from-photo': 'light',
  'review-schedule': 'light',
  'event-detail': 'dark',
};

async function captureScreenshots(): Promise<void> {
  const [browser, baseURL] = await Promise.all([launchChromium(), serveDirectory('dev/dist')]);
  const context = await browser.newContext({ ...PHONE_CONTEXT, baseURL, deviceScaleFactor: 1.5 });
  await context.clock.install({ time: START_TIME });
  const page = await context.newPage();
  const app = new AppDriver(page);
  await app.launchApp();
  await traverseScreens(app, async (screenName) => {
    const colorScheme = COLOR_SCHEMES_BY_SCREEN[screenName];
    if (colorScheme === undefined) return;
    await page.emulateMedia({ colorScheme });
    await page.mouse.move(0, 0);
    await waitForTransitions(page);
    await page.screenshot({
      path: `docs/images/${screenName}.png`,
      style: 'aside, [role=status] { display: none !important }',
    });
  });
  await browser.close();
}

void captureScreenshots();
