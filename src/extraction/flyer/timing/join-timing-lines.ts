import { createFlyerLine, type Flyer, type FlyerLine, getLineGap } from '../flyer';
import { getLastText } from '../phrase';
import type { Category } from '../../grammar/categories';
import { isTemporalSpan, type Span } from '../../grammar/span';
import { confirmDottedDate, findDateBadge } from './recover-date';
import { isDayName } from '../field-spans';
import { getFirstDate } from './rank-dates';
import { hasCategory, type Token } from '../../grammar/token';
import { joinLines } from '../../layout/join-lines';
import { findLineRight } from '../../layout/neighbors';
import { TIMING_CONNECTIVES } from '../../locales/en/flyer/connective-words';

const TIMING_CATEGORIES = new Set<Category>(['month', 'weekday', 'meridiem', 'clock']);
/** Multiples of the text height of the larger line. */
const MAX_STACKED_GAP = 1;
const MAX_SIDE_GAP = 1.5;
const MAX_JOINED_LINE_COUNT = 7;
/** Bounds the work on a page that is full of numbers. */
const MAX_CHAIN_COUNT = 12;

interface TimingLines {
  lines: FlyerLine[];
  /** The lines that each joined line replaces. */
  joinedParts: Map<FlyerLine, FlyerLine[]>;
}

function isTimingToken(token: Token | undefined): boolean {
  if (token === undefined) return false;
  return (
    token.kind === 'number' ||
    TIMING_CONNECTIVES.has(token.text) ||
    token.senses.some((sense) => TIMING_CATEGORIES.has(sense.category))
  );
}

/** Two complete values are not joined. A lone weekday is complete: the resolver merges it with any date. */
function canContinue(line: FlyerLine, next: FlyerLine): boolean {
  const firstToken = next.tokens[0];
  const lastSpan = line.fieldSpans[line.fieldSpans.length - 1];
  if (!firstToken || !isTimingToken(firstToken)) return false;
  if (lastSpan?.endIndex !== line.tokens.length) return true;
  if (next.fieldSpans[0]?.startIndex === 0) return false;
  return firstToken.kind !== 'number' || isDayName(lastSpan) || hasCategory(firstToken, 'year');
}

function findContinuation(lines: readonly FlyerLine[], line: FlyerLine, index: number): FlyerLine | undefined {
  if (!isTimingToken(line.tokens[line.tokens.length - (getLastText(line) === '.' ? 2 : 1)])) return undefined;
  const right = findLineRight(lines, index);
  const isRightNear = right && right.left - line.right <= MAX_SIDE_GAP * Math.max(line.textHeight, right.textHeight);
  if (isRightNear && right.fieldSpans[0]?.startIndex !== 0 && canContinue(line, right)) return right;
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

/** Returns the runs of lines in which each line can continue the date or time that ends the previous one. */
function listChains(lines: readonly FlyerLine[]): FlyerLine[][] {
  const continuations = new Map<FlyerLine, FlyerLine>();
  lines.forEach((line, index) => {
    const continuation = findContinuation(lines, line, index);
    if (continuation) continuations.set(line, continuation);
  });
  const chains: FlyerLine[][] = [];
  continuations.forEach((_continuation, line) => {
    const chain = [line];
    for (
      let next = continuations.get(line);
      next && chain.length < MAX_JOINED_LINE_COUNT;
      next = continuations.get(next)
    ) {
      chain.push(next);
    }
    for (const part of chain) continuations.delete(part);
    chains.push(chain);
  });
  return chains;
}

function replaceLines(timingLines: TimingLines, parts: FlyerLine[], replacement: FlyerLine): void {
  timingLines.lines = timingLines.lines.filter(
    (line) => !(timingLines.joinedParts.get(line) ?? [line]).some((part) => parts.includes(part)),
  );
  timingLines.lines.unshift(replacement);
  timingLines.joinedParts.set(replacement, parts);
}

/** Replaces `chain` with one line if a date or time then runs across its line breaks. */
function joinChain(timingLines: TimingLines, chain: FlyerLine[], page: Page): void {
  const joinedLine = joinLines(page, chain);
  if (!joinedLine.spans.some((span) => isTemporalSpan(span) && crossesLines(span, chain))) return;
  const replacement = createFlyerLine(joinedLine);
  replacement.above = chain[0]?.above;
  replacement.below = chain[chain.length - 1]?.below;
  replaceLines(timingLines, chain, replacement);
}

function statesMonthAndDay(span: Span): boolean {
  const date = getFirstDate(span);
  return date?.type === 'calendar' && (date.month !== null || span.kind !== 'date');
}

function hasDayOfMonth({ lines }: TimingLines): boolean {
  return lines.some((line) => line.fieldSpans.some(statesMonthAndDay));
}

/**
 * Returns the lines of `flyer` that have spans, with each date or time that is stacked or wrapped over several lines
 * ("SAT", "MAR", "13") joined into one line. Looser forms are read only on a page that has no other date.
 */
export function joinTimingLines({ page, lines }: Flyer): TimingLines {
  const timingLines: TimingLines = { lines: lines.filter((line) => line.spans.length > 0), joinedParts: new Map() };
  for (const chain of listChains(lines).slice(0, MAX_CHAIN_COUNT)) joinChain(timingLines, chain, page);
  if (hasDayOfMonth(timingLines)) return timingLines;
  const badge = findDateBadge(lines);
  if (badge.length > 0) {
    joinChain(timingLines, badge, page);
    return timingLines;
  }
  for (const line of lines) {
    const dateLine = timingLines.joinedParts.size < MAX_CHAIN_COUNT && confirmDottedDate(line);
    if (dateLine) replaceLines(timingLines, [line], dateLine);
  }
  return timingLines;
}
