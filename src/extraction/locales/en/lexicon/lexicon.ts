import { addAddressWords } from './address-words';
import { addCalendarWords } from './calendar-words';
import { FUNCTION_WORDS, NAME_ABBREVIATIONS } from './function-words';
import { addNumberWords } from './number-words';
import { addTimeWords } from './time-words';
import { addTimeZoneNames } from './time-zone-names';
import { CANONICAL_SPELLINGS } from './token-forms';
import type { Category } from '../../../grammar/categories';
import {
  type AddSense,
  combineCategoryBits,
  createSense,
  hashWord,
  type Sense,
  WORD_HASH_COUNT,
} from '../../../grammar/token';
import { splitWords } from '../../../grammar/word-set';

interface LexiconEntry {
  text: string;
  hash: number;
  senses: Sense[];
}

/** An entry under one of its spellings. The spellings with one hash form a linked list. */
interface SpelledEntry extends LexiconEntry {
  spelling: string;
  categoryBits: number;
  next: SpelledEntry | undefined;
}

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

function createEntries(): Map<string, LexiconEntry> {
  const entries = new Map<string, LexiconEntry>();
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

function createBuckets(): (SpelledEntry | undefined)[] {
  const bucketsByHash = new Array<SpelledEntry | undefined>(WORD_HASH_COUNT).fill(undefined);
  createEntries().forEach(({ text, hash, senses }, spelling) => {
    const spellingHash = hashWord(spelling);
    bucketsByHash[spellingHash] = {
      spelling,
      text,
      hash,
      senses,
      categoryBits: combineCategoryBits(senses),
      next: bucketsByHash[spellingHash],
    };
  });
  return bucketsByHash;
}

let buckets: (SpelledEntry | undefined)[] | undefined;

/**
 * Returns the entry of `text` from `start` to `end`, whose `hashRange` is `hash`.
 * An unlisted word is a `name`; a function word has no sense.
 */
export function findLexiconEntry(text: string, start: number, end: number, hash: number): SpelledEntry | undefined {
  for (let entry = (buckets ??= createBuckets())[hash]; entry !== undefined; entry = entry.next) {
    if (entry.spelling.length === end - start && text.startsWith(entry.spelling, start)) return entry;
  }
  return undefined;
}
