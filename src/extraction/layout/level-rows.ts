import { getCenterX, getCenterY } from './geometry';
import { groupRows } from './grouping';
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
  maxError: number;
}

const NO_SLANT: Slant = { intercept: 0, gradient: 0 };

function listPairs(rows: readonly LineBox[][]): Pair[] {
  const pairs: Pair[] = [];
  for (const row of rows) {
    for (let index = 1; index < row.length; index++) {
      const left = row[index - 1] as LineBox;
      const right = row[index] as LineBox;
      const centerY = getCenterY(left);
      const maxError = MAX_CENTER_ERROR * Math.min(left.textHeight, right.textHeight);
      pairs.push({
        centerY,
        offsetX: getCenterX(right) - getCenterX(left),
        offsetY: getCenterY(right) - centerY,
        maxError,
      });
    }
  }
  return pairs;
}

/** Returns the squared error of `pair` under `slant`, from 0 to 1. */
function getMisalignment(pair: Pair, slant: Slant): number {
  const error = getResidual(pair, slant) / pair.maxError;
  return Math.min(1, error * error);
}

function sumMisalignment(pairs: readonly Pair[], slant: Slant): number {
  let sum = 0;
  for (const pair of pairs) sum += getMisalignment(pair, slant);
  return sum;
}

function estimateSlant(rows: readonly LineBox[][]): Slant | null {
  const pairs = listPairs(rows);
  const misalignment = sumMisalignment(pairs, NO_SLANT);
  if (misalignment < MIN_MEAN_MISALIGNMENT * pairs.length) return null;
  // The second fit leaves out the lines of wrapped cells, which lie between two rows.
  const roughSlant = fitSlant(pairs);
  const slant = fitSlant(pairs.filter((pair) => getMisalignment(pair, roughSlant) < 1));
  return sumMisalignment(pairs, slant) <= MAX_RESIDUAL_FRACTION * misalignment ? slant : null;
}

/**
 * Groups `boxes` into rows, moving them where the rows slant. Engines report short lines as level, so the slant of a
 * photographed table shows only in the offsets between its cells.
 */
export function levelRows<Line extends LineBox>(boxes: readonly Line[]): Line[][] {
  let rows = groupRows(boxes);
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT && boxes.length - rows.length >= MIN_PAIR_COUNT; passIndex++) {
    const slant = estimateSlant(rows);
    if (slant === null) break;
    removeSlant(boxes, slant);
    rows = groupRows(boxes);
  }
  return rows;
}
