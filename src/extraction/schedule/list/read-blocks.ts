import { isSecondaryDate, isTitled } from './is-event-list';
import { isDateAnchor } from './select-anchors';
import { getHorizontalGap } from '../../layout/geometry';
import { groupParagraphs } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import { type Cell, hasTime } from '../cells/cell';
import { listSharedCells, type Schedule, type ScheduleEntry } from '../schedule-entry';
import { countDistinctDates, hasCalendarDate } from '../timing/day-spans';

/** Multiples of the text height. The loose gap applies when the tight one separates a date from its title. */
const MAX_BLOCK_GAP = { tight: 0.7, loose: 2.4 };

function isEventDate(cell: Cell): boolean {
  return (
    cell.daySpans.some((span) => span.kind !== 'dateRange' && hasCalendarDate(span)) &&
    !isSecondaryDate({ anchor: cell, cells: [] })
  );
}

function listBlockEntries(cells: readonly Cell[], maxGap: number): ScheduleEntry[] {
  return groupParagraphs(
    cells,
    (upper, lower) => getHorizontalGap(upper, lower) < 0 && getLineGap(upper, lower) <= maxGap,
  )
    .flatMap((blockCells): ScheduleEntry[] => {
      const anchor = blockCells.find(isEventDate);
      const timeSpans = blockCells.flatMap((cell) => cell.timeSpans);
      return anchor ? [{ anchor, cells: blockCells, daySpans: anchor.daySpans, timeSpans }] : [];
    })
    .filter((entry) => hasTime(entry) && !isSecondaryDate(entry) && entry.cells.length > 1);
}

/** Reads events that are each designed differently: separate blocks of text, each with a date and a time of its own. */
export function readBlocks(cells: readonly Cell[]): Schedule | null {
  if (cells.filter(isEventDate).length < 2) return null;
  const tightEntries = listBlockEntries(cells, MAX_BLOCK_GAP.tight);
  const looseEntries = tightEntries.filter(isTitled).length > 1 ? [] : listBlockEntries(cells, MAX_BLOCK_GAP.loose);
  const entries = looseEntries.length >= tightEntries.length ? looseEntries : tightEntries;
  if (countDistinctDates(entries) < 2 || !entries.some((entry) => isDateAnchor(entry.anchor))) return null;
  return { layout: 'list', entries, sharedCells: listSharedCells(cells, entries) };
}
