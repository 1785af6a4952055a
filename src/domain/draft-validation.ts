import type { EventContent } from './event-draft';
import { getStartDate } from './event-timing';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from './limits';

export interface ValidationErrors {
  title?: 'title-required' | 'title-too-long';
  end?: 'end-before-start';
  notes?: 'notes-too-long';
  recurrence?: 'recurrence-ends-before-start';
}

export function validateDraft(content: EventContent): ValidationErrors {
  const errors: ValidationErrors = {};
  const titleLength = content.title.trim().length;
  if (titleLength === 0) errors.title = 'title-required';
  if (titleLength > MAX_TITLE_LENGTH) errors.title = 'title-too-long';
  if (content.end < content.start) errors.end = 'end-before-start';
  if (content.notes.length > MAX_NOTES_LENGTH) errors.notes = 'notes-too-long';
  const until = content.recurrence?.until;
  if (until && until < getStartDate(content, content.timeZone)) {
    errors.recurrence = 'recurrence-ends-before-start';
  }
  return errors;
}

export function isDraftValid(content: EventContent): boolean {
  return Object.keys(validateDraft(content)).length === 0;
}
