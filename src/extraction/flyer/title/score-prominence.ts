import { getWidth } from '../../layout/geometry';
import { getRelativeSize, getRelativeTop } from '../../layout/line-metrics';
import type { Page, TextFragment } from '../../layout/page';

/** Sizes are counted in doublings, and distances as fractions of the page. */
const PROMINENCE_WEIGHTS = {
  height: 1.2,
  fontSize: 1.2,
  width: 0.9,
  distanceFromTop: -1.6,
  distanceFromCenter: -0.6,
  footer: -1.3,
};

const FOOTER_TOP = 0.85;
/** In ems. */
const MEAN_CHARACTER_WIDTH = 0.6;

/** Scores the size and position of `line`. */
export function scoreProminence(line: TextFragment, fontSize: number, page: Page): number {
  const weights = PROMINENCE_WEIGHTS;
  const { left, right } = page.bounds;
  const top = getRelativeTop(page, line);
  let score = weights.height * getRelativeSize(page, line);
  score += weights.fontSize * Math.log2(fontSize / page.medianTextHeight);
  score += weights.width * Math.log2(getWidth(line) / (right - left));
  score += weights.distanceFromTop * top;
  score += weights.distanceFromCenter * Math.abs((line.left + line.right - left - right) / 2 / (right - left));
  if (top > FOOTER_TOP) score += weights.footer;
  return score;
}

/** Approximates `scoreProminence` without measuring each character. */
export function estimateProminence(line: TextFragment, page: Page): number {
  return scoreProminence(line, getWidth(line) / line.text.length / MEAN_CHARACTER_WIDTH, page);
}
