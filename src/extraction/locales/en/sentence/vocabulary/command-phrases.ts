import { definePhrases } from '../../../../grammar/phrase-set';
import { defineWords } from '../../../../grammar/word-set';

const DO_NOT = "(don't|don ' t|do n't|do not)";
const CALENDAR =
  '(calendar|calendars|schedule|diary|agenda|planner|reminders|reminder list|reminders list|list of reminders|to do list|to - do list|todo list|calendar app|calendar events)';

/** Greetings, politeness and intentions that precede a command or a task. */
export const PREAMBLES = definePhrases(
  '(hi|hello|hey|hi there|hey there|hello there|good morning|good afternoon|good evening|ok|okay|alright|all right|so|yes|yeah|yep|yup|oh|sure|thanks|thanks a lot|thank you|thank you very much|thank you so much)',
  '(siri|alexa|cortana|olly|hey google|ok google|okay google|hey assistant|hey calendar|calendar ,)',
  '(nevermind|never mind|change of plans|one more thing|like|that works|sounds good|oh shoot|next up|anyway|apparently|looks like|it looks like|heads up|quick question)',
  '(please|pls|plz|kindly|just|also|again|again to|and|or|then|plus|but|now|actually|maybe|fyi|btw|by the way|followed by|after that|afterwards|and to|as well as|as|since|because)',
  'no|nope|well|right|great|perfect|cool|awesome|good|sorry ,|.|!',
  "(let 's see|let me see|let me think|let 's|lets|let us|go ahead and|do me a favor|help me|help me to|try to|try and|how about|what about|how to)",
  '(can|could|would|will|shall) you|u|we|i possibly?',
  'can|could a|an',
  '(see if you can|is it possible to|would it be possible to|would you mind|do you mind|i was wondering if you could|do you think you could|do you think you can|how do i|how can i|any chance you can|any chance you could)',
  '(be sure|make sure|make sure that) to|i|you',
  'check|see if i|we',
  'remember|need|needs|want|have|got to|you',
  `i|we? ${DO_NOT} (let me|let us|want to|wanna)? forget (to|about|that)?`,
  `i|we? ${DO_NOT} (let me|let us|want to|wanna) miss`,
  'i|we just|almost? (found out|forgot|remembered|realized|realised|heard|learned) that|about?',
  "i|we (plan on|'m thinking of|'m thinking about|am thinking of) having?",
  '(let my calendar know|tell my calendar) that|about?',
  '(i keep forgetting|i always forget|i promised|i agreed|i intend|i decided) to',
  "i|we (can't|can ' t|cannot|must not|mustn't) forget to|about?",
  '(that i need to|that i want to|i have plans to|i have plans for|we have plans to)',
  '(remember|remember that|remember about|gotta|must|wanna|note that|note to self)',
  "i|we also|really|still|just|will|'ll|would|'d? (need|needs|want|wanted|like|love|have|'ve got|have got|got|plan|hope|wish) (you|for you|u)? to",
  "i|we (gotta|must|should|wanna|'ve gotta|'m supposed to|am supposed to|'m planning to|am planning to|'m planning on|am planning on|'m gonna|'re gonna|'m trying to|am trying to|'m looking to|am looking to|forgot to|need help)",
);

/** Commands whose object is an event that the speaker has already described. */
export const BACK_REFERRING_COMMANDS = [
  'note|write|jot|put|mark|pencil|pop|stick it|that|this down|in',
  'schedule|book|enter|block it|that off|out|in|time?',
  'mark|save the date',
  '(keep that in mind|update my calendar|update the calendar)',
];

/** Requests for a reminder. What follows is the event or the task. */
export const REMINDER_REQUESTS = definePhrases(
  'remind|reminds|reminded|reminder|reminding|notify|alert|warn|ping|nudge|alarm|tell|inform|remember|prompt me|us|myself again?',
  '(let me know|be reminded|be notified|be alerted|get reminded|get notified|remind to|remind about|remind of|reminding|i need reminding|i need reminded|remind my to|wake me for|wake me up for)',
  ...BACK_REFERRING_COMMANDS,
  '(this is)? (a|just a)? friendly|quick|gentle? reminder (that|of|about|:|,|-)',
);

/** Verbs that always address the calendar. */
export const CALENDAR_VERBS = definePhrases(
  '(add|adding|add in|create|creating|schedule|scheduling|schedule in|insert|pencil|pencil in|put down|jot down|note down|write down|mark down|slot in|squeeze in|fit in|block|block off|block out|set aside|carve out)',
  '(schedule|pencil|put|mark|book|sign|set|show|add|create) me|us (in|down|up|up with|off)? (as|for|to be)?',
  'mark|show|make|put|set me|us (down as|as)? (busy|unavailable|out|away|out of office|out of the office) for',
  'set|change my status to|as (busy|away|out of office) for',
  'find|book|reserve|get a conference|meeting? room (for|and schedule|and set up|and book|and create)',
);

