import { extractAllEvents } from '../../../test/support/extract-text';

const ROWS = [
  ['Date', 'Time', 'Event', 'Location'],
  ['2027-05-14', '9:00 AM', 'Swim meet', 'Oak Pool'],
  ['2027-05-21', '10:30 AM', 'Relay day', 'Elm Pool'],
];
const EXPECTED_EVENTS = [
  { title: 'Swim meet', start: '2027-05-14T09:00', locationName: 'Oak Pool' },
  { title: 'Relay day', start: '2027-05-21T10:30', locationName: 'Elm Pool' },
];

test.each<[string, (cells: string[], rowIndex: number) => string]>([
  ['tab-separated', (cells) => cells.join('\t')],
  ['comma-separated', (cells) => cells.join(',')],
  ['semicolon-separated', (cells) => cells.join('; ')],
  ['quoted', (cells) => `"${cells.join('","')}"`],
  ['reversed', (cells) => [...cells].reverse().join(',')],
  ['Markdown', (cells, rowIndex) => `| ${cells.join(' | ')} |${rowIndex === 0 ? '\n|---|---|---|---|' : ''}`],
  ['extended', (cells, rowIndex) => [...cells, rowIndex === 0 ? 'Status' : 'confirmed'].join(',')],
])('%s columns give one event per row', (_format, formatRow) => {
  expect(extractAllEvents(ROWS.map(formatRow).join('\n'))).toMatchObject(EXPECTED_EVENTS);
});

test('a table with one row gives one event', () => {
  const text = ROWS.slice(0, 2)
    .map((cells) => cells.join('\t'))
    .join('\n');
  expect(extractAllEvents(text)).toMatchObject(EXPECTED_EVENTS.slice(0, 1));
});

test('a quoted delimiter stays in its cell, and spans refer to the pasted lines', () => {
  const [, event] = extractAllEvents('Date,Event\nMay 14,Swim meet\n"May 21, 2027",Relay day');
  expect(event.start).toBe('2027-05-21');
  expect(event.fields.title.spans).toEqual([{ lineIndex: 2, start: 15, end: 24 }]);
});

test('a quoted line break stays in its cell', () => {
  const text = 'Event,Notes,Date\nSwim meet,"Bring a ""big"" towel\nand goggles",May 14\nRelay day,,May 21';
  expect(extractAllEvents(text)).toMatchObject([
    { title: 'Swim meet', start: '2027-05-14', notes: expect.stringMatching(/towel\sand goggles/) },
    { title: 'Relay day', start: '2027-05-21' },
  ]);
});

test('no-break spaces become spaces', () => {
  expect(extractAllEvents(ROWS.join('\n').replaceAll(' ', '\u00a0'))).toMatchObject(EXPECTED_EVENTS);
});

test('label and value pairs are not a table', () => {
  expect(extractAllEvents('Swim meet\nDate\tMay 14\nTime\t9:00 AM')).toMatchObject([{ start: '2027-05-14T09:00' }]);
});

test('a date column of serial numbers flags every start', () => {
  const events = extractAllEvents('Date,Time,Event\n46460,9:00 AM,Swim meet\n46467,10:00 AM,Relay day');
  expect(new Set(events.map(({ fields }) => fields.start.reason?.code))).toEqual(new Set(['date-missing']));
});
