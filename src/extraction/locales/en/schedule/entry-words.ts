import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** Start a line that qualifies an event and names neither it nor its venue. */
export const DETAIL_PHRASES = definePhrases(
  'by invitation|appointment|invite',
  'invitation|invite|members|adults only',
  'business|smart|campus casual|professional|formal',
  'sponsored|presented|hosted|led|taught by',
  'presenter|presenters|speaker|speakers|instructor|teacher|moderator|chair|host :',
  'cost|price|fee|note|notes|credits|units|section :',
  'with|featuring|feat|ft|tickets|rsvp|ages|tba|tbc|tbd',
  'w /',
  'location|venue|time tba|tbc|tbd',
  'enrolled|registered',
  'buy|get|find tickets',
  'sold out',
  'learn|read|view more',
  'more info|details',
  'book|register now|here|online',
  'free entry|admission|event',
  'formal|casual|cocktail attire',
  'registration|booking required|essential',
);

/** Labels that precede a value, followed by a colon. */
export const FIELD_LABELS = defineWords(
  'date dates time times when where location venue place address what topic title day days room',
);

/** Separate a title from its venue in one line. */
export const VENUE_SEPARATORS = defineWords('- , @ at in [');

/** Left over at the edge of a phrase when its date or time is removed. */
export const TRAILING_CONNECTIVES = defineWords('at on from and or to is are in by every starting starts');

/** What OCR makes of a vertical bar. */
export const MISREAD_BARS = defineWords('i l 1');

/** Precede the opposing team in a season's list of games. */
export const HOME_MATCH_WORDS = defineWords('vs v versus');

export const AWAY_MATCH_WORDS = defineWords('at @');

/** Introduces a venue without being part of its name. */
export const VENUE_PREFIX = /^(?:[Aa]t|[Ii]n|on|via) (?:the )?/;

/** Alone, these introduce or connect entries. */
export const ENTRY_LABELS = defineWords(
  'or and at also plus then date dates time times when showtimes matinee matinees evenings',
);

/** With a number, these count entries. */
export const NUMBERED_LABELS = defineWords(
  'day week wk session part round option game match class night show period no',
);

/** A title made of these says whom or which area one of several showings is for. */
export const QUALIFIER_WORDS = defineWords(`
  boys girls men women ladies adults adult kids children teens youth juniors junior seniors senior jv varsity grade
  grades year years u under beginner beginners intermediate advanced north south east west central county district
  region morning afternoon evening daytime first second third final last opening closing early late session sessions
  show night day performance in person english spanish group and only northside southside eastside westside downtown
  uptown midtown`);

/** The guest of one night of a series is its speaker, not its title. */
export const GUEST_TITLES = defineWords('rev reverend pastor bishop evangelist elder');

/** Alone, these name the kind of a course's session and not the course. */
export const SESSION_KINDS = definePhrases(
  'lecture|lec|lab|laboratory|discussion|dis|recitation|tutorial|tut|seminar|practical',
);

/** Start the name of a teacher below a subject, in addition to the flyer's person cues. */
export const TEACHER_TITLES = defineWords('miss coach');
