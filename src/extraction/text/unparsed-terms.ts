import type { StatementGroup } from './group-statements';
import { type Statement } from './read-line';
import { getCategoryBit, getCategoryId } from '../grammar/categories';
import { isTemporalSpan, type Span } from '../grammar/span';
import { getTermText, isNameTerm, type Term } from '../grammar/terms';
import { getTokenValue, hasCategory, type Token } from '../grammar/token';
import { CUES } from '../locales/en/sentence/line-cues';
import {
  datesTaskObject,
  followsReminderRequest,
  isWeekdayInName,
  MAX_TASK_TERM_COUNT,
} from '../locales/en/sentence/select-timing';
import { COUNT_CUES } from '../locales/en/sentence/vocabulary/clause-phrases';
import { DETERMINERS } from '../locales/en/sentence/vocabulary/command-phrases';
import {
  DAY_FRAGMENT,
  TASK_LINKS,
  TASK_REQUESTS,
  UNIT_FRAGMENT,
  UNKNOWN_ZONES,
  VAGUE_DAYS,
  VAGUE_ENDS,
  VAGUE_TIMES,
} from '../locales/en/sentence/vocabulary/timing-phrases';

/** The kinds of temporal term in a group that its timing does not account for. */
export interface UnparsedTerms {
  /** The days and times that lost to others and stayed in the title: "remind me Monday to book for Friday". */
  rejectedSpans: Span[];
  /** A later day that may belong to the task: "remind me at 5 to pack for tomorrow". */
  hasTaskDay: boolean;
  /** A time that only bounds the start, or an offset from it: "before my 3 pm class", "2 hours after the call". */
  hasBoundingTime: boolean;
  /** "At 9 their time". */
  hasUnknownZone: boolean;
  /** An hour, AM or PM that counts nothing: "dinner for 6", "25:00". */
  hasTime: boolean;
  /** In a group without a day, part of a date: a lone month, a misspelled weekday. */
  hasDay: boolean;
  /** "On my birthday", "the first week of March". */
  hasVagueDay: boolean;
  /** "For a while". */
  hasVagueEnd: boolean;
  /** A limit, a number or a unit of time: "until dinner", "for 45", "for hour". */
  hasEnd: boolean;
  /** "A two week trip" lasts that long, and "a six week checkup" does not. */
  hasDayCount: boolean;
}

const TEMPORAL_CATEGORY_BITS = ['clock', 'day', 'meridiem', 'month', 'number', 'ordinal', 'unit'].reduce(
  (bits, category) => bits | getCategoryBit(getCategoryId(category)),
  0,
);

/** After these, a month that no rule has read is no person. */
const MONTH_LEADS = ['every', 'each'];
/** People disagree about the first or last day of these ranges. */
const APPROXIMATE_RANGE_RULE_IDS = [
  'holiday-weekend',
  'ordinal-week-of-month',
  'ordinal-weekend-of-month',
  'week-after-date',
  'week-before-date',
];

/** Returns whether a reminder's time, followed by "to" or "about", precedes the day at `dayIndex`. */
function followsReminderTime(terms: readonly Term[], dayIndex: number): boolean {
  for (let index = Math.max(1, dayIndex - MAX_TASK_TERM_COUNT); index < dayIndex - 1; index++) {
    const kind = terms[index]?.span?.kind;
    if ((kind === 'time' || kind === 'relativeTime') && TASK_LINKS.has(getTermText(terms, index + 1)))
      return followsReminderRequest(terms, index);
  }
  return false;
}

/** The lead time at `index` may date a task: "a week before the party on June 5 to buy a gift". */
function leadsTask(terms: readonly Term[], index: number): boolean {
  const laterTerms = terms.slice(index + 1, index + MAX_TASK_TERM_COUNT);
  const timingIndex = laterTerms.findIndex(({ isTiming }) => isTiming);
  if (timingIndex < 0) return false;
  const earlierTerms = terms.slice(Math.max(0, index - MAX_TASK_TERM_COUNT), index);
  return laterTerms.slice(timingIndex).some(({ text }) => text === 'to') || TASK_REQUESTS.occursIn(earlierTerms);
}

function addSpanTerm(unparsed: UnparsedTerms, terms: readonly Term[], index: number, span: Span): void {
  const { token, isTiming } = terms[index] as Term;
  if (!isTiming && isTemporalSpan(span) && !isWeekdayInName(terms, index)) unparsed.rejectedSpans.push(span);
  if (span.kind === 'date') {
    unparsed.hasTaskDay ||= datesTaskObject(terms, index);
  } else if (span.kind === 'time') {
    const preposition = DETERMINERS.has(getTermText(terms, index - 1)) ? getTermText(terms, index - 2) : token.text;
    unparsed.hasBoundingTime ||= preposition === 'before' || preposition === 'after';
  } else if (span.kind === 'duration') {
    const next = terms[index + 1];
    unparsed.hasBoundingTime ||=
      next?.text === 'after' || (next?.token.text === 'from' && token.text !== 'for' && next.span?.kind === 'time');
    // "For the next 5 years" more often bounds a repetition than measures one event.
    unparsed.hasDayCount ||= span.value.unit === 'year';
    // "With a 15 minute break".
    unparsed.hasEnd ||= getTermText(terms, index - 2) === 'with' && DETERMINERS.has(getTermText(terms, index - 1));
  } else if (span.kind === 'dateRange') {
    unparsed.hasVagueDay ||= APPROXIMATE_RANGE_RULE_IDS.includes(span.ruleId);
  } else if (span.kind === 'leadTime') {
    unparsed.hasTaskDay ||= leadsTask(terms, index);
  }
}

