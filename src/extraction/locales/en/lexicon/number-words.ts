import type { AddSense } from '../../../grammar/token';
import { createBareClockTime } from '../../../grammar/values';
import { splitWords } from '../../../grammar/word-set';

const CARDINALS = `one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`;
const OTHER_ORDINALS = { thirtieth: 30, nineth: 9, twelth: 12, eigth: 8 };

function addCardinal(addSense: AddSense, text: string, value: number): void {
  addSense(text, 'number', value);
  if (value >= 1 && value <= 31) addSense(text, 'day', value);
  if (value <= 24) addSense(text, 'hour', value);
  if (value >= 1 && value <= 24) addSense(text, 'clock', createBareClockTime(value, 0));
  if (value < 60 && (value >= 10 || /^0\d/.test(text))) addSense(text, 'minute', value);
}

function addOrdinal(addSense: AddSense, words: string, value: number): void {
  addSense(words, 'ordinal', value);
  addSense(words, 'day', value);
  if (value <= 5) addSense(words, 'weekOrdinals', [value]);
}

function addDigits(addSense: AddSense, text: string): void {
  addCardinal(addSense, text, Number(text));
  addSense(text, 'digits', Number(text));
}

export function addNumberWords(addSense: AddSense): void {
  for (let value = 0; value < 100; value++) addDigits(addSense, String(value));
  for (let value = 0; value < 10; value++) addDigits(addSense, `0${value}`);
  // Any suffix is accepted with any day, because "2th" and "23th" are common mistakes.
  for (let day = 1; day <= 31; day++) addOrdinal(addSense, `${day}st ${day}nd ${day}rd ${day}th`, day);
  for (let day = 1; day <= 9; day++) addOrdinal(addSense, `0${day}st 0${day}nd 0${day}rd 0${day}th`, day);

  splitWords(CARDINALS).forEach((word, index) => {
    addCardinal(addSense, word, index + 1);
    if (index < 9) addSense(word, 'digitWord', index + 1);
  });
  splitWords(TENS).forEach((word, index) => {
    addCardinal(addSense, word, (index + 2) * 10);
    addSense(word, 'tensWord', (index + 2) * 10);
  });
  splitWords(ORDINALS).forEach((word, index) => addOrdinal(addSense, word, index + 1));
  for (const [word, value] of Object.entries(OTHER_ORDINALS)) addOrdinal(addSense, word, value);
  addSense('last final', 'weekOrdinals', [-1]);
}
