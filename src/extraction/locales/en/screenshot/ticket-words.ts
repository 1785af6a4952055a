import { definePhrases } from '../../../grammar/phrase-set';

/** The conditions and seating terms that a paper ticket prints among its names. */
export const TICKET_CONDITIONS = definePhrases(
  '(ages|age|over|under|minor|minors|id|adult|child|student|senior|comp|seating|standing|reserved|ga|gen|adm|admission|admit)',
  '(refund|refunds|exchange|exchanges|cameras|camera|recorders|recording|re - entry|reentry|smoking|no lawn|chairs|coolers|minimum|rain or shine|conditions)',
  '(surcharge|charge|fee|fees|incl|tax|price|ticket|tickets|code|section|sec|aisle|row|seat|box|flr|floor|level|balcony|mezzanine|orch|stalls|door|doors|drs|parking|gate|gates|showtime|www|com)',
  '(ticketmaster|ticketek|ticketron|ticketweb|ticketfly|telecharge|eventim|etix|axs)',
);
export const PRESENTER_WORDS = definePhrases(
  '(presents|presenting|present|pres|welcome|welcomes|presented by|sponsored by|productions|concerts|concert series|entertainment|fm)',
);
export const SUPPORT_PREFIXES = definePhrases(
  '(with|w /|plus|and|&|+|featuring|feat|special guest|special guests|an evening with|in concert|live in)',
);
export const BILLING_ENDINGS = definePhrases(
  '(presents|presenting|present|welcome|welcomes|with|w /|featuring|starring) :?',
);
export const BAND_SUFFIXES = definePhrases('and|& the|his|her');
export const VENUE_PREFIXES = definePhrases('live? at');
export const SUBTITLE_WORDS = definePhrases('tour|vs');
export const OPPONENT_LINKS = definePhrases('vs|v|versus');
