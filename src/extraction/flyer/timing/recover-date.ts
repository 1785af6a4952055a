import type { AnnotatedLine } from '../../annotation/annotated-line';
import type { Span } from '../../grammar/span';
import { getTokenValue, hasCategory } from '../../grammar/token';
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

/** Returns `line` with "5.12" read as a date, if that starts the line or follows its weekday. */
export function confirmDottedDate(line: AnnotatedLine): AnnotatedLine | null {
  const { tokens, lineIndex } = line;
  const startIndex = tokens.findIndex((token) => token.kind !== 'symbol' && !hasCategory(token, 'weekday'));
  const token = startIndex < 0 ? undefined : tokens[startIndex];
  const value = getTokenValue(token, 'dottedDate');
  const isOutside = (span: Span): boolean => span.endIndex <= startIndex || span.startIndex > startIndex;
  const isAlone = line.spans.every((span) => isOutside(span) || span.endIndex - span.startIndex === 1);
  if (!token || !value || !isAlone || hasCategory(tokens[startIndex + 1], 'name')) return null;
  const { start, end } = token;
  const date: Span = {
    kind: 'date',
    value,
    lineIndex,
    start,
    end,
    startIndex,
    endIndex: startIndex + 1,
    isLatent: true,
    ruleId: 'dotted-date',
  };
  const insertDate = (spans: Span[]): Span[] =>
    [...spans.filter(isOutside), date].sort((first, second) => first.start - second.start);
  return { ...line, spans: insertDate(line.spans), fieldSpans: insertDate(line.fieldSpans), parts: [line] };
}
