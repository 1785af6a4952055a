import { definePhrases } from '../../../grammar/phrase-set';
import { isDaySpan, type Span } from '../../../grammar/span';
import { getToken, getTokenText, getTokenValue, hasCategory, type Token } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

const SEPARATORS = defineWords(', - • : [ /');

const ZONE_ABBREVIATION = /^(?:[a-z]{1,3}t|utc|msk|z)$/;
const ZONE_ADJECTIVES = defineWords('eastern central mountain pacific mt');
const MEDICAL_TERMS = definePhrases('ct|pt scan|appointment|appt|session');

function isClockSpan(span: Span): boolean {
  return !span.isLatent && (span.kind === 'time' || span.kind === 'timeRange' || span.kind === 'endTime');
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

/** "The sun 3pm", "at 5 we leave" and "call Mo at 5" name no weekday. */
function hasOtherMeaning(tokens: readonly Token[], day: Span, time: Span): boolean {
  if (day.kind !== 'weekdays') return ['the', 'with'].includes(getTokenText(tokens, day.startIndex - 1));
  if (day.value.weekdays.length > 1) return getTokenText(tokens, time.startIndex) === 'at';
  return day.startIndex > time.startIndex || getToken(tokens, day.startIndex - 1)?.kind === 'word';
}

function confirmDayAndTime(tokens: readonly Token[], day: Span, time: Span): void {
  const isDay = isDaySpan(day) || (isWeekdayAbbreviation(day) && !hasOtherMeaning(tokens, day, time));
  if (!isDay || !(isClockSpan(time) || isProbableTime(tokens, time))) return;
  day.isLatent = false;
  time.isLatent = false;
}

function confirmDayPart(tokens: readonly Token[], previous: Span, dayPart: Span): void {
  const isNamedDay =
    previous.kind === 'date' && (previous.value.type === 'holiday' || previous.value.type === 'weekday');
  // "Friday Night Trivia" is a name.
  const startsName =
    tokens[dayPart.startIndex]?.isCapitalized === true &&
    tokens[dayPart.endIndex]?.isCapitalized === true &&
    hasCategory(tokens[dayPart.endIndex], 'name');
  if (
    startsName ||
    !(isDaySpan(previous) || isNamedDay || (isClockSpan(previous) && !hasCategory(tokens[dayPart.endIndex], 'name')))
  )
    return;
  previous.isLatent = false;
  dayPart.isLatent = false;
}

/** The shorter codes are also units: "10.50 pt", "100 ct". */
function isZoneCode(tokens: readonly Token[], { startIndex }: Span): boolean {
  return getTokenText(tokens, startIndex).length > 2 && tokens[startIndex]?.isCapitalized === true;
}

/** "7pm Central Library" and "7pm, London" name places, and "9am CT scan" an examination. */
function isZoneAfterTime(tokens: readonly Token[], zone: Span): boolean {
  const lastWord = getTokenText(tokens, zone.endIndex - 1);
  if (MEDICAL_TERMS.startsAt(tokens, zone.startIndex)) return false;
  if (ZONE_ADJECTIVES.has(lastWord)) return !hasCategory(tokens[zone.endIndex], 'name');
  return lastWord === 'time' || ZONE_ABBREVIATION.test(lastWord);
}

/** "3/28 Sun", but not "3/28 Sun Valley" or "3/28 SAT prep". */
function isWeekdayOfDate(tokens: readonly Token[], date: Span, weekday: Span): boolean {
  if (date.isLatent || date.kind !== 'date' || date.value.type !== 'calendar' || weekday.ruleId !== 'weekday')
    return false;
  return hasCategory(tokens[weekday.startIndex], 'abbreviation') && !hasCategory(tokens[weekday.endIndex], 'name');
}

/** The 2 of "14 Feb, 2 till 5" is an hour, and that of "Studio 2 till 5" is not. */
function startsHourRange(tokens: readonly Token[], { startIndex, endIndex }: Span): boolean {
  return getTokenText(tokens, endIndex) === 'until' && !hasCategory(getToken(tokens, startIndex - 1), 'name');
}

function confirmPair(tokens: readonly Token[], left: Span, right: Span, separator: string): void {
  if (right.kind === 'timeZone') {
    const isTime = isClockSpan(left) || (separator === '' && isProbableTime(tokens, left) && isZoneCode(tokens, right));
    if (isTime && isZoneAfterTime(tokens, right)) left.isLatent = right.isLatent = false;
  } else if (right.kind === 'dayPart') {
    if (separator === '') confirmDayPart(tokens, left, right);
  } else if (left.kind === 'time' && right.kind === 'endTime') {
    if (separator === '' && startsHourRange(tokens, left)) left.isLatent = false;
  } else if (isWeekdayOfDate(tokens, left, right)) {
    right.isLatent = false;
  } else {
    confirmDayAndTime(tokens, left, right);
    const isNumberBeforeDay = left.kind === 'time' && left.isLatent && hasCategory(tokens[left.startIndex], 'digits');
    if (!isNumberBeforeDay) confirmDayAndTime(tokens, right, left);
  }
}

/** Returns `right` with the meaning that `left` gives it: the day in "March 5 or 6", the end in "from now to 5". */
function reinterpretSpan(tokens: readonly Token[], left: Span, right: Span, separator: string): Span | null {
  if (left.kind === 'relativeTime' && left.isLatent && (right.kind === 'time' || right.kind === 'endTime')) {
    return { ...right, kind: 'endTime', isLatent: false };
  }
  const day = separator === 'or' && right.isLatent ? getTokenValue(tokens[right.startIndex], 'day') : undefined;
  if (day === undefined || left.isLatent || left.kind !== 'date' || left.value.type !== 'calendar') return null;
  return { ...right, kind: 'date', value: { ...left.value, day, weekday: null }, isLatent: false };
}

/** Updates `spans` in place where two neighbors settle each other's meaning: "Sat 2-4", "7pm ET", "Friday night". */
export function confirmAdjacentSpans(tokens: readonly Token[], spans: Span[]): void {
  for (let index = 1; index < spans.length; index++) {
    const left = spans[index - 1];
    const right = spans[index];
    if (!left || !right || !(left.isLatent || right.isLatent)) continue;
    const separator = getSeparator(tokens, left, right);
    if (separator === null) continue;
    const replacement = reinterpretSpan(tokens, left, right, separator);
    if (replacement) {
      left.isLatent = false;
      spans[index] = replacement;
    } else if (separator === '' || SEPARATORS.has(separator)) {
      confirmPair(tokens, left, right, separator);
    }
  }
}
