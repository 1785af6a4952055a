import { CUES, hasCue } from '../../annotation/cues';
import type { Span } from '../../grammar/span';
import { isSameRow } from '../../layout/grouping';
import { LIST_SEPARATORS } from '../../locales/en/schedule/timing-words';
import { type Cell, hasText } from '../cells/cell';
import type { ScheduleEntry } from '../schedule-entry';

function isStartSpan({ kind }: Span): boolean {
  return kind === 'time' || kind === 'timeRange';
}

/** Returns whether only a word such as "and" separates two times of `cell`. */
function hasTimeList({ timeSpans, tokens }: Cell): boolean {
  return timeSpans.some((span, index) => {
    const separator = tokens[span.startIndex - 1];
    return (
      separator &&
      LIST_SEPARATORS.has(separator.text) &&
      span.startIndex - (timeSpans[index - 1]?.endIndex ?? -Infinity) <= 2
    );
  });
}

/** Two times side by side are a start and an end: OCR drops dashes, and tables print the two in columns. */
function isUnmarkedRange([first, second]: readonly Cell[], hasTimePairs: boolean): boolean {
  if (!first) return false;
  if (second) return hasTimePairs && isSameRow(first, second) && !hasText(first) && !hasText(second);
  return first.timeSpans[0]?.endIndex === first.timeSpans[1]?.startIndex;
}

/**
 * Returns the time spans of each event of `entry`. "2pm & 7pm" are two showings. "Arrive 8:30, kickoff 9:00" is one
 * event, whose competing times the resolver flags.
 */
export function listShowings({ timeSpans, cells }: ScheduleEntry, hasTimePairs: boolean): Span[][] {
  const startSpans = timeSpans.length > 1 ? timeSpans.filter(isStartSpan) : timeSpans;
  const [first, second] = startSpans;
  if (!first || !second) return [timeSpans];
  const zoneSpans = timeSpans.filter((span) => span.kind === 'timeZone');
  const timeCells = cells.filter((cell) => cell.timeSpans.some(isStartSpan) && !cell.isProse);
  if (
    startSpans.length === 2 &&
    first.kind === 'time' &&
    second.kind === 'time' &&
    isUnmarkedRange(timeCells, hasTimePairs)
  ) {
    return [[first, { ...second, kind: 'endTime' }, ...zoneSpans]];
  }
  if (zoneSpans.length > 1 && timeCells.length === 1) return [[first, ...zoneSpans]];
  if (timeCells.some(hasTimeList) || !timeCells.some(hasText)) return startSpans.map((span) => [span, ...zoneSpans]);
  return [
    hasCue(timeCells[0], CUES.preliminaryActivity)
      ? [second, ...timeSpans.filter((span) => span !== second)]
      : timeSpans,
  ];
}
