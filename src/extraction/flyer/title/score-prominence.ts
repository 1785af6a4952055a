import { getCenterX, getWidth } from '../../layout/geometry';
import { getRelativeSize, getRelativeTop } from '../../layout/line-metrics';
import type { LineBox, Page, TextFragment } from '../../layout/page';

/** Sizes are counted in doublings, and distances as fractions of the page. */
const PROMINENCE_WEIGHTS = {
  height: 1.3,
  fontSize: 1.2,
  width: 1,
  distanceFromTop: -2,
  distanceFromCenter: -0.6,
  footer: -1.2,
};

const FOOTER_TOP = 0.85;
/** In ems. */
const MEAN_CHARACTER_WIDTH = 0.55;

/** Scores the size and position of `line`. */
export function scoreProminence(line: LineBox, fontSize: number, page: Page): number {
  const weights = PROMINENCE_WEIGHTS;
  const pageWidth = getWidth(page.bounds);
  const top = getRelativeTop(page, line);
  let score = 0;
  score += weights.height * getRelativeSize(page, line);
  score += weights.fontSize * Math.log2(fontSize / page.medianTextHeight);
  score += weights.width * Math.log2(getWidth(line) / pageWidth);
  score += weights.distanceFromTop * top;
  score += weights.distanceFromCenter * (Math.abs(getCenterX(line) - getCenterX(page.bounds)) / pageWidth);
  if (top > FOOTER_TOP) score += weights.footer;
  return score;
}

/** Approximates `scoreProminence` in constant time. */
export function estimateProminence(line: TextFragment, page: Page): number {
  return scoreProminence(line, getWidth(line) / line.text.length / MEAN_CHARACTER_WIDTH, page);
}
