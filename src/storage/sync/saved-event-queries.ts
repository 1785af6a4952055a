import type { EventDraft } from '../../domain/event-draft';
import type { LocalDate } from '../../domain/time';
import { queryDrafts } from '../draft-repository';
import { queryIds, type SqlReader } from '../sql';

/** Lists the drafts whose reminder channel is `notification`. */
export function listNotificationDraftIds(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, "SELECT id FROM drafts WHERE reminder_channel = 'notification'");
}

/** Lists the saved events of scans older than `scanId` that start on one of `utcDates`. */
export function listEarlierSavedEvents(
  reader: SqlReader,
  scanId: string,
  utcDates: LocalDate[],
): Promise<EventDraft[]> {
  return queryDrafts(
    reader,
    `WHERE sequence IN (
       SELECT sequence FROM json_each(?) CROSS JOIN drafts
       WHERE status = 'saved' AND start_time >= value AND start_time < date(value, '+1 day')
     )
     AND NOT is_removed_from_calendar
     AND (SELECT sequence FROM scans WHERE id = scan_id) < (SELECT sequence FROM scans WHERE id = ?)
     ORDER BY start_time`,
    [JSON.stringify(utcDates), scanId],
  );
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
