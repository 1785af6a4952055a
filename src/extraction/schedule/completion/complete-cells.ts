import { applyDottedDates } from './apply-dotted-dates';
import { confirmBareHours } from './confirm-bare-hours';
import { confirmWeekdayCodes } from './confirm-weekday-codes';
import { joinDateBadges } from './date-badges';
import { applyEndLabels } from './end-labels';
import { applyHolidayHeadings } from './holiday-headings';
import { joinBrokenTimings } from './join-broken-timings';
import { joinTimePairs } from './join-time-pairs';
import { applyMonthHeadings } from './month-headings';
import { applyNumberPairDates } from './number-pair-dates';
import { applyNumberedDays } from './numbered-days';
import { splitDateRuns } from './split-date-runs';
import { groupRows } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import type { Cell } from '../cells/cell';
import { flattenLists } from '../collections';

/** The forms that mean something only where a page repeats them, in the order in which they apply. */
const REPEATED_FORM_READERS = [
  joinTimePairs,
  applyNumberPairDates,
  applyNumberedDays,
  applyHolidayHeadings,
  confirmWeekdayCodes,
  confirmBareHours,
  applyEndLabels,
];

function hasTimeOrNumber({ spans }: Cell): boolean {
  for (const { kind } of spans) if (kind === 'time' || kind === 'timeRange' || kind === 'endTime') return true;
  return false;
}

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const lineCells = flattenLists(rows);
  let cells = joinDateBadges(page, lineCells);
  cells = applyDottedDates(cells);
  cells = joinBrokenTimings(page, cells);
  cells = splitDateRuns(page, cells);
  cells = applyMonthHeadings(page, cells);
  if (cells.filter(hasTimeOrNumber).length > 1) for (const readForm of REPEATED_FORM_READERS) cells = readForm(cells);
  return cells === lineCells ? rows : groupRows(cells);
}
