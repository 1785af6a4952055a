import { isDaySpan } from '../../grammar/span';
import { getBoundingBox } from '../../layout/geometry';
import { groupRows } from '../../layout/grouping';
import type { PageLine } from '../../layout/page';
import { extractScheduleEvents } from '../../schedule/extract-schedule-events';
import type { ExtractedEvent } from '../../types';
import type { Content } from '../content/content';
import { countRole } from '../screen/screen';
import { isSentence } from '../screen/text-blocks';

/** With more dates, a lone "Date" label is the header of a column. */
const MAX_RECORD_DATE_COUNT = 2;

function hasDay({ spans }: PageLine): boolean {
  return spans.some(isDaySpan);
}

/** A confirmation displays one date. Its sentences restate that date, or give deadlines. */
function isSingleRecord({ screen, fields, isEmail }: Content, lines: readonly PageLine[]): boolean {
  const displayedDateCount = lines.filter((line) => hasDay(line) && !isSentence([line])).length;
  if (displayedDateCount === 1 && (isEmail || countRole(screen, 'confirmation') + countRole(screen, 'appControl') > 0))
    return true;
  const dateFields = fields.filter(({ kind, values }) => kind === 'start' && values.some(hasDay));
  return (
    dateFields.length === 1 &&
    dateFields[0]?.values.filter(hasDay).length === 1 &&
    displayedDateCount <= MAX_RECORD_DATE_COUNT &&
    fields.length > 2
  );
}

/** Passes `content` to the schedule strategy. Returns `null` unless it lists events with different starts. */
export function extractListEvents(content: Content): ExtractedEvent[] | null {
  const { screen, fields, context } = content;
  const orderFields = fields.filter(({ kind }) => kind === 'transactionDate' || kind === 'reference');
  const orderLines = new Set(orderFields.flatMap((field) => field.lines));
  const lines = content.lines.filter((line) => !orderLines.has(line));
  if (isSingleRecord(content, lines)) return null;
  const page = { ...screen.page, lines, rows: groupRows(lines), bounds: getBoundingBox(lines) };
  const events = extractScheduleEvents(page, context);
  return events?.some(({ start }) => start !== events[0]?.start) ? events : null;
}
