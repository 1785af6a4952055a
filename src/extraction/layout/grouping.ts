import { type Box, getAlignmentOffset, getCenterY, getHorizontalGap } from './geometry';
import { getMinTextHeight } from './line-metrics';
import type { LineBox } from './page';
import { sortByKey } from './sort-by-key';

/** Distances are multiples of the text height of the smaller line. */
const MAX_ROW_CENTER_OFFSET = 0.55;
const MAX_PARAGRAPH_GAP = 0.8;
const MAX_PARAGRAPH_ALIGNMENT_OFFSET = 1.5;
const MAX_PARAGRAPH_HEIGHT_RATIO = 1.45;
/** Lines in reading order. The bound keeps grouping linear. */
const MAX_CONTINUATION_DISTANCE = 18;

/** Groups lines that share a baseline. Rows run top to bottom, and their lines left to right. */
export function groupRows<Line extends LineBox>(lines: readonly Line[]): Line[][] {
  return sortIntoRows([...lines]);
}

/** Sorts `lines` into reading order, in place, and returns their rows. */
export function sortIntoRows<Line extends LineBox>(lines: Line[]): Line[][] {
  const { length } = sortByKey(lines, getCenterY);
  const rows: Line[][] = [];
  for (let startIndex = 0, endIndex = 1; startIndex < length; startIndex = endIndex++) {
    const first = lines[startIndex] as Line;
    while (endIndex < length && isSameRow(first, lines[endIndex] as Line)) endIndex++;
    rows.push(
      endIndex - startIndex > 1 ? sortByKey(lines, getLeft, startIndex, endIndex).slice(startIndex, endIndex) : [first],
    );
  }
  return rows;
}

export function isSameRow(first: LineBox, second: LineBox): boolean {
  if (second.top > first.bottom) return false;
  const centerOffset = (first.top + first.bottom - (second.top + second.bottom)) / 2;
  const maxOffset = MAX_ROW_CENTER_OFFSET * getMinTextHeight(first, second);
  return centerOffset >= -maxOffset && centerOffset <= maxOffset;
}

/** Tells whether `lower` is directly below `upper`, aligned with it and of a similar size. */
export function isParagraphContinuation(upper: LineBox, lower: LineBox): boolean {
  const textHeight = getMinTextHeight(upper, lower);
  return (
    lower.top - upper.bottom <= MAX_PARAGRAPH_GAP * textHeight &&
    getHorizontalGap(upper, lower) < 0 &&
    lower.top > getCenterY(upper) &&
    Math.max(upper.textHeight, lower.textHeight) <= MAX_PARAGRAPH_HEIGHT_RATIO * textHeight &&
    getAlignmentOffset(upper, lower) <= MAX_PARAGRAPH_ALIGNMENT_OFFSET * textHeight
  );
}

/**
 * Chains `lines`, which must be in reading order, into vertical runs. Side-by-side paragraphs stay apart.
 * `isContinuation` replaces the default test of whether a line continues the line above it.
 */
export function groupParagraphs<Line extends LineBox>(
  lines: readonly Line[],
  isContinuation: (upper: Line, lower: Line) => boolean = isParagraphContinuation,
): Line[][] {
  const paragraphs: Line[][] = [];
  // The paragraph that each line ends, until a later line continues it.
  const endedParagraphs: (Line[] | null)[] = [];
  lines.forEach((line, index) => {
    let paragraph: Line[] | null = null;
    for (let upperIndex = index - 1; upperIndex >= 0 && index - upperIndex <= MAX_CONTINUATION_DISTANCE; upperIndex--) {
      const candidate = endedParagraphs[upperIndex];
      if (!candidate || !isContinuation(lines[upperIndex] as Line, line)) continue;
      paragraph = candidate;
      endedParagraphs[upperIndex] = null;
      break;
    }
    if (paragraph) paragraph.push(line);
    else paragraphs.push((paragraph = [line]));
    endedParagraphs[index] = paragraph;
  });
  return paragraphs;
}

/**
 * Splits `boxes` at every vertical gutter wider than `minGutterWidth` that no box crosses, so the caller must
 * exclude headings that span columns. Columns run left to right, and their boxes top to bottom.
 */
export function groupColumns<Item extends Box>(boxes: readonly Item[], minGutterWidth = 0): Item[][] {
  const columns: Item[][] = [];
  let column: Item[] = [];
  let columnRight = -Infinity;
  for (const box of sortByKey([...boxes], getLeft)) {
    if (box.left - columnRight > minGutterWidth) columns.push((column = [box]));
    else column.push(box);
    if (box.right > columnRight) columnRight = box.right;
  }
  for (const columnBoxes of columns) sortByKey(columnBoxes, getCenterY);
  return columns;
}

function getLeft(box: Box): number {
  return box.left;
}
