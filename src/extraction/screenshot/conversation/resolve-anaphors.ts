import { type Proposal, resolveProposedDay } from './plan';
import { isAnaphoricSpan, type Span } from '../../grammar/span';
import { createAnaphoricDate, createCalendarDate } from '../../grammar/values';
import { formatEpochDay, getDateParts } from '../../resolution/calendar-math';
import { createReference, type Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';

/** Returns `spans` with "the next day" or "the following week" as the date that it means after `proposal`. */
export function resolveAnaphors(spans: Span[], proposal: Proposal, reference: Reference): Span[] {
  const proposedDay = spans.some(isAnaphoricSpan) ? resolveProposedDay(proposal, reference) : null;
  if (proposedDay === null) return spans;
  const antecedent = createReference(reference.context, { antecedent: `${formatEpochDay(proposedDay)}T00:00` });
  const hasDate = spans.some(({ kind }) => kind === 'date');
  return spans.map((span) => {
    const isWeek = span.kind === 'period' && span.value.unit === 'week' && !hasDate;
    if (!isAnaphoricSpan(span) || (span.kind !== 'date' && !isWeek)) return span;
    const date = span.kind === 'date' ? span.value : createAnaphoricDate({ amount: 1, unit: 'week' });
    const { year, month, day } = getDateParts(resolveDate(date, antecedent).epochDay);
    return { ...span, kind: 'date', value: createCalendarDate(month, day, year) };
  });
}
