import { normalizeCharacters } from './normalize-characters';
import { getNumericSenses } from './numeric-senses';
import { combineCategoryBits, createSense, getToken, hasCategory, hashRange, type Sense, type Token } from './token';
import { findFirstNumberLength, findFirstWordLength } from '../locales/en/lexicon/joined-words';
import { findLexiconEntry } from '../locales/en/lexicon/lexicon';
import { REPAIR_PADDING, repairOcrErrors } from '../locales/en/lexicon/ocr-repairs';
import { CLITIC_FORM, ORDINAL_FORM, WORD_ENDING_FORM } from '../locales/en/lexicon/token-forms';

interface Scanner {
  /** The unmodified text. */
  line: string;
  /** `line` after normalization and repair, with the same offsets. */
  text: string;
  isOcrText: boolean;
  hasLinkHint: boolean;
  tokens: Token[];
}

const MAX_CELL_LENGTH = 9;
const COMPOUND_NUMBER_FORM = combineForms([
  /\d{4}[-/.]\d\d?[-/.]\d\d?(?![\d:])/,
  /\d{3}[-.]\d{3}[-.]\d{4}/,
  /\d\d?(?: ?\/ ?\d\d? ?\/ ?|\.\d\d?\.|-\d\d?-)(?:\d{4}|\d\d(?![\d:]| ?[ap]m))/,
  /\d\d?:\d\d(?::00|:\d\d(?![\d:]))?/,
  /(?:(?:1[0-2]|0?\d)\/\d\d?|\d\d\/(?:1[0-2]|0?\d))(?!\d|:\d|st|nd|rd|th)/,
  /\d{1,3}\.\d\d?(?!\d|:\d)/,
  ORDINAL_FORM,
]);
const LINK_HINT = /@\w|www\.|:\/\/|\.(?:com|org|net|edu|gov|info|io|co|ly|me|us|uk|ca|au|gle|gg|app)\b/;
const LINK_FORM = combineForms([
  /(?:https?:\/\/|www\.)[^\s\]>"]*[\w/=#]/,
  /\w[\w.+-]{0,63}@[a-z][\w-]{0,63}(?:\.[a-z][\w-]{1,63}){1,4}/,
  /(?:\w[\w-]{1,63}\.){1,4}(?:com|org|net|edu|gov|info|io|ly|uk|au|gle|gg|app|(?:co|me|us|ca)(?! ?\d))\b(?:\/[^\s\]>"]*\w)?/,
]);
const NAME_SENSES: Sense[] = [createSense('name', true)];
const NO_SENSES: Sense[] = [];
const LINK_TOKEN = /[\w-]{2}\.[a-z]{2}|:\/\/|^www\.|.@/;

const SPACE = 0x20;
const APOSTROPHE = 0x27;
const PERIOD = 0x2e;
const PADDING = REPAIR_PADDING.charCodeAt(0);

function combineForms(forms: RegExp[]): RegExp {
  return new RegExp(forms.map((form) => form.source).join('|'), 'y');
}

function getTokenKind(code: number): Token['kind'] {
  if (code < 0x61) return code >= 0x30 && code <= 0x39 ? 'number' : 'symbol';
  return code <= 0x7a || (code >= 0xc0 && code <= 0x1fff) || (code >= 0x3040 && code <= 0xd7ff) ? 'word' : 'symbol';
}

/** Returns the offset after the match of the sticky `form` at `start`, or `start` without one. */
function findFormEnd(form: RegExp, text: string, start: number): number {
  form.lastIndex = start;
  return form.test(text) ? form.lastIndex : start;
}

function findWordEnd(text: string, start: number): number {
  for (let end = start + 1; end < text.length; end++) {
    const code = text.charCodeAt(end);
    if (code >= 0x61 && (code <= 0x7a || getTokenKind(code) === 'word')) continue;
    return code === APOSTROPHE || code === PERIOD ? findFormEnd(WORD_ENDING_FORM, text, end) : end;
  }
  return text.length;
}

function findNumberEnd(text: string, start: number): number {
  let end = start + 1;
  while (end < text.length && getTokenKind(text.charCodeAt(end)) === 'number') end++;
  const mayContinue = end < text.length && (text[end] !== ' ' || text.startsWith('/', end + 1));
  return mayContinue ? Math.max(end, findFormEnd(COMPOUND_NUMBER_FORM, text, start)) : end;
}

function findTokenEnd(text: string, start: number, kind: Token['kind'], hasLinkHint: boolean): number {
  const linkEnd = hasLinkHint ? findFormEnd(LINK_FORM, text, start) : start;
  if (linkEnd > start) return linkEnd;
  if (kind === 'word') return findWordEnd(text, start);
  if (kind === 'number') return findNumberEnd(text, start);
  return text[start] === "'" ? Math.max(start + 1, findFormEnd(CLITIC_FORM, text, start)) : start + 1;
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

function addToken(scanner: Scanner, kind: Token['kind'], start: number, end: number): void {
  const { line, text: lineText, tokens } = scanner;
  const hash = hashRange(lineText, start, end);
  const entry = findLexiconEntry(lineText, start, end, hash);
  const text = entry?.text ?? lineText.slice(start, end);
  const firstEnd =
    entry === undefined && scanner.isOcrText ? start + findFirstTokenLength(scanner, text, kind, start) : end;
  if (firstEnd < end) {
    addToken(scanner, kind, start, firstEnd);
    addToken(scanner, getTokenKind(lineText.charCodeAt(firstEnd)), firstEnd, end);
    return;
  }
  const senses = entry?.senses ?? getUnlistedSenses(text, kind, scanner.hasLinkHint);
  tokens.push({
    kind,
    text,
    hash: entry?.hash ?? hash,
    start,
    end,
    isCapitalized: kind === 'word' && line.charCodeAt(start) !== lineText.charCodeAt(start),
    senses,
    categoryBits: entry?.categoryBits ?? combineCategoryBits(senses),
  });
}

/**
 * Splits `line` into words, numbers and symbols. Letters and digits separate ("7PM"); "7:30" and "3/4" do not.
 * With `isOcrText`, it also repairs misread glyphs and spaces.
 */
export function tokenizeLine(line: string, isOcrText = true): Token[] {
  let text = normalizeCharacters(line);
  const scanner: Scanner = { line, text, isOcrText, hasLinkHint: false, tokens: [] };
  // Most cells of a table or grid are one listed token.
  if (
    text.length <= MAX_CELL_LENGTH &&
    text !== '' &&
    findLexiconEntry(text, 0, text.length, hashRange(text, 0, text.length))
  ) {
    addToken(scanner, getTokenKind(text.charCodeAt(0)), 0, text.length);
    return scanner.tokens;
  }
  if (isOcrText) text = scanner.text = repairOcrErrors(text);
  scanner.hasLinkHint = LINK_HINT.test(text);
  for (let offset = 0; offset < text.length;) {
    const start = offset++;
    const code = text.charCodeAt(start);
    if (code === SPACE) continue;
    const previous =
      code === PERIOD || code === PADDING ? getToken(scanner.tokens, scanner.tokens.length - 1) : undefined;
    if (
      previous?.end === start &&
      (code === PADDING || (hasCategory(previous, 'abbreviation') && text[start - 1] !== '.'))
    ) {
      previous.end = offset;
      continue;
    }
    const kind = getTokenKind(code);
    offset = findTokenEnd(text, start, kind, scanner.hasLinkHint);
    addToken(scanner, kind, start, offset);
  }
  return scanner.tokens;
}
