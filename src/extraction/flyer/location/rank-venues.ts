import { CUES, hasCue } from '../cue-kinds';
import { combineCues, type Flyer, type FlyerLine, getRelativeDistance, getRelativeSize } from '../flyer';
import { NON_LOCATION_CUES, VENUE_NOUN_CUES } from './location-lines';
import { endsWithCue, hasCalendarWord, type Phrase } from '../phrase';
import { rankCandidates, type Scored, sumWeights } from '../scoring';
import { hasRoom, listVenuePhrases } from './venue-phrases';
import { getTokenText } from '../../grammar/token';
import type { Page } from '../../layout/page';
import {
  ARTICLES,
  PLACEHOLDERS,
  VENUE_PREPOSITIONS,
  WEAK_VENUE_PREPOSITIONS,
} from '../../locales/en/flyer/connective-words';

const VENUE_WEIGHTS = {
  labelled: 5,
  afterAt: 2.2,
  afterWeakPreposition: 0.5,
  venueNoun: 3.4,
  weakVenueNoun: 2,
  onlineVenue: 1,
  room: 2.8,
  beforeAddress: 4.3,
  onTimingLine: 1.8,
  besideTiming: 1.5,
  distanceFromTiming: -2.8,
  smallPrint: 1.5,
  partOfSentence: -1.7,
  lowercaseWord: -0.7,
  /** A venue noun without a name: "the library". */
  nounOnly: -1.8,
  tooShort: -3,
  excessWord: -0.7,
  eventNoun: -2.5,
  organization: -1.2,
  boilerplate: -5,
  calendarWord: -2,
  contactLine: -2.5,
  /** An unknown word before a colon. */
  label: -2,
  /** A sponsor, a ticket outlet or a speaker's affiliation. */
  credited: -3,
  inTitle: -4,
};

const MIN_VENUE_SCORE = 1;
const MAX_NAME_WORD_COUNT = 7;
/** Fraction of the page. */
const MAX_ADJACENT_DISTANCE = 0.05;
const VENUE_CUES = VENUE_NOUN_CUES | CUES.venueLabel | CUES.onlineVenue;

export interface VenueCandidate extends Scored {
  phrase: Phrase;
}

/** The fields that are selected before the venue. */
export interface VenueContext {
  timingLines: readonly FlyerLine[];
  titleLines: readonly FlyerLine[];
  address: readonly Phrase[];
}

function getPreposition({ line: { tokens }, startIndex }: Phrase): string {
  const previousText = getTokenText(tokens, startIndex - 1);
  return ARTICLES.has(previousText) ? getTokenText(tokens, startIndex - 2) : previousText;
}

function isLabel(line: FlyerLine | undefined): boolean {
  return line !== undefined && line.tokens.length <= 3 && endsWithCue(line, CUES.venueLabel);
}

function isBeforeAddress({ line, endIndex }: Phrase, address: Phrase | undefined): boolean {
  if (address === undefined) return false;
  if (address.line === line) return address.startIndex >= endIndex && address.startIndex - endIndex <= 2;
  return address.line.above === line && address.startIndex <= 1 && endIndex >= line.tokens.length - 1;
}

function scoreVenue(
  phrase: Phrase,
  page: Page,
  context: VenueContext,
  distance: number,
  hasLabel: boolean,
): VenueCandidate {
  const { line, startIndex, endIndex, wordCount } = phrase;
  const preposition = getPreposition(phrase);
  const precedingCues = combineCues(line.tokenCues, 0, startIndex);
  const venueNoun = hasCue(phrase, CUES.venueNoun);
  const onTimingLine = context.timingLines.includes(line);
  const labelled =
    (hasLabel && startIndex === 0) ||
    (combineCues(line.tokenCues, Math.max(0, startIndex - 2), startIndex) & CUES.venueLabel) !== 0;
  const features = {
    labelled,
    afterAt: VENUE_PREPOSITIONS.has(preposition),
    afterWeakPreposition: WEAK_VENUE_PREPOSITIONS.has(preposition),
    venueNoun,
    weakVenueNoun: !venueNoun && hasCue(phrase, CUES.weakVenueNoun),
    onlineVenue: hasCue(phrase, CUES.onlineVenue),
    room: hasRoom(phrase),
    beforeAddress: isBeforeAddress(phrase, context.address[0]),
    onTimingLine,
    besideTiming: !onTimingLine && distance <= MAX_ADJACENT_DISTANCE,
    distanceFromTiming: distance,
    smallPrint: Math.min(0, getRelativeSize(page, line)),
    partOfSentence: !labelled && line.fieldSpans.length === 0 && line.tokens.length - (endIndex - startIndex) > 2,
    lowercaseWord: phrase.lowercaseCount,
    nounOnly: endIndex - startIndex === 1 && hasCue(phrase, VENUE_NOUN_CUES),
    tooShort: endIndex - startIndex === 1 && getTokenText(line.tokens, startIndex).length < 3,
    excessWord: Math.max(0, wordCount - MAX_NAME_WORD_COUNT),
    eventNoun: (phrase.lastWordCues & CUES.eventNoun) !== 0,
    organization: !venueNoun && hasCue(phrase, CUES.organization),
    boilerplate: hasCue(phrase, NON_LOCATION_CUES) || PLACEHOLDERS.has(getTokenText(line.tokens, startIndex)),
    calendarWord: hasCalendarWord(phrase),
    contactLine:
      !onTimingLine &&
      ((precedingCues & CUES.promotion) !== 0 || line.fieldSpans.some(({ kind }) => kind === 'contact')),
    label: getTokenText(line.tokens, endIndex) === ':',
    credited:
      ((precedingCues | phrase.cues) & (CUES.credit | CUES.person)) !== 0 ||
      (!onTimingLine && (hasCue(line.above, CUES.person) || endsWithCue(line.above, CUES.credit))),
    inTitle: context.titleLines.includes(line),
  };
  return { phrase, features, score: sumWeights(VENUE_WEIGHTS, features) };
}

/** Returns the phrases that can name the venue, most likely first. */
export function rankVenues({ page, lines }: Flyer, context: VenueContext): VenueCandidate[] {
  const candidates: VenueCandidate[] = [];
  const addressLine = context.address[0]?.line;
  lines.forEach((line, index) => {
    let distance = context.timingLines.length > 0 ? 1 : 2 * MAX_ADJACENT_DISTANCE;
    for (const timingLine of context.timingLines)
      distance = Math.min(distance, getRelativeDistance(page, line, timingLine));
    const previous = index > 0 ? lines[index - 1] : undefined;
    const hasLabel = isLabel(line.above) || (previous !== undefined && previous.bottom > line.top && isLabel(previous));
    const hasEvidence =
      hasLabel ||
      distance <= MAX_ADJACENT_DISTANCE ||
      hasCue(line, VENUE_CUES) ||
      line === addressLine ||
      line === addressLine?.above ||
      line.tokens.some(({ kind, text }) => kind === 'number' || VENUE_PREPOSITIONS.has(text));
    if (!hasEvidence) return;
    for (const phrase of listVenuePhrases(
      line,
      context.address.find((part) => part.line === line),
    )) {
      const candidate = scoreVenue(phrase, page, context, distance, hasLabel);
      if (candidate.score >= MIN_VENUE_SCORE) candidates.push(candidate);
    }
  });
  return rankCandidates(candidates);
}
