import { VENUE_NOUN_CUES } from './location-lines';
import type { SpanOf } from '../../grammar/span';
import { CUES, hasCue } from '../cue-kinds';
import { type Flyer, type FlyerLine, getRelativeDistance, getRelativeSize } from '../flyer';
import { rankCandidates, type Scored, sumWeights } from '../scoring';

const ADDRESS_WEIGHTS = {
  confirmed: 3,
  street: 1.5,
  smallPrint: 0.7,
  nearVenueNoun: 1.5,
  labelled: 3,
  fillsLine: 1.5,
  distanceFromTiming: -3,
  inTitle: -4,
  /** The address of an office or a ticket outlet. */
  contactLine: -2,
  unconfirmedInSentence: -2,
};

const MIN_ADDRESS_SCORE = 0.3;

export interface AddressCandidate extends Scored {
  line: FlyerLine;
  span: SpanOf<'address'>;
}

/** Returns the addresses, streets and towns of `flyer`, the most likely address of the event first. */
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
        smallPrint: Math.min(0, getRelativeSize(page, line)),
        nearVenueNoun: hasCue(line, VENUE_NOUN_CUES) || hasCue(line.above, VENUE_NOUN_CUES),
        labelled: hasCue(line, CUES.venueLabel) || hasCue(line.above, CUES.venueLabel),
        fillsLine: span.endIndex - span.startIndex >= line.tokens.length - 1,
        distanceFromTiming: timingLine ? getRelativeDistance(page, line, timingLine) : 0,
        inTitle: titleLines.includes(line),
        contactLine:
          hasCue(line, CUES.promotion | CUES.credit) || line.fieldSpans.some(({ kind }) => kind === 'contact'),
        unconfirmedInSentence: span.isLatent && hasCue(line, CUES.sentenceWord | CUES.eventNoun),
      };
      const score = sumWeights(ADDRESS_WEIGHTS, features);
      if (score >= MIN_ADDRESS_SCORE) candidates.push({ line, span, features, score });
    }
  }
  return rankCandidates(candidates);
}
