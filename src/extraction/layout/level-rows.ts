import { getCenterX, getCenterY, getMedian } from './geometry';
import { sortIntoRows } from './grouping';
import { getMinTextHeight } from './line-metrics';
import type { LineBox } from './page';
import { fitSlant, getResidual, removeSlant, type Slant, type SlopeSample } from './slant';

const MIN_PAIR_COUNT = 8;
/** Fraction of the text height by which the centers of two boxes on one baseline can differ. */
const MAX_CENTER_ERROR = 0.2;
/** A slant is real when it leaves at most this fraction of the misalignment. */
const MAX_RESIDUAL_FRACTION = 0.8;
const MIN_MEAN_MISALIGNMENT = 0.15;
const MAX_PASS_COUNT = 3;

/** The offset between the centers of two neighbors in a row. */
interface Pair extends SlopeSample {
  textHeight: number;
}

function listPairs(rows: readonly LineBox[][]): Pair[] {
  const pairs: Pair[] = [];
  forEachPair(rows, (left, right) => {
    const centerY = getCenterY(left);
    const offsetX = getCenterX(right) - getCenterX(left);
    pairs.push({ centerY, offsetX, offsetY: getCenterY(right) - centerY, textHeight: getMinTextHeight(left, right) });
  });
  return pairs;
}

function forEachPair(rows: readonly LineBox[][], visit: (left: LineBox, right: LineBox) => void): void {
  for (const row of rows)
    for (let index = 1; index < row.length; index++) visit(row[index - 1] as LineBox, row[index] as LineBox);
}

/** Returns the squared error of the vertical offset between two neighbors, from 0 to 1. */
function scoreOffset(offsetY: number, textHeight: number): number {
  const error = offsetY / (MAX_CENTER_ERROR * textHeight);
  return error > -1 && error < 1 ? error * error : 1;
}

function getMisalignment(pair: Pair, slant: Slant): number {
  return scoreOffset(getResidual(pair, slant), pair.textHeight);
}

function sumMisalignment(pairs: readonly Pair[], slant: Slant): number {
  let sum = 0;
  for (const pair of pairs) sum += getMisalignment(pair, slant);
  return sum;
}

function estimateSlant(rows: readonly LineBox[][], pairCount: number): Slant | null {
  if (pairCount < MIN_PAIR_COUNT) return null;
  let misalignment = 0;
  forEachPair(rows, (left, right) => {
    misalignment += scoreOffset(getCenterY(right) - getCenterY(left), getMinTextHeight(left, right));
  });
  if (misalignment < MIN_MEAN_MISALIGNMENT * pairCount) return null;
  const pairs = listPairs(rows);
  // The median slope ignores the pairs that tight rows form across two rows.
  const fittedSlant = fitSlant(pairs);
  const medianSlant = { intercept: getMedian(pairs.map(({ offsetX, offsetY }) => offsetY / offsetX)), gradient: 0 };
  const roughSlant =
    sumMisalignment(pairs, medianSlant) < sumMisalignment(pairs, fittedSlant) ? medianSlant : fittedSlant;
  // The second fit leaves out the lines of wrapped cells, which lie between two rows.
  const slant = fitSlant(pairs.filter((pair) => getMisalignment(pair, roughSlant) < 1));
  return sumMisalignment(pairs, slant) <= MAX_RESIDUAL_FRACTION * misalignment ? slant : null;
}

/**
 * Applies `sortIntoRows`, moving `boxes` where the rows slant. Engines report short lines as level, so the slant of a
 * photographed table shows only in the offsets between its cells.
 */
export function levelRows<Line extends LineBox>(boxes: Line[]): Line[][] {
  let rows = sortIntoRows(boxes);
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const slant = estimateSlant(rows, boxes.length - rows.length);
    if (slant === null) break;
    removeSlant(boxes, slant);
    rows = sortIntoRows(boxes);
  }
  return rows;
}
