import type { StatementGroup } from './group-statements';
import { getDatePart } from '../../domain/event-timing';
import type { LocalDateTime, LocalTiming, Weekday } from '../../domain/time';
import { isAnaphoricSpan } from '../grammar/span';

/** The times from which the day of an event can count. `undefined` is the reference time. */
export interface Antecedents {
  antecedent?: LocalDateTime;
  /** Present when the text admits a second reading. */
  rival?: { antecedent?: LocalDateTime };
}

const MIN_WEEK_LIST_LENGTH = 3;

function getBareWeekday({ day, timingSpans }: StatementGroup): Weekday | null {
  if (day?.kind !== 'date' || day.value.type !== 'weekday' || day.value.modifier !== null) return null;
  return timingSpans.includes(day) && !timingSpans.some(({ kind }) => kind === 'period') ? day.value.weekday : null;
}

/** Returns whether `groups` are lines on ascending weekdays, which describe one week. */
export function isWeekList(groups: readonly StatementGroup[]): boolean {
  const weekdays = groups.map((group) => (group.anchors[0]?.isStandalone ? getBareWeekday(group) : null));
  return (
    groups.length >= MIN_WEEK_LIST_LENGTH &&
    weekdays.every((weekday, index) => weekday !== null && weekday > (weekdays[index - 1] ?? 0))
  );
}

/** Returns what the day of `group` counts from, given the group and the event before it. */
export function findAntecedents(
  group: StatementGroup,
  previousGroup: StatementGroup,
  previous: LocalTiming,
  isInWeekList: boolean,
): Antecedents {
  const antecedent = `${getDatePart(previous.start)}T00:00`;
  const span = group.timingSpans.find(isAnaphoricSpan);
  if (span) return { antecedent: span.kind === 'relativeTime' && !previous.allDay ? previous.start : antecedent };
  if (isInWeekList) return { antecedent, rival: {} };
  // "No school on March 8. Classes resume Tuesday."
  const followsDate = previousGroup.day?.kind === 'date' && previousGroup.day.value.type === 'calendar';
  return followsDate && getBareWeekday(group) !== null ? { rival: { antecedent } } : {};
}
