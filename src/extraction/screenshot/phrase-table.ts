import { definePhrases } from '../grammar/phrase-set';
import type { Token } from '../grammar/token';

export interface PhraseMatch<Kind extends string> {
  kind: Kind;
  endIndex: number;
}

export interface PhraseTable<Kind extends string> {
  /** Returns the longest phrase that starts at `index`. Of equally long phrases, the first kind wins. */
  findMatch: (words: readonly Pick<Token, 'text' | 'hash'>[], index: number) => PhraseMatch<Kind> | null;
}

export type KindOf<Table> = Table extends PhraseTable<infer Kind> ? Kind : never;

/** Classifies phrases. A word that starts no phrase costs one lookup, whatever the number of kinds. */
export function definePhraseTable<Kind extends string>(patternsByKind: Record<Kind, string[]>): PhraseTable<Kind> {
  const kinds = Object.keys(patternsByKind) as Kind[];
  const allPhrases = definePhrases(...kinds.flatMap((kind) => patternsByKind[kind]));
  const entries = kinds.map((kind) => ({ kind, phrases: definePhrases(...patternsByKind[kind]) }));
  return {
    findMatch: (words, index) => {
      const endIndex = allPhrases.findEnd(words, index);
      if (endIndex === index) return null;
      const entry = entries.find(({ phrases }) => phrases.findEnd(words, index) === endIndex);
      return entry ? { kind: entry.kind, endIndex } : null;
    },
  };
}
