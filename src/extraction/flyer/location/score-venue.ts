import { findLocality, startsWithHouseNumber } from './collect-address';
import { NON_LOCATION_CUES } from './find-name-phrase';
import { type AnnotatedLine, endsWithCue, hasFieldSpan } from '../../annotation/annotated-line';
import { combineCues, CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import { isClockSpan } from '../../annotation/field-spans';
import { countCharacters, hasCalendarWord, type Phrase } from '../../annotation/phrase';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText, hasCategory, isAttached } from '../../grammar/token';
import { getLineGap, getRelativeSize, getRelativeTop } from '../../layout/line-metrics';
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
  /** "Moonrise, Byron Bay". */
  beforeTown: 0.7,
  houseNumber: -1,
  attraction: -2.4,
  /** A venue noun without a name: "the library". */
  nounOnly: -1.8,
  tooShort: -3,
  lowercaseWord: -0.5,
  excessWord: -0.7,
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
  /** "Awards at 2:30". */
  beforeTime: -1.5,
  listItem: -1,
  partOfSentence: -1.7,
  /** An unknown word before a colon. */
  label: -2,
  contactLine: -2.5,
  /** A sponsor or a speaker's affiliation. */
  credited: -3,

  beforeAddress: 4.3,
  /** The address is in a separate block below. */
  apartFromAddress: -1,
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

const NON_NAME_CUES = CUES.promotion | CUES.credit | CUES.invitation | CUES.deadline | CUES.openingHours;
const BULLETS = ['•', '*', '-', '+'];
const MAX_NAME_WORD_COUNT = 7;
const MIN_NAME_LENGTH = 3;
/** Tokens: "Where", ":", "the". */
const MAX_LABEL_DISTANCE = 3;
/** Multiple of the text height. */
const MAX_ADDRESS_GAP = 0.9;
/** Fractions of the page. */
const MAX_LETTERHEAD_TOP = 0.08;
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

/** In "Gates Hall" and "Dean Library", the first word is only a name. */
function isProperName({ lastWordCues, lowercaseCount }: Phrase): boolean {
  return (lastWordCues & CUES.venueNoun) !== 0 && lowercaseCount === 0;
}

function isTypicalName({ line: { tokens }, startIndex, endIndex, lowercaseCount }: Phrase): boolean {
  if (VENUE_NAME_OPENINGS.has(getTokenText(tokens, startIndex))) return true;
  const isPossessiveAt = (index: number): boolean => index < endIndex && getTokenText(tokens, index) === "'s";
  return lowercaseCount === 0 && (isPossessiveAt(startIndex + 1) || isPossessiveAt(endIndex - 1));
}

/** "Borough Market" is a venue, and "Craft Market" an attraction. */
function isNamedMarket({ line: { tokens }, endIndex, wordCount, lowercaseCount }: Phrase): boolean {
  const isName = wordCount > 2 || (wordCount === 2 && !MARKET_KINDS.has(getTokenText(tokens, endIndex - 2)));
  return isName && lowercaseCount === 0 && MARKET_NOUNS.has(getTokenText(tokens, endIndex - 1));
}

function hasTown({ line: { tokens }, startIndex, endIndex, wordCount, lowercaseCount }: Phrase): boolean {
  if (endIndex - startIndex === wordCount || lowercaseCount > 0) return false;
  return (
    getTokenText(tokens, endIndex - 2) === ',' ||
    (endIndex - 3 > startIndex && getTokenText(tokens, endIndex - 3) === ',')
  );
}

