import { getTermText, type Term } from './terms';
import type { SpanKind } from '../grammar/categories';
import type { Span } from '../grammar/span';
import { TIMING_PREPOSITIONS } from '../locales/en/sentence/clause-phrases';

/** Adjacent day and time terms, from `startIndex` up to `endIndex`: "on Friday at 3". */
export interface TimingCluster {
  startIndex: number;
  endIndex: number;
  day: Span | null;
  time: Span | null;
}

/** An event has one span per slot. A second one announces another event, or belongs to the title. */
export const TIMING_SLOTS: Partial<Record<SpanKind, 'day' | 'time'>> = {
  date: 'day',
  dateRange: 'day',
  dateList: 'day',
  weekdays: 'day',
  recurrence: 'day',
  time: 'time',
  timeRange: 'time',
  relativeTime: 'time',
};

function isPattern(span: Span): boolean {
  return span.kind === 'recurrence' || span.kind === 'weekdays';
}

/** A rule and a date complement each other ("every week starting Monday"), as do two rules unless both name days. */
export function areCompetingDays(first: Span, second: Span): boolean {
  if (isPattern(first) !== isPattern(second)) return false;
  return [first, second].every((span) => span.kind !== 'recurrence' || span.value.weekdays.length > 0);
}

function isAdjacent(terms: readonly Term[], startIndex: number, endIndex: number): boolean {
  for (let index = startIndex; index < endIndex; index++) {
    if (!TIMING_PREPOSITIONS.has(getTermText(terms, index))) return false;
  }
  return true;
}

export function listTimingClusters(terms: readonly Term[]): TimingCluster[] {
  const clusters: TimingCluster[] = [];
  let cluster: TimingCluster | undefined;
  terms.forEach(({ span, isTiming }, index) => {
    if (span === null || !isTiming) return;
    const slot = TIMING_SLOTS[span.kind];
    const isComplete =
      slot !== undefined &&
      Boolean(cluster?.day && cluster.time && (slot === 'time' || areCompetingDays(cluster.day, span)));
    if (cluster === undefined || isComplete || !isAdjacent(terms, cluster.endIndex, index)) {
      cluster = { startIndex: index, endIndex: index, day: null, time: null };
      clusters.push(cluster);
    }
    cluster.endIndex = index + 1;
    if (slot) cluster[slot] ??= span;
  });
  return clusters;
}
