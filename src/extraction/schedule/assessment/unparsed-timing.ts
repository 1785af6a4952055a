import { CUES, hasCue } from '../../annotation/cues';
import type { Phrase } from '../../annotation/phrase';
import { isTemporalSpan } from '../../grammar/span';
import { getTokenText, hasCategory, isAttached, type Token } from '../../grammar/token';
import { RANGE_WORDS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasTime, isStatusBarClock } from '../cells/cell';
import { TOKEN_FORMS } from '../cells/token-forms';

/** Bounds the spans that each phrase of a line is compared with, which keeps the time linear. */
const MAX_SPAN_COUNT = 12;

function isCalendarWord(token: Token | undefined): boolean {
  return hasCategory(token, 'month') || hasCategory(token, 'weekday');
}

function isMeridiem(token: Token | undefined): boolean {
  return token?.text.length === 2 && hasCategory(token, 'meridiem');
}

/** Returns whether `cell` has a time, or the remainder of one, that can be that of an event. */
export function printsTime(cell: Cell, index: number): boolean {
  return (
    (hasTime(cell) || cell.tokens.some(isMeridiem)) &&
    !hasCue(cell, CUES.openingHours | CUES.deadline) &&
    !isStatusBarClock(cell, index)
  );
}

/** Returns whether the gap `[startIndex, endIndex)` between a span and `token` is no space, or the dash of a range. */
function isLink(tokens: readonly Token[], startIndex: number, endIndex: number, token: Token | undefined): boolean {
  if (endIndex === startIndex) return isAttached(tokens, startIndex);
  return endIndex === startIndex + 1 && token?.kind === 'number' && RANGE_WORDS.has(getTokenText(tokens, startIndex));
}

/** Returns whether `phrase` is the unread part of a date or time beside it: "May 1B", "1O - 11am". */
function continuesSpan({ line: { tokens, fieldSpans }, startIndex, endIndex }: Phrase): boolean {
  for (const span of fieldSpans) {
    const isLinked =
      span.startIndex < startIndex
        ? isLink(tokens, span.endIndex, startIndex, tokens[startIndex])
        : isLink(tokens, endIndex, span.startIndex, tokens[endIndex - 1]) &&
          (endIndex === span.startIndex || !hasCategory(tokens[span.startIndex], 'weekday'));
    if (isLinked && isTemporalSpan(span)) return true;
  }
  return false;
}

function isTimingRemainder(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'number') return isMeridiem(token);
  const next = tokens[index + 1];
  if (hasCategory(next, 'meridiem') || token.text.includes(':')) return true;
  if (next?.text === ':' && isAttached(tokens, index + 2)) return true;
  // In "Monday Aprl 5" the word between the weekday and the number is a misread month.
  const followsWeekday = index === 2 && hasCategory(tokens[0], 'weekday');
  return (
    hasCategory(token, 'day') &&
    (followsWeekday || isCalendarWord(next) || (index > 0 && isCalendarWord(tokens[index - 1])))
  );
}

/** Returns whether `cell` has the remainder of a date or a time outside its spans: "FRI SEPT", "7:3pm", "10-2". */
export function hasUnparsedTiming({ tokens, tokenForms, spans, fieldSpans, phrases, isProse, role }: Cell): boolean {
  if (isProse || role === 'other' || (spans.length === 0 && !(tokenForms & TOKEN_FORMS.number))) return false;
  for (const phrase of phrases) {
    const { startIndex, endIndex, wordCount } = phrase;
    if (fieldSpans.length > 0 && fieldSpans.length <= MAX_SPAN_COUNT && continuesSpan(phrase)) return true;
    if (wordCount > 1 && wordCount === endIndex - startIndex) continue;
    for (let index = startIndex; index < endIndex; index++) if (isTimingRemainder(tokens, index)) return true;
  }
  const span = spans.length > 0 ? spans[spans.length - 1] : undefined;
  if (span?.endIndex === tokens.length - 1)
    return span.kind === 'time' && RANGE_WORDS.has(getTokenText(tokens, span.endIndex));
  if (span?.endIndex !== tokens.length || phrases.length === 0) return false;
  if (span.kind === 'period') return span.startIndex <= 2 && hasCategory(tokens[0], 'weekday');
  return span.kind === 'timeRange' && span.startIndex === 0 && fieldSpans.length === 0;
}
