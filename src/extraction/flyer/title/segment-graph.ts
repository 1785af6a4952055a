import { findAdjacentLine } from './find-adjacent-line';
import { scoreLink } from './score-link';
import type { PageScale } from './score-prominence';
import { type Link, listSegments, type Segment } from './segment';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES } from '../../annotation/cues';
import type { Flyer } from '../flyer';

const MIN_SMALL_PRINT_TOKEN_COUNT = 7;
/** Fraction of the text height of the heading. */
const MAX_SMALL_PRINT_SIZE = 0.45;

/** The segments of a flyer and their links, which are created only as the search reaches them. */
export interface SegmentGraph {
  flyer: Flyer;
  scale: PageScale;
  segmentsByLine: Map<AnnotatedLine, Segment[]>;
}

export function getSegments({ scale, segmentsByLine }: SegmentGraph, line: AnnotatedLine): Segment[] {
  let segments = segmentsByLine.get(line);
  if (!segments) segmentsByLine.set(line, (segments = listSegments(line, scale)));
  return segments;
}

/** Running text beside display type is never part of its heading. */
function isSmallPrint(line: AnnotatedLine, headingLine: AnnotatedLine): boolean {
  return (
    line.tokens.length >= MIN_SMALL_PRINT_TOKEN_COUNT &&
    line.textHeight <= MAX_SMALL_PRINT_SIZE * headingLine.textHeight &&
    !(line.cues & CUES.eventNoun)
  );
}

function findAdjacentSegment(graph: SegmentGraph, segment: Segment, isNext: boolean): Segment | undefined {
  const { line } = segment.phrase;
  const siblings = getSegments(graph, line);
  if (segment !== siblings[isNext ? siblings.length - 1 : 0])
    return siblings[siblings.indexOf(segment) + (isNext ? 1 : -1)];
  const adjacentLine = findAdjacentLine(graph.flyer.lines, line, isNext);
  if (!adjacentLine || isSmallPrint(adjacentLine, line)) return undefined;
  const segments = getSegments(graph, adjacentLine);
  return segments.length > 0 ? segments[isNext ? 0 : segments.length - 1] : undefined;
}

function createLink(graph: SegmentGraph, source: Segment, isNext: boolean): Link | null {
  const segment = findAdjacentSegment(graph, source, isNext);
  if (!segment) return null;
  const reverse = isNext ? segment.previous : segment.next;
  if (reverse?.segment === source) return { segment, joinScore: reverse.joinScore, breakScore: reverse.breakScore };
  const { page } = graph.flyer;
  const logOdds = isNext ? scoreLink(source, segment, page) : scoreLink(segment, source, page);
  const breakScore = -Math.log(1 + Math.exp(logOdds));
  return { segment, joinScore: logOdds + breakScore, breakScore };
}

/** Returns the link to the segment that is read after or before `segment`. */
export function getLink(graph: SegmentGraph, segment: Segment, isNext: boolean): Link | null {
  const link = isNext ? segment.next : segment.previous;
  if (link !== undefined) return link;
  const newLink = createLink(graph, segment, isNext);
  return isNext ? (segment.next = newLink) : (segment.previous = newLink);
}