/** Verbs that also start a task: "book a flight", "make dinner", "set the table". */
export const AMBIGUOUS_VERBS = definePhrases(
  '(set|set up|setup|setting up|make|put|put in|put together|place|book|book in|reserve|mark|mark off|enter|arrange|plan|organize|organise|fix|save|log|record|note|include|open|activate|start|new|get|give|send|leave|write|feed|tag|label|update|keep|have|need|want|repeat|input|program|do|throw|stick|pop|find|hold|register|clear|generate|establish)',
  'give|send|text|get|make|set me|us|myself',
  "i|we (need|want|would like|'d like|will need|'ll need)",
);

/** Among the ambiguous verbs, those that address the calendar when an event follows. */
export const SCHEDULING_VERBS = defineWords(
  'set setup setting make put place book reserve mark enter arrange plan organize organise fix save log include need want i we input do hold have throw repeat',
);

/** Names of the calendar item itself, which say nothing about the event. */
export const ITEM_NOUNS = definePhrases(
  '(a|an|the|my|this|another|one|s|an a|some|a new|new)? (recurring|reoccurring|recurrent|repeating|repeated|repeat|quick|personal|one time|one - time|group|important|urgent|simple|separate|following|tentative|upcoming|future|alarm|private|brief|short|small|little|new|second|additional|friendly|standing|regular|special|email|phone)? calendar? (event|events|reminder|reminders|remainder|entry|item|notification|alert|invite|heads up|note|booking|reminder event|event reminder|task|to do|to - do|placeholder|hold|memo|notice|slot|time slot|block|time block|things|something)',
);

/** Names of the calendar item that only count after a verb. */
export const VAGUE_ITEM_NOUNS = definePhrases(
  '(a spot|space|some space|room|a window|an alarm|alarm|some time|time|a time|the date|the day|a plan|plans|it|this|that) (up|in|down)?',
);

/** Event names whose first word is otherwise a command or a preamble. */
export const COMPOUND_NOUNS = definePhrases(
  'book club|fair|launch|signing|sale|group|reading|swap|drive|discussion|talk|festival|review|report',
  '(on call|block party|plan review|new hire|new year|new years|new student|new member|new patient|new employee|thank you notes|thank you cards|add / drop)',
);

/** Words that link an item noun or a reminder request to the title. */
export const TITLE_CONNECTORS = definePhrases(
  '(for me|for us|for myself|to me|to self|to myself|please)',
  '(to remind|to alert|to notify|to tell|reminding|telling|that reminds|that tells) me|us',
  '(that morning|that day|the morning of|the day of)',
  '(to go off|so i|that goes off|in the name of|where i|so i can|so we can|so that i can)',
  '(by|via|with a|with an) email|text|notification|alert',
  '(scheduled|blocked|blocked off|blocked out|booked|reserved|set|set up|made|created|added|marked|free|open|clear|in|up|down) (for me|for|to|as|about|that)',
  '(in advance|ahead of time|beforehand|on my phone|early about|early of|early to)',
  '(just|right|a little|a bit|shortly)? before my|the|our',
  '(ahead of|prior to|in time|with a note)',
  '(to|for|of|about|abt|that|as|on|regarding|re|saying|that says|to say that|when|so that|so|too|because|,|:|-|")',
);

/** Phrases after which the title is literal. */
export const TITLE_INTRODUCERS = definePhrases(
  "(to be|that is|that 's)? (called|named|titled|entitled|labeled|labelled|labled|tittled) as|:?",
  'appointment|appt|title|subject :',
  'and? call|name|title|label (it|the event|this) as?',
  '(with the|with) title|name|subject (of|:)?',
  '(the title|the subject|the name|title|subject) (is|will be|should be)',
  '(event title|event name|, title|, subject) as|is?',
);

export const CALENDAR_DESTINATIONS = definePhrases(
  `(to|on|in|into|onto|in to|on to) my|the|our|your work|personal|family|google|shared? ${CALENDAR}`,
  'to|on|in|into calendar|reminders',
  'can|could? my calendar (needs to|should|must|to)? (show|have|say|include|reflect|be updated with|updated with)',
  '(update|open|open up|go to|go into|check|edit|change) my|the? calendar (and|with|to include|to show|to add|to say|to reflect)',
  `(mark|block|block off|block out|set|book|make sure|i need|i want) my|your|the ${CALENDAR} (to show|shows|has)?`,
  "('s calendar|'s schedule|'s agenda|'s events|to my events|on the books)",
);

