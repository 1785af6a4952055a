import type { Segment } from './segments';

/** The log-odds that each feature of a segment adds to its being the title and to its being the venue. */
const ROLE_WEIGHTS = {
  bias: { title: 1.8, venue: 0.6 },

  titleColumn: { title: 9, venue: -5 },
  categoryColumn: { title: 3, venue: -5 },
  locationColumn: { title: -6, venue: 7 },
  titleLabel: { title: 5, venue: -3 },
  venueLabel: { title: -6, venue: 5.9 },
  /** Starts with "meet at" or "held in". */
  meetingPoint: { title: -2, venue: 5 },
  afterAt: { title: -3, venue: 2.3 },
  /** A user name or a hashtag. */
  handle: { title: -4, venue: -1 },
  afterIn: { title: -1.9, venue: 1.2 },
  quoted: { title: 4.2, venue: -2 },
  bracketed: { title: -4.2, venue: -2.1 },

  endsWithEventNoun: { title: 2, venue: -1.4 },
  eventNoun: { title: 0.4, venue: -1.3 },
  activityWord: { title: 1.2, venue: -1.9 },
  endsWithVenueNoun: { title: -1, venue: 2.9 },
  venueNoun: { title: -0.5, venue: 2.3 },
  weakVenueNoun: { title: -0.7, venue: 1.9 },
  siteWord: { title: -0.7, venue: 1.9 },
  online: { title: -2.1, venue: 4.4 },
  room: { title: -0.5, venue: 1.7 },
  code: { title: -1.3, venue: 1.2 },
  courseCode: { title: 2.3, venue: -3.3 },
  locality: { title: -4.8, venue: 0.8 },
  person: { title: -0.3, venue: -3.5 },
  givenName: { title: 0, venue: -2.1 },
  honorific: { title: -1.5, venue: -1.1 },
  clergy: { title: -3, venue: -1 },
  affiliation: { title: -0.4, venue: -0.9 },
  detailPhrase: { title: -3.1, venue: -5.3 },
  /** Per fraction of the words. */
  remarkWords: { title: -1.5, venue: -2.3 },
  onlyRemarkWords: { title: -2.3, venue: -0.6 },
  promotion: { title: -1, venue: -2 },
  sentenceWord: { title: -1, venue: -1.9 },
  calendarWord: { title: -3.4, venue: -2.4 },
  /** One word without a space to a date, time or address, of which OCR has damaged a part. */
  fieldRemainder: { title: -3, venue: -3.1 },
  /** "Doors" beside a time, below another name. */
  timeLabel: { title: -2, venue: -2.9 },
  duration: { title: -4, venue: -4.8 },

  prose: { title: -3.5, venue: -6 },
  /** Per fraction of the words. */
  lowercaseWords: { title: -4, venue: -3 },
  startsLowercase: { title: 0, venue: -0.8 },
  startsWithNumber: { title: -2.5, venue: 0 },
  startsWithArticle: { title: 0, venue: 1.2 },
  innerFunctionWord: { title: 0.7, venue: -1.5 },
  endsWithPossessive: { title: -1.7, venue: 2.9 },
  endsWithPlural: { title: 1.6, venue: -0.5 },
  gerund: { title: 2.2, venue: -1.3 },
  endsSentence: { title: -1.1, venue: -0.8 },
  list: { title: -0.9, venue: -1.9 },
  oneWord: { title: -1.3, venue: -0.9 },
  /** Per doubling of the word count over `TYPICAL_WORD_COUNT`. */
  excessWords: { title: 0.3, venue: -2.7 },
  tooShort: { title: -3.6, venue: -4.5 },

  /** Per doubling of the number of names up to this one. */
  position: { title: -0.8, venue: 0.2 },
  /** Per halving of the font size from the entry's largest name. */
  smallerFont: { title: -2.2, venue: -0.3 },
  /** Per doubling of the font size over that of the entry's date or time. */
  sizeOverAnchor: { title: 1.2, venue: 0.2 },
  onDayLine: { title: 0.8, venue: 0.2 },
  afterTime: { title: 0.3, venue: 0.8 },
  /** On the line of the time, below another name. */
  besideLaterTime: { title: -0.2, venue: 1 },
  /** A caption or logo beside a line that has text of its own. */
  besideAnchorText: { title: -2.3, venue: -1.3 },
  besideAddress: { title: -2.3, venue: 2.6 },
  besideLocality: { title: -0.6, venue: 3.5 },
  afterPerson: { title: 0.8, venue: -1.5 },
  /** An affiliation after a person. */
  credentials: { title: -3.5, venue: -3.7 },
  beforePerson: { title: 1.6, venue: -1.7 },
  /** A code that opens its entry, before the time, is a course more often than a room. */
  leadingCode: { title: 1.6, venue: -1.8 },
  /** No text of any entry starts with a capital, so lowercase words do not mark a remark. */
  lowercaseStyle: { title: 4.5, venue: 1.7 },
  inGrid: { title: 3.4, venue: 0.4 },

  /** Per mean score of the segments at the same position in the other entries. */
  peerTitleScore: { title: 1, venue: 0 },
  peerVenueScore: { title: 0, venue: 1 },
};

export function addRoleFeature(segment: Segment, name: keyof typeof ROLE_WEIGHTS, amount = 1): void {
  const { title, venue } = ROLE_WEIGHTS[name];
  segment.titleScore += title * amount;
  segment.venueScore += venue * amount;
  segment.features.push(name);
}
