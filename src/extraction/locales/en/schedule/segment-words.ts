import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';
import type { Separator } from '../../../schedule/text/segments/score-separator';

/** Start a line that qualifies an event and names neither it nor its venue. */
export const DETAIL_PHRASES = definePhrases(
  'by invitation|appointment|invite|approval',
  'invitation|invite|members|adults only',
  'business|smart|campus casual|professional|formal',
  'sponsored|presented|hosted|led|taught|directed|facilitated|followed|supported by',
  'in aid|support|memory of',
  'in partnership|association|collaboration with',
  'presenter|presenters|speaker|speakers|instructor|teacher|moderator|chair|host|facilitator|opener|support :',
  'cost|price|fee|note|notes|credits|units|section|dress|attire :',
  'with|featuring|feat|ft|tickets|rsvp|ages|tba|tbc|tbd|enrolled|registered',
  'w /',
  'location|venue|time|title|topic tba|tbc|tbd',
  'buy|get|find|low|last|few tickets|tix',
  'sold out',
  'open to',
  'in -? person',
  'learn|read|view more',
  'more info|details',
  'book|register now|here|online',
  'free entry|admission|event',
  'formal|casual|cocktail attire',
  'registration|booking required|essential',
);

/** Follow the venue of a tour date. */
export const TICKET_STATUS_PHRASES = definePhrases('sold out', 'buy|get|find|low|last|few? tickets|tix', 'rsvp');

/** Words that can separate two fields in one line. OCR reads a vertical bar as a letter. */
export const SEPARATOR_WORDS = new Map<string, Separator>([
  ['at', 'at'],
  ['in', 'in'],
  ['on', 'in'],
  ['with', 'credit'],
  ['by', 'credit'],
  ['w', 'credit'],
  ['ft', 'credit'],
  ['feat', 'credit'],
  ['i', 'misreadBar'],
  ['l', 'misreadBar'],
]);

export const ROOM_PURPOSES = defineWords('art conference dance lecture meeting music reading science seminar training');

export const POSSESSIVE = "'s";

export const CREDIT_PREPOSITIONS = defineWords('with by');

/** Introduces a venue without being part of its name. */
export const VENUE_PREFIX = /^(?:(?:[Mm]eet |[Hh]eld )?(?:[Aa]t|[Ii]n)|on|via) (?:the )?/;

export function isGerund(word: string): boolean {
  return word.length > 5 && word.endsWith('ing');
}

export function isPlural(word: string): boolean {
  return word.length > 3 && word.endsWith('s') && !word.endsWith('ss');
}
