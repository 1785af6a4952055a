import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';

test('deletes the entry, the notification and the draft', async () => {
  const { sync, calendar, notificationScheduler, addSavedEvent, getDraft } = await createSyncFixture();
  const draftId = await addSavedEvent();
  const results = await Promise.all([sync.deleteEvent(draftId), sync.deleteEvent(draftId)]);
  expect(results).toEqual([{ status: 'deleted' }, { status: 'deleted' }]);
  expect([...calendar.state.entries, ...notificationScheduler.state.pending]).toEqual([]);
  expect(await getDraft(draftId)).toBeNull();
});

test('requires calendar permission only for a saved event', async () => {
  const { sync, calendar, addDraft, addSavedEvent } = await createSyncFixture();
  const savedId = await addSavedEvent();
  calendar.state.permission = 'denied';
  expect(await sync.deleteEvent(savedId)).toEqual({ status: 'permission-denied' });
  expect(await sync.deleteEvent(await addDraft())).toEqual({ status: 'deleted' });
});

test.each([
  ['another title', { ...DEFAULT_TIMING, title: 'Lunch' }],
  ['another start', { ...shiftDefaultTiming(1), title: 'Dentist' }],
  ['another marker', { ...DEFAULT_TIMING, title: 'Dentist', marker: 'other.1' }],
])('succeeds for a removed entry and keeps one that reuses its id with %s', async (_description, externalEntry) => {
  const { sync, calendar, addSavedEvent } = await createSyncFixture({ platform: 'android' });
  const draftId = await addSavedEvent();
  const [{ id }] = calendar.state.entries;
  calendar.removeEntry(id);
  expect(calendar.addExternalEntry(externalEntry)).toBe(id);

  expect(await sync.deleteEvent(draftId)).toEqual({ status: 'deleted' });
  expect(calendar.state.entries).toMatchObject([externalEntry]);
});

test.each([
  ['whose marker was erased', { marker: null }],
  ['whose id and date have both changed', { id: 'reassigned', ...shiftDefaultTiming(2000) }],
])('finds an entry %s', async (_description, changes) => {
  const { sync, calendar, addSavedEvent } = await createSyncFixture();
  const draftId = await addSavedEvent();
  calendar.editEntry(calendar.state.entries[0].id, changes);
  await sync.deleteEvent(draftId);
  expect(calendar.state.entries).toEqual([]);
});

test('a calendar that has become read-only does not prevent deleting the draft', async () => {
  const { sync, calendar, addSavedEvent } = await createSyncFixture();
  const draftId = await addSavedEvent();
  calendar.state.calendars[0].isWritable = false;
  jest.spyOn(calendar, 'deleteEvent').mockRejectedValue(new Error('Calendar is read-only'));
  expect(await sync.deleteEvent(draftId)).toEqual({ status: 'deleted' });
});
