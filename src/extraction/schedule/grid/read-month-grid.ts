import { joinHeaderRows, parseDayHeaders } from './day-headers';
import { findSlotDay, fitMonthLattice, MIN_WEEK_COUNT, type MonthLattice } from './month-lattice';
import { confirmHours, splitSlot } from './split-slot';
import { parseWeekdayInitials } from './weekday-initials';
import { getTokenValue } from '../../grammar/token';
import { getWidth } from '../../layout/geometry';
import { getTextBox, type Page } from '../../layout/page';
import { getDateParts, getEpochDay, getWeekday } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { type Cell, createLineSpan, hasDay, hasText, hasTime, listTimeSpans } from '../cells/cell';
import { splitCell, splitCellAtOffsets } from '../cells/split-cell';
import { countMatches, flattenLists, groupBy } from '../collections';
import { findColumnEdges } from '../columns/column-edges';
import { type Section, splitSections } from '../columns/sections';
import { findMonthHeading, type MonthHeading, startsWithDayNumber } from '../completion/month-headings';
import type { Schedule, ScheduleEntry } from '../schedule-entry';
import { convertToDate, DAYS_PER_WEEK, listWeekdays } from '../timing/day-spans';

/** The months that a grid without a heading can show, and the years that one without a year can, relative to now. */
const MONTH_OFFSETS = [0, 1, 2, -1, 3];
const YEAR_OFFSETS = [0, 1, -1];
const FIRST_WEEKDAYS = [7, 1];
/** The month heading nearest above a grid applies, unless an earlier one is this much larger. */
const MIN_DOMINANT_HEIGHT_RATIO = 1.3;

/** Returns the epoch days on which the grid's month can start, most likely first. */
function listMonthStarts(heading: MonthHeading | undefined, reference: Reference): number[] {
  const { month = null, year = null } = heading?.span.value ?? {};
  if (month === null) return MONTH_OFFSETS.map((offset) => getEpochDay(reference.year, reference.month + offset, 1));
  if (year !== null) return [getEpochDay(year, month, 1)];
  return YEAR_OFFSETS.map((offset) => getEpochDay(reference.year + offset, month, 1));
}

/** Separates a day number from the text that OCR has joined to it, in its own slot or the adjacent one. */
function splitDayNumbers(page: Page, cell: Cell, lattice: MonthLattice): Cell[] {
  const { tokens } = cell;
  if (tokens.length === 1) return [cell];
  const offsets = tokens.flatMap((token, index) => {
    const day = token.kind === 'number' ? getTokenValue(token, 'day') : undefined;
    if (day === undefined || cell.timeSpans.some((span) => span.startIndex <= index && index < span.endIndex))
      return [];
    const box = getTextBox(cell, token.start, token.end);
    const isDayNumber =
      (cell.text[token.end] ?? ' ') === ' ' &&
      (cell.text[token.start - 1] ?? ' ') === ' ' &&
      findSlotDay(lattice, box) === day;
    return isDayNumber ? [token.start, tokens[index + 1]?.start ?? 0] : [];
  });
  return splitCellAtOffsets(page, cell, offsets);
}

function readSlot(slotCells: readonly Cell[], epochDay: number, isAmbiguous: boolean): ScheduleEntry[] {
  const cells = slotCells.map(confirmHours).filter((cell) => hasTime(cell) || hasText(cell));
  if (cells.length === 0) return [];
  const date = convertToDate(epochDay);
  const numberCell = slotCells.find((cell) => cell.text === String(date.day));
  return splitSlot(cells).map((eventCells) => {
    const anchor = eventCells[0] as Cell;
    return {
      anchor,
      cells: eventCells,
      daySpans: [createLineSpan(numberCell ?? anchor, date, 'month-grid-slot')],
      timeSpans: listTimeSpans(eventCells),
      isAmbiguous,
    };
  });
}

