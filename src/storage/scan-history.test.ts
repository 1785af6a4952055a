import * as fastCheck from 'fast-check';

import { insertDrafts, updateDraft } from './draft-repository';
import { hasUnsavedScans, listScans } from './scan-history';
import { deleteScanRow, insertScan } from './scan-repository';
import { openConnection } from '../../test/support/database-files';
import { createTestDraft, createTestScan } from '../../test/support/event-factories';
import { SCAN_PAGE_SIZE } from '../domain/scan-summary';

let connection;

beforeEach(async () => {
  connection = await openConnection();
});

function addScan(id, rawText, drafts = []) {
  return connection.runTransaction(async (transaction) => {
    await insertScan(transaction, createTestScan({ id, rawText }));
    for (const [index, draft] of drafts.entries()) {
      await insertDrafts(transaction, createTestDraft({ id: `${id}-${index}`, scanId: id, ...draft }));
    }
  });
}

function getPage(query, overrides = {}) {
  return listScans(connection, { query, isUnsavedOnly: false, cursor: null, ...overrides });
}

async function findScanIds(query, overrides = {}) {
  return (await getPage(query, overrides)).scans.map((scan) => scan.id);
}

describe('search', () => {
  test.each([
    ['DENTIST', 'See the dentist today', 'dentist'],
    ['cafe', 'CAFÉ Müller', 'CAFÉ'],
    ['café', 'Corner cafe', 'cafe'],
    ['cafe', 'Cafe\u0301 Noir', 'Cafe\u0301'],
    ['strasse', 'Große Hauptstraße 5', 'straße'],
    ['lodz', 'Trip to Łódź', 'Łódź'],
    ['istanbul', 'İSTANBUL', 'İSTANBUL'],
    ['office', 'Oﬃce party', 'Oﬃce'],
    ['jazz', 'Live ＪＡＺＺ', 'ＪＡＺＺ'],
    ['jazz', 'Live 𝐉𝐚𝐳𝐳!', '𝐉𝐚𝐳𝐳'],
    ['ball', 'Basketball', 'ball'],
    ['d', 'Kids dance', 'd'],
    ['da', 'Monday Dance', 'Da'],
    ['oclock', 'Six o’clock', 'o’clock'],
    ["o'clock", 'Six oclock', 'oclock'],
    ["joe's", 'Joe’s Diner', 'Joe’s'],
    ['hip-hop', 'Hip hop class', 'Hip hop'],
    ['hip hop', 'Hip-hop class', 'Hip'],
    ['7:30', 'Doors at 7.30pm', '7.30'],
    ['R&B', 'Dinner before R & B night', 'R & B'],
    ['  night   jazz ', 'Jazz night', 'night'],
    ['"jazz', 'Jazz night', 'Jazz'],
    ['jazz*', 'Jazz night', 'Jazz'],
    ['-jazz', 'Jazz night', 'Jazz'],
    ['ready OR NOT', 'Ready or not', 'Ready'],
    ['NEAR(park)', 'Near (park)', 'Near (park'],
    ['50%', '50% off', '50'],
    ['%', '50% off', '%'],
    ['&', 'Wine & cheese', '&'],
    ['"', 'The "Messiah"', '"'],
    ['🎉', 'Party🎉🎂', '🎉'],
    ['❤️', 'We ❤ music', '❤'],
    ['👍', 'Yes 👍🏽', '👍🏽'],
    ['концерт', 'Большой КОНЦЕРТ', 'КОНЦЕРТ'],
    ['οδος', 'ΟΔΌΣ Ερμού', 'ΟΔΌΣ'],
    ['שלום', 'שַׁבָּת שָׁלוֹם', 'שָׁלוֹם'],
    ['حفل', 'دعوة إلى الحَفْلة', 'حَفْل'],
    ['会议', '明天下午开会议程', '会议'],
    ['祭', '東京の夏祭り', '祭'],
    ['コンサート', '春のコンサートへ', 'コンサート'],
    ['회의', '주간회의 안내', '회의'],
  ])('%s matches %s and highlights %s', async (query, text, expectedMatch) => {
    await addScan('matching', text);
    await addScan('other', 'Unrelated words');
    const { scans } = await getPage(query);
    expect(scans).toMatchObject([{ id: 'matching', snippet: { match: expectedMatch } }]);
    expect(Object.values(scans[0].snippet).join('')).toBe(text);
  });

  test.each([
    ['en', 'Dentist'],
    ['jazz brunch', 'Jazz night'],
    ['jazz OR brunch', 'Jazz night'],
    ['jazz NOT brunch', 'Jazz night'],
    ['text:jazz', 'Jazz night'],
    ['%', 'Jazz night'],
    ['j_zz', 'Jazz night'],
    ['*', 'Jazz night'],
    ['zni', 'Jazz night'],
    ['R&B', 'Dinner before'],
    ['7:30', '7 pm on June 30'],
    ['会议', '议会'],
    ['🎂', 'Party 🎉'],
    ["'; DROP TABLE scans; --", 'Jazz night'],
  ])('%s does not match %s', async (query, text) => {
    await addScan('scan', text);
    expect(await findScanIds(query)).toEqual([]);
  });

  test('any text, used as a query, finds the scan that holds it', async () => {
    const texts = fastCheck.oneof(
      fastCheck.string(),
      fastCheck.string({ unit: 'grapheme' }),
      fastCheck.string({ unit: 'binary-ascii' }),
    );
    await fastCheck.assert(
      fastCheck.asyncProperty(texts, async (text) => {
        await addScan('scan', text);
        const scanIds = await findScanIds(text);
        await connection.runTransaction((transaction) => deleteScanRow(transaction, 'scan'));
        expect(scanIds).toEqual(['scan']);
      }),
      { numRuns: 300, seed: 1 },
    );
  });

  test.each([' ', '', '-'])('accepts a query of 5,000 words joined by "%s"', async (separator) => {
    const text = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(separator);
    await addScan('scan', text);
    expect(await findScanIds(text)).toEqual(['scan']);
  });

  test('terms match across the raw text and every searchable field', async () => {
    await addScan('scan', 'alpha', [
      { title: 'Bravo', locationName: 'Charlie' },
      { address: 'Delta', notes: 'Echo' },
    ]);
    expect(await findScanIds('alpha bravo charlie delta echo')).toEqual(['scan']);
    expect((await getPage('delt')).scans[0].snippet).toEqual({ before: '', match: 'Delt', after: 'a' });
  });

  test('follows edits, deletion and restoration of a draft', async () => {
    const changeDraft = (changes) =>
      connection.runTransaction((transaction) => updateDraft(transaction, 'scan-0', changes));
    await addScan('scan', '', [{ title: 'Original' }]);
    await changeDraft({ title: 'Renamed' });
    expect([await findScanIds('original'), await findScanIds('renamed')]).toEqual([[], ['scan']]);
    await changeDraft({ status: 'deleted' });
    expect(await findScanIds('renamed')).toEqual([]);
    await changeDraft({ status: 'draft' });
    expect(await findScanIds('renamed')).toEqual(['scan']);
  });

  test('a snippet is an excerpt of the matching line that splits no surrogate pair', async () => {
    await addScan('scan', `Heading\nBring your whole family to our annual picnic ${'🎉'.repeat(100)}\nFooter`);
    expect((await getPage('picnic')).scans[0].snippet).toEqual({
      before: '…family to our annual ',
      match: 'picnic',
      after: ` ${'🎉'.repeat(79)}…`,
    });
  });
});

