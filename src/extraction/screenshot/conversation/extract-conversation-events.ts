import { collectPlans } from './collect-plans';
import type { Conversation } from './conversation';
import { describeNotes } from './describe-notes';
import { describeTitle } from './describe-title';
import { describeVenue } from './describe-venue';
import { isDefinite, isEvent } from './is-event';
import { getLastAnchor, type Plan } from './plan';
import { readUtterances, type Utterance } from './read-utterances';
import { resolvePlan } from './resolve-plan';
import { assembleEvent } from '../../assemble-event';
import { parseEpochDay } from '../../resolution/calendar-math';
import type { Reference } from '../../resolution/reference';
import { selectAddress } from '../../text/select-location';
import type { ExtractedEvent } from '../../types';

/** Bounds the utterances before and after a plan's first day or time that can describe it. */
const MAX_CONTEXT_DISTANCE = 24;

/** Returns the utterances between the neighboring plans. Untitled items of one message's list share its text. */
function listPlanUtterances(utterances: readonly Utterance[], plans: readonly Plan[], planIndex: number): Utterance[] {
  const { anchors, activity } = plans[planIndex] as Plan;
  const { index, message } = anchors[0];
  const previous = planIndex > 0 ? getLastAnchor(plans[planIndex - 1] as Plan) : undefined;
  const nextPlan = plans[planIndex + 1];
  const next = nextPlan?.anchors[0];
  return utterances.slice(Math.max(0, index - MAX_CONTEXT_DISTANCE), index + MAX_CONTEXT_DISTANCE).filter((other) => {
    const isSameMessage = other.message === message;
    if (other.index < index) {
      if (other.message.sentDay !== message.sentDay) return false;
      if (previous === undefined || (isSameMessage && activity === null)) return true;
      return other.index > previous.index && (isSameMessage || other.activity === activity);
    }
    if (next === undefined || anchors.includes(other) || (isSameMessage && nextPlan?.activity === null)) return true;
    return other.index < next.index && (isSameMessage || other.message !== next.message);
  });
}

function createPlanEvents(
  plan: Plan,
  utterances: readonly Utterance[],
  hasDefinitePlan: boolean,
  conversation: Conversation,
  reference: Reference,
): ExtractedEvent[] {
  const locationName = describeVenue(plan, utterances, conversation);
  const address = selectAddress({ statements: utterances.map(({ statement }) => statement) });
  const title = describeTitle(plan, utterances, locationName, conversation);
  if (!isEvent(plan, { title, hasLocation: locationName !== null || address !== null, hasDefinitePlan })) return [];
  const notes = describeNotes(plan, utterances);
  // Excludes events that ended before the conversation's last message.
  const lastSentDay = conversation.messages[conversation.messages.length - 1]?.sentDay ?? -Infinity;
  return resolvePlan(plan, title?.text, conversation, reference)
    .filter(({ end, recurrence }) => recurrence !== null || parseEpochDay(end) >= lastSentDay)
    .map((timing) => assembleEvent({ timing, title, locationName, address, notes }));
}

/** Returns the events that `conversation` arranges, as they stand after its last message. */
export function extractConversationEvents(conversation: Conversation, reference: Reference): ExtractedEvent[] {
  const utterances = readUtterances(conversation);
  const isGroup = conversation.messages.some(({ senderName }) => senderName !== null);
  const plans = collectPlans(utterances, isGroup, reference);
  const hasDefinitePlan = plans.some(isDefinite);
  return plans.flatMap((plan, index) =>
    plan.isCancelled
      ? []
      : createPlanEvents(plan, listPlanUtterances(utterances, plans, index), hasDefinitePlan, conversation, reference),
  );
}