/** Subjects and invitations that introduce the event: "I have", "join us for". */
export const EVENT_INTRODUCERS = definePhrases(
  "i|we|you also|still|will|'ll? (have|'ve got|have got|got|'ve) (scheduled|booked|planned)?",
  "i|we (am|'m|are|'re|will be|'ll be) (having|planning|hosting|throwing|holding|attending|going to|going to be|going to be having|going to have|going for|going on|gonna be|doing|off to|on|scheduled for|booked for)?",
  "i|we just? (will|'ll|scheduled|booked|made|signed up for|registered for|will have|will host|will hold)",
  "(im|ive|ive got|have a|have an|got a|got an|have my|it is|it 's|its|that is|that 's|this is|it will be|it 'll be|it should be|it should|it 's time for|it 's time to|it is time for|it is time to|is|are|will be)",
  "there (is|'s|are|will be|'ll be|is going to be|'s going to be|needs to be|should be)",
  "you (are|'re) cordially|all|warmly? (invited|booked|booked in|confirmed|registered|scheduled|signed up|all set) (to|for|to attend)?",
  "i|we? just? ('ve been|have been|am|'m|was|were|got|been) invited to",
  "(be|be there|be ready|it is|it 's|its) for",
  'i|we (have|got|bought) tickets to|for see?',
  '(come|come and)? join us|me (for|in|as we|to)?',
  "(we invite you to|invite you to|don't miss|save the date for|save the date|see you|are you free|are you available|are we still on|still on) for?",
);

/** With one of these, "put" describes a task: "put the bins out". */
export const TASK_PARTICLES = defineWords('the out away in into on back up together to off');

/** Words between a command and the event that describe the calendar item. */
export const ITEM_MODIFIERS = defineWords('new another calendar one upcoming');
/** Words that follow a scheduling verb directly once the time is removed: "reserve Friday at 2 for a call". */
export const SCHEDULING_LINKS = defineWords('for as free open clear scheduled marked blocked');
/** Words other than names in a list of a reminder's recipients. */
export const RECIPIENT_WORDS = defineWords('the my our your and me club class choir');
/** Verbs that state a plan in the present tense. Their subject is left out of the title: "I fly to Rome". */
export const PLAN_VERBS = defineWords(
  'work start begin leave fly drive go meet see play teach move graduate head pick drop',
);

/** Verbs whose "an event" is a real one rather than a calendar item. */
export const ATTENDANCE_VERBS = defineWords('attend attending host hosting cater catering to for at of with about');

/** Verbs that say nothing without their place: "stop at the bank". */
export const LOCATIVE_VERBS = definePhrases('to (be|stop|stop in|stop off|stay|arrive|show up|eat|shop)');

/** Item nouns that have other meanings in a compound ("block party") and after a `TRANSFER_VERBS` word. */
export const AMBIGUOUS_ITEM_NOUNS = defineWords('task do note memo notice invite hold block slot something things');
export const TRANSFER_VERBS = defineWords('send write get give find');

/** Item nouns that name the calendar item after any verb. */
export const EXPLICIT_ITEM_NOUNS = defineWords('event reminder alert notification');

/** Words whose "to" introduces a command rather than the purpose of a task. */
export const INTENTION_WORDS = defineWords('like wanted wanting needing trying looking hoping time you');

/** Words after which a verb is imperative. */
export const COMMAND_LEADS = defineWords(', so please you can could');

/** Interjections and wake words that can also start a title. They are skipped only before a command or a subject. */
export const AMBIGUOUS_PREAMBLES = defineWords(
  'no nope well right great perfect cool awesome good fine sorry next first google computer assistant calendar phone',
);

/** After any other verb, these nouns are the object of a command: "line up a meeting". */
export const GENERIC_EVENTS = definePhrases('up|in|down? a|an new? meeting|appointment');
export const GENERIC_EVENT_NOUNS = defineWords('meeting appointment');
export const CANCELLING_VERBS = defineWords('cancel delete remove skip miss reschedule');

export const INVITATIONS = definePhrases('invite', 'send a|an calendar|meeting? invite|invitation to');

/** Joins an event to its invitees in a title. */
export const INVITEE_LINK = 'with';

export const POSSESSIVE_PRONOUNS = defineWords('his her their');
export const DETERMINERS = defineWords('a an the my our your');
export const REMINDER_WORDS = defineWords(
  'remind reminds reminded reminder reminders alert alarm notify notified notification warn warning ping nudge notice heads know tell',
);
/** A lead time after one of these is part of a task: "leave 15 minutes early". */
export const NON_REMINDER_LEADS = defineWords('my leave arrive');

export const TIMER_WORDS = defineWords('remind reminder alarm alert timer');
export const RECURRENCE_ADJECTIVES = definePhrases('recurring|reoccurring|recurrent|repeating');

export const REMINDER_REFUSALS = definePhrases(
  '(no|with no|without|without a|without any) (reminder|reminders|alert|alerts|alarm|notification) needed?',
  "(no need to|don't|do not) remind|alert|notify me",
);
