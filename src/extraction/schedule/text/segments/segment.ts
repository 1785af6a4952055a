import type { Fragment } from './fragment';
import type { CueMask } from '../../../annotation/cues';
import type { Phrase } from '../../../annotation/phrase';
import type { Cell } from '../../cells/cell';

/** A run of an entry's fragments that has one purpose, such as its title. */
export interface Segment {
  /** The cell and the phrase of the first fragment. */
  cell: Cell;
  opening: Phrase;
  fragments: [Fragment, ...Fragment[]];
  /** Union of the cues of `fragments`. */
  cues: CueMask;
  /** Its last fragment is a locality, and no fragment names a building. */
  isLocality: boolean;
  /** Log-odds of each role against being a note. */
  titleScore: number;
  venueScore: number;
  features: string[];
  /** It is the title, the venue or the address of its entry. */
  isUsed: boolean;
}

/** The scores of a segment before any feature. */
const ROLE_BIAS = { title: 1.9, venue: 0.5 };

export function createSegment(fragment: Fragment): Segment {
  const { cell, phrase, isLocality } = fragment;
  return {
    cell,
    opening: phrase,
    fragments: [fragment],
    cues: phrase.cues,
    isLocality,
    titleScore: ROLE_BIAS.title,
    venueScore: ROLE_BIAS.venue,
    features: ['bias'],
    isUsed: false,
  };
}

/** Joins each fragment with a positive `joinScore` to its predecessor. */
export function groupSegments(fragments: readonly Fragment[]): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  for (const fragment of fragments) {
    if (segment && fragment.joinScore > 0) {
      segment.fragments.push(fragment);
      segment.cues |= fragment.phrase.cues;
      segment.isLocality = fragment.isLocality && segment.cues === 0;
    } else {
      segment = createSegment(fragment);
      segments.push(segment);
    }
  }
  return segments;
}
