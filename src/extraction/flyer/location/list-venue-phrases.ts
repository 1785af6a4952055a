import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES } from '../../annotation/cues';
import { isLowercaseWord, PLAIN_WORD_BITS } from '../../annotation/line-text';
import { createPhrase, isFunctionWord, type Phrase, splitPhrases } from '../../annotation/phrase';
import { getTokenText, isAttached } from '../../grammar/token';
import {
  NAME_CONNECTIVES,
  NAME_TERMINATORS,
  PLACEHOLDERS,
  VENUE_NOUN_CONNECTIVES,
} from '../../locales/en/annotation/connective-words';

/** Keeps scoring linear in the length of a line. */
const MAX_LINE_PHRASE_COUNT = 12;

function isNameBoundary({ tokens, tokenCues }: AnnotatedLine, index: number): boolean {
  const token = tokens[index];
  if (token === undefined || token.kind === 'number') return false;
  const { text } = token;
  if (token.kind === 'symbol') {
    if (text === '-' || text === '/') return !isAttached(tokens, index) && !isAttached(tokens, index + 1);
    if (text === '[') return isLowercaseWord(tokens[index + 1]);
    if (text === '.') return getTokenText(tokens, index - 1).length > 3;
    return '•@:;!?*'.includes(text);
  }
  if ((tokenCues[index] ?? 0) & CUES.venueLabel) return true;
  if (token.categoryBits === PLAIN_WORD_BITS || !isFunctionWord(token)) return NAME_TERMINATORS.has(text);
  if ((tokenCues[index + 1] ?? 0) & CUES.onlineVenue) return true;
  if (text === 'and') return isLowercaseWord(tokens[index + 1]) && !isFunctionWord(tokens[index + 1]);
  if (NAME_CONNECTIVES.has(text) || (text.length === 1 && (isAttached(tokens, index) || isAttached(tokens, index + 1))))
    return false;
  const followsVenueNoun = index > 0 && ((tokenCues[index - 1] ?? 0) & CUES.venueNoun) !== 0;
  if (text === 'a') return !followsVenueNoun;
  const nextWord = tokens[getTokenText(tokens, index + 1) === 'the' ? index + 2 : index + 1];
  return !(followsVenueNoun && VENUE_NOUN_CONNECTIVES.has(text) && nextWord?.isCapitalized);
}

function trimConnectives(phrase: Phrase): Phrase | null {
  const { tokens } = phrase.line;
  let { startIndex, endIndex } = phrase;
  while (isFunctionWord(tokens[startIndex]) && !tokens[startIndex]?.isCapitalized && startIndex < endIndex)
    startIndex++;
  while (endIndex > startIndex && NAME_CONNECTIVES.has(getTokenText(tokens, endIndex - 1))) endIndex--;
  const isUnchanged = startIndex === phrase.startIndex && endIndex === phrase.endIndex;
  return isUnchanged ? phrase : createPhrase(phrase.line, startIndex, endIndex);
}

/** Returns the noun phrases of `line`, without any text of `addressLines`. */
export function listVenuePhrases(line: AnnotatedLine, addressLines: readonly Phrase[]): Phrase[] {
  let address: Phrase | undefined;
  for (const part of addressLines) if (part.line === line) address = part;
  const phrases: Phrase[] = [];
  for (const phrase of splitPhrases(line, isNameBoundary)) {
    if (phrases.length === MAX_LINE_PHRASE_COUNT) break;
    const remainder =
      address && phrase.endIndex > address.startIndex && phrase.startIndex < address.endIndex
        ? createPhrase(line, phrase.startIndex, address.startIndex)
        : phrase;
    const name = remainder && trimConnectives(remainder);
    if (name && name.wordCount > 0 && !PLACEHOLDERS.has(getTokenText(line.tokens, name.startIndex)))
      phrases[phrases.length] = name;
  }
  return phrases;
}
