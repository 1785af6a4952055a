import { extractAllEvents, extractOnlyEvent } from '../../../test/support/extract-text';

function listStarts(text) {
  return extractAllEvents(text).map(({ title, start }) => `${title} ${start.replace('2027-', '')}`);
}

test.each([
  ['the next day at 2', '06-13T14:00'],
  ['the following morning at 9', '06-13T09:00'],
  ['the day after at 2', '06-13T14:00'],
  ['the day before at 2', '06-11T14:00'],
  ['two days earlier', '06-10'],
  ['a week later', '06-19'],
  ['three weeks after that at 2', '07-03T14:00'],
  ['the following Monday at 2', '06-14T14:00'],
  ['the Monday after at 2', '06-14T14:00'],
  ['on Tuesday the following week at 2', '06-15T14:00'],
  ['an hour later', '06-12T17:00'],
  ['that evening at 7', '06-12T19:00'],
  ['the same day at 6 pm', '06-12T18:00'],
  ['on the 14th at 2', '06-14T14:00'],
  ['on the 10th at 2', '06-10T14:00'],
  ['tomorrow at 2', '01-08T14:00'],
  ['on Monday at 2', '01-11T14:00'],
])('after an event on June 12, "%s" is %s', (timing, start) => {
  expect(listStarts(`Recital on June 12 at 4 and picnic ${timing}`)).toEqual([
    'Recital 06-12T16:00',
    `Picnic ${start}`,
  ]);
});

test.each([
  ['Recital on May 28 and picnic on the 2nd', ['Recital 05-28', 'Picnic 06-02']],
  ['Recital on Dec 28 2027 and picnic on the 2nd', ['Recital 12-28', 'Picnic 2028-01-02']],
  ['In March I have a recital on the 3rd and a picnic on the 10th', ['Recital 03-03', 'Picnic 03-10']],
  ['Next week recital on Tuesday and picnic on Friday', ['Recital 01-12', 'Picnic 01-15']],
  ['Recital on Tuesday next week and picnic on Friday', ['Recital 01-12', 'Picnic 01-08']],
  ['Recital on Friday and picnic next week', ['Recital 01-08', 'Picnic 01-11']],
  ['Picnic next week and recital on Friday', ['Picnic 01-11', 'Recital 01-08']],
  ['Yoga on Monday at 6 pm and again the week after', ['Yoga 01-11T18:00', 'Yoga 01-18T18:00']],
  ['Yoga on Monday at 6 pm and again on Wednesday', ['Yoga 01-11T18:00', 'Yoga 01-13T18:00']],
  [
    'Recital on May 8. Brunch the next day at 11 and a hike at 2',
    ['Recital 05-08', 'Brunch 05-09T11:00', 'Hike 05-09T14:00'],
  ],
  [
    'The party rehearsal is on Friday at 4 and the party is on Saturday at 2',
    ['Party rehearsal 01-08T16:00', 'Party 01-09T14:00'],
  ],
])('"%s" yields %j', (text, starts) => {
  expect(listStarts(text)).toEqual(starts);
});

test('an event before its antecedent is not flagged as past', () => {
  const [, rehearsal] = extractAllEvents('Wedding on June 12 at 2 and rehearsal the day before at 5');

  expect(rehearsal.fields.start.reason).toBeNull();
});

test.each([
  ['Call Ines two days later', '2027-01-09', '2027-01-09'],
  ['The fair starts on March 10 and ends two days later', '2027-03-10', '2027-03-12'],
  ['The ferry leaves Friday at 11 pm and lands Saturday at 6 am', '2027-01-08T23:00', '2027-01-09T06:00'],
  ['Class starts on Jan 19 and runs for 8 weeks on Tuesdays at 6 pm', '2027-01-19T18:00', '2027-01-19T19:00'],
  ['Recital on March 3 at 2, remind me the day before', '2027-03-03T14:00', '2027-03-03T15:00'],
  ['Check in March 3 at 3 pm, check out March 6 at 11 am', '2027-03-03T15:00', '2027-03-06T11:00'],
])('"%s" is one event from %s to %s', (text, start, end) => {
  expect(extractOnlyEvent(text)).toMatchObject({ start, end });
});
