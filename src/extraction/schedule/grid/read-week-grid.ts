import { parseDayHeaders } from './day-headers';
import { createMatrix, type Matrix } from './matrix';
import { type DaySlot, isPersonHeader, readDaySlots } from './read-day-slots';
import { joinTimeColumns, splitAtTimeColumn } from './time-columns';
import { parseWeekdayInitials } from './weekday-initials';
import { hasSmallerFont } from '../../layout/font-size';
import { getHorizontalGap } from '../../layout/geometry';
import { groupColumns, groupParagraphs } from '../../layout/grouping';
import { getLineGap } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { TOTAL_ROW_WORDS } from '../../locales/en/schedule/column-headers';
import { type Cell, createTimingCell, hasDay, hasText, hasTime, hasWord } from '../cells/cell';
import { splitCellAtOffsets } from '../cells/split-cell';
import { flattenLists, getRatio } from '../collections';
import { MAX_COLUMN_COUNT } from '../columns/column-edges';
import { splitSections } from '../columns/sections';
import { getHeaderRole } from '../columns/table-headers';
import { selectParallelCells } from '../records/peers';
import type { Schedule } from '../schedule-entry';

const MIN_LABEL_COUNT = 2;
const MIN_DAY_COUNT = 3;
const MIN_GRID_LABEL_RATIO = 0.7;
/** A line this near to a name, in text heights, is the person's role rather than another person. */
const MAX_LABEL_LINE_GAP = { sameStyle: 0.15, subtitle: 0.45 };

function continuesLabel(upper: Cell, lower: Cell): boolean {
  return (
    getLineGap(upper, lower) <=
    MAX_LABEL_LINE_GAP[hasSmallerFont(lower, upper) || !lower.tokens[0]?.isCapitalized ? 'subtitle' : 'sameStyle']
  );
}

/** Rows are labelled by their times when they have any, else by the names in the first column. */
function selectRowLabels(cells: Cell[]): Cell[] {
  const timeCells = cells.map(createTimingCell).filter(hasTime);
  if (timeCells.length >= MIN_LABEL_COUNT) return joinTimeColumns(timeCells);
  const names =
    groupColumns(
      cells.filter((cell) => hasText(cell) && !hasWord(cell, TOTAL_ROW_WORDS) && !isPersonHeader(cell)),
    )[0] ?? [];
  const labels = groupParagraphs(names, continuesLabel);
  if (labels.some((lines) => lines.length > 2)) return names;
  return labels.flatMap(([first, second]) => (first ? { ...first, bottom: (second ?? first).bottom } : []));
}

/** Text beside a list of sessions can resemble the labels of a grid, but few of the times lie in its rows. */
function hasTrueLabels({ rowLabels, labelledTimeRatio }: Matrix): boolean {
  return rowLabels.some(hasTime) || labelledTimeRatio >= MIN_GRID_LABEL_RATIO;
}

function readDayColumns(page: Page, rows: Cell[][], parseHeaders: (row: Cell[]) => Cell[] | null): Schedule | null {
  const { leadingRows, sections: allSections } = splitSections(rows, parseHeaders);
  if (allSections.length === 0) return null;
  const followsTable = leadingRows.filter((row) => row.some(hasDay) && row.some(hasTime)).length >= MIN_DAY_COUNT;
  const timedSections = allSections.filter((section) => section.rows.some((row) => row.some(hasTime)));
  const sections = timedSections.length > 0 ? timedSections : allSections;
  // The weeks of a grid share their columns, unlike rows of staggered cards.
  const isStaggered = sections.some(
    ({ header }) => getHorizontalGap(header[0] as Cell, sections[0]?.header[0] as Cell) > 0,
  );
  if (followsTable || isStaggered) return null;
  const matrices = sections
    .flatMap(splitAtTimeColumn)
    .map((section) => createMatrix(page, section.header, section.rows, selectRowLabels));
  if (!matrices.every(hasTrueLabels)) return null;
  const headers = sections.flatMap((section) => section.header);
  const otherHeaders = sections.flatMap((section) => section.headerRow.filter((cell) => !hasDay(cell)));
  const unreadHeaders = otherHeaders.filter(
    (cell) =>
      cell.left > (matrices[0]?.rowLabels[0]?.right ?? 0) &&
      getHeaderRole(cell) === null &&
      headers.every((header) => getHorizontalGap(header, cell) > 0),
  );
  const slots = matrices
    .flatMap((matrix) => matrix.slots)
    .map(({ columnHeader, rowLabel, cells, mergedLabel }): DaySlot => ({
      day: columnHeader,
      label: rowLabel,
      cells,
      mergedLabel,
    }));
  const isNarrow = sections.every((section) => section.header.length < MIN_DAY_COUNT);
  if (slots.length === 0 || (isNarrow && !slots.every((slot) => hasTime(slot.label) && !slot.cells.some(hasTime))))
    return null;
  const footerCells = matrices.flatMap((matrix) => matrix.footerCells);
  const schedule = readDaySlots(page, slots, flattenLists(leadingRows).concat(otherHeaders, footerCells));
  // The text under a day that OCR has missed or misread falls to the neighboring days.
  if (unreadHeaders.length > 0 || matrices.some((matrix) => matrix.hasUnlabelledColumn))
    for (const entry of schedule?.entries ?? []) entry.isAmbiguous = true;
  return schedule;
}

