import { isSecondaryDate } from './is-event-list';
import { isDateAnchor } from './select-anchors';
import { getLineGap } from '../../flyer/flyer';
import { getHorizontalGap } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import { type Cell, excludeCells, hasTime } from '../cells/cell';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { countDistinctDates, hasCalendarDate } from '../timing/day-spans';

/** Multiple of the text height. */
const MAX_BLOCK_GAP = 0.7;

function continuesBlock(upper: Cell, lower: Cell): boolean {
  return getHorizontalGap(upper, lower) < 0 && getLineGap(upper, lower) <= MAX_BLOCK_GAP;
}

function isEventDate(cell: Cell): boolean {
  return (
    cell.daySpans.some((span) => span.kind !== 'dateRange' && hasCalendarDate(span)) &&
    !isSecondaryDate({ anchor: cell, cells: [] })
  );
}

/** Reads events that are each designed differently: separate blocks of text, each with a date and a time of its own. */
export function readBlocks(cells: readonly Cell[]): Schedule | null {
  if (cells.filter(isEventDate).length < 2) return null;
  const entries = groupParagraphs(cells, continuesBlock)
    .flatMap((blockCells): ScheduleEntry[] => {
      const anchor = blockCells.find(isEventDate);
      const timeSpans = blockCells.flatMap((cell) => cell.timeSpans);
      return anchor ? [{ anchor, cells: blockCells, daySpans: anchor.daySpans, timeSpans }] : [];
    })
    .filter((entry) => hasTime(entry) && !isSecondaryDate(entry) && entry.cells.length > 1);
  if (countDistinctDates(entries) < 2 || !entries.some((entry) => isDateAnchor(entry.anchor))) return null;
  return {
    layout: 'list',
    entries,
    sharedCells: excludeCells(
      cells,
      entries.flatMap((entry) => entry.cells),
    ),
  };
}
