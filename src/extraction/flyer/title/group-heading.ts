import { scoreLink } from './score-link';
import { findTitlePhrase, isConnective } from './title-phrases';
import { getAlignmentOffset, getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import { CONTINUATIONS } from '../../locales/en/flyer/connective-words';
import { CUES, hasCue } from '../cue-kinds';
import type { FlyerLine } from '../flyer';
import { getFirstText, type Phrase } from '../phrase';

const MAX_HEADING_LINE_COUNT = 6;
/** A line below this fraction of a heading's text height can be a sticker or a logo between its lines. */
const MIN_PEER_SIZE = 0.6;
/** Multiple of the text height. */
const MAX_PEER_GAP = 0.6;
/** Lines in reading order. */
const MAX_PEER_DISTANCE = 5;
const MAX_SIDE_BY_SIDE_TOKEN_COUNT = 4;

/** Stacked lines that read as one text. */
export interface Heading {
  /** Top to bottom. */
  phrases: Phrase[];
  /** Each adjacent line that was scored, whether it was added or not. */
  links: Link[];
}

export interface Link {
  phrase: Phrase;
  isBelow: boolean;
  score: number;
}

/**
 * Returns the next or previous large line in reading order, if it nearly touches `line`. Display titles are often
 * staggered, overlapping or side by side, with small text between their lines.
 */
function findPeer(lines: readonly FlyerLine[], line: FlyerLine, isBelow: boolean): FlyerLine | undefined {
  const index = lines.indexOf(line);
  const maxGap = MAX_PEER_GAP * line.textHeight;
  const nearbyLines = isBelow
    ? lines.slice(index + 1, index + 1 + MAX_PEER_DISTANCE)
    : lines.slice(Math.max(0, index - MAX_PEER_DISTANCE), index).reverse();
  return nearbyLines.find(
    (other) =>
      other.textHeight >= MIN_PEER_SIZE * line.textHeight &&
      other.isRotated === line.isRotated &&
      getVerticalGap(line, other) <= maxGap &&
      getHorizontalGap(line, other) <=
        (line.tokens.length + other.tokens.length <= MAX_SIDE_BY_SIDE_TOKEN_COUNT ? maxGap : 0),
  );
}

function findAdjacentLine(lines: readonly FlyerLine[], line: FlyerLine, isBelow: boolean): FlyerLine | undefined {
  if (line.isRotated) return findPeer(lines, line, isBelow);
  const nearest = isBelow ? line.below : line.above;
  const isPeer =
    nearest &&
    nearest.textHeight >= MIN_PEER_SIZE * line.textHeight &&
    getVerticalGap(line, nearest) <= MAX_PEER_GAP * line.textHeight;
  if (nearest && (isPeer || CONTINUATIONS.has(getFirstText(nearest)) || hasCue(nearest, CUES.invitation | CUES.credit)))
    return nearest;
  const peer = findPeer(lines, line, isBelow);
  const isSeparated =
    peer &&
    nearest &&
    nearest.tokens.length > 1 &&
    getVerticalGap(line, peer) > nearest.textHeight &&
    getAlignmentOffset(line, nearest) < nearest.textHeight;
  return isSeparated ? nearest : (peer ?? nearest);
}

/** A line that consists of "&" has no word, yet joins the lines around it. */
function findLinkedPhrase(line: FlyerLine): Phrase | null {
  if (line.tokens.length > 1 || !CONTINUATIONS.has(getFirstText(line))) return findTitlePhrase(line);
  return {
    line,
    startIndex: 0,
    endIndex: 1,
    cues: 0,
    lastWordCues: 0,
    wordCount: 1,
    functionWordCount: 1,
    lowercaseCount: 0,
  };
}

function extendHeading(
  heading: Heading,
  seed: Phrase,
  isBelow: boolean,
  lines: readonly FlyerLine[],
  groupedLines: readonly FlyerLine[],
): void {
  const { phrases, links } = heading;
  let edge = seed;
  while (phrases.length < MAX_HEADING_LINE_COUNT) {
    const line = findAdjacentLine(lines, edge.line, isBelow);
    if (!line || groupedLines.includes(line) || hasCue(isBelow ? line : edge.line, CUES.invitation | CUES.titleLabel))
      return;
    const phrase = findLinkedPhrase(line);
    if (!phrase) return;
    const wordCount = phrases.reduce((sum, part) => sum + part.wordCount, 0);
    const score = isBelow
      ? scoreLink(edge, phrase, phrase, seed, wordCount)
      : scoreLink(phrase, edge, phrase, seed, wordCount);
    links.push({ phrase, isBelow, score });
    if (score <= 0) return;
    if (isBelow) phrases.push(phrase);
    else phrases.unshift(phrase);
    edge = phrase;
  }
}

/** Grows a heading from `seed` downward and then upward, over the `lines` that are not in `groupedLines`. */
export function groupHeading(seed: Phrase, lines: readonly FlyerLine[], groupedLines: readonly FlyerLine[]): Heading {
  const heading: Heading = { phrases: [seed], links: [] };
  extendHeading(heading, seed, true, lines, groupedLines);
  const last = heading.phrases[heading.phrases.length - 1] ?? seed;
  if (last !== seed && isConnective(last)) {
    heading.phrases.pop();
    heading.links.length = heading.phrases.length - 1;
  }
  extendHeading(heading, seed, false, lines, groupedLines);
  return heading;
}
