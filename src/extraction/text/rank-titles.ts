import { hasTitle, type StatementGroup } from './group-statements';
import { isDayOff } from './list-anchors';
import type { Statement } from './read-line';
import { getTermText } from '../grammar/terms';
import { isEventNoun } from '../locales/en/lexicon/event-nouns';
import { isPlaceTerm } from '../locales/en/sentence/place-names';
import { INCIDENTAL_PHRASES, NON_TITLE_STARTERS } from '../locales/en/sentence/vocabulary/clause-phrases';
import { BOILERPLATE_HEADINGS } from '../locales/en/sentence/vocabulary/line-labels';

const TITLE_WEIGHTS = {
  labelled: 12,
  named: 10,
  /** In a text with several events, the clause that states this event's timing. */
  listItem: 6,
  subject: 5,
  /** A standalone line before the timing. */
  heading: 4,
  commanded: 2,
  besideTiming: 2,
  eventNoun: 2,
  first: 1,
  long: -2,
  /** Starts with a pronoun or a preposition. */
  fragment: -3,
  placeName: -3,
  incidental: -6,
  boilerplate: -8,
  otherLabel: -8,
};
const MAX_SHORT_TITLE_TERM_COUNT = 10;

type TitleFeature = keyof typeof TITLE_WEIGHTS;

export interface TitleCandidate {
  statement: Statement;
  score: number;
  features: string[];
}

function getFeatures(
  statement: Statement,
  isAnchor: boolean,
  precedesTiming: boolean,
  hasOtherEvents: boolean,
): Record<Exclude<TitleFeature, 'first'>, boolean> {
  const { label, clause, isStandalone } = statement;
  const { title, feature } = clause.titleTerms;
  const hasEventNoun = title.some(({ text }) => isEventNoun(text));
  const lastTerm = title[title.length - 1];
  return {
    labelled: label === 'title',
    named: feature === 'named',
    listItem: isAnchor && hasOtherEvents,
    subject: label === 'subject',
    heading: label === null && isStandalone && precedesTiming,
    commanded: feature === 'commanded',
    besideTiming: isAnchor,
    eventNoun: hasEventNoun,
    long: title.length > MAX_SHORT_TITLE_TERM_COUNT,
    fragment: NON_TITLE_STARTERS.has(getTermText(title, 0)),
    placeName:
      !isAnchor && !hasEventNoun && (clause.address !== null || (lastTerm !== undefined && isPlaceTerm(lastTerm))),
    incidental: !isAnchor && INCIDENTAL_PHRASES.occursIn(clause.terms),
    boilerplate: BOILERPLATE_HEADINGS.findEnd(title, 0) === title.length,
    otherLabel: label === 'location' || label === 'notes' || label === 'timing',
  };
}

/** Returns the statements that could name the event, best first. */
export function rankTitles({ statements, anchors }: StatementGroup, hasOtherEvents: boolean): TitleCandidate[] {
  const titledStatements = statements.filter(
    (statement) => hasTitle(statement) && !(statements.length > 1 && isDayOff(statement.clause.titleTerms.title)),
  );
  if (titledStatements.length === 1) {
    return titledStatements.map((statement) => ({
      statement,
      score: 0,
      features: [statement.clause.titleTerms.feature],
    }));
  }
  const anchorSet = new Set(anchors);
  const timingLineIndex = anchors[0]?.line.lineIndex ?? 0;
  return titledStatements
    .map((statement, index) => {
      const flags = {
        ...getFeatures(statement, anchorSet.has(statement), statement.line.lineIndex < timingLineIndex, hasOtherEvents),
        first: index === 0,
      };
      const features = (Object.keys(flags) as TitleFeature[]).filter((name) => flags[name]);
      // The index term keeps document order among equal weights.
      const score = features.reduce((sum, name) => sum + TITLE_WEIGHTS[name], 0) - index / titledStatements.length;
      return { statement, score, features };
    })
    .sort((first, second) => second.score - first.score);
}
