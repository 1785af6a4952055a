import { getAlignmentOffset, getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import { getSizeDifference } from '../../layout/line-metrics';
import { type Cell, excludeCells, getTimingPosition, hasText, hasTime } from '../cells/cell';
import { getRatio } from '../collections';

/** In doublings of the text height. */
const MAX_PEER_SIZE_DIFFERENCE = 0.55;
/** Multiple of the text height. */
const MAX_PEER_ALIGNMENT_OFFSET = 1;
/** Bounds the anchors, on each side in reading order, that an anchor is compared with. */
const MAX_PEER_DISTANCE = 7;
/** From this many dates on, those that are not aligned can also differ in their format. */
const MIN_SCATTERED_COUNT = 4;
/** Among this many cells, two words before a date make a remark. Among fewer, only long text does. */
const MIN_UNIFORM_COUNT = 5;
const MIN_REMARK_WORD_COUNT = 5;

function hasPeerSize(first: Cell, second: Cell): boolean {
  return getSizeDifference(first, second) <= MAX_PEER_SIZE_DIFFERENCE;
}

export function isPeer(first: Cell, second: Cell): boolean {
  return (
    first !== second &&
    hasPeerSize(first, second) &&
    (getAlignmentOffset(first, second) <= MAX_PEER_ALIGNMENT_OFFSET * first.textHeight ||
      getVerticalGap(first, second) < 0)
  );
}

/** Staggered cards and timelines are not aligned, but they print their dates in one form and size. */
function hasSameForm(first: Cell, second: Cell): boolean {
  const position = getTimingPosition(first);
  return position !== 'trailing' && position === getTimingPosition(second) && hasPeerSize(first, second);
}

function hasPeer(cells: readonly Cell[], cell: Cell, cellIndex: number): boolean {
  const lastIndex = Math.min(cells.length - 1, cellIndex + MAX_PEER_DISTANCE);
  for (let index = Math.max(0, cellIndex - MAX_PEER_DISTANCE); index <= lastIndex; index++) {
    const other = cells[index] as Cell;
    if (other === cell) continue;
    if (isPeer(cell, other)) return true;
    const hasSameRule = cell.fieldSpans[0]?.ruleId === other.fieldSpans[0]?.ruleId;
    if ((hasSameRule || cells.length >= MIN_SCATTERED_COUNT) && hasSameForm(cell, other)) return true;
  }
  return false;
}

function countWords({ phrases }: Cell): number {
  return phrases.reduce((count, phrase) => count + phrase.wordCount, 0);
}

function startsWithText(cell: Cell): boolean {
  return hasText(cell) && cell.tokens[0]?.kind !== 'number' && cell.daySpans[0]?.startIndex !== 0;
}

/** Removes a first or last line of running text from `cells` that otherwise have little text. */
export function removeRemarks(cells: readonly Cell[]): readonly Cell[] {
  if (cells.length <= 2) return cells;
  const first = cells[0] as Cell;
  const last = cells[cells.length - 1] as Cell;
  if ((!startsWithText(first) && !startsWithText(last)) || getRatio(cells, hasText) >= 0.5) return cells;
  const isUniform = cells.length >= MIN_UNIFORM_COUNT && !cells.slice(1, -1).some(hasText);
  const isRemark = (cell: Cell): boolean =>
    (isUniform && !hasTime(cell) && countWords(cell) > 1) || countWords(cell) >= MIN_REMARK_WORD_COUNT;
  return excludeCells(
    cells,
    [first, last].filter((cell) => startsWithText(cell) && isRemark(cell)),
  );
}

/** Keeps the cells that are set like another one. */
export function selectParallelCells(allCells: readonly Cell[]): Cell[] {
  const cells = removeRemarks(allCells);
  return cells.filter(
    (cell, index) => (cell.role === 'timing' && cell.phrases.length === 0) || hasPeer(cells, cell, index),
  );
}

/** Returns whether `cell` is set like one of the first `anchors`, in the same column. */
export function hasColumnPeer(cell: Cell, anchors: readonly Cell[]): boolean {
  const position = getTimingPosition(cell);
  return anchors
    .slice(0, MAX_PEER_DISTANCE)
    .some(
      (anchor) => isPeer(cell, anchor) && getHorizontalGap(cell, anchor) < 0 && getTimingPosition(anchor) === position,
    );
}
