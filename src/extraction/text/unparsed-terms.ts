import type { StatementGroup } from './group-statements';
import { getCategoryBit, getCategoryId } from '../grammar/categories';
import { isTemporalSpan, type Span } from '../grammar/span';
import { getTermText, isNameTerm, type Term } from '../grammar/terms';
import { getTokenValue, hasCategory, type Token } from '../grammar/token';
import { isWeekdayInName } from '../locales/en/sentence/select-timing';
import { COUNT_CUES } from '../locales/en/sentence/vocabulary/clause-phrases';
import { DETERMINERS } from '../locales/en/sentence/vocabulary/command-phrases';
import { DAY_FRAGMENT } from '../locales/en/sentence/vocabulary/timing-phrases';

/** The kinds of temporal term in a group that its timing does not account for. */
export interface UnparsedTerms {
  /** A day or time that lost to another one and stayed in the title: "remind me Monday to book for Friday". */
  hasRejectedTiming: boolean;
  /** A time that only bounds the start: "after 5", "before my 3 pm class". */
  hasBoundingTime: boolean;
  /** An hour, AM or PM that counts nothing: "dinner for 6", "25:00". */
  hasTime: boolean;
  /** In a group without a day, part of a date: a lone month, a misspelled weekday. */
  hasDay: boolean;
  /** A limit, a number or a unit of time: "until dinner", "for 45", "for hour". */
  hasEnd: boolean;
  /** "A two week trip" lasts that long, and "a six week checkup" does not. */
  hasDayCount: boolean;
}

const TEMPORAL_CATEGORY_BITS = ['clock', 'day', 'meridiem', 'month', 'number', 'ordinal', 'unit'].reduce(
  (bits, category) => bits | getCategoryBit(getCategoryId(category)),
  0,
);

function addSpanTerm(unparsed: UnparsedTerms, terms: readonly Term[], index: number, span: Span): void {
  const { token, isTiming } = terms[index] as Term;
  if (!isTiming) unparsed.hasRejectedTiming ||= isTemporalSpan(span) && !isWeekdayInName(terms, index);
  if (span.kind !== 'time') return;
  const preposition = DETERMINERS.has(getTermText(terms, index - 1)) ? getTermText(terms, index - 2) : token.text;
  unparsed.hasBoundingTime ||= preposition === 'before' || preposition === 'after';
}

function addTemporalWord(unparsed: UnparsedTerms, terms: readonly Term[], index: number, token: Token): void {
  const previousWord = getTermText(terms, index - 1);
  const isNumber = hasCategory(token, 'number');
  const nextUnit = isNumber ? getTokenValue(terms[index + 1]?.token, 'unit')?.unit : undefined;
  const isMinuteUnit = getTokenValue(token, 'unit')?.unit === 'minute' && token.text.length > 'hr'.length;
  unparsed.hasDayCount ||= nextUnit === 'day' || nextUnit === 'night' || nextUnit === 'week';
  unparsed.hasEnd ||= isMinuteUnit && index > 0 && !isNameTerm(terms[index - 1]);
  if (isNameTerm(terms[index + 1])) return;
  unparsed.hasEnd ||= isNumber && previousWord === 'for' && !COUNT_CUES.has(getTermText(terms, index - 2));
  unparsed.hasTime ||=
    hasCategory(token, 'clock') || token.text === 'pm' || (token.kind === 'number' && token.text.includes(':'));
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

export function findUnparsedTerms({ anchors, day }: StatementGroup): UnparsedTerms {
  const unparsed = {
    hasRejectedTiming: false,
    hasBoundingTime: false,
    hasTime: false,
    hasDay: false,
    hasEnd: false,
    hasDayCount: false,
  };
  for (const { clause } of anchors) {
    const { terms } = clause;
    for (let index = 0; index < terms.length; index++) {
      const { span, token } = terms[index] as Term;
      if (span !== null) {
        addSpanTerm(unparsed, terms, index, span);
        continue;
      }
      if (token.kind === 'number' || token.categoryBits & TEMPORAL_CATEGORY_BITS)
        addTemporalWord(unparsed, terms, index, token);
      if (token.categoryBits === 0) unparsed.hasEnd ||= index > 0 && token.text === 'until';
      else if (day === undefined) unparsed.hasDay ||= isMisspelledDay(terms, index);
    }
  }
  unparsed.hasDay &&= day === undefined;
  return unparsed;
}
