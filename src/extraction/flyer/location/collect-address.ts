import { findNamePhrase, NON_LOCATION_CUES } from './find-name-phrase';
import type { AddressCandidate } from './rank-addresses';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { combineCues, CUES, hasCue } from '../../annotation/cues';
import { getLastText, isLowercaseWord } from '../../annotation/line-text';
import { createPhrase, isFunctionWord, type Phrase } from '../../annotation/phrase';
import type { Span } from '../../grammar/span';
import { hasCategory, type Token } from '../../grammar/token';
import { getLineGap, isSameBlock } from '../../layout/line-metrics';
import { LARGE_CITIES } from '../../locales/en/lexicon/address-words';

const MAX_ADDRESS_LINE_COUNT = 4;
const MAX_LOCALITY_WORD_COUNT = 5;
const MAX_TOWN_WORD_COUNT = 3;
/** Multiple of the text height. */
const MAX_TOWN_GAP = 0.4;
const NON_LOCALITY_CUES = CUES.organization | CUES.venueNoun | CUES.detail | CUES.person | CUES.attraction;
const ADDRESS_PUNCTUATION = [',', '.', '/', "'s"];

function findAddressSpan(line: AnnotatedLine | undefined): Span | undefined {
  return line?.spans.find(({ kind }) => kind === 'address');
}

function isAddressToken({ tokens, tokenCues }: AnnotatedLine, index: number): boolean {
  const token = tokens[index];
  if (!token || isFunctionWord(token) || (tokenCues[index] ?? 0) & (NON_LOCATION_CUES | CUES.venueNoun)) return false;
  return token.isCapitalized || token.kind === 'number' || ADDRESS_PUNCTUATION.includes(token.text);
}

/** Includes the names and codes after `span`, which the grammar omits when OCR has damaged a postcode. */
function extendOverLine(line: AnnotatedLine, startIndex: number, span: Span): Phrase | null {
  const nextField = line.fieldSpans.find((other) => other.startIndex >= span.endIndex && other.kind !== 'address');
  let { endIndex } = span;
  while (endIndex !== nextField?.startIndex && isAddressToken(line, endIndex)) endIndex++;
  return createPhrase(line, startIndex, endIndex);
}

function isLocalityMark({ kind, text }: Token): boolean {
  return text === ',' || kind === 'number' || LARGE_CITIES.has(text);
}

/** Returns the part of the line below `upper` that continues an address or follows a venue name. */
export function findLocality(upper: AnnotatedLine): Phrase | null {
  const line = upper.below;
  if (!line || !isSameBlock(upper, line)) return null;
  const span = findAddressSpan(line);
  if (span && span.startIndex <= 2 && (line.fieldSpans[0] ?? span).startIndex >= span.startIndex) {
    return extendOverLine(line, 0, span);
  }
  const phrase = hasCue(line, NON_LOCALITY_CUES) ? null : findNamePhrase(line);
  if (!phrase || phrase.wordCount > MAX_LOCALITY_WORD_COUNT) return null;
  // "12K followers".
  if (line.tokens[0]?.kind === 'number' && isLowercaseWord(line.tokens[line.tokens.length - 1])) return null;
  const isTownOfStreet =
    upper.tokens[0]?.kind === 'number' &&
    !upper.text.includes(',') &&
    phrase.wordCount <= MAX_TOWN_WORD_COUNT &&
    phrase.lowercaseCount === 0 &&
    getLineGap(upper, line) <= MAX_TOWN_GAP;
  return isTownOfStreet || getLastText(upper) === ',' || line.tokens.some(isLocalityMark) ? phrase : null;
}

/** Returns `first` and the lines below it up to a postcode. */
export function appendLocalities(first: Phrase | null): Phrase[] {
  const phrases: Phrase[] = [];
  for (let phrase = first; phrase && phrases.length < MAX_ADDRESS_LINE_COUNT; phrase = findLocality(phrase.line)) {
    phrases.push(phrase);
    if (phrase.line.spans.some((span) => span.kind === 'address' && span.value.hasPostcode)) break;
  }
  return phrases;
}

export function startsWithHouseNumber({ tokens, fieldSpans }: AnnotatedLine): boolean {
  return (
    tokens[0]?.kind === 'number' &&
    tokens[1]?.isCapitalized === true &&
    !hasCategory(tokens[0], 'ordinal') &&
    fieldSpans.every(({ kind }) => kind === 'address')
  );
}

/** Returns the lines of the address that contains `candidate`, top to bottom. */
export function collectAddress({ line, span }: AddressCandidate): Phrase[] {
  if (span.value.hasStreet) return appendLocalities(extendOverLine(line, span.startIndex, span));
  if (startsWithHouseNumber(line)) return appendLocalities(extendOverLine(line, 0, span));
  const above = line.above && isSameBlock(line.above, line) && span.startIndex <= 2 ? line.above : undefined;
  const street = findAddressSpan(above);
  if (above && street) return appendLocalities(extendOverLine(above, street.startIndex, street));
  const streetWithoutSuffix = above && startsWithHouseNumber(above) ? findNamePhrase(above) : null;
  return appendLocalities(streetWithoutSuffix ?? extendOverLine(line, span.startIndex, span));
}

/** Text between a venue's line and the address below it is part of the address: "Level 3, 50 Bridge St". */
export function extendToVenue(address: readonly Phrase[], venueLine: AnnotatedLine | undefined): readonly Phrase[] {
  const first = address[0];
  if (!first || first.startIndex === 0 || !venueLine || first.line.above !== venueLine) return address;
  const { line, startIndex, endIndex } = first;
  const followsOtherText =
    (line.fieldSpans[0]?.startIndex ?? startIndex) < startIndex ||
    combineCues(line.tokenCues, 0, startIndex) & (NON_LOCATION_CUES | CUES.venueLabel) ||
    line.tokens.slice(0, startIndex).some(isLowercaseWord);
  return followsOtherText ? address : [createPhrase(line, 0, endIndex) ?? first, ...address.slice(1)];
}
