import type { SharedTiming } from './shared-timing';
import { estimateStartMinute, isWithinHours } from './time-order';
import { CUES, hasCue } from '../../annotation/cues';
import { getStartClock } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import { isSameRow } from '../../layout/grouping';
import { LIST_SEPARATORS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasText, isStartSpan } from '../cells/cell';
import type { ScheduleEntry } from '../schedule-entry';

/** Marks a time whose PM follows only from its position in a list. */
export const TIME_ORDER_RULE_ID = 'time-list-order';

/** Returns whether only a word such as "and" separates two times of `cell`. */
export function hasTimeList({ timeSpans, tokens }: Cell): boolean {
  return timeSpans.some((span, index) => {
    const separator = tokens[span.startIndex - 1];
    return (
      separator &&
      LIST_SEPARATORS.has(separator.text) &&
      span.startIndex - (timeSpans[index - 1]?.endIndex ?? -Infinity) <= 2
    );
  });
}

/** "7:00, 9:00 & 10:45 am" are all in the morning. A list without AM or PM ascends: "6:00 / 9:00" ends at 9 pm. */
function shareMeridiem(spans: readonly Span[]): Span[] {
  const last = getStartClock(spans[spans.length - 1]);
  const noonIndex = spans.findIndex((span) => estimateStartMinute(span) >= 12 * 60);
  return spans.map((span, index) => {
    if (span.kind !== 'time' || span.value.meridiem !== null || span.value.hour > 12 || !last) return span;
    const meridiem = last.meridiem && (span.value.hour % 12 <= last.hour % 12 ? last.meridiem : 'am');
    if (meridiem) return { ...span, value: { ...span.value, meridiem } };
    const isAfternoon = last.hour <= 12 && noonIndex >= 0 && index >= Math.max(1, noonIndex);
    return isAfternoon ? { ...span, value: { ...span.value, meridiem: 'pm' }, ruleId: TIME_ORDER_RULE_ID } : span;
  });
}

/** Returns the spans of one showing per start time. */
export function splitTimeList(timeSpans: readonly Span[]): Span[][] {
  const zoneSpans = timeSpans.filter((span) => span.kind === 'timeZone');
  const startSpans = shareMeridiem(timeSpans.filter(isStartSpan));
  // Times in different zones are one showing.
  const isConversion = zoneSpans.some((span) => span.value !== zoneSpans[0]?.value);
  return startSpans.slice(0, isConversion ? 1 : undefined).map((span) => [span, ...zoneSpans]);
}

/** Two times side by side are a start and an end: OCR drops dashes, and tables print the two in columns. */
function isUnmarkedRange(
  [first, second]: readonly Cell[],
  { hasTimePairs, hasRanges, hasTimeLists }: SharedTiming,
): boolean {
  if (!first) return false;
  if (hasRanges && !hasTimeList(first) && (!second || second.timeSpans[0]?.startIndex === 0)) return true;
  if (second) return hasTimePairs && isSameRow(first, second) && !hasText(first) && !hasText(second);
  const [start, end] = first.timeSpans;
  // OCR can also turn "to" into one stray character.
  return (
    start !== undefined && end?.kind === 'time' && !hasTimeLists && !hasTimeList(first) && end.start - start.end <= 3
  );
}

/**
 * Returns the time spans of each event of `entry`. "2pm & 7pm" are two showings. "Arrive 8:30, kickoff 9:00" is one
 * event, whose competing times the resolver flags.
 */
export function listShowings(
  { timeSpans, cells }: Pick<ScheduleEntry, 'timeSpans' | 'cells'>,
  shared: SharedTiming,
): Span[][] {
  if (timeSpans.length === 1) return [timeSpans];
  const startSpans = timeSpans.filter(isStartSpan);
  const [first, second] = startSpans;
  if (!first || !second) return [timeSpans];
  const zoneSpans = timeSpans.filter((span) => span.kind === 'timeZone');
  const timeCells = cells.filter((cell) => cell.timeSpans.some(isStartSpan) && !cell.isProse);
  if (
    startSpans.length === 2 &&
    first.kind === 'time' &&
    second.kind === 'time' &&
    isUnmarkedRange(timeCells, shared)
  ) {
    return [[first, { ...second, kind: 'endTime' }, ...zoneSpans]];
  }
  const hasPreliminary = hasCue(timeCells[0], CUES.preliminaryActivity);
  if (!hasPreliminary && startSpans.every((span) => isWithinHours(span, first))) return [[first, ...zoneSpans]];
  if (timeCells.some(hasTimeList) || !timeCells.some(hasText)) return splitTimeList(timeSpans);
  const startsAtSecond = hasPreliminary && estimateStartMinute(second) > estimateStartMinute(first);
  return [startsAtSecond ? [second, ...timeSpans.filter((span) => span !== second)] : timeSpans];
}
