import type { FormatContext } from './format-context';
import { formatDateTime } from './format-date';
import { getString } from './get-string';
import { convertToLocalDateTime } from '../domain/event-timing';
import { getReminderTime, type ReminderMinutes } from '../domain/reminder';
import type { EventTiming, Instant } from '../domain/time';

export function formatReminder(reminderMinutes: ReminderMinutes | null): string {
  return getString(reminderMinutes === null ? 'reminder.none' : `reminder.minutes.${reminderMinutes}`);
}

/** Returns the reminder's date and time, or `null` when it is not after `referenceTime`. */
export function formatReminderTime(
  timing: EventTiming,
  reminderMinutes: ReminderMinutes,
  referenceTime: Instant,
  context: FormatContext,
): string | null {
  const reminderTime = getReminderTime(timing, reminderMinutes, context.timeZone);
  if (reminderTime <= referenceTime) return null;
  return formatDateTime(convertToLocalDateTime(reminderTime, context.timeZone), context);
}
