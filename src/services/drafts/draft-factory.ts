import { DateTime } from 'luxon';

import type { EventDraft } from '../../domain/event-draft';
import { convertToEventTiming } from '../../domain/event-timing';
import type { DraftEvidence, DraftField, FieldEvidence } from '../../domain/field-evidence';
import type { Settings } from '../../domain/settings';
import type { EventTiming, Instant, LocalTiming } from '../../domain/time';
import type { ExtractedEvent, ExtractedFields } from '../../extraction/types';

interface DraftOrigin {
  id: string;
  scanId: string;
  timeZone: string;
}

const UNSAVED_STATE = {
  status: 'draft',
  unsavedEdits: null,
  calendarId: null,
  calendarEventId: null,
  isRemovedFromCalendar: false,
  reminderChannel: 'none',
  notificationId: null,
  savedAt: null,
} satisfies Partial<EventDraft>;

function mapFields<Value>(getValue: (field: DraftField) => Value): Record<DraftField, Value> {
  return {
    title: getValue('title'),
    start: getValue('start'),
    end: getValue('end'),
    locationName: getValue('locationName'),
    address: getValue('address'),
    notes: getValue('notes'),
    recurrence: getValue('recurrence'),
    reminderMinutes: getValue('reminderMinutes'),
  };
}

function convertTimingEvidence(evidence: FieldEvidence<LocalTiming>, timeZone: string): FieldEvidence<EventTiming> {
  return { ...evidence, alternatives: evidence.alternatives.map((timing) => convertToEventTiming(timing, timeZone)) };
}

function createEvidence(fields: ExtractedFields, timeZone: string): DraftEvidence {
  const evidence = mapFields((field) => {
    const { reason, spans, alternatives } = fields[field];
    return { reason, spans, alternatives };
  }) as DraftEvidence;
  return {
    ...evidence,
    start: convertTimingEvidence(evidence.start, timeZone),
    end: convertTimingEvidence(evidence.end, timeZone),
  };
}

/** Interprets the wall-clock times of `event` in `origin.timeZone`. */
export function createExtractedDraft(origin: DraftOrigin, event: ExtractedEvent, settings: Settings): EventDraft {
  const { fields, reminderMinutes = settings.defaultReminderMinutes, ...content } = event;
  return {
    ...content,
    ...convertToEventTiming(event, origin.timeZone),
    ...origin,
    ...UNSAVED_STATE,
    reminderMinutes,
    confidence: mapFields((field) => fields[field].confidence),
    evidence: createEvidence(fields, origin.timeZone),
  };
}

/** Returns an untitled draft that starts at the first full hour after `currentTime`. */
export function createBlankDraft(origin: DraftOrigin, currentTime: Instant, settings: Settings): EventDraft {
  const start = DateTime.fromISO(currentTime, { zone: origin.timeZone }).startOf('hour').plus({ hours: 1 });
  return {
    ...origin,
    ...UNSAVED_STATE,
    title: '',
    allDay: false,
    start: start.toJSDate().toISOString(),
    end: start.plus({ minutes: settings.defaultDurationMinutes }).toJSDate().toISOString(),
    statedTimeZone: null,
    recurrence: null,
    locationName: null,
    address: null,
    notes: '',
    personName: null,
    reminderMinutes: settings.defaultReminderMinutes,
    confidence: mapFields(() => 1),
    evidence: mapFields(() => ({ reason: null, spans: [], alternatives: [] })),
  };
}
