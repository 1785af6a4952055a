import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  listAccessibilityViolations,
  listClippedText,
  listOverlappingText,
  listSmallControls,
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

test('at a width of 320 points and at 100% and 200% text size, text is legible and controls have 44 points', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await traverseScreens(app, async (screenName) => {
    for (const scale of [2, 1]) {
      await setTextScale(page, scale);
      await waitForTransitions(page);
      const description = `on ${screenName} at scale ${scale}`;
      expect.soft(await listClippedText(page), `Clipped text ${description}`).toEqual([]);
      expect.soft(await listOverlappingText(page), `Overlapping text ${description}`).toEqual([]);
      expect.soft(await listSmallControls(page, 44), `Small controls ${description}`).toEqual([]);
    }
  });
});

test('at a width of 320 points, the days of the date picker are 44 points apart', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.shareText('Dentist tomorrow at 3 pm');
  await app.getButton(/^Start date/).click();
  const sundayBox = (await app.getDayButton('2027-09-05').boundingBox())!;
  const saturdayBox = (await app.getDayButton('2027-09-11').boundingBox())!;
  expect(saturdayBox.x - sundayBox.x).toBeCloseTo(6 * 44);
  expect(sundayBox.x).toBeGreaterThanOrEqual(0);
  expect(saturdayBox.x + saturdayBox.width).toBeLessThanOrEqual(320);
});
