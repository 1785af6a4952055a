import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** In a heading, these announce several events. */
export const SCHEDULE_NOUNS = defineWords('schedule timetable agenda programme program itinerary fixtures calendar');

/** In a heading, these imply that an event on a weekday repeats every week. */
export const TIMETABLE_WORDS = defineWords('timetable weekly class classes semester term regular every fitness hours');

/** In a heading, these imply that an event on a weekday happens once. */
export const OCCASION_WORDS = defineWords('week weekend festival conference retreat orientation hackathon trip');

export const EXAM_WORDS = defineWords('exam exams examinations finals midterm midterms review revision');

/** The whole text of a heading that names no event. */
export const LIST_HEADING_PHRASES = definePhrases('upcoming|important|key? events|dates', "what 's on", 'coming up');

/** In a headline, these make every date an event, deadlines included. */
export const TIMELINE_PHRASES = definePhrases('important|key dates', '(timeline|deadlines|dates to remember)');

export const ROSTER_PHRASES = definePhrases('roster|rota|shift|shifts', 'staff|employee|crew|work|duty schedule');

/** In a heading, these restrict weekdays to one week. */
export const SINGLE_WEEK_PHRASES = definePhrases('this|next week|weekend');

/** In a sentence, these apply its time or venue to every row: "All talks start at 6pm". */
export const SHARED_DETAIL_WORDS = defineWords(
  'all each every meetings sessions classes games concerts talks meet meets held start starts begin begins',
);

export const OPENING_HOURS_WORDS = defineWords('hours open opening');

export const LEGEND_LABELS = defineWords('key legend codes');

export const SPORT_WORDS = defineWords(`
  baseball basketball cricket football hockey lacrosse netball rugby soccer softball volleyball wrestling fixtures`);

/** In a heading, these imply that each entry has a title of its own. */
export const SERIES_PHRASES = definePhrases(
  'schedule|timetable|agenda|programme|program|itinerary|calendar|lineup|guide|diary|newsletter',
  'series|season|term|semester|week|month|rush|recruitment|homecoming|freshers',
  'events|activities|services|lectures|talks|seminars|workshops|concerts|gigs|movies|films|screenings|exams',
  "what 's on|happening",
  'review|revision|study sessions',
  'exam|midterm|midterms|finals',
  'upcoming',
  'coming up|soon',
  'important|key|the dates',
);

/** In a heading, these name an event that is usually held several times or at several venues. */
export const REPEATED_EVENT_PHRASES = definePhrases(
  'auditions|tryouts|trials|clinic|clinics|drive|sale|market|markets|tour|tours|roadshow|registration|voting',
  'meetings|hearings|forums|consultation|surgeries|mornings|collection|pantry|distribution|showtimes',
  'town hall|halls',
  'open day|days|house|houses|evenings',
  'info|information|listening session|sessions',
  'office hours',
);
