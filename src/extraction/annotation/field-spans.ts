import type { ParsedLine } from '../grammar/parse-line';
import type { Span } from '../grammar/span';
import { hasCategory, type Token } from '../grammar/token';
import type { ClockTime } from '../grammar/values';

/** Returns whether `span` has a form that titles and venue names do not contain. */
function isExplicit(span: Span): boolean {
  if (span.kind === 'period') return span.value.monthCount !== undefined;
  if (span.isLatent) return false;
  switch (span.kind) {
    case 'date':
      return span.value.type === 'calendar' && (span.value.month !== null || span.value.weekday !== null);
    case 'dateRange':
    case 'dateList':
    case 'endDate':
    case 'time':
    case 'timeRange':
    case 'endTime':
    case 'doorsTime':
    case 'timeZone':
    case 'address':
    case 'contact':
    case 'link':
    case 'price':
      return true;
    default:
      return false;
  }
}

/** Returns whether `span` names a day in words that a title may also use: "Taco Tuesday", "A Brighter Tomorrow". */
export function isDayName(span: Span): boolean {
  const { kind } = span;
  return (kind === 'date' || kind === 'weekdays' || kind === 'recurrence') && !span.isLatent && !isExplicit(span);
}

export function isClockSpan({ kind }: Span): boolean {
  return kind === 'time' || kind === 'timeRange' || kind === 'doorsTime';
}

export function getStartClock(span: Span | undefined): ClockTime | undefined {
  if (!span) return undefined;
  if (span.kind === 'timeRange') return span.value.start;
  return span.kind === 'time' || span.kind === 'doorsTime' || span.kind === 'endTime' ? span.value : undefined;
}

/** Returns whether two spans start at one clock time. A missing AM or PM matches both. */
export function isSameTime(first: Span | undefined, second: Span | undefined): boolean {
  const firstClock = getStartClock(first);
  const secondClock = getStartClock(second);
  if (!firstClock || !secondClock) return false;
  if (firstClock.meridiem && secondClock.meridiem && firstClock.meridiem !== secondClock.meridiem) return false;
  return firstClock.hour % 12 === secondClock.hour % 12 && firstClock.minute === secondClock.minute;
}

/** "Noon Concert", or "MIDNIGHT" alone on a line. */
function isTimeInName(tokens: readonly Token[], span: Span): boolean {
  if (span.endIndex !== 1 || span.kind !== 'time' || tokens[0]?.kind !== 'word') return false;
  return tokens.length === 1 || hasCategory(tokens[1], 'name');
}

/** A day's name states the day when it stands beside a date or time, or beside no other name. */
function areDayNamesFields(tokens: readonly Token[], spans: readonly Span[]): boolean {
  let hasName = false;
  let index = 0;
  for (const span of spans) {
    if (isDayName(span) || (span.kind === 'period' && !span.isLatent && span.startIndex === index && index > 0)) {
      while (index < span.startIndex) hasName = hasCategory(tokens[index++], 'name') || hasName;
      index = span.endIndex;
    } else if (isExplicit(span) && (isClockSpan(span) || span.kind.startsWith('date'))) {
      return true;
    }
  }
  while (!hasName && index < tokens.length) hasName = hasCategory(tokens[index++], 'name');
  return !hasName;
}

/** The month in "Wednesdays in March". */
function boundsWeekdays(span: Span, previous: Span | undefined): boolean {
  return span.kind === 'period' && !span.isLatent && previous?.endIndex === span.startIndex && isDayName(previous);
}

/** Returns the spans of `line` that state a date, time, address or detail, and so belong to no title or venue. */
export function listFieldSpans({ tokens, spans }: Pick<ParsedLine, 'tokens' | 'spans'>): Span[] {
  const onlySpan = spans.length === 1 ? spans[0] : undefined;
  if (onlySpan && isExplicit(onlySpan)) return isTimeInName(tokens, onlySpan) ? [] : spans;
  let hasDayNameFields: boolean | undefined;
  return spans.filter(
    (span, index) =>
      isExplicit(span) ||
      ((isDayName(span) || boundsWeekdays(span, spans[index - 1])) &&
        (hasDayNameFields ??= areDayNamesFields(tokens, spans))),
  );
}
