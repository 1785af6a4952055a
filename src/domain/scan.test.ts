import { deriveScanStatus, selectReferenceTime } from './scan';

test.each([
  [0, 0, 'empty'],
  [3, 0, 'review'],
  [3, 1, 'partial'],
  [3, 3, 'saved'],
])('a scan with %i events, %i of them saved, has status %s', (eventCount, savedCount, expected) => {
  expect(deriveScanStatus(eventCount, savedCount)).toBe(expected);
});

test.each([
  [null, '2027-03-03T10:00'],
  ['2027-02-01T08:00', '2027-02-01T08:00'],
  ['2027-03-04T08:00', '2027-03-03T10:00'],
])('capturedAt %s gives the reference time %s', (capturedAt, expected) => {
  expect(selectReferenceTime('2027-03-03T10:00', capturedAt)).toBe(expected);
});
