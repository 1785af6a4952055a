import { hasShowingLabel } from './list/read-showings';
import { hasCalendarDate } from './timing/day-spans';
import { CUES } from '../annotation/cues';
import { containsCue } from '../annotation/match-cues';
import { isDaySpan, isHolidaySpan, type Span } from '../grammar/span';
import { getTokenText, hasCategory } from '../grammar/token';
import type { Page, PageLine } from '../layout/page';
import { CONJUNCTIONS } from '../locales/en/schedule/timing-words';

/** Any of these counts lets a page be a schedule. */
const MIN_COUNTS = {
  dates: 3,
  datesWithoutDeadline: 2,
  weekdays: 2,
  months: 2,
  times: 3,
  dayNumbers: 3,
  timedDayNumbers: 2,
};

/** A day under a month heading, or a dotted date. */
function hasBareDayNumber({ tokens, spans }: PageLine): boolean {
  const token = tokens[0];
  if (token?.kind === 'number' && hasCategory(token, 'day') && (spans[0]?.startIndex !== 0 || spans[0].isLatent))
    return true;
  return tokens.some((other) => other.kind === 'number' && hasCategory(other, 'dottedDate'));
}

function statesDeadline({ tokens }: PageLine): boolean {
  return containsCue(tokens, CUES.deadline);
}

/** Returns whether a page's second time can be that of a second event. */
function isFurtherShowing(line: PageLine, time: Span): boolean {
  const fillsLine = time.endIndex - time.startIndex === line.tokens.length;
  return (
    fillsLine ||
    time.kind === 'timeRange' ||
    CONJUNCTIONS.has(getTokenText(line.tokens, time.startIndex - 1)) ||
    hasShowingLabel(line)
  );
}

/** Most pages announce one event. Counting their spans rejects them before any layout analysis. */
export function hasSeveralTimings({ lines }: Page): boolean {
  const dateLines: PageLine[] = [];
  let weekdayCount = 0;
  let monthCount = 0;
  let timeCount = 0;
  for (const line of lines) {
    for (const span of line.spans) {
      if (span.isLatent) {
        if (span.startIndex === 0 && isHolidaySpan(span)) weekdayCount++;
        if (span.kind === 'period' && span.value.month !== null) monthCount++;
        if (span.kind === 'weekdays' && line.tokens.length === 1 && (line.text.length > 1 || timeCount > 0))
          weekdayCount++;
      } else if (span.kind === 'time' || span.kind === 'timeRange') {
        if (timeCount++ > 0 && isFurtherShowing(line, span)) return true;
      } else if (isDaySpan(span)) {
        if (hasCalendarDate(span)) dateLines.push(line);
        else weekdayCount++;
      }
    }
    if (dateLines.length >= MIN_COUNTS.dates || weekdayCount >= MIN_COUNTS.weekdays || timeCount >= MIN_COUNTS.times)
      return true;
  }
  if (monthCount > 0 && monthCount + dateLines.length >= MIN_COUNTS.months) return true;
  if (dateLines.length >= MIN_COUNTS.datesWithoutDeadline && (timeCount > 1 || !dateLines.some(statesDeadline)))
    return true;
  const dayNumberCount = lines.filter(hasBareDayNumber).length;
  const hasTimedNumbers = dateLines.length === 0 && Math.min(dayNumberCount, timeCount) >= MIN_COUNTS.timedDayNumbers;
  return hasTimedNumbers || dayNumberCount >= MIN_COUNTS.dayNumbers;
}
