import { hasTitle, type StatementGroup } from './group-statements';
import { isDayOff } from './list-anchors';
import type { Statement } from './read-line';
import { getTermText, type Term } from '../grammar/terms';
import { isEventNoun } from '../locales/en/lexicon/event-nouns';
import { isPlaceTerm } from '../locales/en/sentence/place-names';
import { INCIDENTAL_PHRASES, NON_TITLE_STARTERS } from '../locales/en/sentence/vocabulary/clause-phrases';
import { GENERIC_EVENT_NOUNS } from '../locales/en/sentence/vocabulary/command-phrases';
import { BOILERPLATE_HEADINGS } from '../locales/en/sentence/vocabulary/line-labels';
import { END_TITLES } from '../locales/en/sentence/vocabulary/timing-phrases';
import { addFeature, insertRanked, type Score } from '../scoring';

const TITLE_WEIGHTS = {
  labelled: 12,
  named: 10,
  /** In a text with several events, the clause that states this event's timing. */
  listItem: 6,
  subject: 5,
  /** A standalone line before the timing. */
  heading: 4,
  commanded: 2,
  stated: 0,
  besideTiming: 2,
  eventNoun: 2,
  /** A later sentence presents it: "It is a fitting". */
  introduced: 2,
  /** Only "meeting" or "appointment". */
  generic: -1.5,
  first: 1,
  long: -2,
  /** Starts with a pronoun or a preposition. */
  fragment: -3,
  placeName: -3,
  incidental: -6,
  /** "..., come back on Friday". */
  end: -6,
  boilerplate: -8,
  otherLabel: -8,
};
const MAX_SHORT_TITLE_TERM_COUNT = 10;

type TitleFeature = keyof typeof TITLE_WEIGHTS;

interface StatementPosition {
  isAnchor: boolean;
  isFirst: boolean;
  precedesTiming: boolean;
}

export interface TitleCandidate extends Score<TitleFeature> {
  statement: Statement;
}

function scoreStatement(
  statement: Statement,
  { isAnchor, isFirst, precedesTiming }: StatementPosition,
  hasOtherEvents: boolean,
): TitleCandidate {
  const { label, clause, isStandalone } = statement;
  const { title, feature } = clause.titleTerms;
  const hasEventNoun = title.some(({ text }) => isEventNoun(text));
  const lastTerm = title[title.length - 1];
  const candidate: TitleCandidate = { statement, weights: TITLE_WEIGHTS, score: 0, features: [] };
  if (label === 'title') addFeature(candidate, 'labelled');
  if (feature === 'named') addFeature(candidate, 'named');
  if (isAnchor && hasOtherEvents) addFeature(candidate, 'listItem');
  if (label === 'subject') addFeature(candidate, 'subject');
  if (label === null && isStandalone && precedesTiming) addFeature(candidate, 'heading');
  if (feature === 'commanded') addFeature(candidate, 'commanded');
  if (isAnchor) addFeature(candidate, 'besideTiming');
  if (hasEventNoun) addFeature(candidate, 'eventNoun');
  const previousWord = getTermText(clause.terms, clause.terms.indexOf(title[0] as Term) - 1);
  if (isAnchor && !isFirst && (previousWord === 'a' || previousWord === 'an')) addFeature(candidate, 'introduced');
  if (title.length === 1 && GENERIC_EVENT_NOUNS.has(getTermText(title, 0))) addFeature(candidate, 'generic');
  if (title.length > MAX_SHORT_TITLE_TERM_COUNT) addFeature(candidate, 'long');
  if (NON_TITLE_STARTERS.has(getTermText(title, 0))) addFeature(candidate, 'fragment');
  if (!isAnchor && !hasEventNoun && (clause.address !== null || (lastTerm !== undefined && isPlaceTerm(lastTerm))))
    addFeature(candidate, 'placeName');
  if (!isAnchor && INCIDENTAL_PHRASES.occursIn(clause.terms)) addFeature(candidate, 'incidental');
  if (BOILERPLATE_HEADINGS.findEnd(title, 0) === title.length) addFeature(candidate, 'boilerplate');
  if (label === 'location' || label === 'notes' || label === 'timing') addFeature(candidate, 'otherLabel');
  if (!isFirst && END_TITLES.findEnd(title, 0) === title.length) addFeature(candidate, 'end');
  if (isFirst) addFeature(candidate, 'first');
  return candidate;
}

function createOnlyCandidate(statement: Statement): TitleCandidate {
  return { statement, weights: TITLE_WEIGHTS, score: 0, features: [statement.clause.titleTerms.feature] };
}

/** Returns the statements that could name the event, best first. */
export function rankTitles({ statements, anchors }: StatementGroup, hasOtherEvents: boolean): TitleCandidate[] {
  if (statements.length === 1 && hasTitle(statements[0] as Statement))
    return [createOnlyCandidate(statements[0] as Statement)];
  const titledStatements = statements.filter(
    (statement) => hasTitle(statement) && (statement === anchors[0] || !isDayOff(statement.clause.titleTerms.title)),
  );
  const firstStatement = titledStatements[0];
  if (firstStatement === undefined) return [];
  if (titledStatements.length === 1) return [createOnlyCandidate(firstStatement)];
  const anchorSet = new Set(anchors);
  const timingLineIndex = anchors[0]?.line.lineIndex ?? 0;
  const ranking: TitleCandidate[] = [];
  titledStatements.forEach((statement, index) => {
    const position = {
      isAnchor: anchorSet.has(statement),
      isFirst: index === 0,
      precedesTiming: statement.line.lineIndex < timingLineIndex,
    };
    const candidate = scoreStatement(statement, position, hasOtherEvents);
    // The index term keeps document order among equal weights.
    candidate.score -= index / titledStatements.length;
    insertRanked(ranking, candidate);
  });
  return ranking;
}
