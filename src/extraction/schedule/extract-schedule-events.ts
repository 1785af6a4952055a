import { isClockSpan } from '../flyer/field-spans';
import { isDaySpan, isTimeSpan } from '../grammar/span';
import { getTokenText } from '../grammar/token';
import type { Page } from '../layout/page';
import { CONJUNCTIONS } from '../locales/en/schedule/schedule-words';
import { createReference } from '../resolution/reference';
import type { ExtractedEvent, ExtractionContext } from '../types';
import { createCell, isContent } from './cells/cell';
import { completeCells } from './cells/complete-cells';
import { markProse } from './cells/mark-prose';
import { applyShiftLegend } from './cells/shift-legend';
import { splitBridgingCells } from './cells/split-bridging-cells';
import { applyTableHeaders } from './cells/table-headers';
import { createScheduleEvents } from './create-schedule-events';
import { readMonthGrid } from './grid/read-month-grid';
import { readVenueGrid } from './grid/read-venue-grid';
import { readWeekGrid } from './grid/read-week-grid';
import { readAgenda } from './list/read-agenda';
import { readBlocks } from './list/read-blocks';
import { readInlineShowings } from './list/read-inline-showings';
import { readList } from './list/read-list';
import { readNewsletter } from './read-newsletter';
import type { Schedule } from './schedule-entry';

const MIN_EVENT_COUNT = 2;
const MIN_TIME_COUNT = 3;

/** Most pages announce one event. Counting spans rejects them before any layout analysis. */
function hasSeveralTimings({ lines }: Page): boolean {
  let dayCount = 0;
  let timeCount = 0;
  let leadingNumberCount = 0;
  for (const { spans, tokens } of lines) {
    for (const span of spans) {
      if (isDaySpan(span)) dayCount++;
      else if (isTimeSpan(span) && isClockSpan(span)) timeCount++;
      if (timeCount > 1 && CONJUNCTIONS.has(getTokenText(tokens, span.startIndex - 1))) return true;
    }
    const isFieldFirst = spans[0]?.startIndex === 0 && !spans[0].isLatent;
    if (tokens[0]?.kind === 'number' && !isFieldFirst) leadingNumberCount++;
  }
  return dayCount >= MIN_EVENT_COUNT || timeCount >= MIN_TIME_COUNT || leadingNumberCount >= MIN_EVENT_COUNT;
}

/** Returns one event per row, card or slot of a schedule, or `null` when `page` does not list several events. */
export function extractScheduleEvents(page: Page, context: ExtractionContext): ExtractedEvent[] | null {
  if (!hasSeveralTimings(page)) return null;
  const reference = createReference(context);
  const createEvents = (schedule: Schedule | null): ExtractedEvent[] =>
    schedule ? createScheduleEvents(applyShiftLegend(page, schedule), page, reference) : [];

  // The day numbers of a month grid must not be joined to the weekdays above them, so it reads the lines as printed.
  const lineRows = page.rows.map((row) => row.filter(isContent).map(createCell));
  const monthEvents = createEvents(readMonthGrid(page, lineRows, reference));
  if (monthEvents.length >= MIN_EVENT_COUNT) return monthEvents;

  const rows = completeCells(page, lineRows);
  const gridEvents = createEvents(readWeekGrid(page, rows) ?? readVenueGrid(page, rows));
  if (gridEvents.length >= MIN_EVENT_COUNT) return gridEvents;

  const cells = splitBridgingCells(page, applyTableHeaders(page, rows));
  markProse(cells);
  const listedEvents = createEvents(
    readList(cells) ?? readBlocks(cells) ?? readAgenda(cells) ?? readInlineShowings(page, cells),
  );
  const events = listedEvents.concat(readNewsletter(page, cells, listedEvents, reference));
  return events.length >= MIN_EVENT_COUNT ? events : null;
}
