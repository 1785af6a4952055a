import { describeFragments } from './read-fragments';
import type { TextValue } from '../../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../../extracted-field';
import { getTokenText } from '../../../grammar/token';
import { insertRanked } from '../../../scoring';
import type { Fragment } from '../segments/fragment';
import type { Segment } from '../segments/segment';

/** Another reading of a field. Its fragments are formatted only if it becomes an alternative. */
export interface Candidate {
  reading: string | readonly Fragment[];
  /** Log-odds against the selected reading. */
  score: number;
}

/** A field is flagged when a candidate scores higher. */
const MAX_CONFIDENT_CANDIDATE_SCORE = -1.5;
/** A join or a division with a larger margin is certain. */
const MAX_UNCERTAIN_MARGINS = { join: 3.5, division: 4.5 };
/** The second part of a divided segment is less often the field than the first. */
const SECOND_PART_SCORE = -1.5;

export function addCandidate(candidates: Candidate[], reading: Candidate['reading'], score: number): void {
  insertRanked(candidates, { reading, score });
}

function addDivisions(candidates: Candidate[], fragments: readonly Fragment[]): void {
  let weakest = fragments[1] as Fragment;
  for (const fragment of fragments)
    if (fragment.joinScore < weakest.joinScore && fragment !== fragments[0]) weakest = fragment;
  const { cell, phrase, joinScore } = weakest;
  const margin = Math.abs(joinScore);
  if (margin > MAX_UNCERTAIN_MARGINS.join) return;
  const index = fragments.indexOf(weakest);
  addCandidate(candidates, fragments.slice(0, index), -margin);
  if (getTokenText(cell.tokens, phrase.startIndex - 1) !== '[')
    addCandidate(candidates, fragments.slice(index), SECOND_PART_SCORE - margin);
}

function addConcatenation(candidates: Candidate[], first: Segment, second: Segment): void {
  const { joinScore } = second.fragments[0];
  if (joinScore >= -MAX_UNCERTAIN_MARGINS.division)
    addCandidate(candidates, first.fragments.concat(second.fragments), joinScore);
}

/** Adds the readings in which `segment` is divided at its least likely join, or includes a neighbor other than `title`. */
export function addBoundaryCandidates(
  candidates: Candidate[],
  segment: Segment,
  segments: readonly Segment[],
  title?: Segment,
): void {
  if (segment.fragments.length > 1) addDivisions(candidates, segment.fragments);
  if (segments.length === 1) return;
  const index = segments.indexOf(segment);
  const previous = index > 0 ? segments[index - 1] : undefined;
  const next = segments[index + 1];
  if (next && next !== title) addConcatenation(candidates, segment, next);
  if (previous && previous !== title) addConcatenation(candidates, previous, segment);
}

/** Returns `value` with the best of `candidates` as its alternatives, flagged with `code` if one of them is close. */
export function applyAlternatives(
  value: TextValue,
  candidates: readonly Candidate[],
  code: 'title-ambiguous' | 'location-ambiguous',
): TextValue {
  if (candidates.length === 0) return value;
  const { text, spans, trace, reason } = value;
  const alternatives: string[] = [];
  for (const { reading } of candidates) {
    const alternative = typeof reading === 'string' ? reading : describeFragments(reading, []).text;
    if (alternative === '' || alternative === text || alternatives.includes(alternative)) continue;
    if (alternatives.push(alternative) === MAX_ALTERNATIVE_COUNT) break;
  }
  const isAmbiguous = (candidates[0]?.score ?? -Infinity) > MAX_CONFIDENT_CANDIDATE_SCORE;
  return { text, spans, trace, alternatives, reason: reason ?? (isAmbiguous ? { code } : null) };
}
