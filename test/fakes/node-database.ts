import { DatabaseSync } from 'node:sqlite';

import type { Database, SqlValue } from '../../src/ports/database';

export interface NodeDatabase extends Database {
  /** Closes the connection, which rolls back an open transaction. The next statement opens a new one. */
  closeConnection: () => void;
}

/** Real SQLite, in the file at `path` or in memory. Pragmas have the defaults of expo-sqlite. */
export function createNodeDatabase(path = ':memory:'): NodeDatabase {
  let connection: DatabaseSync | null = null;

  function getConnection(): DatabaseSync {
    connection ??= new DatabaseSync(path, { enableForeignKeyConstraints: false });
    return connection;
  }

  return {
    async executeSql(sql, parameters = []) {
      const statement = getConnection().prepare(sql);
      statement.run(...parameters);
    },
    executeScript: async (sql) => getConnection().exec(sql),
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = getConnection().prepare(sql);
      // node:sqlite returns rows without a prototype, in an array from outside Jest's realm.
      return Array.from(statement.all(...parameters), (row) => ({ ...row }) as Row);
    },
    closeConnection() {
      connection?.close();
      connection = null;
    },
  };
}
