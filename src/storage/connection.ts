import { Mutex } from 'async-mutex';

import { refreshStaleScans } from './derived-data';
import { MIGRATIONS } from './migrations/migrations';
import { isCorruptionError, prepareDatabase, truncateWriteAheadLog, type StorageStatus } from './prepare-database';
import { executeAtomically, type SqlReader, type Transaction } from './sql';
import type { Database } from '../ports/database';

/** Serializes access to the database in call order. Queries and transactions reject unless the status is `ready`. */
export interface Connection extends SqlReader {
  /** Retries after `failed`. Resolves to `corrupt` once any statement has detected corruption. */
  openDatabase: () => Promise<StorageStatus>;
  /**
   * Commits `operation` together with the status, counts and search rows of every scan that it affects.
   * `operation` must use `transaction`: a call to the connection from inside it deadlocks.
   */
  runTransaction: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
}

export function createConnection(database: Database): Connection {
  const mutex = new Mutex();
  let status: StorageStatus | 'closed' = 'closed';

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (status !== 'ready') throw new Error(`Database status is "${status}"; expected "ready"`);
      try {
        return await operation();
      } catch (error) {
        if (isCorruptionError(error)) status = 'corrupt';
        throw error;
      }
    });
  }

  return {
    openDatabase: () =>
      mutex.runExclusive(async () => {
        if (status === 'closed' || status === 'failed') status = await prepareDatabase(database, MIGRATIONS);
        return status;
      }),
    queryRows: (sql, parameters) => runExclusive(() => database.queryRows(sql, parameters)),
    runTransaction: (operation) =>
      runExclusive(async () => {
        const { result, hasDeletedScan } = await executeAtomically(database, async () => ({
          result: await operation(database),
          ...(await refreshStaleScans(database)),
        }));
        if (hasDeletedScan) await truncateWriteAheadLog(database);
        return result;
      }),
  };
}
