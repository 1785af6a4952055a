import { getLongerSide } from './geometry';
import type { LineBox, Page } from './page';

/** Multiple of the text height of the larger line. */
const MAX_BLOCK_GAP = 0.9;
/** Doublings of the text height. */
const MAX_BLOCK_SIZE_DIFFERENCE = 0.7;

export function getMinTextHeight(first: LineBox, second: LineBox): number {
  return first.textHeight < second.textHeight ? first.textHeight : second.textHeight;
}

/** Returns the vertical gap between two stacked lines, as a multiple of the larger text height. */
export function getLineGap(upper: LineBox, lower: LineBox): number {
  return (lower.top - upper.bottom) / (upper.textHeight > lower.textHeight ? upper.textHeight : lower.textHeight);
}

/** Returns the number of doublings between the text heights of two lines. */
export function getSizeDifference(first: LineBox, second: LineBox): number {
  return Math.abs(Math.log2(first.textHeight / second.textHeight));
}

/** Returns whether two stacked lines are close enough in position and size to be one address, name or sentence. */
export function isSameBlock(upper: LineBox, lower: LineBox): boolean {
  return getLineGap(upper, lower) <= MAX_BLOCK_GAP && getSizeDifference(upper, lower) <= MAX_BLOCK_SIZE_DIFFERENCE;
}

/** Returns the gap between two lines as a fraction of the page's longer side. A horizontal gap counts half. */
export function getRelativeDistance({ bounds }: Page, first: LineBox, second: LineBox): number {
  const horizontalGap = Math.max(0, first.left - second.right, second.left - first.right);
  const verticalGap = Math.max(0, first.top - second.bottom, second.top - first.bottom);
  return (horizontalGap / 2 + verticalGap) / getLongerSide(bounds);
}

/** Returns 0 for a line at the top of the page's text and nearly 1 for a line at the bottom. */
export function getRelativeTop({ bounds }: Page, line: LineBox): number {
  return (line.top - bounds.top) / (bounds.bottom - bounds.top);
}

/** Returns the number of doublings from the page's median text height to that of `line`. */
export function getRelativeSize(page: Page, line: LineBox): number {
  return Math.log2(line.textHeight / page.medianTextHeight);
}
