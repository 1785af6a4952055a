import { defineWords } from '../../../grammar/word-set';

export const NEWSLETTER_WORDS = defineWords('newsletter news bulletin announcements notices gazette digest dear');

/** In the heading of an article, these make it the name of a section rather than of an event. */
export const SECTION_HEADING_WORDS = defineWords(`
  upcoming coming ahead reminder reminders dates date diary calendar events update updates message note notes
  important principal headteacher pastor president welcome hello hi information what happening other`);

/** Before a date, these place it in the future, whatever the tense of the other verbs. */
export const ANNOUNCING_WORDS = defineWords("is are will 'll 're be been please join come remember");

const IRREGULAR_PAST_FORMS = defineWords('was were had came went took met won saw thank thanks');

export function isPastTense(word: string): boolean {
  return IRREGULAR_PAST_FORMS.has(word) || /^[a-z]{3,}[^e]ed$/.test(word);
}
