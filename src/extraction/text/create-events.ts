import { collectNotes } from './collect-notes';
import { createTitle } from './create-title';
import { groupStatements, type StatementGroup } from './group-statements';
import { rankTitles } from './rank-titles';
import type { Statement } from './read-line';
import { resolveReminder } from './resolve-reminder';
import { selectAddress, selectVenue } from './select-location';
import { assembleEvent, type TextValue } from '../assemble-event';
import { isDaySpan, type Span } from '../grammar/span';
import { RECURRENCE_ADJECTIVES } from '../locales/en/sentence/command-phrases';
import type { ResolutionOptions } from '../resolution/reference';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractedEvent, ExtractionContext } from '../types';

interface Description {
  title: TextValue | null;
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
  const notes = collectNotes(group, [title?.spans?.[0], locationName?.spans?.[0]]);
  return { title, locationName, address: selectAddress(group), notes, timingSpans: group.timingSpans };
}

/** An event without a day shares the previous one's. One without a title is another occurrence of it. */
function inheritValues(description: Description, previous: Description, hasSharedLocation: boolean): void {
  if (!description.timingSpans.some((span) => isDaySpan(span) || span.kind === 'relativeTime')) {
    description.timingSpans = previous.timingSpans
      .filter(isDaySpan)
      .slice(0, MAX_INHERITED_SPAN_COUNT)
      .concat(description.timingSpans);
  }
  if (
    (description.title === null || hasSharedLocation) &&
    description.locationName === null &&
    description.address === null
  ) {
    description.locationName = previous.locationName;
    description.address = previous.address;
  }
  description.title ??= previous.title;
}

/** A location on a line above the first date applies to the whole list. */
function precedesTiming({ locationName, address, timingSpans }: Description): boolean {
  return (
    ((locationName ?? address)?.spans?.[0]?.lineIndex ?? Infinity) <
    (timingSpans[timingSpans.length - 1]?.lineIndex ?? 0)
  );
}

function isCalledRecurring({ clause }: Statement): boolean {
  return clause.terms.some(({ text }) => RECURRENCE_ADJECTIVES.has(text));
}

export function createEvents(
  statements: readonly Statement[],
  context: ExtractionContext,
  options: ResolutionOptions,
): ExtractedEvent[] {
  const groups = groupStatements(statements);
  const events: ExtractedEvent[] = [];
  let previous: Description | undefined;
  let hasSharedLocation = false;
  for (const group of groups) {
    const description = describeGroup(group, groups.length > 1);
    if (previous) inheritValues(description, previous, hasSharedLocation);
    else hasSharedLocation = precedesTiming(description);
    previous = description;

    const { title, locationName, address, notes, timingSpans } = description;
    const isWeekly = options.isWeekly ?? group.statements.some(isCalledRecurring);
    for (const timing of resolveTimings(timingSpans, context, { ...options, isWeekly, title: title?.text })) {
      events.push(
        assembleEvent({
          timing,
          title,
          locationName,
          address,
          notes,
          reminder: resolveReminder(group, timing, context),
        }),
      );
    }
  }
  return events;
}
