import type { Recurrence } from './recurrence';
import type { ReminderMinutes } from './reminder';
import type { SourceSpan } from './source-document';
import type { EventTiming, Weekday } from './time';

/** A field whose confidence is below this value is highlighted on Review. */
export const LOW_CONFIDENCE_THRESHOLD = 0.7;

export type ReasonCode =
  | 'title-missing'
  | 'title-ambiguous'
  | 'date-missing'
  | 'date-approximate'
  | 'date-order-ambiguous'
  | 'date-invalid'
  | 'date-past'
  | 'date-distant'
  | 'week-ambiguous'
  | 'multiple-dates'
  | 'reference-date-ambiguous'
  | 'meridiem-ambiguous'
  | 'multiple-times'
  | 'time-approximate'
  | 'time-missing'
  | 'time-nonexistent'
  | 'time-zone-ambiguous'
  | 'end-ambiguous'
  | 'text-repaired'
  | 'layout-ambiguous'
  | 'location-ambiguous'
  | 'recurrence-ambiguous'
  | 'reminder-rounded';

/** The cause of a low confidence. */
export type Reason = { code: ReasonCode } | { code: 'weekday-mismatch'; statedWeekday: Weekday };

/** The type of one alternative for each extracted field. A start or end alternative replaces both bounds. */
export interface FieldAlternatives {
  title: string;
  start: EventTiming;
  end: EventTiming;
  locationName: string;
  address: string;
  notes: string;
  recurrence: Recurrence | null;
  reminderMinutes: ReminderMinutes;
}

export type DraftField = keyof FieldAlternatives;

export interface FieldEvidence<Alternative> {
  /** Set exactly when the field's confidence is below `LOW_CONFIDENCE_THRESHOLD`. */
  reason: Reason | null;
  spans: SourceSpan[];
  /** At most two other candidates, best first. */
  alternatives: Alternative[];
}

export type DraftEvidence = { [Field in DraftField]: FieldEvidence<FieldAlternatives[Field]> };

/** A number from 0 to 1 for each field. */
export type DraftConfidence = Record<DraftField, number>;
