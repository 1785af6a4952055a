import { extractOnlyEvent } from '../../../test/support/extract-text';

test.each([
  ['on Trinity Sunday', '05-23', '05-23'],
  ['on Mothering Sunday', '03-07', '03-07'],
  ['on Giving Tuesday', '11-30', '11-30'],
  ['over Labor Day weekend', '09-04', '09-05'],
  ['the weekend before Easter', '03-20', '03-21'],
  ['the weekend after May 5', '05-08', '05-09'],
  ['the week before Easter', '03-21', '03-27'],
  ['the week of Thanksgiving', '11-22', '11-28'],
  ['the weekend after next', '01-23', '01-24'],
  ['this wknd', '01-09', '01-10'],
  ['all of next week', '01-11', '01-17'],
  ['for the rest of the week', '01-07', '01-10'],
  ['the first two weeks of July', '07-01', '07-14'],
  ['the last three days of May', '05-29', '05-31'],
  ['3rd through the 5th of next month', '02-03', '02-05'],
  ['tomorrow at 0930', '01-08T09:30', '01-08T10:30'],
  ['tomorrow from 2 to 3, no, to 4', '01-08T14:00', '01-08T16:00'],
  ['from May 3 to May 5, sorry, to May 7', '05-03', '05-07'],
  ['tomorrow week', '01-15', '01-15'],
  ['Monday fortnight', '01-25', '01-25'],
  ['by the end of the year', '12-31', '12-31'],
  ['in mid March', '03-01', '03-01'],
  ['this time tomorrow', '01-08T10:00', '01-08T11:00'],
  ['for the next two hours', '01-07T10:00', '01-07T12:00'],
  ['tomorrow at 2 oh 5', '01-08T14:05', '01-08T15:05'],
  ['tomorrow from 8 till late', '01-08T20:00', '01-08T21:00'],
  ['all afternoon tomorrow', '01-08T14:00', '01-08T15:00'],
  ['14.3. 15:00', '03-14T15:00', '03-14T16:00'],
])('"%s" is %s to %s before or after the title', (timing, start, end) => {
  const expected = { title: 'Paint the shed', start: `2027-${start}`, end: `2027-${end}` };

  expect(extractOnlyEvent(`Paint the shed ${timing}`)).toMatchObject(expected);
  expect(extractOnlyEvent(`${timing} paint the shed`)).toMatchObject(expected);
});

test.each([
  ["Party New Year's Eve at 9", 'Party', '12-31T21:00'],
  ['Brunch Easter Sunday at 11', 'Brunch', '03-28T11:00'],
  ['Watch party Super Bowl Sunday at 6', 'Watch party', '02-14T18:00'],
  ['Remind me at 5 to buy candy for Halloween', 'Buy candy for Halloween', '01-07T17:00'],
  ['Dinner sounds good Friday at 7', 'Dinner sounds good', '01-08T19:00'],
  ["I am giving Tuesday's talk at 3", "Giving Tuesday's talk", '01-12T15:00'],
  ['Graveyard shift Monday 11 to 7', 'Graveyard shift', '01-11T23:00'],
  ['Essay due Friday 11:59', 'Essay due', '01-08T23:59'],
  ['Late dinner Saturday at 10', 'Late dinner', '01-09T22:00'],
  ['Early flight Monday at 6', 'Early flight', '01-11T06:00'],
  ['Massage tomorrow afternoon, maybe 3', 'Massage', '01-08T15:00'],
  ['Move the standup from 9 to 10 tomorrow', 'Move the standup', '01-08T10:00'],
  ['Move the sofa from 2 to 3 tomorrow', 'Move the sofa', '01-08T14:00'],
  ['No later than 4 pm Friday submit the form', 'Submit the form', '01-08T16:00'],
  ['Just got invited to a gala on Friday at 7', 'Gala', '01-08T19:00'],
  ["I'm on call tomorrow at 5", 'On call', '01-08T17:00'],
])('"%s" is "%s" at %s, without a flag', (text, title, start) => {
  expect(extractOnlyEvent(text)).toMatchObject({ title, start: `2027-${start}`, fields: { start: { reason: null } } });
});

test.each([
  ['Call Ines tomorrow at 3 her time', 'start', 'time-zone-ambiguous'],
  ['Change the batteries every March and September on the 1st', 'start', 'date-approximate'],
  ['Trip over Memorial Day weekend', 'start', 'date-approximate'],
  ['Tournament Friday to Sunday at 9 am each day', 'recurrence', 'recurrence-ambiguous'],
])('"%s" flags its %s as %s', (text, fieldName, code) => {
  expect(extractOnlyEvent(text).fields[fieldName].reason).toEqual({ code });
});

test.each([
  ['Read weeknights at 9', '01-07T21:00', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['Paint the next 4 weekends', '01-09', 'FREQ=WEEKLY;BYDAY=SA,SU;COUNT=8'],
  ['Eye drops twice a day', '01-07', 'FREQ=DAILY'],
])('"%s" starts at %s with the rule %s', (text, start, rule) => {
  expect(extractOnlyEvent(text)).toMatchObject({ start: `2027-${start}`, rule });
});

test('a field trip is no venue', () => {
  expect(extractOnlyEvent('Take the class on a field trip tomorrow')).toMatchObject({
    title: 'Take the class on a field trip',
    locationName: null,
  });
});

test.each(['except next week', 'except for January 18', 'except on the 25th'])(
  '"%s" neither starts nor ends a series, and flags it',
  (exception) => {
    expect(extractOnlyEvent(`Yoga every Monday at 6 pm ${exception}`)).toMatchObject({
      start: '2027-01-11T18:00',
      rule: 'FREQ=WEEKLY;BYDAY=MO',
      notes: exception,
      fields: { recurrence: { reason: { code: 'recurrence-ambiguous' } } },
    });
  },
);
