import { isActivityNoun, isDescriptiveTerm } from './find-activity';
import { getLastAnchor, hasOtherDay, hasOtherTime, type Plan } from './plan';
import type { Utterance } from './read-utterances';
import { getTermText, type Term } from '../../grammar/terms';
import { CANCELLATIONS, CONDITIONS, REJECTIONS, WITHDRAWALS } from '../../locales/en/screenshot/conversation-phrases';
import { findSlotSpan } from '../../locales/en/sentence/timing-clusters';
import type { Reference } from '../../resolution/reference';

/** A rejection answers a proposal only when at most this many utterances separate them. */
const MAX_REPLY_DISTANCE = 2;

/** "Need to cancel?" opens a business's instructions. */
function isInstruction({ clause: { terms } }: Utterance): boolean {
  return (
    CONDITIONS.occursIn(terms) || (getTermText(terms, 0) === 'need' && getTermText(terms, terms.length - 1) === '?')
  );
}

/** "Jo can't come" is about someone else. */
function isOwnWithdrawal(terms: readonly Term[]): boolean {
  const index = WITHDRAWALS.findStart(terms);
  return (
    index === 0 ||
    (index > 0 && (!isDescriptiveTerm(terms[index - 1]) || isActivityNoun(getTermText(terms, index - 1))))
  );
}

function isCancellation(utterance: Utterance, isGroup: boolean): boolean {
  const { activity, clause, stance, spans, message } = utterance;
  if (spans.length > 0 && stance !== 'neutral') return false;
  const declinesDay = stance === 'refusal' && findSlotSpan(clause.timingSpans, 'day') !== undefined;
  const isWithdrawal = !isGroup && message.senderName === null && (declinesDay || isOwnWithdrawal(clause.terms));
  const isNegated =
    activity !== null && getTermText(clause.terms, clause.terms.indexOf(activity.terms[0] as Term) - 1) === 'no';
  return (isWithdrawal || isNegated || CANCELLATIONS.occursIn(clause.terms)) && !isInstruction(utterance);
}

function isRejection(plan: Plan, { index, message, clause, spans, stance }: Utterance): boolean {
  const anchor = getLastAnchor(plan);
  return (
    spans.length === 0 &&
    anchor.message !== message &&
    index - anchor.index <= MAX_REPLY_DISTANCE &&
    (stance === 'refusal' || REJECTIONS.startsAt(clause.terms, 0))
  );
}

/** Returns whether `utterance` cancels something. It also applies a cancellation or a rejection to `plan`. */
export function applyCancellation(
  plan: Plan | undefined,
  utterance: Utterance,
  isGroup: boolean,
  reference: Reference,
): boolean {
  const isCancelling = isCancellation(utterance, isGroup);
  if (plan && !plan.isAmbiguous && !isGroup && !isCancelling && isRejection(plan, utterance)) {
    if (plan.alternative) [plan.proposal, plan.alternative] = [plan.alternative, plan.proposal];
    plan.isAmbiguous = true;
  }
  if (!isCancelling) return false;
  if (plan === undefined || plan.anchors[0].message === utterance.message) return true;
  const { activity, clause, message } = utterance;
  const stated = { spans: clause.timingSpans, sentDay: message.sentDay };
  const isOtherActivity = activity && plan.activity && !activity.isGeneric && activity.noun !== plan.activity.noun;
  if (!isOtherActivity && !hasOtherDay(plan.proposal, stated, reference) && !hasOtherTime(plan.proposal, stated))
    plan.isCancelled = true;
  return true;
}
