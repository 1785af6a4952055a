import type { Span } from '../../../grammar/span';
import { getTokenText, type Token } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

/** The spans before the one being examined. */
interface RangeStart {
  hasDate: boolean;
  hasTime: boolean;
  timeRangeCount: number;
  followsBetween: boolean;
  previous: Span;
}

const ARRIVAL_VERBS = defineWords('landing lands arriving arrives back');

function isEndDate(
  separator: string,
  isLastToken: boolean,
  { hasDate, timeRangeCount, previous }: RangeStart,
): boolean {
  if (!hasDate) return false;
  if (separator === '-' || separator === 'to')
    return previous.kind === 'time' || previous.kind === 'timeZone' || previous.kind === 'dayPart';
  return (
    (separator === '' || separator === 'on') &&
    (previous.kind === 'endTime' || (previous.kind === 'timeRange' && timeRangeCount === 1 && isLastToken))
  );
}

function isEndTime(separator: string, next: Span | undefined, { hasTime, previous }: RangeStart): boolean {
  if (previous.kind === 'endDate') return hasTime || previous.startIndex === 0;
  if (!hasTime) return false;
  if (ARRIVAL_VERBS.has(separator)) return true;
  return (
    (separator === '-' || separator === 'to') &&
    (previous.kind === 'timeZone' || (previous.kind === 'date' && next?.kind === 'date'))
  );
}

/** Changes the second date and time of "May 1 at 9am to May 3 at 5pm" into `endDate` and `endTime`, in place. */
export function markRangeEnds(tokens: readonly Token[], spans: Span[]): void {
  let rangeStart: RangeStart | undefined;
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index] as Span;
    if (span.isLatent) continue;
    if (
      rangeStart &&
      span.startIndex - rangeStart.previous.endIndex <= (getTokenText(tokens, span.startIndex - 2) === ',' ? 2 : 1)
    ) {
      const word = span.startIndex === rangeStart.previous.endIndex ? '' : getTokenText(tokens, span.startIndex - 1);
      const separator = word === 'and' && rangeStart.followsBetween ? 'to' : word;
      if (span.kind === 'date' && isEndDate(separator, span.endIndex === tokens.length, rangeStart))
        spans[index] = { ...span, kind: 'endDate' };
      if (span.kind === 'time' && isEndTime(separator, spans[index + 1], rangeStart))
        spans[index] = { ...span, kind: 'endTime' };
    }
    rangeStart ??= {
      hasDate: false,
      hasTime: false,
      timeRangeCount: 0,
      followsBetween: getTokenText(tokens, span.startIndex - 1) === 'between',
      previous: span,
    };
    rangeStart.hasDate ||= span.kind === 'date';
    rangeStart.hasTime ||= span.kind === 'time';
    if (span.kind === 'timeRange') rangeStart.timeRangeCount++;
    rangeStart.previous = spans[index] ?? span;
  }
}
