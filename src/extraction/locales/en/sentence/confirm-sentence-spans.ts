import { isDaySpan, isTemporalSpan, type Span, type SpanOf } from '../../../grammar/span';
import { getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import { isEventNoun } from '../lexicon/event-nouns';
import { BLOCKING_VERBS, COUNT_CUES, DEADLINE_CUES, NUMBERED_NOUNS } from './vocabulary/clause-phrases';
import { DETERMINERS, ITEM_NOUNS, REMINDER_WORDS } from './vocabulary/command-phrases';
import { WEAK_CORRECTION_CUES } from './vocabulary/speech-phrases';

interface Surroundings {
  tokens: readonly Token[];
  hasDay: boolean;
  hasTime: boolean;
  hasRecurrence: boolean;
  /** A day or time span ends where this span starts, or one punctuation mark before. */
  followsTiming: boolean;
  precedesTiming: boolean;
}

const MAX_NOUN_PHRASE_LENGTH = 3;

function precedesEventNoun(tokens: readonly Token[], { endIndex }: Span): boolean {
  if (ITEM_NOUNS.startsAt(tokens, endIndex)) return true;
  for (let index = endIndex; index < endIndex + MAX_NOUN_PHRASE_LENGTH && hasCategory(tokens[index], 'name'); index++) {
    if (isEventNoun(getTokenText(tokens, index))) return true;
  }
  return false;
}

function isTime(
  span: SpanOf<'time' | 'timeRange'>,
  { tokens, hasDay, hasTime, followsTiming, precedesTiming }: Surroundings,
): boolean {
  const { startIndex, endIndex } = span;
  const previousWord = getTokenText(tokens, startIndex - 1);
  if (previousWord === 'or' && hasTime) return !hasCategory(tokens[endIndex], 'name');
  if (
    hasTime ||
    NUMBERED_NOUNS.has(previousWord) ||
    (isAttached(tokens, startIndex) && previousWord !== ',' && previousWord !== '[')
  )
    return false;
  const isLoneNumber =
    'minute' in span.value &&
    span.value.meridiem === null &&
    (span.value.minute === 0 || span.value.minute % 5 !== 0 || /^\d{3,}$/.test(getTokenText(tokens, startIndex)));
  if (!isLoneNumber)
    return endIndex - startIndex === tokens.length || (hasDay && !hasCategory(tokens[endIndex], 'name'));
  if (hasCategory(tokens[endIndex], 'name') || ('hour' in span.value && span.value.hour > 12)) return false;
  if (previousWord === 'for')
    return !tokens.slice(Math.max(0, startIndex - 5), startIndex).some(({ text }) => COUNT_CUES.has(text));
  return followsTiming || precedesTiming || WEAK_CORRECTION_CUES.findEnd(tokens, startIndex - 2) === startIndex;
}

function isDuration(span: SpanOf<'duration'>, { tokens, followsTiming }: Surroundings): boolean {
  const previousWord = getTokenText(tokens, span.startIndex - 1);
  if (BLOCKING_VERBS.has(previousWord) || getTokenText(tokens, span.endIndex - 1) === 'long') return true;
  if (span.value.unit !== 'minute' && span.value.amount === 1) return false;
  if (span.value.unit === 'month' || span.value.unit === 'year' || previousWord === 'at') return false;
  if (hasCategory(tokens[span.endIndex], 'name')) return span.value.unit !== 'week' && precedesEventNoun(tokens, span);
  return followsTiming || (span.value.unit === 'minute' && previousWord !== 'every');
}

function isDate(span: SpanOf<'date'>, { tokens, hasDay, precedesTiming }: Surroundings): boolean {
  const previousWord = getTokenText(tokens, span.startIndex - 1);
  if (hasDay) return false;
  if (span.value.type === 'weekday' && !hasCategory(tokens[span.startIndex], 'abbreviation')) return true;
  if (DETERMINERS.has(previousWord) || hasCategory(tokens[span.endIndex], 'name')) return false;
  if (span.value.type === 'weekday')
    return span.endIndex === tokens.length || tokens[span.startIndex]?.isCapitalized === true;
  return (
    span.value.type === 'calendar' &&
    tokens[span.startIndex]?.kind === 'number' &&
    (precedesTiming || DEADLINE_CUES.has(previousWord))
  );
}

/** "A weekly meeting" repeats. "The weekly meeting on May 5" is one occurrence. */
function isRecurrence(span: Span, { tokens, hasDay, hasRecurrence, followsTiming }: Surroundings): boolean {
  const previousWord = getTokenText(tokens, span.startIndex - 1);
  if (hasDay && !hasRecurrence && (previousWord === 'the' || previousWord === 'our' || previousWord === "'s"))
    return false;
  return span.startIndex === 0 || followsTiming || precedesEventNoun(tokens, span);
}

function isConfirmed(span: Span, surroundings: Surroundings): boolean {
  switch (span.kind) {
    case 'time':
    case 'timeRange':
      return isTime(span, surroundings);
    case 'duration':
      return isDuration(span, surroundings);
    case 'date':
      return isDate(span, surroundings);
    case 'recurrence':
      return isRecurrence(span, surroundings);
    case 'occurrenceCount':
      return (
        surroundings.hasRecurrence &&
        getTokenText(surroundings.tokens, span.endIndex) !== 'a' &&
        !surroundings.precedesTiming
      );
    default:
      return false;
  }
}

/** "At 5 Spice" names a place when the sentence has one event and another time. */
function rejectNumberedName(tokens: readonly Token[], spans: Span[]): void {
  const times = spans.filter((span) => span.kind === 'time' && !span.isLatent);
  if (spans.filter(isDaySpan).length > 1) return;
  const name = times.find(
    ({ endIndex }) =>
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
  const isAdjacent = next.startIndex === span.endIndex || getTokenText(tokens, span.endIndex) === 'on';
  return (
    isAdjacent && getTokenText(tokens, span.startIndex - 2) === 'at' && hasCategory(tokens[span.startIndex - 1], 'name')
  );
}

/** Settles the latent `spans` in place, using what the whole sentence states. */
export function confirmSentenceSpans(tokens: readonly Token[], spans: Span[]): void {
  const surroundings: Surroundings = {
    tokens,
    hasDay: false,
    hasTime: false,
    hasRecurrence: false,
    followsTiming: false,
    precedesTiming: false,
  };
  let timeCount = 0;
  let hasReminderWord: boolean | undefined;
  for (const span of spans) {
    if (span.isLatent) continue;
    surroundings.hasDay ||= isDaySpan(span);
    if (span.kind === 'time') timeCount++;
    surroundings.hasTime ||= span.kind === 'time' || span.kind === 'timeRange';
    surroundings.hasRecurrence ||= span.kind === 'recurrence' || span.kind === 'weekdays';
    if (span.kind === 'leadTime')
      span.isLatent = !(hasReminderWord ??= tokens.some(({ text }) => REMINDER_WORDS.has(text)));
  }
  if (timeCount === 2) rejectNumberedName(tokens, spans);
  spans.forEach((span, index) => {
    if (!span.isLatent) {
      span.isLatent = endsPlaceName(tokens, span, spans[index + 1]);
      return;
    }
    const previous = index > 0 ? spans[index - 1] : undefined;
    const next = spans[index + 1];
    const gapStart = span.startIndex - (span.startIndex > 0 && tokens[span.startIndex - 1]?.kind === 'symbol' ? 1 : 0);
    surroundings.followsTiming = previous !== undefined && isTemporalSpan(previous) && previous.endIndex >= gapStart;
    surroundings.precedesTiming = next !== undefined && isTemporalSpan(next) && next.startIndex === span.endIndex;
    span.isLatent = !isConfirmed(span, surroundings);
  });
}
