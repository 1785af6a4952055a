import type { Activity } from './find-activity';
import type { Utterance } from './read-utterances';
import { isSameTime } from '../../annotation/field-spans';
import type { Span } from '../../grammar/span';
import {
  areCompetingDays,
  findSlotSpan,
  getTimingSlot,
  listTimingClusters,
} from '../../locales/en/sentence/timing-clusters';
import { getWeekday } from '../../resolution/calendar-math';
import { createReference, type Reference } from '../../resolution/reference';
import { resolveDate } from '../../resolution/resolve-date';
import { createSentContext } from '../screen/timestamps';

/** A day and time that were on offer at some point of a conversation. */
export interface Proposal {
  spans: Span[];
  /** The sent day of the message that names the day. */
  sentDay: number | null;
}

/** One event that a conversation arranges. */
export interface Plan {
  /** The utterances that state or change its day or time. */
  anchors: [Utterance, ...Utterance[]];
  activity: Activity | null;
  proposal: Proposal;
  /** The proposal that `proposal` replaced, or one that failed to replace it. */
  alternative: Proposal | null;
  /** The conversation does not settle between `proposal` and `alternative`. */
  isAmbiguous: boolean;
  isCancelled: boolean;
  /** A change relative to `proposal`: "an hour later". */
  shiftMinutes: number;
}

export function createProposal({ spans, message }: Utterance): Proposal {
  return { spans, sentDay: message.sentDay };
}

export function createPlan(anchor: Utterance, activity: Activity | null): Plan {
  const proposal = createProposal(anchor);
  return {
    anchors: [anchor],
    activity,
    proposal,
    alternative: null,
    isAmbiguous: false,
    isCancelled: false,
    shiftMinutes: 0,
  };
}

/** Two events of one sentence have the same day when only one of them states it. */
export function shareDay(first: Proposal, second: Proposal): void {
  const day = findSlotSpan(first.spans, 'day') ?? findSlotSpan(second.spans, 'day');
  for (const proposal of [first, second])
    if (day && !findSlotSpan(proposal.spans, 'day')) proposal.spans = [day, ...proposal.spans];
}

export function isComplete(proposal: Proposal): boolean {
  return findSlotSpan(proposal.spans, 'day') !== undefined && findSlotSpan(proposal.spans, 'time') !== undefined;
}

export function getLastAnchor({ anchors }: Plan): Utterance {
  return anchors[anchors.length - 1] ?? anchors[0];
}

/** Returns the epoch day of `proposal`, or `null` when it states no single date. */
export function resolveProposedDay({ spans, sentDay }: Proposal, reference: Reference): number | null {
  const day = findSlotSpan(spans, 'day');
  return day?.kind === 'date'
    ? resolveDate(day.value, createReference(createSentContext(sentDay, reference))).epochDay
    : null;
}

/** A weekday restates any earlier date that falls on it. */
function isSameDay(earlier: Proposal, later: Proposal, reference: Reference): boolean {
  const laterDay = findSlotSpan(later.spans, 'day');
  if (laterDay?.kind !== 'date') return false;
  const epochDay = resolveProposedDay(earlier, reference);
  if (epochDay === null) return false;
  if (laterDay.value.type === 'weekday' && laterDay.value.modifier !== 'next')
    return laterDay.value.weekday === getWeekday(epochDay) && epochDay >= (later.sentDay ?? epochDay);
  return resolveProposedDay(later, reference) === epochDay;
}

export function hasOtherDay(earlier: Proposal, later: Proposal, reference: Reference): boolean {
  const earlierDay = findSlotSpan(earlier.spans, 'day');
  const laterDay = findSlotSpan(later.spans, 'day');
  return !!earlierDay && !!laterDay && areCompetingDays(earlierDay, laterDay) && !isSameDay(earlier, later, reference);
}

export function hasOtherTime(earlier: Proposal, later: Proposal): boolean {
  const earlierTime = findSlotSpan(earlier.spans, 'time');
  const laterTime = findSlotSpan(later.spans, 'time');
  return !!earlierTime && !!laterTime && !isSameTime(earlierTime, laterTime);
}

/** Returns the option that `reply` selects from "Monday at 4 or Friday at 5", with both its day and its time. */
export function findSelectedOption(plan: Plan, reply: Proposal, reference: Reference): Proposal | null {
  const { message } = getLastAnchor(plan);
  const clusters = plan.anchors.flatMap((anchor) =>
    anchor.message === message ? listTimingClusters(anchor.clause.terms) : [],
  );
  const options = clusters.map(({ day, time }) => ({
    spans: [day, time].filter((span) => span !== null),
    sentDay: message.sentDay,
  }));
  if (options.length < 2) return null;
  const replyTime = findSlotSpan(reply.spans, 'time');
  const option = options.find(
    (other) =>
      (isSameDay(other, reply, reference) && !hasOtherTime(other, reply)) ||
      (isSameTime(findSlotSpan(other.spans, 'time'), replyTime) && !hasOtherDay(other, reply, reference)),
  );
  return option ? mergeProposals(replaceSlots(plan.proposal, option), reply, reference) : null;
}

function competesWith(earlier: Span, later: Span): boolean {
  const slot = getTimingSlot(later);
  if (slot === null) return earlier.kind === later.kind;
  return getTimingSlot(earlier) === slot && (slot === 'time' || areCompetingDays(earlier, later));
}

function replaceSlots(earlier: Proposal, later: Proposal): Proposal {
  const keptSpans = earlier.spans.filter((span) => !later.spans.some((other) => competesWith(span, other)));
  return {
    spans: keptSpans.concat(later.spans),
    sentDay: (findSlotSpan(later.spans, 'day') ? later : earlier).sentDay,
  };
}

/** Applies `later` to `earlier`. A restated day or time keeps its first, usually fuller, wording. */
export function mergeProposals(earlier: Proposal, later: Proposal, reference: Reference): Proposal {
  const earlierTime = findSlotSpan(earlier.spans, 'time');
  const spans = later.spans.filter((span) =>
    span.kind === 'date'
      ? !isSameDay(earlier, later, reference)
      : span.kind !== 'time' || !isSameTime(earlierTime, span),
  );
  return replaceSlots(earlier, { spans, sentDay: later.sentDay });
}
