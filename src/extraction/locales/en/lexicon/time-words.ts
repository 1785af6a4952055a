import type { AddSense } from '../../../grammar/token';
import { createClockTime, type DayPart, type Duration } from '../../../grammar/values';

const DAY_PARTS: [words: string, dayPart: DayPart][] = [
  ['morning mornings morn', 'morning'],
  ['lunchtime', 'midday'],
  ['afternoon afternoons arvo', 'afternoon'],
  ['evening evenings weeknight weeknights', 'evening'],
  ['night nights nite tonight tonite nightly', 'night'],
];

const UNITS: [words: string, length: Duration][] = [
  ['minute minutes min mins', { amount: 1, unit: 'minute' }],
  ['hour hours hr hrs h', { amount: 60, unit: 'minute' }],
  ['day days', { amount: 1, unit: 'day' }],
  ['night nights', { amount: 1, unit: 'night' }],
  ['week weeks wk wks', { amount: 1, unit: 'week' }],
  ['fortnight fortnights', { amount: 2, unit: 'week' }],
  ['month months', { amount: 1, unit: 'month' }],
  ['year years yr yrs', { amount: 1, unit: 'year' }],
];

export function addTimeWords(addSense: AddSense): void {
  addSense('am', 'meridiem', 'am');
  addSense('pm', 'meridiem', 'pm');
  addSense('am pm', 'abbreviation', true);
  addSense('a', 'meridiemLetter', 'am');
  addSense('p', 'meridiemLetter', 'pm');
  addSense('noon midday noontime noonish', 'clock', createClockTime(12, 0, 'pm'));
  // Hour 24 puts "Friday at midnight" at the end of Friday.
  addSense('midnight midnite', 'clock', createClockTime(24, 0));
  for (const [words, value] of DAY_PARTS) addSense(words, 'dayPartName', value);
  for (const [words, value] of UNITS) addSense(words, 'unit', value);
}
