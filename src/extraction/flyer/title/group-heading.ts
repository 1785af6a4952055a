import { scoreLink } from './score-link';
import { findTitlePhrase, isConnective } from './title-phrases';
import { findLineAbove, findLineBelow } from '../../layout/neighbors';
import { CONTINUATIONS } from '../../locales/en/flyer/connective-words';
import { CUES, hasCue } from '../cue-kinds';
import { type FlyerLine, getLineGap } from '../flyer';
import { getFirstText, type Phrase } from '../phrase';

const MAX_HEADING_LINE_COUNT = 6;
/** A line below this fraction of a heading's text height can be a sticker or a logo between its lines. */
const MIN_PEER_SIZE = 0.7;
/** Multiple of the text height. */
const MAX_PEER_GAP = 0.6;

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

/** Returns the line next to `line`, past any small text that lies between two closely set large lines. */
function findAdjacentLine(lines: readonly FlyerLine[], line: FlyerLine, isBelow: boolean): FlyerLine | undefined {
  const nearest = isBelow ? line.below : line.above;
  const minTextHeight = MIN_PEER_SIZE * line.textHeight;
  if (!nearest || nearest.textHeight >= minTextHeight || CONTINUATIONS.has(getFirstText(nearest))) return nearest;
  const peer = (isBelow ? findLineBelow : findLineAbove)(lines, lines.indexOf(line), minTextHeight);
  return peer && (isBelow ? getLineGap(line, peer) : getLineGap(peer, line)) <= MAX_PEER_GAP ? peer : nearest;
}

/** A line that consists of "&" has no word, yet joins the lines around it. */
function findLinkedPhrase(line: FlyerLine): Phrase | null {
  if (line.tokens.length > 1 || !CONTINUATIONS.has(getFirstText(line))) return findTitlePhrase(line);
  return { line, startIndex: 0, endIndex: 1, cues: 0, lastWordCues: 0, wordCount: 1, functionWordCount: 1, lowercaseCount: 0 };
}

function extendHeading(heading: Heading, seed: Phrase, isBelow: boolean, lines: readonly FlyerLine[], groupedLines: ReadonlySet<FlyerLine>): void {
  const { phrases, links } = heading;
  let edge = seed;
  while (phrases.length < MAX_HEADING_LINE_COUNT && !edge.line.isRotated) {
    const line = findAdjacentLine(lines, edge.line, isBelow);
    if (!line || groupedLines.has(line) || hasCue(isBelow ? line : edge.line, CUES.invitation | CUES.titleLabel)) return;
    const phrase = findLinkedPhrase(line);
    if (!phrase) return;
    const wordCount = phrases.reduce((sum, part) => sum + part.wordCount, 0);
    const score = isBelow ? scoreLink(edge, phrase, phrase, wordCount) : scoreLink(phrase, edge, phrase, wordCount);
    links.push({ phrase, isBelow, score });
    if (score <= 0) return;
    if (isBelow) phrases.push(phrase);
    else phrases.unshift(phrase);
    edge = phrase;
  }
}

/** Grows a heading from `seed` downward and then upward, over the `lines` that are not in `groupedLines`. */
export function groupHeading(seed: Phrase, lines: readonly FlyerLine[], groupedLines: ReadonlySet<FlyerLine>): Heading {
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

/** Returns the lines of `heading` with the decision on `link` reversed. */
export function reverseLink({ phrases }: Heading, { phrase, isBelow }: Link): Phrase[] {
  const index = phrases.indexOf(phrase);
  if (index < 0) return isBelow ? [...phrases, phrase] : [phrase, ...phrases];
  return isBelow ? phrases.slice(0, index) : phrases.slice(index + 1);
}
