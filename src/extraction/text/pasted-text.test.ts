import { extractAllEvents, extractOnlyEvent } from '../../../test/support/extract-text';

test.each(['\n', '\r\n', '\n\n'])('an invitation with the line separator %j is one event', (separator) => {
  const lines = [
    "You're invited!",
    "Maya's 6th Birthday",
    'Saturday, March 13',
    '2-4pm',
    'Jump Zone',
    '45 Elm Street',
    'Salem, OR 97301',
    'RSVP by March 1 to 555-010-1234',
  ];
  expect(extractOnlyEvent(lines.join(separator))).toMatchObject({
    title: "Maya's 6th Birthday",
    start: '2027-03-13T14:00',
    end: '2027-03-13T16:00',
    locationName: 'Jump Zone',
    address: '45 Elm Street, Salem, OR 97301',
    notes: 'RSVP by March 1 to 555-010-1234',
  });
});

test('labelled lines fill their fields', () => {
  expect(
    extractOnlyEvent('When: April 10, 7pm\nWhere: Alder Inn, 5 King St\nWhat: Spring Gala\nDress code: black tie'),
  ).toMatchObject({
    title: 'Spring Gala',
    start: '2027-04-10T19:00',
    locationName: 'Alder Inn',
    address: '5 King St',
    notes: 'Dress code: black tie',
  });
});

test("an email's sent date anchors relative dates, and its signature is no location", () => {
  const lines = [
    'From: Ann <ann@example.com>',
    'Date: Wed, Jan 6, 2027 at 9:12 AM',
    'Subject: RE: Budget review',
    '',
    'Hi all,',
    '',
    "Thanks for your time last Friday. Let's meet tomorrow at 2pm in Room 4B.",
    '',
    'Best,',
    'Ann',
    '100 Main St, Boston MA 02110',
  ];
  expect(extractOnlyEvent(lines.join('\n'))).toMatchObject({
    title: 'Budget review',
    start: '2027-01-07T14:00',
    locationName: 'Room 4B',
    address: null,
  });
});

test("a chat's timestamps anchor its dates and are no events", () => {
  expect(
    extractOnlyEvent('[1/6/27, 8:14 PM] Sam: dinner tomorrow at 7?\n[1/6/27, 8:15 PM] Jo: make it 8'),
  ).toMatchObject({ title: 'Dinner', start: '2027-01-07T20:00' });
});

test('a wrapped sentence is read whole, with source spans in its own lines', () => {
  const lines = ['Just a reminder that the planning workshop will be held on Tuesday,', 'January 19 at 10am'];
  const { title, start, fields } = extractOnlyEvent(lines.join('\n'));
  expect([title, start]).toEqual(['Planning workshop', '2027-01-19T10:00']);
  expect(fields.start.spans.map((span) => lines[span.lineIndex].slice(span.start, span.end))).toEqual([
    'Tuesday,',
    'January 19',
    'at 10am',
  ]);
});

test.each([
  ['a list of shifts', 'Work\nMon 9-5\nTue off\nWed 12-8', ['Work 2027-01-11T09:00', 'Work 2027-01-13T12:00']],
  ['a dated list', 'Jan 12 - Photo day\nJan 18 - No school', ['Photo day 2027-01-12', 'No school 2027-01-18']],
  ['a numbered list', '1. Dentist Jan 12 3pm\n2) Vet Jan 14', ['Dentist 2027-01-12T15:00', 'Vet 2027-01-14']],
  [
    'an agenda',
    'Monday March 8\n9am Standup\n11am Review\nTuesday March 9\n10am Retro',
    ['Standup 2027-03-08T09:00', 'Review 2027-03-08T11:00', 'Retro 2027-03-09T10:00'],
  ],
  [
    'dates under one title',
    'Diving class\nMar 2 4pm\nMar 9 5pm',
    ['Diving class 2027-03-02T16:00', 'Diving class 2027-03-09T17:00'],
  ],
  [
    'blocks',
    'Jazz Night\nFeb 5\nBlue Room\n\nComedy Hour\nFeb 6\nAlder Hall',
    ['Jazz Night 2027-02-05 Blue Room', 'Comedy Hour 2027-02-06 Alder Hall'],
  ],
  [
    'a shared location',
    'Location: Miller Park\nJan 16 Tryouts\nJan 23 Scrimmage',
    ['Tryouts 2027-01-16 Miller Park', 'Scrimmage 2027-01-23 Miller Park'],
  ],
  [
    'spreadsheet rows',
    'Jan 12\tAlgebra\tRoom 4\t13:00\nJan 14\tHistory\tMain Hall\t14:00',
    ['Algebra 2027-01-12T13:00 Room 4', 'History 2027-01-14T14:00 Main Hall'],
  ],
  [
    'a paragraph',
    'Photo day is on January 19. The science fair will take place on February 4 in the gym.',
    ['Photo day 2027-01-19', 'Science fair 2027-02-04 gym'],
  ],
])('%s yields one event per item', (_name, text, expected) => {
  expect(
    extractAllEvents(text).map(({ title, start, locationName }) =>
      [title, start, locationName].filter(Boolean).join(' '),
    ),
  ).toEqual(expected);
});

