import { getLastEndDate } from '../../domain/recurrence-occurrences';
import type { LocalDate } from '../../domain/time';
import type { CalendarEntryContent } from '../../ports/calendar';
import { queryIds, type SqlReader, type Transaction } from '../sql';
import { defineTable } from '../table';

export interface EntryContent extends Omit<CalendarEntryContent, 'marker'> {
  timeZone: string;
}

/** The link between a draft and one of its calendar entries. */
export interface LinkedEntry {
  marker: string;
  /** The last known id. `null` until the entry has been created. */
  entryId: string | null;
  calendarId: string;
  /** The entry was deleted outside this app. */
  isRemoved: boolean;
  /** The alarm that this app last wrote for the reminder. Every other alarm is the user's. */
  reminderAlarmMinutes: number | null;
  /** The values last written to or read from the calendar. */
  content: EntryContent;
}

const UNBOUNDED_LAST_DATE: LocalDate = '9999-12-31';

const entryTable = defineTable<LinkedEntry & { draftId: string; lastDate: LocalDate }>('calendar_entries', {
  draftId: { name: 'draft_id' },
  marker: { name: 'marker' },
  entryId: { name: 'entry_id' },
  calendarId: { name: 'calendar_id' },
  isRemoved: { name: 'is_removed', encoding: 'boolean' },
  reminderAlarmMinutes: { name: 'reminder_alarm_minutes' },
  lastDate: { name: 'last_date' },
  content: { name: 'content', encoding: 'json' },
});

export function listLinkedEntries(reader: SqlReader, draftId: string): Promise<LinkedEntry[]> {
  return entryTable.selectRecords(reader, 'WHERE draft_id = ? ORDER BY rowid', [draftId]);
}

export async function replaceLinkedEntries(
  transaction: Transaction,
  draftId: string,
  entries: LinkedEntry[],
): Promise<void> {
  await transaction.executeSql('DELETE FROM calendar_entries WHERE draft_id = ?', [draftId]);
  await entryTable.insertRecords(
    transaction,
    entries.map((entry) => ({ ...entry, draftId, lastDate: getLastEndDate(entry.content) ?? UNBOUNDED_LAST_DATE })),
  );
}

/** Lists the drafts with an entry that ends on or after `earliestDate`, soonest first. */
export function listUpcomingDraftIds(reader: SqlReader, earliestDate: LocalDate): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT id FROM drafts WHERE id IN (SELECT draft_id FROM calendar_entries WHERE last_date >= ?)
     ORDER BY start_time`,
    [earliestDate],
  );
}
