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

/** Adds the readings that extend `segments[index]` in the direction of `step`, over one uncertain division or more. */
function addExtensions(
  rivals: Rival[],
  segments: readonly Segment[],
  index: number,
  step: 1 | -1,
  barrier?: Segment,
): void {
  let fragments: readonly Fragment[] = segments[index]?.fragments ?? [];
  let score = 0;
  for (let otherIndex = index + step; otherIndex >= 0 && otherIndex < segments.length; otherIndex += step) {
    const other = segments[otherIndex]?.fragments ?? [];
    score += (step > 0 ? other : fragments)[0]?.joinScore ?? -Infinity;
    if (score < -MAX_UNCERTAIN_MARGINS.division || segments[otherIndex] === barrier) return;
    fragments = step > 0 ? [...fragments, ...other] : [...other, ...fragments];
    addRival(rivals, fragments, score);
  }
}

/** Adds the readings in which `segment` is divided at its weakest join, or includes its neighbors up to `barrier`. */
export function addBoundaryRivals(
  rivals: Rival[],
  segment: Segment,
  segments: readonly Segment[],
  barrier?: Segment,
): void {
  if (segment.fragments.length > 1) addDivisions(rivals, segment.fragments);
  if (segments.length === 1) return;
  const index = segments.indexOf(segment);
  addExtensions(rivals, segments, index, 1, barrier);
  addExtensions(rivals, segments, index, -1, barrier);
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
