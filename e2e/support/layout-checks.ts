import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Multiplies the font size and line height of the mounted text by `scale`, as a phone's text size setting does.
 * Icons keep their size.
 */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    for (const animation of document.getAnimations()) if (animation.id === 'text-scale') animation.cancel();
    const elements = [...document.querySelectorAll('[dir], input, textarea')].filter(
      (element) => !element.closest('aside'),
    );
    const keyframes = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (/material/i.test(fontFamily) || element.querySelector('[dir]:not(span)')) return {};
      return {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`,
      };
    });
    elements.forEach((element, index) =>
      element.animate([keyframes[index] ?? {}], { id: 'text-scale', fill: 'forwards' }),
    );
  }, scale);
}

/** Lists visible text that leaves the viewport sideways, or that an ancestor cuts without scrolling or an ellipsis. */
export function listClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { parentElement, textContent } = walker.currentNode;
      if (!/\w/.test(textContent ?? '') || !parentElement?.checkVisibility({ opacityProperty: true })) continue;
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const textBounds = range.getBoundingClientRect();
      // Glyph boxes exceed a tight line box, and a wrapped line ends with a space.
      const tolerance = parseFloat(getComputedStyle(parentElement).fontSize) / 3;
      let [canOverflowX, canOverflowY] = [false, false];
      for (let element: HTMLElement | null = parentElement; element; element = element.parentElement) {
        const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
        canOverflowX ||= overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis';
        canOverflowY ||= overflowY === 'auto' || overflowY === 'scroll' || textOverflow === 'ellipsis';
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const excessX = Math.max(left - textBounds.left, textBounds.right - right);
        const excessY = Math.max(top - textBounds.top, textBounds.bottom - bottom);
        const isClippedX = !canOverflowX && overflowX !== 'visible' && excessX > tolerance;
        const isClippedY = !canOverflowY && overflowY !== 'visible' && excessY > tolerance;
        if (isClippedX || isClippedY) clippedTexts.push(textContent ?? '');
      }
    }
    return [...new Set(clippedTexts)];
  });
}

const TRANSITION_MILLISECONDS = 500;

/** The app animates from JavaScript, so the page reports no end of a transition. */
export async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
}
