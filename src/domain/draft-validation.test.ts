import { isDraftValid, validateDraft } from './draft-validation';
import { createRecurrence } from './recurrence';
import { createTestDraft } from '../../test/support/event-factories';

/** 22:00 on 3 March in New York, when the date in UTC is already 4 March. */
const LATE_EVENING = { start: '2027-03-04T03:00:00.000Z', end: '2027-03-04T04:00:00.000Z' };

test.each([
  ['a title of 200 characters', { title: 'a'.repeat(200) }, {}],
  ['a title of 201 characters', { title: 'a'.repeat(201) }, { title: 'title-too-long' }],
  ['a blank title', { title: ' \n' }, { title: 'title-required' }],
  ['notes of 2,000 characters', { notes: 'a'.repeat(2000) }, {}],
  ['notes of 2,001 characters', { notes: 'a'.repeat(2001) }, { notes: 'notes-too-long' }],
  ['an end equal to the start', { allDay: true, start: '2027-03-03', end: '2027-03-03' }, {}],
  ['an end before the start', { end: '2027-03-03T15:59:00.000Z' }, { end: 'end-before-start' }],
  [
    'a rule that ends on the local start date',
    { ...LATE_EVENING, recurrence: createRecurrence('daily', { until: '2027-03-03' }) },
    {},
  ],
  [
    'a rule that ends before the start',
    { recurrence: createRecurrence('daily', { until: '2027-03-02' }) },
    { recurrence: 'recurrence-ends-before-start' },
  ],
])('validates %s', (_description, overrides, expectedErrors) => {
  const draft = createTestDraft(overrides);
  expect(validateDraft(draft)).toEqual(expectedErrors);
  expect(isDraftValid(draft)).toBe(Object.keys(expectedErrors).length === 0);
});
