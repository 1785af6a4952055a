import { createSyncFixture } from '../../../test/support/create-sync-fixture';
import { importScan } from '../../../test/support/create-test-services';
import { shiftDefaultTiming } from '../../../test/support/event-factories';
import { createRecurrence } from '../../domain/recurrence';

async function countReconciliationCalls(pastEventCount) {
  const { sync, calendar, notificationScheduler, addScan, addSavedEvent, saveAllEvents } = await createSyncFixture();
  const pastEvents = Array.from({ length: pastEventCount }, (_value, index) => ({
    ...shiftDefaultTiming(-1000 - index),
    recurrence: index % 2 === 0 ? null : createRecurrence('weekly', { count: 3 }),
  }));
  await saveAllEvents((await addScan(pastEvents)).draftIds);
  await addSavedEvent();
  expect(calendar.state.entries).toHaveLength(pastEventCount + 1);

  const spies = [calendar, notificationScheduler].flatMap((port) =>
    Object.keys(port).flatMap((name) => (typeof port[name] === 'function' ? jest.spyOn(port, name) : [])),
  );
  await sync.reconcileEvents();
  return spies.flatMap((spy) => spy.mock.calls).length;
}

test('the device calls of a reconciliation do not grow with past events', async () => {
  expect(await countReconciliationCalls(150)).toBe(await countReconciliationCalls(0));
});

test('the statements and listings that open a schedule on Review do not grow with its drafts', async () => {
  async function countCalls(draftCount) {
    const { services, calendar, database } = await createSyncFixture();
    const spies = [
      jest.spyOn(database, 'executeSql'),
      jest.spyOn(database, 'queryRows'),
      jest.spyOn(calendar, 'listEvents'),
    ];
    const lines = Array.from({ length: draftCount }, (_value, index) => `Rehearsal on April ${index + 1} at 6 pm`);
    const { scan, drafts } = await importScan(services, lines.join('\n'));
    await services.sync.findConflicts(scan.id);
    expect(drafts).toHaveLength(draftCount);
    return spies.map((spy) => spy.mock.calls.length);
  }
  expect(await countCalls(30)).toEqual(await countCalls(1));
});

test('no statement of a synchronization operation scans a table that grows with the history', async () => {
  const { sync, database, addScan, saveEdits, saveAllEvents } = await createSyncFixture();
  const { scanId, draftIds } = await addScan([{}, shiftDefaultTiming(1), shiftDefaultTiming(2)]);
  const spies = [jest.spyOn(database, 'executeSql'), jest.spyOn(database, 'queryRows')];

  await saveAllEvents(draftIds.slice(0, 2));
  await saveEdits(draftIds[0], { title: 'Edited' });
  await sync.findConflicts(scanId);
  await sync.updateExistingEvent(draftIds[2], draftIds[1]);
  await sync.reconcileEvents();
  await sync.deleteEvent(draftIds[0]);
  await sync.deleteScan(scanId);

  const planSteps = [];
  for (const [sql, parameters] of new Map(spies.flatMap((spy) => spy.mock.calls))) {
    const rows = await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    planSteps.push(...rows.map(({ detail }) => `${detail} in ${sql}`));
  }
  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH calendar_entries/));
  // The partial index holds only the drafts that have one of the 60 pending notifications.
  const fullScan =
    /^SCAN (?:scans|drafts|calendar_entries|\w+_texts) (?!USING (?:COVERING )?INDEX drafts_with_notification)/;
  expect(planSteps.filter((step) => fullScan.test(step))).toEqual([]);
});