function addNameFeatures(candidate: VenueCandidate): void {
  const { phrase } = candidate;
  const { startIndex, endIndex, cues, wordCount, lowercaseCount } = phrase;
  const { tokens } = phrase.line;
  if (cues & VENUE_NOUN_CUES) addFeature(candidate, cues & CUES.venueNoun ? 'venueNoun' : 'weakVenueNoun');
  if (cues & CUES.onlineVenue) addFeature(candidate, 'onlineVenue');
  const isRoom = hasRoom(phrase);
  if (isRoom) addFeature(candidate, 'room');
  if (endIndex - startIndex === 1 && cues & VENUE_NOUN_CUES) addFeature(candidate, 'nounOnly');
  const isFragment = isAttached(tokens, startIndex) && tokens[startIndex]?.kind === 'number' && lowercaseCount > 0;
  if (isFragment || countCharacters(phrase) < MIN_NAME_LENGTH) addFeature(candidate, 'tooShort');
  if (lowercaseCount > 0) addFeature(candidate, 'lowercaseWord', lowercaseCount);
  if (wordCount > MAX_NAME_WORD_COUNT) addFeature(candidate, 'excessWord', wordCount - MAX_NAME_WORD_COUNT);
  if (isTypicalName(phrase)) addFeature(candidate, 'typicalName');
  if (hasTown(phrase)) addFeature(candidate, 'beforeTown');
  if (startIndex === 0 && startsWithHouseNumber(phrase.line)) addFeature(candidate, 'houseNumber');
  if (phrase.lastWordCues & (CUES.attraction | CUES.detail)) addFeature(candidate, 'attraction');
  if (phrase.lastWordCues & CUES.eventNoun) addFeature(candidate, isNamedMarket(phrase) ? 'typicalName' : 'eventNoun');
  if (cues & CUES.organization && !(cues & CUES.venueNoun)) addFeature(candidate, 'organization');
  if (hasCalendarWord(phrase) || (wordCount === 1 && hasCategory(tokens[startIndex], 'month')))
    addFeature(candidate, 'calendarWord');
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

function addSentenceFeatures(candidate: VenueCandidate, followsLabel: boolean, isOnTimingLine: boolean): void {
  const { line, startIndex, endIndex, cues } = candidate.phrase;
  const { tokens, tokenCues, fieldSpans, above } = line;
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
  else if (fieldSpans.length === 0 && tokens.length - (endIndex - startIndex) > 2)
    addFeature(candidate, 'partOfSentence');
  if (
    !(cues & VENUE_NOUN_CUES) &&
    startIndex === 0 &&
    fieldSpans[0] &&
    isClockSpan(fieldSpans[0]) &&
    tokens[endIndex]?.kind !== 'symbol'
  )
    addFeature(candidate, 'beforeTime');
  if (startIndex > 0 && BULLETS.includes(getTokenText(tokens, 0))) addFeature(candidate, 'listItem');
  if (getTokenText(tokens, endIndex) === ':') addFeature(candidate, 'label');
  const isContactLine = precedingCues & CUES.promotion || hasFieldSpan(line, 'contact');
  if (isContactLine && !isOnTimingLine) addFeature(candidate, 'contactLine');
  const isBelowCredit = !isOnTimingLine && (hasCue(above, CUES.person) || endsWithCue(above, CUES.credit));
  if (
    isBelowCredit ||
    (isProperName(candidate.phrase) ? precedingCues : precedingCues | cues) & (CUES.credit | CUES.person)
  )
    addFeature(candidate, 'credited');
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
  const address = context.address[0];
  if (address && isBeforeAddress(phrase, address)) {
    addFeature(candidate, 'beforeAddress');
    if (getLineGap(line, address.line) > MAX_ADDRESS_GAP) addFeature(candidate, 'apartFromAddress');
  } else if (isLetterhead(line, context)) {
    const isVenueName = phrase.cues & VENUE_NOUN_CUES || hasFeature(candidate, 'typicalName');
    if (isVenueName && !hasFeature(candidate, 'organization')) addFeature(candidate, 'letterhead');
  } else if (!address && isAboveLocality(phrase)) {
    addFeature(candidate, 'aboveLocality');
  }
  if (phrase.startIndex <= 1 && !isOnTimingLine && line.above && context.timingLines.includes(line.above))
    addFeature(candidate, 'belowTiming');
  if (distance <= MAX_ADJACENT_DISTANCE) addFeature(candidate, isOnTimingLine ? 'onTimingLine' : 'besideTiming');
  if (distance > 0 && !hasFeature(candidate, 'letterhead')) addFeature(candidate, 'distanceFromTiming', distance);
  if (line.textHeight < page.medianTextHeight) addFeature(candidate, 'smallPrint', getRelativeSize(page, line));
  if (context.titleLines.includes(line))
    addFeature(candidate, hasFeature(candidate, 'afterAt') ? 'afterTitle' : 'inTitle');
  return candidate;
}
