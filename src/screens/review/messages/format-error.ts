import type { ValidationErrors } from '../../../domain/draft-validation';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/limits';
import { getString } from '../../../i18n/get-string';

export type ValidationError = NonNullable<ValidationErrors[keyof ValidationErrors]>;

export function formatError(error: ValidationError): string {
  return getString(`review.errors.${error}`, { maxTitleLength: MAX_TITLE_LENGTH, maxNotesLength: MAX_NOTES_LENGTH });
}
