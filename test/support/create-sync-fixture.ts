import { launchServices } from './create-test-services';
import { storeScan } from './store-scan';
import type { EventContent, EventDraft } from '../../src/domain/event-draft';
import type { Adapters } from '../../src/ports/adapters';
import { createFakeAdapters, type FakeAdapterOptions, type FakeAdapters } from '../fakes/create-fake-adapters';

/** Returns the real services, with every permission granted by default, and functions that store drafts directly. */
export async function createSyncFixture(
  options: FakeAdapterOptions = {},
  createOverrides = (_fakes: FakeAdapters): Partial<Adapters> => ({}),
) {
  const fakes = createFakeAdapters({ permission: 'granted', ...options });
  const adapters = { ...fakes, ...createOverrides(fakes) } as FakeAdapters;
  const services = await launchServices(adapters);
  const addScan = (drafts: Partial<EventDraft>[]) => storeScan({ adapters, services }, drafts);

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
