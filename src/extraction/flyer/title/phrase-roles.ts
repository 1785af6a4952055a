import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import { getTokenText, hasCategory } from '../../grammar/token';
import { VENUE_PREPOSITIONS } from '../../locales/en/annotation/connective-words';
import { EVENT_SUFFIX } from '../../locales/en/annotation/event-nouns';

const LABEL_CUES = CUES.venueLabel | CUES.timingLabel | CUES.credit;
const LIST_SEPARATORS = '•,*.';
const MAX_LABEL_WORD_COUNT = 2;
const MAX_SLOGAN_WORD_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 3;
const MAX_COINED_NAME_WORD_COUNT = 2;
const MIN_COINED_NAME_LENGTH = 7;
const MIN_LIST_SEPARATOR_COUNT = 2;

export function isSentence({ cues, wordCount, lowercaseCount }: Phrase): boolean {
  return (cues & CUES.sentenceWord ? wordCount : lowercaseCount) >= MIN_SENTENCE_WORD_COUNT;
}

/** In a longer phrase, a word such as "information" or "time" may be part of a title. */
export function isBoilerplate({ line, startIndex, endIndex, cues, lastWordCues, wordCount }: Phrase): boolean {
  if (cues & CUES.appointment) return true;
  if (lastWordCues & CUES.eventNoun) return false;
  if (cues & CUES.eventNoun) return ((line.tokenCues[startIndex] ?? 0) & CUES.promotion) !== 0;
  // One word such as "Registration" can be a line of a stacked title.
  if (cues & CUES.topicWord && (line.tokens.length === 1 || wordCount > MAX_SLOGAN_WORD_COUNT)) return false;
  if (cues & CUES.promotion) return true;
  if (wordCount > MAX_LABEL_WORD_COUNT || (lastWordCues & LABEL_CUES) === 0) return false;
  return ((line.tokenCues[startIndex] ?? 0) & LABEL_CUES) !== 0 || getTokenText(line.tokens, endIndex) === ':';
}

/** In "Lecture Hall" and "Dance Society", the event noun only qualifies the noun after it. */
export function hasEventHeadNoun({ line: { tokenCues }, startIndex, endIndex, cues }: Phrase): boolean {
  if ((cues & CUES.eventNoun) === 0) return false;
  for (let index = startIndex; index < endIndex; index++) {
    const nextCues = index + 1 < endIndex ? (tokenCues[index + 1] ?? 0) : 0;
    if ((tokenCues[index] ?? 0) & CUES.eventNoun && !(nextCues & (CUES.venueNoun | CUES.organization))) return true;
  }
  return false;
}

/** Organizers coin names such as "Porchfest" and "Readathon". */
export function hasEventSuffix({ line: { tokens }, startIndex, endIndex, cues, wordCount }: Phrase): boolean {
  if (wordCount > MAX_COINED_NAME_WORD_COUNT || cues !== 0) return false;
  for (let index = startIndex; index < endIndex; index++) {
    const text = getTokenText(tokens, index);
    if (text.length >= MIN_COINED_NAME_LENGTH && EVENT_SUFFIX.test(text)) return true;
  }
  return false;
}

export function isConnective({ functionWordCount, startIndex, endIndex }: Phrase): boolean {
  return functionWordCount === endIndex - startIndex;
}

export function isVenue(phrase: Phrase): boolean {
  if (phrase.cues & CUES.venueNoun && phrase.wordCount > 1) return true;
  return VENUE_PREPOSITIONS.has(getTokenText(phrase.line.tokens, 0)) && !isConnective(phrase);
}

export function isList({ line: { tokens }, startIndex, endIndex, wordCount }: Phrase): boolean {
  if (endIndex - startIndex - wordCount < MIN_LIST_SEPARATOR_COUNT) return false;
  let separatorCount = 0;
  for (let index = startIndex; index < endIndex; index++)
    if (LIST_SEPARATORS.includes(getTokenText(tokens, index))) separatorCount++;
  return separatorCount >= MIN_LIST_SEPARATOR_COUNT;
}

function isName(line: AnnotatedLine | undefined): boolean {
  return line !== undefined && line.spans.length === 0 && hasCategory(line.tokens[0], 'name');
}

/** OCR reads an ampersand on its own line between two names as "8". */
export function isMisreadAmpersand(line: AnnotatedLine): boolean {
  return line.text === '8' && isName(line.above) && isName(line.below);
}
