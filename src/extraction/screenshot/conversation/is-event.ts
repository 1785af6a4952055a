import { isComplete, type Plan } from './plan';
import { isProposing } from './select-proposed-spans';
import { isClockSpan, isDayName } from '../../annotation/field-spans';
import type { TextValue } from '../../assemble-event';
import { findSlotSpan } from '../../locales/en/sentence/timing-clusters';

/** Evidence that a day or time in a conversation is an event rather than small talk. */
const PLAN_WEIGHTS = {
  activity: 2,
  genericActivity: 1,
  confidentTitle: 1,
  calendarDate: 2,
  /** A weekday or "tomorrow". */
  relativeDay: 1,
  today: 0.5,
  time: 2,
  location: 1,
  proposal: 1,
  arrival: -1,
  /** A remark such as "I'll buy the tickets tomorrow" beside a definite plan. */
  besideDefinitePlan: -1,
};

const MIN_PLAN_SCORE = 3;

interface PlanEvidence {
  title: TextValue | null;
  hasLocation: boolean;
  /** Some plan of the conversation satisfies `isDefinite`. */
  hasDefinitePlan: boolean;
}

export function isDefinite({ proposal }: Plan): boolean {
  const day = findSlotSpan(proposal.spans, 'day');
  return isComplete(proposal) || (day !== undefined && !isDayName(day));
}

export function isEvent(plan: Plan, { title, hasLocation, hasDefinitePlan }: PlanEvidence): boolean {
  const { activity, proposal, anchors } = plan;
  const weights = PLAN_WEIGHTS;
  const day = findSlotSpan(proposal.spans, 'day');
  const hasTime = proposal.spans.some(isClockSpan);
  if (!day && !hasTime) return false;
  let score = 0;
  if (activity) score += activity.isGeneric ? weights.genericActivity : weights.activity;
  else if (title && !title.reason) score += weights.confidentTitle;
  if (day?.kind === 'date' && day.value.type === 'offset' && day.value.offset.amount === 0) score += weights.today;
  else if (day) score += isDayName(day) ? weights.relativeDay : weights.calendarDate;
  if (hasTime) score += weights.time;
  if (hasLocation) score += weights.location;
  if (anchors.some(({ stance }) => isProposing(stance))) score += weights.proposal;
  if (anchors[0].stance === 'arrival') score += weights.arrival;
  if (hasDefinitePlan && !isDefinite(plan)) score += weights.besideDefinitePlan;
  return score >= MIN_PLAN_SCORE;
}
