import * as fastCheck from 'fast-check';

import { addDays, convertToEventTiming } from './event-timing';
import { createRecurrence } from './recurrence';
import { alignStartToRecurrence } from './recurrence-alignment';
import { getLastEndDate, listOccurrences } from './recurrence-occurrences';
import { limitRecurrence, planEntrySchedules } from './recurrence-plan';

const SECOND_TUESDAY = createRecurrence('monthly', { weekdays: [2], weekOrdinals: [2] });

function createSchedule(recurrence, { allDay = false, date = '2027-03-09', timeZone = 'America/New_York' } = {}) {
  const localTiming = allDay ? { start: date, end: date } : { start: `${date}T18:00`, end: `${date}T19:00` };
  return { ...convertToEventTiming({ allDay, ...localTiming }, timeZone), timeZone, recurrence };
}

describe('limitRecurrence', () => {
  test('keeps an unbounded rule where the calendar supports day rules', () => {
    expect(limitRecurrence(createSchedule(SECOND_TUESDAY), true)).toBe(SECOND_TUESDAY);
  });

  test('ends an ordinal weekday rule at its 36th occurrence without day rules', () => {
    expect(limitRecurrence(createSchedule(SECOND_TUESDAY), false)).toEqual({ ...SECOND_TUESDAY, until: '2030-02-12' });
  });

  test('ends an all-day series without day rules', () => {
    const schedule = createSchedule(createRecurrence('yearly'), { allDay: true });
    expect(limitRecurrence(schedule, false).until).toBe('2076-03-09');
  });

  test.each([{ ...SECOND_TUESDAY, count: 36 }, createRecurrence('weekly', { weekdays: [2, 4] })])(
    'keeps a rule that needs no limit, case %#',
    (recurrence) => {
      expect(limitRecurrence(createSchedule(recurrence), false)).toBe(recurrence);
    },
  );
});

test.each([
  [null, '2027-03-10'],
  [createRecurrence('weekly', { count: 3 }), '2027-03-23'],
  [createRecurrence('daily', { until: '2999-07-01' }), '2999-07-01'],
  [createRecurrence('daily'), null],
])('getLastEndDate bounds case %#', (recurrence, expected) => {
  expect(getLastEndDate(createSchedule(recurrence))).toBe(expected);
});

describe('planEntrySchedules', () => {
  test('divides a count among one weekly series for each weekday', () => {
    const schedule = createSchedule(createRecurrence('weekly', { weekdays: [1, 2], count: 5 }));
    expect(planEntrySchedules(schedule, false)).toMatchObject([
      { start: '2027-03-09T23:00:00.000Z', recurrence: createRecurrence('weekly', { count: 3 }) },
      { start: '2027-03-15T22:00:00.000Z', recurrence: createRecurrence('weekly', { count: 2 }) },
    ]);
  });

  test('produces exactly the occurrences of the limited rule, for generated rules', async () => {
    const selectSubset = (values) => fastCheck.subarray(values, { minLength: 1 });
    const { constant, constantFrom, integer, oneof, record } = fastCheck;
    const input = record({
      days: oneof(
        record({ frequency: constantFrom('daily', 'weekly', 'monthly', 'yearly') }),
        record({ frequency: constant('weekly'), weekdays: selectSubset([1, 2, 3, 4, 5, 6, 7]) }),
        record({ frequency: constant('monthly'), monthDays: selectSubset([1, 15, 31, -1]) }),
        record({
          frequency: constant('monthly'),
          weekdays: selectSubset([2, 7]),
          weekOrdinals: selectSubset([1, 3, -1]),
        }),
      ),
      bound: constantFrom({}, { count: 1 }, { count: 11 }, { until: '2028-06-30' }, { until: '2200-01-01' }),
      interval: integer({ min: 1, max: 3 }),
      date: integer({ min: 0, max: 365 }).map((dayCount) => addDays('2027-01-01', dayCount)),
      timeZone: constantFrom('Pacific/Pago_Pago', 'America/New_York', 'Australia/Lord_Howe', 'Pacific/Kiritimati'),
      allDay: fastCheck.boolean(),
      supportsDayRules: fastCheck.boolean(),
    });
    const comparedCount = 40;

    const property = fastCheck.property(input, ({ days, bound, interval, supportsDayRules, ...options }) => {
      const recurrence = createRecurrence(days.frequency, { ...days, ...bound, interval });
      const aligned = alignStartToRecurrence(createSchedule(recurrence, options));
      const schedule = { ...aligned, recurrence: limitRecurrence(aligned, supportsDayRules) };
      const entries = planEntrySchedules(schedule, supportsDayRules);

      const occurrences = entries.flatMap((entry) => listOccurrences(entry, comparedCount));
      occurrences.sort((left, right) => left.start.localeCompare(right.start));
      expect(occurrences.slice(0, comparedCount)).toEqual(listOccurrences(schedule, comparedCount));
      for (const entry of entries.filter((candidate) => candidate.recurrence !== null && !supportsDayRules)) {
        expect(entry.recurrence).toMatchObject({ weekdays: [], weekOrdinals: [], monthDays: [] });
        if (entry.allDay) expect(entry.recurrence.count).toBeGreaterThan(0);
      }
    });
    await fastCheck.assert(property, { seed: 1, numRuns: 200 });
  });
});
