import type { ScoredMention } from './mention';
import { CUES, hasCue } from '../cue-kinds';
import type { Flyer } from '../flyer';
import { sumWeights } from '../scoring';

const ANNOUNCEMENT_WEIGHTS = {
  calendarDate: 3,
  /** A weekday, a holiday or a month. */
  partialDate: 1,
  time: 2,
  eventWord: 2,
  venueWord: 1,
  pastDate: -0.5,
  /** A sign or a menu. */
  openingHours: -3,
  notice: -3,
  receipt: -6,
};

const MIN_ANNOUNCEMENT_SCORE = 3;

/** Tells an event's announcement from other text with a date or time. `daysAhead` is the distance to `date`. */
export function isAnnouncement(
  flyer: Flyer,
  date: ScoredMention | undefined,
  time: ScoredMention | undefined,
  daysAhead: number,
): boolean {
  if (!date && !time) return false;
  const calendarDate = date?.features.calendarDate === true;
  const score = sumWeights(ANNOUNCEMENT_WEIGHTS, {
    calendarDate,
    partialDate: date !== undefined && !calendarDate,
    time: time !== undefined && (date !== undefined || time.features.meridiem === true || time.features.range === true),
    eventWord: hasCue(flyer, CUES.eventNoun | CUES.invitation | CUES.appointment),
    venueWord: hasCue(flyer, CUES.venueNoun | CUES.weakVenueNoun | CUES.venueLabel),
    pastDate: daysAhead < 0,
    openingHours: !calendarDate && hasCue(flyer, CUES.openingHours),
    notice: hasCue(flyer, CUES.notice),
    receipt: daysAhead <= 0 && hasCue(flyer, CUES.receipt),
  });
  return score >= MIN_ANNOUNCEMENT_SCORE;
}
