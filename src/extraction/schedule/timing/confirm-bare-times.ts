import { replaceOverlaps } from '../../annotation/dotted-dates';
import { confirmSpan, type Span } from '../../grammar/span';
import { getToken, getTokenText } from '../../grammar/token';
import { type Cell, hasTime } from '../cells/cell';
import { DOTTED_TIME } from '../cells/confirm-cell-spans';
import { listPhrases } from '../cells/list-phrases';
import { getRatio } from '../collections';
import type { ScheduleEntry } from '../schedule-entry';

const MIN_TIMED_RATIO = 0.5;

/** "8-4", "7.30" or "Noon" at an end of its line. A word before a range names what it counts: "Ages 8-12". */
function findBareTime({ spans, tokens, isProse, role }: Cell): Span | undefined {
  if (isProse || (role !== null && role !== 'timing')) return undefined;
  return spans.find((span, index) => {
    if (!span.isLatent) return span.kind === 'time' && tokens.length === 1;
    if (span.startIndex > 0 && span.endIndex < tokens.length) return false;
    if (span.kind === 'time') return DOTTED_TIME.test(getTokenText(tokens, span.endIndex - 1));
    const followsField = index > 0 && spans[index - 1]?.endIndex === span.startIndex;
    return span.kind === 'timeRange' && (followsField || getToken(tokens, span.startIndex - 1)?.kind !== 'word');
  });
}

/** Reads a bare number as the time of an entry that has none, where most of `entries` have one. */
export function confirmBareTimes(entries: ScheduleEntry[]): ScheduleEntry[] {
  const timedRatio = getRatio(entries, hasTime);
  if (timedRatio === 1 || timedRatio < MIN_TIMED_RATIO) return entries;
  return entries.map((entry) => {
    const cell = hasTime(entry) ? undefined : entry.cells.find(findBareTime);
    if (!cell) return entry;
    const timeSpans = [confirmSpan(findBareTime(cell) as Span)];
    const timeCell = { ...cell, timeSpans, fieldSpans: replaceOverlaps(cell.fieldSpans, timeSpans[0] as Span) };
    timeCell.phrases = listPhrases(timeCell);
    return { ...entry, cells: entry.cells.map((other) => (other === cell ? timeCell : other)), timeSpans };
  });
}
