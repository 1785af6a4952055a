import type { ValidationErrors } from '../../../domain/draft-validation';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/limits';
import { translate } from '../../../i18n/translate';

export type ValidationError = NonNullable<ValidationErrors[keyof ValidationErrors]>;

export function formatError(error: ValidationError): string {
  return translate(`review.errors.${error}`, { maxTitleLength: MAX_TITLE_LENGTH, maxNotesLength: MAX_NOTES_LENGTH });
}
