import { CALENDAR_ID, CALENDAR_SUBJECTS, createContent } from './calendar-subjects';
import { definePermissionGateTests } from './permission-gate-contract';
import { addDays, convertToInstant, convertToLocalDateTime } from '../../src/domain/event-timing';
import { createRecurrence } from '../../src/domain/recurrence';

const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Havana',
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
];
/** The ranges include the 2027 daylight-saving transitions of `TIME_ZONES`. Havana skips midnight on 14 March. */
const DATE_RANGES = [
  ['2027-03-13', '2027-03-13'],
  ['2027-03-14', '2027-03-14'],
  ['2027-03-27', '2027-03-29'],
  ['2027-04-03', '2027-04-04'],
  ['2027-11-06', '2027-11-07'],
  ['2027-12-31', '2028-01-01'],
] as const;

describe.each(CALENDAR_SUBJECTS)('Calendar contract: $name', ({ createSubject }) => {
  let { calendar, clock, state } = createSubject();
  beforeEach(() => void ({ calendar, clock, state } = createSubject()));

  const listYear = () => calendar.listEvents([CALENDAR_ID], '2027-01-01T00:00:00.000Z', '2027-12-31T00:00:00.000Z');

  definePermissionGateTests(() => ({ gate: calendar, state }));

  test('every calendar operation rejects without permission', async () => {
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    state.permission = 'denied';
    const results = await Promise.allSettled([
      calendar.listCalendars(),
      calendar.createLocalCalendar(),
      calendar.createEvent(CALENDAR_ID, createContent()),
      calendar.getEvent(entryId),
      calendar.updateEvent(entryId, createContent()),
      calendar.deleteEvent(entryId),
      listYear(),
    ]);
    expect(results.map(({ status }) => status)).toEqual(Array(7).fill('rejected'));
  });

  test('listCalendars reports color, account and the default calendar', async () => {
    expect(await calendar.listCalendars()).toEqual([
      {
        id: CALENDAR_ID,
        title: 'Personal',
        color: '#1A73E8',
        accountName: 'On this phone',
        isWritable: true,
        isVisible: true,
        isDefault: true,
      },
    ]);
  });

  test('createLocalCalendar provides a writable, visible calendar on a device that has none', async () => {
    state.calendars = [];
    expect(await calendar.listCalendars()).toEqual([]);
    const calendarId = await calendar.createLocalCalendar();
    expect(await calendar.listCalendars()).toMatchObject([
      { id: calendarId, title: 'Photo Calendar', isWritable: true, isVisible: true },
    ]);
    const { start, end } = createContent();
    await calendar.createEvent(calendarId, createContent());
    expect(await calendar.listEvents([calendarId], start, end)).toHaveLength(1);
  });

  test('createEvent rejects an unknown calendar id', async () => {
    await expect(calendar.createEvent('missing', createContent())).rejects.toThrow();
  });

  test.each([
    ['plain text and alarms', { alarmMinutes: [0, 30, -540] }],
    ['empty text', { location: '', notes: '' }],
    ['no marker', { marker: null }],
    ['notes that hold the marker of another entry', { notes: 'Copied\n\nPhoto Calendar ID: f9.1' }],
    ['notes with surrounding line breaks', { notes: '\nFirst\n\nLast\n' }],
    ['special characters', { title: `"A" & 'B' 100% 🎉`, location: 'שלום; مرحبا, <b>', notes: 'a\\n OR * %20 $& #1' }],
  ])('getEvent returns the content of an entry with %s', async (_description, overrides) => {
    const { timeZone, ...content } = createContent(overrides);
    const id = await calendar.createEvent(CALENDAR_ID, { ...content, timeZone });
    const entry = await calendar.getEvent(id);
    expect(entry).toMatchObject({ ...content, id, calendarId: CALENDAR_ID });
    expect([timeZone, null]).toContain(entry?.timeZone);
  });

  test('updateEvent clears location, notes and alarms and keeps the marker', async () => {
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent({ alarmMinutes: [15] }));
    const changes = { title: 'Concert', location: '', notes: '', alarmMinutes: [] };
    expect(await calendar.updateEvent(entryId, createContent(changes))).toBe('updated');
    expect(await calendar.getEvent(entryId)).toMatchObject({ ...changes, marker: createContent().marker });
  });

  test('updateEvent converts between a timed entry in a foreign zone and an all-day entry', async () => {
    const { start, end } = createContent();
    const timedContent = createContent({ timeZone: 'Pacific/Honolulu' });
    const allDayTiming = { allDay: true, start: '2027-03-10', end: '2027-03-11' };
    const entryId = await calendar.createEvent(CALENDAR_ID, timedContent);
    await calendar.updateEvent(entryId, createContent(allDayTiming));
    expect(await calendar.getEvent(entryId)).toMatchObject(allDayTiming);
    await calendar.updateEvent(entryId, timedContent);
    expect(await calendar.getEvent(entryId)).toMatchObject({ allDay: false, start, end });
  });

  test('a deleted entry reads as null, updates as not-found and deletes again without error', async () => {
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    await calendar.deleteEvent(entryId);
    expect(await calendar.getEvent(entryId)).toBeNull();
    expect(await calendar.updateEvent(entryId, createContent())).toBe('not-found');
    await calendar.deleteEvent(entryId);
    expect(await listYear()).toEqual([]);
  });

  test('listEvents includes entries that only overlap the range and excludes disjoint ones', async () => {
    await calendar.createEvent(CALENDAR_ID, createContent());
    const countEntries = async (rangeStart: string, rangeEnd: string) =>
      (await calendar.listEvents([CALENDAR_ID], rangeStart, rangeEnd)).length;
    expect(await countEntries('2027-03-08T23:30:00.000Z', '2027-03-08T23:45:00.000Z')).toBe(1);
    expect(await countEntries('2027-03-08T20:00:00.000Z', '2027-03-08T22:00:00.000Z')).toBe(0);
  });

  test.each([[[]], [['missing']]])('listEvents returns nothing for the calendar ids %j', async (calendarIds) => {
    const { start, end } = createContent();
    await calendar.createEvent(CALENDAR_ID, createContent());
    expect(await calendar.listEvents(calendarIds, start, end)).toEqual([]);
  });

  test.each(TIME_ZONES)('all-day entries cover exactly their dates in %s', async (timeZone) => {
    clock.state.timeZone = timeZone;
    const isListedAt = async (localDateTime: string) => {
      const instant = convertToInstant(localDateTime, timeZone);
      return (await calendar.listEvents([CALENDAR_ID], instant, instant)).length === 1;
    };
    for (const [start, end] of DATE_RANGES) {
      const entryId = await calendar.createEvent(CALENDAR_ID, createContent({ allDay: true, start, end }));
      expect(await calendar.getEvent(entryId)).toMatchObject({ allDay: true, start, end, timeZone: null });
      const probes = [`${addDays(start, -1)}T23:30`, `${start}T00:30`, `${end}T23:30`, `${addDays(end, 1)}T00:30`];
      expect(await Promise.all(probes.map(isListedAt))).toEqual([false, true, true, false]);
      await calendar.deleteEvent(entryId);
    }
  });

  test('an all-day entry keeps its dates when the device moves from UTC+14 to UTC-11', async () => {
    const timing = { allDay: true, start: '2027-06-01', end: '2027-06-03' };
    clock.state.timeZone = 'Pacific/Kiritimati';
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent(timing));
    clock.state.timeZone = 'Pacific/Pago_Pago';
    expect(await calendar.getEvent(entryId)).toMatchObject(timing);
  });

  describe.each([
    ['timed', {}],
    ['all-day', { allDay: true, start: '2027-03-08', end: '2027-03-09' }],
  ])('%s series', (_kind, timing) => {
    test.each([
      [{ until: '2027-03-22' }, 3],
      [{ until: '2027-03-21' }, 2],
      [{ count: 4, interval: 2 }, 4],
    ])('the weekly rule %j reads back and has %i occurrences in 2027', async (bounds, occurrenceCount) => {
      const content = createContent({ ...timing, recurrence: createRecurrence('weekly', bounds) });
      const entryId = await calendar.createEvent(CALENDAR_ID, content);
      const { start, end, recurrence } = content;
      expect(await calendar.getEvent(entryId)).toMatchObject({ start, end, recurrence });
      expect((await listYear()).map(({ id }) => id)).toEqual(Array(occurrenceCount).fill(entryId));
    });

    test('updateEvent and deleteEvent apply to every occurrence', async () => {
      const content = createContent({ ...timing, recurrence: createRecurrence('monthly', { count: 3 }) });
      const entryId = await calendar.createEvent(CALENDAR_ID, content);
      await calendar.updateEvent(entryId, { ...content, title: 'Renamed' });
      expect((await listYear()).map(({ title }) => title)).toEqual(Array(3).fill('Renamed'));
      await calendar.deleteEvent(entryId);
      expect(await listYear()).toEqual([]);
    });
  });

  test('an unbounded timed series reads back with the end of its first occurrence after an update', async () => {
    const recurrence = createRecurrence('weekly');
    const changes = { recurrence, end: '2027-03-09T02:00:00.000Z' };
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent({ recurrence }));
    await calendar.updateEvent(entryId, createContent(changes));
    expect(await calendar.getEvent(entryId)).toMatchObject(changes);
    expect(await listYear()).toHaveLength(43);
  });

  test('an unbounded all-day series is accepted exactly when supportsDayRules is set', async () => {
    const timing = { allDay: true, start: '2027-03-08', end: '2027-03-08' };
    const content = createContent({ ...timing, recurrence: createRecurrence('yearly') });
    const [{ status }] = await Promise.allSettled([calendar.createEvent(CALENDAR_ID, content)]);
    expect(status === 'fulfilled').toBe(calendar.supportsDayRules);
  });

  test.each([
    ['America/New_York', 'America/New_York'],
    ['America/New_York', 'Asia/Tokyo'],
    ['Pacific/Auckland', 'Pacific/Honolulu'],
    ['Pacific/Honolulu', 'Europe/London'],
    ['Pacific/Kiritimati', 'Pacific/Kiritimati'],
    ['Pacific/Pago_Pago', 'Pacific/Pago_Pago'],
  ])('a daily series in %s keeps its local time and last date on a device in %s', async (timeZone, deviceTimeZone) => {
    clock.state.timeZone = deviceTimeZone;
    const recurrence = createRecurrence('daily', { until: '2027-03-14' });
    const start = convertToInstant('2027-03-13T23:00', timeZone);
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent({ start, end: start, timeZone, recurrence }));
    const localStarts = (await listYear()).map((entry) => convertToLocalDateTime(entry.start, timeZone));
    expect(localStarts).toEqual(['2027-03-13T23:00', '2027-03-14T23:00']);
    expect((await calendar.getEvent(entryId))?.recurrence).toEqual(recurrence);
  });

  test.each([
    [createRecurrence('weekly', { weekdays: [1, 3, 7], count: 3 }), ['03-08', '03-10', '03-14']],
    [createRecurrence('monthly', { weekdays: [1], weekOrdinals: [2, -1], count: 3 }), ['03-08', '03-29', '04-12']],
    [createRecurrence('monthly', { monthDays: [8, -1], count: 3 }), ['03-08', '03-31', '04-08']],
  ])('day rule %# is stored exactly when supportsDayRules is set', async (recurrence, expectedDates) => {
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent({ recurrence }));
    const dates = (await listYear()).map(({ start }) => start.slice('YYYY-'.length, 'YYYY-MM-DD'.length));
    expect(String(dates) === String(expectedDates)).toBe(calendar.supportsDayRules);
    expect((await calendar.getEvent(entryId))?.recurrence).toEqual(
      calendar.supportsDayRules ? recurrence : createRecurrence(recurrence.frequency, { count: 3 }),
    );
  });
});
