import { createAndroidCalendarModel } from '../../../test/library-models/android-calendar-model';
import { createIosCalendarModel } from '../../../test/library-models/ios-calendar-model';
import { createNotificationModel } from '../../../test/library-models/notification-model';
import { createSyncFixture } from '../../../test/support/create-sync-fixture';
import { shiftDefaultTiming } from '../../../test/support/event-factories';
import { createCalendarAdapter } from '../../adapters/calendar/calendar-adapter';
import { createNotificationSchedulerAdapter } from '../../adapters/notification-scheduler-adapter';
import { convertToEventTiming, convertToLocalDateTime } from '../../domain/event-timing';
import { createRecurrence, formatRecurrenceRule } from '../../domain/recurrence';
import { listOccurrences } from '../../domain/recurrence-occurrences';

/** Each zone from UTC-11 to UTC+14, with the days around a daylight-saving transition where it has one. */
const ZONE_DATES = [
  ['Pacific/Pago_Pago', '2027-12-30', '2027-12-31', '2028-01-01'],
  ['America/Los_Angeles', '2027-03-13', '2027-03-14', '2027-03-15'],
  ['America/New_York', '2027-11-06', '2027-11-07', '2027-11-08'],
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-06'],
  ['Europe/London', '2027-03-27', '2027-03-28', '2027-03-29'],
  ['Asia/Kathmandu', '2028-02-28', '2028-02-29', '2028-03-01'],
  ['Australia/Lord_Howe', '2027-04-03', '2027-04-04', '2027-04-05'],
  ['Pacific/Auckland', '2027-09-25', '2027-09-26', '2027-09-27'],
  ['Pacific/Kiritimati', '2027-12-31', '2028-01-01', '2028-01-02'],
];

const RECURRENCES = [
  createRecurrence('daily', { until: '2027-04-08' }),
  createRecurrence('weekly', { weekdays: [2] }),
  createRecurrence('weekly', { weekdays: [1, 2, 5], count: 10 }),
  createRecurrence('weekly', { weekdays: [1, 2, 7], interval: 2, until: '2027-06-13' }),
  createRecurrence('monthly', { weekdays: [2], weekOrdinals: [2] }),
  createRecurrence('monthly', { weekdays: [2], weekOrdinals: [2, -1], count: 7 }),
  createRecurrence('monthly', { monthDays: [9, 31] }),
  createRecurrence('monthly', { monthDays: [-1], until: '2028-02-29' }),
  createRecurrence('yearly'),
].map((recurrence) => [formatRecurrenceRule(recurrence), recurrence]);

