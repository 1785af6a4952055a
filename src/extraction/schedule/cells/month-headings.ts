import { SCHEDULE_NOUNS } from '../../locales/en/schedule/schedule-words';
import { isSameRow } from '../../layout/grouping';
import { type Cell, createCell, hasWord } from './cell';
import type { SpanOf } from '../../grammar/span';
import { hasCategory } from '../../grammar/token';
import { getHorizontalGap } from '../../layout/geometry';
import { joinLines, sliceLine } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { hasCalendarDate, listCalendarDates, mapCalendarDates } from '../timing/day-spans';

export interface MonthHeading {
  cell: Cell;
  span: SpanOf<'period'>;
}

const MAX_HEADING_TOKEN_COUNT = 9;
/** Bounds the headings that a cell is compared with. A page has at most this many columns of months. */
const MAX_OPEN_HEADING_COUNT = 6;
/** A lone number below a month name is as often a count or a house number. */
const MIN_DAY_COUNT = 3;
/** Cost of a pixel of horizontal distance from a heading, relative to one of vertical distance. */
const HORIZONTAL_DISTANCE_WEIGHT = 4;

/** Recognizes a short line that names a month and no day: "March 2027", "Events in June". */
export function findMonthHeading(cell: Cell): MonthHeading | null {
  const { tokens, spans } = cell;
  if (cell.isProse || tokens.length > MAX_HEADING_TOKEN_COUNT || cell.fieldSpans.length > 0) return null;
  for (const span of spans) {
    if (span.kind !== 'period' || span.value.month === null || startsWithDayNumber(cell)) continue;
    if (
      span.startIndex === 0 ||
      span.endIndex === tokens.length ||
      span.value.year !== null ||
      hasWord(cell, SCHEDULE_NOUNS)
    )
      return { cell, span };
  }
  return null;
}

/** Returns whether the first token of `cell` can be a day of the month and belongs to no date, time or address. */
export function startsWithDayNumber({ tokens, fieldSpans }: Cell): boolean {
  return tokens[0]?.kind === 'number' && hasCategory(tokens[0], 'day') && fieldSpans[0]?.startIndex !== 0;
}

function lacksMonth(cell: Cell): boolean {
  if (cell.isProse || (cell.role !== null && cell.role !== 'timing')) return false;
  const dates = cell.daySpans.flatMap(listCalendarDates);
  return dates.length === 0 ? startsWithDayNumber(cell) : dates.every((date) => date.month === null);
}

function findNearestHeading(headings: readonly MonthHeading[], cell: Cell): MonthHeading | undefined {
  const getDistance = (heading: MonthHeading): number =>
    cell.top - heading.cell.top + HORIZONTAL_DISTANCE_WEIGHT * Math.max(0, getHorizontalGap(heading.cell, cell));
  return headings.slice(-MAX_OPEN_HEADING_COUNT).sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function addMonth(page: Page, cell: Cell, { cell: heading, span }: MonthHeading): Cell {
  const monthToken = heading.tokens.find((token) => token.start >= span.start && hasCategory(token, 'month'));
  let datedCell = cell;
  if (monthToken && startsWithDayNumber(cell)) {
    const { lineIndex, text, tokens, spans } = joinLines(page, [
      sliceLine(page, heading, monthToken.start, monthToken.end),
      cell,
    ]);
    datedCell = createCell({ ...cell, lineIndex, text, tokens, spans });
  }
  const { month, year } = span.value;
  const daySpans = datedCell.daySpans.map((daySpan) => mapCalendarDates(daySpan, (date) => ({ ...date, month, year })));
  return { ...datedCell, daySpans };
}

/** Completes each day number ("9", "15-17", "Tue 9") with the month and year of the heading above it. */
export function applyMonthHeadings(page: Page, cells: Cell[]): Cell[] {
  const headings: MonthHeading[] = [];
  const headingsByCell = new Map<Cell, MonthHeading>();
  let completeDateCount = 0;
  let previous: Cell | undefined;
  for (const cell of cells) {
    const isRowTitle = previous && headingsByCell.has(previous) && isSameRow(previous, cell) && cell.tokens.length > 1;
    const ownHeading = !isRowTitle && findMonthHeading(cell);
    previous = cell;
    const heading = headings.length > 0 && lacksMonth(cell) && findNearestHeading(headings, cell);
    if (heading) headingsByCell.set(cell, heading);
    else if (ownHeading) headings.push(ownHeading);
    else if (cell.daySpans.some(hasCalendarDate)) completeDateCount++;
  }
  if (headingsByCell.size < MIN_DAY_COUNT || headingsByCell.size <= completeDateCount) return cells;
  return cells.flatMap((cell) => {
    const heading = headingsByCell.get(cell);
    if (heading) return addMonth(page, cell, heading);
    const span = findMonthHeading(cell)?.span;
    return span && span.endIndex - span.startIndex === cell.tokens.length ? [] : cell;
  });
}
