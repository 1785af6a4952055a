import type { PhraseSet } from '../../../../grammar/phrase-set';
import { definePhrases } from '../../../../grammar/phrase-set';
import { defineWords } from '../../../../grammar/word-set';

const SUBJECT = "i|we|he|she|they|it? should|will|'ll?";
const ARRIVE = 'arrive|arrives|arriving';
const SKIPPED_SESSION = 'no class|classes|session|lesson|meeting|practice|rehearsal';
const LEAVE = 'leave|leaves|leaving|depart|departs|departing';

/** Times that depend on the speaker's routine or on the sun. */
export const VAGUE_TIMES = definePhrases(
  'after|before breakfast|lunch|dinner|supper|work|school|class|church|bed|dark',
  'at|around|by|before|after (sunrise|sunset|dawn|dusk|bedtime|dinnertime|bed time|lunch|dinner|breakfast)',
  'on|during my lunch',
  '(same time|this time|in a bit|in a while|in a little while)',
);

export const VAGUE_DAYS = definePhrases(
  'business|working days',
  'the day|night|morning|week before|after my|our|his|her|their|i|we',
  'first|second|third|fourth|last|1st|2nd|3rd|4th week|weekend of|in',
  'on my|our|his|her|their (birthday|anniversary|day off)',
  'on (payday|diwali|eid|hanukkah|passover|rosh hashanah|yom kippur|lunar new year|chinese new year)',
);

export const VAGUE_ENDS = definePhrases(
  '(for the week|for the month|for a while|for a bit|half a day|half day|half - day|overnight|all night|all weekend|all week)',
  'rest of the day|morning|afternoon|evening|night|week',
);

/** A clause with no other title states the end of the event before it: "..., done at 4". */
export const END_TITLES = definePhrases(
  `${SUBJECT} (end|ends|ending|done|over|be done|be over|finish|finishes|finishing|finished|wrap up|wraps up|wrapping up|last day)`,
  `${SUBJECT} (back|be back|be home|return|returns|returning)`,
  `${SUBJECT} get|gets|getting|lets off|out`,
  `${SUBJECT} come|comes|coming|get|gets|getting|go|goes|going|fly|flies|flying|drive|driving|head|heading|return|returning home|back`,
);

/** Verbs that state the end of an event when their counterpart states its start. */
export const PAIRED_VERBS: [start: PhraseSet, end: PhraseSet][] = [
  [
    definePhrases('(check in|check - in|checkin|checking in|check into|checking into)'),
    definePhrases(`${SUBJECT} (check out|check - out|checkout|checking out)`),
  ],
  [definePhrases('open|opens|opening'), definePhrases(`${SUBJECT} close|closes|closing`)],
  [definePhrases(`${ARRIVE}|come|comes|coming`), definePhrases(`${SUBJECT} ${LEAVE}`)],
  [definePhrases(`${LEAVE}|flight|train`), definePhrases(`${SUBJECT} ${ARRIVE}|land|lands|landing`)],
];

/** A clause with no other title says how to reach the event before it: "..., be there by 1:45". */
export const TRAVEL_TITLES = definePhrases(
  `${SUBJECT} (arrive|be there|get there|show up|leave|leave home|leave the house)`,
);

/** Phrases that ask for a reminder indirectly. */
export const INTENTIONS = definePhrases('need|have|want|got to', 'forget|remember|must|gotta');

export const TASK_REQUESTS = definePhrases('(remind me|reminder) to');

/** Words that link a reminder's time to its task. */
export const TASK_LINKS = defineWords('to about of that');

/** Words that limit a series. Outside a span, they show a limit that the grammar has not read. */
export const SERIES_QUALIFIERS = definePhrases('until|except|excluding|unless|during', SKIPPED_SESSION);

export const EXCEPTION_CUES = definePhrases('except|excluding for|on|in?', `${SKIPPED_SESSION} on?`);

/** After a time, these name a zone that only the speaker knows. */
export const UNKNOWN_ZONES = definePhrases('his|her|their time');

/** A misspelled weekday or "tomorrow". */
export const DAY_FRAGMENT = /^(?:(?!birth|holi|pay)[a-z]*(?:day|morrow)|to?m+o?r+o?w)$/;

/** The start of a misspelled "minutes" or "hours". */
export const UNIT_FRAGMENT = /^(?:min|mn|ho[ur]|hr)/;
