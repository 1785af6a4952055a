import { countNearLines, GAP_TOLERANCE, getRunGap, hasWrappedTitle, type Stack } from './stacks';
import { getCenterY } from '../../layout/geometry';
import { isSameRow } from '../../layout/grouping';
import { type Cell, hasTime, isSessionTime } from '../cells/cell';
import { getLowerMedian } from '../collections';
import { isWrappedLine } from '../text/segments/score-line-break';

type Side = 'above' | 'below';

/** The typical run on one side of an anchor. */
interface RunProfile {
  lineCount: number;
  maxGap: number;
  /** The text height of the line furthest from the anchor. */
  outerTextHeight: number;
}

/** With fewer entries next to another one than this fraction, all entries together set the profile. */
const MIN_BOUNDED_RATIO = 0.3;
/** A gap of more text heights than this is part of a profile only when the entries agree on it. */
const MAX_IRREGULAR_GAP = 1.5;
const MIN_REGULAR_RATIO = 0.8;
/** Relative to the typical gap. */
const MAX_GAP_RATIO = 1.35;
const MIN_TIMELINE_LENGTH = 3;
const MAX_PROFILE_LINE_COUNT = 12;
/** A line beyond the profile's last belongs to the entry only within this many text heights. */
const MAX_EXTRA_LINE_GAP = 0.9;

/** Costs of taking a line as the first of an entry. */
const FIRST_LINE_WEIGHTS = {
  /** Per line more or fewer than the profile has. */
  lineCountDifference: 0.25,
  /** Per doubling between its text height and the profile's. */
  sizeDifference: 1,
  /** Per text height by which the gap above it exceeds the gaps inside the entry, up to one. */
  separation: -0.8,
  /** It is running text, whose length varies between the entries. */
  prose: 0.7,
};

/** Returns the typical gap before line `index` of the runs and its typical height, or `null` unless most runs agree. */
function measureLine(samples: readonly Stack[], side: Side, index: number): { gap: number; textHeight: number } | null {
  const stacks = samples.filter((stack) => index < stack[side].length);
  if (stacks.length * 2 <= samples.length) return null;
  const gaps = stacks.map((stack) => getRunGap(stack.anchor, stack[side], index));
  const gap = getLowerMedian(gaps);
  const heights = stacks.map((stack) => stack[side][index]?.textHeight ?? 0);
  const textHeight = getLowerMedian(heights);
  if (gap <= MAX_IRREGULAR_GAP) return { gap, textHeight };
  const isTypical = (value: number | undefined, median: number): boolean =>
    Math.abs((value ?? 0) - median) <= median / 2;
  const regularCount = gaps.filter(
    (other, gapIndex) => isTypical(other, gap) && isTypical(heights[gapIndex], textHeight),
  ).length;
  return regularCount < Math.max(2, MIN_REGULAR_RATIO * samples.length) ? null : { gap, textHeight };
}

function measureRuns(stacks: readonly Stack[], side: Side): RunProfile {
  const boundedStacks = stacks.filter((stack) => (side === 'above' ? stack.previous : stack.next));
  const samples = boundedStacks.length >= MIN_BOUNDED_RATIO * stacks.length ? boundedStacks : stacks;
  const profile = { lineCount: 0, maxGap: GAP_TOLERANCE, outerTextHeight: 1 };
  while (profile.lineCount < MAX_PROFILE_LINE_COUNT) {
    const line = measureLine(samples, side, profile.lineCount);
    if (!line) break;
    profile.lineCount++;
    profile.maxGap = Math.max(profile.maxGap, MAX_GAP_RATIO * line.gap + GAP_TOLERANCE);
    profile.outerTextHeight = line.textHeight;
  }
  return profile;
}

/** An entry starts at the line most like the first lines of the others. */
function countLinesAbove(stack: Stack, profile: RunProfile): number {
  if (stack.above.length === 0) return 0;
  if (profile.lineCount === 0) return hasWrappedTitle(stack) ? 1 : 0;
  const { anchor, above } = stack;
  const nearCount = countNearLines(anchor, above, profile.maxGap);
  if (nearCount < 2) return nearCount;
  let lineCount = 0;
  let minCost = Infinity;
  let innerGap = 0;
  for (let index = 0; index < nearCount; index++) {
    const line = above[index] as Cell;
    innerGap = Math.max(innerGap, getRunGap(anchor, above, index));
    const separation = Math.max(0, Math.min(1, getRunGap(anchor, above, index + 1) - innerGap));
    const cost =
      FIRST_LINE_WEIGHTS.separation * separation +
      (line.isProse && stack.previous ? FIRST_LINE_WEIGHTS.prose : 0) +
      FIRST_LINE_WEIGHTS.lineCountDifference * Math.abs(index + 1 - profile.lineCount) +
      FIRST_LINE_WEIGHTS.sizeDifference * Math.abs(Math.log2(line.textHeight / profile.outerTextHeight));
    const firstLine = index > 0 && index === lineCount ? above[index - 1] : undefined;
    if (cost < minCost || (firstLine && isWrappedLine(line, firstLine))) lineCount = index + 1;
    minCost = Math.min(minCost, cost);
  }
  return lineCount;
}

