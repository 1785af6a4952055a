import { hasCategory, type Token } from '../../grammar/token';
import type { Cell } from '../cells/cell';

function isCalendarWord(token: Token | undefined): boolean {
  return hasCategory(token, 'month') || hasCategory(token, 'weekday');
}

function isTimingNumber(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'number') return false;
  const next = tokens[index + 1];
  if (hasCategory(next, 'meridiem')) return true;
  // In "Monday Aprl 5" the word between the weekday and the number is a misread month.
  const followsWeekday = index === 2 && hasCategory(tokens[0], 'weekday');
  return (
    hasCategory(token, 'day') &&
    (followsWeekday || isCalendarWord(next) || (index > 0 && isCalendarWord(tokens[index - 1])))
  );
}

/** Returns whether `cell` has the remainder of a date or a time outside its spans: "FRI SEPT", "7:3pm", "10-2". */
export function hasUnparsedTiming({ tokens, spans, fieldSpans, phrases, isProse, role }: Cell): boolean {
  if (isProse || role === 'other' || phrases.length === 0) return false;
  for (const { startIndex, endIndex, wordCount } of phrases) {
    if (wordCount === endIndex - startIndex) continue;
    for (let index = startIndex; index < endIndex; index++) if (isTimingNumber(tokens, index)) return true;
  }
  const span = spans.length > 0 ? spans[spans.length - 1] : undefined;
  if (span?.endIndex !== tokens.length) return false;
  if (span.kind === 'period') return span.startIndex <= 2 && hasCategory(tokens[0], 'weekday');
  return span.kind === 'timeRange' && span.startIndex === 0 && fieldSpans.length === 0;
}
