import { findTitle } from './find-title';
import { findVenue, type VenuePhrase } from './find-venue';
import { CUES } from './line-cues';
import { isPlaceTerm } from './place-names';
import { selectTiming } from './select-timing';
import type { TitleTerms } from './select-title-terms';
import { LOCATIVE_VERBS, REMINDER_REFUSALS } from './vocabulary/command-phrases';
import type { TextValue } from '../../../assemble-event';
import { SPAN_GROUPS } from '../../../grammar/categories';
import type { Span, SpanOf } from '../../../grammar/span';
import { formatTerms, getTermText, listSourceSpans, type Term } from '../../../grammar/terms';
import { isEventNoun } from '../lexicon/event-nouns';

/** What one clause says about one event. */
export interface Clause {
  lineText: string;
  terms: readonly Term[];
  /** The `CUES` of the clause's line. */
  cues: number;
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

/** "I'll be at the conference" names the event, not its place. */
function namesEvent(name: readonly Term[]): boolean {
  return isEventNoun(getTermText(name, name.length - 1)) && !name.some(isPlaceTerm);
}

function addVenue(clause: Clause, { startIndex, nameIndex, endIndex, feature }: VenuePhrase): void {
  const { lineText, terms } = clause;
  const hasPlainArticle = getTermText(terms, nameIndex) === 'the' && terms[nameIndex]?.token.isCapitalized === false;
  const name = terms.slice(hasPlainArticle ? nameIndex + 1 : nameIndex, endIndex);

  if (clause.titleTerms.title.length === 0 && namesEvent(name)) {
    clause.titleTerms = findTitle(name, null, clause.cues);
    return;
  }
  clause.venue = createTextValue(lineText, name, `venue-${feature}`);
  if (feature === 'unknown-name') clause.venue.reason = { code: 'location-ambiguous' };
  if (feature !== 'label') clause.venuePhrase = formatTerms(lineText, terms.slice(startIndex, endIndex));
}

function addSpan(clause: Clause, term: Term, span: Span): void {
  if (span.kind === 'address') clause.address ??= createTextValue(clause.lineText, [term], span.ruleId);
  else if (span.kind === 'leadTime') clause.leadTime ??= span;
  else if (SPAN_GROUPS[span.kind] === 'detail') clause.details.push(term);
}

/** Returns whether the title needs its place, as "stop at the bank" does and "be at the hall for rehearsal" does not. */
function completesVerb(terms: readonly Term[], { startIndex, endIndex }: VenuePhrase, title: readonly Term[]): boolean {
  const followsVerb =
    LOCATIVE_VERBS.findEnd(terms, startIndex - 2) === startIndex ||
    LOCATIVE_VERBS.findEnd(terms, startIndex - 3) === startIndex;
  return (
    followsVerb &&
    (title[0]?.start ?? 0) < (terms[startIndex] as Term).start &&
    !namesEvent(terms.slice(startIndex + 1, endIndex))
  );
}

export function readClause(lineText: string, terms: readonly Term[], cues: number): Clause {
  const { spans: timingSpans, reminderSpans } = selectTiming(terms, cues);
  let venue = findVenue(lineText, terms, cues);
  let titleTerms = findTitle(terms, venue, cues);
  const isVenueInTitle = venue !== null && completesVerb(terms, venue, titleTerms.title);
  if (isVenueInTitle) titleTerms = findTitle(terms, null, cues);
  // An unintroduced place needs a title beside it. Otherwise it is the title: "Reminder: library books".
  if (titleTerms.title.length === 0 && venue?.feature === 'venue-noun' && venue.startIndex === venue.nameIndex) {
    venue = null;
    titleTerms = findTitle(terms, null, cues);
  }
  const clause: Clause = {
    lineText,
    terms,
    cues,
    timingSpans,
    titleTerms,
    venue: null,
    venuePhrase: '',
    address: null,
    leadTime: cues & CUES.reminderRefusal && REMINDER_REFUSALS.occursIn(terms) ? null : undefined,
    reminderSpans,
    details: [],
  };
  if (venue) addVenue(clause, venue);
  if (isVenueInTitle) clause.venuePhrase = '';
  if (cues & CUES.otherSpan) {
    for (const term of terms) if (term.span && !term.isTiming) addSpan(clause, term, term.span);
  }
  return clause;
}
