import type { Segment } from './segments';

/** The log-odds that each feature of a segment adds to its being the title and to its being the venue. */
const ROLE_WEIGHTS = {
  bias: { title: 1.5, venue: -0.1 },

  titleColumn: { title: 8.4, venue: -4.5 },
  categoryColumn: { title: 3.1, venue: -5 },
  locationColumn: { title: -5.8, venue: 7 },
  titleLabel: { title: 5, venue: -3 },
  venueLabel: { title: -6, venue: 6 },
  afterAt: { title: -3.6, venue: 2.8 },
  afterIn: { title: -1, venue: 1.2 },
  quoted: { title: 3.2, venue: -2 },
  bracketed: { title: -4.2, venue: -1.7 },

  endsWithEventNoun: { title: 2.2, venue: -1.1 },
  eventNoun: { title: 0.2, venue: -1.7 },
  activityWord: { title: 1.2, venue: -1.2 },
  endsWithVenueNoun: { title: 0.1, venue: 3.8 },
  venueNoun: { title: -0.5, venue: 2.3 },
  weakVenueNoun: { title: 0, venue: 2.6 },
  siteWord: { title: -0.5, venue: 1.7 },
  online: { title: -2, venue: 3.9 },
  room: { title: 0.7, venue: 2.3 },
  code: { title: -0.8, venue: 2.3 },
  courseCode: { title: 2.5, venue: -3.1 },
  locality: { title: -4.5, venue: 0.6 },
  person: { title: -0.6, venue: -3.8 },
  honorific: { title: -0.6, venue: -1.1 },
  clergy: { title: -3, venue: -1 },
  affiliation: { title: -1.1, venue: -0.5 },
  detailPhrase: { title: -5.4, venue: -3.3 },
  /** Per fraction of the words. */
  remarkWords: { title: -1.5, venue: -2.1 },
  onlyRemarkWords: { title: -2.5, venue: 0 },
  promotion: { title: -1.2, venue: -0.9 },
  sentenceWord: { title: -1.3, venue: -1.3 },
  calendarWord: { title: -3.4, venue: -2.5 },
  /** One word without a space to a date, time or address, of which OCR has damaged a part. */
  fieldRemainder: { title: -3.2, venue: -3.2 },
  /** "Doors" beside a time, below another name. */
  timeLabel: { title: -2, venue: -2.9 },
  duration: { title: -4.4, venue: -4.8 },

  prose: { title: -3.3, venue: -5.1 },
  /** Per fraction of the words. */
  lowercaseWords: { title: -2.4, venue: -2.5 },
  startsLowercase: { title: 0.6, venue: -1 },
  startsWithNumber: { title: 1.8, venue: -0.1 },
  startsWithArticle: { title: 0, venue: 1.5 },
  innerFunctionWord: { title: 1.1, venue: -1.2 },
  endsWithPossessive: { title: -1.6, venue: 3.1 },
  endsWithPlural: { title: 0.7, venue: -0.8 },
  gerund: { title: 2.4, venue: -1.5 },
  endsSentence: { title: -1.5, venue: -0.2 },
  list: { title: -1.6, venue: -2 },
  oneWord: { title: -1.3, venue: -0.6 },
  /** Per doubling of the word count over `TYPICAL_WORD_COUNT`. */
  excessWords: { title: -0.8, venue: -2 },
  tooShort: { title: -4.2, venue: -4.3 },

  firstName: { title: 0.7, venue: -0.4 },
  /** Per doubling of the number of names up to this one. */
  position: { title: -0.4, venue: 0.3 },
  /** Per doubling of the number of names. */
  nameCount: { title: -0.4, venue: -0.4 },
  onlyName: { title: -0.1, venue: 0.3 },
  /** Per halving of the font size from the entry's largest name. */
  smallerFont: { title: -1.9, venue: 0.6 },
  /** Per doubling of the font size over that of the entry's date or time. */
  sizeOverAnchor: { title: 0.8, venue: 0.1 },
  /** In capitals, unlike another name of the entry. */
  capitals: { title: 0.4, venue: 0.4 },
  onDayLine: { title: 0.3, venue: 0.2 },
  afterTime: { title: 0.5, venue: 0.9 },
  /** On the line of the time, below another name. */
  besideLaterTime: { title: -0.8, venue: 0.8 },
  beforeTiming: { title: 0.1, venue: -0.9 },
  /** A caption or logo beside a line that has text of its own. */
  besideAnchorText: { title: -2.1, venue: -1.1 },
  besideAddress: { title: -2.3, venue: 2.2 },
  besideLocality: { title: -0.9, venue: 3.5 },
  afterPerson: { title: 0.3, venue: -2.2 },
  beforePerson: { title: 0.7, venue: -1.9 },
  repeated: { title: 1.1, venue: 0.4 },
  inGrid: { title: 2.9, venue: 0.4 },

  /** Per mean score of the segments at the same position in the other entries. */
  peerTitleScore: { title: 0.8, venue: 0 },
  peerVenueScore: { title: 0, venue: 0.8 },
};

export function addRoleFeature(segment: Segment, name: keyof typeof ROLE_WEIGHTS, amount = 1): void {
  const { title, venue } = ROLE_WEIGHTS[name];
  segment.titleScore += title * amount;
  segment.venueScore += venue * amount;
  segment.features.push(name);
}
