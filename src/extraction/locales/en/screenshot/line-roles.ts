import { definePhrases } from '../../../grammar/phrase-set';
import { definePhraseTable } from '../../../grammar/phrase-table';
import { defineWords } from '../../../grammar/word-set';

const BOOKING =
  'booking|reservation|appointment|order|registration|rsvp|purchase|visit|spot|table|ticket|tickets|seat|seats|slot';
const OTHER = 'similar|related|more|other|suggested|recommended|popular|trending|past|previous|nearby';
const YOU_ARE = "(you 're|you are|youre|your)";

/** Phrases that fill a line, apart from symbols, counts and a timestamp. */
export const WHOLE_LINE_PATTERNS = {
  composer: [
    '(imessage|i message|lmessage|text message|rcs message|sms message|chat message|signal message|message|aa|mute|unmute) (• sms|• rcs|sms|rcs)?',
    'type|write|send|start a|your? new? message here?',
  ],
  receipt: ['(delivered|read|seen|edited|sms|mms|not delivered|sent as text message|seen just now|seen by everyone)'],
  presence: ['(online|typing|active now|active|last seen|last seen recently|business account|tap for more info)'],
  mailControl: [
    '(inbox|all inboxes|starred|snoozed|drafts|sent items|junk email|search mail|reply|reply all|forward|unsubscribe|archive|view in browser|view this email in your browser|show quoted text)',
  ],
  /** Controls that only an app or a web page has. */
  appControl: [
    'add|save to my|your|apple|google? calendar|wallet',
    `(manage|modify|amend|change|cancel|edit|view|delete|share|transfer|sell|reschedule|download|print|confirm|complete|review|report|open) my|your|this? (${BOOKING}|event|trip|details|receipt|registry|map|pass|invitation|pdf|sign up)`,
    "(does not repeat|don't repeat|add notification|add people|add guests)",
    '(notify me|remind me|request to join|join waitlist|message host|contact the host|cookie settings)',
    "(get directions|directions|show map|open in maps|reschedule|modify|interested|going|not going|can't go|maybe|attend|accept|decline|tentative|book again|invite a friend|invite friends|reserve a spot|accept all|reject all|read more|see more|show more|see all|contact host|contact organizer|pay online|pay now|get the app|open in app|change dates|show directions)",
  ],
  /** Links of a web site's header or footer. */
  navigation: [
    '(sign in|sign out|log in|log out|login|logout|dashboard|search|profile|settings|notifications|cart|help center|privacy policy|terms|terms of use|terms of service|quick links|about us)',
    'my account|bookings|trips|orders|events|network|profile',
    'find|search|browse|explore|discover|create an? event|events',
    '(back|go|return|go back|view) to|in? all? home|dashboard|events|search|list|bookings|calendar',
  ],
  socialControl: [
    '(like|likes|comment|comments|share|follow|following|repost|post|posts|post your reply|add a comment|write a comment|view insights)',
  ],
  control: [
    '(done|back|close|cancel|edit|save|saved|next|ok|yes|no|more|menu|help|invite|home|explore|discover|browse|account|me|friends|favorites|favourites|bookings|book|trips|upcoming|past|events|contact us|support|register|rsvp|rsvp now|confirm|call|join|print|download)',
    'get|buy|book|find|register ticket|tickets|now',
    '(going fast|selling fast|almost full|sales end soon|few tickets left|just added|free|public|private)',
  ],
  heading: [
    `(my|your|upcoming)? (${BOOKING}|event|bookings|reservations|appointments|invitation|e - ticket|mobile ticket) (details|summary|info|information|reminder|status)?`,
    'my|your|upcoming trip|class|meeting details?',
    'trip|class|meeting|shift|tour|payment|clinic|venue|contact detail|details|summary|info|information|reminder',
    '(new event|details|about|about this event|about the event|about event|overview|description|summary|reminder|good to know|what to expect)',
    "(getting there|things to know|know before you go|how to prepare|what to bring|when to arrive|who 's going|plan your visit|almost there)",
  ],
  /** Its section is about other events, by other people, or about the business. */
  asideHeading: [
    'upcoming events|shows|classes (nearby|near you)?',
    '(trending|related|recommended|reviews|discussion|history|hours|opening hours|opening times|business hours|office hours)',
    '(recent|latest) posts|news|activity|registrations|bookings|orders',
    'available|other|more times|slots|dates',
    'important|key dates',
  ],
  cancellation: ['cancelled|canceled'],
  /** Marks a screen whose dates and times are never events. */
  nonEventHeading: [
    '(recents|voicemail|keypad|compose|search in mail|recent transactions|transactions|transaction history|alarms|stopwatch|world clock|screen time|do not disturb|battery health|hourly forecast|feels like|now playing|lyrics)',
  ],
};
export const WHOLE_LINE_ROLES = definePhraseTable(WHOLE_LINE_PATTERNS);

