import type { Correction } from './correction';
import { listTextCorrections } from './text-corrections';
import { listEndCorrections, listStartCorrections } from './timing-corrections';
import { createEvidence, createTestDraft, createTiming } from '../../../../test/support/event-factories';
import type { EventDraft } from '../../../domain/event-draft';

const TIME_ZONE = 'America/New_York';

function applyCorrection(correction: Correction | undefined, drafts: Partial<EventDraft>[]) {
  return drafts.map((overrides) => correction?.getChanges(createTestDraft(overrides)));
}

function createHourTiming(date: string, hour: number) {
  const formatHour = (value: number) => `${date}T${String(value).padStart(2, '0')}:00`;
  return createTiming(formatHour(hour), formatHour(hour + 1));
}

test('a text edit applies to the same text and to a matching alternative', () => {
  const edited = createTestDraft({ title: 'League: Otters ' });
  const [correction] = listTextCorrections('title', createTestDraft({ title: 'Otters' }), edited);

  expect(
    applyCorrection(correction, [
      { title: 'Otters' },
      { title: 'Ca$&h', ...createEvidence({ title: { alternatives: ['League', 'League: Ca$&h'] } }) },
      { title: 'Home', ...createEvidence({ title: { alternatives: ['League: Otters'] } }) },
      { title: 'Team photo' },
    ]),
  ).toEqual([{ title: 'League: Otters' }, { title: 'League: Ca$&h' }, { title: 'League: Otters' }, null]);
});

test('a year applies to the same year, keeps wall-clock times, and skips a leap day and another reason code', () => {
  const corrections = listStartCorrections(
    createHourTiming('2028-04-13', 8),
    createHourTiming('2027-04-13', 8),
    TIME_ZONE,
  );

  expect(corrections).toMatchObject([{ kind: 'year', year: '2027' }]);
  expect(
    applyCorrection(corrections[0], [
      // Daylight saving time starts on 12 March 2028 and on 14 March 2027.
      { ...createHourTiming('2028-03-13', 19), ...createEvidence({ start: { reason: { code: 'date-distant' } } }) },
      createTiming('2028-12-30', '2029-01-02'),
      createHourTiming('2029-01-05', 9),
      createHourTiming('2028-02-29', 9),
      {
        ...createHourTiming('2028-05-01', 7),
        ...createEvidence({ start: { reason: { code: 'meridiem-ambiguous' } } }),
      },
    ]),
  ).toEqual([createHourTiming('2027-03-13', 19), createTiming('2027-12-30', '2028-01-02'), null, null, null]);
});

test('moving a start to another day of the next year is not a correction', () => {
  expect(listStartCorrections(createHourTiming('2027-12-31', 8), createHourTiming('2028-01-02', 8), TIME_ZONE)).toEqual(
    [],
  );
});

test('a change from AM to PM applies to the same time, or to every morning', () => {
  const [time, meridiem] = listStartCorrections(
    createHourTiming('2027-04-01', 7),
    createHourTiming('2027-04-01', 19),
    TIME_ZONE,
  );
  const drafts = [
    ...[7, 6, 15].map((hour) => createHourTiming('2027-04-02', hour)),
    createTiming('2027-04-02', '2027-04-02'),
  ];
  const [sevenPm, sixPm] = [19, 18].map((hour) => createHourTiming('2027-04-02', hour));

  expect(applyCorrection(time, drafts)).toEqual([sevenPm, null, null, null]);
  expect(applyCorrection(meridiem, drafts)).toEqual([sevenPm, sixPm, null, null]);
});

test('a time for an all-day draft applies to the other single days', () => {
  const [correction] = listStartCorrections(
    createTiming('2027-04-01', '2027-04-01'),
    createHourTiming('2027-04-01', 18),
    TIME_ZONE,
  );
  const drafts = [
    createTiming('2027-04-08', '2027-04-08'),
    createTiming('2027-04-09', '2027-04-11'),
    createHourTiming('2027-04-12', 9),
  ];

  expect(applyCorrection(correction, drafts)).toEqual([createHourTiming('2027-04-08', 18), null, null]);
});

test('a duration applies to the drafts with the original duration', () => {
  const twoHours = createTiming('2027-04-01T09:00', '2027-04-01T11:00');
  const [correction] = listEndCorrections(createHourTiming('2027-04-01', 9), twoHours);

  expect(applyCorrection(correction, [createHourTiming('2027-04-02', 14), twoHours])).toEqual([
    { end: createHourTiming('2027-04-02', 15).end },
    null,
  ]);
});
