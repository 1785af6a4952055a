import { correctKeystone } from './correct-keystone';
import { getCenterX, getCenterY } from './geometry';
import type { LineOutline } from './line-outlines';
import type { LineBox, TextFragment } from './page';

/** Radians. A page within this angle is level, and its columns are taken to be vertical. */
const MAX_LEVEL_ANGLE = 0.005;
/** Radians. A line further than this from the page's angle is rotated by design. */
const MIN_ROTATED_ANGLE = 0.45;
/** Horizontal drift of a column per pixel of height. */
const MAX_SHEAR = 0.15;
const SHEAR_TOLERANCE = 0.012;
const SHEAR_NEIGHBOR_COUNT = 16;
const MIN_SHEAR_VOTE_COUNT = 3;

/** Returns the box of each outline in a coordinate system in which baselines are level and columns vertical. */
export function correctSkew(outlines: readonly LineOutline[]): TextFragment[] {
  const pageAngle = estimatePageAngle(outlines);
  const boxes = rotateOutlines(outlines, pageAngle);
  correctKeystone(
    boxes,
    outlines.map(({ rectangle }) => Math.sin(rectangle.angle - pageAngle)),
  );
  if (pageAngle === 0) return boxes;
  const shear = estimateShear(boxes);
  for (const box of boxes) {
    const drift = shear * getCenterY(box);
    box.left -= drift;
    box.right -= drift;
  }
  return boxes;
}

/** Returns the median baseline angle, weighted by line length because short lines have unreliable angles. */
function estimatePageAngle(outlines: readonly LineOutline[]): number {
  let remainingLength = 0;
  let risingLength = 0;
  let fallingLength = 0;
  for (const { rectangle } of outlines) {
    const { angle, length } = rectangle;
    remainingLength += length / 2;
    if (angle < -MAX_LEVEL_ANGLE) risingLength += length;
    if (angle > MAX_LEVEL_ANGLE) fallingLength += length;
  }
  if (risingLength < remainingLength && fallingLength < remainingLength) return 0;
  const rectangles = outlines.map((outline) => outline.rectangle);
  for (const { angle, length } of rectangles.sort((first, second) => first.angle - second.angle)) {
    remainingLength -= length;
    if (remainingLength <= 0) return angle;
  }
  return 0;
}

function rotateOutlines(outlines: readonly LineOutline[], pageAngle: number): TextFragment[] {
  const cosine = Math.cos(pageAngle);
  const sine = Math.sin(pageAngle);
  const minLevelCosine = Math.cos(MIN_ROTATED_ANGLE);
  return outlines.map(({ text, lineIndex, rectangle: { centerX, centerY, length, textHeight, angle } }) => {
    const isRotated = Math.cos(angle - pageAngle) < minLevelCosine;
    const alongX = isRotated ? Math.abs(Math.cos(angle - pageAngle)) : 1;
    const alongY = isRotated ? Math.abs(Math.sin(angle - pageAngle)) : 0;
    const width = length * alongX + textHeight * alongY;
    const height = length * alongY + textHeight * alongX;
    const left = centerX * cosine + centerY * sine - width / 2;
    const top = centerY * cosine - centerX * sine - height / 2;
    return { left, top, right: left + width, bottom: top + height, textHeight, isRotated, lineIndex, text };
  });
}

/**
 * Engines report rectangles, so perspective shear shows only in the drift of aligned edges. Returns the most
 * common slope between the left edges, or the centers, of neighboring lines.
 */
function estimateShear(boxes: readonly LineBox[]): number {
  const slopes = listEdgeSlopes(boxes).sort((first, second) => first - second);
  let shear = 0;
  let bestVoteCount = MIN_SHEAR_VOTE_COUNT - 1;
  let startIndex = 0;
  slopes.forEach((slope, endIndex) => {
    while (slope - (slopes[startIndex] ?? slope) > SHEAR_TOLERANCE) startIndex++;
    if (endIndex - startIndex + 1 <= bestVoteCount) return;
    bestVoteCount = endIndex - startIndex + 1;
    shear = slopes[(startIndex + endIndex) >> 1] ?? 0;
  });
  return shear;
}

function listEdgeSlopes(boxes: readonly LineBox[]): number[] {
  const sortedBoxes = [...boxes].sort((first, second) => first.top - second.top);
  const slopes: number[] = [];
  sortedBoxes.forEach((upper, index) => {
    for (const lower of sortedBoxes.slice(index + 1, index + 1 + SHEAR_NEIGHBOR_COUNT)) {
      if (lower.top <= upper.bottom) continue;
      const distance = getCenterY(lower) - getCenterY(upper);
      const leftSlope = (lower.left - upper.left) / distance;
      const centerSlope = (getCenterX(lower) - getCenterX(upper)) / distance;
      if (Math.abs(leftSlope) <= MAX_SHEAR) slopes.push(leftSlope);
      if (Math.abs(centerSlope) <= MAX_SHEAR) slopes.push(centerSlope);
    }
  });
  return slopes;
}
