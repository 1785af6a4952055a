import { definePhrases } from '../../../grammar/phrase-set';
import { definePhraseTable } from '../../../grammar/phrase-table';

const CANNOT = "(can't|cant|cannot|can not|won't|wont|couldn't|unable to)";

/** What the writer means by the days and times that follow the phrase. */
export const STANCE_CUES = definePhraseTable({
  proposal: [
    "(how about|what about|how bout|hbu|make it|make that|let 's say|lets say|let 's do|lets do|rather|instead)",
    'can|could|shall|should we|you|u|i (do|say|try|make it|make|meet|come)',
    '(i can do|i could do|can do|are you free|u free|you free)',
    '(meet|meet up|meet you|meet me|come over|come round|come by)',
    'ok booked',
  ],
  /** A proposal unless the clause has a subject of its own: "starts at 8", but "my course starts on Monday". */
  suggestion: ['(say|maybe|actually|now|does|would|starts|start|starting|begins)'],
  change: [
    '(move|moved|moving|push|pushed|pushing|change|changed|switch|switched|reschedule|rescheduled|postponed|bumped|brought forward) (it|you|this|that)? back? (to|until|for)?',
    '(update|new time|new date|change of plan|change of plans|is now|correction|meant)',
  ],
  refusal: [
    `${CANNOT} (do|make|come|be|go|manage|attend|on)?`,
    "(busy|not free|not around|not available|unavailable|away|out of town|fully booked|no longer|i work|i 'm working|im working|i finish|i get off|i have work)",
  ],
  /** A refusal of only the next word: "at 6, not 7, on Friday". */
  negation: ['(not|instead of|rather than) on|at?'],
  /** Cancels `refusal` for a longer phrase that is no refusal. */
  neutral: [
    `${CANNOT} wait|believe`,
    'did you|u still? want|wanna',
    '(had an idea|to confirm|rsvp for)',
    '(thanks|thank you) for (booking|choosing|scheduling|registering|signing up)',
    'be delivered',
    'away game|match|day',
    'leaving drinks|do|party|lunch|dinner',
    '(why not|do not forget|not forget|was thinking|was wondering|was hoping|were thinking)',
  ],
  recollection: [
    '(was|were|had|went|did|saw|came|got home|got back|enjoyed|loved|missed|spoke|talked|met|sent|received|placed|ordered|posted|paid|charged|delivered|since|following our|further to our|thanks for|thank you for)',
  ],
  /** Deadlines, opening hours and promises to write again. */
  logistics: [
    '(respond|register|sign up|confirm|cancel|call|let me know|let us know|pay|order|book) (by|before|no later)',
    '(expires|expire|valid until|offer ends|sale ends|closes|close|deadline|rain date|on sale|we are open|our hours|office hours|unsubscribe|to change|to cancel|to reschedule|to amend|to rebook|call us|contact us|is open|reply slip)',
    'need|have|got to leave|go by',
    '(reply|rsvp|be home|on my way|running late|eta|let you know|text you|talk soon|talk to you|ttyl)',
  ],
  /** Its time is the event's only when the conversation has no other. */
  arrival: ['(arrive|arriving|check in|pick you up|pick u up|leave|leaving|get there|be there|warm up|warmup)'],
});

/** The time that follows is the end of the event. */
export const END_CUES = definePhrases('(wrap up|wraps up|wrapping up|be over) by|at|around?');

/** The subject before an end that is the writer's own: "I finish at 7". */
export const WRITER_PRONOUNS = definePhrases('i');

/** Precedes the venue in "11 at Mabel's". */
export const VENUE_PREPOSITIONS = definePhrases('at|@');

/** The same, for the day or time that precedes the phrase. */
export const TRAILING_STANCE_CUES = definePhraseTable({
  proposal: [
    '(instead|now|then|works|work|ok|okay|it is|please|pls|ish|suits|sounds good|sounds great|is fine|is good|is great|is perfect|is better|would be better|would be great|any good|sharp)',
  ],
  recollection: ['was|were|went'],
  refusal: [
    "(doesn't|doesnt|does not|won't|wont|will not|no longer) work|works|suit",
    "(is no good|'s no good|is out|is bad|is too early|is too late|is tricky|isn't good|isn't great|is not good|is full|is taken|i can't|i cant|i 'm busy|im busy)",
  ],
});

export const CANCELLATIONS = definePhrases(
  "is|'s off ,|.|!|-|now|then|this|due|because",
  '(cancelled|canceled|cancelling|canceling|called off|postponed|rain check|raincheck|not happening|not going ahead)',
  "(have to|need to|got to|gotta|going to|gonna|must|let 's|lets|can we|we should) (cancel|skip|bail|postpone|reschedule|call it off)",
);
/** Cancels a plan between two people. In a group, the others still meet. */
export const WITHDRAWALS = definePhrases(`${CANNOT} (make it|come|go)`, 'another time', "is|'s off");
/** With one of these, a cancellation is an instruction or a possibility. */
export const CONDITIONS = definePhrases(
  "(if|unless|in case|reply|text|call us|must be|may be|can be|not cancelled|not canceled|isn't)",
);

export const REJECTIONS = definePhrases(
  "(no ,|no sorry|nope|nah|afraid not|too late|too early|that 's too|that doesn't work|that won't work)",
);

/** After an activity, these place it beside another plan: "drinks after?". */
export const SEQUENCE_WORDS = definePhrases('before|beforehand|first|after|afterwards');

export const OPTION_LINKS = definePhrases('or');
export const TIME_QUESTIONS = definePhrases('(what time|when|time)');
export const EARLIER_WORDS = definePhrases('earlier|forward|up|sooner');
export const LATER_WORDS = definePhrases('later|back');

export const VENUE_QUESTIONS = definePhrases('(where|what place|which place|which one|location)');
export const VENUE_SUGGESTIONS = definePhrases(
  "(go to|going to|try|how about|what about|booked|thinking|do|it 's|its|moved to)",
);
export const OWN_HOME = definePhrases('(mine|ours)', 'my|our place|house|flat|apartment|home');
export const APOLOGIES = definePhrases('sorry|actually|oops');

/** Words that precede a place or an instruction in a message without capitals. */
export const ARRANGEMENT_WORDS = definePhrases('at|@|in|bring|wear|dress|parking');
