import { getHeaderWeekday, parseDayHeaders } from './day-headers';
import { DAYS_PER_WEEK, findSlotDay, fitMonthLattice } from './month-lattice';
import { splitSlot } from './split-slot';
import type { Span } from '../../grammar/span';
import { createCalendarDate } from '../../grammar/values';
import type { Page } from '../../layout/page';
import { getDateParts, getEpochDay, getWeekday } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { type Cell, hasText, hasTime, listTimeSpans } from '../cells/cell';
import { findColumnEdges } from '../cells/columns';
import { findMonthHeading, type MonthHeading, startsWithDayNumber } from '../cells/month-headings';
import { type Section, splitSections } from '../cells/sections';
import { splitCell, splitCellAtOffsets } from '../cells/split-cell';
import { groupBy } from '../collections';
import type { Schedule, ScheduleEntry } from '../schedule-entry';

/** The months that a grid without a heading can show, and the years that one without a year can, relative to now. */
const MONTH_OFFSETS = [0, 1, 2, -1, 3];
const YEAR_OFFSETS = [0, 1, -1];
const MIN_INITIAL_COUNT = 5;

function parseWeekdayHeaders(page: Page, row: Cell[]): Cell[] | null {
  const isInitialRow =
    row.length === DAYS_PER_WEEK &&
    row.every((cell) => cell.text.length <= 2) &&
    row.filter((cell) => cell.tokens[0]?.kind === 'word').length >= MIN_INITIAL_COUNT;
  return isInitialRow ? row : parseDayHeaders(page, row);
}

/** Returns the epoch days on which the grid's month can start, most likely first. */
function listMonthStarts(heading: MonthHeading | undefined, reference: Reference): number[] {
  const { month = null, year = null } = heading?.span.value ?? {};
  if (month === null) return MONTH_OFFSETS.map((offset) => getEpochDay(reference.year, reference.month + offset, 1));
  if (year !== null) return [getEpochDay(year, month, 1)];
  return YEAR_OFFSETS.map((offset) => getEpochDay(reference.year + offset, month, 1));
}

function createDaySpan({ lineIndex, text, tokens }: Cell, epochDay: number): Span {
  const { year, month, day } = getDateParts(epochDay);
  const position = { lineIndex, start: 0, end: text.length, startIndex: 0, endIndex: tokens.length };
  return {
    ...position,
    kind: 'date',
    value: createCalendarDate(month, day, year),
    isLatent: false,
    ruleId: 'month-grid-slot',
  };
}

function readSlot(page: Page, slotCells: Cell[], epochDay: number, isAmbiguous: boolean): ScheduleEntry[] {
  const dayText = String(getDateParts(epochDay).day);
  const cells = slotCells.flatMap((cell) =>
    startsWithDayNumber(cell) && cell.tokens[0]?.text === dayText
      ? splitCellAtOffsets(page, cell, [cell.tokens[1]?.start ?? 0])
      : cell,
  );
  const numberCell = cells.find((cell) => cell.text === dayText);
  return splitSlot(cells.filter((cell) => hasTime(cell) || hasText(cell))).flatMap((eventCells) => {
    const [anchor] = eventCells;
    if (!anchor) return [];
    return {
      anchor,
      cells: eventCells,
      daySpans: [createDaySpan(numberCell ?? anchor, epochDay)],
      timeSpans: listTimeSpans(eventCells),
      isAmbiguous,
    };
  });
}

/** Adds the events of one month to `schedule`, whose shared cells so far include the month's heading. */
function readMonth(page: Page, { header, rows }: Section<Cell[]>, schedule: Schedule, reference: Reference): void {
  const lines = rows.flat();
  const edges = findColumnEdges(header, lines);
  const innerEdges = edges.slice(1, -1);
  const lattice = fitMonthLattice(lines, edges);
  const gridBottom = lattice?.weekEdges[lattice.weekEdges.length - 1] ?? -Infinity;
  const heading = schedule.sharedCells
    .flatMap((cell) => findMonthHeading(cell) ?? [])
    .reduce<MonthHeading | undefined>(
      (best, next) => (best && best.cell.textHeight > 1.3 * next.cell.textHeight ? best : next),
      undefined,
    );
  schedule.sharedCells.push(...lines.filter((cell) => cell.top >= gridBottom));
  if (!lattice) return;

  const monthStarts = listMonthStarts(heading, reference);
  const matchingStart = monthStarts.find(
    (start) =>
      header.filter((cell, index) => getHeaderWeekday(cell) === getWeekday(start + lattice.firstSlotDay - 1 + index))
        .length > 2,
  );
  const monthStart = matchingStart ?? monthStarts[0] ?? reference.today;
  const cells = lines.filter((cell) => cell.top < gridBottom).flatMap((cell) => splitCell(page, cell, innerEdges));
  groupBy(cells, (cell) => findSlotDay(lattice, cell)).forEach((slotCells, day) => {
    if (day === null) return;
    schedule.entries.push(...readSlot(page, slotCells, monthStart + day - 1, !heading || matchingStart === undefined));
  });
}

/** Reads wall calendars: a column per weekday, a row per week, and events under the day numbers. */
export function readMonthGrid(page: Page, rows: Cell[][], reference: Reference): Schedule | null {
  const { leadingRows, sections } = splitSections(rows, (row) => parseWeekdayHeaders(page, row));
  if (sections.length === 0) return null;
  const schedule: Schedule = { layout: 'month-grid', entries: [], sharedCells: leadingRows.flat() };
  for (const section of sections) readMonth(page, section, schedule, reference);
  return schedule.entries.length > 0 ? schedule : null;
}
