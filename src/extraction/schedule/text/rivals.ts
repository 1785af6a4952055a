import type { Fragment } from './fragment';
import { describeFragments, type Segment } from './segments';
import type { TextValue } from '../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import { getTokenText } from '../../grammar/token';
import { insertRanked } from '../../scoring';

/** Another reading of a field. Its fragments are formatted only if it becomes an alternative. */
export interface Rival {
  reading: string | readonly Fragment[];
  /** Log-odds against the selected reading. */
  score: number;
}

/** A field is flagged when a rival scores higher. */
const MAX_CONFIDENT_RIVAL_SCORE = -1.5;
/** A join or a division with a larger margin is certain. */
const MAX_UNCERTAIN_MARGINS = { join: 3.5, division: 4.5 };
/** The second part of a divided segment is less often the field than the first. */
const SECOND_PART_SCORE = -1.5;

export function addRival(rivals: Rival[], reading: Rival['reading'], score: number): void {
  insertRanked(rivals, { reading, score });
}

function addDivisions(rivals: Rival[], fragments: readonly Fragment[]): void {
  const weakest = fragments.slice(1).reduce((first, second) => (second.joinScore < first.joinScore ? second : first));
  const margin = Math.abs(weakest.joinScore);
  if (margin > MAX_UNCERTAIN_MARGINS.join) return;
  const index = fragments.indexOf(weakest);
  addRival(rivals, fragments.slice(0, index), -margin);
  if (getTokenText(weakest.cell.tokens, weakest.phrase.startIndex - 1) !== '[')
    addRival(rivals, fragments.slice(index), SECOND_PART_SCORE - margin);
}

function addConcatenation(rivals: Rival[], first: Segment, second: Segment): void {
  const { joinScore } = second.fragments[0];
  if (joinScore >= -MAX_UNCERTAIN_MARGINS.division)
    addRival(rivals, first.fragments.concat(second.fragments), joinScore);
}

/** Adds the readings in which `segment` is divided at its least likely join, or includes a neighbor other than `title`. */
export function addBoundaryRivals(
  rivals: Rival[],
  segment: Segment,
  segments: readonly Segment[],
  title?: Segment,
): void {
  if (segment.fragments.length > 1) addDivisions(rivals, segment.fragments);
  const index = segments.indexOf(segment);
  const previous = index > 0 ? segments[index - 1] : undefined;
  const next = segments[index + 1];
  if (next && next !== title) addConcatenation(rivals, segment, next);
  if (previous && previous !== title) addConcatenation(rivals, previous, segment);
}

/** Returns `value` with the best of `rivals` as its alternatives, flagged with `code` if one of them is close. */
export function applyRivals(
  value: TextValue,
  rivals: readonly Rival[],
  code: 'title-ambiguous' | 'location-ambiguous',
): TextValue {
  if (rivals.length === 0) return value;
  const { text, spans, trace, reason } = value;
  const alternatives: string[] = [];
  for (const { reading } of rivals) {
    const alternative = typeof reading === 'string' ? reading : describeFragments(reading, []).text;
    if (alternative === '' || alternative === text || alternatives.includes(alternative)) continue;
    if (alternatives.push(alternative) === MAX_ALTERNATIVE_COUNT) break;
  }
  const isAmbiguous = (rivals[0]?.score ?? -Infinity) > MAX_CONFIDENT_RIVAL_SCORE;
  return { text, spans, trace, alternatives, reason: reason ?? (isAmbiguous ? { code } : null) };
}
