import { extractAllEvents, extractOnlyEvent } from '../../../test/support/extract-text';

test.each([
  ['Dentist tomorrow at 3 pm', 'Dentist'],
  ['DENTIST TOMORROW AT 3 PM', 'Dentist'],
  ['could you please put my eye exam on the calendar for friday', 'Eye exam'],
  ['Remind me on Friday to schedule a haircut', 'Schedule a haircut'],
  ['set a reminder that I have a fitting on Friday', 'Fitting'],
  ["Add Friday's rehearsal", 'Rehearsal'],
  ['i have a recital on friday can you remind me', 'Recital'],
  ['Schedule a 30 minute call tomorrow at 2 with Ines', 'Call with Ines'],
  ['Create an event with Ines for a budget review on Friday', 'Budget review with Ines'],
  ['Create an event on Friday called Focus time', 'Focus time'],
  ['Add "Breakfast at Noon" on Friday', 'Breakfast at Noon'],
  ['Um, so, pottery with, like, Ines on Friday, thanks', 'Pottery with Ines'],
  ['Hi Ines, dinner on Friday?', 'Dinner'],
  ['Book club on Friday', 'Book club'],
  ['Tomorrow at 9am CT scan', 'CT scan'],
  ['Flight DL 1230 Friday', 'Flight DL 1230'],
  ["Cook next week's soup on Friday", "Cook next week's soup"],
  ['Renew the lease for 2 years on Friday', 'Renew the lease for 2 years'],
  ['Call Mo at 9am', 'Call Mo'],
  ['Reminder: library books tomorrow', 'Library books'],
  ["If I'm free, add lunch with Ines on Friday", 'Lunch with Ines'],
  ['Call Ines to schedule a meeting on Friday', 'Call Ines to schedule a meeting'],
  ['Set the mousetraps on Friday', 'Set the mousetraps'],
  ["Mark's birthday is on Friday", "Mark's birthday"],
  ['Taco Tuesday party on Friday', 'Taco Tuesday party'],
  ['Friday Night Trivia at 7pm', 'Friday Night Trivia'],
  ['Remind me tomorrow to reserve seats for Sunday', 'Reserve seats for Sunday'],
  ['1:1 with April on Friday', '1:1 with April'],
  ['Dinner for 2 on Friday', 'Dinner for 2'],
  ['Hand in the essay on Friday', 'Hand in the essay'],
  ['The plant sale will be held on Friday.', 'Plant sale'],
  ['Consent forms are due Friday', 'Consent forms due'],
  ['iPhone repair on Friday', 'iPhone repair'],
])('"%s" has the title "%s" and no location', (text, title) => {
  expect(extractOnlyEvent(text)).toMatchObject({
    title,
    start: expect.stringMatching(/^2027-01-08/),
    locationName: null,
    notes: '',
  });
});

test.each([
  ['Lunch at the Copper Pot with Ines on Friday', 'Lunch with Ines', 'Copper Pot', null],
  ['Lunch at Salt and Straw on Friday', 'Lunch', 'Salt and Straw', null],
  ['Lunch at 5 Spice at 1', 'Lunch', '5 Spice', null],
  ['Yoga in the park on Friday', 'Yoga', 'park', null],
  ['Interview on Zoom on Friday', 'Interview', 'Zoom', null],
  ['Practice Friday 5pm, Alder Field', 'Practice', 'Alder Field', null],
  ['Recital on Friday. It is at Alder Hall, 12 Oak Street.', 'Recital', 'Alder Hall', '12 Oak Street'],
  ['Viewing at 10 Oak Street at 10', 'Viewing', null, '10 Oak Street'],
  ['Tour on Friday at 10 Oak St., Any City, ST 12345', 'Tour', null, '10 Oak St., Any City, ST 12345'],
  ['Women in Tech meetup on Friday', 'Women in Tech meetup', null, null],
  ["I'll be at the robotics conference on Friday", 'Robotics conference', null, null],
])('"%s" separates the title from the location', (text, title, locationName, address) => {
  expect(extractOnlyEvent(text)).toMatchObject({ title, locationName, address });
});

