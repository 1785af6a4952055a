import { PADDING_COLUMN } from '../../row-padding';
import { addPartitionPrefix } from '../../search/trigram-hashes';

/**
 * The rowid of an index row is the negated sequence of its scan: FTS5 reads and edits its lowest rowids fastest.
 * Erasing a hash seeks in every segment and rewrites a page, so segments are merged early and pages are small.
 */
function defineSearchIndex(tableName: string): string {
  return `
CREATE VIRTUAL TABLE ${tableName} USING fts5 (hashes, content = '', detail = none, columnsize = 0, tokenize = ascii);
INSERT INTO ${tableName} (${tableName}, rank) VALUES ('secure-delete', 1), ('crisismerge', 2), ('pgsz', 250);`;
}

export const SEARCH_SCHEMA = `
CREATE TABLE source_texts (
  scan_sequence INTEGER PRIMARY KEY REFERENCES scans (sequence) ON DELETE CASCADE,
  is_archived INTEGER NOT NULL DEFAULT 0,
  ${PADDING_COLUMN},
  text TEXT NOT NULL,
  hashes TEXT NOT NULL,
  partitioned_hashes TEXT AS (${addPartitionPrefix('hashes', 'scan_sequence')}) VIRTUAL
) STRICT;

CREATE INDEX source_texts_recent ON source_texts (scan_sequence) WHERE NOT is_archived;
${defineSearchIndex('recent_search')}
${defineSearchIndex('archive_search')}

CREATE TRIGGER source_text_inserted AFTER INSERT ON source_texts BEGIN
  INSERT INTO recent_search (rowid, hashes) VALUES (-new.scan_sequence, new.hashes);
END;
CREATE TRIGGER source_text_deleted AFTER DELETE ON source_texts BEGIN
  INSERT INTO recent_search (recent_search, rowid, hashes)
    SELECT 'delete', -old.scan_sequence, old.hashes WHERE NOT old.is_archived;
  INSERT INTO archive_search (archive_search, rowid, hashes)
    SELECT 'delete', -old.scan_sequence, old.partitioned_hashes WHERE old.is_archived;
END;

CREATE TABLE draft_texts (
  scan_sequence INTEGER PRIMARY KEY REFERENCES scans (sequence) ON DELETE CASCADE,
  ${PADDING_COLUMN},
  text TEXT NOT NULL,
  hashes TEXT NOT NULL
) STRICT;
${defineSearchIndex('draft_search')}

CREATE TRIGGER draft_text_inserted AFTER INSERT ON draft_texts BEGIN
  INSERT INTO draft_search (rowid, hashes) VALUES (-new.scan_sequence, new.hashes);
END;
CREATE TRIGGER draft_text_deleted AFTER DELETE ON draft_texts BEGIN
  INSERT INTO draft_search (draft_search, rowid, hashes) VALUES ('delete', -old.scan_sequence, old.hashes);
END;
`;
