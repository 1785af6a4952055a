import { createTimeFields, listTimeChoices, parseTimeFields } from './time-fields';

test.each([false, true])('every hour survives a round trip when uses24HourClock is %s', (uses24HourClock) => {
  const times = listTimeChoices('hour', true).map((hour) => `${hour}:07`);
  expect(times).toHaveLength(24);
  expect(times.map((time) => parseTimeFields(createTimeFields(time, uses24HourClock)))).toEqual(times);
});

test.each([
  ['12', '5', 'am', '00:05'],
  ['12', '00', 'pm', '12:00'],
  ['07', '59', 'pm', '19:59'],
  ['0', '0', null, '00:00'],
  ['0', '00', 'am', null],
  ['13', '00', 'pm', null],
  ['24', '00', null, null],
  ['7', '60', 'am', null],
  ['', '00', null, null],
  ['7', '-1', null, null],
] as const)('hour "%s", minute "%s" and meridiem %s parse to %s', (hour, minute, meridiem, expectedTime) => {
  expect(parseTimeFields({ hour, minute, meridiem })).toBe(expectedTime);
});
