import { isRequest, mayBeOneEvent } from './ambiguous-splits';
import { createPlaceTitle } from './create-title';
import { describeGroups, type Description } from './describe-groups';
import { flagUnparsedTiming } from './flag-unparsed-timing';
import { groupStatements, type StatementGroup } from './group-statements';
import type { Statement } from './read-line';
import { resolveReminder } from './resolve-reminder';
import { assembleEvent } from '../assemble-event';
import { flagField } from '../extracted-field';
import { CUES } from '../locales/en/sentence/line-cues';
import { RECURRENCE_ADJECTIVES } from '../locales/en/sentence/vocabulary/command-phrases';
import type { ResolutionOptions } from '../resolution/reference';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractedEvent, ExtractionContext } from '../types';

export type TextOptions = Pick<ResolutionOptions, 'isPhoto' | 'earliestDay' | 'isDayFirst'>;

function isCalledRecurring({ statements }: StatementGroup): boolean {
  return statements.some(
    ({ clause }) => clause.cues & CUES.recurrenceAdjective && RECURRENCE_ADJECTIVES.occursIn(clause.terms),
  );
}

export function createEvents(
  statements: readonly Statement[],
  context: ExtractionContext,
  options: TextOptions,
): ExtractedEvent[] {
  const groups = groupStatements(statements);
  if (groups.length === 0) return [];
  const events: ExtractedEvent[] = [];
  const descriptions = describeGroups(groups);
  for (let index = 0; index < descriptions.length; index++) {
    const description = descriptions[index] as Description;
    const { group, locationName, address, notes, timingSpans } = description;
    const title = description.title ?? (locationName && createPlaceTitle(locationName));

    const timings = resolveTimings(timingSpans, context, {
      isPhoto: options.isPhoto,
      earliestDay: options.earliestDay,
      isDayFirst: options.isDayFirst,
      isRecurring: isCalledRecurring(group),
      title: description.title?.content ?? title?.text,
    });
    const isSplitAmbiguous =
      (timings.length > 1 && isRequest(group)) ||
      (index > 0 && mayBeOneEvent(groups[index - 1], group, options.isPhoto)) ||
      mayBeOneEvent(group, groups[index + 1], options.isPhoto);
    for (const timing of timings) {
      const reminder = resolveReminder(group, timing, context);
      const event = assembleEvent({ timing, title, locationName, address, notes, reminder });
      if (isSplitAmbiguous)
        event.fields.start = flagField(event.fields.start, {
          code: timing.allDay ? 'multiple-dates' : 'multiple-times',
        });
      flagUnparsedTiming(event, group);
      events.push(event);
    }
  }
  return events;
}