test.each([
  ['Vet on Monday, sorry, Tuesday at 3', { start: '2027-01-12T15:00' }],
  ['Vet not this Friday but next at 3', { title: 'Vet', start: '2027-01-15T15:00' }],
  ['Vet on Friday, not this week but next, at 3', { title: 'Vet', start: '2027-01-15T15:00' }],
  ['Vet not tomorrow but the day after at 3', { title: 'Vet', start: '2027-01-09T15:00' }],
  ['Vet on Tuesday, not Monday, at 3', { start: '2027-01-12T15:00' }],
  ['Vet tomorrow at 7 pm. Actually make it 8.', { start: '2027-01-08T20:00' }],
  ['Vet tomorrow at 3\nActually make it 4', { start: '2027-01-08T16:00' }],
  ['Vet March 4, I mean the 5th', { start: '2027-03-05' }],
  ['Vet every Monday no wait Tuesday', { rule: 'FREQ=WEEKLY;BYDAY=TU' }],
  ['Vet moved from Monday to Wednesday', { start: '2027-01-13', end: '2027-01-13' }],
  ['Vet tomorrow at Northside I mean Eastgate', { locationName: 'Eastgate' }],
  ['Vet tomorrow at 12 Oak Street, no, 14 Oak Street', { address: '14 Oak Street' }],
  ['Dentist, I mean vet, tomorrow', { start: '2027-01-08' }],
])('the correction in "%s" replaces the retracted value', (text, expected) => {
  expect(extractOnlyEvent(text)).toMatchObject({ title: 'Vet', ...expected });
});

test.each([
  ['', undefined, null],
  ['and remind me 30 minutes before', 30, null],
  ['remind me the day before', 1440, null],
  ['remind me at 2', 60, null],
  ['and set a reminder for 15 minutes', 15, null],
  ['with a 10 minute reminder', 15, { code: 'reminder-rounded' }],
  ['alert me a week in advance', 1440, { code: 'reminder-rounded' }],
  ['no reminder', null, null],
])('the suffix "%s" sets reminderMinutes to %s', (suffix, reminderMinutes, reason) => {
  expect(extractOnlyEvent(`Vet on Monday at 3 ${suffix}`)).toMatchObject({
    title: 'Vet',
    start: '2027-01-11T15:00',
    reminderMinutes,
    fields: { reminderMinutes: { reason } },
  });
});

test.each([
  ['Vet on Monday at 3 and choir on Tuesday', ['Vet 2027-01-11T15:00', 'Choir 2027-01-12']],
  ['Vet Monday at 3 choir Tuesday at 5', ['Vet 2027-01-11T15:00', 'Choir 2027-01-12T17:00']],
  ['On Monday I have the vet at 3 and then choir at 5', ['Vet 2027-01-11T15:00', 'Choir 2027-01-11T17:00']],
  ['Remind me at 2pm and 4pm to stretch', ['Stretch 2027-01-07T14:00', 'Stretch 2027-01-07T16:00']],
  ['Remind me tomorrow at 9 about the call at 11', ['Call 2027-01-08T11:00']],
  ['Set a reminder tomorrow at 9, my lesson is at 11', ['Lesson 2027-01-08T11:00']],
  ['My exam is on Tuesday. Remind me about the exam on Monday.', ['Exam 2027-01-12']],
  ['Add a party on Friday. The party is on Friday at 8.', ['Party 2027-01-08T20:00']],
  ['Soccer at 10 and piano at 2 on Saturday', ['Soccer 2027-01-09T10:00', 'Piano 2027-01-09T14:00']],
  ['Review got moved from Monday at 2 to Tuesday at 4', ['Review 2027-01-12T16:00']],
  ['Monday vet at 3 Tuesday choir at 5', ['Vet 2027-01-11T15:00', 'Choir 2027-01-12T17:00']],
  ['Fair 10am-5pm Saturday & 11am-4pm Sunday', ['Fair 2027-01-09T10:00', 'Fair 2027-01-10T11:00']],
  ['Monday vet, Tuesday choir', ['Vet 2027-01-11', 'Choir 2027-01-12']],
  ['Matinee at 2pm and at 5pm on Sunday', ['Matinee 2027-01-10T14:00', 'Matinee 2027-01-10T17:00']],
  [
    'Lunch on Monday with Ines and Omar and dentist on Tuesday',
    ['Lunch with Ines and Omar 2027-01-11', 'Dentist 2027-01-12'],
  ],
  ['Lunch on Monday with Ines and Omar at 1', ['Lunch with Ines and Omar 2027-01-11T13:00']],
])('"%s" yields %j', (text, expected) => {
  expect(extractAllEvents(text).map(({ title, start }) => `${title} ${start}`)).toEqual(expected);
});

