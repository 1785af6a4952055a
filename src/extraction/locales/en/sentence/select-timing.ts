import { CUES } from './line-cues';
import { areCompetingDays, getTimingSlot } from './timing-clusters';
import { TIMING_PREPOSITIONS, WEEKDAY_NAME_PREFIXES } from './vocabulary/clause-phrases';
import { CALENDAR_DESTINATIONS, DETERMINERS, ITEM_NOUNS, REMINDER_WORDS } from './vocabulary/command-phrases';
import { MOVING_VERBS, RESCHEDULING_PHRASES } from './vocabulary/speech-phrases';
import { isDaySpan, type Span } from '../../../grammar/span';
import { getTermText, isNameTerm, type Term } from '../../../grammar/terms';
import { hasCategory } from '../../../grammar/token';
import { isEventNoun } from '../lexicon/event-nouns';

interface SelectedTiming {
  /** The event's day and time spans, the preferred ones first. */
  spans: Span[];
  /** The day or time in "remind me at 6 about the meeting at 7". */
  reminderSpans: Span[];
}

interface Selection extends SelectedTiming {
  /** The index of the term that holds the event's day, or -1. */
  dayIndex: number;
  timeIndex: number;
}

/** Scores that decide which of two competing days or times is the event's. */
const WEIGHTS = {
  /** "Friday's game", "the 6pm train". */
  modifiesNoun: -3,

  followsPreposition: 1,
  isBesideOtherTiming: 2,
  isCalendarDate: 1,
  /** "Move it to Friday". */
  isReschedulingTarget: 6,
};
/** With a smaller margin, the other value becomes an alternative instead of title text. */
const DECISIVE_MARGIN = 2;

export const MAX_TASK_TERM_COUNT = 16;

function modifiesNoun(terms: readonly Term[], index: number): boolean {
  if (getTermText(terms, index + 1) === "'s") return true;
  return isNameTerm(terms[index + 1]) && (index === 0 || DETERMINERS.has(getTermText(terms, index - 1)));
}

/** The weekday of "Taco Tuesday" or "Friday Night Trivia" stays in the title even when it dates the event. */
export function isWeekdayInName(terms: readonly Term[], index: number): boolean {
  if (terms[index]?.span?.ruleId !== 'weekday') return false;
  const next = terms[index + 1];
  const precedesName =
    next?.span === null && (next.token.isCapitalized ? hasCategory(next.token, 'dayPartName') : false);
  return (
    precedesName ||
    (next?.text === 'school' && terms[index].token.text === 'sunday') ||
    WEEKDAY_NAME_PREFIXES.has(getTermText(terms, index - 1))
  );
}

function scoreTerm(terms: readonly Term[], index: number, isRescheduling: boolean): number {
  const span = terms[index]?.span;
  const previous = index > 0 ? terms[index - 1] : undefined;
  const next = terms[index + 1];
  let score = 0;
  if (modifiesNoun(terms, index) || isWeekdayInName(terms, index)) score += WEIGHTS.modifiesNoun;

  if (
    previous?.text === 'on' ||
    previous?.text === 'is' ||
    ['at', 'this', 'next'].includes(terms[index]?.token.text ?? '')
  )
    score += WEIGHTS.followsPreposition;
  if (previous?.isTiming || next?.isTiming) score += WEIGHTS.isBesideOtherTiming;
  if (span?.kind === 'date' && span.value.type === 'calendar' && span.value.month !== null)
    score += WEIGHTS.isCalendarDate;
  if (isRescheduling && (previous?.text === 'to' || (previous?.isTiming && getTermText(terms, index - 2) === 'to')))
    score += WEIGHTS.isReschedulingTarget;
  return score;
}

/** Returns the index of the first word beyond the timing terms that adjoin `index` in the direction of `step`. */
function skipTiming(terms: readonly Term[], index: number, step: 1 | -1): number {
  let wordIndex = index;
  const isLink = (word: string): boolean =>
    TIMING_PREPOSITIONS.has(word) && word !== 'to' && word !== 'about' && word !== 'of';
  while (Math.abs(wordIndex - index) < 8 && (terms[wordIndex]?.isTiming || isLink(getTermText(terms, wordIndex))))
    wordIndex += step;
  return wordIndex;
}

export function followsReminderRequest(terms: readonly Term[], index: number): boolean {
  const wordIndex = skipTiming(terms, index, -1);
  return REMINDER_WORDS.has(getTermText(terms, wordIndex)) || REMINDER_WORDS.has(getTermText(terms, wordIndex - 1));
}

function statesRescheduling(terms: readonly Term[]): boolean {
  if (RESCHEDULING_PHRASES.occursIn(terms)) return true;
  const verbIndex = MOVING_VERBS.findStart(terms, 0);
  if (verbIndex < 0) return false;
  const objectIndex = MOVING_VERBS.findEnd(terms, verbIndex);
  return isEventNoun(getTermText(terms, objectIndex)) || isEventNoun(getTermText(terms, objectIndex + 1));
}

/** "Moved from Monday to Friday" states a new day, not a range. */
function getReschedulingTarget(span: Span): Span {
  if (span.kind === 'dateRange') return { ...span, kind: 'date', value: span.value.last };
  if (span.kind === 'timeRange' && span.value.end) return { ...span, kind: 'time', value: span.value.end };
  if (span.kind === 'endDate') return { ...span, kind: 'date' };
  if (span.kind === 'endTime') return { ...span, kind: 'time' };
  const weekday =
    span.kind === 'weekdays' && span.value.isRange ? span.value.weekdays[span.value.weekdays.length - 1] : undefined;
  return weekday ? { ...span, kind: 'date', value: { type: 'weekday', weekday, modifier: null } } : span;
}

