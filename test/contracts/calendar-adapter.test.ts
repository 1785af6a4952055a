import { CALENDAR_ID, createAndroidSubject, createContent, createIosSubject } from './calendar-subjects';
import { createRecurrence } from '../../src/domain/recurrence';
import { createNativeCalendar } from '../library-models/calendar-model';
import { createCodedError } from '../library-models/native-responses';

describe.each([
  ['iOS', createIosSubject],
  ['Android', createAndroidSubject],
])('calendar adapter on %s', (_platform, createSubject) => {
  test('a failed read rejects instead of reporting a missing entry', async () => {
    const { calendar, library } = createSubject();
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    library.getEventAsync = () => Promise.reject(createCodedError('ERR_UNEXPECTED'));
    await expect(calendar.getEvent(entryId)).rejects.toThrow('ERR_UNEXPECTED');
    await expect(calendar.updateEvent(entryId, createContent())).rejects.toThrow('ERR_UNEXPECTED');
    await expect(calendar.deleteEvent(entryId)).rejects.toThrow('ERR_UNEXPECTED');
  });

  test('a failed delete of an existing entry rejects', async () => {
    const { calendar, library } = createSubject();
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    library.deleteEventAsync = () => Promise.reject(createCodedError('E_EVENT_NOT_DELETED'));
    await expect(calendar.deleteEvent(entryId)).rejects.toThrow('E_EVENT_NOT_DELETED');
  });

  test('updateEvent keeps the availability that was set in the calendar app', async () => {
    const { calendar, library, state } = createSubject();
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    state.events[0]!.availability = library.Availability.FREE;
    await calendar.updateEvent(entryId, createContent({ title: 'Renamed' }));
    expect(state.events).toMatchObject([{ title: 'Renamed', availability: 'free' }]);
  });
});

describe('calendar adapter on iOS only', () => {
  test('the marker is stored in the URL and not in the notes', async () => {
    const { calendar, state } = createIosSubject();
    await calendar.createEvent(CALENDAR_ID, createContent());
    expect(state.events).toMatchObject([{ notes: 'Bring the score', url: 'photocalendar://event/a1b2-c3.0' }]);
  });

  test('an absolute alarm is excluded from alarmMinutes and survives updateEvent', async () => {
    const { calendar, state } = createIosSubject();
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    const absoluteAlarm = { absoluteDate: '2027-03-08T12:00:00.000Z', relativeOffset: 0 };
    state.events[0]!.alarms = [absoluteAlarm];
    expect((await calendar.getEvent(entryId))?.alarmMinutes).toEqual([]);
    await calendar.updateEvent(entryId, createContent());
    expect(state.events[0]!.alarms).toEqual([absoluteAlarm]);
  });
});

describe('calendar adapter on Android only', () => {
  test('an all-day row has UTC midnights, an exclusive end and the zone UTC', async () => {
    const { calendar, clock, state } = createAndroidSubject();
    clock.state.timeZone = 'Asia/Tokyo';
    await calendar.createEvent(CALENDAR_ID, createContent({ allDay: true, start: '2027-05-01', end: '2027-05-02' }));
    expect(state.events).toMatchObject([{ start: Date.UTC(2027, 4, 1), end: Date.UTC(2027, 4, 3), timeZone: 'UTC' }]);
  });

  test('alarms use the method ALERT, and updateEvent keeps an email reminder', async () => {
    const { calendar, library, state } = createAndroidSubject();
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    const emailReminder = { relativeOffset: -60, method: library.AlarmMethod.EMAIL };
    state.events[0]!.alarms = [emailReminder];
    await calendar.updateEvent(entryId, createContent({ alarmMinutes: [15] }));
    expect(state.events[0]!.alarms).toEqual([{ relativeOffset: -15, method: 'alert' }, emailReminder]);
  });

  test('the marker is found when the user has typed after it', async () => {
    const { calendar, state } = createAndroidSubject();
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    state.events[0]!.notes += '\nand a pencil';
    expect(await calendar.getEvent(entryId)).toMatchObject({
      marker: 'a1b2-c3.0',
      notes: 'Bring the score\nand a pencil',
    });
  });

  test.each([
    ['title', { title: 'Renamed' }],
    ['duration', { end: '2027-03-09T02:00:00.000Z' }],
  ])('updateEvent changes the %s of a bounded series that is stored with DURATION', async (_field, changes) => {
    const { calendar, synchronizeAccount } = createAndroidSubject();
    const content = createContent({ recurrence: createRecurrence('weekly', { count: 3 }) });
    const entryId = await calendar.createEvent(CALENDAR_ID, content);
    synchronizeAccount();
    await calendar.updateEvent(entryId, { ...content, ...changes });
    expect(await calendar.getEvent(entryId)).toMatchObject({ ...content, ...changes });
  });

  test('a separately edited occurrence is listed under the id of its series', async () => {
    const { calendar, state } = createAndroidSubject();
    const { start, end } = createContent();
    await calendar.createEvent(CALENDAR_ID, createContent());
    state.events[0]!.originalId = '41';
    expect(await calendar.listEvents([CALENDAR_ID], start, end)).toMatchObject([{ id: '41' }]);
  });

  test('a series whose zone is not an IANA identifier reads back without a zone', async () => {
    const { calendar, state } = createAndroidSubject();
    const recurrence = createRecurrence('weekly', { until: '2027-04-01' });
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent({ recurrence }));
    state.events[0]!.timeZone = 'Eastern Standard Time';
    expect(await calendar.getEvent(entryId)).toMatchObject({ timeZone: null, recurrence });
  });

  test('the default calendar is the primary one among the visible, writable calendars', async () => {
    const { calendar, state } = createAndroidSubject();
    state.calendars = [
      createNativeCalendar({ id: 'holidays', isPrimary: true, isVisible: true, allowsModifications: false }),
      createNativeCalendar({ id: 'hidden', isPrimary: true, isVisible: false }),
      createNativeCalendar({ id: 'shared', isPrimary: false, isVisible: true }),
      createNativeCalendar({ id: 'own', isPrimary: true, isVisible: true }),
    ];
    expect((await calendar.listCalendars()).filter(({ isDefault }) => isDefault)).toMatchObject([{ id: 'own' }]);
  });

  test('concurrent reads reach the library one at a time', async () => {
    const { calendar, library } = createAndroidSubject();
    const entryId = await calendar.createEvent(CALENDAR_ID, createContent());
    const { getEventAsync } = library;
    const callLog: string[] = [];
    library.getEventAsync = (eventId) => {
      callLog.push('start');
      return getEventAsync(eventId).finally(() => callLog.push('end'));
    };
    await Promise.all([calendar.getEvent(entryId), calendar.getEvent(entryId)]);
    expect(callLog).toEqual(['start', 'end', 'start', 'end']);
  });
});
