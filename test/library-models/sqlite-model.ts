import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteLibrary } from '../../src/adapters/database-adapter';
import type { SqlValue } from '../../src/ports/database';
import { createNodeDatabase } from '../fakes/node-database';

/** A model of expo-sqlite over real SQLite. Each call opens a new, empty database in memory. */
export function createSqliteModel(): SqliteLibrary {
  return {
    async openDatabaseAsync() {
      const { executeSql, executeScript, queryRows } = createNodeDatabase();
      return { runAsync: executeSql, execAsync: executeScript, getAllAsync: queryRows } as unknown as SQLiteDatabase;
    },
  };
}

/** A model of the native module below expo-sqlite's JavaScript, over one database in memory. */
export function createNativeSqliteModel() {
  const { executeScript, queryRows } = createNodeDatabase();

  class NativeStatement {
    sql = '';
    rows: object[] = [];
    async runAsync(_database: unknown, parameters: Record<string, SqlValue>) {
      this.rows = await queryRows(this.sql, Object.values(parameters));
      return { firstRowValues: Object.values(this.rows[0] ?? {}) };
    }
    getAllAsync = async () => this.rows.slice(1).map(Object.values);
    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
    async finalizeAsync() {}
  }

  class NativeDatabase {
    execAsync = executeScript;
    async initAsync() {}
    async prepareAsync(statement: NativeStatement, sql: string) {
      statement.sql = sql;
    }
  }

  return { NativeDatabase, NativeStatement, defaultDatabaseDirectory: '/SQLite', ensureDatabasePathExistsAsync() {} };
}
