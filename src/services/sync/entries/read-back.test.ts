import { createDeviceCalendar } from '../../../../test/fakes/fake-calendar';
import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { createPageRequest } from '../../../../test/support/create-test-services';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';
import { createRecurrence } from '../../../domain/recurrence';

async function createSavedEventFixture(overrides = {}, options = {}) {
  const fixture = await createSyncFixture(options);
  const draftId = await fixture.addSavedEvent(overrides);
  const reconcileDraft = () => fixture.sync.reconcileEvents().then(() => fixture.getDraft(draftId));
  return { ...fixture, draftId, entry: fixture.calendar.state.entries[0], reconcileDraft };
}

describe('external edit', () => {
  test('updates the draft, the search index and the notification', async () => {
    const { services, calendar, notificationScheduler, entry, reconcileDraft } = await createSavedEventFixture();
    calendar.state.calendars.push(createDeviceCalendar({ id: 'work' }));
    const changes = { ...shiftDefaultTiming(24), title: 'Orthodontist', notes: 'Bring card', calendarId: 'work' };
    calendar.editEntry(entry.id, changes);

    expect(await reconcileDraft()).toMatchObject({ ...changes, unsavedEdits: null });
    expect(notificationScheduler.state.pending).toMatchObject([
      { title: 'Orthodontist', triggerTime: shiftDefaultTiming(23.5).start },
    ]);
    const page = await services.scans.listScans(createPageRequest('orthodontist'));
    expect(page.scans).toHaveLength(1);
  });

  test.each([
    ['Annex, 1 Elm St', 'Annex', '1 Elm St'],
    ['1 Elm St', null, '1 Elm St'],
    ['Clinic, 21 Elm St', 'Clinic', '21 Elm St'],
    ['Town hall, 9 Oak Ave', 'Town hall, 9 Oak Ave', null],
    ['', null, null],
  ])('divides the location "%s"', async (location, locationName, address) => {
    const { entry, reconcileDraft } = await createSavedEventFixture({ locationName: 'Clinic', address: '1 Elm St' });
    entry.location = location;
    expect(await reconcileDraft()).toMatchObject({ locationName, address });
  });

  test('never overwrites an edit in progress', async () => {
    const { services, calendar, draftId, entry, reconcileDraft } = await createSavedEventFixture();
    await services.drafts.updateDrafts([draftId], { title: 'Local' });
    calendar.editEntry(entry.id, { title: 'External', notes: 'External' });
    expect(await reconcileDraft()).toMatchObject({ notes: 'External', unsavedEdits: { title: 'Local' } });
  });

  test('survives a change of the reminder channel that follows a failed read', async () => {
    const { calendar, notificationScheduler, entry, reconcileDraft } = await createSavedEventFixture();
    entry.title = 'External';
    notificationScheduler.state.permission = 'denied';
    jest.spyOn(calendar, 'getEvent').mockRejectedValueOnce(new Error('Injected failure'));
    expect(await reconcileDraft()).toMatchObject({ title: 'External', reminderChannel: 'calendar-alarm' });
  });

  test('survives a save of another field that precedes reconciliation', async () => {
    const { calendar, draftId, entry, saveEdits } = await createSavedEventFixture();
    const changes = { ...shiftDefaultTiming(3), notes: 'External', alarmMinutes: [120] };
    calendar.editEntry(entry.id, changes);
    await saveEdits(draftId, { title: 'Local' });
    expect(calendar.state.entries).toMatchObject([{ ...changes, title: 'Local' }]);
  });

  test.each([
    [[15], 15],
    [[5, 30], 30],
    [[], null],
  ])('of the alarms of a series to %j sets the reminder to %s', async (alarmMinutes, reminderMinutes) => {
    const { entry, reconcileDraft } = await createSavedEventFixture({ recurrence: createRecurrence('weekly') });
    entry.alarmMinutes = alarmMinutes;
    expect(await reconcileDraft()).toMatchObject({ reminderMinutes });
    expect(entry.alarmMinutes).toEqual(alarmMinutes);
  });

  test('that makes the event all-day moves its alarm to the morning', async () => {
    const { entry, reconcileDraft } = await createSavedEventFixture({ recurrence: createRecurrence('weekly') });
    Object.assign(entry, { allDay: true, start: '2027-03-10', end: '2027-03-10' });
    expect(await reconcileDraft()).toMatchObject({ allDay: true, reminderMinutes: 30 });
    expect(entry.alarmMinutes).toEqual([-510]);
  });

  test('that moves the event into the past cancels the notification', async () => {
    const { calendar, notificationScheduler, entry, reconcileDraft } = await createSavedEventFixture();
    calendar.editEntry(entry.id, shiftDefaultTiming(-1000));
    expect(await reconcileDraft()).toMatchObject({ reminderChannel: 'none', notificationId: null });
    expect(notificationScheduler.state.pending).toEqual([]);
  });

  test('is not inferred from the missing duration of a series in a hidden calendar', async () => {
    const { calendar, entry, reconcileDraft } = await createSavedEventFixture({
      recurrence: createRecurrence('daily'),
    });
    calendar.state.calendars[0].isVisible = false;
    entry.end = entry.start;
    expect(await reconcileDraft()).toMatchObject(DEFAULT_TIMING);
  });
});

