import type { SqlReader, Transaction } from './sql';
import { defineTable } from './table';
import type { EventDraft } from '../domain/event-draft';
import type { SqlValue } from '../ports/database';

const draftTable = defineTable<EventDraft>('drafts', {
  id: { name: 'id' },
  scanId: { name: 'scan_id' },
  status: { name: 'status' },
  title: { name: 'title' },
  allDay: { name: 'all_day', encoding: 'boolean' },
  start: { name: 'start_time' },
  end: { name: 'end_time' },
  timeZone: { name: 'time_zone' },
  statedTimeZone: { name: 'stated_time_zone' },
  recurrence: { name: 'recurrence', encoding: 'json' },
  locationName: { name: 'location_name' },
  address: { name: 'address' },
  notes: { name: 'notes' },
  personName: { name: 'person_name' },
  reminderMinutes: { name: 'reminder_minutes' },
  reminderChannel: { name: 'reminder_channel' },
  notificationId: { name: 'notification_id' },
  calendarId: { name: 'calendar_id' },
  calendarEventId: { name: 'calendar_event_id' },
  isRemovedFromCalendar: { name: 'is_removed_from_calendar', encoding: 'boolean' },
  savedAt: { name: 'saved_at' },
  unsavedEdits: { name: 'unsaved_edits', encoding: 'json' },
  confidence: { name: 'confidence', encoding: 'json' },
  evidence: { name: 'evidence', encoding: 'json' },
});

/** `clause` follows `SELECT … FROM drafts`. Deleted drafts are included unless it excludes them. */
export function queryDrafts(reader: SqlReader, clause: string, parameters?: SqlValue[]): Promise<EventDraft[]> {
  return draftTable.selectRecords(reader, clause, parameters);
}

/** Also returns a draft with status `deleted`. */
export async function getDraft(reader: SqlReader, draftId: string): Promise<EventDraft | null> {
  const [draft] = await queryDrafts(reader, 'WHERE id = ?', [draftId]);
  return draft ?? null;
}

/** Omits missing drafts, and includes those with status `deleted`. */
export function getDrafts(reader: SqlReader, draftIds: string[]): Promise<EventDraft[]> {
  return queryDrafts(reader, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(draftIds)]);
}

/** Lists the drafts of `scanId` that are not deleted, in order of creation. */
export function listDrafts(reader: SqlReader, scanId: string): Promise<EventDraft[]> {
  return queryDrafts(reader, "WHERE scan_id = ? AND status != 'deleted' ORDER BY sequence", [scanId]);
}

/** Excludes deleted drafts. */
export async function countDrafts(reader: SqlReader, scanId: string): Promise<number> {
  const [row] = await reader.queryRows<{ draftCount: number }>(
    "SELECT count(*) AS draftCount FROM drafts WHERE scan_id = ? AND status != 'deleted'",
    [scanId],
  );
  return row?.draftCount ?? 0;
}

export function insertDrafts(transaction: Transaction, ...drafts: EventDraft[]): Promise<void> {
  return draftTable.insertRecords(transaction, drafts);
}

/** Writes only the properties in `changes`. Does nothing when `draftId` is missing. */
export function updateDraft(transaction: Transaction, draftId: string, changes: Partial<EventDraft>): Promise<void> {
  return draftTable.updateRecord(transaction, draftId, changes);
}
