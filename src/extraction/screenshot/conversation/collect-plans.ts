import { applyCancellation } from './apply-cancellation';
import { type Activity, isDescriptiveTerm } from './find-activity';
import {
  createPlan,
  createProposal,
  findSelectedOption,
  getLastAnchor,
  hasOtherDay,
  hasOtherTime,
  isComplete,
  mergeProposals,
  type Plan,
  type Proposal,
  shareDay,
} from './plan';
import type { Utterance } from './read-utterances';
import { resolveAnaphors } from './resolve-anaphors';
import { isAffirmative, isProposing } from './select-proposed-spans';
import { findSpan } from '../../grammar/span';
import { type Term } from '../../grammar/terms';
import {
  EARLIER_WORDS,
  LATER_WORDS,
  OPTION_LINKS,
  SEQUENCE_WORDS,
} from '../../locales/en/screenshot/conversation-phrases';
import { findSlotSpan, getTimingSlot } from '../../locales/en/sentence/timing-clusters';
import { END_TITLES } from '../../locales/en/sentence/vocabulary/timing-phrases';
import type { Reference } from '../../resolution/reference';

/** Bounds the plans that an utterance is compared with, which keeps the pass linear. */
const MAX_OPEN_PLAN_COUNT = 4;

/** "The sitter comes at 6" has a subject of its own, unlike "6 then" or "can we do 6". */
function hasOwnTopic({ stance, clause }: Utterance): boolean {
  return (stance === 'neutral' || stance === 'suggestion') && clause.titleTerms.title.some(isDescriptiveTerm);
}

function isSameActivity(first: Activity | null, second: Activity | null): boolean {
  if (first === null || second === null) return false;
  const [shorter, longer] = first.terms.length <= second.terms.length ? [first, second] : [second, first];
  return shorter.terms.every(({ text }) => longer.terms.some((term) => term.text === text));
}

/** Returns the plan that `activity` names, else the latest one. */
function findAddressedPlan(plans: readonly Plan[], activity: Activity | null): Plan | undefined {
  if (plans.length < 2) return plans[0];
  const openPlans = plans.slice(-MAX_OPEN_PLAN_COUNT).reverse();
  return openPlans.find((plan) => isSameActivity(plan.activity, activity)) ?? openPlans[0];
}

/** Another activity, or a full day and time with no cue of a change, is another event. */
function startsPlan(plan: Plan, utterance: Utterance, activity: Activity | null, reference: Reference): boolean {
  const proposal = createProposal(utterance);
  const isOtherDay = hasOtherDay(plan.proposal, proposal, reference);
  const isOtherActivity = activity !== null && !activity.isGeneric && !isSameActivity(plan.activity, activity);
  const lastMessage = getLastAnchor(plan).message;
  if (!isOtherDay) {
    if (plan.activity === null && lastMessage.sentDay !== proposal.sentDay) return !isComplete(plan.proposal);
    const isSeparate = utterance.statement.isListed || findSlotSpan(proposal.spans, 'day') !== undefined;
    return isOtherActivity && isSeparate && hasOtherTime(plan.proposal, proposal);
  }
  // The last two options of "Monday at 9, Tuesday at 11 or Friday at 3".
  if (utterance.statement.isListed && !isOtherActivity && OPTION_LINKS.occursIn(utterance.clause.terms)) return false;
  if (isOtherActivity && (utterance.activity !== null || utterance.stance === 'neutral')) return true;
  if (utterance.stance !== 'neutral' || plan.isCancelled) return false;
  if (plan.activity === null && !isComplete(plan.proposal)) return true;
  return isComplete(proposal) && (lastMessage === utterance.message || hasOwnTopic(utterance));
}

/** After "dinner before?", the time in `utterance` is that of the dinner and not of `plan`. */
function proposesSideEvent(plan: Plan, topic: Utterance, utterance: Utterance): boolean {
  const { terms } = topic.clause;
  const nextIndex = terms.indexOf(topic.activity?.terms[topic.activity.terms.length - 1] as Term) + 1;
  return (
    SEQUENCE_WORDS.startsAt(terms, nextIndex) &&
    !isSameActivity(plan.activity, topic.activity) &&
    hasOtherTime(plan.proposal, createProposal(utterance))
  );
}

