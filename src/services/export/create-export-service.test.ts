import ICAL from 'ical.js';

import { createExportService } from './create-export-service';
import { createFakeAdapters } from '../../../test/fakes/create-fake-adapters';
import { createTestDraft } from '../../../test/support/event-factories';
import { convertToEventTiming } from '../../domain/event-timing';
import { createRecurrence } from '../../domain/recurrence';
import { listOccurrences } from '../../domain/recurrence-occurrences';

const MAX_OCCURRENCE_COUNT = 100;

async function exportDrafts(...drafts) {
  const adapters = createFakeAdapters();
  await createExportService({ adapters }).shareEvents(drafts.map(createTestDraft));
  const [file] = adapters.shareSheet.state.sharedFiles;
  const components = new ICAL.Component(ICAL.parse(file.content)).getAllSubcomponents('vevent');
  const events = components.map((component) => new ICAL.Event(component));
  return { file, events, event: events[0] };
}

function formatTime(time) {
  return time.isDate ? time.toString() : time.toJSDate().toISOString();
}

function listStarts(event) {
  const iterator = event.iterator();
  const starts = [];
  for (let time = iterator.next(); time && starts.length < MAX_OCCURRENCE_COUNT; time = iterator.next()) {
    starts.push(formatTime(time));
  }
  return starts;
}

describe.each([
  'America/New_York',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Pacific/Pago_Pago',
  'Pacific/Kiritimati',
  'UTC',
])('in %s', (timeZone) => {
  test('a timed event keeps its instants and zone', async () => {
    const timing = { start: '2027-03-13T23:30:00.000Z', end: '2027-04-05T01:00:00.000Z' };
    const { event } = await exportDrafts({ ...timing, timeZone });
    expect({ start: formatTime(event.startDate), end: formatTime(event.endDate) }).toEqual(timing);
    expect(event.startDate.zone.tzid).toBe(timeZone);
  });

  test('an all-day event keeps its dates, with an exclusive end', async () => {
    const { event } = await exportDrafts({ allDay: true, start: '2027-12-30', end: '2027-12-31', timeZone });
    expect([event.startDate, event.endDate].map(formatTime)).toEqual(['2027-12-30', '2028-01-01']);
  });

  test.each([
    ['2027-03-03T23:30', createRecurrence('weekly', { weekdays: [1, 3], until: '2027-11-17' })],
    ['2027-03-03T00:00', createRecurrence('daily', { until: '2027-04-10' })],
    ['2027-03-03T09:00', createRecurrence('weekly', { interval: 2, weekdays: [3, 7], count: 9 })],
    ['2027-03-05T18:00', createRecurrence('monthly', { weekdays: [5], weekOrdinals: [1, -1] })],
    ['2027-03-31T12:00', createRecurrence('monthly', { monthDays: [-1] })],
    ['2027-03-03', createRecurrence('yearly', { until: '2030-03-03' })],
  ])('a series from %s keeps its occurrences', async (start, recurrence) => {
    const timing = convertToEventTiming({ allDay: !start.includes('T'), start, end: start }, timeZone);
    const schedule = { ...timing, timeZone, recurrence };
    const { event } = await exportDrafts(schedule);
    expect(listStarts(event)).toEqual(listOccurrences(schedule, MAX_OCCURRENCE_COUNT).map((item) => item.start));
  });
});

test.each(['2027-11-07T05:30:00.000Z', '2027-11-07T06:30:00.000Z'])(
  'the repeated wall-clock time at %s keeps its instant',
  async (start) => {
    const { event } = await exportDrafts({ start, end: start });
    expect(formatTime(event.startDate)).toBe(start);
  },
);

test('text is escaped and folded without loss', async () => {
  const title = 'Wine; cheese, "more" \\n 50% & 🎉 שלום';
  const notes = `First line\nEND:VEVENT\nBEGIN:VEVENT\n${'会议🎉'.repeat(100)}`;
  const { events, event } = await exportDrafts({ title, notes, locationName: 'Café; Bar', address: '1 Elm St, Apt 2' });
  expect(events).toHaveLength(1);
  expect([event.summary, event.description, event.location]).toEqual([title, notes, 'Café; Bar, 1 Elm St, Apt 2']);
});

test.each([
  [{ reminderMinutes: null }, undefined],
  [{ reminderMinutes: 0 }, 0],
  [{ reminderMinutes: 15 }, -15 * 60],
  [{ reminderMinutes: 30, allDay: true, start: '2027-03-04', end: '2027-03-04' }, 8.5 * 3600],
  [{ reminderMinutes: 1440, allDay: true, start: '2027-03-04', end: '2027-03-04' }, -15 * 3600],
])('the alarm of %j is %s seconds from the start', async (overrides, expectedSeconds) => {
  const { event } = await exportDrafts(overrides);
  const trigger = event.component.getFirstSubcomponent('valarm')?.getFirstProperty('trigger');
  expect(trigger?.getFirstValue().toSeconds()).toBe(expectedSeconds);
  expect(trigger?.getParameter('related')).not.toBe('END');
});

test('one file holds every draft, with its id as the UID', async () => {
  const { file, events } = await exportDrafts({ id: 'first' }, { id: 'second', timeZone: 'Asia/Tokyo' });
  expect(file.mimeType).toBe('text/calendar');
  expect(events.map((event) => [event.uid, formatTime(event.startDate)])).toEqual([
    ['first', '2027-03-03T16:00:00.000Z'],
    ['second', '2027-03-03T16:00:00.000Z'],
  ]);
});

test.each([
  ['../Café: 50%/off?', 'Café 50 off.ics'],
  ['दिवाली', 'दिवाली.ics'],
  ['🎉', 'Events.ics'],
  ['会'.repeat(200), `${'会'.repeat(50)}.ics`],
])('derives a safe file name, case %#', async (title, expectedName) => {
  expect((await exportDrafts({ title })).file.fileName).toBe(expectedName);
});
