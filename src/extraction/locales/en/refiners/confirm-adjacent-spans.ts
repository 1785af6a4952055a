import { isDaySpan, type Span } from '../../../grammar/span';
import { getTokenText, getTokenValue, hasCategory, type Token } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

const SEPARATORS = defineWords(', - • : [ /');

function isClockSpan(span: Span | undefined): boolean {
  return (
    span !== undefined &&
    !span.isLatent &&
    (span.kind === 'time' || span.kind === 'timeRange' || span.kind === 'endTime')
  );
}

/** Returns the text of the only token between the spans, '' when they touch, and `null` when they are further apart. */
function getSeparator(tokens: readonly Token[], left: Span, right: Span): string | null {
  if (right.startIndex === left.endIndex) return '';
  return right.startIndex === left.endIndex + 1 ? getTokenText(tokens, left.endIndex) : null;
}

/** A range or an hour with minutes is a time beside a day; a lone number could still be anything. */
function isProbableTime(tokens: readonly Token[], span: Span): boolean {
  if (span.kind === 'timeRange') return true;
  if (span.kind !== 'time') return false;
  const isInteger = span.endIndex - span.startIndex === 1 && hasCategory(tokens[span.startIndex], 'number');
  if (!isInteger) return true;
  return /^\d{3,4}$/.test(getTokenText(tokens, span.startIndex)) && !hasCategory(tokens[span.endIndex], 'name');
}

function isWeekdayAbbreviation(span: Span): boolean {
  return (
    (span.kind === 'weekdays' && span.end - span.start > 1) || (span.kind === 'date' && span.value.type === 'weekday')
  );
}

function confirmDayAndTime(tokens: readonly Token[], day: Span, time: Span): void {
  if ((isDaySpan(day) || isWeekdayAbbreviation(day)) && (isClockSpan(time) || isProbableTime(tokens, time))) {
    if (
      day.isLatent &&
      (getTokenText(tokens, day.startIndex - 1) === 'the' ||
        (getTokenText(tokens, day.startIndex) === 'we' && day.startIndex > time.startIndex))
    )
      return;
    day.isLatent = false;
    time.isLatent = false;
  }
}

function confirmDayAndDayPart(tokens: readonly Token[], day: Span, dayPart: Span): void {
  const isHoliday = day.kind === 'date' && day.value.type === 'holiday';
  // "Friday Night Trivia" is a name.
  const startsName =
    tokens[dayPart.startIndex]?.isCapitalized === true &&
    tokens[dayPart.endIndex]?.isCapitalized === true &&
    hasCategory(tokens[dayPart.endIndex], 'name');
  if (startsName || !(isDaySpan(day) || isWeekdayAbbreviation(day) || isHoliday)) return;
  day.isLatent = false;
  dayPart.isLatent = false;
}

/** "7pm Central Library" and "7pm, London" name places. */
function isZoneAfterTime(tokens: readonly Token[], zone: Span): boolean {
  const lastWord = getTokenText(tokens, zone.endIndex - 1);
  if (lastWord === 'time' || /^(?:[a-z]{2,3}t|utc|msk|z|[ecp]t)$/.test(lastWord)) return true;
  return /^(?:eastern|central|mountain|pacific|mt)$/.test(lastWord) && !hasCategory(tokens[zone.endIndex], 'name');
}

function confirmPair(tokens: readonly Token[], left: Span, right: Span, separator: string): void {
  if (right.kind === 'timeZone') {
    if (isClockSpan(left) && isZoneAfterTime(tokens, right)) right.isLatent = false;
  } else if (right.kind === 'dayPart') {
    if (separator === '') confirmDayAndDayPart(tokens, left, right);
  } else {
    confirmDayAndTime(tokens, left, right);
    if (left.kind !== 'time' || !left.isLatent || !hasCategory(tokens[left.startIndex], 'digits'))
      confirmDayAndTime(tokens, right, left);
  }
}

/** Updates `spans` in place where two neighbors settle each other's meaning: "Sat 2-4", "7pm ET", "Friday night". */
export function confirmAdjacentSpans(tokens: readonly Token[], spans: Span[]): void {
  for (let index = 1; index < spans.length; index++) {
    const left = spans[index - 1];
    const right = spans[index];
    const separator = left && right ? getSeparator(tokens, left, right) : null;
    if (!left || !right || separator === null) continue;
    const otherDay = separator === 'or' && right.isLatent ? getTokenValue(tokens[right.startIndex], 'day') : undefined;
    if (otherDay !== undefined && left.kind === 'date' && left.value.type === 'calendar') {
      spans[index] = {
        ...right,
        kind: 'date',
        value: { ...left.value, day: otherDay, weekday: null },
        isLatent: left.isLatent,
      };
    } else if (left.kind === 'relativeTime' && left.isLatent && (right.kind === 'time' || right.kind === 'endTime')) {
      left.isLatent = false;
      spans[index] = { ...right, kind: 'endTime', isLatent: false };
      continue;
    }
    if ((left.isLatent || right.isLatent) && (separator === '' || SEPARATORS.has(separator)))
      confirmPair(tokens, left, right, separator);
  }
}
