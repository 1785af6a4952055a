import type { Span, SpanOf } from '../../../grammar/span';
import { getTokenText, hasCategory, isAttached, type Token } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';
import { COMPOUND_CITY_NAMES, COUNTRY_NAMES, LARGE_CITIES } from '../lexicon/address-words';

type AddressSpan = SpanOf<'address'>;

const COMPASS_POINTS = defineWords('n s e w ne nw se sw north south east west');
const MAX_TOWN_WORD_COUNT = 3;
const MAX_REGION_CODE_TOKEN_COUNT = 5;
/** Tokens allowed between a street and its postcode, for a unit, district and town. */
const MAX_LOCALITY_TOKEN_COUNT = 9;

function isProperName(token: Token | undefined): boolean {
  return token !== undefined && token.isCapitalized && hasCategory(token, 'name');
}

/** Returns the index of the first word of the street or town name that precedes `span`. */
function findNameStart(tokens: readonly Token[], span: AddressSpan, minIndex: number): number {
  let index = span.startIndex;
  if (span.value.hasStreet && !span.isLatent) return index;
  // The rules match an alphanumeric postcode from its first digit.
  if (tokens[index]?.kind === 'number' && isAttached(tokens, index)) index--;
  if (
    index > minIndex &&
    tokens[index - 1]?.isCapitalized &&
    (hasCategory(tokens[index - 1], 'region') || getTokenText(tokens, index - 1) === 'on')
  )
    index--;
  const nameEnd = getTokenText(tokens, index - 1) === ',' ? index - 1 : index;
  let nameStart = nameEnd;
  while (nameStart > minIndex && nameEnd - nameStart < MAX_TOWN_WORD_COUNT && isProperName(tokens[nameStart - 1]))
    nameStart--;
  if (nameStart < nameEnd) return nameStart;
  return span.value.hasStreet && index > minIndex ? index - 1 : index;
}

function isLocality(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  if (endIndex - startIndex > MAX_LOCALITY_TOKEN_COUNT) return false;
  return tokens
    .slice(startIndex, endIndex)
    .every((token) => token.kind !== 'word' || token.isCapitalized || hasCategory(token, 'name'));
}

/** Returns the index after the town that follows a street at `index`, or `index` when there is none. */
function findTownEnd(tokens: readonly Token[], index: number, maxIndex: number): number {
  if (getTokenText(tokens, index) === '-' && index + 1 < maxIndex && LARGE_CITIES.has(getTokenText(tokens, index + 1)))
    return index + 2;
  const hasComma = getTokenText(tokens, index) === ',';
  const townStart = hasComma || getTokenText(tokens, index) === 'in' ? index + 1 : index;
  const cityEnd = COMPOUND_CITY_NAMES.findEnd(tokens, townStart);
  if (cityEnd > townStart && cityEnd <= maxIndex) return cityEnd;
  if (townStart < maxIndex && LARGE_CITIES.has(getTokenText(tokens, townStart))) return townStart + 1;
  let townEnd = townStart;
  while (townEnd < maxIndex && townEnd - townStart <= MAX_TOWN_WORD_COUNT && isProperName(tokens[townEnd])) townEnd++;
  const isTown = townStart > index && townEnd > townStart && townEnd - townStart <= MAX_TOWN_WORD_COUNT;
  return isTown && (townEnd === maxIndex || !hasCategory(tokens[townEnd], 'name')) ? townEnd : index;
}

/** Returns the index after a postcode at `index` or behind an unlisted region code ("D.C. 20500"), or `index`. */
function findPostcodeEnd(tokens: readonly Token[], index: number, maxIndex: number): number {
  const endIndex = Math.min(maxIndex, index + MAX_REGION_CODE_TOKEN_COUNT + 1);
  for (let postcodeIndex = index; postcodeIndex < endIndex; postcodeIndex++) {
    const { text, isCapitalized } = tokens[postcodeIndex] as Token;
    if (/^\d{5,6}$/.test(text)) return postcodeIndex + 1;
    if (text !== ',' && text !== '.' && !(isCapitalized && text.length <= 2)) break;
  }
  return index;
}

/** Extends `address` in place over the unit, town and postcode that follow it. `spanIndex` is the next span's index. */
function extendStreet(tokens: readonly Token[], spans: readonly Span[], spanIndex: number, address: AddressSpan): void {
  const nextWord = getTokenText(tokens, address.endIndex);
  const isInConfirmedSpan = spans[spanIndex]?.startIndex === address.endIndex && !spans[spanIndex].isLatent;
  if (
    COMPASS_POINTS.has(nextWord) &&
    !isInConfirmedSpan &&
    (nextWord.length <= 2 || !isProperName(tokens[address.endIndex + 1]))
  )
    address.endIndex++;
  let maxIndex = tokens.length;
  for (const span of spans.slice(spanIndex, spanIndex + MAX_LOCALITY_TOKEN_COUNT)) {
    const isUnit = span.kind === 'room' || getTokenText(tokens, span.startIndex) === '#';
    if (isUnit && span.startIndex - address.endIndex <= 1) {
      address.endIndex = span.endIndex;
    } else if (
      span.kind === 'address' &&
      !span.value.hasStreet &&
      isLocality(tokens, address.endIndex, span.startIndex)
    ) {
      address.endIndex = span.endIndex;
      address.isLatent = false;
      address.value = { hasStreet: true, hasPostcode: span.value.hasPostcode };
      if (span.value.hasPostcode) return;
    } else if (!span.isLatent) {
      maxIndex = span.startIndex;
      break;
    }
  }
  address.endIndex = findTownEnd(tokens, address.endIndex, maxIndex);
  const postcodeEnd = findPostcodeEnd(tokens, address.endIndex, maxIndex);
  if (postcodeEnd > address.endIndex) {
    address.endIndex = postcodeEnd;
    address.value = { hasStreet: true, hasPostcode: true };
  }
}

function extendAddress(
  tokens: readonly Token[],
  spans: readonly Span[],
  spanIndex: number,
  span: AddressSpan,
  minIndex: number,
): AddressSpan {
  const address = { ...span, startIndex: Math.max(minIndex, findNameStart(tokens, span, minIndex)) };
  if (span.value.hasStreet) extendStreet(tokens, spans, spanIndex + 1, address);
  if (getTokenText(tokens, address.endIndex) === ',' && COUNTRY_NAMES.has(getTokenText(tokens, address.endIndex + 1)))
    address.endIndex += 2;
  address.start = tokens[address.startIndex]?.start ?? span.start;
  address.end = tokens[address.endIndex - 1]?.end ?? span.end;
  return address;
}

/** Returns `spans` with each address grown over its street name, unit, town and postcode, which replace other spans. */
export function extendAddresses(tokens: readonly Token[], spans: Span[]): Span[] {
  const result: Span[] = [];
  let confirmedEndIndex = 0;
  const getCoveredEndIndex = (): number => (result.length === 0 ? 0 : (result[result.length - 1] as Span).endIndex);
  spans.forEach((span, spanIndex) => {
    if (span.startIndex < getCoveredEndIndex()) return;
    const extendedSpan =
      span.kind === 'address' ? extendAddress(tokens, spans, spanIndex, span, confirmedEndIndex) : span;
    while (getCoveredEndIndex() > extendedSpan.startIndex) result.pop();
    result.push(extendedSpan);
    if (!extendedSpan.isLatent) confirmedEndIndex = extendedSpan.endIndex;
  });
  return result;
}
