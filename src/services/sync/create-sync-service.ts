import { Mutex } from 'async-mutex';

import { getCalendarAccess, requestCalendarPermission } from './calendar-access';
import type { ServiceContext } from '../service-context';
import { deleteEvent } from './commands/delete-event';
import { deleteScan } from './commands/delete-scan';
import { runCommand } from './commands/run-command';
import { saveAllEvents } from './commands/save-all-events';
import { saveEvent } from './commands/save-event';
import { updateExistingEvent } from './commands/update-existing-event';
import { findConflicts } from './conflicts/find-conflicts';
import { reconcileEvents } from './reconciliation/reconcile-events';
import type { SyncContext } from './sync-context';
import type { SyncService } from './sync-service';
import { limitRecurrence } from '../../domain/recurrence-plan';

export function createSyncService({ adapters, connection }: ServiceContext): SyncService {
  const context: SyncContext = { adapters, connection, queue: new Mutex() };
  return {
    getCalendarAccess: () => getCalendarAccess(context),
    requestCalendarAccess: () => requestCalendarPermission(context).then(() => getCalendarAccess(context)),
    limitRecurrence: (schedule) => limitRecurrence(schedule, adapters.calendar.supportsDayRules),
    saveEvent: (draftId) => runCommand(context, { kind: 'save', draftId }, () => saveEvent(context, draftId)),
    saveAllEvents: (draftIds, onProgress) => saveAllEvents(context, draftIds, onProgress),
    updateExistingEvent: (draftId, existingId) =>
      runCommand(context, { kind: 'save', draftId }, () => updateExistingEvent(context, draftId, existingId)),
    deleteEvent: (draftId) => runCommand(context, { kind: 'delete', draftId }, () => deleteEvent(context, draftId)),
    deleteScan: (scanId) => runCommand(context, { kind: 'delete-scan', scanId }, () => deleteScan(context, scanId)),
    // Queued, so that a draft is never reported as a duplicate of the entry that its own save is creating.
    findConflicts: (scanId) => context.queue.runExclusive(() => findConflicts(context, scanId)),
    reconcileEvents: () => reconcileEvents(context),
  };
}
