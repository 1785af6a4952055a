import type { SharedTiming } from './shared-timing';
import { isWithinHours } from './time-order';
import { CUES, hasCue } from '../../annotation/cues';
import { getStartClock } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import { isSameRow } from '../../layout/grouping';
import { LIST_SEPARATORS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasText } from '../cells/cell';
import type { ScheduleEntry } from '../schedule-entry';

export function isStartSpan({ kind }: Span): boolean {
  return kind === 'time' || kind === 'timeRange';
}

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

/** "7:00, 9:00 & 10:45 am" are all in the morning. */
function shareMeridiem(spans: readonly Span[]): Span[] {
  const last = getStartClock(spans[spans.length - 1]);
  return spans.map((span) => {
    if (span.kind !== 'time' || span.value.meridiem !== null || span.value.hour > 12 || !last?.meridiem) return span;
    return {
      ...span,
      value: { ...span.value, meridiem: span.value.hour % 12 <= last.hour % 12 ? last.meridiem : 'am' },
    };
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
  const startSpans = timeSpans.length > 1 ? timeSpans.filter(isStartSpan) : timeSpans;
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
  if (!hasCue(timeCells[0], CUES.preliminaryActivity) && startSpans.every((span) => isWithinHours(span, first)))
    return [[first, ...zoneSpans]];
  if (timeCells.some(hasTimeList) || !timeCells.some(hasText)) return splitTimeList(timeSpans);
  return [
    hasCue(timeCells[0], CUES.preliminaryActivity)
      ? [second, ...timeSpans.filter((span) => span !== second)]
      : timeSpans,
  ];
}
