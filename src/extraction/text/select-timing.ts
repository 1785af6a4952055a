import { getTermText, isNameTerm, type Term } from './terms';
import { areCompetingDays, TIMING_SLOTS } from './timing-clusters';
import type { Span } from '../grammar/span';
import { TIMING_PREPOSITIONS } from '../locales/en/sentence/clause-phrases';
import { DETERMINERS, REMINDER_WORDS } from '../locales/en/sentence/command-phrases';
import { RESCHEDULING_VERBS } from '../locales/en/sentence/speech-phrases';

export interface SelectedTiming {
  /** The event's day and time spans, the preferred ones first. */
  spans: Span[];
  /** The day or time in "remind me at 6 about the meeting at 7". */
  reminderSpans: Span[];
}

/** Scores that decide which of two competing days or times is the event's. */
const WEIGHTS = {
  /** "Friday's game", "the 6pm train". */
  modifiesNoun: -3,
  /** "Taco Tuesday". */
  followsCapitalizedName: -1,
  followsPreposition: 1,
  isBesideOtherTiming: 2,
  isCalendarDate: 1,
  /** "Move it to Friday". */
  isReschedulingTarget: 6,
};
/** With a smaller margin, the other value becomes an alternative instead of title text. */
const DECISIVE_MARGIN = 2;

function scoreTerm(terms: readonly Term[], index: number, isRescheduling: boolean): number {
  const span = terms[index]?.span;
  const previous = index > 0 ? terms[index - 1] : undefined;
  const next = terms[index + 1];
  let score = 0;
  if (
    next?.text === "'s" ||
    (isNameTerm(next) && (index === 0 || DETERMINERS.has(previous?.text ?? '') || previous?.token.isCapitalized))
  )
    score += WEIGHTS.modifiesNoun;
  if (isNameTerm(previous) && previous?.token.isCapitalized) score += WEIGHTS.followsCapitalizedName;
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

function followsReminderRequest(terms: readonly Term[], index: number): boolean {
  const wordIndex = skipTiming(terms, index, -1);
  return REMINDER_WORDS.has(getTermText(terms, wordIndex)) || REMINDER_WORDS.has(getTermText(terms, wordIndex - 1));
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
  if (linkIndex > secondIndex && isNameTerm(terms[firstIndex - 1]) === false) return ['event', 'alternative'];
  if (linkIndex < secondIndex && followsReminderRequest(terms, firstIndex)) {
    return getTermText(terms, linkIndex) === 'to' ? ['event', 'title'] : ['reminder', 'event'];
  }
  const margin = scoreTerm(terms, secondIndex, isRescheduling) - scoreTerm(terms, firstIndex, isRescheduling);
  const isRestated = linkIndex > secondIndex && getTermText(terms, secondIndex - 1) !== 'on';
  if (isRestated || Math.abs(margin) < DECISIVE_MARGIN || getTermText(terms, linkIndex) === 'or')
    return ['event', 'alternative'];
  return margin > 0 ? [isRescheduling ? 'discarded' : 'title', 'event'] : ['event', 'title'];
}

/** Selects the timing of a clause with one event. It clears `isTiming` on each term that belongs to the title. */
export function selectTiming(terms: readonly Term[]): SelectedTiming {
  const outcomes = new Map<number, Outcome>();
  const slotIndexes = { day: -1, time: -1 };
  let isRescheduling = false;
  terms.forEach((term, index) => {
    isRescheduling ||= RESCHEDULING_VERBS.has(term.text) && !isNameTerm(terms[index - 1]) === !term.text.endsWith('ed');
    isRescheduling ||= term.text.endsWith('ed') && RESCHEDULING_VERBS.has(term.text);
    if (term.span === null || !term.isTiming) return;
    if (isRescheduling && (term.token.text === 'from' || term.token.text === 'until') && slotIndexes.day < 0)
      term.span = getReschedulingTarget(term.span);
    const slot = TIMING_SLOTS[term.span.kind];
    if (slot === undefined) return;
    const holder = slotIndexes[slot] < 0 ? null : terms[slotIndexes[slot]]?.span;
    if (holder && (slot === 'time' || areCompetingDays(holder, term.span))) {
      const [firstOutcome, secondOutcome] = settleCompetition(terms, slotIndexes[slot], index, isRescheduling);
      outcomes.set(slotIndexes[slot], firstOutcome).set(index, secondOutcome);
      if (firstOutcome === 'event') return;
    }
    slotIndexes[slot] = index;
  });

  const timing: SelectedTiming = { spans: [], reminderSpans: [] };
  terms.forEach((term, index) => {
    if (term.span === null || !term.isTiming) return;
    const outcome = outcomes.get(index);
    if (outcome === 'title') term.isTiming = false;
    else if (outcome !== 'discarded') (outcome === 'reminder' ? timing.reminderSpans : timing.spans).push(term.span);
  });
  return timing;
}