/** Returns the signed minutes in "push it back an hour" or "can we do 30 minutes earlier", or 0. */
function findShiftMinutes({ spans, stance, statement: { line } }: Utterance): number {
  if (spans.length > 1 || !isProposing(stance)) return 0;
  const duration = findSpan(spans, 'duration')?.value;
  const minuteCount = duration?.unit === 'minute' ? duration.amount : (findSpan(spans, 'relativeTime')?.value ?? 0);
  if (EARLIER_WORDS.occursIn(line.tokens)) return -minuteCount;
  return (duration && stance === 'change') || LATER_WORDS.occursIn(line.tokens) ? minuteCount : 0;
}

/** Returns whether `changed` replaces the proposal. A time with a topic of its own only becomes an alternative. */
function resolveConflict(plan: Plan, utterance: Utterance, changed: Proposal): boolean {
  if (utterance.stance === 'arrival') return false;
  if (hasOwnTopic(utterance) && !isSameActivity(plan.activity, utterance.activity)) {
    if (findSlotSpan(utterance.spans, 'time') || !isComplete(plan.proposal)) {
      plan.alternative = changed;
      plan.isAmbiguous = true;
    }
    return false;
  }
  plan.alternative = plan.proposal;
  plan.proposal = changed;
  plan.isAmbiguous = false;
  plan.isCancelled = false;
  plan.shiftMinutes = 0;
  return true;
}

/** Returns whether the day or time of `utterance` became part of `plan`. */
function updatePlan(plan: Plan, utterance: Utterance, reference: Reference): boolean {
  const proposal = createProposal(utterance);
  const shiftMinutes = findShiftMinutes(utterance);
  plan.shiftMinutes ||= shiftMinutes;
  if (shiftMinutes !== 0) return true;
  const statesEnd =
    END_TITLES.startsAt(utterance.clause.titleTerms.title, 0) || isSameActivity(plan.activity, utterance.activity);
  if (!proposal.spans.some(getTimingSlot) && hasOwnTopic(utterance) && !statesEnd) return false;
  const option = findSelectedOption(plan, proposal, reference);
  const merged = option ?? mergeProposals(plan.proposal, proposal, reference);
  const isOtherDay = hasOtherDay(plan.proposal, proposal, reference);
  if (option === null && (isOtherDay || hasOtherTime(plan.proposal, proposal)))
    return resolveConflict(plan, utterance, merged);
  if (utterance.stance === 'proposal') plan.isAmbiguous = false;
  // One person's arrival or departure only hints at the start.
  if (utterance.stance === 'arrival' && isComplete(merged) && !isComplete(plan.proposal)) plan.isAmbiguous = true;
  plan.proposal = merged;
  return true;
}

/** Follows a conversation in order: each day or time starts a plan, completes one or changes one. */
export function collectPlans(utterances: readonly Utterance[], isGroup: boolean, reference: Reference): Plan[] {
  const plans: Plan[] = [];
  /** The latest utterance that names an activity and that no day or time has followed. */
  let topic: Utterance | undefined;
  for (const utterance of utterances) {
    if (topic?.message.sentDay !== utterance.message.sentDay) topic = undefined;
    if (utterance.activity && isAffirmative(utterance.stance)) topic = utterance;
    const activity = topic?.activity ?? null;
    const plan = findAddressedPlan(plans, utterance.activity ?? activity);
    if (applyCancellation(plan, utterance, isGroup, reference) || utterance.spans.length === 0) continue;
    if (plan) utterance.spans = resolveAnaphors(utterance.spans, plan.proposal, reference);
    const isSideEvent = plan !== undefined && topic !== undefined && proposesSideEvent(plan, topic, utterance);
    topic = undefined;
    if (!plan || isSideEvent || startsPlan(plan, utterance, activity, reference)) {
      const newPlan = createPlan(utterance, activity);
      if (plan && (isSideEvent || utterance.statement.isListed)) shareDay(plan.proposal, newPlan.proposal);
      plans.push(newPlan);
    } else if (updatePlan(plan, utterance, reference)) {
      plan.anchors.push(utterance);
      plan.activity ??= activity;
    }
  }
  return plans;
}
