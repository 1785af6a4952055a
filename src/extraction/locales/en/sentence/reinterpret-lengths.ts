import type { Surroundings } from './latent-span-checks';
import { TIMER_WORDS } from './vocabulary/command-phrases';
import { isDaySpan, isTimeSpan, type Span, type SpanOf } from '../../../grammar/span';
import { getTokenText, type Token } from '../../../grammar/token';
import { createAnaphoricDate } from '../../../grammar/values';
import { MINUTES_PER_DAY } from '../../../resolution/calendar-math';

function reinterpretDuration(
  tokens: readonly Token[],
  span: SpanOf<'duration'>,
  isOnlySpan: boolean,
  { hasTime }: Surroundings,
): Span {
  const value = span.value.amount;
  const previousWord = getTokenText(tokens, span.startIndex - 1);
  const earlierWord = getTokenText(tokens, span.startIndex - 2);
  if (previousWord === 'before' && earlierWord === 'me') {
    const startIndex = span.startIndex - 1;
    return {
      ...span,
      kind: 'leadTime',
      value,
      isLatent: false,
      startIndex,
      start: (tokens[startIndex] as Token).start,
    };
  }
  if (!TIMER_WORDS.has(previousWord === 'me' ? earlierWord : previousWord)) return span;
  if (isOnlySpan && !span.isLatent) return { ...span, kind: 'relativeTime', value };
  return hasTime && tokens[span.endIndex]?.kind !== 'word'
    ? { ...span, kind: 'leadTime', value, isLatent: false }
    : span;
}

/** Without a reminder request, the lead time in "wedding on June 12, rehearsal the day before" dates another event. */
function datesEarlierEvent(
  tokens: readonly Token[],
  { isLatent, endIndex }: Span,
  nextSpan: Span | undefined,
): boolean {
  const hasObject = tokens[endIndex]?.kind === 'word' && !(nextSpan?.startIndex === endIndex && isTimeSpan(nextSpan));
  return isLatent && !hasObject;
}

/**
 * Settles what each length in a reminder request measures, in place. Without another timing, "a reminder for 20
 * minutes" and "a 20 minute reminder" count from now. With a time, they and "before 20 minutes" are lead times.
 */
export function reinterpretLengths(tokens: readonly Token[], spans: Span[], surroundings: Surroundings): void {
  let followsDay = false;
  spans.forEach((span, index) => {
    followsDay ||= isDaySpan(span);
    if (span.kind === 'duration' && span.value.unit === 'minute') {
      spans[index] = reinterpretDuration(tokens, span, spans.length === 1, surroundings);
    } else if (
      span.kind === 'leadTime' &&
      spans.length === 1 &&
      TIMER_WORDS.has(getTokenText(tokens, span.endIndex - 1))
    ) {
      spans[index] = { ...span, kind: 'relativeTime' };
    } else if (
      span.kind === 'leadTime' &&
      span.value % MINUTES_PER_DAY === 0 &&
      followsDay &&
      datesEarlierEvent(tokens, span, spans[index + 1])
    ) {
      const value = createAnaphoricDate({ amount: -span.value / MINUTES_PER_DAY, unit: 'day' });
      spans[index] = { ...span, kind: 'date', value, isLatent: false };
    }
  });
}