describe.each(['ios', 'android'])('through the real adapters on the %s library models', (platform) => {
  async function createPlatformFixture(timeZone = 'America/New_York') {
    const models = {};
    const fixture = await createSyncFixture({ timeZone }, ({ clock }) => {
      models.calendarModel = (platform === 'ios' ? createIosCalendarModel : createAndroidCalendarModel)(clock);
      models.notificationModel = createNotificationModel(platform, clock);
      return {
        calendar: createCalendarAdapter(models.calendarModel.library, platform, clock),
        notificationScheduler: createNotificationSchedulerAdapter(models.notificationModel.library, platform, clock),
      };
    });
    return { ...fixture, ...models };
  }

  /** Returns the first and last day that a calendar app shows. Android displays all-day bounds in UTC. */
  async function readNativeDays({ calendarModel, clock }) {
    const { startDate, endDate } = await calendarModel.library.getEventAsync(calendarModel.state.events[0].id);
    const timeZone = platform === 'android' ? 'UTC' : clock.getTimeZone();
    const inclusiveEnd = new Date(Date.parse(endDate) - 1).toISOString();
    return [startDate, inclusiveEnd].map((instant) => convertToLocalDateTime(instant, timeZone).slice(0, 10));
  }

  /** Compares the calendar with `schedule` over a range that exceeds the limit for separate entries. */
  async function expectOccurrences({ calendar }, schedule) {
    const entries = await calendar.listEvents(['personal'], '2027-03-01T00:00:00.000Z', '2030-07-10T00:00:00.000Z');
    const listKeys = (timings) =>
      timings.flatMap(({ start, end }) => (start < '2030-07-01' ? `${start}/${end}` : [])).sort();
    expect(listKeys(entries)).toEqual(listKeys(listOccurrences(schedule, 200)));
  }

  test.each(ZONE_DATES)(
    'all-day events keep their days in %s and after a time zone change',
    async (timeZone, ...dates) => {
      const [previousDate, date, nextDate] = dates;
      const fixture = await createPlatformFixture(timeZone);
      const draftId = await fixture.addSavedEvent({ allDay: true, start: date, end: date, timeZone });
      expect(await readNativeDays(fixture)).toEqual([date, date]);
      await fixture.saveEdits(draftId, { start: previousDate, end: nextDate });

      for (const deviceTimeZone of [timeZone, 'Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
        fixture.clock.state.timeZone = deviceTimeZone;
        await fixture.sync.reconcileEvents();
        const [{ triggerTime }] = await fixture.notificationScheduler.listPendingNotifications();
        expect(convertToLocalDateTime(triggerTime, deviceTimeZone)).toBe(`${previousDate}T08:30`);
        await fixture.saveEdits(draftId, { title: deviceTimeZone });
        expect(await readNativeDays(fixture)).toEqual([previousDate, nextDate]);
        expect(await fixture.getDraft(draftId)).toMatchObject({
          start: previousDate,
          end: nextDate,
          unsavedEdits: null,
        });
      }
    },
  );

  describe.each([
    ['timed', 'America/New_York', { allDay: false, start: '2027-03-09T22:30', end: '2027-03-10T00:30' }],
    ['timed', 'Pacific/Auckland', { allDay: false, start: '2027-03-09T07:00', end: '2027-03-09T08:00' }],
    ['timed', 'Pacific/Pago_Pago', { allDay: false, start: '2027-03-09T20:00', end: '2027-03-09T21:00' }],
    ['all-day', 'Pacific/Kiritimati', { allDay: true, start: '2027-03-09', end: '2027-03-09' }],
    ['multi-day', 'America/Los_Angeles', { allDay: true, start: '2027-03-09', end: '2027-03-10' }],
  ])('%s series in %s', (_description, timeZone, localTiming) => {
    test.each(RECURRENCES)('%s is saved, read back, edited and deleted whole', async (_rule, recurrence) => {
      const fixture = await createPlatformFixture(timeZone);
      const { sync, calendarModel, getDraft } = fixture;
      const schedule = { ...convertToEventTiming(localTiming, timeZone), timeZone, recurrence };
      const draftId = await fixture.addSavedEvent(schedule);
      const savedDraft = await getDraft(draftId);
      expect(savedDraft.recurrence).toEqual(sync.limitRecurrence(schedule));
      await expectOccurrences(fixture, savedDraft);

      calendarModel.synchronizeAccount?.();
      fixture.clock.state.timeZone = 'Europe/London';
      await sync.reconcileEvents();
      expect(await getDraft(draftId)).toEqual(savedDraft);

      const shortenedDraft = { ...savedDraft, title: 'Edited', end: savedDraft.start };
      await fixture.saveEdits(draftId, { title: 'Edited', end: shortenedDraft.end });
      await expectOccurrences(fixture, shortenedDraft);
      expect(calendarModel.state.events.filter(({ title }) => title !== 'Edited')).toEqual([]);

      const nextRecurrence = createRecurrence('daily', { count: 2 });
      await fixture.saveEdits(draftId, { recurrence: nextRecurrence });
      await expectOccurrences(fixture, { ...shortenedDraft, recurrence: nextRecurrence });

      await sync.deleteEvent(draftId);
      expect(calendarModel.state.events).toEqual([]);
    });
  });

  test('quotes, operators, emoji and right-to-left text are stored and read back unchanged', async () => {
    const { sync, calendar, addSavedEvent, getDraft } = await createPlatformFixture();
    const text = `"O'Neil" AND 100% & <b>🎉</b> חגיגה'); DROP TABLE drafts; --`;
    const values = { title: text, notes: `${text}\n\nPhoto Calendar ID: pasted.1\n` };
    const draftId = await addSavedEvent({ ...values, locationName: text });
    await sync.reconcileEvents();
    const draft = await getDraft(draftId);
    expect(draft).toMatchObject({ ...values, locationName: text, isRemovedFromCalendar: false });
    expect(await calendar.getEvent(draft.calendarEventId)).toMatchObject({ ...values, location: text });
  });

  test.each([
    ['granted', 60],
    ['denied', 0],
  ])('with notifications %s, each of 200 upcoming events has one channel', async (promptAnswer, notificationCount) => {
    const { sync, clock, calendarModel, notificationModel, addScan, saveAllEvents } = await createPlatformFixture();
    notificationModel.state.promptAnswer = promptAnswer;
    const events = Array.from({ length: 200 }, (_value, index) => ({
      title: `Game ${index}`,
      ...shiftDefaultTiming(index),
    }));

    function expectOneChannelPerEvent(upcomingEvents) {
      const titles = upcomingEvents.map(({ title }) => title);
      const notifiedTitles = notificationModel.state.pending.map(({ request }) => request.content.title);
      const alarmTitles = calendarModel.state.events.flatMap(({ title, alarms }) => alarms.map(() => title));
      expect(new Set(notifiedTitles)).toEqual(new Set(titles.slice(0, notificationCount)));
      expect(alarmTitles.filter((title) => titles.includes(title))).toEqual(titles.slice(notificationCount));
    }

    expect(await saveAllEvents((await addScan(events)).draftIds)).toMatchObject({ savedCount: 200 });
    expectOneChannelPerEvent(events);

    clock.state.currentTime = events[9].start;
    notificationModel.deliverDueNotifications();
    await sync.reconcileEvents();
    expectOneChannelPerEvent(events.slice(10));
  });
});
