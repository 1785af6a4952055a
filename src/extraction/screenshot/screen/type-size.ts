import { estimateFontSize } from '../../layout/font-size';
import type { Page, PageLine } from '../../layout/page';

const MIN_HEADING_LENGTH = 4;
/** Multiples of the page's median text height. */
const MIN_LARGE_TYPE_HEIGHT = 1.12;
const MIN_HEADING_HEIGHT = 1.35;
/** Multiple of the line's own height. */
const MAX_FONT_SIZE = 1.2;

/** Averages two noisy estimates: the height varies with descenders, and the width of short text with its icons. */
export function measureFont(line: PageLine): number {
  return (line.textHeight + Math.min(estimateFontSize(line), MAX_FONT_SIZE * line.textHeight)) / 2;
}

export function isHeading({ textHeight, text }: PageLine, { medianTextHeight }: Page): boolean {
  return textHeight >= MIN_HEADING_HEIGHT * medianTextHeight && text.length >= MIN_HEADING_LENGTH;
}

export function isLargeType({ textHeight }: PageLine, { medianTextHeight }: Page): boolean {
  return textHeight >= MIN_LARGE_TYPE_HEIGHT * medianTextHeight;
}
