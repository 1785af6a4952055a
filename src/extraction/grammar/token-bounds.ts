import type { Token } from './token';
import { CLITIC_FORM, ORDINAL_FORM, WORD_ENDING_FORM } from '../locales/en/lexicon/token-forms';

const COMPOUND_NUMBER_FORM = combineForms([
  /\d{4}[-/.]\d\d?[-/.]\d\d?(?![\d:])/,
  /\d{3}[-.]\d{3}[-.]\d{4}/,
  /\d\d?(?: ?\/ ?\d\d? ?\/ ?|\.\d\d?\.|-\d\d?-)(?:\d{4}|\d\d(?![\d:]| ?[ap]m))/,
  /\d\d?:\d\d(?::00|:\d\d(?![\d:]))?/,
  /(?:(?:1[0-2]|0?\d)\/\d\d?|\d\d\/(?:1[0-2]|0?\d))(?!\d|:\d|st|nd|rd|th)/,
  /\d{1,3}\.\d\d?(?!\d|:\d)/,
  // A range whose dash is lost: "10.4511.30".
  /\d\d?\.[0-5][05](?=\d\d?\.[0-5][05](?![\d.]))/,
  ORDINAL_FORM,
]);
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

function findWordEnd(text: string, start: number): number {
  const { length } = text;
  for (let end = start + 1; end < length; end++) {
    const code = text.charCodeAt(end);
    if (code >= 0x61 && (code <= 0x7a || getTokenKind(code) === 'word')) continue;
    const mayContinue = (code === APOSTROPHE || code === PERIOD) && end + 1 < length;
    return mayContinue ? findFormEnd(WORD_ENDING_FORM, text, end) : end;
  }
  return length;
}

function findNumberEnd(text: string, start: number): number {
  const { length } = text;
  for (let end = start + 1; end < length; end++) {
    const code = text.charCodeAt(end);
    if (code >= 0x30 && code <= 0x39) continue;
    const mayContinue = code === SPACE ? end + 1 < length && text[end + 1] === '/' : code !== COMMA;
    return mayContinue ? Math.max(end, findFormEnd(COMPOUND_NUMBER_FORM, text, start)) : end;
  }
  return length;
}

/** Returns the offset after the token of `kind` that starts at `start` of the normalized `text`. */
export function findTokenEnd(text: string, start: number, kind: Token['kind']): number {
  if (kind === 'word') return findWordEnd(text, start);
  if (kind === 'number') return findNumberEnd(text, start);
  return text[start] === "'" ? Math.max(start + 1, findFormEnd(CLITIC_FORM, text, start)) : start + 1;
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
