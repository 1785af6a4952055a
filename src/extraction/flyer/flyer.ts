import { joinSpacedWords } from './join-spaced-words';
import { type AnnotatedLine, annotateLine } from '../annotation/annotated-line';
import type { CueMask } from '../annotation/cues';
import { getLineGap } from '../layout/line-metrics';
import { findLineAbove, findLineBelow } from '../layout/neighbors';
import type { Page, PageLine } from '../layout/page';
import { ARTICLES, CONTINUATIONS, TIMING_CONNECTIVES } from '../locales/en/annotation/connective-words';

export interface Flyer {
  page: Page;
  /** In reading order. */
  lines: AnnotatedLine[];
  /** Union of the cues of all lines. */
  cues: CueMask;
}

/** Multiple of the text height of the larger line. */
const MAX_NEIGHBOR_GAP = 1.6;
const CONNECTIVES = [ARTICLES, CONTINUATIONS, TIMING_CONNECTIVES];

/** OCR reads an ornament or an icon as a lone letter or a few symbols, which would separate related lines. */
function isText({ tokens }: PageLine): boolean {
  const token = tokens[0];
  if (!token) return false;
  if (tokens.length > 1) return token.kind !== 'symbol' || tokens.some(({ kind }) => kind !== 'symbol');
  const { kind, text } = token;
  return kind === 'number' || text.length > 1 || CONNECTIVES.some((words) => words.has(text));
}

/** Sets the neighbors of `lines`, which are in reading order, in place. */
function linkLines(page: Page, lines: AnnotatedLine[]): Flyer {
  let cues = 0;
  let index = 0;
  let previous: AnnotatedLine | undefined;
  for (const line of lines) {
    if (previous && previous.below === line && !previous.isRotated) {
      line.above = previous;
    } else {
      const above = findLineAbove(lines, index);
      if (above && getLineGap(above, line) <= MAX_NEIGHBOR_GAP) line.above = above;
    }
    const below = findLineBelow(lines, index++);
    if (below && getLineGap(line, below) <= MAX_NEIGHBOR_GAP) line.below = below;
    cues |= line.cues;
    previous = line;
  }
  return { page, lines, cues };
}

/** `pageLines` is `page.lines` or a subsequence of it. */
export function createFlyer(page: Page, pageLines: readonly PageLine[]): Flyer {
  return linkLines(page, joinSpacedWords(page, pageLines.filter(isText)).map(annotateLine));
}
