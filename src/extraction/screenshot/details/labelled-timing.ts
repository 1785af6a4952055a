import { getLastText } from '../../annotation/line-text';
import { confirmSpan, findSpan, type Span, type SpanOf } from '../../grammar/span';
import { isSameRow } from '../../layout/grouping';
import { findLineBelow } from '../../layout/neighbors';
import type { PageLine } from '../../layout/page';
import { ALL_DAY_LABELS, OTHER_DURATION_CUES, RANGE_CONNECTORS } from '../../locales/en/screenshot/booking-words';
import type { Content } from '../content/content';
import { findField, type LabelledField, listLabelledSpans, listSpans } from '../screen/labelled-fields';
import type { LabelKind } from '../screen/line-roles';
import { isSentence } from '../screen/text-blocks';
import { hasClock, hasDay } from '../screen/timestamps';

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

export function isAllDayLabel(line: PageLine | undefined): boolean {
  return line !== undefined && ALL_DAY_LABELS.findEnd(line.tokens, 0) === Math.max(1, line.tokens.length);
}

/** Returns the rows of a start and an end below a form's "All-day" switch, or of "May 5 at 7 PM to" above its end. */
export function findStackedRange(lines: readonly PageLine[]): { start: PageLine[]; end: PageLine[] } | null {
  const isForm = isAllDayLabel(lines[lines.findIndex(hasDay) - 1]);
  const index = lines.findIndex((line) => hasDay(line) && (isForm || RANGE_CONNECTORS.has(getLastText(line))));
  const end = index < 0 ? undefined : findLineBelow(lines, index);
  const listRow = (day: PageLine): PageLine[] => (hasClock(day) ? [day] : lines.filter((line) => isSameRow(line, day)));
  return end && hasDay(end) ? { start: listRow(lines[index] as PageLine), end: listRow(end) } : null;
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
  const range = findStackedRange(lines);
  const endSpans = convertToEndSpans(range ? listSpans(range.end) : listLabelledSpans(fields, ...BOUND_LABELS.end));
  if (endSpans.length === 0) return null;
  const startSpans = (range ? listSpans(range.start) : listLabelledSpans(fields, ...BOUND_LABELS.start)).map(
    (span): Span => (span.kind === 'timeRange' ? { ...span, kind: 'time', value: span.value.start } : span),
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

/** "45 min" beside the time, the title or the price, or alone. A one-letter unit marks the age of a post: "3h". */
function findEventLength(line: PageLine): SpanOf<'duration'> | undefined {
  const { spans, tokens } = line;
  for (const span of spans) {
    if (span.kind !== 'duration' || span.value.unit !== 'minute') continue;
    const isAge = span.endIndex - span.startIndex <= 2 && tokens[span.endIndex - 1]?.text.length === 1;
    if ((!isAge || hasClock(line)) && !OTHER_DURATION_CUES.occursIn(tokens) && !isSentence([line])) return span;
  }
  return undefined;
}

/** Returns the duration and the labelled time zone, which can be far from the time that they qualify. */
export function listTimeQualifiers(fields: readonly LabelledField[], lines: readonly PageLine[]): Span[] {
  const spans = fields.flatMap((field) => listSpans(field.values).filter(({ kind }) => kind === field.kind));
  const lengths = findField(fields, 'duration') ? [] : lines.filter(findEventLength).map(findEventLength);
  if (lengths[0] && lengths.every((other) => other?.value.amount === lengths[0]?.value.amount)) spans.push(lengths[0]);
  return spans.map(confirmSpan);
}
