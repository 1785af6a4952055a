import { diffEventContent } from '../../../domain/edits/draft-changes';
import { applyUnsavedEdits } from '../../../domain/event-draft';
import type { Transaction } from '../../../storage/sql';
import {
  deletePendingOperation,
  type PendingOperation,
  type SaveOperation,
} from '../../../storage/sync/pending-operation-repository';
import { requireDraft, storeLinkedEvent } from '../entries/linked-event';
import { getReminderFields } from '../reminders/notifications';

export function storeDeletion(transaction: Transaction, draftId: string): Promise<void> {
  const reminderFields = getReminderFields(draftId, 'none');
  return storeLinkedEvent(transaction, draftId, [], { status: 'deleted', unsavedEdits: null, ...reminderFields });
}

/** The form stays editable during a save: a newer edit remains unsaved, and a removal of the draft rejects. */
async function storeSave(transaction: Transaction, operation: SaveOperation): Promise<void> {
  const { draftId, nextDraftId, content, savedAt } = operation;
  const draft = await requireDraft(transaction, nextDraftId);
  const newerEdits = diffEventContent(operation.submittedContent, applyUnsavedEdits(draft));
  if (draftId !== nextDraftId) await storeDeletion(transaction, draftId);
  await storeLinkedEvent(transaction, nextDraftId, operation.nextEntries, {
    ...content,
    ...getReminderFields(nextDraftId, operation.reminderChannel),
    status: 'saved',
    savedAt,
    unsavedEdits: diffEventContent(content, { ...content, ...newerEdits }),
  });
}

/** Stores the result of `operation` and deletes its pending row. */
export async function storeOperationResult(transaction: Transaction, operation: PendingOperation): Promise<void> {
  await deletePendingOperation(transaction, operation.draftId);
  switch (operation.kind) {
    case 'save':
      return storeSave(transaction, operation);
    case 'delete':
      return storeDeletion(transaction, operation.draftId);
    case 'rollback':
      return storeLinkedEvent(transaction, operation.draftId, operation.previousEntries);
  }
}
