import { definePhrases, type PhraseSet } from '../../../../grammar/phrase-set';

export type LineLabel = 'title' | 'subject' | 'timing' | 'location' | 'notes' | 'sender' | 'recipient' | 'sent';

/** The "Label:" prefixes of invitations, confirmations and email headers. */
export const LINE_LABELS: [label: LineLabel, phrases: PhraseSet][] = [
  [
    'title',
    definePhrases(
      '(what|title|event|event name|topic|occasion|service|class|course|activity|appointment type|reason|summary) :',
    ),
  ],
  ['subject', definePhrases('subject :')],
  [
    'timing',
    definePhrases(
      '(when|date|dates|day|time|times|hours|date and time|date & time|date / time|start date|start|starts|depart|departs) :',
    ),
  ],
  ['location', definePhrases('(where|location|venue|place|address|addr|meeting point) :|-')],
  [
    'notes',
    definePhrases(
      '(note|notes|details|description|agenda|bring|cost|price|tickets|admission|dress code|dress|contact|phone|who|host|hosted by|organizer|organiser|attendees|guests|speaker|info|meeting id|passcode|password|provider|patient|name|confirmation|reference) :',
    ),
  ],
  ['sender', definePhrases('from :')],
  ['recipient', definePhrases('(to|cc|bcc|reply - to) :')],
  ['sent', definePhrases('sent|received :')],
];

export const SUBJECT_PREFIXES = definePhrases(
  '(re|fw|fwd|reminder|invitation|invite|updated invitation|confirmed|confirmation|save the date) :|-',
);

/** Lines that open or close a message and describe no event. */
export const SALUTATIONS = definePhrases('(hi|hello|hey|dear|greetings|good morning|good afternoon|good evening)');
export const SIGN_OFFS = definePhrases(
  '(thanks|thank you|many thanks|regards|best|best regards|kind regards|warm regards|best wishes|cheers|sincerely|yours sincerely|love|warmly|- -) ,|!|.?',
  'sent from my iphone|ipad|phone|android',
);
export const BOILERPLATE_HEADINGS = definePhrases(
  "(you 're invited|you are invited|save the date|invitation|reminder|announcement|join us|please join us|forwarded message|original message|begin forwarded message|all|everyone|team|folks)",
  'party of 2|3|4|5|6|7|8',
  'booking|appointment|reservation|order|registration confirmed|confirmation|reminder',
);

export const QUOTE_ATTRIBUTIONS = definePhrases('wrote :');
