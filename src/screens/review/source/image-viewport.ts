import { getBoundingFrame, getCenter, type TextBox } from './text-geometry';
import type { ImageSize } from '../../../domain/scan';

/** The image is drawn at `scale` points per pixel, with its top-left corner at `left` and `top` in the viewport. */
export interface ImageTransform {
  scale: number;
  left: number;
  top: number;
}

const LEGIBLE_LINE_HEIGHT = 16;
const TARGET_MARGIN = 14;

/** Centers `targetPosition` as far as the image still covers the viewport. A smaller image is centered itself. */
function getAxisOffset(imageLength: number, viewportLength: number, targetPosition: number): number {
  const minimumOffset = viewportLength - imageLength;
  if (minimumOffset >= 0) return minimumOffset / 2;
  return Math.min(0, Math.max(minimumOffset, viewportLength / 2 - targetPosition));
}

/**
 * Returns the transform that shows all of `targetBoxes`. Within that constraint the image covers the viewport and
 * small text is enlarged to a legible height. Without targets the viewport shows the whole image.
 */
export function getImageTransform(image: ImageSize, viewport: ImageSize, targetBoxes: TextBox[]): ImageTransform {
  const hasTargets = targetBoxes.length > 0;
  const target = hasTargets ? getBoundingFrame(targetBoxes) : { left: 0, top: 0, ...image };
  const margins = hasTargets ? 2 * TARGET_MARGIN : 0;
  const fittingScale = Math.min((viewport.width - margins) / target.width, (viewport.height - margins) / target.height);
  const coveringScale = Math.max(viewport.width / image.width, viewport.height / image.height);
  const legibleScale = LEGIBLE_LINE_HEIGHT / Math.min(...targetBoxes.map((box) => box.height));
  const scale = Math.min(fittingScale, Math.max(coveringScale, legibleScale));
  const center = getCenter(target);
  return {
    scale,
    left: getAxisOffset(image.width * scale, viewport.width, center.x * scale),
    top: getAxisOffset(image.height * scale, viewport.height, center.y * scale),
  };
}
