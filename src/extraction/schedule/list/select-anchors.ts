import { CUES, hasCue } from '../../annotation/cues';
import type { CalendarDate } from '../../grammar/values';
import { isSameRow } from '../../layout/grouping';
import { SHARED_DETAIL_WORDS } from '../../locales/en/schedule/heading-words';
import { type Cell, hasDay, hasText, hasTime, hasWord } from '../cells/cell';
import { isDocumentDate } from '../cells/classify-dates';
import { getRatio } from '../collections';
import { hasColumnPeer, isPeer, selectParallelCells } from '../records/peers';
import {
  countDistinctDates,
  getDayKey,
  hasCalendarDate,
  isOffsetDate,
  listCalendarDates,
  listWeekdays,
  resolveDateOrder,
} from '../timing/day-spans';

const MIN_CONTAINED_RATIO = 0.6;
/** Counted from either end of the dates. A range among the others is an entry. */
const MAX_PERIOD_INDEX = 1;

/** Returns whether `cell` states the period that most of `dateCells` lie in: "March 1 - 7" above its days. */
export function isPeriodHeading(cell: Cell, dateCells: readonly Cell[]): boolean {
  const range = cell.daySpans.find((span) => span.kind === 'dateRange' || span.kind === 'dateList');
  if (!range || cell.role !== null) return false;
  // "March 4-6 at 7pm" above "March 6 at 2pm" is a run of showings.
  if (
    hasTime(cell) &&
    (range.kind === 'dateList' || cell !== dateCells[0] || hasColumnPeer(cell, dateCells.filter(hasTime)))
  )
    return false;
  const dates = listCalendarDates(range);
  const first = dates[0];
  const last = dates[dates.length - 1];
  if (!first || !last) return true;
  const firstKey = getDayKey({ ...first, month: first.month ?? last.month });
  const lastKey = getDayKey({ ...last, month: last.month ?? first.month });
  const otherDates = dateCells
    .filter((other) => other !== cell && !hasCue(other, CUES.deadline))
    .flatMap((other) => other.daySpans.flatMap(listCalendarDates));
  const isContained = (date: CalendarDate): boolean => {
    const key = getDayKey(date);
    return firstKey <= lastKey ? key >= firstKey && key <= lastKey : key >= firstKey || key <= lastKey;
  };
  const containedRatio = getRatio(
    otherDates,
    (date) =>
      date.month === null ||
      (first.isOrderAmbiguous && !date.isOrderAmbiguous && !hasText(cell)) ||
      isContained(date) ||
      (!first.isOrderAmbiguous && isContained(resolveDateOrder(date, true))),
  );
  return containedRatio > MIN_CONTAINED_RATIO;
}

/** A range summarizes the list at either end of it, or heads a week of it from another column. */
function isPeriod(cell: Cell, index: number, dateCells: readonly Cell[]): boolean {
  if (cell.daySpans.every((span) => span.kind === 'date')) return false;
  if (Math.min(index, dateCells.length - 1 - index) <= MAX_PERIOD_INDEX && isPeriodHeading(cell, dateCells))
    return true;
  const [next, afterNext] = dateCells.slice(index + 1, index + 3);
  return (
    next !== undefined &&
    afterNext !== undefined &&
    isPeer(next, afterNext) &&
    !isPeer(cell, next) &&
    isPeriodHeading(cell, [next])
  );
}

function isDayAnchor(cell: Cell): boolean {
  return hasDay(cell) && !cell.isProse && cell.role !== 'end' && cell.role !== 'other' && !isDocumentDate(cell);
}

export function isDateAnchor(cell: Cell): boolean {
  return isDayAnchor(cell) && cell.daySpans.some((span) => span.kind !== 'endDate' && hasCalendarDate(span));
}

/** Among cards that display their dates, one can state its date and time in a sentence. */
function isDatedSentence(cell: Cell): boolean {
  return cell.isProse && hasTime(cell) && cell.daySpans.some(hasCalendarDate) && !hasCue(cell, CUES.deadline);
}

/** Apps label the first days of a list "Today" and "Tomorrow". */
function isRelativeDay(cell: Cell): boolean {
  return !cell.isProse && cell.daySpans.some(isOffsetDate);
}

function isWeekdayAnchor(cell: Cell): boolean {
  return (
    isDayAnchor(cell) &&
    !cell.daySpans.some(hasCalendarDate) &&
    cell.daySpans.some((span) => listWeekdays(span).length > 0)
  );
}

/** Returns the days whose time is in the same line or next in the row. */
function listTimedDays(cells: readonly Cell[]): Set<Cell> {
  return new Set(
    cells.filter((cell, index) => {
      const next = cells[index + 1];
      return (
        hasDay(cell) &&
        (hasTime(cell) || (next !== undefined && hasTime(next) && !hasDay(next) && isSameRow(cell, next)))
      );
    }),
  );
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

/** Returns the cells whose days start the rows, cards or sections of a list, in reading order. */
export function selectDayAnchors(pageCells: readonly Cell[]): Cell[] {
  // Days above a table describe the whole table.
  const tableIndex = pageCells.findIndex((cell) => cell.role !== null);
  const isDatedTable = pageCells.some((cell) => cell.role === 'timing' && hasDay(cell));
  const cells = pageCells.slice(isDatedTable ? tableIndex : 0).filter(hasDay);
  const hasSeveralTimes = pageCells.filter(hasTime).length > 1;
  const displayedDates = cells.filter((cell) => isDateAnchor(cell) || (hasSeveralTimes && isRelativeDay(cell)));
  const hasCards = displayedDates.length > 1 && !displayedDates.some(hasText);
  const dateCells =
    hasCards && cells.some(isDatedSentence)
      ? cells.filter((cell) => isDateAnchor(cell) || isDatedSentence(cell))
      : displayedDates;
  const weekdayCells = cells.filter(isWeekdayAnchor);
  const dateAnchors = selectParallelCells(dateCells.filter((cell, index) => !isPeriod(cell, index, dateCells)));
  if (weekdayCells.length === 0) return dateAnchors;

  const timedDays = listTimedDays(pageCells);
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
