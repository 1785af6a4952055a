import { hasTitle, type StatementGroup } from './group-statements';
import type { Statement } from './read-line';
import type { ReasonCode } from '../../domain/field-evidence';
import { flagField } from '../extracted-field';
import { isTemporalSpan } from '../grammar/span';
import { isNameTerm, type Term } from '../grammar/terms';
import { hasCategory } from '../grammar/token';
import { SERIES_QUALIFIERS } from '../locales/en/sentence/vocabulary/clause-phrases';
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
function isRejectedTiming({ span, isTiming }: Term): boolean {
  return span !== null && !isTiming && isTemporalSpan(span);
}

/** An hour, AM or PM that no rule has read and that counts nothing: "dinner for 6", "25:00". */
function isUnparsedTime({ span, token }: Term, index: number, terms: readonly Term[]): boolean {
  if (span !== null || isNameTerm(terms[index + 1])) return false;
  return hasCategory(token, 'clock') || token.text === 'pm' || (token.kind === 'number' && token.text.includes(':'));
}

function findStartReason({ allDay }: ExtractedEvent, { anchors, reminderSpans }: StatementGroup): ReasonCode | null {
  if (reminderSpans.length > 0 || anchors.some(({ clause }) => clause.terms.some(isRejectedTiming))) {
    return allDay ? 'multiple-dates' : 'multiple-times';
  }
  return allDay && anchors.some(({ clause }) => clause.terms.some(isUnparsedTime)) ? 'time-missing' : null;
}

/** Flags the fields of `event` that other words of `group` may contradict: "at 25:00", "until spring break". */
export function flagUnparsedTiming(event: ExtractedEvent, group: StatementGroup): void {
  const { recurrence, fields } = event;
  const code = findStartReason(event, group);
  if (code) fields.start = flagField(fields.start, { code });
  if (recurrence && group.anchors.some(({ clause }) => SERIES_QUALIFIERS.occursIn(clause.terms))) {
    fields.recurrence = flagField(fields.recurrence, { code: 'recurrence-ambiguous' });
  }
}
