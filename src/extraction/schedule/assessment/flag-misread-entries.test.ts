import { extractSchedule } from '../../../../test/support/typeset-schedule';

function listFlaggedEvents(text: string) {
  return extractSchedule(text)?.filter((event) => event.fields.start.reason?.code === 'layout-ambiguous');
}

test.each([
  [
    'a regular table',
    `Date     Time   Opponent   Location
     Mar 6    9am    Hawks      Oak Field
     Mar 13   11am   Lions      Mill Park
     Mar 20   9am    Bears      Oak Field`,
  ],
  ['a time that all entries share', 'Story Time\nTuesdays at 10:30 am\n\nFebruary 2\nFebruary 9\nFebruary 16'],
  ['a deadline below the entries', 'Mar 6 Quiz 7pm\nMar 13 Film 8pm\nMar 20 Talk 7pm\n\n\n\nPlease RSVP by March 1.'],
  ['dates that ascend by column', 'Mar 6 Quiz 7pm     Apr 3 Talk 7pm\nMar 13 Film 8pm    Apr 10 Gala 6pm'],
])('flags no event of %s', (_description, text) => {
  expect(listFlaggedEvents(text.replace(/\n {5}/g, '\n'))).toEqual([]);
});

test.each([
  ['missingTime', 'Mar 6 Quiz 7pm\nMar 13 Film\nMar 20 Talk 7pm\nMar 27 Gala 6pm', ['Film']],
  ['outOfOrder', 'Mar 6 Quiz\nMar 13 Film\nMar 2 Talk\nMar 27 Gala\nApr 3 Fair', ['Film', 'Talk']],
  [
    'outOfOrder',
    'Mar 6\n9am Yoga\n2pm Spin\n\n10am Judo\n\nMar 8\n9am Core\n1pm Barre\n3pm Dance',
    ['Yoga', 'Spin', 'Judo'],
  ],
  ['unparsedEntryTiming', 'Mar 6    Food Drive    10-2\nMar 13   Cleanup       3-5', ['Food Drive', 'Cleanup']],
  ['deadline', 'Mar 6 Quiz 7pm\nMar 13 Entry Deadline\nMar 20 Talk 7pm\nMar 27 Gala 6pm', ['Entry Deadline']],
  ['unusedTime', 'Gala 6pm\n\n\nMar 6 Quiz 7pm\nMar 13 Film 8pm', ['Quiz', 'Film']],
])('flags the events with the defect %s', (defect, text, expectedTitles) => {
  const events = listFlaggedEvents(text);
  expect(events?.map((event) => event.title)).toEqual(expectedTitles);
  expect(events?.[0]?.fields.start.trace).toContain(defect);
});

test('flags a timetable whose last day header is misread', () => {
  const text = `
           Monday   Tuesday   Wednesday   Xxxrsdxy
    9am    Yoga     Spin      Judo        Core
    10am   Barre    Dance                 Tennis`;
  expect(listFlaggedEvents(text)?.map((event) => event.title)).toEqual(expect.arrayContaining(['Dance', 'Judo']));
});
