import { confirmSpan, findSpan, type Span } from '../../grammar/span';
import { type LabelledField, listLabelledSpans, listSpans } from '../screen/labelled-fields';

/** Returns the first date and time among `spans` as the end of an event. */
export function convertToEndSpans(spans: readonly Span[]): Span[] {
  const date = findSpan(spans, 'date');
  const time = findSpan(spans, 'time') ?? findSpan(spans, 'endTime');
  const range = findSpan(spans, 'timeRange');
  const endSpans: Span[] = date ? [{ ...date, kind: 'endDate' }] : [];
  if (time) endSpans.push({ ...time, kind: 'endTime' });
  else if (range?.value.end) endSpans.push({ ...range, kind: 'endTime', value: range.value.end });
  return endSpans;
}

/** Returns the spans of a page that labels both bounds, as a hotel's check-in and check-out do, or `null`. */
export function findLabelledInterval(fields: readonly LabelledField[]): Span[] | null {
  const endSpans = convertToEndSpans(listLabelledSpans(fields, 'checkOut', 'end'));
  if (endSpans.length === 0) return null;
  const startSpans = listLabelledSpans(fields, 'checkIn', 'start').map((span): Span =>
    span.kind === 'timeRange' ? { ...span, kind: 'time', value: span.value.start } : span,
  );
  return findSpan(startSpans, 'date') ? startSpans.concat(endSpans) : null;
}

/** Returns the labelled duration and time zone, which can be far from the time that they qualify. */
export function listLabelledQualifiers(fields: readonly LabelledField[]): Span[] {
  return fields.flatMap((field) => listSpans(field.values).filter(({ kind }) => kind === field.kind)).map(confirmSpan);
}
