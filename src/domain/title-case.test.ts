import { convertCapitalsToTitleCase, convertToTitleCase } from './title-case';

test.each([
  ['A NIGHT AT THE OPERA', 'A Night at the Opera'],
  ['PTA BBQ AND 5K', 'PTA BBQ and 5K'],
  ["MILO'S 6TH BIRTHDAY", "Milo's 6th Birthday"],
  ["DR. O'NEIL: THE LECTURE", "Dr. O'Neil: The Lecture"],
  ['3rd ANNUAL CAFÉ DROP-IN', '3rd Annual Café Drop-In'],
  ['SALEM, OR 97301', 'Salem, OR 97301'],
  ['CNI SPRING BFA SHOW', 'CNI Spring BFA Show'],
  ['Already MIXED case', 'Already MIXED case'],
])('convertCapitalsToTitleCase converts "%s" to "%s"', (text, expected) => {
  expect(convertCapitalsToTitleCase(text)).toBe(expected);
});

test.each([
  ['the OPEN MIC night of the year', 'The Open Mic Night of the Year'],
  ['eBPF edit-a-thon', 'eBPF Edit-a-thon'],
])('convertToTitleCase converts "%s" to "%s"', (text, expected) => {
  expect(convertToTitleCase(text)).toBe(expected);
});
