import { createDeviceCalendar } from '../../../../test/fakes/fake-calendar';
import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';

describe('first save', () => {
  test('creates one marked entry and stores its id', async () => {
    const { sync, calendar, clock, addDraft, getDraft } = await createSyncFixture();
    const draftId = await addDraft({ title: ' Dentist ', locationName: 'Clinic', address: '1 Elm St', notes: 'X-ray' });

    expect(await sync.saveEvent(draftId)).toEqual({ status: 'saved', isReminderPast: false });
    expect(calendar.state.entries).toMatchObject([
      { ...DEFAULT_TIMING, title: 'Dentist', location: 'Clinic, 1 Elm St', notes: 'X-ray', marker: expect.any(String) },
    ]);
    expect(await getDraft(draftId)).toMatchObject({
      status: 'saved',
      calendarId: 'personal',
      calendarEventId: calendar.state.entries[0].id,
      savedAt: clock.getCurrentTime(),
      unsavedEdits: null,
    });
  });

  test('concurrent saves of one draft create one entry', async () => {
    const { sync, calendar, addDraft } = await createSyncFixture();
    const draftId = await addDraft();
    const results = await Promise.all([sync.saveEvent(draftId), sync.saveEvent(draftId)]);
    expect(results).toMatchObject([{ status: 'saved' }, { status: 'saved' }]);
    expect(calendar.state.entries).toHaveLength(1);
  });

  test('an invalid draft is rejected without a permission prompt', async () => {
    const { sync, calendar, addDraft } = await createSyncFixture({ permission: 'undetermined' });
    expect(await sync.saveEvent(await addDraft({ title: ' ' }))).toEqual({ status: 'invalid' });
    expect(calendar.state.promptCount).toBe(0);
  });

  test('a denied prompt blocks the save', async () => {
    const { sync, calendar, addDraft, getDraft } = await createSyncFixture({ permission: 'undetermined' });
    calendar.state.promptAnswer = 'denied';
    const draftId = await addDraft();
    expect(await sync.saveEvent(draftId)).toEqual({ status: 'permission-denied' });
    expect(calendar.state.promptCount).toBe(1);
    expect(await getDraft(draftId)).toMatchObject({ status: 'draft' });
  });

  test('an edit during the calendar call remains as an unsaved edit', async () => {
    const { sync, services, calendar, addDraft, getDraft } = await createSyncFixture();
    const draftId = await addDraft();
    const { createEvent } = calendar;
    calendar.createEvent = (...parameters) =>
      services.drafts.updateDrafts([draftId], { notes: 'Newer' }).then(() => createEvent(...parameters));

    await sync.saveEvent(draftId);
    expect(await getDraft(draftId)).toMatchObject({ status: 'saved', notes: '', unsavedEdits: { notes: 'Newer' } });
  });

  test('a removal during the calendar call rolls the save back', async () => {
    const { sync, services, calendar, notificationScheduler, addDraft } = await createSyncFixture();
    const draftId = await addDraft();
    const { createEvent } = calendar;
    calendar.createEvent = (...parameters) =>
      services.drafts.removeDrafts([draftId]).then(() => createEvent(...parameters));

    expect(await sync.saveEvent(draftId)).toEqual({ status: 'failed' });
    expect([...calendar.state.entries, ...notificationScheduler.state.pending]).toEqual([]);
  });
});

describe('edit', () => {
  test('updates the entry in place and reschedules the notification', async () => {
    const { calendar, notificationScheduler, addSavedEvent, saveEdits, getDraft } = await createSyncFixture();
    const draftId = await addSavedEvent({ locationName: 'Clinic' });
    const [{ id }] = calendar.state.entries;

    await saveEdits(draftId, { ...shiftDefaultTiming(2), title: 'Orthodontist', locationName: null });
    expect(calendar.state.entries).toMatchObject([
      { id, ...shiftDefaultTiming(2), title: 'Orthodontist', location: '' },
    ]);
    expect(notificationScheduler.state.pending).toMatchObject([
      { title: 'Orthodontist', triggerTime: shiftDefaultTiming(1.5).start },
    ]);
    expect(await getDraft(draftId)).toMatchObject({ title: 'Orthodontist', unsavedEdits: null });
  });

  test('is blocked after calendar access is revoked, and keeps the edit', async () => {
    const { calendar, addSavedEvent, saveEdits, getDraft } = await createSyncFixture();
    const draftId = await addSavedEvent();
    calendar.state.permission = 'denied';
    expect(await saveEdits(draftId, { title: 'Edited' })).toEqual({ status: 'permission-denied' });
    expect(await getDraft(draftId)).toMatchObject({ title: 'Dentist', unsavedEdits: { title: 'Edited' } });
  });

  test('fails when the entry cannot be found in a hidden calendar', async () => {
    const { calendar, addSavedEvent, saveEdits } = await createSyncFixture({ platform: 'android' });
    const draftId = await addSavedEvent();
    calendar.state.calendars[0].isVisible = false;
    calendar.reassignEntryIds();
    expect(await saveEdits(draftId, { title: 'Edited' })).toEqual({ status: 'failed' });
    expect(calendar.state.entries).toMatchObject([{ title: 'Dentist' }]);
  });
});