describe('external removal', () => {
  test('flags the draft and cancels its reminder; only a save recreates the entry', async () => {
    const { sync, calendar, notificationScheduler, draftId, entry, reconcileDraft } = await createSavedEventFixture();
    calendar.removeEntry(entry.id);
    expect(await reconcileDraft()).toMatchObject({ isRemovedFromCalendar: true, reminderChannel: 'none' });
    expect([...calendar.state.entries, ...notificationScheduler.state.pending]).toEqual([]);

    await sync.saveEvent(draftId);
    expect(await reconcileDraft()).toMatchObject({ isRemovedFromCalendar: false, reminderChannel: 'notification' });
    expect(calendar.state.entries).toHaveLength(1);
  });

  test('is reversed when the entry reappears with another id and date', async () => {
    const { calendar, notificationScheduler, entry, reconcileDraft } = await createSavedEventFixture();
    calendar.removeEntry(entry.id);
    await reconcileDraft();
    const calendarEventId = calendar.addExternalEntry({ ...entry, ...shiftDefaultTiming(240) });
    expect(await reconcileDraft()).toMatchObject({ isRemovedFromCalendar: false, calendarEventId });
    expect(notificationScheduler.state.pending).toHaveLength(1);
  });

  test('is reversed by a save, without a duplicate, when the entry reappears months away', async () => {
    const { sync, calendar, draftId, entry, reconcileDraft } = await createSavedEventFixture();
    calendar.removeEntry(entry.id);
    await reconcileDraft();
    calendar.addExternalEntry({ ...entry, ...shiftDefaultTiming(2000) });
    await sync.saveEvent(draftId);
    expect(await reconcileDraft()).toMatchObject({ isRemovedFromCalendar: false, ...shiftDefaultTiming(2000) });
    expect(calendar.state.entries).toHaveLength(1);
  });

  test.each([
    ['a changed id', (calendar) => calendar.reassignEntryIds()],
    ['a failed read', (calendar) => jest.spyOn(calendar, 'getEvent').mockRejectedValue(new Error('Injected failure'))],
    ['a missing calendar', (calendar) => Object.assign(calendar.state, { calendars: [], entries: [] })],
    ['revoked access', (calendar) => Object.assign(calendar.state, { permission: 'denied' })],
    [
      'a hidden calendar',
      (calendar) => {
        calendar.state.calendars[0].isVisible = false;
        calendar.reassignEntryIds();
      },
    ],
  ])('is not inferred from %s', async (_description, changeCalendar) => {
    const { calendar, notificationScheduler, reconcileDraft } = await createSavedEventFixture();
    changeCalendar(calendar);
    expect(await reconcileDraft()).toMatchObject({ isRemovedFromCalendar: false });
    expect(notificationScheduler.state.pending).toHaveLength(1);
  });

  test('of one weekday of a series survives a text edit, and its reversal does not undo that edit', async () => {
    const recurrence = createRecurrence('weekly', { weekdays: [3, 5] });
    const fixture = await createSavedEventFixture({ recurrence }, { platform: 'android' });
    fixture.calendar.removeEntry(fixture.entry.id);
    expect(await fixture.reconcileDraft()).toMatchObject({ isRemovedFromCalendar: false });

    await fixture.saveEdits(fixture.draftId, { title: 'Edited' });
    expect(fixture.calendar.state.entries).toMatchObject([{ title: 'Edited', ...shiftDefaultTiming(48) }]);

    fixture.calendar.addExternalEntry(fixture.entry);
    expect(await fixture.reconcileDraft()).toMatchObject({ title: 'Edited' });
  });
});
