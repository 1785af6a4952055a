import { extractScreenshotRows } from '../../../../test/support/typeset-screenshot';

function extractTicket(rows: string[]) {
  const ticketRows = [...rows, 'SAT MAR 20 2027 8:00PM', 'SOLD 02/02/27 11:04 AM', 'ADMIT ONE', 'NO REFUNDS'];
  return extractScreenshotRows(ticketRows.map((row) => `= ${row}`));
}

test.each([
  ['a series name', ['BIG NIGHT OUT W/', 'PALE FOXES', 'OAK THEATRE'], 'Pale Foxes'],
  ['a game number', ['GAME 41', '[44] OTTERS', 'vs', 'HERONS', 'OAK THEATRE'], 'Otters vs Herons'],
])('the title of a ticket with %s is the performer', (_name, rows, title) => {
  expect(extractTicket(rows)).toMatchObject([
    { title, start: '2027-03-20T20:00', locationName: 'Oak Theatre', fields: { start: { reason: null } } },
  ]);
});

test('a street without a suffix marks the name above it as the venue', () => {
  expect(extractTicket(['PALE FOXES', 'THE LANTERN', '1805 CEDAR'])).toMatchObject([
    { title: 'Pale Foxes', locationName: 'The Lantern', address: '1805 Cedar' },
  ]);
});

test('a title that may wrap is offered with its next line', () => {
  const [event] = extractTicket(['A WINTER', 'CROSSING', 'OAK THEATRE']);
  expect(event?.fields.title.alternatives).toContain('A Winter Crossing');
});