describe('destination calendar', () => {
  async function createTwoCalendarFixture() {
    const fixture = await createSyncFixture();
    fixture.calendar.state.calendars.unshift(
      createDeviceCalendar({ id: 'holidays', isWritable: false }),
      createDeviceCalendar({ id: 'work' }),
    );
    return fixture;
  }

  test('several writable calendars require a choice once', async () => {
    const { sync, services, calendar, addDraft } = await createTwoCalendarFixture();
    const draftId = await addDraft();
    expect(await sync.saveEvent(draftId)).toMatchObject({
      status: 'calendar-required',
      calendars: [{ id: 'personal' }, { id: 'work' }],
    });

    await services.settings.updateSettings({ defaultCalendarId: 'work' });
    await sync.saveEvent(draftId);
    expect(calendar.state.entries).toMatchObject([{ calendarId: 'work' }]);
  });

  test('a stored default that no longer exists requires a new choice', async () => {
    const { sync, services, addDraft } = await createTwoCalendarFixture();
    await services.settings.updateSettings({ defaultCalendarId: 'deleted' });
    expect(await sync.getCalendarAccess()).toMatchObject({ defaultCalendarId: null });
    expect(await sync.saveEvent(await addDraft())).toMatchObject({ status: 'calendar-required' });
  });

  test.each([{ isWritable: false }, { isVisible: false }])(
    'one local calendar is created when the only one has %j',
    async (state) => {
      const { calendar, addSavedEvent } = await createSyncFixture({ platform: 'android' });
      Object.assign(calendar.state.calendars[0], state);
      await addSavedEvent();
      await addSavedEvent({ title: 'Concert' });
      const calendarId = calendar.state.calendars[1].id;
      expect(calendar.state.entries).toMatchObject([{ calendarId }, { calendarId }]);
    },
  );

  test('changing the calendar moves the entry with the alarms that the user added', async () => {
    const { calendar, addSavedEvent, saveEdits, getDraft } = await createTwoCalendarFixture();
    const draftId = await addSavedEvent({ calendarId: 'personal' });
    calendar.state.entries[0].alarmMinutes = [120];

    await saveEdits(draftId, { calendarId: 'work' });
    expect(calendar.state.entries).toMatchObject([{ calendarId: 'work', alarmMinutes: [120] }]);
    expect(await getDraft(draftId)).toMatchObject({
      calendarId: 'work',
      calendarEventId: calendar.state.entries[0].id,
    });
  });

  test('an edit of an event in a read-only calendar is refused instead of creating a copy', async () => {
    const { calendar, addSavedEvent, saveEdits } = await createTwoCalendarFixture();
    const draftId = await addSavedEvent({ calendarId: 'work' });
    calendar.state.calendars[1].isWritable = false;
    expect(await saveEdits(draftId, { title: 'Edited' })).toEqual({ status: 'read-only' });
    expect(calendar.state.entries).toMatchObject([{ calendarId: 'work', title: 'Dentist' }]);
  });

  test('only requestCalendarAccess prompts', async () => {
    const { sync } = await createSyncFixture({ permission: 'undetermined' });
    expect(await sync.getCalendarAccess()).toEqual({
      permission: 'undetermined',
      calendars: [],
      defaultCalendarId: null,
    });
    expect(await sync.requestCalendarAccess()).toMatchObject({ permission: 'granted', defaultCalendarId: 'personal' });
  });
});
