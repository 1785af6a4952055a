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

/** Returns the slant with the least squared residuals. Its values are not finite when `samples` do not determine one. */
export function fitSlant(samples: readonly SlopeSample[]): Slant {
  const sums = { weight: 0, height: 0, squaredHeight: 0, slope: 0, product: 0 };
  for (const { centerY, offsetX, offsetY } of samples) {
    const weight = offsetX * offsetX;
    sums.weight += weight;
    sums.height += weight * centerY;
    sums.squaredHeight += weight * centerY * centerY;
    sums.slope += offsetX * offsetY;
    sums.product += offsetX * offsetY * centerY;
  }
  const covariance = sums.product - (sums.height * sums.slope) / sums.weight;
  const gradient = covariance / (sums.squaredHeight - sums.height ** 2 / sums.weight);
  return { intercept: (sums.slope - gradient * sums.height) / sums.weight, gradient };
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
