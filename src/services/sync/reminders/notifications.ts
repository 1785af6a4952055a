import { getLocationLabel, type EventContent, type EventDraft } from '../../../domain/event-draft';
import { getReminderTime, type ReminderChannel } from '../../../domain/reminder';
import type { Instant } from '../../../domain/time';
import { getFormatContext } from '../../../i18n/format-context';
import { formatDateRange, formatEventTitle, formatTimeRange, joinCaptionParts } from '../../../i18n/format-event';
import type { Adapters } from '../../../ports/adapters';

/** iOS rejects a trigger time that has passed when the request reaches it. */
const SCHEDULING_MARGIN_MILLISECONDS = 5000;

function getNotificationId(draftId: string): string {
  return `reminder-${draftId}`;
}

function formatNotificationBody(adapters: Adapters, event: EventContent): string {
  const context = getFormatContext(adapters);
  return joinCaptionParts([formatDateRange(event, context), formatTimeRange(event, context), getLocationLabel(event)]);
}

/** Returns the reminder time of the first occurrence, or `null` when there is none or it can no longer be scheduled. */
export function getTriggerTime({ clock }: Adapters, event: EventContent): Instant | null {
  if (event.reminderMinutes === null) return null;
  const reminderTime = getReminderTime(event, event.reminderMinutes, clock.getTimeZone());
  const delayMilliseconds = Date.parse(reminderTime) - Date.parse(clock.getCurrentTime());
  return delayMilliseconds > SCHEDULING_MARGIN_MILLISECONDS ? reminderTime : null;
}

export function getReminderFields(
  draftId: string,
  reminderChannel: ReminderChannel,
): Pick<EventDraft, 'reminderChannel' | 'notificationId'> {
  return { reminderChannel, notificationId: reminderChannel === 'notification' ? getNotificationId(draftId) : null };
}

export function cancelNotification({ notificationScheduler }: Adapters, draftId: string): Promise<void> {
  return notificationScheduler.cancelNotification(getNotificationId(draftId));
}

/** Schedules the notification of `draftId` if `channel` calls for one, and cancels it otherwise. Idempotent. */
export async function writeNotification(
  adapters: Adapters,
  draftId: string,
  event: EventContent,
  channel: ReminderChannel,
): Promise<void> {
  const triggerTime = channel === 'notification' ? getTriggerTime(adapters, event) : null;
  if (triggerTime === null) return cancelNotification(adapters, draftId);
  await adapters.notificationScheduler.scheduleNotification({
    identifier: getNotificationId(draftId),
    draftId,
    title: formatEventTitle(event.title),
    body: formatNotificationBody(adapters, event),
    triggerTime,
  });
}
