import { createSyncFixture } from '../../../../test/support/create-sync-fixture';
import { DEFAULT_TIMING, shiftDefaultTiming } from '../../../../test/support/event-factories';
import { createRecurrence } from '../../../domain/recurrence';

const ALL_DAY_TIMING = { allDay: true, start: '2027-03-10', end: '2027-03-10' };
const DUPLICATE = { kind: 'duplicate' };

async function findDraftConflict({ sync, addScan }, overrides = {}) {
  const { scanId, draftIds } = await addScan([overrides]);
  return (await sync.findConflicts(scanId))[draftIds[0]];
}

test.each([
  ['the same title and start', { title: 'Dentist', end: shiftDefaultTiming(1).end }, {}, DUPLICATE],
  ['another spelling of the title', { title: ' CAFE  night!' }, { title: 'Café Night' }, DUPLICATE],
  ['the same all-day date', { title: 'Dentist', ...ALL_DAY_TIMING }, ALL_DAY_TIMING, DUPLICATE],
  [
    'a later occurrence',
    { title: 'Dentist', ...shiftDefaultTiming(-48), recurrence: createRecurrence('daily') },
    {},
    DUPLICATE,
  ],
  ['an overlapping time', { title: 'Lunch', ...shiftDefaultTiming(0.5) }, {}, { kind: 'overlap', entryTitle: 'Lunch' }],
  ['an adjacent time', { title: 'Lunch', ...shiftDefaultTiming(1) }, {}, undefined],
  ['the whole day', { title: 'Holiday', ...ALL_DAY_TIMING }, {}, undefined],
])('findConflicts classifies an entry with %s', async (_description, entry, overrides, expected) => {
  const fixture = await createSyncFixture();
  fixture.calendar.addExternalEntry({ ...DEFAULT_TIMING, ...entry });
  expect(await findDraftConflict(fixture, overrides)).toEqual(expected);
});

test('findConflicts neither prompts nor reports without permission', async () => {
  const fixture = await createSyncFixture({ permission: 'undetermined' });
  fixture.calendar.addExternalEntry({ ...DEFAULT_TIMING, title: 'Dentist' });
  expect(await findDraftConflict(fixture)).toBeUndefined();
  expect(fixture.calendar.state.promptCount).toBe(0);
});

test('a saved duplicate never adopts the existing entry', async () => {
  const { sync, calendar, addSavedEvent } = await createSyncFixture();
  const id = calendar.addExternalEntry({ ...DEFAULT_TIMING, title: 'Dentist' });
  await sync.deleteEvent(await addSavedEvent());
  expect(calendar.state.entries).toMatchObject([{ id, marker: null }]);
});

test.each([
  ['the same local day, across UTC midnight', shiftDefaultTiming(7), 'rescheduled'],
  ['the same day without a time', ALL_DAY_TIMING, 'rescheduled'],
  ['the next local day', shiftDefaultTiming(10), undefined],
  ['another title', { ...shiftDefaultTiming(2), title: 'Lunch' }, undefined],
  ['a rule', { ...shiftDefaultTiming(2), recurrence: createRecurrence('weekly') }, undefined],
])('findConflicts classifies an earlier saved event with %s', async (_description, overrides, expectedKind) => {
  const fixture = await createSyncFixture();
  await fixture.addSavedEvent(overrides);
  expect((await findDraftConflict(fixture))?.kind).toBe(expectedKind);
});

test('an event of the same or a later scan is not a rescheduling', async () => {
  const { sync, addScan, addSavedEvent } = await createSyncFixture();
  const { scanId, draftIds } = await addScan([shiftDefaultTiming(2), {}]);
  await sync.saveEvent(draftIds[0]);
  await addSavedEvent(shiftDefaultTiming(4));
  expect(await sync.findConflicts(scanId)).toEqual({});
});

test('finds the conflict of each draft, whether its dates contain, adjoin or are far from those of another', async () => {
  const { sync, calendar, addScan } = await createSyncFixture();
  const hourOffsets = [2000, 24, 400, 450];
  for (const hours of hourOffsets) calendar.addExternalEntry({ title: `Entry ${hours}`, ...shiftDefaultTiming(hours) });
  const timings = hourOffsets.map((hours) => shiftDefaultTiming(hours));
  timings[2].start = shiftDefaultTiming(100).start;
  const { scanId, draftIds } = await addScan([...timings, shiftDefaultTiming(200)]);

  const conflicts = await sync.findConflicts(scanId);
  expect(draftIds.map((id) => conflicts[id]?.entryTitle)).toEqual([
    ...hourOffsets.map((hours) => `Entry ${hours}`),
    undefined,
  ]);
});
