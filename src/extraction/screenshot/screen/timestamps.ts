import { isClockToken, isContentWord } from './token-kinds';
import { isDaySpan, type Span } from '../../grammar/span';
import { hasCategory, type Token } from '../../grammar/token';
import type { DateExpression } from '../../grammar/values';
import type { PageLine } from '../../layout/page';
import { formatEpochDay, getWeekdayOnOrAfter } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import type { ExtractionContext } from '../../types';

const MAX_SENT_AGE_DAYS = 364;

/** Returns whether several of `lines` are the month of a date badge, whose day is a line of its own. */
export function hasDateBadges(lines: readonly PageLine[]): boolean {
  return lines.filter(({ tokens }) => tokens.length === 1 && hasCategory(tokens[0], 'month')).length > 1;
}

export function hasDay({ spans }: PageLine): boolean {
  for (const span of spans) if (isDaySpan(span)) return true;
  return false;
}

function containsClockToken(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  for (let index = startIndex; index < endIndex; index++) if (isClockToken(tokens[index])) return true;
  return false;
}

export function hasClock({ text, tokens }: PageLine): boolean {
  return text.includes(':') && containsClockToken(tokens, 0, tokens.length);
}

/** Returns the index of the first token of the date and clock time that end `line`, or -1. */
export function findTimestampStart({ tokens, spans }: PageLine): number {
  let startIndex = -1;
  for (let spanIndex = spans.length - 1; spanIndex >= 0; spanIndex--) {
    const span = spans[spanIndex] as Span;
    if (span.isLatent) continue;
    if (span.kind !== 'date' && !(span.kind === 'time' && containsClockToken(tokens, span.startIndex, span.endIndex)))
      break;
    for (let index = span.endIndex; index < (startIndex < 0 ? tokens.length : startIndex); index++) {
      const token = tokens[index] as Token;
      if (token.text === '?' || isContentWord(token)) return startIndex;
    }
    startIndex = span.startIndex;
  }
  return startIndex;
}

/** Returns whether `line` holds only a date, a clock time or both. */
export function isTimestampLine(line: PageLine): boolean {
  const startIndex = findTimestampStart(line);
  return startIndex === 0 || (startIndex === 1 && line.tokens[0]?.kind === 'symbol');
}

/** The grammar keeps "3 days ago" latent, because no event is dated that way. A timestamp is. */
export function findSentDate(spans: readonly Span[]): DateExpression | undefined {
  for (const span of spans)
    if (span.kind === 'date' && (!span.isLatent || span.ruleId === 'days-ago')) return span.value;
  return undefined;
}

/** Returns the epoch day of a timestamp: the latest matching day up to today. A time alone means today. */
export function resolveSentDay(spans: readonly Span[], reference: Reference): number {
  const { today } = reference;
  const date = findSentDate(spans);
  if (date === undefined) return today;
  if (date.type === 'weekday') return getWeekdayOnOrAfter(today - 7, date.weekday);
  return resolveDate(date, reference, today - MAX_SENT_AGE_DAYS).epochDay;
}

/** Returns the context in which text that was written on `sentDay` is resolved. */
export function createSentContext(sentDay: number | null, { context, today }: Reference): ExtractionContext {
  return { ...context, now: `${formatEpochDay(Math.min(sentDay ?? today, today))}T00:00` };
}
