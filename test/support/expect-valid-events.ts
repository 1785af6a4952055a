import { DateTime } from 'luxon';

import { EXTRACTION_CONTEXT } from './extract-text';
import { validateDraft } from '../../src/domain/draft-validation';
import { convertToEventTiming } from '../../src/domain/event-timing';
import { LOW_CONFIDENCE_THRESHOLD } from '../../src/domain/field-evidence';
import { listDocumentLines } from '../../src/domain/source-document';
import { extractEvents } from '../../src/extraction/extract-events';
import { createField, INFERRED_FIELD } from '../../src/extraction/extracted-field';

const MAX_CHECKED_EVENT_COUNT = 20;

function expectValidTiming({ allDay, start, end }) {
  const format = allDay ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  expect([start, end].map((bound) => DateTime.fromISO(bound, { zone: 'utc' }).toFormat(format))).toEqual(
    [start, end].sort(),
  );
}

function expectValidField({ confidence, reason, alternatives, spans }, lines) {
  expect(reason !== null).toBe(confidence < LOW_CONFIDENCE_THRESHOLD);
  expect(alternatives.length).toBeLessThanOrEqual(2);
  expect(
    spans.filter(({ lineIndex, start, end }) => !(start >= 0 && start < end && end <= lines[lineIndex].text.length)),
  ).toEqual([]);
}

/** Asserts that the first events of `document` can be saved or are flagged, and that their spans lie in its lines. */
export function expectValidEvents(document, contextValues) {
  const context = { ...EXTRACTION_CONTEXT, ...contextValues };
  const lines = listDocumentLines(document);
  for (const event of extractEvents(document, context).events.slice(0, MAX_CHECKED_EVENT_COUNT)) {
    const errors = validateDraft({
      ...event,
      ...convertToEventTiming(event, context.timeZone),
      timeZone: context.timeZone,
    });
    expect(errors).toEqual(event.fields.title.reason?.code === 'title-missing' ? { title: 'title-required' } : {});
    [event, ...event.fields.start.alternatives, ...event.fields.end.alternatives].forEach(expectValidTiming);
    for (const field of Object.values(event.fields)) expectValidField(field, lines);
    if (event.recurrence?.weekdays.length > 0)
      expect(event.recurrence.weekdays).toContain(DateTime.fromISO(event.start.slice(0, 10)).weekday);
  }
  expect(INFERRED_FIELD).toEqual(createField({}));
}
