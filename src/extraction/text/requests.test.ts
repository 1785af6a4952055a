import { extractAllEvents, extractOnlyEvent } from '../../../test/support/extract-text';

test.each([
  ['remimd me to buy twine on Friday', 'Buy twine'],
  ['Make a meeting alert for Friday', 'Meeting'],
  ['There needs to be a staff meeting on Friday', 'Staff meeting'],
  ['Shedule a fitting on Friday', 'Fitting'],
  ['Text Ines a reminder about the recital on Friday', 'Recital'],
  ['Is there a way you can put a call with Ines on Friday', 'Call with Ines'],
  ['Computer add lunch with Ines on Friday', 'Lunch with Ines'],
  ['Label Friday as packing day', 'Packing day'],
  ['Show me as away for a hearing on Friday', 'Hearing'],
  ['Invite Ines and Omar to a picnic on Friday', 'Picnic with Ines and Omar'],
  ['Remind me on Friday to invite Ines to the picnic', 'Invite Ines to the picnic'],
  ['Attend an event for new parents on Friday', 'Attend an event for new parents'],
  ['Remind me to ask Omar on Friday if the van is ready', 'Ask Omar if the van is ready'],
  ['Remind me to call Dr . Osei on Friday .', 'Call Dr. Osei'],
  ["Remind me to iron a shirt for Friday's interview", "Iron a shirt for Friday's interview"],
  ["I'm going to the coast on Friday", 'Going to the coast'],
  ['Remind me to switch the heater on tomorrow', 'Switch the heater on'],
  ['Remind me to switch the heater off on Friday', 'Switch the heater off'],
  ['Stick the boiler inspection in for Friday', 'Boiler inspection'],
  ["Pop my sister's graduation in for Friday", "Sister's graduation"],
  ['Stick the labels on the jars on Friday', 'Stick the labels on the jars'],
  ['Book a slot with the tutor on Friday', 'Slot with the tutor'],
  ['Pop quiz on Friday', 'Pop quiz'],
  ['Pop up market on Friday', 'Pop up market'],
  ['Add a block party on Friday', 'Block party'],
  ['Add a day trip on Friday', 'Day trip'],
  ['Add a Q&A on Friday', 'Q&A'],
  ['Great also schedule a fitting on Friday', 'Fitting'],
  ['Buzz me on Friday to buy twine', 'Buy twine'],
  ['Set a reminder to alert me on Friday to buy twine', 'Buy twine'],
  ['Book the Alder room for a demo on Friday', 'Demo'],
  ['Make an appointment on Friday, hearing test', 'Hearing test'],
  ["The concert's on Friday", 'Concert'],
  ['Remind me to buy twine no later than Friday', 'Buy twine'],
  ['Remind me ahead of the recital on Friday', 'Recital'],
  ['Remind me on Friday to set the oven for 5 am', 'Set the oven for 5 am'],
  ['I have a recital on Friday send me a reminder', 'Recital'],
  ['The recital is on Friday, add that', 'Recital'],
  ['on friday i have lunch with ines note that down', 'Lunch with ines'],
  ['I have a fitting on Friday, block it off', 'Fitting'],
  ['when you get a chance add lunch with ines on friday', 'Lunch with ines'],
  ['id like to put the fitting on my calendar for friday', 'Fitting'],
  ['Work schedule review on Friday', 'Work schedule review'],
  ['Put a reminder in for me to get the tires changed on Friday', 'Get the tires changed'],
  ['We fly to Lisbon on Friday', 'Fly to Lisbon'],
  ['Add a review on Friday, at 3, with Ines', 'Review with Ines'],
  ['Create an event named Monthly Review on Friday', 'Monthly Review'],
])('"%s" is one event with the title "%s"', (text, title) => {
  expect(extractOnlyEvent(text)).toMatchObject({ title, start: expect.stringMatching(/^2027-01-08/), rule: null });
});

