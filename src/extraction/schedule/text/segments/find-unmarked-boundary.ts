import { endsWithCode, type Fragment } from './fragment';
import { getWordClasses, WORD_CLASSES } from './word-classes';
import { CUES, VENUE_NOUN_CUES } from '../../../annotation/cues';
import { isFunctionWord } from '../../../annotation/phrase';
import { getTokenText, hasCategory, isAttached } from '../../../grammar/token';
import { TICKET_STATUS_PHRASES } from '../../../locales/en/schedule/segment-words';

/** Returns the index of "Room 12" or "E4" at the end of `fragment`, or -1. */
function findRoomStart(fragment: Fragment): number {
  const { tokens, spans } = fragment.cell;
  const { endIndex } = fragment.phrase;
  for (const span of spans) if (span.kind === 'room' && span.endIndex === endIndex) return span.startIndex;
  return endsWithCode(fragment) && isAttached(tokens, endIndex - 1) ? endIndex - 2 : -1;
}

/** "Info Night Baker Hall". An event noun directly before a venue noun is part of the venue: "Concert Hall". */
function findVenueStart({ cell: { tokenCues }, phrase }: Fragment): number {
  for (let index = phrase.endIndex - 2; index > phrase.startIndex; index--)
    if ((tokenCues[index - 1] ?? 0) & CUES.eventNoun) return (tokenCues[index] ?? 0) & VENUE_NOUN_CUES ? -1 : index;
  return -1;
}

/** "Keynote Dr Ruiz". */
function findSpeakerStart({ cell: { tokens }, phrase }: Fragment): number {
  for (let index = phrase.startIndex; index < phrase.endIndex - 1; index++)
    if (getWordClasses(tokens[index]) & WORD_CLASSES.honorific) return index;
  return -1;
}

function findFieldStart(fragment: Fragment): number {
  const { cell, phrase, classes } = fragment;
  const { startIndex } = phrase;
  if (classes & WORD_CLASSES.remark) return TICKET_STATUS_PHRASES.findStart(cell.tokens, startIndex);
  if (fragment.isPerson) return findRoomStart(fragment);
  if (classes & WORD_CLASSES.honorific && fragment.venueLikelihood === 0) return findSpeakerStart(fragment);
  if (getTokenText(cell.tokens, startIndex - 1) === ',' && getTokenText(cell.tokens, startIndex).length === 2)
    return hasCategory(cell.tokens[startIndex], 'region') ? startIndex + 1 : -1;
  if (fragment.venueLikelihood === 0 || !(phrase.cues & CUES.eventNoun || classes & WORD_CLASSES.activity)) return -1;
  const venueIndex = findVenueStart(fragment);
  return venueIndex < 0 ? findRoomStart(fragment) : venueIndex;
}

/** OCR drops bullets and joins close columns. Returns the token index at which a second field may start, or -1. */
export function findUnmarkedBoundary(fragment: Fragment): number {
  const { line, startIndex, endIndex, wordCount } = fragment.phrase;
  const index = wordCount > 1 ? findFieldStart(fragment) : -1;
  if (index <= startIndex || index >= endIndex) return -1;
  return line.tokens[index]?.isCapitalized && !isFunctionWord(line.tokens[index - 1]) ? index : -1;
}