test('one unambiguous numeric date settles the day-month order of the others', () => {
  expect(extractAllEvents('Vet 03/02\nChoir 14/02').map(({ start }) => start)).toEqual(['2027-02-03', '2027-02-14']);
});

function listStarts(text) {
  return extractAllEvents(text).map(({ title, start }) => `${title} ${start.slice(5)}`.trim());
}

test.each([
  [
    'January\n12 - PTA meeting 6pm\n20 - Half day\n29 - Fair',
    ['PTA meeting 01-12T18:00', 'Half day 01-20', 'Fair 01-29'],
  ],
  [
    'February 2027\n- 3rd Bingo 6pm\n- 10th Karaoke 8pm\n\nMarch\n- 2nd Quiz 7pm',
    ['Bingo 02-03T18:00', 'Karaoke 02-10T20:00', 'Quiz 03-02T19:00'],
  ],
  ['Week of Jan 18:\nMon - Dentist 3pm\nFri - Choir 7pm', ['Dentist 01-18T15:00', 'Choir 01-22T19:00']],
  ['Mon 9-5\nTue 9-5\nWed off\nFri 12-8', ['01-11T09:00', '01-12T09:00', '01-15T12:00']],
  [
    '- [ ] Send report Friday 5pm\n- [x] Call vendor Monday 10am',
    ['Send report 01-08T17:00', 'Call vendor 01-11T10:00'],
  ],
  ['On call this weekend and next weekend', ['On call 01-09', 'On call 01-16']],
])('the list %j yields %j', (text, starts) => {
  expect(listStarts(text)).toEqual(starts);
});

test('the source spans of a list under a month locate its text', () => {
  const lines = ['January', '', '12 - PTA meeting 6pm', '20 - Half day', '29 - Fair'];
  const [{ fields }] = extractAllEvents(lines.join('\n'));

  expect(fields.title.spans.map(({ lineIndex, start, end }) => lines[lineIndex].slice(start, end))).toEqual([
    'PTA meeting',
  ]);
});

test('a weekday after a dated event is flagged, and offers the day after that event', () => {
  const [, { start, fields }] = extractAllEvents('No school on March 8. Classes resume Tuesday.');

  expect(start).toBe('2027-01-12');
  expect(fields.start).toMatchObject({ reason: { code: 'week-ambiguous' }, alternatives: [{ start: '2027-03-09' }] });
});

test.each([
  ['The tour takes two hours.', '16:00'],
  ["We'll be there for 3 hours.", '17:00'],
  ['We hold places for 15 minutes.', '15:00'],
  ['Parking is free for 30 minutes.', '15:00'],
])('a tour at 2 followed by "%s" ends at %s', (sentence, endTime) => {
  expect(extractOnlyEvent(`Tour on Friday at 2. ${sentence}`).end).toBe(`2027-01-08T${endTime}`);
});

test.each(['May-October', 'May through October', 'from May to October'])('"%s" bounds a series', (months) => {
  expect(extractOnlyEvent(`Market Saturdays 8am-1pm, ${months}`)).toMatchObject({
    title: 'Market',
    start: '2027-05-01T08:00',
    recurrence: { until: '2027-10-31' },
  });
});

test.each(['every Thursday, Mar 18 - Apr 22', 'each Thursday March 18 to April 22'])('"%s" repeats weekly', (days) => {
  expect(extractOnlyEvent(`Pottery ${days}, 6:30-8:30pm`)).toMatchObject({
    start: '2027-03-18T18:30',
    rule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270422',
  });
});

test('a skipped class flags the series and stays in the notes', () => {
  const { notes, fields } = extractOnlyEvent('Pottery Tuesdays 6-8pm, Jan 19-Mar 9 (no class Feb 16)');

  expect(notes).toContain('no class Feb 16');
  expect(fields.recurrence.reason).toEqual({ code: 'recurrence-ambiguous' });
});

test('a time without a day is flagged under a heading that names a month', () => {
  const { fields } = extractOnlyEvent('February\n12 - PTA meeting 6pm');

  expect(fields.start.reason).toEqual({ code: 'date-approximate' });
});
