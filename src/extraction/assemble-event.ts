import { createField, type FieldOptions, INFERRED_FIELD, MAX_ALTERNATIVE_COUNT } from './extracted-field';
import type { ResolvedTiming } from './resolution/describe-timing';
import type { ExtractedEvent, ExtractedField } from './types';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../domain/limits';
import type { ReminderMinutes } from '../domain/reminder';
import { truncateText } from '../domain/truncate-text';

export interface TextValue extends FieldOptions<string> {
  text: string;
}

export interface ReminderValue extends FieldOptions<ReminderMinutes> {
  minutes: ReminderMinutes | null;
}

export interface EventValues {
  timing: ResolvedTiming;
  title: TextValue | null;
  locationName?: TextValue | null;
  address?: TextValue | null;
  notes?: TextValue | null;
  reminder?: ReminderValue;
  personName?: string | null;
}

function listDistinctAlternatives(alternatives: string[], text: string, maxLength: number): string[] {
  const distinctTexts: string[] = [];
  for (const other of alternatives) {
    if (other === '' || other === text || distinctTexts.length === MAX_ALTERNATIVE_COUNT) continue;
    const truncatedText = truncateText(other, maxLength);
    if (!distinctTexts.includes(truncatedText)) distinctTexts.push(truncatedText);
  }
  return distinctTexts;
}

/** An empty value keeps its evidence only if it has alternatives, which Review offers. */
function createTextField(value: TextValue | null | undefined, maxLength: number): ExtractedField<string> {
  if (!value || (value.text === '' && !value.alternatives?.length)) return INFERRED_FIELD;
  const { text, reason, spans, trace } = value;
  const alternatives = value.alternatives?.length ? listDistinctAlternatives(value.alternatives, text, maxLength) : [];
  return createField({ reason, spans, alternatives, trace });
}

/** Builds an event from a strategy's values. It enforces the length limits and flags a missing title. */
export function assembleEvent(values: EventValues): ExtractedEvent {
  const { timing, title, locationName, address, notes, reminder, personName } = values;
  return {
    title: truncateText(title?.text ?? '', MAX_TITLE_LENGTH),
    allDay: timing.allDay,
    start: timing.start,
    end: timing.end,
    locationName: locationName?.text || null,
    address: address?.text || null,
    notes: truncateText(notes?.text ?? '', MAX_NOTES_LENGTH),
    recurrence: timing.recurrence,
    reminderMinutes: reminder?.minutes,
    statedTimeZone: timing.statedTimeZone,
    personName: personName ?? null,
    fields: {
      title: title?.text
        ? createTextField(title, MAX_TITLE_LENGTH)
        : createField({ reason: { code: 'title-missing' } }),
      start: timing.fields.start,
      end: timing.fields.end,
      locationName: createTextField(locationName, MAX_TITLE_LENGTH),
      address: createTextField(address, MAX_TITLE_LENGTH),
      notes: createTextField(notes, MAX_NOTES_LENGTH),
      recurrence: timing.fields.recurrence,
      reminderMinutes: reminder ? createField(reminder) : INFERRED_FIELD,
    },
  };
}
