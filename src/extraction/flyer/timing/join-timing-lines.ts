import { getFirstDate } from './rank-dates';
import { confirmDottedDate, confirmOrdinalWeekday, findDateBadge, joinStackedNumbers } from './recover-date';
import { type AnnotatedLine, annotateLine } from '../../annotation/annotated-line';
import { isDayName } from '../../annotation/field-spans';
import { PLAIN_WORD_BITS } from '../../annotation/line-text';
import { isTemporalSpan, type Span } from '../../grammar/span';
import { hasCategory, type Token } from '../../grammar/token';
import { joinLines } from '../../layout/join-lines';
import { getLineGap } from '../../layout/line-metrics';
import { findLineRight } from '../../layout/neighbors';
import type { Page } from '../../layout/page';
import { TIMING_CONNECTIVES } from '../../locales/en/annotation/connective-words';
import type { Flyer } from '../flyer';

/** Multiples of the text height of the larger line. */
const MAX_STACKED_GAP = 1;
const MAX_SIDE_GAP = 1.5;
const ORDINAL_SUFFIX_LENGTH = 2;
const MAX_JOINED_LINE_COUNT = 7;
/** Bounds the work on a page that is full of numbers. */
const MAX_CHAINED_LINE_COUNT = 32;

function isTimingToken({ kind, text, senses }: Token): boolean {
  if (kind === 'number') return true;
  for (const { category } of senses)
    if (category === 'month' || category === 'weekday' || category === 'meridiem' || category === 'clock') return true;
  return TIMING_CONNECTIVES.has(text);
}

/** A final "through" or period belongs to a date or time only when one precedes it. */
function endsWithTiming({ tokens }: AnnotatedLine): boolean {
  const lastToken = tokens[tokens.length - 1] as Token;
  if (lastToken.categoryBits === PLAIN_WORD_BITS && lastToken.text.length > ORDINAL_SUFFIX_LENGTH) return false;
  if (lastToken.text !== '.' && !isTimingToken(lastToken)) return false;
  const hasTrailingMark = tokens.length > 1 && (lastToken.text === '.' || TIMING_CONNECTIVES.has(lastToken.text));
  return !hasTrailingMark || isTimingToken(tokens[tokens.length - 2] as Token);
}

/** Two complete values are not joined. A lone weekday is complete: the resolver merges it with any date. */
function canContinue(line: AnnotatedLine, next: AnnotatedLine): boolean {
  const firstToken = next.tokens[0];
  const lastSpan = line.fieldSpans.length > 0 ? line.fieldSpans[line.fieldSpans.length - 1] : undefined;
  if (!firstToken || !isTimingToken(firstToken)) return false;
  const nextSpan = next.fieldSpans[0]?.startIndex === 0 ? next.fieldSpans[0] : undefined;
  // The number in "Studio 2" is no day, and a day above a complete time is no hour.
  if (lastSpan?.endIndex !== line.tokens.length)
    return !nextSpan || !hasCategory(line.tokens[line.tokens.length - 1], 'digits');
  if (nextSpan) return false;
  return firstToken.kind !== 'number' || isDayName(lastSpan) || hasCategory(firstToken, 'year');
}

function findContinuation(
  lines: readonly AnnotatedLine[],
  line: AnnotatedLine,
  index: number,
): AnnotatedLine | undefined {
  const right = findLineRight(lines, index);
  const isRightNear = right && right.left - line.right <= MAX_SIDE_GAP * Math.max(line.textHeight, right.textHeight);
  if (isRightNear && right.fieldSpans[0]?.startIndex !== 0 && canContinue(line, right)) return right;
  const { below } = line;
  return below && getLineGap(line, below) <= MAX_STACKED_GAP && canContinue(line, below) ? below : undefined;
}

function crossesLines(span: Span, chain: readonly AnnotatedLine[]): boolean {
  let offset = -1;
  return chain.some((line) => {
    offset += line.text.length + 1;
    return span.start < offset && offset < span.end;
  });
}

/** Returns `line` and the lines that can continue the date or time that ends it. */
function collectChain(
  lines: readonly AnnotatedLine[],
  line: AnnotatedLine,
  continuation: AnnotatedLine,
): AnnotatedLine[] {
  const chain = [line];
  let next: AnnotatedLine | undefined = continuation;
  while (next && chain.push(next) < MAX_JOINED_LINE_COUNT && endsWithTiming(next))
    next = findContinuation(lines, next, lines.indexOf(next));
  return chain;
}

/** Returns `chain` as one line if a date or time then runs across its line breaks. */
function joinChain(chain: AnnotatedLine[], page: Page): AnnotatedLine | null {
  const pageLine = joinLines(page, chain);
  const isJoined = (span: Span): boolean =>
    span.kind === 'endDate' || (isTemporalSpan(span) && crossesLines(span, chain));
  if (!pageLine.spans.some(isJoined)) return null;
  const line = annotateLine(pageLine);
  line.above = chain[0]?.above;
  line.below = chain[chain.length - 1]?.below;
  line.parts = chain;
  return line;
}

function joinChains({ page, lines }: Flyer): AnnotatedLine[] {
  const joinedLines: AnnotatedLine[] = [];
  const chainedLines: AnnotatedLine[] = [];
  for (let index = 0; index < lines.length && chainedLines.length < MAX_CHAINED_LINE_COUNT; index++) {
    const line = lines[index] as AnnotatedLine;
    const continuation = endsWithTiming(line) && findContinuation(lines, line, index);
    if (!continuation || chainedLines.includes(line)) continue;
    const chain = collectChain(lines, line, continuation);
    chainedLines.push(...chain);
    const joinedLine = joinChain(chain, page);
    if (joinedLine) joinedLines.push(joinedLine);
  }
  return joinedLines;
}

function replaceLines(lines: AnnotatedLine[], replacements: AnnotatedLine[]): AnnotatedLine[] {
  if (replacements.length === 0) return lines;
  const replacedLines = new Set<AnnotatedLine>();
  for (const { parts } of replacements) for (const part of parts ?? []) replacedLines.add(part);
  const isReplaced = (line: AnnotatedLine): boolean => line.parts?.some(isReplaced) ?? replacedLines.has(line);
  return replacements.concat(lines.filter((line) => !isReplaced(line)));
}

function statesMonthAndDay(span: Span): boolean {
  const date = getFirstDate(span);
  return date?.type === 'calendar' && (date.month !== null || span.kind !== 'date');
}

/**
 * Returns the lines of `flyer` that have spans, with each date or time that is stacked or wrapped over several lines
 * ("SAT", "MAR", "13") joined into one line. Looser forms are read only on a page that has no other date.
 */
export function joinTimingLines(flyer: Flyer): AnnotatedLine[] {
  const spanLines = flyer.lines.filter(({ spans }) => spans.length > 0);
  const lines = replaceLines(spanLines, joinChains(flyer));
  for (const { fieldSpans } of lines) for (const span of fieldSpans) if (statesMonthAndDay(span)) return lines;
  const badge = findDateBadge(flyer.lines);
  const recoverDate = (line: AnnotatedLine): AnnotatedLine | null =>
    joinStackedNumbers(line, flyer.page) ?? confirmDottedDate(line) ?? confirmOrdinalWeekday(line);
  const candidates = badge.length > 0 ? [joinChain(badge, flyer.page)] : flyer.lines.map(recoverDate);
  const dateLines = candidates.filter((line) => line !== null);
  return replaceLines(lines, dateLines);
}
