import type { DraftFlags } from '../../domain/draft-flags';
import type { EventContent, EventDraft } from '../../domain/event-draft';

/** Operations on drafts that involve no calendar call. They apply in call order and reject on a storage failure. */
export interface DraftService {
  /** Resolves to `null` for a missing or deleted draft. */
  getDraft: (draftId: string) => Promise<EventDraft | null>;
  /** Appends an untitled draft at the next full hour, with the default settings. Rejects at `MAX_DRAFTS_PER_SCAN`. */
  createBlankDraft: (scanId: string) => Promise<EventDraft>;
  /** Persists `applyDraftChanges` for each draft, in one transaction. */
  updateDrafts: (draftIds: string[], changes: Partial<EventContent>, restoredFlags?: DraftFlags) => Promise<void>;
  /** Clears `unsavedEdits` of a saved event. */
  discardUnsavedEdits: (draftId: string) => Promise<void>;
  /** Marks unsaved drafts as deleted. */
  removeDrafts: (draftIds: string[]) => Promise<void>;
  /** Reverses `removeDrafts`. */
  restoreDrafts: (draftIds: string[]) => Promise<void>;
}
