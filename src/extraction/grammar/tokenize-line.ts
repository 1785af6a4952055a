import { normalizeCharacters } from './normalize-characters';
import { getNumericSenses } from './numeric-senses';
import { hasCategory, type Sense, type Token } from './token';
import { findFirstWordLength } from '../locales/en/lexicon/joined-words';
import { getLexicon } from '../locales/en/lexicon/lexicon';
import { repairOcrErrors } from '../locales/en/lexicon/ocr-repairs';
import { ORDINAL_FORM, WORD_FORMS } from '../locales/en/lexicon/token-forms';

const NUMBER_FORMS = [
  /\d{4}[-/.]\d\d?[-/.]\d\d?(?![\d:])/,
  /\d{3}[-.]\d{3}[-.]\d{4}/,
  /\d\d?(?: ?\/ ?\d\d? ?\/ ?|\.\d\d?\.|-\d\d?-)(?:\d{4}|\d\d(?![\d:]| ?[ap]m))/,
  /\d\d?:\d\d(?::00)?/,
  /\d\d?\/\d\d?(?!\d|:\d|st|nd|rd|th)/,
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
const NAME_SENSES: Sense[] = [{ category: 'name', value: true }];
const NO_SENSES: Sense[] = [];
const NON_ASCII_LETTER = /^[\u00c0-\u1fff\u3040-\ud7ff]/;
const LINK_TOKEN = /[\w-]{2}\.[a-z]{2}|:\/\/|^www\.|.@/;

function combineForms(forms: RegExp[]): RegExp {
  return new RegExp([...forms, /\S/].map((form) => form.source).join('|'), 'g');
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
    return [{ category: text.includes('@') && !text.includes('/') ? 'emailAddress' : 'url', value: true }];
  }
  if (kind === 'number') return getNumericSenses(text);
  return kind === 'word' ? NAME_SENSES : NO_SENSES;
}

function addToken(tokens: Token[], line: string, text: string, start: number, hasLinkHint: boolean): void {
  const kind = getTokenKind(text);
  const entry = getLexicon().get(text);
  const senses = entry?.senses ?? getUnlistedSenses(text, kind, hasLinkHint);
  const length = senses === NAME_SENSES ? findFirstWordLength(text, line, start) : text.length;
  if (length < text.length) {
    addToken(tokens, line, text.slice(0, length), start, false);
    addToken(tokens, line, text.slice(length), start + length, false);
    return;
  }
  const isCapitalized = kind === 'word' && line.charCodeAt(start) !== text.charCodeAt(0);
  tokens.push({ kind, text: entry?.text ?? text, start, end: start + length, isCapitalized, senses });
}

/** Splits `line` into words, numbers and symbols. Letters and digits separate ("7PM"); "7:30" and "3/4" do not. */
export function tokenizeLine(line: string): Token[] {
  const normalizedLine = repairOcrErrors(normalizeCharacters(line));
  const hasLinkHint = LINK_HINT.test(normalizedLine);

  const tokens: Token[] = [];
  let previous: Token | undefined;
  let offset = 0;
  for (const text of normalizedLine.match(getTokenPattern(hasLinkHint)) ?? []) {
    const start = normalizedLine.indexOf(text, offset);
    offset = start + text.length;
    if (text === '.' && previous?.end === start && hasCategory(previous, 'abbreviation')) {
      previous.end = offset;
      previous = undefined;
    } else {
      addToken(tokens, line, text, start, hasLinkHint);
      previous = tokens[tokens.length - 1];
    }
  }
  return tokens;
}