function addTemporalWord(unparsed: UnparsedTerms, terms: readonly Term[], index: number, token: Token): void {
  const previousWord = getTermText(terms, index - 1);
  const isNumber = hasCategory(token, 'number');
  const nextUnit = isNumber ? getTokenValue(terms[index + 1]?.token, 'unit')?.unit : undefined;
  const isMinuteUnit = getTokenValue(token, 'unit')?.unit === 'minute' && token.text.length > 'hr'.length;
  unparsed.hasDayCount ||= nextUnit === 'day' || nextUnit === 'night' || nextUnit === 'week';
  unparsed.hasEnd ||= isMinuteUnit && index > 0 && !isNameTerm(terms[index - 1]);
  // A misspelled unit: "for 30 mints".
  unparsed.hasEnd ||= isNumber && previousWord === 'for' && UNIT_FRAGMENT.test(getTermText(terms, index + 1));
  if (isNameTerm(terms[index + 1])) return;
  // A misspelled separator: "from 2 too 4".
  unparsed.hasEnd ||=
    index > 1 &&
    terms[index - 2]?.span?.kind === 'time' &&
    terms[index - 2]?.token.text === 'from' &&
    hasCategory(token, 'clock');
  unparsed.hasVagueDay ||=
    hasCategory(token, 'year') &&
    (previousWord === 'in' || (index > 1 && hasCategory(terms[index - 2]?.token, 'month')));
  unparsed.hasEnd ||= isNumber && previousWord === 'for' && !COUNT_CUES.has(getTermText(terms, index - 2));
  unparsed.hasTime ||=
    hasCategory(token, 'clock') ||
    token.text === 'pm' ||
    (token.text === 'am' && index > 0 && terms[index - 1]?.isTiming === true) ||
    (token.kind === 'number' && token.text.includes(':'));
  unparsed.hasVagueDay ||= MONTH_LEADS.includes(previousWord) && hasCategory(token, 'month');
  unparsed.hasDay ||=
    previousWord !== 'with' &&
    (hasCategory(token, 'month') ||
      hasCategory(token, 'ordinal') ||
      (previousWord === 'on' && hasCategory(token, 'day')));
}

function isMisspelledDay(terms: readonly Term[], index: number): boolean {
  return (
    !isNameTerm(terms[index + 1]) &&
    getTermText(terms, index - 1) !== 'with' &&
    DAY_FRAGMENT.test(getTermText(terms, index))
  );
}

function isMonthHeading({ isStandalone, clause }: Statement): boolean {
  return isStandalone && hasCategory(clause.terms[0]?.token, 'month') && !isNameTerm(clause.terms[1]);
}

function addVaguePhrases(unparsed: UnparsedTerms, terms: readonly Term[]): void {
  unparsed.hasVagueDay ||= VAGUE_DAYS.occursIn(terms);
  unparsed.hasTime ||= VAGUE_TIMES.occursIn(terms);
  unparsed.hasUnknownZone ||= UNKNOWN_ZONES.occursIn(terms);
  unparsed.hasVagueEnd ||= VAGUE_ENDS.occursIn(terms);
}

export function findUnparsedTerms({ statements, anchors, day }: StatementGroup): UnparsedTerms {
  const unparsed: UnparsedTerms = {
    rejectedSpans: [],
    hasTaskDay: false,
    hasBoundingTime: false,
    hasUnknownZone: false,
    hasTime: false,
    hasDay: false,
    hasVagueDay: false,
    hasVagueEnd: false,
    hasEnd: false,
    hasDayCount: false,
  };
  for (const { clause } of anchors) {
    const { terms } = clause;
    if (clause.cues & CUES.vagueTiming) addVaguePhrases(unparsed, terms);
    let followsSpan = false;
    for (let index = 0; index < terms.length; index++) {
      const { span, token } = terms[index] as Term;
      if (span !== null) {
        addSpanTerm(unparsed, terms, index, span);
        unparsed.hasTaskDay ||= followsSpan && span.kind === 'date' && followsReminderTime(terms, index);
        followsSpan = true;
        continue;
      }
      if (token.kind === 'number' || token.categoryBits & TEMPORAL_CATEGORY_BITS)
        addTemporalWord(unparsed, terms, index, token);
      if (token.categoryBits === 0) unparsed.hasEnd ||= index > 0 && token.text === 'until';
      else if (day === undefined) unparsed.hasDay ||= isMisspelledDay(terms, index);
    }
  }
  unparsed.hasDay = day === undefined && (unparsed.hasDay || statements.some(isMonthHeading));
  return unparsed;
}
