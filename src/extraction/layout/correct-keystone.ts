import { getBoundingBox, getCenterX, getCenterY } from './geometry';
import type { LineBox } from './page';

const MIN_LINE_COUNT = 8;
/** Fraction of the variance of the baseline angles that height on the page must explain. */
const MIN_EXPLAINED_VARIANCE = 0.4;

interface LinearFit {
  intercept: number;
  slope: number;
}

/** Fits the angles to the height on the page by least squares. The longer a line, the more exact is its angle. */
function fitAngles(boxes: readonly LineBox[], angles: readonly number[]): LinearFit | null {
  const sums = { weight: 0, height: 0, angle: 0, squaredHeight: 0, squaredAngle: 0, product: 0 };
  boxes.forEach((box, index) => {
    const weight = box.isRotated ? 0 : box.right - box.left;
    const height = getCenterY(box);
    const angle = angles[index] ?? 0;
    sums.weight += weight;
    sums.height += weight * height;
    sums.angle += weight * angle;
    sums.squaredHeight += weight * height * height;
    sums.squaredAngle += weight * angle * angle;
    sums.product += weight * height * angle;
  });
  const covariance = sums.product - (sums.height * sums.angle) / sums.weight;
  const slope = covariance / (sums.squaredHeight - sums.height ** 2 / sums.weight);
  const explainedVariance = (slope * covariance) / (sums.squaredAngle - sums.angle ** 2 / sums.weight);
  const isReliable = Number.isFinite(explainedVariance) && explainedVariance >= MIN_EXPLAINED_VARIANCE;
  return isReliable ? { intercept: (sums.angle - slope * sums.height) / sums.weight, slope } : null;
}

/**
 * Levels, in place, the rows that converge in a photo taken from one side. `angles` holds the angle of each box's
 * baseline relative to the page.
 */
export function correctKeystone(boxes: readonly LineBox[], angles: readonly number[]): void {
  const slopedCount = angles.reduce((count, angle) => (angle === 0 ? count : count + 1), 0);
  const fit = slopedCount >= MIN_LINE_COUNT ? fitAngles(boxes, angles) : null;
  if (fit === null) return;
  const centerX = getCenterX(getBoundingBox(boxes));
  for (const box of boxes) {
    const verticalOffset = (fit.intercept + fit.slope * getCenterY(box)) * (getCenterX(box) - centerX);
    box.top -= verticalOffset;
    box.bottom -= verticalOffset;
  }
}
