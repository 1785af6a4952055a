import { countNearLines, GAP_TOLERANCE, getRunGap, hasWrappedTitle, type Stack } from './stacks';
import { getSizeDifference } from '../../layout/line-metrics';
import type { Cell } from '../cells/cell';
import { getLowerMedian, getRatio } from '../collections';

/** Scores of a boundary between two entries, in text heights of the gap at that boundary. */
const BOUNDARY_WEIGHTS = {
  typicalLineCount: 0.35,
  insideProse: -0.3,
  /** Per doubling of the text height from the line above the boundary to the line below it. */
  sizeIncrease: 0.5,
};
/** In doublings of the text height. */
const MAX_SIZE_DIFFERENCE = 0.6;
const MAX_GAP_RATIO = 1.5;

/** Returns the score of each boundary above the anchor of `stack`. The index counts the lines that `stack` then has. */
function scoreBoundaries({ anchor, above, previous }: Stack): number[] {
  const scores: number[] = [];
  for (let count = 0; previous && above.length > 0 && count <= above.length; count++) {
    const lower = count > 0 ? (above[count - 1] as Cell) : anchor;
    const upper = above[count] ?? previous.anchor;
    scores.push(
      (lower.top - upper.bottom) / anchor.textHeight +
        BOUNDARY_WEIGHTS.sizeIncrease * Math.log2(lower.textHeight / upper.textHeight) +
        (upper.isProse && lower.isProse ? BOUNDARY_WEIGHTS.insideProse : 0),
    );
  }
  return scores;
}

function selectBoundary(scores: readonly number[], typicalCount: number): number {
  const maxScore = scores.reduce((max, score) => Math.max(max, score), -Infinity);
  const typicalScore = (scores[typicalCount] ?? -Infinity) + BOUNDARY_WEIGHTS.typicalLineCount;
  return typicalScore > maxScore ? typicalCount : Math.max(0, scores.indexOf(maxScore));
}

/** With even spacing, a line that the last entry of a column lacks below its anchor is one above each anchor. */
function lacksLineBelow({ anchor, above, below }: Stack): boolean {
  const maxGap = above.reduce((gap, _cell, index) => Math.max(gap, getRunGap(anchor, above, index)), 0);
  return countNearLines(anchor, below, maxGap + GAP_TOLERANCE) < above.length;
}

/** Returns whether the line above the first anchor of a column is set like the line above the second. */
function hasMatchingLineAbove({ anchor, above, next }: Stack): boolean {
  const line = above[0];
  const nextLine = next?.above[0];
  if (!line || !next || !nextLine || getSizeDifference(line, nextLine) > MAX_SIZE_DIFFERENCE) return false;
  return (
    getRunGap(anchor, above, 0) <= MAX_GAP_RATIO * Math.abs(getRunGap(next.anchor, next.above, 0)) + 2 * GAP_TOLERANCE
  );
}

/** Divides the lines between each two anchors of a column at the widest gap, preferring what other entries do. */
export function divideStacks(stacks: readonly Stack[]): void {
  const innerStacks = stacks.filter((stack) => stack.previous);
  if (innerStacks.every((stack) => stack.above.length === 0)) return;
  const firstStacks = stacks.filter((stack) => stack.next && !stack.previous);
  if (getRatio(firstStacks, hasMatchingLineAbove) < 0.5) {
    const isCropped = firstStacks.length === 1 && innerStacks.length > 2;
    if (!isCropped) for (const stack of innerStacks) if (!hasWrappedTitle(stack)) stack.above = [];
  }
  const estimate =
    getRatio(
      innerStacks.filter((stack) => !stack.next),
      lacksLineBelow,
    ) >= 0.5
      ? 1
      : 0;
  const scores = innerStacks.map(scoreBoundaries);
  const typicalCount = getLowerMedian(scores.map((stackScores) => selectBoundary(stackScores, estimate)));
  innerStacks.forEach(({ above, previous }, index) => {
    above.length = selectBoundary(scores[index] ?? [], typicalCount);
    const firstLine = above[above.length - 1];
    if (previous && firstLine) previous.below = previous.below.filter((cell) => cell.top < firstLine.top);
  });
}
