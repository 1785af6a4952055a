import { readFileSync, writeFileSync } from 'node:fs';

import { createConnection } from './connection';
import { MIGRATIONS } from './migrations/migrations';
import { prepareDatabase } from './prepare-database';
import { PAGE_BYTE_COUNT } from './row-padding';
import { listScans } from './scan-history';
import { getScan, insertScan } from './scan-repository';
import { updateSettings } from './settings-repository';
import { createPageRequest } from '../../test/support/create-test-services';
import { createDatabaseFile, openConnection } from '../../test/support/database-files';
import { createTestScan } from '../../test/support/event-factories';

let file;

beforeEach(async () => {
  file = createDatabaseFile();
  const connection = await openConnection(file.database);
  await connection.runTransaction((transaction) => insertScan(transaction, createTestScan({ rawText: 'Picnic' })));
});

afterEach(() => file.deleteFiles());

async function getPragma(name) {
  return (await file.database.queryRows(`PRAGMA ${name}`))[0][name];
}

function rewriteFile(transformBytes) {
  file.database.closeConnection();
  const bytes = transformBytes(readFileSync(file.path));
  writeFileSync(file.path, bytes);
  return bytes;
}

async function corruptScansTable() {
  const [{ rootpage }] = await file.database.queryRows("SELECT rootpage FROM sqlite_schema WHERE name = 'scans'");
  return rewriteFile((bytes) => bytes.fill(0xff, (rootpage - 1) * PAGE_BYTE_COUNT, rootpage * PAGE_BYTE_COUNT));
}

function expectFileBytes(expectedBytes) {
  file.database.closeConnection();
  expect(file.readAllBytes().equals(expectedBytes)).toBe(true);
}

test.each([
  ['journal_mode', 'wal'],
  ['page_size', PAGE_BYTE_COUNT],
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['user_version', MIGRATIONS.length],
])('a reopened database has %s = %s', async (name, expected) => {
  file.database.closeConnection();
  await openConnection(file.database);
  expect(await getPragma(name)).toBe(expected);
});

test.each([
  ['an overwritten header', (bytes) => bytes.fill('x', 0, 100)],
  ['an overwritten schema', (bytes) => bytes.fill(0xff, 100, PAGE_BYTE_COUNT)],
  ['a truncated file', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('%s is reported as corrupt and left unchanged', async (_description, transformBytes) => {
  const bytes = rewriteFile(transformBytes);
  expect(await prepareDatabase(file.database, MIGRATIONS)).toBe('corrupt');
  expectFileBytes(bytes);
});

test('corruption that a query detects blocks every later write', async () => {
  const bytes = await corruptScansTable();
  const connection = await openConnection(file.database);
  await expect(getScan(connection, 'scan')).rejects.toMatchObject({ message: 'database disk image is malformed' });

  expect(await connection.openDatabase()).toBe('corrupt');
  const write = connection.runTransaction((transaction) => updateSettings(transaction, { rosterName: 'Ana' }));
  await expect(write).rejects.toThrow('status is "corrupt"');
  expectFileBytes(bytes);
});

test('a corrupt database is not migrated', async () => {
  const bytes = await corruptScansTable();
  expect(await prepareDatabase(file.database, [...MIGRATIONS, 'CREATE TABLE added (id)'])).toBe('corrupt');
  expectFileBytes(bytes);
});

test.each(['wal', 'delete'])(
  'a newer database in journal mode %s is refused and left unchanged',
  async (journalMode) => {
    await file.database.executeScript(
      `PRAGMA journal_mode = ${journalMode}; PRAGMA user_version = ${MIGRATIONS.length + 1}`,
    );
    const bytes = rewriteFile((unchangedBytes) => unchangedBytes);
    expect(await prepareDatabase(file.database, MIGRATIONS)).toBe('newer-version');
    expectFileBytes(bytes);
  },
);

test('each migration commits or rolls back together with its user_version', async () => {
  const validMigrations = [...MIGRATIONS, 'CREATE TABLE added_first (id)'];
  const failingMigration = 'CREATE TABLE added_second (id); DELETE FROM scans; SELECT missing_function()';
  expect(await prepareDatabase(file.database, [...validMigrations, failingMigration])).toBe('failed');
  expect(await getPragma('user_version')).toBe(validMigrations.length);
  expect(await getScan(file.database, 'scan')).toMatchObject({ rawText: 'Picnic' });

  expect(await prepareDatabase(file.database, [...validMigrations, 'CREATE TABLE added_second (id)'])).toBe('ready');
  expect(await getPragma('user_version')).toBe(validMigrations.length + 1);
});

test('a migration that marks scans as stale rebuilds their search rows', async () => {
  const migration = 'DELETE FROM source_texts; INSERT INTO stale_scans SELECT sequence, TRUE FROM scans';
  expect(await prepareDatabase(file.database, [...MIGRATIONS, migration])).toBe('ready');
  const { scans } = await listScans(file.database, createPageRequest('picnic'));
  expect(scans).toHaveLength(1);
});

test('openDatabase retries after a transient failure', async () => {
  const queryRows = jest.fn(file.database.queryRows).mockRejectedValueOnce(new Error('disk I/O error'));
  const connection = createConnection({ ...file.database, queryRows });
  expect([await connection.openDatabase(), await connection.openDatabase()]).toEqual(['failed', 'ready']);
});
