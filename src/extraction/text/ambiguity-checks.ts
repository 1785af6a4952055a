import { hasTitle, type StatementGroup } from './group-statements';
import type { Statement } from './read-line';
import type { ReasonCode } from '../../domain/field-evidence';
import { flagField } from '../extracted-field';
import { isTemporalSpan } from '../grammar/span';
import { getTermText, isNameTerm, type Term } from '../grammar/terms';
import { getTokenValue, hasCategory } from '../grammar/token';
import { isWeekdayInName } from '../locales/en/sentence/select-timing';
import { DAY_FRAGMENT, SERIES_QUALIFIERS } from '../locales/en/sentence/vocabulary/clause-phrases';
import type { ExtractedEvent } from '../types';

function hasCommand({ clause }: Statement): boolean {
  return clause.titleTerms.feature !== 'stated';
}

/** One request, or a clause without its own title or day, may describe a single event by two dates or times. */
export function mayBeOneEvent(first: StatementGroup | undefined, second: StatementGroup | undefined): boolean {
  const anchor = second?.anchors[0];
  if (!first || !second || !anchor || first.anchors[0]?.line !== anchor.line) return false;
  const isRequest = first.statements.some(hasCommand) || second.statements.some(hasCommand);
  const hasOwnDay = second.day !== undefined && second.day !== first.day;
  const areComplementary = (!first.time && !hasOwnDay) || (!first.day && !second.time);
  return isRequest || (anchor.isListed ? areComplementary : !hasTitle(anchor) || !hasOwnDay);
}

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
  if (getTermText(terms, index - 1) === 'with') return false;
  return hasCategory(token, 'month') || hasCategory(token, 'ordinal') || DAY_FRAGMENT.test(token.text);
}

/** A unit of time that no duration includes: "for hour". */
function isUnparsedDuration({ span, token }: Term, index: number, terms: readonly Term[]): boolean {
  if (span !== null || index === 0 || getTokenValue(token, 'unit')?.unit !== 'minute') return false;
  return token.text.length > 'hr'.length && !isNameTerm(terms[index - 1]);
}

function hasTerm({ anchors }: StatementGroup, predicate: typeof isUnparsedTime): boolean {
  return anchors.some(({ clause }) => clause.terms.some(predicate));
}

function findStartReason({ allDay }: ExtractedEvent, group: StatementGroup): ReasonCode | null {
  if (group.anchors.some(({ clause }) => clause.reminderSpans.length > 0) || hasTerm(group, isRejectedTiming))
    return allDay ? 'multiple-dates' : 'multiple-times';
  if (group.day === undefined && hasTerm(group, isUnparsedDay)) return 'date-approximate';
  return allDay && hasTerm(group, isUnparsedTime) ? 'time-missing' : null;
}

/** Flags the fields of `event` that other words of `group` may contradict: "at 25:00", "until spring break". */
export function flagUnparsedTiming(event: ExtractedEvent, group: StatementGroup): void {
  const { recurrence, fields } = event;
  const code = findStartReason(event, group);
  if (code) fields.start = flagField(fields.start, { code });
  if (!event.allDay && hasTerm(group, isUnparsedDuration))
    fields.end = flagField(fields.end, { code: 'end-ambiguous' });
  if (recurrence && group.anchors.some(({ clause }) => SERIES_QUALIFIERS.occursIn(clause.terms))) {
    fields.recurrence = flagField(fields.recurrence, { code: 'recurrence-ambiguous' });
  }
}
