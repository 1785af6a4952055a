import { isDaySpan, isTimeSpan } from '../../grammar/span';
import { isStartSpan } from '../cells/cell';
import type { ScheduleEntry } from '../schedule-entry';
import { pairDaysWithTimes } from '../timing/pair-days-with-times';

/** Returns one entry per day where a line gives one title several days with their own times: "Yoga: Tue 6pm, Sat 9am". */
export function splitMeetings(entry: ScheduleEntry): ScheduleEntry[] {
  const { daySpans, timeSpans, fieldSpans } = entry.anchor;
  if (daySpans.length < 2 || timeSpans.length < 2) return [entry];
  const meetings = pairDaysWithTimes(fieldSpans, isDaySpan, isTimeSpan);
  const haveOwnTimes = meetings.every(
    ({ day, times }, index) =>
      day.kind !== 'endDate' && times.some(isStartSpan) && times !== meetings[index - 1]?.times,
  );
  if (!haveOwnTimes) return [entry];
  // The days in other cells bound the term.
  const termSpans = entry.daySpans.filter((span) => span.lineIndex !== entry.anchor.lineIndex);
  return meetings.map(({ day, times }) => ({ ...entry, daySpans: [day, ...termSpans], timeSpans: times }));
}
