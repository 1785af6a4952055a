import { isSeason } from './describe-matches';
import { MIN_OWN_TITLE_SCORE } from './describe-title';
import { readFragments } from './read-fragments';
import type { TextValue } from '../../../assemble-event';
import { estimateFontSize } from '../../../layout/font-size';
import { getMedian } from '../../../layout/geometry';
import { REPEATED_EVENT_PHRASES, SERIES_PHRASES } from '../../../locales/en/schedule/heading-words';
import { addFeature, clampScore, type Score } from '../../../scoring';
import { hasPhrase, hasText, hasTime } from '../../cells/cell';
import { getRatio } from '../../collections';
import type { Schedule } from '../../schedule-entry';
import type { RankedEntry } from '../roles/assign-roles';
import { hasAddress } from '../roles/score-roles';

/**
 * What the entries of a schedule name: shifts, opposing teams or their own events. If that is `undecided`, their texts
 * compete with the heading.
 */
export type Subject = 'shifts' | 'matches' | 'events' | 'undecided';

/** Log-odds that the entries are the showings or stops of one event, which the heading names. */
const SUBJECT_WEIGHTS = {
  bias: 1.6,
  /** Per mean score of the entries' own titles. */
  ownTitles: -1.5,
  /** Per doubling of the heading's height over that of the dates. */
  headingSize: 1.1,
  seriesHeading: -3.1,
  repeatedEventHeading: 2.7,
  /** Per doubling of the entry count. */
  entryCount: -1.1,
  grid: -2,
  /** Per fraction of the entries. */
  tourStops: 2.7,
  /** Each of a few days has a remark in sentence case. */
  remarks: 1.6,
  lineups: 8,
  /** Every entry has the same text beside its date or time. */
  repeatedLabel: 4,
};

const MAX_TITLE_SCORE = 7;
/** The heading is not ranked against titles with this mean score and this total. */
const MIN_CERTAIN_TITLE_SCORE = 3;
const MIN_CERTAIN_TITLE_TOTAL = 16;
const MIN_LINEUP_LENGTH = 4;
const MIN_TITLE_SIZE_RATIO = 1.1;
const MAX_FESTIVAL_DAY_COUNT = 3;

function isTourStop({ entry, names, fieldCells }: RankedEntry): boolean {
  return !hasTime(entry) && (names.some((name) => name.isLocality) || fieldCells.some(hasAddress));
}

/** The day of a festival lists acts or attractions in one size, none of which is its title. */
function hasLineup({ entry }: RankedEntry): boolean {
  const lines = entry.cells.filter((cell) => cell.fieldSpans.length === 0 && hasText(cell) && cell.role === null);
  const [first, ...otherLines] = lines;
  if (!first || lines.length < MIN_LINEUP_LENGTH || first.top < entry.anchor.bottom) return false;
  return estimateFontSize(first) < MIN_TITLE_SIZE_RATIO * getMedian(otherLines.map(estimateFontSize));
}

function getMeanTitleScore(entries: readonly RankedEntry[]): number {
  let sum = 0;
  for (const { titles } of entries) sum += clampScore(titles[0]?.score ?? -Infinity, MAX_TITLE_SCORE);
  return sum / entries.length;
}

function hasRemark({ titles }: RankedEntry): boolean {
  return (titles[0]?.segment.opening.lowercaseCount ?? 1) > 0;
}

function getLabel({ titles: [title] }: RankedEntry): string | undefined {
  return title && title.segment.cell.fieldSpans.length > 0
    ? readFragments(title.segment.fragments, []).text
    : undefined;
}

export function classifySubject(entries: readonly RankedEntry[], { layout, sharedCells }: Schedule): Subject {
  if (layout === 'roster') return 'shifts';
  if (isSeason(entries, sharedCells)) return 'matches';
  const hasOwnTitles =
    getMeanTitleScore(entries) >= Math.max(MIN_CERTAIN_TITLE_SCORE, MIN_CERTAIN_TITLE_TOTAL / entries.length) &&
    entries.every(({ titles }) => (titles[0]?.score ?? -Infinity) >= MIN_OWN_TITLE_SCORE);
  return hasOwnTitles ? 'events' : 'undecided';
}

/** Scores whether `heading`, and not the text of each entry, is the title of the events. */
export function scoreSharedTitle(
  entries: readonly RankedEntry[],
  { spans = [] }: TextValue,
  { layout, sharedCells }: Schedule,
): Score<keyof typeof SUBJECT_WEIGHTS> {
  const subject: Score<keyof typeof SUBJECT_WEIGHTS> = { weights: SUBJECT_WEIGHTS, score: 0, features: [] };
  const headingCells = sharedCells.filter((cell) => spans.some((span) => span.lineIndex === cell.lineIndex));
  const anchorHeight = getMedian(entries.map(({ entry }) => entry.anchor.textHeight));
  const headingHeight = Math.max(anchorHeight, ...headingCells.map((cell) => cell.textHeight));
  addFeature(subject, 'bias');
  addFeature(subject, 'ownTitles', getMeanTitleScore(entries));
  addFeature(subject, 'headingSize', Math.log2(headingHeight / anchorHeight));
  addFeature(subject, 'entryCount', Math.log2(entries.length));
  addFeature(subject, 'tourStops', getRatio(entries, isTourStop));
  if (headingCells.some((cell) => hasPhrase(cell, SERIES_PHRASES))) addFeature(subject, 'seriesHeading');
  if (headingCells.some((cell) => hasPhrase(cell, REPEATED_EVENT_PHRASES))) addFeature(subject, 'repeatedEventHeading');
  const label = entries[0] && getLabel(entries[0]);
  if (label && entries.every((entry) => getLabel(entry) === label)) addFeature(subject, 'repeatedLabel');
  if (layout !== 'list') addFeature(subject, 'grid');
  else if (entries.length <= MAX_FESTIVAL_DAY_COUNT && entries.every(hasLineup)) addFeature(subject, 'lineups');
  else if (entries.length <= MAX_FESTIVAL_DAY_COUNT && entries.every(hasRemark)) addFeature(subject, 'remarks');
  return subject;
}
