import type { MatchPredicate } from '../../../grammar/rule';
import { getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import type { CalendarDate, DateExpression } from '../../../grammar/values';

export function hasMonth(date: DateExpression | undefined): date is CalendarDate {
  return date?.type === 'calendar' && date.month !== null;
}

/** The 1 of "June 5 - 1 to 4 pm" starts a time range. The 7 of "June 5-7 - 10 am" does not. */
export function startsTimeRange(tokens: readonly Token[], separatorIndex: number): boolean {
  return (
    ['-', 'to', 'until'].includes(getTokenText(tokens, separatorIndex)) &&
    hasCategory(tokens[separatorIndex - 1], 'hour') &&
    hasCategory(tokens[separatorIndex + 1], 'clock') &&
    !(
      isAttached(tokens, separatorIndex - 1) &&
      isAttached(tokens, separatorIndex - 2) &&
      !isAttached(tokens, separatorIndex)
    )
  );
}

/** Rejects "Week 2 - June 5", where the date after the separator does not start with its day. */
export const continuesWithDay: MatchPredicate = (tokens, startIndex) =>
  hasCategory(tokens[startIndex], 'ordinal') ||
  !(hasCategory(tokens[startIndex + 2], 'month') || hasCategory(tokens[startIndex + 2], 'weekday'));
