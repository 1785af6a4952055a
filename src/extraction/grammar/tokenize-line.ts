import { normalizeCharacters } from './normalize-characters';
import { getNumericSenses } from './numeric-senses';
import { createSense, getToken, hasCategory, hashWord, type Sense, type Token } from './token';
import { findFirstNumberLength, findFirstWordLength } from '../locales/en/lexicon/joined-words';
import { getLexicon, type Lexicon } from '../locales/en/lexicon/lexicon';
import { REPAIR_PADDING, repairOcrErrors } from '../locales/en/lexicon/ocr-repairs';
import { ORDINAL_FORM, WORD_FORMS } from '../locales/en/lexicon/token-forms';

interface Scanner {
  /** The unmodified text. */
  line: string;
  lexicon: Lexicon;
  isOcrText: boolean;
  hasLinkHint: boolean;
  tokens: Token[];
}

const MAX_CELL_LENGTH = 9;
const NUMBER_FORMS = [
  /\d{4}[-/.]\d\d?[-/.]\d\d?(?![\d:])/,
  /\d{3}[-.]\d{3}[-.]\d{4}/,
  /\d\d?(?: ?\/ ?\d\d? ?\/ ?|\.\d\d?\.|-\d\d?-)(?:\d{4}|\d\d(?![\d:]| ?[ap]m))/,
  /\d\d?:\d\d(?::00|:\d\d(?![\d:]))?/,
  /(?:(?:1[0-2]|0?\d)\/\d\d?|\d\d\/(?:1[0-2]|0?\d))(?!\d|:\d|st|nd|rd|th)/,
  /\d{1,3}\.\d\d?(?!\d|:\d)/,
  ORDINAL_FORM,
  /\d+/,
];
const LINK_HINT = /@\w|www\.|:\/\/|\.(?:com|org|net|edu|gov|info|io|co|ly|me|us|uk|ca|au|gle|gg|app)\b/;
const LINK_FORMS = [
  /(?:https?:\/\/|www\.)[^\s\]>"]*[\w/=#]/,
  /\w[\w.+-]{0,63}@[a-z][\w-]{0,63}(?:\.[a-z][\w-]{1,63}){1,4}/,
  /(?:\w[\w-]{1,63}\.){1,4}(?:com|org|net|edu|gov|info|io|ly|uk|au|gle|gg|app|(?:co|me|us|ca)(?! ?\d))\b(?:\/[^\s\]>"]*\w)?/,
];
const NAME_SENSES: Sense[] = [createSense('name', true)];
const NO_SENSES: Sense[] = [];
const NON_ASCII_LETTER = /^[\u00c0-\u1fff\u3040-\ud7ff]/;
const LINK_TOKEN = /[\w-]{2}\.[a-z]{2}|:\/\/|^www\.|.@/;

function combineForms(forms: RegExp[]): RegExp {
  return new RegExp([...forms, /\S/].map((form) => form.source).join('|'), 'y');
}

let plainTokenPattern: RegExp | undefined;
let linkTokenPattern: RegExp | undefined;

/** The link forms rescan every word, so they are only tried on a line that may contain a link. */
function getTokenPattern(hasLinkHint: boolean): RegExp {
  if (hasLinkHint) return (linkTokenPattern ??= combineForms([...LINK_FORMS, ...NUMBER_FORMS, ...WORD_FORMS]));
  return (plainTokenPattern ??= combineForms([...WORD_FORMS, ...NUMBER_FORMS]));
}

function getTokenKind(text: string): Token['kind'] {
  const code = text.charCodeAt(0);
  if (code >= 0x61 && code <= 0x7a) return 'word';
  if (code >= 0x30 && code <= 0x39) return 'number';
  return code > 0x7f && NON_ASCII_LETTER.test(text) ? 'word' : 'symbol';
}

function getUnlistedSenses(text: string, kind: Token['kind'], hasLinkHint: boolean): readonly Sense[] {
  if (hasLinkHint && LINK_TOKEN.test(text)) {
    return [createSense(text.includes('@') && !text.includes('/') ? 'emailAddress' : 'url', true)];
  }
  if (kind === 'number') return getNumericSenses(text);
  return kind === 'word' ? NAME_SENSES : NO_SENSES;
}

/** Returns the length of the first token in the unlisted `text`, from which OCR may have dropped a space. */
function findFirstTokenLength(
  { line, tokens, hasLinkHint }: Scanner,
  text: string,
  kind: Token['kind'],
  start: number,
): number {
  if (kind === 'word')
    return hasLinkHint && LINK_TOKEN.test(text) ? text.length : findFirstWordLength(text, line, start);
  const followsMonth =
    hasCategory(getToken(tokens, tokens.length - 1), 'month') &&
    !hasCategory(getToken(tokens, tokens.length - 2), 'day');
  return kind === 'number' && followsMonth ? findFirstNumberLength(text, line, start) : text.length;
}

function addToken(scanner: Scanner, text: string, start: number): void {
  const kind = getTokenKind(text);
  const entry = scanner.lexicon.get(text);
  const length =
    entry === undefined && scanner.isOcrText ? findFirstTokenLength(scanner, text, kind, start) : text.length;
  if (length < text.length) {
    addToken(scanner, text.slice(0, length), start);
    addToken(scanner, text.slice(length), start + length);
    return;
  }
  scanner.tokens.push({
    kind,
    text: entry?.text ?? text,
    hash: entry?.hash ?? hashWord(text),
    start,
    end: start + length,
    isCapitalized: kind === 'word' && scanner.line.charCodeAt(start) !== text.charCodeAt(0),
    senses: entry?.senses ?? getUnlistedSenses(text, kind, scanner.hasLinkHint),
  });
}

/**
 * Splits `line` into words, numbers and symbols. Letters and digits separate ("7PM"); "7:30" and "3/4" do not.
 * With `isOcrText`, it also repairs misread glyphs and spaces.
 */
export function tokenizeLine(line: string, isOcrText = true): Token[] {
  const lexicon = getLexicon();
  let text = normalizeCharacters(line);
  const scanner: Scanner = { line, lexicon, isOcrText, hasLinkHint: false, tokens: [] };
  // Most cells of a table or grid are one listed token.
  if (text.length <= MAX_CELL_LENGTH && lexicon.has(text)) {
    addToken(scanner, text, 0);
    return scanner.tokens;
  }
  if (isOcrText) text = repairOcrErrors(text);
  scanner.hasLinkHint = LINK_HINT.test(text);
  const pattern = getTokenPattern(scanner.hasLinkHint);
  for (let offset = 0; offset < text.length;) {
    const start = offset++;
    const character = text[start];
    if (character === ' ') continue;
    const previous =
      character === '.' || character === REPAIR_PADDING
        ? getToken(scanner.tokens, scanner.tokens.length - 1)
        : undefined;
    if (
      previous?.end === start &&
      (character === REPAIR_PADDING || (hasCategory(previous, 'abbreviation') && text[start - 1] !== '.'))
    ) {
      previous.end = offset;
      continue;
    }
    pattern.lastIndex = start;
    if (pattern.test(text)) offset = pattern.lastIndex;
    addToken(scanner, text.slice(start, offset), start);
  }
  return scanner.tokens;
}
