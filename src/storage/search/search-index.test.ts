import { statSync } from 'node:fs';

import { PARTITION_SCAN_COUNT } from './trigram-hashes';
import { createDatabaseFile, openConnection } from '../../../test/support/database-files';
import { createTestDraft, createTestScan } from '../../../test/support/event-factories';
import { insertDrafts, updateDraft } from '../draft-repository';
import { listScans } from '../scan-history';
import { deleteScanRow, insertScan, updateScan } from '../scan-repository';

const ACTIVITIES = ['picnic', 'concert', 'auction'];
const createRawText = (sequence) => `${ACTIVITIES[sequence % ACTIVITIES.length]} x${sequence}x`;
const listSequences = (count) => Array.from({ length: count }, (_, index) => index + 1);

/** The id of each scan equals its sequence. */
function insertScans(connection, sequences, getRawText = createRawText) {
  return connection.runTransaction(async (transaction) => {
    for (const sequence of sequences)
      await insertScan(transaction, createTestScan({ id: String(sequence), rawText: getRawText(sequence) }));
  });
}

async function findSequences(connection, query, cursor = null) {
  const { scans, nextCursor } = await listScans(connection, { query, isUnsavedOnly: false, cursor });
  const sequences = scans.map(({ id }) => Number(id));
  return nextCursor === null ? sequences : [...sequences, ...(await findSequences(connection, query, nextCursor))];
}

async function listIndexedSequences(connection, tableName) {
  const vocabulary = `temp.${tableName}_vocabulary`;
  await connection.queryRows(`CREATE VIRTUAL TABLE ${vocabulary} USING fts5vocab (main, ${tableName}, instance)`);
  const rows = await connection.queryRows(`SELECT DISTINCT -doc AS sequence FROM ${vocabulary} ORDER BY 1`);
  return rows.map(({ sequence }) => sequence);
}

describe('a history with archived scans', () => {
  const archivedCount = PARTITION_SCAN_COUNT * 2;
  const sequences = listSequences(archivedCount + 30);
  const isPicnic = (sequence) => createRawText(sequence).includes('picnic');
  let connection;

  beforeEach(async () => {
    connection = await openConnection();
    await insertScans(connection, sequences);
  });

  test('lists each match once, newest first, across partitions', async () => {
    expect(await findSequences(connection, 'x')).toEqual(sequences.toReversed());
    expect(await findSequences(connection, 'cnic')).toEqual(sequences.filter(isPicnic).toReversed());
    expect(await findSequences(connection, 'picnic x3x')).toEqual([3]);
  });

  test('follows changes to the drafts and the raw text of an archived scan', async () => {
    await connection.runTransaction((transaction) => insertDrafts(transaction, createTestDraft({ scanId: '3' })));
    await connection.runTransaction(async (transaction) => {
      await updateDraft(transaction, 'draft', { title: 'Reunion' });
      await updateScan(transaction, '6', { rawText: 'Class reunion' });
    });
    expect(await findSequences(connection, 'picnic reunion')).toEqual([3]);
    expect(await findSequences(connection, 'reunion')).toEqual([6, 3]);
    expect(await findSequences(connection, 'x6x')).toEqual([]);

    await insertScans(connection, listSequences(sequences.length + PARTITION_SCAN_COUNT).slice(sequences.length));
    expect(await listIndexedSequences(connection, 'archive_search')).toContain(6);
    expect(await findSequences(connection, 'reunion')).toEqual([6, 3]);
  });

  test('keeps no hash of a deleted scan in any index', async () => {
    await connection.runTransaction(async (transaction) => {
      for (const scanId of ['3', '4']) await insertDrafts(transaction, createTestDraft({ id: scanId, scanId }));
    });
    for (const sequence of sequences.filter(isPicnic))
      await connection.runTransaction((transaction) => deleteScanRow(transaction, String(sequence)));

    const remainingSequences = sequences.filter((sequence) => !isPicnic(sequence));
    const archivedSequences = remainingSequences.filter((sequence) => sequence <= archivedCount);
    expect(await listIndexedSequences(connection, 'archive_search')).toEqual(archivedSequences);
    expect(await listIndexedSequences(connection, 'recent_search')).toEqual(
      remainingSequences.slice(archivedSequences.length),
    );
    expect(await listIndexedSequences(connection, 'draft_search')).toEqual([4]);
    expect(await findSequences(connection, 'x')).toEqual(remainingSequences.toReversed());
    expect(await connection.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });
});

test('the terms and trigrams that the index lookup omits must match too', async () => {
  const connection = await openConnection();
  await insertScans(connection, [1], () => 'annual neighborhood picnic with music');
  expect(await findSequences(connection, 'annual neighborhood picnic music wi')).toEqual([1]);
  expect(await findSequences(connection, 'annual neighborhood picnic music zz')).toEqual([]);
  expect(await findSequences(connection, 'zzneighborhood')).toEqual([]);
});

test('erasing an archived scan writes no more pages when other partitions exist', async () => {
  const getRawText = (sequence) =>
    listSequences(40)
      .map((index) => (Math.imul(sequence * 40 + index, 0x9e3779b1) >>> 8).toString(12))
      .join(' ');
  async function measureWrittenBytes(partitionCount) {
    const file = createDatabaseFile();
    const connection = await openConnection(file.database);
    await insertScans(connection, listSequences(PARTITION_SCAN_COUNT * partitionCount + 1), getRawText);
    await file.database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
    await deleteScanRow(file.database, '100');
    const byteCount = statSync(`${file.path}-wal`).size;
    file.deleteFiles();
    return byteCount;
  }
  expect(await measureWrittenBytes(4)).toBeLessThan((await measureWrittenBytes(1)) * 1.2);
});
