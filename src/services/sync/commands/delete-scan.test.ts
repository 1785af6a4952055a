import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { createDatabaseFile } from '../../../../test/support/database-files';

const DELETED = { status: 'deleted', hasReadOnlyEntry: false };

test('deletes the entries, notifications, image and every stored byte of the text', async () => {
  const file = createDatabaseFile();
  const fixture = await createSyncFixture({ databasePath: file.path });
  const { sync, calendar, notificationScheduler, imageStore, addScan, saveAllEvents } = fixture;
  const { scanId, draftIds } = await addScan([{ title: 'Zymurgy one' }, { title: 'Zymurgy two' }]);
  await imageStore.saveImage(scanId, 'file:///flyer.jpg');
  await saveAllEvents(draftIds);
  expect(file.readAllBytes().includes('Zymurgy')).toBe(true);

  expect(await sync.deleteScan(scanId)).toEqual(DELETED);
  expect([...calendar.state.entries, ...notificationScheduler.state.pending]).toEqual([]);
  expect(await imageStore.listScanIds()).toEqual([]);
  expect(file.readAllBytes().includes('Zymurgy')).toBe(false);
  fixture.database.closeConnection();
  file.deleteFiles();
});

test('requires calendar permission only for a scan with saved events', async () => {
  const { sync, calendar, addScan, saveAllEvents } = await createSyncFixture();
  const [savedScan, unsavedScan] = [await addScan([{}]), await addScan([{}])];
  await saveAllEvents(savedScan.draftIds);
  calendar.state.permission = 'denied';
  expect(await sync.deleteScan(savedScan.scanId)).toEqual({ status: 'permission-denied' });
  expect(await sync.deleteScan(unsavedScan.scanId)).toEqual(DELETED);
});

test('a failure keeps the scan with its remaining events, and is not replayed', async () => {
  const { sync, services, calendar, addScan, saveAllEvents } = await createSyncFixture();
  const { scanId, draftIds } = await addScan([{ title: 'First' }, { title: 'Second' }]);
  await saveAllEvents(draftIds);
  const { deleteEvent } = calendar;
  jest.spyOn(calendar, 'deleteEvent').mockImplementationOnce(deleteEvent).mockRejectedValueOnce(new Error('Injected'));

  expect(await sync.deleteScan(scanId)).toEqual({ status: 'failed' });
  await sync.reconcileEvents();
  expect(calendar.state.entries).toMatchObject([{ title: 'Second' }]);
  expect((await services.scans.getScanDetail(scanId)).drafts).toMatchObject([{ title: 'Second', status: 'saved' }]);
});

test('reports an entry that remains in a calendar that has become read-only', async () => {
  const { sync, calendar, addScan, saveAllEvents } = await createSyncFixture();
  const { scanId, draftIds } = await addScan([{ title: 'Remaining' }, { title: 'Removed' }]);
  await saveAllEvents(draftIds);
  calendar.state.entries.pop();
  calendar.state.calendars[0].isWritable = false;
  expect(await sync.deleteScan(scanId)).toEqual({ status: 'deleted', hasReadOnlyEntry: true });
});
