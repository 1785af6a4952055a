import { applyMigrations } from './migrations/apply-migrations';
import { PAGE_BYTE_COUNT } from './row-padding';
import type { Database } from '../ports/database';

/** `corrupt` and `newer-version` leave the database file unchanged. `failed` leaves its data unchanged. */
export type StorageStatus = 'ready' | 'corrupt' | 'newer-version' | 'failed';

// A pending operation must be durable before its calendar call, which requires synchronous = FULL in WAL mode.
// Temporary storage stays in memory so that no user text reaches a file that secure deletion does not cover.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = ${PAGE_BYTE_COUNT};
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA synchronous = FULL;
  PRAGMA journal_mode = WAL;
`;

const CORRUPTION_MESSAGE = /file is not a database|disk image is malformed|malformed database schema|fts5: corrupt/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

/** Removes the earlier page versions, which still hold deleted text, from the database file and the WAL. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  // Committed data stays valid when a checkpoint fails on a full disk. The next launch or deletion repeats it.
  await database.queryRows('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
}

async function getSchemaVersion(database: Database): Promise<number> {
  // Unlike the PRAGMA statement, the table-valued function also parses the schema, and rejects if that is corrupt.
  const [row] = await database.queryRows<{ user_version: number }>('SELECT user_version FROM pragma_user_version');
  return row?.user_version ?? 0;
}

async function passesIntegrityCheck(database: Database): Promise<boolean> {
  const [row] = await database.queryRows<{ quick_check: string }>('PRAGMA quick_check(1)');
  return row?.quick_check === 'ok';
}

/** Validates, configures and migrates `database`. Nothing is written before validation succeeds. */
export async function prepareDatabase(database: Database, migrations: readonly string[]): Promise<StorageStatus> {
  try {
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > migrations.length) return 'newer-version';
    // The check reads the whole file, so an ordinary launch omits it.
    if (schemaVersion < migrations.length && !(await passesIntegrityCheck(database))) return 'corrupt';

    await database.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(database, migrations, schemaVersion);
    await truncateWriteAheadLog(database);
    return 'ready';
  } catch (error) {
    return isCorruptionError(error) ? 'corrupt' : 'failed';
  }
}
