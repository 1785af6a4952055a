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

/** Lists the pairs of texts or icons that are drawn over each other, in the top dialog or else on the screen. */
export function listOverlappingText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const layer = [...document.querySelectorAll('main, [role=dialog]')].at(-1) as Element;
    const boxes: { node: Node; left: number; right: number; top: number; bottom: number }[] = [];
    const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (!node.parentElement?.checkVisibility({ opacityProperty: true })) continue;
      // The snackbar covers the content by design.
      if (node.parentElement.closest('[role=status]')) continue;
      const range = document.createRange();
      range.selectNode(node);
      const inset = parseFloat(getComputedStyle(node.parentElement).fontSize) / 6;
      for (let { left, right, top, bottom } of range.getClientRects()) {
        for (let element: HTMLElement | null = node.parentElement; element; element = element.parentElement) {
          if (getComputedStyle(element).overflow === 'visible') continue;
          const clip = element.getBoundingClientRect();
          [left, top] = [Math.max(left, clip.left), Math.max(top, clip.top)];
          [right, bottom] = [Math.min(right, clip.right), Math.min(bottom, clip.bottom)];
        }
        boxes.push({ node, left: left + inset, right: right - inset, top: top + inset, bottom: bottom - inset });
      }
    }
    return boxes.flatMap((box, index) =>
      boxes
        .slice(index + 1)
        .filter(({ node, left, right }) => node !== box.node && Math.max(left, box.left) < Math.min(right, box.right))
        .filter(({ top, bottom }) => Math.max(top, box.top) < Math.min(bottom, box.bottom))
        .map(({ node }) => `${box.node.textContent} / ${node.textContent}`),
    );
  });
}

/** Lists the visible buttons and radio buttons that are narrower or lower than `minSize`. */
export function listSmallControls(page: Page, minSize: number): Promise<string[]> {
  const controls = page.locator('main').locator('button, [role=button], [role=radio]').filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], size) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < size)
        .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
    minSize,
  );
}

const TRANSITION_MILLISECONDS = 500;

/** The app animates from JavaScript, so the page reports no end of a transition. */
export async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
}
