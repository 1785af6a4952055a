import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { listCurrentDrafts, type ReviewState, type ReviewStore } from './review-store';
import type { SaveRequest } from './use-save-mutation';
import type { EventDraft } from '../../../domain/event-draft';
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
  return useReviewState((state) => selector(listCurrentDrafts(state, drafts)));
}
