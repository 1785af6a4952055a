import { getCenterX, getHeight, getWidth } from '../../layout/geometry';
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

/** The measures of a page that prominence is relative to. */
export interface PageScale {
  medianTextHeight: number;
  pageTop: number;
  pageCenter: number;
  pageWidth: number;
  pageHeight: number;
}

export function measurePage({ bounds, medianTextHeight }: Page): PageScale {
  return {
    medianTextHeight,
    pageTop: bounds.top,
    pageCenter: getCenterX(bounds),
    pageWidth: getWidth(bounds),
    pageHeight: getHeight(bounds),
  };
}

/** Scores the size and position of `line`. Without `fontSize`, every character is taken to have the mean width. */
export function scoreProminence(line: TextFragment, scale: PageScale, fontSize?: number): number {
  const weights = PROMINENCE_WEIGHTS;
  const { left, right } = line;
  const { medianTextHeight, pageWidth } = scale;
  const size = fontSize ?? (right - left) / line.text.length / MEAN_CHARACTER_WIDTH;
  const top = (line.top - scale.pageTop) / scale.pageHeight;
  return (
    weights.height * Math.log2(line.textHeight / medianTextHeight) +
    weights.fontSize * Math.log2(size / medianTextHeight) +
    weights.width * Math.log2((right - left) / pageWidth) +
    weights.distanceFromTop * top +
    weights.distanceFromCenter * Math.abs(((left + right) / 2 - scale.pageCenter) / pageWidth) +
    (top > FOOTER_TOP ? weights.footer : 0)
  );
}
