import { type Box, getBoundingBox, getCenterX, getCenterY } from './geometry';

/** The slope of a row, as a linear function of its height on the page. */
export interface Slant {
  intercept: number;
  gradient: number;
}

/** A stretch of the row at `centerY`. */
export interface SlopeSample {
  centerY: number;
  offsetX: number;
  offsetY: number;
}

/** Returns the vertical distance by which `sample` departs from `slant`. */
export function getResidual({ centerY, offsetX, offsetY }: SlopeSample, { intercept, gradient }: Slant): number {
  return offsetY - (intercept + gradient * centerY) * offsetX;
}

interface FittedSlant extends Slant {
  /** The fraction of the variance of the slopes that `gradient` explains. */
  explainedVariance: number;
}

/** Returns the slant with the least squared residuals. Its values are not finite when `samples` do not determine one. */
export function fitSlant(samples: readonly SlopeSample[]): FittedSlant {
  let weightSum = 0;
  let heightSum = 0;
  let squaredHeightSum = 0;
  let slopeSum = 0;
  let squaredSlopeSum = 0;
  let productSum = 0;
  for (const { centerY, offsetX, offsetY } of samples) {
    const weight = offsetX * offsetX;
    weightSum += weight;
    heightSum += weight * centerY;
    squaredHeightSum += weight * centerY * centerY;
    slopeSum += offsetX * offsetY;
    squaredSlopeSum += offsetY * offsetY;
    productSum += offsetX * offsetY * centerY;
  }
  const covariance = productSum - (heightSum * slopeSum) / weightSum;
  const gradient = covariance / (squaredHeightSum - heightSum ** 2 / weightSum);
  const explainedVariance = (gradient * covariance) / (squaredSlopeSum - slopeSum ** 2 / weightSum);
  return { intercept: (slopeSum - gradient * heightSum) / weightSum, gradient, explainedVariance };
}

/** Moves `boxes` vertically, in place, so that rows with `slant` become level. */
export function removeSlant(boxes: readonly Box[], { intercept, gradient }: Slant): void {
  const centerX = getCenterX(getBoundingBox(boxes));
  for (const box of boxes) {
    const verticalOffset = (intercept + gradient * getCenterY(box)) * (getCenterX(box) - centerX);
    box.top -= verticalOffset;
    box.bottom -= verticalOffset;
  }
}