test.each([
  '',
  'Call me at 555-0123',
  'Call me at 555-1230',
  'The order number is 1-15-2027-33',
  'My number is 212 555 0147',
  'It costs $7.30',
  'All 3 may go running',
  'We won 3-1',
  'Version 2.10 is out',
  'Good morning',
  'We sat in the sun',
])('"%s" yields no event', (text) => {
  expect(extractAllEvents(text)).toEqual([]);
});

test('words after the timing that do not continue the title become notes', () => {
  expect(extractOnlyEvent('Vet tomorrow at 3 bring the records https://example.com/map')).toMatchObject({
    title: 'Vet',
    notes: 'bring the records https://example.com/map',
  });
});

test('a timing without a title is flagged', () => {
  expect(extractOnlyEvent('Tomorrow at 3')).toMatchObject({
    title: '',
    fields: { title: { reason: { code: 'title-missing' } } },
  });
});

test('source spans locate each field in the input', () => {
  const text = 'Add lunch at Rosa on Friday at 1 with Ines';
  const { title, start, locationName } = extractOnlyEvent(text).fields;
  const sourceTexts = [title, start, locationName].map(({ spans }) =>
    spans.map((span) => text.slice(span.start, span.end)),
  );
  expect(sourceTexts).toEqual([['lunch', 'with Ines'], ['Friday', 'at 1'], ['Rosa']]);
});

test.each([
  'The roofer comes on Tuesday, so remind me on Monday to move the car',
  'The roofer comes on Tuesday so I need to move the car on Monday',
  'Add a fitting on March 3 and March 10',
  'I need to buy a cake tomorrow. The party is on Saturday.',
])('both events of "%s" are flagged, because it may describe only one', (text) => {
  expect(extractAllEvents(text).map(({ fields }) => fields.start.reason?.code)).toEqual([
    'multiple-dates',
    'multiple-dates',
  ]);
});

test.each([
  ['Review on Tuesday at 2pm, done at 4', '2027-01-12T14:00', '2027-01-12T16:00'],
  ['Ski trip on Friday and coming home Sunday', '2027-01-08', '2027-01-10'],
  ['Check-in: May 7 at 3pm\nCheck-out: May 9 at 11am', '2027-05-07T15:00', '2027-05-09T11:00'],
])('the second clause of "%s" states the end', (text, start, end) => {
  expect(extractOnlyEvent(text)).toMatchObject({ start, end });
});

test.each([
  ['Set a reminder for 20 minutes to drain the pasta', 'Drain the pasta', '2027-01-07T10:20'],
  ['Lock the door at 11pm', 'Lock the door', '2027-01-07T23:00'],
  ['Wake up at 4 tomorrow', 'Wake up', '2027-01-08T04:00'],
])('the context in "%s" determines the meaning of its time', (text, title, start) => {
  expect(extractOnlyEvent(text)).toMatchObject({ title, start });
});

