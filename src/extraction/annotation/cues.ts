/** The roles that a word or phrase can signal on a page, as bit flags. */
export const CUES = {
  eventNoun: 1 << 0,
  /** Qualifies the title that follows: "annual". */
  edition: 1 << 1,
  venueNoun: 1 << 2,
  weakVenueNoun: 1 << 3,
  onlineVenue: 1 << 4,
  organization: 1 << 5,
  /** An honorific or a job title. */
  person: 1 << 6,
  /** The title follows: "join us for". */
  invitation: 1 << 7,
  /** A sponsor, host or performer follows. */
  credit: 1 << 8,
  /** A call to action or other boilerplate. */
  promotion: 1 << 9,
  /** Common in sentences and rare in names. */
  sentenceWord: 1 << 10,
  titleLabel: 1 << 11,
  timingLabel: 1 << 12,
  venueLabel: 1 << 13,
  /** The date that follows is not the event's. */
  deadline: 1 << 14,
  /** Its time precedes the event's start: "check-in". */
  preliminaryActivity: 1 << 15,
  openingHours: 1 << 16,
  /** Its line is worth keeping in the notes. */
  detail: 1 << 17,
  appointment: 1 << 18,
  wedding: 1 << 19,
  receipt: 1 << 20,
  /** A posting that announces no event: "for rent". */
  notice: 1 << 21,
  /** The organizer precedes: "presents". */
  presenting: 1 << 22,
  /** Its time follows the event's start: "after party". */
  laterActivity: 1 << 23,
  /** Completes an invitation that ends the line above: "celebrate". */
  invitedAction: 1 << 24,
  /** A `promotion` word that titles also use: "information". */
  topicWord: 1 << 25,
  /** An event noun whose topic is usually the better title: "webinar". */
  format: 1 << 26,
  /** Its time is the event's end: "9pm close". */
  ending: 1 << 27,
  /** Something that the event offers: "live music". */
  attraction: 1 << 28,
};

export const VENUE_NOUN_CUES = CUES.venueNoun | CUES.weakVenueNoun;

export type CueKind = keyof typeof CUES;

/** A union of `CUES` flags. */
export type CueMask = number;

/** Returns whether `text` has any of the cues in `mask`. */
export function hasCue(text: { cues: CueMask } | undefined, mask: CueMask): boolean {
  return text !== undefined && (text.cues & mask) !== 0;
}

/** Returns the union of `tokenCues` in `[startIndex, endIndex)`. */
export function combineCues(tokenCues: readonly CueMask[], startIndex: number, endIndex: number): CueMask {
  let cues = 0;
  for (let index = startIndex; index < endIndex; index++) cues |= tokenCues[index] as CueMask;
  return cues;
}
