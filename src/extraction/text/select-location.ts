import type { StatementGroup } from './group-statements';
import { isIncidental } from './list-anchors';
import type { Statement } from './read-line';
import type { TextValue } from '../assemble-event';
import { getTermText, isNameTerm, isSymbolTerm, type Term } from '../grammar/terms';
import { isEventNoun } from '../locales/en/lexicon/event-nouns';
import { isPlaceTerm } from '../locales/en/sentence/place-names';
import { createTextValue } from '../locales/en/sentence/read-clause';
import { PREAMBLES } from '../locales/en/sentence/vocabulary/command-phrases';
import { CALL_SERVICES } from '../locales/en/sentence/vocabulary/location-words';

const MAX_FRAGMENT_TERM_COUNT = 4;

function listTermsBeforeAddress({ clause: { terms } }: Statement): readonly Term[] {
  const addressIndex = terms.findIndex(({ span }) => span?.kind === 'address' || span?.kind === 'link');
  let endIndex = addressIndex < 0 ? terms.length : addressIndex;
  while (
    getTermText(terms, endIndex - 1) === 'at' ||
    (isSymbolTerm(terms[endIndex - 1]) && !["'s", ']'].includes(getTermText(terms, endIndex - 1)))
  )
    endIndex--;
  return terms.slice(getTermText(terms, 0) === 'at' ? 1 : 0, endIndex);
}

/** Reads a line of its own as a venue when it names a kind of place, precedes the address, or is a proper name. */
function readVenueLine(statement: Statement, next: Statement | undefined, followsTiming: boolean): TextValue | null {
  const { clause, label, isStandalone } = statement;
  if (
    (!isStandalone && clause.terms.length > MAX_FRAGMENT_TERM_COUNT) ||
    label !== null ||
    clause.timingSpans.length + clause.details.length > 0
  )
    return null;
  const terms = listTermsBeforeAddress(statement);
  const isProperName = terms.every((term) => !isNameTerm(term) || term.token.isCapitalized);
  const precedesAddress = clause.address !== null || next?.clause.terms[0]?.span?.kind === 'address';
  if (clause.titleTerms.feature === 'commanded' && clause.titleTerms.title.length === 0) return null;
  if (
    terms.length === 0 ||
    PREAMBLES.findEnd(terms, 0) === terms.length ||
    getTermText(clause.terms, clause.terms.length - 1) === '!'
  )
    return null;
  if (precedesAddress) return createTextValue(clause.lineText, terms, 'venue-before-address');
  const onlineVenue = terms.find(
    ({ text, token }) => CALL_SERVICES.has(text) && token.isCapitalized && !isEventNoun(text),
  );
  if (onlineVenue) return createTextValue(clause.lineText, [onlineVenue], 'venue-online');
  if (terms.some(isPlaceTerm)) {
    return isProperName || terms.length <= 3 ? createTextValue(clause.lineText, terms, 'venue-line') : null;
  }
  const isPossibleVenue =
    followsTiming && isStandalone && isProperName && terms.length > 1 && !terms.some(({ text }) => isEventNoun(text));
  return isPossibleVenue
    ? { ...createTextValue(clause.lineText, terms, 'venue-proper-name'), reason: { code: 'location-ambiguous' } }
    : null;
}

/** The earlier venue wins unless only it is flagged. */
function selectBetterVenue(earlier: TextValue | null, later: TextValue | null): TextValue | null {
  return earlier === null || (earlier.reason && later && !later.reason) ? later : earlier;
}

/** Prefers a labelled venue, then one beside the timing, then a line of its own, then one in the title's clause. */
export function selectVenue(
  { statements, anchors }: StatementGroup,
  titleStatement: Statement | undefined,
): TextValue | null {
  if (statements.length === 1) return statements[0]?.clause.venue ?? null;
  const labelled = statements.find(
    (statement) => statement.label === 'location' && listTermsBeforeAddress(statement).length > 0,
  );
  if (labelled) return createTextValue(labelled.clause.lineText, listTermsBeforeAddress(labelled), 'venue-label');
  const lastAnchor = anchors[anchors.length - 1];
  let best: TextValue | null = null;
  for (const { clause } of anchors) best = selectBetterVenue(best, clause.venue);
  for (let index = 0; index < statements.length && (best === null || best.reason); index++) {
    const statement = statements[index] as Statement;
    if (statement === titleStatement) continue;
    const { venue, titleTerms } = statement.clause;
    const candidate =
      venue && titleTerms.title.length <= (statement.isStandalone ? 0 : 1)
        ? venue
        : readVenueLine(statement, statements[index + 1], index > 0 && statements[index - 1] === lastAnchor);
    if (candidate && !isIncidental(statement)) best = selectBetterVenue(best, candidate);
  }
  return selectBetterVenue(best, titleStatement?.clause.venue ?? null);
}

/** Returns the first address, joined with a town and postcode on the next line. */
export function selectAddress({ statements }: Pick<StatementGroup, 'statements'>): TextValue | null {
  const index = statements.findIndex(({ clause }) => clause.address !== null);
  const address = index < 0 ? null : statements[index]?.clause.address;
  if (!address) return null;
  const next = statements[index + 1]?.clause;
  const nextSpan = next?.terms[0]?.span;
  if (!next?.address || nextSpan?.kind !== 'address' || nextSpan.value.hasStreet) return address;
  return {
    ...address,
    text: `${address.text}, ${next.address.text}`,
    spans: [address, next.address].flatMap(({ spans = [] }) => spans),
  };
}
