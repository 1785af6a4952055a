import { diffEntryContent, getSchedule } from './entry-content';
import type { LinkedEvent } from './linked-event';
import { parseLocation, type EventContent } from '../../../domain/event-draft';
import { getAlarmMinutes, REMINDER_CHOICES, type ReminderMinutes } from '../../../domain/reminder';
import type { EventTiming } from '../../../domain/time';
import type { LinkedEntry } from '../../../storage/sync/linked-entry-repository';

function hasReminderAlarm({ content, reminderAlarmMinutes }: LinkedEntry): boolean {
  return content.alarmMinutes.some((minutes) => minutes === reminderAlarmMinutes);
}

/** Returns the reminder choice that equals an alarm of `entries`, or `null`. */
function findAlarmReminder(timing: EventTiming, entries: LinkedEntry[]): ReminderMinutes | null {
  const alarmMinutes = entries.flatMap(({ content }) => content.alarmMinutes);
  return REMINDER_CHOICES.find((choice) => alarmMinutes.includes(getAlarmMinutes(timing, choice))) ?? null;
}

/** Returns the changes that bring the draft of `event` up to date. `currentEntries` parallels `event.entries`. */
export function findExternalEdits(
  { draft, entries }: LinkedEvent,
  currentEntries: LinkedEntry[],
): Partial<EventContent> {
  const edits: Partial<EventContent> = {};
  for (const [index, current] of currentEntries.entries()) {
    const previous = entries[index] ?? current;
    const { title, notes, location, start } = diffEntryContent(previous.content, current.content) ?? {};
    if (current.calendarId !== previous.calendarId) edits.calendarId = current.calendarId;
    if (title !== undefined) edits.title = title;
    if (notes !== undefined) edits.notes = notes;
    if (location !== undefined) Object.assign(edits, parseLocation(location, draft));
    // One rescheduled entry among several is an exception to the series, which a draft cannot express.
    if (start !== undefined && entries.length === 1) Object.assign(edits, getSchedule(current.content));
  }
  const presentEntries = currentEntries.filter(({ isRemoved }) => !isRemoved);
  const isAlarmEdited = presentEntries.length > 0 && !presentEntries.some(hasReminderAlarm);
  if (draft.reminderChannel === 'calendar-alarm' && isAlarmEdited) {
    edits.reminderMinutes = findAlarmReminder({ ...draft, ...edits }, presentEntries);
  }
  return edits;
}
