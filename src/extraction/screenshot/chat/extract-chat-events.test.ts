import { extractScreenshotRows, STATUS_BAR, typesetScreenshot } from '../../../../test/support/typeset-screenshot';

function extractChatRows(rows: string[]) {
  return extractScreenshotRows([STATUS_BAR, '= Sam', ...rows, 'Message']);
}

test.each([
  ['Yesterday 8:05 PM', '2027-03-08T19:00', null],
  ['11:32 AM', '2027-03-09T19:00', null],
  ['Friday 8:05 PM', '2027-03-06T19:00', { code: 'date-past' }],
  ['Dec 30 at 8:05 PM', '2026-12-31T19:00', { code: 'date-past' }],
])('the separator %j anchors "tomorrow"', (separator, start, reason) => {
  expect(extractChatRows([`= [26] ${separator}`, '< dinner tomorrow at 7?', '> yes'])).toMatchObject([
    { start, fields: { start: { reason } } },
  ]);
});

test.each([
  ['"tomorrow" without a sent date', ['< dinner tomorrow at 7?', '> yes']],
  ['a weekday above the first separator', ['< dinner Friday at 7?', '= [26] Today 9:00 AM', '> yes']],
])('%s is flagged', (_name, rows) => {
  expect(extractChatRows(rows)[0].fields.start.reason).toEqual({ code: 'reference-date-ambiguous' });
});

test('a plan that ended before the last message is omitted', () => {
  expect(extractChatRows(['= [26] Mar 1', '< dinner tomorrow at 7?', '= [26] Today', '> hey'])).toEqual([]);
});

test.each([
  ['inline timestamps', ['< Quiz on Friday 10:05', '> what time 10:10', '< 19:30 10:15']],
  ['single inline timestamp', ['< Quiz on Friday 10:07', '> yes', '< starts at 19:30']],
  ['small timestamp below a bubble', ['< Quiz on Friday at 19:30', '[22] 10:05', '> yes']],
  ['sender headers', ['Ana Ruiz 9:15 AM\nQuiz on Friday?', 'Bo Lund 9:20 AM\nyes, at 19:30']],
  ['delivery receipt', ['> Quiz on Friday at 19:30', '> [24] Read 9:15 AM']],
  ['time as a whole message', ['< Quiz on Friday', '> when?', '< 7:30 PM']],
])('a chat with %s starts at the time in its messages', (_name, rows) => {
  expect(extractChatRows(['= [26] Today', ...rows])).toMatchObject([{ title: 'Quiz', start: '2027-03-12T19:30' }]);
});

test('source spans of a wrapped message point into its printed lines', () => {
  const rows = [STATUS_BAR, '= Sam', '< Are you coming to the school concert on Friday?', '> yes', '< 6pm', 'Message'];
  const lines = typesetScreenshot(rows);
  const { title, start } = extractScreenshotRows(rows)[0].fields;
  const sourceTexts = [...title.spans, ...start.spans].map((span) =>
    lines[span.lineIndex].text.slice(span.start, span.end),
  );
  expect(sourceTexts).toEqual(['school', 'concert', 'Friday', '6pm']);
});
