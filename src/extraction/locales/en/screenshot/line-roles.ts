import { definePhrases } from '../../../grammar/phrase-set';
import { definePhraseTable } from '../../../grammar/phrase-table';

const BOOKING = 'booking|reservation|appointment|order|registration|rsvp|purchase|visit|spot|table|ticket|tickets';
const YOU_ARE = "(you 're|you are|youre|your)";

/** Phrases that fill a line, apart from symbols, counts and a timestamp. */
export const WHOLE_LINE_ROLES = definePhraseTable({
  composer: [
    '(imessage|i message|lmessage|text message|rcs message|sms message|chat message|signal message|message|aa|mute|unmute) (• sms|• rcs|sms|rcs)?',
    'type|write|send|start a|your? new? message here?',
  ],
  receipt: ['(delivered|read|seen|edited|sms|mms|not delivered|sent as text message|seen just now|seen by everyone)'],
  presence: ['(online|typing|active now|active|last seen|last seen recently|business account|tap for more info)'],
  mailControl: ['(inbox|all inboxes|reply|reply all|forward|unsubscribe|archive|view in browser|show quoted text)'],
  /** Controls that only an app or a web page has. */
  appControl: [
    'add|save to my|your|apple|google? calendar|wallet',
    `(manage|modify|amend|change|cancel|edit|view|delete|share|transfer|sell|reschedule) my|your? (${BOOKING}|event|trip|details|receipt|registry|map|pass|seats)`,
    "(get directions|directions|show map|open in maps|reschedule|modify|interested|going|not going|can't go|maybe|attend|accept|decline|tentative|book again|invite a friend|invite friends|reserve a spot|accept all|reject all|read more|see more|show more|see all|contact host|contact organizer)",
  ],
  socialControl: [
    '(like|likes|comment|comments|share|follow|following|repost|post|posts|post your reply|add a comment|write a comment|view insights)',
  ],
  control: [
    '(done|back|close|cancel|edit|save|saved|next|ok|yes|no|more|menu|help|invite|settings|home|search|explore|discover|browse|profile|account|me|friends|notifications|favorites|favourites|bookings|book|trips|upcoming|past|events|sign in|sign out|log in|log out|login|logout|dashboard|about us|contact us|cart|register|rsvp|rsvp now|confirm|call|join|print|download)',
    'get|buy|book|find tickets|now',
    '(back|go|return|go back) to? home|dashboard|events|search',
    '(going fast|selling fast|almost full|sales end soon|few tickets left|just added|free|public|private)',
  ],
  heading: [
    `(my|your|upcoming)? (${BOOKING}|event|bookings|reservations|appointments|invitation|e - ticket|mobile ticket) (details|summary|info|information|reminder)?`,
    'my|your|upcoming trip|class|meeting details?',
    'trip|class|meeting details|summary|info|information|reminder',
    '(details|about|about this event|about the event|about event|overview|description|summary|reminder|good to know|what to expect)',
  ],
  /** What follows is about other events, or by other people. */
  relatedHeading: [
    '(upcoming|similar|related|more|other|suggested|recommended|popular) events|shows|classes (nearby|near you|like this|you may like|you might like|from this organizer)?',
    '(you may also like|you might also like|recommended for you|more like this|people also viewed|recent posts|reviews)',
  ],
  cancellation: ['cancelled|canceled'],
  /** Marks a screen whose dates and times are never events. */
  nonEventHeading: [
    '(recents|voicemail|keypad|compose|search in mail|recent transactions|transactions|transaction history|alarms|stopwatch|world clock|screen time|do not disturb|battery health|hourly forecast|feels like|now playing|lyrics)',
  ],
});

/** Phrases that start a line, whatever follows. */
export const LINE_PREFIX_ROLES = definePhraseTable({
  composer: ['message #|@', "(sender doesn't support replies|can't reply to this)"],
  presence: ['(messages and calls are|tap here for)'],
  relativeDay: ['today|yesterday'],
  mailRecipient: ['(to me|tome)'],
  confirmation: [
    `(your|this)? (${BOOKING}|meeting|event|class|stay|trip|flight|session) (is|are|has been|was)? (confirmed|booked|reserved|scheduled|complete|successful|received|confirmation|rescheduled|updated)`,
    `${YOU_ARE} (all set|all booked|booked|confirmed|registered|scheduled|signed up|in !|going !|going to|on the list)`,
    `(thanks|thank you) for (booking|registering|choosing|reserving|scheduling|signing up|your order|your booking|your purchase|your reservation|your registration)`,
    'join zoom|teams|webex|the meeting now?',
    'join with google meet',
    'you have successfully? registered|booked|scheduled',
    '(confirmed|payment successful|payment received|enjoy the show|we sent|we have sent|a confirmation|a calendar invitation)',
  ],
  cancellation: [
    `(your|this)? (${BOOKING}|meeting|event|class|flight) (is|has been|was)? cancelled|canceled`,
    '(cancellation confirmed|cancelled event|canceled event)',
  ],
  /** Its dates and times are those of a transaction, a policy or a business. */
  smallPrint: [
    '(ordered|purchased|placed|issued|printed|posted|published|created|updated on|last updated|last synced|booked on|paid|sent on|order placed|order #|order no)',
    '(free cancellation|late cancellation|late cancellations|cancellations|cancellation available|cancellation deadline|cancel before|cancel by|cancel up to|cancel for free|refunds|refundable|sales end|sales start|on sale|offer ends)',
    'online? (check - in|check in) opens|closes',
    '(we use cookies|this site uses cookies|copyright|©|powered by|liked by)',
  ],
  openingStatus: ['open (today|daily|now|until|• closes)', 'closed (now|• opens)'],
  courtesy: ["(hi|hello|dear|thanks|thank you|see you|we look forward|we can't wait|congratulations)"],
  ticketTerm: [
    'no (refund|refunds|exchange|exchanges|cameras|re - entry|reentry|readmission)',
    '(admit one|admit 1|gen adm|gen . adm|gen admission|event code|tax included|for conditions|convenience charge|service charge|not for resale|non - transferable|retain this|this ticket|to be retained|section /|row /|sec row|section row|row seat)',
  ],
  /** Common on tickets, but also printed on flyers. */
  admissionTerm: [
    '(all ages|general admission|ga|adult|standing|stalls|reserved seating|ticketmaster|ticket no|ticket #)',
  ],
  organizer: ['(by|with|hosted by|organized by|organised by|event by|public •|private •|public event)'],
  /** Words with which people start a reply. */
  reply: [
    "(i|im|ok|okay|yes|yeah|yep|yup|ya|sure|hey|lol|haha|omg|sorry|perfect|cool|sounds good|works for me|how about|what time|wanna|can we|can you|are you|are we|let 's)",
  ],
});

/** The first words of the prefixes that are long enough to wrap. */
export const BOILERPLATE_OPENERS = definePhrases('your|thanks|thank|booking|reservation|appointment');

/** The last words of a heading that also names the event: "Eye Exam Confirmed". */
export const CONFIRMATION_ENDINGS = definePhrases('confirmation|confirmed|booked');
