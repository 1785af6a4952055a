import { HORIZONTAL_AXIS } from './axis';
import { listSlotCells, readGridBody } from './grid-body';
import { createMatrix, listFooterCells, type Matrix, type Slot } from './matrix';
import { isPersonHeader, selectNameLabels } from './name-labels';
import { readDayMatrices } from './read-day-matrices';
import { selectTimeLabels, splitAtTimeColumn } from './time-labels';
import { applyVenueSubheaders } from './venue-headers';
import { getHorizontalGap } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import { type Cell, hasDay, hasText, hasTime } from '../cells/cell';
import { countMatches, flattenLists } from '../collections';
import { findColumnEdges } from '../columns/column-edges';
import { type Section, splitSections } from '../columns/sections';
import { getHeaderRole } from '../columns/table-headers';
import type { Schedule } from '../schedule-entry';
import { restoreDays } from './restore-days';
import { isSameRow } from '../../layout/grouping';

const MIN_DAY_COUNT = 3;
const MIN_ALIGNED_TIME_RATIO = 0.7;

/** Text beside a list of sessions can resemble the labels of a grid, but few of the times lie in its rows. */
function hasGridLabels({ labels, alignedTimeRatio }: Matrix): boolean {
  return labels.some(hasTime) || alignedTimeRatio >= MIN_ALIGNED_TIME_RATIO;
}

/** "Name", then "In" and "Out" under each day. */
function isSubheaderRow(row: readonly Cell[]): boolean {
  return row.length > MIN_DAY_COUNT && row[0]?.tokens.length === 1 && isPersonHeader(row[0]);
}

/** Days without labels on their left head plain lists. A label can also be joined to the text of its first slot. */
function hasLabelColumn({ header, rows }: Section<Cell[]>): boolean {
  const [firstEdge = 0] = findColumnEdges(header, []);
  const headerLeft = header[0]?.left ?? 0;
  return rows.some(([cell]) => cell !== undefined && (cell.left < firstEdge || cell.right < headerLeft));
}

/** Returns whether the label has the time and the slot the title, or the reverse. */
function complementsLabel({ label, cells }: Slot): boolean {
  return hasTime(label)
    ? !cells.some(hasTime)
    : cells.every((cell) => hasTime(cell) && isSameRow(cell, label) && !hasText(cell));
}

function readMatrix(page: Page, { header, rows }: Section<Cell[]>): Matrix {
  const bodyRows = rows.filter((row) => !isSubheaderRow(row));
  const body = readGridBody(page, header, bodyRows);
  return createMatrix(body, selectTimeLabels(body.labelCells) ?? selectNameLabels(body.labelCells));
}

/** Reads a grid with a column per day. Each row for which `parseHeaders` returns days starts a week. */
export function readDayColumns(
  page: Page,
  rows: Cell[][],
  parseHeaders: (row: Cell[]) => Cell[] | null,
): Schedule | null {
  let gridLeft: number | undefined;
  const { leadingRows, sections: allSections } = splitSections(rows, (row) => {
    const headers = parseHeaders(row);
    gridLeft ??= headers?.[0]?.left;
    // A calendar app has a small month in its sidebar.
    return headers && (headers[1] as Cell).right > (gridLeft ?? 0) ? headers : null;
  });
  if (allSections.length === 0) return null;
  const followsTable = countMatches(leadingRows, (row) => row.some(hasDay) && row.some(hasTime)) >= MIN_DAY_COUNT;
  const timedSections = allSections.filter((section) => section.rows.some((row) => row.some(hasTime)));
  const sections = timedSections.length > 0 ? timedSections : allSections;
  if (followsTable || !sections.some(hasLabelColumn)) return null;

  for (const section of sections) {
    const labelRight = Math.min(...section.rows.map((row) => row[0]?.right ?? Infinity));
    const slotCells = listSlotCells(section.rows).filter((cell) => cell.left > labelRight);
    section.header = restoreDays(section.header, section.headerRow, HORIZONTAL_AXIS, slotCells);
  }
  const parts = sections.map(applyVenueSubheaders).flatMap(splitAtTimeColumn);
  const matrices = parts.map((part) => readMatrix(page, part));
  const slots = matrices.flatMap((matrix) => matrix.slots);
  const isNarrow = sections.every((section) => section.header.length < MIN_DAY_COUNT);
  if (slots.length === 0 || !matrices.every(hasGridLabels)) return null;
  if (isNarrow && !(slots.every(complementsLabel) && slots.some((slot) => slot.label !== slots[0]?.label))) return null;

  const headers = sections.flatMap((section) => section.header);
  const otherHeaders = sections.flatMap((section) => section.headerRow.filter((cell) => !hasDay(cell)));
  const footerCells = matrices.flatMap((matrix, index) => listFooterCells(matrix, parts[index]?.rows ?? []));
  const schedule = readDayMatrices(page, matrices, flattenLists(leadingRows).concat(otherHeaders, footerCells));
  const hasUnreadHeader = otherHeaders.some(
    (cell) =>
      cell.left > (matrices[0]?.labels[0]?.right ?? 0) &&
      getHeaderRole(cell) === null &&
      headers.every((header) => getHorizontalGap(header, cell) > 0),
  );
  // The text under a day that OCR has misread falls to the neighboring days.
  if (hasUnreadHeader) for (const entry of schedule?.entries ?? []) entry.isAmbiguous = true;
  return schedule;
}
