import { addAddressWords } from './address-words';
import { addCalendarWords } from './calendar-words';
import { FUNCTION_WORDS, NAME_ABBREVIATIONS } from './function-words';
import { addNumberWords } from './number-words';
import { addTimeWords } from './time-words';
import { addTimeZoneNames } from './time-zone-names';
import { CANONICAL_SPELLINGS } from './token-forms';
import type { Category } from '../../../grammar/categories';
import { type AddSense, createSense, hashWord, type Sense } from '../../../grammar/token';
import { splitWords } from '../../../grammar/word-set';

interface LexiconEntry {
  text: string;
  hash: number;
  senses: Sense[];
}

export type Lexicon = Map<string, LexiconEntry>;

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

function buildLexicon(): Lexicon {
  const entries: Lexicon = new Map();
  const getEntry = (text: string): LexiconEntry => entries.get(text) ?? { text, hash: hashWord(text), senses: [] };
  const addSense: AddSense = (words, category, value) => {
    const sense = createSense(category, value);
    for (const text of splitWords(words))
      entries.set(text, { text, hash: hashWord(text), senses: [...getEntry(text).senses, sense] });
  };
  for (const addWords of [addNumberWords, addCalendarWords, addTimeWords, addTimeZoneNames, addAddressWords]) {
    addWords(addSense);
  }
  addSense(NAME_ABBREVIATIONS, 'abbreviation', true);

  const functionWords = new Set(splitWords(FUNCTION_WORDS));
  for (const { text, senses } of entries.values()) {
    const isReserved = functionWords.has(text) || senses.some((sense) => RESERVED_CATEGORIES.includes(sense.category));
    if (!isReserved) senses.push(createSense('name', true));
  }
  for (const text of functionWords) entries.set(text, getEntry(text));
  for (const [text, spellings] of Object.entries(CANONICAL_SPELLINGS)) {
    for (const spelling of spellings) entries.set(spelling, getEntry(text));
  }
  return entries;
}

let lexicon: Lexicon | undefined;

/** Returns the entry of each known token text. An unlisted word is a `name`; a function word has no sense. */
export function getLexicon(): Lexicon {
  return (lexicon ??= buildLexicon());
}
