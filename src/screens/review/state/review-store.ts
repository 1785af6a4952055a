import { createStore, type StoreApi } from 'zustand';

import { createDraftWriter } from './draft-writer';
import type { DraftFlags } from '../../../domain/draft-flags';
import { isDraftValid } from '../../../domain/draft-validation';
import { applyDraftChanges } from '../../../domain/edits/draft-changes';
import { applyUnsavedEdits, type EventContent, type EventDraft } from '../../../domain/event-draft';
import type { DraftField } from '../../../domain/field-evidence';
import type { DraftService } from '../../../services/drafts/draft-service';
import { toggleItem } from '../arrays';

export interface ReviewFocus {
  draftId: string;
  /** `null` when the card as a whole has the focus. */
  field: DraftField | null;
}

export interface DraftEdit {
  drafts: EventDraft[];
  changes: Partial<EventContent>;
  /** Set by an undo: the flags that the changed fields had before the edit that it reverses. */
  restoredFlags?: DraftFlags;
}

export interface ReviewState {
  /** Drafts that were edited on this screen, by id. They take precedence over the stored drafts, which lag behind. */
  editedDrafts: Record<string, EventDraft>;
  hasWriteFailed: boolean;
  /** Selects the text that the source panel highlights. */
  focus: ReviewFocus | null;
  expandedIds: string[];
  /** `null` outside the selection mode. */
  selectedIds: string[] | null;
  saveProgress: { completedCount: number; totalCount: number } | null;
  /** Drafts whose uncertain dates a batch save has already asked about. */
  promptedIds: string[];
  /** Applies `edits` at once and persists them in the background. */
  applyEdits: (edits: DraftEdit[]) => void;
  /** `applyEdits` for one edit. */
  changeDrafts: (drafts: EventDraft[], changes: Partial<EventContent>) => void;
  /** Retries failed writes. Resolves to `true` when every edit is persisted. */
  flushWrites: () => Promise<boolean>;
  /** Discards the unsaved edits of a saved event, including those whose write has failed. */
  discardEdits: (draftId: string) => Promise<void>;
  focusField: (draftId: string, field: DraftField) => void;
  toggleExpansion: (draftId: string) => void;
  toggleSelection: (draftId: string) => void;
}

export type ReviewStore = StoreApi<ReviewState>;

/** Returns `draft` with the edits that were made on this screen. */
export function getCurrentDraft({ editedDrafts }: ReviewState, draft: EventDraft): EventDraft {
  return editedDrafts[draft.id] ?? draft;
}

export function listCurrentDrafts(state: ReviewState, drafts: EventDraft[]): EventDraft[] {
  return drafts.map((draft) => getCurrentDraft(state, draft));
}

export function createReviewStore(draftService: DraftService, initialDrafts: EventDraft[]): ReviewStore {
  const writer = createDraftWriter(draftService);

  return createStore<ReviewState>((setState, getState) => ({
    editedDrafts: {},
    hasWriteFailed: false,
    focus: null,
    expandedIds: initialDrafts.filter((draft) => !isDraftValid(draft)).map((draft) => draft.id),
    selectedIds: null,
    saveProgress: null,
    promptedIds: [],

    applyEdits(edits) {
      const state = { ...getState(), editedDrafts: { ...getState().editedDrafts } };
      for (const { drafts, changes, restoredFlags } of edits) {
        for (const draft of drafts) {
          const editedDraft = applyDraftChanges(getCurrentDraft(state, draft), changes, restoredFlags);
          state.editedDrafts[draft.id] = applyUnsavedEdits(editedDraft);
        }
        writer.enqueueWrite({ draftIds: drafts.map((draft) => draft.id), changes, restoredFlags });
      }
      setState(state);
      void state.flushWrites();
    },

    changeDrafts: (drafts, changes) => getState().applyEdits([{ drafts, changes }]),

    async flushWrites() {
      const isPersisted = await writer.flushWrites();
      if (getState().hasWriteFailed === isPersisted) setState({ hasWriteFailed: !isPersisted });
      return isPersisted;
    },

    discardEdits: writer.discardEdits,
    focusField: (draftId, field) => setState({ focus: { draftId, field } }),

    toggleExpansion(draftId) {
      const expandedIds = toggleItem(getState().expandedIds, draftId);
      setState({ expandedIds, focus: expandedIds.includes(draftId) ? { draftId, field: null } : null });
    },

    toggleSelection: (draftId) => setState({ selectedIds: toggleItem(getState().selectedIds ?? [], draftId) }),
  }));
}
