import { listAnchors } from './list-anchors';
import type { Statement } from './read-line';
import type { PhraseSet } from '../grammar/phrase-set';
import { isAnaphoricSpan, isDaySpan, type Span } from '../grammar/span';
import { getTermText, type Term } from '../grammar/terms';
import { isEventNoun } from '../locales/en/lexicon/event-nouns';
import { areCompetingDays, findSlotSpan, getTimingSlot } from '../locales/en/sentence/timing-clusters';
import { ANAPHORS } from '../locales/en/sentence/vocabulary/clause-phrases';
import { GENERIC_EVENT_NOUNS, REMINDER_WORDS } from '../locales/en/sentence/vocabulary/command-phrases';
import { WEAK_CORRECTION_CUES } from '../locales/en/sentence/vocabulary/speech-phrases';
import { END_TITLES, PAIRED_VERBS, TRAVEL_TITLES } from '../locales/en/sentence/vocabulary/timing-phrases';

/** The statements about one event. */
export interface StatementGroup {
  statements: Statement[];
  /** The statements whose day or time is the event's. */
  anchors: Statement[];
  timingSpans: Span[];
  reminderSpans: Span[];
  day: Span | undefined;
  time: Span | undefined;
  /** The timing of an arrival or a return, which may be what the speaker wants in the calendar. */
  travelSpans: readonly Span[] | null;
}

/** One statement each for the day and the time. */
const MAX_START_ANCHOR_COUNT = 2;

export function hasTitle({ clause }: Statement): boolean {
  return clause.titleTerms.title.length > 0;
}

function hasConflict(group: StatementGroup, anchor: Statement): boolean {
  const day = findSlotSpan(anchor.clause.timingSpans, 'day');
  return (
    Boolean(group.time && findSlotSpan(anchor.clause.timingSpans, 'time')) ||
    Boolean(group.day && day && areCompetingDays(group.day, day))
  );
}

/** Two titled lines are separate events when the second has its own day, or is the first item of an agenda. */
function isSeparateItem(group: StatementGroup, anchor: Statement, nextAnchor: Statement | undefined): boolean {
  const previousAnchor = group.anchors[group.anchors.length - 1];
  if (!previousAnchor?.isStandalone || !anchor.isStandalone || !hasTitle(previousAnchor) || !hasTitle(anchor))
    return false;
  return (
    findSlotSpan(anchor.clause.timingSpans, 'day') !== undefined ||
    (findSlotSpan(anchor.clause.timingSpans, 'time') !== undefined &&
      findSlotSpan(nextAnchor?.clause.timingSpans ?? [], 'time') !== undefined)
  );
}

function asksForReminder({ clause }: Statement): boolean {
  return clause.terms.some(({ text }) => REMINDER_WORDS.has(text));
}

/** "Party" is the head of "birthday party", and "dentist" of "dentist appointment". */
function hasHeadNoun(title: readonly Term[], noun: string): boolean {
  const index = title.findIndex(({ text }) => text === noun);
  const nextWord = getTermText(title, index + 1);
  return index >= 0 && (!isEventNoun(nextWord) || GENERIC_EVENT_NOUNS.has(nextWord));
}

/** Returns whether `anchor` refers back to the group's event by its noun: "... the party is at 8". */
function repeatsEventNoun({ anchors }: StatementGroup, { clause, isStandalone }: Statement): boolean {
  const [noun, ...otherTerms] = clause.titleTerms.title;
  if (noun === undefined || otherTerms.length > 0 || isStandalone || clause.timingSpans.some(isAnaphoricSpan))
    return false;
  const isDefinite = ANAPHORS.has(getTermText(clause.terms, clause.terms.indexOf(noun) - 1));
  return isDefinite && hasHeadNoun(anchors[0]?.clause.titleTerms.title ?? [], noun.text);
}

/** "Remind me at 2 about the lesson, which is at 4", "remind me at 2, my lesson is at 4". */
function followsReminderRequest({ anchors }: StatementGroup, anchor: Statement): boolean {
  const [request] = anchors;
  if (request === undefined || anchors.length > 1 || anchor.isStandalone || !asksForReminder(request)) return false;
  if (!hasTitle(request))
    return (anchor.clause.titleTerms.title[0]?.start ?? Infinity) < (anchor.clause.timingSpans[0]?.start ?? 0);
  return !hasTitle(anchor) && !anchor.isListed && ANAPHORS.has(getTermText(anchor.clause.terms, 0));
}

/** A later line such as "Actually, make it 8". */
function isCorrection(statement: Statement): boolean {
  return !hasTitle(statement) && WEAK_CORRECTION_CUES.occursIn(statement.clause.terms);
}

function hasOnlyTitle({ clause }: Statement, phrases: PhraseSet): boolean {
  const { title } = clause.titleTerms;
  return title.length > 0 && phrases.findEnd(title, 0) === title.length;
}

