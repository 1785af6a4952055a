import { createRecurrence } from '../recurrence';
import {
  changeFrequency,
  changeLastDay,
  changeMonthlyMode,
  resolveImplicitDays,
  toggleRuleValue,
} from './recurrence-edits';

const FIFTH_TUESDAY = '2027-03-30';

test.each([
  ['daily', {}],
  ['weekly', { weekdays: [2] }],
  ['monthly', { monthDays: [30] }],
  ['yearly', {}],
] as const)('resolveImplicitDays lists the start day of a %s rule', (frequency, expectedDays) => {
  const recurrence = createRecurrence(frequency);
  expect(resolveImplicitDays(recurrence, FIFTH_TUESDAY)).toEqual({ ...recurrence, ...expectedDays });
});

test('changeFrequency keeps the bound and drops the interval and the days', () => {
  const recurrence = createRecurrence('weekly', { interval: 2, weekdays: [2, 4], count: 6 });
  expect(changeFrequency(recurrence, 'daily', FIFTH_TUESDAY)).toEqual(createRecurrence('daily', { count: 6 }));
});

test('changeMonthlyMode selects a fifth weekday as the last', () => {
  expect(changeMonthlyMode(createRecurrence('monthly', { monthDays: [30] }), 'week-ordinals', FIFTH_TUESDAY)).toEqual(
    createRecurrence('monthly', { weekdays: [2], weekOrdinals: [-1] }),
  );
});

test('changeLastDay replaces a count', () => {
  expect(changeLastDay(createRecurrence('daily', { count: 6 }), FIFTH_TUESDAY)).toEqual(
    createRecurrence('daily', { until: FIFTH_TUESDAY }),
  );
});

test.each([
  [[15, -1], 2, [2, 15, -1]],
  [[2, 15], 2, [15]],
  [[2], 2, [2]],
])('toggleRuleValue(%j, %d) returns %j', (values, value, expected) => {
  expect(toggleRuleValue(values, value)).toEqual(expected);
});
