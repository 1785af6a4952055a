import { createDeviceCalendar } from '../../../../test/fakes/fake-calendar';
import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';

test('reports each outcome and continues after a failure', async () => {
  const { sync, services, calendar, addScan } = await createSyncFixture();
  calendar.addExternalEntry({ title: 'Duplicate', ...DEFAULT_TIMING });
  const { scanId, draftIds } = await addScan([
    { title: 'Rejected' },
    { title: '' },
    { title: 'Duplicate' },
    { title: 'Upcoming' },
    { title: 'Past', ...shiftDefaultTiming(-500) },
  ]);
  jest.spyOn(calendar, 'createEvent').mockRejectedValueOnce(new Error('Injected failure'));
  const onProgress = jest.fn();

  expect(await sync.saveAllEvents(draftIds, onProgress)).toEqual({
    status: 'completed',
    savedCount: 2,
    failedCount: 1,
    deferredCount: 0,
    invalidCount: 1,
    duplicateCount: 1,
    pastReminderCount: 1,
  });
  expect(onProgress.mock.calls).toEqual([1, 2, 3, 4, 5].map((completedCount) => [completedCount, 5]));
  expect(calendar.state.entries.map(({ title }) => title)).toEqual(['Duplicate', 'Upcoming', 'Past']);
  expect((await services.scans.getScanDetail(scanId)).scan.status).toBe('partial');
});

test('concurrent calls save each draft once and report no duplicate', async () => {
  const { calendar, addScan, saveAllEvents } = await createSyncFixture();
  const { draftIds } = await addScan([{ title: 'First' }, { title: 'Second' }]);
  const reports = await Promise.all([saveAllEvents(draftIds), saveAllEvents(draftIds)]);
  expect(reports).toMatchObject([{ savedCount: 2 }, { savedCount: 2 }]);
  expect(calendar.state.entries).toHaveLength(2);
});

test('a blocker stops the batch before any change', async () => {
  const { calendar, addScan, saveAllEvents } = await createSyncFixture();
  calendar.state.calendars.push(createDeviceCalendar({ id: 'work' }));
  const { draftIds } = await addScan([{ calendarId: 'work' }, { title: 'Undecided' }]);
  expect(await saveAllEvents(draftIds)).toMatchObject({ status: 'calendar-required' });
  calendar.state.permission = 'denied';
  expect(await saveAllEvents(draftIds)).toEqual({ status: 'permission-denied' });
  expect(calendar.state.entries).toEqual([]);
});
