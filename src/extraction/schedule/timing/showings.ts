import { CUES, hasCue } from '../../flyer/cue-kinds';
import type { Span } from '../../grammar/span';
import type { ScheduleEntry } from '../schedule-entry';

function isStartSpan({ kind }: Span): boolean {
  return kind === 'time' || kind === 'timeRange';
}

/**
 * Returns the time spans of each event of `entry`. "2pm & 7pm" are two showings. "Arrive 8:30, start 9:00" is one
 * event, whose competing times the resolver flags.
 */
export function listShowings({ timeSpans, cells }: ScheduleEntry): Span[][] {
  const startSpans = timeSpans.filter(isStartSpan);
  if (startSpans.length < 2) return [timeSpans];
  const otherSpans = timeSpans.filter((span) => !isStartSpan(span));
  if (cells.some((cell) => cell.timeSpans.length > 0 && hasCue(cell, CUES.preliminaryActivity))) {
    return [startSpans.reverse().concat(otherSpans)];
  }
  return startSpans.map((span) => [span, ...otherSpans.filter(({ kind }) => kind === 'timeZone')]);
}