type Outcome = 'event' | 'alternative' | 'title' | 'reminder' | 'discarded';

/** Returns what becomes of the competing terms at `firstIndex` and `secondIndex`. */
function settleCompetition(
  terms: readonly Term[],
  firstIndex: number,
  secondIndex: number,
  isRescheduling: boolean,
): [Outcome, Outcome] {
  const linkIndex = skipTiming(terms, firstIndex, 1);

  if (linkIndex < secondIndex && followsReminderRequest(terms, firstIndex)) {
    return getTermText(terms, linkIndex) === 'to' ? ['event', 'title'] : ['reminder', 'event'];
  }
  const margin = scoreTerm(terms, secondIndex, isRescheduling) - scoreTerm(terms, firstIndex, isRescheduling);
  const isRestated =
    linkIndex > secondIndex && !modifiesNoun(terms, secondIndex) && !isWeekdayInName(terms, firstIndex);
  if (isRestated || Math.abs(margin) < DECISIVE_MARGIN || getTermText(terms, linkIndex) === 'or')
    return ['event', 'alternative'];
  return margin > 0 ? [isRescheduling ? 'discarded' : 'title', 'event'] : ['event', 'title'];
}

function takeSelectedSpans(selection: Selection, count: number): Span[] {
  selection.dayIndex = -1;
  selection.timeIndex = -1;
  return selection.spans.splice(0, count);
}

function applyOutcome(selection: Selection, term: Term, span: Span, outcome: Outcome): void {
  if (outcome === 'event' || outcome === 'alternative') return;
  if (outcome === 'reminder') {
    selection.reminderSpans = takeSelectedSpans(selection, selection.spans.length - 1);
  } else {
    selection.spans.splice(selection.spans.lastIndexOf(span), 1);
    term.isTiming = outcome === 'discarded';
  }
}

/** Returns the meaning of `span` in a clause that reschedules. A new day discards the spans selected so far. */
function applyRescheduling(selection: Selection, span: Span, previousWord: string): Span {
  if (span.kind === 'endDate') takeSelectedSpans(selection, selection.spans.length);
  const isNewTime = span.kind === 'endTime' && selection.timeIndex < 0;
  const isFirstRange = selection.spans.length === 0 && (span.kind === 'endDate' || previousWord !== 'to');
  return isNewTime || isFirstRange ? getReschedulingTarget(span) : span;
}

/** In "remind me tonight to set the alarm for 5 am", the reminder's timing starts at `firstIndex`. */
function isObjectOfTask(terms: readonly Term[], index: number, firstIndex: number): boolean {
  const { token, span } = terms[index] as Term;
  const previousWord = getTermText(terms, index - 1);
  const isObject =
    previousWord === 'for' || DETERMINERS.has(previousWord) || (token.text === 'for' && span?.kind === 'period');
  if (!isObject || span?.kind === 'duration' || !followsReminderRequest(terms, firstIndex)) return false;
  const linkIndex = skipTiming(terms, firstIndex, 1);
  return linkIndex < index && getTermText(terms, linkIndex) === 'to' && terms[firstIndex]?.span?.kind !== 'recurrence';
}

/** Selects the timing of a clause with one event. It clears `isTiming` on each term that belongs to the title. */
export function selectTiming(terms: readonly Term[], cues: number): SelectedTiming {
  const selection: Selection = { spans: [], reminderSpans: [], dayIndex: -1, timeIndex: -1 };
  let firstIndex = 0;
  const isRescheduling = (cues & CUES.rescheduling) !== 0 && statesRescheduling(terms);
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index] as Term;
    if (term.span === null || !term.isTiming) continue;
    if (selection.spans.length > 0 && isObjectOfTask(terms, index, firstIndex)) {
      term.isTiming = false;
      continue;
    }
    if (selection.spans.length === 0) firstIndex = index;
    if (isRescheduling) term.span = applyRescheduling(selection, term.span, getTermText(terms, index - 1));
    selection.spans.push(term.span);
    const slot = getTimingSlot(term.span);
    if (slot === null) continue;
    const holderIndex = slot === 'day' ? selection.dayIndex : selection.timeIndex;
    const holder = holderIndex < 0 ? undefined : terms[holderIndex];
    if (holder?.span && (slot === 'time' || areCompetingDays(holder.span, term.span))) {
      const [holderOutcome, outcome] = settleCompetition(terms, holderIndex, index, isRescheduling);
      applyOutcome(selection, holder, holder.span, holderOutcome);
      applyOutcome(selection, term, term.span, outcome);
      if (holderOutcome === 'event') continue;
    }
    if (slot === 'day') selection.dayIndex = index;
    else selection.timeIndex = index;
  }
  // In "remind me tomorrow at 9 about the call at 11", the call is tomorrow too.
  if (selection.reminderSpans.length > 0 && !selection.spans.some(isDaySpan))
    selection.spans.push(...selection.reminderSpans.filter(isDaySpan));
  return selection;
}

/** The day in "to buy a gift for Friday's party" is the object's, and the task may be earlier. */
export function datesTaskObject(terms: readonly Term[], index: number): boolean {
  if (getTermText(terms, index + 1) !== "'s" || !['for', 'to'].includes(getTermText(terms, index - 1))) return false;
  if (CALENDAR_DESTINATIONS.startsAt(terms, index + 1) || ITEM_NOUNS.startsAt(terms, index - 2)) return false;
  const taskStart = Math.max(0, index - MAX_TASK_TERM_COUNT);
  return terms.slice(taskStart, index - 2).some(({ text }) => text === 'to');
}
