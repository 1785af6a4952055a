import { isContentWord } from './line-roles';
import { isDaySpan, type Span } from '../../grammar/span';
import { hasCategory, type Token } from '../../grammar/token';
import type { DateExpression } from '../../grammar/values';
import type { PageLine } from '../../layout/page';
import { formatEpochDay, getWeekdayOnOrAfter } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import type { ExtractionContext } from '../../types';

const MAX_SENT_AGE_DAYS = 364;

/** Apps print every time of day with a colon, so "7pm" and "7.30" are never timestamps. */
export function isClockToken(token: Token | undefined): boolean {
  return token?.kind === 'number' && token.text.includes(':');
}

/** Returns whether several of `lines` are the month of a date badge, whose day is a line of its own. */
export function hasDateBadges(lines: readonly PageLine[]): boolean {
  return lines.filter(({ tokens }) => tokens.length === 1 && hasCategory(tokens[0], 'month')).length > 1;
}

export function hasDay({ spans }: PageLine): boolean {
  return spans.some(isDaySpan);
}

export function hasClock({ tokens }: PageLine): boolean {
  return tokens.some(isClockToken);
}

function isTimestampSpan({ kind, isLatent, startIndex, endIndex }: Span, tokens: readonly Token[]): boolean {
  return !isLatent && (kind === 'date' || (kind === 'time' && tokens.slice(startIndex, endIndex).some(isClockToken)));
}

/** Returns the index of the first token of the date and clock time that end `line`, or -1. */
export function findTimestampStart({ tokens, spans }: PageLine): number {
  let startIndex = -1;
  for (let index = spans.length - 1; index >= 0; index--) {
    const span = spans[index];
    if (!span || span.isLatent) continue;
    const gap = tokens.slice(span.endIndex, startIndex < 0 ? tokens.length : startIndex);
    if (!isTimestampSpan(span, tokens) || gap.some((token) => token.text === '?' || isContentWord(token))) break;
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
  const span = spans.find(({ kind, isLatent, ruleId }) => kind === 'date' && (!isLatent || ruleId === 'days-ago'));
  return span?.kind === 'date' ? span.value : undefined;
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
