import type { Segment } from '../segments/segment';

/** The log-odds that each feature of a segment adds to its being the title and to its being the venue. */
const ROLE_WEIGHTS = {
  titleColumn: { title: 8.4, venue: -4.7 },
  categoryColumn: { title: 3.5, venue: -5 },
  locationColumn: { title: -6, venue: 7 },
  titleLabel: { title: 5, venue: -3 },
  venueLabel: { title: -6, venue: 5.9 },
  /** Starts with "meet at" or "held in". */
  meetingPoint: { title: -1.7, venue: 4.8 },
  afterAt: { title: -3.1, venue: 2.4 },
  /** A user name or a hashtag. */
  handle: { title: -4, venue: -1 },
  afterIn: { title: -1.9, venue: 1.2 },
  quoted: { title: 4.2, venue: -2.2 },
  bracketedVenue: { title: -4, venue: -0.5 },
  bracketed: { title: -5.5, venue: -2.4 },

  endsWithEventNoun: { title: 2, venue: -1.4 },
  eventNoun: { title: 0.4, venue: -1.2 },
  activityWord: { title: 1.1, venue: -1.9 },
  endsWithVenueNoun: { title: -1.1, venue: 3 },
  venueNoun: { title: -0.5, venue: 2.5 },
  weakVenueNoun: { title: -0.5, venue: 2 },
  siteWord: { title: -0.6, venue: 1.6 },
  online: { title: -2.1, venue: 4 },
  room: { title: -0.2, venue: 1.9 },
  code: { title: -1.6, venue: 1.1 },
  courseCode: { title: 2.3, venue: -2.7 },
  locality: { title: -4.9, venue: 0.9 },
  person: { title: -0.7, venue: -3.6 },
  givenName: { title: -0.2, venue: -1.6 },
  honorific: { title: -1.3, venue: -0.6 },
  clergy: { title: -3, venue: -1 },
  /** A person with an affiliation. */
  speaker: { title: -2, venue: -1 },
  affiliation: { title: -0.6, venue: -1.1 },
  detailPhrase: { title: -4, venue: -5.3 },
  /** Per fraction of the words. */
  remarkWords: { title: -1.6, venue: -2.5 },
  onlyRemarkWords: { title: -2.2, venue: -0.4 },
  promotion: { title: -0.9, venue: -2.3 },
  namedWeekday: { title: 0, venue: -5 },
  calendarWord: { title: -3.4, venue: -2.5 },
  /** One word without a space to a date, time or address, of which OCR has damaged a part. */
  fieldRemainder: { title: -3, venue: -3.1 },
  /** "Doors" beside a time, below another name. */
  timeLabel: { title: -2, venue: -2.9 },
  duration: { title: -4, venue: -4.4 },

  prose: { title: -3.6, venue: -6 },
  /** Per fraction of the words. */
  lowercaseWords: { title: -3.5, venue: -3 },
  /** "10 km", "45 mins". */
  amount: { title: -4, venue: -2 },
  startsLowercase: { title: -0.2, venue: -0.9 },
  startsWithArticle: { title: 0.3, venue: 1.1 },
  innerFunctionWord: { title: 0.8, venue: -1.7 },
  endsWithPossessive: { title: -1.6, venue: 3 },
  endsWithPlural: { title: 1.4, venue: -0.3 },
  gerund: { title: 2, venue: -1.1 },
  endsSentence: { title: -0.9, venue: -0.7 },
  list: { title: -0.9, venue: -2.5 },
  oneWord: { title: -1.3, venue: -0.9 },
  /** Per doubling of the word count over `TYPICAL_WORD_COUNT`. */
  excessWords: { title: 0.4, venue: -2.5 },
  tooShort: { title: -3.4, venue: -4.4 },

  /** Per doubling of the number of names up to this one. */
  position: { title: -0.9, venue: 0.2 },
  /** Per halving of the font size from the entry's largest name. */
  smallerFont: { title: -2, venue: -0.1 },
  /** Per doubling of the font size over that of the entry's date or time. */
  sizeOverAnchor: { title: 1.2, venue: 0.3 },
  onDayLine: { title: 0.7, venue: 0.2 },
  afterTime: { title: 0.4, venue: 0.8 },
  /** On the line of the time, below another name. */
  besideLaterTime: { title: -0.1, venue: 0.9 },
  /** A caption or logo beside a line that has text of its own. */
  besideAnchorText: { title: -2.2, venue: -1.5 },
  besideAddress: { title: -2.5, venue: 2.8 },
  besideLocality: { title: -0.8, venue: 3.4 },
  afterPerson: { title: 0.6, venue: -1.2 },
  /** An affiliation after a person. */
  credentials: { title: -3.5, venue: -3.5 },
  beforePerson: { title: 1.5, venue: -1.6 },
  /** A code that opens its entry, before the time, is a course more often than a room. */
  leadingCode: { title: 1.6, venue: -2 },
  /** No text of any entry starts with a capital, so lowercase words do not mark a remark. */
  lowercaseStyle: { title: 4, venue: 1.9 },
  inGrid: { title: 3, venue: 0.1 },
};

export function addRoleFeature(segment: Segment, name: keyof typeof ROLE_WEIGHTS, amount = 1): void {
  const { title, venue } = ROLE_WEIGHTS[name];
  segment.titleScore += title * amount;
  segment.venueScore += venue * amount;
  segment.features.push(name);
}
