import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { getLastText } from '../../annotation/line-text';
import { createPhrase, hasCalendarWord, type Phrase } from '../../annotation/phrase';
import type { Token } from '../../grammar/token';

export const NON_NAME_CUES = CUES.promotion | CUES.credit | CUES.invitation | CUES.deadline | CUES.openingHours;
export const NON_LOCATION_CUES =
  NON_NAME_CUES | CUES.sentenceWord | CUES.timingLabel | CUES.preliminaryActivity | CUES.laterActivity;

const MAX_LOWERCASE_COUNT = 2;

function isListSeparator({ text }: Token): boolean {
  return text === '•' || text === ':' || text === '@';
}

/** Returns the whole of `line` if it reads as the name of a room, building, street or town. */
export function findNamePhrase(line: AnnotatedLine): Phrase | null {
  if (line.fieldSpans.length > 0 || hasCue(line, NON_LOCATION_CUES | CUES.venueLabel) || getLastText(line) === '!')
    return null;
  const phrase = createPhrase(line, 0, line.tokens.length);
  if (!phrase || phrase.wordCount === 0 || phrase.lastWordCues & CUES.eventNoun) return null;
  return phrase.lowercaseCount > MAX_LOWERCASE_COUNT || line.tokens.some(isListSeparator) || hasCalendarWord(phrase)
    ? null
    : phrase;
}
