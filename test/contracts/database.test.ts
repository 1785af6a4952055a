import { createDatabaseAdapter } from '../../src/adapters/database-adapter';
import type { PhonePlatform } from '../../src/ports/system';
import { createNodeDatabase } from '../fakes/node-database';
import { createFileSystemModel, DOCUMENT_URI } from '../library-models/file-system-model';
import { createSqliteModel } from '../library-models/sqlite-model';

function createAdapterSubject(platform: PhonePlatform) {
  const openDatabaseAsync = jest.fn(createSqliteModel().openDatabaseAsync);
  const fileSystem = createFileSystemModel(platform);
  return { database: createDatabaseAdapter({ openDatabaseAsync }, fileSystem.library), openDatabaseAsync, fileSystem };
}

describe.each([
  { name: 'node:sqlite', createDatabase: () => createNodeDatabase() },
  { name: 'iOS adapter', createDatabase: () => createAdapterSubject('ios').database },
  { name: 'Android adapter', createDatabase: () => createAdapterSubject('android').database },
])('Database contract: $name', ({ createDatabase }) => {
  test('parameters are bound as values', async () => {
    const database = createDatabase();
    const row = { title: `O'Brien"; DROP TABLE notes; -- 🎉`, rank: 1.5, body: null };
    await database.executeScript('CREATE TABLE notes (title, rank, body); CREATE INDEX by_rank ON notes (rank);');
    await database.executeSql('INSERT INTO notes VALUES (?, ?, ?)', Object.values(row));
    expect(await database.queryRows('SELECT * FROM notes INDEXED BY by_rank WHERE rank = ?', [1.5])).toEqual([row]);
  });

  test('concurrent first statements share one connection', async () => {
    const database = createDatabase();
    const [, rows] = await Promise.all([
      database.executeScript('PRAGMA secure_delete = 1'),
      database.queryRows('PRAGMA secure_delete'),
    ]);
    expect(rows).toEqual([{ secure_delete: 1 }]);
  });

  test("a rejection carries SQLite's error message", async () => {
    await expect(createDatabase().queryRows('SELECT * FROM missing')).rejects.toThrow('no such table: missing');
  });
});

describe('database adapter', () => {
  test('the statement after a failed open opens the database again', async () => {
    const { database, openDatabaseAsync } = createAdapterSubject('android');
    openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
    await expect(database.queryRows('SELECT 1 AS value')).rejects.toThrow('unable to open');
    expect(await database.queryRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  test('the iOS database opens only after its directory is excluded from backups', async () => {
    const { database, openDatabaseAsync, fileSystem } = createAdapterSubject('ios');
    fileSystem.library.excludeFromBackup = jest.fn(fileSystem.library.excludeFromBackup!).mockImplementationOnce(() => {
      throw new Error('Cannot set resource values');
    });
    await expect(database.queryRows('SELECT 1')).rejects.toThrow('Cannot set resource values');
    expect(openDatabaseAsync).not.toHaveBeenCalled();
    await database.queryRows('SELECT 1');
    expect([...fileSystem.state.backupExcludedUris]).toEqual([`${DOCUMENT_URI}/SQLite`]);
  });
});
