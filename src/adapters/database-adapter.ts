import type * as ExpoSqlite from 'expo-sqlite';

import { preparePrivateDirectory, type FileSystemLibrary } from './file-system';
import type { Database } from '../ports/database';

export type SqliteLibrary = Pick<typeof ExpoSqlite, 'openDatabaseAsync'>;

/** expo-sqlite's default location in the document directory. */
const DATABASE_DIRECTORY_NAME = 'SQLite';
const DATABASE_FILE_NAME = 'photo-calendar.db';

export function createDatabaseAdapter(library: SqliteLibrary, fileSystem: FileSystemLibrary): Database {
  let connection: Promise<ExpoSqlite.SQLiteDatabase> | null = null;

  async function openConnection(): Promise<ExpoSqlite.SQLiteDatabase> {
    preparePrivateDirectory(fileSystem, DATABASE_DIRECTORY_NAME);
    return library.openDatabaseAsync(DATABASE_FILE_NAME);
  }

  /** After a failure, the next statement opens the database again. */
  function getConnection(): Promise<ExpoSqlite.SQLiteDatabase> {
    connection ??= openConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    executeSql: async (sql, parameters = []) => void (await (await getConnection()).runAsync(sql, parameters)),
    executeScript: async (sql) => (await getConnection()).execAsync(sql),
    queryRows: async (sql, parameters = []) => (await getConnection()).getAllAsync(sql, parameters),
  };
}
