import { PADDING_COLUMN } from '../../row-padding';

export const SYNC_SCHEMA = `
-- The calendar entries of each saved draft, with their last synchronized content.
CREATE TABLE calendar_entries (
  draft_id TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
  marker TEXT NOT NULL,
  entry_id TEXT,
  calendar_id TEXT NOT NULL,
  is_removed INTEGER NOT NULL,
  reminder_alarm_minutes INTEGER,
  last_date TEXT NOT NULL,
  ${PADDING_COLUMN},
  content TEXT NOT NULL,
  UNIQUE (draft_id, marker)
) STRICT;

CREATE INDEX calendar_entries_by_last_date ON calendar_entries (last_date, draft_id);
CREATE INDEX drafts_saved_by_start ON drafts (start_time) WHERE status = 'saved';
CREATE INDEX drafts_with_notification ON drafts (id) WHERE reminder_channel = 'notification';

-- A row commits before its operation's first device call, and is deleted together with the operation's result.
CREATE TABLE pending_operations (
  draft_id TEXT PRIMARY KEY REFERENCES drafts (id) ON DELETE CASCADE,
  ${PADDING_COLUMN},
  operation TEXT NOT NULL
) STRICT;

CREATE TABLE pending_scan_deletions (scan_id TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE) STRICT;
`;
