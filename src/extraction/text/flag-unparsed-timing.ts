import type { StatementGroup } from './group-statements';

import type { ReasonCode } from '../../domain/field-evidence';
import { flagField } from '../extracted-field';
import type { PhraseSet } from '../grammar/phrase-set';
import { isTemporalSpan, type Span } from '../grammar/span';
import { getTermText, isNameTerm, type Term } from '../grammar/terms';
import { getTokenValue, hasCategory } from '../grammar/token';
import { CUES } from '../locales/en/sentence/line-cues';
import { isWeekdayInName } from '../locales/en/sentence/select-timing';
import { COUNT_CUES } from '../locales/en/sentence/vocabulary/clause-phrases';
import { DETERMINERS } from '../locales/en/sentence/vocabulary/command-phrases';
import {
  DAY_FRAGMENT,
  SERIES_QUALIFIERS,
  VAGUE_DAYS,
  VAGUE_ENDS,
  VAGUE_TIMES,
} from '../locales/en/sentence/vocabulary/timing-phrases';
import type { ExtractedEvent } from '../types';

type TermPredicate = (term: Term, index: number, terms: readonly Term[]) => boolean;

/** A day or time that lost to another one and stayed in the title: "remind me Monday to book for Friday". */
function isRejectedTiming({ span, isTiming }: Term, index: number, terms: readonly Term[]): boolean {
  return span !== null && !isTiming && isTemporalSpan(span) && !isWeekdayInName(terms, index);
}

/** An hour, AM or PM that no rule has read and that counts nothing: "dinner for 6", "25:00". */
function isUnparsedTime({ span, token }: Term, index: number, terms: readonly Term[]): boolean {
  if (span !== null || isNameTerm(terms[index + 1])) return false;
  return hasCategory(token, 'clock') || token.text === 'pm' || (token.kind === 'number' && token.text.includes(':'));
}

/** Part of a date that no rule has read, such as a lone month or a misspelled weekday. */
function isUnparsedDay({ span, token }: Term, index: number, terms: readonly Term[]): boolean {
  if (span !== null || isNameTerm(terms[index + 1])) return false;
  const previousWord = getTermText(terms, index - 1);
  if (previousWord === 'with') return false;
  if (previousWord === 'on' && hasCategory(token, 'day')) return true;
  return hasCategory(token, 'month') || hasCategory(token, 'ordinal') || DAY_FRAGMENT.test(token.text);
}

/** A limit, a number or a unit of time that no span includes: "until dinner", "for 45", "for hour". */
function isUnparsedEnd({ span, token }: Term, index: number, terms: readonly Term[]): boolean {
  if (span !== null || index === 0) return false;
  if (token.senses.length === 0) return token.text === 'until';
  if (getTermText(terms, index - 1) === 'for' && hasCategory(token, 'number'))
    return !isNameTerm(terms[index + 1]) && !COUNT_CUES.has(getTermText(terms, index - 2));
  return (
    getTokenValue(token, 'unit')?.unit === 'minute' && token.text.length > 'hr'.length && !isNameTerm(terms[index - 1])
  );
}

/** "A two week trip" lasts that long, and "a six week checkup" does not. */
function isUnparsedDayCount({ span, token }: Term, index: number, terms: readonly Term[]): boolean {
  if (span !== null || !hasCategory(token, 'number')) return false;
  const unit = getTokenValue(terms[index + 1]?.token, 'unit')?.unit;
  return unit === 'day' || unit === 'night' || unit === 'week';
}

/** The time only bounds the start: "after 5", "before my 3 pm class". */
function isBoundingTime({ span, token }: Term, index: number, terms: readonly Term[]): boolean {
  if (span?.kind !== 'time') return false;
  const preposition = DETERMINERS.has(getTermText(terms, index - 1)) ? getTermText(terms, index - 2) : token.text;
  return preposition === 'before' || preposition === 'after';
}

function isMinuteDuration(span: Span): boolean {
  return span.kind === 'duration' && span.value.unit === 'minute';
}

/** A bare hour before one unexplained word may be part of a name: "at Five Guys". */
function mayBeNumberedName({ anchors, time }: StatementGroup): boolean {
  if (time?.kind !== 'time' || !time.value.isBare) return false;
  const remainder = anchors[0]?.clause.titleTerms.remainder;
  return remainder?.length === 1 && remainder[0]?.start === time.end + 1 && isNameTerm(remainder[0]);
}

function hasTerm({ anchors }: StatementGroup, predicate: TermPredicate): boolean {
  return anchors.some(({ clause }) => clause.terms.some(predicate));
}

function hasVaguePhrase({ anchors }: StatementGroup, phrases: PhraseSet): boolean {
  return anchors.some(({ clause }) => clause.cues & CUES.vagueTiming && phrases.occursIn(clause.terms));
}

function findStartReason({ allDay }: ExtractedEvent, group: StatementGroup): ReasonCode | null {
  const { anchors, reminderSpans, timingSpans } = group;
  // The first stated timing was taken for the reminder's.
  const startsWithReminder = reminderSpans.length > 0 && reminderSpans[0] === anchors[0]?.clause.timingSpans[0];
  if (
    startsWithReminder ||
    anchors.some(({ clause }) => clause.reminderSpans.length > 0) ||
    hasTerm(group, isRejectedTiming)
  )
    return allDay ? 'multiple-dates' : 'multiple-times';
  if (hasVaguePhrase(group, VAGUE_DAYS) || (group.day === undefined && hasTerm(group, isUnparsedDay)))
    return 'date-approximate';
  if (!allDay) return hasTerm(group, isBoundingTime) || mayBeNumberedName(group) ? 'time-approximate' : null;
  const impliesTime =
    hasTerm(group, isUnparsedTime) || hasVaguePhrase(group, VAGUE_TIMES) || timingSpans.some(isMinuteDuration);
  return impliesTime ? 'time-missing' : null;
}

function isEndAmbiguous({ allDay }: ExtractedEvent, group: StatementGroup): boolean {
  return hasVaguePhrase(group, VAGUE_ENDS) || hasTerm(group, allDay ? isUnparsedDayCount : isUnparsedEnd);
}

/** Flags the fields of `event` that other words of `group` may contradict: "at 25:00", "until spring break". */
export function flagUnparsedTiming(event: ExtractedEvent, group: StatementGroup): void {
  const { recurrence, fields } = event;
  const code = findStartReason(event, group);
  if (code) fields.start = flagField(fields.start, { code });
  if (recurrence && group.anchors.some(({ clause }) => SERIES_QUALIFIERS.occursIn(clause.terms))) {
    fields.recurrence = flagField(fields.recurrence, { code: 'recurrence-ambiguous' });
  } else if (isEndAmbiguous(event, group)) {
    fields.end = flagField(fields.end, { code: 'end-ambiguous' });
  }
}
