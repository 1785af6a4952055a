import { type AnnotatedLine, endsWithCue } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { isDayName } from '../../annotation/field-spans';
import { getFirstText } from '../../annotation/line-text';
import { createPhrase, isFunctionWord, type Phrase, splitPhrases } from '../../annotation/phrase';
import { getTokenText } from '../../grammar/token';
import {
  ARTICLES,
  DEPENDENT_OPENINGS,
  OPEN_ENDINGS,
  VENUE_PREPOSITIONS,
} from '../../locales/en/annotation/connective-words';

const INTRODUCTIONS = CUES.invitation | CUES.titleLabel;
const LABELS = CUES.venueLabel | CUES.timingLabel;
const REMARK_SEPARATORS = ['-', '•', '!', '['];
const MAX_LABEL_WORD_COUNT = 2;
const MAX_SLOGAN_WORD_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 3;

/** Returns the index after the last token of "X presents", "Join us for" or "Topic:", or 0 without such words. */
export function findIntroductionEnd(line: AnnotatedLine): number {
  const continuesInvitation = hasCue(line, CUES.invitedAction) && endsWithCue(line.above, CUES.invitation);
  const cues = continuesInvitation ? CUES.invitedAction : INTRODUCTIONS;
  if (!hasCue(line, cues)) return 0;
  let index = line.tokens.length;
  while (((line.tokenCues[index - 1] ?? 0) & cues) === 0) index--;
  return ARTICLES.has(getTokenText(line.tokens, index)) && !hasCue(line, CUES.presenting | CUES.titleLabel)
    ? index + 1
    : index;
}

/** "First Friday" and "4th of July Parade" are titles as well as dates. */
function isNamedAfterDay({ tokens, tokenCues, fieldSpans }: AnnotatedLine): boolean {
  const span = fieldSpans[0];
  if (!span || fieldSpans.length > 1 || span.startIndex > 1) return false;
  const isBeforeEventNoun =
    span.endIndex === tokens.length - 1 && ((tokenCues[span.endIndex] ?? 0) & CUES.eventNoun) !== 0;
  return (isDayName(span) && span.endIndex === tokens.length) || (span.kind === 'date' && isBeforeEventNoun);
}

/** Returns where a title ends in "Jazz Night featuring X", "Jazz Night is back" and "Jazz Night - Book now". */
function findRemarkStart({ line: { tokens, tokenCues }, startIndex, endIndex, cues }: Phrase): number {
  if ((cues & (CUES.credit | CUES.sentenceWord | CUES.promotion)) === 0) return endIndex;
  for (let index = startIndex + 2; index < endIndex; index++) {
    const previousCues = tokenCues[index - 1] ?? 0;
    const newCues = (tokenCues[index] ?? 0) & ~previousCues;
    if (newCues & CUES.credit) return index;
    if (newCues & CUES.sentenceWord && previousCues & CUES.eventNoun && !tokens[index]?.isCapitalized) return index;
    if (
      newCues & CUES.promotion &&
      !(newCues & CUES.topicWord) &&
      REMARK_SEPARATORS.includes(getTokenText(tokens, index - 1))
    )
      return index;
  }
  return endIndex;
}

/** Returns where a title ends in "Quiz Night at the Anchor Inn". "Night at the Museum" is one name. */
function findVenueStart({ line, startIndex, endIndex, lastWordCues }: Phrase): number {
  if ((lastWordCues & CUES.venueNoun) === 0) return endIndex;
  for (let index = startIndex + 2; index < endIndex; index++) {
    if (VENUE_PREPOSITIONS.has(getTokenText(line.tokens, index))) return index;
  }
  return endIndex;
}

/** Removes a remark, a venue, and the preposition of a date or time that follows. */
function trimPhraseEnd(phrase: Phrase): Phrase | null {
  const { line, startIndex } = phrase;
  let endIndex = Math.min(findRemarkStart(phrase), findVenueStart(phrase));
  if (endIndex === phrase.endIndex && !line.fieldSpans.some((span) => span.startIndex >= endIndex)) return phrase;
  while (endIndex > startIndex && isFunctionWord(line.tokens[endIndex - 1])) endIndex--;
  return endIndex === phrase.endIndex ? phrase : createPhrase(line, startIndex, endIndex);
}

