import { defineWords } from '../../../grammar/word-set';

export const NEWSLETTER_WORDS = defineWords('newsletter news bulletin announcements notices gazette digest dear');

/** In the heading of an article, these make it the name of a section rather than of an event. */
export const SECTION_HEADING_WORDS = defineWords(`
  upcoming coming ahead reminder reminders dates date diary calendar events update updates message note notes important
  principal headteacher pastor president welcome hello hi information what happening other`);

/** Before a date, these report something that has happened. */
export const PAST_TENSE_WORDS = defineWords(
  'was were had came went took attended joined enjoyed turned raised visited thank thanks',
);
