import { type AnnotatedLine, countTextTokens, endsWithCue } from '../../annotation/annotated-line';
import { type CueMask, CUES, hasCue } from '../../annotation/cues';
import { isDayName } from '../../annotation/field-spans';
import { createPhrase, isFunctionWord, type Phrase, splitPhrases } from '../../annotation/phrase';
import { getTokenText, hasCategory, isAttached, type Token } from '../../grammar/token';
import {
  ARTICLES,
  INVITATION_ENDINGS,
  NAME_CONNECTIVES,
  SUBTITLE_PREPOSITIONS,
  TOPIC_PREPOSITIONS,
  VENUE_PREPOSITIONS,
} from '../../locales/en/annotation/connective-words';

/** What separates two segments of one line. */
export type Boundary = 'introduction' | 'punctuation' | 'preposition' | 'topic' | 'remark' | 'venue' | 'noise';

const INTRODUCTION_CUES = CUES.invitation | CUES.titleLabel;
const NON_NAME_CUES = CUES.invitation | CUES.sentenceWord | CUES.promotion | CUES.credit;
const SUBTITLE_MARKS = ':;•"[@!?';
/** Words by which a phrase with an event noun can be shorter than another and still be preferred. */
const EVENT_NOUN_WORD_COUNT = 3;
const MAX_NOISE_LENGTH = 2;

/** Returns the index after the last token of "X presents", "Join X for a" or "Topic:", or 0 without such words. */
export function findIntroductionEnd(line: AnnotatedLine): number {
  const { tokens, tokenCues } = line;
  if (line.cues === 0) return 0;
  const continuesInvitation = hasCue(line, CUES.invitedAction) && endsWithCue(line.above, CUES.invitation);
  const cues = continuesInvitation ? CUES.invitedAction : INTRODUCTION_CUES;
  let index = tokens.length;
  if ((line.cues & cues) === 0)
    return line.cues & CUES.sentenceWord && index > 2 && INVITATION_ENDINGS.startsAt(tokens, index - 2) ? index : 0;
  while (((tokenCues[index - 1] ?? 0) & cues) === 0) index--;
  const isArticle = ARTICLES.has(getTokenText(tokens, index)) && !hasCue(line, CUES.presenting | CUES.titleLabel);
  return isArticle ? index + 1 : index;
}

/** "First Friday", "Science at Noon" and "4th of July Parade" are titles as well as dates or times. */
function isNamedAfterTiming({ tokens, tokenCues, fieldSpans }: AnnotatedLine): boolean {
  const span = fieldSpans[0];
  if (!span || fieldSpans.length > 1) return false;
  if (span.kind === 'time') return span.startIndex > 0 && tokens.every(({ kind }) => kind === 'word');
  if (span.startIndex > 1) return false;
  const isBeforeEventNoun =
    span.endIndex === tokens.length - 1 && ((tokenCues[span.endIndex] ?? 0) & CUES.eventNoun) !== 0;
  return (isDayName(span) && span.endIndex === tokens.length) || (span.kind === 'date' && isBeforeEventNoun);
}

/** Returns the longest phrase between the field spans of `line`, without the preposition of a field that follows. */
export function findTitlePhrase(line: AnnotatedLine): Phrase | null {
  if (line.fieldSpans.length === 0 || isNamedAfterTiming(line)) return createPhrase(line, 0, line.tokens.length);
  if (countTextTokens(line) === 0) return null;
  let longest: Phrase | null = null;
  let maxWordCount = 0;
  for (const phrase of splitPhrases(line)) {
    const wordCount = phrase.wordCount + (phrase.cues & CUES.eventNoun ? EVENT_NOUN_WORD_COUNT : 0);
    if (wordCount <= maxWordCount) continue;
    longest = phrase;
    maxWordCount = wordCount;
  }
  if (!longest || longest.endIndex === line.tokens.length) return longest;
  let { endIndex } = longest;
  while (endIndex > longest.startIndex && isFunctionWord(line.tokens[endIndex - 1])) endIndex--;
  return endIndex === longest.endIndex ? longest : createPhrase(line, longest.startIndex, endIndex);
}

