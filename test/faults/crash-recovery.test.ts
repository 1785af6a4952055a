import { checkInvariants } from './invariants';
import { captureFlyer, createSimulatedPhone } from './simulated-phone';
import { createRecurrence } from '../../src/domain/recurrence';
import { queryDrafts } from '../../src/storage/draft-repository';
import { shiftDefaultTiming } from '../support/event-factories';

const TWICE_WEEKLY = createRecurrence('weekly', { weekdays: [3, 5], count: 6 });

/** Stores a photo scan with a single event, a series and another single event. */
async function addScan(phone) {
  const { createBlankDraft, updateDrafts } = phone.services.drafts;
  const [{ scanId }] = (await captureFlyer(phone, 'Concert')).items;
  const draftIds = [];
  for (const changes of [{ title: 'Lecture' }, { title: 'Class', recurrence: TWICE_WEEKLY }, { title: 'Dinner' }]) {
    const { id } = await createBlankDraft(scanId);
    await updateDrafts([id], { ...shiftDefaultTiming(draftIds.length), ...changes });
    draftIds.push(id);
  }
  return { scanId, draftIds, eventId: draftIds[0], seriesId: draftIds[1], otherEventId: draftIds[2] };
}

const saveEvent = ({ services }, { eventId }) => services.sync.saveEvent(eventId);
const saveSeries = ({ services }, { seriesId }) => services.sync.saveEvent(seriesId);
const saveAllEvents = ({ services }, { draftIds }) => services.sync.saveAllEvents(draftIds, () => undefined);
const createEditSetup = (changes) => async (phone, scan) => {
  await saveAllEvents(phone, scan);
  await phone.services.drafts.updateDrafts([scan.eventId, scan.seriesId], changes);
};

const SCENARIOS = [
  { name: 'capture', runOperation: (phone) => captureFlyer(phone, 'Festival') },
  { name: 'save', runOperation: saveEvent },
  { name: 'save of a series', runOperation: saveSeries },
  {
    name: 'save without a calendar',
    prepareState: ({ device }) => device.calendar.state.calendars.splice(0),
    runOperation: saveEvent,
  },
  { name: 'Save All', runOperation: saveAllEvents, needsRetry: true },
  {
    name: 'edit',
    prepareState: createEditSetup({ title: 'Edited', ...shiftDefaultTiming(3) }),
    runOperation: saveEvent,
  },
  {
    name: 'edit of a series',
    prepareState: createEditSetup({ title: 'Edited', ...shiftDefaultTiming(3) }),
    runOperation: saveSeries,
  },
  {
    name: 'edit that adds a rule',
    prepareState: createEditSetup({ recurrence: TWICE_WEEKLY }),
    runOperation: saveEvent,
  },
  { name: 'edit that removes a rule', prepareState: createEditSetup({ recurrence: null }), runOperation: saveSeries },
  { name: 'move to another calendar', prepareState: createEditSetup({ calendarId: 'work' }), runOperation: saveSeries },
  {
    name: 'Update existing',
    prepareState: saveEvent,
    runOperation: ({ services }, { eventId, otherEventId }) => services.sync.updateExistingEvent(otherEventId, eventId),
  },
  {
    name: 'delete',
    prepareState: saveEvent,
    runOperation: ({ services }, { eventId }) => services.sync.deleteEvent(eventId),
  },
  {
    name: 'delete of a series',
    prepareState: saveSeries,
    runOperation: ({ services }, { seriesId }) => services.sync.deleteEvent(seriesId),
  },
  {
    name: 'delete scan',
    prepareState: saveAllEvents,
    runOperation: ({ services }, { scanId }) => services.sync.deleteScan(scanId),
  },
];

async function readState({ device: { database, calendar, notificationScheduler, imageStore } }) {
  return {
    // A resumed capture generates new draft ids.
    drafts: (await queryDrafts(database, 'ORDER BY sequence')).map((draft) => ({ ...draft, id: undefined })),
    calendarCount: calendar.state.calendars.length,
    entries: calendar.state.entries.map((entry) => ({ ...entry })),
    notifications: new Set(notificationScheduler.state.pending),
    imageScanIds: await imageStore.listScanIds(),
  };
}

async function runScenario(platform, { prepareState, runOperation }, fault) {
  const phone = await createSimulatedPhone(platform);
  const scan = await addScan(phone);
  await prepareState?.(phone, scan);
  const initialState = await readState(phone);
  let result;
  const faultPoint = await phone.runWithFault(fault, async () => (result = await runOperation(phone, scan)));
  return { phone, scan, initialState, faultPoint, result };
}

