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

export function getLongerSide({ left, top, right, bottom }: Box): number {
  return right - left > bottom - top ? right - left : bottom - top;
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** Returns the horizontal distance between two boxes; a negative value is the width of their overlap. */
export function getHorizontalGap({ left, right }: Box, other: Box): number {
  return (left > other.left ? left : other.left) - (right < other.right ? right : other.right);
}

/** Returns the vertical distance between two boxes; a negative value is the height of their overlap. */
export function getVerticalGap({ top, bottom }: Box, other: Box): number {
  return (top > other.top ? top : other.top) - (bottom < other.bottom ? bottom : other.bottom);
}

/** Returns the smallest offset between the left edges, the centers and the right edges of two boxes. */
export function getAlignmentOffset(first: Box, second: Box): number {
  const leftOffset = first.left - second.left;
  const rightOffset = first.right - second.right;
  const centerOffset = (leftOffset + rightOffset) / 2;
  return Math.sqrt(Math.min(leftOffset * leftOffset, rightOffset * rightOffset, centerOffset * centerOffset));
}

/** Returns the smallest box that contains `boxes`, or an empty box at the origin for an empty list. */
export function getBoundingBox(boxes: readonly Box[]): Box {
  let { left, top, right, bottom } = boxes[0] ?? { left: 0, top: 0, right: 0, bottom: 0 };
  for (let index = boxes.length - 1; index > 0; index--) {
    const box = boxes[index] as Box;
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
