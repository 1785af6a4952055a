import { createCalendarAdapter } from '../../src/adapters/calendar/calendar-adapter';
import type { CalendarEntryContent } from '../../src/ports/calendar';
import type { Clock, PhonePlatform } from '../../src/ports/system';
import { createCalendarState, createFakeCalendar } from '../fakes/fake-calendar';
import { createFakeClock } from '../fakes/fake-clock';
import { createAndroidCalendarModel } from '../library-models/android-calendar-model';
import type { CalendarModel } from '../library-models/calendar-model';
import { createIosCalendarModel } from '../library-models/ios-calendar-model';

export const CALENDAR_ID = 'personal';

/** Monday 8 March 2027, 18:00 to 19:30 in New York, six days before daylight saving starts. */
export function createContent(overrides: Partial<CalendarEntryContent> = {}): CalendarEntryContent {
  return {
    title: 'Choir rehearsal',
    allDay: false,
    start: '2027-03-08T23:00:00.000Z',
    end: '2027-03-09T00:30:00.000Z',
    timeZone: overrides.allDay ? null : 'America/New_York',
    location: 'Town Hall, 12 Elm Street',
    notes: 'Bring the score',
    recurrence: null,
    alarmMinutes: [],
    marker: 'a1b2-c3.0',
    ...overrides,
  };
}

function createFakeSubject(platform: PhonePlatform) {
  const clock = createFakeClock();
  const calendar = createFakeCalendar(createCalendarState({ platform, permission: 'granted' }), clock.getTimeZone);
  return { calendar, clock, state: calendar.state };
}

function createAdapterSubject<Model extends CalendarModel<unknown>>(
  platform: PhonePlatform,
  createModel: (clock: Clock) => Model,
) {
  const clock = createFakeClock();
  const model = createModel(clock);
  model.state.permission = 'granted';
  return { ...model, calendar: createCalendarAdapter(model.library, platform, clock), clock };
}

export const createIosSubject = () => createAdapterSubject('ios', createIosCalendarModel);
export const createAndroidSubject = () => createAdapterSubject('android', createAndroidCalendarModel);

export const CALENDAR_SUBJECTS = [
  { name: 'iOS fake', createSubject: () => createFakeSubject('ios') },
  { name: 'Android fake', createSubject: () => createFakeSubject('android') },
  { name: 'iOS adapter', createSubject: createIosSubject },
  { name: 'Android adapter', createSubject: createAndroidSubject },
];
