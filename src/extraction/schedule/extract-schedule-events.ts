import type { ExtractedEvent, ExtractionContext } from '../types';
import { type Cell, createCell, isContent } from './cells/cell';
import { markProse } from './cells/mark-prose';
import { applyShiftLegend } from './cells/shift-legend';
import { flattenLists } from './collections';
import { joinTimeRuns } from './columns/join-time-runs';
import { splitBridgingCells } from './columns/split-bridging-cells';
import { applyTableHeaders } from './columns/table-headers';
import { completeCells } from './completion/complete-cells';
import { createScheduleEvents } from './create-schedule-events';
import { splitDayHeaders } from './grid/day-headers';
import { readGrid } from './grid/read-grid';
import { readMonthGrid } from './grid/read-month-grid';
import { hasSeveralTimings } from './has-several-timings';
import { readList } from './list/read-list';
import { readNewsletter } from './read-newsletter';
import type { Schedule } from './schedule-entry';
import { readAgenda } from './single-date/read-agenda';
import { readEventPair } from './single-date/read-event-pair';
import { readShowings } from './single-date/read-showings';
import type { Page, PageLine } from '../layout/page';
import { createReference } from '../resolution/reference';
import { markSecondaryTimings } from './cells/mark-secondary-timings';

const MIN_EVENT_COUNT = 2;

function createRow(lines: PageLine[]): Cell[] {
  return lines.filter(isContent).map(createCell);
}

/** Returns the cells of `rows` with one cell per column of a table or a row of cards. */
function separateColumns(page: Page, rows: Cell[][]): Cell[] {
  const cells = applyTableHeaders(
    page,
    rows.map((row) => splitDayHeaders(page, row)),
  );
  return joinTimeRuns(page, splitBridgingCells(page, cells));
}

/** Returns one event per row, card or slot of a schedule, or `null` when `page` does not list several events. */
export function extractScheduleEvents(page: Page, context: ExtractionContext): ExtractedEvent[] | null {
  if (!hasSeveralTimings(page)) return null;
  const reference = createReference(context);
  const createEvents = (schedule: Schedule | null): ExtractedEvent[] =>
    schedule ? createScheduleEvents(applyShiftLegend(page, schedule), page, reference) : [];

  // The day numbers of a month grid must not be joined to the weekdays above them, so it reads the lines as printed.
  const lineRows = page.rows.map(createRow);
  const monthEvents = createEvents(readMonthGrid(page, lineRows, reference));
  if (monthEvents.length >= MIN_EVENT_COUNT) return monthEvents;

  const rows = completeCells(page, lineRows);
  const hasColumns = rows.some((row) => row.length > 1);
  const gridEvents = hasColumns ? createEvents(readGrid(page, rows)) : [];
  if (gridEvents.length >= MIN_EVENT_COUNT) return gridEvents;

  const cells = hasColumns ? separateColumns(page, rows) : flattenLists(rows);
  markProse(cells);
  markSecondaryTimings(cells);
  const listedEvents = createEvents(
    readList(cells) ?? readShowings(page, cells) ?? readAgenda(cells) ?? readEventPair(cells),
  );
  const events = listedEvents.concat(readNewsletter(page, cells, listedEvents, reference));
  return events.length >= MIN_EVENT_COUNT ? events : null;
}
