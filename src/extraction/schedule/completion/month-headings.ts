import { findSpan, type SpanOf } from '../../grammar/span';
import { hasCategory } from '../../grammar/token';
import { isSameRow } from '../../layout/grouping';
import { joinFragments, sliceLine } from '../../layout/join-lines';
import { type Page, type PageLine, parseFragment } from '../../layout/page';
import { SCHEDULE_NOUNS } from '../../locales/en/schedule/heading-words';
import { type Cell, createCell, hasDate, hasText, hasTime, hasWord, replaceCells } from '../cells/cell';
import { skipBullet } from '../cells/token-forms';
import { countMatches } from '../collections';
import { groupUnderHeadings } from '../records/group-under-headings';
import { selectParallelCells } from '../records/peers';
import { listCalendarDates, mapCalendarDates } from '../timing/day-spans';

export interface MonthHeading {
  cell: Cell;
  span: SpanOf<'period'>;
}

const MAX_HEADING_TOKEN_COUNT = 9;
/** In a line this short the month can stand anywhere: "Our May Lineup". */
const MAX_PLAIN_HEADING_TOKEN_COUNT = 4;
/** A lone number below a month name is as often a count or a house number. */
const MIN_UNTIMED_DAY_COUNT = 3;

/** Recognizes a short line that names a month and no day: "March 2027", "Fridays in June". */
export function findMonthHeading(cell: Cell): MonthHeading | null {
  const { tokens, spans } = cell;
  if (
    cell.isProse ||
    tokens.length > MAX_HEADING_TOKEN_COUNT ||
    spans.length === cell.fieldSpans.length ||
    (cell.fieldSpans.length > 0 && cell.daySpans[0]?.kind !== 'weekdays')
  )
    return null;
  for (const span of spans) {
    if (span.kind !== 'period' || span.value.month === null) continue;
    if (
      span.startIndex === (cell.daySpans[0]?.endIndex ?? 0) ||
      span.endIndex === tokens.length ||
      span.value.year !== null ||
      tokens.length <= MAX_PLAIN_HEADING_TOKEN_COUNT ||
      hasWord(cell, SCHEDULE_NOUNS)
    )
      return { cell, span };
  }
  return null;
}

/** Returns whether `cell` starts, after any bullet, with a day of the month that belongs to no date, time or address. */
export function startsWithDayNumber({ tokens, fieldSpans }: Cell): boolean {
  const index = skipBullet(tokens);
  return tokens[index]?.kind === 'number' && hasCategory(tokens[index], 'day') && fieldSpans[0]?.startIndex !== index;
}

function lacksMonth(cell: Cell): boolean {
  if (hasDate(cell)) return cell.daySpans.every((span) => listCalendarDates(span).every(({ month }) => month === null));
  if (!startsWithDayNumber(cell)) return false;
  // A range of days ascends, unlike the hours "10-5".
  const span = cell.spans[0];
  return (
    span?.kind !== 'timeRange' || span.value.start.hour > 12 || span.value.start.hour < (span.value.end?.hour ?? 0)
  );
}

function sliceMonthName(page: Page, { cell, span }: MonthHeading): PageLine | undefined {
  const monthToken = cell.tokens.find((token) => token.start >= span.start && hasCategory(token, 'month'));
  return monthToken && sliceLine(page, cell, monthToken.start, monthToken.end);
}

export function prependMonthName(page: Page, monthName: PageLine, cell: Cell): Cell {
  const { left, top, right, bottom, textHeight, isRotated } = cell;
  const { lineIndex, text } = joinFragments(page.sourceMap, [monthName, cell]);
  return createCell(parseFragment({ left, top, right, bottom, textHeight, isRotated, lineIndex, text }));
}

/** The title beside a day number is no heading, even if it names a month. */
function listMonthHeadings(cells: readonly Cell[]): MonthHeading[] {
  const headings: MonthHeading[] = [];
  let previous: Cell | undefined;
  for (const cell of cells) {
    const heading = findMonthHeading(cell);
    if (heading && !(previous && cell.tokens.length > 1 && isSameRow(previous, cell) && lacksMonth(previous)))
      headings.push(heading);
    previous = cell;
  }
  return headings;
}

function statesWholeDay(cell: Cell): boolean {
  return hasDate(cell) ? !hasText(cell) && !lacksMonth(cell) : findSpan(cell.daySpans, 'weekdays') !== undefined;
}

/** A bare number is a count or an index where it is set unlike the others, or where several days are stated whole. */
function listMonthlessDays(cells: Cell[]): Cell[] {
  const dayCells = cells.filter(lacksMonth);
  if (dayCells.every(hasDate)) return dayCells;
  if (countMatches(cells, statesWholeDay) >= MIN_UNTIMED_DAY_COUNT) return dayCells.filter(hasDate);
  const parallelCells = new Set(selectParallelCells(dayCells));
  return dayCells.filter((cell) => hasDate(cell) || parallelCells.has(cell));
}

/** Completes each day number ("9", "15-17", "Tue 9") with the month and year of the heading above it. */
export function applyMonthHeadings(cells: Cell[], page: Page): Cell[] {
  const dayCells = listMonthlessDays(cells);
  const minDayCount = countMatches(cells, hasTime) > 1 || dayCells.every(hasDate) ? 2 : MIN_UNTIMED_DAY_COUNT;
  if (
    dayCells.length < minDayCount ||
    dayCells.length <= countMatches(cells, hasDate) - countMatches(dayCells, hasDate)
  )
    return cells;

  const headings = listMonthHeadings(cells);
  const daysByHeading = groupUnderHeadings(
    dayCells,
    headings.map((heading) => heading.cell),
  );
  const replacements = new Map<Cell, Cell | null>();
  for (const heading of headings) {
    const { cell, span } = heading;
    if (span.endIndex - span.startIndex === cell.tokens.length) replacements.set(cell, null);
    const { month, year } = span.value;
    const monthName = sliceMonthName(page, heading);
    for (const dayCell of daysByHeading.get(cell) ?? []) {
      const datedCell =
        monthName && startsWithDayNumber(dayCell) ? prependMonthName(page, monthName, dayCell) : dayCell;
      datedCell.daySpans = datedCell.daySpans.map((day) => mapCalendarDates(day, (date) => ({ ...date, month, year })));
      replacements.set(dayCell, datedCell);
    }
  }
  return replaceCells(cells, replacements);
}