/** The time of a long line wraps, where the previous line has its time inline. */
function continuesAnchor({ anchor, below, previous }: Stack): boolean {
  const line = below[0];
  if (!line) return false;
  return (
    isWrappedLine(anchor, line) ||
    (hasTime(line) && !hasTime(anchor) && previous !== undefined && hasTime(previous.anchor))
  );
}

/** The last entry of a column has lines below its anchor only if the others do, or if its anchor line wraps. */
function countLinesBelow(stack: Stack, profile: RunProfile): number {
  const { anchor, below, next } = stack;
  if (below.length === 0 || (next && profile.lineCount > 0)) return below.length;
  const hasLines = next !== undefined || profile.lineCount > 0 || continuesAnchor(stack);
  const nearCount = hasLines ? countNearLines(anchor, below, profile.maxGap) : 0;
  let lineCount = Math.min(nearCount, profile.lineCount);
  while (lineCount < nearCount && getRunGap(anchor, below, lineCount) <= MAX_EXTRA_LINE_GAP) lineCount++;
  return lineCount;
}

/**
 * A gap can precede a last line that `neighbor`, which keeps `lineCount` lines, has at the same distance from its
 * anchor: that of cards side by side, or a time.
 */
function countAlignedLines({ anchor, below }: Stack, neighbor: Stack | undefined, lineCount = 0): number {
  const lastLine = lineCount > 0 ? neighbor?.below[lineCount - 1] : undefined;
  if (!neighbor || !lastLine) return 0;
  const centerY = getCenterY(lastLine) + getCenterY(anchor) - getCenterY(neighbor.anchor);
  const isAligned = (line: Cell): boolean =>
    Math.abs(getCenterY(line) - centerY) <= line.textHeight / 2 &&
    (isSameRow(anchor, neighbor.anchor) || (isSessionTime(line) && isSessionTime(lastLine)));
  return below.findIndex(isAligned) + 1;
}

function getNearerSide({ anchor, above, below }: Stack): Side {
  return getRunGap(anchor, above, 0) < getRunGap(anchor, below, 0) ? 'above' : 'below';
}

/** A horizontal timeline prints its entries alternately above and below their dates. */
function isAlternatingTimeline(stacks: readonly Stack[]): boolean {
  if (stacks.length < MIN_TIMELINE_LENGTH || stacks.some((stack) => stack.next)) return false;
  return stacks.map(getNearerSide).every((side, index, sides) => side !== sides[index + 1]);
}

function keepNearerBlock(stack: Stack): void {
  const side = getNearerSide(stack);
  const [first, ...otherLines] = stack[side];
  stack[side].length = first ? 1 + countNearLines(first, otherLines, MAX_EXTRA_LINE_GAP) : 0;
  stack[side === 'above' ? 'below' : 'above'].length = 0;
}

/** Removes the headings, subheadings and footnotes from `stacks` by comparing each with the typical entry. */
export function trimStacks(stacks: readonly Stack[]): void {
  const profileAbove = measureRuns(stacks, 'above');
  const profileBelow = measureRuns(stacks, 'below');
  if (profileAbove.lineCount + profileBelow.lineCount === 0 && isAlternatingTimeline(stacks)) {
    stacks.forEach(keepNearerBlock);
    return;
  }
  const lineCounts = stacks.map((stack) => countLinesBelow(stack, profileBelow));
  for (let index = 0; index < stacks.length; index++) {
    const stack = stacks[index] as Stack;
    stack.above.length = countLinesAbove(stack, profileAbove);
    const lineCount = lineCounts[index] ?? 0;
    if (lineCount === stack.below.length) continue;
    stack.below.length = Math.max(
      lineCount,
      countAlignedLines(stack, stacks[index - 1], lineCounts[index - 1]),
      countAlignedLines(stack, stacks[index + 1], lineCounts[index + 1]),
    );
  }
}
