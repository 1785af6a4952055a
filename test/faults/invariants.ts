import type { SimulatedPhone } from './simulated-phone';
import type { EventDraft } from '../../src/domain/event-draft';
import { listOccurrences } from '../../src/domain/recurrence-occurrences';
import { getAlarmMinutes, getReminderTime } from '../../src/domain/reminder';
import { deriveScanStatus } from '../../src/domain/scan';
import type { CalendarEntry } from '../../src/ports/calendar';
import { queryDrafts } from '../../src/storage/draft-repository';
import { listLinkedEntries } from '../../src/storage/sync/linked-entry-repository';
import { listPendingDraftIds } from '../../src/storage/sync/pending-operation-repository';
import { listScanIdsPendingDeletion } from '../../src/storage/sync/scan-deletion-repository';
import { createPageRequest } from '../support/create-test-services';

/** The alarm that the simulated user adds in the calendar app. It equals no reminder choice. */
export const USER_ALARM_MINUTES = 120;

const COMPARED_OCCURRENCE_COUNT = 5;

function assertEqual(invariant: string, actual: unknown, expected: unknown): void {
  const [actualText, expectedText] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (actualText !== expectedText) throw new Error(`Violated "${invariant}": ${actualText}, expected ${expectedText}`);
}

function listOccurrenceKeys(schedules: (EventDraft | CalendarEntry)[]): string[] {
  return schedules
    .flatMap((schedule) => listOccurrences({ ...schedule, timeZone: schedule.timeZone! }, COMPARED_OCCURRENCE_COUNT))
    .map(({ start, end }) => `${start}/${end}`)
    .sort()
    .slice(0, COMPARED_OCCURRENCE_COUNT);
}

function checkEntryContent(draft: EventDraft, entries: CalendarEntry[]): void {
  assertEqual('entries hold the occurrences of their draft', listOccurrenceKeys(entries), listOccurrenceKeys([draft]));
  for (const { title, notes, calendarId } of entries) {
    const expected = [draft.title, draft.notes, draft.calendarId];
    assertEqual('entries hold the values of their draft', [title, notes, calendarId], expected);
  }
}

/** Returns the trigger time of the notification that `draft` must have, or `null` if it must have none. */
function checkReminder(
  { device: { clock, notificationScheduler } }: SimulatedPhone,
  draft: EventDraft,
  entries: CalendarEntry[],
) {
  const { reminderMinutes, reminderChannel, recurrence } = draft;
  const reminderTime = reminderMinutes === null ? null : getReminderTime(draft, reminderMinutes, clock.getTimeZone());
  const isPast = reminderTime !== null && recurrence === null && reminderTime <= clock.getCurrentTime();
  const needsChannel = reminderTime !== null && !isPast && entries.length > 0;
  assertEqual('exactly the upcoming reminders have a channel', reminderChannel !== 'none', needsChannel);

  const expectedAlarms = reminderChannel === 'calendar-alarm' ? [getAlarmMinutes(draft, reminderMinutes!)] : [];
  for (const { alarmMinutes } of isPast ? [] : entries) {
    const reminderAlarms = alarmMinutes.filter((minutes) => minutes !== USER_ALARM_MINUTES);
    assertEqual('alarms agree with the reminder channel', reminderAlarms, expectedAlarms);
  }
  if (reminderChannel !== 'notification') return null;
  assertEqual('a notification can fire', [notificationScheduler.state.permission, recurrence], ['granted', null]);
  return reminderTime;
}

async function checkEvents(phone: SimulatedPhone, drafts: EventDraft[], exceptionDraftIds: Set<string>): Promise<void> {
  const { calendar, database, notificationScheduler } = phone.device;
  const expectedMarkers: string[] = [];
  const expectedNotifications: string[] = [];
  for (const draft of drafts.filter(({ status }) => status === 'saved')) {
    const links = (await listLinkedEntries(database, draft.id)).filter(({ isRemoved }) => !isRemoved);
    const entries = links.flatMap((link) => calendar.state.entries.filter(({ marker }) => marker === link.marker));
    expectedMarkers.push(...links.map(({ marker }) => marker));
    const linkFields = [draft.calendarEventId, draft.isRemovedFromCalendar];
    assertEqual('a draft names its first entry', linkFields, [entries[0]?.id ?? null, entries.length === 0]);
    if (!exceptionDraftIds.has(draft.id)) checkEntryContent(draft, entries);
    const triggerTime = checkReminder(phone, draft, entries);
    if (triggerTime !== null) expectedNotifications.push([draft.id, draft.title, triggerTime].join());
  }

  const markers = calendar.state.entries.flatMap(({ marker }) => marker ?? []);
  assertEqual('no entry is duplicated, orphaned or missing', markers.sort(), expectedMarkers.sort());
  const { pending } = notificationScheduler.state;
  const notifications = pending.map(({ draftId, title, triggerTime }) => [draftId, title, triggerTime].join());
  assertEqual('no notification is duplicated, orphaned or missing', notifications.sort(), expectedNotifications.sort());
}

async function checkScans({ device, services }: SimulatedPhone, allDrafts: EventDraft[]): Promise<void> {
  const searchScans = async (query: string) => (await services.scans.listScans(createPageRequest(query))).scans;
  const scans = await searchScans('');
  const imageScanIds = await device.imageStore.listScanIds();
  assertEqual('no image is orphaned or missing', imageScanIds.sort(), scans.map(({ id }) => id).sort());

  const drafts = allDrafts.filter(({ status }) => status !== 'deleted');
  for (const { id, status, eventCount, savedCount } of scans) {
    const scanDrafts = drafts.filter(({ scanId }) => scanId === id);
    const counts = [scanDrafts.length, scanDrafts.filter((draft) => draft.status === 'saved').length] as const;
    assertEqual(
      'scan status agrees with the drafts',
      [status, eventCount, savedCount],
      [deriveScanStatus(...counts), ...counts],
    );
  }

  const rawTexts = await device.database.queryRows<{ scanId: string; text: string }>(
    'SELECT id AS scanId, raw_text AS text FROM scans',
  );
  const texts = [...rawTexts, ...drafts.map(({ scanId, title }) => ({ scanId, text: title }))];
  for (const { title } of allDrafts.filter((draft) => draft.title !== '')) {
    const expectedIds = new Set(texts.filter(({ text }) => text.includes(title)).map(({ scanId }) => scanId));
    const foundIds = (await searchScans(title)).map(({ id }) => id);
    assertEqual('search agrees with the rows', foundIds.sort(), [...expectedIds].sort());
  }
}

/**
 * Throws unless the database and the device agree. The user has removed or separately edited an entry of each of
 * `exceptionDraftIds`, so their entries may differ from them.
 */
export async function checkInvariants(phone: SimulatedPhone, exceptionDraftIds = new Set<string>()): Promise<void> {
  const { database } = phone.device;
  const drafts = await queryDrafts(database, '');
  await checkEvents(phone, drafts, exceptionDraftIds);
  await checkScans(phone, drafts);
  const pendingIds = [...(await listPendingDraftIds(database)), ...(await listScanIdsPendingDeletion(database))];
  assertEqual('no operation is pending', pendingIds, []);
}
