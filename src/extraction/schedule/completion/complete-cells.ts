import { applyDottedDates, hasDottedNumber } from './apply-dotted-dates';
import { confirmBareHours } from './confirm-bare-hours';
import { confirmDottedTimes, endsWithDottedTime } from './confirm-dotted-times';
import { confirmWeekdayCodes } from './confirm-weekday-codes';
import { isDaylessBadgeLine, joinDateBadges } from './date-badges';
import { applyEndLabels, isLabelledEnd } from './end-labels';
import { confirmHolidayHeadings } from './holiday-headings';
import { joinBrokenTimings } from './join-broken-timings';
import { isLoneTime, joinTimePairs } from './join-time-pairs';
import { isLatentCell, listLatentCells } from './latent-cell';
import { applyMonthHeadings, findMonthHeading } from './month-headings';
import { readNumberPairDates } from './number-pair-dates';
import { readNumberedDays } from './numbered-days';
import { splitDateRuns } from './split-date-runs';
import { hasSeveralSessions, splitSessionRuns } from './split-session-runs';
import { groupRows } from '../../layout/grouping';
import type { Page } from '../../layout/page';
import { type Cell, replaceCells } from '../cells/cell';
import { flattenLists } from '../collections';
import { readDayTitles } from './day-titles';
import { mayHaveRunInDays, splitRunInDays } from './run-in-days';

/** What a cell can contain that a pass completes, as bit flags. */
const TIMING_FORMS = {
  span: 1 << 0,
  badgeLine: 1 << 1,
  dottedNumber: 1 << 2,
  dayRun: 1 << 3,
  sessionRun: 1 << 4,
  monthHeading: 1 << 5,
  dottedTime: 1 << 6,
  loneTime: 1 << 7,
  latentSpan: 1 << 8,
  labelledEnd: 1 << 9,
  runInDay: 1 << 10,
};

const LATENT_FORM_READERS = [
  confirmBareHours,
  confirmWeekdayCodes,
  confirmHolidayHeadings,
  readDayTitles,
  readNumberedDays,
  readNumberPairDates,
];

/** Where two readers replace the same cell, the later one applies. */
function readLatentForms(cells: Cell[]): Cell[] {
  const latentCells = listLatentCells(cells);
  return replaceCells(cells, new Map(LATENT_FORM_READERS.flatMap((readForm) => readForm(latentCells, cells))));
}

/** In order of application. A pass runs on a page that has its form, and returns `cells` itself when nothing changes. */
const COMPLETION_PASSES: { form: number; apply: (cells: Cell[], page: Page) => Cell[] }[] = [
  { form: TIMING_FORMS.badgeLine, apply: joinDateBadges },
  { form: TIMING_FORMS.dottedNumber, apply: applyDottedDates },
  { form: TIMING_FORMS.span, apply: joinBrokenTimings },
  { form: TIMING_FORMS.runInDay, apply: splitRunInDays },
  { form: TIMING_FORMS.dayRun, apply: splitDateRuns },
  { form: TIMING_FORMS.sessionRun, apply: splitSessionRuns },
  { form: TIMING_FORMS.monthHeading, apply: applyMonthHeadings },
  { form: TIMING_FORMS.dottedTime, apply: confirmDottedTimes },
  { form: TIMING_FORMS.loneTime, apply: joinTimePairs },
  { form: TIMING_FORMS.latentSpan, apply: readLatentForms },
  { form: TIMING_FORMS.labelledEnd, apply: applyEndLabels },
];

/** Returns the union of the `TIMING_FORMS` flags of `cells`. */
function findTimingForms(cells: readonly Cell[]): number {
  let forms = 0;
  for (const cell of cells) {
    if (hasDottedNumber(cell)) forms |= TIMING_FORMS.dottedNumber;
    if (cell.spans.length === 0) continue;
    const fieldCount = cell.fieldSpans.length;
    const timeCount = cell.timeSpans.length;
    forms |= TIMING_FORMS.span;
    if (cell.daySpans.length > 1) forms |= TIMING_FORMS.dayRun;
    if (timeCount === 0 && isDaylessBadgeLine(cell)) forms |= TIMING_FORMS.badgeLine;
    if (timeCount > 1 && hasSeveralSessions(cell)) forms |= TIMING_FORMS.sessionRun;
    if (isLoneTime(cell)) forms |= TIMING_FORMS.loneTime;
    if (fieldCount > 0 && cell.phrases.length > 0 && isLabelledEnd(cell)) forms |= TIMING_FORMS.labelledEnd;
    if (cell.spans.length === fieldCount) continue;
    if (isLatentCell(cell)) forms |= TIMING_FORMS.latentSpan;
    if (mayHaveRunInDays(cell)) forms |= TIMING_FORMS.runInDay;
    if (findMonthHeading(cell)) forms |= TIMING_FORMS.monthHeading;
    if (endsWithDottedTime(cell)) forms |= TIMING_FORMS.dottedTime;
  }
  return forms;
}

/** Completes the days and times that a line states only together with other lines. */
export function completeCells(page: Page, rows: Cell[][]): Cell[][] {
  const lineCells = flattenLists(rows);
  let cells = lineCells;
  let forms = findTimingForms(cells);
  for (const { form, apply } of COMPLETION_PASSES) {
    const newCells = forms & form ? apply(cells, page) : cells;
    if (newCells !== cells) forms = findTimingForms(newCells);
    cells = newCells;
  }
  return cells === lineCells ? rows : groupRows(cells);
}
