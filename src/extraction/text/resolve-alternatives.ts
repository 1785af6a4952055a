import type { LocalTiming } from '../../domain/time';
import { isDaySpan, type Span } from '../grammar/span';
import { findSlotSpan } from '../locales/en/sentence/timing-clusters';
import type { ResolvedTiming } from '../resolution/describe-timing';
import type { ResolutionOptions } from '../resolution/reference';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractionContext } from '../types';

/** Returns the other reading of `timing`: its `spans` with the day or time of `rivalSpans`. */
export function resolveAlternatives(
  timing: ResolvedTiming,
  spans: readonly Span[],
  rivalSpans: readonly Span[],
  context: ExtractionContext,
  options: ResolutionOptions,
): LocalTiming[] {
  const day = findSlotSpan(rivalSpans, 'day');
  const time = findSlotSpan(rivalSpans, 'time');
  if (day === undefined && time === undefined) return [];
  const otherSpans = spans.filter((span) => (isDaySpan(span) ? !day && time?.kind !== 'relativeTime' : !time));
  if (day) otherSpans.push(day);
  if (time) otherSpans.push(time);
  const [other] = resolveTimings(otherSpans, context, options);
  const isNew = other && ![timing, ...timing.fields.start.alternatives].some(({ start }) => start === other.start);
  return isNew ? [{ allDay: other.allDay, start: other.start, end: other.end }] : [];
}
