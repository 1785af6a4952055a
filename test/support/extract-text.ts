import { formatRecurrenceRule } from '../../src/domain/recurrence';
import { extractEvents } from '../../src/extraction/extract-events';

/** Thursday morning in New York. */
export const EXTRACTION_CONTEXT = {
  now: '2027-01-07T10:00',
  timeZone: 'America/New_York',
  locale: 'en-US',
  defaultDurationMinutes: 60,
};

export function extractAllEvents(text, contextOverrides = {}) {
  return extractEvents({ source: 'text', text }, { ...EXTRACTION_CONTEXT, ...contextOverrides }).events;
}

/** Asserts that `text` has one event, and returns it with its RRULE body as `rule`. */
export function extractOnlyEvent(text, contextOverrides = {}) {
  const events = extractAllEvents(text, contextOverrides);
  expect(events).toHaveLength(1);
  return { ...events[0], rule: events[0].recurrence && formatRecurrenceRule(events[0].recurrence) };
}
