import type { EventDraft } from '../../domain/event-draft';
import type { EventTiming, LocalDate } from '../../domain/time';
import { queryIds, type SqlReader } from '../sql';

type SavedEventSummary = EventTiming & Pick<EventDraft, 'id' | 'title'>;

/** Lists the drafts whose reminder channel is `notification`. */
export function listNotificationDraftIds(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, "SELECT id FROM drafts WHERE reminder_channel = 'notification'");
}

/** Lists the saved events of scans older than `scanId` whose UTC start date is in `[startDate, endDate)`. */
export async function listEarlierSavedEvents(
  reader: SqlReader,
  scanId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<SavedEventSummary[]> {
  const rows = await reader.queryRows<Omit<SavedEventSummary, 'allDay'> & { allDay: number }>(
    `SELECT drafts.id, title, all_day AS allDay, start_time AS start, end_time AS end
     FROM drafts CROSS JOIN scans ON scans.id = drafts.scan_id
     WHERE drafts.status = 'saved' AND start_time >= ? AND start_time < ? AND NOT is_removed_from_calendar
       AND scans.sequence < (SELECT sequence FROM scans WHERE id = ?)`,
    [startDate, endDate, scanId],
  );
  return rows.map((row) => ({ ...row, allDay: row.allDay === 1 }));
}

/** Lists the drafts of `scanId` that may own calendar entries: those that are saved or have a pending operation. */
export function listLinkedDraftIds(reader: SqlReader, scanId: string): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT id FROM drafts
     WHERE scan_id = ? AND (status = 'saved' OR EXISTS (SELECT 1 FROM pending_operations WHERE draft_id = drafts.id))`,
    [scanId],
  );
}