function isNameToken({ tokens, tokenCues }: AnnotatedLine, index: number, isCapitalized: boolean): boolean {
  const token = index < 0 ? undefined : tokens[index];
  if (!token || (tokenCues[index] ?? 0) & NON_NAME_CUES) return false;
  if (token.kind === 'symbol') return token.text === "'s" || (token.text === '-' && isAttached(tokens, index));
  return token.kind === 'number' || ((token.isCapitalized || !isCapitalized) && !isFunctionWord(token));
}

/** Returns the name that ends in an event noun in running text: "at our Spring Book Fair", "for a baby shower". */
export function findEventName(phrase: Phrase): Phrase | null {
  const { line } = phrase;
  const { tokens, tokenCues } = line;
  for (let { endIndex } = phrase; endIndex > phrase.startIndex + 1; endIndex--) {
    if (((tokenCues[endIndex - 1] ?? 0) & CUES.eventNoun) === 0) continue;
    const { isCapitalized } = tokens[endIndex - 1] as Token;
    let startIndex = endIndex - 1;
    for (;;) {
      const step = isCapitalized && NAME_CONNECTIVES.has(getTokenText(tokens, startIndex - 1)) ? 2 : 1;
      if (!isNameToken(line, startIndex - step, isCapitalized)) break;
      startIndex -= step;
    }
    // A line that starts with the article can be a title as a whole.
    const followsArticle = startIndex > 1 && ARTICLES.has(getTokenText(tokens, startIndex - 1));
    if (endIndex - startIndex > 1 && (isCapitalized || followsArticle))
      return createPhrase(line, startIndex, hasCategory(tokens[endIndex], 'year') ? endIndex + 1 : endIndex);
  }
  return null;
}

/** OCR reads icons as characters and damages years. Tests the word that consists of tokens `[startIndex, endIndex)`. */
export function isNoise(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  const token = tokens[startIndex] as Token;
  if (token.kind !== 'number')
    return endIndex - startIndex === 1 && token.end - token.start <= MAX_NOISE_LENGTH && !isFunctionWord(token);
  for (let index = startIndex + 1; index < endIndex; index++) if (!isAttached(tokens, index)) return false;
  return !hasCategory(token, 'year') && !hasCategory(token, 'ordinal');
}

/** Returns the kind of boundary before the token at `index` of `phrase`, if a title can start or end there. */
export function findBoundary(
  { line, startIndex, endIndex, lastWordCues }: Phrase,
  index: number,
  introductionEnd: number,
): Boundary | null {
  if (index <= introductionEnd) return index === introductionEnd ? 'introduction' : null;
  const { tokens, tokenCues } = line;
  const token = tokens[index] as Token;
  const previous = tokens[index - 1] as Token;
  const isSpaced = previous.end < token.start;
  if (token.kind === 'symbol')
    return SUBTITLE_MARKS.includes(token.text) || (token.text === '-' && isSpaced) ? 'punctuation' : null;
  if (!isSpaced) return null;
  const previousCues = tokenCues[index - 1] as CueMask;
  const newCues = (tokenCues[index] as CueMask) & ~previousCues;
  if (newCues & CUES.credit) return 'remark';
  if (newCues & CUES.sentenceWord && previousCues & CUES.eventNoun) return 'remark';
  if (token.categoryBits === 0 && SUBTITLE_PREPOSITIONS.has(token.text)) {
    // "Night at the Museum" is one name.
    const isVenue = lastWordCues & CUES.venueNoun && index > startIndex + 1 && VENUE_PREPOSITIONS.has(token.text);
    return isVenue ? 'venue' : 'preposition';
  }
  if (index > 1 && (tokenCues[index - 2] ?? 0) & CUES.eventNoun && TOPIC_PREPOSITIONS.has(previous.text))
    return 'topic';
  const isSpacedWord = previous.text.length === 1 && token.text.length === 1;
  if (previous.kind === 'symbol' || previousCues & CUES.person || isSpacedWord) return null;
  return (index === startIndex + 1 && isNoise(tokens, startIndex, index)) || isNoise(tokens, index, endIndex)
    ? 'noise'
    : null;
}
