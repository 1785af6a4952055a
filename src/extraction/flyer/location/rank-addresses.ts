import { type AnnotatedLine, hasFieldSpan } from '../../annotation/annotated-line';
import { CUES, hasCue, VENUE_NOUN_CUES } from '../../annotation/cues';
import type { SpanOf } from '../../grammar/span';
import { getRelativeDistance, getRelativeSize } from '../../layout/line-metrics';
import type { Page } from '../../layout/page';
import { addFeature, insertRanked, type Score } from '../../scoring';
import type { Flyer } from '../flyer';

const ADDRESS_WEIGHTS = {
  confirmed: 3,
  street: 1.5,
  nearVenueNoun: 1.5,
  labelled: 3,
  fillsLine: 1.5,
  smallPrint: 0.7,
  distanceFromTiming: -3,
  inTitle: -4,
  /** The address of an office or a ticket outlet. */
  contactLine: -2,
  unconfirmedInSentence: -2,
};

const MIN_ADDRESS_SCORE = 0.3;

export interface AddressCandidate extends Score<keyof typeof ADDRESS_WEIGHTS> {
  line: AnnotatedLine;
  span: SpanOf<'address'>;
}

function scoreAddress(line: AnnotatedLine, span: SpanOf<'address'>, page: Page): AddressCandidate {
  const candidate: AddressCandidate = { weights: ADDRESS_WEIGHTS, score: 0, features: [], line, span };
  const nearbyCues = line.cues | (line.above?.cues ?? 0);
  if (!span.isLatent) addFeature(candidate, 'confirmed');
  else if (hasCue(line, CUES.sentenceWord | CUES.eventNoun)) addFeature(candidate, 'unconfirmedInSentence');
  if (span.value.hasStreet) addFeature(candidate, 'street');
  if (nearbyCues & VENUE_NOUN_CUES) addFeature(candidate, 'nearVenueNoun');
  if (nearbyCues & CUES.venueLabel) addFeature(candidate, 'labelled');
  if (span.endIndex - span.startIndex >= line.tokens.length - 1) addFeature(candidate, 'fillsLine');
  if (line.textHeight < page.medianTextHeight) addFeature(candidate, 'smallPrint', getRelativeSize(page, line));
  if (hasFieldSpan(line, 'contact') || hasCue(line, CUES.promotion | CUES.credit)) addFeature(candidate, 'contactLine');
  return candidate;
}

/** Returns the addresses, streets and towns of `flyer`, the most likely address of the event first. */
export function rankAddresses(
  { page, lines }: Flyer,
  timingLine: AnnotatedLine | undefined,
  titleLines: readonly AnnotatedLine[],
): AddressCandidate[] {
  const candidates: AddressCandidate[] = [];
  for (const line of lines) {
    if (line.spans.length === 0) continue;
    for (const span of line.spans) {
      if (span.kind !== 'address') continue;
      const candidate = scoreAddress(line, span, page);
      if (timingLine) addFeature(candidate, 'distanceFromTiming', getRelativeDistance(page, line, timingLine));
      if (titleLines.includes(line)) addFeature(candidate, 'inTitle');
      if (candidate.score >= MIN_ADDRESS_SCORE) insertRanked(candidates, candidate);
    }
  }
  return candidates;
}
