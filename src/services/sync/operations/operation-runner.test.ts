import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';
import { createRecurrence } from '../../../domain/recurrence';

const INJECTED_ERROR = new Error('Injected failure');
const TWICE_WEEKLY = createRecurrence('weekly', { weekdays: [3, 5] });

test('a failed save deletes its entry and is not replayed', async () => {
  const { sync, calendar, notificationScheduler, addDraft, getDraft } = await createSyncFixture();
  const draftId = await addDraft();
  jest.spyOn(notificationScheduler, 'scheduleNotification').mockRejectedValueOnce(INJECTED_ERROR);

  expect(await sync.saveEvent(draftId)).toEqual({ status: 'failed' });
  expect(calendar.state.entries).toEqual([]);
  await sync.reconcileEvents();
  expect(await getDraft(draftId)).toMatchObject({ status: 'draft' });
});

test('a failed edit restores the entry and the notification, and keeps the edit', async () => {
  const { calendar, notificationScheduler, addSavedEvent, saveEdits, getDraft } = await createSyncFixture();
  const draftId = await addSavedEvent();
  jest.spyOn(notificationScheduler, 'scheduleNotification').mockRejectedValueOnce(INJECTED_ERROR);

  expect(await saveEdits(draftId, shiftDefaultTiming(48))).toEqual({ status: 'failed' });
  expect(calendar.state.entries).toMatchObject([DEFAULT_TIMING]);
  expect(notificationScheduler.state.pending).toMatchObject([{ triggerTime: shiftDefaultTiming(-0.5).start }]);
  expect(await getDraft(draftId)).toMatchObject({ ...DEFAULT_TIMING, unsavedEdits: shiftDefaultTiming(48) });
});

test('a delete that fails at its second entry recreates the first', async () => {
  const { sync, calendar, addSavedEvent, getDraft } = await createSyncFixture({ platform: 'android' });
  const draftId = await addSavedEvent({ recurrence: TWICE_WEEKLY });
  const { deleteEvent } = calendar;
  jest.spyOn(calendar, 'deleteEvent').mockImplementationOnce(deleteEvent).mockRejectedValueOnce(INJECTED_ERROR);

  expect(await sync.deleteEvent(draftId)).toEqual({ status: 'failed' });
  await sync.reconcileEvents();
  expect(calendar.state.entries).toHaveLength(2);
  expect(await getDraft(draftId)).toMatchObject({ status: 'saved', isRemovedFromCalendar: false });
});

test('a deferred rollback does not recreate an entry that the user has since removed', async () => {
  const { sync, calendar, addSavedEvent, getDraft } = await createSyncFixture();
  const draftId = await addSavedEvent();
  jest.spyOn(calendar, 'deleteEvent').mockImplementationOnce(async () => {
    calendar.state.permission = 'denied';
    throw INJECTED_ERROR;
  });
  expect(await sync.deleteEvent(draftId)).toEqual({ status: 'failed' });

  Object.assign(calendar.state, { permission: 'granted', entries: [] });
  await sync.reconcileEvents();
  expect(calendar.state.entries).toEqual([]);
  expect(await getDraft(draftId)).toMatchObject({ isRemovedFromCalendar: true });
});

test('a failed rollback blocks no other draft and completes at the next reconciliation', async () => {
  const { sync, calendar, notificationScheduler, addDraft, addSavedEvent } = await createSyncFixture();
  jest.spyOn(notificationScheduler, 'scheduleNotification').mockRejectedValueOnce(INJECTED_ERROR);
  jest.spyOn(calendar, 'deleteEvent').mockRejectedValueOnce(INJECTED_ERROR);
  expect(await sync.saveEvent(await addDraft({ title: 'Failed' }))).toEqual({ status: 'failed' });

  await addSavedEvent({ title: 'Saved' });
  await sync.reconcileEvents();
  expect(calendar.state.entries).toMatchObject([{ title: 'Saved' }]);
});
