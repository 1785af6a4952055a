import { createBlankDraft } from './draft-factory';
import type { DraftService } from './draft-service';
import { applyDraftChanges } from '../../domain/edits/draft-changes';
import type { EventDraft } from '../../domain/event-draft';
import { MAX_DRAFTS_PER_SCAN } from '../../domain/limits';
import { countDrafts, getDraft, getDrafts, insertDrafts, updateDraft } from '../../storage/draft-repository';
import { getSettings } from '../../storage/settings-repository';
import type { ServiceContext } from '../service-context';

export function createDraftService({ adapters: { clock, idGenerator }, connection }: ServiceContext): DraftService {
  /** Reads and writes each existing draft in one transaction, so no concurrent change is overwritten. */
  function modifyDrafts(draftIds: string[], getChanges: (draft: EventDraft) => Partial<EventDraft>): Promise<void> {
    return connection.runTransaction(async (transaction) => {
      for (const draft of await getDrafts(transaction, draftIds))
        await updateDraft(transaction, draft.id, getChanges(draft));
    });
  }

  return {
    async getDraft(draftId) {
      const draft = await getDraft(connection, draftId);
      return draft?.status === 'deleted' ? null : draft;
    },
    createBlankDraft: (scanId) =>
      connection.runTransaction(async (transaction) => {
        if ((await countDrafts(transaction, scanId)) >= MAX_DRAFTS_PER_SCAN) {
          throw new RangeError(`Scan ${scanId} already has the maximum of ${MAX_DRAFTS_PER_SCAN} drafts`);
        }
        const origin = { id: idGenerator.createId(), scanId, timeZone: clock.getTimeZone() };
        const draft = createBlankDraft(origin, clock.getCurrentTime(), await getSettings(transaction));
        await insertDrafts(transaction, draft);
        return draft;
      }),
    updateDrafts: (draftIds, changes, restoredFlags) =>
      modifyDrafts(draftIds, (draft) => applyDraftChanges(draft, changes, restoredFlags)),
    discardUnsavedEdits: (draftId) => modifyDrafts([draftId], () => ({ unsavedEdits: null })),
    removeDrafts: (draftIds) =>
      modifyDrafts(draftIds, ({ status }) => (status === 'draft' ? { status: 'deleted' } : {})),
    restoreDrafts: (draftIds) =>
      modifyDrafts(draftIds, ({ status }) => (status === 'deleted' ? { status: 'draft' } : {})),
  };
}