test.each([
  ['Review at 25:00 tomorrow', 'start', 'time-missing'],
  ['Review on Toosday at 2', 'start', 'date-approximate'],
  ['Review tomorrow at 2 for several hours', 'end', 'end-ambiguous'],
  ['Review tomorrow after lunch', 'start', 'time-missing'],
  ['Review tomorrow for 2 hours', 'start', 'time-missing'],
  ['Review on 15 at 3pm', 'start', 'date-approximate'],
  ['Review tmrrw at 3pm', 'start', 'date-approximate'],
  ['Review in 3 business days at 3pm', 'start', 'date-approximate'],
  ['Party on my birthday at 7pm', 'start', 'date-approximate'],
  ['Review tomorrow after 5pm', 'start', 'time-approximate'],
  ['Coffee before my 3pm class on Friday', 'start', 'time-approximate'],
  ['Lunch at 5 Spice tomorrow', 'start', 'time-approximate'],
  ['Set a reminder tomorrow at 9, my lesson is at 11', 'start', 'multiple-times'],
  ['Review on Friday from 2pm until dinner', 'end', 'end-ambiguous'],
  ['Review tomorrow at 2pm for 45', 'end', 'end-ambiguous'],
  ['Review tomorrow at 2pm for 30 mints', 'end', 'end-ambiguous'],
  ['Review tomorrow from 2 too 4', 'end', 'end-ambiguous'],
  ['Review March of 2028 on the 5th', 'start', 'date-approximate'],
  ['Flight tomorrow at 5:30', 'start', 'meridiem-ambiguous'],
  ['Go to sleep at 12', 'start', 'meridiem-ambiguous'],
  ['Overnight shift on Friday at 10pm', 'end', 'end-ambiguous'],
  ['Two week trip starting June 1', 'end', 'end-ambiguous'],
  ['Remind me at 5pm to pack for tomorrow', 'start', 'multiple-dates'],
  ['Remind me a week before the party on June 5 to buy a gift', 'start', 'multiple-dates'],
  ['Send notes 2 hours after the review at 3pm', 'start', 'time-approximate'],
  ['Review tomorrow morning at 3pm', 'start', 'meridiem-ambiguous'],
  ['Dinner the day after my exam on Friday', 'start', 'date-approximate'],
  ['Cabin 2 nights from Friday', 'end', 'end-ambiguous'],
  ['Review an hour from 3 pm', 'start', 'time-approximate'],
  ['Anniversary on June 5 for the next 5 years', 'end', 'end-ambiguous'],
  ['Review on Friday AM', 'start', 'time-missing'],
  ['Piano every Monday until spring break', 'recurrence', 'recurrence-ambiguous'],
])('the unparsed words in "%s" flag the field %s', (text, fieldName, code) => {
  expect(extractOnlyEvent(text).fields[fieldName].reason).toEqual({ code });
});

test('a length after a viewing verb stays in the title', () => {
  const { title, start, end } = extractOnlyEvent('Watch 48 Hours on May 8 at 9 pm');
  expect([title, start, end]).toEqual(['Watch 48 Hours', '2027-05-08T21:00', '2027-05-08T22:00']);
});

test('a return date in a second sentence ends the event', () => {
  const { start, end } = extractOnlyEvent('Vacation starts May 3rd. I get back May 10th.');
  expect([start, end]).toEqual(['2027-05-03', '2027-05-10']);
});

test.each([
  ["Tell Jo we can't make it tomorrow at 3", "Tell Jo we can't make it"],
  ['Call the 24/7 helpline tomorrow at 3', 'Call the 24/7 helpline'],
])('the idiom in "%s" stays in the title', (text, title) => {
  expect(extractOnlyEvent(text)).toMatchObject({ title, start: '2027-01-08T15:00' });
});
