import { PARTITION_SCAN_COUNT } from './trigram-hashes';
import type { Connection } from '../connection';
import type { Transaction } from '../sql';

type TransactionRunner = Pick<Connection, 'runTransaction'>;
type MergedIndex = 'archive_search' | 'draft_search';

/** The number of FTS5 pages after which one step of a merge stops. */
const MERGE_STEP_PAGE_COUNT = 500;

const SELECT_BATCH = `
  SELECT scan_sequence FROM source_texts WHERE NOT is_archived ORDER BY scan_sequence LIMIT ${PARTITION_SCAN_COUNT}`;

// Rebuilding recent_search is faster than erasing the batch from it one hash at a time.
const ARCHIVE_BATCH = `
  INSERT INTO archive_search (rowid, hashes)
    SELECT -scan_sequence, partitioned_hashes FROM source_texts
    WHERE scan_sequence IN (${SELECT_BATCH}) ORDER BY scan_sequence DESC;
  UPDATE source_texts SET is_archived = 1 WHERE scan_sequence IN (${SELECT_BATCH});
  INSERT INTO recent_search (recent_search) VALUES ('delete-all');
  INSERT INTO recent_search (rowid, hashes)
    SELECT -scan_sequence, hashes FROM source_texts WHERE NOT is_archived ORDER BY scan_sequence DESC;`;

async function countTotalChanges(transaction: Transaction): Promise<number> {
  const [row] = await transaction.queryRows<{ changeCount: number }>('SELECT total_changes() AS changeCount');
  return row?.changeCount ?? 0;
}

/** Resolves to `false` when `tableName` is already one segment. FTS5 reports that as fewer than two changes. */
async function runMergeStep(transaction: Transaction, tableName: MergedIndex): Promise<boolean> {
  const previousChangeCount = await countTotalChanges(transaction);
  // A negative page count merges the segments of all levels.
  await transaction.executeSql(
    `INSERT INTO ${tableName} (${tableName}, rank) VALUES ('merge', -${MERGE_STEP_PAGE_COUNT})`,
  );
  return (await countTotalChanges(transaction)) - previousChangeCount >= 2;
}

async function mergeSegments(connection: TransactionRunner, tableName: MergedIndex): Promise<void> {
  let hasProgressed = true;
  while (hasProgressed) {
    hasProgressed = await connection.runTransaction((transaction) => runMergeStep(transaction, tableName));
  }
}

/** Resolves to `false` when `recent_search` holds less than a full batch. */
async function archiveBatch(transaction: Transaction): Promise<boolean> {
  const isBatchFull = (await transaction.queryRows(SELECT_BATCH)).length === PARTITION_SCAN_COUNT;
  if (isBatchFull) await transaction.executeScript(ARCHIVE_BATCH);
  return isBatchFull;
}

/**
 * Moves each full batch of `recent_search` to `archive_search` and merges the archive into one segment. Each step is a
 * transaction whose size does not depend on the history, and other statements run between the steps.
 */
export async function compactSearchIndex(connection: TransactionRunner): Promise<void> {
  // Completes a merge that an earlier launch did not finish.
  await mergeSegments(connection, 'archive_search');
  while (await connection.runTransaction(archiveBatch)) {
    await mergeSegments(connection, 'archive_search');
    // The result is on a new top level, so the merges that later edits trigger do not rewrite it.
    await mergeSegments(connection, 'draft_search');
  }
}
