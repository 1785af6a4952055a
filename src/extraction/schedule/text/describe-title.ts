import type { RankedEntry, TitleCandidate } from './assign-roles';
import type { Fragment } from './fragment';
import { describeFragments, type Segment } from './segments';
import type { TextValue } from '../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import { insertRanked } from '../../scoring';

/** Another reading of a field. Its fragments are formatted only if it becomes an alternative. */
export interface Rival {
  reading: string | readonly Fragment[];
  /** Log-odds against the selected reading. */
  score: number;
}

/** The scores of rivals that no weight table scores. */
const RIVAL_SCORES = {
  /** Added to the score of a division, for its second part. */
  secondPart: -1,
  headingWithTitle: -5,
  /** Per rank among the heading's own alternatives. */
  headingAlternative: -2,
};

/** A field is flagged when a rival scores higher. */
const MAX_CONFIDENT_RIVAL_SCORE = -1.5;
const MIN_RIVAL_SCORE = -12;

export function addRival(rivals: Rival[], reading: Rival['reading'], score: number): void {
  if (score > MIN_RIVAL_SCORE) insertRanked(rivals, { reading, score });
}

/** Adds the readings in which `segment` ends at its weakest join, or includes the segment before or after it. */
export function addBoundaryRivals(rivals: Rival[], segment: Segment, segments: readonly Segment[]): void {
  const { fragments } = segment;
  const index = segments.indexOf(segment);
  const previous = index > 0 ? segments[index - 1]?.fragments : undefined;
  const next = segments[index + 1]?.fragments;
  if (next && next[0].joinScore > MIN_RIVAL_SCORE) addRival(rivals, fragments.concat(next), next[0].joinScore);
  if (previous && fragments[0].joinScore > MIN_RIVAL_SCORE)
    addRival(rivals, previous.concat(fragments), fragments[0].joinScore);
  if (fragments.length === 1) return;
  const weakest = fragments.slice(1).reduce((first, second) => (second.joinScore < first.joinScore ? second : first));
  addRival(rivals, fragments.slice(0, fragments.indexOf(weakest)), -weakest.joinScore);
  addRival(rivals, fragments.slice(fragments.indexOf(weakest)), RIVAL_SCORES.secondPart - 2 * weakest.joinScore);
}

/** Returns `value` with the best of `rivals` as its alternatives, flagged with `code` if one of them is close. */
export function applyRivals(
  { text, spans, trace, reason }: TextValue,
  rivals: readonly Rival[],
  code: 'title-ambiguous' | 'location-ambiguous',
): TextValue {
  const alternatives: string[] = [];
  for (const { reading } of rivals) {
    const alternative = typeof reading === 'string' ? reading : describeFragments(reading, []).text;
    if (alternative === '' || alternative === text || alternatives.includes(alternative)) continue;
    if (alternatives.push(alternative) === MAX_ALTERNATIVE_COUNT) break;
  }
  const isAmbiguous = (rivals[0]?.score ?? -Infinity) > MAX_CONFIDENT_RIVAL_SCORE;
  return { text, spans, trace, alternatives, reason: reason ?? (isAmbiguous ? { code } : null) };
}

/** Returns `title` as the title of `entry`. `headingScore` is the log-odds that `heading` titles all entries. */
export function describeOwnTitle(
  { segment, score }: TitleCandidate,
  { segments, titles }: RankedEntry,
  heading: TextValue | null,
  headingScore: number,
): TextValue {
  const title = describeFragments(segment.fragments, segment.features);
  const rivals: Rival[] = [];
  for (const other of titles)
    if (other.segment !== segment) addRival(rivals, other.segment.fragments, other.score - score);
  addBoundaryRivals(rivals, segment, segments);
  if (heading) {
    addRival(rivals, heading.text, Math.max(headingScore, -score));
    addRival(rivals, `${heading.text}: ${title.text}`, RIVAL_SCORES.headingWithTitle);
  }
  return applyRivals(title, rivals, 'title-ambiguous');
}

/** Returns `heading` as the title of an entry, whose own `title` it leads by `margin`. */
export function describeSharedTitle(heading: TextValue, title: TitleCandidate | undefined, margin: number): TextValue {
  if (!title) return heading;
  const { text } = describeFragments(title.segment.fragments, []);
  const rivals: Rival[] = [];
  heading.alternatives?.forEach((alternative, index) => {
    addRival(rivals, alternative, RIVAL_SCORES.headingAlternative * (index + 1));
  });
  addRival(rivals, text, -margin);
  if (!title.segment.cell.isProse) addRival(rivals, `${heading.text}: ${text}`, RIVAL_SCORES.headingWithTitle);
  return applyRivals(heading, rivals, 'title-ambiguous');
}
