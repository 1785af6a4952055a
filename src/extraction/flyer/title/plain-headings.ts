import { isNearDuplicate, scoreHeading, type TitleCandidate } from './score-heading';
import { getSegments, type SegmentGraph } from './segment-graph';
import { CONTENT_FEATURES, scoreFeatures } from './title-features';
import { type AnnotatedLine, hasFieldSpan } from '../../annotation/annotated-line';
import { CUES } from '../../annotation/cues';

const NON_HEADING_CUES = CUES.promotion | CUES.credit | CUES.invitation;
/** Fraction of the area of the title's smallest characters. */
const MIN_BLOCK_CHARACTER_AREA = 0.36;
const MAX_BLOCK_LINE_COUNT = 6;
const MIN_LINE_LENGTH = 3;
const MIN_HEADING_LENGTH = 8;
const MAX_HEADING_LENGTH = 60;
const MIN_CONTENT_SCORE = -1.5;

function getCharacterArea({ left, right, textHeight, text }: AnnotatedLine): number {
  return (textHeight * (right - left)) / text.length;
}

function isPlainLine({ fieldSpans, cues, text }: AnnotatedLine): boolean {
  return fieldSpans.length === 0 && (cues & NON_HEADING_CUES) === 0 && text.length >= MIN_LINE_LENGTH;
}

/** Returns the lines of similar size at the level of `title`, however staggered, if they outnumber its own. */
function listBlockLines({ phrases }: TitleCandidate, lines: readonly AnnotatedLine[]): AnnotatedLine[] {
  let top = Infinity;
  let bottom = -Infinity;
  let minArea = Infinity;
  for (const { line } of phrases) {
    top = Math.min(top, line.top - line.textHeight);
    bottom = Math.max(bottom, line.bottom + line.textHeight);
    minArea = Math.min(minArea, MIN_BLOCK_CHARACTER_AREA * getCharacterArea(line));
  }
  const block: AnnotatedLine[] = [];
  for (const line of lines)
    if (line.top < bottom && line.bottom > top && isPlainLine(line) && getCharacterArea(line) >= minArea)
      block.push(line);
  return block.length > phrases.length && block.length <= MAX_BLOCK_LINE_COUNT ? block : [];
}

function listLineAboveDate({ phrases }: TitleCandidate, lines: readonly AnnotatedLine[]): AnnotatedLine[] {
  const line = lines.find((other) => hasFieldSpan(other, 'date'))?.above;
  return line && isPlainLine(line) && !phrases.some((phrase) => phrase.line === line) ? [line] : [];
}

/** Returns a heading that position alone suggests and that is none of `leaders`, which start with the title. */
export function findPlainHeading(graph: SegmentGraph, leaders: readonly TitleCandidate[]): TitleCandidate | null {
  for (const selectLines of [listBlockLines, listLineAboveDate]) {
    const lines = selectLines(leaders[0] as TitleCandidate, graph.flyer.lines);
    if (lines.length === 0) continue;
    const segments = lines.flatMap((line) => getSegments(graph, line));
    const heading = segments.length > 0 && scoreHeading(segments, 0, -Infinity);
    if (!heading || heading.characterCount < MIN_HEADING_LENGTH || heading.characterCount > MAX_HEADING_LENGTH)
      continue;
    if (scoreFeatures(heading.features & CONTENT_FEATURES) < MIN_CONTENT_SCORE) continue;
    if (!leaders.some((leader) => isNearDuplicate(heading, leader))) return heading;
  }
  return null;
}