describe('paging', () => {
  test.each(['', 'picnic', 'p'])('query "%s" lists each scan once, newest first, while rows change', async (query) => {
    const scanIds = Array.from({ length: SCAN_PAGE_SIZE * 2 }, (_, index) => `scan-${index}`);
    for (const scanId of scanIds) await addScan(scanId, 'Picnic');
    const firstPage = await getPage(query);
    await addScan('newer', 'Picnic');
    await connection.runTransaction((transaction) => deleteScanRow(transaction, firstPage.scans.at(-1).id));
    const secondPage = await getPage(query, { cursor: firstPage.nextCursor });

    expect([...firstPage.scans, ...secondPage.scans].map((scan) => scan.id)).toEqual(scanIds.toReversed());
    expect(secondPage.nextCursor).toBeNull();
  });

  test.each([
    ['', false, 'INTEGER PRIMARY KEY'],
    ['', true, 'scans_unsaved'],
    ['picnic', false, 'MERGE (UNION)'],
  ])('query "%s" with isUnsavedOnly %s uses %s and needs no sort', async (query, isUnsavedOnly, expectedStep) => {
    const queryRows = jest.fn(connection.queryRows);
    await listScans({ queryRows }, { query, isUnsavedOnly, cursor: null });
    const [[sql, parameters]] = queryRows.mock.calls;
    const plan = JSON.stringify(await connection.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters));
    expect(plan).toContain(expectedStep);
    expect(plan).not.toContain('TEMP B-TREE');
  });

  test('a blank query lists every scan without a snippet', async () => {
    await addScan('scan', 'Picnic');
    expect((await getPage(' \n')).scans).toMatchObject([{ id: 'scan', snippet: null }]);
  });

  test.each(['', 'picnic'])('isUnsavedOnly excludes saved and empty scans for query "%s"', async (query) => {
    await addScan('empty', 'Picnic');
    await addScan('saved', 'Picnic', [{ status: 'saved' }]);
    expect(await hasUnsavedScans(connection)).toBe(false);
    await addScan('partial', 'Picnic', [{ status: 'saved' }, {}]);
    await addScan('review', 'Picnic', [{}]);
    expect(await hasUnsavedScans(connection)).toBe(true);
    expect(await findScanIds(query, { isUnsavedOnly: true })).toEqual(['review', 'partial']);
  });
});
