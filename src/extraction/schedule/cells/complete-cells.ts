import { applyDottedDates } from './apply-dotted-dates';
import type { Cell } from './cell';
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
import { flattenLists } from '../collections';

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const lineCells = flattenLists(rows);
  let cells = joinDateBadges(page, lineCells);
  cells = applyDottedDates(cells);
  cells = joinBrokenTimings(page, cells);
  cells = splitDateRuns(page, cells);
  cells = joinTimePairs(cells);
  cells = applyMonthHeadings(page, cells);
  cells = applyNumberPairDates(cells);
  cells = applyNumberedDays(cells);
  cells = applyHolidayHeadings(cells);
  cells = confirmWeekdayCodes(cells);
  cells = confirmBareHours(cells);
  cells = applyEndLabels(cells);
  return cells === lineCells ? rows : groupRows(cells);
}
