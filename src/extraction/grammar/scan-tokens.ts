import { getNumericSenses } from './numeric-senses';
import { createMeaning, createSense, getToken, hasCategory, type Lexeme, type Meaning, type Token } from './token';
import { findLinkEnd, findMinLinkStart, findTokenEnd, getTokenKind } from './token-bounds';
import {
  createWordTable,
  findWordValue,
  hashWord,
  WORD_HASH_MASK,
  WORD_HASH_MULTIPLIER,
  type WordTable,
} from './word-table';
import { findFirstNumberLength, findFirstWordLength } from '../locales/en/lexicon/joined-words';
import { createLexicon } from '../locales/en/lexicon/lexicon';
import { createOcrLexicon } from '../locales/en/lexicon/misread-names';
import { REPAIR_PADDING } from '../locales/en/lexicon/ocr-repairs';

const NAME_MEANING = createMeaning([createSense('name', true)]);
const URL_MEANING = createMeaning([createSense('url', true)]);
const EMAIL_ADDRESS_MEANING = createMeaning([createSense('emailAddress', true)]);
const SYMBOL_MEANING = createMeaning([]);

const MIN_JOINED_LENGTH = 3;
const SPACE = 0x20;
const PERIOD = 0x2e;
const DIGIT_ZERO = 0x30;
const DIGIT_NINE = 0x39;
const LOWERCASE_A = 0x61;
const LOWERCASE_Z = 0x7a;
const PADDING = REPAIR_PADDING.charCodeAt(0);

let textLexicon: WordTable<Lexeme> | undefined;
let ocrLexicon: WordTable<Lexeme> | undefined;

function getLexicon(isOcrText: boolean): WordTable<Lexeme> {
  return isOcrText
    ? (ocrLexicon ??= createWordTable(createOcrLexicon()))
    : (textLexicon ??= createWordTable(createLexicon()));
}

function getUnlistedMeaning(text: string, kind: Token['kind'], isLink: boolean): Meaning {
  if (isLink) return text.includes('@') && !text.includes('/') ? EMAIL_ADDRESS_MEANING : URL_MEANING;
  if (kind === 'word') return NAME_MEANING;
  return kind === 'number' ? createMeaning(getNumericSenses(text)) : SYMBOL_MEANING;
}

/** Returns the length of the first token in the unlisted `text` after `tokens`, from which OCR may have dropped a space. */
function findFirstTokenLength(
  tokens: readonly Token[],
  text: string,
  kind: Token['kind'],
  line: string,
  start: number,
): number {
  if (kind === 'word') return findFirstWordLength(text, line, start);
  const followsMonth =
    kind === 'number' &&
    hasCategory(getToken(tokens, tokens.length - 1), 'month') &&
    !hasCategory(getToken(tokens, tokens.length - 2), 'day');
  return followsMonth ? findFirstNumberLength(text, line, start) : text.length;
}

/** Extends the last of `tokens` over the padding or the abbreviation's period at `offset`, and returns whether it did. */
function extendLastToken(tokens: readonly Token[], text: string, offset: number): boolean {
  const token = getToken(tokens, tokens.length - 1);
  if (token?.end !== offset) return false;
  if (text[offset] === '.' && (text[offset - 1] === '.' || !hasCategory(token, 'abbreviation'))) return false;
  token.end++;
  return true;
}

/** `text` is `line` after normalization and repair, with the same offsets. */
export function scanTokens(line: string, text: string, isOcrText: boolean): Token[] {
  const { length } = text;
  const lexicon = getLexicon(isOcrText);
  const minLinkStart = findMinLinkStart(text);
  const tokens: Token[] = [];
  let tokenCount = 0;
  for (let start = 0; start < length;) {
    const code = text.charCodeAt(start);
    if (code === SPACE || ((code === PERIOD || code === PADDING) && extendLastToken(tokens, text, start))) {
      start++;
      continue;
    }
    // Most tokens are a run of ASCII letters or digits, which is hashed while it is read.
    const kind = getTokenKind(code);
    const minCode = kind === 'word' ? LOWERCASE_A : DIGIT_ZERO;
    const maxCode = kind === 'word' ? LOWERCASE_Z : DIGIT_NINE;
    const maxRunEnd = kind === 'symbol' ? start + 1 : length;
    let hash = code & WORD_HASH_MASK;
    let runEnd = start + 1;
    let nextCode = 0;
    for (; runEnd < maxRunEnd && (nextCode = text.charCodeAt(runEnd)) >= minCode && nextCode <= maxCode; runEnd++)
      hash = (hash * WORD_HASH_MULTIPLIER + nextCode) & WORD_HASH_MASK;

    const linkEnd = start < minLinkStart ? start : findLinkEnd(text, start);
    const isLink = linkEnd > start;
    let end = isLink ? linkEnd : runEnd;
    if (!isLink && runEnd < length && !(nextCode === SPACE && kind === 'word'))
      end = findTokenEnd(text, start, runEnd, kind, nextCode);
    let spelling = text.slice(start, end);
    if (end !== runEnd) hash = hashWord(spelling);
    let lexeme = findWordValue(lexicon, spelling, hash);
    while (lexeme === null && isOcrText && !isLink && end - start >= MIN_JOINED_LENGTH) {
      const firstEnd = start + findFirstTokenLength(tokens, spelling, kind, line, start);
      if (firstEnd >= end) break;
      spelling = text.slice(start, (end = firstEnd));
      lexeme = findWordValue(lexicon, spelling, (hash = hashWord(spelling)));
    }
    const { senses, categoryBits } = lexeme === null ? getUnlistedMeaning(spelling, kind, isLink) : lexeme.meaning;
    tokens[tokenCount++] = {
      kind,
      text: lexeme === null ? spelling : lexeme.text,
      hash: lexeme === null ? hash : lexeme.hash,
      start,
      end,
      isCapitalized: kind === 'word' && line.charCodeAt(start) !== code,
      senses,
      categoryBits,
    };
    // A space that ended the run is not read again.
    start = end === runEnd && nextCode === SPACE ? end + 1 : end;
  }
  return tokens;
}
