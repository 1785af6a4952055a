import { definePhrases } from '../../../../grammar/phrase-set';

export const FILLERS = definePhrases(
  ',? um|umm|ummm|uh|uhh|uhm|erm|hmm|hm|hmmm|mmm|ah|ahh|eh ,? (right|well|like)? ,?',
  '(, like ,|, er ,|, well ,|, basically ,|basically)',
  ',? (you know|i think|i guess|i believe|i suppose|or so|or something|or whatever|if possible|probably|sometime) ,?',
);

/** Phrases that retract what precedes them, whatever follows. */
export const CORRECTION_CUES = definePhrases(
  '(i mean|i meant|scratch that|strike that|correction|or rather|no wait|wait no|no sorry|sorry no|no actually|actually no|no no)',
  'no|wait|sorry|actually , no|wait|sorry|actually',
);

/** Words that retract only a date, time or place, and only when another follows. */
export const WEAK_CORRECTION_CUES = definePhrases(
  '(no|nope|sorry|oops|whoops|wait|actually|rather|oh|hang on|hold on|my bad|never mind)',
  "(let 's)? (make that|make it|change that to|change it to|move that to|move it to|let 's say|let 's do|that should be)",
);

export const CORRECTION_PADDING = definePhrases("(,|.|-|!|…|it 's|it is|that 's)");

export const NEGATIONS = definePhrases('(,|and|but)? (not|instead of|rather than) (on|at|in)?');

export const RESCHEDULING_PHRASES = definePhrases(
  'moved|reschedule|rescheduled|postpone|postponed|pushed|changed|switched',
  'move|change|push|switch|bump it',
);

/** These reschedule only when their object is an event: "move the standup", not "move the sofa". */
export const MOVING_VERBS = definePhrases('move|change|push|switch|bump my|the|our?');
