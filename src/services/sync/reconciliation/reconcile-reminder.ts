import type { EventDraft } from '../../../domain/event-draft';
import { getReminderTime, type ReminderChannel } from '../../../domain/reminder';
import type { NotificationRequest } from '../../../ports/notification-scheduler';
import type { Clock } from '../../../ports/system';
import { getDraft, updateDraft } from '../../../storage/draft-repository';
import { listLinkedEntries } from '../../../storage/sync/linked-entry-repository';
import type { ServiceContext } from '../../service-context';
import { getReminderAlarm } from '../entries/entry-content';
import type { LinkedEvent } from '../entries/linked-event';
import { readEventBack } from '../entries/read-back';
import { performOperation } from '../operations/operation-runner';
import { createChannelOperation } from '../operations/save-operation';
import { getReminderFields, writeNotification } from '../reminders/notifications';
import { selectReminderChannel } from '../reminders/reminder-channel';

/** The device state that one reconciliation reads once for all reminders. */
interface ReminderEnvironment {
  hasCalendarAccess: boolean;
  canNotify: boolean;
  pendingRequests: NotificationRequest[];
}

/** A correct request whose trigger is imminent can no longer be scheduled again, so it must not be cancelled. */
function isTriggerImminent(clock: Clock, { triggerTime }: NotificationRequest, draft: EventDraft | null): boolean {
  if (draft === null || draft.calendarEventId === null || draft.reminderMinutes === null) return false;
  const reminderTime = getReminderTime(draft, draft.reminderMinutes, clock.getTimeZone());
  return triggerTime === reminderTime && triggerTime > clock.getCurrentTime();
}

/** Cancels only a pending `request`, because cancelling also dismisses a delivered notification. */
async function clearReminder(
  { adapters, connection }: ServiceContext,
  draft: EventDraft | null,
  request: NotificationRequest | undefined,
): Promise<void> {
  if (request !== undefined) {
    if (isTriggerImminent(adapters.clock, request, draft)) return;
    await adapters.notificationScheduler.cancelNotification(request.identifier);
  }
  if (draft === null || draft.reminderChannel === 'none') return;
  const reminderFields = getReminderFields(draft.id, 'none');
  await connection.runTransaction((transaction) => updateDraft(transaction, draft.id, reminderFields));
}

/** An alarm's offset is outdated after an external edit has switched the event between timed and all-day. */
function needsEntryUpdate({ draft, entries }: LinkedEvent, channel: ReminderChannel): boolean {
  const expectedAlarm = channel === 'calendar-alarm' ? getReminderAlarm(draft) : null;
  const hasOutdatedAlarm = entries.some((entry) => !entry.isRemoved && entry.reminderAlarmMinutes !== expectedAlarm);
  return hasOutdatedAlarm || channel !== draft.reminderChannel;
}

/** Recomputes the time and channel of the reminder of `draftId`, which may be missing but has no pending operation. */
export async function reconcileReminder(
  context: ServiceContext,
  draftId: string,
  { hasCalendarAccess, canNotify, pendingRequests }: ReminderEnvironment,
): Promise<void> {
  const selectChannel = async (draft: EventDraft | null): Promise<ReminderChannel> =>
    draft?.calendarEventId ? selectReminderChannel(context, draftId, draft, canNotify) : 'none';

  const draft = await getDraft(context.connection, draftId);
  const channel = await selectChannel(draft);
  if (draft === null || channel === 'none') {
    const pendingRequest = pendingRequests.find((request) => request.draftId === draftId);
    return clearReminder(context, draft, pendingRequest);
  }

  const event = { draft, entries: await listLinkedEntries(context.connection, draftId) };
  if (hasCalendarAccess && needsEntryUpdate(event, channel)) {
    // An update writes every field, and the earlier read-back may have failed or be outdated.
    const currentEvent = await readEventBack(context, draftId);
    await performOperation(context, createChannelOperation(currentEvent, await selectChannel(currentEvent.draft)));
  } else if (draft.reminderChannel === 'notification') {
    // Android lists a request even after the system has dropped its alarm, so a listed request is scheduled too.
    await writeNotification(context.adapters, draftId, draft, 'notification');
  }
}
