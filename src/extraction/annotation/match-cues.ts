import { type CueKind, type CueMask, CUES } from './cues';
import { definePhraseTable, type PhraseTable } from '../grammar/phrase-table';
import { splitWords } from '../grammar/word-set';
import type { Word } from '../grammar/word-table';
import { CUE_VOCABULARY } from '../locales/en/annotation/cue-phrases';

const PHRASE_TOKEN = /don't|'?[a-z]+|\d+|\S/g;

function listPatterns(kind: CueKind): string[] {
  const { words, phrases } = CUE_VOCABULARY[kind];
  const patterns = phrases?.split(',').map((phrase) => phrase.match(PHRASE_TOKEN)?.join(' ') ?? '') ?? [];
  return words ? [...patterns, splitWords(words).join('|')] : patterns;
}

function createCueTable(): PhraseTable<CueKind> {
  const entries = (Object.keys(CUES) as CueKind[]).map((kind) => [kind, listPatterns(kind)]);
  return definePhraseTable(Object.fromEntries(entries) as Record<CueKind, string[]>);
}

let cueTable: PhraseTable<CueKind> | undefined;

/** Returns the cues of each word. Every word of a phrase has the cues of that phrase. */
export function matchCues(words: readonly Word[]): CueMask[] {
  return (cueTable ??= createCueTable()).listWordBits(words, CUES);
}

/** Returns whether any of `words` has a cue in `mask`. */
export function containsCue(words: readonly Word[], mask: CueMask): boolean {
  return matchCues(words).some((cues) => (cues & mask) !== 0);
}
