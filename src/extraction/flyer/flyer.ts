import type { CueMask } from './cue-kinds';
import { listFieldSpans } from './field-spans';
import { joinSpacedWords } from './join-spaced-words';
import { matchCues } from './match-cues';
import type { Span } from '../grammar/span';
import { findLineAbove, findLineBelow } from '../layout/neighbors';
import type { LineBox, Page, PageLine } from '../layout/page';
import { ARTICLES, CONTINUATIONS, TIMING_CONNECTIVES } from '../locales/en/flyer/connective-words';

/** A page line with the features that every field's ranking reads. */
export interface FlyerLine extends PageLine {
  tokenCues: CueMask[];
  /** Union of `tokenCues`. */
  cues: CueMask;
  fieldSpans: Span[];
  /** The nearest line above, if it is close enough to be read together with this one. */
  above: FlyerLine | undefined;
  below: FlyerLine | undefined;
  /** The lines of the flyer that a joined date or time replaces. */
  parts: FlyerLine[] | undefined;
}

export interface Flyer {
  page: Page;
  /** In reading order. */
  lines: FlyerLine[];
  /** Union of the cues of all lines. */
  cues: CueMask;
}

/** Multiples of the text height of the larger line. */
const MAX_NEIGHBOR_GAP = 1.6;
const MAX_BLOCK_GAP = 0.9;
/** Doublings of the text height. */
const MAX_BLOCK_SIZE_DIFFERENCE = 0.7;

export function createFlyerLine(line: PageLine): FlyerLine {
  const { left, top, right, bottom, textHeight, isRotated, lineIndex, text, tokens, spans } = line;
  const tokenCues = matchCues(tokens);
  return {
    left,
    top,
    right,
    bottom,
    textHeight,
    isRotated,
    lineIndex,
    text,
    tokens,
    spans,
    tokenCues,
    cues: combineCues(tokenCues, 0, tokenCues.length),
    fieldSpans: listFieldSpans(line),
    above: undefined,
    below: undefined,
    parts: undefined,
  };
}

/** OCR reads an ornament or an icon as a lone letter or a few symbols, which would separate related lines. */
function isText({ tokens }: PageLine): boolean {
  const token = tokens[0];
  if (!token) return false;
  if (tokens.length > 1) return tokens.some(({ kind }) => kind !== 'symbol');
  const { kind, text } = token;
  return (
    kind === 'number' ||
    text.length > 1 ||
    ARTICLES.has(text) ||
    CONTINUATIONS.has(text) ||
    TIMING_CONNECTIVES.has(text)
  );
}

/** `pageLines` is `page.lines` or a subsequence of it. */
export function createFlyer(page: Page, pageLines: readonly PageLine[]): Flyer {
  const lines = joinSpacedWords(page, pageLines.filter(isText)).map(createFlyerLine);
  let cues = 0;
  lines.forEach((line, index) => {
    const above = findLineAbove(lines, index);
    const below = findLineBelow(lines, index);
    if (above && getLineGap(above, line) <= MAX_NEIGHBOR_GAP) line.above = above;
    if (below && getLineGap(line, below) <= MAX_NEIGHBOR_GAP) line.below = below;
    cues |= line.cues;
  });
  return { page, lines, cues };
}

/** Returns the number of tokens of `line` outside its field spans. */
export function countTextTokens({ tokens, fieldSpans }: FlyerLine): number {
  let tokenCount = tokens.length;
  for (const span of fieldSpans) tokenCount -= span.endIndex - span.startIndex;
  return tokenCount;
}

/** Returns the union of `tokenCues` in `[startIndex, endIndex)`. */
export function combineCues(tokenCues: readonly CueMask[], startIndex: number, endIndex: number): CueMask {
  let cues = 0;
  for (let index = startIndex; index < endIndex; index++) cues |= tokenCues[index] ?? 0;
  return cues;
}

/** Returns the vertical gap between two stacked lines, as a multiple of the larger text height. */
export function getLineGap(upper: LineBox, lower: LineBox): number {
  return (lower.top - upper.bottom) / (upper.textHeight > lower.textHeight ? upper.textHeight : lower.textHeight);
}

/** Returns the number of doublings between the text heights of two lines. */
export function getSizeDifference(first: LineBox, second: LineBox): number {
  return Math.abs(Math.log2(first.textHeight / second.textHeight));
}

/** Returns whether two stacked lines are close enough in position and size to be one address, name or sentence. */
export function isSameBlock(upper: LineBox, lower: LineBox): boolean {
  return getLineGap(upper, lower) <= MAX_BLOCK_GAP && getSizeDifference(upper, lower) <= MAX_BLOCK_SIZE_DIFFERENCE;
}

/** Returns the gap between two lines as a fraction of the page's longer side. A horizontal gap counts half. */
export function getRelativeDistance({ bounds }: Page, first: LineBox, second: LineBox): number {
  const horizontalGap = Math.max(0, first.left - second.right, second.left - first.right);
  const verticalGap = Math.max(0, first.top - second.bottom, second.top - first.bottom);
  return (horizontalGap / 2 + verticalGap) / Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top);
}

/** Returns 0 for a line at the top of the page's text and nearly 1 for a line at the bottom. */
export function getRelativeTop({ bounds }: Page, line: LineBox): number {
  return (line.top - bounds.top) / (bounds.bottom - bounds.top);
}

/** Returns the number of doublings from the page's median text height to that of `line`. */
export function getRelativeSize(page: Page, line: LineBox): number {
  return Math.log2(line.textHeight / page.medianTextHeight);
}
