import type { Token } from '../../grammar/token';
import { hashWord, WORD_HASH_COUNT } from '../../grammar/word-table';
import { LABEL_PATTERNS } from '../../locales/en/screenshot/field-labels';
import {
  CONFIRMATION_ENDINGS,
  LINE_PREFIX_PATTERNS,
  WHOLE_LINE_PATTERNS,
} from '../../locales/en/screenshot/line-roles';

const PATTERN_WORD = /[^\s()|?]+/g;

let wordFlags: Uint8Array | undefined;

function createWordFlags(): Uint8Array {
  const flags = new Uint8Array(WORD_HASH_COUNT);
  const tables: Record<string, string[]>[] = [LABEL_PATTERNS, WHOLE_LINE_PATTERNS, LINE_PREFIX_PATTERNS];
  const patterns = tables.flatMap((table) => Object.values(table).flat()).concat(CONFIRMATION_ENDINGS.patterns);
  for (const word of patterns.join(' ').match(PATTERN_WORD) ?? []) flags[hashWord(word)] = 1;
  return flags;
}

/** Returns `false` when no label or role contains `token`, with one array read instead of a search of each table. */
export function mayBeRoleWord(token: Token | undefined): boolean {
  return token !== undefined && (wordFlags ??= createWordFlags())[token.hash] === 1;
}
