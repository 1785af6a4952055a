import type { EventDraft } from './event-draft';
import { convertToLocalDate } from './event-timing';
import { LOW_CONFIDENCE_THRESHOLD, type DraftField } from './field-evidence';
import type { EventSchedule } from './recurrence';
import { getLastEndDate } from './recurrence-occurrences';
import type { Instant } from './time';

export type DraftFlags = Pick<EventDraft, 'confidence' | 'evidence'>;

const TIMING_FIELDS: DraftField[] = ['start', 'end'];

/** Ordered by the cost of a wrong value. */
const FIELDS_BY_PRIORITY: DraftField[] = [
  ...TIMING_FIELDS,
  'recurrence',
  'title',
  'locationName',
  'address',
  'reminderMinutes',
  'notes',
];

export function isFieldFlagged({ confidence }: EventDraft, field: DraftField): boolean {
  return confidence[field] < LOW_CONFIDENCE_THRESHOLD;
}

/** Returns the low-confidence field that the user should check first. */
export function findFlaggedField(draft: EventDraft): DraftField | null {
  return FIELDS_BY_PRIORITY.find((field) => isFieldFlagged(draft, field)) ?? null;
}

/** Returns `true` when the event, or the last occurrence of a series, has ended. */
export function isEventPast(schedule: EventSchedule, currentTime: Instant, deviceTimeZone: string): boolean {
  if (!schedule.allDay && schedule.recurrence === null) return schedule.end < currentTime;
  const lastEndDate = getLastEndDate(schedule);
  return lastEndDate !== null && lastEndDate < convertToLocalDate(currentTime, deviceTimeZone);
}

/** Returns `true` when a date of `draft` is past or flagged, so that a bulk save must not include it unasked. */
export function needsDateCheck(draft: EventDraft, currentTime: Instant, deviceTimeZone: string): boolean {
  return TIMING_FIELDS.some((field) => isFieldFlagged(draft, field)) || isEventPast(draft, currentTime, deviceTimeZone);
}

export function isTimingField(field: DraftField): boolean {
  return TIMING_FIELDS.includes(field);
}
