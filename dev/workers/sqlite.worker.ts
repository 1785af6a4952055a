import initializeSqlite, { type OpfsSAHPoolDatabase, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { Database, SqlValue } from '../../src/ports/database';

const DATABASE_PATH = '/photo-calendar.db';
const LOCK_TIMEOUT_MILLISECONDS = 5000;

export interface BrowserDatabase extends Database {
  /** Overwrites the database file. The page must reload afterwards. */
  importFile: (content: ArrayBuffer) => Promise<void>;
}

interface Connection {
  pool: SAHPoolUtil;
  database: OpfsSAHPoolDatabase;
}

/** The pool's file handles are exclusive, so the lock is held until this worker ends. */
function acquireFileLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_PATH, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MILLISECONDS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}

async function openConnection(): Promise<Connection> {
  const [sqlite] = await Promise.all([initializeSqlite(), acquireFileLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  const database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
  // This VFS has no shared memory, without which WAL requires exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return { pool, database };
}

const connectionPromise = openConnection();

const browserDatabase: BrowserDatabase = {
  executeSql: async (sql, parameters) => {
    await browserDatabase.queryRows(sql, parameters);
  },
  executeScript: async (sql) => {
    (await connectionPromise).database.exec(sql);
  },
  queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
    (await connectionPromise).database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[],
  importFile: async (content) => {
    const { pool, database } = await connectionPromise;
    database.close();
    await pool.importDb(DATABASE_PATH, content);
  },
};

expose(browserDatabase);
