import type { EventDraft } from '../../../domain/event-draft';
import { getDraft, updateDraft } from '../../../storage/draft-repository';
import type { SqlReader, Transaction } from '../../../storage/sql';
import {
  listLinkedEntries,
  replaceLinkedEntries,
  type LinkedEntry,
} from '../../../storage/sync/linked-entry-repository';

/** A draft with its calendar entries. Only a saved draft has any. */
export interface LinkedEvent {
  draft: EventDraft;
  entries: LinkedEntry[];
}

/** Rejects when `draftId` is missing or deleted. */
export async function requireDraft(reader: SqlReader, draftId: string): Promise<EventDraft> {
  const draft = await getDraft(reader, draftId);
  if (draft === null || draft.status === 'deleted') throw new Error(`Draft ${draftId} is missing or deleted`);
  return draft;
}

export async function getLinkedEvent(reader: SqlReader, draftId: string): Promise<LinkedEvent> {
  return { draft: await requireDraft(reader, draftId), entries: await listLinkedEntries(reader, draftId) };
}

/** Stores `entries` and `changes`, together with the draft's fields that derive from its entries. */
export async function storeLinkedEvent(
  transaction: Transaction,
  draftId: string,
  entries: LinkedEntry[],
  changes: Partial<EventDraft> = {},
): Promise<void> {
  const firstEntry = entries.find(({ isRemoved }) => !isRemoved);
  await replaceLinkedEntries(transaction, draftId, entries);
  await updateDraft(transaction, draftId, {
    ...changes,
    calendarEventId: firstEntry?.entryId ?? null,
    isRemovedFromCalendar: entries.length > 0 && firstEntry === undefined,
  });
}
