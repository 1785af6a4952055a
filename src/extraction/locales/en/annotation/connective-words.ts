import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** Function words that the lexicon also lists as a letter or a state code. */
export const AMBIGUOUS_FUNCTION_WORDS = defineWords('a in or');

export const ARTICLES = defineWords('a an the our its');

/** A line that ends with one of these continues on the next line. */
export const OPEN_ENDINGS = defineWords(
  "a an the of and & + x for on in at to with from by vs weds or through before honoring honouring - 's",
);

/** A line that starts with one of these continues the previous line. */
export const CONTINUATIONS = defineWords('of and & + x for on in to from vs weds or through');

/** A title seldom starts with one of these. */
export const DEPENDENT_OPENINGS = defineWords('of and or x vs with by at for to');

/** These end an invitation in free wording: "Join the Chess Club for a". */
export const INVITATION_ENDINGS = definePhrases('for|at|to a|an|the|our|their');

/** Inside a heading, these start a subtitle. */
export const SUBTITLE_PREPOSITIONS = defineWords('with at by');

/** After an event noun, these precede a topic or a guest: "Workshop on", "An evening with". */
export const TOPIC_PREPOSITIONS = defineWords('on about with');

/** Words that join the parts of a date or time. */
export const TIMING_CONNECTIVES = defineWords('- to until through from at @ of & and , th st nd rd');

/** Directly before a date, these make it a deadline. */
export const DEADLINE_PREPOSITIONS = defineWords('by until before after');

export const VENUE_PREPOSITIONS = defineWords('at @');
export const WEAK_VENUE_PREPOSITIONS = defineWords('in inside outside on via');

/** Many names of pubs, clubs and churches start with one of these and have no venue noun. */
export const VENUE_NAME_OPENINGS = defineWords('the st saint');

/** The name after one of these is a person's, or continues a list. */
export const NON_VENUE_PREPOSITIONS = defineWords('with by from or and for to');

/** Words other than function words that end the name of a venue. */
export const NAME_TERMINATORS = defineWords('inside outside via near opposite behind following followed unless');

/** Function words inside the name of a venue: "Museum of the Sea". */
export const NAME_CONNECTIVES = defineWords('of the and & our');

/** A line that starts with one of these continues the name of a venue. */
export const NAME_CONTINUATIONS = defineWords('of &');

/** Function words that belong to the name only after a venue noun: "Center for the Arts". */
export const VENUE_NOUN_CONNECTIVES = defineWords('for at');

/** Written in capitals in an address, like the lexicon's region codes. */
export const ADDRESS_CODES = defineWords('on ne nw se sw');

export const COUPLE_CONNECTIVES = defineWords('and & + weds');

/** Stated in place of a venue. */
export const PLACEHOLDERS = defineWords('tba tbc tbd free');

/** Short words whose capitals are emphasis rather than an acronym's. */
export const EMPHASIZED_WORDS = defineWords(`
  a all an and art at big day fair for free fun gala huge in kids live new no not now of on one only open or our sale the to
  win with you your`);

/** Between an occasion and the person whom it celebrates. */
export const HONOREE_LINKS = definePhrases('(for|honoring|honouring|celebrating|in honor of|in honour of)');
