import type { AnnotatedLine } from '../../annotation/annotated-line';
import { findDottedDate, replaceOverlaps } from '../../annotation/dotted-dates';
import { hasCategory } from '../../grammar/token';
import { getHorizontalGap, getVerticalGap } from '../../layout/geometry';

/** Multiple of the text height of the larger line. */
const MAX_BADGE_DISTANCE = 3;
const MAX_BADGE_TOKEN_COUNT = 3;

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

/** Returns `line` with its dotted number read as a date, unless that is part of a longer span or precedes a name. */
export function confirmDottedDate(line: AnnotatedLine): AnnotatedLine | null {
  const date = findDottedDate(line);
  if (!date || hasCategory(line.tokens[date.endIndex], 'name')) return null;
  if (
    line.spans.some((span) => span.start <= date.start && span.end >= date.end && span.endIndex - span.startIndex > 1)
  )
    return null;
  return {
    ...line,
    spans: replaceOverlaps(line.spans, date),
    fieldSpans: replaceOverlaps(line.fieldSpans, date),
    parts: [line],
  };
}
