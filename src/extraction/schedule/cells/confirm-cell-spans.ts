import { excludeEntryNumber } from './exclude-entry-number';
import type { ParsedLine } from '../../grammar/parse-line';
import { confirmSpan, type Span } from '../../grammar/span';
import { getTokenText, getTokenValue } from '../../grammar/token';
import { createCalendarDate } from '../../grammar/values';
import { FIELD_LABELS } from '../../locales/en/schedule/entry-words';
import { DAY_SEPARATORS } from '../../locales/en/schedule/timing-words';

export const DOTTED_TIME = /^\d\d?\.[0-5][05]$/;

function isLatentSpan(span: Span): boolean {
  return span.isLatent;
}

/** One token can intervene: a separator, or an icon that OCR has read as a letter. */
function precedesTime(span: Span, next: Span | undefined): boolean {
  const isTime = next?.kind === 'timeRange' || (next?.kind === 'time' && !next.isLatent);
  return isTime && next.startIndex <= span.endIndex + (next.isLatent ? 0 : 1);
}

function isConfirmedByPosition(span: Span, { tokens, spans }: ParsedLine): boolean {
  const startsLine = span.startIndex === 0;
  const endsLine = span.endIndex === tokens.length;
  switch (span.kind) {
    case 'weekdays':
      if (!startsLine) return endsLine && span.startIndex === 2 && FIELD_LABELS.has(getTokenText(tokens, 0));
      if (span.end - span.start > 1) return endsLine || precedesTime(span, spans[1]);
      return spans[1]?.kind === 'timeRange' && spans[1].startIndex === span.endIndex;
    case 'date':
      return (
        startsLine &&
        span.value.type === 'weekday' &&
        (DAY_SEPARATORS.has(getTokenText(tokens, span.endIndex)) || precedesTime(span, spans[1]))
      );
    case 'timeRange':
      return (startsLine || endsLine) && getTokenText(tokens, span.startIndex).length > 3;
    case 'time':
      return (
        (startsLine ? !endsLine : span.startIndex === 1 && DOTTED_TIME.test(getTokenText(tokens, 1))) &&
        DOTTED_TIME.test(getTokenText(tokens, 0))
      );
    case 'address':
      return !span.value.hasStreet;
    default:
      return false;
  }
}

/** In a sentence the number in "Tue 9" can be an hour. At the start of a cell it is the day of the month. */
function mergeWeekdayAndDay({ tokens, spans }: ParsedLine): Span[] {
  const [first, second] = spans;
  if (first?.endIndex !== 1 || second?.endIndex !== 2) return spans;
  const weekdayIndex = tokens[0]?.kind === 'word' ? 0 : 1;
  const weekday = getTokenValue(tokens[weekdayIndex], 'weekday');
  const day = getTokenValue(tokens[1 - weekdayIndex], 'day');
  if (weekday === undefined || day === undefined) return spans;
  const value = { ...createCalendarDate(null, day), weekday };
  return [{ ...first, kind: 'date', value, isLatent: false, end: second.end, endIndex: 2 }, ...spans.slice(2)];
}

/**
 * Confirms the latent spans that the edge of a cell disambiguates: "TuTh", "Days: F", "10.30 Baking", "Salem, OR".
 */
export function confirmCellSpans(line: ParsedLine): Span[] {
  const spans = excludeEntryNumber(line);
  if (spans !== line.spans || !spans.some(isLatentSpan)) return spans;
  const isConfirmed = (span: Span): boolean => span.isLatent && isConfirmedByPosition(span, line);
  const mergedSpans = spans.length > 1 ? mergeWeekdayAndDay(line) : spans;
  return mergedSpans.some(isConfirmed)
    ? mergedSpans.map((span) => (isConfirmed(span) ? confirmSpan(span) : span))
    : mergedSpans;
}

/** Returns the spans of a cell that its column or row declares to hold a day or a time: "W", "9-5", "10.30". */
export function confirmTimingSpans({ spans, tokens }: ParsedLine): Span[] {
  return spans.map((span) => {
    const fillsLine = span.endIndex - span.startIndex === tokens.length;
    const isTime = span.kind === 'timeRange' || (span.kind === 'time' && getTokenText(tokens, 0).length > 2);
    return fillsLine && (isTime || span.kind === 'weekdays') ? confirmSpan(span) : span;
  });
}
