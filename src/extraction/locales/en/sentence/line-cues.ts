import { CLAUSE_STARTERS, LOCATION_LABELS } from './vocabulary/clause-phrases';
import { CALENDAR_DESTINATIONS, RECURRENCE_ADJECTIVES, REMINDER_REFUSALS } from './vocabulary/command-phrases';
import { ROOM_PURPOSES } from './vocabulary/location-words';
import {
  CORRECTION_CUES,
  FILLERS,
  NEGATIONS,
  RESCHEDULING_PHRASES,
  WEAK_CORRECTION_CUES,
} from './vocabulary/speech-phrases';
import { VAGUE_DAYS, VAGUE_ENDS, VAGUE_TIMES } from './vocabulary/timing-phrases';
import { definePhraseDetector } from '../../../grammar/phrase-detector';
import { definePhrases } from '../../../grammar/phrase-set';

/** One bit per kind of phrase that most lines lack. A line without the bit skips the search for that kind. */
export const CUES = {
  filler: 1 << 0,
  quotationMark: 1 << 1,
  correction: 1 << 2,
  clauseStarter: 1 << 3,
  rescheduling: 1 << 4,
  locationLabel: 1 << 5,
  calendarDestination: 1 << 6,
  reminderRefusal: 1 << 7,
  recurrenceAdjective: 1 << 8,
  vagueTiming: 1 << 9,
  /** Other than a period, which is no token after an abbreviation. */
  sentenceEnd: 1 << 10,
  /** `parseTerms` sets this bit, because rules find holidays. */
  holiday: 1 << 11,
  roomBooking: 1 << 12,
};

/** Returns the union of the `CUES` that occur in a line's tokens or terms. */
export const detectCues = definePhraseDetector([
  [CUES.filler, FILLERS],
  [CUES.quotationMark, definePhrases('"')],
  [CUES.correction, CORRECTION_CUES],
  [CUES.correction, WEAK_CORRECTION_CUES],
  [CUES.correction, NEGATIONS],
  [CUES.clauseStarter, CLAUSE_STARTERS],
  [CUES.clauseStarter, definePhrases(',')],
  [CUES.sentenceEnd, definePhrases('!|?|;')],
  [CUES.rescheduling, RESCHEDULING_PHRASES],
  [CUES.roomBooking, ROOM_PURPOSES],
  [CUES.locationLabel, LOCATION_LABELS],
  [CUES.calendarDestination, CALENDAR_DESTINATIONS],
  [CUES.reminderRefusal, REMINDER_REFUSALS],
  [CUES.recurrenceAdjective, RECURRENCE_ADJECTIVES],
  [CUES.vagueTiming, VAGUE_DAYS],
  [CUES.vagueTiming, VAGUE_ENDS],
  [CUES.vagueTiming, VAGUE_TIMES],
]);
