import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** In a heading, these announce several events. */
export const SCHEDULE_NOUNS = defineWords('schedule timetable agenda programme program itinerary fixtures calendar');

/** In a heading, these imply that an event on a weekday repeats every week. */
export const TIMETABLE_WORDS = defineWords('timetable weekly class classes semester term regular every');

/** In a heading, these imply that an event on a weekday happens once. */
export const OCCASION_WORDS = defineWords('week weekend festival conference retreat orientation hackathon trip');

export const ROSTER_PHRASES = definePhrases('roster|rota|shift|shifts', 'staff|employee|crew|work|duty schedule');

/** In a heading, these restrict weekdays to one week. */
export const SINGLE_WEEK_PHRASES = definePhrases('this|next week|weekend');

/** Before a date, these make it a property of the document rather than an event. */
export const DOCUMENT_DATE_WORDS = defineWords(`
  printed updated revised issued issue published posted generated synced created vol volume edition dated sent approved adopted dob`);

/** Before a date, these make it the first day of a weekly timetable. */
export const EFFECTIVE_DATE_WORDS = defineWords(
  'effective valid commencing starting beginning from starts begins begin wef effect',
);

/** Labels of the two dates that bound one event. */
export const BOUNDARY_LABELS = definePhrases(
  'start|starts|begins|from|end|ends|to|until|opens|closes|arrival|arrive|arrives|departure date?',
  'check -? in|out',
  'checkin|checkout',
  'pick -? up',
  'drop -? off',
);

/** In a sentence with a time, these apply the time to every row: "All talks start at 6pm". */
export const QUANTIFIERS = defineWords(
  'all each every meetings sessions classes games concerts talks meet meets held start starts begin begins',
);

/** Start a line that qualifies an event and names neither it nor its venue. */
export const DETAIL_PHRASES = definePhrases(
  'by invitation|appointment|invite',
  'invitation|invite|members|adults only',
  'business|smart|campus casual|professional|formal',
  'sponsored|presented|hosted|led|taught by',
  'presenter|presenters|speaker|speakers|instructor|teacher|moderator|chair|host|cost|price|fee|note|notes|credits|units|section :',
  'with|featuring|feat|ft|tickets|rsvp|ages|tba|tbc|tbd',
  'w /',
  'location|venue|time tba|tbc|tbd',
  'miss|coach|casual|enrolled|registered',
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
export const DANGLING_WORDS = defineWords('at on from and or to is are in by every starting starts');

export const RANGE_WORDS = defineWords('- to until');

/** In the label of a date, these tie it to another event, in addition to the flyer's deadline cues. */
export const SECONDARY_DATE_WORDS = defineWords(
  'notification acceptance announced winners alternate rescheduled donations setup',
);

export const OPENING_HOURS_WORDS = defineWords('hours open opening');

/** Precede the opposing team in a season's list of games. */
export const HOME_MATCH_WORDS = defineWords('vs v versus');
export const AWAY_MATCH_WORDS = defineWords('at @');

export const LEGEND_LABELS = defineWords('key legend codes');

/** Beside a date, these exempt it from a timetable: "No classes March 15-19". */
export const EXCEPTION_WORDS = defineWords('no not except excluding closed break');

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
  boys girls men women ladies adults adult kids children teens youth juniors junior seniors senior jv varsity grade grades
  year years u under beginner beginners intermediate advanced north south east west central county district region
  morning afternoon evening daytime first second third final last opening closing early late session sessions show night
  day performance in person english spanish group and only`);

export const SPORT_WORDS = defineWords(`
  baseball basketball cricket football hockey lacrosse netball rugby soccer softball volleyball wrestling fixtures`);

export const LIST_SEPARATORS = defineWords(', & + / • and or');

export const CONJUNCTIONS = defineWords('& + and or');

/** The guest of one night of a series is its speaker, not its title. */
export const GUEST_TITLES = defineWords('rev reverend pastor bishop evangelist elder');

export const START_VERBS = defineWords('start starts begin begins open opens');

export const DATE_PLACEHOLDERS = defineWords('tba tbc tbd');

/** Separate a weekday at the start of a line from its event. */
export const DAY_SEPARATORS = defineWords(': - • , @ /');

/** Alone, these name the kind of a course's session and not the course. */
export const SESSION_KINDS = definePhrases(
  'lecture|lec|lab|laboratory|discussion|dis|recitation|tutorial|tut|seminar|practical',
);
