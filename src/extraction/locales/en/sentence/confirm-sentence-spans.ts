import { isConfirmed, precedesEventNoun, type Surroundings } from './latent-span-checks';
import { reinterpretLengths } from './reinterpret-lengths';
import { NON_REMINDER_LEADS, REMINDER_WORDS, TITLE_INTRODUCERS } from './vocabulary/command-phrases';
import { EXCEPTION_CUES } from './vocabulary/timing-phrases';
import { isDaySpan, isTemporalSpan, type Span } from '../../../grammar/span';
import { getTokenText, hasCategory, type Token } from '../../../grammar/token';

/** "At 5 Spice" names a place when the sentence has one event and another time. */
function rejectNumberedName(tokens: readonly Token[], spans: Span[]): void {
  const times = spans.filter((span) => span.kind === 'time' && !span.isLatent);
  if (spans.filter(isDaySpan).length > 1) return;
  const name = times.find(
    ({ startIndex, endIndex }) =>
      tokens[startIndex]?.isCapitalized === false &&
      hasCategory(tokens[endIndex - 1], 'digits') &&
      hasCategory(tokens[endIndex], 'name') &&
      tokens[endIndex]?.isCapitalized,
  );
  if (name) name.isLatent = true;
}

/** The weekday in "at Fat Tuesdays tomorrow" ends a name, because another day follows it. */
function endsPlaceName(tokens: readonly Token[], span: Span, next: Span | undefined): boolean {
  if (next?.kind !== 'date' || next.isLatent || (span.ruleId !== 'weekday' && span.ruleId !== 'plural-weekday'))
    return false;
  const preposition = getTokenText(tokens, span.startIndex - 2);
  const isAdjacent = next.startIndex === span.endIndex || getTokenText(tokens, span.endIndex) === 'on';
  return (
    isAdjacent &&
    (preposition === 'at' || (preposition === 'to' && tokens[span.startIndex - 1]?.isCapitalized === true)) &&
    hasCategory(tokens[span.startIndex - 1], 'name')
  );
}

/** The adjective in "named Quarterly Review" states no rule. */
function startsLiteralTitle(tokens: readonly Token[], span: Span): boolean {
  return span.ruleId === 'frequency' && TITLE_INTRODUCERS.findEnd(tokens, span.startIndex - 1) === span.startIndex;
}

/** Beside another day, "yesterday" and "last Friday" are background. */
function isPastDay({ kind, value }: Span): boolean {
  if (kind !== 'date') return false;
  return value.type === 'weekday'
    ? value.modifier === 'last'
    : value.type === 'offset' && value.base === null && value.offset.amount < 0 && !value.isAnaphoric;
}

/** In "plan next week's meals on Sunday" and "renew for 2 years on May 1", the last date alone is the timing. */
function describesTaskObject(tokens: readonly Token[], span: Span, { hasDate, hasRecurrence }: Surroundings): boolean {
  if (!hasDate || hasRecurrence) return false;
  if (span.kind === 'period')
    return getTokenText(tokens, span.endIndex) === "'s" && !precedesEventNoun(tokens, { endIndex: span.endIndex + 1 });
  if (span.kind !== 'duration' || (span.value.unit !== 'month' && span.value.unit !== 'year')) return false;
  return getTokenText(tokens, span.endIndex) === 'on' || hasCategory(tokens[span.endIndex], 'relativeDay');
}

/** The days in "every Monday except next week" neither start nor end the series. */
function isException(tokens: readonly Token[], span: Span): boolean {
  const { startIndex } = span;
  return (
    isDaySpan(span) &&
    [1, 2, 3].some(
      (distance) => startIndex >= distance && EXCEPTION_CUES.findEnd(tokens, startIndex - distance) === startIndex,
    )
  );
}

/** Settles the latent `spans` in place, using what the whole sentence states. */
export function confirmSentenceSpans(tokens: readonly Token[], spans: Span[]): void {
  const surroundings: Surroundings = {
    tokens,
    hasDay: false,
    hasDate: false,
    hasTime: false,
    hasRecurrence: false,
    followsTiming: false,
    precedesTiming: false,
  };
  let hasLength = false;
  let dayCount = 0;
  let timeCount = 0;
  let hasReminderWord: boolean | undefined;
  for (const span of spans) {
    hasLength ||= span.kind === 'duration' || span.kind === 'leadTime';
    if (span.isLatent) continue;
    if (isDaySpan(span)) dayCount++;
    surroundings.hasDate ||= span.kind === 'date';
    if (span.kind === 'time') timeCount++;
    surroundings.hasTime ||= span.kind === 'time' || span.kind === 'timeRange';
    surroundings.hasRecurrence ||= span.kind === 'recurrence' || span.kind === 'weekdays';
    if (span.kind === 'leadTime') {
      hasReminderWord ??= tokens.some(({ text }) => REMINDER_WORDS.has(text));
      span.isLatent = !hasReminderWord || NON_REMINDER_LEADS.has(getTokenText(tokens, span.startIndex - 1));
    }
  }
  surroundings.hasDay = dayCount > 0;
  if (hasLength) reinterpretLengths(tokens, spans, surroundings);
  if (timeCount === 2) rejectNumberedName(tokens, spans);
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index] as Span;
    if (!span.isLatent) {
      span.isLatent =
        endsPlaceName(tokens, span, spans[index + 1]) ||
        (dayCount > 1 && isPastDay(span)) ||
        describesTaskObject(tokens, span, surroundings) ||
        (surroundings.hasRecurrence && isException(tokens, span));
      continue;
    }
    const previous = index > 0 ? spans[index - 1] : undefined;
    const next = spans[index + 1];
    const gapStart = span.startIndex - (span.startIndex > 0 && tokens[span.startIndex - 1]?.kind === 'symbol' ? 1 : 0);
    surroundings.followsTiming = previous !== undefined && isTemporalSpan(previous) && previous.endIndex >= gapStart;
    surroundings.precedesTiming = next !== undefined && isTemporalSpan(next) && next.startIndex === span.endIndex;
    span.isLatent = !isConfirmed(span, surroundings) || startsLiteralTitle(tokens, span);
  }
}
