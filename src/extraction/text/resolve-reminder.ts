import type { StatementGroup } from './group-statements';
import { REMINDER_CHOICES } from '../../domain/reminder';
import type { ReminderValue } from '../assemble-event';
import { getSourceSpan, isDaySpan, type Span } from '../grammar/span';
import { MINUTES_PER_DAY, parseEpochDay, parseEpochMinute } from '../resolution/calendar-math';
import type { ResolvedTiming } from '../resolution/describe-timing';
import { MINUTES_PER_HALF_DAY } from '../resolution/resolve-meridiem';
import { resolveTimings } from '../resolution/resolve-timings';
import type { ExtractionContext } from '../types';

/** Rounds up to an offered choice, so that the reminder is never later than requested unless no choice is earlier. */
function roundLeadTime(leadMinutes: number, spans: Span[]): ReminderValue {
  const minutes = REMINDER_CHOICES.find((choice) => choice >= leadMinutes) ?? MINUTES_PER_DAY;
  const reminder: ReminderValue = { minutes, spans: spans.map(getSourceSpan), trace: spans.map((span) => span.ruleId) };
  if (minutes === leadMinutes) return reminder;
  return {
    ...reminder,
    reason: { code: 'reminder-rounded' },
    alternatives: REMINDER_CHOICES.filter((choice) => choice < minutes).slice(-1),
  };
}

function getLeadMinutes(reminderSpans: Span[], timing: ResolvedTiming, context: ExtractionContext): number | null {
  const [reminderTiming] = resolveTimings(reminderSpans, context);
  if (reminderTiming === undefined) return null;
  if (timing.allDay || reminderTiming.allDay)
    return (parseEpochDay(timing.start) - parseEpochDay(reminderTiming.start)) * MINUTES_PER_DAY;
  const difference = parseEpochMinute(timing.start) - parseEpochMinute(reminderTiming.start);
  const isAnchored = reminderSpans.some((span) => isDaySpan(span) || span.kind === 'relativeTime');
  return isAnchored ? difference : ((difference % MINUTES_PER_HALF_DAY) + MINUTES_PER_HALF_DAY) % MINUTES_PER_HALF_DAY;
}

/** Returns the reminder that `group` asks for, by lead time or by clock time. */
export function resolveReminder(
  group: StatementGroup,
  timing: ResolvedTiming,
  context: ExtractionContext,
): ReminderValue | undefined {
  const leadTime = group.statements.find(({ clause }) => clause.leadTime !== undefined)?.clause.leadTime;
  if (leadTime === null) return { minutes: null, trace: ['reminder-declined'] };
  if (leadTime) return roundLeadTime(leadTime.value, [leadTime]);
  if (group.reminderSpans.length === 0) return undefined;
  const leadMinutes = getLeadMinutes(group.reminderSpans, timing, context);
  return leadMinutes === null || leadMinutes < 0 ? undefined : roundLeadTime(leadMinutes, group.reminderSpans);
}
