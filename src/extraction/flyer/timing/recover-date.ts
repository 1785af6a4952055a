import { type AnnotatedLine, annotateLine } from '../../annotation/annotated-line';
import { findDottedDate, replaceOverlaps } from '../../annotation/dotted-dates';
import { findSpan, type Span } from '../../grammar/span';
import { getToken, getTokenValue, hasCategory } from '../../grammar/token';
import { getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import { joinFragments } from '../../layout/join-lines';
import { type Page, parseFragment } from '../../layout/page';

/** Multiple of the text height of the larger line. */
const MAX_BADGE_DISTANCE = 3;
const MAX_BADGE_TOKEN_COUNT = 3;
const DATE_COMPONENT = /^(?:20)?\d\d ?[./]?$/;

function isMonthLine({ tokens }: AnnotatedLine): boolean {
  return (
    tokens.length <= MAX_BADGE_TOKEN_COUNT &&
    tokens.some((token) => hasCategory(token, 'month')) &&
    !tokens.some((token) => hasCategory(token, 'name'))
  );
}

function isDayLine({ tokens }: AnnotatedLine): boolean {
  const dayIndex = hasCategory(tokens[0], 'weekday') ? 1 : 0;
  return tokens.length === dayIndex + 1 && hasCategory(tokens[dayIndex], 'day');
}

/** Returns a lone day number and the lone month near it, in any direction, or an empty list. */
export function findDateBadge(lines: readonly AnnotatedLine[]): AnnotatedLine[] {
  const monthLine = lines.find(isMonthLine);
  if (!monthLine) return [];
  let badge: AnnotatedLine[] = [];
  let minDistance = MAX_BADGE_DISTANCE;
  for (const dayLine of lines.filter(isDayLine)) {
    const gap = Math.max(getHorizontalGap(monthLine, dayLine), getVerticalGap(monthLine, dayLine));
    const distance = gap / Math.max(monthLine.textHeight, dayLine.textHeight);
    if (distance > minDistance) continue;
    minDistance = distance;
    badge = [dayLine, monthLine];
  }
  return badge;
}

function isDateComponent(line: AnnotatedLine | undefined): line is AnnotatedLine {
  return line?.tokens[0]?.kind === 'number' && DATE_COMPONENT.test(line.text);
}

/** Returns "16", "10" and "27", stacked from `line` down, as the line "16/10/27" if that is a date. */
export function joinStackedNumbers(line: AnnotatedLine, { sourceMap }: Page): AnnotatedLine | null {
  if (!isDateComponent(line) || isDateComponent(line.above)) return null;
  const parts = [line, line.below, line.below?.below];
  if (!parts.every(isDateComponent)) return null;
  const fragment = joinFragments(sourceMap, parts);
  const date = annotateLine(parseFragment({ ...fragment, text: fragment.text.replace(/\b \b/g, '/') }));
  return findSpan(date.fieldSpans, 'date') ? { ...date, parts } : null;
}

function replaceDate(line: AnnotatedLine, date: Span): AnnotatedLine {
  const { spans, fieldSpans } = line;
  return { ...line, spans: replaceOverlaps(spans, date), fieldSpans: replaceOverlaps(fieldSpans, date), parts: [line] };
}

/** Returns `line` with its dotted number read as a date, unless that is part of a longer span or precedes a name. */
export function confirmDottedDate(line: AnnotatedLine): AnnotatedLine | null {
  const date = findDottedDate(line);
  if (!date || hasCategory(line.tokens[date.endIndex], 'name')) return null;
  if (
    line.spans.some((span) => span.start <= date.start && span.end >= date.end && span.endIndex - span.startIndex > 1)
  )
    return null;
  return replaceDate(line, date);
}

/** Returns `line` with "First Friday" read as that Friday of a month. */
export function confirmOrdinalWeekday(line: AnnotatedLine): AnnotatedLine | null {
  const date = findSpan(line.fieldSpans, 'date');
  if (date?.value.type !== 'weekday') return null;
  const previous = getToken(line.tokens, date.startIndex - 1);
  // In "3rd Friday" the digits can be the day of the month.
  const ordinal = previous?.kind === 'word' ? getTokenValue(previous, 'weekOrdinals')?.[0] : undefined;
  if (ordinal === undefined) return null;
  const { weekday } = date.value;
  return replaceDate(line, { ...date, value: { type: 'ordinal-weekday', ordinal, weekday, month: null, year: null } });
}
