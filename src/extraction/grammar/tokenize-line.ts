import { normalizeCharacters } from './normalize-characters';
import { getNumericSenses } from './numeric-senses';
import { createLexeme, createSense, getToken, hasCategory, type Lexeme, type Sense, type Token } from './token';
import { findLinkEnd, findMinLinkStart, findTokenEnd, getTokenKind } from './token-bounds';
import { findFirstNumberLength, findFirstWordLength } from '../locales/en/lexicon/joined-words';
import { getLexicon } from '../locales/en/lexicon/lexicon';
import { getOcrLexicon } from '../locales/en/lexicon/misread-names';
import { mayContainOcrError } from '../locales/en/lexicon/ocr-error-hints';
import { REPAIR_PADDING, repairOcrErrors } from '../locales/en/lexicon/ocr-repairs';

const NAME_SENSES: Sense[] = [createSense('name', true)];
const URL_SENSES: Sense[] = [createSense('url', true)];
const EMAIL_ADDRESS_SENSES: Sense[] = [createSense('emailAddress', true)];
const NO_SENSES: Sense[] = [];

const SPACE = 0x20;
const PERIOD = 0x2e;
const PADDING = REPAIR_PADDING.charCodeAt(0);

function createToken(lexeme: Lexeme, kind: Token['kind'], start: number, end: number, isCapitalized: boolean): Token {
  const { text, hash, senses, categoryBits } = lexeme;
  return { kind, text, hash, start, end, isCapitalized, senses, categoryBits };
}

function getUnlistedSenses(text: string, kind: Token['kind'], isLink: boolean): readonly Sense[] {
  if (isLink) return text.includes('@') && !text.includes('/') ? EMAIL_ADDRESS_SENSES : URL_SENSES;
  if (kind === 'number') return getNumericSenses(text);
  return kind === 'word' ? NAME_SENSES : NO_SENSES;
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
function scanTokens(line: string, text: string, isOcrText: boolean): Token[] {
  const lexicon = isOcrText ? getOcrLexicon() : getLexicon();
  const minLinkStart = findMinLinkStart(text);
  const tokens: Token[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    const code = text.charCodeAt(start);
    end = start + 1;
    if (code === SPACE || ((code === PERIOD || code === PADDING) && extendLastToken(tokens, text, start))) continue;
    const kind = getTokenKind(code);
    const linkEnd = start < minLinkStart ? start : findLinkEnd(text, start);
    const isLink = linkEnd > start;
    let spelling = text.slice(start, isLink ? linkEnd : findTokenEnd(text, start, kind));
    let lexeme = lexicon.get(spelling);
    while (lexeme === undefined) {
      const length = isOcrText && !isLink ? findFirstTokenLength(tokens, spelling, kind, line, start) : spelling.length;
      if (length < spelling.length) lexeme = lexicon.get((spelling = spelling.slice(0, length)));
      else lexeme = createLexeme(spelling, getUnlistedSenses(spelling, kind, isLink));
    }
    end = start + spelling.length;
    tokens.push(createToken(lexeme, kind, start, end, kind === 'word' && line.charCodeAt(start) !== code));
  }
  return tokens;
}

/**
 * Splits `line` into words, numbers and symbols. Letters and digits separate ("7PM"); "7:30" and "3/4" do not.
 * With `isOcrText`, it also repairs misread glyphs and spaces.
 */
export function tokenizeLine(line: string, isOcrText = true): Token[] {
  const text = normalizeCharacters(line);
  const tokens = scanTokens(line, text, isOcrText);
  const repairedText = isOcrText && mayContainOcrError(tokens) ? repairOcrErrors(text) : text;
  return repairedText === text ? tokens : scanTokens(line, repairedText, true);
}
