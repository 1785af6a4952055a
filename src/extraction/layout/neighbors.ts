import type { LineBox } from './page';

/** Bounds the lines that a search visits in reading order, which keeps a search per line linear in total. */
const MAX_VISITED_LINE_COUNT = 16;
/** Fraction of the smaller text height that two boxes may share vertically and still be stacked. */
const MAX_STACKED_OVERLAP = 0.6;
/** Fraction of the smaller text height that stacked boxes must share horizontally. */
const MIN_COLUMN_OVERLAP = 0.3;

/** Returns the nearest line above `lines[index]` that overlaps it horizontally. `lines` is in reading order. */
export function findLineAbove<Line extends LineBox>(lines: readonly Line[], index: number): Line | undefined {
  return findStackedLine(lines, index, -1);
}

/** Returns the nearest line below `lines[index]` that overlaps it horizontally. `lines` is in reading order. */
export function findLineBelow<Line extends LineBox>(lines: readonly Line[], index: number): Line | undefined {
  return findStackedLine(lines, index, 1);
}

/** Returns the nearest line to the right of `lines[index]` that overlaps it vertically, whatever its size. */
export function findLineRight<Line extends LineBox>(lines: readonly Line[], index: number): Line | undefined {
  const line = lines[index];
  if (!line) return undefined;
  let nearest: Line | undefined;
  const endIndex = Math.min(lines.length, index + MAX_VISITED_LINE_COUNT / 2);
  for (let otherIndex = Math.max(0, index - MAX_VISITED_LINE_COUNT / 2); otherIndex < endIndex; otherIndex++) {
    const other = lines[otherIndex] as Line;
    if (other.right <= line.right || other.top >= line.bottom || other.bottom <= line.top) continue;
    const textHeight = Math.min(line.textHeight, other.textHeight);
    const overlap = Math.min(line.bottom, other.bottom) - Math.max(line.top, other.top);
    const isBeside = other.left > line.right - textHeight && overlap > (1 - MAX_STACKED_OVERLAP) * textHeight;
    if (isBeside && (!nearest || other.left < nearest.left)) nearest = other;
  }
  return nearest;
}

function findStackedLine<Line extends LineBox>(lines: readonly Line[], index: number, step: 1 | -1): Line | undefined {
  const line = lines[index];
  if (!line) return undefined;
  const visitCount = Math.min(MAX_VISITED_LINE_COUNT, step === 1 ? lines.length - 1 - index : index);
  for (let distance = 1; distance <= visitCount; distance++) {
    const other = lines[index + step * distance];
    if (!other || other.isRotated) continue;
    const textHeight = line.textHeight < other.textHeight ? line.textHeight : other.textHeight;
    const minOverlap = MIN_COLUMN_OVERLAP * textHeight;
    if (line.right - other.left < minOverlap || other.right - line.left < minOverlap) continue;
    if ((step === 1 ? line.bottom - other.top : other.bottom - line.top) <= MAX_STACKED_OVERLAP * textHeight)
      return other;
  }
  return undefined;
}
