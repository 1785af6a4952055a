import { PADDING_COLUMN } from '../../row-padding';

export const SCAN_SCHEMA = `
CREATE TABLE scans (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL CHECK (source IN ('photo', 'voice', 'text')),
  status TEXT NOT NULL CHECK (status IN ('processing', 'review', 'partial', 'saved', 'empty')),
  is_resumable INTEGER NOT NULL DEFAULT 1,
  event_count INTEGER NOT NULL DEFAULT 0,
  saved_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  reference_time TEXT NOT NULL,
  image_path TEXT,
  thumbnail_path TEXT,
  image_size TEXT,
  ${PADDING_COLUMN},
  source_image_uri TEXT,
  share_key TEXT,
  raw_text TEXT NOT NULL,
  transcript TEXT,
  blocks TEXT NOT NULL
) STRICT;

CREATE INDEX scans_unsaved ON scans (sequence) WHERE status IN ('processing', 'review', 'partial');
CREATE INDEX scans_processing ON scans (sequence) WHERE status = 'processing';
CREATE INDEX scans_shared ON scans (sequence) WHERE share_key IS NOT NULL;

CREATE TABLE drafts (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  scan_id TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('draft', 'saved', 'deleted')),
  ${PADDING_COLUMN},
  index_text TEXT,
  title TEXT NOT NULL,
  all_day INTEGER NOT NULL,
  start_time TEXT NOT NULL,
  end_time TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  stated_time_zone TEXT,
  recurrence TEXT,
  location_name TEXT,
  address TEXT,
  notes TEXT NOT NULL,
  person_name TEXT,
  reminder_minutes INTEGER,
  reminder_channel TEXT NOT NULL CHECK (reminder_channel IN ('notification', 'calendar-alarm', 'none')),
  notification_id TEXT,
  calendar_id TEXT,
  calendar_event_id TEXT,
  is_removed_from_calendar INTEGER NOT NULL,
  saved_at TEXT,
  unsaved_edits TEXT,
  confidence TEXT NOT NULL,
  evidence TEXT NOT NULL
) STRICT;

CREATE INDEX drafts_by_scan ON drafts (scan_id);

-- Deleted photo scans whose files may still exist. Reconciliation deletes the files, then the row.
CREATE TABLE pending_image_deletions (scan_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TRIGGER photo_scan_deleted AFTER DELETE ON scans WHEN old.source = 'photo' BEGIN
  REPLACE INTO pending_image_deletions VALUES (old.id);
END;

CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;

-- Scans whose derived data must be recomputed before the open transaction commits. Empty between transactions.
CREATE TABLE stale_scans (sequence INTEGER PRIMARY KEY, is_text_changed INTEGER NOT NULL) STRICT;

CREATE TRIGGER scan_inserted AFTER INSERT ON scans BEGIN
  REPLACE INTO stale_scans VALUES (new.sequence, new.raw_text != '');
END;
CREATE TRIGGER scan_status_changed AFTER UPDATE OF status ON scans BEGIN
  INSERT OR IGNORE INTO stale_scans VALUES (new.sequence, FALSE);
END;
CREATE TRIGGER scan_text_changed AFTER UPDATE OF raw_text ON scans WHEN old.raw_text != new.raw_text BEGIN
  REPLACE INTO stale_scans VALUES (new.sequence, TRUE);
  DELETE FROM source_texts WHERE scan_sequence = new.sequence;
  UPDATE drafts SET index_text = NULL WHERE scan_id = new.id;
END;
CREATE TRIGGER scan_deleted AFTER DELETE ON scans BEGIN
  REPLACE INTO stale_scans VALUES (old.sequence, FALSE);
END;

CREATE TRIGGER draft_inserted AFTER INSERT ON drafts BEGIN
  REPLACE INTO stale_scans SELECT sequence, TRUE FROM scans WHERE id = new.scan_id;
END;
CREATE TRIGGER draft_status_changed AFTER UPDATE OF status ON drafts WHEN old.status != new.status BEGIN
  INSERT OR IGNORE INTO stale_scans SELECT sequence, FALSE FROM scans WHERE id = new.scan_id;
END;
CREATE TRIGGER draft_text_changed AFTER UPDATE OF scan_id, status, title, location_name, address, notes ON drafts
WHEN (old.scan_id, old.status = 'deleted', old.title, old.location_name, old.address, old.notes)
  IS NOT (new.scan_id, new.status = 'deleted', new.title, new.location_name, new.address, new.notes) BEGIN
  REPLACE INTO stale_scans SELECT sequence, TRUE FROM scans WHERE id IN (old.scan_id, new.scan_id);
  UPDATE drafts SET index_text = NULL WHERE sequence = new.sequence;
END;
CREATE TRIGGER draft_deleted AFTER DELETE ON drafts BEGIN
  REPLACE INTO stale_scans SELECT sequence, TRUE FROM scans WHERE id = old.scan_id;
END;
`;
