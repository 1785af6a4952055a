import { NON_LOCATION_CUES } from './find-name-phrase';
import { type AnnotatedLine, endsWithCue } from '../../annotation/annotated-line';
import { combineCues, CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { hasCalendarWord, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText } from '../../grammar/token';
import { getRelativeSize } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import {
  ARTICLES,
  PLACEHOLDERS,
  VENUE_PREPOSITIONS,
  WEAK_VENUE_PREPOSITIONS,
} from '../../locales/en/annotation/connective-words';
import { addFeature, type Score } from '../../scoring';

const VENUE_WEIGHTS = {
  venueNoun: 3.4,
  weakVenueNoun: 2,
  onlineVenue: 1,
  room: 2.8,
  /** A venue noun without a name: "the library". */
  nounOnly: -1.8,
  tooShort: -3,
  lowercaseWord: -0.7,
  excessWord: -0.7,
  eventNoun: -2.5,
  organization: -1.2,
  calendarWord: -2,
  boilerplate: -5,

  labelled: 5,
  afterAt: 2.2,
  afterWeakPreposition: 0.5,
  partOfSentence: -1.7,
  /** An unknown word before a colon. */
  label: -2,
  contactLine: -2.5,
  /** A sponsor or a speaker's affiliation. */
  credited: -3,

  beforeAddress: 4.3,
  onTimingLine: 1.8,
  besideTiming: 1.5,
  distanceFromTiming: -2.8,
  smallPrint: 1.5,
  inTitle: -4,
};

const MAX_NAME_WORD_COUNT = 7;
const MIN_NAME_LENGTH = 3;
/** Tokens: "Where", ":", "the". */
const MAX_LABEL_DISTANCE = 3;
/** Fraction of the page. */
export const MAX_ADJACENT_DISTANCE = 0.05;

export interface VenueCandidate extends Score<keyof typeof VENUE_WEIGHTS> {
  phrase: Phrase;
}

/** The page, and the fields that are selected before the venue. */
export interface VenueContext {
  page: Page;
  timingLines: readonly AnnotatedLine[];
  titleLines: readonly AnnotatedLine[];
  address: readonly Phrase[];
}

function addNameFeatures(candidate: VenueCandidate): void {
  const { phrase } = candidate;
  const { cues, wordCount, lowercaseCount } = phrase;
  const firstText = getTokenText(phrase.line.tokens, phrase.startIndex);
  if (cues & VENUE_NOUN_CUES) addFeature(candidate, cues & CUES.venueNoun ? 'venueNoun' : 'weakVenueNoun');
  if (cues & CUES.onlineVenue) addFeature(candidate, 'onlineVenue');
  if (hasRoom(phrase)) addFeature(candidate, 'room');
  if (phrase.endIndex - phrase.startIndex === 1) {
    if (cues & VENUE_NOUN_CUES) addFeature(candidate, 'nounOnly');
    if (firstText.length < MIN_NAME_LENGTH) addFeature(candidate, 'tooShort');
  }
  if (lowercaseCount > 0) addFeature(candidate, 'lowercaseWord', lowercaseCount);
  if (wordCount > MAX_NAME_WORD_COUNT) addFeature(candidate, 'excessWord', wordCount - MAX_NAME_WORD_COUNT);
  if (phrase.lastWordCues & CUES.eventNoun) addFeature(candidate, 'eventNoun');
  if (cues & CUES.organization && !(cues & CUES.venueNoun)) addFeature(candidate, 'organization');
  if (hasCalendarWord(phrase)) addFeature(candidate, 'calendarWord');
  if (cues & NON_LOCATION_CUES || PLACEHOLDERS.has(firstText)) addFeature(candidate, 'boilerplate');
}

function addSentenceFeatures(candidate: VenueCandidate, followsLabel: boolean, isOnTimingLine: boolean): void {
  const { line, startIndex, endIndex, cues } = candidate.phrase;
  const { tokens, tokenCues, fieldSpans, above } = line;
  const precedingCues = combineCues(tokenCues, 0, startIndex);
  if (startIndex > 0) {
    const previousText = getTokenText(tokens, startIndex - 1);
    const preposition = ARTICLES.has(previousText) ? getTokenText(tokens, startIndex - 2) : previousText;
    if (VENUE_PREPOSITIONS.has(preposition)) addFeature(candidate, 'afterAt');
    if (WEAK_VENUE_PREPOSITIONS.has(preposition)) addFeature(candidate, 'afterWeakPreposition');
  }
  const isLabelled =
    startIndex === 0
      ? followsLabel
      : combineCues(tokenCues, Math.max(0, startIndex - MAX_LABEL_DISTANCE), startIndex) & CUES.venueLabel;
  if (isLabelled) addFeature(candidate, 'labelled');
  else if (fieldSpans.length === 0 && tokens.length - (endIndex - startIndex) > 2)
    addFeature(candidate, 'partOfSentence');
  if (getTokenText(tokens, endIndex) === ':') addFeature(candidate, 'label');
  const isContactLine = precedingCues & CUES.promotion || fieldSpans.some(({ kind }) => kind === 'contact');
  if (isContactLine && !isOnTimingLine) addFeature(candidate, 'contactLine');
  const isBelowCredit = !isOnTimingLine && (hasCue(above, CUES.person) || endsWithCue(above, CUES.credit));
  if (isBelowCredit || (precedingCues | cues) & (CUES.credit | CUES.person)) addFeature(candidate, 'credited');
}

function isBeforeAddress({ line, endIndex }: Phrase, address: Phrase | undefined): boolean {
  if (address === undefined) return false;
  if (address.line === line) return address.startIndex >= endIndex && address.startIndex - endIndex <= 2;
  return address.line.above === line && address.startIndex <= 1 && endIndex >= line.tokens.length - 1;
}

/** `distance` is the relative distance to the date or time. With `followsLabel`, "Where:" is a line of its own. */
export function scoreVenue(
  phrase: Phrase,
  context: VenueContext,
  distance: number,
  followsLabel: boolean,
): VenueCandidate {
  const { line } = phrase;
  const { page } = context;
  const candidate: VenueCandidate = { weights: VENUE_WEIGHTS, score: 0, features: [], phrase };
  const isOnTimingLine = context.timingLines.includes(line);
  addNameFeatures(candidate);
  addSentenceFeatures(candidate, followsLabel, isOnTimingLine);
  if (isBeforeAddress(phrase, context.address[0])) addFeature(candidate, 'beforeAddress');
  if (distance <= MAX_ADJACENT_DISTANCE) addFeature(candidate, isOnTimingLine ? 'onTimingLine' : 'besideTiming');
  if (distance > 0) addFeature(candidate, 'distanceFromTiming', distance);
  if (line.textHeight < page.medianTextHeight) addFeature(candidate, 'smallPrint', getRelativeSize(page, line));
  if (context.titleLines.includes(line)) addFeature(candidate, 'inTitle');
  return candidate;
}
