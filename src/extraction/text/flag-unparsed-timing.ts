import type { StatementGroup } from './group-statements';
import type { UnparsedTerms } from './unparsed-terms';
import type { ReasonCode } from '../../domain/field-evidence';
import { flagField } from '../extracted-field';
import type { Span } from '../grammar/span';
import { isNameTerm } from '../grammar/terms';
import { SERIES_QUALIFIERS } from '../locales/en/sentence/vocabulary/timing-phrases';
import type { ExtractedEvent } from '../types';

function isMinuteDuration(span: Span): boolean {
  return span.kind === 'duration' && span.value.unit === 'minute';
}

/** A bare hour before one unexplained word may be part of a name: "at Five Guys". */
function mayBeNumberedName({ anchors, time }: StatementGroup): boolean {
  if (time?.kind !== 'time' || !time.value.isBare) return false;
  const remainder = anchors[0]?.clause.titleTerms.remainder;
  return remainder?.length === 1 && remainder[0]?.start === time.end + 1 && isNameTerm(remainder[0]);
}

/** A timing became the reminder's although no clause of its own follows the event to say so. */
function mayHaveMisreadReminder({ anchors, reminderSpans }: StatementGroup): boolean {
  if (reminderSpans.length === 0) return false;
  return (
    reminderSpans[0] === anchors[0]?.clause.timingSpans[0] ||
    anchors.some(({ clause }) => clause.reminderSpans.length > 0)
  );
}

/** Returns the day or time in `group` that competes with the event's, or `null` without one. */
export function findRivalSpans(group: StatementGroup, { rejectedSpans }: UnparsedTerms): readonly Span[] | null {
  if (rejectedSpans.length > 0) return rejectedSpans;
  return mayHaveMisreadReminder(group) ? group.reminderSpans : group.travelSpans;
}

function findStartReason(
  { allDay }: ExtractedEvent,
  group: StatementGroup,
  unparsed: UnparsedTerms,
): ReasonCode | null {
  if (unparsed.hasTaskDay) return 'multiple-dates';
  if (unparsed.hasDay || unparsed.hasVagueDay) return 'date-approximate';
  if (!allDay && unparsed.hasUnknownZone) return 'time-zone-ambiguous';
  if (!allDay) return unparsed.hasBoundingTime || mayBeNumberedName(group) ? 'time-approximate' : null;
  const impliesTime = unparsed.hasTime || group.timingSpans.some(isMinuteDuration);
  return impliesTime ? 'time-missing' : null;
}

function isEndAmbiguous({ allDay }: ExtractedEvent, unparsed: UnparsedTerms): boolean {
  return unparsed.hasVagueEnd || (allDay ? unparsed.hasDayCount : unparsed.hasEnd);
}

/** Flags the fields of `event` that other words of `group` may contradict: "at 25:00", "until spring break". */
export function flagUnparsedTiming(event: ExtractedEvent, group: StatementGroup, unparsed: UnparsedTerms): void {
  const { recurrence, fields } = event;
  const code = findStartReason(event, group, unparsed);
  if (code) fields.start = flagField(fields.start, { code });
  if (recurrence && group.anchors.some(({ clause }) => SERIES_QUALIFIERS.occursIn(clause.terms))) {
    fields.recurrence = flagField(fields.recurrence, { code: 'recurrence-ambiguous' });
  } else if (isEndAmbiguous(event, unparsed)) {
    fields.end = flagField(fields.end, { code: 'end-ambiguous' });
  }
}
