import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** Before a date, these make it a property of the document rather than an event. */
export const DOCUMENT_DATE_WORDS = defineWords(`
  printed updated revised issued issue published posted generated synced created vol volume edition dated sent
  approved adopted dob`);

/** These do the same as the whole label of a date: "Page 1/2", but not "Rev. Ann Page, 1/2". */
export const DOCUMENT_DATE_LABELS = definePhrases('page|rev|version', 'as of', 'last? modified');

/** Above weekdays and ranges of hours, these make them opening hours. */
export const HOURS_LABELS = defineWords('hours');

/** Before a date, these make it the first day of a weekly timetable. */
export const EFFECTIVE_DATE_WORDS = defineWords(
  'effective valid commencing starting beginning from starts begins begin wef effect',
);

/** Labels of the two dates that bound one event. */
export const BOUNDARY_LABELS = definePhrases(
  'start|starts|begins|from|end|ends|to|until|opens|closes|arrival|arrive|arrives|depart|departs|departure|return|returns date?',
  'check -? in|out',
  'checkin|checkout',
  'pick -? up',
  'drop -? off',
);

export const RANGE_WORDS = defineWords('- to until');

/** In the label of a date, these tie it to another event, in addition to the flyer's deadline cues. */
export const SECONDARY_DATE_WORDS = defineWords(
  'notification acceptance announced winners alternate rescheduled donations setup originally previously pickup',
);

/** Beside a date, these exempt it from a timetable: "No classes March 15-19". */
export const EXCEPTION_WORDS = defineWords('no not except excluding closed break');

export const LIST_SEPARATORS = defineWords(', ; & + / • and or');

export const CONJUNCTIONS = defineWords('& + and or');

export const DATE_PLACEHOLDERS = defineWords('tba tbc tbd');

/** Separate a weekday at the start of a line from its event. */
export const DAY_SEPARATORS = defineWords(': - • , @ /');

/** Beside each of several times on one day, these make the times separate showings. */
export const SHOWING_LABELS = definePhrases(
  'session|show|showing|seating|sitting|screening|performance|slot|option 1|2|3|4|one|two|three|a|b|c',
  'first|second|third|1st|2nd|3rd|early|late|morning|afternoon|evening session|show|showing|seating|sitting|screening|performance',
);

/** Before each of several times on one day, these name the group that the showing is for. */
export const GROUP_LABELS = defineWords(
  'age ages grade grades year years u under boys girls juniors seniors beginners',
);

/** With a number, these count the days of a period. */
export const DAY_LABELS = defineWords('day night');

export const END_LABELS = defineWords('end ends to until finish finishes');

/** The deadline cues that titles of events do not use. */
export const DEADLINE_WORDS = defineWords('deadline deadlines due close closes opens rsvp rain sale presale last');

/** These replace the time of a session. */
export const TIME_PLACEHOLDERS = definePhrases('all -? day', 'tba|tbc|tbd|morning|afternoon|evening');
