import type { Matrix, Slot } from './matrix';
import { readPeriods } from './read-periods';
import { readTimeScale } from './read-time-scale';
import { readSelfTimedSessions, type Session } from './session';
import { getBoundingBox, getCenterY } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { type Cell, hasText, hasTime } from '../cells/cell';
import { flattenLists, getRatio } from '../collections';

/** With this fraction of slots or paragraphs stating their own time, the labels only orient the reader. */
const MIN_SELF_TIMED_RATIO = 0.5;
const MIN_TABLE_SLOT_RATIO = 0.8;
/** Multiples of the text height. */
const MAX_LINE_GAP = 0.4;
const MAX_ALIGNMENT_OFFSET = 0.35;

/** In a table, a slot has a title and shares its top or its center with the label. */
function isTableSlot({ label, cells }: Slot): boolean {
  const box = getBoundingBox(cells);
  const offset = Math.min(Math.abs(box.top - label.top), Math.abs(getCenterY(box) - getCenterY(label)));
  return offset <= MAX_ALIGNMENT_OFFSET * label.textHeight && cells.some(hasText);
}

function isSelfTimed(groups: readonly Cell[][]): boolean {
  return getRatio(groups, (cells) => cells.some(hasTime)) >= MIN_SELF_TIMED_RATIO;
}

/** Reads a grid whose labels are times. */
export function readSessions(matrix: Matrix): Session[] {
  const { headers, slots, tracks, isTransposed } = matrix;
  const hasTimedSlots = isSelfTimed(slots.map((slot) => slot.cells));
  if (isTransposed) return hasTimedSlots ? readSelfTimedSessions(headers, tracks) : readPeriods(matrix);
  if (getRatio(slots, isTableSlot) >= MIN_TABLE_SLOT_RATIO) return readPeriods(matrix);
  // A tall block covers several labels, so it is one paragraph but several slots.
  const paragraphs = tracks.map((column) =>
    groupParagraphs(column, (upper, lower) => getLineGap(upper, lower) <= MAX_LINE_GAP),
  );
  return (
    readTimeScale(matrix, paragraphs) ??
    (hasTimedSlots || isSelfTimed(flattenLists(paragraphs))
      ? readSelfTimedSessions(headers, tracks)
      : readPeriods(matrix))
  );
}
