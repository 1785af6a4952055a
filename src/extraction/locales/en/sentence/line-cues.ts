import {
  CALENDAR_DESTINATIONS,
  RECURRENCE_ADJECTIVES,
  REMINDER_REFUSALS,
  TITLE_INTRODUCERS,
} from './vocabulary/command-phrases';
import { ROOM_PURPOSES } from './vocabulary/location-words';
import {
  CORRECTION_CUES,
  FILLERS,
  MOVING_VERBS,
  NEGATIONS,
  RESCHEDULING_PHRASES,
  WEAK_CORRECTION_CUES,
} from './vocabulary/speech-phrases';
import { UNKNOWN_ZONES, VAGUE_DAYS, VAGUE_ENDS, VAGUE_TIMES } from './vocabulary/timing-phrases';
import { definePhraseDetector } from '../../../grammar/phrase-detector';
import { definePhrases } from '../../../grammar/phrase-set';

/** One bit per kind of phrase that most lines lack. A line without the bit skips the search for that kind. */
export const CUES = {
  filler: 1 << 0,
  quotationMark: 1 << 1,
  correction: 1 << 2,
  rescheduling: 1 << 3,
  titleIntroducer: 1 << 4,
  calendarDestination: 1 << 5,
  reminderRefusal: 1 << 6,
  recurrenceAdjective: 1 << 7,
  vagueTiming: 1 << 8,
  roomBooking: 1 << 9,

  // `parseTerms` sets the remaining bits from the spans.
  holiday: 1 << 10,
  /** A span that is neither a day nor a time. */
  otherSpan: 1 << 11,
  severalSpans: 1 << 12,
};

/** Returns the union of the `CUES` that occur in a line's tokens or terms. */
export const detectCues = definePhraseDetector([
  [CUES.filler, FILLERS],
  [CUES.quotationMark, definePhrases('"')],
  [CUES.correction, CORRECTION_CUES],
  [CUES.correction, WEAK_CORRECTION_CUES],
  [CUES.correction, NEGATIONS],
  [CUES.rescheduling, RESCHEDULING_PHRASES],
  [CUES.rescheduling, MOVING_VERBS],
  [CUES.roomBooking, ROOM_PURPOSES],
  [CUES.titleIntroducer, TITLE_INTRODUCERS],
  [CUES.calendarDestination, CALENDAR_DESTINATIONS],
  [CUES.reminderRefusal, REMINDER_REFUSALS],
  [CUES.recurrenceAdjective, RECURRENCE_ADJECTIVES],
  [CUES.vagueTiming, UNKNOWN_ZONES],
  [CUES.vagueTiming, VAGUE_DAYS],
  [CUES.vagueTiming, VAGUE_ENDS],
  [CUES.vagueTiming, VAGUE_TIMES],
]);
