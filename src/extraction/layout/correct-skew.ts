import { correctKeystone } from './correct-keystone';
import { getCenterX, getCenterY, getWidth } from './geometry';
import type { LineBox, LineOutline } from './page';
import { sortByKey } from './sort-by-key';

/** Radians. A page within this angle is level, and its columns are taken to be vertical. */
const MAX_LEVEL_ANGLE = 0.005;
/** A line more than 0.45 radians from the page's angle is rotated by design. */
const MIN_LEVEL_COSINE = Math.cos(0.45);
const MIN_KEYSTONE_LINE_COUNT = 8;
/** Horizontal drift of a column per pixel of height. */
const MAX_SHEAR = 0.15;
const SHEAR_TOLERANCE = 0.012;
const SHEAR_NEIGHBOR_COUNT = 16;
const MIN_SHEAR_VOTE_COUNT = 3;

/** Moves `outlines`, in place, to a coordinate system in which baselines are level and columns vertical. */
export function correctSkew(outlines: readonly LineOutline[]): void {
  const pageAngle = estimatePageAngle(outlines);
  if (pageAngle !== 0) rotateCenters(outlines, pageAngle);
  let slopedCount = 0;
  for (const outline of outlines) {
    if (outline.angle === pageAngle) continue;
    slopedCount++;
    if (Math.cos(outline.angle - pageAngle) < MIN_LEVEL_COSINE) rotateBox(outline, outline.angle - pageAngle);
  }
  if (slopedCount >= MIN_KEYSTONE_LINE_COUNT) correctKeystone(outlines, pageAngle);
  if (pageAngle === 0) return;
  const shear = estimateShear(outlines);
  for (const outline of outlines) {
    const drift = shear * getCenterY(outline);
    outline.left -= drift;
    outline.right -= drift;
  }
}

/** Returns the median baseline angle, weighted by line length because short lines have unreliable angles. */
function estimatePageAngle(outlines: readonly LineOutline[]): number {
  let remainingLength = 0;
  let risingLength = 0;
  let fallingLength = 0;
  for (const { angle, left, right } of outlines) {
    const length = right - left;
    remainingLength += length / 2;
    if (angle === 0) continue;
    if (angle < -MAX_LEVEL_ANGLE) risingLength += length;
    if (angle > MAX_LEVEL_ANGLE) fallingLength += length;
  }
  if (risingLength < remainingLength && fallingLength < remainingLength) return 0;
  for (const outline of sortByKey([...outlines], ({ angle }) => angle)) {
    remainingLength -= getWidth(outline);
    if (remainingLength <= 0) return outline.angle;
  }
  return 0;
}

/** Rotates the center of each box about the origin by `-pageAngle`. */
function rotateCenters(boxes: readonly LineBox[], pageAngle: number): void {
  const cosine = Math.cos(pageAngle);
  const sine = Math.sin(pageAngle);
  for (const box of boxes) {
    const centerX = getCenterX(box);
    const centerY = getCenterY(box);
    setBox(box, centerX * cosine + centerY * sine, centerY * cosine - centerX * sine, getWidth(box), box.textHeight);
  }
}

/** Replaces `box` with the bounds of its rotation about its center by `angle`. */
function rotateBox(box: LineBox, angle: number): void {
  const alongX = Math.abs(Math.cos(angle));
  const alongY = Math.abs(Math.sin(angle));
  const width = getWidth(box) * alongX + box.textHeight * alongY;
  const height = getWidth(box) * alongY + box.textHeight * alongX;
  setBox(box, getCenterX(box), getCenterY(box), width, height);
  box.isRotated = true;
}

function setBox(box: LineBox, centerX: number, centerY: number, width: number, height: number): void {
  box.left = centerX - width / 2;
  box.top = centerY - height / 2;
  box.right = box.left + width;
  box.bottom = box.top + height;
}

/**
 * Engines report rectangles, so perspective shear shows only in the drift of aligned edges. Returns the most
 * common slope between the left edges, or the centers, of neighboring lines.
 */
function estimateShear(boxes: readonly LineBox[]): number {
  const slopes = new Float64Array(listEdgeSlopes(boxes)).sort();
  let shear = 0;
  let bestVoteCount = MIN_SHEAR_VOTE_COUNT - 1;
  let startIndex = 0;
  for (let endIndex = 0; endIndex < slopes.length; endIndex++) {
    while ((slopes[endIndex] as number) - (slopes[startIndex] as number) > SHEAR_TOLERANCE) startIndex++;
    if (endIndex - startIndex + 1 <= bestVoteCount) continue;
    bestVoteCount = endIndex - startIndex + 1;
    shear = slopes[(startIndex + endIndex) >> 1] ?? 0;
  }
  return shear;
}

function listEdgeSlopes(boxes: readonly LineBox[]): number[] {
  const sortedBoxes = sortByKey([...boxes], ({ top }) => top);
  const slopes: number[] = [];
  sortedBoxes.forEach(({ left, top, right, bottom }, index) => {
    const endIndex = Math.min(sortedBoxes.length, index + 1 + SHEAR_NEIGHBOR_COUNT);
    for (let lowerIndex = index + 1; lowerIndex < endIndex; lowerIndex++) {
      const lower = sortedBoxes[lowerIndex] as LineBox;
      if (lower.top <= bottom) continue;
      const distance = (lower.top + lower.bottom - top - bottom) / 2;
      const leftSlope = (lower.left - left) / distance;
      const centerSlope = (leftSlope + (lower.right - right) / distance) / 2;
      if (leftSlope >= -MAX_SHEAR && leftSlope <= MAX_SHEAR) slopes.push(leftSlope);
      if (centerSlope >= -MAX_SHEAR && centerSlope <= MAX_SHEAR) slopes.push(centerSlope);
    }
  });
  return slopes;
}
