import { createFlyerLine, type Flyer, type FlyerLine, getLineGap } from '../flyer';
import { getLastText } from '../phrase';
import type { Category } from '../../grammar/categories';
import { isTemporalSpan, type Span } from '../../grammar/span';
import type { Token } from '../../grammar/token';
import { joinLines } from '../../layout/join-lines';
import { findLineRight } from '../../layout/neighbors';
import { TIMING_CONNECTIVES } from '../../locales/en/flyer/connective-words';

const TIMING_CATEGORIES = new Set<Category>(['month', 'weekday', 'meridiem', 'clock']);
/** Multiples of the text height of the larger line. */
const MAX_STACKED_GAP = 1;
const MAX_SIDE_GAP = 1.5;
const MAX_JOINED_LINE_COUNT = 5;

function isTimingToken(token: Token | undefined): boolean {
  if (token === undefined) return false;
  return (
    token.kind === 'number' ||
    TIMING_CONNECTIVES.has(token.text) ||
    token.senses.some((sense) => TIMING_CATEGORIES.has(sense.category))
  );
}

/** A lone weekday is complete too: the resolver merges it with a date from another line. */
function isInTimingSpan(line: FlyerLine, tokenIndex: number): boolean {
  return line.fieldSpans.some((span) => span.startIndex <= tokenIndex && tokenIndex < span.endIndex);
}

function canContinue(line: FlyerLine, next: FlyerLine): boolean {
  return isTimingToken(next.tokens[0]) && !(isInTimingSpan(line, line.tokens.length - 1) && isInTimingSpan(next, 0));
}

function findContinuation(lines: readonly FlyerLine[], line: FlyerLine, index: number): FlyerLine | undefined {
  if (!isTimingToken(line.tokens[line.tokens.length - (getLastText(line) === '.' ? 2 : 1)])) return undefined;
  const right = findLineRight(lines, index);
  const isRightNear = right && right.left - line.right <= MAX_SIDE_GAP * Math.max(line.textHeight, right.textHeight);
  if (isRightNear && !isInTimingSpan(right, 0) && canContinue(line, right)) return right;
  const { below } = line;
  return below && getLineGap(line, below) <= MAX_STACKED_GAP && canContinue(line, below) ? below : undefined;
}

function crossesLines(span: Span, chain: readonly FlyerLine[]): boolean {
  let offset = -1;
  return chain.some((line) => {
    offset += line.text.length + 1;
    return span.start < offset && offset < span.end;
  });
}

/**
 * Returns the lines of `flyer` that have spans, with each date or time that is stacked or wrapped over several lines
 * ("SAT", "MAR", "13") joined into one line.
 */
export function joinTimingLines({ page, lines }: Flyer): FlyerLine[] {
  const continuations = new Map<FlyerLine, FlyerLine>();
  lines.forEach((line, index) => {
    const continuation = findContinuation(lines, line, index);
    if (continuation) continuations.set(line, continuation);
  });
  const joinedLines: FlyerLine[] = [];
  const replacedLines = new Set<FlyerLine>();
  continuations.forEach((continuation, line) => {
    if (replacedLines.has(line)) return;
    const chain = [line];
    for (let next: FlyerLine | undefined = continuation; next; next = continuations.get(next)) {
      if (chain.push(next) === MAX_JOINED_LINE_COUNT) break;
    }
    const joinedLine = joinLines(page, chain);
    if (!joinedLine.spans.some((span) => isTemporalSpan(span) && crossesLines(span, chain))) return;
    for (const part of chain) replacedLines.add(part);
    joinedLines.push({ ...createFlyerLine(joinedLine), above: line.above, below: chain[chain.length - 1]?.below });
  });
  return lines.filter((line) => line.spans.length > 0 && !replacedLines.has(line)).concat(joinedLines);
}
