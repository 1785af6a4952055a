import { getWordClasses, WORD_CLASSES, type WordClassMask } from './word-classes';
import { CUES, VENUE_NOUN_CUES } from '../../../annotation/cues';
import type { Phrase } from '../../../annotation/phrase';
import { getTokenText, type Token } from '../../../grammar/token';
import { CREDIT_PREPOSITIONS } from '../../../locales/en/schedule/segment-words';

const MAX_NAME_WORD_COUNT = 4;
const NAME_CLASSES = WORD_CLASSES.honorific | WORD_CLASSES.givenName;
const NON_NAME_CUES = CUES.eventNoun | VENUE_NOUN_CUES | CUES.organization;

function isInitial(tokens: readonly Token[], index: number): boolean {
  return tokens[index]?.text.length === 1 && getTokenText(tokens, index + 1) === '.';
}

/** Accepts "Ana Ruiz", "A. Ruiz" and "with Dr. Ruiz". `classes` is the union over the words of the phrase. */
export function isPersonName(phrase: Phrase, classes: WordClassMask): boolean {
  const { line, startIndex, cues, wordCount } = phrase;
  if (!(classes & NAME_CLASSES) && !isInitial(line.tokens, startIndex)) return false;
  const prefixLength = CREDIT_PREPOSITIONS.has(getTokenText(line.tokens, startIndex)) ? 1 : 0;
  const nameWordCount = wordCount - prefixLength;
  if (nameWordCount < 2 || nameWordCount > MAX_NAME_WORD_COUNT || phrase.lowercaseCount > 0) return false;
  const firstClasses = getWordClasses(line.tokens[startIndex + prefixLength]);
  const isIntroduced = prefixLength > 0 || firstClasses & WORD_CLASSES.honorific;
  if (cues & (isIntroduced ? CUES.eventNoun : NON_NAME_CUES)) return false;
  return (firstClasses & NAME_CLASSES) !== 0 || isInitial(line.tokens, startIndex);
}
