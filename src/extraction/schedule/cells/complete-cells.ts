import { groupRows } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import type { Cell } from './cell';
import { applyDottedDates } from './dotted-dates';
import { applyHolidayHeadings } from './holiday-headings';
import { joinStackedCells } from './join-stacked-cells';
import { joinTimePairs } from './join-time-pairs';
import { applyMonthHeadings } from './month-headings';
import { splitDateRun } from './split-date-runs';

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const cells = rows.flat().flatMap((cell) => (cell.daySpans.length > 1 ? splitDateRun(page, cell) : cell));
  const joinedCells = joinTimePairs(joinStackedCells(page, applyDottedDates(cells)));
  return groupRows(applyHolidayHeadings(applyMonthHeadings(page, joinedCells)));
}
