import {
  createTestServices,
  importScan,
  launchServices,
  listAllScans,
} from '../../../test/support/create-test-services';
import { applyDraftChanges } from '../../domain/edits/draft-changes';
import { MAX_DRAFTS_PER_SCAN } from '../../domain/limits';

let adapters;
let services;
let draft;

beforeEach(async () => {
  ({ adapters, services } = await createTestServices());
  [draft] = (await importScan(services, 'Dentist tomorrow at 3 pm')).drafts;
});

test('concurrent edits persist in call order', async () => {
  const edits = [{ title: 'D' }, { notes: 'Bring the card' }, { title: 'Doctor' }, { reminderMinutes: null }];
  await Promise.all(edits.map((changes) => services.drafts.updateDrafts([draft.id, 'missing'], changes)));
  const restartedServices = await launchServices(adapters);
  expect(await restartedServices.drafts.getDraft(draft.id)).toEqual(
    edits.reduce((result, changes) => applyDraftChanges(result, changes), draft),
  );
  expect(await listAllScans(restartedServices, 'doctor card')).toMatchObject([{ firstEventTitle: 'Doctor' }]);
});

test('edits of a saved event stay in unsavedEdits until they are discarded', async () => {
  await services.sync.saveEvent(draft.id);
  await services.drafts.updateDrafts([draft.id], { title: 'Doctor' });
  expect(await services.drafts.getDraft(draft.id)).toMatchObject({
    title: 'Dentist',
    unsavedEdits: { title: 'Doctor' },
  });
  await services.drafts.discardUnsavedEdits(draft.id);
  expect(await services.drafts.getDraft(draft.id)).toMatchObject({ title: 'Dentist', unsavedEdits: null });
});

test('restoreDrafts reverses removeDrafts', async () => {
  await services.drafts.removeDrafts([draft.id]);
  expect(await services.drafts.getDraft(draft.id)).toBeNull();
  expect(await services.scans.getScanDetail(draft.scanId)).toMatchObject({ scan: { status: 'empty' }, drafts: [] });
  await services.drafts.restoreDrafts([draft.id]);
  expect(await services.scans.getScanDetail(draft.scanId)).toMatchObject({
    scan: { status: 'review' },
    drafts: [draft],
  });
});

test('removeDrafts and restoreDrafts ignore a saved event', async () => {
  await services.sync.saveEvent(draft.id);
  await services.drafts.removeDrafts([draft.id]);
  await services.drafts.restoreDrafts([draft.id]);
  expect(await services.drafts.getDraft(draft.id)).toMatchObject({ status: 'saved' });
});

test('a blank draft starts at the next local full hour and uses the default settings', async () => {
  adapters.clock.state.timeZone = 'Asia/Kolkata';
  await services.settings.updateSettings({ defaultDurationMinutes: 90, defaultReminderMinutes: 5 });
  const blankDraft = await services.drafts.createBlankDraft(draft.scanId);
  expect(blankDraft).toMatchObject({
    title: '',
    start: '2027-03-03T15:30:00.000Z',
    end: '2027-03-03T17:00:00.000Z',
    reminderMinutes: 5,
  });
  expect((await services.scans.getScanDetail(draft.scanId)).drafts).toEqual([draft, blankDraft]);
});

test('createBlankDraft rejects at MAX_DRAFTS_PER_SCAN', async () => {
  for (let count = 1; count < MAX_DRAFTS_PER_SCAN; count += 1) await services.drafts.createBlankDraft(draft.scanId);
  await expect(services.drafts.createBlankDraft(draft.scanId)).rejects.toThrow('maximum of 200 drafts');
});
