import { applyDottedDates } from './apply-dotted-dates';
import { confirmBareHours } from './confirm-bare-hours';
import { confirmWeekdayCodes } from './confirm-weekday-codes';
import { joinDateBadges } from './date-badges';
import { applyEndLabels } from './end-labels';
import { confirmHolidayHeadings } from './holiday-headings';
import { joinBrokenTimings } from './join-broken-timings';
import { joinTimePairs } from './join-time-pairs';
import { listLatentCells } from './latent-cell';
import { applyMonthHeadings } from './month-headings';
import { readNumberPairDates } from './number-pair-dates';
import { readNumberedDays } from './numbered-days';
import { splitDateRuns } from './split-date-runs';
import { splitSessionRuns } from './split-session-runs';
import { groupRows } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import { type Cell, replaceCells } from '../cells/cell';
import { flattenLists } from '../collections';

const LATENT_FORM_READERS = [
  confirmBareHours,
  confirmWeekdayCodes,
  confirmHolidayHeadings,
  readNumberedDays,
  readNumberPairDates,
];

/** Where two readers replace the same cell, the later one applies. */
function readLatentForms(cells: Cell[]): Cell[] {
  const latentCells = listLatentCells(cells);
  if (latentCells.length === 0) return cells;
  return replaceCells(cells, new Map(LATENT_FORM_READERS.flatMap((readForm) => readForm(latentCells, cells))));
}

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const lineCells = flattenLists(rows);
  let cells = joinDateBadges(page, lineCells);
  cells = applyDottedDates(cells);
  cells = joinBrokenTimings(page, cells);
  cells = splitDateRuns(page, cells);
  cells = splitSessionRuns(page, cells);
  cells = applyMonthHeadings(page, cells);
  cells = joinTimePairs(cells);
  cells = readLatentForms(cells);
  cells = applyEndLabels(cells);
  return cells === lineCells ? rows : groupRows(cells);
}
