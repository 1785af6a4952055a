import { groupRows } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import { flattenLists } from '../collections';
import { applyDottedDates } from './apply-dotted-dates';
import type { Cell } from './cell';
import { applyHolidayHeadings } from './holiday-headings';
import { joinStackedCells } from './join-stacked-cells';
import { joinTimePairs } from './join-time-pairs';
import { applyMonthHeadings } from './month-headings';
import { splitDateRuns } from './split-date-runs';

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const lineCells = flattenLists(rows);
  const joinedCells = joinTimePairs(joinStackedCells(page, applyDottedDates(splitDateRuns(page, lineCells))));
  const cells = applyHolidayHeadings(applyMonthHeadings(page, joinedCells));
  return cells === lineCells ? rows : groupRows(cells);
}
