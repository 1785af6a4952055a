import type { Cell } from './cell';
import { applyDottedDates } from './dotted-dates';
import { applyHolidayHeadings } from './holiday-headings';
import { joinStackedCells } from './join-stacked-cells';
import { joinTimePairs } from './join-time-pairs';
import { applyMonthHeadings } from './month-headings';
import { groupRows } from '../../layout/grouping';
import type { Page } from '../../layout/page';

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const joinedCells = joinTimePairs(joinStackedCells(page, applyDottedDates(rows.flat())));
  return groupRows(applyHolidayHeadings(applyMonthHeadings(page, joinedCells)));
}
