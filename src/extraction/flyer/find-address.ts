import { CUES, hasCue } from './cue-kinds';
import { type Flyer, type FlyerLine, getLineGap, getRelativeDistance, getRelativeSize, getSizeDifference } from './flyer';
import { createPhrase, getLastText, isFunctionWord, type Phrase } from './phrase';
import { rankCandidates, type Scored, sumWeights } from './scoring';
import type { SpanOf } from '../grammar/span';

const ADDRESS_WEIGHTS = {
  confirmed: 3,
  street: 1.5,
  size: 0.7,
  nearVenueNoun: 1.5,
  labelled: 3,
  fillsLine: 1,
  distanceFromTiming: -3,
  inTitle: -4,
  /** The address of an office or a ticket outlet. */
  contactLine: -2,
  unconfirmedInSentence: -2,
};

const MIN_ADDRESS_SCORE = 0.3;
const MAX_ADDRESS_LINE_COUNT = 4;
const MAX_LOCALITY_WORD_COUNT = 5;
/** Limits for two lines of one address or venue name. */
const MAX_BLOCK_GAP = 0.9;
const MAX_BLOCK_SIZE_DIFFERENCE = 0.7;

const VENUE_CUES = CUES.venueNoun | CUES.weakVenueNoun;
const NON_LOCATION_CUES =
  CUES.promotion | CUES.credit | CUES.invitation | CUES.sentenceWord | CUES.timingLabel | CUES.detail | CUES.deadline;

export interface AddressCandidate extends Scored {
  line: FlyerLine;
  span: SpanOf<'address'>;
}

export function isSameBlock(upper: FlyerLine, lower: FlyerLine): boolean {
  return getLineGap(upper, lower) <= MAX_BLOCK_GAP && getSizeDifference(upper, lower) <= MAX_BLOCK_SIZE_DIFFERENCE;
}

/** Returns the whole of `line` if it reads as the name of a room, building, street or town. */
export function findNamePhrase(line: FlyerLine): Phrase | null {
  if (line.fieldSpans.length > 0 || hasCue(line, NON_LOCATION_CUES) || getLastText(line) === '!') return null;
  const phrase = createPhrase(line, 0, line.tokens.length);
  if (!phrase || phrase.wordCount === 0 || phrase.lastWordCues & CUES.eventNoun) return null;
  return phrase.lowercaseCount <= 2 && !line.tokens.some((token) => token.text === '•') ? phrase : null;
}

export function rankAddresses(
  { page, lines }: Flyer,
  timingLine: FlyerLine | undefined,
  titleLines: readonly FlyerLine[],
): AddressCandidate[] {
  const candidates: AddressCandidate[] = [];
  for (const line of lines) {
    for (const span of line.spans) {
      if (span.kind !== 'address') continue;
      const features = {
        confirmed: !span.isLatent,
        street: span.value.hasStreet,
        size: Math.min(0, getRelativeSize(page, line)),
        nearVenueNoun: hasCue(line, VENUE_CUES) || hasCue(line.above, VENUE_CUES),
        labelled: hasCue(line, CUES.venueLabel) || hasCue(line.above, CUES.venueLabel),
        fillsLine: span.endIndex - span.startIndex >= line.tokens.length - 1,
        distanceFromTiming: timingLine ? getRelativeDistance(page, line, timingLine) : 0,
        inTitle: titleLines.includes(line),
        contactLine: hasCue(line, CUES.promotion | CUES.credit) || line.fieldSpans.some(({ kind }) => kind === 'contact'),
        unconfirmedInSentence: span.isLatent && hasCue(line, CUES.sentenceWord | CUES.eventNoun),
      };
      const score = sumWeights(ADDRESS_WEIGHTS, features);
      if (score >= MIN_ADDRESS_SCORE) candidates.push({ line, span, features, score });
    }
  }
  return rankCandidates(candidates);
}

/** Returns `span` with the names and codes that follow it, which the grammar omits when OCR has damaged a postcode. */
function extendOverLine(line: FlyerLine, startIndex: number, spanEndIndex: number): Phrase | null {
  const maxIndex = line.fieldSpans.find((span) => span.startIndex >= spanEndIndex && span.kind !== 'address')?.startIndex;
  let endIndex = spanEndIndex;
  for (; endIndex < (maxIndex ?? line.tokens.length); endIndex++) {
    const token = line.tokens[endIndex];
    if (!token || (line.tokenCues[endIndex] ?? 0) & (NON_LOCATION_CUES | CUES.venueNoun) || isFunctionWord(token)) break;
    if (token.kind === 'word' ? !token.isCapitalized : token.kind === 'symbol' && !/^(?:[,.]|'s)$/.test(token.text)) break;
  }
  return createPhrase(line, startIndex, endIndex);
}

/** Returns the part of `line` that continues an address or a venue name printed above it. */
export function findLocality(line: FlyerLine, above: FlyerLine): Phrase | null {
  if (!isSameBlock(above, line)) return null;
  const span = line.spans.find(({ kind }) => kind === 'address');
  if (span && span.startIndex <= 2 && (line.fieldSpans[0] ?? span).startIndex >= span.startIndex) return extendOverLine(line, 0, span.endIndex);
  const phrase = findNamePhrase(line);
  if (!phrase || phrase.wordCount > MAX_LOCALITY_WORD_COUNT || hasCue(line, CUES.organization | CUES.venueNoun)) return null;
  const isListed = getLastText(above) === ',' || line.tokens.some(({ text, kind }) => text === ',' || kind === 'number');
  return isListed ? phrase : null;
}

/** Returns the lines of the address that contains `candidate`, top to bottom. */
export function collectAddress({ line, span }: AddressCandidate): Phrase[] {
  const { above } = line;
  const street = span.value.hasStreet ? undefined : above?.spans.find(({ kind }) => kind === 'address');
  const first =
    above && street && isSameBlock(above, line)
      ? extendOverLine(above, street.startIndex, street.endIndex)
      : extendOverLine(line, span.startIndex, span.endIndex);
  return first ? appendLocalities(first) : [];
}

export function appendLocalities(first: Phrase): Phrase[] {
  const phrases = [first];
  for (let { line } = first; line.below && phrases.length < MAX_ADDRESS_LINE_COUNT; line = line.below) {
    const isComplete = line.spans.some((span) => span.kind === 'address' && span.value.hasPostcode);
    const locality = isComplete ? null : findLocality(line.below, line);
    if (!locality) break;
    phrases.push(locality);
  }
  return phrases;
}
