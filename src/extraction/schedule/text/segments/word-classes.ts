import type { Token } from '../../../grammar/token';
import { splitWords } from '../../../grammar/word-set';
import { createWordTable, findWordValue, type WordTable } from '../../../grammar/word-table';
import { WORD_CLASS_VOCABULARY } from '../../../locales/en/schedule/word-classes';

/** What a word suggests about the text of a schedule's entry, as bit flags. These are weaker than `CUES`. */
export const WORD_CLASSES = {
  /** A condition of attendance: "required". */
  remark: 1 << 0,
  /** An audience, a session or a genre, which qualifies a title: "juniors", "matinee", "folk". */
  qualifier: 1 << 1,
  /** A pastime or a topic. */
  activity: 1 << 2,
  /** Ends the name of a location that is no building: "grove". */
  site: 1 << 3,
  placeName: 1 << 4,
  honorific: 1 << 5,
  /** The guest of one night of a series. */
  clergy: 1 << 6,
  givenName: 1 << 7,
  occupation: 1 << 8,
  /** Starts a course code. */
  courseSubject: 1 << 9,
};

export type WordClass = keyof typeof WORD_CLASSES;

/** A union of `WORD_CLASSES` flags. */
export type WordClassMask = number;

function createClassTable(): WordTable<WordClassMask> {
  const classesByWord = new Map<string, WordClassMask>();
  for (const wordClass of Object.keys(WORD_CLASSES) as WordClass[]) {
    for (const word of splitWords(WORD_CLASS_VOCABULARY[wordClass])) {
      classesByWord.set(word, (classesByWord.get(word) ?? 0) | WORD_CLASSES[wordClass]);
    }
  }
  return createWordTable(classesByWord);
}

let classTable: WordTable<WordClassMask> | undefined;

export function getWordClasses(token: Token | undefined): WordClassMask {
  const table = (classTable ??= createClassTable());
  return token ? (findWordValue(table, token.text, token.hash) ?? 0) : 0;
}

/** Returns whether a course code starts at `index`: "BIO 210". */
export function isCourseCode(tokens: readonly Token[], index = 0): boolean {
  return tokens[index + 1]?.kind === 'number' && (getWordClasses(tokens[index]) & WORD_CLASSES.courseSubject) !== 0;
}
