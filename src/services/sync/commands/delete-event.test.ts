import { createSyncFixture } from '../../../../test/support/create-sync-fixture';

const DELETED = { status: 'deleted', hasReadOnlyEntry: false };

test('deletes the entry, the notification and the draft', async () => {
  const { sync, calendar, notificationScheduler, addSavedEvent, getDraft } = await createSyncFixture();
  const draftId = await addSavedEvent();
  const results = await Promise.all([sync.deleteEvent(draftId), sync.deleteEvent(draftId)]);
  expect(results).toEqual([DELETED, DELETED]);
  expect([...calendar.state.entries, ...notificationScheduler.state.pending]).toEqual([]);
  expect(await getDraft(draftId)).toBeNull();
});

test('requires calendar permission only for a saved event', async () => {
  const { sync, calendar, addDraft, addSavedEvent } = await createSyncFixture();
  const savedId = await addSavedEvent();
  calendar.state.permission = 'denied';
  expect(await sync.deleteEvent(savedId)).toEqual({ status: 'permission-denied' });
  expect(await sync.deleteEvent(await addDraft())).toEqual(DELETED);
});

test('reports the entry that remains in a calendar that has become read-only', async () => {
  const { sync, calendar, notificationScheduler, addSavedEvent, getDraft } = await createSyncFixture();
  const draftId = await addSavedEvent();
  calendar.state.calendars[0].isWritable = false;
  expect(await sync.deleteEvent(draftId)).toEqual({ status: 'deleted', hasReadOnlyEntry: true });
  expect(calendar.state.entries).toHaveLength(1);
  expect([await getDraft(draftId), notificationScheduler.state.pending]).toEqual([null, []]);
});
