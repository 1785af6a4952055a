import type { Matrix, Slot } from './matrix';
import { type MergedSlot, mergeSlots } from './merged-slots';
import { RESTORED_TIME_RULE_ID } from './restore-times';
import type { Session } from './session';
import { splitSlot } from './split-slot';
import type { Span } from '../../grammar/span';
import { parseFragment } from '../../layout/page';
import { type Cell, createCell, hasText, listTimeSpans, isStartSpan } from '../cells/cell';
import { countMatches } from '../collections';
import { isBreak } from '../text/non-events';
import { getMinutesBetween } from '../timing/time-order';

const SPACED_LETTERS = /^\S(?: \S\S?)*$/;
/** Rows further apart than this are separate classes rather than consecutive periods. */
const MAX_PERIOD_MINUTES = 60;

/** "LUNCH" is often spread along its row or column, which leaves a few letters in each slot. */
function isBreakCell(cell: Cell): boolean {
  if (cell.text.length > 1 && cell.text[1] !== ' ') return isBreak(cell);
  return (
    SPACED_LETTERS.test(cell.text) || isBreak(createCell(parseFragment({ ...cell, text: cell.text.replace(/ /g, '') })))
  );
}

function hasSession({ cells }: Slot): boolean {
  return cells.some((cell) => hasText(cell) && !isBreakCell(cell));
}

/** A merged slot lasts until the end of its last period, or else until the start of the next. */
function listSlotTimes({ firstIndex, lastIndex }: MergedSlot, labels: readonly Cell[]): Span[] {
  const { timeSpans } = labels[firstIndex] as Cell;
  if (firstIndex === lastIndex) return timeSpans;
  const [first] = timeSpans;
  const last = labels[lastIndex]?.timeSpans[0];
  if (first?.kind === 'timeRange' && last?.kind === 'timeRange')
    return [{ ...first, value: { start: first.value.start, end: last.value.end } }];
  const earlierMinutes = getMinutesBetween(first, last);
  const lastMinutes =
    getMinutesBetween(last, labels[lastIndex + 1]?.timeSpans[0]) || earlierMinutes / (lastIndex - firstIndex);
  return first && lastMinutes <= MAX_PERIOD_MINUTES
    ? [first, { ...first, kind: 'duration', value: { amount: earlierMinutes + lastMinutes, unit: 'minute' } }]
    : timeSpans;
}

/** Reads a table whose slots take their times from their labels, unless they state their own. */
export function readPeriods(matrix: Matrix): Session[] {
  const slots = matrix.slots.filter(hasSession);
  const breakLabels = new Set(matrix.slots.map((slot) => slot.label));
  for (const { label } of slots) breakLabels.delete(label);
  return mergeSlots({ ...matrix, slots }, breakLabels).flatMap((slot): Session | Session[] => {
    const { header, cells } = slot;
    const timeCount = countMatches(cells, (cell) => cell.timeSpans.some(isStartSpan));
    if (timeCount === 0) {
      const timeSpans = listSlotTimes(slot, matrix.labels);
      return {
        header,
        cells,
        timeSpans,
        isAmbiguous: slot.isAmbiguous || timeSpans[0]?.ruleId === RESTORED_TIME_RULE_ID,
      };
    }
    return (timeCount > 1 ? splitSlot(cells) : [cells]).map((sessionCells) => ({
      header,
      cells: sessionCells,
      timeSpans: listTimeSpans(sessionCells),
      isAmbiguous: false,
    }));
  });
}
