import type { DraftField, FieldAlternatives, FieldEvidence } from '../domain/field-evidence';
import type { Recurrence } from '../domain/recurrence';
import type { ReminderMinutes } from '../domain/reminder';
import type { LocalDateTime, LocalTiming } from '../domain/time';

export interface ExtractionContext {
  /** Reference time for relative and yearless dates, as wall-clock time in `timeZone`. */
  now: LocalDateTime;
  timeZone: string;
  /** BCP 47 tag. Its region determines the order of day and month in numeric dates. */
  locale: string;
  defaultDurationMinutes: number;
}

export interface ExtractedField<Alternative> extends FieldEvidence<Alternative> {
  confidence: number;
  /** Ids of the rules and names of the features that produced the value. */
  trace: string[];
}

export type ExtractedFields = { [Field in DraftField]: ExtractedField<FieldAlternatives[Field]> };

/** Every time, alternatives included, is wall-clock time in the context's `timeZone`. */
export interface ExtractedEvent extends LocalTiming {
  title: string;
  locationName: string | null;
  address: string | null;
  notes: string;
  /** With a rule, `start` is its first occurrence. */
  recurrence: Recurrence | null;
  /** `undefined` when the source states no reminder; `null` when it declines one. */
  reminderMinutes: ReminderMinutes | null | undefined;
  /** IANA zone that the source names for the event's time. */
  statedTimeZone: string | null;
  /** The person whose shift this is, in a roster of several people. */
  personName: string | null;
  fields: ExtractedFields;
}

export type ExtractionResult =
  { status: 'extracted'; events: ExtractedEvent[] } | { status: 'text-too-long'; textLength: number };
