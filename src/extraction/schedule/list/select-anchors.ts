import { CUES, hasCue } from '../../annotation/cues';
import { getAlignmentOffset, getVerticalGap } from '../../layout/geometry';
import { getSizeDifference } from '../../layout/line-metrics';
import { DOCUMENT_DATE_WORDS } from '../../locales/en/schedule/timing-words';
import { type Cell, getTimingPosition, hasDay, hasText, hasTime } from '../cells/cell';
import { EMPTY_BADGE_RULE_ID } from '../cells/date-badges';
import { getRatio } from '../collections';
import {
  countDistinctDates,
  getDayKey,
  hasCalendarDate,
  isOffsetDate,
  listCalendarDates,
  listWeekdays,
} from '../timing/day-spans';

/** In doublings of the text height. */
const MAX_PEER_SIZE_DIFFERENCE = 0.55;
/** Multiple of the text height. */
const MAX_PEER_ALIGNMENT_OFFSET = 1;
/** Bounds the anchors, on each side in reading order, that an anchor is compared with. */
const MAX_PEER_DISTANCE = 7;
/** From this many dates on, those that are not aligned can also differ in their format. */
const MIN_SCATTERED_COUNT = 4;
const MIN_CONTAINED_RATIO = 0.6;
/** Counted from either end of the dates. A range among the others is an entry. */
const MAX_PERIOD_INDEX = 1;

/** Returns whether the date of `cell` describes the document: "Printed 3 May". */
export function isDocumentDate({ tokens, daySpans }: Cell): boolean {
  const startIndex = daySpans[0]?.startIndex ?? 0;
  return startIndex > 0 && tokens.slice(0, startIndex).some((token) => DOCUMENT_DATE_WORDS.has(token.text));
}

export function isPeer(first: Cell, second: Cell): boolean {
  return (
    first !== second &&
    getSizeDifference(first, second) <= MAX_PEER_SIZE_DIFFERENCE &&
    (getAlignmentOffset(first, second) <= MAX_PEER_ALIGNMENT_OFFSET * first.textHeight ||
      getVerticalGap(first, second) < 0)
  );
}

/** Staggered cards and timelines are not aligned, but they print their dates in one form and size. */
function hasSameForm(first: Cell, second: Cell): boolean {
  const position = getTimingPosition(first);
  return (
    first !== second &&
    position !== 'trailing' &&
    position === getTimingPosition(second) &&
    getSizeDifference(first, second) <= MAX_PEER_SIZE_DIFFERENCE
  );
}

function hasPeer(cells: readonly Cell[], cell: Cell, cellIndex: number): boolean {
  const lastIndex = Math.min(cells.length - 1, cellIndex + MAX_PEER_DISTANCE);
  for (let index = Math.max(0, cellIndex - MAX_PEER_DISTANCE); index <= lastIndex; index++) {
    const other = cells[index] as Cell;
    if (isPeer(cell, other)) return true;
    const hasSameRule = cell.fieldSpans[0]?.ruleId === other.fieldSpans[0]?.ruleId;
    if ((hasSameRule || cells.length >= MIN_SCATTERED_COUNT) && hasSameForm(cell, other)) return true;
  }
  return false;
}

/** Keeps the cells that are set like another one. */
export function selectParallelCells(cells: readonly Cell[]): Cell[] {
  return cells.filter(
    (cell, index) =>
      (cell.role === 'timing' && cell.phrases.length === 0) ||
      hasPeer(cells, cell, index) ||
      cell.daySpans[0]?.ruleId === EMPTY_BADGE_RULE_ID,
  );
}

/** Returns whether `cell` states the period that most of `dateCells` lie in: "March 1 - 7" above its days. */
function isPeriodHeading(cell: Cell, dateCells: readonly Cell[]): boolean {
  const range = cell.daySpans.find((span) => span.kind === 'dateRange' || span.kind === 'dateList');
  if (!range || cell.role !== null || (hasTime(cell) && (range.kind === 'dateList' || cell !== dateCells[0])))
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
  const containedRatio = getRatio(otherDates, (date) => {
    const key = getDayKey(date);
    if (date.month === null || date.isOrderAmbiguous !== first.isOrderAmbiguous) return true;
    return firstKey <= lastKey ? key >= firstKey && key <= lastKey : key >= firstKey || key <= lastKey;
  });
  return containedRatio > MIN_CONTAINED_RATIO;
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
  const dateAnchors = selectParallelCells(
    dateCells.filter(
      (cell, index) =>
        Math.min(index, dateCells.length - 1 - index) > MAX_PERIOD_INDEX || !isPeriodHeading(cell, dateCells),
    ),
  );
  // The rows of a course list differ in their weekdays and repeat the dates of the term.
  const hasDatedRows =
    countDistinctDates(dateAnchors) * 2 > Math.min(weekdayCells.length, dateAnchors.length) &&
    dateAnchors.length * 2 >= weekdayCells.length;
  if (hasDatedRows) return dateAnchors;
  const timedWeekdays = weekdayCells.filter(hasTime);
  return selectParallelCells(
    timedWeekdays.length > 2
      ? weekdayCells.filter(
          (cell) => hasTime(cell) || hasText(cell) || (cell.role === 'timing' && cell.daySpans[0]?.kind === 'weekdays'),
        )
      : weekdayCells,
  );
}
