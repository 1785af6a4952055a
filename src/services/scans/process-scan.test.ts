import { createGridBlocks, createTextBlocks } from '../../../test/fakes/fake-text-recognizer';
import {
  createImportOptions,
  createTestServices,
  importScan,
  launchServices,
} from '../../../test/support/create-test-services';
import { createPhotoInput } from '../../../test/support/scan-inputs';
import { addDays } from '../../domain/event-timing';
import { LOW_CONFIDENCE_THRESHOLD } from '../../domain/field-evidence';

const GIVEN_NAMES = ['Ana', 'Ben', 'Chloe', 'David', 'Elena', 'Farid', 'Greta'];
const PERSON_NAMES = ['Perez', 'Novak', 'Okafor', 'Larsen', 'Tanaka', 'Walsh'].flatMap((familyName) =>
  GIVEN_NAMES.map((givenName) => `${givenName} ${familyName}`),
);

let adapters;
let services;

beforeEach(async () => {
  ({ adapters, services } = await createTestServices());
});

async function importBlocks(blocks, capturedAt = null) {
  adapters.textRecognizer.state.results.push(blocks);
  const input = { source: 'photo', image: { ...createPhotoInput('photo').image, capturedAt } };
  const [{ scanId, result }] = (await services.scans.importScans([input], createImportOptions())).items;
  return { result, ...(await services.scans.getScanDetail(scanId)) };
}

/** Returns a grid with five shifts for each person. */
function createRosterBlocks(personNames) {
  return createGridBlocks([
    ['Staff Roster'],
    ['Name', 'Mon 3/15', 'Tue 3/16', 'Wed 3/17', 'Thu 3/18', 'Fri 3/19'],
    ...personNames.map((personName) => [personName, '9am-5pm', '8am-4pm', '1pm-9pm', '9am-5pm', '7am-3pm']),
  ]);
}

describe('defaults', () => {
  test.each([
    [{}, 'Dentist tomorrow at 3 pm', '21:00', 30],
    [{ defaultDurationMinutes: 45, defaultReminderMinutes: null }, 'Dentist tomorrow at 3 pm', '20:45', null],
    [{}, 'Dentist tomorrow from 3 to 5 pm, remind me 15 minutes before', '22:00', 15],
    [{}, 'Dentist tomorrow at 3 pm, no reminder', '21:00', null],
  ])('with settings %j, "%s" ends at %s UTC with reminder %s', async (settings, text, endTime, reminderMinutes) => {
    await services.settings.updateSettings(settings);
    const { scan, drafts } = await importScan(services, { source: 'voice', text });
    expect(scan).toMatchObject({ source: 'voice', transcript: text, rawText: text });
    expect(drafts).toMatchObject([{ end: `2027-03-04T${endTime}:00.000Z`, reminderMinutes }]);
  });

  test('alternative times are converted to instants', async () => {
    const [draft] = (await importScan(services, 'Dentist on 4/5 at 3 pm')).drafts;
    expect(draft.start).toBe('2027-04-05T19:00:00.000Z');
    expect(draft.evidence.start.alternatives).toMatchObject([{ start: '2027-05-04T19:00:00.000Z' }]);
  });
});

describe('reference date', () => {
  test.each([
    [null, '2027-03-04'],
    ['2027-02-01T18:00', '2027-02-02'],
  ])('with capturedAt %s, "tomorrow" is %s', async (capturedAt, expectedDate) => {
    const { drafts } = await importBlocks(createTextBlocks(['Bake Sale', 'Tomorrow at 3 PM']), capturedAt);
    expect(drafts).toMatchObject([{ start: `${expectedDate}T20:00:00.000Z` }]);
  });

  test.each([
    ['March 2', { code: 'date-past' }],
    ['March 3', null],
  ])('%s in an older image, scanned on March 3, has the reason %j', async (date, expectedReason) => {
    const [draft] = (await importBlocks(createTextBlocks(['Bake Sale', `${date} at 3 PM`]), '2027-02-01T18:00')).drafts;
    expect(draft.evidence.start.reason).toEqual(expectedReason);
    expect(draft.confidence.start < LOW_CONFIDENCE_THRESHOLD).toBe(expectedReason !== null);
  });
});

test.each([
  [200, { status: 'processed', draftCount: 200 }, 'review', 200],
  [201, { status: 'too-many-events', eventCount: 201 }, 'empty', 0],
])(
  'a schedule of %i events has the result %j and keeps its text',
  async (eventCount, expectedResult, status, draftCount) => {
    const lines = Array.from({ length: eventCount }, (_, index) => `${addDays('2027-04-01', index)} 7:00 PM Rehearsal`);
    const { result, scan, drafts } = await importBlocks(createTextBlocks(['Choir Schedule', ...lines]));
    expect([result, scan.status, drafts.length]).toEqual([expectedResult, status, draftCount]);
    expect(scan.rawText).toContain(lines.at(-1));
  },
);

describe('rosters', () => {
  test('the roster prompt precedes the draft limit, and stays open when everyone exceeds it', async () => {
    const { result, scan } = await importBlocks(createRosterBlocks(PERSON_NAMES));
    expect(result).toEqual({ status: 'person-required', personNames: PERSON_NAMES });
    expect(await services.scans.selectRosterPerson(scan.id, null)).toEqual({
      status: 'too-many-events',
      eventCount: 210,
    });

    expect(await services.scans.selectRosterPerson(scan.id, 'Ben Novak')).toEqual({
      status: 'processed',
      draftCount: 5,
    });
    const { drafts } = await services.scans.getScanDetail(scan.id);
    expect(drafts.map((draft) => draft.personName)).toEqual(Array(5).fill('Ben Novak'));
    expect(adapters.textRecognizer.state.requestedUris).toHaveLength(1);
  });

  test('the stored name matches in any spelling, and a roster without it prompts again', async () => {
    const { scan } = await importBlocks(createRosterBlocks(['Ana Perez', 'Ben Novak', 'Greta Walsh']));
    await services.scans.selectRosterPerson(scan.id, 'Ana Perez');
    services = await launchServices(adapters);

    const matchingImport = await importBlocks(createRosterBlocks(['NOVAK BEN', 'PÉREZ ANA', 'WALSH GRETA']));
    expect(matchingImport.result).toEqual({ status: 'processed', draftCount: 5 });
    const otherImport = await importBlocks(createRosterBlocks(['Ana Walsh', 'Ben Novak', 'Greta Walsh']));
    expect(otherImport.result.status).toBe('person-required');
  });

  test('selecting everyone keeps every event and the stored name', async () => {
    await services.settings.updateSettings({ rosterName: 'Greta Walsh' });
    const { scan, result } = await importBlocks(createRosterBlocks(PERSON_NAMES.slice(0, 3)));
    expect(result.status).toBe('person-required');
    expect(await services.scans.selectRosterPerson(scan.id, null)).toEqual({ status: 'processed', draftCount: 15 });
    expect(await services.settings.getSettings()).toMatchObject({ rosterName: 'Greta Walsh' });
  });
});
