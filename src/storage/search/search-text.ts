/** Two spaces precede each indexed token, so that its one- and two-character prefixes are trigrams too. */
const TOKEN_SEPARATOR = '  ';
const TRIGRAM_LENGTH = 3;

const NON_ASCII = /[^\0-\x7F]/;
const IGNORED_CHARACTERS = /[\p{Mark}\p{Format}\p{Emoji_Modifier}]/gu;
/** Letters that Unicode decomposition does not reduce to their base letters. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** An emoji, or a character of a script that is written without spaces, is a token by itself. */
const STANDALONE_CHARACTERS =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Extended_Pictographic}\p{Regional_Indicator}]/gu;
const TOKENS = /[\p{Letter}\p{Number}\p{Extended_Pictographic}\p{Regional_Indicator}]+/gu;
const NON_TOKEN_CHARACTERS = /[^\s\p{Letter}\p{Number}\p{Extended_Pictographic}\p{Regional_Indicator}]+/gu;
const PUNCTUATION = /[\p{Punctuation}\p{Symbol}]/gu;

/** The tokens of one whitespace-delimited word: `['hip', 'hop']` for `Hip-Hop`. */
export type SearchTerm = string[];

/** Removes the distinctions that search ignores: case, accents, character width and invisible formatting. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

function splitWords(foldedText: string): SearchTerm[] {
  return foldedText
    .split(/\s+/)
    .map((word): string[] => word.replace(STANDALONE_CHARACTERS, ' $& ').match(TOKENS) ?? [])
    .filter((tokens) => tokens.length > 0);
}

function listPunctuation(foldedText: string): string[] {
  return [...new Set(foldedText.match(PUNCTUATION))];
}

/** Returns the tokens of `text` in order, then each word without its inner punctuation, then the punctuation. */
export function createIndexText(text: string): string {
  const foldedText = foldText(text);
  const words = splitWords(foldedText);
  const joinedWords = new Set(words.filter((tokens) => tokens.length > 1).map((tokens) => tokens.join('')));
  return ['', ...words.flat(), ...joinedWords, ...listPunctuation(foldedText)].join(TOKEN_SEPARATOR);
}

/** Punctuation is a search term only in a `query` that holds nothing else. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const foldedQuery = foldText(query);
  const words = splitWords(foldedQuery);
  return words.length > 0 ? words : listPunctuation(foldedQuery).map((character) => [character]);
}

/** A token shorter than a trigram matches only at the start of a word, in scripts that delimit words. */
function isPrefixToken(token: string): boolean {
  return [...token].length < TRIGRAM_LENGTH && token.match(STANDALONE_CHARACTERS) === null;
}

function quotePhrase(text: string): string {
  const padding = ' '.repeat(Math.max(0, TRIGRAM_LENGTH - [...text].length));
  return `"${padding}${text.replaceAll('"', '""')}"`;
}

/** The tokens of a term match when they are joined, or adjacent from the start of a token. */
function createTermExpression(tokens: SearchTerm): string {
  const joinedPhrase = quotePhrase(tokens.join(''));
  return tokens.length === 1 ? joinedPhrase : `(${joinedPhrase} OR ${quotePhrase(` ${tokens.join(TOKEN_SEPARATOR)}`)})`;
}

/** Returns the FTS5 expression that requires each of `terms`. */
export function createMatchExpression(terms: SearchTerm[]): string {
  return terms.map(createTermExpression).join(' AND ');
}

/** Returns the first UTF-16 range `[start, end)` of `foldedText` that the expression of `term` matches. */
export function findTermRange(foldedText: string, term: SearchTerm): { start: number; end: number } | null {
  const joinedTerm = term.join('');
  if (joinedTerm.match(TOKENS) === null) {
    const start = foldedText.indexOf(joinedTerm);
    return start < 0 ? null : { start, end: start + joinedTerm.length };
  }
  const maskedText = foldedText.replace(NON_TOKEN_CHARACTERS, (characters) => '_'.repeat(characters.length));
  const boundary = term.length === 1 && isPrefixToken(joinedTerm) ? '(?<![^_\\s])' : '';
  const match = new RegExp(boundary + term.map((token) => [...token].join('_*')).join('[_\\s]*')).exec(maskedText);
  return match && { start: match.index, end: match.index + match[0].length };
}
