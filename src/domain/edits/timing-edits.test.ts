import {
  changeBound,
  convertToAllDayTiming,
  convertToTimedTiming,
  getOvernightTiming,
  restoreTimedTiming,
} from './timing-edits';
import { createTiming } from '../../../test/support/event-factories';

const TIME_ZONE = 'America/New_York';

const EVENING_TIMING = createTiming('2027-03-12T20:00', '2027-03-12T21:30');

describe('changeBound', () => {
  test('a new start time keeps the duration across midnight', () => {
    expect(changeBound(EVENING_TIMING, 'start', { time: '23:00' }, TIME_ZONE)).toEqual(
      createTiming('2027-03-12T23:00', '2027-03-13T00:30'),
    );
  });

  test('a new start date keeps the wall-clock time across a daylight-saving transition', () => {
    expect(changeBound(EVENING_TIMING, 'start', { date: '2027-03-19' }, TIME_ZONE)).toEqual(
      createTiming('2027-03-19T20:00', '2027-03-19T21:30'),
    );
  });

  test('a new start date keeps the day count of an all-day event', () => {
    expect(changeBound(createTiming('2027-03-01', '2027-03-03'), 'start', { date: '2027-12-31' }, TIME_ZONE)).toEqual(
      createTiming('2027-12-31', '2028-01-02'),
    );
  });

  test('a new end leaves the start unchanged, also when it precedes the start', () => {
    expect(changeBound(EVENING_TIMING, 'end', { time: '19:00' }, TIME_ZONE)).toEqual(
      createTiming('2027-03-12T20:00', '2027-03-12T19:00'),
    );
  });

  test('a new start leaves the end unchanged when the duration is negative', () => {
    const invalidTiming = createTiming('2027-03-12T20:00', '2027-03-12T19:00');
    expect(changeBound(invalidTiming, 'start', { time: '18:00' }, TIME_ZONE)).toEqual(
      createTiming('2027-03-12T18:00', '2027-03-12T19:00'),
    );
  });
});

test.each([
  ['2027-03-12T20:00', '2027-03-12T21:30', '2027-03-12'],
  ['2027-03-12T22:00', '2027-03-13T02:00', '2027-03-12'],
  ['2027-03-12T09:00', '2027-03-14T17:00', '2027-03-14'],
  ['2027-03-12T09:00', '2027-03-14T00:00', '2027-03-13'],
  ['2027-03-12T09:00', '2027-03-10T09:00', '2027-03-12'],
])('convertToAllDayTiming ends %s to %s on %s', (start, end, expectedEnd) => {
  expect(convertToAllDayTiming(createTiming(start, end), TIME_ZONE)).toEqual(createTiming('2027-03-12', expectedEnd));
});

test('convertToTimedTiming keeps the first and last day', () => {
  expect(convertToTimedTiming(createTiming('2027-03-12', '2027-03-15'), 45, TIME_ZONE)).toEqual(
    createTiming('2027-03-12T09:00', '2027-03-15T09:45'),
  );
});

describe('restoreTimedTiming', () => {
  test('applies the previous times to the current date', () => {
    expect(restoreTimedTiming(createTiming('2027-04-02', '2027-04-02'), EVENING_TIMING, TIME_ZONE)).toEqual(
      createTiming('2027-04-02T20:00', '2027-04-02T21:30'),
    );
  });

  test('returns null after the day count changed', () => {
    expect(restoreTimedTiming(createTiming('2027-03-12', '2027-03-14'), EVENING_TIMING, TIME_ZONE)).toBeNull();
  });
});

describe('getOvernightTiming', () => {
  test('moves an earlier end time to the next day', () => {
    expect(getOvernightTiming(createTiming('2027-03-31T22:00', '2027-03-31T01:00'), TIME_ZONE)).toEqual(
      createTiming('2027-03-31T22:00', '2027-04-01T01:00'),
    );
  });

  test.each([
    EVENING_TIMING,
    createTiming('2027-03-12T20:00', '2027-03-10T21:00'),
    createTiming('2027-03-12', '2027-03-11'),
  ])('returns null for $start to $end', (timing) => {
    expect(getOvernightTiming(timing, TIME_ZONE)).toBeNull();
  });
});
