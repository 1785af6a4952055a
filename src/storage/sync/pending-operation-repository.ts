import type { LinkedEntry } from './linked-entry-repository';
import type { EventContent } from '../../domain/event-draft';
import type { ReminderChannel } from '../../domain/reminder';
import type { Instant } from '../../domain/time';
import { queryIds, type SqlReader, type Transaction } from '../sql';

/** A change of one draft's calendar entries, with everything that repeating or reversing it requires. */
export interface EntryChange {
  /** The draft that `previousEntries` belong to. */
  draftId: string;
  /** The draft that `nextEntries` will belong to. Differs from `draftId` only for "Update existing". */
  nextDraftId: string;
  previousEntries: LinkedEntry[];
  /** An entry whose marker is also in `previousEntries` is updated in place. */
  nextEntries: LinkedEntry[];
  /** Markers of the previous entries that the change may have deleted. A rollback recreates only these. */
  deletedMarkers: string[];
}

export interface SaveOperation extends EntryChange {
  kind: 'save';
  /** The values that the draft has once it is saved. */
  content: EventContent;
  /** The form's values when the save began. A value that differs at commit is a newer edit. */
  submittedContent: EventContent;
  reminderChannel: ReminderChannel;
  savedAt: Instant | null;
}

/** `save` ends with `nextEntries` in the calendar, `rollback` with `previousEntries`, and `delete` with neither. */
export type PendingOperation = SaveOperation | (EntryChange & { kind: 'delete' | 'rollback' });

/** Finds the operation that has `draftId` as its `draftId` or `nextDraftId`. */
export async function findPendingOperation(reader: SqlReader, draftId: string): Promise<PendingOperation | null> {
  // The table is empty unless an operation is running or was interrupted, so the query needs no index.
  const [row] = await reader.queryRows<{ operation: string }>(
    "SELECT operation FROM pending_operations WHERE ? IN (draft_id, operation ->> 'nextDraftId')",
    [draftId],
  );
  return row ? (JSON.parse(row.operation) as PendingOperation) : null;
}

export function listPendingDraftIds(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, 'SELECT draft_id AS id FROM pending_operations');
}

/** Lists the `nextDraftId` of each pending operation. */
export function listPendingTargetIds(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, "SELECT operation ->> 'nextDraftId' AS id FROM pending_operations");
}

/** Replaces any operation of the same draft. */
export function storePendingOperation(transaction: Transaction, operation: PendingOperation): Promise<void> {
  return transaction.executeSql('REPLACE INTO pending_operations (operation, draft_id) VALUES (?, ?)', [
    JSON.stringify(operation),
    operation.draftId,
  ]);
}

/** Does nothing when the draft has no pending operation. */
export function updatePendingOperation(transaction: Transaction, operation: PendingOperation): Promise<void> {
  return transaction.executeSql('UPDATE pending_operations SET operation = ? WHERE draft_id = ?', [
    JSON.stringify(operation),
    operation.draftId,
  ]);
}

export function deletePendingOperation(transaction: Transaction, draftId: string): Promise<void> {
  return transaction.executeSql('DELETE FROM pending_operations WHERE draft_id = ?', [draftId]);
}
