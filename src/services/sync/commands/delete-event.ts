import type { EventDraft } from '../../../domain/event-draft';
import { getDraft } from '../../../storage/draft-repository';
import { findPendingOperation } from '../../../storage/sync/pending-operation-repository';
import type { ServiceContext } from '../../service-context';
import { requestCalendarPermission } from '../calendar-access';
import type { WriteReport } from '../entries/entry-writer';
import { readEventBack } from '../entries/read-back';
import { storeDeletion } from '../operations/operation-commit';
import { performOperation } from '../operations/operation-runner';
import type { DeleteResult } from '../sync-service';

/** An unsaved draft can own entries too, after an interrupted save. */
async function mayHaveEntries({ connection }: ServiceContext, draft: EventDraft): Promise<boolean> {
  return draft.status === 'saved' || (await findPendingOperation(connection, draft.id))?.draftId === draft.id;
}

/** Supersedes a pending operation of `draftId`, and deletes its partial results too. Requires calendar permission. */
export async function deleteLinkedEvent(context: ServiceContext, draftId: string): Promise<WriteReport> {
  const pendingOperation = await findPendingOperation(context.connection, draftId);
  if (pendingOperation !== null) return performOperation(context, { ...pendingOperation, kind: 'delete' }, 'replay');

  const { entries } = await readEventBack(context, draftId);
  const change = { draftId, nextDraftId: draftId, previousEntries: entries, nextEntries: [], deletedMarkers: [] };
  return performOperation(context, { ...change, kind: 'delete' });
}

export async function deleteEvent(context: ServiceContext, draftId: string): Promise<DeleteResult> {
  const draft = await getDraft(context.connection, draftId);
  if (draft !== null && (await mayHaveEntries(context, draft))) {
    if (!(await requestCalendarPermission(context))) return { status: 'permission-denied' };
    return { status: 'deleted', ...(await deleteLinkedEvent(context, draftId)) };
  }
  await context.connection.runTransaction((transaction) => storeDeletion(transaction, draftId));
  return { status: 'deleted', hasReadOnlyEntry: false };
}
