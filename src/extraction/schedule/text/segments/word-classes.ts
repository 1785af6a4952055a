import { hashWord, type Token, WORD_HASH_COUNT } from '../../../grammar/token';
import { splitWords } from '../../../grammar/word-set';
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

interface ClassTable {
  classesByWord: Map<string, WordClassMask>;
  /** 1 at the hash of each listed word, which rules most words out without a map lookup. */
  hashFlags: Uint8Array;
}

function createClassTable(): ClassTable {
  const classesByWord = new Map<string, WordClassMask>();
  const hashFlags = new Uint8Array(WORD_HASH_COUNT);
  for (const wordClass of Object.keys(WORD_CLASSES) as WordClass[]) {
    for (const word of splitWords(WORD_CLASS_VOCABULARY[wordClass])) {
      classesByWord.set(word, (classesByWord.get(word) ?? 0) | WORD_CLASSES[wordClass]);
      hashFlags[hashWord(word)] = 1;
    }
  }
  return { classesByWord, hashFlags };
}

let classTable: ClassTable | undefined;

export function getWordClasses(token: Token | undefined): WordClassMask {
  const table = (classTable ??= createClassTable());
  return token && table.hashFlags[token.hash] === 1 ? (table.classesByWord.get(token.text) ?? 0) : 0;
}
