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
  const { left, top, right, bottom, textHeight: lineHeight } = line;
  const endIndex = index + step * (MAX_VISITED_LINE_COUNT + 1);
  for (let otherIndex = index + step; otherIndex >= 0 && otherIndex !== endIndex; otherIndex += step) {
    const other = lines[otherIndex];
    if (!other) break;
    if (other.left >= right || other.right <= left || other.isRotated) continue;
    const textHeight = lineHeight < other.textHeight ? lineHeight : other.textHeight;
    const minOverlap = MIN_COLUMN_OVERLAP * textHeight;
    if (right - other.left < minOverlap || other.right - left < minOverlap) continue;
    if ((step === 1 ? bottom - other.top : other.bottom - top) <= MAX_STACKED_OVERLAP * textHeight) return other;
  }
  return undefined;
}
