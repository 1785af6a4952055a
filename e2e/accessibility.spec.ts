import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  listAccessibilityViolations,
  listClippedText,
  setTextScale,
  waitForTransitions,
} from './support/layout-checks';
import { traverseScreens } from './support/screen-traversal';

test.slow();

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test('axe reports no serious or critical violation', async ({ app, page }) => {
      await traverseScreens(app, async (screenName) => {
        await waitForTransitions(page);
        expect.soft(await listAccessibilityViolations(page), screenName).toEqual([]);
      });
    });
  });
}

test('no text is clipped at a width of 320 points, at 100% and 200% text size', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await traverseScreens(app, async (screenName) => {
    for (const scale of [2, 1]) {
      await setTextScale(page, scale);
      await waitForTransitions(page);
      expect.soft(await listClippedText(page), `${screenName} at scale ${scale}`).toEqual([]);
    }
  });
});