test.each([
  ['Open Day 1 March 10-4', '2027-03-01T10:00', '2027-03-01T16:00'],
  ['Fair 25 April, 10-2', '2027-04-25T10:00', '2027-04-25T14:00'],
  ['Hike on Friday at 7:30', '2027-01-08T07:30', '2027-01-08T08:30'],
  ['Call at ten til five', '2027-01-07T16:50', '2027-01-07T17:50'],
  ['A 2 hour review that ends at 4 pm tomorrow', '2027-01-08T14:00', '2027-01-08T16:00'],
  ['Review on Friday of the week of March 8', '2027-03-12', '2027-03-12'],
  ['Review on the second Friday from now', '2027-01-15', '2027-01-15'],
  ['Fitting 3 / 15 at 9 am', '2027-03-15T09:00', '2027-03-15T10:00'],
  ['Set a 20 minute reminder to drain the pasta', '2027-01-07T10:20', '2027-01-07T11:20'],
  ['Remind me before ten minutes of the call at 4 pm', '2027-01-07T16:00', '2027-01-07T17:00'],
  ['Remind me a week before June 5 to buy a gift', '2027-05-29', '2027-05-29'],
  ['Ask about the 3 pm delivery tomorrow at 9 am', '2027-01-08T09:00', '2027-01-08T10:00'],
  ['I skipped choir yesterday so add it tomorrow', '2027-01-08', '2027-01-08'],
  ['Away for 3 days from Monday', '2027-01-11', '2027-01-13'],
  ['Regatta the first weekend in May', '2027-05-01', '2027-05-02'],
  ['Regatta on the weekend of March 12', '2027-03-13', '2027-03-14'],
  ['Omar arrives Friday and leaves Tuesday', '2027-01-08', '2027-01-12'],
  ['The fair opens Friday at 5 and closes Sunday at 10 pm', '2027-01-08T17:00', '2027-01-10T22:00'],
  ['Flight leaving at 6 am and arriving at 9 am on Monday', '2027-01-11T06:00', '2027-01-11T09:00'],
  ['Party on Friday at 7 and should wrap up by 11', '2027-01-08T19:00', '2027-01-08T23:00'],
  ['Vet on Monday at 2, arrive by 1:45', '2027-01-11T14:00', '2027-01-11T15:00'],
])('"%s" is one event from %s to %s', (text, start, end) => {
  expect(extractOnlyEvent(text)).toMatchObject({ start, end });
});

test.each([
  ['Lock up nightly at 10', '2027-01-07T22:00', 'FREQ=DAILY'],
  ['Name day every March 3rd', '2027-03-03', 'FREQ=YEARLY'],
  ['Add the audit on June 2 and make it repeat every year', '2027-06-02', 'FREQ=YEARLY'],
  ['Read the meter at the start of every month', '2027-02-01', 'FREQ=MONTHLY;BYMONTHDAY=1'],
  ['Pottery on Mondays for 6 weeks', '2027-01-11', 'FREQ=WEEKLY;BYDAY=MO;COUNT=6'],
])('"%s" starts at %s with the rule %s', (text, start, rule) => {
  expect(extractOnlyEvent(text)).toMatchObject({ start, rule });
});

test('"12 am" is flagged with noon as its alternative', () => {
  expect(extractOnlyEvent('Lunch tomorrow at 12 am').fields.start).toMatchObject({
    reason: { code: 'meridiem-ambiguous' },
    alternatives: [{ start: '2027-01-08T12:00' }],
  });
});

test.each([
  ['The painter starts on Monday and invoices on Wednesday', 'multiple-dates'],
  ['Vet on Monday and choir on Wednesday', undefined],
])('both events of "%s" have the reason %s', (text, code) => {
  expect(extractAllEvents(text).map(({ fields }) => fields.start.reason?.code)).toEqual([code, code]);
});

test.each([
  ['Remind me on Monday to book seats for Wednesday', '2027-01-11', '2027-01-13'],
  ['Vet on Monday at 2, arrive by 1:45', '2027-01-11T14:00', '2027-01-11T13:45'],
  ['Remind me tomorrow at 3 about the call at 4', '2027-01-08T16:00', '2027-01-08T15:00'],
  ['The roofer comes on Tuesday so I need to move the car on Monday', '2027-01-12', '2027-01-11'],
])('"%s" starts at %s and offers %s', (text, start, otherStart) => {
  expect(extractAllEvents(text)[0]).toMatchObject({
    start,
    fields: { start: { alternatives: [{ start: otherStart }] } },
  });
});

test.each([
  ['Palm Sunday 21st March 10am', 'Palm Sunday', '2027-03-21T10:00'],
  ['Ash Wednesday, February 10 at 7pm', 'Ash Wednesday', '2027-02-10T19:00'],
  ['taco tuesday 3/2 at 6pm', 'Taco tuesday', '2027-03-02T18:00'],
  ['Vigil on Good Friday 26 March at 7pm', 'Vigil', '2027-03-26T19:00'],
])('the named day in "%s" gives the title "%s"', (text, title, start) => {
  expect(extractOnlyEvent(text)).toMatchObject({ title, start });
});

test.each([
  ['Remembrance Sunday', '2027-11-14'],
  ['Pentecost Sunday', '2027-05-16'],
  ['Advent Sunday', '2027-11-28'],
  ['Pancake Tuesday', '2027-02-09'],
])('"%s" is on %s, not on the next such weekday', (name, date) => {
  expect(extractOnlyEvent(`${name} at 11am`)).toMatchObject({ title: name, start: `${date}T11:00` });
  expect(extractOnlyEvent(`Parade on ${name} at 11am`)).toMatchObject({ title: 'Parade', start: `${date}T11:00` });
});

test('a given name before a weekday is no holiday', () => {
  expect(extractOnlyEvent('Lunch with Trinity Sunday at 1pm')).toMatchObject({
    title: 'Lunch with Trinity',
    start: '2027-01-10T13:00',
  });
});
