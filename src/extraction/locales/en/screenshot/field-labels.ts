import { definePhraseTable } from '../../../grammar/phrase-table';

/** Labels that fill a line or precede a colon. */
export const LABEL_PATTERNS = {
  title: [
    '(what|title|event|event name|event title|topic|occasion|service|services|treatment|class|course|experience|tour|movie|film|exam|procedure|package|facility|position|service type|service name|session type|test type|appointment type|visit type|meeting type|reason|reason for visit|purpose)',
  ],
  /** The title only on a page without a heading. */
  category: ['(event type|activity)'],
  venue: [
    '(where|location|venue|place|address|cinema|theater|theatre|restaurant|hotel|clinic|hospital|branch|store|salon|studio|test center|test centre|meeting point|pickup location|pick - up location)',
    'event|service|meeting|appointment|clinic|property|venue (location|address|venue)',
  ],
  room: ['room'],
  start: [
    '(when|date|dates|day|time|date and time|date & time|date / time|date + time|showtime|show time|showing|slot|time slot|kick - off|kick off|kickoff|start|starts|begins|hour|scheduled for|scheduled on|arrival window)',
    '(start at|start on|starts at|starts on|enter after|valid from|timing|timings)',
    'date|time|timing of visit|event|exam|examination|test|appointment|interview|journey|travel',
    'start|event|booking|appointment|visit|show|reservation|travel|entry|interview|meeting|session|exam|scheduled (date|time|date / time|date & time|date and time)',
  ],
  end: ['(end|ends|finish|finishes) (date|time|at|on|date & time|date and time)?', '(until|exit before|exit by)'],
  checkIn: ['(check - in|check in|checkin|pick - up|pick up|pickup) date|time?'],
  checkOut: ['(check - out|check out|checkout|drop - off|drop off|dropoff|return) date|time?'],
  duration: ['(duration|length)'],
  timeZone: ['(time zone|timezone)'],
  departure: ['(departs|depart|departure|departing|dep|leaves) time|date?'],
  arrival: ['(arrives|arrive|arrival|arriving|arr) time|date?'],
  /** A time before the start. */
  admission: [
    '(boarding|boards|board|boarding time|doors|doors open|gates open|gate opens|gate closes|bag drop closes)',
    '(reporting|report|gate closing) time',
  ],
  vehicle: ['flight|train|bus (no|no .|number|#)?'],
  transactionDate: [
    '(booked|ordered|purchased|issued|paid|registered|created|placed|submitted|updated|modified) on|at',
    '(created|registration deadline|order info|order date|purchase date|issue date|payment date|transaction date|invoice date|date of issue|date of purchase|date of birth|dob|expires|valid until)',
    'registration|sales opens|closes|starts|ends',
  ],
  seat: [
    '(section|sec|row|seat|seats|block|aisle|gate|terminal|group|zone|coach|carriage|car|platform|screen|auditorium|entry|entrance|table|passenger|passengers|ticket type|ticket holder)',
  ],
  reference: [
    '(booking|confirmation|order|reservation|ticket|meeting|webinar|appointment|transaction|registration|payment) (reference|ref|number|no|code|id|#)',
    '(reference|ref|pnr|passcode|pin)',
  ],
  provider: [
    '(with|provider|doctor|physician|dentist|specialist|stylist|barber|therapist|practitioner|instructor|teacher|staff|technician|groomer|interviewer|trainer|tutor|consultant|advisor) name?',
  ],
  detail: [
    '(guests|guest|party size|party|people|tickets|quantity|qty|price|cost|fee|total|total price|total paid|subtotal|amount|amount paid|paid|deposit|payment|status|menu|requests|special requests|notes|note|dress code|age group|ages|category)',
    '(name|patient|customer|client|attendee|attendees|invitee|invitees|applicant|student|pet|capacity|audience|who|host|organizer|organiser|phone|email|contact|calendar|alert|repeat)',
    'refund|cancellation policy',
    'payment|booking|total|consultation|admin|service (status|method|amount|fee)',
    'patient|customer|guest|candidate|attendee|full name',
    'event|host organizer|organiser|organization',
  ],
  from: ['from|origin'],
  to: ['(to|cc|bcc|reply - to|destination)'],
  subject: ['subject'],
  sent: ['sent|received'],
};
export const FIELD_LABELS = definePhraseTable(LABEL_PATTERNS);
