import type { EventContent, EventDraft } from '../../../domain/event-draft';
import type { DraftField } from '../../../domain/field-evidence';
import { useReview } from '../state/review-context';

interface FieldActions {
  changeDraft: (changes: Partial<EventContent>) => void;
  focusField: () => void;
}

export function useFieldActions(draft: EventDraft, field: DraftField): FieldActions {
  const { store } = useReview();
  return {
    changeDraft: (changes) => store.getState().changeDrafts([draft], changes),
    focusField: () => store.getState().focusField(draft.id, field),
  };
}
