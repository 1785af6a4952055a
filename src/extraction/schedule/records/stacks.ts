import { type Link, linkCells } from './link-columns';
import { getBoundingBox, getHorizontalGap, getVerticalGap, getWidth } from '../../layout/geometry';
import { type Cell, hasText } from '../cells/cell';
import { isWrappedLine } from '../text/segments/score-line-break';

/** An anchor with the lines of its column that can belong to it. `above` and `below` run away from the anchor. */
export interface Stack {
  anchor: Cell;
  above: Cell[];
  below: Cell[];
  /** The neighbors in the same column. */
  previous: Stack | undefined;
  next: Stack | undefined;
}

/** Ends each run at the first line that also spans `otherAnchor`, that of a card beside `stack`: a shared heading. */
function removeSharedLines({ above, below }: Stack, otherAnchor: Cell): void {
  for (const run of [above, below]) {
    const sharedIndex = run.findIndex((cell) => getHorizontalGap(cell, otherAnchor) < -cell.textHeight);
    if (sharedIndex >= 0) run.length = sharedIndex;
  }
}

/** Adds the lines of the column that starts at `first` to its stacks. `stacksByCell` maps a barrier to `null`. */
function fillStacks(first: Link, stacksByCell: ReadonlyMap<Cell, Stack | null>): void {
  let previous: Stack | undefined;
  let lastBoundary: Link | undefined;
  for (let link: Link | undefined = first; link; link = link.lower) {
    const stack = stacksByCell.get(link.cell);
    if (stack === undefined) {
      if (previous) previous.below.push(link.cell);
      continue;
    }
    if (stack) {
      for (let upper = link.upper; upper && upper !== lastBoundary; upper = upper.upper) stack.above.push(upper.cell);
      stack.previous = previous;
      if (previous) previous.next = stack;
    }
    previous = stack ?? undefined;
    lastBoundary = link;
  }
}

/**
 * Returns one stack per anchor, in the order of `anchors`. The lines between two anchors of a column are in both
 * stacks. No stack extends across one of `barriers`.
 */
export function createStacks(cells: readonly Cell[], anchors: readonly Cell[], barriers: readonly Cell[]): Stack[] {
  const stacks = anchors.map((anchor): Stack => ({
    anchor,
    above: [],
    below: [],
    previous: undefined,
    next: undefined,
  }));
  const stacksByCell = new Map<Cell, Stack | null>();
  for (const stack of stacks) stacksByCell.set(stack.anchor, stack);
  for (const barrier of barriers) stacksByCell.set(barrier, null);
  const { left, right } = getBoundingBox(anchors);
  for (const link of linkCells(cells.filter((cell) => cell.left < right && cell.right > left))) {
    if (!link.upper) fillStacks(link, stacksByCell);
  }
  for (let index = 1; index < stacks.length; index++) {
    const first = stacks[index - 1] as Stack;
    const second = stacks[index] as Stack;
    if (getVerticalGap(first.anchor, second.anchor) > 0 || getHorizontalGap(first.anchor, second.anchor) < 0) continue;
    removeSharedLines(first, second.anchor);
    removeSharedLines(second, first.anchor);
  }
  return stacks;
}

/** Returns the gap before line `index` of a run of `anchor`, as a multiple of the smaller text height. */
export function getRunGap(anchor: Cell, run: readonly Cell[], index: number): number {
  const inner = index > 0 ? run[index - 1] : anchor;
  const outer = run[index];
  return inner && outer ? getVerticalGap(inner, outer) / Math.min(inner.textHeight, outer.textHeight) : Infinity;
}

/** Returns the number of leading lines of `run` that follow each other at no more than `maxGap`. */
export function countNearLines(anchor: Cell, run: readonly Cell[], maxGap: number): number {
  let lineCount = 0;
  while (getRunGap(anchor, run, lineCount) <= maxGap) lineCount++;
  return lineCount;
}

/** Two gaps that differ by less than this multiple of the text height are the same in print. */
export const GAP_TOLERANCE = 0.45;

/** Returns whether the date of `stack` has wrapped below its title, where its neighbor has both on one line. */
export function hasWrappedTitle({ anchor, above, previous, next }: Stack): boolean {
  const neighbor = (previous ?? next)?.anchor;
  const line = above[0];
  if (!neighbor || !line || line.isProse || getRunGap(anchor, above, 0) > GAP_TOLERANCE) return false;
  const endsWithTiming = (neighbor.phrases[0]?.startIndex ?? Infinity) < (neighbor.fieldSpans[0]?.startIndex ?? 0);
  return endsWithTiming && getWidth(line) > getWidth(anchor) && (!hasText(anchor) || isWrappedLine(line, anchor));
}
