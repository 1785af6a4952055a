import { MAX_QUERY_LENGTH } from '../../domain/limits';
import { foldText, splitTokens } from '../../domain/text-folding';

/** Two spaces precede each indexed token, so that its one- and two-character prefixes are trigrams too. */
export const TOKEN_PREFIX = '  ';
const MIN_INFIX_LENGTH = 3;
const PUNCTUATION = /[\p{Punctuation}\p{Symbol}]/gu;

/** The tokens of one whitespace-delimited word: `['hip', 'hop']` for `Hip-Hop`. */
export type SearchTerm = string[];

function splitTerms(foldedText: string): SearchTerm[] {
  return foldedText
    .split(/\s+/)
    .map(splitTokens)
    .filter((tokens) => tokens.length > 0);
}

function listPunctuation(foldedText: string): string[][] {
  return [...new Set(foldedText.match(PUNCTUATION))].map((character) => [character]);
}

/**
 * Returns the strings whose concatenation is the index text of `text`: the tokens of each line,
 * each word without its inner punctuation, and each punctuation character.
 */
export function listIndexPhrases(text: string): string[] {
  const foldedText = foldText(text);
  const lines = foldedText.split('\n').map(splitTerms);
  // The empty token keeps a joined word from being adjacent to the phrase before it.
  const joinedWords = lines.flat().flatMap((tokens) => (tokens.length > 1 ? [['', tokens.join('')]] : []));
  return [...lines.map((words) => words.flat()), ...joinedWords, ...listPunctuation(foldedText)].map((tokens) =>
    tokens.map((token) => TOKEN_PREFIX + token).join(''),
  );
}

/** Punctuation is a search term only in a `query` that holds nothing else. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const foldedQuery = foldText(query).trim().slice(0, MAX_QUERY_LENGTH);
  const words = splitTerms(foldedQuery);
  return words.length > 0 ? words : listPunctuation(foldedQuery);
}

/**
 * Returns the substrings of an index text that match `term`: its tokens joined, or adjacent from a token's start.
 * A joined term shorter than `MIN_INFIX_LENGTH` matches only at a token's start.
 */
export function listSpellings(term: SearchTerm): string[] {
  const joinedTerm = term.join('');
  const joinedSpelling = ' '.repeat(Math.max(0, MIN_INFIX_LENGTH - [...joinedTerm].length)) + joinedTerm;
  return term.length === 1 ? [joinedSpelling] : [joinedSpelling, TOKEN_PREFIX + term.join(TOKEN_PREFIX)];
}
