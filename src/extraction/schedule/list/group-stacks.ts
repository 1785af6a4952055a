import { getLineGap } from '../../flyer/flyer';
import { getAlignmentOffset, getCenterY, getHorizontalGap, getMedian, getVerticalGap } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import { type Cell, excludeCells, hasTime } from '../cells/cell';
import { getRatio } from '../collections';
import { isWrappedLine } from '../text/wrapped-lines';

/** An anchor with the lines of its column that belong to it. `above` and `below` run away from the anchor. */
export interface Stack {
  anchor: Cell;
  above: Cell[];
  below: Cell[];
  /** The neighbors in the same column. */
  previous: Stack | undefined;
  next: Stack | undefined;
}

type Side = 'above' | 'below';

/** Distances are multiples of the text height. */
const MAX_LINE_GAP = 2.8;
const MAX_ALIGNMENT_OFFSET = 2.2;
const GAP_TOLERANCE = 0.45;
/** With fewer entries between two others than this fraction, all entries together set the typical extent. */
const MIN_BOUNDED_RATIO = 0.3;

/** Scores of a boundary between two entries, in units of the gap at that boundary. */
const BOUNDARY_WEIGHTS = {
  typicalLineCount: 0.35,
  insideWrappedText: -0.3,
};

function isSameColumn(upper: Cell, lower: Cell): boolean {
  return (
    upper.left < lower.right &&
    lower.left < upper.right &&
    getCenterY(lower) > upper.bottom - upper.textHeight / 4 &&
    getLineGap(upper, lower) <= MAX_LINE_GAP &&
    getAlignmentOffset(upper, lower) <= MAX_ALIGNMENT_OFFSET * Math.max(upper.textHeight, lower.textHeight)
  );
}

function getGap(first: Cell, second: Cell): number {
  return getVerticalGap(first, second) / Math.min(first.textHeight, second.textHeight);
}

/** Creates one stack per anchor. Lines between two anchors are at first in both stacks. */
function createStacks(column: readonly Cell[], anchors: Set<Cell>, barriers: Set<Cell>): Stack[] {
  const stacks: Stack[] = [];
  let previous: Stack | undefined;
  let run: Cell[] = [];
  for (const cell of column) {
    if (anchors.has(cell)) {
      const stack: Stack = { anchor: cell, above: [...run].reverse(), below: (run = []), previous, next: undefined };
      if (previous) previous.next = stack;
      stacks.push((previous = stack));
    } else if (barriers.has(cell)) {
      previous = undefined;
      run = [];
    } else {
      run.push(cell);
    }
  }
  return stacks;
}

/** Ends a run at the first line that also spans the anchor of a card beside `stack`: a shared heading or footer. */
function removeSharedLines(stack: Stack, neighbor: Stack | undefined): void {
  if (!neighbor || getVerticalGap(stack.anchor, neighbor.anchor) > 0) return;
  for (const run of [stack.above, stack.below]) {
    const sharedIndex = run.findIndex((cell) => getHorizontalGap(cell, neighbor.anchor) < -cell.textHeight);
    if (sharedIndex >= 0) run.length = sharedIndex;
  }
}

/** Returns the number of leading lines of `run` that follow each other at no more than `maxGap`. */
function countNearLines(anchor: Cell, run: readonly Cell[], maxGap: number): number {
  const farIndex = run.findIndex((cell, index) => getGap(run[index - 1] ?? anchor, cell) > maxGap);
  return farIndex < 0 ? run.length : farIndex;
}

/** Returns how many of the lines between `stack` and the previous anchor belong to `stack`. */
function findBoundary({ anchor, above, previous }: Stack, typicalCount: number): number {
  let bestCount = 0;
  let bestScore = -Infinity;
  for (let count = 0; previous && count <= above.length; count++) {
    const lower = above[count - 1] ?? anchor;
    const upper = above[count] ?? previous.anchor;
    const score =
      (lower.top - upper.bottom) / anchor.textHeight +
      (count === typicalCount ? BOUNDARY_WEIGHTS.typicalLineCount : 0) +
      (above.length > 0 && isWrappedLine(upper, lower) ? BOUNDARY_WEIGHTS.insideWrappedText : 0);
    if (score <= bestScore) continue;
    bestScore = score;
    bestCount = count;
  }
  return bestCount;
}

