import { isRequest, mayBeOneEvent } from './ambiguous-splits';
import { createPlaceTitle } from './create-title';
import { describeGroups, type Description } from './describe-groups';
import { findRivalSpans, flagUnparsedTiming } from './flag-unparsed-timing';
import { groupStatements, type StatementGroup } from './group-statements';
import type { Statement } from './read-line';
import { resolveReminder } from './resolve-reminder';
import { assembleEvent } from '../assemble-event';
import { flagField } from '../extracted-field';
import { type Antecedents, findAntecedents, isWeekList } from './antecedents';
import { resolveAlternatives } from './resolve-alternatives';
import { isAnaphoricSpan, isDaySpan, type Span } from '../grammar/span';
import { CUES } from '../locales/en/sentence/line-cues';
import { RECURRENCE_ADJECTIVES } from '../locales/en/sentence/vocabulary/command-phrases';
import type { ResolutionOptions } from '../resolution/reference';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractedEvent, ExtractionContext } from '../types';
import { findUnparsedTerms } from './unparsed-terms';

export type TextOptions = Pick<ResolutionOptions, 'isPhoto' | 'earliestDay' | 'isDayFirst'>;

function isCalledRecurring({ statements }: StatementGroup): boolean {
  return statements.some(
    ({ clause }) => clause.cues & CUES.recurrenceAdjective && RECURRENCE_ADJECTIVES.occursIn(clause.terms),
  );
}

/** Returns the timing of the neighbor with which `groups[index]` may form one event, or `null` without one. */
function findNeighborSpans(groups: readonly StatementGroup[], index: number, isPhoto = false): readonly Span[] | null {
  if (index > 0 && mayBeOneEvent(groups[index - 1], groups[index], isPhoto))
    return (groups[index - 1] as StatementGroup).timingSpans;
  const isNextRival = index + 1 < groups.length && mayBeOneEvent(groups[index], groups[index + 1], isPhoto);
  return isNextRival ? (groups[index + 1] as StatementGroup).timingSpans : null;
}

function createGroupEvents(
  description: Description,
  neighborSpans: readonly Span[] | null,
  context: ExtractionContext,
  { isPhoto, earliestDay, isDayFirst }: TextOptions,
  { antecedent, rival }: Antecedents,
): ExtractedEvent[] {
  const { group, locationName, address, notes, timingSpans } = description;
  const title = description.title ?? (locationName && createPlaceTitle(locationName));
  const options: ResolutionOptions = {
    isPhoto,
    antecedent,
    earliestDay,
    isDayFirst,
    isRecurring: isCalledRecurring(group),
    title: description.title?.content ?? title?.text,
  };
  const timings = resolveTimings(timingSpans, context, options);
  const otherWeek = rival && resolveTimings(timingSpans, context, { ...options, antecedent: rival.antecedent })[0];
  const unparsed = findUnparsedTerms(group);
  const rivalSpans = findRivalSpans(group, unparsed) ?? neighborSpans;
  const isAmbiguous = rivalSpans !== null || (timings.length > 1 && isRequest(group));
  return timings.map((timing) => {
    const reminder = resolveReminder(group, timing, context);
    const event = assembleEvent({ timing, title, locationName, address, notes, reminder });
    if (otherWeek && otherWeek.start !== timing.start) {
      const { allDay, start, end } = otherWeek;
      event.fields.start = flagField(event.fields.start, { code: 'week-ambiguous' }, [{ allDay, start, end }]);
    }
    if (isAmbiguous) {
      const differsInDay = timing.allDay || (rivalSpans !== null && rivalSpans.every(isDaySpan));
      const code = differsInDay ? 'multiple-dates' : 'multiple-times';
      const alternatives = resolveAlternatives(timing, timingSpans, rivalSpans ?? [], context, options);
      event.fields.start = flagField(event.fields.start, { code }, alternatives);
    }
    flagUnparsedTiming(event, group, unparsed);
    return event;
  });
}

export function createEvents(
  statements: readonly Statement[],
  context: ExtractionContext,
  options: TextOptions,
): ExtractedEvent[] {
  const groups = groupStatements(statements);
  const descriptions = describeGroups(groups);
  if (groups.length === 1) return createGroupEvents(descriptions[0] as Description, null, context, options, {});
  const events: ExtractedEvent[] = [];
  const isInWeekList = isWeekList(groups);
  let antecedents: Antecedents = {};
  descriptions.forEach((description, index) => {
    const { group } = description;
    const previousGroup = groups[index - 1];
    const previous = events[events.length - 1];
    // A group without a day of its own shares the previous one's, and with it its antecedents.
    if (previousGroup && previous && group.timingSpans.some((span) => isDaySpan(span) || isAnaphoricSpan(span)))
      antecedents = findAntecedents(group, previousGroup, previous, isInWeekList);
    const neighborSpans = findNeighborSpans(groups, index, options.isPhoto);
    events.push(...createGroupEvents(description, neighborSpans, context, options, antecedents));
  });
  return events;
}
