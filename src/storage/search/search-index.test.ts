import { statSync } from 'node:fs';

import { compactSearchIndex } from './search-archive';
import { PARTITION_SCAN_COUNT } from './trigram-hashes';
import { createDatabaseFile, openConnection } from '../../../test/support/database-files';
import { createTestDraft, createTestScan } from '../../../test/support/event-factories';
import { insertDrafts, updateDraft } from '../draft-repository';
import { listScans } from '../scan-history';
import { deleteScanRow, insertScan, updateScan } from '../scan-repository';
import { executeAtomically } from '../sql';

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

async function countArchiveSegments(connection) {
  return (await connection.queryRows('SELECT DISTINCT segid FROM archive_search_idx')).length;
}

describe('a history with archived scans', () => {
  const archivedCount = PARTITION_SCAN_COUNT * 2;
  const sequences = listSequences(archivedCount + 30);
  const isPicnic = (sequence) => createRawText(sequence).includes('picnic');
  let connection;

  beforeEach(async () => {
    connection = await openConnection();
    await insertScans(connection, sequences);
    await compactSearchIndex(connection);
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
    await compactSearchIndex(connection);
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

test('edits after a compaction do not merge the draft text of older scans again', async () => {
  const connection = await openConnection();
  const listSegmentIds = () => connection.queryRows('SELECT DISTINCT segid FROM draft_search_idx');
  const insertDraft = (sequence) =>
    connection.runTransaction((transaction) =>
      insertDrafts(transaction, createTestDraft({ id: String(sequence), scanId: String(sequence) })),
    );
  const sequences = listSequences(PARTITION_SCAN_COUNT);
  await insertScans(connection, sequences);
  for (const sequence of sequences.slice(0, 200)) await insertDraft(sequence);
  await compactSearchIndex(connection);
  const compactedSegmentIds = await listSegmentIds();
  expect(compactedSegmentIds).toHaveLength(1);

  for (const sequence of sequences.slice(200)) {
    await insertDraft(sequence);
    expect(await listSegmentIds()).toContainEqual(compactedSegmentIds[0]);
  }
});

test('the terms and trigrams that the index lookup omits must match too', async () => {
  const connection = await openConnection();
  await insertScans(connection, [1], () => 'annual neighborhood picnic with music');
  expect(await findSequences(connection, 'annual neighborhood picnic music wi')).toEqual([1]);
  expect(await findSequences(connection, 'annual neighborhood picnic music zz')).toEqual([]);
  expect(await findSequences(connection, 'zzneighborhood')).toEqual([]);
});

describe('a history whose archive takes several steps to merge', () => {
  const getRawText = (sequence) =>
    listSequences(40)
      .map((index) => (Math.imul(sequence * 40 + index, 0x9e3779b1) >>> 8).toString(12))
      .join(' ');

  /** The archive holds `partitionCount` batches, and one more batch is due. */
  async function createHistory(partitionCount) {
    const file = createDatabaseFile();
    const connection = await openConnection(file.database);
    const sequences = listSequences(PARTITION_SCAN_COUNT * (partitionCount + 1));
    await insertScans(connection, sequences.slice(0, -PARTITION_SCAN_COUNT), getRawText);
    await compactSearchIndex(connection);
    await insertScans(connection, sequences.slice(-PARTITION_SCAN_COUNT), getRawText);
    return { file, connection, sequences };
  }

  /** Resolves to the number of bytes that the largest transaction of `runOperation` writes. */
  async function measureLargestTransaction(partitionCount, runOperation) {
    const { file, connection } = await createHistory(partitionCount);
    const byteCounts = [];
    await runOperation({
      async runTransaction(operation) {
        await file.database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
        const result = await executeAtomically(file.database, () => operation(file.database));
        byteCounts.push(statSync(`${file.path}-wal`).size);
        return result;
      },
    });
    expect(await countArchiveSegments(connection)).toBe(1);
    file.deleteFiles();
    return Math.max(...byteCounts);
  }

  test.each([
    ['erasing an archived scan', ({ runTransaction }) => runTransaction((writer) => deleteScanRow(writer, '100'))],
    ['compaction', compactSearchIndex],
  ])('no transaction of %s grows with the number of partitions', async (_name, runOperation) => {
    const baselineByteCount = await measureLargestTransaction(1, runOperation);
    expect(await measureLargestTransaction(6, runOperation)).toBeLessThan(baselineByteCount * 1.2);
  });

  test('scans are found and erased between the steps of a merge, which resumes after an interruption', async () => {
    const { file, connection, sequences } = await createHistory(3);
    const remainingSequences = new Set(sequences);
    let stepCount = 0;
    async function runTransaction(operation) {
      stepCount += 1;
      if (stepCount === 4) throw new Error('Injected failure');
      // The second step needs a full batch, so no deletion precedes it.
      for (const sequence of sequences.filter((value) => value % PARTITION_SCAN_COUNT === stepCount - 3)) {
        const query = getRawText(sequence).slice(0, 30);
        expect(await findSequences(connection, query)).toEqual([sequence]);
        await connection.runTransaction((transaction) => deleteScanRow(transaction, String(sequence)));
        remainingSequences.delete(sequence);
      }
      return connection.runTransaction(operation);
    }

    await expect(compactSearchIndex({ runTransaction })).rejects.toThrow('Injected failure');
    expect(await countArchiveSegments(connection)).toBe(3);
    await compactSearchIndex({ runTransaction });

    expect(await countArchiveSegments(connection)).toBe(1);
    expect(await listIndexedSequences(connection, 'archive_search')).toEqual([...remainingSequences]);
    expect(await connection.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    file.deleteFiles();
  });
});
