import type { SqlExecutor, SqlValue } from '../ports/database';

/** A `Connection` or a `Transaction`. */
export type SqlReader = Pick<SqlExecutor, 'queryRows'>;

/** Valid until the callback of `Connection.runTransaction` settles. */
export type Transaction = SqlExecutor;

/** Resolves to the `id` column of each row of `sql`. */
export async function queryIds(reader: SqlReader, sql: string, parameters?: SqlValue[]): Promise<string[]> {
  return (await reader.queryRows<{ id: string }>(sql, parameters)).map((row) => row.id);
}

/** Commits the statements of `operation`, or rolls them back and rethrows. The caller holds the connection's mutex. */
export async function executeAtomically<Result>(
  database: SqlExecutor,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await database.executeSql('BEGIN IMMEDIATE');
    const result = await operation();
    await database.executeSql('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK rejects when SQLite has already rolled back, as it does after SQLITE_FULL.
    await database.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
