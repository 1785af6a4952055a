import type { Token } from './token';
import { CLITIC_FORM, ORDINAL_FORM, WORD_ENDING_FORM } from '../locales/en/lexicon/token-forms';

const COMPOUND_NUMBER_FORM = combineForms([
  /\d{4}[-/.]\d\d?[-/.]\d\d?(?![\d:])/,
  /\d{3}[-.]\d{3}[-.]\d{4}/,
  /\d\d?(?: ?\/ ?\d\d? ?\/ ?|\.\d\d?\.|-\d\d?-)(?:\d{4}|\d\d(?![\d:]| ?[ap]m))/,
  /(?:(?:1[0-2]|0?\d)\/\d\d?|\d\d\/(?:1[0-2]|0?\d))(?!\d|:\d|st|nd|rd|th)/,
  /\d{1,3}\.\d\d?(?!\d|:\d)/,
  // A range whose dash is lost: "10.4511.30".
  /\d\d?\.[0-5][05](?=\d\d?\.[0-5][05](?![\d.]))/,
]);
const SECONDS_FORM = /:00|:\d\d(?![\d:])/y;
/** A necessary condition for `LINK_HINT` that is several times faster to test. */
const LINK_PUNCTUATION = /[@./][a-z/]/;
const LINK_HINT = /@[a-z]|www\.|:\/\/|\.(?:com|org|net|edu|gov|info|io|co|ly|me|us|uk|ca|au|gle|gg|app)\b/;
const LINK_FORM = combineForms([
  /(?:https?:\/\/|www\.)[^\s\]>"]*[\w/=#]/,
  /\w[\w.+-]{0,63}@[a-z][\w-]{0,63}(?:\.[a-z][\w-]{1,63}){1,4}/,
  /(?:\w[\w-]{1,63}\.){1,4}(?:com|org|net|edu|gov|info|io|ly|uk|au|gle|gg|app|(?:co|me|us|ca)(?! ?\d))\b(?:\/[^\s\]>"]*\w)?/,
]);

const SPACE = 0x20;
const APOSTROPHE = 0x27;
const COMMA = 0x2c;
const PERIOD = 0x2e;
const COLON = 0x3a;

function combineForms(forms: RegExp[]): RegExp {
  return new RegExp(forms.map((form) => form.source).join('|'), 'y');
}

export function getTokenKind(code: number): Token['kind'] {
  if (code < 0x61) return code >= 0x30 && code <= 0x39 ? 'number' : 'symbol';
  return code <= 0x7a || (code >= 0xc0 && code <= 0x1fff) || (code >= 0x3040 && code <= 0xd7ff) ? 'word' : 'symbol';
}

/** Returns the offset after the match of the sticky `form` at `start`, or `start` without one. */
function findFormEnd(form: RegExp, text: string, start: number): number {
  form.lastIndex = start;
  return form.test(text) ? form.lastIndex : start;
}

function findWordEnd(text: string, runEnd: number, nextCode: number): number {
  let end = runEnd;
  let code = nextCode;
  while (getTokenKind(code) === 'word') code = ++end < text.length ? text.charCodeAt(end) : SPACE;
  const mayContinue = (code === APOSTROPHE || code === PERIOD) && end + 1 < text.length;
  return mayContinue ? findFormEnd(WORD_ENDING_FORM, text, end) : end;
}

export function isDigitAt(text: string, offset: number): boolean {
  const code = offset >= 0 && offset < text.length ? text.charCodeAt(offset) : 0;
  return code >= 0x30 && code <= 0x39;
}

/** Returns the offset after the minutes and seconds that follow the colon at `offset`, or `offset` without any. */
function findClockEnd(text: string, offset: number): number {
  if (!isDigitAt(text, offset + 1) || !isDigitAt(text, offset + 2)) return offset;
  const end = offset + 3;
  return end < text.length && text[end] === ':' ? findFormEnd(SECONDS_FORM, text, end) : end;
}

function findNumberEnd(text: string, start: number, runEnd: number, nextCode: number): number {
  if (nextCode === COLON) return runEnd - start <= 2 ? findClockEnd(text, runEnd) : runEnd;
  const mayContinue = nextCode === SPACE ? runEnd + 1 < text.length && text[runEnd + 1] === '/' : nextCode !== COMMA;
  if (!mayContinue) return runEnd;
  const formEnd = findFormEnd(nextCode >= 0x61 ? ORDINAL_FORM : COMPOUND_NUMBER_FORM, text, start);
  return formEnd > runEnd ? formEnd : runEnd;
}

/**
 * Returns the offset after the token of `kind` at `start` of the normalized `text`. Its first symbol, or its first run
 * of ASCII letters or digits, ends at `runEnd`, before the character `nextCode`.
 */
export function findTokenEnd(
  text: string,
  start: number,
  runEnd: number,
  kind: Token['kind'],
  nextCode: number,
): number {
  if (kind === 'word') return findWordEnd(text, runEnd, nextCode);
  if (kind === 'number') return findNumberEnd(text, start, runEnd, nextCode);
  return text[start] === "'" ? Math.max(runEnd, findFormEnd(CLITIC_FORM, text, start)) : runEnd;
}

/** Returns an offset before which `text` has no URL or email address. */
export function findMinLinkStart(text: string): number {
  const hintOffset = LINK_PUNCTUATION.test(text) ? text.search(LINK_HINT) : -1;
  return hintOffset < 0 ? text.length : text.lastIndexOf(' ', hintOffset) + 1;
}

/** Returns the offset after the URL or email address at `start`, or `start` without one. */
export function findLinkEnd(text: string, start: number): number {
  return findFormEnd(LINK_FORM, text, start);
}