/** "... and coming home Sunday", or a check-out after a check-in. */
function statesEnd({ anchors }: StatementGroup, anchor: Statement): boolean {
  const firstAnchor = anchors[0];
  if (firstAnchor === undefined || anchors.length > MAX_START_ANCHOR_COUNT) return false;
  if (
    PAIRED_VERBS.some(
      ([start, end]) =>
        (hasTitle(anchor) ? hasOnlyTitle(anchor, end) : end.occursIn(anchor.clause.terms)) &&
        anchors.some(({ clause }) => start.occursIn(clause.terms)),
    )
  )
    return true;
  return anchor.line === firstAnchor.line && hasOnlyTitle(anchor, END_TITLES);
}

function convertToEnd(span: Span, { day }: StatementGroup): Span {
  if (span.kind === 'date' && day !== undefined) return { ...span, kind: 'endDate' };
  return span.kind === 'time' ? { ...span, kind: 'endTime' } : span;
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
  const { timingSpans, reminderSpans } = anchor.clause;
  group.anchors.push(anchor);
  for (const span of timingSpans) group.timingSpans.push(span);
  group.day ??= findSlotSpan(timingSpans, 'day');
  group.time ??= findSlotSpan(timingSpans, 'time');
  if (reminderSpans.length > 0) group.reminderSpans = reminderSpans;
}

/** Adds `anchor` to `group` and returns `true` when it is about the same event. */
function extendGroup(group: StatementGroup, anchor: Statement, nextAnchor: Statement | undefined): boolean {
  if (statesEnd(group, anchor)) {
    group.anchors.push(anchor);
    const { timingSpans } = anchor.clause;
    // A return with its own day and time may be an event of its own.
    if (timingSpans.length > 1 && hasOnlyTitle(anchor, END_TITLES)) group.travelSpans = timingSpans;
    for (const span of timingSpans) group.timingSpans.push(convertToEnd(span, group));
    return true;
  }
  if (!hasConflict(group, anchor)) {
    if (anchor.isListed || isSeparateItem(group, anchor, nextAnchor)) return false;
  } else if (asksForReminder(anchor) && (!hasTitle(anchor) || repeatsEventNoun(group, anchor))) {
    group.reminderSpans = anchor.clause.timingSpans;
    return true;
  } else if (followsReminderRequest(group, anchor)) {
    group.reminderSpans = group.timingSpans;
    group.timingSpans = findSlotSpan(anchor.clause.timingSpans, 'day') ? [] : group.reminderSpans.filter(isDaySpan);
  } else if (
    anchor.line === group.anchors[0]?.line &&
    hasOnlyTitle(anchor, TRAVEL_TITLES) &&
    !findSlotSpan(anchor.clause.timingSpans, 'day')
  ) {
    group.travelSpans = anchor.clause.timingSpans;
    return true;
  } else if (isCorrection(anchor) || repeatsEventNoun(group, anchor)) {
    const slots = anchor.clause.timingSpans.map(getTimingSlot);
    group.timingSpans = group.timingSpans.filter((span) => !slots.includes(getTimingSlot(span)));
  } else {
    return false;
  }
  addAnchor(group, anchor);
  return true;
}

function createGroup(anchor: Statement, previous: StatementGroup | undefined): StatementGroup {
  const { timingSpans, reminderSpans } = anchor.clause;
  // An agenda item is on the day of the item before it, so the next day heading starts another event.
  const day = findSlotSpan(timingSpans, 'day') ?? (previous && hasTitle(anchor) ? previous.day : undefined);
  const time = findSlotSpan(timingSpans, 'time');
  return {
    statements: [anchor],
    anchors: [anchor],
    timingSpans: timingSpans.slice(),
    reminderSpans,
    day,
    time,
    travelSpans: null,
  };
}

/** Starts a group at each statement whose day or time cannot belong to the event before it. */
export function groupStatements(statements: readonly Statement[]): StatementGroup[] {
  const anchors = listAnchors(statements);
  const firstAnchor = anchors[0];
  if (firstAnchor === undefined) return [];
  let group = createGroup(firstAnchor, undefined);
  const groups = [group];
  if (statements.length === 1) return groups;
  let groupStart = 0;
  let pendingStart = statements.indexOf(firstAnchor) + 1;
  const isTitleFirst = pendingStart > 1 && statements.slice(0, pendingStart - 1).some(hasTitle);
  for (let anchorIndex = 1; anchorIndex < anchors.length; anchorIndex++) {
    const anchor = anchors[anchorIndex] as Statement;
    const pending = statements.slice(pendingStart, statements.indexOf(anchor, pendingStart));
    if (!extendGroup(group, anchor, anchors[anchorIndex + 1])) {
      const groupEnd = pendingStart + countTrailingStatements(pending, anchor, isTitleFirst);
      group.statements = statements.slice(groupStart, groupEnd);
      groupStart = groupEnd;
      groups.push((group = createGroup(anchor, group)));
    }
    pendingStart += pending.length + 1;
  }
  group.statements = statements.slice(groupStart);
  return groups;
}
