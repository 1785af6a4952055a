import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database } from '../../src/ports/database';
import { createConnection, type Connection } from '../../src/storage/connection';
import { createNodeDatabase, type NodeDatabase } from '../fakes/node-database';

interface DatabaseFile {
  path: string;
  database: NodeDatabase;
  /** Returns the bytes of the database file, its WAL and its shared-memory file. */
  readAllBytes: () => Buffer;
  deleteFiles: () => void;
}

/** Returns a database in a new temporary directory. The file is created by the first statement. */
export function createDatabaseFile(): DatabaseFile {
  const directory = mkdtempSync(join(tmpdir(), 'photo-calendar-'));
  const path = join(directory, 'database.sqlite');
  const database = createNodeDatabase(path);
  return {
    path,
    database,
    readAllBytes: () => Buffer.concat(readdirSync(directory).map((name) => readFileSync(join(directory, name)))),
    deleteFiles() {
      database.closeConnection();
      rmSync(directory, { recursive: true });
    },
  };
}

export async function openConnection(database: Database = createNodeDatabase()): Promise<Connection> {
  const connection = createConnection(database);
  const status = await connection.openDatabase();
  if (status !== 'ready') throw new Error(`openDatabase resolved to "${status}"; expected "ready"`);
  return connection;
}
