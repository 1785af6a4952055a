import { describeFlyer } from './describe-flyer';
import type { Flyer } from './flyer';
import type { AnnotatedLine } from '../annotation/annotated-line';
import { CUES, hasCue } from '../annotation/cues';
import { assembleEvent } from '../assemble-event';
import { createField, INFERRED_FIELD } from '../extracted-field';
import { hasCategory } from '../grammar/token';
import { formatEpochDay } from '../resolution/calendar-math';
import type { ExtractedEvent } from '../types';

const ANNOUNCEMENT_CUES = CUES.invitation | CUES.venueLabel;
const OTHER_DOCUMENT_CUES = CUES.notice | CUES.receipt | CUES.openingHours;
const TIMING_CATEGORIES = ['month', 'ordinal', 'meridiem'] as const;

function hasTimingRemainder({ tokens, cues }: AnnotatedLine): boolean {
  return cues === 0 && tokens.some((token) => TIMING_CATEGORIES.some((category) => hasCategory(token, category)));
}

/**
 * Reads a flyer whose date and time OCR has lost as an all-day event on `today`, flagged with `date-missing`. Its title
 * must name a kind of event, and an invitation, a venue label or the remainder of a date must confirm it.
 */
export function extractUndatedEvents(flyer: Flyer, today: number): ExtractedEvent[] {
  if (!hasCue(flyer, CUES.eventNoun) || hasCue(flyer, OTHER_DOCUMENT_CUES)) return [];
  if (!hasCue(flyer, ANNOUNCEMENT_CUES) && !flyer.lines.some(hasTimingRemainder)) return [];
  const values = describeFlyer(flyer, []);
  if (!values.title?.trace?.includes('eventNoun')) return [];
  const date = formatEpochDay(today);
  const fields = {
    start: createField({ reason: { code: 'date-missing' } }),
    end: INFERRED_FIELD,
    recurrence: INFERRED_FIELD,
  };
  const timing = { allDay: true, start: date, end: date, recurrence: null, statedTimeZone: null, fields };
  return [assembleEvent({ ...values, timing })];
}
