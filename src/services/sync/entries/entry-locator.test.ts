import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';
import { createRecurrence } from '../../../domain/recurrence';

const SAME_VALUES = { ...DEFAULT_TIMING, title: 'Dentist' };

async function createSavedEventFixture(platform) {
  const fixture = await createSyncFixture({ platform });
  const draftId = await fixture.addSavedEvent();
  return { ...fixture, draftId, entryId: fixture.calendar.state.entries[0].id };
}

describe('a foreign entry that reuses an id', () => {
  test.each([
    ['title', { title: 'Lunch' }],
    ['start', shiftDefaultTiming(1)],
    ['end', { end: shiftDefaultTiming(1).end }],
    ['rule', { recurrence: createRecurrence('weekly') }],
    ['location', { location: 'Room 4' }],
    ['alarm', { alarmMinutes: [10] }],
    ['calendar', { calendarId: 'shared' }],
    ['marker', { marker: 'other.1' }],
  ])('is neither linked nor deleted when it has another %s', async (_field, difference) => {
    for (const commandName of ['reconcileEvents', 'deleteEvent']) {
      const { sync, calendar, getDraft, draftId, entryId } = await createSavedEventFixture('android');
      calendar.removeEntry(entryId);
      expect(calendar.addExternalEntry({ ...SAME_VALUES, ...difference })).toBe(entryId);

      await sync[commandName](draftId);
      expect((await getDraft(draftId))?.calendarEventId ?? null).toBeNull();
      expect(calendar.state.entries).toMatchObject([{ ...SAME_VALUES, ...difference }]);
    }
  });

  test('is kept with equal values when the marked entry has another id', async () => {
    const { sync, calendar, draftId, entryId } = await createSavedEventFixture('android');
    calendar.reassignEntryIds();
    calendar.editEntry(calendar.addExternalEntry(SAME_VALUES), { id: entryId });
    await sync.deleteEvent(draftId);
    expect(calendar.state.entries).toMatchObject([{ id: entryId, marker: null }]);
  });

  test('is kept with equal values when the removal is already known', async () => {
    const { sync, calendar, draftId, entryId } = await createSavedEventFixture('android');
    calendar.removeEntry(entryId);
    await sync.reconcileEvents();
    calendar.addExternalEntry(SAME_VALUES);
    await sync.deleteEvent(draftId);
    expect(calendar.state.entries).toMatchObject([{ id: entryId, marker: null }]);
  });
});

describe.each([
  ['android', 'whose notes were replaced', { marker: null, notes: 'Bring the X-ray' }],
  ['ios', 'whose marker, title and date have changed', { marker: null, title: 'Checkup', ...shiftDefaultTiming(48) }],
  ['ios', 'whose id and date have changed', { id: 'reassigned', ...shiftDefaultTiming(2000) }],
])('on %s, an entry %s', (platform, _description, externalChanges) => {
  test('is deleted with its event', async () => {
    const { sync, calendar, draftId, entryId } = await createSavedEventFixture(platform);
    calendar.editEntry(entryId, externalChanges);
    await sync.deleteEvent(draftId);
    expect(calendar.state.entries).toEqual([]);
  });

  test('is updated in place, with its marker', async () => {
    const { calendar, saveEdits, draftId, entryId } = await createSavedEventFixture(platform);
    const [{ marker }] = calendar.state.entries;
    calendar.editEntry(entryId, externalChanges);
    expect(await saveEdits(draftId, { title: 'Orthodontist' })).toMatchObject({ status: 'saved' });
    expect(calendar.state.entries).toMatchObject([{ ...externalChanges, title: 'Orthodontist', marker }]);
  });
});