/** Runs `scenario` on a new phone for each point at which a fault of `kind` can occur. No phone has reconciled. */
async function injectAtEachPoint(kind, platform, scenario) {
  const runs = [];
  for (;;) {
    const run = await runScenario(platform, scenario, { kind, pointIndex: runs.length });
    if (run.faultPoint === null) return runs;
    runs.push(run);
  }
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each(SCENARIOS)('$name completes after a crash at any point that follows its first commit', async (scenario) => {
    const finalState = await readState((await runScenario(platform, scenario, null)).phone);
    const runs = await injectAtEachPoint('crash', platform, scenario);
    const firstCommittedIndex = runs.findIndex(({ faultPoint }) => faultPoint === 'after COMMIT');
    expect(runs.length).toBeGreaterThanOrEqual(8);

    for (const [index, { phone, scan, initialState, faultPoint }] of runs.entries()) {
      await phone.services.lifecycle.reconcileState();
      await checkInvariants(phone);
      if (index < firstCommittedIndex) {
        expect(await readState(phone)).toEqual({ ...initialState, calendarCount: expect.any(Number) });
        continue;
      }
      if (scenario.needsRetry) await scenario.runOperation(phone, scan);
      expect({ faultPoint, ...(await readState(phone)) }).toEqual({ faultPoint, ...finalState });
    }
  });
});

test.each(SCENARIOS.filter(({ name, needsRetry }) => name !== 'capture' && !needsRetry))(
  'after a full disk and a restart, $name is undone if it reported failure and completes if it was deferred',
  async (scenario) => {
    const finalState = await readState((await runScenario('android', scenario, null)).phone);
    const runs = await injectAtEachPoint('full-disk', 'android', scenario);
    expect(new Set(runs.map(({ result }) => result.status))).toEqual(new Set(['failed', 'deferred']));

    for (const { phone, initialState, result } of runs) {
      await phone.restartApp();
      await phone.services.lifecycle.reconcileState();
      await checkInvariants(phone);
      const expectedState = result.status === 'failed' ? initialState : finalState;
      expect(await readState(phone)).toEqual({ ...expectedState, calendarCount: finalState.calendarCount });
    }
  },
);

test('Save All counts the draft during which the disk fills as deferred, and only that draft is replayed', async () => {
  const { phone, result } = await runScenario(
    'ios',
    { runOperation: saveAllEvents },
    { kind: 'full-disk', pointIndex: 3 },
  );
  expect(result).toMatchObject({ savedCount: 1, deferredCount: 1, failedCount: 1 });
  await phone.restartApp();
  await phone.services.lifecycle.reconcileState();
  expect(phone.device.calendar.state.entries).toMatchObject([{ title: 'Lecture' }, { title: 'Class' }]);
  await checkInvariants(phone);
});

test.each([
  ['capture', 'no image is orphaned or missing'],
  ['save', 'no entry is duplicated, orphaned or missing'],
  ['edit', 'entries hold the occurrences of their draft'],
  ['delete', 'a draft names its first entry'],
  ['delete scan', 'no image is orphaned or missing'],
])('without recovery, a crash during %s violates "%s"', async (scenarioName, invariant) => {
  const scenario = SCENARIOS.find(({ name }) => name === scenarioName);
  const runs = await injectAtEachPoint('crash', 'android', scenario);
  const messages = await Promise.all(runs.map(({ phone }) => checkInvariants(phone).catch(String)));
  expect(messages).toContainEqual(expect.stringContaining(invariant));
});

describe('after a crash that follows createEvent', () => {
  async function crashAfterCreation(runOperation) {
    const result = await runScenario('android', { runOperation }, { kind: 'crash', pointIndex: 3 });
    expect(result.faultPoint).toBe('after createEvent');
    return { ...result, calendar: result.phone.device.calendar };
  }

  test('a delete supersedes the save and deletes its entry, even on another date', async () => {
    const { phone, scan, calendar } = await crashAfterCreation(saveSeries);
    Object.assign(calendar.state.entries[0], shiftDefaultTiming(500));
    expect(await phone.services.sync.deleteEvent(scan.seriesId)).toMatchObject({ status: 'deleted' });
    expect(calendar.state.entries).toEqual([]);
    await checkInvariants(phone);
  });

  test('the replay writes the alarm that Android had not yet stored', async () => {
    const { phone, calendar } = await crashAfterCreation(saveSeries);
    calendar.state.entries[0].alarmMinutes = [];
    await phone.services.lifecycle.reconcileState();
    expect(calendar.state.entries).toMatchObject([{ alarmMinutes: [30] }, { alarmMinutes: [30] }]);
  });

  test('the replay waits while the calendar is hidden', async () => {
    const { phone, calendar } = await crashAfterCreation(saveEvent);
    for (const isVisible of [false, true]) {
      calendar.state.calendars[0].isVisible = isVisible;
      await phone.services.lifecycle.reconcileState();
      expect(calendar.state.entries).toHaveLength(1);
    }
    await checkInvariants(phone);
  });
});
