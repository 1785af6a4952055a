import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS } from './migrations';
import { createNodeDatabase } from '../../../test/fakes/node-database';
import { readContents } from '../../../test/fixtures/database/read-contents';
import { createTestServices, listAllScans } from '../../../test/support/create-test-services';
import { createDatabaseFile, openConnection } from '../../../test/support/database-files';
import { prepareDatabase } from '../prepare-database';

const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/database');

describe.each(MIGRATIONS.map((_script, index) => index + 1))('the fixture of schema version %i', (version) => {
  let file;

  beforeEach(() => {
    file = createDatabaseFile();
    copyFileSync(join(FIXTURE_DIRECTORY, `version-${version}.sqlite`), file.path);
  });

  afterEach(() => file.deleteFiles());

  test('has the schema that the migrations up to its version create', async () => {
    const database = createNodeDatabase();
    await prepareDatabase(database, MIGRATIONS.slice(0, version));
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    expect(await file.database.queryRows(sql)).toEqual(await database.queryRows(sql));
  });

  test('opens with all of its contents', async () => {
    const connection = await openConnection(file.database);
    const expectedContents = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, `version-${version}.json`), 'utf8'));
    expect(await readContents(connection)).toMatchObject(expectedContents);
    expect(await connection.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await connection.queryRows('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('has interrupted operations that reconciliation completes', async () => {
    const { adapters, services } = await createTestServices({
      databasePath: file.path,
      platform: 'android',
      permission: 'granted',
    });
    await services.lifecycle.reconcileState();
    const scans = await listAllScans(services);
    adapters.database.closeConnection();

    expect(adapters.calendar.state.entries).toMatchObject([{ title: 'Dentist' }]);
    expect(scans.map((scan) => scan.firstEventTitle)).not.toContain('Piano');
    expect(scans.map((scan) => scan.status)).not.toContain('processing');
  });
});
