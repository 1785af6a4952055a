import { definePhrases, type PhraseSet } from '../grammar/phrase-set';
import type { Token } from '../grammar/token';

type Words = readonly Pick<Token, 'text' | 'hash'>[];

export interface PhraseMatch<Kind extends string> {
  kind: Kind;
  endIndex: number;
}

export type KindOf<Table> = Table extends PhraseTable<infer Kind> ? Kind : never;

/** Classifies phrases. A word that starts no phrase costs one lookup, whatever the number of kinds. */
class PhraseTable<Kind extends string> {
  private readonly allPhrases: PhraseSet;
  private readonly entries: { kind: Kind; phrases: PhraseSet }[];

  constructor(patternsByKind: Record<Kind, string[]>) {
    const kinds = Object.keys(patternsByKind) as Kind[];
    this.allPhrases = definePhrases(...kinds.flatMap((kind) => patternsByKind[kind]));
    this.entries = kinds.map((kind) => ({ kind, phrases: definePhrases(...patternsByKind[kind]) }));
  }

  /** Returns the longest phrase that starts at `index`. Of equally long phrases, the first kind wins. */
  findMatch(words: Words, index: number): PhraseMatch<Kind> | null {
    const endIndex = this.allPhrases.findEnd(words, index);
    if (endIndex === index) return null;
    for (const { kind, phrases } of this.entries)
      if (phrases.findEnd(words, index) === endIndex) return { kind, endIndex };
    return null;
  }

  findFirstMatch(words: Words): PhraseMatch<Kind> | null {
    if (!this.allPhrases.occursIn(words)) return null;
    return this.findMatch(
      words,
      words.findIndex((_word, index) => this.allPhrases.startsAt(words, index)),
    );
  }
}

export function definePhraseTable<Kind extends string>(patternsByKind: Record<Kind, string[]>): PhraseTable<Kind> {
  return new PhraseTable(patternsByKind);
}
