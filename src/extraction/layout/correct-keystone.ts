import { getCenterY, getWidth } from './geometry';
import type { LineBox } from './page';
import { fitSlant, getResidual, removeSlant, type Slant, type SlopeSample } from './slant';

const MIN_LINE_COUNT = 8;
/** Fraction of the variance of the baseline angles that height on the page may leave unexplained. */
const MAX_UNEXPLAINED_VARIANCE = 0.6;

function sumSquaredResiduals(samples: readonly SlopeSample[], slant: Slant): number {
  let sum = 0;
  for (const sample of samples) sum += getResidual(sample, slant) ** 2;
  return sum;
}

function getMeanSlope(samples: readonly SlopeSample[]): number {
  let slopeSum = 0;
  let weightSum = 0;
  for (const { offsetX, offsetY } of samples) {
    slopeSum += offsetX * offsetY;
    weightSum += offsetX * offsetX;
  }
  return slopeSum / weightSum;
}

/**
 * Levels, in place, the rows that converge in a photo taken from one side. `angles` holds the angle of each box's
 * baseline relative to the page.
 */
export function correctKeystone(boxes: readonly LineBox[], angles: readonly number[]): void {
  let slopedCount = 0;
  for (const angle of angles) if (angle !== 0) slopedCount++;
  if (slopedCount < MIN_LINE_COUNT) return;
  const samples = boxes.map((box, index) => {
    // The fit then weights each line by its length: the longer a line, the more exact is its angle.
    const offsetX = box.isRotated ? 0 : Math.sqrt(getWidth(box));
    return { centerY: getCenterY(box), offsetX, offsetY: offsetX * (angles[index] ?? 0) };
  });
  const slant = fitSlant(samples);
  const variance = sumSquaredResiduals(samples, { intercept: getMeanSlope(samples), gradient: 0 });
  if (sumSquaredResiduals(samples, slant) < MAX_UNEXPLAINED_VARIANCE * variance) removeSlant(boxes, slant);
}
