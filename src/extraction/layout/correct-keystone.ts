import { getCenterY, getWidth } from './geometry';
import type { LineOutline } from './page';
import { fitSlant, removeSlant } from './slant';

/** Fraction of the variance of the baseline angles that height on the page must explain. */
const MIN_EXPLAINED_VARIANCE = 0.4;

/** Levels, in place, the rows that converge in a photo taken from one side. */
export function correctKeystone(boxes: readonly LineOutline[], pageAngle: number): void {
  const samples = boxes.map((box) => {
    // The fit then weights each line by its length: the longer a line, the more exact is its angle.
    const offsetX = box.isRotated ? 0 : Math.sqrt(getWidth(box));
    return { centerY: getCenterY(box), offsetX, offsetY: offsetX * Math.sin(box.angle - pageAngle) };
  });
  const slant = fitSlant(samples);
  if (slant.explainedVariance > MIN_EXPLAINED_VARIANCE) removeSlant(boxes, slant);
}
