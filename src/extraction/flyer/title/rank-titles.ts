import { scoreHeading, type TitleCandidate } from './score-heading';
import { estimateProminence } from './score-prominence';
import type { Segment } from './segment';
import { getLink, getSegments, type SegmentGraph } from './segment-graph';
import { type AnnotatedLine, countTextTokens } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { isDayName } from '../../annotation/field-spans';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import { insertRanked } from '../../scoring';
import type { Flyer } from '../flyer';

/** The most that wording is expected to add to the prominence of a line. */
const SEED_WEIGHTS = {
  titleLabel: 5,
  titleCue: 1.5,
  field: -1.5,
};

/** Review shows every alternative, so one that trails the title by more than this is worse than none. */
const MAX_RIVAL_MARGIN = 6.5;
const MIN_JOIN_SCORE = -5;
const MAX_EXTENSION_SEGMENT_COUNT = 6;
const TITLE_CUES = CUES.eventNoun | CUES.invitation;

/** A line from which headings are grown. */
interface Seed {
  line: AnnotatedLine;
  score: number;
}

function rankSeeds({ page, lines }: Flyer): Seed[] {
  const seeds: Seed[] = [];
  for (const line of lines) {
    const firstField = line.fieldSpans[0];
    if (firstField && countTextTokens(line) === 0 && !isDayName(firstField)) continue;
    let score = estimateProminence(line, page);
    if (hasCue(line, CUES.titleLabel) || hasCue(line.above, CUES.titleLabel)) score += SEED_WEIGHTS.titleLabel;
    else if (hasCue(line, TITLE_CUES) || hasCue(line.above, CUES.invitation)) score += SEED_WEIGHTS.titleCue;
    if (firstField) score += SEED_WEIGHTS.field;
    if (score >= (seeds[0]?.score ?? score) - 1.5 * MAX_RIVAL_MARGIN) insertRanked(seeds, { line, score });
  }
  return seeds;
}

/** Returns the score below which a heading is neither the title nor an alternative. */
function getMinScore(candidates: readonly TitleCandidate[]): number {
  const bestScore = candidates[0]?.score ?? -Infinity;
  return Math.max(bestScore - MAX_RIVAL_MARGIN, candidates[MAX_ALTERNATIVE_COUNT + 1]?.score ?? -Infinity);
}

/** Scores `segments` and each extension of them by the following segments. */
function addHeadings(candidates: TitleCandidate[], graph: SegmentGraph, segments: Segment[], startScore: number): void {
  let score = startScore;
  for (let count = 0; count <= MAX_EXTENSION_SEGMENT_COUNT && (count === 0 || score >= MIN_JOIN_SCORE); count++) {
    const link = getLink(graph, segments[segments.length - 1] as Segment, true);
    const candidate = scoreHeading(segments, score + (link?.breakScore ?? 0), getMinScore(candidates));
    if (candidate) insertRanked(candidates, candidate);
    if (!link || link.segment.isSearched) return;
    segments.push(link.segment);
    score += link.joinScore;
  }
}

/** Scores the headings that contain `seed` and no earlier seed. */
function searchHeadings(candidates: TitleCandidate[], graph: SegmentGraph, seed: Segment): void {
  const segments = [seed];
  let score = 0;
  while (score >= MIN_JOIN_SCORE && segments.length <= MAX_EXTENSION_SEGMENT_COUNT) {
    const link = getLink(graph, segments[0] as Segment, false);
    addHeadings(candidates, graph, segments.slice(), score + (link?.breakScore ?? 0));
    if (!link || link.segment.isSearched) break;
    segments.unshift(link.segment);
    score += link.joinScore;
  }
  seed.isSearched = true;
}

/** Returns the most likely titles of `flyer`, best first. They can overlap. */
export function rankTitles(flyer: Flyer): TitleCandidate[] {
  const candidates: TitleCandidate[] = [];
  const graph: SegmentGraph = { flyer, segmentsByLine: new Map() };
  for (const { line, score } of rankSeeds(flyer)) {
    if (score < getMinScore(candidates)) break;
    for (const segment of getSegments(graph, line)) searchHeadings(candidates, graph, segment);
  }
  return candidates;
}
