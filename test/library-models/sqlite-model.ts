import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteLibrary } from '../../src/adapters/database-adapter';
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
