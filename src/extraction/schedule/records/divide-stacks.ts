import { countNearLines, GAP_TOLERANCE, getRunGap, hasWrappedTitle, type Stack } from './stacks';
import { hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { getSizeDifference } from '../../layout/line-metrics';
import { type Cell, isSessionTime } from '../cells/cell';
import { getLowerMedian, getRatio } from '../collections';

/** Scores of a boundary between two entries, in text heights of the gap at that boundary. */
const BOUNDARY_WEIGHTS = {
  typicalLineCount: 0.35,
  insideProse: -0.3,
  /** Per doubling of the text height from the line above the boundary to the line below it. */
  sizeIncrease: 0.5,
  /** Per line that falls on the side of its anchor where the first or last entry of the column has such a line. */
  matchingLine: { time: 1, venue: 0.4 },
};
/** In doublings of the text height. */
const MAX_SIZE_DIFFERENCE = 0.6;
const MAX_GAP_RATIO = 1.5;

/** Returns the weight of `line` and `other` both stating a time, or both naming a venue. */
function scoreLineMatch(line: Cell, other: Cell | undefined): number {
  if (!other || line.isProse) return 0;
  const { time, venue } = BOUNDARY_WEIGHTS.matchingLine;
  const score =
    isSessionTime(line) && isSessionTime(other)
      ? time
      : Number(hasCue(line, VENUE_NOUN_CUES) && hasCue(other, VENUE_NOUN_CUES)) * venue;
  return score > 0 && getSizeDifference(line, other) <= MAX_SIZE_DIFFERENCE ? score : 0;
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

/**
 * Returns the score of each boundary above the anchor of `stack`. The index counts the lines that `stack` then has.
 * The lines above `first` and below `last` are shared with no other entry.
 */
function scoreBoundaries({ anchor, above, previous }: Stack, first: Stack, last: Stack): number[] {
  const scores: number[] = [];
  let matchScore = 0;
  for (let count = 0; previous && above.length > 0 && count <= above.length; count++) {
    const lower = count > 0 ? (above[count - 1] as Cell) : anchor;
    const upper = above[count] ?? previous.anchor;
    if (count > 0)
      matchScore +=
        scoreLineMatch(lower, first.above[count - 1]) - scoreLineMatch(lower, last.below[above.length - count]);
    scores.push(
      matchScore +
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

/** Divides the lines between each two anchors of a column at the widest gap, preferring what other entries do. */
export function divideStacks(stacks: readonly Stack[]): void {
  if (!stacks.some((stack) => stack.above.length > 0 && stack.previous !== undefined)) return;
  const innerStacks = stacks.filter((stack) => stack.previous);
  const firstStacks = stacks.filter((stack) => stack.next && !stack.previous);
  if (getRatio(firstStacks, hasMatchingLineAbove) < 0.5) {
    const isCropped = firstStacks.length === 1 && innerStacks.length > 2;
    if (!isCropped) for (const stack of innerStacks) if (!hasWrappedTitle(stack)) stack.above = [];
  }
  const lastStacks = innerStacks.filter((stack) => !stack.next);
  const estimate = getRatio(lastStacks, lacksLineBelow) >= 0.5 ? 1 : 0;
  const scores = innerStacks.map((stack) => scoreBoundaries(stack, firstStacks[0] ?? stack, lastStacks[0] ?? stack));
  const typicalCount = getLowerMedian(scores.map((stackScores) => selectBoundary(stackScores, estimate)));
  innerStacks.forEach(({ above, previous }, index) => {
    above.length = selectBoundary(scores[index] ?? [], typicalCount);
    const firstLine = above[above.length - 1];
    if (previous && firstLine) previous.below = previous.below.filter((cell) => cell.top < firstLine.top);
  });
}
