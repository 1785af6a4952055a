import { TIMING_PREPOSITIONS } from './vocabulary/clause-phrases';
import type { Span } from '../../../grammar/span';
import { getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { isPartialDate } from '../../../resolution/timing-parts';

/** Adjacent day and time terms, from `startIndex` up to `endIndex`: "on Friday at 3". */
export interface TimingCluster {
  startIndex: number;
  endIndex: number;
  day: Span | null;
  time: Span | null;
  /** A week or month, which narrows `day` or stands for one. */
  period: Span | null;
  /** The day opens the next item of a list whose days come first: "Monday vet at 9 | Tuesday choir at 4". */
  opensItem: boolean;
}

/** An event has one span per slot. A second one announces another event, or belongs to the title. */
export function getTimingSlot({ kind }: Span): 'day' | 'time' | null {
  if (kind === 'time' || kind === 'timeRange' || kind === 'relativeTime') return 'time';
  return kind === 'date' || kind === 'dateRange' || kind === 'dateList' || kind === 'weekdays' || kind === 'recurrence'
    ? 'day'
    : null;
}

export function findSlotSpan(spans: readonly Span[], slot: 'day' | 'time'): Span | undefined {
  for (const span of spans) if (getTimingSlot(span) === slot) return span;
  return undefined;
}

/** "In two weeks" selects the week of "on Tuesday". "Two weeks later" does so only beside it. */
function isNarrowedBy(date: Span, offset: Span): boolean {
  return (
    date.kind === 'date' &&
    isPartialDate(date.value) &&
    offset.kind === 'date' &&
    offset.value.type === 'offset' &&
    offset.value.offset.unit !== 'day' &&
    !(offset.value.isAnaphoric && offset.startIndex > date.endIndex + 1)
  );
}

function isPattern(span: Span): boolean {
  return span.kind === 'recurrence' || span.kind === 'weekdays';
}

/** A rule and a date complement each other ("every week starting Monday"), as do two rules unless both name days. */
export function areCompetingDays(first: Span, second: Span): boolean {
  if (isPattern(first) !== isPattern(second) || isNarrowedBy(first, second) || isNarrowedBy(second, first))
    return false;
  return [first, second].every((span) => span.kind !== 'recurrence' || span.value.weekdays.length > 0);
}

export function isAdjacent(terms: readonly Term[], startIndex: number, endIndex: number): boolean {
  for (let index = startIndex; index < endIndex; index++) {
    if (!TIMING_PREPOSITIONS.has(getTermText(terms, index))) return false;
  }
  return true;
}

function opensListItem(terms: readonly Term[], index: number, clusters: readonly TimingCluster[]): boolean {
  const [dayCluster, timeCluster] = clusters.slice(-2);
  if (!dayCluster?.day || dayCluster.time || !timeCluster?.time || timeCluster.day || timeCluster.endIndex < index)
    return false;
  return (
    (dayCluster.startIndex === 0 || dayCluster.opensItem) &&
    dayCluster.day.ruleId === terms[index]?.span?.ruleId &&
    isNameTerm(terms[index + 1])
  );
}

export function listTimingClusters(terms: readonly Term[]): TimingCluster[] {
  const clusters: TimingCluster[] = [];
  let cluster: TimingCluster | undefined;
  for (let index = 0; index < terms.length; index++) {
    const { span, isTiming } = terms[index] as Term;
    if (span === null || !isTiming) continue;
    const slot = getTimingSlot(span);
    const isComplete =
      slot !== null &&
      Boolean(cluster?.day && cluster.time && (slot === 'time' || areCompetingDays(cluster.day, span)));
    const opensItem = slot === 'day' && opensListItem(terms, index, clusters);
    if (cluster === undefined || isComplete || opensItem || !isAdjacent(terms, cluster.endIndex, index)) {
      cluster = { startIndex: index, endIndex: index, day: null, time: null, period: null, opensItem };
      clusters.push(cluster);
    }
    cluster.endIndex = index + 1;
    if (slot === 'day') cluster.day ??= span;
    else if (slot === 'time') cluster.time ??= span;
    else if (span.kind === 'period') cluster.period ??= span;
  }
  return clusters;
}
