import { requestCalendarPermission } from '../calendar-access';
import { deleteLinkedEvent } from './delete-event';
import { deleteScanRow } from '../../../storage/scan-repository';
import { listLinkedDraftIds } from '../../../storage/sync/saved-event-queries';
import { cancelScanDeletion, storeScanDeletion } from '../../../storage/sync/scan-deletion-repository';
import type { ServiceContext } from '../../service-context';
import type { WriteReport } from '../entries/entry-writer';
import type { DeleteResult } from '../sync-service';

/** Deletes the events, rows and image of `scanId`. Idempotent. */
export async function completeScanDeletion(context: ServiceContext, scanId: string): Promise<WriteReport> {
  const { adapters, connection } = context;
  const reports: WriteReport[] = [];
  for (const draftId of await listLinkedDraftIds(connection, scanId))
    reports.push(await deleteLinkedEvent(context, draftId));
  await connection.runTransaction((transaction) => deleteScanRow(transaction, scanId));
  // The image goes last, so no scan ever lacks its image. Reconciliation deletes an image that has no scan.
  await adapters.imageStore.deleteImage(scanId).catch(() => undefined);
  return { hasReadOnlyEntry: reports.some((report) => report.hasReadOnlyEntry) };
}

/** After a failure, the scan remains with the events that were not yet deleted. */
export async function deleteScan(context: ServiceContext, scanId: string): Promise<DeleteResult> {
  const { connection } = context;
  const needsCalendar = (await listLinkedDraftIds(connection, scanId)).length > 0;
  if (needsCalendar && !(await requestCalendarPermission(context))) return { status: 'permission-denied' };

  await connection.runTransaction((transaction) => storeScanDeletion(transaction, scanId));
  try {
    return { status: 'deleted', ...(await completeScanDeletion(context, scanId)) };
  } catch (error) {
    await connection.runTransaction((transaction) => cancelScanDeletion(transaction, scanId));
    throw error;
  }
}
