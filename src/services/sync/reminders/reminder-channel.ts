import { getTriggerTime } from './notifications';
import type { EventContent } from '../../../domain/event-draft';
import type { ReminderChannel } from '../../../domain/reminder';
import type { Adapters } from '../../../ports/adapters';
import { listNotificationDraftIds } from '../../../storage/sync/saved-event-queries';
import type { ServiceContext } from '../../service-context';

/** iOS silently discards pending notifications beyond 64. */
const MAX_PENDING_NOTIFICATIONS = 60;

/** The reminder of a repeating event applies to its later occurrences too, so it is never past. */
export function isReminderPast(adapters: Adapters, event: EventContent): boolean {
  return event.reminderMinutes !== null && event.recurrence === null && getTriggerTime(adapters, event) === null;
}

/** Prompts if the user has never been asked and a notification could deliver the reminder of `event`. */
export async function requestNotificationPermission(adapters: Adapters, event: EventContent): Promise<void> {
  if (event.recurrence !== null || getTriggerTime(adapters, event) === null) return;
  const { notificationScheduler } = adapters;
  if ((await notificationScheduler.getPermission()) === 'undetermined') await notificationScheduler.requestPermission();
}

export async function canNotifyOnTime({ notificationScheduler }: Adapters): Promise<boolean> {
  return (await notificationScheduler.getPermission()) === 'granted' && notificationScheduler.canScheduleExactly();
}

/** Selects a notification unless it would be lost or late. `canNotify` comes from `canNotifyOnTime`. */
export async function selectReminderChannel(
  { adapters, connection }: ServiceContext,
  draftId: string,
  event: EventContent,
  canNotify: boolean,
): Promise<ReminderChannel> {
  if (event.reminderMinutes === null || isReminderPast(adapters, event)) return 'none';
  if (event.recurrence !== null || !canNotify) return 'calendar-alarm';
  const otherDraftIds = (await listNotificationDraftIds(connection)).filter((id) => id !== draftId);
  return otherDraftIds.length < MAX_PENDING_NOTIFICATIONS ? 'notification' : 'calendar-alarm';
}