/** With even spacing, the lines that the last entry of a column lacks below its anchor are those above each anchor. */
function estimateCountAbove(innerStacks: readonly Stack[]): number {
  const estimates = innerStacks
    .filter((stack) => !stack.next)
    .map(({ anchor, above, below, previous }) => {
      const gaps = above.map((cell, index) => getGap(cell, above[index + 1] ?? previous?.anchor ?? cell));
      return Math.max(0, above.length - countNearLines(anchor, below, Math.max(0, ...gaps) + GAP_TOLERANCE));
    });
  const estimate = Math.min(getMedian(estimates), 1);
  return getLowerMedian(innerStacks.map((stack) => findBoundary(stack, estimate)));
}

function getLowerMedian(values: readonly number[]): number {
  return Math.abs(getMedian(values.map((value) => -value)));
}

/** Limits the runs at the ends of columns, which no other anchor bounds, to the extent of the bounded runs. */
function trimOpenRuns(stacks: readonly Stack[], side: Side): void {
  const isBounded = (stack: Stack): boolean => (side === 'above' ? stack.previous : stack.next) !== undefined;
  const samples = getRatio(stacks, isBounded) >= MIN_BOUNDED_RATIO ? stacks.filter(isBounded) : stacks;
  const typicalCount = getLowerMedian(samples.map((stack) => stack[side].length));
  const typicalGaps = Array.from({ length: typicalCount }, (_, index) =>
    getLowerMedian(
      samples.flatMap(({ anchor, [side]: run }) => {
        const cell = run[index];
        return cell ? Math.max(0, getGap(run[index - 1] ?? anchor, cell)) : [];
      }),
    ),
  );
  const maxGap = typicalGaps.reduce((max, gap) => Math.max(max, gap), 0) + GAP_TOLERANCE;
  for (const stack of stacks) {
    const { anchor, [side]: run } = stack;
    if (isBounded(stack) && typicalCount > 0) continue;
    const nearCount = countNearLines(anchor, run, maxGap);
    let count = isBounded(stack) && side === 'below' ? nearCount : Math.min(nearCount, typicalCount);
    while (count < nearCount && extendsRun(stack, side, count)) count++;
    run.length = count;
  }
}

function extendsRun({ anchor, above, below }: Stack, side: Side, index: number): boolean {
  const inner = (side === 'above' ? above : below)[index - 1] ?? anchor;
  const outer = (side === 'above' ? above : below)[index] ?? anchor;
  if (side === 'above') return index > 0 && isWrappedLine(outer, inner);
  return (
    index > 0 ||
    isWrappedLine(inner, outer) ||
    (hasTime(outer) && outer.phrases.length === 0 && anchor.phrases.length > 0)
  );
}

/**
 * Assigns to each of `anchors` the lines above and below it. Entries end at the widest gap between two anchors, and
 * at `barriers`. Returns the stacks in the order of `anchors`.
 */
export function groupStacks(cells: readonly Cell[], anchors: readonly Cell[], barriers: readonly Cell[]): Stack[] {
  const anchorSet = new Set(anchors);
  const barrierSet = new Set(barriers);
  const stacksByAnchor = new Map<Cell, Stack>();
  for (const column of groupParagraphs(cells, isSameColumn)) {
    for (const stack of createStacks(column, anchorSet, barrierSet)) stacksByAnchor.set(stack.anchor, stack);
  }
  const stacks = anchors.flatMap((anchor) => stacksByAnchor.get(anchor) ?? []);
  stacks.forEach((stack, index) => {
    removeSharedLines(stack, stacks[index - 1]);
    removeSharedLines(stack, stacks[index + 1]);
  });
  const innerStacks = stacks.filter((stack) => stack.previous);
  const typicalCount = estimateCountAbove(innerStacks);
  for (const stack of innerStacks) {
    stack.above.length = findBoundary(stack, typicalCount);
    if (stack.previous && stack.above.length > 0)
      stack.previous.below = excludeCells(stack.previous.below, stack.above);
  }
  trimOpenRuns(stacks, 'above');
  trimOpenRuns(stacks, 'below');
  return stacks;
}
