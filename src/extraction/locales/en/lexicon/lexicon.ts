import { addAddressWords } from './address-words';
import { addCalendarWords } from './calendar-words';
import { FUNCTION_WORDS, NAME_ABBREVIATIONS } from './function-words';
import { listKeywordMisspellings } from './misspellings';
import { addNumberWords } from './number-words';
import { addTimeWords } from './time-words';
import { addTimeZoneNames } from './time-zone-names';
import { CANONICAL_SPELLINGS } from './token-forms';
import type { Category } from '../../../grammar/categories';
import { createLexeme, createSense, type AddSense, type Lexeme } from '../../../grammar/token';
import { splitWords } from '../../../grammar/word-set';

/** A word with a sense in one of these categories is not a `name`. */
const RESERVED_CATEGORIES: Category[] = [
  'number',
  'ordinal',
  'month',
  'weekday',
  'pluralWeekday',
  'relativeDay',
  'clock',
  'meridiem',
  'dayPartName',
];

/** Returns the lexeme of each listed spelling. An unlisted word is a `name`; a function word has no sense. */
export function createLexicon(): Map<string, Lexeme> {
  const lexemes = new Map<string, Lexeme>();
  const getLexeme = (text: string): Lexeme => lexemes.get(text) ?? createLexeme(text, []);
  const addSense: AddSense = (words, category, value) => {
    const sense = createSense(category, value);
    for (const text of splitWords(words))
      lexemes.set(text, createLexeme(text, [...getLexeme(text).meaning.senses, sense]));
  };
  for (const addWords of [addNumberWords, addCalendarWords, addTimeWords, addTimeZoneNames, addAddressWords]) {
    addWords(addSense);
  }
  addSense(NAME_ABBREVIATIONS, 'abbreviation', true);

  const functionWords = new Set(splitWords(FUNCTION_WORDS));
  for (const { text, meaning } of lexemes.values()) {
    const isReserved =
      functionWords.has(text) || meaning.senses.some((sense) => RESERVED_CATEGORIES.includes(sense.category));
    if (!isReserved) addSense(text, 'name', true);
  }
  for (const text of functionWords) lexemes.set(text, getLexeme(text));
  for (const [text, spellings] of Object.entries(CANONICAL_SPELLINGS)) {
    for (const spelling of spellings) lexemes.set(spelling, getLexeme(text));
  }
  for (const [text, spellings] of listKeywordMisspellings()) {
    const lexeme = lexemes.get(text) ?? createLexeme(text, [createSense('name', true)]);
    for (const spelling of spellings) lexemes.set(spelling, lexeme);
  }
  return lexemes;
}
