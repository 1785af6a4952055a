import { isPeriodHeading } from './period-headings';
import { SHARED_DETAIL_WORDS } from '../../locales/en/schedule/heading-words';
import { type Cell, excludeCells, findTimeBeside, hasDate, hasDay, hasText, hasTime, hasWord } from '../cells/cell';
import { isDateAnchor, isDayAnchor, isTimestamp } from '../cells/classify-dates';
import { hasColumnPeer, selectParallelCells } from '../records/peers';
import { areConsecutiveDays, countDistinctDates, isOffsetDate, listWeekdays } from '../timing/day-spans';

/** Apps label the first days of a list "Today" and "Tomorrow". */
function isRelativeDay(cell: Cell): boolean {
  return !cell.isProse && cell.daySpans.some(isOffsetDate);
}

function isWeekdayAnchor(cell: Cell): boolean {
  return !hasDate(cell) && isDayAnchor(cell) && cell.daySpans.some((span) => listWeekdays(span).length > 0);
}

function isCourseList(weekdayCells: readonly Cell[], timedDays: ReadonlySet<Cell>): boolean {
  const meetings = weekdayCells.filter((cell) => timedDays.has(cell));
  const patternCount = meetings.filter(
    ({ daySpans: [span] }) => span?.kind === 'weekdays' && !span.value.isRange,
  ).length;
  return patternCount > 1 && meetings.length * 2 > timedDays.size;
}

function selectWeekdayAnchors(weekdayCells: readonly Cell[]): Cell[] {
  const isRow = (cell: Cell): boolean => hasTime(cell) || hasText(cell) || cell.daySpans[0]?.kind === 'weekdays';
  return selectParallelCells(weekdayCells.filter(hasTime).length > 2 ? weekdayCells.filter(isRow) : weekdayCells);
}

/** Days above a table with a column of days describe the whole table. */
function excludeDaysAboveTable(pageCells: readonly Cell[], dayCells: Cell[]): Cell[] {
  if (!dayCells.some((cell) => cell.role === 'timing')) return dayCells;
  const tableIndex = pageCells.findIndex((cell) => cell.role !== null);
  return excludeCells(dayCells, pageCells.slice(0, tableIndex));
}

/** Returns the members of `dayCells` that start the rows, cards or sections of a list, in reading order. */
export function selectDayAnchors(pageCells: readonly Cell[], dayCells: Cell[]): Cell[] {
  const cells = excludeDaysAboveTable(pageCells, dayCells);
  let dateCells = cells.filter((cell) => isDateAnchor(cell) || isRelativeDay(cell));
  // The sent date of a message precedes the events that it lists.
  if (dateCells.length > 2 && isTimestamp(dateCells[0] as Cell) && !dateCells.slice(1).some(isTimestamp))
    dateCells = dateCells.slice(1);
  const weekdayCells = dateCells.length < cells.length ? cells.filter(isWeekdayAnchor) : [];
  const dateAnchors = selectParallelCells(dateCells.filter((cell, index) => !isPeriodHeading(cell, index, dateCells)));
  if (weekdayCells.length === 0) return dateAnchors;
  if (dateCells.length === 0) return selectWeekdayAnchors(weekdayCells);
  // "Saturday" after "Friday, March 12".
  if (areConsecutiveDays(cells) && cells.every((cell) => !hasText(cell) && hasColumnPeer(cell, cells))) return cells;

  const timedDays = new Set(
    pageCells.filter((cell, index) => hasDay(cell) && (hasTime(cell) || findTimeBeside(pageCells, index))),
  );
  // The rows of a course list differ in their weekdays and repeat the dates of the term.
  const hasDatedRows =
    !isCourseList(weekdayCells, timedDays) &&
    countDistinctDates(dateAnchors) * 2 > Math.min(weekdayCells.length, dateAnchors.length) &&
    dateAnchors.length * 2 >= weekdayCells.length;
  const anchors = hasDatedRows ? dateAnchors : selectWeekdayAnchors(weekdayCells);
  // One list can hold both weekly and dated events.
  const timedAnchors = anchors.length > 1 ? anchors.filter((anchor) => timedDays.has(anchor)) : [];
  const otherAnchors = (hasDatedRows ? weekdayCells : dateCells).filter(
    (cell) => timedDays.has(cell) && hasColumnPeer(cell, timedAnchors) && !hasWord(cell, SHARED_DETAIL_WORDS),
  );
  if (otherAnchors.length === 0) return anchors;
  const allAnchors = new Set(anchors.concat(otherAnchors));
  return cells.filter((cell) => allAnchors.has(cell));
}
