import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { getCurrentDraft, type ReviewState, type ReviewStore } from './review-store';
import type { SaveRequest } from './use-save-mutation';
import type { EventContent, EventDraft } from '../../../domain/event-draft';
import type { DraftField } from '../../../domain/field-evidence';
import type { Scan } from '../../../domain/scan';
import type { TextLine } from '../../../domain/source-document';

/** No edit changes this value. Components subscribe to edits through `store`, so a keystroke renders one card. */
interface ReviewContextValue {
  scan: Scan;
  sourceLines: TextLine[];
  /** The draft of each card, as last read from storage. */
  storedDrafts: EventDraft[];
  isCollapsible: boolean;
  store: ReviewStore;
  pendingSave: SaveRequest | null;
  saveDrafts: (request: SaveRequest) => void;
  removeDrafts: (draftIds: string[]) => void;
}

interface FieldActions {
  changeDraft: (changes: Partial<EventContent>) => void;
  focusField: () => void;
}

export const ReviewContext = createContext<ReviewContextValue | null>(null);

export function useReview(): ReviewContextValue {
  const value = use(ReviewContext);
  if (value === null) throw new Error('useReview requires a ReviewContext ancestor.');
  return value;
}

/** `selector` must return a primitive or a stable reference. */
export function useReviewState<Value>(selector: (state: ReviewState) => Value): Value {
  return useStore(useReview().store, selector);
}

/** Derives a primitive from the current values of `drafts`. */
export function useDraftsValue<Value>(drafts: EventDraft[], selector: (currentDrafts: EventDraft[]) => Value): Value {
  return useReviewState((state) => selector(drafts.map((draft) => getCurrentDraft(state, draft))));
}

export function useFieldActions(draft: EventDraft, field: DraftField): FieldActions {
  const { store } = useReview();
  return {
    changeDraft: (changes) => store.getState().changeDrafts([draft], changes),
    focusField: () => store.getState().focusField(draft.id, field),
  };
}
