import type { Statement } from './read-line';
import { isDaySpan } from '../grammar/span';
import { getTermText, type Term } from '../grammar/terms';
import { DAY_OFF_MARKS, INCIDENTAL_PHRASES, RECOLLECTIONS } from '../locales/en/sentence/vocabulary/clause-phrases';

const MAX_LENGTH_SUBJECT_TERM_COUNT = 2;

/** The row "Tue off" in a list of shifts. */
export function isDayOff(title: readonly Term[]): boolean {
  return title.length === 1 && DAY_OFF_MARKS.has(getTermText(title, 0));
}

/** The length in "We hold tables for 15 minutes" is not the event's, unlike that in "The tour takes two hours". */
function statesOtherLength({ clause: { timingSpans, titleTerms }, label, isListed }: Statement): boolean {
  if (timingSpans.length > 1 || timingSpans[0]?.kind !== 'duration' || label !== null || isListed) return false;
  return (
    ['we', 'you'].includes(getTermText(titleTerms.title, 0)) || titleTerms.title.length > MAX_LENGTH_SUBJECT_TERM_COUNT
  );
}

/** A deadline, a recollection or a subject line dates an event only when nothing else does. */
export function isIncidental(statement: Statement): boolean {
  const { clause, label, isStandalone } = statement;
  if (isDayOff(clause.titleTerms.title) || statesOtherLength(statement)) return true;
  if (label === 'subject' || label === 'notes' || label === 'location' || label === 'title') return true;
  if (clause.timingSpans.length === 1 && clause.timingSpans[0]?.kind === 'period' && clause.titleTerms.title.length > 3)
    return true;
  return INCIDENTAL_PHRASES.occursIn(clause.terms) || (!isStandalone && RECOLLECTIONS.occursIn(clause.terms));
}

export function hasTiming({ clause }: Statement): boolean {
  return clause.timingSpans.length > 0;
}

/** Returns the statements whose day or time belongs to an event. */
export function listAnchors(statements: readonly Statement[]): readonly Statement[] {
  if (statements.length === 1 && hasTiming(statements[0] as Statement)) return statements;
  const candidates = statements.filter(hasTiming);
  if (candidates.length < 2) return candidates;
  const anchors = candidates.filter((statement) => !isIncidental(statement));
  if (anchors.some((anchor) => anchor.clause.timingSpans.some(isDaySpan))) return anchors;
  return anchors.length === 0
    ? candidates
    : candidates.filter((statement) => statement.label !== null || !isIncidental(statement));
}
