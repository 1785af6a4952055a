import type { Conversation } from './conversation';
import { getLastAnchor, type Plan, type Proposal } from './plan';
import { isQuestion } from './read-utterances';
import type { ReasonCode } from '../../../domain/field-evidence';
import { getStartClock } from '../../annotation/field-spans';
import { flagField } from '../../extracted-field';
import type { Meridiem } from '../../grammar/values';
import { findSlotSpan } from '../../locales/en/sentence/timing-clusters';
import { formatEpochMinute, MINUTES_PER_DAY, parseEpochDay, parseEpochMinute } from '../../resolution/calendar-math';
import type { ResolvedTiming } from '../../resolution/describe-timing';
import type { Reference } from '../../resolution/reference';
import { resolveTimings } from '../../resolution/resolve-timings';
import { createSentContext } from '../screen/timestamps';

/** "10am", changed to "11:30", stays within six hours of the first time. */
function inferMeridiem(proposal: Proposal, earlier: ResolvedTiming | undefined): Meridiem | undefined {
  const time = findSlotSpan(proposal.spans, 'time');
  const clock = time && getStartClock(time);
  if (!clock || !earlier || earlier.allDay || earlier.fields.start.reason) return undefined;
  const earlierHour = (parseEpochMinute(earlier.start) % MINUTES_PER_DAY) / 60;
  return earlierHour - (clock.hour % 12) >= 6 ? 'pm' : 'am';
}

/** A change that the last message asks for has no answer yet. */
function isUnanswered(plan: Plan, { messages }: Conversation): boolean {
  const anchor = getLastAnchor(plan);
  return anchor.message === messages[messages.length - 1] && isQuestion(anchor);
}

/** Without a sent date "tomorrow" is uncertain. So is a weekday in a message that precedes a dated one. */
function hasUnknownReference({ proposal }: Plan, { messages }: Conversation): boolean {
  const day = findSlotSpan(proposal.spans, 'day');
  if (proposal.sentDay !== null || day?.kind !== 'date') return false;
  return (
    day.value.type === 'offset' || (day.value.type === 'weekday' && messages[messages.length - 1]?.sentDay !== null)
  );
}

function findReasonCode(
  plan: Plan,
  timing: ResolvedTiming,
  other: ResolvedTiming | undefined,
  conversation: Conversation,
): ReasonCode | null {
  if (plan.isAmbiguous || plan.shiftMinutes !== 0 || (other && isUnanswered(plan, conversation)))
    return other && parseEpochDay(other.start) !== parseEpochDay(timing.start) ? 'multiple-dates' : 'multiple-times';
  if (hasUnknownReference(plan, conversation)) return 'reference-date-ambiguous';
  return timing.allDay && timing.start === timing.end ? 'time-missing' : null;
}

function shiftTiming(timing: ResolvedTiming, minuteCount: number): void {
  timing.start = formatEpochMinute(parseEpochMinute(timing.start) + minuteCount);
  timing.end = formatEpochMinute(parseEpochMinute(timing.end) + minuteCount);
}

/** Resolves `plan` against its sent day. A superseded day or time becomes an alternative. */
export function resolvePlan(
  plan: Plan,
  title: string | undefined,
  conversation: Conversation,
  reference: Reference,
): ResolvedTiming[] {
  const resolveProposal = ({ spans, sentDay }: Proposal, meridiem?: Meridiem): ResolvedTiming[] =>
    resolveTimings(spans, createSentContext(sentDay, reference), { isPhoto: true, title, meridiem });
  const other = plan.alternative ? resolveProposal(plan.alternative)[0] : undefined;
  const timings = resolveProposal(plan.proposal, plan.isAmbiguous ? undefined : inferMeridiem(plan.proposal, other));
  for (const timing of timings) {
    const isShifted = plan.shiftMinutes !== 0 && !timing.allDay;
    const alternative = isShifted ? { ...timing } : other;
    if (isShifted) shiftTiming(timing, plan.shiftMinutes);
    const { start } = timing.fields;
    if (alternative && alternative.start !== timing.start)
      start.alternatives = [
        ...start.alternatives.slice(0, 1),
        { allDay: alternative.allDay, start: alternative.start, end: alternative.end },
      ];
    const code = findReasonCode(plan, timing, other, conversation);
    if (code) timing.fields.start = flagField(start, { code });
  }
  return timings;
}
