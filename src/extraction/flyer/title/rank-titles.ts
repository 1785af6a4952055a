import { findPlainHeading } from './plain-headings';
import { scoreHeading, type TitleCandidate } from './score-heading';
import { measurePage, scoreProminence } from './score-prominence';
import type { Segment } from './segment';
import { getLink, getSegments, type SegmentGraph } from './segment-graph';
import { FEATURES, scoreFeatures } from './title-features';
import { type AnnotatedLine, countTextTokens } from '../../annotation/annotated-line';
import { CUES } from '../../annotation/cues';
import { isDayName } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import { insertRanked } from '../../scoring';
import type { Flyer } from '../flyer';

/** What the cues of a line are expected to add to its prominence. */
const SEED_WEIGHTS = {
  titleLabel: 4.5,
  titleCue: 1,
  noCue: -0.7,
  otherRole: -2.5,
  field: -1.5,
};

/** Review shows every alternative, so one that trails the title by more than this is worse than none. */
const MAX_RIVAL_MARGIN = 6;
/** A heading that position alone suggests is a better alternative than one that trails the title by more than this. */
const PLAIN_HEADING_MARGIN = 2.5;
const MAX_SEED_MARGIN = 8;
/** Fraction of the text height of the best seed, below which a line needs a title cue. */
const MIN_SEED_SIZE = 0.3;
const MIN_JOIN_SCORE = -4.5;
const MAX_SEGMENT_COUNT = 8;
const TITLE_CUES = CUES.eventNoun | CUES.invitation;
const OTHER_ROLE_CUES =
  CUES.organization | CUES.venueNoun | CUES.person | CUES.promotion | CUES.credit | CUES.sentenceWord;

/** A line from which headings are grown. */
interface Seed {
  line: AnnotatedLine;
  score: number;
}

interface Search {
  graph: SegmentGraph;
  candidates: TitleCandidate[];
  minCount: number;
  /** The score below which a heading is neither the title nor an alternative. */
  minScore: number;
}

function scoreSeedCues({ cues, above }: AnnotatedLine): number {
  const aboveCues = above ? above.cues : 0;
  if ((cues | aboveCues) & CUES.titleLabel) return SEED_WEIGHTS.titleLabel;
  if (cues & TITLE_CUES || aboveCues & CUES.invitation) return SEED_WEIGHTS.titleCue;
  return cues & OTHER_ROLE_CUES ? SEED_WEIGHTS.otherRole : SEED_WEIGHTS.noCue;
}

function rankSeeds({ flyer, scale }: SegmentGraph): Seed[] {
  const seeds: Seed[] = [];
  let maxScore = -Infinity;
  let minHeight = 0;
  for (const line of flyer.lines) {
    let score = scoreSeedCues(line);
    if (score < 0 && line.textHeight < minHeight) continue;
    if (line.fieldSpans.length > 0) {
      if (countTextTokens(line) === 0 && !isDayName(line.fieldSpans[0] as Span)) continue;
      score += SEED_WEIGHTS.field;
    }
    score += scoreProminence(line, scale);
    if (score >= maxScore - MAX_SEED_MARGIN) insertRanked(seeds, { line, score });
    if (score > maxScore) {
      maxScore = score;
      minHeight = MIN_SEED_SIZE * line.textHeight;
    }
  }
  return seeds;
}

function addCandidate(search: Search, candidate: TitleCandidate): void {
  const { candidates, minCount } = search;
  insertRanked(candidates, candidate);
  const lastScore = candidates.length < minCount ? -Infinity : (candidates[minCount - 1] as TitleCandidate).score;
  search.minScore = Math.max(search.minScore, candidate.score - MAX_RIVAL_MARGIN, lastScore);
}

/** Scores `segments` and each extension of them by the following segments. */
function searchEndings(search: Search, segments: Segment[], startScore: number): void {
  const segmentCount = segments.length;
  let score = startScore;
  for (;;) {
    const link = getLink(search.graph, segments[segments.length - 1] as Segment, true);
    const candidate = scoreHeading(segments, score + (link?.breakScore ?? 0), search.minScore);
    if (candidate) addCandidate(search, candidate);
    if (!link || link.segment.isSearched || segments.length >= MAX_SEGMENT_COUNT) break;
    score += link.joinScore;
    if (score < MIN_JOIN_SCORE) break;
    segments.push(link.segment);
  }
  segments.length = segmentCount;
}

/** Scores the headings that contain `seed` and no earlier seed. */
function searchHeadings(search: Search, seed: Segment): void {
  const segments = [seed];
  let score = 0;
  for (;;) {
    const link = getLink(search.graph, segments[0] as Segment, false);
    searchEndings(search, segments, score + (link?.breakScore ?? 0));
    if (!link || link.segment.isSearched || segments.length >= MAX_SEGMENT_COUNT) break;
    score += link.joinScore;
    if (score < MIN_JOIN_SCORE) break;
    segments.unshift(link.segment);
  }
  seed.isSearched = true;
}

function addPlainHeading({ graph, candidates }: Search): void {
  const best = candidates[0];
  if (!best) return;
  const score = best.score - PLAIN_HEADING_MARGIN;
  const heading = findPlainHeading(
    graph,
    candidates.filter((candidate) => candidate.score >= score),
  );
  if (heading) insertRanked(candidates, { ...heading, score });
}

/** Returns the most likely titles of `flyer`, best first. They can overlap, and past `minCount` some are missing. */
export function rankTitles(flyer: Flyer, minCount = Infinity): TitleCandidate[] {
  const graph: SegmentGraph = { flyer, scale: measurePage(flyer.page), segmentsByLine: new Map() };
  const search: Search = { graph, candidates: [], minCount, minScore: -Infinity };
  for (const { line, score } of rankSeeds(graph)) {
    if (score < search.minScore) break;
    for (const segment of getSegments(graph, line)) {
      // A heading that scores higher than its seed has another seed, from which the search reaches it.
      const seedScore = segment.prominence + scoreFeatures(segment.features & ~FEATURES.openEnd);
      if (seedScore >= search.minScore) searchHeadings(search, segment);
    }
  }
  addPlainHeading(search);
  return search.candidates;
}
