import { requestCalendarPermission } from '../calendar-access';
import { deleteLinkedEvent } from './delete-event';
import { deleteScanRow } from '../../../storage/scan-repository';
import { listLinkedDraftIds } from '../../../storage/sync/saved-event-queries';
import { cancelScanDeletion, storeScanDeletion } from '../../../storage/sync/scan-deletion-repository';
import type { SyncContext } from '../operations/operation-queue';
import type { DeleteResult } from '../sync-service';

/** Deletes the events, rows and image of `scanId`. Idempotent. */
export async function completeScanDeletion(context: SyncContext, scanId: string): Promise<void> {
  const { adapters, connection } = context;
  for (const draftId of await listLinkedDraftIds(connection, scanId)) await deleteLinkedEvent(context, draftId);
  await connection.runTransaction((transaction) => deleteScanRow(transaction, scanId));
  // The image goes last, so no scan ever lacks its image. Reconciliation deletes an image that has no scan.
  await adapters.imageStore.deleteImage(scanId).catch(() => undefined);
}

/** After a failure, the scan remains with the events that were not yet deleted. */
export async function deleteScan(context: SyncContext, scanId: string): Promise<DeleteResult> {
  const { connection, queue } = context;
  const needsCalendar = (await listLinkedDraftIds(connection, scanId)).length > 0;
  if (needsCalendar && !(await requestCalendarPermission(context))) return { status: 'permission-denied' };

  await connection.runTransaction((transaction) => storeScanDeletion(transaction, scanId));
  try {
    await completeScanDeletion(context, scanId);
    return { status: 'deleted' };
  } catch (error) {
    await queue.commitCancellation((transaction) => cancelScanDeletion(transaction, scanId));
    throw error;
  }
}
