import { formatLocation, type EventContent } from '../../../domain/event-draft';
import { formatRecurrenceRule, type EventSchedule, type Recurrence } from '../../../domain/recurrence';
import { getAlarmMinutes } from '../../../domain/reminder';
import type { CalendarEntry } from '../../../ports/calendar';
import type { EntryContent } from '../../../storage/sync/linked-entry-repository';

const TEXT_FIELDS = ['title', 'location', 'notes'] as const;

export function getSchedule({ allDay, start, end, timeZone, recurrence }: EventSchedule): EventSchedule {
  return { allDay, start, end, timeZone, recurrence };
}

export function isSameRecurrence(left: Recurrence | null, right: Recurrence | null): boolean {
  return (left && formatRecurrenceRule(left)) === (right && formatRecurrenceRule(right));
}

/** Ignores the time zone, which iOS does not read back. */
export function isSameSchedule(left: EventSchedule, right: EventSchedule): boolean {
  return left.start === right.start && left.end === right.end && isSameRecurrence(left.recurrence, right.recurrence);
}

/** Returns the alarm that is equivalent to the reminder of `event`, or `null` when it has no reminder. */
export function getReminderAlarm(event: EventContent): number | null {
  return event.reminderMinutes === null ? null : getAlarmMinutes(event, event.reminderMinutes);
}

/** Returns `event` as one entry without alarms. */
export function createEntryContent(event: EventContent): EntryContent {
  const { title, notes } = event;
  return { ...getSchedule(event), title: title.trim(), location: formatLocation(event), notes, alarmMinutes: [] };
}

export function getEntryContent(entry: CalendarEntry, fallbackTimeZone: string): EntryContent {
  const { title, location, notes, alarmMinutes, timeZone } = entry;
  return { ...getSchedule({ ...entry, timeZone: timeZone ?? fallbackTimeZone }), title, location, notes, alarmMinutes };
}

/** Returns the values of `changed` that differ from `base`, or `null`. The schedule's fields count as one value. */
export function diffEntryContent(base: EntryContent, changed: EntryContent): Partial<EntryContent> | null {
  const changes: Partial<EntryContent> = isSameSchedule(base, changed) ? {} : getSchedule(changed);
  for (const field of TEXT_FIELDS) {
    if (base[field] !== changed[field]) changes[field] = changed[field];
  }
  if ([...base.alarmMinutes].sort().join() !== [...changed.alarmMinutes].sort().join()) {
    changes.alarmMinutes = changed.alarmMinutes;
  }
  return Object.keys(changes).length > 0 ? changes : null;
}
