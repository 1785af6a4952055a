import { createConnection } from './connection';
import { getDraft, insertDraft, updateDraft } from './draft-repository';
import { listScans } from './scan-history';
import { deleteScanRow, getScan, insertScan } from './scan-repository';
import { createNodeDatabase } from '../../test/fakes/node-database';
import { createDatabaseFile, openConnection } from '../../test/support/database-files';
import { createTestDraft, createTestScan } from '../../test/support/event-factories';

async function listSummaries(connection, query = '') {
  return (await listScans(connection, { query, isUnsavedOnly: false, cursor: null })).scans;
}

async function openPopulatedConnection(database = createNodeDatabase()) {
  const connection = await openConnection(database);
  await connection.runTransaction(async (transaction) => {
    await insertScan(transaction, createTestScan({ status: 'processing' }));
    await insertDraft(transaction, createTestDraft({ id: 'first', title: 'Soccer' }));
    await insertDraft(transaction, createTestDraft({ id: 'second', title: 'Piano' }));
  });
  return connection;
}

describe('transactions', () => {
  test.each([
    ['SELECT 1', ['review', 2, 0, 'Soccer'], true],
    ["UPDATE drafts SET status = 'saved' WHERE id = 'first'", ['partial', 2, 1, 'Soccer'], true],
    ["UPDATE drafts SET status = 'saved'", ['saved', 2, 2, 'Soccer'], true],
    ["UPDATE drafts SET status = iif(id = 'first', 'deleted', 'saved')", ['saved', 1, 1, 'Piano'], false],
    ["UPDATE drafts SET title = 'Chess'", ['review', 2, 0, 'Chess'], false],
    ["UPDATE drafts SET status = 'deleted'", ['empty', 0, 0, null], false],
    ['DELETE FROM drafts', ['empty', 0, 0, null], false],
  ])(
    'derived data follows the statement %s',
    async (sql, [status, eventCount, savedCount, firstEventTitle], isFound) => {
      const connection = await openPopulatedConnection();
      await connection.runTransaction((transaction) => transaction.executeSql(sql));
      expect(await listSummaries(connection)).toMatchObject([{ status, eventCount, savedCount, firstEventTitle }]);
      expect(await listSummaries(connection, 'soccer')).toHaveLength(isFound ? 1 : 0);
    },
  );

  test('a rejected operation is rolled back, and a concurrent read never sees its writes', async () => {
    const connection = await openPopulatedConnection();
    let concurrentRead;
    const result = connection.runTransaction(async (transaction) => {
      await updateDraft(transaction, 'first', { title: 'Uncommitted' });
      concurrentRead = getDraft(connection, 'first');
      await new Promise(setImmediate);
      throw new Error('Injected failure');
    });
    await expect(result).rejects.toThrow('Injected failure');
    expect(await concurrentRead).toMatchObject({ title: 'Soccer' });
  });

  test('a full disk rejects the transaction and leaves the connection usable', async () => {
    const database = createNodeDatabase();
    const connection = await openPopulatedConnection(database);
    const scan = createTestScan({ id: 'large', status: 'empty', rawText: 'text '.repeat(10_000) });
    const storeScan = () => connection.runTransaction((transaction) => insertScan(transaction, scan));

    await database.executeScript('PRAGMA max_page_count = 1');
    await expect(storeScan()).rejects.toMatchObject({ message: 'database or disk is full' });
    expect(await listSummaries(connection)).toHaveLength(1);
    await database.executeScript('PRAGMA max_page_count = 100000');
    await storeScan();
    expect(await getScan(connection, 'large')).toEqual(scan);
  });

  test('a draft without a scan violates its foreign key', async () => {
    const connection = await openConnection();
    const result = connection.runTransaction((transaction) => insertDraft(transaction, createTestDraft()));
    await expect(result).rejects.toMatchObject({ message: 'FOREIGN KEY constraint failed' });
  });

  test('a query rejects before openDatabase', async () => {
    await expect(getScan(createConnection(createNodeDatabase()), 'scan')).rejects.toThrow('status is "closed"');
  });
});

describe('secure deletion', () => {
  // No other content has these letters, and their UTF-8 sequences are too long to occur by chance.
  const SECRET_LETTERS = [...'აბგდევზთიკლმნოპჟრსტუ'];
  const getSecretWord = (index) => SECRET_LETTERS.slice(index * 4, index * 4 + 4).join('');
  let file;

  beforeEach(() => {
    file = createDatabaseFile();
  });

  afterEach(() => file.deleteFiles());

  function listRemainingLetters() {
    const bytes = file.readAllBytes();
    return SECRET_LETTERS.filter((letter) => bytes.includes(letter));
  }

  /** Enough transactions to make FTS5 merge its segments. */
  async function insertOtherScans(connection, idPrefix) {
    for (let index = 0; index < 40; index += 1) {
      const scan = createTestScan({ id: `${idPrefix}-${index}`, rawText: `Picnic number ${index * 7919}` });
      await connection.runTransaction((transaction) => insertScan(transaction, scan));
    }
  }

  async function insertSecretScan(connection) {
    // 8,000 distinct trigrams fill whole index pages, whose first terms FTS5 copies into its page directory.
    const rawText = SECRET_LETTERS.flatMap((first) =>
      SECRET_LETTERS.flatMap((second) => SECRET_LETTERS.map((third) => first + second + third)),
    ).join(' ');
    await insertOtherScans(connection, 'earlier');
    await connection.runTransaction(async (transaction) => {
      await insertScan(transaction, createTestScan({ rawText, transcript: rawText }));
      await insertDraft(transaction, createTestDraft({ title: getSecretWord(0), notes: getSecretWord(1) }));
    });
    await connection.runTransaction((transaction) =>
      updateDraft(transaction, 'draft', { title: getSecretWord(2), unsavedEdits: { address: getSecretWord(3) } }),
    );
    await insertOtherScans(connection, 'later');
    expect(listRemainingLetters()).toEqual(SECRET_LETTERS);
  }

  test('a deleted scan leaves no text in the file, the WAL or the search index', async () => {
    const connection = await openConnection(file.database);
    await insertSecretScan(connection);
    await connection.runTransaction((transaction) => deleteScanRow(transaction, 'scan'));

    expect(listRemainingLetters()).toEqual([]);
    expect(await connection.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await listSummaries(connection, '7919')).not.toHaveLength(0);
  });

  test('the next launch completes the erasure when the checkpoint did not run', async () => {
    const connection = await openConnection({
      ...file.database,
      queryRows: (sql, parameters) =>
        sql.includes('wal_checkpoint')
          ? Promise.reject(new Error('Injected failure'))
          : file.database.queryRows(sql, parameters),
    });
    await insertSecretScan(connection);
    await connection.runTransaction((transaction) => deleteScanRow(transaction, 'scan'));
    expect(listRemainingLetters()).not.toEqual([]);

    await openConnection(file.database);
    expect(listRemainingLetters()).toEqual([]);
  });
});
