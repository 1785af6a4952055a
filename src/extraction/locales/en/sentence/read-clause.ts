import { findVenue, isPlaceTerm, type VenuePhrase } from './find-venue';
import { isWeekdayInName, selectTiming } from './select-timing';
import { selectTitleTerms, type TitleTerms } from './select-title-terms';
import type { TextValue } from '../../../assemble-event';
import { SPAN_GROUPS } from '../../../grammar/categories';
import type { Span, SpanOf } from '../../../grammar/span';
import { isEventNoun } from '../lexicon/event-nouns';
import { TIMING_PREPOSITIONS } from './vocabulary/clause-phrases';
import { CALENDAR_DESTINATIONS, REMINDER_REFUSALS } from './vocabulary/command-phrases';
import { PARTICLE_VERBS } from './vocabulary/location-words';
import { formatTerms, getTermText, isNameTerm, listSourceSpans, type Term } from '../../../grammar/terms';

/** What one clause says about one event. */
export interface Clause {
  lineText: string;
  terms: readonly Term[];
  timingSpans: Span[];
  titleTerms: TitleTerms;
  venue: TextValue | null;
  /** The preposition and name of `venue`, for a title alternative that keeps them. */
  venuePhrase: string;
  address: TextValue | null;
  /** The stated lead time, or `null` for "no reminder". */
  leadTime: SpanOf<'leadTime'> | null | undefined;
  reminderSpans: Span[];
  /** Prices, links and contacts. */
  details: Term[];
}

export function createTextValue(lineText: string, terms: readonly Term[], feature: string): TextValue {
  return { text: formatTerms(lineText, terms), spans: listSourceSpans(terms), trace: [feature] };
}

function createVenue(
  lineText: string,
  terms: readonly Term[],
  { nameIndex, endIndex, feature }: VenuePhrase,
): TextValue {
  const hasPlainArticle = getTermText(terms, nameIndex) === 'the' && terms[nameIndex]?.token.isCapitalized === false;
  const venue = createTextValue(
    lineText,
    terms.slice(hasPlainArticle ? nameIndex + 1 : nameIndex, endIndex),
    `venue-${feature}`,
  );
  if (feature === 'unknown-name') venue.reason = { code: 'location-ambiguous' };
  return venue;
}

/** Removes the prepositions that introduced a removed term from the end of `words`, but not the "in" of "check in". */
function removePrepositions(words: Term[], minLength: number): void {
  while (words.length > minLength && TIMING_PREPOSITIONS.has(getTermText(words, words.length - 1))) {
    const { text, token } = words[words.length - 1] as Term;
    const verb = getTermText(words, words.length - (getTermText(words, words.length - 2) === '-' ? 3 : 2));
    if ((text === 'in' && PARTICLE_VERBS.in.has(verb)) || (text === 'a' && token.isCapitalized && words.length > 1))
      return;
    words.pop();
  }
}

function isRemovedSpan(terms: readonly Term[], index: number, { isTiming, span }: Term): boolean {
  if (span === null) return false;
  if (isTiming) return !isWeekdayInName(terms, index);
  if (span.kind === 'contact') return ['at', 'on'].includes(getTermText(terms, index - 1));
  return span.kind === 'address' || span.kind === 'leadTime' || span.kind === 'link';
}

/** Returns the title in what remains of `terms` without the timing, the place and "on my calendar". */
function findTitle(terms: readonly Term[], venue: VenuePhrase | null): TitleTerms {
  const words: Term[] = [];
  const gapIndexes: number[] = [];
  let hasDestination = false;
  let lastGapIndex = 0;
  for (let index = 0, term = terms[0]; term; term = terms[index]) {
    const destinationEnd = CALENDAR_DESTINATIONS.findEnd(terms, index);
    let endIndex =
      index === venue?.startIndex ? venue.endIndex : Math.max(destinationEnd, REMINDER_REFUSALS.findEnd(terms, index));
    hasDestination ||= destinationEnd > index || (term.span?.kind === 'leadTime' && words.length <= 4);
    if (isRemovedSpan(terms, index, term)) {
      endIndex = index + 1;
      const isPossessive = getTermText(terms, endIndex) === "'s" && !CALENDAR_DESTINATIONS.startsAt(terms, endIndex);
      const isModifier =
        isPossessive ||
        (term.isTiming && isNameTerm(terms[endIndex]) && /^(?:the|an?|my|our)$/.test(getTermText(terms, index - 1)));
      if (isModifier) {
        index = isPossessive ? endIndex + 1 : endIndex;
        continue;
      }
      removePrepositions(words, lastGapIndex);
      if (getTermText(terms, endIndex) === ']') endIndex++;
    }
    if (endIndex === index) words.push(term);
    else gapIndexes.push((lastGapIndex = words.length));
    index = Math.max(endIndex, index + 1);
  }
  return selectTitleTerms(words, gapIndexes, hasDestination);
}

export function readClause(lineText: string, terms: readonly Term[]): Clause {
  const { spans: timingSpans, reminderSpans } = selectTiming(terms);
  const venue = findVenue(lineText, terms);
  const clause: Clause = {
    lineText,
    terms,
    timingSpans,
    titleTerms: findTitle(terms, venue),
    venue: venue && createVenue(lineText, terms, venue),
    venuePhrase:
      venue && venue.feature !== 'label' ? formatTerms(lineText, terms.slice(venue.startIndex, venue.endIndex)) : '',
    address: null,
    leadTime: undefined,
    reminderSpans,
    details: [],
  };
  terms.forEach((term, index) => {
    const { span } = term;
    if (span === null) {
      if (REMINDER_REFUSALS.startsAt(terms, index)) clause.leadTime = null;
    } else if (span.kind === 'address') clause.address ??= createTextValue(lineText, [term], span.ruleId);
    else if (span.kind === 'leadTime') clause.leadTime ??= span;
    else if (SPAN_GROUPS[span.kind] === 'detail') clause.details.push(term);
  });
  if (
    venue &&
    clause.titleTerms.title.length === 0 &&
    isEventNoun(getTermText(terms, venue.endIndex - 1)) &&
    !terms.slice(venue.nameIndex, venue.endIndex).some(isPlaceTerm)
  ) {
    // "I'll be at the conference" names the event, not its place.
    clause.titleTerms = selectTitleTerms(terms.slice(venue.nameIndex, venue.endIndex), [], false);
    clause.venue = null;
    clause.venuePhrase = '';
  }
  return clause;
}
