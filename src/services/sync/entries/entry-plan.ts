import { createEntryContent, diffEntryContent, getReminderAlarm, isSameRecurrence } from './entry-content';
import type { LinkedEvent } from './linked-event';
import type { EventContent } from '../../../domain/event-draft';
import { getDurationMilliseconds } from '../../../domain/event-timing';
import type { EventSchedule } from '../../../domain/recurrence';
import type { ReminderChannel } from '../../../domain/reminder';
import type { LinkedEntry } from '../../../storage/sync/linked-entry-repository';

/** Android shows the marker in the notes, so it holds only the last group of the UUID: 48 random bits. */
const MARKER_ID_LENGTH = 12;

/** Sequence numbers continue after those in use, because a replacement coexists with the entry that it replaces. */
function createMarker({ draft, entries }: LinkedEvent, index: number): string {
  const lastSequence = Math.max(0, ...entries.map(({ marker }) => Number(marker.split('.').pop())));
  return `${draft.id.slice(-MARKER_ID_LENGTH)}.${lastSequence + index + 1}`;
}

/** An update cannot change an entry's calendar, its rule or, on Android, the duration of an all-day series. */
function canUpdateEntry(entry: LinkedEntry, schedule: EventSchedule, calendarId: string): boolean {
  const { allDay, recurrence } = schedule;
  const isDurationChanged = getDurationMilliseconds(entry.content) !== getDurationMilliseconds(schedule);
  if (allDay && recurrence !== null && (isDurationChanged || !entry.content.allDay)) return false;
  return !entry.isRemoved && entry.calendarId === calendarId && isSameRecurrence(entry.content.recurrence, recurrence);
}

function listUserAlarms(entry: LinkedEntry | undefined): number[] {
  return entry?.content.alarmMinutes.filter((minutes) => minutes !== entry.reminderAlarmMinutes) ?? [];
}

/** A removed entry keeps its last synchronized content, so its old values are no external edit if it reappears. */
function mapPresentEntries(entries: LinkedEntry[], mapEntry: (entry: LinkedEntry) => LinkedEntry): LinkedEntry[] {
  return entries.map((entry) => (entry.isRemoved ? entry : mapEntry(entry)));
}

/** Returns the entries of `event` with the text that `content` changes. Each keeps its other external edits. */
export function planTextUpdate({ draft, entries }: LinkedEvent, content: EventContent): LinkedEntry[] {
  const changes = diffEntryContent(createEntryContent(draft), createEntryContent(content));
  return mapPresentEntries(entries, (entry) => ({ ...entry, content: { ...entry.content, ...changes } }));
}

/** Returns one entry for each of `schedules`: an entry of `event` where that can be updated, else a new one. */
export function planScheduleUpdate(
  event: LinkedEvent,
  content: EventContent & { calendarId: string },
  schedules: EventSchedule[],
): LinkedEntry[] {
  const { calendarId } = content;
  return schedules.map((schedule, index) => {
    const previousEntry = event.entries[index];
    const alarmMinutes = listUserAlarms(previousEntry ?? event.entries[0]);
    const entryContent = { ...createEntryContent(content), ...schedule, alarmMinutes };
    if (previousEntry && canUpdateEntry(previousEntry, schedule, calendarId)) {
      return { ...previousEntry, content: entryContent };
    }
    const marker = createMarker(event, index);
    return { marker, entryId: null, calendarId, isRemoved: false, reminderAlarmMinutes: null, content: entryContent };
  });
}

/** Replaces the alarm for the reminder of `previous` with the one that `next` needs on `channel`, if any. */
export function replaceReminderAlarm(
  entries: LinkedEntry[],
  previous: EventContent,
  next: EventContent,
  channel: ReminderChannel,
): LinkedEntry[] {
  const replacedAlarms = [getReminderAlarm(previous), getReminderAlarm(next)];
  const reminderAlarmMinutes = channel === 'calendar-alarm' ? getReminderAlarm(next) : null;
  return mapPresentEntries(entries, (entry) => {
    const alarmMinutes = listUserAlarms(entry).filter((minutes) => !replacedAlarms.includes(minutes));
    if (reminderAlarmMinutes !== null) alarmMinutes.push(reminderAlarmMinutes);
    return { ...entry, reminderAlarmMinutes, content: { ...entry.content, alarmMinutes } };
  });
}
