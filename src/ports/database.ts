export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional `parameters`. */
  executeSql: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  /** Runs several statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

/**
 * One SQLite connection with FTS5, opened on first use. A rejection carries SQLite's error message.
 * The storage layer adds pragmas, serialization and transactions, so they are identical on every driver.
 */
export type Database = SqlExecutor;
