import { translate } from './translate';
import type { ReminderMinutes } from '../domain/reminder';

export function formatReminder(reminderMinutes: ReminderMinutes | null): string {
  return translate(reminderMinutes === null ? 'reminder.none' : `reminder.minutes.${reminderMinutes}`);
}
