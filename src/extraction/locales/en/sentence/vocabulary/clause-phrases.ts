import { BACK_REFERRING_COMMANDS } from './command-phrases';
import { definePhrases } from '../../../../grammar/phrase-set';
import { defineWords } from '../../../../grammar/word-set';

/** Phrases that start a new clause although no punctuation precedes them. */
export const CLAUSE_STARTERS = definePhrases(
  '(and|but|so|,|as|since|and then) i|we|it|its|he|she|they|there|you|that',
  "(it 's|it is|it 'll|it will|it starts|it ends|it should|it lasts|that 's|which is|which will|because|- -|please|thanks|thank you|hopefully|so that)",
  '(can|could|would|will) you',
  "so|but|, (let 's|lets)",
  "(don't|do not) (forget|let me)",
  'remind|alert|notify|warn|ping me|us',
  '(and|,|then|and then|and also) (remind|alert|notify|invite|need it|make sure|remember|be sure|show me|mark me|make it|have it|set my|let me know|give me|send me)',
  'set|add|put|tag|mark|save|make|schedule|repeat it',
  'set|add|put|mark|save this|that to|on|in|as|into|event|date|down',
  'set|add|create|make|put up? a|an|the? reminder|alert|alarm|notification|event',
  'the? location|venue|address (is|will be|:)',
  ...BACK_REFERRING_COMMANDS,
  "(send me|give me|i need|i want|i would like|i 'd like) a reminder",
  "(make a note|help me remember|i need to be reminded|i can't forget|i don't want to forget)",
);

/** After these words a clause starter continues the clause: "tell Sam that it's ready". */
export const SUBORDINATORS = defineWords(`
  to that if when whether sure a the say send write i we can can't cant cannot could couldn't won't might not`);

export const STRONG_CONJUNCTIONS = definePhrases(
  ',? (and then|and also|then|plus|also|followed by|as well as|and after that|after that|oh and)',
);
export const WEAK_CONJUNCTIONS = definePhrases('(,|and|, and|&|but|, but|•)');

/** Words that introduce a date or time and leave the title with it. */
export const TIMING_PREPOSITIONS =
  defineWords(`on at @ for from by in to of the a an this around about between during until
  before after starting starts start beginning begins commencing lasting either under landing lands repeating repeats repeat recurring like say maybe
  approximately exactly - , : [ • /`);

/** Participles that link a noun to its time: "a flight leaving at 6". */
export const TIMING_PARTICIPLES = defineWords('leaving departing arriving occurring running');

/** After a date, time or place, the title resumes only with one of these words. */
export const TITLE_CONTINUATIONS = defineWords(
  'with w for to about regarding re from of on by vs against between concerning including celebrating discussing in at off out up back away due cancelled canceled',
);

/** Words that link the title to a date or place, or close the sentence. */
export const TRAILING_PHRASES = definePhrases(
  "(is|are|am|was|will|be|'m|'re|has|have|been|being|got|and|or|but|that|which|to|for|at|of|the|an|with|from|by|as|about|not|so|should|needs|i need|i want|i have|we have)",
  '(held|scheduled|planned|confirmed|booked|added|created|entered|placed|listed|noted|arranged|put|put in|put down|marked|happening|moved|rescheduled|postponed|pushed|changed|now|still|instead)',
  'the date|time is',
  '(is set|are set|is on|is coming up|coming up|is going|takes place|take place|taking place|kicks off)',
  'as a|an? new|recurring|calendar? event|appointment|reminder',
  'with a|an? alert|reminder|notification',
  '(no later than|no earlier than|right|just|prior|later|on the date|on the day|that day|the same day|that same day|at the time|my time|from now on|going forward)',
  "i|we 'm|am|'re|are going|attending",
  '(follows|to follow|will follow|starts|begins|runs|lasts|goes|falls|meets|will start|will begin|will run|will meet)',
  '(yeah|ok|okay|then|also|too|as well|please|thanks|for me|on it|on there|in there|cheers|to go|to attend|add that|add this|add the event|add|let me know|olly|siri|if you can|if you could|is that possible)',
);

/** Words that add nothing inside a title. The last word of each phrase stays. */
export const REDUNDANT_PHRASES = definePhrases(
  '(is|are|will be) due|closed|cancelled|canceled|open|off|out|away',
  "(that is|that 's)? (scheduled|booked|planned|arranged|created|added|set up) with|for",
  '(needs to be|has to be|should be|to be|be) (added|set|set up|scheduled|booked|arranged|created|made) with|for',
  'for me with',
  'with a? reminder for',
  'that? i|we have with',
);

/** A weekday after one of these is part of a name: "Taco Tuesday". */
export const WEEKDAY_NAME_PREFIXES = defineWords('taco giving super fat throwback first casual meatless');
export const AUXILIARY_VERBS = defineWords('is are will might may should can wants needs has');

/** Clauses that mention a date without announcing an event, when the text has another event. */
export const INCIDENTAL_PHRASES = definePhrases(
  '(rsvp|rsvps|r . s . v . p|rain date|early bird|on sale|posted|ordered|purchased|issued|printed|updated|see you)',
  '(register|reply|respond|sign up|apply|confirm|cancel|let me know|let us know|book|enroll|registration) (by|before|closes|ends|deadline|no later)',
);

/** Sentences that recall a day or restate it. */
export const RECOLLECTIONS = definePhrases(
  '(was|were|had|went|did|enjoyed|spoke|talked|discussed|met|sent|received|yesterday)',
  '(thanks for|thank you for|hope you|great to|good to|nice to|great seeing)',
);

export const LOCATION_LABELS = definePhrases(
  'the? location|venue|address|where|place (is|will be|:|-)',
  'location|located at|in?',
);

/** A length after one of these is the event's duration: "block out two hours". */
export const BLOCKING_VERBS = defineWords('block off out book reserve schedule aside add');

/** A length after one of these is the name of a film or a program. */
export const VIEWING_VERBS = defineWords('watch see record stream tape');
/** With one of these, "for 4" is a number of people. */
export const COUNT_CUES = defineWords(
  'table reservation reservations booking dinner lunch brunch breakfast tickets room party cook',
);
/** Beside a day, a number after one of these is an hour: "Friday afternoon, say 2". */
export const APPROXIMATION_WORDS = defineWords('about say maybe like');
export const DEADLINE_CUES = defineWords('due by for from is');
/** A number after one of these identifies an item: "table 4". */
export const NUMBERED_NOUNS = defineWords(
  'table court field lane pitch studio hall screen stage bus route line flight week day year class lesson unit module act quiz test exam assignment homework sprint version group team top buy get order won lost score',
);

export const NON_TITLE_STARTERS = defineWords(
  'i we you he she it they there this that with for to if because hope hopefully looking let feel',
);
export const ANAPHORS = defineWords('it its that this the which');

export const DAY_OFF_MARKS = defineWords('off rest free');
