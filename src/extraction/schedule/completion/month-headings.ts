import type { SpanOf } from '../../grammar/span';
import { hasCategory } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { joinLines, sliceLine } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { SCHEDULE_NOUNS } from '../../locales/en/schedule/heading-words';
import { type Cell, createCell, excludeCells, hasDate, hasTime, hasWord, replaceCells } from '../cells/cell';
import { groupUnderHeadings } from '../records/group-under-headings';
import { listCalendarDates, mapCalendarDates } from '../timing/day-spans';

export interface MonthHeading {
  cell: Cell;
  span: SpanOf<'period'>;
}

const MAX_HEADING_TOKEN_COUNT = 9;
/** A lone number below a month name is as often a count or a house number. */
const MIN_UNTIMED_DAY_COUNT = 3;

/** Recognizes a short line that names a month and no day: "March 2027", "Fridays in June". */
export function findMonthHeading(cell: Cell): MonthHeading | null {
  const { tokens, spans } = cell;
  if (
    cell.isProse ||
    tokens.length > MAX_HEADING_TOKEN_COUNT ||
    (cell.fieldSpans.length > 0 && cell.daySpans[0]?.kind !== 'weekdays')
  )
    return null;
  for (const span of spans) {
    if (span.kind !== 'period' || span.value.month === null) continue;
    if (
      span.startIndex === (cell.daySpans[0]?.endIndex ?? 0) ||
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
  return hasDate(cell)
    ? cell.daySpans.every((span) => listCalendarDates(span).every(({ month }) => month === null))
    : startsWithDayNumber(cell);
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

/** The title beside a day number is no heading, even if it names a month. */
function listMonthHeadings(cells: readonly Cell[]): MonthHeading[] {
  const headings: MonthHeading[] = [];
  let previous: Cell | undefined;
  for (const cell of cells) {
    const heading = cell.spans.length > 0 && findMonthHeading(cell);
    const isRowTitle =
      heading && previous && cell.tokens.length > 1 && isSameRow(previous, cell) && lacksMonth(previous);
    if (heading && !isRowTitle) headings.push(heading);
    previous = cell;
  }
  return headings;
}

/** Completes each day number ("9", "15-17", "Tue 9") with the month and year of the heading above it. */
export function applyMonthHeadings(page: Page, cells: Cell[]): Cell[] {
  const headings = listMonthHeadings(cells);
  if (headings.length === 0) return cells;
  const dayCells = cells.filter(lacksMonth);
  const minDayCount = cells.filter(hasTime).length > 1 ? 2 : MIN_UNTIMED_DAY_COUNT;
  if (dayCells.length < minDayCount || dayCells.length <= excludeCells(cells, dayCells).filter(hasDate).length)
    return cells;

  const daysByHeading = groupUnderHeadings(
    dayCells,
    headings.map((heading) => heading.cell),
  );
  const replacements = new Map<Cell, Cell | null>();
  for (const heading of headings) {
    const { cell, span } = heading;
    if (span.endIndex - span.startIndex === cell.tokens.length) replacements.set(cell, null);
    for (const dayCell of daysByHeading.get(cell) ?? []) replacements.set(dayCell, addMonth(page, dayCell, heading));
  }
  return replaceCells(cells, replacements);
}
