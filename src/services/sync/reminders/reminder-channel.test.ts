import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { shiftDefaultTiming } from '../../../../test/support/event-factories';
import { createRecurrence } from '../../../domain/recurrence';

const ALL_DAY_TIMING = { allDay: true, start: '2027-03-10', end: '2027-03-11' };

/** Lists the alarm offsets and notification times that the device holds. */
function listAlerts({ calendar, notificationScheduler }) {
  return [
    ...calendar.state.entries.flatMap(({ alarmMinutes }) => alarmMinutes),
    ...notificationScheduler.state.pending.map(({ triggerTime }) => triggerTime),
  ];
}

test('a reminder is a notification that names the event, and no alarm', async () => {
  const fixture = await createSyncFixture();
  const draftId = await fixture.addSavedEvent({ reminderMinutes: 15, locationName: 'Clinic' });
  const [request] = fixture.notificationScheduler.state.pending;

  expect(listAlerts(fixture)).toEqual(['2027-03-10T19:45:00.000Z']);
  expect(request).toMatchObject({ draftId, title: 'Dentist', body: expect.stringMatching(/March 10.*3:00.*Clinic/) });
  expect(await fixture.getDraft(draftId)).toMatchObject({ notificationId: request.identifier });
});

test('notification permission is requested at the first save that needs it', async () => {
  const { notificationScheduler, addSavedEvent } = await createSyncFixture({ permission: 'undetermined' });
  await addSavedEvent({ reminderMinutes: null });
  await addSavedEvent(shiftDefaultTiming(-500));
  await addSavedEvent({ recurrence: createRecurrence('weekly') });
  expect(notificationScheduler.state.promptCount).toBe(0);

  await addSavedEvent();
  expect(notificationScheduler.state).toMatchObject({ promptCount: 1, pending: [{ title: 'Dentist' }] });
});

test.each([
  ['notifications are denied', { permission: 'denied' }, {}, 30],
  ['the prompt is declined', { permission: 'undetermined', promptAnswer: 'denied' }, {}, 30],
  ['exact alarms are unavailable', { canScheduleExactly: false }, {}, 30],
  ['a series has begun', {}, { ...shiftDefaultTiming(-500), recurrence: createRecurrence('weekly') }, 30],
  ['an all-day event cannot notify', { permission: 'denied' }, ALL_DAY_TIMING, -510],
])('a reminder is a calendar alarm when %s', async (_description, schedulerState, overrides, expectedMinutes) => {
  const fixture = await createSyncFixture();
  Object.assign(fixture.notificationScheduler.state, schedulerState);
  const draftId = await fixture.addSavedEvent(overrides);
  expect(listAlerts(fixture)).toEqual([expectedMinutes]);
  expect(await fixture.getDraft(draftId)).toMatchObject({ reminderChannel: 'calendar-alarm', notificationId: null });
});

test.each(['2027-03-10T19:45:00.000Z', '2027-03-10T19:29:58.000Z'])(
  'a 19:30 reminder is reported as past at %s',
  async (currentTime) => {
    const fixture = await createSyncFixture({ currentTime });
    expect(await fixture.sync.saveEvent(await fixture.addDraft())).toEqual({ status: 'saved', isReminderPast: true });
    expect(listAlerts(fixture)).toEqual([]);
  },
);

test('edits leave exactly the channel that the event needs', async () => {
  const fixture = await createSyncFixture();
  const draftId = await fixture.addSavedEvent();
  await fixture.saveEdits(draftId, { recurrence: createRecurrence('weekly') });
  expect(listAlerts(fixture)).toEqual([30]);
  await fixture.saveEdits(draftId, { reminderMinutes: 60 });
  expect(listAlerts(fixture)).toEqual([60]);
  await fixture.saveEdits(draftId, { recurrence: null });
  expect(listAlerts(fixture)).toEqual([shiftDefaultTiming(-1).start]);
  await fixture.saveEdits(draftId, { reminderMinutes: null });
  expect(listAlerts(fixture)).toEqual([]);
});

describe('reconciliation', () => {
  test('follows the notification permission in both directions without saving an edit in progress', async () => {
    const fixture = await createSyncFixture();
    const { sync, services, calendar, notificationScheduler } = fixture;
    const draftId = await fixture.addSavedEvent();
    await services.drafts.updateDrafts([draftId], { title: 'Unsaved' });

    notificationScheduler.state.permission = 'denied';
    await sync.reconcileEvents();
    expect(listAlerts(fixture)).toEqual([30]);
    notificationScheduler.state.permission = 'granted';
    await sync.reconcileEvents();
    expect(listAlerts(fixture)).toEqual([shiftDefaultTiming(-0.5).start]);
    expect(calendar.state.entries).toMatchObject([{ title: 'Dentist' }]);
    expect(await fixture.getDraft(draftId)).toMatchObject({ unsavedEdits: { title: 'Unsaved' } });
  });

  test('moves an all-day reminder to 09:00 in the new zone, also without calendar access', async () => {
    const fixture = await createSyncFixture();
    await fixture.addSavedEvent({ ...ALL_DAY_TIMING, reminderMinutes: 0 });
    expect(listAlerts(fixture)).toEqual(['2027-03-10T14:00:00.000Z']);

    fixture.clock.state.timeZone = 'Asia/Tokyo';
    fixture.calendar.state.permission = 'denied';
    await fixture.sync.reconcileEvents();
    expect(listAlerts(fixture)).toEqual(['2027-03-10T00:00:00.000Z']);
  });

  test('neither cancels a notification whose trigger is imminent nor dismisses it afterwards', async () => {
    const { sync, clock, notificationScheduler, addSavedEvent } = await createSyncFixture();
    await addSavedEvent();
    clock.state.currentTime = '2027-03-10T19:29:58.000Z';
    await sync.reconcileEvents();
    clock.advanceTime(60_000);
    notificationScheduler.deliverDueNotifications();
    await sync.reconcileEvents();
    expect(notificationScheduler.state.delivered).toHaveLength(1);
  });

  test('cancels a notification that has no saved event', async () => {
    const { sync, notificationScheduler } = await createSyncFixture();
    const request = {
      identifier: 'orphan',
      draftId: 'missing',
      title: '',
      body: '',
      triggerTime: shiftDefaultTiming(0).start,
    };
    await notificationScheduler.scheduleNotification(request);
    await sync.reconcileEvents();
    expect(notificationScheduler.state.pending).toEqual([]);
  });
});
