import { countMatches } from './collections';
import { hasShowingLabel } from './single-date/showing-times';
import { countDistinctDates, hasCalendarDate } from './timing/day-spans';
import { CUES } from '../annotation/cues';
import { containsCue } from '../annotation/match-cues';
import { isDaySpan, isHolidaySpan, type Span } from '../grammar/span';
import { getTokenText, hasCategory } from '../grammar/token';
import type { Page, PageLine } from '../layout/page';
import { isTimestampSpan } from './cells/classify-dates';
import { isDottedNumber, skipBullet } from './cells/token-forms';
import { isLatentDottedTime } from './completion/confirm-dotted-times';
import { CONJUNCTIONS } from '../locales/en/schedule/timing-words';

interface TimingCounts {
  dateLines: PageLine[];
  /** Weekdays and holidays. */
  dayNameCount: number;
  monthCount: number;
  timeCount: number;
  timestampCount: number;
  /** Ranges that can also be ages or scores: "9-5". */
  bareRangeCount: number;
  hasFurtherShowing: boolean;
}

/** This many dates, day names, day numbers or times let a page be a schedule without further evidence. */
const MIN_DECISIVE_COUNT = 3;

/** A day under a month heading, or a dotted date. */
function hasBareDayNumber({ tokens, spans }: PageLine): boolean {
  const index = skipBullet(tokens);
  const token = tokens[index];
  if (token?.kind !== 'number') return spans.length > 0 && tokens.some(isDottedNumber);
  return (
    (hasCategory(token, 'day') && (spans[0]?.startIndex !== index || spans[0].isLatent)) || tokens.some(isDottedNumber)
  );
}

function hasSeveralDays({ spans }: PageLine): boolean {
  return spans.some(({ kind }) => kind === 'dateList' || kind === 'dateRange');
}

/** A flyer often adds a deadline to its date, or repeats it. */
function areSeparateDates(dateLines: readonly PageLine[]): boolean {
  return (
    !dateLines.some(({ tokens }) => containsCue(tokens, CUES.deadline)) &&
    (dateLines[0] === dateLines[1] ||
      countDistinctDates(dateLines.map(({ spans }) => ({ daySpans: spans.filter(isDaySpan) }))) > 1)
  );
}

/** Returns whether a page's second time can be that of a second event. */
function isFurtherShowing(line: PageLine, time: Span): boolean {
  const fillsLine = time.endIndex - time.startIndex === line.tokens.length;
  return (
    fillsLine ||
    time.kind === 'timeRange' ||
    CONJUNCTIONS.has(getTokenText(line.tokens, time.startIndex - 1)) ||
    line.spans.some(
      ({ kind, endIndex }) =>
        kind === 'time' && endIndex === time.startIndex - 1 && line.tokens[endIndex]?.kind === 'symbol',
    ) ||
    hasShowingLabel(line)
  );
}

function countSpan(counts: TimingCounts, span: Span, line: PageLine): void {
  if (span.isLatent) {
    if (span.kind === 'period' && span.value.month !== null) counts.monthCount++;
    else if (span.kind === 'timeRange') counts.bareRangeCount++;
    else if (isLatentDottedTime(span, line)) counts.timeCount++;
    else if (span.kind === 'weekdays' ? line.tokens.length === 1 : span.startIndex === 0 && isHolidaySpan(span))
      counts.dayNameCount++;
  } else if (span.kind === 'time' || span.kind === 'timeRange') {
    if (isTimestampSpan(span)) counts.timestampCount++;
    else if (counts.timeCount++ > 0) counts.hasFurtherShowing ||= isFurtherShowing(line, span);
  } else if (span.kind !== 'endDate' && isDaySpan(span)) {
    if (hasCalendarDate(span)) counts.dateLines.push(line);
    else counts.dayNameCount += span.kind === 'weekdays' && !span.value.isRange ? span.value.weekdays.length : 1;
  }
}

/** Most pages announce one event. Counting their spans rejects them before any layout analysis. */
export function hasSeveralTimings({ lines }: Page): boolean {
  const dateLines: PageLine[] = [];
  const counts = {
    dateLines,
    dayNameCount: 0,
    monthCount: 0,
    timeCount: 0,
    timestampCount: 0,
    bareRangeCount: 0,
    hasFurtherShowing: false,
  };
  for (const line of lines) {
    if (line.spans.length === 0) continue;
    for (const span of line.spans) countSpan(counts, span, line);
    if (counts.hasFurtherShowing || dateLines.length >= MIN_DECISIVE_COUNT) return true;
  }
  const { dayNameCount, monthCount, timestampCount, bareRangeCount } = counts;
  // A single timestamp is the time of printing or of a screenshot.
  const timeCount = counts.timeCount + (timestampCount > 1 ? timestampCount : 0);
  if (Math.max(dayNameCount, timeCount) >= MIN_DECISIVE_COUNT) return true;
  if (dayNameCount + countMatches(dateLines, hasSeveralDays) > 1 && timeCount + bareRangeCount > 1) return true;
  if (dateLines.length > 1 && (timeCount > 1 || areSeparateDates(dateLines))) return true;
  const dayNumberCount = countMatches(lines, hasBareDayNumber);
  if (Math.min(monthCount, dayNumberCount) > 0 && monthCount + dateLines.length > 1) return true;
  return dayNumberCount >= MIN_DECISIVE_COUNT || (dateLines.length === 0 && Math.min(dayNumberCount, timeCount) > 1);
}
