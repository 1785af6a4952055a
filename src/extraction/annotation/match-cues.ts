import { type CueKind, type CueMask, CUES } from './cues';
import type { Token } from '../grammar/token';
import { splitWords } from '../grammar/word-set';
import { CUE_VOCABULARY } from '../locales/en/annotation/cue-phrases';

type CueTrie = Map<string, CueNode>;

interface CueNode {
  cues: CueMask;
  children: CueTrie | undefined;
}

const PHRASE_TOKEN = /don't|'?[a-z]+|\d+|\S/g;

function addEntry(trie: CueTrie, [word = '', ...remainingWords]: string[], cue: CueMask): void {
  const node = trie.get(word) ?? { cues: 0, children: undefined };
  trie.set(word, node);
  if (remainingWords.length === 0) node.cues |= cue;
  else addEntry((node.children ??= new Map<string, CueNode>()), remainingWords, cue);
}

function buildTrie(): CueTrie {
  const trie: CueTrie = new Map();
  for (const kind of Object.keys(CUES) as CueKind[]) {
    const { words, phrases } = CUE_VOCABULARY[kind];
    for (const word of words ? splitWords(words) : []) addEntry(trie, [word], CUES[kind]);
    for (const phrase of phrases?.split(',') ?? []) addEntry(trie, phrase.match(PHRASE_TOKEN) ?? [], CUES[kind]);
  }
  return trie;
}

let cueTrie: CueTrie | undefined;

/** Returns the cues of each token. Every token of a phrase has the cues of that phrase. */
export function matchCues(tokens: readonly Token[]): CueMask[] {
  const root = (cueTrie ??= buildTrie());
  const tokenCues: CueMask[] = [];
  while (tokenCues.length < tokens.length) {
    let cues = 0;
    let endIndex = tokenCues.length + 1;
    let trie: CueTrie | undefined = root;
    for (let index = tokenCues.length; trie && index < tokens.length; index++) {
      const node: CueNode | undefined = trie.get(tokens[index]?.text ?? '');
      if (node === undefined) break;
      if (node.cues !== 0) {
        cues = node.cues;
        endIndex = index + 1;
      }
      trie = node.children;
    }
    while (tokenCues.length < endIndex) tokenCues.push(cues);
  }
  return tokenCues;
}