/** Phrases that start a line, whatever follows. */
export const LINE_PREFIX_PATTERNS = {
  composer: ['message #|@', "(sender doesn't support replies|can't reply to this|you do not have permission to send)"],
  presence: ['(messages and calls are|tap here for)'],
  asideHeading: [
    `${OTHER} upcoming? events|shows|classes|concerts|webinars|results|appointments|bookings|visits`,
    '(you may also|you might also|you may like|you might like|people also|recommended for you|more like this|more from|also at|also on|up next)',
    'book your next',
  ],
  navigation: ['home /|>', 'google calendar • ics', 'localhost'],
  appControl: ['make|book|schedule|create (another|a new|your own)'],
  relativeDay: ['today|yesterday'],
  mailRecipient: ['(to me|tome)'],
  confirmation: [
    `(your|this|new|webinar|event)? (${BOOKING}|meeting|event|class|stay|trip|flight|session|ride) (is|are|has been|have been|was)? successfully? (approved|request|sent|confirmed|booked|reserved|scheduled|complete|successful|received|confirmation|rescheduled|updated)`,
    `${YOU_ARE} (all set|all booked|all signed up|booked|confirmed|registered|scheduled|signed up|in !|going !|going to|on the list)`,
    `(thanks|thank you) for (booking|registering|choosing|reserving|scheduling|signing up|your order|your booking|your purchase|your reservation|your registration)`,
    'join zoom|teams|webex|the meeting now?',
    'join with google meet',
    'you have successfully? registered|booked|scheduled',
    "(confirmed|payment successful|payment received|enjoy the show|success !|all done|we sent|we have sent|we 've sent|we 've emailed|a confirmation|a calendar invitation)",
  ],
  cancellation: [
    `(your|this)? (${BOOKING}|meeting|event|class|flight) (is|has been|was)? cancelled|canceled`,
    '(cancellation confirmed|cancelled event|canceled event)',
  ],
  /** Its dates and times are those of a transaction, a policy or a business. */
  smallPrint: [
    '(ordered|purchased|placed|issued|printed|posted|published|created|updated on|last updated|last synced|generated|downloaded|booked on|registered on|paid|sent on|order placed|order #|order no)',
    '(free cancellation|late cancellation|late cancellations|cancellations|cancellation available|cancellation deadline|cancel before|cancel by|cancel up to|cancel for free|refunds|refundable|sales end|sales start|on sale|offer ends)',
    'online? (check - in|check in) opens|closes',
    'earlier|later|previous event :',
    '(we use cookies|this site uses cookies|copyright|©|powered by|liked by)',
  ],
  openingStatus: ['open (today|daily|now|until|• closes)', 'closed (now|• opens)'],
  courtesy: ["(hi|hello|dear|thanks|thank you|see you|we 'll see you|we look forward|we can't wait|congratulations)"],
  ticketTerm: [
    'no (refund|refunds|exchange|exchanges|cameras|re - entry|reentry|readmission|lawn chairs|ticket exchanged|tickets exchanged|money refunded)',
    '(admit one|admit 1|gen adm|gen . adm|gen admission|event code|tax included|for conditions|convenience charge|service charge|not for resale|conditions see|non - transferable|retain this|this ticket|this portion|to be retained|section /|row /|sec row|section row|row seat|to be given up|latecomers|rain check -)',
    'all ages /|*|• general|gen|no|doors',
  ],
  /** Common on tickets, but also printed on flyers. */
  admissionTerm: [
    '(all ages|general admission|ga|adult|standing|stalls|reserved seating|ticketmaster|ticket no|ticket #|sec|row|seat|loge|lawn|balcony|balc|orch|mezz|cn|full price|sold)',
  ],
  organizer: ['(by|with|hosted by|organized by|organised by|event by|public •|private •|public event)'],
  /** Words with which people start a reply. */
  reply: [
    "(i|im|ok|okay|yes|yeah|yep|yup|ya|sure|hey|lol|haha|omg|sorry|perfect|cool|sounds good|works for me|how about|what time|wanna|can we|can you|are you|are we|let 's)",
  ],
};
export const LINE_PREFIX_ROLES = definePhraseTable(LINE_PREFIX_PATTERNS);

/** A date after one of these is that of a sale, a transaction or a policy. */
export const INCIDENTAL_DATE_CUES = definePhrases(
  '(presale|onsale|on sale|general sale|public sale|sales|sold|available|deadline|due|expires|expiry|valid|refund|refunds|cancel|cancellation|change)',
  '(placed|ordered|purchased|paid|issued|printed|posted|published|created|updated|modified|generated|requested|submitted|was made)',
  '(registration|registrations|booking|bookings|applications|entries|sale|offer) open|opens|close|closes|starts|ends',
  '(register|rsvp|respond|reply|book|apply|pay) by|before',
  'price|prices (goes up|go up|increases|increase|rises|rise)',
  'previous|old|original time|date|appointment|booking',
  '(previously|originally|submit|last date|last date to register|last visit|last login|member since|early bird)',
);

/** Links that a navigation bar commonly has. */
export const SITE_SECTIONS = definePhrases(
  '(home|about|contact|news|blog|faq|help|support|pricing|features|services|shop|donate|give|visit|admissions|concerts|events|log in|login|sign in|cart)',
);

export const COMMENT_WORDS = definePhrases('comment|comments');
export const ONE_LETTER_WORDS = defineWords('a i');

/** The first words of the prefixes that are long enough to wrap. */
export const BOILERPLATE_OPENERS = definePhrases('your|thanks|thank|booking|reservation|appointment');

/** The last words of a heading that also names the event: "Eye Exam Confirmed". */
export const CONFIRMATION_ENDINGS = definePhrases('confirmation|confirmed|booked');
