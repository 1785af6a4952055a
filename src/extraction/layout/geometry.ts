/** Axis-aligned rectangle in the pixels of the deskewed page, with a top-left origin. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** Returns the horizontal distance between two boxes; a negative value is the width of their overlap. */
export function getHorizontalGap(first: Box, second: Box): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Returns the vertical distance between two boxes; a negative value is the height of their overlap. */
export function getVerticalGap(first: Box, second: Box): number {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

/** Returns the smallest offset between the left edges, the centers and the right edges of two boxes. */
export function getAlignmentOffset(first: Box, second: Box): number {
  const leftOffset = first.left - second.left;
  const rightOffset = first.right - second.right;
  return Math.min(Math.abs(leftOffset), Math.abs(rightOffset), Math.abs(leftOffset + rightOffset) / 2);
}

/** Returns the smallest box that contains `boxes`, or an empty box at the origin for an empty list. */
export function getBoundingBox(boxes: readonly Box[]): Box {
  let { left, top, right, bottom } = boxes[0] ?? { left: 0, top: 0, right: 0, bottom: 0 };
  for (const box of boxes) {
    if (box.left < left) left = box.left;
    if (box.top < top) top = box.top;
    if (box.right > right) right = box.right;
    if (box.bottom > bottom) bottom = box.bottom;
  }
  return { left, top, right, bottom };
}

/** Returns the upper median of `values`, or 0 for an empty list. */
export function getMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[values.length >> 1] ?? 0;
}
