import type { DateCandidate } from './rank-dates';
import type { TimeCandidate } from './rank-times';
import { CUES, VENUE_NOUN_CUES } from '../../annotation/cues';
import { hasFeature } from '../../scoring';
import type { Flyer } from '../flyer';

const ANNOUNCEMENT_WEIGHTS = {
  calendarDate: 3,
  /** A weekday, a holiday or a month. */
  partialDate: 1,
  time: 2,
  eventWord: 2,
  venueWord: 1,
  /** A sign or a menu. */
  openingHours: -4,
  notice: -3.5,
  receipt: -6,
};

const MIN_ANNOUNCEMENT_SCORE = 3;

/** Tells an event's announcement from other text with a date or time. `daysAhead` is the distance to `date`. */
export function isAnnouncement(
  { cues }: Flyer,
  date: DateCandidate | undefined,
  time: TimeCandidate | undefined,
  daysAhead: number,
): boolean {
  if (!date && !time) return false;
  const weights = ANNOUNCEMENT_WEIGHTS;
  const hasCalendarDate = hasFeature(date, 'calendarDate');
  let score = 0;
  if (date) score += hasCalendarDate ? weights.calendarDate : weights.partialDate;
  if (time && (date || hasFeature(time, 'meridiem') || hasFeature(time, 'range'))) score += weights.time;
  if (cues & (CUES.eventNoun | CUES.invitation | CUES.appointment)) score += weights.eventWord;
  if (cues & (VENUE_NOUN_CUES | CUES.venueLabel)) score += weights.venueWord;
  if (!hasCalendarDate && date?.span.kind !== 'recurrence' && cues & CUES.openingHours) score += weights.openingHours;
  if (cues & CUES.notice) score += weights.notice;
  if (daysAhead <= 0 && cues & CUES.receipt) score += weights.receipt;
  return score >= MIN_ANNOUNCEMENT_SCORE;
}
