import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';

async function createRescheduledFixture() {
  const fixture = await createSyncFixture();
  const existingId = await fixture.addSavedEvent({ address: '1 Elm St', notes: 'Old notes' });
  return { ...fixture, existingId, draftId: await fixture.addDraft({ ...shiftDefaultTiming(2), notes: 'New notes' }) };
}

test('transfers the entry and the reminder to the new draft, keeping the values that it leaves blank', async () => {
  const { sync, calendar, notificationScheduler, draftId, existingId, getDraft } = await createRescheduledFixture();
  const [{ id }] = calendar.state.entries;

  await Promise.all([sync.updateExistingEvent(draftId, existingId), sync.updateExistingEvent(draftId, existingId)]);
  expect(calendar.state.entries).toMatchObject([
    { id, ...shiftDefaultTiming(2), location: '1 Elm St', notes: 'New notes' },
  ]);
  expect(notificationScheduler.state.pending).toMatchObject([{ draftId, triggerTime: shiftDefaultTiming(1.5).start }]);
  expect(await getDraft(draftId)).toMatchObject({ status: 'saved', address: '1 Elm St', unsavedEdits: null });
  expect(await getDraft(existingId)).toBeNull();
});

test('deleting the earlier scan afterwards leaves the entry', async () => {
  const { sync, calendar, draftId, existingId, getDraft } = await createRescheduledFixture();
  const { scanId } = await getDraft(existingId);
  await sync.updateExistingEvent(draftId, existingId);
  await sync.deleteScan(scanId);
  expect(calendar.state.entries).toMatchObject([shiftDefaultTiming(2)]);
});

test('a failure leaves both drafts and the entry unchanged', async () => {
  const { sync, calendar, notificationScheduler, draftId, existingId, getDraft } = await createRescheduledFixture();
  jest.spyOn(notificationScheduler, 'cancelNotification').mockRejectedValueOnce(new Error('Injected failure'));

  expect(await sync.updateExistingEvent(draftId, existingId)).toEqual({ status: 'failed' });
  expect(calendar.state.entries).toMatchObject([DEFAULT_TIMING]);
  expect(notificationScheduler.state.pending).toMatchObject([{ draftId: existingId }]);
  expect([await getDraft(existingId), await getDraft(draftId)]).toMatchObject([
    { status: 'saved' },
    { status: 'draft' },
  ]);
});
