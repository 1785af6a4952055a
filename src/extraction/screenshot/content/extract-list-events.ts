import type { Content } from './content';
import { flagField } from '../../extracted-field';
import { getBoundingBox } from '../../layout/geometry';
import { groupRows } from '../../layout/grouping';
import { extractScheduleEvents } from '../../schedule/extract-schedule-events';
import type { ExtractedEvent } from '../../types';
import { removeFields } from '../screen/labelled-fields';
import type { RoleKind } from '../screen/line-roles';
import { countRole } from '../screen/screen';

const MIN_DECISIVE_EVENT_COUNT = 4;
/** A list has one of each per entry, or none. A long list's one is a column header or a footnote. */
const RECORD_ROLES: RoleKind[] = ['reference', 'ticketTerm', 'transactionDate'];

/** One event with a restated date, or with the past date of its booking, is no list. */
function isList(events: readonly ExtractedEvent[]): boolean {
  const upcomingEvents = events.filter(({ fields }) => fields.start.reason?.code !== 'date-past');
  const startCount = new Set((upcomingEvents.length > 0 ? upcomingEvents : events).map(({ start }) => start)).size;
  return startCount > 1 || events.length >= MIN_DECISIVE_EVENT_COUNT;
}

/** A confirmation rarely lists events, and a few entries of mixed form can be the dates of one record. */
function isAmbiguousList({ screen, isEmail }: Content, events: readonly ExtractedEvent[]): boolean {
  if (isEmail || countRole(screen, 'confirmation') + countRole(screen, 'confirmedTitle') === 1) return true;
  if (events.length > MIN_DECISIVE_EVENT_COUNT) return false;
  return (
    RECORD_ROLES.some((kind) => countRole(screen, kind) === 1) ||
    events.some(({ allDay }) => allDay !== events[0]?.allDay)
  );
}

/** Passes `content` to the schedule strategy. Returns `null` unless it lists several events. */
export function extractListEvents(content: Content): ExtractedEvent[] | null {
  const { screen, fields, context } = content;
  const lines = removeFields(content.lines, fields, ({ kind }) => kind === 'transactionDate' || kind === 'reference');
  const isWholePage = lines.length === screen.page.lines.length;
  const page = isWholePage
    ? screen.page
    : { ...screen.page, lines, rows: groupRows(lines), bounds: getBoundingBox(lines) };
  const events = extractScheduleEvents(page, context);
  if (!events || !isList(events)) return null;
  if (isAmbiguousList(content, events))
    for (const event of events) event.fields.start = flagField(event.fields.start, { code: 'layout-ambiguous' });
  return events;
}
