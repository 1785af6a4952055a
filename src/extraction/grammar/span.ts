import { SPAN_GROUPS, type SpanGroup, type SpanKind, type SpanValues } from './categories';
import type { DayPart } from './values';
import type { SourceSpan } from '../../domain/source-document';

export interface SpanOf<Kind extends SpanKind> extends SourceSpan {
  kind: Kind;
  value: SpanValues[Kind];
  /** Token range `[startIndex, endIndex)`. `start` and `end` are the character range. */
  startIndex: number;
  endIndex: number;
  /** The text has other common meanings ("May", "7"), and its line does not settle which applies. */
  isLatent: boolean;
  ruleId: string;
  /** The part of day that a day span names: "tonight", "every morning". */
  dayPart?: DayPart;
}

export type Span = { [Kind in SpanKind]: SpanOf<Kind> }[SpanKind];

/** Returns the first span of `kind` that is not latent. */
export function findSpan<Kind extends SpanKind>(spans: readonly Span[], kind: Kind): SpanOf<Kind> | undefined {
  return spans.find((span) => span.kind === kind && !span.isLatent) as SpanOf<Kind> | undefined;
}

/** Most spans are dates and times, and a comparison is much faster than a lookup by name. */
function getSpanGroup({ kind }: Span): SpanGroup {
  if (kind === 'date') return SPAN_GROUPS.date;
  return kind === 'time' ? SPAN_GROUPS.time : SPAN_GROUPS[kind];
}

export function isDaySpan(span: Span): boolean {
  return !span.isLatent && getSpanGroup(span) === 'day';
}

export function isTimeSpan(span: Span): boolean {
  return !span.isLatent && getSpanGroup(span) === 'time';
}

export function isTemporalSpan(span: Span): boolean {
  if (span.isLatent) return false;
  const group = getSpanGroup(span);
  return group === 'day' || group === 'time';
}

export function isHolidaySpan(span: Span): boolean {
  return span.kind === 'date' && span.value.type === 'holiday';
}

/** Returns whether `span` counts from the event before it. */
export function isAnaphoricSpan(span: Span): boolean {
  if (span.kind === 'relativeTime') return span.ruleId === 'minutes-later';
  return (span.kind === 'date' || span.kind === 'period') && 'isAnaphoric' in span.value;
}

/** Returns a copy of `span` that is not latent, for a caller whose context settles its meaning. */
export function confirmSpan(span: Span): Span {
  return { ...span, isLatent: false };
}

export function getSourceSpan({ lineIndex, start, end }: SourceSpan): SourceSpan {
  return { lineIndex, start, end };
}
