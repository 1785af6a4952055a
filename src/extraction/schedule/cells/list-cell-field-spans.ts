import type { AnnotatedLine } from '../../annotation/annotated-line';
import { isClockSpan, isDayName } from '../../annotation/field-spans';
import { isFunctionWord } from '../../annotation/phrase';
import type { ParsedLine } from '../../grammar/parse-line';
import type { Span } from '../../grammar/span';
import { getTokenText, hasCategory } from '../../grammar/token';
import { FIELD_LABELS } from '../../locales/en/schedule/entry-words';
import { DAY_SEPARATORS } from '../../locales/en/schedule/timing-words';
import { hasCalendarDate } from '../timing/day-spans';

/** "Taco Tuesday" and "Friday Night Jazz" are titles, even on a line that also has a date. */
function isDayInName(span: Span, fieldSpans: readonly Span[], { tokens }: ParsedLine): boolean {
  if (span.kind !== 'date' || !isDayName(span)) return false;
  const isFreeWord = (index: number): boolean =>
    tokens[index]?.kind === 'word' &&
    !hasCategory(tokens[index], 'month') &&
    (tokens[index].isCapitalized || !isFunctionWord(tokens[index])) &&
    !fieldSpans.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex);
  return (
    (isFreeWord(span.startIndex - 1) || isFreeWord(span.endIndex)) &&
    (fieldSpans.length === 1 || fieldSpans.some(hasCalendarDate))
  );
}

/** Schedules print hours in digits, so "From One World" has no time and "12:00 Noon Prayer" has one. */
function isSpelledHour(span: Span, fieldSpans: readonly Span[], { tokens }: ParsedLine): boolean {
  const last = tokens[span.endIndex - 1];
  if (!isClockSpan(span) || last?.kind !== 'word') return false;
  const isOneWord = span.endIndex - span.startIndex === 1;
  return (
    hasCategory(last, 'number') ||
    (isOneWord && fieldSpans.some((other) => other.endIndex === span.startIndex && isClockSpan(other)))
  );
}

/** "Days: Mon, Wed", "Monday: Pajama Day". */
function isSeparatedDay(span: Span, { tokens }: ParsedLine): boolean {
  if (!isDayName(span)) return false;
  return span.startIndex === 0
    ? DAY_SEPARATORS.has(getTokenText(tokens, span.endIndex))
    : span.startIndex === 2 && span.endIndex === tokens.length && FIELD_LABELS.has(getTokenText(tokens, 0));
}

/** Adapts the field spans of `line` to schedules, where one line often holds both a title and its day. */
export function listCellFieldSpans(line: AnnotatedLine): Span[] {
  const first = line.spans[0];
  const fieldSpans =
    first && first !== line.fieldSpans[0] && isSeparatedDay(first, line)
      ? [first, ...line.fieldSpans]
      : line.fieldSpans;
  return fieldSpans.filter((span) => !isDayInName(span, fieldSpans, line) && !isSpelledHour(span, fieldSpans, line));
}
