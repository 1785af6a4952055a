import { getLastText } from '../../annotation/line-text';
import { confirmSpan, findSpan, type Span } from '../../grammar/span';
import { findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { RANGE_CONNECTORS } from '../../locales/en/screenshot/booking-words';
import type { Content } from '../content/content';
import { findField, type LabelledField, listLabelledSpans, listSpans } from '../screen/labelled-fields';
import type { LabelKind } from '../screen/line-roles';
import { hasDay } from '../screen/timestamps';

const BOUND_LABELS: Record<'start' | 'end', LabelKind[]> = {
  start: ['start', 'checkIn'],
  end: ['end', 'checkOut'],
};

/** Returns the lines of the `fields` that state the event's `bound`. */
export function listBoundLines(fields: readonly LabelledField[], bound: keyof typeof BOUND_LABELS): PageLine[] {
  const lines: PageLine[] = [];
  for (const field of fields) if (BOUND_LABELS[bound].includes(field.kind)) lines.push(...field.lines);
  return lines;
}

/** "May 5 at 7 PM to" above "May 5 at 9 PM". */
export function findWrappedRange(lines: readonly PageLine[]): { start: PageLine; end: PageLine } | null {
  const index = lines.findIndex((line) => hasDay(line) && RANGE_CONNECTORS.has(getLastText(line)));
  const end = index < 0 ? undefined : findLineBelow(lines, index);
  return end && hasDay(end) ? { start: lines[index] as PageLine, end } : null;
}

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

/** Returns the spans of a page that states its bounds apart, as a hotel's check-in and check-out do, or `null`. */
export function findStatedInterval({ lines, fields }: Content): Span[] | null {
  const range = findWrappedRange(lines);
  const endSpans = convertToEndSpans(range?.end.spans ?? listLabelledSpans(fields, ...BOUND_LABELS.end));
  if (endSpans.length === 0) return null;
  const startSpans = (range?.start.spans ?? listLabelledSpans(fields, ...BOUND_LABELS.start)).map((span): Span =>
    span.kind === 'timeRange' ? { ...span, kind: 'time', value: span.value.start } : span,
  );
  if (findSpan(startSpans, 'date')) return startSpans.concat(endSpans);
  // A stay can label only its times, below one range of dates.
  const stay = findField(fields, 'checkOut') && findSpan(listSpans(lines), 'dateRange');
  if (!stay) return null;
  const { first, last } = stay.value;
  return startSpans.concat(
    { ...stay, kind: 'date', value: first },
    { ...stay, kind: 'endDate', value: last },
    endSpans,
  );
}

/** Returns the labelled duration and time zone, which can be far from the time that they qualify. */
export function listLabelledQualifiers(fields: readonly LabelledField[]): Span[] {
  return fields.flatMap((field) => listSpans(field.values).filter(({ kind }) => kind === field.kind)).map(confirmSpan);
}