/** Returns the day that starts `row`. One logo or heading can stand further left. */
function findDayLabel(row: readonly Cell[]): Cell | undefined {
  const cell = row[0] && hasText(row[0]) && row[0].spans.length === 0 ? row[1] : row[0];
  return cell && hasDay(cell) && !hasText(cell) && !hasTime(cell) && cell.daySpans[0]?.kind !== 'dateRange'
    ? cell
    : undefined;
}

/** Returns the times or names that head the columns right of `dayLabel`. "Time" and "Venue" head a plain table. */
function parseColumnLabels(page: Page, row: readonly Cell[], dayLabel: Cell): Cell[] {
  const cells = row
    .filter((cell) => cell.left > dayLabel.right)
    .flatMap((cell) =>
      splitCellAtOffsets(page, cell, cell.timeSpans.length > 1 ? cell.timeSpans.map((span) => span.start) : []),
    )
    .map(createTimingCell);
  if (cells.length > MAX_COLUMN_COUNT || row.some(hasDay)) return [];
  return getRatio(cells, (cell) => getHeaderRole(cell) === null) > MIN_GRID_LABEL_RATIO ? cells : [];
}

function readDayRows(page: Page, rows: Cell[][]): Schedule | null {
  const dayLabels = selectParallelCells(rows.map(findDayLabel).filter((cell) => cell !== undefined));
  const [firstLabel] = dayLabels;
  if (!firstLabel || dayLabels.length < MIN_LABEL_COUNT) return null;
  const firstIndex = rows.findIndex((row) => row.includes(firstLabel));
  const candidateRows = rows
    .slice(Math.max(0, firstIndex - 3), firstIndex)
    .filter((row) => row.every((cell) => cell.bottom < firstLabel.top + firstLabel.textHeight / 4))
    .reverse();
  const headerRow =
    candidateRows.find((row) => row.map(createTimingCell).filter(hasTime).length >= MIN_LABEL_COUNT) ??
    candidateRows[0] ??
    [];
  const headers = parseColumnLabels(page, headerRow, firstLabel);
  if (headers.length < MIN_LABEL_COUNT || (dayLabels.length < MIN_DAY_COUNT && !headers.every(hasTime))) return null;
  const headerIndex = rows.indexOf(headerRow);
  const matrix = createMatrix(page, headers, rows.slice(headerIndex + 1), () => dayLabels);
  const slots = matrix.slots.map(({ columnHeader, rowLabel, cells, mergedLabel }): DaySlot => ({
    day: rowLabel,
    label: columnHeader,
    cells,
    mergedLabel,
  }));
  // With its times in one column, this is a list below an unrelated row.
  const timedHeaders = new Set(slots.filter((slot) => slot.cells.some(hasTime)).map((slot) => slot.label));
  if (timedHeaders.size === 1 && !headers.every(hasTime)) return null;
  return readDaySlots(page, slots, flattenLists(rows.slice(0, headerIndex)).concat(matrix.footerCells));
}

/** Reads timetables and rosters: grids with days along one axis, and times, people or activities along the other. */
export function readWeekGrid(page: Page, rows: Cell[][]): Schedule | null {
  return (
    readDayColumns(page, rows, (row) => parseDayHeaders(page, row)) ??
    readDayRows(page, rows) ??
    readDayColumns(page, rows, parseWeekdayInitials)
  );
}
