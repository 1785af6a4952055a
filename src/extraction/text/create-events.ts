import { flagUnparsedTiming, mayBeOneEvent } from './ambiguity-checks';
import { createPlaceTitle } from './create-title';
import { describeGroups } from './describe-groups';
import { groupStatements } from './group-statements';
import type { Statement } from './read-line';
import { resolveReminder } from './resolve-reminder';
import { assembleEvent } from '../assemble-event';
import { flagField } from '../extracted-field';
import { RECURRENCE_ADJECTIVES } from '../locales/en/sentence/vocabulary/command-phrases';
import type { ResolutionOptions } from '../resolution/reference';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractedEvent, ExtractionContext } from '../types';

export function createEvents(
  statements: readonly Statement[],
  context: ExtractionContext,
  options: ResolutionOptions,
): ExtractedEvent[] {
  const groups = groupStatements(statements);
  const events: ExtractedEvent[] = [];
  describeGroups(groups).forEach((description, index) => {
    const { group, locationName, address, notes, timingSpans } = description;
    const title = description.title ?? (locationName && createPlaceTitle(locationName));
    const isRecurring = group.statements.some(({ clause }) => RECURRENCE_ADJECTIVES.occursIn(clause.terms));
    const isSplitAmbiguous =
      (index > 0 && mayBeOneEvent(groups[index - 1], group)) || mayBeOneEvent(group, groups[index + 1]);
    for (const timing of resolveTimings(timingSpans, context, { isRecurring, title: title?.text, ...options })) {
      const reminder = resolveReminder(group, timing, context);
      const event = assembleEvent({ timing, title, locationName, address, notes, reminder });
      if (isSplitAmbiguous)
        event.fields.start = flagField(event.fields.start, {
          code: timing.allDay ? 'multiple-dates' : 'multiple-times',
        });
      flagUnparsedTiming(event, group);
      events.push(event);
    }
  });
  return events;
}
