import { linkColumns } from './link-columns';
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

/** Ends a run at the first line that also spans the anchor of a card beside `stack`: a shared heading or footer. */
function removeSharedLines(stack: Stack, neighbor: Stack | undefined): void {
  if (!neighbor || getVerticalGap(stack.anchor, neighbor.anchor) > 0) return;
  if (getHorizontalGap(stack.anchor, neighbor.anchor) < 0) return;
  for (const run of [stack.above, stack.below]) {
    const sharedIndex = run.findIndex((cell) => getHorizontalGap(cell, neighbor.anchor) < -cell.textHeight);
    if (sharedIndex >= 0) run.length = sharedIndex;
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
  for (const column of linkColumns(cells.filter((cell) => cell.left < right && cell.right > left))) {
    let previous: Stack | undefined;
    let run: Cell[] = [];
    for (const cell of column) {
      const stack = stacksByCell.get(cell);
      if (stack === undefined) {
        run.push(cell);
        continue;
      }
      if (stack) {
        stack.above = run.slice().reverse();
        stack.previous = previous;
        if (previous) previous.next = stack;
      }
      previous = stack ?? undefined;
      run = stack?.below ?? [];
    }
  }
  stacks.forEach((stack, index) => {
    if (index > 0) removeSharedLines(stack, stacks[index - 1]);
    removeSharedLines(stack, stacks[index + 1]);
  });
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
