import type { Statement } from './read-line';
import { areCompetingDays, getTimingSlot } from './timing-clusters';
import { isDaySpan, type Span } from '../grammar/span';
import { ANAPHORS, INCIDENTAL_PHRASES, RECOLLECTIONS } from '../locales/en/sentence/clause-phrases';
import { REMINDER_WORDS } from '../locales/en/sentence/command-phrases';

/** The statements about one event. */
export interface StatementGroup {
  statements: Statement[];
  /** The statements whose day or time is the event's. */
  anchors: Statement[];
  timingSpans: Span[];
  reminderSpans: Span[];
  day: Span | undefined;
  time: Span | undefined;
}

export function hasTitle({ clause }: Statement): boolean {
  return clause.titleTerms.title.length > 0;
}

function findSlotSpan(statement: Statement | undefined, slot: 'day' | 'time'): Span | undefined {
  return statement?.clause.timingSpans.find((span) => getTimingSlot(span) === slot);
}

/** A deadline, a recollection or a subject line dates an event only when nothing else does. */
export function isIncidental({ clause, label, isStandalone }: Statement): boolean {
  if (label === 'subject' || label === 'notes' || label === 'location' || label === 'title') return true;
  if (clause.timingSpans.length === 1 && clause.timingSpans[0]?.kind === 'period' && clause.titleTerms.title.length > 3)
    return true;
  return INCIDENTAL_PHRASES.occursIn(clause.terms) || (!isStandalone && RECOLLECTIONS.occursIn(clause.terms));
}

function listAnchors(statements: readonly Statement[]): Statement[] {
  const candidates = statements.filter(({ clause }) => clause.timingSpans.length > 0);
  if (candidates.length < 2) return candidates;
  const anchors = candidates.filter((statement) => !isIncidental(statement));
  if (anchors.some((anchor) => anchor.clause.timingSpans.some(isDaySpan))) return anchors;
  return anchors.length === 0
    ? candidates
    : candidates.filter((statement) => statement.label !== null || !isIncidental(statement));
}

function hasConflict(group: StatementGroup, anchor: Statement): boolean {
  const day = findSlotSpan(anchor, 'day');
  return (
    Boolean(group.time && findSlotSpan(anchor, 'time')) || Boolean(group.day && day && areCompetingDays(group.day, day))
  );
}

/** Two titled lines are separate events when the second has its own day, or is the first item of an agenda. */
function isSeparateItem(group: StatementGroup, anchor: Statement, nextAnchor: Statement | undefined): boolean {
  const previousAnchor = group.anchors[group.anchors.length - 1];
  if (!previousAnchor?.isStandalone || !anchor.isStandalone || !hasTitle(previousAnchor) || !hasTitle(anchor))
    return false;
  return (
    findSlotSpan(anchor, 'day') !== undefined ||
    (findSlotSpan(anchor, 'time') !== undefined && findSlotSpan(nextAnchor, 'time') !== undefined)
  );
}

/** "... at 5, and remind me at 4". */
function isReminderTime(statement: Statement): boolean {
  return !hasTitle(statement) && statement.clause.terms.some(({ text }) => REMINDER_WORDS.has(text));
}

/** "Remind me at 2 about the lesson, which is at 4". */
function describesEarlierEvent({ anchors }: StatementGroup, anchor: Statement): boolean {
  if (hasTitle(anchor) || anchor.isListed || anchor.isStandalone || anchors.length > 1) return false;
  return (
    anchors.some(({ clause }) => clause.terms.some(({ text }) => REMINDER_WORDS.has(text))) &&
    ANAPHORS.has(anchor.clause.terms[0]?.text ?? '')
  );
}

/** Returns how many of the `pending` statements between two events belong to the earlier one. */
function countTrailingStatements(pending: readonly Statement[], anchor: Statement, isTitleFirst: boolean): number {
  const labelIndex = pending.findIndex(({ label }) => label === 'title');
  if (labelIndex >= 0 && isTitleFirst) return labelIndex;
  if (hasTitle(anchor) || !isTitleFirst) return pending.length;
  const blockIndex = pending.map(({ startsBlock }) => startsBlock).lastIndexOf(true);
  if (blockIndex >= 0) return blockIndex;
  const last = pending[pending.length - 1];
  return last && hasTitle(last) && last.clause.address === null ? pending.length - 1 : pending.length;
}

function addAnchor(group: StatementGroup, anchor: Statement): void {
  group.anchors.push(anchor);
  for (const span of anchor.clause.timingSpans) group.timingSpans.push(span);
  group.day ??= findSlotSpan(anchor, 'day');
  group.time ??= findSlotSpan(anchor, 'time');
  if (anchor.clause.reminderSpans.length > 0) group.reminderSpans = anchor.clause.reminderSpans;
}

/** Starts a group at each statement whose day or time cannot belong to the event before it. */
export function groupStatements(statements: readonly Statement[]): StatementGroup[] {
  const anchors = listAnchors(statements);
  const groups: StatementGroup[] = [];
  let group: StatementGroup | undefined;
  let groupStart = 0;
  let pendingStart = 0;
  let isTitleFirst = false;
  anchors.forEach((anchor, anchorIndex) => {
    const index = statements.indexOf(anchor, pendingStart);
    const pending = statements.slice(pendingStart, index);
    pendingStart = index + 1;
    const isConflicting = group !== undefined && hasConflict(group, anchor);
    if (group && isConflicting && isReminderTime(anchor)) {
      group.reminderSpans = anchor.clause.timingSpans;
      return;
    }
    if (group && isConflicting && describesEarlierEvent(group, anchor)) {
      group.reminderSpans = group.timingSpans.splice(0);
    } else if (
      group === undefined ||
      isConflicting ||
      anchor.isListed ||
      isSeparateItem(group, anchor, anchors[anchorIndex + 1])
    ) {
      if (group) {
        const groupEnd = index - pending.length + countTrailingStatements(pending, anchor, isTitleFirst);
        group.statements = statements.slice(groupStart, groupEnd);
        groupStart = groupEnd;
      } else {
        isTitleFirst = pending.some(hasTitle);
      }
      // An agenda item is on the day of the item before it, so the next day heading starts another event.
      const inheritedDay = hasTitle(anchor) && !findSlotSpan(anchor, 'day') ? group?.day : undefined;
      group = { statements: [], anchors: [], timingSpans: [], reminderSpans: [], day: inheritedDay, time: undefined };
      groups.push(group);
    }
    addAnchor(group, anchor);
  });
  if (group) group.statements = statements.slice(groupStart);
  return groups;
}
