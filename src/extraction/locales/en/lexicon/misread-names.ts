import { createLexicon } from './lexicon';
import { LONG_NAME_FORM } from './token-forms';
import type { Lexeme } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

/** The letters that OCR reads for each letter, in either case. */
const MISREAD_LETTERS: Record<string, string[]> = {
  a: ['o', 'q', 'd', 'g'],
  b: ['h', 'l', 'r', 'd', 'e'],
  c: ['e', 'g', 'o'],
  d: ['o', 'b', 'a', 'cl'],
  e: ['c', 'f', 'o'],
  f: ['e', 't'],
  g: ['c', 'q'],
  h: ['n', 'b', 'k'],
  i: ['l', 't', 'j'],
  j: ['i'],
  l: ['i', 't'],
  m: ['n', 'rn', 'h'],
  n: ['m', 'h', 'r'],
  o: ['d', 'q', 'c', 'a'],
  p: ['f', 'r'],
  r: ['n', 'b', 'p', 'a'],
  t: ['i', 'l', 'f'],
  u: ['v', 'o', 'l', 'ii'],
  v: ['y', 'u'],
  y: ['v', 'u', 'g', 't'],
};
/** Most misreadings of an abbreviation are other words or acronyms, so these are listed. */
const MISREAD_ABBREVIATIONS = { oet: 'oct', ocl: 'oct', qct: 'oct', nou: 'nov', noy: 'nov', auq: 'aug' };
/** A shorter name is not recognizable without one of its letters. */
const MIN_SHORTENED_NAME_LENGTH = 5;
const OTHER_WORDS = defineWords('marc mach manch frida sunda junc juno jure joly jone');

function listMisreadings(name: string): string[] {
  return name.split('').flatMap((letter, index) => {
    const omissions = index > 0 && name.length >= MIN_SHORTENED_NAME_LENGTH ? [''] : [];
    const replacements = [...(MISREAD_LETTERS[letter] ?? []), ...omissions, letter + letter];
    return replacements.map((replacement) => name.slice(0, index) + replacement + name.slice(index + 1));
  });
}

/** Returns the lexicon plus the month and weekday names with one letter misread, lost or doubled: "Aprll", "Augus". */
export function createOcrLexicon(): Map<string, Lexeme> {
  const lexicon = createLexicon();
  for (const name of LONG_NAME_FORM.split('|')) {
    for (const spelling of listMisreadings(name)) {
      if (!lexicon.has(spelling) && !OTHER_WORDS.has(spelling)) lexicon.set(spelling, lexicon.get(name) as Lexeme);
    }
  }
  for (const [spelling, name] of Object.entries(MISREAD_ABBREVIATIONS))
    lexicon.set(spelling, lexicon.get(name) as Lexeme);
  return lexicon;
}
