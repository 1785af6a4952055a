import { extractSchedule } from '../../../../test/support/typeset-schedule';

function listFlaggedEvents(text: string) {
  return extractSchedule(text)?.filter((event) => event.fields.start.reason !== null);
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
  ['sessions that follow one another', 'Mar 6\n9-10am Yoga\n10-11am Spin\n\nMar 8\n9-10am Core\n10-11am Barre'],
  [
    'parallel sessions',
    'Mar 6\n9-10am Yoga, Room 12\n9-10am Spin, Room 14\n\nMar 8\n9-10am Core, Room 12\n1-2pm Barre, Room 14',
  ],
  ['a page without times', 'Mar 6 Quiz\nMar 13 Film\nMar 20 Talk'],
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
  ['unparsedEntryTiming', 'Mar 6 Quiz 7pm\nMar 13 Film 88-9pm\nMar 20 Talk 7pm', ['Film 88']],
  ['missingEnd', 'Mar 6 Quiz 7-9pm\nMar 13 Film 8pm\nMar 20 Talk 6-7pm', ['Film']],
  ['missingTitle', 'Mar 6 Quiz 7pm\nMar 13 8pm\nMar 20 Talk 7pm\nMar 27 Gala 6pm', ['']],
  ['implausibleTime', 'Mar 6 Quiz 7pm\nMar 13 Film 7:38pm\nMar 20 Talk 7pm', ['Film']],
  ['implausibleTime', 'Mar 6 Quiz 10am\nMar 13 Film 1am\nMar 20 Talk 11am', ['Film']],
  ['conflict', 'Mar 6\n9-11am Yoga\n10-11am Spin\n\nMar 8\n9-10am Core\n1-2pm Barre', ['Yoga', 'Spin']],
  ['secondDay', 'Mar 6\nQuiz\n7pm\n\nMar 13\nFilm\n8pm\nCreated Feb 2\n\nMar 20\nTalk\n7pm', ['Film']],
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

test.each([
  ['time-missing', 'Film'],
  ['text-repaired', 'Film 88-9pm'],
  ['layout-ambiguous', 'Film 7:38pm'],
])('gives the reason %s to the row "%s"', (expectedCode, row) => {
  const events = listFlaggedEvents(`Mar 6 Quiz 7pm\nMar 13 ${row}\nMar 20 Talk 7pm`);
  expect(events?.map((event) => event.fields.start.reason?.code)).toEqual([expectedCode]);
});

test('a numbered label before a weekday is no damaged date', () => {
  expect(listFlaggedEvents('Year 7 - Tuesday 19th January, 4-7pm\nYear 8 - Thursday 4th February, 4-7pm')).toEqual([]);
});
