import { HORIZONTAL_AXIS, VERTICAL_AXIS } from './axis';
import { listSlotCells, readGridBody } from './grid-body';
import { createMatrix, listFooterCells, transposeMatrix } from './matrix';
import { completeNumberAxis } from './number-axis';
import { readDayMatrices } from './read-day-matrices';
import { restoreDays } from './restore-days';
import { restoreTimes } from './restore-times';
import { getCenterX, getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import type { Page } from '../../layout/page';
import { type Cell, createTimingCell, hasDay, hasText, hasTime, isStartSpan } from '../cells/cell';
import { splitCellAtOffsets } from '../cells/split-cell';
import { flattenLists, getRatio } from '../collections';
import { MAX_COLUMN_COUNT } from '../columns/column-edges';
import { getHeaderRole } from '../columns/table-headers';
import { selectParallelCells } from '../records/peers';
import type { Schedule } from '../schedule-entry';

const MIN_LABEL_COUNT = 2;
/** OCR can read all labels as one line. */
const MIN_JOINED_LABEL_COUNT = 4;
const MIN_DAY_COUNT = { timed: 2, untimed: 3 };
const MIN_GRID_LABEL_RATIO = 0.7;
/** The lines of the first day's slots, and the numbers of the periods, can stand between the labels and that day. */
const MAX_LABEL_ROW_DISTANCE = 8;

function isDayLabel(cell: Cell): boolean {
  return hasDay(cell) && !hasText(cell) && !hasTime(cell) && cell.daySpans[0]?.kind !== 'dateRange';
}

/** Returns the days that start rows. One logo or heading can stand further left. */
function selectDays(rows: readonly Cell[][]): Cell[] {
  const days: Cell[] = [];
  for (const row of rows) {
    const cell = row[0]?.spans.length === 0 && hasText(row[0]) ? row[1] : row[0];
    if (cell && isDayLabel(cell)) days.push(cell);
  }
  return days.length < MIN_DAY_COUNT.timed ? [] : selectParallelCells(days);
}

/** Returns the index of the row of labels above `firstDay`: the nearest with several times, else the nearest of all. */
function findLabelRowIndex(rows: readonly Cell[][], firstDay: Cell): number {
  const dayIndex = rows.findIndex((row) => row.includes(firstDay));
  let nearestIndex = -1;
  for (let index = dayIndex - 1; index >= Math.max(0, dayIndex - MAX_LABEL_ROW_DISTANCE); index--) {
    const row = rows[index] ?? [];
    if (row.some((cell) => cell.bottom >= firstDay.top + firstDay.textHeight / 4)) continue;
    let timeCount = 0;
    for (const cell of row) for (const span of createTimingCell(cell).timeSpans) if (isStartSpan(span)) timeCount++;
    if (timeCount >= (row.length > 1 ? MIN_LABEL_COUNT : MIN_JOINED_LABEL_COUNT)) return index;
    nearestIndex = Math.max(nearestIndex, index);
  }
  return nearestIndex;
}

/** Returns the times or names that head the columns right of `firstDay`. "Time" and "Venue" head a plain table. */
function parseLabels(page: Page, rows: readonly Cell[][], rowIndex: number, firstDay: Cell): Cell[] {
  const row = rows[rowIndex] ?? [];
  if (row.some(hasDay)) return [];
  // Times that wrap to different heights fall into adjacent rows.
  const wrappedTimes = (rows[rowIndex - 1] ?? [])
    .concat(rows[rowIndex + 1] ?? [])
    .filter((cell) => hasTime(cell) && row.some((other) => getVerticalGap(cell, other) < -cell.textHeight / 3));
  const labels = row
    .concat(wrappedTimes)
    .sort((first, second) => first.left - second.left)
    .flatMap((cell) =>
      splitCellAtOffsets(page, cell, cell.timeSpans.length > 1 ? cell.timeSpans.map((span) => span.start) : []),
    )
    .filter((cell) => cell.left > getCenterX(firstDay))
    .map(createTimingCell);
  const isGrid = getRatio(labels, (cell) => getHeaderRole(cell) === null) > MIN_GRID_LABEL_RATIO;
  return isGrid && labels.length <= MAX_COLUMN_COUNT ? restoreTimes(labels, HORIZONTAL_AXIS) : [];
}

/** Reads a grid with a row per day. */
export function readDayRows(page: Page, printedRows: Cell[][]): Schedule | null {
  const days = selectDays(printedRows);
  const firstDay = days[0];
  if (!firstDay) return null;
  const rows = completeNumberAxis(printedRows);
  const labelRowIndex = findLabelRowIndex(rows, firstDay);
  const labels = parseLabels(page, rows, labelRowIndex, firstDay);
  const isTimed = labels.every(hasTime);
  if (labels.length < MIN_LABEL_COUNT || days.length < MIN_DAY_COUNT[isTimed ? 'timed' : 'untimed']) return null;
  const bodyRows = rows.slice(labelRowIndex + 1);
  const body = readGridBody(page, labels, bodyRows);
  // OCR joins a long weekday to the text of its first slot, from which `readGridBody` separates it.
  const bodyDays = body.labelCells.filter((cell) => isDayLabel(cell) && getHorizontalGap(cell, firstDay) < 0);
  const allDays = restoreDays(
    bodyDays.length > days.length ? bodyDays : days,
    body.labelCells,
    VERTICAL_AXIS,
    listSlotCells(body.columns),
  );
  const matrix = transposeMatrix(createMatrix(body, allDays));
  // With its times in one column, this is a list below an unrelated row.
  const timedLabels = new Set(matrix.slots.filter((slot) => slot.cells.some(hasTime)).map((slot) => slot.label));
  if (timedLabels.size === 1 && !isTimed) return null;
  const sharedCells = flattenLists(rows.slice(0, labelRowIndex)).filter((cell) => !labels.includes(cell));
  return readDayMatrices(page, [matrix], sharedCells.concat(listFooterCells(matrix, bodyRows)));
}
