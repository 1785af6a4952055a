import { countNearLines, GAP_TOLERANCE, getRunGap, type Stack } from './stacks';
import { type Cell, hasText, hasTime } from '../cells/cell';
import { getLowerMedian } from '../collections';
import { isWrappedLine } from '../text/wrapped-lines';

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
const MAX_PROFILE_LINE_COUNT = 12;

/** Costs of taking a line as the first of an entry. */
const FIRST_LINE_WEIGHTS = {
  /** Per line more or fewer than the profile has. */
  lineCountDifference: 0.25,
  /** Per doubling between its text height and the profile's. */
  sizeDifference: 1,
  prose: 1,
};

function measureRuns(stacks: readonly Stack[], side: 'above' | 'below'): RunProfile {
  const boundedStacks = stacks.filter((stack) => (side === 'above' ? stack.previous : stack.next));
  const samples = boundedStacks.length >= MIN_BOUNDED_RATIO * stacks.length ? boundedStacks : stacks;
  const profile = { lineCount: 0, maxGap: GAP_TOLERANCE, outerTextHeight: 1 };
  for (let index = 0; index < MAX_PROFILE_LINE_COUNT; index++) {
    const gaps = samples.map((stack) => getRunGap(stack.anchor, stack[side], index)).filter(Number.isFinite);
    const gap = getLowerMedian(gaps);
    const regularGaps = gap <= MAX_IRREGULAR_GAP ? gaps : gaps.filter((other) => Math.abs(other - gap) <= gap / 3);
    if (regularGaps.length * 2 <= samples.length) break;
    profile.lineCount++;
    profile.maxGap = Math.max(profile.maxGap, 1.2 * gap + GAP_TOLERANCE);
    profile.outerTextHeight = getLowerMedian(samples.flatMap((stack) => stack[side][index]?.textHeight ?? []));
  }
  return profile;
}

/** An entry starts at the line most like the first lines of the others. */
function countLinesAbove({ anchor, above }: Stack, profile: RunProfile): number {
  if (profile.lineCount === 0) return 0;
  const nearLines = above.slice(0, countNearLines(anchor, above, profile.maxGap));
  let lineCount = 0;
  let minCost = Infinity;
  nearLines.forEach((line, index) => {
    const cost =
      FIRST_LINE_WEIGHTS.lineCountDifference * Math.abs(index + 1 - profile.lineCount) +
      FIRST_LINE_WEIGHTS.sizeDifference * Math.abs(Math.log2(line.textHeight / profile.outerTextHeight)) +
      (line.isProse ? FIRST_LINE_WEIGHTS.prose : 0);
    const isWrapped = index === lineCount && index > 0 && isWrappedLine(line, nearLines[index - 1] ?? anchor);
    if (cost < minCost || isWrapped) lineCount = index + 1;
    minCost = Math.min(minCost, cost);
  });
  return lineCount;
}

function continuesAnchor(anchor: Cell, line: Cell | undefined): boolean {
  return line !== undefined && (isWrappedLine(anchor, line) || (hasTime(line) && !hasText(line) && hasText(anchor)));
}

/** The last entry of a column has lines below its anchor only if the others do, or if its anchor line wraps. */
function countLinesBelow({ anchor, below, next }: Stack, profile: RunProfile): number {
  if (next && profile.lineCount > 0) return below.length;
  const hasLines = next !== undefined || profile.lineCount > 0 || continuesAnchor(anchor, below[0]);
  return hasLines ? countNearLines(anchor, below, profile.maxGap) : 0;
}

/** Removes the headings, subheadings and footnotes from `stacks` by comparing each with the typical entry. */
export function trimStacks(stacks: readonly Stack[]): void {
  const profileAbove = measureRuns(stacks, 'above');
  const profileBelow = measureRuns(stacks, 'below');
  for (const stack of stacks) {
    stack.above.length = countLinesAbove(stack, profileAbove);
    stack.below.length = countLinesBelow(stack, profileBelow);
  }
}
