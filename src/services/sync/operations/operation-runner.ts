import { storeOperationResult } from './operation-commit';
import { getDraft } from '../../../storage/draft-repository';
import {
  findPendingOperation,
  storePendingOperation,
  updatePendingOperation,
  type EntryChange,
  type PendingOperation,
} from '../../../storage/sync/pending-operation-repository';
import type { ServiceContext } from '../../service-context';
import { listObsoleteEntries, writeEntries, type Attempt, type WriteReport } from '../entries/entry-writer';
import { cancelNotification, writeNotification } from '../reminders/notifications';

async function restoreNotifications({ adapters, connection }: ServiceContext, change: EntryChange): Promise<void> {
  for (const draftId of new Set([change.draftId, change.nextDraftId])) {
    const draft = await getDraft(connection, draftId);
    if (draft !== null) await writeNotification(adapters, draftId, draft, draft.reminderChannel);
  }
}

async function writeNotifications(context: ServiceContext, operation: PendingOperation): Promise<void> {
  const { kind, draftId, nextDraftId } = operation;
  if (kind === 'rollback') return restoreNotifications(context, operation);
  if (kind === 'save')
    await writeNotification(context.adapters, nextDraftId, operation.content, operation.reminderChannel);
  if (kind === 'delete' || draftId !== nextDraftId) await cancelNotification(context.adapters, draftId);
}

async function applyOperation(
  context: ServiceContext,
  operation: PendingOperation,
  attempt: Attempt,
): Promise<WriteReport> {
  const report = await writeEntries(context.adapters, operation, attempt);
  await writeNotifications(context, operation);
  await context.connection.runTransaction((transaction) => storeOperationResult(transaction, operation));
  return report;
}

/**
 * Reconciliation replays whatever a rejection leaves pending: the rollback, or `change` itself when the rollback
 * cannot be stored, as on a full disk.
 */
async function rollBackChange(context: ServiceContext, change: EntryChange, attempt: Attempt): Promise<void> {
  const rollback: PendingOperation = { ...change, kind: 'rollback' };
  await context.connection.runTransaction((transaction) => updatePendingOperation(transaction, rollback));
  await applyOperation(context, rollback, attempt);
}

/** A crash leaves no record of progress, so the stored operation counts every deletion as possibly done. */
function assumeDeletionsDone(operation: PendingOperation): PendingOperation {
  const presentEntries = listObsoleteEntries(operation).filter(({ isRemoved }) => !isRemoved);
  return { ...operation, deletedMarkers: presentEntries.map(({ marker }) => marker) };
}

/** Commits `operation` as pending, applies it and commits its result. A failure rolls back and rejects. */
export async function performOperation(
  context: ServiceContext,
  operation: PendingOperation,
  attempt: Attempt = 'first',
): Promise<WriteReport> {
  const storedOperation = assumeDeletionsDone(operation);
  await context.connection.runTransaction((transaction) => storePendingOperation(transaction, storedOperation));
  try {
    return await applyOperation(context, operation, attempt);
  } catch (error) {
    await rollBackChange(context, operation, attempt);
    throw error;
  }
}

/** Replays the pending operation of `draftId`, if any. On a failure a save rolls back; other kinds stay pending. */
export async function completePendingOperation(context: ServiceContext, draftId: string): Promise<void> {
  const operation = await findPendingOperation(context.connection, draftId);
  if (operation === null) return;
  try {
    await applyOperation(context, operation, 'replay');
  } catch (error) {
    if (operation.kind === 'save') await rollBackChange(context, operation, 'replay');
    throw error;
  }
}
