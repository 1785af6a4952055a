import { launchServices } from './create-test-services';
import { openConnection } from './database-files';
import { createTestDraft, createTestScan } from './event-factories';
import type { EventContent, EventDraft } from '../../src/domain/event-draft';
import type { Adapters } from '../../src/ports/adapters';
import { insertDraft } from '../../src/storage/draft-repository';
import { insertScan } from '../../src/storage/scan-repository';
import { createFakeAdapters, type FakeAdapterOptions, type FakeAdapters } from '../fakes/create-fake-adapters';

/** Wednesday 10 March 2027, 15:00 to 16:00 in New York: one week after the fake clock's default time. */
export const DEFAULT_TIMING = { allDay: false, start: '2027-03-10T20:00:00.000Z', end: '2027-03-10T21:00:00.000Z' };

/** Returns `DEFAULT_TIMING`, `hourCount` hours later. */
export function shiftTiming(hourCount: number) {
  const shiftInstant = (instant: string) => new Date(Date.parse(instant) + hourCount * 3_600_000).toISOString();
  return { allDay: false, start: shiftInstant(DEFAULT_TIMING.start), end: shiftInstant(DEFAULT_TIMING.end) };
}

/** Returns the real services, with every permission granted by default, and functions that store drafts directly. */
export async function createSyncFixture(
  options: FakeAdapterOptions = {},
  createOverrides = (_fakes: FakeAdapters): Partial<Adapters> => ({}),
) {
  const fakes = createFakeAdapters({ permission: 'granted', ...options });
  const adapters = { ...fakes, ...createOverrides(fakes) } as FakeAdapters;
  const services = await launchServices(adapters);
  const connection = await openConnection(fakes.database);

  /** Stores one scan with a draft for each item of `overridesList`. */
  async function addScan(overridesList: Partial<EventDraft>[]) {
    const scanId = adapters.idGenerator.createId();
    const drafts = overridesList.map((overrides) =>
      createTestDraft({ id: adapters.idGenerator.createId(), scanId, ...DEFAULT_TIMING, ...overrides }),
    );
    await connection.runTransaction(async (transaction) => {
      await insertScan(transaction, createTestScan({ id: scanId }));
      for (const draft of drafts) await insertDraft(transaction, draft);
    });
    return { scanId, draftIds: drafts.map(({ id }) => id) };
  }

  async function addDraft(overrides: Partial<EventDraft> = {}) {
    return (await addScan([overrides])).draftIds[0]!;
  }

  return {
    ...adapters,
    services,
    sync: services.sync,
    getDraft: services.drafts.getDraft,
    addScan,
    addDraft,
    async addSavedEvent(overrides: Partial<EventDraft> = {}) {
      const draftId = await addDraft(overrides);
      expect(await services.sync.saveEvent(draftId)).toMatchObject({ status: 'saved' });
      return draftId;
    },
    async saveEdits(draftId: string, changes: Partial<EventContent>) {
      await services.drafts.updateDrafts([draftId], changes);
      return services.sync.saveEvent(draftId);
    },
    saveAllEvents: (draftIds: string[]) => services.sync.saveAllEvents(draftIds, () => undefined),
  };
}
