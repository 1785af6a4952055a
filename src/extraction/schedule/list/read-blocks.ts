import { isPeriodHeading } from './period-headings';
import { getLineGap } from '../../layout/line-metrics';
import {
  type Cell,
  findEntryTimes,
  findTimeBeside,
  getMaxTextHeight,
  hasDay,
  hasTime,
  isTitleCell,
} from '../cells/cell';
import { isDateAnchor, isEventDate, isSecondaryDate } from '../cells/classify-dates';
import { findWidestGap } from '../records/assign-rows';
import { linkColumns } from '../records/link-columns';
import type { ScheduleEntry } from '../schedule-entry';

/** Multiples of the text height. A block spans a wider gap only to reach the time or the title that it lacks. */
const MAX_BLOCK_GAP = { tight: 0.7, loose: 2.4 };
/** Relative to the dates. The largest line, if it is this large, titles the whole page. */
const MIN_HEADLINE_HEIGHT_RATIO = 1.6;

/** Grows a block from `column[anchorIndex]`, nearest line first, within the bounds of `column`. */
function growBlock(column: readonly Cell[], anchorIndex: number): Cell[] {
  const getGapAbove = (index: number): number =>
    index > 0 && index < column.length ? getLineGap(column[index - 1] as Cell, column[index] as Cell) : Infinity;
  let startIndex = anchorIndex;
  let endIndex = anchorIndex + 1;
  let isTimed = false;
  let hasTitle = false;
  for (let cell = column[anchorIndex]; cell;) {
    isTimed ||= hasTime(cell);
    hasTitle ||= isTitleCell(cell);
    const gapAbove = getGapAbove(startIndex);
    const gapBelow = getGapAbove(endIndex);
    if (Math.min(gapAbove, gapBelow) > MAX_BLOCK_GAP[isTimed && hasTitle ? 'tight' : 'loose']) break;
    cell = column[gapAbove < gapBelow ? --startIndex : endIndex++];
  }
  return column.slice(startIndex, endIndex);
}

/** Divides `column` at the widest gap between each two of its dates. */
function readColumn(column: readonly Cell[], timesByAnchor: ReadonlyMap<Cell, Cell[]>): ScheduleEntry[] {
  const anchorIndexes = column.flatMap((cell, index) => (timesByAnchor.has(cell) ? index : []));
  let endIndex = 0;
  return anchorIndexes.map((anchorIndex, index) => {
    const startIndex = endIndex;
    const nextIndex = anchorIndexes[index + 1];
    endIndex = nextIndex === undefined ? column.length : findWidestGap(column, anchorIndex, nextIndex);
    const anchor = column[anchorIndex] as Cell;
    const cells = growBlock(column.slice(startIndex, endIndex), anchorIndex - startIndex).concat(
      timesByAnchor.get(anchor) ?? [],
    );
    return { anchor, cells, daySpans: anchor.daySpans, timeSpans: findEntryTimes(cells) };
  });
}

/** Returns each date that can be an event's, with the time that directly follows it in its row. */
function findAnchors(cells: readonly Cell[]): Map<Cell, Cell[]> {
  const dateCells = cells.filter(isEventDate);
  const timesByAnchor = new Map<Cell, Cell[]>();
  cells.forEach((cell, index) => {
    if (!hasDay(cell)) return;
    const time = findTimeBeside(cells, index);
    const times = time && time.left - cell.right <= MAX_BLOCK_GAP.loose * cell.textHeight ? [time] : [];
    // Beside one date, a range of other days with a time is a second event.
    const isRun =
      dateCells.length === 1 &&
      (hasTime(cell) || times.length > 0) &&
      isDateAnchor(cell) &&
      !isPeriodHeading(cell, 0, [cell, ...dateCells]);
    if (isRun || isEventDate(cell)) timesByAnchor.set(cell, times);
  });
  return timesByAnchor;
}

/** Reads events that are each designed differently: every date with the time and the text nearest to it. */
export function readBlocks(cells: readonly Cell[]): ScheduleEntry[] {
  if (!cells.some(isEventDate) || !cells.some(hasTime)) return [];
  const timesByAnchor = findAnchors(cells);
  const maxHeight = getMaxTextHeight(cells);
  const minHeadlineHeight = Math.max(maxHeight, MIN_HEADLINE_HEIGHT_RATIO * getMaxTextHeight(cells.filter(hasDay)));
  return linkColumns(cells.filter((cell) => cell.textHeight < minHeadlineHeight))
    .flatMap((column) => readColumn(column, timesByAnchor))
    .filter(
      (entry) =>
        hasTime(entry) &&
        !isSecondaryDate(entry.anchor, entry.cells) &&
        (entry.cells.length > 1 || !entry.anchor.isProse),
    );
}
