import { collectNotes, hasOtherText } from './collect-notes';
import { createTitle, type TitleValue } from './create-title';
import type { StatementGroup } from './group-statements';
import { inheritPeriod } from './inherit-period';
import { rankTitles } from './rank-titles';
import { selectAddress, selectVenue } from './select-location';
import type { TextValue } from '../assemble-event';
import { isAnaphoricSpan, isDaySpan, isTimeSpan, type Span } from '../grammar/span';

export interface Description {
  group: StatementGroup;
  title: TitleValue | null;
  locationName: TextValue | null;
  address: TextValue | null;
  notes: TextValue | null;
  timingSpans: Span[];
}

const MAX_INHERITED_SPAN_COUNT = 4;

function describeGroup(group: StatementGroup, hasOtherEvents: boolean): Description {
  const candidates = rankTitles(group, hasOtherEvents);
  const locationName = selectVenue(group, candidates[0]?.statement);
  const title = createTitle(candidates, locationName);
  const notes = hasOtherText(group) ? collectNotes(group, [title?.spans?.[0], locationName?.spans?.[0]]) : null;
  return { group, title, locationName, address: selectAddress(group), notes, timingSpans: group.timingSpans };
}

function copyLocation(target: Description, source: Description): void {
  if (target.locationName !== null || target.address !== null) return;
  target.locationName = source.locationName;
  target.address = source.address;
}

/** Copies the spans that `isShared` selects, unless `target` has such a span of its own. */
function copySpans(target: Description, source: Description, isShared: (span: Span) => boolean): void {
  if (target.timingSpans.some((span) => isShared(span) || span.kind === 'relativeTime')) return;
  target.timingSpans = source.timingSpans
    .filter(isShared)
    .slice(0, MAX_INHERITED_SPAN_COUNT)
    .concat(target.timingSpans);
}

/** In "every Monday at 6 and Thursday at 7", Thursday repeats too. */
function copyWeeklyRule({ group: { day }, timingSpans }: Description, previousDay: Span | undefined): void {
  if (previousDay?.kind !== 'recurrence' || previousDay.value.frequency !== 'weekly') return;
  if (day?.kind !== 'date' || day.value.type !== 'weekday') return;
  timingSpans.push({ ...previousDay, value: { ...previousDay.value, weekdays: [] } });
}

/**
 * An event without a day is on the previous one's. An event without a title is another occurrence of it, and in
 * "at 2 and at 7 on Friday" it also supplies what the previous one lacks.
 */
function shareValues(description: Description, previous: Description, isListed: boolean): void {
  description.timingSpans = inheritPeriod(description.timingSpans, previous.timingSpans);
  copySpans(description, previous, isDaySpan);
  if (isListed) previous.title ??= description.title;
  // "Soccer at 9 and piano at 2 on Saturday".
  const { day, time } = description.group;
  if (isListed && day && time && day.start > time.start && !isAnaphoricSpan(day))
    copySpans(previous, description, isDaySpan);
  if (description.title !== null) return;
  description.title = previous.title;
  copyLocation(description, previous);
  // "... and again on Thursday".
  if (isListed || description.timingSpans.some(isAnaphoricSpan)) copySpans(description, previous, isTimeSpan);
  if (!isListed) return;
  copyWeeklyRule(description, previous.group.day);
  copyLocation(previous, description);
  copySpans(previous, description, isDaySpan);
  copySpans(previous, description, ({ kind }) => kind === 'duration' || kind === 'endDate');
}

/** A location on a line above the first date applies to the whole list. */
function precedesTiming({ locationName, address, timingSpans }: Description): boolean {
  return (
    ((locationName ?? address)?.spans?.[0]?.lineIndex ?? Infinity) <
    (timingSpans[timingSpans.length - 1]?.lineIndex ?? 0)
  );
}

/** Returns the text fields and timing spans of each group, with the values that neighboring groups share. */
export function describeGroups(groups: StatementGroup[]): Description[] {
  if (groups.length === 1) return [describeGroup(groups[0] as StatementGroup, false)];
  const descriptions: Description[] = [];
  let previous: Description | undefined;
  for (const group of groups) {
    const description = describeGroup(group, groups.length > 1);
    if (previous) shareValues(description, previous, group.anchors[0]?.isListed === true);
    if (previous && descriptions[0] && precedesTiming(descriptions[0])) copyLocation(description, descriptions[0]);
    descriptions.push(description);
    previous = description;
  }
  return descriptions;
}
