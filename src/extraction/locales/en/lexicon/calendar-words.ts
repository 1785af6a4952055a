import { listTypingErrors } from './misspellings';
import { createRecurrence } from '../../../../domain/recurrence';
import type { Weekday } from '../../../../domain/time';
import type { AddSense } from '../../../grammar/token';
import { splitWords } from '../../../grammar/word-set';

/** Each entry is a full name followed by its abbreviations. */
const MONTHS = [
  'january jan',
  'february feb',
  'march mar',
  'april apr',
  'may',
  'june jun',
  'july jul',
  'august aug',
  'september sep sept',
  'october oct',
  'november nov',
  'december dec',
];
const WEEKDAYS = [
  'monday mon',
  'tuesday tue tues',
  'wednesday wed weds',
  'thursday thu thur thurs',
  'friday fri',
  'saturday sat',
  'sunday sun',
];

/** Timetable codes of Monday to Sunday, which concatenate: "MWF", "TuTh", "TR". */
const WEEKDAY_CODES = ['m mo', 't tu', 'w we', 'th r', 'f fr', 'sa', 'su'];
/** Concatenations of codes that are words or more common abbreviations. */
const NON_CODE_WORDS = 'mr mt mth mow mot moth mor wer tusa mosa tsa wsu fsu msu rsa fsa';

const RELATIVE_DAYS: [words: string, dayOffset: number][] = [
  ['yesterday', -1],
  ['today tonight tonite tdy toady todya tody', 0],
  [
    'tmrw tmr tmw tmrow tomo tomoz tomorow tommorow tommorrow tomoro tommoro tommorro tomorro tomorrows tomarrow tommarow tomarow',
    1,
  ],
];
const IRREGULAR_MISSPELLINGS: Record<string, string> = {
  wednesday: 'wensday wendsday wendsay',
  saturday: 'saterday satarday',
  january: 'janurary janruary',
  february: 'feburay febraury',
  march: 'marh mrach',
  april: 'apirl aprill',
  july: 'jully',
};

/** Returns `word` and its variants with one typing error. */
function listSpellings(word: string): string {
  return Array.from(new Set([word, IRREGULAR_MISSPELLINGS[word] ?? word, ...listTypingErrors(word)])).join(' ');
}

/** Registers the abbreviations in `names` and returns every accepted spelling. */
function addNameForms(addSense: AddSense, names: string): string {
  const [fullName = '', ...abbreviations] = splitWords(names);
  for (const abbreviation of abbreviations) addSense(abbreviation, 'abbreviation', true);
  return [listSpellings(fullName), ...abbreviations].join(' ');
}

/** Adds each concatenation of `prefix` with the codes of later weekdays. */
function addWeekdayCodes(addSense: AddSense, prefix: string, weekdays: Weekday[], excludedWords: string[]): void {
  if (prefix !== '' && !excludedWords.includes(prefix)) addSense(prefix, 'weekdayCodes', weekdays);
  for (let index = weekdays[weekdays.length - 1] ?? 0; index < WEEKDAY_CODES.length; index++) {
    for (const code of splitWords(WEEKDAY_CODES[index] ?? '')) {
      addWeekdayCodes(addSense, prefix + code, [...weekdays, (index + 1) as Weekday], excludedWords);
    }
  }
}

function addFrequencies(addSense: AddSense): void {
  addSense('daily everyday nightly', 'frequency', createRecurrence('daily'));
  addSense('weekly', 'frequency', createRecurrence('weekly'));
  addSense('biweekly fortnightly', 'frequency', createRecurrence('weekly', { interval: 2 }));
  addSense('monthly', 'frequency', createRecurrence('monthly'));
  addSense('bimonthly', 'frequency', createRecurrence('monthly', { interval: 2 }));
  addSense('quarterly', 'frequency', createRecurrence('monthly', { interval: 3 }));
  addSense('yearly annually', 'frequency', createRecurrence('yearly'));
}

export function addCalendarWords(addSense: AddSense): void {
  MONTHS.forEach((names, index) => addSense(addNameForms(addSense, names), 'month', index + 1));
  WEEKDAYS.forEach((names, index) => {
    const value = (index + 1) as Weekday;
    addSense(addNameForms(addSense, names), 'weekday', value);
    addSense(`${splitWords(names)[0]}s`, 'pluralWeekday', value);
  });
  addWeekdayCodes(addSense, '', [], splitWords(NON_CODE_WORDS));
  for (const [words, value] of RELATIVE_DAYS) addSense(words, 'relativeDay', value);
  addSense(listSpellings('tomorrow'), 'relativeDay', 1);
  addFrequencies(addSense);
}
