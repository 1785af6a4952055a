import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** Labels that precede a value, followed by a colon. */
export const FIELD_LABELS = defineWords(
  'date dates time times when where location venue place address what topic title day days room',
);

/** Left over at the edge of a phrase when its date or time is removed. */
export const TRAILING_CONNECTIVES = defineWords('at on from and or to is are in by every starting starts');

/** What OCR makes of a vertical bar. */
export const MISREAD_BARS = defineWords('i l 1');

/** Precede the opposing team in a season's list of games. */
export const HOME_MATCH_WORDS = defineWords('vs v versus');

export const AWAY_MATCH_WORDS = defineWords('at @');

/** Alone, these introduce or connect entries. */
export const ENTRY_LABELS = defineWords(
  'or and at also plus then date dates time times when showtimes matinee matinees evenings',
);

/** With a number, these count entries. */
export const NUMBERED_LABELS = defineWords(
  'day week wk session part round option game match class night show period no',
);

/** Alone, these name the kind of a course's session and not the course. */
export const SESSION_KINDS = definePhrases(
  'lecture|lec|lab|laboratory|discussion|dis|recitation|tutorial|tut|seminar|practical',
);

/** These start the title of a talk, which otherwise reads like a sentence. */
export const TALK_TITLE_OPENINGS = defineWords('what how why');
