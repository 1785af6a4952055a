import { CUES, hasCue } from '../../annotation/cues';
import { getFirstText } from '../../annotation/line-text';
import type { TextValues } from '../../flyer/describe-flyer';
import { getTokenText } from '../../grammar/token';
import { estimateFontSize, hasSmallerFont } from '../../layout/font-size';
import { getMedian } from '../../layout/geometry';
import { LARGE_CITIES } from '../../locales/en/lexicon/address-words';
import { GUEST_TITLES, HOME_MATCH_WORDS, QUALIFIER_WORDS } from '../../locales/en/schedule/entry-words';
import { SCHEDULE_NOUNS, SPORT_WORDS } from '../../locales/en/schedule/heading-words';
import { type Cell, hasText, hasWord } from '../cells/cell';
import { getRatio } from '../collections';
import type { Schedule } from '../schedule-entry';
import type { EntryText } from './describe-entries';
import type { Segment } from './segments';

/**
 * What the entries of a schedule name: their own events, shifts, opposing teams, or the stops or showings of one
 * event.
 */
export type Subject = 'events' | 'shifts' | 'matches' | 'tour' | 'showings';

const MIN_TOUR_STOP_RATIO = 0.5;
/** A tour poster prints the name of the act larger than its dates. */
const MIN_HEADLINE_HEIGHT_RATIO = 1.4;
const MIN_LINEUP_LENGTH = 4;
const MIN_TITLE_SIZE_RATIO = 1.1;
const MAX_FESTIVAL_DAY_COUNT = 3;
const MIN_HOME_MATCH_RATIO = 0.25;
const MIN_OPPONENT_RATIO = 0.7;

function isTourStop({ names, address }: EntryText): boolean {
  return (
    address !== null &&
    names.length <= 1 &&
    !names.some(({ opening, cell }) => hasCue(opening, CUES.eventNoun) || cell.role === 'title')
  );
}

function isHomeMatch({ names }: EntryText): boolean {
  return names.some(
    ({ cell, opening }) =>
      cell.role === 'opponent' ||
      cell.role === 'awayTeam' ||
      HOME_MATCH_WORDS.has(getTokenText(cell.tokens, opening.startIndex)),
  );
}

/** An audience, a city or a guest distinguishes the showings of one event. */
function isQualifier({ phrases }: Segment): boolean {
  return phrases.every(
    ({ line, startIndex, endIndex }) =>
      GUEST_TITLES.has(getTokenText(line.tokens, startIndex)) ||
      line.tokens
        .slice(startIndex, endIndex)
        .every(({ kind, text }) => kind !== 'word' || QUALIFIER_WORDS.has(text) || LARGE_CITIES.has(text)),
  );
}

export function namesEvent({ phrases }: Segment): boolean {
  return phrases.some(
    (phrase) => hasCue(phrase, CUES.eventNoun) || phrase.line.tokens.some((token) => HOME_MATCH_WORDS.has(token.text)),
  );
}

function isSeason(texts: readonly EntryText[], sharedCells: readonly Cell[]): boolean {
  if (getRatio(texts, isHomeMatch) >= MIN_HOME_MATCH_RATIO) return true;
  const hasSeasonHeading = [SPORT_WORDS, SCHEDULE_NOUNS].every((words) =>
    sharedCells.some((cell) => hasWord(cell, words)),
  );
  return (
    hasSeasonHeading && getRatio(texts, ({ names }) => names.length > 0 && !names.some(namesEvent)) > MIN_OPPONENT_RATIO
  );
}

/** The day of a festival lists acts or attractions in one size, none of which is its title. */
function hasLineup({ entry }: EntryText): boolean {
  const lines = entry.cells.filter((cell) => cell.fieldSpans.length === 0 && hasText(cell) && cell.role === null);
  const [first, ...otherLines] = lines;
  if (!first || lines.length < MIN_LINEUP_LENGTH || first.top < entry.anchor.top) return false;
  return estimateFontSize(first) < MIN_TITLE_SIZE_RATIO * getMedian(otherLines.map(estimateFontSize));
}

/** "Half price after noon" describes one day of an event. A title names an event, is capitalized or stands out. */
function hasRemarkOnly({ title, titleSegment, entry }: EntryText): boolean {
  if (!titleSegment) return title === null;
  const { cell, opening } = titleSegment;
  const isSentence = opening.lowercaseCount > (cell.text.endsWith('!') ? 0 : 1);
  return isSentence && !namesEvent(titleSegment) && cell.role === null && !hasSmallerFont(entry.anchor, cell);
}

export function classifySubject(
  texts: readonly EntryText[],
  { title }: TextValues,
  { layout, sharedCells }: Schedule,
): Subject {
  if (isSeason(texts, sharedCells)) return 'matches';
  if (!title) return 'events';
  const minHeadlineHeight = MIN_HEADLINE_HEIGHT_RATIO * getMedian(texts.map((text) => text.entry.anchor.textHeight));
  const isProminent = sharedCells.some(
    (cell) => cell.textHeight >= minHeadlineHeight && title.text.toLowerCase().includes(getFirstText(cell)),
  );
  if (isProminent && getRatio(texts, isTourStop) >= MIN_TOUR_STOP_RATIO) return 'tour';
  const isOneEvent = isProminent && texts.length <= MAX_FESTIVAL_DAY_COUNT && layout === 'list';
  if (isOneEvent && (texts.every(hasLineup) || texts.every(hasRemarkOnly))) return 'showings';
  const isTimetable = layout !== 'list' || sharedCells.some((cell) => !cell.isProse && hasWord(cell, SCHEDULE_NOUNS));
  const titledRatio = getRatio(
    texts,
    (text) => text.title !== null && (isTimetable || !text.titleSegment || !isQualifier(text.titleSegment)),
  );
  return titledRatio > 0.5 ? 'events' : 'showings';
}
