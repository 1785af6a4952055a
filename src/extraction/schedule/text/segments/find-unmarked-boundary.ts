import { endsWithCode, type Fragment } from './fragment';
import { WORD_CLASSES } from './word-classes';
import { CUES, VENUE_NOUN_CUES } from '../../../annotation/cues';
import { isFunctionWord } from '../../../annotation/phrase';
import { getTokenText, hasCategory, isAttached } from '../../../grammar/token';
import { ROOM_PURPOSES, TICKET_STATUS_PHRASES } from '../../../locales/en/schedule/segment-words';

/** Returns the index of "Room 12" or "E4" at the end of `fragment`, or -1. */
function findRoomStart(fragment: Fragment): number {
  const { tokens, spans } = fragment.cell;
  const { endIndex } = fragment.phrase;
  for (const span of spans) if (span.kind === 'room' && span.endIndex === endIndex) return span.startIndex;
  return endsWithCode(fragment) && isAttached(tokens, endIndex - 1) ? endIndex - 2 : -1;
}

/** "Info Night Baker Hall" and "Chair Yoga Room 12", but not "Concert Hall" or "Conference Room B". */
function findVenueStart(fragment: Fragment): number {
  const { tokens, tokenCues } = fragment.cell;
  for (let index = fragment.phrase.endIndex - 2; index > fragment.phrase.startIndex; index--) {
    if (!((tokenCues[index - 1] ?? 0) & CUES.eventNoun)) continue;
    if ((tokenCues[index] ?? 0) & VENUE_NOUN_CUES) break;
    return index;
  }
  const roomIndex = findRoomStart(fragment);
  return ROOM_PURPOSES.has(getTokenText(tokens, roomIndex - 1)) ? -1 : roomIndex;
}

function findFieldStart(fragment: Fragment): number {
  const { cell, phrase, classes, venueLikelihood } = fragment;
  const { startIndex } = phrase;
  if (classes & WORD_CLASSES.remark) return TICKET_STATUS_PHRASES.findStart(cell.tokens, startIndex);
  if (fragment.isPerson)
    return venueLikelihood === 1 && phrase.wordCount > 3 ? startIndex + 2 : findRoomStart(fragment);
  if (getTokenText(cell.tokens, startIndex - 1) === ',' && getTokenText(cell.tokens, startIndex).length === 2)
    return hasCategory(cell.tokens[startIndex], 'region') ? startIndex + 1 : -1;
  const namesEvent = phrase.cues & CUES.eventNoun || classes & WORD_CLASSES.activity;
  return namesEvent && venueLikelihood > 0 ? findVenueStart(fragment) : -1;
}

/** OCR drops bullets and joins close columns. Returns the token index at which a second field may start, or -1. */
export function findUnmarkedBoundary(fragment: Fragment): number {
  const { line, startIndex, endIndex, wordCount } = fragment.phrase;
  const index = wordCount > 1 ? findFieldStart(fragment) : -1;
  if (index <= startIndex || index >= endIndex) return -1;
  return line.tokens[index]?.isCapitalized && !isFunctionWord(line.tokens[index - 1]) ? index : -1;
}