/** Returns the part of `line` that can be title text: its longest phrase after any introduction. */
export function findTitlePhrase(line: AnnotatedLine): Phrase | null {
  const phrase = findLongestPhrase(line);
  return phrase && trimPhraseEnd(phrase);
}

function findLongestPhrase(line: AnnotatedLine): Phrase | null {
  const startIndex = findIntroductionEnd(line);
  if (line.fieldSpans.length === 0 || isNamedAfterDay(line)) return createPhrase(line, startIndex, line.tokens.length);
  let longest: Phrase | null = null;
  for (const phrase of splitPhrases(line)) {
    const remainder = phrase.startIndex < startIndex ? createPhrase(line, startIndex, phrase.endIndex) : phrase;
    if (remainder && remainder.wordCount > (longest?.wordCount ?? 0)) longest = remainder;
  }
  return longest;
}

/** Unlike the text height, the mean character width does not depend on ascenders, descenders or flourishes. */
export function getCharacterWidth(line: AnnotatedLine): number {
  return Math.max(line.right - line.left, line.isRotated ? line.bottom - line.top : 0) / line.text.length;
}

export function endsWithEventNoun(phrase: Phrase): boolean {
  return (phrase.lastWordCues & CUES.eventNoun) !== 0;
}

export function startsOpen({ line, startIndex }: Phrase): boolean {
  return DEPENDENT_OPENINGS.has(getTokenText(line.tokens, startIndex));
}

export function endsOpen({ line, endIndex }: Phrase): boolean {
  const token = line.tokens[endIndex - 1];
  return token?.kind === 'word' && OPEN_ENDINGS.has(token.text);
}

export function isSentence(phrase: Phrase): boolean {
  return (hasCue(phrase, CUES.sentenceWord) ? phrase.wordCount : phrase.lowercaseCount) >= MIN_SENTENCE_WORD_COUNT;
}

/** In a longer phrase, a word such as "information" or "time" may be part of a title. */
export function isBoilerplate(phrase: Phrase): boolean {
  const { cues, wordCount } = phrase;
  if (cues === 0) return false;
  if (cues & CUES.appointment) return true;
  if (endsWithEventNoun(phrase) && (wordCount <= MAX_SLOGAN_WORD_COUNT || !(cues & CUES.detail))) return false;
  if (cues & CUES.eventNoun) return ((phrase.line.tokenCues[phrase.startIndex] ?? 0) & CUES.promotion) !== 0;
  if (cues & CUES.promotion) return wordCount <= MAX_SLOGAN_WORD_COUNT || (cues & CUES.topicWord) === 0;
  return ((cues & LABELS) !== 0 || (phrase.lastWordCues & CUES.credit) !== 0) && wordCount <= MAX_LABEL_WORD_COUNT;
}

/** In "Lecture Hall" and "Dance Society", the event noun only qualifies the noun after it. */
export function hasEventHeadNoun({ line: { tokenCues }, startIndex, endIndex, cues }: Phrase): boolean {
  if ((cues & CUES.eventNoun) === 0) return false;
  for (let index = startIndex; index < endIndex; index++) {
    const nextCues = tokenCues[index + 1] ?? 0;
    if ((tokenCues[index] ?? 0) & CUES.eventNoun && !(nextCues & (CUES.venueNoun | CUES.organization))) return true;
  }
  return false;
}

export function isOrganization(phrase: Phrase): boolean {
  return hasCue(phrase, CUES.organization) && !hasEventHeadNoun(phrase);
}

export function isVenue(phrase: Phrase): boolean {
  if (hasEventHeadNoun(phrase)) return false;
  if (VENUE_PREPOSITIONS.has(getFirstText(phrase.line))) return !isConnective(phrase);
  return hasCue(phrase, CUES.venueNoun) && phrase.wordCount > 1;
}

export function isConnective(phrase: Phrase): boolean {
  return phrase.functionWordCount === phrase.endIndex - phrase.startIndex;
}

export function isList({ line, startIndex, endIndex, wordCount }: Phrase): boolean {
  if (endIndex - startIndex - wordCount < 2) return false;
  return line.tokens.slice(startIndex, endIndex).filter(({ text }) => '•,*.'.includes(text)).length >= 2;
}
