import type { Content } from './content';
import { flagField } from '../../extracted-field';
import { findSpan, isTimeSpan } from '../../grammar/span';
import { getBoundingBox } from '../../layout/geometry';
import { groupRows } from '../../layout/grouping';
import { findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { isPartialDate } from '../../resolution/timing-parts';
import { extractScheduleEvents } from '../../schedule/extract-schedule-events';
import type { ExtractedEvent } from '../../types';
import { countRole } from '../screen/screen';
import { isSentence } from '../screen/text-blocks';
import { hasDay } from '../screen/timestamps';

/** More lines that start with a number, beside one date, can be an agenda or a month grid. */
const MAX_NUMERIC_LINE_COUNT = 2;
const MIN_DECISIVE_EVENT_COUNT = 4;

/** A "Date" label with several dates below it is the header of a column. */
function hasOneLabelledDate({ fields }: Content, lines: readonly PageLine[]): boolean {
  const dateFields = fields.filter(({ kind }) => kind === 'start' || kind === 'checkIn');
  const [dateLine, otherDateLine] = dateFields.flatMap((field) => field.lines.filter(hasDay));
  if (!dateLine || otherDateLine) return false;
  const below = findLineBelow(lines, lines.indexOf(dateLine));
  return !below || !hasDay(below) || fields.some((field) => field.lines.includes(below));
}

function isDayHeader({ spans, tokens }: PageLine): boolean {
  const date = findSpan(spans, 'date');
  return (
    date?.startIndex === 0 &&
    date.endIndex === tokens.length &&
    (isPartialDate(date.value) || date.value.type === 'offset')
  );
}

/** A confirmation displays one date. Sentences restate it or give deadlines, and a calendar behind it has headers. */
function hasOneDisplayedDate({ screen, isEmail }: Content, lines: readonly PageLine[]): boolean {
  const dateLines = lines.filter((line) => hasDay(line) && !isSentence([line]));
  if (isEmail || countRole(screen, 'confirmation') + countRole(screen, 'appControl') > 0) {
    const fullDateLines = dateLines.filter((line) => !isDayHeader(line));
    return (
      dateLines.length === 1 ||
      (fullDateLines.length === 1 && fullDateLines.some(({ spans }) => spans.some(isTimeSpan)))
    );
  }
  return (
    dateLines.length === 1 &&
    lines.filter(({ tokens }) => tokens[0]?.kind === 'number').length <= MAX_NUMERIC_LINE_COUNT
  );
}

/** One event with a restated date, or with the past date of its booking, is no list. */
function isList(events: readonly ExtractedEvent[]): boolean {
  const upcomingEvents = events.filter(({ fields }) => fields.start.reason?.code !== 'date-past');
  const startCount = new Set((upcomingEvents.length > 0 ? upcomingEvents : events).map(({ start }) => start)).size;
  return startCount > 1 || events.length >= MIN_DECISIVE_EVENT_COUNT;
}

/** A confirmation rarely lists events, and a few entries of mixed form can be the dates of one record. */
function isAmbiguousList({ screen, isEmail }: Content, events: readonly ExtractedEvent[]): boolean {
  if (isEmail || countRole(screen, 'confirmation') + countRole(screen, 'confirmedTitle') === 1) return true;
  return events.length <= MIN_DECISIVE_EVENT_COUNT && events.some(({ allDay }) => allDay !== events[0]?.allDay);
}

/** Passes `content` to the schedule strategy. Returns `null` unless it lists several events. */
export function extractListEvents(content: Content): ExtractedEvent[] | null {
  const { screen, fields, context } = content;
  const orderFields = fields.filter(({ kind }) => kind === 'transactionDate' || kind === 'reference');
  const orderLines = new Set(orderFields.flatMap((field) => field.lines));
  const lines = content.lines.filter((line) => !orderLines.has(line));
  if (content.isAppPage && (hasOneDisplayedDate(content, lines) || hasOneLabelledDate(content, lines))) return null;
  const page = { ...screen.page, lines, rows: groupRows(lines), bounds: getBoundingBox(lines) };
  const events = extractScheduleEvents(page, context);
  if (!events || !isList(events)) return null;
  if (isAmbiguousList(content, events))
    for (const event of events) event.fields.start = flagField(event.fields.start, { code: 'layout-ambiguous' });
  return events;
}
