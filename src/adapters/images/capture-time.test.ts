import { findCaptureTime } from './capture-time';

test.each([
  ['2027:02:01 21:30:10', '2027-02-01T21:30'],
  ['2027:01:05 09:00:00 2019:06:01 12:00:00', '2027-01-05T09:00'],
  ['0000:00:00 00:00:00', null],
  ['1970:01:01 00:00:00', null],
  ['2027:02:30 10:00:00', null],
  ['', null],
])('findCaptureTime("%s") returns %s', (metadataText, expectedTime) => {
  expect(findCaptureTime(metadataText)).toBe(expectedTime);
});
