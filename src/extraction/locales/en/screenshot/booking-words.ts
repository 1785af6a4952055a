import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** Boilerplate before an event's name in a heading or a subject line. */
export const TITLE_PREFIXES = definePhrases(
  'your? (booking|reservation|appointment|order|registration|ticket|tickets|e - ticket|e - tickets|rsvp|spot|table|stay) (is confirmed|confirmed|confirmation|approved|reminder)? (for|at|to|:|-)',
  "(you 're|you are|youre|you have|you have successfully) (going|invited|registered|booked|booked in|confirmed|signed up|all signed up|all set) to|for|at",
  '(thanks|thank you) for (registering|signing up|booking) for|with|at',
  '(re|fw|fwd|reminder|invitation|updated invitation|new event|accepted|confirmed|confirmation|save the date) :|-',
);

/** A booking with one of these is named after the business, which is also its venue. */
export const HOSPITALITY_PHRASES = definePhrases(
  '(table for|party of|party size|diners|reservation|check - in|check in|nights)',
);

export const ALL_DAY_LABELS = definePhrases('all -? day');

export const RANGE_CONNECTORS = defineWords('to - until through');

/** Beside one of these, a duration is an age, a distance or a countdown rather than the event's length. */
export const OTHER_DURATION_CUES = definePhrases(
  '(ago|away|walk|drive|read|left|remaining|early|late|before|after|prior|in|within|every|from|delay|wait|layover)',
);

export const BOOKING_DATE_LABELS = definePhrases('booking|reservation date');

export const GUEST_WORDS = definePhrases('guests|people');

export const PARTY_SIZE_PHRASES = definePhrases(
  '(table for|party of)',
  '1|2|3|4|5|6|7|8|9|10|11|12 (guest|guests|people|adult|adults|diners|night|nights)',
);

/** Boilerplate after an event's name. */
export const TITLE_SUFFIXES = definePhrases(
  '(is|are|has been|have been) (confirmed|booked|scheduled|rescheduled|reserved|coming up)',
  '- booking|reservation|appointment|order|registration? confirmed|confirmation|reminder',
  '(confirmation|confirmed|booked|reminder|moved|rescheduled|postponed|inbox)',
);

/** The nouns that title a confirmation which names no event. */
export const BOOKING_NOUNS = defineWords(
  'appointment booking reservation visit meeting interview consultation session',
);
