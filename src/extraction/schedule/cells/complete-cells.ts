import { applyDottedDates } from './apply-dotted-dates';
import type { Cell } from './cell';
import { confirmWeekdayCodes } from './confirm-weekday-codes';
import { joinDateBadges } from './date-badges';
import { applyHolidayHeadings } from './holiday-headings';
import { joinBrokenTimings } from './join-broken-timings';
import { joinTimePairs } from './join-time-pairs';
import { applyMonthHeadings } from './month-headings';
import { splitDateRuns } from './split-date-runs';
import { groupRows } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import { flattenLists } from '../collections';

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const lineCells = flattenLists(rows);
  const datedCells = applyDottedDates(joinDateBadges(page, lineCells));
  const joinedCells = joinTimePairs(splitDateRuns(page, joinBrokenTimings(page, datedCells)));
  const cells = confirmWeekdayCodes(applyHolidayHeadings(applyMonthHeadings(page, joinedCells)));
  return cells === lineCells ? rows : groupRows(cells);
}
