import type { Correction } from './correction';
import { createTextChanges, type TextProperty } from '../../../domain/edits/text-edits';
import type { EventContent, EventDraft } from '../../../domain/event-draft';

/**
 * An edit applies to a draft that has the original text, or that has the edited text as an alternative. Text that was
 * added around the original, such as a heading, applies to a draft with an alternative that has the same addition.
 */
export function listTextCorrections(
  property: TextProperty,
  original: EventContent,
  edited: EventContent,
): Correction[] {
  const originalText = original[property]?.trim() ?? '';
  const editedText = edited[property]?.trim() ?? '';
  if (editedText === originalText) return [];

  function getChanges(draft: EventDraft): Partial<EventContent> | null {
    const text = draft[property]?.trim() ?? '';
    if (text === originalText) return createTextChanges(property, editedText);
    const { alternatives } = draft.evidence[property];
    const replacement = [editedText, editedText.replace(originalText, () => text)].find(
      (candidate) => candidate !== text && alternatives.includes(candidate),
    );
    return replacement === undefined ? null : createTextChanges(property, replacement);
  }

  return [{ kind: 'text', getChanges }];
}
