import { scoreSharedTitle, type Subject } from './classify-subject';
import { describeMatch, findOpponent, findTeam } from './describe-matches';
import { describeOwnTitle, describeSharedTitle, MIN_OWN_TITLE_SCORE } from './describe-title';
import { describeFragments } from './read-fragments';
import type { TextValue } from '../../../assemble-event';
import { DEFAULT_SHIFT_TITLE, formatShiftTitle } from '../../../locales/en/schedule/title-templates';
import type { Schedule } from '../../schedule-entry';
import { type RankedEntry, selectLocation } from '../roles/assign-roles';
import type { Segment } from '../segments/segment';

export interface TitleSelection {
  title: TextValue | null;
  /** The segment that the title consumes. */
  segment?: Segment;
}

type TitleSelector = (entry: RankedEntry) => TitleSelection;

/** Reduces the margin between the heading and the entries' titles, since an error there affects every event. */
const SUBJECT_TEMPERATURE = 1.5;

function selectShiftTitle({ titles: [best] }: RankedEntry): TitleSelection {
  if (!best || best.score < MIN_OWN_TITLE_SCORE) return { title: { text: DEFAULT_SHIFT_TITLE, trace: ['shift'] } };
  const { segment } = best;
  const name = describeFragments(segment.fragments, segment.features);
  return { title: { ...name, text: formatShiftTitle(name.text), alternatives: [DEFAULT_SHIFT_TITLE] }, segment };
}

function selectMatchTitle(entry: RankedEntry, team: TextValue | null, heading: TextValue | null): TitleSelection {
  const segment = findOpponent(entry);
  return { title: segment ? describeMatch(segment, entry.names, team) : (heading ?? team), segment };
}

/** On a page of venues without a heading, each venue is also the title. */
function selectVenueTitle(entry: RankedEntry): TitleSelection {
  const venue = selectLocation(entry.names, undefined).venueParts[0];
  const best = entry.titles[0];
  if (!venue || !best || best.score > (best.segment === venue ? 0 : MIN_OWN_TITLE_SCORE))
    return selectEventTitle(entry, null, -Infinity);
  return { title: { ...describeFragments(venue.fragments, ['venue']), reason: { code: 'title-ambiguous' } } };
}

function selectEventTitle(entry: RankedEntry, heading: TextValue | null, headingScore: number): TitleSelection {
  const best = entry.titles[0];
  if (!best) return { title: heading };
  const margin = Math.max(headingScore, MIN_OWN_TITLE_SCORE - best.score);
  if (heading && margin > 0) return { title: describeSharedTitle(heading, best, margin) };
  return { title: describeOwnTitle(best, entry, heading, headingScore), segment: best.segment };
}

export function createTitleSelector(
  subject: Subject,
  entries: readonly RankedEntry[],
  heading: TextValue | null,
  schedule: Schedule,
): TitleSelector {
  if (subject === 'shifts') return selectShiftTitle;
  if (subject === 'matches') {
    const team = findTeam(heading, schedule.sharedCells);
    return (entry) => selectMatchTitle(entry, team, heading);
  }
  if (!heading && subject === 'undecided') return selectVenueTitle;
  const headingScore = heading ? scoreSharedTitle(entries, heading, schedule).score / SUBJECT_TEMPERATURE : -Infinity;
  return (entry) => selectEventTitle(entry, heading, headingScore);
}
