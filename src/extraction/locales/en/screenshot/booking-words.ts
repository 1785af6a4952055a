import { definePhrases } from '../../../grammar/phrase-set';

/** Boilerplate before an event's name in a heading or a subject line. */
export const TITLE_PREFIXES = definePhrases(
  'your? (booking|reservation|appointment|order|registration|ticket|tickets|e - ticket|e - tickets|rsvp|spot|table|stay) (is confirmed|confirmed|confirmation|approved|reminder)? (for|at|to|:|-)',
  "(you 're|you are|youre) (going|invited|registered|booked|booked in|confirmed|signed up|all set) to|for|at",
  '(thanks|thank you) for (registering|signing up|booking) for|with|at',
  '(re|fw|fwd|reminder|invitation|updated invitation|new event|accepted|confirmed|confirmation|save the date) :|-',
);

/** A booking with one of these is named after the business, which is also its venue. */
export const HOSPITALITY_PHRASES = definePhrases(
  '(table for|party of|party size|guests|people|diners|reservation|check - in|check in|nights)',
);

export const PARTY_SIZE_PHRASES = definePhrases(
  '(table for|party of)',
  '1|2|3|4|5|6|7|8|9|10|11|12 (guest|guests|people|adult|adults|diners|night|nights)',
);

/** The conditions and seating terms that a paper ticket prints among its names. */
export const TICKET_CONDITIONS = definePhrases(
  '(ages|age|over|under|minor|minors|id|adult|child|student|senior|comp|seating|standing|reserved|ga|gen|adm|admission|admit)',
  '(refund|refunds|exchange|exchanges|cameras|camera|recorders|recording|re - entry|reentry|smoking|rain or shine|conditions)',
  '(surcharge|charge|fee|fees|tax|price|ticket|tickets|code|section|sec|aisle|row|seat|box|flr|floor|level|balcony|mezzanine|orch|stalls|door|doors|gate|gates|showtime|www|com)',
);
export const PRESENTER_WORDS = definePhrases(
  '(presents|present|pres|welcomes|presented by|sponsored by|productions|fm)',
);
export const SUPPORT_PREFIXES = definePhrases(
  '(with|w /|plus|and|&|+|featuring|feat|special guest|special guests|an evening with|in concert|live in)',
);

/** Boilerplate after an event's name. */
export const TITLE_SUFFIXES = definePhrases(
  '(is|are|has been|have been) (confirmed|booked|scheduled|rescheduled|reserved|coming up)',
  '- booking|reservation|appointment|order|registration? confirmed|confirmation|reminder',
  '(confirmation|confirmed|reminder|moved|rescheduled|postponed)',
);
