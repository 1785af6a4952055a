import { readFileSync } from 'node:fs';

import { insertDrafts, updateDraft } from './draft-repository';
import { PAGE_BYTE_COUNT } from './row-padding';
import { listScans } from './scan-history';
import { deleteScanRow, insertScan } from './scan-repository';
import { compactSearchIndex } from './search/search-archive';
import { PARTITION_SCAN_COUNT } from './search/trigram-hashes';
import { createPageRequest, createTestServices, importScan } from '../../test/support/create-test-services';
import { createDatabaseFile, openConnection } from '../../test/support/database-files';
import { createTestDraft, createTestScan } from '../../test/support/event-factories';
import { flushPromises } from '../../test/support/scan-inputs';

// No other content has these letters, and their UTF-8 sequences are too long to occur by chance.
const SECRET_LETTERS = [...'აბგდევზთიკლმნოპჟრსტუ'];
const getSecretWord = (index) => SECRET_LETTERS.slice(index * 4, index * 4 + 4).join('');
let file;

beforeEach(async () => {
  file = createDatabaseFile();
  // An automatic checkpoint can overwrite the WAL, which would hide a missing truncation.
  await file.database.executeScript('PRAGMA wal_autocheckpoint = 0');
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
    await insertDrafts(transaction, createTestDraft({ title: getSecretWord(0), notes: getSecretWord(1) }));
  });
  await connection.runTransaction((transaction) =>
    updateDraft(transaction, 'draft', { title: getSecretWord(2), unsavedEdits: { address: getSecretWord(3) } }),
  );
  await insertOtherScans(connection, 'later');
  expect(listRemainingLetters()).toEqual(SECRET_LETTERS);
}

test.each([
  ['recent', 0],
  ['archived', PARTITION_SCAN_COUNT],
])('a deleted %s scan leaves no text in the file, the WAL or the search index', async (_age, newerScanCount) => {
  const connection = await openConnection(file.database);
  await insertSecretScan(connection);
  await connection.runTransaction(async (transaction) => {
    for (let index = 0; index < newerScanCount; index += 1)
      await insertScan(transaction, createTestScan({ id: `newer-${index}`, rawText: 'Concert' }));
  });
  await compactSearchIndex(connection);
  await connection.runTransaction((transaction) => deleteScanRow(transaction, 'scan'));

  expect(listRemainingLetters()).toEqual([]);
  expect(await connection.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect((await listScans(connection, createPageRequest('7919'))).scans).toHaveLength(4);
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

test('every table keeps user text off its b-tree pages', async () => {
  const { adapters, services } = await createTestServices({ databasePath: file.path });
  const [draft] = (await importScan(services, `${getSecretWord(0)} tomorrow at 3 pm`)).drafts;
  await services.drafts.updateDrafts([draft.id], { notes: getSecretWord(1) });
  await services.sync.saveEvent(draft.id);
  await services.drafts.updateDrafts([draft.id], { title: getSecretWord(2) });
  adapters.calendar.updateEvent = () => new Promise(() => {});
  void services.sync.saveEvent(draft.id);
  await flushPromises();
  const pages = await adapters.database.queryRows('SELECT name, pageno, pagetype FROM dbstat ORDER BY name');
  adapters.database.closeConnection();

  const bytes = readFileSync(file.path);
  const pagesWithText = pages.filter(({ pageno }) =>
    SECRET_LETTERS.some((letter) =>
      bytes.subarray((pageno - 1) * PAGE_BYTE_COUNT, pageno * PAGE_BYTE_COUNT).includes(letter),
    ),
  );
  expect([...new Set(pagesWithText.map(({ name, pagetype }) => `${name} ${pagetype}`))]).toEqual([
    'calendar_entries overflow',
    'draft_texts overflow',
    'drafts overflow',
    'pending_operations overflow',
    'scans overflow',
    'source_texts overflow',
  ]);
});
