import { reconcileReminder } from './reconcile-reminder';
import { addDays, getDatePart } from '../../../domain/event-timing';
import { listUpcomingDraftIds } from '../../../storage/sync/linked-entry-repository';
import { findPendingOperation, listPendingDraftIds } from '../../../storage/sync/pending-operation-repository';
import { listLinkedDraftIds, listNotificationDraftIds } from '../../../storage/sync/saved-event-queries';
import { listScanIdsPendingDeletion } from '../../../storage/sync/scan-deletion-repository';
import { completeScanDeletion } from '../commands/delete-scan';
import { createEntryLocator, type EntryLocator } from '../entries/entry-locator';
import { readEventBack } from '../entries/read-back';
import { completePendingOperation } from '../operations/operation-runner';
import { canNotifyOnTime } from '../reminders/reminder-channel';
import type { SyncContext } from '../sync-context';

type Task = (id: string) => Promise<unknown>;

/** Queues one task for each id, so the user's own operations can run in between. A failure affects no other id. */
async function runForEachId({ queue }: SyncContext, ids: string[], task: Task): Promise<void> {
  for (const id of new Set(ids)) await queue.runExclusive(() => task(id)).catch(() => undefined);
}

/** Skips the drafts that have a pending operation, since their rows do not describe the device. */
function runForEachSettledDraft(context: SyncContext, draftIds: string[], task: Task): Promise<void> {
  return runForEachId(context, draftIds, async (draftId) => {
    if ((await findPendingOperation(context.connection, draftId)) === null) await task(draftId);
  });
}

function listUpcomingIds({ adapters, connection }: SyncContext): Promise<string[]> {
  // West of UTC, the local date can be one day before the UTC date.
  return listUpcomingDraftIds(connection, addDays(getDatePart(adapters.clock.getCurrentTime()), -1));
}

async function replayOperations(context: SyncContext, { findCalendar }: EntryLocator): Promise<void> {
  await runForEachId(context, await listPendingDraftIds(context.connection), async (draftId) => {
    const operation = await findPendingOperation(context.connection, draftId);
    // A hidden calendar cannot be searched for an entry that was created just before the interruption.
    const isUnverifiable = operation?.nextEntries.some(
      ({ entryId, calendarId }) => entryId === null && findCalendar(calendarId)?.isVisible === false,
    );
    if (!isUnverifiable) await completePendingOperation(context, draftId);
  });
}

async function reconcileEntries(context: SyncContext): Promise<void> {
  const locator = await createEntryLocator(context.adapters);
  await replayOperations(context, locator);
  // A wide search lists years of entries, which is too slow to repeat for a known removal at every foreground.
  await runForEachSettledDraft(context, await listUpcomingIds(context), (draftId) =>
    readEventBack(context, draftId, { locator, removedEntryRange: 'near' }),
  );
}

async function replayScanDeletions(context: SyncContext, hasCalendarAccess: boolean): Promise<void> {
  await runForEachId(context, await listScanIdsPendingDeletion(context.connection), async (scanId) => {
    const needsCalendar = (await listLinkedDraftIds(context.connection, scanId)).length > 0;
    if (hasCalendarAccess || !needsCalendar) await completeScanDeletion(context, scanId);
  });
}

async function reconcileReminders(context: SyncContext, hasCalendarAccess: boolean): Promise<void> {
  const pendingRequests = await context.adapters.notificationScheduler.listPendingNotifications();
  const environment = { hasCalendarAccess, pendingRequests, canNotify: await canNotifyOnTime(context.adapters) };
  // Expired and orphaned notifications go first, which frees their capacity for the soonest upcoming events.
  const draftIds = [
    ...pendingRequests.map(({ draftId }) => draftId),
    ...(await listNotificationDraftIds(context.connection)),
    ...(await listUpcomingIds(context)),
  ];
  await runForEachSettledDraft(context, draftIds, (draftId) => reconcileReminder(context, draftId, environment));
}

/** Never prompts and never rejects: the next reconciliation retries whatever fails. */
export async function reconcileEvents(context: SyncContext): Promise<void> {
  const hasCalendarAccess = (await context.adapters.calendar.getPermission().catch(() => null)) === 'granted';
  if (hasCalendarAccess) await reconcileEntries(context).catch(() => undefined);
  await replayScanDeletions(context, hasCalendarAccess).catch(() => undefined);
  await reconcileReminders(context, hasCalendarAccess).catch(() => undefined);
}
