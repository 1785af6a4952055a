import { type Axis, HORIZONTAL_AXIS, VERTICAL_AXIS } from './axis';
import { startsInLowercase } from './grid-body';
import type { Matrix, Slot } from './matrix';
import { findSpan } from '../../grammar/span';
import { getBoundingBox, getMedian } from '../../layout/geometry';
import { isParagraphContinuation } from '../../layout/grouping';
import { LONG_LESSON_WORDS } from '../../locales/en/schedule/grid-words';
import { type Cell, hasWord } from '../cells/cell';
import { getRatio, groupBy } from '../collections';

/** A slot that covers the labels from `firstIndex` to `lastIndex`. */
export interface MergedSlot {
  header: Cell;
  cells: Cell[];
  firstIndex: number;
  lastIndex: number;
  isAmbiguous: boolean;
}

/** Multiples of the text height. */
const MAX_CENTER_OFFSET = { horizontal: 0.6, vertical: 0.3 };
const MAX_LINE_GAP = 0.6;
/** Fractions of the distance between two labels, of which the text of a double slot is one half off center. */
const MIN_MERGED_SHIFT = { possible: 0.3, certain: 0.42 };
const MIN_CENTERED_RATIO = 0.3;
/** In a grid this full, an empty slot is more often part of its neighbor than a free period. */
const MIN_FULL_RATIO = 0.6;
const MAX_LESSON_PERIOD_COUNT = 3;

function isDouble({ firstIndex, lastIndex }: MergedSlot): boolean {
  return firstIndex !== lastIndex;
}

/**
 * Returns the center of the text of an unmerged slot for each label, or an empty list if text is not centered. A label
 * is itself off center under the number of its period, so the median offset is added.
 */
function listSlotCenters({ slots, labels, isTransposed, isLeftAligned }: Matrix, { getCenter }: Axis): number[] {
  const offsets = slots.map(({ cells, label }) => getCenter(getBoundingBox(cells)) - getCenter(label));
  const medianOffset = isTransposed ? 0 : getMedian(offsets);
  const maxOffset = MAX_CENTER_OFFSET[isTransposed ? 'horizontal' : 'vertical'] * (labels[0]?.textHeight ?? 0);
  const centeredRatio = getRatio(offsets, (offset) => Math.abs(offset - medianOffset) <= maxOffset);
  const isCentered = centeredRatio >= MIN_CENTERED_RATIO && !(isTransposed && isLeftAligned);
  return isCentered ? labels.map((label) => getCenter(label) + medianOffset) : [];
}

/** Extends `slot` over `slots[index]`, whose text it takes. */
function coverSlot(slots: (MergedSlot | undefined)[], slot: MergedSlot, index: number): void {
  const other = slots[index];
  if (other) slot.cells = slot.cells.concat(other.cells).sort((first, second) => first.top - second.top);
  slot.firstIndex = Math.min(slot.firstIndex, index);
  slot.lastIndex = Math.max(slot.lastIndex, index);
  slots[index] = slot;
}

function continuesPhrase(lines: readonly Cell[], line: Cell): boolean {
  if (!startsInLowercase(line) || startsInLowercase(lines[0] as Cell)) return false;
  return isParagraphContinuation(lines[lines.length - 1] as Cell, line);
}

/** Extends each slot whose text reaches an adjacent empty slot's label, or wraps into the next row in mid-phrase. */
function mergeOverflowingSlots(slots: (MergedSlot | undefined)[], labels: readonly Cell[], { getGap }: Axis): void {
  const reachesLabel = (slot: MergedSlot | undefined, label: Cell): slot is MergedSlot =>
    slot !== undefined && slot.cells.some((cell) => getGap(cell, label) < -label.textHeight);
  labels.forEach((label, index) => {
    const previous = index > 0 ? slots[index - 1] : undefined;
    const next = slots[index + 1];
    const slot = slots[index];
    if (slot) {
      if (previous && !isDouble(slot) && continuesPhrase(previous.cells, slot.cells[0] as Cell))
        coverSlot(slots, previous, index);
    } else if (reachesLabel(previous, label)) coverSlot(slots, previous, index);
    else if (reachesLabel(next, label)) coverSlot(slots, next, index);
  });
}

