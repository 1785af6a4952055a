import { splitWords } from '../../../grammar/word-set';

/** Shorter words have too many neighbors that are words themselves. */
const MIN_MISSPELLED_WORD_LENGTH = 6;

const KEYBOARD_ROWS = ' qwertyuiop asdfghjkl zxcvbnm ';

/** Words of commands and times whose typing errors are no other words. */
const KEYWORDS = 'remind reminder schedule calendar appointment morning afternoon evening tonight minutes midnight';
const IRREGULAR_MISSPELLINGS: Record<string, string> = {
  remind: 'remine remaind remond',
  reminder: 'remindar',
  schedule: 'schedual scedual schedul shcedual sechdule',
  create: 'creat craete cretae ceate',
  please: 'pleas plese plase pleae pelase plesae',
  until: 'unitl untl untli',
  hours: 'hous huors housr',
  minutes: 'minits',
  every: 'evey evry eveyr',
  event: 'evnet evnt',
};

function listNeighborKeys(letter: string): string[] {
  const index = KEYBOARD_ROWS.indexOf(letter);
  return [KEYBOARD_ROWS.charAt(index - 1), KEYBOARD_ROWS.charAt(index + 1)].filter((key) => key !== ' ');
}

/** Returns the variants of `word` with one inner letter dropped, doubled, swapped with the next, or one key off. */
export function listTypingErrors(word: string): string[] {
  const spellings: string[] = [];
  for (let index = 1; word.length >= MIN_MISSPELLED_WORD_LENGTH && index < word.length - 1; index++) {
    const prefix = word.slice(0, index);
    const letter = word.charAt(index);
    spellings.push(
      prefix + word.slice(index + 1),
      prefix + letter + word.slice(index),
      prefix + word.charAt(index + 1) + letter + word.slice(index + 2),
      ...listNeighborKeys(letter).map((key) => prefix + key + word.slice(index + 1)),
    );
  }
  return spellings;
}

/** Returns each keyword with the misspellings that a token replaces with it. */
export function listKeywordMisspellings(): [keyword: string, spellings: string[]][] {
  return [
    ...splitWords(KEYWORDS).map((keyword): [string, string[]] => [keyword, listTypingErrors(keyword)]),
    ...Object.entries(IRREGULAR_MISSPELLINGS).map(([keyword, words]): [string, string[]] => [
      keyword,
      splitWords(words),
    ]),
  ];
}
