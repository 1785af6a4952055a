import type { TestServices } from './create-test-services';
import { openConnection } from './database-files';
import { createTestDraft, createTestScan, DEFAULT_TIMING } from './event-factories';
import type { EventDraft } from '../../src/domain/event-draft';
import type { Scan } from '../../src/domain/scan';
import { insertDrafts } from '../../src/storage/draft-repository';
import { insertScan } from '../../src/storage/scan-repository';

/** Stores a scan with a draft for each item of `drafts` directly, so a test does not depend on extraction. */
export async function storeScan({ adapters }: TestServices, drafts: Partial<EventDraft>[], scan: Partial<Scan> = {}) {
  const scanId = adapters.idGenerator.createId();
  const connection = await openConnection(adapters.database);
  const storedDrafts = drafts.map((overrides) =>
    createTestDraft({ id: adapters.idGenerator.createId(), scanId, ...DEFAULT_TIMING, ...overrides }),
  );
  await connection.runTransaction(async (transaction) => {
    await insertScan(transaction, createTestScan({ id: scanId, ...scan }));
    for (const draft of storedDrafts) await insertDrafts(transaction, draft);
  });
  return { scanId, draftIds: storedDrafts.map(({ id }) => id) };
}
