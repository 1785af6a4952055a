import { createConnection } from './connection';
import { getDraft, insertDrafts, updateDraft } from './draft-repository';
import { listScans } from './scan-history';
import { getScan, insertScan } from './scan-repository';
import { createNodeDatabase } from '../../test/fakes/node-database';
import { createPageRequest } from '../../test/support/create-test-services';
import { openConnection } from '../../test/support/database-files';
import { createTestDraft, createTestScan } from '../../test/support/event-factories';

async function listSummaries(connection, query = '') {
  return (await listScans(connection, createPageRequest(query))).scans;
}

async function openPopulatedConnection(database = createNodeDatabase()) {
  const connection = await openConnection(database);
  await connection.runTransaction(async (transaction) => {
    await insertScan(transaction, createTestScan({ status: 'processing' }));
    await insertDrafts(transaction, createTestDraft({ id: 'first', title: 'Soccer' }));
    await insertDrafts(transaction, createTestDraft({ id: 'second', title: 'Piano' }));
  });
  return connection;
}

test.each([
  ['SELECT 1', ['review', 2, 0, 'Soccer'], true],
  ["UPDATE drafts SET status = 'saved' WHERE id = 'first'", ['partial', 2, 1, 'Soccer'], true],
  ["UPDATE drafts SET status = 'saved'", ['saved', 2, 2, 'Soccer'], true],
  ["UPDATE drafts SET status = iif(id = 'first', 'deleted', 'saved')", ['saved', 1, 1, 'Piano'], false],
  ["UPDATE drafts SET title = 'Chess'", ['review', 2, 0, 'Chess'], false],
  ["UPDATE drafts SET status = 'deleted'", ['empty', 0, 0, null], false],
  ['DELETE FROM drafts', ['empty', 0, 0, null], false],
])('derived data follows the statement %s', async (sql, [status, eventCount, savedCount, firstEventTitle], isFound) => {
  const connection = await openPopulatedConnection();
  await connection.runTransaction((transaction) => transaction.executeSql(sql));
  expect(await listSummaries(connection)).toMatchObject([{ status, eventCount, savedCount, firstEventTitle }]);
  expect(await listSummaries(connection, 'soccer')).toHaveLength(isFound ? 1 : 0);
});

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
  const result = connection.runTransaction((transaction) => insertDrafts(transaction, createTestDraft()));
  await expect(result).rejects.toMatchObject({ message: 'FOREIGN KEY constraint failed' });
});

test('a query rejects before openDatabase', async () => {
  await expect(getScan(createConnection(createNodeDatabase()), 'scan')).rejects.toThrow('status is "closed"');
});
