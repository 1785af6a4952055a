import { getCalendarAccess, requestCalendarPermission } from './calendar-access';
import type { ServiceContext } from '../service-context';
import { deleteEvent } from './commands/delete-event';
import { deleteScan } from './commands/delete-scan';
import { saveAllEvents } from './commands/save-all-events';
import { saveEvent } from './commands/save-event';
import { updateExistingEvent } from './commands/update-existing-event';
import { findConflicts } from './conflicts';
import { createOperationQueue, type SyncContext } from './operations/operation-queue';
import { reconcileEvents } from './reconciliation/reconcile-events';
import type { SyncService } from './sync-service';
import { limitRecurrence } from '../../domain/recurrence-plan';

export function createSyncService({ adapters, connection }: ServiceContext): SyncService {
  const queue = createOperationQueue(connection);
  const context: SyncContext = { adapters, connection, queue };

  function runCommand<Result>(command: () => Promise<Result>): Promise<Result | { status: 'failed' }> {
    return queue.runExclusive(command).catch(() => ({ status: 'failed' }));
  }

  return {
    getCalendarAccess: () => getCalendarAccess(context),
    requestCalendarAccess: () => requestCalendarPermission(context).then(() => getCalendarAccess(context)),
    limitRecurrence: (schedule) => limitRecurrence(schedule, adapters.calendar.supportsDayRules),
    saveEvent: (draftId) => runCommand(() => saveEvent(context, draftId)),
    saveAllEvents: (draftIds, onProgress) => saveAllEvents(context, draftIds, onProgress),
    updateExistingEvent: (draftId, existingId) => runCommand(() => updateExistingEvent(context, draftId, existingId)),
    deleteEvent: (draftId) => runCommand(() => deleteEvent(context, draftId)),
    deleteScan: (scanId) => runCommand(() => deleteScan(context, scanId)),
    // Queued, so that a draft is never reported as a duplicate of the entry that its own save is creating.
    findConflicts: (scanId) => queue.runExclusive(() => findConflicts(context, scanId)),
    reconcileEvents: () => reconcileEvents(context),
  };
}
