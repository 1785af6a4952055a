import type { Span, SpanOf } from '../grammar/span';
import type { CalendarDate } from '../grammar/values';
import { isPartialDate } from '../resolution/timing-parts';

/** "May 28 ... the 2nd" continues in June, while "May 10 ... the 8th" stays in May. */
const MIN_MONTH_WRAP_DAY_COUNT = 15;

function findDateSpan(spans: readonly Span[]): SpanOf<'date'> | undefined {
  return spans.find((span) => span.kind === 'date');
}

function findPeriodSpan(spans: readonly Span[]): Span | undefined {
  return spans.find((span) => span.kind === 'period');
}

function inheritMonth(date: CalendarDate, { year, month, day }: CalendarDate): CalendarDate {
  if (month === null) return date;
  if (day - date.day < MIN_MONTH_WRAP_DAY_COUNT) return { ...date, year, month };
  return { ...date, year: year !== null && month === 12 ? year + 1 : year, month: (month % 12) + 1 };
}

/**
 * Returns `spans` with the week or month that only the previous event states: the party in "concert on May 5 and party
 * on the 6th" is in May, and "next week, vet on Tuesday and gym on Friday" has both in that week.
 */
export function inheritPeriod(spans: Span[], earlierSpans: readonly Span[]): Span[] {
  const span = findDateSpan(spans);
  const earlierSpan = findDateSpan(earlierSpans);
  if (!span || !earlierSpan || !isPartialDate(span.value) || findPeriodSpan(spans)) return spans;
  const period = findPeriodSpan(earlierSpans);
  if (period)
    return span.value.type === earlierSpan.value.type && period.start < earlierSpan.start ? [...spans, period] : spans;
  // The order of a numeric date is settled only at resolution.
  if (span.value.type !== 'calendar' || earlierSpan.value.type !== 'calendar' || earlierSpan.value.isOrderAmbiguous)
    return spans;
  const datedSpan = { ...span, value: inheritMonth(span.value, earlierSpan.value) };
  return spans.map((other) => (other === span ? datedSpan : other));
}
