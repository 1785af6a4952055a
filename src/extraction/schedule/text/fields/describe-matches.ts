import { describeFragments } from './read-fragments';
import { CUES, hasCue } from '../../../annotation/cues';
import { formatName } from '../../../annotation/format-name';
import { getLineSpan } from '../../../annotation/line-text';
import type { TextValue } from '../../../assemble-event';
import { getTokenText } from '../../../grammar/token';
import { joinValues } from '../../../join-values';
import { isSameRow } from '../../../layout/grouping';
import { AWAY_MATCH_WORDS, HOME_MATCH_WORDS } from '../../../locales/en/schedule/entry-words';
import { SCHEDULE_NOUNS, SPORT_WORDS } from '../../../locales/en/schedule/heading-words';
import { formatMatchTitle, getTeamName } from '../../../locales/en/schedule/title-templates';
import { type Cell, hasWord } from '../../cells/cell';
import { getRatio } from '../../collections';
import type { RankedEntry } from '../roles/assign-roles';
import type { Segment } from '../segments/segment';

const MIN_HOME_MATCH_RATIO = 0.25;
const MIN_OPPONENT_RATIO = 0.7;

function isHomeOpponent({ cell: { role, tokens }, opening }: Segment): boolean {
  return role === 'opponent' || role === 'awayTeam' || HOME_MATCH_WORDS.has(getTokenText(tokens, opening.startIndex));
}

function isAwayOpponent({ cell: { tokens }, opening: { startIndex } }: Segment): boolean {
  return (
    AWAY_MATCH_WORDS.has(getTokenText(tokens, startIndex)) || AWAY_MATCH_WORDS.has(getTokenText(tokens, startIndex - 1))
  );
}

function namesEvent(segment: Segment): boolean {
  return hasCue(segment, CUES.eventNoun) || hasWord(segment.cell, HOME_MATCH_WORDS);
}

function namesSport(cell: Cell): boolean {
  return !cell.isProse && hasWord(cell, SPORT_WORDS);
}

/** Returns whether `entries` name the opponents of one team. */
export function isSeason(entries: readonly RankedEntry[], sharedCells: readonly Cell[]): boolean {
  if (getRatio(entries, ({ names }) => names.some(isHomeOpponent)) >= MIN_HOME_MATCH_RATIO) return true;
  return (
    sharedCells.some(namesSport) &&
    sharedCells.some((cell) => hasWord(cell, SCHEDULE_NOUNS)) &&
    getRatio(entries, ({ names }) => names.length > 0 && !names.some(namesEvent)) > MIN_OPPONENT_RATIO
  );
}

/** Returns the segment that names the opposing team, or another event of the season. */
export function findOpponent({ names, titles }: RankedEntry): Segment | undefined {
  return names.find((name) => isHomeOpponent(name) || isAwayOpponent(name)) ?? titles[0]?.segment;
}

function describeTeam(value: TextValue): TextValue {
  return { ...value, text: getTeamName(value.text), alternatives: value.alternatives?.map(getTeamName) };
}

/** Returns the name of the team in `heading`, or in a line with its sport if `heading` names only the season. */
export function findTeam(heading: TextValue | null, sharedCells: readonly Cell[]): TextValue | null {
  const team = heading && describeTeam(heading);
  const line = !team?.text && sharedCells.find((cell) => namesSport(cell) && getTeamName(cell.text) !== '');
  return line ? describeTeam({ text: formatName(line.text), spans: [getLineSpan(line)], trace: ['sport'] }) : team;
}

/** The team can have a column of its own, or precede "vs" in its row. */
function findHomeTeam(opponent: Segment, names: readonly Segment[]): Segment | undefined {
  if (opponent.cell.role === 'awayTeam') return names.find(({ cell }) => cell.role === 'homeTeam');
  const [first, second] = names;
  const precedesOpponent =
    first && second === opponent && opponent.cell.role === null && isSameRow(first.cell, opponent.cell);
  return precedesOpponent && first.titleScore > 0 && first.opening.startIndex === 0 ? first : undefined;
}

/** Returns the title of a match against `opponent`. The team is in `names` or in `heading`. */
export function describeMatch(opponent: Segment, names: readonly Segment[], heading: TextValue | null): TextValue {
  const value = describeFragments(opponent.fragments, ['opponent']);
  if (!isHomeOpponent(opponent) && !isAwayOpponent(opponent) && namesEvent(opponent))
    return joinValues([heading, value], ': ') ?? value;
  const homeTeam = findHomeTeam(opponent, names);
  const team = homeTeam ? describeFragments(homeTeam.fragments, []) : heading;
  const prefix = getTokenText(opponent.cell.tokens, opponent.opening.startIndex - 1) === '@' ? '@ ' : '';
  const opponentName = prefix + value.text;
  return {
    text: formatMatchTitle(team?.text ?? '', opponentName),
    spans: value.spans?.concat(team?.spans ?? []),
    alternatives: ['', ...(team?.alternatives ?? [])].map((teamName) => formatMatchTitle(teamName, opponentName)),
    reason: team?.reason,
    trace: value.trace,
  };
}
