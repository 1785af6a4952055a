import { findAdjacentLine } from './find-adjacent-line';
import { scoreLink } from './score-link';
import { findTitlePhrase, isConnective } from './title-phrases';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { getFirstText, isContinuation } from '../../annotation/line-text';
import type { Phrase } from '../../annotation/phrase';
import { INVITATION_ENDINGS, INVITATION_VERBS } from '../../locales/en/annotation/connective-words';

const MAX_HEADING_LINE_COUNT = 6;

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

/** A line that consists of "&" has no word, yet joins the lines around it. */
function findLinkedPhrase(line: AnnotatedLine): Phrase | null {
  if (line.tokens.length > 1 || !isContinuation(line)) return findTitlePhrase(line);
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

/** "Join the Chess Club for a". */
function isNamedInvitation(line: AnnotatedLine): boolean {
  return INVITATION_VERBS.has(getFirstText(line)) && INVITATION_ENDINGS.startsAt(line.tokens, line.tokens.length - 2);
}

function extendHeading(
  heading: Heading,
  seed: Phrase,
  isBelow: boolean,
  lines: readonly AnnotatedLine[],
  groupedLines: readonly AnnotatedLine[],
): void {
  const { phrases, links } = heading;
  let edge = seed;
  while (phrases.length < MAX_HEADING_LINE_COUNT) {
    const line = findAdjacentLine(lines, edge.line, isBelow);
    if (!line || groupedLines.includes(line) || hasCue(isBelow ? line : edge.line, CUES.invitation | CUES.titleLabel))
      return;
    const phrase = isNamedInvitation(line) ? null : findLinkedPhrase(line);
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
export function groupHeading(
  seed: Phrase,
  lines: readonly AnnotatedLine[],
  groupedLines: readonly AnnotatedLine[],
): Heading {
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