/** Returns whether the first column of `header` can hold `epochDay`. An unlabelled week starts on Sunday or Monday. */
function matchesWeekdays(header: readonly Cell[], epochDay: number): boolean {
  const weekdays = header.map((cell) => cell.daySpans.flatMap(listWeekdays)[0]);
  if (!header.some(hasDay)) return FIRST_WEEKDAYS.includes(getWeekday(epochDay));
  return weekdays.filter((weekday, index) => weekday === getWeekday(epochDay + index)).length > 2;
}

/** Adds the events of one month to `schedule`, whose shared cells so far include the month's heading. */
function readMonth(page: Page, { header, rows }: Section<Cell[]>, schedule: Schedule, reference: Reference): void {
  const lines = flattenLists(rows);
  const edges = findColumnEdges(header, lines);
  const innerEdges = edges.slice(1, -1);
  const lattice = fitMonthLattice(lines, edges);
  const gridBottom = Math.max(...flattenLists(lattice?.weekEdges ?? []));
  const heading = schedule.sharedCells
    .flatMap((cell) => findMonthHeading(cell) ?? [])
    .reduce<MonthHeading | undefined>(
      (best, next) => (best && best.cell.textHeight > MIN_DOMINANT_HEIGHT_RATIO * next.cell.textHeight ? best : next),
      undefined,
    );
  schedule.sharedCells.push(...lines.filter((cell) => cell.top >= gridBottom));
  if (!lattice) return;

  const monthStarts = listMonthStarts(heading, reference);
  const matchingStart = monthStarts.find((start) => matchesWeekdays(header, start + lattice.firstSlotDay - 1));
  const monthStart = matchingStart ?? monthStarts[0] ?? reference.today;
  // Notes fill the unused slots before the first day and after the last.
  const { year, month } = getDateParts(monthStart);
  const dayCount = getEpochDay(year, month + 1, 1) - monthStart;
  const isNote = (cell: Cell): boolean => {
    if (getWidth(cell) <= (edges[1] ?? 0) - (edges[0] ?? 0)) return false;
    const day = findSlotDay(lattice, cell) ?? 0;
    return day < 1 || day > dayCount;
  };
  const cells = lines
    .filter((cell) => !isNote(cell))
    .flatMap((cell) => splitDayNumbers(page, cell, lattice))
    .flatMap((cell) => splitCell(page, cell, innerEdges));
  groupBy(cells, (cell) => findSlotDay(lattice, cell)).forEach((slotCells, day) => {
    if (day === null) return;
    schedule.entries.push(...readSlot(slotCells, monthStart + day - 1, !heading || matchingStart === undefined));
  });
}

/** Without a row of weekdays, the day numbers of a full week mark the columns. */
function splitAtFirstWeek(rows: readonly Cell[][]): { leadingRows: readonly Cell[][]; sections: Section<Cell[]>[] } {
  const isWeek = (row: readonly Cell[]): boolean => row.length > 0 && row.every(startsWithDayNumber);
  const header = rows.findLast((row) => row.length === DAYS_PER_WEEK && isWeek(row));
  if (!header) return { leadingRows: rows, sections: [] };
  const startIndex = rows.findIndex(isWeek);
  return {
    leadingRows: rows.slice(0, startIndex),
    sections: [{ header, headerRow: [], rows: rows.slice(startIndex) }],
  };
}

/** Reads wall calendars: a column per weekday, a row per week, and events under the day numbers. */
export function readMonthGrid(page: Page, rows: Cell[][], reference: Reference): Schedule | null {
  if (countMatches(rows, (row) => row.length > 2 && row.some(startsWithDayNumber)) < MIN_WEEK_COUNT) return null;
  const months = splitSections(joinHeaderRows(rows), (row) => parseDayHeaders(page, row) ?? parseWeekdayInitials(row));
  const { leadingRows, sections } = months.sections.length > 0 ? months : splitAtFirstWeek(rows);
  if (sections.length === 0) return null;
  const schedule: Schedule = { layout: 'month-grid', entries: [], sharedCells: flattenLists(leadingRows) };
  for (const section of sections) readMonth(page, section, schedule, reference);
  return schedule.entries.length > 0 ? schedule : null;
}
