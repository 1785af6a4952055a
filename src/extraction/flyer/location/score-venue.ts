import { findLocality, startsWithHouseNumber } from './collect-address';
import { NON_LOCATION_CUES, NON_NAME_CUES } from './find-name-phrase';
import { type AnnotatedLine, endsWithCue, hasFieldSpan } from '../../annotation/annotated-line';
import { combineCues, CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { countCharacters, hasCalendarWord, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText, isAttached } from '../../grammar/token';
import { getRelativeDistance, getRelativeSize, getRelativeTop } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import {
  ARTICLES,
  NON_VENUE_PREPOSITIONS,
  VENUE_NAME_OPENINGS,
  VENUE_PREPOSITIONS,
  WEAK_VENUE_PREPOSITIONS,
} from '../../locales/en/annotation/connective-words';
import { MARKET_KINDS, MARKET_NOUNS } from '../../locales/en/annotation/venue-nouns';
import { addFeature, hasFeature, type Score } from '../../scoring';

const VENUE_WEIGHTS = {
  venueNoun: 3.4,
  weakVenueNoun: 2.4,
  onlineVenue: 1,
  room: 3,
  /** "The Anchor", "St Mary's". */
  typicalName: 1.2,
  attraction: -2.4,
  /** A venue noun without a name: "the library". */
  nounOnly: -1.8,
  tooShort: -3,
  lowercaseWord: -0.5,
  eventNoun: -2.5,
  organization: -1.5,
  calendarWord: -2,
  boilerplate: -5,

  labelled: 5,
  afterAt: 2.2,
  /** "@chessclub". */
  handle: -0.5,
  afterWeakPreposition: 0.5,
  afterOtherPreposition: -1.4,
  listItem: -1.5,
  partOfSentence: -1.7,
  /** An unknown word before a colon. */
  label: -2,
  contactLine: -2.5,
  /** A sponsor or a speaker's affiliation. */
  credited: -3,

  beforeAddress: 4.3,
  /** The host's name heads a page that states its address elsewhere. Its distance does not count. */
  letterhead: 0.5,
  /** A town, or a street that has no suffix. */
  aboveLocality: 1.5,
  belowTiming: 0.7,
  onTimingLine: 1.8,
  besideTiming: 1.5,
  distanceFromTiming: -2.8,
  smallPrint: 1.5,
  inTitle: -4,
  /** "Quiz Night at the Anchor Inn". */
  afterTitle: -1.5,
};

const MIN_NAME_LENGTH = 3;
/** Tokens: "Where", ":", "the". */
const MAX_LABEL_DISTANCE = 3;
/** Fractions of the page. */
const MAX_LETTERHEAD_TOP = 0.08;
const MAX_ADJACENT_DISTANCE = 0.05;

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

/** In "Gates Hall" and "Dean Library", the first word is only a name. */
function isProperName({ lastWordCues, lowercaseCount }: Phrase): boolean {
  return (lastWordCues & CUES.venueNoun) !== 0 && lowercaseCount === 0;
}

function isTypicalName({ line: { tokens }, startIndex, endIndex, wordCount, lowercaseCount }: Phrase): boolean {
  if (VENUE_NAME_OPENINGS.has(getTokenText(tokens, startIndex))) return true;
  if (lowercaseCount > 0 || wordCount === endIndex - startIndex) return false;
  return getTokenText(tokens, startIndex + 1) === "'s" || getTokenText(tokens, endIndex - 1) === "'s";
}

/** "Borough Market" is a venue, and "Craft Market" an attraction. */
function isNamedMarket({ line: { tokens }, endIndex, wordCount, lowercaseCount }: Phrase): boolean {
  const isName = wordCount > 2 || (wordCount === 2 && !MARKET_KINDS.has(getTokenText(tokens, endIndex - 2)));
  return isName && lowercaseCount === 0 && MARKET_NOUNS.has(getTokenText(tokens, endIndex - 1));
}

function addNameFeatures(candidate: VenueCandidate): void {
  const { phrase } = candidate;
  const { startIndex, endIndex, cues, lowercaseCount } = phrase;
  if (cues & VENUE_NOUN_CUES) addFeature(candidate, cues & CUES.venueNoun ? 'venueNoun' : 'weakVenueNoun');
  if (cues & CUES.onlineVenue) addFeature(candidate, 'onlineVenue');
  const isRoom = hasRoom(phrase);
  if (isRoom) addFeature(candidate, 'room');
  if (endIndex - startIndex === 1 && cues & VENUE_NOUN_CUES) addFeature(candidate, 'nounOnly');
  if (countCharacters(phrase) < MIN_NAME_LENGTH) addFeature(candidate, 'tooShort');
  if (lowercaseCount > 0) addFeature(candidate, 'lowercaseWord', lowercaseCount);
  if (isTypicalName(phrase)) addFeature(candidate, 'typicalName');
  if (phrase.lastWordCues & (CUES.attraction | CUES.detail)) addFeature(candidate, 'attraction');
  if (phrase.lastWordCues & CUES.eventNoun) addFeature(candidate, isNamedMarket(phrase) ? 'typicalName' : 'eventNoun');
  if (cues & CUES.organization && !(cues & CUES.venueNoun)) addFeature(candidate, 'organization');
  if (hasCalendarWord(phrase)) addFeature(candidate, 'calendarWord');
  const excludedCues = isProperName(phrase) || isRoom ? NON_NAME_CUES : NON_LOCATION_CUES;
  if (cues & excludedCues && !(cues & CUES.topicWord && isProperName(phrase))) addFeature(candidate, 'boilerplate');
}

/** Returns the word before `phrase` and its article, which can end the line above. */
function findPreposition({ line, startIndex }: Phrase): string {
  const tokens = startIndex > 0 ? line.tokens : line.above?.tokens;
  if (!tokens) return '';
  const index = (startIndex > 0 ? startIndex : tokens.length) - 1;
  const text = getTokenText(tokens, index);
  return ARTICLES.has(text) ? getTokenText(tokens, index - 1) : text;
}

function isInSentence({ line, startIndex, endIndex }: Phrase): boolean {
  return line.fieldSpans.length === 0 && line.tokens.length - (endIndex - startIndex) > 2;
}

/** Inside a sentence, a venue needs a cue, a number, "at" before it or the address after it. */
export function isSentencePart(phrase: Phrase, { address }: VenueContext): boolean {
  const { line, startIndex, endIndex, cues, wordCount } = phrase;
  if (cues & (VENUE_NOUN_CUES | CUES.onlineVenue) || line.cues & CUES.venueLabel || !isInSentence(phrase)) return false;
  if (wordCount < endIndex - startIndex || VENUE_PREPOSITIONS.has(findPreposition(phrase))) return false;
  return address.length === 0 || !isBeforeAddress(phrase, address[0] as Phrase);
}

function addSentenceFeatures(candidate: VenueCandidate, followsLabel: boolean, isOnTimingLine: boolean): void {
  const { line, startIndex, endIndex, cues } = candidate.phrase;
  const { tokens, tokenCues, above } = line;
  const precedingCues = combineCues(tokenCues, 0, startIndex);
  const preposition = findPreposition(candidate.phrase);
  const isHandle =
    preposition === '@' && isAttached(tokens, startIndex) && endIndex === startIndex + 1 && !isOnTimingLine;
  if (isHandle) addFeature(candidate, 'handle');
  else if (VENUE_PREPOSITIONS.has(preposition)) addFeature(candidate, 'afterAt');
  else if (WEAK_VENUE_PREPOSITIONS.has(preposition)) addFeature(candidate, 'afterWeakPreposition');
  else if (NON_VENUE_PREPOSITIONS.has(preposition)) addFeature(candidate, 'afterOtherPreposition');
  const isLabelled =
    startIndex === 0
      ? followsLabel
      : combineCues(tokenCues, Math.max(0, startIndex - MAX_LABEL_DISTANCE), startIndex) & CUES.venueLabel;
  if (isLabelled) addFeature(candidate, 'labelled');
  else if (isInSentence(candidate.phrase)) addFeature(candidate, 'partOfSentence');
  if (startIndex > 0 && '•*-+'.includes(getTokenText(tokens, 0))) addFeature(candidate, 'listItem');
  if (getTokenText(tokens, endIndex) === ':') addFeature(candidate, 'label');
  const isContactLine = precedingCues & CUES.promotion || hasFieldSpan(line, 'contact');
  if (isContactLine && !isOnTimingLine) addFeature(candidate, 'contactLine');
  const isBelowCredit = !isOnTimingLine && (hasCue(above, CUES.person) || endsWithCue(above, CUES.credit));
  const creditCues = isProperName(candidate.phrase) ? precedingCues : precedingCues | cues;
  if (isBelowCredit || creditCues & (CUES.credit | CUES.person)) addFeature(candidate, 'credited');
}

export function isLetterhead(line: AnnotatedLine, { page, address }: VenueContext): boolean {
  return address.length > 0 && getRelativeTop(page, line) <= MAX_LETTERHEAD_TOP;
}

function isAboveLocality({ line, endIndex }: Phrase): boolean {
  const { below } = line;
  if (!below || endIndex < line.tokens.length) return false;
  return (startsWithHouseNumber(below) || below.text.includes(',')) && findLocality(line) !== null;
}

function isBeforeAddress({ line, endIndex }: Phrase, address: Phrase): boolean {
  if (address.line === line) return address.startIndex >= endIndex && address.startIndex - endIndex <= 2;
  return address.line.above === line && address.startIndex <= 1 && endIndex >= line.tokens.length - 1;
}

/** Without a date or time, every line is at one distance just beyond adjacency. */
export function getTimingDistance(line: AnnotatedLine, { page, timingLines }: VenueContext): number {
  const first = timingLines[0];
  const last = first && timingLines[timingLines.length - 1];
  if (!first || !last) return 2 * MAX_ADJACENT_DISTANCE;
  const distance = getRelativeDistance(page, line, first);
  return first === last ? distance : Math.min(distance, getRelativeDistance(page, line, last));
}

/** With `followsLabel`, "Where:" is a line of its own. */
export function scoreVenue(phrase: Phrase, context: VenueContext, followsLabel: boolean): VenueCandidate {
  const { line } = phrase;
  const { page } = context;
  const candidate: VenueCandidate = { weights: VENUE_WEIGHTS, score: 0, features: [], phrase };
  const isOnTimingLine = context.timingLines.includes(line);
  addNameFeatures(candidate);
  addSentenceFeatures(candidate, followsLabel, isOnTimingLine);
  const address = context.address[0];
  if (address && isBeforeAddress(phrase, address)) {
    addFeature(candidate, 'beforeAddress');
  } else if (isLetterhead(line, context)) {
    const isVenueName = phrase.cues & VENUE_NOUN_CUES || hasFeature(candidate, 'typicalName');
    if (isVenueName && !hasFeature(candidate, 'organization')) addFeature(candidate, 'letterhead');
  } else if (!address && isAboveLocality(phrase)) {
    addFeature(candidate, 'aboveLocality');
  }
  if (phrase.startIndex <= 1 && line.above && context.timingLines.includes(line.above))
    addFeature(candidate, 'belowTiming');
  const distance = getTimingDistance(line, context);
  if (distance <= MAX_ADJACENT_DISTANCE) addFeature(candidate, isOnTimingLine ? 'onTimingLine' : 'besideTiming');
  if (distance > 0 && !hasFeature(candidate, 'letterhead')) addFeature(candidate, 'distanceFromTiming', distance);
  if (line.textHeight < page.medianTextHeight) addFeature(candidate, 'smallPrint', getRelativeSize(page, line));
  if (context.titleLines.includes(line))
    addFeature(candidate, hasFeature(candidate, 'afterAt') ? 'afterTitle' : 'inTitle');
  return candidate;
}
