import { type Cell, hasWord } from '../cells/cell';
import { type EntryText, joinValues } from './describe-entries';
import { describeSegment, type Segment } from './segments';
import type { TextValue } from '../../assemble-event';
import { CUES, hasCue } from '../../flyer/cue-kinds';
import type { TextValues } from '../../flyer/describe-lines';
import { getTokenText } from '../../grammar/token';
import {
  AWAY_MATCH_WORDS,
  HOME_MATCH_WORDS,
  QUALIFIER_WORDS,
  SCHEDULE_NOUNS,
  SPORT_WORDS,
} from '../../locales/en/schedule/schedule-words';
import {
  DEFAULT_SHIFT_TITLE,
  formatMatchTitle,
  formatShiftTitle,
  getTeamName,
} from '../../locales/en/schedule/title-templates';
import { getRatio } from '../collections';

/** What the entries of a schedule name: their own events, shifts, opposing teams, or the stops or showings of one event. */
export type Subject = 'events' | 'shifts' | 'matches' | 'tour' | 'showings';

const MIN_TOUR_STOP_RATIO = 0.6;
const MIN_HOME_MATCH_RATIO = 0.25;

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

function isQualifier({ phrases }: Segment): boolean {
  return phrases.every(({ line, startIndex, endIndex }) =>
    line.tokens.slice(startIndex, endIndex).every((token) => token.kind !== 'word' || QUALIFIER_WORDS.has(token.text)),
  );
}

function namesEvent({ phrases }: Segment): boolean {
  return phrases.some(
    (phrase) => hasCue(phrase, CUES.eventNoun) || phrase.line.tokens.some((token) => HOME_MATCH_WORDS.has(token.text)),
  );
}

function isSeason(texts: readonly EntryText[], sharedCells: readonly Cell[]): boolean {
  if (getRatio(texts, isHomeMatch) >= MIN_HOME_MATCH_RATIO) return true;
  const hasSeasonHeading = [SPORT_WORDS, SCHEDULE_NOUNS].every((words) =>
    sharedCells.some((cell) => hasWord(cell, words)),
  );
  return hasSeasonHeading && getRatio(texts, ({ names }) => names.length > 0 && !names.some(namesEvent)) > 0.7;
}

export function classifySubject(
  texts: readonly EntryText[],
  shared: TextValues,
  sharedCells: readonly Cell[],
): Subject {
  if (isSeason(texts, sharedCells)) return 'matches';
  if (!shared.title) return 'events';
  if (getRatio(texts, isTourStop) >= MIN_TOUR_STOP_RATIO) return 'tour';
  const isTimetable = sharedCells.some((cell) => !cell.isProse && hasWord(cell, SCHEDULE_NOUNS));
  return getRatio(
    texts,
    ({ titleSegment }) => titleSegment !== undefined && (isTimetable || !isQualifier(titleSegment)),
  ) > 0.5
    ? 'events'
    : 'showings';
}

function describeMatch(text: EntryText, heading: TextValue | null): EntryText {
  const { names, locationName } = text;
  const opponent =
    names.find(({ cell: { role, tokens }, opening: { startIndex } }) => {
      const firstWord = getTokenText(tokens, startIndex);
      const isAway = AWAY_MATCH_WORDS.has(firstWord) || AWAY_MATCH_WORDS.has(getTokenText(tokens, startIndex - 1));
      return role === 'opponent' || role === 'awayTeam' || isAway || HOME_MATCH_WORDS.has(firstWord);
    }) ?? names.find((name) => name === text.titleSegment && !namesEvent(name));
  if (!opponent)
    return {
      ...text,
      title: joinValues([heading && { ...heading, text: getTeamName(heading.text) }, text.title], ': '),
    };
  const homeTeam = names.find(({ cell }) => cell.role === 'homeTeam' && opponent.cell.role === 'awayTeam');
  const team = homeTeam ? describeSegment(homeTeam, []) : heading;
  const { text: opponentName, spans = [] } = describeSegment(opponent, []);
  const prefix = getTokenText(opponent.cell.tokens, opponent.opening.startIndex - 1) === '@' ? '@ ' : '';
  const title = {
    text: formatMatchTitle(team?.text ?? '', prefix + opponentName),
    spans: spans.concat(team?.spans ?? []),
    alternatives: [formatMatchTitle('', prefix + opponentName)],
    trace: ['opponent'],
  };
  return {
    ...text,
    title,
    locationName:
      locationName?.spans?.[0]?.lineIndex === spans[0]?.lineIndex && opponentName.endsWith(locationName?.text ?? '')
        ? null
        : locationName,
  };
}

function applySubject(text: EntryText, heading: TextValue | null, subject: Subject): EntryText {
  const { title, locationName } = text;
  switch (subject) {
    case 'matches':
      return describeMatch(text, heading);
    case 'tour':
      return { ...text, title: null, locationName: locationName ?? title };
    case 'showings':
      return { ...text, title: null, notes: joinValues([title, text.notes], '\n') };
    case 'shifts':
      return {
        ...text,
        title: title
          ? { ...title, text: formatShiftTitle(title.text), alternatives: [DEFAULT_SHIFT_TITLE] }
          : { text: DEFAULT_SHIFT_TITLE, trace: ['shift'] },
      };
    case 'events':
      if (title && heading) title.alternatives?.splice(1, 0, `${heading.text}: ${title.text}`);
      return text;
  }
}

/** Completes the text of an entry with what the page states once for all entries. */
export function inheritText(text: EntryText, shared: TextValues, subject: Subject): TextValues {
  const { title, locationName, address, notes } = applySubject(text, shared.title, subject);
  return {
    title: title ?? shared.title,
    locationName: locationName ?? (subject === 'tour' && text.names.length > 0 ? null : shared.locationName),
    address: address ?? (locationName ? null : shared.address),
    notes: joinValues([notes, shared.notes], '\n'),
  };
}