/** Extends each slot whose text is centered between two labels over both. `slots` is indexed like the labels. */
function mergeDoubleSlots(
  slots: (MergedSlot | undefined)[],
  centers: readonly number[],
  { getCenter, getGap }: Axis,
): void {
  centers.forEach((center, index) => {
    const slot = slots[index];
    if (!slot || isDouble(slot)) return;
    const box = getBoundingBox(slot.cells);
    const offset = getCenter(box) - center;
    const otherIndex = index + Math.sign(offset);
    const shift = offset / ((centers[otherIndex] ?? NaN) - center);
    if (!(shift >= MIN_MERGED_SHIFT.possible)) return;
    const other = slots[otherIndex];
    const maxGap = MAX_LINE_GAP * slot.header.textHeight;
    if (other && (isDouble(other) || getGap(box, getBoundingBox(other.cells)) > maxGap)) return;
    slot.isAmbiguous ||= shift < MIN_MERGED_SHIFT.certain;
    coverSlot(slots, slot, otherIndex);
  });
}

/**
 * OCR reports no borders, so a slot beside empty ones can cover them: on both sides of centered text, and after other
 * text. A lab is taken to do so. Any other lesson is flagged where the grid is otherwise full.
 */
function extendSlot(slot: MergedSlot, isFree: (index: number) => boolean, isCentered: boolean, isFull: boolean): void {
  let { firstIndex, lastIndex } = slot;
  if (!isCentered) while (lastIndex - firstIndex + 1 < MAX_LESSON_PERIOD_COUNT && isFree(lastIndex + 1)) lastIndex++;
  else if (isFree(firstIndex - 1) && isFree(lastIndex + 1)) [firstIndex, lastIndex] = [firstIndex - 1, lastIndex + 1];
  if (lastIndex === slot.lastIndex) return;
  const isLong = slot.cells
    .slice(0, 2)
    .some((cell) => !findSpan(cell.spans, 'room') && hasWord(cell, LONG_LESSON_WORDS));
  if (isLong) Object.assign(slot, { firstIndex, lastIndex });
  slot.isAmbiguous ||= isLong || isFull;
}

/** Returns the slots of `matrix` with the periods that each covers. No slot extends into one of `breakLabels`. */
export function mergeSlots(matrix: Matrix, breakLabels: ReadonlySet<Cell>): MergedSlot[] {
  const { headers, labels, slots } = matrix;
  const axis = matrix.isTransposed ? HORIZONTAL_AXIS : VERTICAL_AXIS;
  const centers = listSlotCenters(matrix, axis);
  const labelIndexes = new Map(labels.map((label, index) => [label, index]));
  const createTrack = (headerSlots: Slot[]): (MergedSlot | undefined)[] => {
    const track: (MergedSlot | undefined)[] = labels.map(() => undefined);
    for (const { header, label, cells, isBetweenHeaders } of headerSlots) {
      const index = labelIndexes.get(label) ?? 0;
      track[index] = { header, cells, firstIndex: index, lastIndex: index, isAmbiguous: isBetweenHeaders };
    }
    mergeDoubleSlots(track, centers, axis);
    mergeOverflowingSlots(track, labels, axis);
    return track;
  };
  const tracks = [...groupBy(slots, (slot) => slot.header).values()].map(createTrack);
  const filledSlots = tracks.flat().filter((slot) => slot !== undefined);
  const isFull = filledSlots.length >= MIN_FULL_RATIO * headers.length * (labels.length - breakLabels.size);
  return tracks.flatMap((track) => {
    const isFree = (index: number): boolean =>
      index in track && !track[index] && !breakLabels.has(labels[index] as Cell);
    const trackSlots = track.filter((slot, index): slot is MergedSlot => slot?.firstIndex === index);
    for (const slot of trackSlots) if (!isDouble(slot)) extendSlot(slot, isFree, centers.length > 0, isFull);
    return trackSlots;
  });
}
